import pytest

from catalogue.tests.importing.dumps import format_export, format_jsonl, import_path, write_text


@pytest.fixture
def import_text(db, tmp_path):
    return lambda text, name="products.csv": import_path(write_text(tmp_path / name, text))


@pytest.fixture
def import_csv(import_text):
    return lambda *rows: import_text(format_export(rows), "products.csv.gz")


@pytest.fixture
def import_jsonl(import_text):
    return lambda *documents: import_text(format_jsonl(documents), "products.jsonl.gz")
