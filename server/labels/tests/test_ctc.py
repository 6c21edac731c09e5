import numpy as np

from labels.ocr.ctc import COMMA_LOOKALIKES, CtcDecoder

CHARACTERS = ["", *"abcdefghijklmnopqrstuvwxyz23456789", *COMMA_LOOKALIKES, " "]


def create_probabilities(frames):
    """Returns one certain frame per character of `frames`, in which "_" is the CTC blank."""
    classes = [CHARACTERS.index(character.strip("_")) for character in frames]
    return np.eye(len(CHARACTERS), dtype=np.float32)[classes]


def decode_with_faint_comma(frames, frame_index):
    probabilities = create_probabilities(frames)
    probabilities[frame_index] *= 0.9
    probabilities[frame_index, CHARACTERS.index(",")] = 0.1
    return CtcDecoder(CHARACTERS).decode(probabilities)


def test_merges_repeated_frames_unless_a_blank_separates_them():
    assert CtcDecoder(CHARACTERS).decode(create_probabilities("eeg_g_")).text == "egg"


def test_reports_faint_comma_between_two_words():
    assert decode_with_faint_comma("oat_ soy", 3).evidence.faint_commas == {("oat", "soy")}


def test_reports_faint_comma_at_end_of_line():
    assert decode_with_faint_comma("soy oat_", 7).evidence.faint_commas == {("oat", "")}


def test_ignores_faint_comma_inside_a_word():
    assert decode_with_faint_comma("o_at soy", 1).evidence.faint_commas == set()
