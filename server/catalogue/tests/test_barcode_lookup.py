import pytest

from catalogue.tests.factories import create_product


def test_returns_the_product(api_client):
    product = create_product(
        "Cola",
        barcode="00012345678905",
        brand="Fizz",
        category="drink",
        product_type="soft drink",
        ingredients_text="Water, sugar",
        glycemic_load=16,
        is_glycemic_load_estimated=True,
        sugars_g=10.6,
    )

    assert api_client.get("/products", {"barcode": "012345678905"}).json() == {
        "id": str(product.id),
        "barcode": "00012345678905",
        "name": "Cola",
        "brand": "Fizz",
        "category": "drink",
        "productType": "soft drink",
        "ingredientsText": "Water, sugar",
        "glycemicLoad": 16,
        "isGlycemicLoadEstimated": True,
        "sugars_g": 10.6,
        "dataSource": "open_food_facts",
    }


@pytest.mark.parametrize("barcode", ["012345678905", "012345678906"])
def test_unknown_barcode_returns_404(api_client, barcode):
    create_product(barcode=None)

    response = api_client.get("/products", {"barcode": barcode})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("parameters", [{}, {"barcode": "12"}, {"barcode": "0123456789ab"}])
def test_malformed_barcode_returns_400(api_client, parameters):
    assert api_client.get("/products", parameters).status_code == 400
