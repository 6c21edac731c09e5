import pytest

from catalogue.models import DataSource
from catalogue.search.engine import search_products
from catalogue.tests.factories import create_product

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("query", "name"),
    [
        pytest.param("homemade lasagne", "lasagne", id="incidental word"),
        pytest.param("pizza slice", "pizza", id="trailing portion"),
        pytest.param("eggs x 2", "eggs", id="trailing count"),
        pytest.param("benzoyl peroxide 5%", "benzoyl peroxide", id="trailing strength"),
        pytest.param("lumina face wash", "lumina cleanser", id="everyday phrase"),
        pytest.param("a bowl of leftover lasagna", "lasagna", id="portion and incidental word"),
    ],
)
def test_simplifies_a_query_without_matches(query, name):
    product = create_product(name)

    page = search_products(query)

    assert (page.products, page.corrected_query) == ([product], name)


def test_does_not_simplify_a_query_with_matches():
    product = create_product("Frozen yoghurt")
    create_product("Yoghurt")

    assert search_products("frozen yoghurt").products == [product]


def test_does_not_drop_a_leading_strength():
    create_product("Milk")

    assert search_products("2% milk").products == []


@pytest.mark.parametrize("query", ["hazelwood rice paper", "rice paper hazelwood"])
def test_drops_a_brand_that_the_product_does_not_record(query):
    product = create_product("Rice paper", brand=None)

    page = search_products(query)

    assert (page.products, page.corrected_query) == ([product], "rice paper")


def test_does_not_substitute_another_brand():
    create_product("Rice paper", brand="Lotus")

    assert search_products("hazelwood rice paper").products == []


def test_descriptive_word_is_not_dropped_as_a_brand():
    create_product("Hot chocolate")
    create_product("Vegan sausages")

    assert search_products("vegan hot chocolate").products == []


def test_unknown_word_is_not_dropped_to_reach_a_starter_product():
    create_product("White bread", data_source=DataSource.STARTER)

    assert search_products("keto white bread").products == []


@pytest.mark.parametrize(
    "query", ["grilled salmon with rice & peas", "Salmon, a cup of rice, peas"]
)
def test_lists_a_starter_product_for_each_item_of_a_meal(query):
    for name in ("Smoked salmon", "Salmon", "White rice", "Peas"):
        create_product(name, data_source=DataSource.STARTER)

    names = [product.name for product in search_products(query).products]

    assert names == ["Salmon", "White rice", "Peas", "Smoked salmon"]


def test_simplified_dish_is_not_split_into_items():
    for name in ("Fish", "Chips"):
        create_product(name, data_source=DataSource.STARTER)
    dish = create_product("Fish and chips")

    assert search_products("takeaway fish and chips").products == [dish]


def test_meal_replaces_a_correction():
    create_product("Fried burger")
    for name in ("Burger", "Fries"):
        create_product(name, data_source=DataSource.STARTER)

    assert search_products("burger and fries").corrected_query == "burger fries"


def test_does_not_split_a_name_with_an_item_that_is_no_starter_product():
    create_product("Cheese", data_source=DataSource.STARTER)
    create_product("Onion rings", brand="Lotus")

    assert search_products("cheese and onion rings").products == []
