import pytest
from hypothesis import given
from hypothesis import strategies as st

from labels.tests.conftest import SKINCARE_NAMES
from labels.text.evidence import Evidence
from labels.text.splitting import split_ingredients


@pytest.fixture(scope="session")
def split_text(vocabulary):
    return lambda text: split_ingredients(text, vocabulary, Evidence())


@pytest.mark.parametrize("separator", [", ", ",", "; ", " · ", "•", " - ", ". ", " | "])
def test_splits_at_each_separator_style(split_text, separator):
    names = ["Aqua", "Coco-Glucoside", "Bakuchiol", "Citric Acid"]
    assert split_text(separator.join(names)) == names


def test_keeps_bracketed_parts_in_their_compound(split_text):
    compound = "Chocolate (Sugar, Cocoa Mass, Emulsifier [Soya Lecithin, E476])"
    assert split_text(f"Oats, {compound}, Salt") == ["Oats", compound, "Salt"]


@pytest.mark.parametrize(
    "name",
    ["1,2-Hexanediol", "Sea Salt 0,25%", "Honey 2.5%", "L. Acidophilus", "Mono- and Diglycerides"],
)
def test_keeps_punctuation_inside_a_name(split_text, name):
    assert split_text(f"Water, {name}, Sugar") == ["Water", name, "Sugar"]


def test_splits_between_a_number_and_a_name_that_starts_with_digits(split_text):
    assert split_text("Polysorbate 60,1,2-Hexanediol") == ["Polysorbate 60", "1,2-Hexanediol"]


def test_restores_comma_misread_as_full_stop_inside_brackets(split_text):
    assert split_text("Chocolate (Sugar. Cocoa Mass)") == ["Chocolate (Sugar, Cocoa Mass)"]


def test_lost_closing_bracket_does_not_absorb_later_ingredients(split_text):
    assert split_text("Aqua (Water, Glycerin, Parfum") == ["Aqua (Water)", "Glycerin", "Parfum"]


@pytest.mark.parametrize(
    "text",
    [
        "Aqua, Glycerin Cetyl Alcohol Parfum",
        "AQUA, GLYCERINCETYLALCOHOL-PARFUM",
        "Aqua: Glycerin, Cetyl Alcohol\nParfum",
    ],
)
def test_restores_lost_separators_in_skincare(split_text, text):
    names = [name.lower() for name in split_text(text)]
    assert names == ["aqua", "glycerin", "cetyl alcohol", "parfum"]


@pytest.mark.parametrize("name", ["Glyceryl Stearate Citrate", "Dimethicone Crosspolymer"])
def test_keeps_skincare_name_that_starts_with_a_shorter_name(split_text, name):
    assert split_text(f"Aqua, {name}, Parfum") == ["Aqua", name, "Parfum"]


def test_keeps_food_name_made_of_two_known_names(split_text):
    assert split_text("Hemp Milk, Sugar, Oats") == ["Hemp Milk", "Sugar", "Oats"]


def test_keeps_additive_with_its_class(split_text):
    assert split_text("Sugar, Emulsifier: Soya Lecithin") == ["Sugar", "Emulsifier: Soya Lecithin"]


def test_splits_conjunction_before_last_ingredient(split_text):
    assert split_text("Oats, Honey and Salt") == ["Oats", "Honey", "Salt"]


def test_keeps_conjunction_inside_last_name(split_text):
    assert split_text("Oats, Herbs and Spices") == ["Oats", "Herbs and Spices"]


@pytest.mark.parametrize("clause", ["contains 2% or less of:", "Contains less than 2% of"])
def test_removes_minor_ingredient_clause(split_text, clause):
    assert split_text(f"Oats, {clause} Salt, Yeast") == ["Oats", "Salt", "Yeast"]


def test_removes_footnote_marks(split_text):
    assert split_text("Aqua, Glycerin*, Parfum††") == ["Aqua", "Glycerin", "Parfum"]


@pytest.mark.parametrize(
    "code", [" [PR-0000919]", ". (F.I.L. B123456/1)", " (B12O456/1)", ". 824-1.01"]
)
def test_removes_formula_code_after_last_ingredient(split_text, code):
    assert split_text(f"Aqua, Parfum{code}") == ["Aqua", "Parfum"]


def test_keeps_color_index_after_last_ingredient(split_text):
    assert split_text("Aqua, Mica (CI 77019)") == ["Aqua", "Mica (CI 77019)"]


@given(st.lists(st.sampled_from(SKINCARE_NAMES.split(", ")), min_size=1, max_size=20))
def test_returns_the_names_that_were_joined(split_text, names):
    assert split_text(", ".join(names)) == names


@pytest.mark.parametrize(
    ("text", "faint_comma", "expected"),
    [
        ("Hemp Milk, Salt", ("hemp", "mllk"), ["Hemp", "Milk", "Salt"]),
        ("Hemp\nMilk, Salt", ("hemp", ""), ["Hemp", "Milk", "Salt"]),
        ("Cocoa Butter, Salt", ("cocoa", "butter"), ["Cocoa Butter", "Salt"]),
        ("Quinoa Milk, Salt", ("qulnoa", "mllk"), ["Quinoa Milk", "Salt"]),
    ],
)
def test_restores_faint_comma_only_between_known_words_of_two_names(
    vocabulary, text, faint_comma, expected
):
    assert split_ingredients(text, vocabulary, Evidence(faint_commas={faint_comma})) == expected
