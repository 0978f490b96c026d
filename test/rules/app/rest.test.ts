import { expect, test } from 'vitest';
import { childRested, childSeen, minutesAtScreen, rest } from '@/lib/store/rest';

const seen = (childId, ...minutes) => minutes.map((minute) => childSeen({ childId, at: minute * 60_000 }));

test.each([
  ['short pauses do not end a stretch', seen('mia', 10, 14, 18), 8],
  ['five minutes away does', seen('mia', 10, 14, 19, 21), 2],
  ['so does a rest', [...seen('mia', 10, 14), childRested(), ...seen('mia', 15)], 1],
  ['a sibling starts their own', [...seen('mia', 10, 14), ...seen('leo', 15, 18)], 3],
  ['a clock put back starts afresh', seen('mia', 100, 104, 44, 46), 2],
])('%s', (_name, actions, minutes) => {
  expect(minutesAtScreen(actions.reduce(rest.reducer, undefined))).toBe(minutes);
});
