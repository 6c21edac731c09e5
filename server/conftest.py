import uuid

import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.authtoken.models import Token
from rest_framework.test import APIClient

from accounts.models import User

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture
def create_api_client(db):
    """Returns a function that creates a client signed in as a new user."""

    def create():
        user = User.objects.get_or_create_for_device(uuid.uuid4())
        token = Token.objects.create(user=user)
        return APIClient(headers={"Authorization": f"Bearer {token.key}"})

    return create


@pytest.fixture
def api_client(create_api_client):
    return create_api_client()
