import uuid
from dataclasses import replace
from datetime import UTC, datetime

import pytest

from catalogue.models import Product, SearchWord
from catalogue.records import create_product_id
from catalogue.search.engine import search_products
from catalogue.tests.factories import ProductRecordFactory, create_product
from catalogue.upsert import BATCH_SIZE, UpsertCounts, delete_products, upsert_products

pytestmark = pytest.mark.django_db

BARCODE = "00012345678905"
JANUARY = datetime(2026, 1, 1, tzinfo=UTC)
FEBRUARY = datetime(2026, 2, 1, tzinfo=UTC)


def get_word_counts():
    return dict(SearchWord.objects.filter(product_count__gt=0).values_list("word", "product_count"))


def test_counts_added_updated_and_unchanged_records():
    unchanged, changed, added = ProductRecordFactory.build_batch(3, barcode=None)
    upsert_products([unchanged, changed])

    counts = upsert_products([unchanged, replace(changed, name="Rye biscuits"), added])

    assert counts == UpsertCounts(added=1, updated=1, unchanged=1)


def test_writes_more_than_one_batch():
    upsert_products(ProductRecordFactory.build_batch(BATCH_SIZE + 1))

    assert Product.objects.count() == BATCH_SIZE + 1


def test_id_of_a_barcode_never_changes():
    assert create_product(barcode=BARCODE).id == uuid.UUID("01fd95cb-0c7e-5af5-84c8-b07cac2aee38")


def test_record_without_barcode_and_source_key_is_rejected():
    with pytest.raises(ValueError, match="barcode or a source_key"):
        create_product_id(ProductRecordFactory(source_key=""))


def test_sources_that_share_a_barcode_share_a_row():
    upsert_products(
        [ProductRecordFactory(barcode=BARCODE, data_source=name) for name in ("usda", "sample")]
    )

    assert Product.objects.count() == 1


def test_empty_values_do_not_overwrite_stored_values():
    values = {
        "brand": "Fizz",
        "category": "drink",
        "product_type": "soft drink",
        "ingredients_text": "Water",
        "glycemic_load": 16,
        "is_glycemic_load_estimated": True,
        "sugars_g": 10,
        "popularity": 7,
    }
    create_product(barcode=BARCODE, **values)

    create_product(barcode=BARCODE, ingredients_text="")

    assert Product.objects.values(*values).get() == values


def test_zero_is_not_an_empty_value():
    create_product(barcode=BARCODE, sugars_g=10)

    assert create_product(barcode=BARCODE, sugars_g=0).sugars_g == 0


def test_older_record_only_fills_empty_values():
    create_product("New name", barcode=BARCODE, source_modified_at=FEBRUARY)

    product = create_product("Old name", barcode=BARCODE, brand="Fizz", source_modified_at=JANUARY)

    assert (product.name, product.brand) == ("New name", "Fizz")


def test_renamed_product_is_found_by_its_new_name_only():
    create_product("Rye crackers", barcode=BARCODE)

    product = create_product("Spelt wafers", barcode=BARCODE)

    assert search_products("spelt").products == [product]
    assert search_products("crackers").products == []


def test_word_counts_follow_updates():
    create_product("Rye bread")
    create_product("Rye crackers", barcode=BARCODE)

    create_product("Spelt bread", barcode=BARCODE)

    assert get_word_counts() == {"rye": 1, "spelt": 1, "bread": 2}


def test_deleting_a_product_removes_its_words():
    product = create_product("Rye bread")

    assert delete_products([product.id, uuid.uuid4()]) == 1
    assert get_word_counts() == {}


def test_text_is_stored_verbatim():
    name = "Tab\tback\\slash 'quoted' \"name\" \\N: 100% 🥛\nline"

    assert create_product(name).name == name
