"""Maps a function over a stream in worker processes."""

import multiprocessing
from collections import deque
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import Future, ProcessPoolExecutor
from itertools import chain, islice
from typing import TypeVar

WORKER_COUNT = 2
MAX_PENDING_ITEMS = 4 * WORKER_COUNT
# Fewer items take less time than starting the workers.
MIN_PARALLEL_ITEMS = 8

Item = TypeVar("Item")
Result = TypeVar("Result")


def map_in_processes(function: Callable[[Item], Result], items: Iterable[Item]) -> Iterator[Result]:
    """Yields results in order. Unlike `Executor.map`, it consumes `items` lazily.

    `function` must not use the database: forked workers share the caller's connection.
    """
    iterator = iter(items)
    first_items = list(islice(iterator, MIN_PARALLEL_ITEMS))
    items = chain(first_items, iterator)
    if len(first_items) < MIN_PARALLEL_ITEMS or not can_fork():
        yield from map(function, items)
        return
    pending: deque[Future[Result]] = deque()
    with ProcessPoolExecutor(WORKER_COUNT, multiprocessing.get_context("fork")) as executor:
        for item in items:
            pending.append(executor.submit(function, item))
            if len(pending) == MAX_PENDING_ITEMS:
                yield pending.popleft().result()
        for future in pending:
            yield future.result()


def can_fork() -> bool:
    """A daemonic process, such as a Celery prefork worker, may not start child processes."""
    is_daemon = multiprocessing.current_process().daemon
    return not is_daemon and "fork" in multiprocessing.get_all_start_methods()
