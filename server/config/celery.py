"""The Celery application. The web process sends no tasks, so it does not import this module."""

import os
from typing import Any

from celery import Celery
from celery.schedules import crontab
from django.conf import settings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("porelight")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


def create_beat_schedule(dump_names: list[str], cron_expression: str) -> dict[str, Any]:
    return {
        f"import {dump_name}": {
            "task": "catalogue.tasks.import_catalogue",
            "args": [dump_name],
            "schedule": crontab.from_string(cron_expression),
        }
        for dump_name in dump_names
    }


app.conf.beat_schedule = create_beat_schedule(
    settings.CATALOGUE_REFRESH_DUMPS, settings.CATALOGUE_REFRESH_SCHEDULE
)
