import io
import logging

import pytest
from django.db import connection

from config.log_format import RedactingFormatter


@pytest.fixture
def log_stream():
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(RedactingFormatter())
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


def test_server_error_is_logged_without_request_data(api_client, log_stream):
    product_id = "0b9d5c1e-3a52-4f0e-8a57-6d1c2f7e9b40"

    def raise_error(*arguments):
        raise RuntimeError(f"failed for {product_id}")

    api_client.raise_request_exception = False
    with connection.execute_wrapper(raise_error):
        api_client.get(f"/products/{product_id}/alternatives")

    log = log_stream.getvalue()
    assert "status 500 on /products/<uuid:id>/alternatives" in log
    assert "RuntimeError" in log
    assert product_id not in log


def test_client_error_is_not_logged(api_client, log_stream):
    api_client.get("/products?barcode=012345678905")

    assert log_stream.getvalue() == ""
