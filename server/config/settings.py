"""Production settings, read from the environment. Development values are in dev/server.env."""

import os
from pathlib import Path

import django_stubs_ext
import environ
from django.conf import global_settings

from config.rates import parse_rate

# Makes Django's and DRF's generic classes subscriptable at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("DJANGO_SECRET_KEY")
ALLOWED_HOSTS = env.list("DJANGO_ALLOWED_HOSTS", default=[])

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "rest_framework.authtoken",
    "drf_spectacular",
    "accounts",
    "catalogue",
    "labels",
]

MIDDLEWARE = [
    "config.middleware.forbid_caching",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {
    "default": {**env.db_url("DATABASE_URL"), "CONN_MAX_AGE": 600, "CONN_HEALTH_CHECKS": True}
}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 5,
    # PostgreSQL logs the text of a failed statement. Bound parameters keep search text out of it.
    "server_side_binding": True,
    **DATABASES["default"].get("OPTIONS", {}),
}

# The number of reverse proxies in front of gunicorn. X-Forwarded-* headers are ignored when 0.
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
if TRUSTED_PROXY_COUNT:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

SECURE_SSL_REDIRECT = env.bool("DJANGO_REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# A view selects a rate with `throttle_scope`; the default scope is "api".
RATE_LIMITS = {
    "sign_in": env.str("RATE_LIMIT_SIGN_IN", default="30/minute"),
    "api": env.str("RATE_LIMIT_API", default="300/minute"),
    "labels": env.str("RATE_LIMIT_LABELS", default="20/minute"),
}
# An invalid rate stops the server from starting, instead of failing every request.
for rate in RATE_LIMITS.values():
    parse_rate(rate)

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["config.parsers.BoundedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "config.schema.ApiSchema",
    "DEFAULT_THROTTLE_CLASSES": ["accounts.throttling.DatabaseRateThrottle"],
    "DEFAULT_THROTTLE_RATES": RATE_LIMITS,
    "EXCEPTION_HANDLER": "config.errors.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "URL_FORMAT_OVERRIDE": None,
}

# Photos never reach the disk: Django's temporary-file handler is left out. The limit is 15 MB.
FILE_UPLOAD_HANDLERS = ["django.core.files.uploadhandler.MemoryFileUploadHandler"]
FILE_UPLOAD_MAX_MEMORY_SIZE = 15 * 1024 * 1024

DICTIONARY_DIRECTORY = Path(env.str("DICTIONARY_DIRECTORY", default=BASE_DIR.parent / "dictionary"))
# Per worker: the threads that read one photo, and the photos being read or waiting. The capacity
# must stay below gunicorn's thread count, so that other requests always find a thread.
LABEL_THREAD_COUNT = env.int("LABEL_THREAD_COUNT", default=min(os.cpu_count() or 1, 4))
LABEL_QUEUE_CAPACITY = env.int("LABEL_QUEUE_CAPACITY", default=3)

# Scheduled imports read dumps from an S3-compatible bucket if one is named, else from a directory.
if CATALOGUE_DUMP_BUCKET := env.str("CATALOGUE_DUMP_BUCKET", default=""):
    CATALOGUE_DUMP_STORAGE = {
        "BACKEND": "storages.backends.s3.S3Storage",
        # Without max_memory_size, django-storages holds the whole download in memory.
        "OPTIONS": {"bucket_name": CATALOGUE_DUMP_BUCKET, "max_memory_size": 16 * 1024 * 1024},
    }
else:
    CATALOGUE_DUMP_STORAGE = {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": env.str("CATALOGUE_DUMP_DIRECTORY", default=BASE_DIR / "dumps")},
    }
STORAGES = {**global_settings.STORAGES, "catalogue_dumps": CATALOGUE_DUMP_STORAGE}

CELERY_BROKER_URL = env.str("CELERY_BROKER_URL", default="redis://localhost:6379/0")
CATALOGUE_REFRESH_DUMPS = env.list("CATALOGUE_REFRESH_DUMPS", default=[])
CATALOGUE_REFRESH_SCHEDULE = env.str("CATALOGUE_REFRESH_SCHEDULE", default="0 3 * * sun")

# The largest valid JSON body is an override of 20,000 characters, each escaped to 12 bytes.
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024
MAX_OVERRIDES_PER_USER = 5000

SPECTACULAR_SETTINGS = {
    "TITLE": "Porelight API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ProductCategory": "catalogue.models.Category",
        "DataSource": "catalogue.models.DataSource",
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "config.log_format.RedactingFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # The access log of runserver holds search text and barcodes.
        "django.server": {"handlers": [], "level": "CRITICAL"},
    },
}
