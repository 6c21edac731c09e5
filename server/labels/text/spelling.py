"""Corrects misread words against the vocabulary, and keeps unknown words as they were read."""

import re

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from labels.text.evidence import Evidence, calculate_log_likelihood
from labels.text.normalization import WORD_PATTERN, create_key, fold_text
from labels.text.vocabulary import Vocabulary

MIN_CORRECTABLE_LENGTH = 2
MAX_FRAGMENT_LENGTH = 2
MIN_JOINED_WORD_LENGTH = 4
MIN_BROKEN_WORD_LENGTH = 6
CHARACTERS_PER_EDIT = 4
MAX_EDIT_COUNT = 4
MAX_CANDIDATE_COUNT = 6
MAX_ERASED_LETTER_COUNT = 2
# Natural logarithms of likelihood ratios. A known word earns 1 per character, up to the maximum.
MAX_KNOWN_WORD_BONUS = 6
CONTEXT_BONUS = 2
UNOBSERVED_EDIT_COST = 7.0
MIN_SCORE_MARGIN = 1
MIN_JOINED_BOUNDARY_LOG_ODDS = 1
WRAPPED_WORD_PATTERN = re.compile(r"([^\W_]+)([-‐–.]?)[\n\f](?=([^\W_]+))")
ADJACENT_WORDS_PATTERN = re.compile(r"([^\W\d_]+) (?=([^\W\d_]+))")
COLOR_INDEX_PATTERN = re.compile(r"\bC\.?(?:[Il1i]\.? ?)?([\dOo]{5})\b")
CASE_CHANGE_PATTERN = re.compile(r"(?<=[a-z]{3})(?=[A-HJ-Z][a-z]{3})")
NUMBER_PATTERN = re.compile(r"\b(?:\d[\dO]*O[\dO]*|O(?=[.,]\d))\b")


def join_wrapped_words(text: str, vocabulary: Vocabulary) -> str:
    """Removes line breaks inside words, and the hyphen where it is not part of the name."""

    def join(match: re.Match[str]) -> str:
        left, hyphen, right = match.groups()
        are_words = vocabulary.is_known_word(left) and vocabulary.is_known_word(right)
        if left.isalpha() and vocabulary.is_known_word(left + right) and (hyphen or not are_words):
            return left
        if hyphen in ("", "."):
            return match.group()
        is_compound = vocabulary.is_known_word(left) or not (
            left[-1].isalpha() and right[0].isalpha()
        )
        changes_case = left[-1].islower() and right[0].isupper()
        return f"{left}-" if is_compound or changes_case else left

    return WRAPPED_WORD_PATTERN.sub(join, text)


def correct_spelling(text: str, vocabulary: Vocabulary, evidence: Evidence) -> str:
    """Returns `text` with misread words corrected.

    A word is replaced only when the recognizer found the replacement almost as likely. Spelling
    alone cannot decide: "sulfite" is one letter from "sulfate".
    """
    text = COLOR_INDEX_PATTERN.sub(lambda code: f"CI {code[1].upper().replace('O', '0')}", text)
    text = NUMBER_PATTERN.sub(lambda number: number.group().replace("O", "0"), text)
    text = join_broken_words(CASE_CHANGE_PATTERN.sub(" ", text), vocabulary)
    words = list(WORD_PATTERN.finditer(text))
    keys = ["", *(create_key(word.group()) for word in words), ""]
    for index, word in reversed(list(enumerate(words, start=1))):
        key = keys[index]
        # A digit is a misread letter only in a long word; "B12" and "E471" are codes.
        if len(key) < MIN_CORRECTABLE_LENGTH or sum(map(str.isdigit, word.group())) > len(key) // 6:
            continue
        correction = correct_word(keys[index - 1 : index + 2], vocabulary, evidence)
        is_correct = correction == [key] and word.group().lower() in vocabulary.spellings
        if correction and not is_correct:
            spelling = " ".join(vocabulary.words[part] for part in correction)
            keys[index] = correction[0]
            text = text[: word.start()] + respell_word(word.group(), spelling) + text[word.end() :]
    return text


def correct_word(keys: list[str], vocabulary: Vocabulary, evidence: Evidence) -> list[str]:
    """Returns the keys of the words that the middle of `keys` stands for, or nothing."""
    key = keys[1]
    # The "ol" of "terpinen-4-ol" is a known word, but after "palm" it is a misread "oil".
    is_fragment = len(key) <= MAX_FRAGMENT_LENGTH and not vocabulary.fits_context(*keys)
    if not is_fragment and (words := split_joined_words(key, vocabulary)):
        return words
    return find_nearest_word(keys, vocabulary, evidence)


