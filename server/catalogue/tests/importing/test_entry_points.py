import pytest
from celery.schedules import crontab
from django.core.management import CommandError, call_command

from catalogue.models import Product
from catalogue.tasks import import_catalogue
from catalogue.tests.importing.dumps import create_open_facts_row, format_export, write_text
from config.celery import create_beat_schedule

pytestmark = pytest.mark.django_db


@pytest.fixture
def dump_path(tmp_path):
    rows = [create_open_facts_row(), create_open_facts_row(product_name="")]
    return write_text(tmp_path / "products.csv.gz", format_export(rows))


def test_command_prints_counts_by_reason(dump_path, capsys):
    call_command("import_catalogue", str(dump_path))

    expected_summary = "Added 1, updated 0, unchanged 0, skipped 1\n  no name: 1\n"
    assert capsys.readouterr().out == f"Reading products.csv.gz\n{expected_summary}"


def test_command_rejects_missing_path(tmp_path):
    with pytest.raises(CommandError, match="does not exist"):
        call_command("import_catalogue", str(tmp_path / "missing.csv"))


def test_command_rejects_directory_without_usda_files(tmp_path):
    with pytest.raises(CommandError, match=r"branded_food\.csv is missing"):
        call_command("import_catalogue", str(tmp_path))


def test_task_reads_dump_from_configured_storage(dump_path, settings):
    storage = {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": dump_path.parent},
    }
    settings.STORAGES = settings.STORAGES | {"catalogue_dumps": storage}

    summary = import_catalogue.apply([dump_path.name]).get()

    assert summary.startswith("Added 1,")
    assert Product.objects.get().name == "Zesty"


def test_schedules_the_task_for_each_dump():
    schedule = create_beat_schedule(["food.csv.gz", "usda"], "30 3 * * sun")

    assert [entry["args"] for entry in schedule.values()] == [["food.csv.gz"], ["usda"]]
    assert schedule["import usda"]["task"] == import_catalogue.name
    assert schedule["import usda"]["schedule"] == crontab(minute=30, hour=3, day_of_week="sun")
