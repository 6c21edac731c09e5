import pytest

from catalogue.tests.factories import create_product, create_products


def request_search(api_client, **parameters):
    return api_client.get("/products/search", parameters).json()


def test_no_match_returns_an_empty_page(api_client):
    assert request_search(api_client, q="zz") == {
        "results": [],
        "correctedQuery": None,
        "nextOffset": None,
    }


def test_reports_the_corrected_query(api_client):
    create_product("Banana")

    assert request_search(api_client, q="bannana")["correctedQuery"] == "banana"


@pytest.mark.parametrize(
    ("category", "expected_categories"),
    [("food", {"food", "drink"}), ("skincare", {"skincare"}), ("", {"food", "drink", "skincare"})],
)
@pytest.mark.parametrize("query", ["coconut", "coco"])
def test_filters_by_category(api_client, query, category, expected_categories):
    for product_category in ("food", "drink", "skincare"):
        create_product("Coconut", category=product_category)

    results = request_search(api_client, q=query, category=category)["results"]

    assert {result["category"] for result in results} == expected_categories


def test_pages_list_each_product_once(api_client):
    create_products(45, "Rye bread")
    product_ids, offset = [], 0

    while offset is not None:
        page = request_search(api_client, q="bread", offset=offset)
        product_ids += [result["id"] for result in page["results"]]
        offset = page["nextOffset"]

    assert len(product_ids) == len(set(product_ids)) == 45


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({}, "q"),
        ({"q": " a "}, "q"),
        ({"q": "a" * 201}, "q"),
        ({"q": "a\x00b"}, "q"),
        ({"q": "milk", "category": "toys"}, "category"),
        ({"q": "milk", "offset": -1}, "offset"),
    ],
)
def test_invalid_parameter_is_named_in_the_error(api_client, parameters, field):
    error = request_search(api_client, **parameters)

    assert (error["code"], error["detail"].split(":")[0]) == ("invalid", field)


def test_query_count_does_not_depend_on_the_result_count(api_client, django_assert_max_num_queries):
    create_products(40, "Rye bread")

    with django_assert_max_num_queries(9):
        request_search(api_client, q="bread")
