"""Comparison forms of label text."""

import re
import unicodedata
from functools import lru_cache

WORD_PATTERN = re.compile(r"[^\W_]+")
CONFUSABLE_CHARACTERS = str.maketrans("i10", "llo")


@lru_cache(maxsize=4096)
def fold_character(character: str) -> str:
    return unicodedata.normalize("NFD", character)[0].lower()[0]


def fold_text(text: str) -> str:
    """Returns `text` in lower case without accents. Every character keeps its index."""
    return text.lower() if text.isascii() else "".join(map(fold_character, text))


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text))


def split_keys(text: str) -> list[str]:
    """Returns the key of each word."""
    return WORD_PATTERN.findall(fold_text(text).translate(CONFUSABLE_CHARACTERS))


def create_key(text: str) -> str:
    """Returns a form that ignores case, accents, punctuation, spaces and confusable characters."""
    return "".join(split_keys(text))
