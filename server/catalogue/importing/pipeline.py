"""Imports one dump: parse and stage every row, merge duplicates, then write the products."""

from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass

from catalogue.importing.conversion import create_record
from catalogue.importing.dump import Dump, DumpError
from catalogue.importing.formats import create_reader
from catalogue.importing.rows import InvalidRowError, SkipReason
from catalogue.importing.staging import StagingTable, open_temporary_database
from catalogue.records import ProductRecord
from catalogue.upsert import upsert_products

PROGRESS_INTERVAL = 25_000

ProgressReporter = Callable[[str], object]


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
    reader = create_reader(dump)
    skipped: Counter[SkipReason] = Counter()
    for row_count, document in enumerate(reader.documents, 1):
        try:
            if document is None:
                raise InvalidRowError(SkipReason.MALFORMED)
            row = reader.parse_document(document)
            staging.add_record(create_record(row), row.is_discontinued)
        except InvalidRowError as error:
            skipped[error.reason] += 1
        if row_count % PROGRESS_INTERVAL == 0:
            report_progress(f"Reading: {row_count:,} rows")
    return skipped


def format_skipped(skipped: Counter[SkipReason]) -> str:
    return "".join(f"\n  {reason}: {count:,}" for reason, count in skipped.most_common())
