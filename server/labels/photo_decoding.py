"""Decodes an uploaded photo in memory."""

import math
import struct
from typing import IO

import numpy as np
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from labels.errors import InvalidPhotoError, PhotoTooLargeError
from labels.ocr.inference import Pixels

register_heif_opener(thumbnails=False)

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 50_000_000
# Larger photos are reduced, by a whole factor, to a longer side of at least this many pixels.
MIN_REDUCED_SIDE_LENGTH = 2000
# Pillow's plugins report malformed data with any of these.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, struct.error)


def open_photo(file: IO[bytes]) -> Image.Image:
    """Checks the photo's format and dimensions, which reads its header but no pixels."""
    too_large_error = PhotoTooLargeError(f"photo must have at most {MAX_PIXEL_COUNT} pixels.")
    try:
        photo = Image.open(file, formats=SUPPORTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except DECODING_ERRORS as error:
        raise InvalidPhotoError from error
    if photo.width * photo.height > MAX_PIXEL_COUNT:
        raise too_large_error
    return photo


def decode_photo(photo: Image.Image) -> Pixels:
    """Returns the upright RGB pixels of a photo from `open_photo`."""
    scale = MIN_REDUCED_SIDE_LENGTH / max(photo.size)
    try:
        # The JPEG decoder can skip detail, which is several times faster than reducing afterwards.
        photo.draft("RGB", (math.ceil(photo.width * scale), math.ceil(photo.height * scale)))
        photo.load()
        ImageOps.exif_transpose(photo, in_place=True)
        photo = convert_to_rgb(photo)
    except DECODING_ERRORS as error:
        raise InvalidPhotoError from error
    reduction_factor = max(photo.size) // MIN_REDUCED_SIDE_LENGTH
    return np.asarray(photo.reduce(reduction_factor) if reduction_factor > 1 else photo)


def convert_to_rgb(photo: Image.Image) -> Image.Image:
    if photo.mode == "I;16":
        # Image.convert clips 16-bit values where it should scale them.
        photo = photo.point(lambda value: value / 256)
    if photo.has_transparency_data:
        background = Image.new("RGBA", photo.size, "white")
        photo = Image.alpha_composite(background, photo.convert("RGBA"))
    return photo if photo.mode == "RGB" else photo.convert("RGB")
