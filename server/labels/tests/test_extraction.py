import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from labels.tests.factories import create_page
from labels.text.evidence import Evidence
from labels.text.extraction import ListExtractor

NAMES = ["Aqua", "Glycerin", "Cetyl Alcohol", "Panthenol", "Citric Acid"]
NAMES_TEXT = ", ".join(NAMES)


@pytest.fixture(scope="session")
def extract_ingredients(vocabulary):
    def extract_from_columns(*columns):
        ingredient_list = ListExtractor(
            create_page(*columns), vocabulary, Evidence()
        ).extract_list()
        return ingredient_list.ingredients if ingredient_list else []

    return extract_from_columns


@pytest.mark.parametrize(
    "heading",
    [
        "Ingredients: ",
        "INGREDIENTS\n",
        "INGREDIENTS",
        "INaREDIENTS: ",
        "Our blend... Ingredients: ",
        "Inhaltsstoffe: ",
        "Ingredients (INCI): ",
        "Ingredients / Ingrédients /\nSložení / Ainesosat: ",
        "",
        "Northfield Labs, 12 Mill Lane\n",
        "Salt 0.6 g\n",
    ],
)
def test_starts_list_after_heading_or_at_first_name(extract_ingredients, heading):
    assert extract_ingredients(heading + NAMES_TEXT) == NAMES


@pytest.mark.parametrize(
    "following_text",
    [
        ". May contain milk, eggs, soy.",
        "\nCONTAINS: MILK, WHEAT",
        ".\nAllergy advice: milk, eggs",
        "\nDirections: mix with water, sugar",
        "\nApply to the face, then rinse",
        "\nFree from: parabens, talc",
        "\n*from organic farming",
        ". Northfield Labs, Leeds",
        "\n\nNorthfield Labs, Leeds",
        "\nZutaten: Wasser, Zucker",
        ".\nFrelrom: parabens, talc, lanolin, alcohol, mica",
        "\n\nBaked in batches with oats, honey, sea salt",
    ],
)
def test_ends_list_before_other_text(extract_ingredients, following_text):
    assert extract_ingredients(f"Ingredients: {NAMES_TEXT}{following_text}") == NAMES


def test_continues_past_comma_misread_as_full_stop(extract_ingredients):
    text = "Ingredients: Aqua, Glycerin.\nCetyl Alcohol. Panthenol, Citric Acid."
    assert extract_ingredients(text) == NAMES


def test_continues_past_full_stop_before_additive_class(extract_ingredients):
    text = "Ingredients: Sugar, Cocoa Mass, Cocoa Butter.\nEmulsifier: Soya Lecithin."
    assert extract_ingredients(text)[-1] == "Emulsifier: Soya Lecithin"


def test_continues_on_line_that_starts_with_dash_separator(extract_ingredients):
    text = f"Ingredients: {' - '.join(NAMES)}\n- Mica - Zinc Oxide."
    assert extract_ingredients(text) == [*NAMES, "Mica", "Zinc Oxide"]


def test_keeps_allergen_note_inside_brackets(extract_ingredients):
    text = "Ingredients: Chocolate (contains milk), Salt."
    assert extract_ingredients(text) == ["Chocolate (contains milk)", "Salt"]


def test_keeps_colorants_after_may_contain(extract_ingredients):
    text = "Ingredients: Talc, Dimethicone. [+/- May contain: CI 77491, CI 77492]"
    assert extract_ingredients(text) == ["Talc", "Dimethicone", "CI 77491", "CI 77492"]


def test_prefers_english_among_translations(extract_ingredients):
    text = "Ingrédients : farine de blé, sucre, sel.\nIngredients: wheat flour, sugar, salt."
    assert extract_ingredients(text) == ["wheat flour", "sugar", "salt"]


def test_returns_list_in_unknown_language_after_heading(extract_ingredients):
    text = "Zutaten: Weizenmehl, Zucker,\nSpeisesalz. Trocken lagern."
    assert extract_ingredients(text) == ["Weizenmehl", "Zucker", "Speisesalz"]


def test_returns_single_ingredient_after_heading(extract_ingredients):
    assert extract_ingredients("Ingredients: Oats.") == ["Oats"]


def test_joins_active_and_inactive_ingredients(extract_ingredients):
    text = (
        "Active ingredient: Zinc Oxide 10%\nUses: helps prevent sunburn\n"
        f"Inactive ingredients: {NAMES_TEXT}"
    )
    assert extract_ingredients(text) == ["Zinc Oxide 10%", *NAMES]


def test_continues_unfinished_list_in_next_column(extract_ingredients):
    ingredients = extract_ingredients("Ingredients: Talc, Mica,", NAMES_TEXT)
    assert ingredients == ["Talc", "Mica", *NAMES]


@pytest.mark.parametrize(
    "text",
    [
        "May contain peanuts,\nalmonds, sesame, milk, eggs, soy, wheat.",
        "Meycortain peanuts, almonds, sesame, milk, eggs, soy, wheat.",
        "Fiee from: parabens, mineral oil, lanolin, alcohol, talc, parfum",
        "Free from: parabens, mineral oil, lanolin, alcohol, talc, parfum",
        "Nutrition per 100 g\nSugar 21 g\nSalt 0.6 g\nWater 3 g",
        "For allergens, see ingredients in bold.",
        "Made with natural ingredients\nfor your skin",
        "With oats, honey and sea salt",
        "Ingredients:",
    ],
)
def test_returns_nothing_for_text_without_a_list(extract_ingredients, text):
    assert extract_ingredients(text) == []


TOKENS = [
    "Ingredients",
    "Aqua",
    "milk",
    "contains",
    "and",
    "2%",
    "İ",
    "ß",
    "糖",
    *" \n,.:;()[]-/*·_1",
]


@settings(max_examples=300)
@given(st.lists(st.sampled_from(TOKENS), max_size=40).map("".join))
def test_returns_trimmed_single_line_names_for_arbitrary_text(extract_ingredients, text):
    for name in extract_ingredients(f"Ingredients: {text}"):
        assert name
        assert name == " ".join(name.split())
