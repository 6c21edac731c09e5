"""Decides which way up the text is, since the detector knows its direction only modulo 180°."""

from labels.ocr.geometry import TextLine, rectify_line
from labels.ocr.inference import OcrModels, Pixels

SAMPLE_COUNT = 6
SAMPLE_WIDTH_IN_HEIGHTS = 6
MIN_CERTAIN_PROBABILITY = 0.75


def list_orientations(
    models: OcrModels, image: Pixels, fragments: list[TextLine]
) -> list[list[TextLine]]:
    """Returns `fragments` upright, followed by their half turn when the classifier is unsure."""
    samples = sorted(fragments, key=lambda fragment: -fragment.aspect_ratio)[:SAMPLE_COUNT]
    crops = (rectify_line(image, cut_middle(sample)) for sample in samples)
    probability = models.estimate_upright_probability(crops)
    rotated = [fragment.rotate_half_turn() for fragment in fragments]
    orientations = [fragments, rotated] if probability >= 0.5 else [rotated, fragments]
    is_certain = max(probability, 1 - probability) >= MIN_CERTAIN_PROBABILITY
    return orientations[:1] if is_certain else orientations


def cut_middle(line: TextLine) -> TextLine:
    inset = max(line.width - SAMPLE_WIDTH_IN_HEIGHTS * line.height, 0) / 2
    return line.cut(line.left + inset, line.right - inset)
