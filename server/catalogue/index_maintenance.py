"""Merges the GIN pending lists, which every search scans, into the search indexes."""

from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager

from django.db import connection

from catalogue.models import SEARCH_INDEX_NAMES

ROWS_BETWEEN_FLUSHES = 20_000
# A flush runs until it catches up with the writer. At this limit the writer waits, which bounds
# the pending lists.
MAX_ROWS_DURING_FLUSH = 60_000


def flush_search_indexes() -> None:
    with connection.cursor() as cursor:
        for index_name in SEARCH_INDEX_NAMES:
            cursor.execute("SELECT gin_clean_pending_list(%s::regclass)", [index_name])


class BackgroundFlusher:
    """Flushes on a second connection while the caller writes."""

    def __init__(self, executor: ThreadPoolExecutor) -> None:
        self.executor = executor
        self.flush: Future[None] | None = None
        # The rows written since the last flush started or ended.
        self.row_count = 0

    def count_written_rows(self, row_count: int) -> None:
        self.row_count += row_count
        if self.flush is None:
            if self.row_count >= ROWS_BETWEEN_FLUSHES:
                self.flush, self.row_count = self.executor.submit(flush_and_disconnect), 0
        elif self.flush.done() or self.row_count >= MAX_ROWS_DURING_FLUSH:
            self.wait_for_flush()

    def wait_for_flush(self) -> None:
        if self.flush is not None:
            self.flush.result()
            self.flush, self.row_count = None, 0


@contextmanager
def open_background_flusher() -> Iterator[BackgroundFlusher]:
    with ThreadPoolExecutor(max_workers=1) as executor:
        flusher = BackgroundFlusher(executor)
        yield flusher
        flusher.wait_for_flush()


def flush_and_disconnect() -> None:
    """Django opens a connection for each thread and does not close it."""
    try:
        flush_search_indexes()
    finally:
        connection.close()
