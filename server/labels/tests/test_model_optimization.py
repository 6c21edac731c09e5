import numpy as np
import pytest

from labels.benchmark.rendering import LabelStyle, render_label
from labels.ocr.inference import (
    DETECTION_MODEL_NAME,
    RECOGNITION_HEIGHT,
    RECOGNITION_MODEL_NAME,
    convert_to_tensor,
    create_session,
    load_detector,
    load_model,
    load_recognizer,
)
from labels.ocr.model_optimization import quantize_pointwise_convolutions, select_classes


@pytest.fixture(scope="module")
def line_tensor():
    label = render_label([["Aqua, Glycerin, Parfum"]], LabelStyle(font_size=36))
    return convert_to_tensor(np.asarray(label.crop((32, 48, 448, 48 + RECOGNITION_HEIGHT))))


@pytest.fixture(scope="module")
def original_probabilities(line_tensor):
    return run_model(load_model(RECOGNITION_MODEL_NAME), line_tensor)


def run_model(model, tensor):
    return create_session(model, thread_count=1).run(None, {"x": tensor})[0][0]


def list_emitted_classes(probabilities):
    classes = probabilities.argmax(axis=1)
    return classes[(classes != 0) & (np.diff(classes, prepend=0) != 0)].tolist()


def test_zeroing_negligible_weights_keeps_detector_output():
    tensor = convert_to_tensor(np.asarray(render_label([["Aqua"]], LabelStyle()).resize((160, 96))))
    expected = run_model(load_model(DETECTION_MODEL_NAME), tensor)
    np.testing.assert_allclose(run_model(load_detector(), tensor), expected, atol=1e-4)


def test_quantized_recognizer_emits_the_same_classes(line_tensor, original_probabilities):
    model = load_model(RECOGNITION_MODEL_NAME)
    quantize_pointwise_convolutions(model)
    actual = list_emitted_classes(run_model(model, line_tensor))
    assert actual == list_emitted_classes(original_probabilities)


def test_quantization_replaces_convolutions_of_the_packaged_recognizer():
    model, _ = load_recognizer()
    assert "DynamicQuantizeMatMul" in {node.op_type for node in model.graph.node}


def test_selected_classes_keep_their_relative_probabilities(line_tensor, original_probabilities):
    class_indices = list(range(0, 200, 2))
    model = load_model(RECOGNITION_MODEL_NAME)
    select_classes(model, class_indices)
    selected = original_probabilities[:, class_indices]
    expected = selected / selected.sum(axis=1, keepdims=True)
    np.testing.assert_allclose(run_model(model, line_tensor), expected, atol=1e-3)


def test_recognizer_keeps_accents_greek_letters_and_separators():
    _, characters = load_recognizer()
    assert set("éßłβ·•、 ") <= set(characters)
