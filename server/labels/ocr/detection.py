"""Converts the detector's probability map into line fragments with curved centre lines."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from labels.ocr.contrast import stretch_contrast
from labels.ocr.geometry import Coordinates, TextLine, rotate_points
from labels.ocr.inference import DETECTION_STRIDE, OcrModels, Pixels

COARSE_PIXEL_COUNT = 350_000
MAX_FINE_PIXEL_COUNT = 1_500_000
MASK_THRESHOLD = 0.3
MIN_MEAN_PROBABILITY = 0.5
MIN_COMPONENT_AREA = 12
MAX_COMPONENT_COUNT = 400
# The detector marks only the core of a line; the text is this many times as high.
HEIGHT_PER_CORE_THICKNESS = 2.6
# Lines with a thinner core, in map pixels, merge or break, and are detected again, enlarged.
MIN_CORE_THICKNESS = 3.6
TARGET_CORE_THICKNESS = 6.0
MIN_DIRECTIONAL_ELONGATION = 3.0


@dataclass(frozen=True)
class Component:
    """The pixels of one connected region of the text mask, in photo coordinates."""

    xs: Coordinates
    ys: Coordinates
    pixel_size: float
    angle: float
    length: float

    @property
    def thickness(self) -> float:
        return len(self.xs) * self.pixel_size**2 / self.length

    @property
    def has_direction(self) -> bool:
        return self.length > MIN_DIRECTIONAL_ELONGATION * self.thickness


def detect_fragments(
    models: OcrModels, image: Pixels, pixel_count: int = COARSE_PIXEL_COUNT
) -> list[list[TextLine]]:
    """Returns the line fragments grouped by text direction, dominant direction first.

    A direction is known only modulo 180 degrees. `pixel_count` is the size of the first pass.
    """
    components = detect_components(models, image, pixel_count)
    components = refine_small_print(models, image, components)
    directional = [component for component in components if component.has_direction]
    compact = [component for component in components if not component.has_direction]
    groups: list[list[TextLine]] = []
    while directional and len(groups) < 2:
        angle = find_dominant_angle(directional)
        aligned = [
            component for component in directional if math.cos(2 * (component.angle - angle)) >= 0
        ]
        directional = [
            component for component in directional if math.cos(2 * (component.angle - angle)) < 0
        ]
        groups.append(
            [line for component in aligned + compact for line in trace_lines(component, angle)]
        )
    return [group for group in groups if group]


def detect_components(
    models: OcrModels, image: Pixels, pixel_count: float, origin: tuple[int, int] = (0, 0)
) -> list[Component]:
    height, width = image.shape[:2]
    scale = min(math.sqrt(pixel_count / (height * width)), 2.0)
    size = (max(round(width * scale), 1), max(round(height * scale), 1))
    resized = cv2.resize(
        image, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    )
    resized = stretch_contrast(np.asarray(resized, np.uint8))
    padding = (0, -size[1] % DETECTION_STRIDE, 0, -size[0] % DETECTION_STRIDE)
    padded = cv2.copyMakeBorder(resized, *padding, cv2.BORDER_CONSTANT, value=cv2.mean(resized))
    probabilities = models.detect_text(np.asarray(padded, np.uint8))

    components = []
    for columns, rows in find_regions(probabilities > MASK_THRESHOLD):
        if probabilities[rows, columns].mean() < MIN_MEAN_PROBABILITY:
            continue
        xs = (columns + 0.5) * width / size[0] - 0.5 + origin[0]
        ys = (rows + 0.5) * height / size[1] - 0.5 + origin[1]
        covariance = np.cov(xs, ys)
        angle = math.atan2(2 * covariance[0, 1], covariance[0, 0] - covariance[1, 1]) / 2
        length = float(np.ptp(rotate_points(xs, ys, -angle)[0])) + 1 / scale
        components.append(Component(xs, ys, 1 / scale, angle, length))
    return components


def find_regions(mask: NDArray[np.bool_]) -> list[tuple[NDArray[np.intp], NDArray[np.intp]]]:
    """Returns the column and row indices of the largest connected regions."""
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(
        mask.astype(np.uint8), connectivity=4
    )
    regions = []
    for label in 1 + np.argsort(-statistics[1:, cv2.CC_STAT_AREA])[:MAX_COMPONENT_COUNT]:
        left, top, width, height, area = statistics[label]
        if area >= MIN_COMPONENT_AREA:
            rows, columns = np.nonzero(labels[top : top + height, left : left + width] == label)
            regions.append((columns + left, rows + top))
    return regions


def refine_small_print(
    models: OcrModels, image: Pixels, components: list[Component]
) -> list[Component]:
    """Detects again, in the region of the text, when much of it is too small for one pass."""
    lines = [component for component in components if component.has_direction]
    small_lines = [line for line in lines if line.thickness < MIN_CORE_THICKNESS * line.pixel_size]
    if sum(line.length for line in small_lines) <= 0.3 * sum(line.length for line in lines):
        return components
    thickness = float(np.median([line.thickness for line in small_lines]))
    points = np.concatenate([np.column_stack([line.xs, line.ys]) for line in lines])
    left, top = np.maximum(points.min(axis=0) - 15 * thickness, 0).astype(int)
    right, bottom = (points.max(axis=0) + 15 * thickness).astype(int)
    region = image[top:bottom, left:right]
    pixel_count = region.shape[0] * region.shape[1] * (TARGET_CORE_THICKNESS / thickness) ** 2
    return detect_components(models, region, min(pixel_count, MAX_FINE_PIXEL_COUNT), (left, top))


def find_dominant_angle(components: list[Component]) -> float:
    """Returns the mean angle, in radians, of the longest group of near-parallel components."""
    # Doubling maps an angle and its opposite to the same point of the unit circle.
    directions = np.exp(2j * np.array([component.angle for component in components]))
    weights = np.array([component.length**2 / component.thickness for component in components])
    is_parallel = np.real(np.outer(directions, directions.conj())) > math.cos(math.radians(40))
    group = is_parallel[np.argmax(is_parallel @ weights)]
    return float(np.angle(np.sum(directions * weights * group))) / 2


def trace_lines(component: Component, angle: float) -> list[TextLine]:
    """Rasterizes the component in the upright frame and fits a centre curve to each line in it."""
    xs, ys = rotate_points(
        component.xs / component.pixel_size, component.ys / component.pixel_size, -angle
    )
    left, top = xs.min() - 1, ys.min() - 1
    columns, rows = np.rint(xs - left).astype(int), np.rint(ys - top).astype(int)
    mask = np.zeros((rows.max() + 2, columns.max() + 2), np.uint8)
    mask[rows, columns] = 1
    # Rounding the rotated coordinates leaves single-pixel holes.
    closed = cv2.morphologyEx(mask, cv2.MORPH_CLOSE, np.ones((1, 3), np.uint8), borderValue=0)

    lines = []
    for region_columns, region_rows in find_regions(remove_bridges(closed > 0)):
        curve_xs, curve_ys, thickness = fit_centre_curve(region_columns, region_rows)
        if len(curve_xs) > 1:
            size = component.pixel_size
            height = HEIGHT_PER_CORE_THICKNESS * thickness * size
            lines.append(TextLine((curve_xs + left) * size, (curve_ys + top) * size, height, angle))
    return lines


def remove_bridges(mask: NDArray[np.bool_]) -> NDArray[np.bool_]:
    """Erases the contacts between stacked lines: vertical runs of twice the usual length."""
    run_counts = (mask[1:] & ~mask[:-1]).sum(axis=0)
    is_stacked = run_counts > 1
    if is_stacked.mean() < 0.1:
        return mask
    run_length = np.median(mask.sum(axis=0)[is_stacked] / run_counts[is_stacked])
    kernel = np.ones((round(2 * run_length) | 1, 3), np.uint8)
    bridges = cv2.morphologyEx(mask.astype(np.uint8), cv2.MORPH_OPEN, kernel[:, :1], borderValue=0)
    return np.asarray(mask & (cv2.dilate(bridges, kernel) == 0), np.bool_)


def fit_centre_curve(
    columns: NDArray[np.intp], rows: NDArray[np.intp]
) -> tuple[Coordinates, Coordinates, float]:
    """Returns the x and y coordinates of a smoothed centre curve, and the typical thickness."""
    pixel_counts = np.bincount(columns)
    xs = np.flatnonzero(pixel_counts)
    ys = np.bincount(columns, weights=rows)[xs] / pixel_counts[xs]
    lower_quartile, upper_quartile = np.sort(pixel_counts[xs])[[len(xs) // 4, 3 * len(xs) // 4]]
    thickness = float(np.clip(pixel_counts[xs], lower_quartile, upper_quartile).mean())
    degree = min(int(len(xs) / (8 * thickness)), 7)
    curve = np.polynomial.Polynomial.fit(xs, ys, degree, w=np.minimum(pixel_counts[xs], thickness))
    curve_xs = np.linspace(xs[0], xs[-1], min(len(xs), 2 + int(len(xs) / thickness)))
    return curve_xs, curve(curve_xs), thickness
