import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { evidence } from '@/drizzle/schema/evidence';
import { speakingScores } from '@/drizzle/schema/english';
import { stepsOf } from '@/shared/english';
import { showAnswer } from '@/shared/marking';
import { outcome } from '@/test/support/client';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { readAloud } from '@/test/support/speech';

const server = serverForTests();

async function firstUnit() {
  const { parent, child } = await newFamily(server);
  const units = `/children/${child.id}/units`;
  const path = `${units}/english-pep-3a-u1`;
  const read = async () => (await parent.get(path).expect(200)).body;
  return {
    parent,
    child,
    units,
    path,
    read,
    material: (await read()).material,
    report: (section, stepId, tries: string[] = [], round = 0) =>
      parent.post(`${path}/steps`, { section, round, stepId, tries }),
    outcomes: async () =>
      (await server.services.db.select().from(evidence).where(eq(evidence.childId, child.id)).orderBy(evidence.id)).map(
        (row) => row.outcome,
      ),
    scores: () => server.services.db.select().from(speakingScores).where(eq(speakingScores.childId, child.id)),
    say(itemId, text) {
      server.clock.advance(5000);
      return readAloud(server, { parent, child }, itemId, text);
    },
  };
}

describe('an English unit', () => {
  it('has a lesson’s locks, and is in progress once opened', async () => {
    const { parent, child, units, path } = await firstUnit();
    expect(outcome(await parent.get(`${units}/english-pep-3a-u2`))).toBe('403 lessonLocked');
    expect(outcome(await parent.get(`${units}/english-winter-3-u1`))).toBe('403 subscriptionNeeded');
    await parent.post(`${path}/opening`).expect(204);
    const { body: map } = await parent.get(`/children/${child.id}/courses/english-pep-3a`);
    expect(map.units[0].lessons[0].status).toBe('inProgress');
  });

  it('keeps every card of many sent at once, and takes none as evidence', async () => {
    const { material, report, read, outcomes } = await firstUnit();
    await Promise.all(material.words.map(({ key }) => report('cards', key).expect(200)));
    expect(Object.keys((await read()).progress.cards.outcomes)).toHaveLength(material.words.length);
    expect(await outcomes()).toEqual([]);
  });

  it('marks the tries itself, counts a step once a round, and keeps a miss in the Mistake Book', async () => {
    const { parent, child, material, report, read, outcomes } = await firstUnit();
    const [first, second] = material.listening;
    const letters = ({ answer }) => [...'ABC'].filter((_, index) => index !== answer.correct);
    const right = ({ answer }) => showAnswer(answer, 'en');
    await report('listening', first.id, [...letters(first).slice(1), right(first)]);
    await report('listening', second.id, letters(second));
    await report('listening', second.id, [right(second)]);
    expect(await outcomes()).toEqual(['helped', 'missed']);
    const { body: book } = await parent.get(`/children/${child.id}/mistakes?subject=english`);
    expect(book.entries.map(({ item }) => item)).toEqual([second]);

    await report('listening', second.id, [right(second)], 1);
    expect(await outcomes()).toEqual(['helped', 'missed', 'alone']);
    expect((await read()).progress.listening).toEqual({ round: 1, outcomes: { [second.id]: 'alone' } });
  });

  it('checks other spellings in each round, and refuses a step that is not the section’s', async () => {
    const { material, report } = await firstUnit();
    const asked = [0, 1].flatMap((round) => stepsOf(material, 'spelling', round)).map(({ id }) => id);
    expect(new Set(asked).size).toBe(material.spelling.length);
    expect(outcome(await report('listening', asked[0]))).toBe('404 notFound');
  });
});

describe('a speaking line', () => {
  it('stores each score, and takes the last as evidence', async () => {
    const { material, say, scores, report, outcomes } = await firstUnit();
    const [{ id, heard }] = material.speaking;
    expect((await say(id, 'Hi')).body.score).toBeLessThan(60);
    const { body } = await say(id, heard);
    expect(body.score).toBeGreaterThan(90);
    expect(body.words).toEqual(heard.split(' ').map((text) => ({ text, mark: 'right' })));
    await report('speaking', id);
    expect(await scores()).toHaveLength(2);
    expect(await outcomes()).toEqual(['alone']);
  });

  it('earns no score from silence or from typing', async () => {
    const { material, say, scores, report, outcomes } = await firstUnit();
    const [{ id, heard }] = material.speaking;
    expect((await say(id, '')).body).toEqual({ transcript: '', confidence: null, score: null });
    expect((await report('speaking', id, [heard])).body.outcomes).toEqual({ [id]: 'alone' });
    expect([...(await scores()), ...(await outcomes())]).toEqual([]);
  });
});

it('serves clips and pictures without a token, and no other file', async () => {
  await server.guest.get('/speech/audio?text=book').expect(200).expect('Content-Type', 'audio/mpeg');
  await server.guest.get('/pictures/red-apple').expect(200).expect('Content-Type', /svg/);
  await server.guest.get('/speech/audio?text=../index.ts').expect(404);
  await server.guest.get('/pictures/constructor').expect(404);
});
