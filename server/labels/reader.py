"""Reads the ingredient list in a photo."""

from labels.ocr.detection import detect_fragments
from labels.ocr.inference import OcrModels, Pixels
from labels.ocr.page_reader import PageReader
from labels.photo_quality import check_photo_quality
from labels.text.extraction import IngredientList, extract_list, resembles_list
from labels.text.normalization import create_key
from labels.text.vocabulary import Vocabulary

SAMPLING_INTERVAL = 3
MIN_SAMPLED_ASPECT_RATIO = 8
MIN_TEXT_ASPECT_RATIO = 2
MIN_CONVINCING_COUNT = 4
MIN_CONVINCING_KNOWN_SHARE = 0.6


class LabelReader:
    """Thread-safe."""

    def __init__(self, models: OcrModels, vocabulary: Vocabulary) -> None:
        self._models = models
        self._vocabulary = vocabulary

    def read_ingredients(self, image: Pixels) -> list[str]:
        """Returns the top-level ingredients in printed order, or an empty list when there are none.

        Raises BlurredPhotoError or DarkPhotoError when a retake is likely to help.
        """
        for fragments in detect_fragments(self._models, image):
            page_reader = PageReader(self._models, image, fragments)
            ingredient_list = self._find_list(page_reader)
            if ingredient_list:
                return ingredient_list.ingredients
        check_photo_quality(image)
        return []

    def _find_list(self, page_reader: PageReader) -> IngredientList | None:
        """Reads a sample of lines and those around list-like ones, and the rest only if needed."""
        lines = page_reader.layout.lines
        long_indices = [
            index
            for index, line in enumerate(lines)
            if line.aspect_ratio >= MIN_SAMPLED_ASPECT_RATIO
        ]
        page_reader.recognize(long_indices[::SAMPLING_INTERVAL])
        self._recognize_list_neighbors(page_reader)
        ingredient_list = self._extract_complete_list(page_reader)
        if ingredient_list is None or not is_convincing(ingredient_list):
            page_reader.recognize(long_indices)
            page_reader.recognize(
                index
                for index, line in enumerate(lines)
                if line.aspect_ratio >= MIN_TEXT_ASPECT_RATIO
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
        """Extracts the list, reading on until it ends before a line that has been read."""
        while True:
            recognitions = page_reader.recognitions.values()
            certain_words = {
                create_key(word) for line in recognitions for word in line.certain_words
            }
            ingredient_list = extract_list(
                page_reader.build_page(), self._vocabulary, certain_words
            )
            if ingredient_list is None:
                return None
            successor = page_reader.layout.successors.get(ingredient_list.line_indices[-1])
            if successor is None or not page_reader.recognize([successor]):
                return ingredient_list


def is_convincing(ingredient_list: IngredientList) -> bool:
    """Returns whether no unread line is likely to hold a better list or another part of this one."""
    heading = ingredient_list.heading
    return (
        heading is not None
        and not (heading.is_active or heading.is_inactive or ingredient_list.is_unfinished)
        and len(ingredient_list.ingredients) >= MIN_CONVINCING_COUNT
        and ingredient_list.known_share >= MIN_CONVINCING_KNOWN_SHARE
    )
