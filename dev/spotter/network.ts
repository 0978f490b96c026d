import { GLYPH_CLASSES, GLYPH_MEASURES } from '@/server/adapters/page-reader-glyphs';
import type { Graph } from './graph';

/** A value in a graph, with its number of channels. */
export interface Planes {
  name: string;
  channels: number;
}

/** The network is described once, and built twice: to be trained, and to be shipped. */
export interface Layers<Value extends Planes> {
  /** Mixes each cell's channels. */
  mix(input: Value, channels: number): Value;
  /** Mixes each cell with its eight neighbours at the given distance. */
  convolve(input: Value, channels: number, distance: number): Value;
  /** Makes one cell of four. */
  halve(input: Value, channels: number): Value;
  /** Makes four cells of one. */
  double(input: Value, channels: number): Value;
  relu(input: Value): Value;
  add(first: Value, second: Value): Value;
}

/** One layer's weights: a row for each input, then a row of biases. */
export interface Weights {
  rows: number;
  columns: number;
  values: Float32Array;
}

export const OUTPUTS = GLYPH_CLASSES.length + GLYPH_MEASURES.length;

/** A small U-Net. Each cell of its output sees about 90 pixels across. */
export function network<Value extends Planes>(layers: Layers<Value>, image: Value): Value {
  const { mix, convolve, halve, double, relu, add } = layers;
  const edges = relu(convolve(halve(image, 4), 24, 1));
  const fine = relu(convolve(relu(halve(edges, 40)), 64, 1));
  const coarse = [1, 2, 1].reduce(
    (planes, distance) => add(planes, mix(relu(convolve(planes, 112, distance)), 80)),
    halve(fine, 80),
  );
  return mix(relu(mix(relu(add(fine, double(coarse, 64))), 96)), OUTPUTS);
}

/** Turns the network's scores into chances for the classes and for handwriting, and leaves the measures. */
export function toChances(graph: Graph, scores: string): string {
  const part = (from: number, to: number) =>
    graph.node('Slice', [scores, ...[from, to, 1].map((at) => graph.integers([at]))]);
  const classes = GLYPH_CLASSES.length;
  const parts = [
    graph.node('Softmax', [part(0, classes)], { axis: 1 }),
    graph.node('Sigmoid', [part(classes, classes + 1)]),
  ];
  return graph.node('Concat', [...parts, part(classes + 1, OUTPUTS)], { axis: 1 });
}
