"""Validates nutrients and estimates glycemic load."""

import re

from catalogue.importing.classification import TypeRule
from catalogue.importing.glycemic_index import load_glycemic_references
from catalogue.importing.rows import DumpRow, Nutrients
from catalogue.models import Category

# Labels round each nutrient separately, so sugars can exceed carbohydrate slightly.
ROUNDING_TOLERANCE_G = 1
# A quantity outside these limits is a data entry error or the size of the whole pack.
MIN_SERVING_QUANTITY = 2
MAX_FOOD_SERVING_G = 500
MAX_DRINK_SERVING_ML = 750
MAX_SERVING_CARBOHYDRATE_G = 120
# Above this, a drink is a powder or a concentrate, and its serving describes the prepared drink.
MAX_DRINK_CARBOHYDRATE_G = 25
# The carbohydrate of such products is mostly polyols or fibre, which the type's index ignores.
LOW_CARBOHYDRATE_PATTERN = re.compile(
    r"sugar[ -]?free|sugarless|(no|zero) sugar|sans sucre|keto\b|low[ -]carb", re.IGNORECASE
)


def get_sugars(nutrients: Nutrients) -> float | None:
    if not is_plausible(nutrients):
        return None
    if nutrients.sugars is None:
        return 0.0 if nutrients.carbohydrate == 0 else None
    return round(nutrients.sugars, 1)


def is_plausible(nutrients: Nutrients) -> bool:
    sugars, carbohydrate = nutrients.sugars, nutrients.carbohydrate
    if not all(amount is None or 0 <= amount <= 100 for amount in (sugars, carbohydrate)):
        return False
    return sugars is None or carbohydrate is None or sugars <= carbohydrate + ROUNDING_TOLERANCE_G


def get_available_carbohydrate(nutrients: Nutrients) -> float | None:
    """Returns grams of carbohydrate without fibre per 100 g."""
    if nutrients.carbohydrate is None or not is_plausible(nutrients):
        return None
    fibre = nutrients.fibre or 0
    if not nutrients.is_fibre_included or not 0 < fibre <= nutrients.carbohydrate:
        return nutrients.carbohydrate
    return max(nutrients.carbohydrate - fibre, nutrients.sugars or 0)


def estimate_glycemic_load(row: DumpRow, rule: TypeRule) -> float | None:
    """Returns the load of one serving, or None when the index or the serving is unknown."""
    carbohydrate = get_available_carbohydrate(row.nutrients)
    if rule.glycemic_reference is None or carbohydrate is None or row.serving_quantity is None:
        return None
    is_drink = rule.category == Category.DRINK
    max_serving_quantity = MAX_DRINK_SERVING_ML if is_drink else MAX_FOOD_SERVING_G
    serving_carbohydrate_g = carbohydrate * row.serving_quantity / 100
    if (
        not MIN_SERVING_QUANTITY <= row.serving_quantity <= max_serving_quantity
        or serving_carbohydrate_g > MAX_SERVING_CARBOHYDRATE_G
        or (is_drink and carbohydrate > MAX_DRINK_CARBOHYDRATE_G)
        or LOW_CARBOHYDRATE_PATTERN.search(row.name)
    ):
        return None
    reference = load_glycemic_references()[rule.glycemic_reference]
    return reference.calculate_load(serving_carbohydrate_g)
