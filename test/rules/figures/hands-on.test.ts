import { expect, it } from 'vitest';
import { activityOn } from '@/shared/figures/hands-on';
import { touchAlong } from '@/shared/figures/hands-on/activity';
import { figureScene } from '@/shared/figures/layout';
import { centreOf, widthOf } from '@/shared/figures/scene';

const targetsOf = (figure) =>
  figureScene(figure, { width: 340, height: 200, language: 'en', isTouchable: true }).targets;
const answerOf = (figure) => activityOn(figure).answer;
const stroke = (figure, points) => activityOn(figure).touched(touchAlong(points, targetsOf(figure)));

/** A tap on one of the figure's targets, or a drag through several. */
const touch = (figure, ...indexes) =>
  stroke(
    figure,
    indexes.map((at) => centreOf(targetsOf(figure).find(({ index }) => index === at).box)),
  );

it('a pin follows the finger along a number line, and stops at its end', () => {
  const line = { kind: 'numberLine', from: 0, to: 1, step: 0.1 };
  expect(answerOf(touch(line, 1, 3))).toBe('0.3');
  expect(Number(answerOf(activityOn(touch(line, 10)).stepped(1)))).toBe(1);
});

it('a stroke shades every part that it crosses, and a tap rubs one out', () => {
  const shaded = touch({ kind: 'fraction', shapes: [{ shape: 'grid', rows: 1, parts: 5, shaded: 0 }] }, 0, 2);
  expect([shaded, touch(shaded, 1)].map(answerOf)).toEqual(['3/5', '2/5']);
});

it('a hundred grid fills up to the finger', () => {
  expect(answerOf(touch({ kind: 'hundredGrid', shaded: 0, reports: 'decimal' }, 34))).toBe('0.35');
});

it('ten ones bundle into a ten, and a ten breaks into ones', () => {
  const blocks = { kind: 'blocks', rows: [{ tens: 3, ones: 14 }], reports: 'ones' };
  const ones = targetsOf(blocks).length - 1;
  expect(touch(blocks, ones).rows).toMatchObject([{ tens: 4, ones: 4 }]);
  expect(touch(blocks, ones - 1, ones).rows).toMatchObject([{ tens: 2, ones: 24 }]);
});

it('the minute hand takes the hour with it past 12', () => {
  const clock = { kind: 'clock', hour: 3, minute: 45 };
  const [{ box }] = targetsOf(clock);
  const [[x, y], reach] = [centreOf(box), 0.4 * widthOf(box)];
  expect(
    answerOf(
      stroke(clock, [
        [x - reach, y],
        [x, y - reach],
        [x + reach, y],
      ]),
    ),
  ).toBe('4:15');
});
