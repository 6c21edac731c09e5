"""Reads the ingredient list in a photo."""

from dataclasses import dataclass
from statistics import fmean

from labels.ocr.inference import OcrModels, Pixels
from labels.ocr.page_reader import PageReader
from labels.ocr.renditions import generate_renditions
from labels.photo_quality import check_photo_quality
from labels.text.extraction import (
    IngredientList,
    ListExtractor,
    resembles_list,
    starts_with_heading,
)
from labels.text.vocabulary import Vocabulary

SAMPLING_INTERVAL = 3
MIN_SAMPLED_ASPECT_RATIO = 8
MIN_TEXT_ASPECT_RATIO = 2
MIN_CONVINCING_COUNT = 4
MIN_CONVINCING_KNOWN_SHARE = 0.75
MIN_CLEAN_CONFIDENCE = 0.95
MIN_CLEAN_NAME_SHARE = 0.9
# An inner line that is this much narrower than the widest has probably lost a part.
MIN_CLEAN_WIDTH_RATIO = 0.6
# A list is reliable with known words read well enough, or with any words read almost perfectly.
MIN_RELIABLE_CONFIDENCE = 0.85
MIN_UNKNOWN_TEXT_CONFIDENCE = 0.985
# The total length of the lines recognized for one photo, in text heights: about 7,000 characters.
LENGTH_BUDGET = 2500.0


@dataclass(frozen=True)
class Reading:
    ingredients: list[str]
    known_word_count: int
    confidence: float
    is_reliable: bool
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
        has_legible_text = False
        length_budget = LENGTH_BUDGET
        for rendition in generate_renditions(self._models, image):
            page_reader = PageReader(
                self._models, rendition.image, rendition.fragments, length_budget
            )
            if ingredient_list := self._find_list(page_reader):
                readings.append(self._assess_list(ingredient_list, page_reader))
            has_legible_text = has_legible_text or page_reader.is_legible()
            length_budget = page_reader.remaining_length
            if length_budget <= 0 or any(
                reading.is_clean and reading.is_reliable for reading in readings
            ):
                break
        best = max(
            readings,
            key=lambda reading: (reading.known_word_count, reading.confidence),
            default=None,
        )
        if best is None or not best.is_reliable:
            check_photo_quality(image, has_legible_text)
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
        if ingredient_list and page_reader.retry_uncertain(
            index
            for index in ingredient_list.line_indices
            if self._vocabulary.calculate_known_share(page_reader.recognitions[index].text) < 1
        ):
            return self._extract_complete_list(page_reader)
        return ingredient_list

    def _recognize_list_neighbors(self, page_reader: PageReader) -> None:
        indices = list(page_reader.recognitions)
        while indices:
            indices = page_reader.recognize(
                neighbor
                for index in indices
                for neighbor in self._find_list_neighbors(page_reader, index)
            )

    def _find_list_neighbors(self, page_reader: PageReader, index: int) -> list[int]:
        """Returns the adjacent lines over which a list on the line at `index` may extend."""
        text, layout = page_reader.recognitions[index].text, page_reader.layout
        if not resembles_list(text, self._vocabulary):
            return []
        above = [] if starts_with_heading(text) else layout.find_predecessors(index)
        return [*above, layout.successors[index]] if index in layout.successors else above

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
        known_name_share = fmean(map(self._vocabulary.is_known_name, ingredient_list.ingredients))
        is_clean = (
            (min(confidences) >= MIN_CLEAN_CONFIDENCE or known_name_share >= MIN_CLEAN_NAME_SHARE)
            and all(width >= MIN_CLEAN_WIDTH_RATIO * max(widths) for width in widths[1:-1])
            and not ingredient_list.is_unfinished
            and not page_reader.layout.has_detached_fragment(indices)
            and not self._is_interrupted(ingredient_list, page_reader)
        )
        is_known = (
            self._vocabulary.calculate_known_share(ingredient_list.text)
            >= MIN_CONVINCING_KNOWN_SHARE
        )
        is_reliable = fmean(confidences) >= (
            MIN_RELIABLE_CONFIDENCE if is_known else MIN_UNKNOWN_TEXT_CONFIDENCE
        )
        return Reading(
            ingredient_list.ingredients,
            self._vocabulary.count_known_words(ingredient_list.text),
            fmean(confidences),
            is_reliable,
            is_clean,
        )

    def _is_interrupted(self, ingredient_list: IngredientList, page_reader: PageReader) -> bool:
        """Returns whether the list stops at an unknown name above a line that is hard to read."""
        successor = page_reader.layout.successors.get(ingredient_list.line_indices[-1])
        if successor not in page_reader.recognitions:
            return False
        is_illegible = page_reader.recognitions[successor].confidence < MIN_RELIABLE_CONFIDENCE
        return is_illegible and not self._vocabulary.is_known_name(ingredient_list.ingredients[-1])
