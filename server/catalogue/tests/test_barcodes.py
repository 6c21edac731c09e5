import pytest
from hypothesis import given
from hypothesis import strategies as st

from catalogue.barcodes import calculate_check_digit, normalize_barcode


@pytest.mark.parametrize(
    "barcode",
    ["12345678905", "012345678905", "0012345678905", "00012345678905", "0 12345-67890 5"],
)
def test_equivalent_forms_have_one_gtin(barcode):
    assert normalize_barcode(barcode) == "00012345678905"


@pytest.mark.parametrize(
    ("upc_e", "upc_a"),
    [
        ("04252614", "042100005264"),
        ("01234531", "012300000451"),
        ("01234543", "012340000053"),
        ("01234565", "012345000065"),
        ("00000004252614", "042100005264"),
    ],
)
def test_upc_e_is_expanded(upc_e, upc_a):
    assert normalize_barcode(upc_e) == f"00{upc_a}"


def test_ean_8_is_padded():
    assert normalize_barcode("96385074") == "00000096385074"


@pytest.mark.parametrize(
    "barcode", ["", "0000000000000", "17", "012345678906", "abc", "٠١٢٣٤٥٦٧٨٩٠٥", "1" * 15]
)
def test_invalid_code_returns_none(barcode):
    assert normalize_barcode(barcode) is None


@given(st.integers(min_value=10**5, max_value=10**13 - 1))
def test_normalization_is_idempotent(item_number):
    gtin = normalize_barcode(f"{item_number}{calculate_check_digit(str(item_number))}")

    assert normalize_barcode(gtin) == gtin
