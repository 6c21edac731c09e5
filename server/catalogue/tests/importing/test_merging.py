"""Rows that describe the same product, in one dump or in several."""

import pytest

from catalogue.models import Product
from catalogue.tests.importing.dumps import create_open_facts_row

OLD_TIMESTAMP = 1_600_000_000
NEW_TIMESTAMP = 1_700_000_000
BEAUTY_URL = "https://world.openbeautyfacts.org/product/1"


def create_old_row(**values):
    return create_open_facts_row(last_modified_t=OLD_TIMESTAMP, **values)


def create_new_row(**values):
    return create_open_facts_row(last_modified_t=NEW_TIMESTAMP, **values)


def create_old_cola_row(**values):
    nutrition = {"sugars_100g": 10.6, "carbohydrates_100g": 10.6, "serving_quantity": 330}
    return create_old_row(product_name="Cola", **nutrition, **values)


@pytest.fixture(params=["one dump", "one reversed dump", "two dumps", "two reversed dumps"])
def import_versions(request, import_csv):
    """Imports two rows of one product in each possible order and returns the product."""

    def import_rows(old_row, new_row):
        rows = [new_row, old_row] if "reversed" in request.param else [old_row, new_row]
        if request.param.startswith("one"):
            import_csv(*rows)
        else:
            for row in rows:
                import_csv(row)
        return Product.objects.get()

    return import_rows


def test_sparse_row_inherits_values_from_equivalent_barcode(import_versions):
    product = import_versions(
        create_old_cola_row(code="042100005264", brands="Fizz"), create_new_row(code="04252614")
    )

    assert (product.name, product.brand) == ("Zesty", "Fizz")
    assert (product.sugars_g, product.glycemic_load) == (10.6, 22)


@pytest.mark.parametrize("column", ["sugars_100g", "carbohydrates_100g"])
def test_new_recipe_replaces_all_nutrition(import_versions, column):
    product = import_versions(create_old_cola_row(), create_new_row(**{column: 0}))

    assert product.sugars_g == 0
    assert (product.glycemic_load, product.is_glycemic_load_estimated) == (None, False)


def test_new_carbohydrate_without_sugars_clears_load(import_csv):
    import_csv(create_old_cola_row())

    import_csv(create_new_row(carbohydrates_100g=4))

    assert Product.objects.get().glycemic_load is None


def test_untyped_skincare_row_replaces_food_category_and_nutrition(import_versions):
    product = import_versions(
        create_old_row(product_name="Cocoa butter", categories_tags="en:butters", sugars_100g=1),
        create_new_row(url=BEAUTY_URL),
    )

    assert (product.category, product.product_type, product.sugars_g) == ("skincare", None, None)


def test_unclassified_row_inherits_skincare_category(import_versions):
    product = import_versions(create_old_row(url=BEAUTY_URL), create_new_row())

    assert product.category == "skincare"


def test_untyped_row_inherits_type_of_same_category(import_versions):
    product = import_versions(
        create_old_row(url=BEAUTY_URL, product_name="Shampoo"), create_new_row(url=BEAUTY_URL)
    )

    assert product.product_type == "shampoo"


@pytest.mark.parametrize(("old_count", "new_count"), [(3, 500), (500, 3)])
def test_newer_row_sets_popularity(import_versions, old_count, new_count):
    product = import_versions(
        create_old_row(unique_scans_n=old_count), create_new_row(unique_scans_n=new_count)
    )

    assert product.popularity == new_count


def test_higher_popularity_wins_between_equal_dates(import_versions):
    product = import_versions(create_new_row(unique_scans_n=3), create_new_row(unique_scans_n=500))

    assert product.popularity == 500
