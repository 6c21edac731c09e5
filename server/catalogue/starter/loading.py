from collections.abc import Iterable
from dataclasses import replace
from pathlib import Path

from django.db import transaction

from catalogue.models import Product
from catalogue.records import create_product_id
from catalogue.starter.reading import read_product_list
from catalogue.upsert import delete_products, load_records, upsert_products


@transaction.atomic
def load_product_lists(paths: Iterable[Path], data_source: str) -> int:
    """Makes the stored products of `data_source` equal to the lists and returns their number."""
    records = {
        create_product_id(record): record
        for path in paths
        for record in read_product_list(path, data_source)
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
