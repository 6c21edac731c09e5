import uuid

import pytest

from catalogue.models import IngredientOverride, Product
from catalogue.tests.factories import create_product

PRODUCT_ID = uuid.UUID("0b9d5c1e-3a52-4f0e-8a57-6d1c2f7e9b40")
PATH = f"/products/{PRODUCT_ID}/override"


def put_override(api_client, path=PATH, **values):
    body = {"ingredients": ["Oats"], "editedAt": "2026-03-01T12:00:00Z", **values}
    return api_client.put(path, body, format="json")


def get_stored_ingredients():
    return sorted(IngredientOverride.objects.values_list("ingredients", flat=True))


def test_stores_a_product_that_is_not_in_the_catalogue(api_client):
    values = {"name": "Flapjack", "brand": "Home", "category": "food", "barcode": "012345678905"}

    assert put_override(api_client, **values).json() == {
        "productId": str(PRODUCT_ID),
        "ingredients": ["Oats"],
        "editedAt": "2026-03-01T12:00:00Z",
        **values,
    }


def test_leaves_the_catalogue_product_unchanged(api_client):
    product = create_product(ingredients_text="Milk")

    put_override(api_client, f"/products/{product.id}/override")

    assert (get_stored_ingredients(), Product.objects.get().ingredients_text) == (
        [["Oats"]],
        "Milk",
    )


def test_put_is_idempotent(api_client):
    assert put_override(api_client).json() == put_override(api_client).json()
    assert IngredientOverride.objects.count() == 1


def test_newer_edit_replaces_every_field(api_client):
    put_override(api_client, brand="Home")

    put_override(api_client, ingredients=["Rye"], editedAt="2026-03-01T12:00:01Z")

    assert IngredientOverride.objects.values_list("ingredients", "brand").get() == (["Rye"], None)


def test_older_edit_returns_the_stored_override(api_client):
    put_override(api_client)

    response = put_override(api_client, ingredients=["Rye"], editedAt="2026-03-01T13:00:00+02:00")

    assert (response.json()["ingredients"], get_stored_ingredients()) == (["Oats"], [["Oats"]])


def test_users_have_separate_overrides(create_api_client):
    put_override(create_api_client())
    put_override(create_api_client(), ingredients=["Rye"])

    assert get_stored_ingredients() == [["Oats"], ["Rye"]]


def test_delete_removes_only_the_override_of_the_user(create_api_client):
    api_client = create_api_client()
    put_override(api_client)
    put_override(create_api_client(), ingredients=["Rye"])

    api_client.delete(PATH)

    assert get_stored_ingredients() == [["Rye"]]


def test_delete_without_an_override_succeeds(api_client):
    assert api_client.delete(PATH).status_code == 204


@pytest.mark.parametrize("ingredients", [[], ["a"] * 300, ["🥛" * 20_000], ['{"a,b"}\\', "NULL"]])
def test_accepts_ingredients_within_the_limits(api_client, ingredients):
    put_override(api_client, ingredients=ingredients)

    assert get_stored_ingredients() == [ingredients]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("ingredients", ["a"] * 301),
        ("ingredients", ["a" * 10_000, "b" * 10_001]),
        ("ingredients", ["a\x00"]),
        ("editedAt", "yesterday"),
        ("editedAt", "0001-01-01T00:00:00+14:00"),
        ("name", "a" * 201),
        ("category", "toys"),
    ],
)
def test_rejects_an_invalid_field(api_client, field, value):
    response = put_override(api_client, **{field: value})

    assert response.status_code == 400
    assert response.json()["detail"].startswith(field)


def test_user_at_the_override_limit_can_edit(api_client, settings):
    settings.MAX_OVERRIDES_PER_USER = 1
    put_override(api_client)

    assert put_override(api_client, ingredients=["Rye"]).status_code == 200


def test_user_at_the_override_limit_cannot_add(api_client, settings):
    settings.MAX_OVERRIDES_PER_USER = 1
    put_override(api_client)

    assert put_override(api_client, f"/products/{uuid.uuid4()}/override").status_code == 400
