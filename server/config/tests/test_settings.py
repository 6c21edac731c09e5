import os
import secrets
import subprocess
import sys

from django.conf import settings
from django.core.management import call_command


def run_deployment_check(**variables):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], "DATABASE_URL": "postgres:///unused", **variables},
        capture_output=True,
        text=True,
    )


def test_default_settings_pass_the_deployment_check():
    result = run_deployment_check(
        DJANGO_SECRET_KEY=secrets.token_urlsafe(50), DJANGO_ALLOWED_HOSTS="api.example.com"
    )

    assert result.returncode == 0, result.stderr


def test_server_refuses_to_start_without_a_secret_key():
    result = run_deployment_check(DJANGO_ALLOWED_HOSTS="api.example.com")

    assert result.returncode != 0
    assert "DJANGO_SECRET_KEY" in result.stderr


def test_server_refuses_to_start_with_an_invalid_rate_limit():
    result = run_deployment_check(
        DJANGO_SECRET_KEY=secrets.token_urlsafe(50), RATE_LIMIT_API="300/min"
    )

    assert result.returncode != 0
    assert "such as 30/minute; received '300/min'" in result.stderr


def test_migrations_match_the_models(db, capsys):
    call_command("makemigrations", "--check", "--dry-run")

    assert "No changes detected" in capsys.readouterr().out
