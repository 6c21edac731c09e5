"""Contrast normalization for dim photos and for text under glare."""

import cv2
import numpy as np

from labels.ocr.inference import RECOGNITION_HEIGHT, Pixels

MIN_STRETCHED_RANGE = 40
MAX_LOCAL_GAIN = 5.0


def stretch_contrast(image: Pixels) -> Pixels:
    """Maps the darkest and brightest levels of the whole image to black and white."""
    low, high = np.percentile(image[::4, ::4], [0.2, 99.9])
    levels = (np.arange(256) - low) * 255 / max(high - low, MIN_STRETCHED_RANGE)
    return np.asarray(cv2.LUT(image, levels.clip(0, 255).astype(np.uint8)), np.uint8)


def equalize_line(crop: Pixels) -> Pixels:
    """Gives a rectified line the same contrast throughout, which removes glare and shading."""
    gray = cv2.GaussianBlur(cv2.cvtColor(crop, cv2.COLOR_RGB2GRAY), (3, 3), 0).astype(np.float32)
    window = np.ones((1, RECOGNITION_HEIGHT // 2), np.uint8)
    lows = cv2.blur(cv2.erode(gray.min(axis=0, keepdims=True), window), window.shape[::-1])
    highs = cv2.blur(cv2.dilate(gray.max(axis=0, keepdims=True), window), window.shape[::-1])
    ranges = np.maximum(highs - lows, max(float((highs - lows).max()) / MAX_LOCAL_GAIN, 1))
    # Anchoring at the background keeps the blank stretches at the ends of the line blank.
    is_dark_text = np.median(gray - (lows + highs) / 2) > 0
    equalized = 1 - (highs - gray) / ranges if is_dark_text else (gray - lows) / ranges
    return np.asarray(
        cv2.cvtColor((equalized.clip(0, 1) * 255).astype(np.uint8), cv2.COLOR_GRAY2RGB), np.uint8
    )
