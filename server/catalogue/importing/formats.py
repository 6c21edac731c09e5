"""Selects the reader for a dump."""

import posixpath
import re
from collections.abc import Callable, Iterator
from functools import partial
from typing import NamedTuple

from django.core.files.storage import Storage

from catalogue.importing import open_facts, usda, usda_csv
from catalogue.importing.dump import Dump, DumpError
from catalogue.importing.rows import DumpRow, JsonObject
from catalogue.models import DataSource

DETECTION_LENGTH = 200
USDA_JSON_PATTERN = re.compile(r'\{\s*"(\w+Foods)"')
JSON_NAME_PATTERN = re.compile(r"\.jsonl?(\.gz)?$", re.IGNORECASE)


class DumpReader(NamedTuple):
    # None stands for a malformed row.
    documents: Iterator[JsonObject | None]
    parse_document: Callable[[JsonObject], DumpRow]


def create_reader(dump: Dump) -> DumpReader:
    if dump.name.lower().endswith(".zip"):
        raise DumpError(f"{dump.name} is a ZIP archive; extract it and import its content")
    if usda_csv.find_file(dump.storage, dump.name, usda_csv.PRODUCT_FILE_NAME):
        return create_usda_csv_reader(dump.storage, dump.name)

    with dump.open_text() as file:
        prefix = file.read(DETECTION_LENGTH).lstrip()
    if not prefix:
        raise DumpError(f"{dump.name} is empty")
    if match := USDA_JSON_PATTERN.match(prefix):
        if match[1] != "BrandedFoods":
            raise DumpError(f"{dump.name} is USDA's {match[1]} download; import Branded Foods")
        return DumpReader(usda.read_json_documents(dump), usda.parse_document)
    if re.match(r'"?fdc_id\b', prefix):
        return create_usda_csv_reader(dump.storage, posixpath.dirname(dump.name))

    parse_document = partial(open_facts.parse_document, default_source=get_default_source(dump))
    if prefix.startswith("{"):
        return DumpReader(open_facts.read_jsonl_documents(dump), parse_document)
    if JSON_NAME_PATTERN.search(dump.name) and "\t" not in prefix:
        raise DumpError(
            f"{dump.name} must be UTF-8 and hold one JSON object per line, or USDA's BrandedFoods "
            f"object; it starts with {prefix[:20]!a}"
        )
    return DumpReader(open_facts.read_csv_documents(dump), parse_document)


def create_usda_csv_reader(storage: Storage, directory: str) -> DumpReader:
    parse_document = partial(usda.parse_document, date_format=usda_csv.DATE_FORMAT)
    return DumpReader(usda_csv.read_csv_documents(storage, directory), parse_document)


def get_default_source(dump: Dump) -> DataSource:
    """Returns the source of rows that have neither a `url` nor a `product_type`."""
    is_beauty_dump = "beauty" in posixpath.basename(dump.name).lower()
    return DataSource.OPEN_BEAUTY_FACTS if is_beauty_dump else DataSource.OPEN_FOOD_FACTS
