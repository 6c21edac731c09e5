"""Rewrites the packaged models in memory, so that they run faster on a processor."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from onnx import ModelProto, NodeProto, helper, numpy_helper

MIN_WEIGHT_MAGNITUDE = 1e-12
MIN_QUANTIZED_CHANNEL_COUNT = 96
# Eight-bit weights overflow the 16-bit accumulator on x86 processors without VNNI.
MAX_QUANTIZED_WEIGHT = 63
CONTRIB_DOMAIN = "com.microsoft"

Weights = dict[str, NDArray[np.float32]]


def load_weights(model: ModelProto) -> Weights:
    return {tensor.name: numpy_helper.to_array(tensor) for tensor in model.graph.initializer}


def store_weights(model: ModelProto, weights: Weights) -> None:
    """Replaces the model's initializers with those of `weights` that a node uses."""
    input_names = {name for node in model.graph.node for name in node.input}
    del model.graph.initializer[:]
    model.graph.initializer.extend(
        numpy_helper.from_array(array, name)
        for name, array in weights.items()
        if name in input_names
    )
    # ONNX Runtime infers the shapes again.
    del model.graph.value_info[:]


def zero_negligible_weights(model: ModelProto) -> None:
    """Removes subnormal weights, which Intel processors multiply about 100 times more slowly."""
    weights = {
        name: np.where(np.abs(array) < MIN_WEIGHT_MAGNITUDE, 0, array)
        for name, array in load_weights(model).items()
    }
    store_weights(model, weights)


def select_classes(model: ModelProto, class_indices: Sequence[int]) -> None:
    """Reduces the classifier's output to the classes at `class_indices`, in that order."""
    class_dimension = model.graph.output[0].type.tensor_type.shape.dim[-1]
    weights = {
        name: array[..., class_indices]
        if array.shape[-1:] == (class_dimension.dim_value,)
        else array
        for name, array in load_weights(model).items()
    }
    class_dimension.dim_value = len(class_indices)
    store_weights(model, weights)


def quantize_pointwise_convolutions(model: ModelProto) -> None:
    """Replaces each wide 1x1 convolution, and the bias after it, with an integer matrix product.

    ONNX Runtime's own quantizer emits ConvInteger, which is slower than the original.
    """
    weights = load_weights(model)
    nodes = list(model.graph.node)
    bias_nodes = {
        node.input[0]: node for node in nodes if node.op_type == "Add" and node.input[1] in weights
    }
    for convolution in [node for node in nodes if is_wide_pointwise_convolution(node, weights)]:
        if bias_node := bias_nodes.get(convolution.output[0]):
            nodes.remove(bias_node)
            index = nodes.index(convolution)
            nodes[index : index + 1] = create_integer_product(convolution, bias_node, weights)
    del model.graph.node[:]
    model.graph.node.extend(nodes)
    model.opset_import.append(helper.make_opsetid(CONTRIB_DOMAIN, 1))
    store_weights(model, weights)


def is_wide_pointwise_convolution(node: NodeProto, weights: Weights) -> bool:
    if node.op_type != "Conv":
        return False
    output_count, input_count, *kernel_shape = weights[node.input[1]].shape
    return kernel_shape == [1, 1] and min(output_count, input_count) >= MIN_QUANTIZED_CHANNEL_COUNT


def create_integer_product(
    convolution: NodeProto, bias_node: NodeProto, weights: Weights
) -> list[NodeProto]:
    """Returns the nodes that replace both arguments, and adds their parameters to `weights`."""
    matrix = weights[convolution.input[1]][:, :, 0, 0].T
    scales = np.abs(matrix).max(axis=0).clip(MIN_WEIGHT_MAGNITUDE) / MAX_QUANTIZED_WEIGHT
    prefix = convolution.name
    weights[f"{prefix}.matrix"] = np.rint(matrix / scales).astype(np.int8)
    weights[f"{prefix}.scales"] = scales
    weights[f"{prefix}.bias"] = weights[bias_node.input[1]].ravel()
    # The product needs channels last. ONNX Runtime cancels the transposes between two products.
    return [
        helper.make_node("Transpose", convolution.input[:1], [f"{prefix}.in"], perm=[0, 2, 3, 1]),
        helper.make_node(
            "DynamicQuantizeMatMul",
            # The empty name omits the zero point.
            [f"{prefix}.in", f"{prefix}.matrix", f"{prefix}.scales", "", f"{prefix}.bias"],
            [f"{prefix}.out"],
            domain=CONTRIB_DOMAIN,
        ),
        helper.make_node("Transpose", [f"{prefix}.out"], bias_node.output, perm=[0, 3, 1, 2]),
    ]
