import { createGraph } from './graph';
import { network, toChances, type Planes, type Weights } from './network';

/** The trained network as an ONNX model for pictures of any size. */
export function exportModel(trained: Weights[]): Uint8Array {
  const graph = createGraph();
  const remaining = [...trained];

  function convolution(input: Planes, side: number, attributes = {}): Planes {
    const weights = remaining.shift();
    if (!weights) throw new Error('The weights belong to another network');
    const { rows, columns, values } = weights;
    const taps = side * side;
    const kernel = Array.from({ length: (rows - 1) * columns }, (_, at) => {
      const [tap, channel, output] = [at % taps, Math.floor(at / taps) % input.channels, Math.floor(at / (rows - 1))];
      return values[(tap * input.channels + channel) * columns + output] ?? 0;
    });
    const constants = [
      graph.floats(kernel, [columns, input.channels, side, side]),
      graph.floats([...values.slice(-columns)]),
    ];
    return { name: graph.node('Conv', [input.name, ...constants], attributes), channels: columns };
  }

  const scores = network<Planes>(
    {
      mix: (input) => convolution(input, 1),
      convolve: (input, _, distance) =>
        convolution(input, 3, { dilations: [distance, distance], pads: Array(4).fill(distance) }),
      halve: (input) => convolution(input, 2, { strides: [2, 2] }),
      double: (input, channels) => ({
        name: graph.node('DepthToSpace', [convolution(input, 1).name], { blocksize: 2 }),
        channels,
      }),
      relu: (input) => ({ ...input, name: graph.node('Relu', [input.name]) }),
      add: (first, second) => ({ ...first, name: graph.node('Add', [first.name, second.name]) }),
    },
    { name: 'image', channels: 1 },
  );
  return graph.encode(['image'], [toChances(graph, scores.name)]);
}
