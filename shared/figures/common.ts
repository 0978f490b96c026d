export type Tint = 'blue' | 'orange' | 'green' | 'red' | 'purple' | 'yellow' | 'grey' | 'white' | 'black';

export type Point = [x: number, y: number];

export type { Thing } from './things';

export const range = (count: number) => Array.from({ length: count }, (_, index) => index);

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

/** Part names that count from zero: "bar:0", "bar:1". */
export const numbered = (name: string, count: number) => range(count).map((index) => `${name}:${index}`);

/** The names whose value is set. */
export const present = (candidates: Record<string, unknown>) =>
  Object.keys(candidates).filter((name) => candidates[name]);

export const cellParts = (row: number, column: number) => [`row:${row}`, `column:${column}`, `cell:${row},${column}`];

/** Drops binary noise: 0.1 + 0.2 gives 0.3. */
export const tidy = (value: number) => Number(value.toFixed(9));
