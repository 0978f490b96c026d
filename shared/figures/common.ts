import { range } from '@/shared/lists';

export type Tint = 'blue' | 'orange' | 'green' | 'red' | 'purple' | 'yellow' | 'grey' | 'white' | 'black';

export type Point = [x: number, y: number];

export type { Thing } from './things';

/** Part names that count from zero: "bar:0", "bar:1". */
export const numbered = (name: string, count: number) => range(count).map((index) => `${name}:${index}`);

export const cellParts = (row: number, column: number) => [`row:${row}`, `column:${column}`, `cell:${row},${column}`];
