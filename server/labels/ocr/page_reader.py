"""Recognizes the lines of one text direction on demand, since recognition is most of the cost."""

from collections.abc import Iterable

import numpy as np

from labels.ocr.contrast import equalize_line
from labels.ocr.ctc import Recognition
from labels.ocr.geometry import END_MARGIN_IN_HEIGHTS, TextLine, rectify_line
from labels.ocr.inference import OcrModels, Pixels
from labels.ocr.layout import build_layout, measure_pitch
from labels.text.evidence import Evidence
from labels.text.passages import PrintedLine

MIN_CONFIDENT_READING = 0.9
MIN_LEGIBLE_CONFIDENCE = 0.5
RETRY_CONFIDENCE = 0.97
MIN_RUNNING_TEXT_ASPECT_RATIO = 6
MAX_CONDENSED_ASPECT_RATIO = 0.33
RETRY_HORIZONTAL_SCALE = 1.5
INITIAL_HORIZONTAL_SCALE = 0.9
MIN_HORIZONTAL_SCALE = 0.6
# The recognizer starts to lose characters that are narrower than this.
TARGET_CHARACTER_ASPECT_RATIO = 0.27
MIN_MEASURED_TEXT_LENGTH = 15


class PageReader:
    def __init__(
        self, models: OcrModels, image: Pixels, fragments: list[TextLine], length_budget: float
    ) -> None:
        """`length_budget` limits the total length of the lines to recognize, in text heights."""
        self._models = models
        self._image = image
        self.remaining_length = length_budget
        self.layout = build_layout(image, fragments)
        self.recognitions: dict[int, Recognition] = {}

    def _take_within_budget(self, indices: Iterable[int]) -> list[int]:
        taken = []
        for index in indices:
            if self.remaining_length > 0:
                self.remaining_length -= (
                    self.layout.lines[index].aspect_ratio + 2 * END_MARGIN_IN_HEIGHTS
                )
                taken.append(index)
        return taken

    def recognize(self, indices: Iterable[int]) -> list[int]:
        """Recognizes the unread lines among `indices` that fit the budget, and returns those."""
        unread = self._take_within_budget(
            index for index in dict.fromkeys(indices) if index not in self.recognitions
        )
        # A generator lets the first lines be recognized while the rest are rectified.
        scale = self._choose_horizontal_scale()
        crops = (rectify_line(self._image, self.layout.lines[index], scale) for index in unread)
        self.recognitions.update(zip(unread, self._models.recognize_lines(crops), strict=True))
        return unread

    def _choose_horizontal_scale(self) -> float:
        """Narrows wide print, since recognition time is proportional to the width of a crop."""
        character_aspect_ratios = [
            self.layout.lines[index].aspect_ratio / len(recognition.text)
            for index, recognition in self.recognitions.items()
            if len(recognition.text) >= MIN_MEASURED_TEXT_LENGTH
        ]
        if not character_aspect_ratios:
            return INITIAL_HORIZONTAL_SCALE
        scale = TARGET_CHARACTER_ASPECT_RATIO / min(character_aspect_ratios)
        return min(max(scale, MIN_HORIZONTAL_SCALE), 1)

    def retry_uncertain(self, indices: Iterable[int]) -> bool:
        """Reads uncertain lines again with even contrast, and wider if their print is condensed.

        Returns whether any line improved.
        """
        uncertain = self._take_within_budget(
            index for index in indices if self.recognitions[index].confidence < RETRY_CONFIDENCE
        )
        crops = (equalize_line(self._rectify_for_retry(index)) for index in uncertain)
        improved = {
            index: retry
            for index, retry in zip(uncertain, self._models.recognize_lines(crops), strict=True)
            if retry.confidence > self.recognitions[index].confidence
        }
        self.recognitions.update(improved)
        return bool(improved)

    def _rectify_for_retry(self, index: int) -> Pixels:
        line = self.layout.lines[index]
        is_illegible = self.recognitions[index].confidence < MIN_CONFIDENT_READING
        is_condensed = line.aspect_ratio < MAX_CONDENSED_ASPECT_RATIO * len(
            self.recognitions[index].text
        )
        return rectify_line(
            self._image, line, RETRY_HORIZONTAL_SCALE if is_illegible or is_condensed else 1
        )

    def is_legible(self) -> bool:
        """Returns whether the page has running text, most of it read with confidence."""
        long_indices = (
            set(self.layout.find_lines(MIN_RUNNING_TEXT_ASPECT_RATIO)) & self.recognitions.keys()
        )
        confidences = [self.recognitions[index].confidence for index in long_indices]
        return len(confidences) >= 2 and bool(
            np.percentile(confidences, 25) >= MIN_CONFIDENT_READING
        )

    def build_page(self) -> dict[int, PrintedLine]:
        page = {}
        for index, recognition in self.recognitions.items():
            line, successor = self.layout.lines[index], self.layout.successors.get(index)
            pitch = None if successor is None else measure_pitch(line, self.layout.lines[successor])
            text = recognition.text if recognition.confidence >= MIN_LEGIBLE_CONFIDENCE else ""
            page[index] = PrintedLine(text, line.width, line.height, pitch, successor)
        return page

    def collect_evidence(self) -> Evidence:
        evidence = Evidence()
        for recognition in self.recognitions.values():
            evidence.word_frames |= recognition.evidence.word_frames
            evidence.faint_commas |= recognition.evidence.faint_commas
        return evidence
