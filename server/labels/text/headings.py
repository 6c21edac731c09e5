"""Finds the word "Ingredients" and its translations, also when misread."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from labels.text.normalization import WORD_PATTERN, fold_text, split_words

# These are long enough to be matched with misread characters.
LONG_HEADINGS = split_words(
    "ingredients ingredientes ingredienti ingredienten ingredienser inhaltsstoffe bestandteile "
    "composition composicion composizione composicao samenstelling zusammensetzung osszetevok "
    "icindekiler sudedamosios sastavdalas koostisosad komposisi składniki ainesosat"
)
SHORT_HEADINGS = split_words(
    "zutaten inci ingr skład slozeni zlozenie sastojci sestavine sastav ainekset innehall bahan "
    "ramuan"
)
MAX_EDIT_COUNT = 2
MAX_MARGIN_LENGTH = 3

# A heading that is joined to the adjacent word, as in "INGREDIENTSAQUA", or cut off by the edge.
EMBEDDED_HEADING_PATTERN = re.compile(r"ingredients|inhaltsstoffe|\b(?:re|e)?dients(?=\s*:)")
# Translations or a qualifier between the heading and its colon.
TAIL_PATTERN = re.compile(
    r"\s*(?:[/|(\-–·•][^:,]{0,160}|(?:list|inci|are|include|used|in)\b[^:,]{0,16})?[:;]"
)
PUNCTUATION_PATTERN = re.compile(r"[\s:;.,/|)\-–·•]*")
QUALIFIER_PATTERN = re.compile(r"(?:^[^,.]{0,14}|(?:inactive|other|active)\s*)$")
ACTIVE_PATTERN = re.compile(r"(?<![a-z-])(?:active|medicinal)\s*$")
INACTIVE_PATTERN = re.compile(r"(?:inactive|other|non.?medicinal)\s*$")
# The words before "ingredients" in a sentence or a footnote.
SENTENCE_PREFIX_PATTERN = re.compile(
    r"(?:\b(?:see|voir|siehe|ver|for|with|from|no|the|about|these|some)|\*[a-z ]*)\s*$"
)


@dataclass(frozen=True)
class Heading:
    qualifier_start: int
    """The offset of a qualifier such as "Inactive" or "(FR)", or else `start`."""
    start: int
    list_start: int
    is_explicit: bool
    """Whether a colon or its position marks the word as a heading, not part of a sentence."""
    is_english: bool
    is_active: bool
    is_inactive: bool


def find_headings(text: str) -> list[Heading]:
    """Returns the headings in `text`. A run of translations is one heading."""
    folded_text = fold_text(text)
    headings: list[Heading] = []
    for start, end in find_heading_words(folded_text):
        heading = describe_heading(text, folded_text, start, end)
        if headings and start <= headings[-1].list_start:
            first = headings.pop()
            list_start = max(first.list_start, heading.list_start)
            heading = replace(
                first, list_start=list_start, is_explicit=first.is_explicit or heading.is_explicit
            )
        headings.append(heading)
    return headings


def find_heading_words(folded_text: str) -> Iterator[tuple[int, int]]:
    for word in WORD_PATTERN.finditer(folded_text):
        nearest = process.extractOne(
            word.group(), LONG_HEADINGS, scorer=Levenshtein.distance, score_cutoff=MAX_EDIT_COUNT
        )
        if nearest or word.group() in SHORT_HEADINGS:
            yield word.span()
        elif embedded := EMBEDDED_HEADING_PATTERN.search(folded_text, word.start(), word.end() + 2):
            yield embedded.span()


def describe_heading(text: str, folded_text: str, start: int, end: int) -> Heading:
    prefix = re.split(r"[\n\f]", folded_text[:start])[-1]
    qualifier = QUALIFIER_PATTERN.search(prefix)
    tail = TAIL_PATTERN.match(folded_text, end)
    punctuation = PUNCTUATION_PATTERN.match(folded_text, tail.end() if tail else end)
    is_active, is_inactive = (
        bool(ACTIVE_PATTERN.search(prefix)),
        bool(INACTIVE_PATTERN.search(prefix)),
    )
    starts_line = len(prefix) <= MAX_MARGIN_LENGTH and not text[start].islower()
    is_marked = tail is not None or starts_line or is_active or is_inactive
    return Heading(
        qualifier_start=start - len(qualifier.group()) if qualifier else start,
        start=start,
        list_start=punctuation.end() if punctuation else end,
        is_explicit=is_marked and not SENTENCE_PREFIX_PATTERN.search(prefix),
        is_english=text[start:end].lower() in ("ingredient", "ingredients"),
        is_active=is_active,
        is_inactive=is_inactive,
    )
