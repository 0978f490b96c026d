import { expect, test } from 'vitest';
import { repliesWorthSaving, withoutMentionOf } from '@/lib/store/cache';

const reply = (fulfilledTimeStamp: number, data: unknown = 'x'.repeat(400)) => ({ data, fulfilledTimeStamp });

test('past the cap, the oldest replies are left out', () => {
  const saved = repliesWorthSaving({ old: reply(1), newest: reply(3), newer: reply(2) }, 1000);
  expect(Object.keys(saved)).toEqual(['newest', 'newer']);
});

test('a reply whose refetch failed is saved as the good reply it was', () => {
  const saved = repliesWorthSaving({
    home: { ...reply(1), status: 'rejected', error: { code: 'offline' } },
    never: {},
  });
  expect(saved).toEqual({ home: { ...reply(1), status: 'fulfilled' } });
});

test('deleting a child forgets every reply that is theirs', () => {
  const queries = { 'home("mia")': reply(1), 'paper("7")': reply(2, { childId: 'mia' }), 'home("leo")': reply(3) };
  expect(Object.keys(withoutMentionOf(queries, 'mia'))).toEqual(['home("leo")']);
});
