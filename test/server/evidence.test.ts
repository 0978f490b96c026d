import { beforeEach, expect, test } from 'vitest';
import { recordEvidence, replaceEvidence } from '@/server/evidence/queries';
import { standingsOf, weakPoints } from '@/server/evidence/standings';
import { DAY, shifted } from '@/server/time';
import { atOnce } from '@/test/support/client';
import { findingsOn, newSitting } from '@/test/support/evidence';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';

const server = serverForTests();
const [POINT, SECOND_POINT, THIRD_POINT] = ['english-spelling', 'english-listening', 'english-speaking'];

let family;
beforeEach(async () => {
  family = await newFamily(server);
});

const sitting = (details) => newSitting(server, family.child.id, { subject: 'english', ...details });
const record = (counts, details, point = POINT) =>
  recordEvidence(server.services.db, sitting(details), findingsOn(point, counts));
const standing = async (asOf) => (await standingsOf(server.services.db, family.child.id, [POINT], asOf)).get(POINT);
const daysAgo = (days) => shifted(server.clock.now(), -days * DAY);

test('only what was solved alone counts as right, and a repeated finding counts once', async () => {
  const [lesson, findings] = [sitting({ source: 'lesson' }), findingsOn(POINT, { alone: 2, helped: 1, missed: 1 })];
  await atOnce(3, () => recordEvidence(server.services.db, lesson, findings));
  expect(await standing()).toEqual({ level: 'shaky', right: 2, total: 4, source: 'lesson' });
});

test('recent work moves a point from weak to mastered, and the earlier standing can still be read', async () => {
  await record({ missed: 20 }, { at: daysAgo(7) });
  await record({ alone: 5 }, { source: 'quiz' });
  expect(await standing()).toEqual({ level: 'mastered', right: 5, total: 5, source: 'quiz' });
  expect(await standing(daysAgo(1))).toEqual({ level: 'weak', right: 0, total: 20, source: 'paper' });
});

test('a quiz that syncs late counts at the time it was taken', async () => {
  await record({ alone: 5 });
  await record({ missed: 5 }, { source: 'quiz', at: daysAgo(3) });
  expect((await standing()).level).toBe('mastered');
});

test('a corrected paper replaces its evidence, however many corrections cross', async () => {
  const paper = sitting();
  const correct = (counts) => replaceEvidence(server.services.db, paper, findingsOn(POINT, counts));
  await correct({ alone: 1, missed: 2 });
  await atOnce(5, () => correct({ alone: 3 }));
  expect(await standing()).toMatchObject({ level: 'mastered', right: 3, total: 3 });

  await correct({});
  expect(await standing()).toBeUndefined();
});

test('weak points come weakest first, and Home shows the first in its own subject', async () => {
  await record({ alone: 3, missed: 2 }, {}, POINT);
  await record({ alone: 1, missed: 4 }, {}, SECOND_POINT);
  await record({ alone: 4, missed: 1 }, {}, THIRD_POINT);
  const weak = await weakPoints(server.services, family.child.id);
  const { body: home } = await family.parent.get(`/children/${family.child.id}/home`);

  expect(weak.map(({ point }) => point.id)).toEqual([SECOND_POINT, POINT]);
  expect(home.english.weakestPoint).toMatchObject({ id: SECOND_POINT, right: 1, total: 5, source: 'paper' });
  expect(home.maths.weakestPoint).toBeNull();
});

test('a weakness of long ago is no longer offered', async () => {
  await record({ missed: 5 }, { at: daysAgo(91) });
  expect(await weakPoints(server.services, family.child.id)).toEqual([]);
});
