"""Readers for the CSV and JSONL exports of Open Food Facts and Open Beauty Facts."""

import re
from collections.abc import Iterator
from datetime import UTC, datetime
from string import capwords

import orjson

from catalogue.importing.dump import Dump
from catalogue.importing.rows import (
    DumpRow,
    InvalidRowError,
    JsonObject,
    Nutrients,
    SkipReason,
    get_object,
    get_text,
    parse_number,
)
from catalogue.models import DataSource

REQUIRED_COLUMNS = ("code", "product_name", "ingredients_text")
USED_COLUMNS = {
    *REQUIRED_COLUMNS,
    *("brands", "brands_en", "brands_tags", "categories_tags", "countries_tags", "url"),
    *("serving_quantity", "last_modified_t", "unique_scans_n"),
    *("sugars_100g", "carbohydrates_100g", "carbohydrates-total_100g", "fiber_100g"),
}
NORTH_AMERICAN_TAGS = {"en:united-states", "en:canada"}
SOURCES_BY_PRODUCT_TYPE = {
    "food": DataSource.OPEN_FOOD_FACTS,
    "beauty": DataSource.OPEN_BEAUTY_FACTS,
}
QUOTED_CELL_PATTERN = re.compile(r'"((?:[^"]|"")*)"')
LANGUAGE_PREFIX_PATTERN = re.compile(r"^[a-z]{2}:")
MAX_SCAN_COUNT = 2**31 - 1


def read_csv_documents(dump: Dump) -> Iterator[JsonObject | None]:
    """Yields the used cells of each row, or None for a row with the wrong number of cells."""
    with dump.open_text() as file:
        header = [unquote_cell(cell).strip().lower() for cell in file.readline().split("\t")]
        dump.require_columns(
            header, REQUIRED_COLUMNS, "a tab-separated UTF-8 Open Food Facts export"
        )
        used_columns = [(name, index) for index, name in enumerate(header) if name in USED_COLUMNS]
        # The exporter does not escape quotes, so a CSV parser would join rows at an unmatched one.
        for line in file:
            if line.isspace():
                continue
            cells = line.split("\t")
            if len(cells) == len(header):
                yield {name: unquote_cell(cells[index]) for name, index in used_columns}
            elif line.endswith("\n") or len(cells) > len(header):
                yield None
            else:
                raise dump.create_truncation_error()


def unquote_cell(cell: str) -> str:
    if cell.startswith('"') and (match := QUOTED_CELL_PATTERN.fullmatch(cell.rstrip("\n"))):
        return match[1].replace('""', '"')
    return cell


def read_jsonl_documents(dump: Dump) -> Iterator[JsonObject | None]:
    """Yields the object on each line, or None for a line that is not a JSON object."""
    with dump.open_text() as file:
        for line in file:
            if line.isspace():
                continue
            try:
                document = orjson.loads(line)
            except orjson.JSONDecodeError as error:
                if not line.endswith("\n"):
                    raise dump.create_truncation_error() from error
                document = None
            yield document if isinstance(document, dict) else None


def parse_document(document: JsonObject, default_source: DataSource) -> DumpRow:
    """Parses a CSV row or a JSONL document, which share most field names."""
    scan_count = parse_number(document.get("unique_scans_n")) or 0
    return DumpRow(
        data_source=get_data_source(document, default_source),
        code=get_text(document, "code"),
        name=get_text(document, "product_name_en", "product_name"),
        brand=get_brand(document),
        ingredients_text=get_text(document, "ingredients_text_en", "ingredients_text"),
        source_categories=get_tags(document, "categories_tags"),
        nutrients=get_nutrients(document),
        serving_quantity=parse_number(document.get("serving_quantity")),
        modified_at=parse_timestamp(document.get("last_modified_t")),
        scan_count=int(scan_count) if 0 <= scan_count <= MAX_SCAN_COUNT else 0,
    )


def get_data_source(document: JsonObject, default_source: DataSource) -> DataSource:
    if product_type := get_text(document, "product_type").lower():
        if product_type not in SOURCES_BY_PRODUCT_TYPE:
            raise InvalidRowError(SkipReason.OUT_OF_SCOPE)
        return SOURCES_BY_PRODUCT_TYPE[product_type]
    url = get_text(document, "url")
    if "openbeautyfacts.org" in url:
        return DataSource.OPEN_BEAUTY_FACTS
    if "openfoodfacts.org" in url:
        return DataSource.OPEN_FOOD_FACTS
    if "openpetfoodfacts.org" in url or "openproductsfacts.org" in url:
        raise InvalidRowError(SkipReason.OUT_OF_SCOPE)
    return default_source


def get_tags(document: JsonObject, key: str) -> list[str]:
    """Tags are comma-separated in the CSV export and a list in the JSONL export."""
    value = document.get(key)
    tags = value.split(",") if isinstance(value, str) else value
    if not tags or not isinstance(tags, list):
        return []
    return [tag.strip() for tag in tags if isinstance(tag, str) and tag.strip()]


def get_brand(document: JsonObject) -> str:
    """Returns the first brand. Recent CSV exports omit `brands` and may hold only a slug."""
    fields = ("brands", "brands_en", "brands_tags")
    first_brand = next((tag for field in fields for tag in get_tags(document, field)), "")
    brand = LANGUAGE_PREFIX_PATTERN.sub("", first_brand)
    return format_slug(brand) if " " not in brand and brand[1:].islower() else brand


def format_slug(slug: str) -> str:
    """Turns "aunt-jo-s" into "Aunt Jo's" and "l-atelier" into "L'Atelier"."""
    name = capwords(re.sub(r"-s\b", "'s", slug).replace("-", " "))
    return re.sub(r"\b([LD]) (?=[AEIOU])", r"\1'", name)


def get_nutrients(document: JsonObject) -> Nutrients:
    amounts = get_nutrient_amounts(document)
    total = parse_number(amounts.get("carbohydrates-total_100g"))
    countries = get_tags(document, "countries_tags")
    return Nutrients(
        sugars=parse_number(amounts.get("sugars_100g")),
        carbohydrate=parse_number(amounts.get("carbohydrates_100g")) if total is None else total,
        is_fibre_included=total is not None or not NORTH_AMERICAN_TAGS.isdisjoint(countries),
        fibre=parse_number(amounts.get("fiber_100g")),
    )


def get_nutrient_amounts(document: JsonObject) -> JsonObject:
    """Returns the labelled amounts as sold, keyed like the CSV columns, from either schema."""
    nutrient_set = get_object(get_object(document, "nutrition"), "aggregated_set")
    if not nutrient_set:
        return get_object(document, "nutriments") or document
    is_prepared = get_text(nutrient_set, "preparation").lower() == "prepared"
    if is_prepared or get_text(nutrient_set, "per").lower() not in ("100g", "100ml"):
        return {}
    return {
        f"{name}_100g": nutrient.get("value")
        for name, nutrient in get_object(nutrient_set, "nutrients").items()
        if isinstance(nutrient, dict) and get_text(nutrient, "source").lower() != "estimate"
    }


def parse_timestamp(value: object) -> datetime | None:
    seconds = parse_number(value)
    try:
        return None if seconds is None else datetime.fromtimestamp(seconds, UTC)
    except (OverflowError, OSError, ValueError):
        raise InvalidRowError(SkipReason.INVALID_NUMBER) from None
