import numpy as np
import pytest

from labels.text.evidence import KEY_ALPHABET, Evidence, get_alphabet_index
from labels.text.normalization import create_key
from labels.text.spelling import correct_spelling, join_wrapped_words
from labels.text.vocabulary import Vocabulary


def create_evidence(word, alternative=None):
    """Returns one frame per letter. Where `alternative` differs, its letter has 20%."""
    probabilities = np.full((len(word), len(KEY_ALPHABET)), 1e-7, np.float32)
    for index, (letter, other_letter) in enumerate(zip(word, alternative or word, strict=True)):
        probabilities[index, get_alphabet_index(other_letter)] = 0.2
        probabilities[index, get_alphabet_index(letter)] = 0.8
    return Evidence({create_key(word): np.log(probabilities)})


def test_corrects_word_when_the_known_word_was_almost_as_likely(vocabulary):
    evidence = create_evidence("Partum", alternative="Parfum")
    assert correct_spelling("Partum", vocabulary, evidence) == "Parfum"


@pytest.mark.parametrize(("text", "expected"), [("palm ol", "palm oil"), ("4-ol", "4-ol")])
def test_corrects_known_two_letter_word_only_outside_its_names(text, expected):
    vocabulary = Vocabulary(["palm oil"], ["terpinen-4-ol"])
    evidence = Evidence({"ol": create_evidence("oil").word_frames[create_key("oil")]})
    assert correct_spelling(text, vocabulary, evidence) == expected


def test_keeps_known_word_that_shares_its_key_with_another():
    vocabulary = Vocabulary(["olio di cocco"], ["dl-panthenol"])
    assert correct_spelling("olio di cocco", vocabulary, Evidence()) == "olio di cocco"


def test_keeps_clearly_read_word_that_is_one_letter_from_a_known_word(vocabulary):
    evidence = create_evidence("Sulfite")
    assert correct_spelling("Sodium Sulfite", vocabulary, evidence) == "Sodium Sulfite"


def test_keeps_known_word_even_when_another_was_almost_as_likely(vocabulary):
    evidence = create_evidence("Lactic", alternative="Lauric")
    assert correct_spelling("Lactic Acid", vocabulary, evidence) == "Lactic Acid"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("lodised Salt", "Iodised Salt"),
        ("SÓDIUM CHLORIDE", "SODIUM CHLORIDE"),
        ("POLYSORBATE 6O", "POLYSORBATE 60"),
        ("Cl 7749O", "CI 77490"),
        ("C77491", "CI 77491"),
        ("CETYLALCOHOL", "CETYL ALCOHOL"),
        ("Dimeth icone", "Dimethicone"),
        ("Hydro de", "Hydroxide"),
        ("AlcoholBakuchiol", "Alcohol Bakuchiol"),
        ("Bakuchiol", "Bakuchiol"),
        ("farine de blé", "farine de blé"),
    ],
)
def test_normalizes_confusable_characters_and_spaces(vocabulary, text, expected):
    assert correct_spelling(text, vocabulary, Evidence()) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("GLYCE-\nRIN", "GLYCERIN"),
        ("Pal.\nmitate", "Palmitate"),
        ("baku-\nchiol", "bakuchiol"),
        ("PEG-\n100", "PEG-100"),
        ("Coco-\nGlucoside", "Coco-Glucoside"),
        ("Citric\nAcid", "Citric\nAcid"),
    ],
)
def test_joins_word_wrapped_across_lines(vocabulary, text, expected):
    assert join_wrapped_words(text, vocabulary) == expected
