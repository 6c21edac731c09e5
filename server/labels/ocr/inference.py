"""Runs the three models that the RapidOCR package ships.

The models are opened with ONNX Runtime, not through `RapidOCR()`: its pipeline reduces the
detector's mask to rectangles, which drops curved lines, and its loader downloads a model when a
checksum differs.
"""

import unicodedata
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from importlib.resources import files
from statistics import fmean

import cv2
import numpy as np
from numpy.typing import NDArray
from onnx import ModelProto, load_model_from_string
from onnxruntime import InferenceSession, SessionOptions

from labels.ocr.ctc import CtcDecoder, Recognition
from labels.ocr.model_optimization import (
    quantize_pointwise_convolutions,
    select_classes,
    zero_negligible_weights,
)

Pixels = NDArray[np.uint8]
"""An RGB image of shape (height, width, 3)."""

DETECTION_MODEL_NAME = "PP-OCRv6_det_small.onnx"
RECOGNITION_MODEL_NAME = "PP-OCRv6_rec_small.onnx"
ORIENTATION_MODEL_NAME = "ch_ppocr_mobile_v2.0_cls_mobile.onnx"
ORIENTATION_INPUT_SIZE = (192, 48)
DETECTION_STRIDE = 32
RECOGNITION_HEIGHT = 48


def load_model(model_name: str) -> ModelProto:
    return load_model_from_string((files("rapidocr") / "models" / model_name).read_bytes())


def load_detector() -> ModelProto:
    model = load_model(DETECTION_MODEL_NAME)
    zero_negligible_weights(model)
    return model


def load_recognizer() -> tuple[ModelProto, list[str]]:
    """Returns the model without its ideographic classes, and the character of each class."""
    model = load_model(RECOGNITION_MODEL_NAME)
    metadata = {entry.key: entry.value for entry in model.metadata_props}
    # The metadata omits the first class, which is the CTC blank, and the last, which is a space.
    characters = ["", *metadata["character"].splitlines(), " "]
    class_indices = [
        index for index, character in enumerate(characters) if not is_ideographic(character)
    ]
    select_classes(model, class_indices)
    quantize_pointwise_convolutions(model)
    return model, [characters[index] for index in class_indices]


def is_ideographic(character: str) -> bool:
    """Returns whether `character` is an East Asian letter or a pictograph. Punctuation is not."""
    return (
        character != ""
        and unicodedata.east_asian_width(character) == "W"
        and not unicodedata.category(character).startswith("P")
    )


def create_session(model: ModelProto, thread_count: int) -> InferenceSession:
    options = SessionOptions()
    options.intra_op_num_threads = thread_count
    # Spinning threads would take processor time from concurrent requests.
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    # Memory patterns are planned per input shape, and no two inputs have the same shape.
    options.enable_mem_pattern = False
    return InferenceSession(model.SerializeToString(), options, providers=["CPUExecutionProvider"])


def convert_to_tensor(image: Pixels) -> NDArray[np.float32]:
    """Returns a batch of one channel-first BGR image with values from -1 to 1."""
    tensor = image.transpose(2, 0, 1)[np.newaxis, ::-1].astype(np.float32, order="C")
    tensor /= 127.5
    tensor -= 1
    return tensor


class OcrModels:
    """The inference sessions. Thread-safe; one instance serves a process."""

    def __init__(self, thread_count: int) -> None:
        self._detector = create_session(load_detector(), thread_count)
        self._orientation_classifier = create_session(load_model(ORIENTATION_MODEL_NAME), 1)
        recognizer, characters = load_recognizer()
        # Lines run concurrently, which needs no padding. They share the session's threads, so a
        # round of one or two lines still uses every processor.
        self._recognizer = create_session(recognizer, thread_count)
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="text-recognition")
        self._decoder = CtcDecoder(characters)

    def detect_text(self, image: Pixels) -> NDArray[np.float32]:
        """Returns each pixel's probability of lying on the core of a text line.

        Both sides of `image` must be multiples of DETECTION_STRIDE.
        """
        output: NDArray[np.float32] = self._detector.run(None, {"x": convert_to_tensor(image)})[0][
            0, 0
        ]
        return output

    def estimate_upright_probability(self, crops: Iterable[Pixels]) -> float:
        """Returns the mean probability that the text in a crop is not upside down."""
        return fmean(self._executor.map(self._classify_orientation, crops))

    def _classify_orientation(self, crop: Pixels) -> float:
        resized = cv2.resize(crop, ORIENTATION_INPUT_SIZE, interpolation=cv2.INTER_AREA)
        tensor = convert_to_tensor(np.asarray(resized, np.uint8))
        return float(self._orientation_classifier.run(None, {"x": tensor})[0][0, 0])

    def recognize_lines(self, crops: Iterable[Pixels]) -> list[Recognition]:
        """Recognizes one line of text in each crop, whose height must be RECOGNITION_HEIGHT."""
        return list(self._executor.map(self._recognize_line, crops))

    def _recognize_line(self, crop: Pixels) -> Recognition:
        probabilities = self._recognizer.run(None, {"x": convert_to_tensor(crop)})[0][0]
        return self._decoder.decode(probabilities)
