"""Tells the gutter between two columns from other gaps, and splits lines that run across it."""

import numpy as np

from labels.ocr.geometry import (
    END_MARGIN_IN_HEIGHTS,
    Coordinates,
    TextLine,
    measure_luminance,
    select_nearby,
)
from labels.ocr.inference import Pixels
from labels.ocr.ink import MIN_ROW_DISTANCE, find_blank_ranges

# Distances are in text heights.
MIN_PART_WIDTH = 2.5
MAX_ROW_DISTANCE = 4.5
MAX_EDGE_OFFSET = 0.6
MIN_GUTTER_WIDTH = 0.7
MIN_SPACE_WIDTH = 0.2
MAX_GLARE_GAP = 7.0

MIN_EDGE_ROW_COUNT = 2
MIN_GUTTER_TO_SPACE_RATIO = 1.7
MIN_GLARE_LUMINANCE_RATIO = 1.06


def split_at_gutters(
    image: Pixels, lines: list[TextLine], fragments: list[TextLine]
) -> list[TextLine]:
    """`fragments` are the detector's output, which `lines` were joined from."""
    return [
        part for line in lines for part in split_line(image, line, select_nearby(line, fragments))
    ]


def split_line(image: Pixels, line: TextLine, fragments: list[TextLine]) -> list[TextLine]:
    edges = find_column_edges(line, fragments)
    if not edges:
        return [line]
    for gap_left, gap_right in find_wide_gaps(image, line):
        if any(abs(gap_right - edge) < line.height for edge in edges):
            # Rectification adds a margin to each end, which must not reach the other column.
            inset = max(END_MARGIN_IN_HEIGHTS * line.height - (gap_right - gap_left) / 2, 0)
            left = line.cut(line.left, gap_left - inset)
            right = line.cut(gap_right + inset, line.right)
            if not is_glare(image, left, right):
                return [left, right]
    return [line]


def find_column_edges(line: TextLine, fragments: list[TextLine]) -> list[float]:
    """Returns each x inside `line` at which more of the nearby rows start than run across."""
    margin = MIN_PART_WIDTH * line.height
    tolerance = MAX_EDGE_OFFSET * line.height
    row_distances = {
        other: abs(other.ys[0] - line.get_y(other.left)) / line.height for other in fragments
    }
    nearby = [other for other in fragments if row_distances[other] < MAX_ROW_DISTANCE]
    other_rows = [other for other in nearby if row_distances[other] > MIN_ROW_DISTANCE]
    edges = []
    for x in (
        other.left for other in nearby if line.left + margin < other.left < line.right - margin
    ):
        start_count = sum(abs(other.left - x) < tolerance for other in nearby)
        crossing_count = sum(other.left + margin < x < other.right for other in other_rows)
        if start_count >= max(MIN_EDGE_ROW_COUNT, crossing_count):
            edges.append(x)
    return edges


def find_wide_gaps(image: Pixels, line: TextLine) -> Coordinates:
    """Returns one row of (left, right) for each inner blank stretch that is wider than a space."""
    blanks = find_blank_ranges(image, line)
    blanks = blanks[
        (blanks[:, 0] > line.left + line.height) & (blanks[:, 1] < line.right - line.height)
    ]
    widths = blanks[:, 1] - blanks[:, 0]
    space_widths = widths[widths > MIN_SPACE_WIDTH * line.height]
    min_width = MIN_GUTTER_WIDTH * line.height
    if len(space_widths) > 2:
        min_width = max(min_width, MIN_GUTTER_TO_SPACE_RATIO * float(np.median(space_widths)))
    return blanks[widths >= min_width]


def starts_column(fragment: TextLine, fragments: list[TextLine]) -> bool:
    """Returns whether other rows start at the same x, with no text just before them.

    Where glare cuts through a paragraph, every row has text on both sides of it.
    """
    tolerance = MAX_EDGE_OFFSET * fragment.height
    aligned = [other for other in fragments if abs(other.left - fragment.left) < tolerance]
    return sum(not has_text_before(row, fragments) for row in aligned) >= MIN_EDGE_ROW_COUNT


def has_text_before(row: TextLine, fragments: list[TextLine]) -> bool:
    return any(
        -1 < (row.left - other.right) / row.height < MAX_GLARE_GAP
        and abs(other.ys[-1] - row.ys[0]) < MIN_ROW_DISTANCE * row.height
        for other in fragments
        if other is not row
    )


def is_glare(image: Pixels, line: TextLine, fragment: TextLine) -> bool:
    """Returns whether the gap is brighter than the background on both sides of it."""
    distance = 3 * line.height
    left_x, right_x = line.right - distance, fragment.left + distance
    left = measure_luminance(image, line, left_x, line.get_y(left_x))
    right = measure_luminance(image, line, right_x, fragment.get_y(right_x))
    middle = measure_luminance(
        image, line, (line.right + fragment.left) / 2, (line.ys[-1] + fragment.ys[0]) / 2
    )
    return middle > MIN_GLARE_LUMINANCE_RATIO * max(left, right)
