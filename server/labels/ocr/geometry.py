"""The shape of a text line, and its rectification into a straight crop."""

import math
from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np
from numpy.typing import NDArray

from labels.ocr.inference import RECOGNITION_HEIGHT, Pixels

Coordinates = NDArray[np.float64]

END_MARGIN_IN_HEIGHTS = 0.6
MAX_CROP_WIDTH = 3200
# In text heights.
HORIZONTAL_REACH = 14
VERTICAL_REACH = 4.5


@dataclass(frozen=True, eq=False)
class TextLine:
    """A centre curve, left to right in the upright frame, and the text height, in pixels.

    The upright frame is the photo's frame rotated by `angle` radians, so that text runs along +x.
    """

    xs: Coordinates
    ys: Coordinates
    height: float
    angle: float

    @cached_property
    def left(self) -> float:
        return float(self.xs[0])

    @cached_property
    def right(self) -> float:
        return float(self.xs[-1])

    @cached_property
    def top(self) -> float:
        return float(self.ys.min())

    @cached_property
    def bottom(self) -> float:
        return float(self.ys.max())

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    def get_y(self, x: float) -> float:
        return float(np.interp(x, self.xs, self.ys))

    def rotate_half_turn(self) -> "TextLine":
        return TextLine(-self.xs[::-1], -self.ys[::-1], self.height, self.angle + math.pi)

    def cut(self, left: float, right: float) -> "TextLine":
        xs = np.concatenate([[left], self.xs[(self.xs > left) & (self.xs < right)], [right]])
        return TextLine(xs, np.interp(xs, self.xs, self.ys), self.height, self.angle)

    def extend(self, distance: float) -> "TextLine":
        """Lengthens both ends by `distance` along their tangents."""
        span = min(1.5 * self.height, self.width)
        left_slope = (self.get_y(self.left + span) - self.ys[0]) / span
        right_slope = (self.ys[-1] - self.get_y(self.right - span)) / span
        xs = np.concatenate([[self.left - distance], self.xs, [self.right + distance]])
        ys = np.concatenate(
            [[self.ys[0] - left_slope * distance], self.ys, [self.ys[-1] + right_slope * distance]]
        )
        return TextLine(xs, ys, self.height, self.angle)


def select_nearby(line: TextLine, lines: list[TextLine]) -> list[TextLine]:
    """Returns the lines that can affect the layout of `line`. The exact tests cost far more."""
    horizontal_reach, vertical_reach = HORIZONTAL_REACH * line.height, VERTICAL_REACH * line.height
    left, right = line.left - horizontal_reach, line.right + horizontal_reach
    top, bottom = line.top - vertical_reach, line.bottom + vertical_reach
    return [
        other
        for other in lines
        if other.bottom > top and other.top < bottom and other.right > left and other.left < right
    ]


def rotate_points(
    xs: Coordinates, ys: Coordinates, angle: float
) -> tuple[Coordinates, Coordinates]:
    cosine, sine = math.cos(angle), math.sin(angle)
    return xs * cosine - ys * sine, xs * sine + ys * cosine


def rectify_line(image: Pixels, line: TextLine, horizontal_scale: float = 1.0) -> Pixels:
    """Resamples `image` along the line's centre curve into a crop of height RECOGNITION_HEIGHT.

    Columns stay vertical in the upright frame, as letters do on a cylinder.
    """
    extended = line.extend(END_MARGIN_IN_HEIGHTS * line.height)
    crop_width = round(extended.aspect_ratio * RECOGNITION_HEIGHT * horizontal_scale)
    crop_width = min(max(crop_width, RECOGNITION_HEIGHT), MAX_CROP_WIDTH)
    # cv2.remap has no area filter, so large text is sampled densely and then reduced.
    oversampling = min(math.ceil(line.height / RECOGNITION_HEIGHT), 3)
    xs = np.linspace(extended.left, extended.right, crop_width * oversampling)
    offsets = np.linspace(-line.height / 2, line.height / 2, RECOGNITION_HEIGHT * oversampling)
    centre_curve = rotate_points(xs, np.interp(xs, extended.xs, extended.ys), line.angle)
    column = rotate_points(np.zeros_like(offsets), offsets, line.angle)
    map_x, map_y = (
        np.add.outer(column_offsets, centres, dtype=np.float32)
        for column_offsets, centres in zip(column, centre_curve, strict=True)
    )
    crop = cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    return np.asarray(
        cv2.resize(crop, (crop_width, RECOGNITION_HEIGHT), interpolation=cv2.INTER_AREA), np.uint8
    )


def measure_luminance(image: Pixels, line: TextLine, x: float, y: float) -> float:
    """Returns the background luminance around a point in the upright frame of `line`."""
    xs, ys = rotate_points(np.array([x]), np.array([y]), line.angle)
    side_length = max(round(line.height), 1)
    patch = cv2.getRectSubPix(image, (side_length, side_length), (float(xs[0]), float(ys[0])))
    # The background covers more of a patch than the letters do.
    return float(np.median(patch.mean(axis=2)))
