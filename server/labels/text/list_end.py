"""Finds where an ingredient list ends and the rest of the label begins."""

import re

from labels.text.brackets import mask_brackets
from labels.text.headings import find_headings
from labels.text.normalization import create_key, fold_text, split_keys
from labels.text.passages import PARAGRAPH_BREAK
from labels.text.phrases import (
    COLORANT_CLAUSE_PATTERN,
    END_MARKER_PATTERN,
    MINOR_INGREDIENT_CLAUSE_PATTERN,
    count_prose_words,
)
from labels.text.separators import (
    BULLETS,
    DASH_PATTERN,
    find_full_stops,
    find_separators,
    uses_dash_separators,
    uses_full_stop_separators,
)
from labels.text.vocabulary import Vocabulary

CLAUSE_PATTERNS = (COLORANT_CLAUSE_PATTERN, MINOR_INGREDIENT_CLAUSE_PATTERN)
LOOKAHEAD_LENGTH = 90
MIN_CONTINUATION_KNOWN_SHARE = 0.6
MAX_OTHER_TEXT_KNOWN_SHARE = 0.35
OPEN_ENDINGS = tuple(f",;:-–/&({BULLETS}")
FOOTNOTE_PATTERN = re.compile(r"(?:(?<=[\n\f])|(?<=\.)\s*)\(?[*†‡°]+\)?\s*=?\s*(?=[^\W\d])")


def find_list_end(text: str, vocabulary: Vocabulary) -> int:
    """Returns the length of the ingredient list with which `text` starts."""
    text = text[: find_end_marker(text, vocabulary)]
    masked_text = mask_brackets(text)
    full_stops = {stop.start() for stop in find_full_stops(masked_text)}
    line_breaks = {match.start() for match in re.finditer(r"[\n\f]", masked_text)}
    for index in sorted(full_stops | line_breaks):
        before, after = text[:index].rstrip(), text[index + 1 :].lstrip()
        if (
            not before
            or not after
            or any(pattern.match(fold_text(after)) for pattern in CLAUSE_PATTERNS)
        ):
            continue
        is_open = before.endswith((*OPEN_ENDINGS, "."))
        if index in full_stops or (text[index] == PARAGRAPH_BREAK and not is_open):
            is_end = not continues_list(before, after, vocabulary)
        else:
            is_end = starts_other_text(before, after, is_open, vocabulary)
        if is_end:
            return index
    return len(text)


def find_end_marker(text: str, vocabulary: Vocabulary) -> int:
    """Returns the offset of the first phrase that no ingredient list continues past."""
    folded_text = fold_text(text)
    for pattern in CLAUSE_PATTERNS:
        folded_text = pattern.sub(lambda clause: "_" * len(clause.group()), folded_text)
    masked_text = mask_brackets(folded_text)
    offsets = [len(text)]
    offsets += [
        heading.qualifier_start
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
    """Returns whether a marker such as "contains" is in the middle of an item."""
    before = text[:offset]
    is_mid_sentence = text[offset].islower() and re.search(r"[^\W\d] $", before) is not None
    return is_mid_sentence or before.rstrip().endswith("(")


def get_first_item(text: str) -> str:
    masked_text = mask_brackets(text)
    boundaries = [*find_separators(masked_text), *find_full_stops(masked_text)]
    offsets = [boundary.start() for boundary in boundaries]
    return text[: min([*offsets, LOOKAHEAD_LENGTH])].split(PARAGRAPH_BREAK)[0]


def get_last_item(text: str) -> str:
    boundaries = [*find_separators(text), *find_full_stops(text)]
    return text[max((boundary.end() for boundary in boundaries), default=0) :]


def starts_with_unknown_heading(item: str, vocabulary: Vocabulary) -> bool:
    prefix, colon, _ = item.partition(":")
    return bool(colon) and not vocabulary.count_known_words(prefix)


def is_wrapped_name(before: str, after: str, vocabulary: Vocabulary) -> bool:
    """Returns whether the words on both sides of a break belong to one word or one name."""
    pair = (*split_keys(before)[-1:], *split_keys(after)[:1])
    return pair in vocabulary.word_pairs or create_key("".join(pair)) in vocabulary.words


def continues_list(before: str, after: str, vocabulary: Vocabulary) -> bool:
    """Returns whether `after` holds more ingredients although a sentence or paragraph ended."""
    first_item = get_first_item(after)
    if count_prose_words(first_item) or starts_with_unknown_heading(first_item, vocabulary):
        return False
    if after[0].islower() or after[0] in ",(" or is_wrapped_name(before, after, vocabulary):
        return True
    if any(map(vocabulary.is_known_name, (first_item, first_item.split("\n")[0]))):
        return True
    additive_class, _, additive = first_item.partition(":")
    if vocabulary.is_known_name(additive_class) and vocabulary.is_known_name(additive):
        return True
    lookahead = after[:LOOKAHEAD_LENGTH].split(PARAGRAPH_BREAK)[0]
    if len(first_item) >= len(lookahead.rstrip()) or count_prose_words(lookahead):
        return False
    separator_count = len(find_separators(lookahead))
    if after[len(first_item)] == "." and not uses_full_stop_separators(before):
        # Either a sentence, or an item between two commas that were both misread.
        return separator_count > 0 and vocabulary.calculate_known_share(first_item) == 1
    min_known_share = (
        MAX_OTHER_TEXT_KNOWN_SHARE if separator_count > 1 else MIN_CONTINUATION_KNOWN_SHARE
    )
    return vocabulary.calculate_known_share(lookahead) >= min_known_share


def starts_other_text(before: str, after: str, is_open: bool, vocabulary: Vocabulary) -> bool:
    """Returns whether the line `after` a plain line break is clearly not part of the list."""
    if uses_dash_separators(before):
        # One line has too few dashes to show that they are separators.
        after = DASH_PATTERN.sub(",", f" {after}").lstrip()
    next_line = after.splitlines()[0]
    lookahead = after[: len(next_line) + LOOKAHEAD_LENGTH]
    known_share = max(map(vocabulary.calculate_known_share, (next_line, lookahead)))
    first_item = get_first_item(next_line)
    if count_prose_words(first_item):
        return known_share < MIN_CONTINUATION_KNOWN_SHARE or not find_separators(next_line)
    if is_open or next_line[0].islower() or is_wrapped_name(before, after, vocabulary):
        return False
    is_list_known = vocabulary.calculate_known_share(before) >= MIN_CONTINUATION_KNOWN_SHARE
    is_name_complete = vocabulary.is_known_name(get_last_item(before))
    if not find_separators(lookahead) and len(first_item.split()) > 2:
        return is_name_complete and not vocabulary.is_known_name(first_item)
    return is_list_known and is_name_complete and known_share < MAX_OTHER_TEXT_KNOWN_SHARE
