"""Bracket nesting in text where some brackets were misread or lost."""

import re

OPENING_BRACKETS = "([{"
CLOSING_BRACKETS = ")]}"


def pair_brackets(text: str) -> tuple[dict[int, int], list[int]]:
    """Returns the closing index for each paired opening index, and the unpaired indices.

    Bracket shapes are interchangeable, since they are often misread as one another.
    """
    pairs: dict[int, int] = {}
    open_indices: list[int] = []
    unpaired_indices: list[int] = []
    for index, character in enumerate(text):
        if character in OPENING_BRACKETS:
            open_indices.append(index)
        elif character in CLOSING_BRACKETS and open_indices:
            pairs[open_indices.pop()] = index
        elif character in CLOSING_BRACKETS:
            unpaired_indices.append(index)
    return pairs, sorted(unpaired_indices + open_indices)


def mask_brackets(text: str) -> str:
    """Replaces the content of paired brackets with underscores, leaving only the top level."""
    characters = list(text)
    for start, end in pair_brackets(text)[0].items():
        characters[start + 1 : end] = "_" * (end - start - 1)
    return "".join(characters)


def balance_brackets(item: str) -> str:
    """Closes unpaired opening brackets at the end of `item` and removes unpaired closing ones."""
    for index in reversed(pair_brackets(item)[1]):
        if item[index] in OPENING_BRACKETS:
            item += CLOSING_BRACKETS[OPENING_BRACKETS.index(item[index])]
        else:
            item = item[:index] + item[index + 1 :]
    return re.sub(r"\s*[(\[{]\s*[)\]}]", "", item)
