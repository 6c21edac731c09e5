"""Merges the GIN pending lists, which every search scans, into the search indexes."""

from collections.abc import Callable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager

from django.db import connection

from catalogue.models import SEARCH_INDEX_NAMES


def flush_search_indexes() -> None:
    with connection.cursor() as cursor:
        for index_name in SEARCH_INDEX_NAMES:
            cursor.execute("SELECT gin_clean_pending_list(%s::regclass)", [index_name])


@contextmanager
def open_background_flusher() -> Iterator[Callable[[], None]]:
    """Yields a function that starts a flush on a second connection, in parallel with writing.

    The function first waits for the previous flush, which bounds the size of the pending lists.
    """
    flush: Future[None] | None = None

    def start_flush() -> None:
        nonlocal flush
        if flush:
            flush.result()
        flush = executor.submit(flush_and_disconnect)

    with ThreadPoolExecutor(max_workers=1) as executor:
        yield start_flush
        if flush:
            flush.result()


def flush_and_disconnect() -> None:
    """Django opens a connection for each thread and does not close it."""
    try:
        flush_search_indexes()
    finally:
        connection.close()
