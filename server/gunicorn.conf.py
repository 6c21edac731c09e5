"""Production server settings. Start with `gunicorn` in this directory."""

import os
from importlib import import_module

wsgi_app = "config.wsgi"
bind = os.environ.get("GUNICORN_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", min(os.cpu_count() or 1, 8)))

# Label reading holds at most LABEL_QUEUE_CAPACITY threads of a worker and refuses further photos,
# so the other threads keep serving search. Each thread keeps one database connection.
worker_class = "gthread"
threads = 6

# Gunicorn writes no access log unless one is configured. Do not add one: URLs hold search text.
logger_class = "config.gunicorn_logging.RedactingLogger"
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    """Imports the views and loads the OCR models at start-up, not during the first request."""
    import_module("config.urls")
    import_module("labels.service").get_label_reader()
