from celery import shared_task
from celery.utils.log import get_task_logger
from django.core.files.storage import storages

from catalogue.importing.dump import Dump
from catalogue.importing.pipeline import import_dump

logger = get_task_logger(__name__)


@shared_task
def import_catalogue(dump_name: str) -> str:
    """Imports a dump from the `catalogue_dumps` storage and returns the summary."""
    dump = Dump(storages["catalogue_dumps"], dump_name)
    return str(import_dump(dump, report_progress=logger.info))
