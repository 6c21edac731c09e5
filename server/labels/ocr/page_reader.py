"""Recognizes the lines of one text direction on demand, since recognition is most of the cost."""

from collections.abc import Iterable

from labels.ocr.ctc import Recognition
from labels.ocr.geometry import TextLine, rectify_line
from labels.ocr.inference import OcrModels, Pixels
from labels.ocr.layout import build_layout, measure_pitch
from labels.text.passages import PrintedLine

ORIENTATION_SAMPLE_COUNT = 3
MIN_UPRIGHT_CONFIDENCE = 0.9
MIN_LEGIBLE_CONFIDENCE = 0.5
RETRY_CONFIDENCE = 0.93
RETRY_HORIZONTAL_SCALE = 1.6
# The total length of the lines recognized for one photo, in text heights: about 7,000 characters.
LENGTH_BUDGET = 2500


class PageReader:
    def __init__(self, models: OcrModels, image: Pixels, fragments: list[TextLine]) -> None:
        self._models = models
        self._image = image
        self._remaining_length = float(LENGTH_BUDGET)
        self.layout = build_layout(fragments)
        self.recognitions: dict[int, Recognition] = {}
        if self._is_upside_down():
            self.layout = build_layout([fragment.rotate_half_turn() for fragment in fragments])
            self.recognitions = {}

    def _is_upside_down(self) -> bool:
        lines = self.layout.lines
        indices = sorted(range(len(lines)), key=lambda index: -lines[index].aspect_ratio)
        indices = indices[:ORIENTATION_SAMPLE_COUNT]
        self.recognize(indices)
        confidences = [recognition.confidence for recognition in self.recognitions.values()]
        if max(confidences, default=1) >= MIN_UPRIGHT_CONFIDENCE:
            return False
        rotated = self._recognize_lines([lines[index].rotate_half_turn() for index in indices])
        return sum(recognition.confidence for recognition in rotated) > sum(confidences)

    def _recognize_lines(
        self, lines: list[TextLine], horizontal_scale: float = 1.0
    ) -> list[Recognition]:
        return self._models.recognize_lines(
            [rectify_line(self._image, line, horizontal_scale) for line in lines]
        )

    def recognize(self, indices: Iterable[int]) -> list[int]:
        """Recognizes the unread lines among `indices` that fit the budget, and returns their indices."""
        unread = []
        for index in dict.fromkeys(indices):
            if index not in self.recognitions and self._remaining_length > 0:
                self._remaining_length -= self.layout.lines[index].aspect_ratio + 1
                unread.append(index)
        lines = [self.layout.lines[index] for index in unread]
        self.recognitions.update(zip(unread, self._recognize_lines(lines), strict=True))
        return unread

    def retry_uncertain(self, indices: Iterable[int]) -> bool:
        """Reads uncertain lines again, stretched, which separates condensed letters.

        Returns whether any line improved.
        """
        uncertain = [
            index for index in indices if self.recognitions[index].confidence < RETRY_CONFIDENCE
        ]
        lines = [self.layout.lines[index] for index in uncertain]
        retries = zip(uncertain, self._recognize_lines(lines, RETRY_HORIZONTAL_SCALE), strict=True)
        improved = {
            index: retry
            for index, retry in retries
            if retry.confidence > self.recognitions[index].confidence
        }
        self.recognitions.update(improved)
        return bool(improved)

    def build_page(self) -> dict[int, PrintedLine]:
        page = {}
        for index, recognition in self.recognitions.items():
            line, successor = self.layout.lines[index], self.layout.successors.get(index)
            pitch = None if successor is None else measure_pitch(line, self.layout.lines[successor])
            text = recognition.text if recognition.confidence >= MIN_LEGIBLE_CONFIDENCE else ""
            page[index] = PrintedLine(text, line.width, line.height, pitch, successor)
        return page
