"""Chooses the ingredient list among all the text on a label."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from labels.text.evidence import Evidence
from labels.text.headings import Heading, find_headings
from labels.text.list_end import (
    OPEN_ENDINGS,
    find_list_end,
    get_first_item,
    starts_with_unknown_heading,
)
from labels.text.normalization import fold_text
from labels.text.passages import Page, Passage, build_passage
from labels.text.phrases import STATEMENT_PATTERN, count_prose_words
from labels.text.separators import find_full_stops, find_separators
from labels.text.splitting import split_ingredients
from labels.text.vocabulary import Vocabulary

MAX_INGREDIENT_COUNT = 150
MIN_UNHEADED_COUNT = 5
MIN_KNOWN_SHARE = 0.5
MAX_WORDS_PER_PART = 7
# The dictionary is English, so of several translations the English one is the most useful.
ENGLISH_HEADING_WEIGHT = 1.25
HEADING_SCORE = 6
UNKNOWN_WORD_SCORE = 0.2
NUTRIENT_AMOUNT_PATTERN = re.compile(r"\d\s*(?:m?g|kj|kcal)\b(?![^(]*\))", re.IGNORECASE)


@dataclass(frozen=True)
class IngredientList:
    ingredients: list[str]
    heading: Heading | None
    line_indices: list[int]
    is_unfinished: bool
    """Whether the last line ends with a separator, so the list may go on in another column."""

    @property
    def text(self) -> str:
        return ", ".join(self.ingredients)


def resembles_list(line_text: str, vocabulary: Vocabulary) -> bool:
    """Returns whether one line, taken alone, could belong to an ingredient list."""
    if find_headings(line_text):
        return True
    if STATEMENT_PATTERN.match(fold_text(line_text)) or count_prose_words(line_text) > 1:
        return False
    if len(find_separators(line_text)) >= 2:
        return True
    is_table_row = NUTRIENT_AMOUNT_PATTERN.search(line_text)
    return not is_table_row and vocabulary.calculate_known_share(line_text) >= MIN_KNOWN_SHARE


def starts_with_heading(line_text: str) -> bool:
    return any(heading.is_explicit and heading.start == 0 for heading in find_headings(line_text))


class ListExtractor:
    def __init__(self, page: Page, vocabulary: Vocabulary, evidence: Evidence) -> None:
        self._page = page
        self._vocabulary = vocabulary
        self._evidence = evidence

    def extract_list(self) -> IngredientList | None:
        candidates = list(self._find_headed_lists())
        used_indices = {index for candidate in candidates for index in candidate.line_indices}
        candidates += self._find_unheaded_lists(used_indices)
        combined = [
            append_continuation(candidate, candidates, self._page) for candidate in candidates
        ]
        return max(combined, key=self._score_list, default=None)

    def _score_list(self, candidate: IngredientList) -> float:
        known_count = self._vocabulary.count_known_words(candidate.text)
        score = known_count + UNKNOWN_WORD_SCORE * (len(candidate.text.split()) - known_count)
        if candidate.heading is None or not candidate.heading.is_explicit:
            return score
        weight = ENGLISH_HEADING_WEIGHT if candidate.heading.is_english else 1
        return (score + HEADING_SCORE) * weight

    def _find_headed_lists(self) -> Iterator[IngredientList]:
        for index, line in sorted(self._page.items()):
            if not find_headings(line.text):
                continue
            passage = build_passage(self._page, index)
            for heading in find_headings(passage.text):
                is_on_line = heading.start < len(line.text)
                if is_on_line and (
                    candidate := self._parse_list(passage, heading.list_start, heading)
                ):
                    yield candidate

    def _find_unheaded_lists(self, used_indices: set[int]) -> Iterator[IngredientList]:
        for index, line in sorted(self._page.items()):
            if index in used_indices:
                continue
            passage = build_passage(self._page, index)
            if statement := STATEMENT_PATTERN.search(fold_text(line.text)):
                used_indices.update(find_sentence_lines(passage, statement.end()))
                continue
            start = self._find_unheaded_start(passage.text, len(line.text))
            if start is not None and (candidate := self._parse_list(passage, start, None)):
                used_indices.update(candidate.line_indices)
                yield candidate

    def _find_unheaded_start(self, text: str, line_length: int) -> int | None:
        """Returns where names start on the first line, past a sentence or an unreadable heading."""
        line_text = text[:line_length]
        boundaries = [*find_full_stops(line_text), *re.finditer(":", line_text)]
        for start in [0, *sorted(boundary.end() for boundary in boundaries)]:
            rest = line_text[start:]
            first_item = get_first_item(text[start:])
            is_heading = starts_with_unknown_heading(first_item, self._vocabulary)
            ends_sentence = text[start + len(first_item) :].startswith((".\n", ".\f", "\f"))
            is_known = self._vocabulary.calculate_known_share(rest) >= MIN_KNOWN_SHARE
            is_other_text = count_prose_words(rest) or NUTRIENT_AMOUNT_PATTERN.search(rest)
            if is_known and not (is_heading or ends_sentence or is_other_text):
                return start
        return None

    def _parse_list(
        self, passage: Passage, start: int, heading: Heading | None
    ) -> IngredientList | None:
        end = start + find_list_end(passage.text[start:], self._vocabulary)
        text = passage.text[start:end]
        candidate = IngredientList(
            split_ingredients(text, self._vocabulary, self._evidence)[:MAX_INGREDIENT_COUNT],
            heading,
            line_indices=[index for index, offset in passage.line_offsets.items() if offset < end],
            is_unfinished=text.rstrip().endswith(OPEN_ENDINGS),
        )
        return candidate if candidate.ingredients and self._is_plausible(candidate) else None

    def _is_plausible(self, candidate: IngredientList) -> bool:
        text, item_count = candidate.text, len(candidate.ingredients)
        part_count = len(find_separators(text)) + 1
        if count_prose_words(text) > part_count / 3:
            return False
        if candidate.heading and candidate.heading.is_explicit:
            # The list may be in a language that the dictionary lacks.
            has_short_parts = len(text.split()) <= MAX_WORDS_PER_PART * (part_count + 1)
            return (
                has_short_parts or self._vocabulary.calculate_known_share(text) >= MIN_KNOWN_SHARE
            )
        known_count = sum(
            self._vocabulary.is_known_name(item)
            or self._vocabulary.calculate_known_share(item) == 1
            for item in candidate.ingredients
        )
        return (
            max(item_count, part_count - 2) >= MIN_UNHEADED_COUNT
            and known_count >= MIN_KNOWN_SHARE * item_count
            and len(NUTRIENT_AMOUNT_PATTERN.findall(text)) <= item_count / 3
        )


def find_sentence_lines(passage: Passage, offset: int) -> list[int]:
    """Returns the indices of the lines up to the end of the sentence that holds `offset`."""
    end = offset + len(re.split(r"[.\f]", passage.text[offset:])[0])
    return [index for index, start in passage.line_offsets.items() if start < end]


def append_continuation(
    first: IngredientList, candidates: list[IngredientList], page: Page
) -> IngredientList:
    """Joins the parts of a list: active and inactive, two columns, or two sides of a false end."""
    next_index = page[first.line_indices[-1]].successor
    for second in candidates:
        if second.heading:
            is_continuation = bool(
                first.heading and first.heading.is_active and not second.heading.is_active
            )
        else:
            is_next_column = first.heading is not None and first.is_unfinished
            index = second.line_indices[0]
            is_continuation = is_next_column or (
                index == next_index and ":" not in page[index].text
            )
        if is_continuation:
            return IngredientList(
                first.ingredients + second.ingredients,
                first.heading,
                first.line_indices + second.line_indices,
                second.is_unfinished,
            )
    return first
