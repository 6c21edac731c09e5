from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection

from catalogue import index_maintenance, upsert
from catalogue.models import SEARCH_INDEX_NAMES
from catalogue.search.engine import search_products
from catalogue.tests.factories import ProductRecordFactory
from catalogue.upsert import upsert_products

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def flush_after_each_record(monkeypatch):
    monkeypatch.setattr(upsert, "BATCH_SIZE", 1)
    monkeypatch.setattr(index_maintenance, "ROWS_BETWEEN_FLUSHES", 1)
    monkeypatch.setattr(index_maintenance, "MAX_ROWS_DURING_FLUSH", 1)


def test_search_finds_each_batch_during_an_upsert():
    match_counts = []

    def generate_records():
        for name in ("Rye bread", "Rye crackers", "Rye flakes"):
            yield ProductRecordFactory(name=name)
            match_counts.append(len(search_products("rye").products))

    upsert_products(generate_records())

    assert match_counts == [1, 2, 3]


def test_upsert_leaves_no_pending_index_pages():
    upsert_products(ProductRecordFactory.build_batch(3))

    with connection.cursor() as cursor:
        cursor.execute("SELECT gin_clean_pending_list(%s::regclass)", [SEARCH_INDEX_NAMES[-1]])
        assert cursor.fetchone() == (0,)


def test_background_flush_error_reaches_the_caller(monkeypatch):
    failing_flush = Mock(side_effect=OperationalError("disk full"))
    monkeypatch.setattr(index_maintenance, "flush_search_indexes", failing_flush)

    with pytest.raises(OperationalError, match="disk full"):
        upsert_products([ProductRecordFactory()])
