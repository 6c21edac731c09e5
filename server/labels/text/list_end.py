"""Finds where an ingredient list ends and the rest of the label begins."""

import re

from labels.text.brackets import mask_brackets, pair_brackets
from labels.text.normalization import fold_text
from labels.text.passages import LINE_BREAK, PARAGRAPH_BREAK
from labels.text.phrases import (
    COLORANT_CLAUSE_PATTERN,
    END_MARKER_PATTERN,
    MINOR_INGREDIENT_CLAUSE_PATTERN,
    count_prose_words,
    find_headings,
)
from labels.text.separators import BULLETS, find_full_stops, find_separators
from labels.text.vocabulary import Vocabulary

LOOKAHEAD_LENGTH = 70
MIN_CONTINUATION_KNOWN_SHARE = 0.6
MAX_PROSE_KNOWN_SHARE = 0.35
OPEN_ENDINGS = tuple(f",;:-–/&({BULLETS}")
FOOTNOTE_PATTERN = re.compile(r"(?:(?<=[\n\f])|(?<=\.)\s*)\(?[*†‡°¹]+\)?\s*=?\s*(?=[^\W\d])")


def find_list_end(text: str, vocabulary: Vocabulary) -> int:
    """Returns the length of the ingredient list with which `text` starts."""
    text = text[: find_end_marker(text, vocabulary)]
    masked_text = mask_brackets(text)
    full_stops = {stop.start() for stop in find_full_stops(masked_text)}
    line_breaks = {match.start() for match in re.finditer(r"[\n\f]", masked_text)}
    for index in sorted(full_stops | line_breaks):
        before, after = text[:index].rstrip(), text[index + 1 :].lstrip()
        if not before:
            continue
        is_open = before.endswith(OPEN_ENDINGS) or before.endswith(".")
        if index in full_stops or (text[index] == PARAGRAPH_BREAK and not is_open):
            if not continues_list(before, after, vocabulary):
                return index
        elif starts_other_text(before, after, is_open, vocabulary):
            return index
    return len(text)


def find_end_marker(text: str, vocabulary: Vocabulary) -> int:
    """Returns the offset of the first phrase that no ingredient list continues past."""
    folded_text = fold_text(text)
    for pattern in (COLORANT_CLAUSE_PATTERN, MINOR_INGREDIENT_CLAUSE_PATTERN):
        folded_text = pattern.sub(lambda clause: "_" * len(clause.group()), folded_text)
    masked_text = mask_brackets(folded_text)
    offsets = [len(text)]
    offsets += [
        heading.prefix_start
        for heading in find_headings(text)
        if heading.is_explicit and masked_text[heading.start] != "_"
    ]
    offsets += [
        marker.start()
        for marker in END_MARKER_PATTERN.finditer(masked_text)
        if not is_inside_ingredient(text, marker.start())
    ]
    offsets += [
        footnote.start()
        for footnote in FOOTNOTE_PATTERN.finditer(masked_text)
        if not vocabulary.is_known_name(get_first_item(text[footnote.end() :]))
    ]
    return min(offsets)


def is_inside_ingredient(text: str, offset: int) -> bool:
    """Returns whether a marker such as "contains" is a lower-case word in the middle of an item."""
    before = text[:offset].rstrip()
    if before.endswith("(") and len(before) - 1 in pair_brackets(text)[1]:
        return True
    return text[offset].islower() and before[-1:].isalpha() and text[offset - 1] == " "


def get_first_item(text: str) -> str:
    masked_text = mask_brackets(text)
    boundaries = [*find_separators(masked_text), *find_full_stops(masked_text)]
    offsets = [boundary.start() for boundary in boundaries]
    return text[: min([*offsets, LOOKAHEAD_LENGTH])].split(PARAGRAPH_BREAK)[0]


def continues_list(before: str, after: str, vocabulary: Vocabulary) -> bool:
    """Returns whether `after` holds more ingredients although a sentence or paragraph ended."""
    if MINOR_INGREDIENT_CLAUSE_PATTERN.match(fold_text(after)):
        return True
    if COLORANT_CLAUSE_PATTERN.match(fold_text(after)):
        return True
    first_item = get_first_item(after)
    if count_prose_words(first_item):
        return False
    if after[:1].islower() or after[:1] in (",", "("):
        return True
    lookahead = after[:LOOKAHEAD_LENGTH].split(PARAGRAPH_BREAK)[0]
    if vocabulary.is_known_name(first_item) or vocabulary.is_known_name(first_item.split("\n")[0]):
        return True
    is_followed_by_items = len(first_item) < len(lookahead.rstrip(" .\n"))
    known_share = vocabulary.calculate_known_share(lookahead)
    if is_followed_by_items:
        return known_share >= MIN_CONTINUATION_KNOWN_SHARE and not count_prose_words(lookahead)
    # The rest of a name that was wrapped onto the next line.
    last_item = re.split(r"[,;.]", before)[-1]
    return vocabulary.is_known_name(f"{last_item} {first_item}")


def starts_other_text(before: str, after: str, is_open: bool, vocabulary: Vocabulary) -> bool:
    """Returns whether the line `after` a plain line break is clearly not part of the list."""
    next_line = after.replace(PARAGRAPH_BREAK, LINE_BREAK).split(LINE_BREAK)[0]
    known_share = vocabulary.calculate_known_share(next_line)
    if count_prose_words(get_first_item(next_line)) and known_share < MIN_CONTINUATION_KNOWN_SHARE:
        return True
    if is_open or next_line[:1].islower() or find_separators(next_line):
        return False
    last_item = re.split(rf"[,;{BULLETS}]|\s-\s", before)[-1]
    lookahead_share = vocabulary.calculate_known_share(after[: len(next_line) + LOOKAHEAD_LENGTH])
    return max(known_share, lookahead_share) < MAX_PROSE_KNOWN_SHARE and vocabulary.is_known_name(
        last_item
    )
