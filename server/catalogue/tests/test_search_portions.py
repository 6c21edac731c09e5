import pytest

from catalogue.models import DataSource
from catalogue.search.engine import search_products
from catalogue.search.portions import remove_portion
from catalogue.tests.factories import create_product


@pytest.mark.parametrize(
    "portion",
    [
        "a",
        "2",
        "3x",
        "Two slices of",
        "half a",
        "a couple of",
        "large",
        "a big bowl of",
        "glass of",
        "2 glasses",
        "1/2 cup",
        "1½ cups",
        "2tbsp",
        "100g",
        "200 grams of",
    ],
)
def test_removes_a_leading_portion(portion):
    assert remove_portion(f"{portion} rice")[1] == "rice"


@pytest.mark.parametrize(
    "query", ["2% milk", "7-up", "365 milk", "l oreal", "cupcake", "a cup of", "rice bowl"]
)
def test_keeps_a_query_without_a_portion(query):
    assert remove_portion(query) == (0, query)


@pytest.mark.django_db
def test_searches_without_the_portion():
    product = create_product("Red wine")

    page = search_products("glass of red wine")

    assert (page.products, page.corrected_query) == ([product], "red wine")


@pytest.mark.django_db
def test_corrects_a_typo_after_the_portion():
    create_product("Porridge")

    assert search_products("bowl of porrige").corrected_query == "porridge"


@pytest.mark.django_db
def test_ignores_a_name_that_has_the_portion_apart_from_the_food():
    create_product("Egg cupcakes 2 pack", popularity=500)
    product = create_product("Eggs")

    assert search_products("2 eggs").products[0] == product


@pytest.mark.django_db
def test_starter_product_precedes_a_name_that_starts_with_the_query():
    create_product("1 apple and 1 mango bar")
    starter = create_product("Apple", data_source=DataSource.STARTER)

    assert search_products("1 apple").products[0] == starter


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("query", "brand", "name", "other_name"),
    [
        pytest.param("half and half", None, "Half & Half", "Half moon pie", id="exact name"),
        pytest.param("9 grain", None, "Soft 9 grain bread", "Grain salad", id="part of a name"),
        pytest.param("7 up", None, "Cherry 7Up", "Wake up tea", id="joined name"),
        pytest.param("one bar", "One", "Maple protein bar", "Oat bar", id="brand"),
    ],
)
def test_keeps_portion_words_that_name_a_product(query, brand, name, other_name):
    product = create_product(name, brand=brand)
    create_product(other_name, popularity=500)

    page = search_products(query)

    assert (page.products[0], page.corrected_query) == (product, None)
