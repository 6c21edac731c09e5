"""Decodes the recognizer's per-frame character probabilities into text."""

import unicodedata
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from labels.text.evidence import KEY_ALPHABET, WordEvidence, get_alphabet_index
from labels.text.normalization import WORD_PATTERN, create_key

BLANK_INDEX = 0
# Separators are small, so the model often ranks them just below the CTC blank.
SEPARATOR_WEIGHTS = {",": 3.0, "·": 3.0, "•": 3.0, " ": 2.0, "(": 2.0, ")": 2.0}
MIN_PROBABILITY = 1e-7


@dataclass(frozen=True)
class Recognition:
    text: str
    confidence: float
    evidence: WordEvidence


class CtcDecoder:
    def __init__(self, characters: list[str]) -> None:
        """`characters` has one item per class; the item of the CTC blank is empty."""
        self._characters = characters
        self._weights = np.array(
            [SEPARATOR_WEIGHTS.get(character, 1) for character in self._characters], np.float32
        )
        alphabet_indices = np.array(
            [get_alphabet_index(character) for character in self._characters]
        )
        # Sorted by alphabet column, so that one np.add.reduceat folds them. A matrix product would
        # start BLAS threads that spin.
        self._letter_classes = np.argsort(alphabet_indices)[
            np.count_nonzero(alphabet_indices == 0) :
        ]
        self._column_offsets = np.searchsorted(
            alphabet_indices[self._letter_classes], range(1, len(KEY_ALPHABET))
        )

    def decode(self, probabilities: NDArray[np.float32]) -> Recognition:
        """Decodes greedily. `probabilities` has one row per frame and one column per class."""
        classes = (probabilities * self._weights).argmax(axis=1)
        frames = np.flatnonzero((classes != BLANK_INDEX) & (np.diff(classes, prepend=-1) != 0))
        if not len(frames):
            return Recognition("", 0.0, {})
        text = "".join(self._characters[index] for index in classes[frames])
        # A character that lasts several frames has the probability of its best frame.
        frame_probabilities = probabilities[np.arange(len(classes)), classes] * (
            classes != BLANK_INDEX
        )
        confidence = float(np.maximum.reduceat(frame_probabilities, frames).mean())

        letters = np.add.reduceat(
            probabilities[:, self._letter_classes], self._column_offsets, axis=1
        )
        folded = np.column_stack([1 - letters.sum(axis=1), letters])
        log_probabilities = np.log(np.maximum(folded, MIN_PROBABILITY))
        # A word's frames include its two delimiters, either of which may be a lost letter.
        bounds = [0, *frames, len(classes)]
        evidence = {
            create_key(word.group()): log_probabilities[
                bounds[word.start()] : bounds[word.end() + 1] + 1
            ]
            for word in WORD_PATTERN.finditer(text)
        }
        # NFKC converts the full-width punctuation that the multilingual model emits to ASCII.
        return Recognition(
            " ".join(unicodedata.normalize("NFKC", text).split()), confidence, evidence
        )
