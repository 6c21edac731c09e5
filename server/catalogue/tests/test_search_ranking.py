import pytest

from catalogue.search.candidates import CANDIDATE_LIMIT
from catalogue.search.duplicates import MAX_PRODUCTS_PER_NAME
from catalogue.search.engine import search_products
from catalogue.tests.factories import create_product, create_products

pytestmark = pytest.mark.django_db


def search_names(query):
    return [product.name for product in search_products(query).products]


def test_exact_name_precedes_any_number_of_popular_matches():
    create_products(CANDIDATE_LIMIT + 1, "Apple pie", popularity=5000)
    create_product("Apple", popularity=0)

    assert search_names("apple")[0] == "Apple"


def test_plural_counts_as_an_exact_name():
    create_product("Egg noodles", popularity=100_000)
    create_product("Eggs")

    assert search_names("egg") == ["Eggs", "Egg noodles"]


@pytest.mark.parametrize("query", ["hazel nut spread", "nut spread hazel"])
def test_brand_and_name_count_as_an_exact_name(query):
    create_product("Nut spread 400g", brand="Hazel", popularity=1000)
    create_product("Nut spread", brand="Hazel")

    assert search_names(query)[0] == "Nut spread"


def test_bracketed_starter_name_counts_as_an_exact_name():
    create_product("Skim milk", brand="Dale", popularity=3)
    create_product("Skimmed milk (skim milk)", data_source="starter", product_type="milk")

    assert search_names("skim milk")[0] == "Skimmed milk (skim milk)"


def test_starter_product_precedes_a_branded_one_of_the_same_name():
    create_product("Apple", brand="Orchard", popularity=100)
    starter = create_product("Apple", data_source="starter")

    assert search_products("apple").products[0] == starter


def test_whole_word_precedes_a_prefix():
    create_product("Smoked hamburger", popularity=50)
    create_product("Smoked ham")

    assert search_names("ham") == ["Smoked ham", "Smoked hamburger"]


def test_popularity_orders_equally_relevant_products():
    for name, popularity in [("Rye bread", 0), ("Oat bread", 500), ("Soda bread", 10)]:
        create_product(name, popularity=popularity)

    assert search_names("bread") == ["Oat bread", "Soda bread", "Rye bread"]


def test_query_word_order_breaks_a_tie():
    create_product("Organic milk chocolate")
    create_product("Organic chocolate milk")

    assert search_names("chocolate milk")[0] == "Organic chocolate milk"


def test_product_of_the_named_type_precedes_a_mention():
    create_product("Milk roll", product_type="bread", popularity=5)
    create_product("Whole milk", product_type="milk")

    assert search_names("milk") == ["Whole milk", "Milk roll"]


def test_products_of_a_brand_precede_a_row_that_only_names_it():
    create_product("Lumina")
    create_product("Foaming cleanser", brand="Lumina")

    assert search_names("lumina") == ["Foaming cleanser", "Lumina"]


def test_other_sizes_of_a_product_are_dropped():
    for name, popularity in [("Nut spread", 9), ("Nut Spread 400g", 0), ("NUT SPREAD 1 kg", 0)]:
        create_product(name, brand="Hazel", popularity=popularity)

    assert search_names("hazel spread") == ["Nut spread"]


def test_copy_without_a_brand_is_dropped():
    product = create_product("Nut spread", brand="Hazel", popularity=1)
    create_product("Nut spread")

    assert search_products("nut spread").products == [product]


def test_one_name_does_not_fill_the_page():
    create_products(25, "Milk")
    create_product("Oat milk")

    assert search_names("milk").index("Oat milk") == MAX_PRODUCTS_PER_NAME


def test_copy_with_other_sugars_follows_the_distinct_products():
    create_product("Fruit punch", brand="Halden", sugars_g=8.4, popularity=900)
    create_product("Fruit punch", brand="Halden", sugars_g=0, popularity=800)
    create_product("Fruit punch ice lolly", sugars_g=15)

    products = search_products("fruit punch").products

    assert [product.sugars_g for product in products] == [8.4, 15, 0]


def test_free_from_claim_ranks_as_a_phrase():
    create_product("Fat free milk", brand="Dairy Lane", popularity=5000)
    create_product("Dairy free oat and almond blend milk drink")

    assert search_names("dairy free milk")[0] == "Dairy free oat and almond blend milk drink"


def test_separate_initials_precede_a_word_with_the_same_letters():
    create_product("Peanut M&M's", popularity=5)
    create_product("M&S crumpets")

    assert search_names("m&s") == ["M&S crumpets", "Peanut M&M's"]


def test_whole_word_precedes_a_letter_and_a_number_that_spell_it():
    create_product("Grade A 2 pint milk")
    create_product("Fresh skimmed A2 milk")

    assert search_names("a2 milk") == ["Fresh skimmed A2 milk", "Grade A 2 pint milk"]


def test_second_name_of_a_starter_product_does_not_lower_its_rank():
    create_product("Sweet potato fries", data_source="starter")
    create_product("French fries (thick cut chips)", data_source="starter")

    assert search_names("fries")[0] == "French fries (thick cut chips)"
