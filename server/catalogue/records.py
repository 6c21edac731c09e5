import uuid
from dataclasses import dataclass, field, replace
from datetime import datetime

from catalogue.models import Category

# Changing this value changes every product id, which phones and overrides store.
PRODUCT_ID_NAMESPACE = uuid.UUID("5b0f1c1e-7c54-4b8e-9d0a-3f6a2c8e41d7")


@dataclass(frozen=True, slots=True, kw_only=True)
class ProductRecord:
    """A product as a source describes it. Text must not contain NUL characters."""

    data_source: str
    # Identifies the product within its source. Required when `barcode` is None.
    source_key: str = ""
    # The result of `normalize_barcode`.
    barcode: str | None = None
    name: str
    brand: str | None = None
    category: str
    product_type: str | None = None
    ingredients_text: str
    glycemic_load: float | None = None
    is_glycemic_load_estimated: bool = False
    sugars_g: float | None = None
    # Whether the source gives a carbohydrate amount. Not stored.
    has_carbohydrate: bool = field(default=False, compare=False)
    # The number of distinct people who scanned the product; 0 when unknown.
    popularity: int = 0
    # Timezone-aware. A record that is older than the stored one only fills its empty values.
    source_modified_at: datetime | None = None


def create_product_id(record: ProductRecord) -> uuid.UUID:
    """Returns an id that is stable across imports. Sources share the id of a barcode."""
    if record.barcode:
        return uuid.uuid5(PRODUCT_ID_NAMESPACE, f"gtin:{record.barcode}")
    if not record.source_key:
        raise ValueError(f"record {record.name!r} must have a barcode or a source_key")
    return uuid.uuid5(PRODUCT_ID_NAMESPACE, f"{record.data_source}:{record.source_key}")


def merge_records(stored: ProductRecord, incoming: ProductRecord) -> ProductRecord:
    """Returns the newer record with its empty values filled from the older one."""
    newer, older = (stored, incoming) if is_older(incoming, stored) else (incoming, stored)
    classified = select_classified_record(newer, older)
    is_skincare = classified.category == Category.SKINCARE
    # The older load describes another recipe, unless the newer record has no nutrition at all.
    with_load = newer if has_nutrition(newer) else older
    sugars_g = older.sugars_g if newer.sugars_g is None else newer.sugars_g
    with_ingredients = newer if newer.ingredients_text else older
    return replace(
        newer,
        source_key=stored.source_key,
        data_source=with_ingredients.data_source,
        name=newer.name or older.name,
        brand=newer.brand or older.brand,
        category=classified.category,
        product_type=classified.product_type,
        ingredients_text=with_ingredients.ingredients_text,
        glycemic_load=None if is_skincare else with_load.glycemic_load,
        is_glycemic_load_estimated=not is_skincare and with_load.is_glycemic_load_estimated,
        sugars_g=None if is_skincare else sugars_g,
        has_carbohydrate=with_load.has_carbohydrate,
        popularity=merge_popularity(newer, older),
        source_modified_at=newer.source_modified_at or older.source_modified_at,
    )


def select_classified_record(newer: ProductRecord, older: ProductRecord) -> ProductRecord:
    """Food with no product type is only the default, so it contradicts no other category."""
    if newer.product_type or newer.category not in (Category.FOOD, older.category):
        return newer
    return older


def has_nutrition(record: ProductRecord) -> bool:
    return (
        record.has_carbohydrate or record.sugars_g is not None or record.glycemic_load is not None
    )


def merge_popularity(newer: ProductRecord, older: ProductRecord) -> int:
    """Returns the newer count, or the higher one when the dates cannot order the counts.

    A scan does not change `source_modified_at`, and a count may be inherited from another source.
    """
    if newer.data_source == older.data_source and is_older(older, newer):
        return newer.popularity or older.popularity
    return max(newer.popularity, older.popularity)


def is_older(record: ProductRecord, other: ProductRecord) -> bool:
    if record.source_modified_at is None or other.source_modified_at is None:
        return False
    return record.source_modified_at < other.source_modified_at
