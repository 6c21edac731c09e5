import pytest
from django.db import connection

pytestmark = pytest.mark.django_db


def get_error(response):
    assert response.json().keys() == {"code", "detail"}
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("path", ["/", "/health/", "/products/not-a-uuid/alternatives"])
def test_unknown_route(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_unsupported_method(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


def test_missing_token(client):
    assert get_error(client.delete("/me")) == (401, "not_authenticated")


def test_disallowed_host(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(client.get("/health")) == (400, "bad_request")


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param("{", (400, "parse_error"), id="truncated"),
        pytest.param(b"\xff", (400, "parse_error"), id="not UTF-8"),
        pytest.param("[" * 100_000, (400, "parse_error"), id="deeply nested"),
        pytest.param("[]", (400, "invalid"), id="not an object"),
        pytest.param("null", (400, "invalid"), id="null"),
        pytest.param(" " * 300_000, (413, "request_too_large"), id="too large"),
    ],
)
def test_invalid_json_body(client, body, expected_error):
    response = client.post("/auth/anonymous", body, content_type="application/json")

    assert get_error(response) == expected_error


def test_unhandled_exception(client):
    def raise_error(*arguments):
        raise RuntimeError

    client.raise_request_exception = False
    with connection.execute_wrapper(raise_error):
        assert get_error(client.get("/health")) == (500, "server_error")
