"""The format-independent row that every reader produces."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any

from catalogue.models import DataSource

JsonObject = Mapping[str, Any]


class SkipReason(StrEnum):
    MALFORMED = "malformed row"
    INVALID_ENCODING = "invalid UTF-8"
    INVALID_NUMBER = "invalid number"
    INVALID_DATE = "invalid date"
    INVALID_CODE = "no numeric code"
    NO_NAME = "no name"
    NO_INGREDIENTS = "no ingredients"
    OUT_OF_SCOPE = "not food, drink or skincare"
    DUPLICATE = "superseded by a later row"
    DISCONTINUED = "discontinued"


class InvalidRowError(Exception):
    def __init__(self, reason: SkipReason) -> None:
        super().__init__(reason)
        self.reason = reason


@dataclass(slots=True, kw_only=True)
class Nutrients:
    """Grams per 100 g or 100 ml."""

    sugars: float | None = None
    carbohydrate: float | None = None
    # North American labels count fibre as carbohydrate; European labels do not.
    is_fibre_included: bool = False
    fibre: float | None = None


@dataclass(slots=True, kw_only=True)
class DumpRow:
    data_source: DataSource
    code: str
    name: str
    brand: str
    ingredients_text: str
    # Open Food Facts category tags, or the USDA category.
    source_categories: list[str]
    nutrients: Nutrients
    # Grams or millilitres.
    serving_quantity: float | None
    modified_at: datetime | None
    scan_count: int = 0
    is_discontinued: bool = False


def parse_number(value: object) -> float | None:
    """Returns None for an empty value. Accepts a decimal comma."""
    text = "" if value is None else str(value).strip()
    if not text:
        return None
    try:
        return float(text.replace(",", "."))
    except ValueError:
        raise InvalidRowError(SkipReason.INVALID_NUMBER) from None


def get_text(document: JsonObject, *keys: str) -> str:
    """Returns the first value of `keys` that is non-blank text or an integer."""
    for key in keys:
        value = document.get(key)
        if value and isinstance(value, (str, int)) and (text := str(value).strip()):
            return text
    return ""


def get_object(document: JsonObject, key: str) -> JsonObject:
    value = document.get(key)
    return value if isinstance(value, dict) else {}
