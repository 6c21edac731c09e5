"""The process's one label reader, and the bounded queue in front of it."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from typing import IO

from django.conf import settings

from labels.errors import ReaderBusyError
from labels.ocr.inference import OcrModels
from labels.photo_decoding import decode_photo, open_photo
from labels.reader import LabelReader
from labels.text.vocabulary import load_vocabulary

RETRY_AFTER_SECONDS = 2


class BoundedQueue:
    """Runs one caller at a time and refuses callers beyond `capacity`, the running one included."""

    def __init__(self, capacity: int) -> None:
        self._slots = threading.BoundedSemaphore(capacity)
        self._lock = threading.Lock()

    @contextmanager
    def acquire(self) -> Iterator[None]:
        if not self._slots.acquire(blocking=False):
            raise ReaderBusyError(wait=RETRY_AFTER_SECONDS)
        try:
            with self._lock:
                yield
        finally:
            self._slots.release()


reading_queue = BoundedQueue(settings.LABEL_QUEUE_CAPACITY)


@cache
def get_label_reader() -> LabelReader:
    models = OcrModels(settings.LABEL_THREAD_COUNT)
    return LabelReader(models, load_vocabulary(settings.DICTIONARY_DIRECTORY))


def read_label(file: IO[bytes]) -> list[str]:
    with open_photo(file) as photo, reading_queue.acquire():
        return get_label_reader().read_ingredients(decode_photo(photo))
