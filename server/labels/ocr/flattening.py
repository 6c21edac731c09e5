"""Warps a photo so that its text is horizontal and straight.

The detector was trained on straight lines. On a round bottle it loses the middle or the ends of
dense ones, but the fragments that it does find give the slope of the text across the photo.
"""

import math

import cv2
import numpy as np

from labels.ocr.geometry import Coordinates, TextLine, rotate_points
from labels.ocr.inference import Pixels

MIN_SAMPLED_ASPECT_RATIO = 3
HORIZONTAL_MARGIN_IN_HEIGHTS = 5
VERTICAL_MARGIN_IN_HEIGHTS = 3
MAX_PIXEL_COUNT = 5_000_000
RIDGE_PENALTY = 0.002
SLOPE_TOLERANCE = 0.05
MAX_SLOPE = 0.8
GRID_SIZE = 96


def flatten_text(image: Pixels, fragments: list[TextLine]) -> Pixels | None:
    """Returns the region of `fragments`, straightened, or None when all of them are too short."""
    lines = [line for line in fragments if line.aspect_ratio >= MIN_SAMPLED_ASPECT_RATIO]
    if not lines:
        return None
    text_height = float(np.median([line.height for line in lines]))
    points = np.concatenate([np.column_stack([line.xs, line.ys]) for line in lines])
    margins = text_height * np.array([HORIZONTAL_MARGIN_IN_HEIGHTS, VERTICAL_MARGIN_IN_HEIGHTS])
    lower_bounds, upper_bounds = points.min(axis=0) - margins, points.max(axis=0) + margins
    centre, size = (lower_bounds + upper_bounds) / 2, upper_bounds - lower_bounds
    coefficients = fit_slope_field(lines, centre, size / 2)

    # Each output row follows the slope field outwards from the centre column.
    steps = (np.arange(GRID_SIZE) + 0.5) * 2 / GRID_SIZE - 1
    us, vs = np.meshgrid(steps, steps)
    slopes = np.clip(build_terms(us, vs) @ coefficients, -MAX_SLOPE, MAX_SLOPE)
    offsets = np.cumsum(slopes, axis=1) * size[0] / GRID_SIZE
    offsets -= offsets.mean(axis=1, keepdims=True)
    xs, ys = centre[0] + us * size[0] / 2, centre[1] + vs * size[1] / 2 + offsets

    scale = min(math.sqrt(MAX_PIXEL_COUNT / size.prod()), 1)
    output_size = (round(size[0] * scale), round(size[1] * scale))
    map_x, map_y = (
        cv2.resize(grid.astype(np.float32), output_size)
        for grid in rotate_points(xs, ys, lines[0].angle)
    )
    return np.asarray(
        cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE), np.uint8
    )


def build_terms(us: Coordinates, vs: Coordinates) -> Coordinates:
    """Returns the polynomial terms that describe skew, a cylinder and perspective."""
    return np.stack([np.ones_like(us), us, us**2, us**3, vs, us * vs, us**3 * vs], axis=-1)


def fit_slope_field(
    lines: list[TextLine], centre: Coordinates, half_size: Coordinates
) -> Coordinates:
    """Fits the slope of `lines` as a function of normalized position, discounting outliers."""
    us = (np.concatenate([line.xs[1:] for line in lines]) - centre[0]) / half_size[0]
    vs = (np.concatenate([line.ys[1:] for line in lines]) - centre[1]) / half_size[1]
    slopes = np.concatenate([np.diff(line.ys) / np.diff(line.xs) for line in lines])
    terms = build_terms(us, vs)
    weights = np.ones_like(slopes)
    for _ in range(3):
        weighted_terms = terms.T * weights / weights.sum()
        penalty = RIDGE_PENALTY * np.eye(terms.shape[1])
        coefficients = np.linalg.solve(weighted_terms @ terms + penalty, weighted_terms @ slopes)
        weights = 1 / (1 + ((terms @ coefficients - slopes) / SLOPE_TOLERANCE) ** 2)
    return np.asarray(coefficients, np.float64)


def measure_slope_range(fragments: list[TextLine]) -> float:
    """Returns the spread of the slopes along the long fragments: 0 for straight, parallel lines."""
    lines = [line for line in fragments if line.aspect_ratio >= MIN_SAMPLED_ASPECT_RATIO]
    if not lines:
        return 0.0
    slopes = np.concatenate([np.diff(line.ys) / np.diff(line.xs) for line in lines])
    return float(np.ptp(np.percentile(slopes, [5, 95])))
