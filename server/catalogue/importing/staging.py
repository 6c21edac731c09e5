"""Holds a parsed dump on disk, so that a damaged file is detected before anything is written."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime
from typing import NamedTuple

import orjson

from catalogue.records import ProductRecord, merge_records

FIND_DUPLICATES_SQL = """
    CREATE INDEX staged_key ON staged (key);
    CREATE TABLE duplicate AS SELECT key FROM staged GROUP BY key HAVING count(*) > 1;
"""
SELECT_VERSIONS_SQL = "SELECT rowid, record FROM staged WHERE key = ? ORDER BY modified_at, rowid"

# The columns of the `staged` table.
EncodedRow = tuple[str, float | None, bool, bytes]


class StagedRecord(NamedTuple):
    record: ProductRecord
    is_discontinued: bool


def open_temporary_database() -> closing[sqlite3.Connection]:
    """An empty name creates an on-disk database that SQLite deletes even after a crash."""
    return closing(sqlite3.connect(""))


class StagingTable:
    def __init__(self, database: sqlite3.Connection) -> None:
        self.database = database
        database.execute("CREATE TABLE staged (key, modified_at, is_discontinued, record)")

    def add_rows(self, rows: list[EncodedRow]) -> None:
        self.database.executemany("INSERT INTO staged VALUES (?, ?, ?, ?)", rows)

    def merge_duplicates(self) -> int:
        """Merges the records of each product into the latest one. Returns the number removed."""
        self.database.executescript(FIND_DUPLICATES_SQL)
        keys = self.database.execute("SELECT key FROM duplicate")
        return sum(self.merge_versions(key) for (key,) in keys)

    def merge_versions(self, key: str) -> int:
        versions = self.database.execute(SELECT_VERSIONS_SQL, [key])
        latest_row_id, data = next(versions)
        record = decode_record(data)
        for row_id, data in versions:
            latest_row_id, record = row_id, merge_records(record, decode_record(data))
        self.database.execute(
            "UPDATE staged SET record = ? WHERE rowid = ?", (orjson.dumps(record), latest_row_id)
        )
        return self.database.execute(
            "DELETE FROM staged WHERE key = ? AND rowid != ?", (key, latest_row_id)
        ).rowcount

    def count_records(self) -> int:
        record_count: int = self.database.execute("SELECT count(*) FROM staged").fetchone()[0]
        return record_count

    def read_records(self) -> Iterator[StagedRecord]:
        """Yields the records in the dump's order."""
        query = "SELECT record, is_discontinued FROM staged ORDER BY rowid"
        for data, is_discontinued in self.database.execute(query):
            yield StagedRecord(decode_record(data), bool(is_discontinued))


def encode_row(record: ProductRecord, is_discontinued: bool) -> EncodedRow:
    key = record.barcode or f"{record.data_source}:{record.source_key}"
    modified_at = record.source_modified_at.timestamp() if record.source_modified_at else None
    return key, modified_at, is_discontinued, orjson.dumps(record)


def decode_record(data: bytes) -> ProductRecord:
    values = orjson.loads(data)
    if modified_at := values["source_modified_at"]:
        values["source_modified_at"] = datetime.fromisoformat(modified_at)
    return ProductRecord(**values)
