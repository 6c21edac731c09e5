"""Joins the three files of USDA's CSV set into documents shaped like its JSON download."""

import csv
import posixpath
import sqlite3
from collections.abc import Iterator, Sequence
from itertools import filterfalse, repeat
from operator import itemgetter

from django.core.files.storage import Storage

from catalogue.importing.dump import Dump, DumpError
from catalogue.importing.rows import JsonObject
from catalogue.importing.staging import open_temporary_database
from catalogue.importing.text import is_valid_unicode
from catalogue.importing.usda import NUTRIENT_IDS, normalize_id

PRODUCT_FILE_NAME = "branded_food.csv"
DATE_FORMAT = "%Y-%m-%d"
ID_COLUMNS = {"fdc_id", "nutrient_id", "gtin_upc"}
NUTRIENT_COLUMNS = ("fdc_id", "nutrient_id", "amount")
JSON_KEYS_BY_COLUMN = {
    "fdc_id": "fdcId",
    "gtin_upc": "gtinUpc",
    "brand_name": "brandName",
    "brand_owner": "brandOwner",
    "ingredients": "ingredients",
    "serving_size": "servingSize",
    "serving_size_unit": "servingSizeUnit",
    "branded_food_category": "brandedFoodCategory",
    "discontinued_date": "discontinuedDate",
}


def find_file(storage: Storage, directory: str, file_name: str) -> Dump | None:
    path = posixpath.join(directory, file_name)
    names = (name for name in (path, f"{path}.gz") if storage.exists(name))
    return next((Dump(storage, name) for name in names), None)


def require_file(storage: Storage, directory: str, file_name: str) -> Dump:
    if dump := find_file(storage, directory, file_name):
        return dump
    raise DumpError(
        f"{file_name} is missing; a USDA CSV set needs branded_food.csv, food.csv and "
        "food_nutrient.csv in one directory"
    )


def read_csv_documents(storage: Storage, directory: str) -> Iterator[JsonObject | None]:
    products, foods, nutrients = (
        require_file(storage, directory, file_name)
        for file_name in (PRODUCT_FILE_NAME, "food.csv", "food_nutrient.csv")
    )
    # The files are not sorted by fdc_id and are too large to index in memory.
    with open_temporary_database() as database:
        index_foods(database, foods)
        malformed_count = index_nutrients(database, nutrients)
        yield from repeat(None, malformed_count)
        for cells in read_columns(products, list(JSON_KEYS_BY_COLUMN)):
            yield None if cells is None else create_document(database, cells)


def index_foods(database: sqlite3.Connection, dump: Dump) -> None:
    rows = filter(None, read_columns(dump, ("fdc_id", "description", "publication_date")))
    database.execute("CREATE TABLE food (fdc_id, description, publication_date)")
    database.executemany("INSERT INTO food VALUES (?, ?, ?)", rows)
    database.execute("CREATE INDEX food_index ON food (fdc_id)")


def index_nutrients(database: sqlite3.Connection, dump: Dump) -> int:
    """Returns the number of malformed rows, each of which may leave a product without sugars."""
    malformed_count = 0

    def read_used_rows() -> Iterator[list[str]]:
        nonlocal malformed_count
        for cells in read_raw_columns(dump, NUTRIENT_COLUMNS):
            # Most rows hold other nutrients, so they are dropped before they are cleaned.
            if cells and normalize_id(cells[1].strip()) not in NUTRIENT_IDS:
                continue
            if cells and (row := clean_cells(NUTRIENT_COLUMNS, cells)):
                yield row
            else:
                malformed_count += 1

    database.execute("CREATE TABLE nutrient (fdc_id, nutrient_id, amount)")
    cursor = database.executemany("INSERT INTO nutrient VALUES (?, ?, ?)", read_used_rows())
    if cursor.rowcount < 1:
        raise DumpError(
            f"{dump.name} has no row with a nutrient_id of sugars, carbohydrate or fibre "
            f"({', '.join(sorted(NUTRIENT_IDS))})"
        )
    database.execute("CREATE INDEX nutrient_index ON nutrient (fdc_id)")
    return malformed_count


def create_document(database: sqlite3.Connection, cells: list[str]) -> JsonObject:
    document = dict(zip(JSON_KEYS_BY_COLUMN.values(), cells, strict=True))
    parameters = [document["fdcId"]]
    description, publication_date = database.execute(
        "SELECT description, publication_date FROM food WHERE fdc_id = ?", parameters
    ).fetchone() or ("", "")
    amounts = database.execute(
        "SELECT nutrient_id, amount FROM nutrient WHERE fdc_id = ?", parameters
    )
    return {
        **document,
        "description": description,
        "publicationDate": publication_date,
        "foodNutrients": [{"nutrient": {"id": key}, "amount": amount} for key, amount in amounts],
    }


def read_columns(dump: Dump, columns: Sequence[str]) -> Iterator[list[str] | None]:
    """Yields the cells of `columns` for each row, or None for a malformed row."""
    for cells in read_raw_columns(dump, columns):
        yield None if cells is None else clean_cells(columns, cells)


def clean_cells(columns: Sequence[str], cells: Sequence[str]) -> list[str] | None:
    """Returns None when `cells` hold invalid UTF-8."""
    if not is_valid_unicode("".join(cells)):
        return None
    return [
        normalize_id(cell.strip()) if column in ID_COLUMNS else cell.strip()
        for column, cell in zip(columns, cells, strict=True)
    ]


def read_raw_columns(dump: Dump, columns: Sequence[str]) -> Iterator[Sequence[str] | None]:
    """Yields None for a row with the wrong number of cells."""
    with dump.open_text() as file:
        header = [cell.strip().lower() for cell in next(csv.reader([file.readline()]))]
        dump.require_columns(header, columns, "a comma-separated UTF-8 USDA file")
        select_cells = itemgetter(*map(header.index, columns))
        cells = header
        for cells in csv.reader(filterfalse(str.isspace, file), strict=True):
            yield select_cells(cells) if len(cells) == len(header) else None
        if len(cells) < len(header):
            raise dump.create_truncation_error()
