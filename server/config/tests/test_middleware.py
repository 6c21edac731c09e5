import pytest


@pytest.mark.parametrize("path", ["/products/search?q=milk", "/products?barcode=5012345678900"])
def test_responses_are_not_cacheable(api_client, path):
    assert api_client.get(path).headers["Cache-Control"] == "no-store"
