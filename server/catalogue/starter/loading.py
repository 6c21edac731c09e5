from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import replace
from pathlib import Path

from django.db import transaction

from catalogue.models import Product
from catalogue.records import ProductRecord, create_product_id
from catalogue.starter.reading import read_product_list
from catalogue.upsert import delete_products, load_records, upsert_products

MAX_POPULARITY = 3


def assign_popularity(records: Iterable[ProductRecord]) -> Iterator[ProductRecord]:
    """Ranks the first rows of each product type higher: whole milk precedes goat's milk."""
    type_counts: Counter[str | None] = Counter()
    for record in records:
        yield replace(record, popularity=max(0, MAX_POPULARITY - type_counts[record.product_type]))
        type_counts[record.product_type] += 1


@transaction.atomic
def load_product_lists(paths: Iterable[Path], data_source: str) -> int:
    """Makes the stored products of `data_source` equal to the lists and returns their number."""
    records = {
        create_product_id(record): record
        for path in paths
        for record in assign_popularity(read_product_list(path, data_source))
    }
    stored_ids = Product.objects.filter(data_source=data_source).values_list("id", flat=True)
    # An upsert never clears a value, so an edited product is deleted and added under the same id.
    delete_products(
        product_id
        for product_id, stored in load_records(list(stored_ids)).items()
        if product_id not in records or stored != replace(records[product_id], source_key="")
    )
    upsert_products(records.values())
    return len(records)
