from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from catalogue.models import DataSource
from catalogue.starter.loading import load_product_lists
from catalogue.starter.reading import STARTER_PATHS, ProductListError


class Command(BaseCommand):
    help = "Loads the generic foods, drinks and skincare that ship with the server."
    # The URL check imports the label reader, which is slow to load and is not used here.
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--samples",
            type=Path,
            metavar="PATH",
            help="also load a list of fictional products, with the data source 'sample'",
        )

    def handle(self, *args: Any, samples: Path | None, **options: Any) -> None:
        try:
            starter_count = load_product_lists(STARTER_PATHS, DataSource.STARTER)
            self.stdout.write(f"Starter catalogue: {starter_count} products")
            if samples:
                sample_count = load_product_lists([samples], DataSource.SAMPLE)
                self.stdout.write(f"Samples: {sample_count} products")
        except ProductListError as error:
            raise CommandError(str(error)) from error
