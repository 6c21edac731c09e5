import pytest

from catalogue.importing.rows import SkipReason
from catalogue.models import Product
from catalogue.tests.importing.dumps import create_barcode, create_open_facts_row, format_export


def test_imports_every_used_column(import_csv):
    import_csv(
        create_open_facts_row(
            code="0012345678905",
            product_name="Cherry Fizz",
            brands="Hilltop, Hilltop Group",
            ingredients_text="Water, sugar",
            categories_tags="en:beverages,en:sodas,en:colas",
            serving_quantity="330",
            sugars_100g="10",
            carbohydrates_100g="10",
            unique_scans_n="42",
        )
    )

    product = Product.objects.get()
    assert (product.barcode, product.name, product.brand) == (
        "00012345678905",
        "Cherry Fizz",
        "Hilltop",
    )
    assert (product.category, product.product_type) == ("drink", "soft drink")
    assert (product.glycemic_load, product.is_glycemic_load_estimated) == (20.8, True)
    assert (product.ingredients_text, product.sugars_g) == ("Water, sugar", 10)
    assert (product.data_source, product.popularity) == ("open_food_facts", 42)


@pytest.mark.parametrize(
    ("cell", "expected_name"),
    [
        ('"Big ""Zesty"" One"', 'Big "Zesty" One'),
        ('"Zesty" and "Mild"', '"Zesty" and "Mild"'),
        ('"Zesty', '"Zesty'),
        ("Salt &amp; Lime 9&quot;", 'Salt & Lime 9"'),
        ("<b>Zesty</b> <1% fat", "Zesty <1% fat"),
        ("CRE\u0300ME", "Cr\u00e8me"),
        ("Sulfate&paraben free", "Sulfate&paraben free"),
        ("Zesty\x00  One", "Zesty One"),
        ("JO'S BBQ SAUCE WITH LIME 500ML", "Jo's BBQ Sauce with Lime 500ML"),
    ],
)
def test_normalizes_name(import_csv, cell, expected_name):
    import_csv(create_open_facts_row(product_name=cell))

    assert Product.objects.get().name == expected_name


@pytest.mark.parametrize(
    ("columns", "expected_brand"),
    [
        ({"brands_en": "McRae Farms,Other"}, "McRae Farms"),
        ({"brands_tags": "xx:aunt-jo-s,xx:other"}, "Aunt Jo's"),
        ({"brands": "l-atelier"}, "L'Atelier"),
        ({"brands": "unknown"}, None),
    ],
)
def test_reads_brand_without_a_display_name(import_csv, columns, expected_brand):
    import_csv(create_open_facts_row(**columns))

    assert Product.objects.get().brand == expected_brand


@pytest.mark.parametrize(
    ("values", "expected_reason"),
    [
        ({"product_name": " "}, SkipReason.NO_NAME),
        ({"ingredients_text": ""}, SkipReason.NO_INGREDIENTS),
        ({"ingredients_text": "Unknown"}, SkipReason.NO_INGREDIENTS),
        ({"ingredients_text": "100%"}, SkipReason.NO_INGREDIENTS),
        ({"code": "7.6E+12"}, SkipReason.INVALID_CODE),
        ({"sugars_100g": "lots"}, SkipReason.INVALID_NUMBER),
        ({"last_modified_t": "1e30"}, SkipReason.INVALID_NUMBER),
        ({"product_name": "Cr\udce8me"}, SkipReason.INVALID_ENCODING),
        ({"product_name": "Extra\tcell"}, SkipReason.MALFORMED),
        ({"categories_tags": "en:pet-food"}, SkipReason.OUT_OF_SCOPE),
    ],
)
def test_skips_invalid_row_and_continues(import_csv, values, expected_reason):
    summary = import_csv(
        create_open_facts_row(**values), create_open_facts_row(code=create_barcode(2))
    )

    assert (summary.added, summary.skipped) == (1, {expected_reason: 1})


@pytest.mark.parametrize(
    "convert",
    [
        pytest.param(lambda text: "\ufeff" + text, id="byte order mark"),
        pytest.param(lambda text: text.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(lambda text: text.replace("\n", "\n\n"), id="blank lines"),
        pytest.param(lambda text: text.rstrip(), id="no final newline"),
        pytest.param(lambda text: text.replace("4.5", "4,5"), id="decimal comma"),
    ],
)
def test_reads_resaved_export(import_text, convert):
    summary = import_text(convert(format_export([create_open_facts_row(sugars_100g="4.5")])))

    assert (Product.objects.get().sugars_g, summary.skipped) == (4.5, {})


@pytest.mark.parametrize("code", ["7600000000010", "2000000000015", "0412345678903", "17"])
def test_imports_invalid_or_in_store_code_without_barcode(import_csv, code):
    import_csv(create_open_facts_row(code=code))

    assert Product.objects.get().barcode is None


@pytest.mark.parametrize(
    ("file_name", "url"),
    [
        ("products.csv", "https://world.openbeautyfacts.org/product/1"),
        ("en.openbeautyfacts.org.products.csv", ""),
    ],
)
def test_detects_open_beauty_facts(import_text, file_name, url):
    import_text(format_export([create_open_facts_row(url=url)]), file_name)

    product = Product.objects.get()
    assert (product.data_source, product.category) == ("open_beauty_facts", "skincare")
