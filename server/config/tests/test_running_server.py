"""Runs the real servers, whose own logs and connection handling the test client bypasses."""

import os
import socket
import subprocess
import sys
import time
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection

pytestmark = pytest.mark.django_db(transaction=True)

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 60
COMMANDS = {
    "gunicorn": ["-m", "gunicorn", "--workers=1", "--threads=1", "--bind"],
    "runserver": ["manage.py", "runserver", "--noreload"],
}


@contextmanager
def run_server(name, log_path, database_name=None):
    with socket.create_server((HOST, 0)) as listener:
        port = listener.getsockname()[1]
    database_url = urlsplit(os.environ["DATABASE_URL"])
    database_name = database_name or connection.settings_dict["NAME"]
    test_url = f"postgres://{database_url.netloc}/{database_name}?{database_url.query}"
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-u", *COMMANDS[name], f"{HOST}:{port}"],
            cwd=settings.BASE_DIR,
            env={**os.environ, "DATABASE_URL": test_url},
            stdout=log_file,
            stderr=log_file,
        )
    try:
        wait_until_listening(port)
        yield port
    finally:
        process.terminate()
        process.wait()


def wait_until_listening(port):
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((HOST, port)) == 0:
                return
        time.sleep(0.05)
    raise TimeoutError(f"nothing listens on port {port}")


def get_status(port, path, headers=None):
    with closing(HTTPConnection(HOST, port)) as http_connection:
        http_connection.request("GET", path, headers=headers or {})
        return http_connection.getresponse().status


def terminate_server_connections():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT count(pg_terminate_backend(pid, 5000)) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid() "
            "AND backend_type = 'client backend'"
        )
        return cursor.fetchone()[0]


@pytest.mark.parametrize("name", COMMANDS)
def test_log_holds_no_request_data(name, tmp_path, create_token):
    log_path = tmp_path / "server.log"
    headers = {"Authorization": f"Bearer {create_token()}"}

    with run_server(name, log_path) as port:
        status_codes = [
            get_status(port, "/products/search?q=secret", headers),
            get_status(port, "/products?barcode=012345678905", headers),
            get_status(port, "/secret"),
            get_status(port, "/health", {f"secret-{index}": "1" for index in range(200)}),
        ]

    log = log_path.read_text().replace(f"{HOST}:{port}", "")
    assert status_codes == [200, 404, 404, 431]
    assert [text for text in ("secret", "012345678905", HOST) if text in log] == []


def test_first_request_after_a_lost_database_connection_succeeds(tmp_path):
    with run_server("gunicorn", tmp_path / "server.log") as port:
        get_status(port, "/health")
        assert terminate_server_connections() == 1

        assert get_status(port, "/health") == 200


def test_unavailable_database_returns_503(tmp_path):
    with run_server("gunicorn", tmp_path / "server.log", database_name="missing_database") as port:
        assert get_status(port, "/health") == 503
