"""Runs the real models and dictionary on rendered photos."""

import numpy as np
import pytest
from PIL import Image

from labels.benchmark.rendering import LabelStyle
from labels.errors import BlurredPhotoError, DarkPhotoError
from labels.service import get_label_reader
from labels.tests.factories import INGREDIENTS, LIST_PARAGRAPH, create_photo

NUTRITION_TABLE = "Nutrition per 100 g\nEnergy 1840 kJ\nSugars 21 g\nProtein 7.5 g\nSalt 0.6 g"


def read_photo(photo):
    return get_label_reader().read_ingredients(np.asarray(photo))


@pytest.mark.parametrize(
    "distortion",
    [
        {"rotation_degrees": 25},
        {"rotation_degrees": 90},
        {"rotation_degrees": 180},
        {"rotation_degrees": 270},
        {"wrap_degrees": 130},
        {"glare": 0.8},
        {"blur_radius": 2},
        {"brightness": 0.25, "noise": 2},
        {"backdrop_ratio": 1.5},
        {"backdrop_ratio": 3, "rotation_degrees": 90, "max_side_length": 3000},
    ],
    ids=str,
)
def test_reads_distorted_label(distortion):
    assert read_photo(create_photo(**distortion)) == INGREDIENTS


def test_reads_light_text_on_dark_background():
    style = LabelStyle(text_color=(255, 255, 255), background_color=(20, 30, 70))
    assert read_photo(create_photo(style=style)) == INGREDIENTS


def test_reads_list_separated_by_bullets():
    paragraph = f"Ingredients: {' · '.join(INGREDIENTS)}"
    assert read_photo(create_photo([[paragraph]])) == INGREDIENTS


def test_reads_list_between_other_paragraphs():
    paragraphs = ["A light cream with shea butter.", LIST_PARAGRAPH, "Northfield Labs, Leeds"]
    assert read_photo(create_photo([paragraphs])) == INGREDIENTS


def test_reads_list_beside_another_column():
    assert read_photo(create_photo([[NUTRITION_TABLE], [LIST_PARAGRAPH]])) == INGREDIENTS


def test_returns_empty_list_for_nutrition_table():
    assert read_photo(create_photo([[NUTRITION_TABLE]])) == []


def test_returns_empty_list_for_unevenly_lit_blank_surface():
    noise = np.random.default_rng(0).normal(0, 4, (600, 800, 3))
    pixels = np.linspace(120, 220, 800)[:, np.newaxis] + noise
    assert read_photo(pixels.astype(np.uint8)) == []


@pytest.mark.parametrize("size", [(1, 1), (2000, 1), (1, 2000)], ids=str)
def test_returns_empty_list_for_degenerate_dimensions(size):
    assert read_photo(Image.new("RGB", size, "white")) == []


@pytest.mark.parametrize("blur_radius", [5, 12])
def test_rejects_blurred_label(blur_radius):
    with pytest.raises(BlurredPhotoError):
        read_photo(create_photo(blur_radius=blur_radius, noise=2))


def test_rejects_dark_label():
    with pytest.raises(DarkPhotoError):
        read_photo(create_photo(brightness=0.01, noise=4))
