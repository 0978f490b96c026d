import { mathsPoints } from '@/content/maths/points';
import { sharedMisconceptions } from './predict';

export const misconceptions = [
  ...new Set([...sharedMisconceptions, ...mathsPoints.flatMap((point) => point.misconceptions ?? [])]),
];

const byId = new Map(misconceptions.map((misconception) => [misconception.id, misconception]));

export const findMisconception = (id: string) => byId.get(id);
