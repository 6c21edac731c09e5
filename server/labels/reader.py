"""Reads the ingredient list in a photo."""

from dataclasses import dataclass
from statistics import fmean

from labels.ocr.inference import OcrModels, Pixels
from labels.ocr.page_reader import PageReader
from labels.ocr.renditions import generate_renditions
from labels.photo_quality import check_photo_quality
from labels.text.extraction import IngredientList, ListExtractor, resembles_list
from labels.text.vocabulary import Vocabulary

SAMPLING_INTERVAL = 3
MIN_SAMPLED_ASPECT_RATIO = 8
MIN_TEXT_ASPECT_RATIO = 2
MIN_CONVINCING_COUNT = 4
MIN_CONVINCING_KNOWN_SHARE = 0.75
MIN_CLEAN_CONFIDENCE = 0.95
# An inner line that is this much narrower than the widest has probably lost a part.
MIN_CLEAN_WIDTH_RATIO = 0.6
MIN_RELIABLE_CONFIDENCE = 0.85


@dataclass(frozen=True)
class Reading:
    ingredients: list[str]
    known_word_count: int
    confidence: float
    is_clean: bool
    """Whether another rendition of the photo is unlikely to read better."""


class LabelReader:
    """Thread-safe."""

    def __init__(self, models: OcrModels, vocabulary: Vocabulary) -> None:
        self._models = models
        self._vocabulary = vocabulary

    def read_ingredients(self, image: Pixels) -> list[str]:
        """Returns the top-level ingredients in printed order, or an empty list when there are none.

        Raises BlurredPhotoError or DarkPhotoError when a retake is likely to help.
        """
        readings = []
        is_legible = False
        for rendition in generate_renditions(self._models, image):
            page_reader = PageReader(self._models, rendition.image, rendition.fragments)
            if ingredient_list := self._find_list(page_reader):
                readings.append(self._assess_list(ingredient_list, page_reader))
                if readings[-1].is_clean:
                    break
            else:
                is_legible = is_legible or page_reader.is_legible()
        best = max(
            readings,
            key=lambda reading: (reading.known_word_count, reading.confidence),
            default=None,
        )
        if best:
            is_legible = best.confidence >= MIN_RELIABLE_CONFIDENCE
        if not is_legible:
            check_photo_quality(image)
        return best.ingredients if best else []

    def _find_list(self, page_reader: PageReader) -> IngredientList | None:
        """Reads a sample of lines and those around list-like ones, and the rest only if needed."""
        long_indices = page_reader.layout.find_lines(MIN_SAMPLED_ASPECT_RATIO)
        page_reader.recognize(long_indices[::SAMPLING_INTERVAL])
        self._recognize_list_neighbors(page_reader)
        ingredient_list = self._extract_complete_list(page_reader)
        if ingredient_list is None or not self._is_convincing(ingredient_list):
            page_reader.recognize(
                long_indices + page_reader.layout.find_lines(MIN_TEXT_ASPECT_RATIO)
            )
            ingredient_list = self._extract_complete_list(page_reader)
        if ingredient_list and page_reader.retry_uncertain(ingredient_list.line_indices):
            return self._extract_complete_list(page_reader)
        return ingredient_list

    def _recognize_list_neighbors(self, page_reader: PageReader) -> None:
        indices = list(page_reader.recognitions)
        while indices:
            indices = page_reader.recognize(
                neighbor
                for index in indices
                if resembles_list(page_reader.recognitions[index].text, self._vocabulary)
                for neighbor in page_reader.layout.get_neighbors(index)
            )

    def _extract_complete_list(self, page_reader: PageReader) -> IngredientList | None:
        """Extracts the list, reading on until the line after it has been read."""
        while True:
            page, evidence = page_reader.build_page(), page_reader.collect_evidence()
            ingredient_list = ListExtractor(page, self._vocabulary, evidence).extract_list()
            if ingredient_list is None:
                return None
            successor = page[ingredient_list.line_indices[-1]].successor
            if successor is None or not page_reader.recognize([successor]):
                return ingredient_list

    def _is_convincing(self, ingredient_list: IngredientList) -> bool:
        """Returns whether no unread line is likely to hold a better list, or more of this one."""
        heading = ingredient_list.heading
        return (
            heading is not None
            and not (heading.is_active or heading.is_inactive or ingredient_list.is_unfinished)
            and len(ingredient_list.ingredients) >= MIN_CONVINCING_COUNT
            and self._vocabulary.calculate_known_share(ingredient_list.text)
            >= MIN_CONVINCING_KNOWN_SHARE
        )

    def _assess_list(self, ingredient_list: IngredientList, page_reader: PageReader) -> Reading:
        indices = ingredient_list.line_indices
        confidences = [page_reader.recognitions[index].confidence for index in indices]
        widths = [page_reader.layout.lines[index].width for index in indices]
        is_clean = (
            min(confidences) >= MIN_CLEAN_CONFIDENCE
            and all(width >= MIN_CLEAN_WIDTH_RATIO * max(widths) for width in widths[1:-1])
            and not ingredient_list.is_unfinished
            and not page_reader.layout.has_detached_fragment(indices)
        )
        return Reading(
            ingredient_list.ingredients,
            self._vocabulary.count_known_words(ingredient_list.text),
            fmean(confidences),
            is_clean,
        )
