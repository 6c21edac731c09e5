"""Holds a parsed dump on disk, so that a damaged file is detected before anything is written."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime

import orjson

from catalogue.records import ProductRecord

SELECT_LATEST_SQL = """
    SELECT is_discontinued, record FROM staged WHERE rowid IN (
        SELECT first_value(rowid) OVER (PARTITION BY key ORDER BY modified_at DESC, rowid DESC)
        FROM staged
    )
"""


def open_temporary_database() -> closing[sqlite3.Connection]:
    """An empty name creates an on-disk database that SQLite deletes even after a crash."""
    return closing(sqlite3.connect(""))


class StagingTable:
    def __init__(self, database: sqlite3.Connection) -> None:
        self.database = database
        database.execute("CREATE TABLE staged (key, modified_at, is_discontinued, record)")

    def add_record(self, record: ProductRecord, is_discontinued: bool) -> None:
        key = record.barcode or f"{record.data_source}:{record.source_key}"
        modified_at = record.source_modified_at and record.source_modified_at.timestamp()
        self.database.execute(
            "INSERT INTO staged VALUES (?, ?, ?, ?)",
            (key, modified_at, is_discontinued, orjson.dumps(record)),
        )

    def count_records(self) -> tuple[int, int]:
        """Returns the number of records and the number of distinct products."""
        query = "SELECT count(*), count(DISTINCT key) FROM staged"
        record_count, product_count = self.database.execute(query).fetchone()
        return record_count, product_count

    def read_latest_records(self) -> Iterator[tuple[ProductRecord, bool]]:
        """Yields the latest record of each product and whether it is discontinued."""
        for is_discontinued, data in self.database.execute(SELECT_LATEST_SQL):
            values = orjson.loads(data)
            if modified_at := values["source_modified_at"]:
                values["source_modified_at"] = datetime.fromisoformat(modified_at)
            yield ProductRecord(**values), bool(is_discontinued)
