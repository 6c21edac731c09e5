"""Reads USDA FoodData Central's Branded Foods in the shape of its JSON download."""

import codecs
import re
from collections.abc import Iterator
from datetime import UTC, datetime
from functools import lru_cache

import ijson

from catalogue.importing.dump import Dump, DumpError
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
from catalogue.importing.text import clean_line, convert_to_title_case
from catalogue.models import DataSource

TOTAL_SUGARS_ID = "2000"
LEGACY_SUGARS_ID = "1063"
CARBOHYDRATE_ID = "1005"
FIBRE_ID = "1079"
NUTRIENT_IDS = {TOTAL_SUGARS_ID, LEGACY_SUGARS_ID, CARBOHYDRATE_ID, FIBRE_ID}
JSON_DATE_FORMAT = "%m/%d/%Y"
SERVING_UNITS = {"g", "gm", "grm", "ml", "mlt"}
COMPANY_SUFFIX_PATTERN = re.compile(
    r"[,\s]+(inc|llc|ltd|corp|corporation|l\.?p)\.?$", re.IGNORECASE
)


def read_json_documents(dump: Dump) -> Iterator[JsonObject | None]:
    with dump.open_binary() as file:
        # ijson reads bytes and rejects a byte order mark.
        if file.read(len(codecs.BOM_UTF8)) != codecs.BOM_UTF8:
            file.seek(0)
        try:
            for document in ijson.items(file, "BrandedFoods.item", use_float=True):
                yield document if isinstance(document, dict) else None
        except (ijson.JSONError, UnicodeDecodeError) as error:
            cause = str(error).partition("\n")[0]
            raise DumpError(f"{dump.name} is truncated or is not valid JSON: {cause}") from error


def parse_document(document: JsonObject, date_format: str = JSON_DATE_FORMAT) -> DumpRow:
    brand = COMPANY_SUFFIX_PATTERN.sub("", get_text(document, "brandName", "brandOwner"))
    has_serving = get_text(document, "servingSizeUnit").lower() in SERVING_UNITS
    return DumpRow(
        data_source=DataSource.USDA,
        code=get_text(document, "gtinUpc"),
        name=remove_repeated_variant(clean_line(get_text(document, "description"))),
        brand=convert_to_title_case(clean_line(brand)),
        ingredients_text=get_text(document, "ingredients"),
        source_categories=[get_text(document, "brandedFoodCategory")],
        nutrients=get_nutrients(document),
        serving_quantity=parse_number(document.get("servingSize")) if has_serving else None,
        modified_at=parse_date(get_text(document, "publicationDate"), date_format),
        is_discontinued=bool(get_text(document, "discontinuedDate")),
    )


def remove_repeated_variant(description: str) -> str:
    """Converts "MARINARA SAUCE, MARINARA" to "MARINARA SAUCE"."""
    kept_segments: list[str] = []
    seen_words: set[str] = set()
    for segment in description.split(", "):
        words = set(re.findall(r"\w+", segment.lower()))
        if not words <= seen_words:
            kept_segments.append(segment)
            seen_words |= words
    return ", ".join(kept_segments)


def get_nutrients(document: JsonObject) -> Nutrients:
    """Reads `foodNutrients`, which is per 100 g. `labelNutrients` is per serving."""
    entries = document.get("foodNutrients")
    amounts = {
        normalize_id(str(get_object(entry, "nutrient").get("id"))): entry.get("amount")
        for entry in (entries if isinstance(entries, list) else [])
        if isinstance(entry, dict)
    }
    return Nutrients(
        sugars=parse_number(amounts.get(TOTAL_SUGARS_ID, amounts.get(LEGACY_SUGARS_ID))),
        carbohydrate=parse_number(amounts.get(CARBOHYDRATE_ID)),
        is_fibre_included=True,
        fibre=parse_number(amounts.get(FIBRE_ID)),
    )


def normalize_id(text: str) -> str:
    """Data frame libraries save the integers of a column with empty cells as "2000.0"."""
    return text.removesuffix(".0")


@lru_cache(maxsize=1000)
def parse_date(text: str, date_format: str) -> datetime | None:
    try:
        return datetime.strptime(text, date_format).replace(tzinfo=UTC) if text else None
    except ValueError:
        raise InvalidRowError(SkipReason.INVALID_DATE) from None
