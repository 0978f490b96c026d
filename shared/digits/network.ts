/** The weights of each unit in a layer; the last of each is its bias. */
export type Layer = Float32Array[];

export interface Network {
  hidden: Layer;
  output: Layer;
}

/** The class after the ten digits: part of a digit, or more than one. */
export const NO_DIGIT = 10;

const weighed = (layer: Layer, inputs: Float32Array) =>
  Float32Array.from(layer, (weights) => {
    let total = weights[inputs.length] ?? 0;
    for (let index = 0; index < inputs.length; index++) total += (weights[index] ?? 0) * (inputs[index] ?? 0);
    return total;
  });

export function classify(network: Network, features: Float32Array) {
  const hidden = weighed(network.hidden, features).map((value) => Math.max(0, value));
  const scores = weighed(network.output, hidden);
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = odds.reduce((sum, value) => sum + value);
  return { hidden, chances: odds.map((value) => value / total) };
}
