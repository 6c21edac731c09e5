"""Chooses the ingredient list among all the text on a label."""

import re
from collections.abc import Iterator, Set
from dataclasses import dataclass

from labels.text.list_end import OPEN_ENDINGS, find_list_end
from labels.text.normalization import fold_text
from labels.text.passages import Page, Passage, build_passage
from labels.text.phrases import END_MARKER_PATTERN, Heading, count_prose_words, find_headings
from labels.text.separators import find_separators
from labels.text.splitting import split_ingredients
from labels.text.vocabulary import Vocabulary

MAX_INGREDIENT_COUNT = 150
MIN_UNHEADED_COUNT = 5
MIN_UNHEADED_KNOWN_SHARE = 0.5
MIN_LINE_KNOWN_SHARE = 0.5
MAX_FOREIGN_WORDS_PER_ITEM = 6
# The dictionary is English, so of several translations the English one scores best in the app.
ENGLISH_HEADING_WEIGHT = 1.25
HEADING_SCORE = 3
UNKNOWN_ITEM_SCORE = 0.3
NUTRIENT_AMOUNT_PATTERN = re.compile(r"\d\s*(?:m?g|kj|kcal)\b", re.IGNORECASE)


@dataclass(frozen=True)
class IngredientList:
    ingredients: list[str]
    known_count: int
    heading: Heading | None
    line_indices: list[int]
    is_unfinished: bool
    """Whether the last line ends with a separator, so the list may go on in another column."""

    @property
    def known_share(self) -> float:
        return self.known_count / len(self.ingredients)

    @property
    def score(self) -> float:
        score = self.known_count + UNKNOWN_ITEM_SCORE * (len(self.ingredients) - self.known_count)
        if self.heading is None or not self.heading.is_explicit:
            return score
        return (score + HEADING_SCORE) * (ENGLISH_HEADING_WEIGHT if self.heading.is_english else 1)

    def concatenate(self, other: "IngredientList") -> "IngredientList":
        return IngredientList(
            self.ingredients + other.ingredients,
            self.known_count + other.known_count,
            self.heading,
            self.line_indices + other.line_indices,
            other.is_unfinished,
        )


def resembles_list(line_text: str, vocabulary: Vocabulary) -> bool:
    """Returns whether one line, taken alone, could belong to an ingredient list."""
    if find_headings(line_text):
        return True
    known_share = vocabulary.calculate_known_share(line_text)
    if NUTRIENT_AMOUNT_PATTERN.search(line_text) and not find_separators(line_text):
        return False
    return known_share >= MIN_LINE_KNOWN_SHARE or len(find_separators(line_text)) >= 2


def extract_list(
    page: Page, vocabulary: Vocabulary, certain_words: Set[str]
) -> IngredientList | None:
    candidates = list(find_candidates(page, vocabulary, certain_words))
    combined = [append_continuation(candidate, candidates) for candidate in candidates]
    return max(combined, key=lambda candidate: candidate.score, default=None)


def find_candidates(
    page: Page, vocabulary: Vocabulary, certain_words: Set[str]
) -> Iterator[IngredientList]:
    """Yields the list after each heading, then the lists in the remaining lines."""
    used_indices: set[int] = set()
    for index, line in sorted(page.items()):
        if not find_headings(line.text):
            continue
        passage = build_passage(page, index)
        for heading in find_headings(passage.text):
            if heading.start < len(line.text):
                candidate = parse_list(
                    passage, heading.list_start, heading, vocabulary, certain_words
                )
                if candidate and is_plausible(candidate, vocabulary):
                    used_indices.update([index, *candidate.line_indices])
                    yield candidate

    for index, line in sorted(page.items()):
        if index in used_indices or not resembles_list(line.text, vocabulary):
            continue
        passage = build_passage(page, index)
        if marker := END_MARKER_PATTERN.search(fold_text(line.text)):
            # The names after "may contain" or "free from" are not ingredients.
            used_indices.update(find_statement_lines(passage, marker.end()))
            continue
        start = find_unheaded_start(line.text, vocabulary)
        candidate = parse_list(passage, start, None, vocabulary, certain_words)
        if candidate and is_plausible(candidate, vocabulary):
            used_indices.update(candidate.line_indices)
            yield candidate


def find_statement_lines(passage: Passage, offset: int) -> list[int]:
    end = re.compile(r"[.\f]|$").search(passage.text, offset)
    return [index for index, start in passage.line_offsets.items() if end and start < end.start()]


def find_unheaded_start(line_text: str, vocabulary: Vocabulary) -> int:
    """Skips an unreadable heading before a colon."""
    prefix, colon, _ = line_text.partition(":")
    is_heading = colon and "," not in prefix and not vocabulary.calculate_known_share(prefix)
    return len(prefix) + 1 if is_heading else 0


def parse_list(
    passage: Passage,
    start: int,
    heading: Heading | None,
    vocabulary: Vocabulary,
    certain_words: Set[str],
) -> IngredientList | None:
    end = start + find_list_end(passage.text[start:], vocabulary)
    text = passage.text[start:end]
    ingredients = split_ingredients(text, vocabulary, certain_words)[:MAX_INGREDIENT_COUNT]
    if not ingredients:
        return None
    return IngredientList(
        ingredients,
        known_count=sum(map(vocabulary.is_known_name, ingredients)),
        heading=heading,
        line_indices=[index for index, offset in passage.line_offsets.items() if offset < end],
        is_unfinished=text.rstrip().endswith(OPEN_ENDINGS),
    )


def is_plausible(candidate: IngredientList, vocabulary: Vocabulary) -> bool:
    text = ", ".join(candidate.ingredients)
    item_count = len(candidate.ingredients)
    if (
        count_prose_words(text) > item_count / 3
        or len(NUTRIENT_AMOUNT_PATTERN.findall(text)) > item_count / 2 + 1
    ):
        return False
    if candidate.heading is None or not candidate.heading.is_explicit:
        return (
            item_count >= MIN_UNHEADED_COUNT and candidate.known_share >= MIN_UNHEADED_KNOWN_SHARE
        )
    has_short_items = len(text.split()) <= MAX_FOREIGN_WORDS_PER_ITEM * (item_count + 1)
    return (
        has_short_items
        or vocabulary.calculate_known_share(text) >= MIN_LINE_KNOWN_SHARE
        or item_count >= 3
    )


def append_continuation(
    candidate: IngredientList, candidates: list[IngredientList]
) -> IngredientList:
    """Appends the inactive ingredients to the active ones, or a second column to the first."""
    for other in candidates:
        if other is candidate:
            continue
        if (
            candidate.heading
            and candidate.heading.is_active
            and other.heading
            and not other.heading.is_active
        ):
            return candidate.concatenate(other)
        if candidate.heading and candidate.is_unfinished and other.heading is None:
            return candidate.concatenate(other)
    return candidate
