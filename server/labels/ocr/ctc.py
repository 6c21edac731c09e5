"""Decodes the recognizer's per-frame character probabilities into text."""

import re
import unicodedata
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

BLANK_INDEX = 0
# Separators are small, so the model often ranks them just below the CTC blank.
SEPARATOR_WEIGHTS = {",": 3.0, "·": 3.0, "•": 3.0, " ": 2.0, "(": 2.0, ")": 2.0}
MIN_CERTAIN_PROBABILITY = 0.9


@dataclass(frozen=True)
class Recognition:
    text: str
    confidence: float
    certain_words: frozenset[str]
    """The words in which the model had no serious alternative for any character."""


class CtcDecoder:
    def __init__(self, model_characters: list[str]) -> None:
        self._characters = ["", *model_characters, " "]
        self._weights = np.array(
            [SEPARATOR_WEIGHTS.get(character, 1.0) for character in self._characters], np.float32
        )

    def decode(self, probabilities: NDArray[np.float32]) -> Recognition:
        indices = (probabilities * self._weights).argmax(axis=1)
        frames = np.flatnonzero((indices != BLANK_INDEX) & (np.diff(indices, prepend=-1) != 0))
        if not len(frames):
            return Recognition("", 0.0, frozenset())
        frame_probabilities = probabilities[np.arange(len(indices)), indices]
        # A frame that is divided between a character and the blank next to it is no ambiguity.
        support = self._sum_adjacent_classes(probabilities, indices)
        text = "".join(self._characters[index] for index in indices[frames])
        certain_words = frozenset(
            word.group()
            for word in re.finditer(r"[^\W_]+", text)
            if support[frames[word.start()] : frames[word.end() - 1] + 1].min()
            >= MIN_CERTAIN_PROBABILITY
        )
        # A character that lasts several frames has the probability of its best frame.
        confidence = float(
            np.maximum.reduceat(frame_probabilities * (indices != BLANK_INDEX), frames).mean()
        )
        # NFKC converts the full-width punctuation that the multilingual model emits to ASCII.
        text = " ".join(unicodedata.normalize("NFKC", text).split())
        return Recognition(text, confidence, certain_words)

    @staticmethod
    def _sum_adjacent_classes(
        probabilities: NDArray[np.float32], indices: NDArray[np.intp]
    ) -> NDArray[np.float32]:
        """Returns the probability that each frame gives to its own class and its neighbors' classes."""
        frames = np.arange(len(indices))
        previous, following = np.roll(indices, 1), np.roll(indices, -1)
        support: NDArray[np.float32] = (
            probabilities[frames, indices]
            + probabilities[frames, previous] * (previous != indices)
            + probabilities[frames, following] * ((following != indices) & (following != previous))
        )
        return support
