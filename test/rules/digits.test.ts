import { expect, it } from 'vitest';
import { schoolDigit } from '@/bench/school-digits';
import { readDigit, readNumber } from '@/shared/digits';
import { boxHolding, heightOf } from '@/shared/figures/scene/geometry';
import { seededRandom } from '@/shared/random';

const LINE_HEIGHT = 120;

/** A digit 80 high whose left edge is at `x`. */
function written(digit, x = 0) {
  const ink = schoolDigit(digit, seededRandom(digit + 1));
  const box = boxHolding(ink.flat());
  const scale = 80 / heightOf(box);
  return ink.map((stroke) =>
    stroke.map(([across, down]) => [x + (across - box.left) * scale, 20 + (down - box.top) * scale]),
  );
}

const read = (...inks) =>
  readNumber(inks.flat(), LINE_HEIGHT)
    .map(({ text }) => text)
    .join('');

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])('reads a %i as Chinese pupils write it, at least 19 times in 20', (digit) => {
  const random = seededRandom(digit + 1);
  const readings = Array.from({ length: 20 }, () => readDigit(schoolDigit(digit, random)));
  expect(readings.filter((reading) => reading.digit === digit).length).toBeGreaterThanOrEqual(19);
});

it('keeps two-stroke digits whole, and reads from the left whatever came first', () => {
  expect(read(written(5, 100), written(0, 200), written(4))).toBe('450');
});

it('takes a low dot for a decimal point, and ignores a stray one', () => {
  const withDotAt = (y) => read(written(3), [[[110, y]]], written(5, 130));
  expect([withDotAt(98), withDotAt(10)]).toEqual(['3.5', '35']);
});

it('reads nothing from an empty pad, and offers a second guess for a scribble', () => {
  const scribble = [
    [0, 20],
    [60, 100],
    [0, 100],
    [60, 20],
    [30, 100],
    [5, 40],
    [60, 60],
  ];
  expect(read()).toBe('');
  expect(readNumber([scribble], LINE_HEIGHT)).toMatchObject([{ alternative: expect.stringMatching(/^\d$/) }]);
});
