import gzip

import pytest

from catalogue.importing.dump import DumpError
from catalogue.importing.rows import SkipReason
from catalogue.models import Product
from catalogue.tests.importing.dumps import (
    create_barcode,
    create_open_facts_row,
    format_export,
    format_jsonl,
    import_path,
)
from catalogue.upsert import BATCH_SIZE


@pytest.mark.parametrize("code", [create_barcode(1), "17"])
def test_repeated_import_changes_nothing(import_csv, code):
    row = create_open_facts_row(code=code, sugars_100g="4.55", last_modified_t=1_700_000_000)
    import_csv(row)

    summary = import_csv(row)

    assert (summary.added, summary.updated, summary.unchanged) == (0, 0, 1)


def test_update_keeps_product_id(import_csv):
    import_csv(create_open_facts_row())
    product_id = Product.objects.get().id

    summary = import_csv(create_open_facts_row(ingredients_text="Milk"))

    assert summary.updated == 1
    assert Product.objects.get(id=product_id).ingredients_text == "Milk"


def test_empty_values_do_not_replace_stored_values(import_csv):
    import_csv(create_open_facts_row(brands="Hilltop", sugars_100g=9, categories_tags="en:sodas"))

    import_csv(create_open_facts_row())

    product = Product.objects.get()
    assert (product.brand, product.sugars_g, product.category) == ("Hilltop", 9, "drink")


@pytest.mark.parametrize("timestamp", [1_600_000_000, ""])
def test_older_or_undated_dump_does_not_replace_newer_values(import_csv, timestamp):
    import_csv(create_open_facts_row(ingredients_text="Oats", last_modified_t=1_700_000_000))

    import_csv(create_open_facts_row(ingredients_text="Corn", last_modified_t=timestamp))

    assert Product.objects.get().ingredients_text == "Oats"


def test_merges_upc_e_and_upc_a_rows(import_csv):
    summary = import_csv(
        create_open_facts_row(code="04252614"), create_open_facts_row(code="0042100005264")
    )

    assert (summary.added, summary.skipped) == (1, {SkipReason.DUPLICATE: 1})


def test_gzip_truncated_after_first_batch_writes_nothing(db, tmp_path):
    rows = [create_open_facts_row(code=create_barcode(index)) for index in range(BATCH_SIZE + 1000)]
    path = tmp_path / "products.csv.gz"
    path.write_bytes(gzip.compress(format_export(rows).encode())[:-20])

    with pytest.raises(DumpError, match="truncated"):
        import_path(path)

    assert not Product.objects.exists()


@pytest.mark.parametrize("format_rows", [format_export, format_jsonl])
def test_rejects_file_that_ends_inside_a_row(import_text, format_rows):
    text = format_rows([create_open_facts_row(), create_open_facts_row(code=create_barcode(2))])

    with pytest.raises(DumpError, match="truncated"):
        import_text(text[:-9])


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("empty.csv", b"", "is empty"),
        ("page.csv", b"<html>Not found</html>", "lacks the columns code, product_name"),
        ("commas.csv", b"code,product_name,ingredients_text\n", "tab-separated"),
        ("utf16.csv", "code\tproduct_name\tingredients_text\n".encode("utf-16"), "UTF-8"),
        ("photo.jpg", b"\xff\xd8\xff\xe0\x00", "is not a tab-separated"),
        ("plain.csv.gz", b"code\tproduct_name", "Not a gzipped file"),
        ("branded.zip", b"PK", "extract it"),
        ("array.json", b'[{"code": "1"}]', "one JSON object per line.*starts with '\\[{"),
        ("utf16.jsonl", '{"code": "1"}'.encode("utf-16"), "must be UTF-8"),
        ("foundation.json", b'{"FoundationFoods": []}', "FoundationFoods download; import Branded"),
        ("other.jsonl", b'{"level": "info"}\n', "no importable product\n  no numeric code: 1"),
    ],
)
def test_names_cause_of_wrong_file(tmp_path, file_name, content, expected_message):
    (tmp_path / file_name).write_bytes(content)

    with pytest.raises(DumpError, match=expected_message):
        import_path(tmp_path / file_name)
