import multiprocessing
import os
from itertools import count, islice

import pytest

from catalogue.importing.parallel import MIN_PARALLEL_ITEMS, map_in_processes


def get_process_id(_item):
    return os.getpid()


def test_yields_ordered_results_from_an_infinite_stream():
    assert list(islice(map_in_processes(str, count()), 50)) == list(map(str, range(50)))


def test_worker_error_reaches_the_caller():
    with pytest.raises(ValueError, match="invalid literal"):
        list(map_in_processes(int, ["x"] * MIN_PARALLEL_ITEMS))


def test_daemonic_process_starts_no_workers(monkeypatch):
    monkeypatch.setattr(multiprocessing.current_process(), "daemon", True)

    assert set(map_in_processes(get_process_id, range(MIN_PARALLEL_ITEMS))) == {os.getpid()}
