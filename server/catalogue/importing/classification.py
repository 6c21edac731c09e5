"""Assigns a category and a product type from a source's categories and the product's name."""

import re
import tomllib
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path
from typing import NamedTuple

from catalogue.importing.rows import DumpRow, InvalidRowError, SkipReason
from catalogue.models import Category, DataSource
from catalogue.search.text import split_words

DATA_DIRECTORY = Path(__file__).parent / "data"
MAX_KEYWORD_LENGTH = 5

# Contributors also add cosmetics, pet food and household products to Open Food Facts.
COSMETIC_TAGS = {"en:open-beauty-facts", "en:cosmetics", "en:cosmetic-products"}
OUT_OF_SCOPE_TAGS = {"en:open-pet-food-facts", "en:pet-food", "en:non-food-products"}

# A phrase ends at punctuation or at a preposition: "tuna in olive oil" is tuna.
PHRASE_SEPARATOR_PATTERN = re.compile(r"[,;:(|]|\s[-–]\s")
PREPOSITIONS = {"with", "w", "in", "for", "from", "on", "made", "au", "aux", "avec", "de"}
# Words that follow the head noun without changing it: "cola zero 330 ml".
TRAILING_WORDS = {
    *("original", "classic", "organic", "bio", "light", "lite", "zero", "unsweetened", "plain"),
    *("mini", "minis", "pack", "g", "kg", "ml", "cl", "l", "oz", "fl", "lb", "ct", "x"),
    *("slices", "pieces", "halves", "chunks", "sticks", "strips", "fillets", "florets", "hearts"),
}
FLAVOUR_PHRASES = {"peanut butter", "fruit punch", "root beer", "ice cream", "hot chocolate"}
POWDER_WORDS = {"mix", "powder"}
# Splits "spf50" and German compounds such as "fusscreme".
COMPOUND_BOUNDARY_PATTERN = re.compile(
    r"(?<=spf)(?=\d)|(?<=\w{3})(?=(?:creme|lotion|seife|shampoo)\b)"
)

Words = tuple[str, ...]


@dataclass(frozen=True, order=True)
class TypeRule:
    # The rule's index in its file; the lowest one wins.
    priority: int
    category: str
    product_type: str | None = None
    glycemic_reference: str | None = None
    # The rule's keywords identify a food wherever they are: "protein shake chocolate".
    matches_anywhere: bool = False


class KeywordMatch(NamedTuple):
    rule: TypeRule
    keyword: Words
    end_index: int


UNKNOWN_FOOD = TypeRule(priority=-1, category=Category.FOOD)
UNKNOWN_SKINCARE = TypeRule(priority=-1, category=Category.SKINCARE)


@dataclass(frozen=True)
class RuleSet:
    by_source_category: dict[str, TypeRule]
    by_keyword: dict[Words, TypeRule]
    # The last word of every keyword, which rejects most words with one lookup.
    final_words: set[str]

    def match_source_categories(self, source_categories: Iterable[str]) -> TypeRule | None:
        rules = map(self.by_source_category.get, map(normalize_category, source_categories))
        return min(filter(None, rules), default=None)

    def match_keywords(self, words: Words) -> list[KeywordMatch]:
        """Returns the longest keyword that ends at each word."""
        matches = []
        for end_index, word in enumerate(words, 1):
            if word not in self.final_words:
                continue
            for start_index in range(max(end_index - MAX_KEYWORD_LENGTH, 0), end_index):
                keyword = words[start_index:end_index]
                if rule := self.by_keyword.get(keyword):
                    matches.append(KeywordMatch(rule, keyword, end_index))
                    break
        return matches


def classify_row(row: DumpRow) -> TypeRule:
    is_cosmetic = not COSMETIC_TAGS.isdisjoint(row.source_categories)
    if is_cosmetic or row.data_source == DataSource.OPEN_BEAUTY_FACTS:
        return classify_skincare(row.name, row.source_categories)
    if not OUT_OF_SCOPE_TAGS.isdisjoint(row.source_categories):
        raise InvalidRowError(SkipReason.OUT_OF_SCOPE)
    return classify_food(row.name, row.source_categories)


