"""Recognized lines, and the running text that follows each one down its column."""

from collections.abc import Mapping
from dataclasses import dataclass

LINE_BREAK = "\n"
PARAGRAPH_BREAK = "\f"

SHORT_LINE_RATIO = 0.85
PARAGRAPH_PITCH_RATIO = 1.3
MAX_PITCH_IN_HEIGHTS = 2.0


@dataclass(frozen=True)
class PrintedLine:
    """Lengths are in pixels. `pitch` is the distance to the line whose index is `successor`."""

    text: str
    width: float
    height: float
    pitch: float | None
    successor: int | None


Page = Mapping[int, PrintedLine]


@dataclass(frozen=True)
class Passage:
    text: str
    line_offsets: dict[int, int]
    """The offset in `text` of each line, by line index."""


def build_passage(page: Page, first_index: int) -> Passage:
    """Joins the line at `first_index` and its successors with line and paragraph breaks."""
    text = ""
    line_offsets: dict[int, int] = {}
    previous: PrintedLine | None = None
    index: int | None = first_index
    while index is not None and index in page and index not in line_offsets:
        line = page[index]
        line_offsets[index] = len(text)
        next_line = None if line.successor is None else page.get(line.successor)
        is_last = ends_paragraph(line, previous, next_line.text if next_line else "")
        text += line.text + (PARAGRAPH_BREAK if is_last else LINE_BREAK)
        previous, index = line, line.successor
    return Passage(text, line_offsets)


def ends_paragraph(line: PrintedLine, previous: PrintedLine | None, next_text: str) -> bool:
    if line.pitch is None or line.pitch > MAX_PITCH_IN_HEIGHTS * line.height:
        return True
    if previous is None or previous.pitch is None:
        return False
    # A line that was wrapped before a long word is short too, but that word would not have fitted.
    next_word_width = len(next_text.partition(" ")[0]) * line.width / max(len(line.text), 1)
    is_short = line.width + next_word_width < SHORT_LINE_RATIO * previous.width
    return is_short or line.pitch > PARAGRAPH_PITCH_RATIO * previous.pitch
