from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from catalogue.importing.conversion import create_record
from catalogue.importing.open_facts import USED_COLUMNS, parse_document
from catalogue.importing.rows import InvalidRowError, SkipReason
from catalogue.models import DataSource, Product
from catalogue.tests.importing.dumps import create_open_facts_row, format_jsonl

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=3,
)


def create_nutrition(source="packaging", **values):
    nutrients = {"sugars": {"value": 12, "unit": "g", "source": source}}
    defaults = {"per": "100g", "preparation": "as_sold", "nutrients": nutrients}
    return {"aggregated_set": defaults | values}


def test_prefers_english_text(import_jsonl):
    import_jsonl(
        create_open_facts_row(
            product_name="Lait",
            product_name_en="Milk",
            ingredients_text="lait",
            ingredients_text_en="milk",
        )
    )

    product = Product.objects.get()
    assert (product.name, product.ingredients_text) == ("Milk", "milk")


def test_uses_main_language_when_english_text_is_empty(import_jsonl):
    import_jsonl(create_open_facts_row(product_name="Lait", product_name_en=""))

    assert Product.objects.get().name == "Lait"


@pytest.mark.parametrize(
    ("fields", "expected_sugars"),
    [
        ({"nutriments": {"sugars": 3, "sugars_100g": "12"}}, 12),
        ({"nutriments": {"sugars": 3}}, None),
        ({"nutriments": {}, "nutrition": create_nutrition()}, 12),
        ({"nutrition": create_nutrition(per="100ml")}, 12),
        ({"nutrition": create_nutrition(per="100G")}, 12),
        ({"nutrition": create_nutrition(per="serving")}, None),
        ({"nutrition": create_nutrition(preparation="prepared")}, None),
        ({"nutrition": create_nutrition(source="estimate")}, None),
    ],
)
def test_reads_labelled_sugars_per_100_g(import_jsonl, fields, expected_sugars):
    import_jsonl(create_open_facts_row(**fields))

    assert Product.objects.get().sugars_g == expected_sugars


@pytest.mark.parametrize("product_type", ["beauty", "Beauty"])
def test_detects_open_beauty_facts_by_product_type(import_jsonl, product_type):
    import_jsonl(create_open_facts_row(product_type=product_type))

    assert Product.objects.get().data_source == "open_beauty_facts"


@pytest.mark.parametrize("line", ['{"code": \n', "[1]\n"])
def test_skips_line_that_is_not_an_object(import_text, line):
    valid_line = format_jsonl([create_open_facts_row()])

    summary = import_text(valid_line + line, "products.jsonl")

    assert (summary.added, summary.skipped) == (1, {SkipReason.MALFORMED: 1})


@given(
    st.dictionaries(
        st.sampled_from([*sorted(USED_COLUMNS), "nutrition", "nutriments"]), JSON_VALUES, max_size=3
    )
)
def test_arbitrary_values_give_a_storable_record_or_a_skip(values):
    with suppress(InvalidRowError):
        record = create_record(
            parse_document(create_open_facts_row(**values), DataSource.OPEN_FOOD_FACTS)
        )

        assert record.name
        assert "\x00" not in f"{record.name}{record.brand}{record.ingredients_text}"
        assert 0 <= (record.sugars_g or 0) <= 100
        assert 0 <= record.popularity < 2**31
