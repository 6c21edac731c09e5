from collections import Counter

import pytest
from django.core.management import CommandError, call_command

from catalogue.importing.classification import load_rule_set
from catalogue.models import DataSource, Product
from catalogue.starter.loading import load_product_lists
from catalogue.starter.reading import STARTER_PATHS, read_product_list

HEADER = "name,category,product_type,ingredients,sugars_g,glycemic_reference,carbohydrate_g,barcode"


@pytest.fixture(scope="module")
def starter_records():
    return [
        record for path in STARTER_PATHS for record in read_product_list(path, DataSource.STARTER)
    ]


@pytest.fixture
def write_list(tmp_path):
    def write_lines(*lines):
        path = tmp_path / "products.csv"
        path.write_text("\n".join([HEADER, *lines]), encoding="utf-8")
        return path

    return write_lines


def test_starter_covers_food_and_skincare(starter_records):
    counts = Counter(record.category for record in starter_records)

    assert counts["food"] + counts["drink"] >= 300
    assert counts["skincare"] >= 50


def test_starter_names_are_unique(starter_records):
    counts = Counter(record.name.lower() for record in starter_records)

    assert [name for name, count in counts.items() if count > 1] == []


def test_starter_has_no_brand_or_barcode(starter_records):
    assert {(record.brand, record.barcode) for record in starter_records} == {(None, None)}


def test_starter_uses_the_product_types_of_imported_products(starter_records):
    imported_types = {
        (rule.category, rule.product_type)
        for file_name in ("food_types.toml", "skincare_types.toml")
        for rule in load_rule_set(file_name).by_keyword.values()
    }

    assert {(record.category, record.product_type) for record in starter_records} <= imported_types


@pytest.mark.parametrize(("carbohydrate_g", "expected"), [("", (23, False)), ("50", (32, True))])
def test_load_is_published_unless_carbohydrate_is_given(write_list, carbohydrate_g, expected):
    path = write_list(f"Rice,food,rice,Rice,0,white rice,{carbohydrate_g}")

    [record] = read_product_list(path, DataSource.STARTER)

    assert (record.glycemic_load, record.is_glycemic_load_estimated) == expected


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("Rice,grocery,rice,Rice", "'grocery' is not a valid Category"),
        ("Rice,food,rice,", "ingredients must not be empty"),
        ("Rice,food,rice,Rice,n/a", "sugars_g must be a number; received 'n/a'"),
        ("Rice,food,rice,Rice,101", "sugars_g must be between 0 and 100"),
        ("Rice,food,rice,Rice,0,wild rice", "glycemic_reference 'wild rice'"),
        ("Rice,food,rice,Rice,0,basmati rice", "carbohydrate_g is required"),
        ("Rice,food,rice,Rice,0,,,2000000000016", "barcode must be a GTIN"),
        ("Rice,food,rice,Rice,0,,,,extra", "row has more cells than the header"),
    ],
)
def test_command_names_line_of_invalid_row(db, write_list, line, expected_message):
    with pytest.raises(CommandError, match=f"line 2: {expected_message}"):
        call_command("load_starter_catalogue", samples=write_list(line))


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(
            "Name,Category,Product_Type,Ingredients,Sugars_G\nWild rice,food,rice,Rice,1",
            id="header case",
        ),
        pytest.param(
            f'{HEADER.replace(",", ", ")}\nWild rice, food, rice, "Rice", 1',
            id="spaces after commas",
        ),
        pytest.param(f'{HEADER}\n"Wild\nrice",food,rice,Rice,1', id="line break in a cell"),
        pytest.param(f"{HEADER}\nWild rice\x00,food,rice,Rice,1", id="NUL"),
        pytest.param(f"{HEADER}\n  \nWild rice,food,rice,Rice,1", id="line of spaces"),
    ],
)
def test_reads_resaved_list(tmp_path, text):
    path = tmp_path / "products.csv"
    path.write_text(text, encoding="utf-8")

    [record] = read_product_list(path, DataSource.SAMPLE)

    assert (record.name, record.ingredients_text, record.sugars_g) == ("Wild rice", "Rice", 1)


def test_command_is_idempotent(db, starter_records):
    call_command("load_starter_catalogue")
    first_rows = list(Product.objects.order_by("id").values())

    call_command("load_starter_catalogue")

    assert len(first_rows) == len(starter_records)
    assert list(Product.objects.order_by("id").values()) == first_rows


def test_reload_clears_removed_value_and_keeps_id(db, write_list):
    load_product_lists([write_list("Rice,food,rice,Rice,0,white rice")], DataSource.STARTER)
    product_id = Product.objects.get().id

    load_product_lists([write_list("Rice,food,rice,Rice,0")], DataSource.STARTER)

    assert Product.objects.get(id=product_id).glycemic_load is None


def test_reload_deletes_removed_products_of_its_source_only(db, write_list):
    load_product_lists([write_list("Rice,food,rice,Rice")], DataSource.STARTER)
    load_product_lists([write_list("Oats,food,porridge,Oats")], DataSource.SAMPLE)

    load_product_lists([write_list()], DataSource.SAMPLE)

    assert Product.objects.get().name == "Rice"
