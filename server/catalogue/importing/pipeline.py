"""Imports one dump: parse and stage every row, merge duplicates, then write the products."""

from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import islice
from typing import TypeVar

from catalogue.importing.conversion import create_record
from catalogue.importing.dump import Dump, DumpError
from catalogue.importing.formats import DumpReader, create_reader
from catalogue.importing.parallel import map_in_processes
from catalogue.importing.rows import DumpRow, InvalidRowError, SkipReason
from catalogue.importing.staging import (
    EncodedRow,
    StagedRecord,
    StagingTable,
    encode_row,
    open_temporary_database,
)
from catalogue.records import ProductRecord
from catalogue.upsert import upsert_products

# Running each step over a chunk of rows keeps its code in the CPU's caches, which is much faster
# than running all steps for each row.
CHUNK_SIZE = 200
PROGRESS_INTERVAL = 125 * CHUNK_SIZE

ProgressReporter = Callable[[str], object]
Item = TypeVar("Item")
Result = TypeVar("Result")


@dataclass(frozen=True)
class ImportSummary:
    """Each row of the dump is counted once."""

    added: int
    updated: int
    unchanged: int
    skipped: Counter[SkipReason]

    def __str__(self) -> str:
        return (
            f"Added {self.added:,}, updated {self.updated:,}, unchanged {self.unchanged:,}, "
            f"skipped {self.skipped.total():,}{format_skipped(self.skipped)}"
        )


def import_dump(dump: Dump, report_progress: ProgressReporter) -> ImportSummary:
    """Raises DumpError, with the catalogue unchanged, when the dump is unusable."""
    with open_temporary_database() as database:
        staging = StagingTable(database)
        skipped = stage_rows(dump, staging, report_progress)
        skipped += Counter({SkipReason.DUPLICATE: staging.merge_duplicates()})
        product_count = staging.count_records()
        if not product_count:
            raise DumpError(f"{dump.name} has no importable product{format_skipped(skipped)}")

        def read_current_records() -> Iterator[ProductRecord]:
            for count, (record, is_discontinued) in enumerate(staging.read_records(), 1):
                if is_discontinued:
                    skipped[SkipReason.DISCONTINUED] += 1
                else:
                    yield record
                if count % PROGRESS_INTERVAL == 0:
                    report_progress(f"Writing: {count:,} of {product_count:,} products")

        counts = upsert_products(read_current_records())
    return ImportSummary(counts.added, counts.updated, counts.unchanged, skipped)


def stage_rows(
    dump: Dump, staging: StagingTable, report_progress: ProgressReporter
) -> Counter[SkipReason]:
    """Returns the number of skipped rows by reason."""
    report_progress(f"Reading {dump.name}")
    skipped: Counter[SkipReason] = Counter()
    chunks = parse_chunks(create_reader(dump), skipped, report_progress)
    for encoded_rows, chunk_skipped in map_in_processes(convert_chunk, chunks):
        staging.add_rows(encoded_rows)
        skipped.update(chunk_skipped)
    return skipped


def parse_chunks(
    reader: DumpReader, skipped: Counter[SkipReason], report_progress: ProgressReporter
) -> Iterator[list[DumpRow]]:
    row_count = 0
    while chunk := list(islice(reader.documents, CHUNK_SIZE)):
        documents = [document for document in chunk if document is not None]
        skipped += Counter({SkipReason.MALFORMED: len(chunk) - len(documents)})
        yield convert_valid_items(reader.parse_document, documents, skipped)
        row_count += len(chunk)
        if row_count % PROGRESS_INTERVAL == 0:
            report_progress(f"Reading: {row_count:,} rows")


def convert_chunk(rows: list[DumpRow]) -> tuple[list[EncodedRow], Counter[SkipReason]]:
    """Runs in a worker process."""
    skipped: Counter[SkipReason] = Counter()
    records = convert_valid_items(create_staged_record, rows, skipped)
    return [encode_row(*record) for record in records], skipped


def create_staged_record(row: DumpRow) -> StagedRecord:
    return StagedRecord(create_record(row), row.is_discontinued)


def convert_valid_items(
    convert: Callable[[Item], Result], items: list[Item], skipped: Counter[SkipReason]
) -> list[Result]:
    """Counts in `skipped` the items for which `convert` raises InvalidRowError."""
    results = []
    for item in items:
        try:
            results.append(convert(item))
        except InvalidRowError as error:
            skipped[error.reason] += 1
    return results


def format_skipped(skipped: Counter[SkipReason]) -> str:
    return "".join(f"\n  {reason}: {count:,}" for reason, count in skipped.most_common())
