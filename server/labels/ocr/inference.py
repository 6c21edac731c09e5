"""Runs the detection and recognition models that the RapidOCR package ships.

The models are opened with ONNX Runtime, not through `RapidOCR()`: its pipeline reduces the
detector's mask to rectangles, which drops curved lines, and its loader downloads a model when a
checksum differs.
"""

from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from importlib.resources import files

import numpy as np
from numpy.typing import NDArray
from onnxruntime import InferenceSession, SessionOptions

from labels.ocr.ctc import CtcDecoder, Recognition

Pixels = NDArray[np.uint8]
"""An RGB image of shape (height, width, 3)."""

DETECTION_MODEL_NAME = "PP-OCRv6_det_small.onnx"
RECOGNITION_MODEL_NAME = "PP-OCRv6_rec_small.onnx"
DETECTION_STRIDE = 32
RECOGNITION_HEIGHT = 48


def create_session(model_name: str, thread_count: int) -> InferenceSession:
    options = SessionOptions()
    options.intra_op_num_threads = thread_count
    # Spinning threads would take processor time from concurrent requests.
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    # Memory patterns are planned per input shape, and no two inputs have the same shape.
    options.enable_mem_pattern = False
    model_path = files("rapidocr") / "models" / model_name
    return InferenceSession(str(model_path), options, providers=["CPUExecutionProvider"])


def convert_to_tensor(image: Pixels) -> NDArray[np.float32]:
    """Returns a batch of one channel-first BGR image with values from -1 to 1."""
    tensor = image.transpose(2, 0, 1)[np.newaxis, ::-1].astype(np.float32, order="C")
    tensor /= 127.5
    tensor -= 1
    return tensor


class OcrModels:
    """Both inference sessions. Thread-safe; one instance serves a process."""

    def __init__(self, thread_count: int) -> None:
        self._detector = create_session(DETECTION_MODEL_NAME, thread_count)
        # Lines run concurrently, which needs no padding. They share the session's threads, so a
        # round of one or two lines still uses every processor.
        self._recognizer = create_session(RECOGNITION_MODEL_NAME, thread_count)
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="text-recognition")
        characters = self._recognizer.get_modelmeta().custom_metadata_map["character"].splitlines()
        self._decoder = CtcDecoder(characters)

    def detect_text(self, image: Pixels) -> NDArray[np.float32]:
        """Returns each pixel's probability of lying on the core of a text line.

        Both sides of `image` must be multiples of DETECTION_STRIDE.
        """
        output: NDArray[np.float32] = self._detector.run(None, {"x": convert_to_tensor(image)})[0][
            0, 0
        ]
        return output

    def recognize_lines(self, crops: Iterable[Pixels]) -> list[Recognition]:
        """Recognizes one line of text in each crop, whose height must be RECOGNITION_HEIGHT."""
        return list(self._executor.map(self._recognize_line, crops))

    def _recognize_line(self, crop: Pixels) -> Recognition:
        probabilities = self._recognizer.run(None, {"x": convert_to_tensor(crop)})[0][0]
        return self._decoder.decode(probabilities)
