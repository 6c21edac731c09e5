import uuid
from dataclasses import dataclass, replace
from datetime import datetime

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
    # A category without a product type is only a default.
    classified = older if older.product_type and not newer.product_type else newer
    with_load = older if newer.glycemic_load is None else newer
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
        glycemic_load=with_load.glycemic_load,
        is_glycemic_load_estimated=with_load.is_glycemic_load_estimated,
        sugars_g=older.sugars_g if newer.sugars_g is None else newer.sugars_g,
        popularity=incoming.popularity or stored.popularity,
        source_modified_at=newer.source_modified_at or older.source_modified_at,
    )


def is_older(record: ProductRecord, other: ProductRecord) -> bool:
    if record.source_modified_at is None or other.source_modified_at is None:
        return False
    return record.source_modified_at < other.source_modified_at
