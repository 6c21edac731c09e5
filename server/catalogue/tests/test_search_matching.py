import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from catalogue.search.engine import search_products
from catalogue.search.text import split_words
from catalogue.tests.factories import create_product, create_products

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("query", "brand", "name"),
    [
        pytest.param("cleanser cerave foaming", "CeraVe", "Foaming cleanser", id="word order"),
        pytest.param("moistur", None, "Daily moisturiser", id="unfinished word"),
        pytest.param("whole m", None, "Whole milk", id="unfinished after one letter"),
        pytest.param("loreal creme", "L'Oréal", "Crème de jour", id="accents"),
        pytest.param("L’ORÉAL", "Loreal", "Day cream", id="accents in the query"),
        pytest.param("l oreal", "L'Oréal", "Day cream", id="space for an apostrophe"),
        pytest.param("olive", None, "Huile d'olive", id="elision"),
        pytest.param("oeufs", None, "Œufs frais", id="ligature"),
        pytest.param("ben and jerrys", "Ben & Jerry's", "Sorbet", id="and for an ampersand"),
        pytest.param("salt & vinegar", None, "Salt and vinegar nuts", id="ampersand for and"),
        pytest.param("m&ms", None, "M&M's", id="ampersand within a word"),
        pytest.param("m&m", None, "Peanut M&M's", id="initials without their possessive"),
        pytest.param("r.e.d. primer", "Red", "Primer", id="initials for a word"),
        pytest.param("b&q", None, "B and Q nuts", id="initials around and"),
        pytest.param("vitamin c s", None, "Vitamin C serum", id="letters that are no initials"),
        pytest.param("b2 sauce", None, "B.2. Steak sauce", id="joined letter and digit"),
        pytest.param("doctor vale", "Dr. Vale+", "Gel", id="abbreviated title"),
        pytest.param("cheezits", "Cheez-It", "Crackers", id="plural of joined words"),
        pytest.param("rose toner x2", None, "Rose toner", id="pack count"),
        pytest.param("kitkat", None, "Kit Kat Chunky", id="joined words"),
        pytest.param("kit kat", None, "KitKat Chunky", id="split word"),
        pytest.param("larochepo", "La Roche-Posay", "Gel", id="unfinished joined brand"),
        pytest.param("spf50", None, "Fluid SPF 50", id="joined number"),
        pytest.param("straw berries", None, "Dried strawberries", id="split long word"),
        pytest.param("moisturizer", None, "Night moisturiser", id="US suffix"),
        pytest.param("moisturis", None, "Moisturizing lotion", id="unfinished UK suffix"),
        pytest.param("flavoured yoghurt", None, "Peach flavored yogurt", id="UK spellings"),
        pytest.param("berries", None, "Berry jam", id="plural"),
        pytest.param("cherry", None, "Dried cherries", id="singular"),
        pytest.param("zucchini", None, "Grilled courgettes", id="synonym"),
        pytest.param("rose toner 200 ml", None, "Rose toner", id="pack size"),
        pytest.param("моло", None, "Молоко", id="Cyrillic"),
    ],
)
def test_finds_product_without_a_correction(query, brand, name):
    product = create_product(name, brand=brand)
    create_product("Unrelated item")

    page = search_products(query)

    assert (page.products, page.corrected_query) == ([product], None)


@pytest.mark.parametrize(
    ("query", "name"),
    [
        pytest.param("oat milk", "Oat biscuits", id="one word missing"),
        pytest.param("peas", "Peanut brittle", id="singular as a prefix"),
        pytest.param("butterscotch", "Butterstick", id="same indexed prefix"),
        pytest.param("vitamin c serum", "Vitamin E serum cream", id="single letter"),
        pytest.param("moisturising cream", "Moisturising lotion", id="long joined form"),
        pytest.param("jart", "Lemon tart", id="first letter of a short word"),
        pytest.param("food", "Oat biscuits", id="category lexeme"),
    ],
)
def test_does_not_find_a_different_product(query, name):
    create_product(name)

    assert search_products(query).products == []


def test_finds_product_by_its_type():
    product = create_product("Honey loops", product_type="cereal")

    assert search_products("cereal").products == [product]


@pytest.mark.parametrize("query", ["042100005264", "04252614", "0 42100 00526 4"])
def test_finds_product_by_typed_barcode(query):
    product = create_product(barcode="00042100005264")

    assert search_products(query).products == [product]


@pytest.mark.parametrize("query", ["ceravee", "cerve", "cearve", "cerabe", "xerave"])
def test_corrects_one_typo(query):
    product = create_product("Cleanser", brand="CeraVe")

    page = search_products(f"{query} cleanser")

    assert (page.products, page.corrected_query) == ([product], "cerave cleanser")


def test_corrects_a_typo_in_an_unfinished_word():
    create_product("Moisturiser")

    assert search_products("moistru").corrected_query == "moisturiser"


def test_does_not_complete_the_correction_of_a_known_word():
    for name in ("Toast", "First class", "Glass", "Classic toast"):
        create_product(name)

    assert search_products("toast glass").products == []


def test_does_not_complete_the_correction_of_a_short_word():
    create_product("Jam jar")
    create_product("Jarred dried figs")

    assert search_products("dr jart").products == []


def test_initials_exclude_products_with_scattered_letters():
    product = create_product("Peanut M&M's")
    create_product("Milk 2% M.F.", popularity=500)

    assert search_products("m&m").products == [product]


def test_corrects_a_typo_that_is_another_word():
    create_product("Rye bread")
    create_product("Coffee break")

    assert search_products("rye break").corrected_query == "rye bread"


def test_correction_fits_the_other_words():
    create_products(5, "Salted butter")
    create_product("Pancake batter")

    assert search_products("pancake bxtter").corrected_query == "pancake batter"


def test_corrects_a_typo_that_the_catalogue_shares():
    create_products(30, "Dark chocolate")
    create_product("Mints in choclate")

    assert search_products("choclate").corrected_query == "chocolate"


def test_keeps_a_rare_brand_that_resembles_a_common_word():
    create_products(30, "Dark chocolate")
    product = create_product("Truffles", brand="Chocolatt")

    page = search_products("chocolatt")

    assert (page.products[0], page.corrected_query) == (product, None)


@pytest.mark.parametrize("query", ["%_", "a:* | !b", "' OR 1=1 --", "\\\\ (&)", "🥛🥛"])
def test_operators_are_plain_text(query):
    create_product("Rye bread")

    assert search_products(query).products == []


@settings(max_examples=60)
@given(st.text(st.characters(exclude_categories=["C"]), max_size=40).filter(split_words))
def test_any_name_finds_its_product(name):
    product = create_product(name, barcode="00012345678905")

    assert search_products(name).products == [product]


@pytest.mark.parametrize("name", ["Grade A 2% milk", "Grade A 2 % milk"])
def test_letter_does_not_join_a_percentage(name):
    create_product(name)

    assert search_products("a2 milk").products == []


def test_preposition_inside_a_query_is_no_prefix():
    create_product("Cheese with toasted onion")

    assert search_products("cheese on toast").products == []
