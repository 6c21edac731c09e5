"""Tells the gutter between two columns from other gaps, and splits lines that run across it."""

import cv2
import numpy as np

from labels.ocr.geometry import END_MARGIN_IN_HEIGHTS, TextLine, measure_luminance, rectify_line
from labels.ocr.inference import Pixels

# Distances are in text heights.
MIN_PART_WIDTH = 1.5
MIN_ROW_DISTANCE = 0.45
MAX_ROW_DISTANCE = 4.5
MAX_EDGE_OFFSET = 0.6
MIN_GUTTER_WIDTH = 0.45
GUTTER_SEARCH_WIDTH = 2.0

MIN_EDGE_ROW_COUNT = 2
MAX_BLANK_CONTRAST_RATIO = 0.3
MIN_GLARE_LUMINANCE_RATIO = 1.06


def split_at_gutters(
    image: Pixels, lines: list[TextLine], fragments: list[TextLine]
) -> list[TextLine]:
    """`fragments` are the detector's output, which `lines` were joined from."""
    return [part for line in lines for part in split_line(image, line, fragments)]


def split_line(image: Pixels, line: TextLine, fragments: list[TextLine]) -> list[TextLine]:
    for edge in find_column_edges(line, fragments):
        if gutter := find_gutter(image, line, edge):
            # Rectification adds a margin to each end, which must not reach the other column.
            inset = max(END_MARGIN_IN_HEIGHTS * line.height - (gutter[1] - gutter[0]) / 2, 0)
            left, right = (
                line.cut(line.left, gutter[0] - inset),
                line.cut(gutter[1] + inset, line.right),
            )
            if not is_glare(image, left, right):
                return [left, right]
    return [line]


def find_column_edges(line: TextLine, fragments: list[TextLine]) -> list[float]:
    """Returns each x inside `line` at which more of the nearby rows start than run across."""
    margin = (MIN_PART_WIDTH + GUTTER_SEARCH_WIDTH / 2) * line.height
    tolerance = MAX_EDGE_OFFSET * line.height
    nearby = [
        other
        for other in fragments
        if MIN_ROW_DISTANCE
        < abs(other.ys[0] - line.get_y(other.left)) / line.height
        < MAX_ROW_DISTANCE
    ]
    edges = []
    for x in (
        other.left for other in nearby if line.left + margin < other.left < line.right - margin
    ):
        start_count = sum(abs(other.left - x) < tolerance for other in nearby)
        crossing_count = sum(other.left + margin < x < other.right for other in nearby)
        if start_count >= max(MIN_EDGE_ROW_COUNT, crossing_count):
            edges.append(x)
    return edges


def find_gutter(image: Pixels, line: TextLine, edge: float) -> tuple[float, float] | None:
    """Returns the x range of a blank stretch of `line` that ends near `edge` and is wider than a space."""
    window = line.cut(edge - GUTTER_SEARCH_WIDTH * line.height, edge + line.height)
    crop = cv2.cvtColor(rectify_line(image, window), cv2.COLOR_RGB2GRAY)
    # A vertical rule has no contrast along its length, so it counts as blank.
    contrasts = np.ptp(crop[len(crop) // 5 : -len(crop) // 5], axis=0)
    is_blank = contrasts < MAX_BLANK_CONTRAST_RATIO * contrasts.max()
    margin = END_MARGIN_IN_HEIGHTS * line.height
    xs = np.linspace(window.left - margin, window.right + margin, len(is_blank) + 1)
    transitions = np.flatnonzero(np.diff(is_blank, prepend=False, append=False))
    for left, right in xs[transitions].reshape(-1, 2):
        is_wide = right - left >= MIN_GUTTER_WIDTH * line.height
        if is_wide and abs(right - edge) < line.height and left > line.left + line.height:
            return float(left), float(right)
    return None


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