def join_broken_words(text: str, vocabulary: Vocabulary) -> str:
    """Rejoins a known word that has a space in it, where glare may also have erased letters."""
    for match in reversed(list(ADJACENT_WORDS_PATTERN.finditer(text))):
        left, right = match.groups()
        end = match.start(2) + len(right)
        is_intact = text[match.start() : end] == f"{left} {right}"
        if is_intact and (word := find_broken_word(left, right, vocabulary)):
            text = text[: match.start()] + respell_word(left + right, word) + text[end:]
    return text


def find_broken_word(left: str, right: str, vocabulary: Vocabulary) -> str | None:
    left_key, right_key = create_key(left), create_key(right)
    key = left_key + right_key
    if len(key) < MIN_BROKEN_WORD_LENGTH or {left_key, right_key} <= vocabulary.words.keys():
        return None
    if key in vocabulary.words:
        return vocabulary.words[key]
    if any(len(part) > 3 and part in vocabulary.words for part in (left_key, right_key)):
        return None
    nearby_keys = process.extract(
        key,
        vocabulary.words.keys(),
        scorer=Levenshtein.distance,
        score_cutoff=MAX_ERASED_LETTER_COUNT,
    )
    words = [
        word
        for word, distance, _ in nearby_keys
        if len(word) >= len(key) and distance <= len(word) // CHARACTERS_PER_EDIT
    ]
    return vocabulary.words[words[0]] if len(words) == 1 else None


def split_joined_words(key: str, vocabulary: Vocabulary) -> list[str]:
    """Returns the fewest word keys that spell `key`, each pair of which is plausible, or none."""
    if key in vocabulary.words:
        return [key]
    splits: dict[int, list[str]] = {0: []}
    for end in range(1, len(key) + 1):
        candidates = [
            [*words, key[start:end]]
            for start, words in splits.items()
            if key[start:end] in vocabulary.words
            and (not words or can_be_adjacent(words[-1], key[start:end], vocabulary))
        ]
        if candidates:
            splits[end] = min(candidates, key=len)
    return splits.get(len(key), [])


def can_be_adjacent(left_key: str, right_key: str, vocabulary: Vocabulary) -> bool:
    if (left_key, right_key) in vocabulary.word_pairs:
        return True
    is_long = min(len(left_key), len(right_key)) >= MIN_JOINED_WORD_LENGTH
    return (
        is_long
        and vocabulary.skincare.estimate_boundary_log_odds(left_key, right_key)
        > MIN_JOINED_BOUNDARY_LOG_ODDS
    )


def find_nearest_word(keys: list[str], vocabulary: Vocabulary, evidence: Evidence) -> list[str]:
    """Returns the key of the one word that clearly explains the middle of `keys`, or nothing."""
    previous_key, key, next_key = keys
    frames = evidence.word_frames.get(key)
    max_distance = min(1 + len(key) // CHARACTERS_PER_EDIT, MAX_EDIT_COUNT)
    matches = process.extract(
        key,
        vocabulary.words.keys(),
        scorer=Levenshtein.distance,
        score_cutoff=max_distance,
        limit=None,
    )
    candidates = sorted(
        (distance, not vocabulary.fits_context(previous_key, word, next_key), word)
        for word, distance, _ in matches
        if word != key
    )
    scores = {}
    for distance, is_out_of_context, word in candidates[:MAX_CANDIDATE_COUNT]:
        if frames is None:
            log_ratio = -UNOBSERVED_EDIT_COST * distance
        else:
            log_ratio = calculate_log_likelihood(frames, word) - calculate_log_likelihood(
                frames, key
            )
        context_bonus = 0 if is_out_of_context else CONTEXT_BONUS
        scores[word] = log_ratio + min(len(word), MAX_KNOWN_WORD_BONUS) + context_bonus
    best_score = max(scores.values(), default=0)
    nearest = [word for word, score in scores.items() if score > best_score - MIN_SCORE_MARGIN]
    return nearest if best_score > 0 and len(nearest) == 1 else []


def respell_word(word: str, spelling: str) -> str:
    """Returns the lower-case `spelling` in the letter case of `word`."""
    if word.islower() and fold_text(word) == fold_text(spelling):
        return word
    if sum(map(str.isupper, word)) > len(word) / 2:
        return spelling.upper()
    is_capitalized = word[0].isupper() or (word[0] in "l1" and spelling[0] == "i")
    return spelling.title() if is_capitalized else spelling
