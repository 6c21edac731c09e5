"""The renditions of a photo in which to look for the list, most promising first."""

from collections.abc import Iterator
from dataclasses import dataclass

from labels.ocr.detection import detect_fragments
from labels.ocr.flattening import flatten_text, measure_slope_range
from labels.ocr.geometry import TextLine
from labels.ocr.inference import OcrModels, Pixels
from labels.ocr.orientation import list_orientations

MAX_STRAIGHT_SLOPE_RANGE = 0.2


@dataclass(frozen=True)
class Rendition:
    image: Pixels
    fragments: list[TextLine]


def generate_renditions(models: OcrModels, image: Pixels) -> Iterator[Rendition]:
    """Yields the photo as it is and flattened, then its perpendicular text. Detection is lazy."""
    directions = detect_fragments(models, image)
    if not directions:
        return
    originals = create_upright_renditions(models, image, directions[0])
    is_straight = measure_slope_range(directions[0]) <= MAX_STRAIGHT_SLOPE_RANGE
    if is_straight:
        yield from originals
    flattened = flatten_text(image, originals[0].fragments)
    if flattened is not None:
        for fragments in detect_fragments(models, flattened)[:1]:
            yield from create_upright_renditions(models, flattened, fragments)
    if not is_straight:
        yield from originals
    for fragments in directions[1:]:
        yield from create_upright_renditions(models, image, fragments)


def create_upright_renditions(
    models: OcrModels, image: Pixels, fragments: list[TextLine]
) -> list[Rendition]:
    return [Rendition(image, upright) for upright in list_orientations(models, image, fragments)]
