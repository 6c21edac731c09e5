import uuid

from catalogue.tests.factories import create_product


def get_alternative_names(api_client, product):
    response = api_client.get(f"/products/{product.id}/alternatives")
    return [result["name"] for result in response.json()["results"]]


def test_lists_other_products_of_the_type_by_popularity(api_client):
    product = create_product("Sugar loops", product_type="cereal")
    create_product("Bran flakes", product_type="cereal", popularity=1)
    create_product("Oat hoops", product_type="cereal", popularity=9)
    create_product("Rye bread", product_type="bread")

    assert get_alternative_names(api_client, product) == ["Oat hoops", "Bran flakes"]


def test_lists_each_name_once(api_client):
    product = create_product("Sugar loops", product_type="cereal")
    for name in ("Sugar Loops", "Bran flakes", "Bran flakes"):
        create_product(name, product_type="cereal")

    assert get_alternative_names(api_client, product) == ["Bran flakes"]


def test_excludes_another_category(api_client):
    product = create_product("Olive oil", product_type="oil")
    create_product("Rosehip oil", product_type="oil", category="skincare")

    assert get_alternative_names(api_client, product) == []


def test_product_without_a_type_has_no_alternatives(api_client):
    product = create_product("Sugar loops")
    create_product("Rye bread")

    assert get_alternative_names(api_client, product) == []


def test_unknown_product_returns_404(api_client):
    assert api_client.get(f"/products/{uuid.uuid4()}/alternatives").status_code == 404
