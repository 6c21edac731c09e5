"""Access to dump files in a Django storage."""

import csv
import gzip
import io
import zlib
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import IO, cast

from django.core.files.storage import Storage


class DumpError(Exception):
    """A dump is missing, damaged or in an unsupported format."""


@dataclass(frozen=True)
class Dump:
    storage: Storage
    name: str

    @contextmanager
    def open_binary(self) -> Iterator[IO[bytes]]:
        """Opens the decompressed content and converts read errors to DumpError."""
        try:
            with self.storage.open(self.name, "rb") as file:
                is_compressed = self.name.lower().endswith(".gz")
                yield cast(IO[bytes], gzip.GzipFile(fileobj=file) if is_compressed else file)
        except EOFError as error:
            raise self.create_truncation_error() from error
        except IsADirectoryError as error:
            raise DumpError(f"branded_food.csv is missing from directory {self.name}") from error
        except (OSError, zlib.error, csv.Error) as error:
            raise DumpError(f"cannot read {self.name}: {error}") from error

    @contextmanager
    def open_text(self) -> Iterator[IO[str]]:
        """Invalid UTF-8 becomes surrogates, so that it fails one row and not the whole import."""
        with self.open_binary() as file:
            yield io.TextIOWrapper(file, encoding="utf-8-sig", errors="surrogateescape")

    def create_truncation_error(self) -> DumpError:
        return DumpError(f"{self.name} is truncated; download it again")

    def require_columns(self, header: list[str], columns: Iterable[str], file_format: str) -> None:
        if missing_columns := [column for column in columns if column not in header]:
            raise DumpError(
                f"{self.name} is not {file_format}: "
                f"its first line lacks the columns {', '.join(missing_columns)}"
            )
