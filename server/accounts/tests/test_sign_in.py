import hashlib
import uuid

import pytest
from rest_framework.test import APIClient

from accounts.models import User

pytestmark = pytest.mark.django_db

DEVICE_ID = uuid.UUID("6f1d0c52-9b7e-4a31-8c44-2e5a7d90b1f3")


def sign_in(device_id):
    return APIClient().post("/auth/anonymous", {"deviceId": device_id}, format="json")


def test_token_authenticates_requests(client):
    token = sign_in(DEVICE_ID).json()["token"]

    response = client.get("/products/search?q=milk", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_same_device_gets_the_same_credentials():
    assert sign_in(DEVICE_ID).json() == sign_in(str(DEVICE_ID).upper()).json()


def test_different_devices_get_different_users():
    assert sign_in(DEVICE_ID).json()["userId"] != sign_in(uuid.uuid4()).json()["userId"]


def test_user_row_holds_only_an_id_and_the_hash_of_the_device_id():
    user_id = sign_in(DEVICE_ID).json()["userId"]

    assert User.objects.values().get() == {
        "id": uuid.UUID(user_id),
        "device_id_hash": hashlib.sha256(DEVICE_ID.bytes).hexdigest(),
    }


@pytest.mark.parametrize("device_id", ["", "phone", None, [], 7, True])
def test_device_id_must_be_a_uuid(device_id):
    assert sign_in(device_id).status_code == 400


def test_sign_in_ignores_a_stale_token():
    api_client = APIClient(headers={"Authorization": "Bearer deleted"})

    response = api_client.post("/auth/anonymous", {"deviceId": DEVICE_ID}, format="json")

    assert response.status_code == 200


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Bearer a\x00b"])
def test_request_without_a_valid_token_returns_401(client, authorization):
    response = client.get("/products/search?q=milk", headers={"Authorization": authorization})

    assert response.status_code == 401
