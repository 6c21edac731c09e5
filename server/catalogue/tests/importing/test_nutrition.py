import pytest

from catalogue.importing.conversion import create_record
from catalogue.importing.open_facts import parse_document
from catalogue.models import DataSource
from catalogue.tests.importing.dumps import create_open_facts_row


def create_bread_record(**values):
    """The glycemic index of white bread is 70."""
    defaults = {"categories_tags": "en:breads", "serving_quantity": 40, "carbohydrates_100g": 50}
    document = create_open_facts_row(**defaults | values)
    return create_record(parse_document(document, DataSource.OPEN_FOOD_FACTS))


@pytest.mark.parametrize(
    ("values", "expected_load"),
    [
        ({"countries_tags": "en:france"}, 14),
        ({"countries_tags": "en:canada"}, 11.2),
        ({"carbohydrates-total_100g": 60}, 14),
    ],
)
def test_subtracts_fibre_only_where_carbohydrate_includes_it(values, expected_load):
    assert create_bread_record(fiber_100g=10, **values).glycemic_load == expected_load


@pytest.mark.parametrize(
    "values",
    [
        pytest.param({"serving_quantity": ""}, id="unknown serving"),
        pytest.param({"serving_quantity": 400}, id="serving is the whole pack"),
        pytest.param({"carbohydrates_100g": ""}, id="unknown carbohydrate"),
        pytest.param({"categories_tags": "en:cheeses"}, id="type without index"),
        pytest.param({"categories_tags": "en:sodas"}, id="concentrated drink"),
        pytest.param({"product_name": "Keto Loaf"}, id="low-carbohydrate recipe"),
    ],
)
def test_estimates_no_load(values):
    record = create_bread_record(**values)

    assert (record.glycemic_load, record.is_glycemic_load_estimated) == (None, False)


@pytest.mark.parametrize("sugars", [-1, 60, 101, "nan"])
def test_discards_impossible_nutrients(sugars):
    record = create_bread_record(sugars_100g=sugars)

    assert (record.sugars_g, record.glycemic_load) == (None, None)


@pytest.mark.parametrize("sugars", [0, 50.5])
def test_keeps_zero_and_rounded_sugars(sugars):
    assert create_bread_record(sugars_100g=sugars).sugars_g == sugars


@pytest.mark.parametrize(
    ("html_name", "name"),
    [("<b>Cola Classic</b>&nbsp;", "Cola Classic"), ("Sugar&nbsp;free cola", "Sugar free cola")],
)
def test_html_in_name_changes_neither_type_nor_load(html_name, name):
    values = {"categories_tags": "", "carbohydrates_100g": 10}

    record = create_bread_record(product_name=html_name, **values)

    assert record == create_bread_record(product_name=name, **values)
