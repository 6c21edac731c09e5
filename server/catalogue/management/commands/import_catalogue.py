from pathlib import Path
from typing import Any

from django.core.files.storage import FileSystemStorage
from django.core.management.base import BaseCommand, CommandError, CommandParser

from catalogue.importing.dump import Dump, DumpError
from catalogue.importing.pipeline import import_dump


class Command(BaseCommand):
    help = "Imports an Open Food Facts, Open Beauty Facts or USDA Branded Foods dump."
    # The URL check imports the label reader, which is slow to load and is not used here.
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "path",
            type=Path,
            metavar="PATH",
            help="a CSV, JSONL or JSON file, plain or gzipped, or the directory of a USDA CSV set",
        )

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        if not path.exists():
            raise CommandError(f"{path} does not exist")
        absolute_path = path.resolve() if path.is_dir() else path.absolute()
        dump = Dump(FileSystemStorage(absolute_path.parent), absolute_path.name)
        try:
            summary = import_dump(dump, report_progress=self.write_progress)
        except DumpError as error:
            raise CommandError(f"{error}\nThe catalogue is unchanged.") from error
        self.stdout.write(str(summary))

    def write_progress(self, message: str) -> None:
        self.stdout.write(message)
        self.stdout.flush()
