"""Explains an unreadable photo: too dark, blurred, or neither."""

import cv2
import numpy as np
from numpy.typing import NDArray

from labels.errors import BlurredPhotoError, DarkPhotoError
from labels.ocr.inference import Pixels

ANALYSIS_SIDE_LENGTH = 1000
MIN_HIGHLIGHT_LUMINANCE = 50
# Luminance levels by which detail differs from its surroundings; a blank surface has less.
MIN_DETAIL_CONTRAST = 3.0
# The gradient at a sharp edge falls threefold from a smoothing sigma of 1 to one of 3.
MIN_SHARPNESS = 1.6
MIN_SHARPNESS_WITH_LEGIBLE_TEXT = 1.3


def check_photo_quality(image: Pixels, has_legible_text: bool) -> None:
    """Raises DarkPhotoError or BlurredPhotoError. A blank surface has no detail to be blurred."""
    scale = min(ANALYSIS_SIDE_LENGTH / max(image.shape[:2]), 1)
    size = (max(round(image.shape[1] * scale), 1), max(round(image.shape[0] * scale), 1))
    gray = cv2.resize(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY), size, interpolation=cv2.INTER_AREA)
    luminance = gray.astype(np.float32)
    if np.percentile(luminance, 99) < MIN_HIGHLIGHT_LUMINANCE:
        raise DarkPhotoError
    min_sharpness = MIN_SHARPNESS_WITH_LEGIBLE_TEXT if has_legible_text else MIN_SHARPNESS
    if (
        measure_detail_contrast(luminance) >= MIN_DETAIL_CONTRAST
        and measure_sharpness(luminance) < min_sharpness
    ):
        raise BlurredPhotoError


def smooth_image(luminance: NDArray[np.float32], sigma: float) -> NDArray[np.float32]:
    return np.asarray(cv2.GaussianBlur(luminance, (0, 0), sigma), np.float32)


def measure_detail_contrast(luminance: NDArray[np.float32]) -> float:
    """Returns the amplitude of detail between sensor noise and gradual changes of illumination."""
    return float(
        np.percentile(np.abs(smooth_image(luminance, 3) - smooth_image(luminance, 12)), 98)
    )


def measure_sharpness(luminance: NDArray[np.float32]) -> float:
    """Returns how much the strongest gradients fall under smoothing, in the blurrier direction."""
    fine, coarse = smooth_image(luminance, 1), smooth_image(luminance, 3)
    ratios = []
    for x_order, y_order in ((1, 0), (0, 1)):
        fine_gradient, coarse_gradient = (
            float(np.percentile(np.abs(cv2.Sobel(smoothed, cv2.CV_32F, x_order, y_order)), 99.5))
            for smoothed in (fine, coarse)
        )
        ratios.append(fine_gradient / max(coarse_gradient, 1e-3))
    return min(ratios)
