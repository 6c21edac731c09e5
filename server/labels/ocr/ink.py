"""Where a line has ink, measured in the photo, for correcting the detector's line ends."""

import cv2
import numpy as np

from labels.ocr.geometry import END_MARGIN_IN_HEIGHTS, Coordinates, TextLine, rectify_line
from labels.ocr.inference import Pixels

MAX_BLANK_CONTRAST_RATIO = 0.25
# Distances are in text heights.
MIN_EXTENSION = 0.8
MAX_EXTENSION = 8.0
MAX_SPACE_WIDTH = 0.6
MIN_ROW_DISTANCE = 0.45
MAX_ADJACENT_ROW_DISTANCE = 1.7


def find_blank_ranges(image: Pixels, line: TextLine) -> Coordinates:
    """Returns one row of (left, right) for each stretch of `line` without ink."""
    crop = cv2.cvtColor(rectify_line(image, line), cv2.COLOR_RGB2GRAY)
    # A vertical rule has no contrast along its length, so it counts as blank.
    contrasts = np.ptp(cv2.blur(crop, (3, 3))[len(crop) // 4 : -len(crop) // 4], axis=0)
    is_blank = contrasts <= MAX_BLANK_CONTRAST_RATIO * np.percentile(contrasts, 90)
    margin = END_MARGIN_IN_HEIGHTS * line.height
    xs = np.linspace(line.left - margin, line.right + margin, len(is_blank) + 1)
    return xs[np.flatnonzero(np.diff(is_blank, prepend=False, append=False))].reshape(-1, 2)


def extend_over_ink(image: Pixels, line: TextLine, lines: list[TextLine]) -> TextLine:
    """Lengthens `line` over words that the detector missed, as far as the adjacent rows reach."""
    left_limit, right_limit = find_extension_limits(line, lines)
    min_distance = MIN_EXTENSION * line.height
    if line.left - left_limit < min_distance and right_limit - line.right < min_distance:
        return line
    extended = line.extend(MAX_EXTENSION * line.height).cut(left_limit, right_limit)
    blanks = find_blank_ranges(image, extended)
    stops = blanks[blanks[:, 1] - blanks[:, 0] > MAX_SPACE_WIDTH * line.height]
    left = stops[stops[:, 0] < line.left, 1].max(initial=left_limit)
    right = stops[stops[:, 1] > line.right, 0].min(initial=right_limit)
    return extended.cut(
        left if line.left - left > min_distance else line.left,
        right if right - line.right > min_distance else line.right,
    )


def find_extension_limits(line: TextLine, lines: list[TextLine]) -> tuple[float, float]:
    """Returns the x range that adjacent rows cover and no other line in the row of `line` does."""
    max_distance, clearance = MAX_EXTENSION * line.height, 2 * line.height
    left, right = line.left, line.right
    min_left, max_right = left - max_distance, right + max_distance
    for other in lines:
        x = (max(line.left, other.left) + min(line.right, other.right)) / 2
        row_distance = abs(other.get_y(x) - line.get_y(x)) / line.height
        if other.right < line.left and row_distance < 2 * MIN_ROW_DISTANCE:
            min_left = max(min_left, other.right + clearance)
        elif other.left > line.right and row_distance < 2 * MIN_ROW_DISTANCE:
            max_right = min(max_right, other.left - clearance)
        elif line.left < x < line.right and row_distance < MAX_ADJACENT_ROW_DISTANCE:
            left, right = min(left, other.left), max(right, other.right)
    return min(max(left, min_left), line.left), max(min(right, max_right), line.right)
