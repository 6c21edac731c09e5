import math
from unittest.mock import Mock

import numpy as np
import pytest

from labels.ocr.geometry import TextLine
from labels.ocr.orientation import list_orientations

IMAGE = np.zeros((100, 400, 3), np.uint8)
LINE = TextLine(np.array([20.0, 380.0]), np.array([50.0, 50.0]), height=20, angle=0)


@pytest.mark.parametrize(
    ("upright_probability", "expected_angles"),
    [(0.9, [0]), (0.1, [math.pi]), (0.6, [0, math.pi]), (0.4, [math.pi, 0])],
)
def test_lists_likelier_orientation_first_and_the_other_only_when_unsure(
    upright_probability, expected_angles
):
    models = Mock(estimate_upright_probability=Mock(return_value=upright_probability))
    orientations = list_orientations(models, IMAGE, [LINE])
    assert [fragments[0].angle for fragments in orientations] == expected_angles
