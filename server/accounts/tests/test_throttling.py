import re
import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import RateLimitCounter

pytestmark = pytest.mark.django_db

START_TIME = datetime(2026, 3, 1, 12, 0, 15, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _limit_to_one_request(settings, monkeypatch):
    monkeypatch.setattr(timezone, "now", lambda: START_TIME)
    rates = {"sign_in": "1/minute", "api": "1/minute"}
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "DEFAULT_THROTTLE_RATES": rates}


@pytest.fixture
def _trust_one_proxy(settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}


def sign_in(address="192.0.2.1", forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    api_client = APIClient(REMOTE_ADDR=address, headers=headers)
    return api_client.post("/auth/anonymous", {"deviceId": uuid.uuid4()}, format="json")


def test_request_over_the_limit_is_told_when_to_retry():
    sign_in()

    response = sign_in()

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert response.headers["Retry-After"] == "45"


def test_addresses_have_separate_limits():
    sign_in("192.0.2.1")

    assert sign_in("192.0.2.2").status_code == 200


def test_one_ipv6_network_shares_a_limit():
    sign_in("2001:db8::1")

    assert sign_in("2001:db8::2").status_code == 429


def test_users_at_one_address_have_separate_limits(create_api_client):
    first_client, second_client = create_api_client(), create_api_client()

    responses = [
        api_client.get("/products/search?q=milk")
        for api_client in (first_client, first_client, second_client)
    ]

    assert [response.status_code for response in responses] == [200, 429, 200]


def test_forwarded_address_is_ignored_without_a_trusted_proxy():
    sign_in(forwarded_for="198.51.100.1")

    assert sign_in(forwarded_for="198.51.100.2").status_code == 429


@pytest.mark.usefixtures("_trust_one_proxy")
def test_clients_behind_a_proxy_have_separate_limits():
    sign_in(forwarded_for="198.51.100.1")

    assert sign_in(forwarded_for="198.51.100.2").status_code == 200


@pytest.mark.usefixtures("_trust_one_proxy")
def test_address_added_by_the_client_is_ignored_behind_a_proxy():
    sign_in(forwarded_for="198.51.100.1")

    assert sign_in(forwarded_for="203.0.113.9, 198.51.100.1").status_code == 429


def test_next_window_replaces_the_counter(monkeypatch):
    sign_in()
    monkeypatch.setattr(timezone, "now", lambda: START_TIME + timedelta(minutes=1))

    assert sign_in().status_code == 200
    assert RateLimitCounter.objects.count() == 1


def test_counter_key_holds_only_20_bits_about_the_client():
    sign_in()

    assert re.fullmatch(r"sign_in:\d+:[0-9a-f]{5}", RateLimitCounter.objects.get().key)


@pytest.mark.django_db(transaction=True)
def test_limit_holds_across_concurrent_connections():
    def sign_in_on_own_connection(_):
        try:
            return sign_in().status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(8) as executor:
        status_codes = list(executor.map(sign_in_on_own_connection, range(8)))

    assert sorted(status_codes) == [200] + [429] * 7
