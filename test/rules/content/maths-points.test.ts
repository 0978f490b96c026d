import { describe, expect, it } from 'vitest';
import { misconceptions } from '@/content/maths/misconceptions/catalogue';
import { findMathsPoint, mathsPoints } from '@/content/maths/points';
import { checkPoint } from '@/dev/content/check-point';
import { checkWords } from '@/dev/content/check-words';

const repeated = (entries) => entries.map(({ id }) => id).filter((id, index, ids) => ids.indexOf(id) < index);

function foundationsOf(id, found = new Set()) {
  for (const prerequisite of findMathsPoint(id)?.prerequisites ?? []) {
    if (!found.has(prerequisite)) foundationsOf(prerequisite, found.add(prerequisite));
  }
  return found;
}

describe('maths knowledge points', () => {
  it.each(mathsPoints)('$id is sound at each difficulty and focus', (point) => {
    expect(checkPoint(point, 3)).toEqual([]);
  });

  it('have distinct ids', () => {
    expect(repeated(mathsPoints)).toEqual([]);
  });

  it('never rest on themselves', () => {
    expect(mathsPoints.map(({ id }) => id).filter((id) => foundationsOf(id).has(id))).toEqual([]);
  });
});

describe('misconceptions', () => {
  it('have distinct ids', () => {
    expect(repeated(misconceptions)).toEqual([]);
  });

  it('are whole in both languages', () => {
    expect(checkWords(misconceptions)).toEqual([]);
  });
});
