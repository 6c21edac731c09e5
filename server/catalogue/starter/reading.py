"""Reads the starter and sample product lists. docs/catalogue.md describes their columns."""

import csv
import io
from pathlib import Path

from catalogue.barcodes import normalize_barcode
from catalogue.importing.glycemic_index import load_glycemic_references
from catalogue.importing.text import clean_line
from catalogue.models import Category
from catalogue.records import ProductRecord

STARTER_PATHS = (Path(__file__).parent / "food.csv", Path(__file__).parent / "skincare.csv")
REQUIRED_COLUMNS = ("name", "category", "product_type", "ingredients")


class ProductListError(Exception):
    """A product list is unreadable or has an invalid row."""


def read_product_list(path: Path, data_source: str) -> list[ProductRecord]:
    try:
        text = path.read_text(encoding="utf-8-sig")
    except (OSError, UnicodeDecodeError) as error:
        raise ProductListError(f"cannot read {path} as UTF-8 text: {error}") from error
    reader = csv.DictReader(io.StringIO(text), restval="", skipinitialspace=True)
    reader.fieldnames = [column.strip().lower() for column in reader.fieldnames or ()]
    if not set(REQUIRED_COLUMNS).issubset(reader.fieldnames):
        raise ProductListError(
            f"{path} must be comma-separated, with the columns {', '.join(REQUIRED_COLUMNS)}"
        )
    try:
        return [create_record(row, data_source) for row in reader if any(row.values())]
    except ValueError as error:
        raise ProductListError(f"{path}, line {reader.line_num}: {error}") from error


def create_record(row: dict[str, str], data_source: str) -> ProductRecord:
    if None in row:
        raise ValueError("row has more cells than the header; quote cells that contain commas")
    row = {column: clean_line(value) for column, value in row.items()}
    for column in REQUIRED_COLUMNS:
        if not row[column]:
            raise ValueError(f"{column} must not be empty")
    carbohydrate_g = parse_grams(row, "carbohydrate_g")
    return ProductRecord(
        data_source=data_source,
        source_key=f"{row['category']}/{row['name'].lower()}",
        barcode=parse_barcode(row.get("barcode", "")),
        name=row["name"],
        brand=row.get("brand") or None,
        category=Category(row["category"]),
        product_type=row["product_type"],
        ingredients_text=row["ingredients"],
        glycemic_load=get_glycemic_load(row.get("glycemic_reference", ""), carbohydrate_g),
        is_glycemic_load_estimated=carbohydrate_g is not None,
        sugars_g=parse_grams(row, "sugars_g"),
    )


def parse_barcode(text: str) -> str | None:
    barcode = normalize_barcode(text)
    if text and not barcode:
        raise ValueError(f"barcode must be a GTIN with a valid check digit; received {text!r}")
    return barcode


def parse_grams(row: dict[str, str], column: str) -> float | None:
    if not row.get(column):
        return None
    try:
        grams = float(row[column])
    except ValueError:
        raise ValueError(f"{column} must be a number; received {row[column]!r}") from None
    if not 0 <= grams <= 100:
        raise ValueError(f"{column} must be between 0 and 100; received {row[column]}")
    return grams


def get_glycemic_load(reference_name: str, carbohydrate_g: float | None) -> float | None:
    """Returns the reference's published load, or its load for `carbohydrate_g` when given."""
    if not reference_name and carbohydrate_g is None:
        return None
    reference = load_glycemic_references().get(reference_name)
    if reference is None:
        raise ValueError(f"glycemic_reference {reference_name!r} is not in glycemic_indexes.csv")
    if carbohydrate_g is not None:
        return reference.calculate_load(carbohydrate_g)
    if reference.published_load is None:
        raise ValueError(f"carbohydrate_g is required: {reference_name!r} has no published load")
    return reference.published_load
