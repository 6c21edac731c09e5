"""Joins fragments into lines and links each line to the next one in its column."""

from dataclasses import dataclass

import numpy as np

from labels.ocr.geometry import TextLine

# Distances are in text heights.
MAX_WORD_GAP = 0.9
MAX_JUSTIFIED_GAP = 3.0
MAX_OCCLUDED_GAP = 12.0
MAX_BASELINE_OFFSET = 0.4
MIN_LINE_PITCH = 0.45
MAX_PARAGRAPH_PITCH = 1.7
MAX_LINK_DISTANCE = 3.5
MAX_HEIGHT_RATIO = 1.7


@dataclass(frozen=True)
class Layout:
    """Lines from top to bottom. `successors` maps a line's index to the index of the line below it."""

    lines: list[TextLine]
    successors: dict[int, int]

    def get_neighbors(self, index: int) -> list[int]:
        above = [source for source, target in self.successors.items() if target == index]
        return [*above, self.successors[index]] if index in self.successors else above


def build_layout(fragments: list[TextLine]) -> Layout:
    lines = sorted(join_fragments(fragments), key=lambda line: float(line.ys.mean()))
    successors = {index: find_successor(line, lines) for index, line in enumerate(lines)}
    return Layout(
        lines, {source: target for source, target in successors.items() if target is not None}
    )


def join_fragments(fragments: list[TextLine]) -> list[TextLine]:
    lines: list[TextLine] = []
    for fragment in sorted(fragments, key=lambda fragment: fragment.left):
        candidates = [line for line in lines if is_continuation(line, fragment, fragments)]
        if not candidates:
            lines.append(fragment)
            continue
        line = max(candidates, key=lambda candidate: candidate.right)
        is_new = fragment.xs > line.right
        xs, ys = (
            np.concatenate([line.xs, fragment.xs[is_new]]),
            np.concatenate([line.ys, fragment.ys[is_new]]),
        )
        height = float(
            np.average([line.height, fragment.height], weights=[line.width, fragment.width])
        )
        lines[lines.index(line)] = TextLine(xs, ys, height, line.angle)
    return lines


def is_continuation(line: TextLine, fragment: TextLine, fragments: list[TextLine]) -> bool:
    """Return whether `fragment` continues `line` to the right.

    A wide gap is a gutter between columns unless the adjacent lines run across it.
    """
    height = max(line, fragment, key=lambda part: part.width).height
    gap = (fragment.left - line.right) / height
    if (
        not -1 < gap < MAX_OCCLUDED_GAP
        or abs(fragment.ys[0] - line.ys[-1]) > (1 + max(gap, 0) / 3) * height
    ):
        return False
    if max(line.height, fragment.height) > MAX_HEIGHT_RATIO * min(line.height, fragment.height):
        return False

    crossing_sides = set()
    for other in fragments:
        if other.left < line.right - height and other.right > fragment.left + height:
            left_offset = (other.get_y(line.right) - line.ys[-1]) / height
            right_offset = (other.get_y(fragment.left) - fragment.ys[0]) / height
            if (
                abs(left_offset) < 2 * MAX_PARAGRAPH_PITCH
                and abs(left_offset - right_offset) < MAX_BASELINE_OFFSET
            ):
                crossing_sides.add((left_offset > 0, abs(left_offset) < MAX_PARAGRAPH_PITCH))
    if len({is_below for is_below, _ in crossing_sides}) == 2 and any(
        is_near for _, is_near in crossing_sides
    ):
        return True
    if gap < MAX_JUSTIFIED_GAP and any(is_near for _, is_near in crossing_sides):
        return True
    return gap < MAX_WORD_GAP and abs(fragment.ys[0] - line.ys[-1]) < MAX_BASELINE_OFFSET * height


def measure_pitch(upper: TextLine, lower: TextLine) -> float | None:
    """Return the vertical distance from `upper` to `lower` in pixels, or None when they share no x range."""
    left, right = max(upper.left, lower.left), min(upper.right, lower.right)
    if right <= left:
        return None
    middle = (left + right) / 2
    return lower.get_y(middle) - upper.get_y(middle)


def find_successor(line: TextLine, lines: list[TextLine]) -> int | None:
    """Return the index of the leftmost line in the nearest row below `line`."""
    pitches = {}
    for index, other in enumerate(lines):
        pitch = measure_pitch(line, other)
        if pitch is not None and MIN_LINE_PITCH < pitch / line.height < MAX_LINK_DISTANCE:
            pitches[index] = pitch
    if not pitches:
        return None
    max_pitch = min(pitches.values()) + MAX_BASELINE_OFFSET * line.height
    return min(
        (index for index in pitches if pitches[index] <= max_pitch),
        key=lambda index: lines[index].left,
    )
