import { createGraph, type Graph } from './graph';
import { network, toChances, type Layers, type Planes } from './network';
import { TILE, TILES, zOrder } from './tiles';

/** A matrix with a row for each cell of each tile, and the gradients that flow back into it. */
interface Cells extends Planes {
  side: number;
  gradients: string[];
}

const MOMENTUM = 0.93;
const WEIGHT_DECAY = 0.015;

/** For each cell, the rows of its nine neighbours. A tile wraps round at its edges. */
function neighbours(side: number, distance: number): number[] {
  const rows = Array<number>(TILES * side * side * 9);
  for (let at = 0; at < rows.length; at++) {
    const [tap, cell] = [at % 9, Math.floor(at / 9)];
    const [x, y, start] = [cell % side, Math.floor(cell / side) % side, cell - (cell % side ** 2)];
    const near = (from: number, step: number) => (from + (step - 1) * distance + side) % side;
    rows[(start + zOrder(x, y)) * 9 + tap] = start + zOrder(near(x, tap % 3), near(y, Math.floor(tap / 3)));
  }
  return rows;
}

/** Muon's step: Newton-Schulz iterations bring all the singular values of a gradient near to one. */
function orthogonalise({ node, floats }: Graph, matrix: string): string {
  const times = (value: string, factor: number) => node('Mul', [value, floats([factor])]);
  let result = node('Div', [matrix, node('Add', [node('ReduceL2', [matrix]), floats([1e-12])])]);
  for (let round = 0; round < 5; round++) {
    const gram = node('Gemm', [result, result], { transA: 1 });
    const polynomial = node('Add', [times(gram, -4.775), times(node('Gemm', [gram, gram]), 2.0315)]);
    result = node('Add', [times(result, 3.4445), node('Gemm', [result, polynomial])]);
  }
  return result;
}

function differentiableLayers({ node, integers }: Graph) {
  const weights: { rows: number; columns: number; gradient: string }[] = [];
  const backwardSteps: (() => void)[] = [];
  const reshape = (value: string, ...shape: number[]) => node('Reshape', [value, integers(shape)]);

  function record(name: string, channels: number, side: number, passBack: (gradient: string) => void): Cells {
    const gradients: string[] = [];
    backwardSteps.unshift(() => passBack(gradients.reduce((total, next) => node('Add', [total, next]))));
    return { name, channels, side, gradients };
  }

  /** `passBack` is given the gradient of the product, and the weights without their biases. */
  function multiply(
    matrix: string,
    inputs: number,
    channels: number,
    side: number,
    passBack: (gradient: string, kernel: string) => void,
  ) {
    const layer = { rows: inputs + 1, columns: channels, gradient: '' };
    const name = `weights${weights.push(layer) - 1}`;
    const rows = (from: number, to: number) => node('Slice', [name, integers([from]), integers([to])]);
    const kernel = rows(0, inputs);
    return record(node('Gemm', [matrix, kernel, rows(inputs, inputs + 1)]), channels, side, (gradient) => {
      const parts = [node('Gemm', [matrix, gradient], { transA: 1 }), node('ReduceSum', [gradient, integers([0])])];
      layer.gradient = node('Concat', parts, { axis: 0 });
      passBack(gradient, kernel);
    });
  }

  const regroup = (input: Cells, factor: number) =>
    record(
      reshape(input.name, -1, input.channels / factor ** 2),
      input.channels / factor ** 2,
      input.side * factor,
      (gradient) => input.gradients.push(reshape(gradient, -1, input.channels)),
    );
  const mix = (input: Cells, channels: number) =>
    multiply(input.name, input.channels, channels, input.side, (gradient, kernel) =>
      input.gradients.push(node('Gemm', [gradient, kernel], { transB: 1 })),
    );

  const layers: Layers<Cells> = {
    mix,
    halve: (input, channels) => mix(regroup(input, 1 / 2), channels),
    double: (input, channels) => regroup(mix(input, 4 * channels), 2),
    convolve(input, channels, distance) {
      const gather = (value: string, width: number, reach: number) =>
        reshape(node('Gather', [value, integers(neighbours(input.side, reach))]), -1, 9 * width);
      return multiply(
        gather(input.name, input.channels, distance),
        9 * input.channels,
        channels,
        input.side,
        (gradient, kernel) => {
          const reversed = node('Transpose', [reshape(kernel, 9, input.channels, channels)], { perm: [0, 2, 1] });
          input.gradients.push(
            node('Gemm', [gather(gradient, channels, -distance), reshape(reversed, -1, input.channels)]),
          );
        },
      );
    },
    relu(input) {
      const name = node('Relu', [input.name]);
      return record(name, input.channels, input.side, (gradient) =>
        input.gradients.push(node('Mul', [gradient, node('Sign', [name])])),
      );
    },
    add: (first, second) =>
      record(node('Add', [first.name, second.name]), first.channels, first.side, (gradient) =>
        [first, second].forEach(({ gradients }) => gradients.push(gradient)),
      ),
  };
  return { layers, weights, backwardSteps };
}

/**
 * One whole step of training as an ONNX model, since ONNX Runtime for Node only runs models forward. It gives the
 * batch's error, then each layer's new weights and momentum.
 */
export function trainingStep() {
  const graph = createGraph();
  const { node, floats } = graph;
  const { layers, weights, backwardSteps } = differentiableLayers(graph);
  const scores = network(layers, { name: 'image', channels: 1, side: TILE, gradients: [] });

  // Cross-entropy after softmax or sigmoid, and squared error, all have this same gradient.
  const miss = node('Clip', [
    node('Sub', [toChances(graph, scores.name), 'wanted']),
    floats([-1], []),
    floats([1], []),
  ]);
  const weighted = node('Mul', [miss, 'weight']);
  scores.gradients.push(weighted);
  backwardSteps.forEach((step) => step());

  const updates = weights.flatMap(({ gradient }, index) => {
    const carry = (earlier: string) => node('Add', [gradient, node('Mul', [earlier, floats([MOMENTUM])])]);
    const momentum = carry(`momentum${index}`);
    const change = node('Add', [
      orthogonalise(graph, carry(momentum)),
      node('Mul', [`weights${index}`, floats([WEIGHT_DECAY])]),
    ]);
    return [node('Sub', [`weights${index}`, node('Mul', [change, 'rate'])]), momentum];
  });
  const stateNames = weights.flatMap((_, index) => [`weights${index}`, `momentum${index}`]);
  const error = node('ReduceSumSquare', [weighted]);
  return {
    model: graph.encode(['image', 'wanted', 'weight', 'rate', ...stateNames], [error, ...updates]),
    shapes: weights,
  };
}
