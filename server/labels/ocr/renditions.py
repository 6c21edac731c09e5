"""The renditions of a photo in which to look for the list, most promising first."""

from collections.abc import Iterator
from dataclasses import dataclass

from labels.ocr.detection import MAX_FINE_PIXEL_COUNT, detect_fragments
from labels.ocr.flattening import flatten_text, measure_slope_range
from labels.ocr.geometry import TextLine
from labels.ocr.inference import OcrModels, Pixels
from labels.ocr.orientation import list_orientations

MAX_STRAIGHT_SLOPE_RANGE = 0.2
MAX_SPARSE_FRAGMENT_COUNT = 4


@dataclass(frozen=True)
class Rendition:
    image: Pixels
    fragments: list[TextLine]


def generate_renditions(models: OcrModels, image: Pixels) -> Iterator[Rendition]:
    """Detection is lazy, so a rendition costs nothing until it is requested."""
    directions = detect_fragments(models, image)
    yield from generate_for_directions(models, image, directions)
    # The text of a distant label is too small for the coarse pass, which then finds almost none.
    if all(len(fragments) <= MAX_SPARSE_FRAGMENT_COUNT for fragments in directions):
        directions = detect_fragments(models, image, MAX_FINE_PIXEL_COUNT)
        yield from generate_for_directions(models, image, directions)


def generate_for_directions(
    models: OcrModels, image: Pixels, directions: list[list[TextLine]]
) -> Iterator[Rendition]:
    """Yields the dominant direction as it is and flattened, then the perpendicular one."""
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
