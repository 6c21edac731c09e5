"""Text normalization, shared by indexing and querying."""

import re
import unicodedata

APOSTROPHES = "'’‘`´ʼ"
MAX_WORD_LENGTH = 40
MAX_NAME_KEY_LENGTH = 80

# Letters that NFKD does not decompose, and symbols that it would turn into letters.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "ı": "i", "™": " ", "℠": " "}
    | dict.fromkeys(APOSTROPHES, "'")
)
STOP_WORDS = frozenset({"and", "for", "n", "of", "the", "with"})
UNITS = ("cl", "fl", "g", "gr", "kg", "l", "lb", "ml", "oz")

QUANTITY_PATTERN = re.compile(rf"[0-9]+({'|'.join(UNITS)}|x)|x[0-9]+")
WORD_PATTERN = re.compile(r"[^\W_]+")
ELIDED_WORD_PATTERN = re.compile(r"\b[dlo]'([^\W_]+)")


def fold_text(text: str) -> str:
    """Lower-cases `text` and removes its accents."""
    if text.isascii():
        return text.lower().replace("`", "'")
    lower_text = text.casefold().translate(CHARACTER_REPLACEMENTS)
    decomposed_text = unicodedata.normalize("NFKD", lower_text).casefold()
    return "".join(
        character for character in decomposed_text if unicodedata.category(character)[0] != "M"
    )


def split_words(text: str) -> list[str]:
    """Splits "L'Oréal Crème" into ["loreal", "creme"]."""
    words = WORD_PATTERN.findall(fold_text(text).replace("'", ""))
    return [word[:MAX_WORD_LENGTH] for word in words]


def find_elided_words(text: str) -> list[str]:
    """Returns the words after an elision: "olive" for "huile d'olive"."""
    return [word[:MAX_WORD_LENGTH] for word in ELIDED_WORD_PATTERN.findall(fold_text(text))]


def create_name_key(words: list[str]) -> str:
    """Returns a key that ignores spacing ("Kit Kat", "KitKat") and "and" versus "&"."""
    return "".join(word for word in words if word != "and")[:MAX_NAME_KEY_LENGTH]


def find_filler_indexes(words: list[str]) -> set[int]:
    """Returns the indexes of stop words and pack sizes, which do not identify a product."""
    indexes = set()
    for index, word in enumerate(words):
        if word in STOP_WORDS or QUANTITY_PATTERN.fullmatch(word):
            indexes.add(index)
        elif word in UNITS and index and (words[index - 1].isdigit() or index - 1 in indexes):
            indexes.update((index - 1, index))
    return indexes


def remove_filler(words: list[str]) -> list[str]:
    # Most names have none, and this check is several times faster than the search for it.
    if STOP_WORDS.isdisjoint(words) and "".join(words).isalpha():
        return words
    filler_indexes = find_filler_indexes(words)
    return [word for index, word in enumerate(words) if index not in filler_indexes]
