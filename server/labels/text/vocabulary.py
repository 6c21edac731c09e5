"""The names and words of the ingredient dictionary, indexed for noisy text."""

import json
import re
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

from labels.text.normalization import WORD_PATTERN, create_key

QUALIFIER_PATTERN = re.compile(r"\([^()]*\)|\[[^\[\]]*\]|[\d.,]+\s*%")
MIN_WORD_LENGTH = 3


@dataclass(frozen=True)
class DictionaryEntry:
    spellings: tuple[str, ...]
    is_skincare: bool


class Vocabulary:
    """Every index is keyed by `create_key`."""

    def __init__(self, entries: Iterable[DictionaryEntry]) -> None:
        self.names: dict[str, str] = {}
        self.skincare_entries: dict[str, DictionaryEntry] = {}
        self.food_keys: set[str] = set()
        self.words: dict[str, str] = {}
        self.word_pairs: set[tuple[str, str]] = set()
        self._word_counts: Counter[str] = Counter()
        self._first_word_counts: Counter[str] = Counter()
        self._last_word_counts: Counter[str] = Counter()
        for entry in entries:
            for spelling in entry.spellings:
                self._add_spelling(spelling, entry)

    def _add_spelling(self, spelling: str, entry: DictionaryEntry) -> None:
        words = {create_key(word): word.lower() for word in WORD_PATTERN.findall(spelling)}
        if not words:
            return
        key, word_keys = create_key(spelling), list(words)
        self.names.setdefault(key, spelling)
        for word_key, word in words.items():
            self.words.setdefault(word_key, word)
        self.word_pairs.update(pairwise(word_keys))
        if not entry.is_skincare:
            self.food_keys.add(key)
            return
        self.skincare_entries.setdefault(key, entry)
        self._word_counts.update(word_keys)
        self._first_word_counts[word_keys[0]] += 1
        self._last_word_counts[word_keys[-1]] += 1

    def is_known_name(self, text: str) -> bool:
        """Returns whether `text` is a name, with or without its qualifiers and synonyms."""
        bare_text = QUALIFIER_PATTERN.sub(" ", text)
        candidates = [text, bare_text, *bare_text.split("/")]
        return any(create_key(candidate) in self.names for candidate in candidates)

    def is_known_word(self, word: str) -> bool:
        return create_key(word) in self.words

    def calculate_known_share(self, text: str) -> float:
        """Returns the share of the characters in the words of `text` that lie in known words."""
        keys = [create_key(word) for word in WORD_PATTERN.findall(text)]
        keys = [key for key in keys if len(key) >= MIN_WORD_LENGTH]
        known_length = sum(len(key) for key in keys if key in self.words or key in self.names)
        return known_length / max(sum(map(len, keys)), 1)

    def estimate_boundary_probability(self, left_word: str, right_word: str) -> float:
        """Estimates the probability that a skincare name ends between two adjacent words."""
        left_key, right_key = create_key(left_word), create_key(right_word)
        if (left_key, right_key) in self.word_pairs:
            return 0.0
        ending = (self._last_word_counts[left_key] + 0.5) / (self._word_counts[left_key] + 1)
        starting = (self._first_word_counts[right_key] + 0.5) / (self._word_counts[right_key] + 1)
        return ending * starting / (ending * starting + (1 - ending) * (1 - starting))


def load_vocabulary(dictionary_directory: Path) -> Vocabulary:
    entries = [
        DictionaryEntry((entry["name"], *entry.get("aliases", ())), category == "skincare")
        for category in ("skincare", "food")
        for path in sorted((dictionary_directory / category).glob("*.json"))
        for entry in json.loads(path.read_text(encoding="utf-8"))
    ]
    if not entries:
        raise FileNotFoundError(f"dictionary_directory {dictionary_directory} has no entries")
    return Vocabulary(entries)
