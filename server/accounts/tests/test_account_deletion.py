import uuid

from django.db import connection
from rest_framework.authtoken.models import Token

from accounts.models import User
from catalogue.models import IngredientOverride


def upload_override(api_client):
    body = {"ingredients": ["Oats"], "editedAt": "2026-03-01T12:00:00Z"}
    return api_client.put(f"/products/{uuid.uuid4()}/override", body, format="json")


def get_account_rows():
    return [list(model.objects.values()) for model in (User, Token, IngredientOverride)]


def test_removes_the_rows_of_the_user_and_no_others(create_api_client):
    upload_override(create_api_client())
    expected_rows = get_account_rows()
    api_client = create_api_client()
    upload_override(api_client)

    response = api_client.delete("/me")

    assert (response.status_code, get_account_rows()) == (204, expected_rows)


def test_token_stops_working(api_client):
    api_client.delete("/me")

    assert upload_override(api_client).status_code == 401


def test_upload_authenticated_before_the_deletion_stores_nothing(api_client):
    def delete_account_after_authentication(execute, sql, parameters, many, context):
        # The rate limit is counted between authentication and the view.
        if sql.lstrip().startswith("INSERT INTO accounts_ratelimitcounter"):
            User.objects.all().delete()
        return execute(sql, parameters, many, context)

    with connection.execute_wrapper(delete_account_after_authentication):
        response = upload_override(api_client)

    assert (response.status_code, get_account_rows()) == (401, [[], [], []])
