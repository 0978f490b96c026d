import { expect, test } from 'vitest';
import { getSpokenQueueEnds } from '@/lib/spoken-choices';
import { describeFigure } from '@/shared/figures';

const queue = { kind: 'queue', items: ['flag', 'balloon'] };

test('a vertical shelf is described from the top', () => {
  expect(describeFigure({ ...queue, look: 'shelf', perRow: 1 }, 'en')).toMatch(/^From the top, on shelves/);
});

test('speech says which end of a queue is the front', () => {
  expect(getSpokenQueueEnds({ ...queue, ends: ['后', '前'] }, 'zh')).toEqual(['左边是后，右边是前。']);
});
