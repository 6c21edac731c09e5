import json

import pytest

from catalogue.importing.dump import DumpError
from catalogue.importing.rows import SkipReason
from catalogue.models import Product
from catalogue.tests.importing.dumps import create_usda_row, import_path, write_usda_set

pytestmark = pytest.mark.django_db

JSON_RECORD = {
    "gtinUpc": "012345678905",
    "description": "CRUNCHY HOOPS, CRUNCHY",
    "brandOwner": "HILLTOP FOODS, INC.",
    "ingredients": "CORN, SUGAR",
    "servingSize": 30,
    "servingSizeUnit": "GRM",
    "brandedFoodCategory": "Cereal",
    "publicationDate": "3/1/2024",
    "labelNutrients": {"sugars": {"value": 6}},
    "foodNutrients": [
        {"nutrient": {"id": 2000}, "amount": 20},
        {"nutrient": {"id": 1005}, "amount": 80},
        {"nutrient": {"id": 1079}, "amount": 10},
    ],
}


def assert_cereal_is_stored():
    product = Product.objects.get()
    assert (product.name, product.brand) == ("Crunchy Hoops", "Hilltop Foods")
    assert (product.barcode, product.data_source) == ("00012345678905", "usda")
    assert (product.product_type, product.sugars_g, product.glycemic_load) == ("cereal", 20, 15.5)


@pytest.mark.parametrize("file_name", ["", "branded_food.csv", "food.csv", "food_nutrient.csv"])
def test_imports_csv_set_from_directory_or_any_file(tmp_path, file_name):
    import_path(write_usda_set(tmp_path, [create_usda_row()]) / file_name)

    assert_cereal_is_stored()


@pytest.mark.parametrize("indent", [None, 2])
def test_imports_json_download(import_text, indent):
    import_text(json.dumps({"BrandedFoods": [JSON_RECORD]}, indent=indent), "branded.json")

    assert_cereal_is_stored()


@pytest.mark.parametrize("file_name", ["branded.json", "branded.json.gz"])
@pytest.mark.parametrize("prefix", ["", "\ufeff"])
def test_imports_json_with_or_without_byte_order_mark(import_text, prefix, file_name):
    import_text(prefix + json.dumps({"BrandedFoods": [JSON_RECORD]}), file_name)

    assert_cereal_is_stored()


def test_rejects_truncated_json(import_text):
    with pytest.raises(DumpError, match="truncated"):
        import_text(json.dumps({"BrandedFoods": [JSON_RECORD]})[:-2], "branded.json")

    assert not Product.objects.exists()


def test_keeps_latest_publication_of_equivalent_barcodes(tmp_path):
    latest = create_usda_row(fdc_id="1", ingredients="OATS", publication_date="2025-01-01")
    earlier = create_usda_row(fdc_id="2", gtin_upc="12345678905")

    summary = import_path(write_usda_set(tmp_path, [latest, earlier]))

    assert Product.objects.get().ingredients_text == "OATS"
    assert summary.skipped == {SkipReason.DUPLICATE: 1}


def test_skips_product_whose_latest_publication_is_discontinued(tmp_path):
    latest = create_usda_row(
        fdc_id="2", publication_date="2025-01-01", discontinued_date="2025-01-01"
    )

    summary = import_path(write_usda_set(tmp_path, [create_usda_row(), latest]))

    assert not Product.objects.exists()
    assert summary.skipped == {SkipReason.DUPLICATE: 1, SkipReason.DISCONTINUED: 1}


def test_reads_sugars_from_legacy_nutrient_id(tmp_path):
    import_path(write_usda_set(tmp_path, [create_usda_row(nutrients={"1063": 7})]))

    assert Product.objects.get().sugars_g == 7


def test_estimates_no_load_for_unknown_serving_unit(tmp_path):
    import_path(write_usda_set(tmp_path, [create_usda_row(serving_size_unit="IU")]))

    assert Product.objects.get().glycemic_load is None


def test_joins_ids_saved_as_decimals(tmp_path):
    nutrients = {"2000.0": 20, "1005.0": 80, "1079.0": 10}

    import_path(
        write_usda_set(tmp_path, [create_usda_row(gtin_upc="12345678905.0", nutrients=nutrients)])
    )

    assert_cereal_is_stored()


def test_rejects_ambiguous_date_in_csv_set(tmp_path):
    with pytest.raises(DumpError, match="invalid date: 1"):
        import_path(write_usda_set(tmp_path, [create_usda_row(publication_date="01/03/2024")]))


def test_rejects_csv_set_without_nutrients(tmp_path):
    with pytest.raises(DumpError, match=r"food_nutrient\.csv has no row with a nutrient_id"):
        import_path(write_usda_set(tmp_path, [create_usda_row(nutrients={})]))


def test_counts_malformed_nutrient_row(tmp_path):
    path = write_usda_set(tmp_path, [create_usda_row()]) / "food_nutrient.csv"
    path.write_text(path.read_text().replace('"20"', "20,5"))

    assert import_path(tmp_path).skipped == {SkipReason.MALFORMED: 1}


def test_names_missing_file_of_csv_set(tmp_path):
    (write_usda_set(tmp_path, [create_usda_row()]) / "food.csv").unlink()

    with pytest.raises(DumpError, match=r"^food\.csv is missing"):
        import_path(tmp_path)


@pytest.mark.parametrize("removed_length", [4, 9])
def test_rejects_truncated_file_of_csv_set(tmp_path, removed_length):
    path = write_usda_set(tmp_path, [create_usda_row()]) / "food_nutrient.csv"
    path.write_bytes(path.read_bytes()[:-removed_length])

    with pytest.raises(DumpError, match=r"food_nutrient\.csv"):
        import_path(tmp_path)
