import { expect, test } from 'vitest';
import { getTap, tapFilter } from '@/lib/double-tap';

const at = (timestamp, more = {}) => ({ pageX: 100, pageY: 700, timestamp, repeats: false, ...more });

test.each([
  ['a double tap counts once', [at(0), at(150, { pageX: 110 })], [true, false]],
  ['a slow double tap counts once', [at(0), at(450)], [true, false]],
  [
    'a touch in a browser is timed, whatever its click count',
    [at(0, { pointerType: 'touch', detail: 1 }), at(419, { pointerType: 'touch', detail: 1 })],
    [true, false],
  ],
  ['a deliberate tap 600 ms later counts', [at(0), at(600)], [true, true]],
  ['quick taps in two places count', [at(0), at(150, { pageY: 500 })], [true, true]],
  ['a key types 11', [at(0, { repeats: true }), at(100, { repeats: true })], [true, true]],
  ['a key that comes up under a double tap types nothing', [at(0), at(100, { repeats: true })], [true, false]],
  [
    'a browser counts its own clicks',
    [at(0, { detail: 1 }), at(0, { detail: 2 }), at(0, { detail: 1 }), at(0, { detail: 1 })],
    [true, false, true, true],
  ],
])('%s', (_, taps, counted) => {
  const counts = tapFilter();
  expect(taps.map((tap) => counts(getTap({ nativeEvent: tap }), tap.repeats))).toEqual(counted);
});
