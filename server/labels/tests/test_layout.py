import numpy as np
import pytest

from labels.ocr.geometry import TextLine
from labels.ocr.layout import build_layout

TEXT_HEIGHT = 20


def create_fragment(left, right, y):
    return TextLine(np.array([left, right], float), np.array([y, y], float), TEXT_HEIGHT, angle=0)


def draw_fragments(fragments):
    """Returns a gray image with a row of dark letter-sized blocks along each fragment."""
    image = np.full((200, 700, 3), 180, np.uint8)
    for fragment in fragments:
        y = int(fragment.ys[0])
        for x in range(int(fragment.left), int(fragment.right), 8):
            image[y - 3 : y + 3, x : x + 5] = 0
    return image


def get_spans(layout):
    return [(round(line.left), round(line.right)) for line in layout.lines]


def create_columns(ys):
    return [create_fragment(left, left + 250, y) for y in ys for left in (20, 320)]


def test_links_each_line_to_the_next_in_its_column():
    fragments = create_columns([30, 55])
    assert build_layout(draw_fragments(fragments), fragments).successors == {0: 2, 1: 3}


def test_joins_fragments_when_adjacent_lines_span_the_gap():
    fragments = [create_fragment(20, 570, 30), *create_columns([55]), create_fragment(20, 570, 80)]
    assert get_spans(build_layout(draw_fragments(fragments), fragments)) == [(20, 570)] * 3


def test_joins_fragments_across_glare():
    fragments = create_columns([30, 55])
    image = draw_fragments(fragments)
    image[:, 275:315] = 255
    assert get_spans(build_layout(image, fragments)) == [(20, 570)] * 2


def test_keeps_columns_apart_when_glare_lies_on_their_gutter():
    fragments = [*create_columns([30]), *(create_fragment(320, 570, y) for y in (55, 80))]
    image = draw_fragments(fragments)
    image[:, 275:315] = 255
    assert get_spans(build_layout(image, fragments))[:2] == [(20, 270), (320, 570)]


def test_splits_fragment_that_spans_a_gutter():
    image = draw_fragments(create_columns([30, 55, 80]))
    fragments = [create_fragment(20, 570, 30), *create_columns([55, 80])]
    layout = build_layout(image, fragments)
    assert [line.width < 300 for line in layout.lines] == [True] * 6


def test_keeps_title_that_spans_two_columns():
    fragments = [create_fragment(20, 570, 30), *create_columns([75, 100])]
    assert get_spans(build_layout(draw_fragments(fragments), fragments))[0] == (20, 570)


def test_extends_line_over_undetected_words():
    image = draw_fragments([create_fragment(20, 570, y) for y in (30, 55)])
    fragments = [create_fragment(20, 570, 30), create_fragment(120, 570, 55)]
    assert get_spans(build_layout(image, fragments))[1] == pytest.approx((20, 570), abs=3)


def test_does_not_extend_last_line_of_a_paragraph():
    fragments = [create_fragment(20, 570, 30), create_fragment(20, 200, 55)]
    assert get_spans(build_layout(draw_fragments(fragments), fragments))[1] == (20, 200)
