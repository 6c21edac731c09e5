"""Decodes the recognizer's per-frame character probabilities into text."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import zip_longest

import numpy as np
from numpy.typing import NDArray

from labels.text.evidence import KEY_ALPHABET, Evidence, WordFrames, get_alphabet_index
from labels.text.normalization import WORD_PATTERN, create_key

BLANK_INDEX = 0
# Separators are small, so the model often ranks them just below the CTC blank.
SEPARATOR_WEIGHTS = {",": 3.0, "·": 3.0, "•": 3.0, " ": 2.0, "(": 2.0, ")": 2.0}
MIN_PROBABILITY = 1e-7
COMMA_LOOKALIKES = ",.，·;"
# Between the words of one name, the lookalikes rarely reach half of this probability.
MIN_FAINT_COMMA_PROBABILITY = 0.025


@dataclass(frozen=True)
class Recognition:
    text: str
    confidence: float
    evidence: Evidence


class CtcDecoder:
    def __init__(self, characters: list[str]) -> None:
        """`characters` has one item per class; the item of the CTC blank is empty."""
        self._characters = characters
        self._weights = np.array(
            [SEPARATOR_WEIGHTS.get(character, 1) for character in self._characters], np.float32
        )
        self._comma_classes = [characters.index(character) for character in COMMA_LOOKALIKES]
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
            return Recognition("", 0.0, Evidence())
        text = "".join(self._characters[index] for index in classes[frames])
        # A character that lasts several frames has the probability of its best frame.
        frame_probabilities = probabilities[np.arange(len(classes)), classes] * (
            classes != BLANK_INDEX
        )
        confidence = float(np.maximum.reduceat(frame_probabilities, frames).mean())

        words = list(WORD_PATTERN.finditer(text))
        # The character at index i of the text starts at frame bounds[i + 1].
        bounds = [0, *frames, len(classes)]
        evidence = Evidence(
            self._collect_word_frames(probabilities, words, bounds),
            self._find_faint_commas(probabilities, words, bounds),
        )
        # NFKC converts the full-width punctuation that the multilingual model emits to ASCII.
        return Recognition(
            " ".join(unicodedata.normalize("NFKC", text).split()), confidence, evidence
        )

    def _collect_word_frames(
        self, probabilities: NDArray[np.float32], words: list[re.Match[str]], bounds: list[int]
    ) -> dict[str, WordFrames]:
        letters = np.add.reduceat(
            probabilities[:, self._letter_classes], self._column_offsets, axis=1
        )
        folded = np.column_stack([1 - letters.sum(axis=1), letters])
        log_probabilities = np.log(np.maximum(folded, MIN_PROBABILITY))
        # A word's frames include its two delimiters, either of which may be a lost letter.
        return {
            create_key(word.group()): log_probabilities[
                bounds[word.start()] : bounds[word.end() + 1] + 1
            ]
            for word in words
        }

    def _find_faint_commas(
        self, probabilities: NDArray[np.float32], words: list[re.Match[str]], bounds: list[int]
    ) -> set[tuple[str, str]]:
        comma_probabilities = probabilities[:, self._comma_classes].sum(axis=1)
        faint_commas = set()
        for word, next_word in zip_longest(words, words[1:]):
            gap_end = next_word.start() if next_word else len(word.string)
            is_blank = not word.string[word.end() : gap_end].strip()
            gap = comma_probabilities[bounds[word.end()] : bounds[gap_end + 1]]
            if is_blank and gap.max() >= MIN_FAINT_COMMA_PROBABILITY:
                next_key = create_key(next_word.group()) if next_word else ""
                faint_commas.add((create_key(word.group()), next_key))
        return faint_commas
