import { expect, test, vi } from 'vitest';
import { WAITING_LESSON } from '@/dev/demo/activities';
import { tendDemoFamily } from '@/dev/demo/family';
import { childProfiles } from '@/drizzle/schema/children';
import { findAccount } from '@/server/account/queries';
import { DAY } from '@/server/time';
import { newParent } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';

const server = serverForTests();

test('the demo family appears whole or not at all, and keeps up with the calendar', async () => {
  const { services } = server;
  server.clock.set('2027-03-03T15:00');
  const parent = await newParent(server);
  const tend = async (signal?) =>
    tendDemoFamily(services, await findAccount(services.db, parent.identifier), { signal, language: 'en' });
  const read = async (path) => (await parent.get(path).expect(200)).body;

  const stopping = new AbortController();
  const interrupted = tend(stopping.signal);
  await vi.waitUntil(() => services.db.$count(childProfiles), 30_000);
  stopping.abort();
  await expect(interrupted).rejects.toThrow('aborted');
  expect(await read('/children')).toEqual([]);

  await Promise.all([tend(), tend()]);
  expect(await services.db.$count(childProfiles)).toBe(2);
  const mia = `/children/${(await read('/children'))[0].id}`;
  await expect.poll(() => read(`${mia}/papers`), { timeout: 120_000 }).toMatchObject([{ status: 'done' }]);
  const { mastered, hardMoments, work } = await read(`${mia}/dashboard`);
  expect(mastered).toContainEqual(expect.objectContaining({ before: expect.objectContaining({ level: 'weak' }) }));
  expect(hardMoments).toContainEqual(expect.objectContaining({ recovered: true }));
  expect(work).toContainEqual(expect.objectContaining({ subject: 'english' }));

  server.clock.advance(7 * DAY);
  await tend();
  const { days } = await read(`${mia}/dashboard`);
  expect(days.map(({ minutes }) => minutes > 0)).toEqual([true, true, true, false, false, false, false]);
  expect((await read(`${mia}/home`)).maths.next.lesson.id).toBe(WAITING_LESSON);
}, 300_000);
