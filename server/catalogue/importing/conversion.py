"""Converts a dump row to a catalogue record."""

import re
from dataclasses import replace
from datetime import UTC, datetime

from catalogue.barcodes import normalize_barcode
from catalogue.importing.classification import classify_row
from catalogue.importing.nutrition import (
    estimate_glycemic_load,
    get_available_carbohydrate,
    get_sugars,
)
from catalogue.importing.rows import DumpRow, InvalidRowError, SkipReason
from catalogue.importing.text import (
    clean_line,
    clean_text,
    convert_to_title_case,
    is_valid_unicode,
)
from catalogue.models import Category
from catalogue.records import ProductRecord

MAX_NAME_LENGTH = 200
CODE_PATTERN = re.compile(r"[0-9][0-9 -]*")
LETTER_PATTERN = re.compile(r"[^\W\d_]")
# GS1 prefixes 02, 04 and 20-29 are assigned by each shop, so one code means many products.
IN_STORE_GTIN_PATTERN = re.compile(r"0(02|04|2)")
PLACEHOLDERS = {"unknown", "n/a", "na", "none", "null", "undefined", "not available"}
# An undated row never replaces the values of a dated one.
UNKNOWN_DATE = datetime.fromtimestamp(0, UTC)


def create_record(row: DumpRow) -> ProductRecord:
    """Raises InvalidRowError for a row that cannot be a catalogue product."""
    name = clean_line(row.name)[:MAX_NAME_LENGTH]
    brand = clean_line(row.brand)[:MAX_NAME_LENGTH]
    ingredients_text = clean_text(row.ingredients_text)
    if not CODE_PATTERN.fullmatch(row.code):
        raise InvalidRowError(SkipReason.INVALID_CODE)
    if is_placeholder(name):
        raise InvalidRowError(SkipReason.NO_NAME)
    if is_placeholder(ingredients_text) or not LETTER_PATTERN.search(ingredients_text):
        raise InvalidRowError(SkipReason.NO_INGREDIENTS)
    if not all(map(is_valid_unicode, (name, brand, ingredients_text))):
        raise InvalidRowError(SkipReason.INVALID_ENCODING)

    if name != row.name:
        row = replace(row, name=name)
    rule = classify_row(row)
    glycemic_load = estimate_glycemic_load(row, rule)
    return ProductRecord(
        data_source=row.data_source.value,
        source_key=row.code.lstrip("0") or "0",
        barcode=get_global_barcode(row.code),
        name=convert_to_title_case(name),
        brand=None if is_placeholder(brand) else brand,
        category=rule.category,
        product_type=rule.product_type,
        ingredients_text=ingredients_text,
        glycemic_load=glycemic_load,
        is_glycemic_load_estimated=glycemic_load is not None,
        sugars_g=None if rule.category == Category.SKINCARE else get_sugars(row.nutrients),
        has_carbohydrate=get_available_carbohydrate(row.nutrients) is not None,
        popularity=row.scan_count,
        source_modified_at=row.modified_at or UNKNOWN_DATE,
    )


def is_placeholder(text: str) -> bool:
    return not text or text.lower() in PLACEHOLDERS


def get_global_barcode(code: str) -> str | None:
    """Returns None when `code` cannot identify the product; it is then found by name only."""
    barcode = normalize_barcode(code)
    return None if barcode is None or IN_STORE_GTIN_PATTERN.match(barcode) else barcode
