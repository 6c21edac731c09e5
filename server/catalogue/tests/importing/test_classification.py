import pytest

from catalogue.importing.classification import classify_food, classify_skincare, load_rule_set
from catalogue.importing.glycemic_index import load_glycemic_references
from catalogue.models import Category


@pytest.mark.parametrize(
    ("source_categories", "expected"),
    [
        (["en:plant-based-foods-and-beverages"], ("food", None)),
        (["en:beverages"], ("drink", None)),
        (["en:dairies", "en:milks"], ("drink", "milk")),
        (["en:beverages", "en:soups"], ("food", "soup")),
        (["en:desserts", "en:ice-creams"], ("food", "ice cream")),
        (["Soda"], ("drink", "soft drink")),
        (["Non Alcoholic Beverages – Ready to Drink"], ("drink", None)),
        (["Vegetable & Cooking Oils"], ("food", "cooking oil")),
    ],
)
def test_classifies_food_by_source_category(source_categories, expected):
    rule = classify_food("Zesty", source_categories)

    assert (rule.category, rule.product_type) == expected


@pytest.mark.parametrize(
    ("name", "expected_type"),
    [
        ("Milk Chocolate", "chocolate"),
        ("Chocolate Milk", "dairy drink"),
        ("Unsweetened Almond Milk", "plant milk"),
        ("Water Chestnuts", None),
        ("Tuna in Spring Water", "fish and seafood"),
        ("Hilltop, Cookies, Chocolate", "biscuit"),
        ("Cola Zero 330 ml", "soft drink"),
        ("Smoked Salmon Slices", "fish and seafood"),
        ("Protein Shake Chocolate", "protein shake"),
        ("Protein Shake Mix", "protein powder"),
        ("Sour Candies", "sweets"),
    ],
)
def test_classifies_food_by_head_noun(name, expected_type):
    assert classify_food(name, []).product_type == expected_type


@pytest.mark.parametrize(
    ("name", "source_category", "expected_type"),
    [
        ("Evaporated Milk", "Milk", "baking product"),
        ("Orange Juice", "Other Drinks", "juice"),
        ("Pizza", "en:crisps", "crisps"),
        ("Peanut Butter", "Chocolate", "chocolate"),
        ("Chocolate Chip", "en:biscuits", "biscuit"),
        ("Cookies", "en:beverages", None),
    ],
)
def test_name_overrides_source_category_only_when_more_specific(
    name, source_category, expected_type
):
    assert classify_food(name, [source_category]).product_type == expected_type


def test_name_selects_glycemic_reference_within_type():
    assert classify_food("Brown Rice", ["en:rices"]).glycemic_reference == "brown rice"


@pytest.mark.parametrize(
    ("name", "tags", "expected_type"),
    [
        ("Zesty", ["en:face", "en:facial-creams"], "moisturiser"),
        ("Shower Cream", [], "body wash"),
        ("Day Cream SPF 15", [], "moisturiser"),
        ("Kids Spray SPF50+", [], "sunscreen"),
        ("Crème mains", ["en:body-creams"], "hand cream"),
        ("Lavendelseife", [], "soap"),
        ("Zesty", [], None),
    ],
)
def test_classifies_skincare(name, tags, expected_type):
    rule = classify_skincare(name, tags)

    assert (rule.category, rule.product_type) == ("skincare", expected_type)


@pytest.mark.parametrize("file_name", ["food_types.toml", "skincare_types.toml"])
def test_rules_name_existing_categories_and_glycemic_references(file_name):
    rule_set = load_rule_set(file_name)
    rules = {*rule_set.by_keyword.values(), *rule_set.by_source_category.values()}

    assert {rule.category for rule in rules} <= set(Category.values)
    assert {rule.glycemic_reference for rule in rules} <= {None, *load_glycemic_references()}
