"""What the recognizer nearly read, for correcting words and restoring commas."""

from dataclasses import dataclass, field

import numpy as np
from numpy.typing import NDArray

from labels.text.normalization import create_key

# Column 0 stands for the CTC blank, spaces and punctuation; the others for the characters of keys.
KEY_ALPHABET = "_abcdefghjklmnopqrstuvwxyz23456789"

WordFrames = NDArray[np.float32]
"""The log probability of each column of KEY_ALPHABET in each frame that a word spans."""


@dataclass
class Evidence:
    word_frames: dict[str, WordFrames] = field(default_factory=dict)
    """The frames of each recognized word, by key."""
    faint_commas: set[tuple[str, str]] = field(default_factory=set)
    """The keys of the words around each comma that was nearly read. A line's end has key ""."""


def get_alphabet_index(character: str) -> int:
    key = "l" if character in ("!", "|") else create_key(character)
    return max(KEY_ALPHABET.find(key), 0) if len(key) == 1 else 0


def calculate_log_likelihood(frames: WordFrames, key: str) -> float:
    """Returns the log probability of the best CTC alignment of `key` with `frames`."""
    states = np.zeros(2 * len(key) + 1, np.intp)
    states[1::2] = [get_alphabet_index(character) for character in key]
    scores = np.full(len(states), -np.inf)
    scores[0] = 0
    for emissions in frames[:, states]:
        previous = scores.copy()
        scores[1:] = np.maximum(previous[1:], previous[:-1])
        scores[3::2] = np.maximum(scores[3::2], previous[1:-2:2])
        scores += emissions
    return float(scores[-2:].max())