def classify_skincare(name: str, source_categories: list[str]) -> TypeRule:
    """A keyword counts anywhere in the name, because cosmetic names have no fixed word order."""
    rule_set = load_rule_set("skincare_types.toml")
    rules = [match.rule for match in rule_set.match_keywords(split_name(name))]
    if source_rule := rule_set.match_source_categories(source_categories):
        rules.append(source_rule)
    return min(rules, default=UNKNOWN_SKINCARE)


def classify_food(name: str, source_categories: list[str]) -> TypeRule:
    """The source's category decides, and the name refines it: "brown rice" within rice."""
    rule_set = load_rule_set("food_types.toml")
    source_rule = rule_set.match_source_categories(source_categories)
    match = match_food_name(rule_set, name)
    if match is None:
        return source_rule or UNKNOWN_FOOD
    if source_rule is None or is_refinement(match, source_rule):
        return match.rule
    return source_rule


def is_refinement(match: KeywordMatch, source_rule: TypeRule) -> bool:
    if source_rule.product_type is None:
        return match.rule.category == source_rule.category
    if match.rule.priority > source_rule.priority:
        return False
    # A single word that contradicts the source is usually a flavour: "pizza" among crisps.
    is_flavour = len(match.keyword) == 1 or " ".join(match.keyword) in FLAVOUR_PHRASES
    return not is_flavour or match.rule.product_type == source_rule.product_type


def match_food_name(rule_set: RuleSet, name: str) -> KeywordMatch | None:
    """Matches the first head noun that is a keyword: "milk chocolate" is not milk."""
    head_match = None
    for phrase in PHRASE_SEPARATOR_PATTERN.split(name):
        words = split_name(phrase)
        for match in rule_set.match_keywords(words):
            if match.rule.matches_anywhere and POWDER_WORDS.isdisjoint(words):
                return match
            if head_match is None and match.end_index == find_head_end(words):
                head_match = match
    return head_match


def find_head_end(words: Words) -> int:
    """Returns the index after the head noun of a phrase."""
    index = next((index for index, word in enumerate(words) if word in PREPOSITIONS), len(words))
    while index and (words[index - 1] in TRAILING_WORDS or words[index - 1][0].isdigit()):
        index -= 1
    return index


def split_name(name: str) -> Words:
    words = split_words(name.replace("&", " and "))
    return tuple(part for word in words for part in split_compound(word))


@lru_cache(maxsize=20_000)
def split_compound(word: str) -> list[str]:
    return COMPOUND_BOUNDARY_PATTERN.split(word)


def get_keyword_forms(keyword: str) -> list[Words]:
    """Returns `keyword` and its plurals."""
    return [split_name(form) for form in (keyword, f"{keyword}s", re.sub("y$", "ies", keyword))]


@lru_cache(maxsize=10_000)
def normalize_category(source_category: str) -> str:
    """USDA spells one category with varying spaces and dashes."""
    return " ".join(split_words(source_category))


@cache
def load_rule_set(file_name: str) -> RuleSet:
    entries = tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))["rules"]
    rule_set = RuleSet(by_source_category={}, by_keyword={}, final_words=set())
    for priority, entry in enumerate(entries):
        rule = TypeRule(
            priority=priority,
            category=entry["category"],
            product_type=entry.get("product_type"),
            glycemic_reference=entry.get("glycemic_reference"),
            matches_anywhere=entry.get("matches_anywhere", False),
        )
        for source_category in (*entry.get("tags", ()), *entry.get("usda_categories", ())):
            rule_set.by_source_category[normalize_category(source_category)] = rule
        for keyword in entry.get("keywords", ()):
            rule_set.by_keyword.update(dict.fromkeys(get_keyword_forms(keyword), rule))
    rule_set.final_words.update(keyword[-1] for keyword in rule_set.by_keyword)
    return rule_set
