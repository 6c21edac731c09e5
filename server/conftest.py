import uuid

import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.authtoken.models import Token
from rest_framework.test import APIClient

from accounts.models import User

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture
def create_token(db):
    """Returns a function that creates a user and returns its token."""
    return lambda: (
        Token.objects.create(user=User.objects.get_or_create_for_device(uuid.uuid4())).key
    )


@pytest.fixture
def create_api_client(create_token):
    """Returns a function that creates a client signed in as a new user."""
    return lambda: APIClient(headers={"Authorization": f"Bearer {create_token()}"})


@pytest.fixture
def api_client(create_api_client):
    return create_api_client()
