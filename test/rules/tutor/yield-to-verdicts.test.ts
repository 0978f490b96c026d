import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { yieldToVerdicts } from '@/server/tutor/yield-to-verdicts';
import { range } from '@/shared/lists';

it('resumes at most one queued reply in an event loop iteration', async () => {
  let resumedCount = 0;
  const replies = range(10).map(() => yieldToVerdicts().then(() => resumedCount++));
  await setImmediate();
  await setImmediate();
  expect(resumedCount).toBeLessThanOrEqual(2);
  await Promise.all(replies);
  expect(resumedCount).toBe(10);
});
