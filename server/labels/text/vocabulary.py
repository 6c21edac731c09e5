"""The names and words of the ingredient dictionary, indexed for noisy text."""

import json
import math
import re
from collections import Counter
from collections.abc import Iterable, Sequence
from itertools import chain, pairwise
from pathlib import Path

from labels.text.normalization import WORD_PATTERN, create_key, split_keys

QUALIFIER_PATTERN = re.compile(r"\([^()]*\)|\[[^\[\]]*\]|[\d.,]+\s*%")
MIN_WORD_LENGTH = 3
MIN_SKINCARE_WORD_MARGIN = 2


class NameIndex:
    """The names of one product category, and the positions at which they use each word."""

    def __init__(self, spellings: Iterable[str]) -> None:
        self.names: dict[str, str] = {}
        self.word_pairs: set[tuple[str, str]] = set()
        self.word_counts: Counter[str] = Counter()
        self._first_word_counts: Counter[str] = Counter()
        self._last_word_counts: Counter[str] = Counter()
        for spelling in spellings:
            if word_keys := split_keys(spelling):
                self.names.setdefault("".join(word_keys), spelling)
                self.word_pairs.update(pairwise(word_keys))
                self.word_counts.update(word_keys)
                self._first_word_counts[word_keys[0]] += 1
                self._last_word_counts[word_keys[-1]] += 1

    def has_name(self, text: str) -> bool:
        """Returns whether `text` is a name, with or without its brackets and percentages."""
        return (
            create_key(text) in self.names
            or create_key(QUALIFIER_PATTERN.sub(" ", text)) in self.names
        )

    def estimate_boundary_log_odds(self, left_key: str, right_key: str) -> float:
        """Estimates the log odds that one name ends and another starts between two words."""
        if (left_key, right_key) in self.word_pairs:
            return -math.inf
        return sum(
            math.log((counts[key] + 1) / (self.word_counts[key] - counts[key] + 1))
            for key, counts in (
                (left_key, self._last_word_counts),
                (right_key, self._first_word_counts),
            )
        )


class Vocabulary:
    """Every index but `spellings` is keyed by `create_key`."""

    def __init__(
        self, food_names: list[str], skincare_names: list[str], other_words: Sequence[str] = ()
    ) -> None:
        self.food = NameIndex(food_names)
        self.skincare = NameIndex(skincare_names)
        self.word_pairs = self.food.word_pairs | self.skincare.word_pairs
        plurals = map(pluralize_word, WORD_PATTERN.findall(" ".join(food_names)))
        self.words: dict[str, str] = {}
        # Two words can share a key, as "di" and "dl" do.
        self.spellings: set[str] = set()
        for word in WORD_PATTERN.findall(
            " ".join([*skincare_names, *food_names, *other_words, *plurals])
        ):
            self.words.setdefault(create_key(word), word.lower())
            self.spellings.add(word.lower())

    def is_known_name(self, text: str) -> bool:
        """Returns whether `text`, or one of the synonyms between its slashes, is a name."""
        candidates = [text, *QUALIFIER_PATTERN.sub(" ", text).split("/")]
        return any(
            index.has_name(name) for name in candidates for index in (self.food, self.skincare)
        )

    def is_known_word(self, word: str) -> bool:
        return create_key(word) in self.words

    def fits_context(self, previous_key: str, key: str, next_key: str) -> bool:
        """Returns whether a name has `key` after `previous_key` or before `next_key`."""
        return (previous_key, key) in self.word_pairs or (key, next_key) in self.word_pairs

    def count_known_words(self, text: str) -> int:
        return sum(len(key) >= MIN_WORD_LENGTH and key in self.words for key in split_keys(text))

    def calculate_known_share(self, text: str) -> float:
        """Returns the share of the characters in the words of `text` that lie in known words."""
        keys = [key for key in split_keys(text) if len(key) >= MIN_WORD_LENGTH]
        known_length = sum(
            len(key) for key in keys if key in self.words or key in self.skincare.names
        )
        return known_length / max(sum(map(len, keys)), 1)

    def is_skincare_text(self, text: str) -> bool:
        """Returns whether `text` has clearly more words of skincare names than of food names."""
        food, skincare = self.food.word_counts, self.skincare.word_counts
        margin = sum((key in skincare) - (key in food) for key in split_keys(text))
        return margin >= MIN_SKINCARE_WORD_MARGIN


def pluralize_word(word: str) -> str:
    if word.endswith("s") or len(word) < MIN_WORD_LENGTH or not word.isalpha():
        return word
    if word.endswith("ry"):
        return f"{word[:-1]}ies"
    return f"{word}es" if word.endswith(("ch", "sh", "to")) else f"{word}s"


def load_names(directory: Path) -> list[str]:
    names = [
        name
        for path in sorted(directory.glob("*.json"))
        for entry in json.loads(path.read_text(encoding="utf-8"))
        for name in (entry["name"], *entry.get("aliases", ()))
    ]
    if not names:
        raise FileNotFoundError(f"directory {directory} holds no dictionary entries")
    return names


def load_rule_words(path: Path) -> list[str]:
    """Returns the words that the app accepts around a name, such as "organic" and "diced"."""
    rules = json.loads(path.read_text(encoding="utf-8"))
    return [*rules["qualifiers"], *rules["forms"], *chain.from_iterable(rules["wordSets"].values())]


def load_vocabulary(dictionary_directory: Path) -> Vocabulary:
    rule_paths = sorted((dictionary_directory / "rules").glob("*.json"))
    return Vocabulary(
        load_names(dictionary_directory / "food"),
        load_names(dictionary_directory / "skincare"),
        [word for path in rule_paths for word in load_rule_words(path)],
    )
