import io

import numpy as np
import pytest
from PIL import ExifTags, Image

from labels.benchmark.distortion import encode_photo
from labels.errors import InvalidPhotoError, PhotoTooLargeError
from labels.photo_decoding import SUPPORTED_FORMATS, decode_photo, open_photo

EXIF_ROTATE_CLOCKWISE = 6


def decode_bytes(content):
    return decode_photo(open_photo(io.BytesIO(content)))


def create_noise_photo():
    return Image.fromarray(np.random.default_rng(0).integers(0, 255, (128, 128, 3), np.uint8))


@pytest.mark.parametrize("image_format", SUPPORTED_FORMATS)
def test_applies_exif_orientation(image_format):
    photo = Image.new("RGB", (128, 64), "white")
    photo.paste("black", (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATE_CLOCKWISE
    buffer = io.BytesIO()
    photo.save(buffer, image_format, exif=exif.tobytes())

    pixels = decode_bytes(buffer.getvalue())

    assert pixels.shape == (128, 64, 3)
    assert pixels[:60].mean() < 20 < 235 < pixels[68:].mean()


@pytest.mark.parametrize("image_format", SUPPORTED_FORMATS)
def test_rejects_truncated_file(image_format):
    content = encode_photo(create_noise_photo(), image_format)
    with pytest.raises(InvalidPhotoError):
        decode_bytes(content[: len(content) // 2])


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "BMP"])
def test_rejects_unsupported_format(image_format):
    with pytest.raises(InvalidPhotoError):
        decode_bytes(encode_photo(create_noise_photo(), image_format))


@pytest.mark.parametrize("side_length", [7100, 14000])
def test_rejects_more_than_50_megapixels_before_decoding(side_length):
    header = encode_photo(Image.new("1", (side_length, side_length)), "PNG")[:100]
    with pytest.raises(PhotoTooLargeError):
        open_photo(io.BytesIO(header))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_reduces_large_photo(image_format):
    content = encode_photo(Image.new("RGB", (4400, 1000)), image_format)
    assert decode_bytes(content).shape == (500, 2200, 3)


def test_composites_transparency_on_white():
    content = encode_photo(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")
    assert decode_bytes(content).min() == 255


def test_scales_16_bit_levels():
    content = encode_photo(Image.new("I;16", (8, 8), 32768), "PNG")
    assert decode_bytes(content).mean() == 128


def test_rejects_truncated_exif():
    content = io.BytesIO()
    create_noise_photo().save(content, "WEBP", exif=b"Exif\0\0II*\0")
    with pytest.raises(InvalidPhotoError):
        decode_bytes(content.getvalue())
