import { describe, expect, it } from 'vitest';
import { mathsPoints } from '@/content/maths/points';
import { rightReply, wrongReply } from '@/dev/answer-key';
import {
  practiceSet,
  prerequisiteOf,
  startLesson,
  startPractice,
  startTeaching,
} from '@/server/tutor/maths/rules/start';
import { LESSON_PARTS } from '@/shared/enums';
import { say } from '@/shared/language';
import { lessonAt, pupil, sayAll, sit } from '@/test/support/tutor/lesson';
import { CRAYONS } from '@/test/support/tutor/problems';

const points = mathsPoints.map(({ id }) => ({ knowledgePointId: id }));
const built = points.find(prerequisiteOf);
const first = points.find((point) => !prerequisiteOf(point));

const lessonOn = (targets, outline?, known?) =>
  sit(startLesson(pupil(known), { title: say('课', 'Lesson'), targets, ...outline }));

/** Gives each problem as it was set, with the part that it was set in. */
async function play(sitting, reply) {
  const set = [];
  while (sitting.state.part !== 'summary') {
    const { posed, task, part } = sitting.state;
    set[posed.length - 1] ??= { ...task.problem, purpose: task.purpose, part };
    await sitting.say(reply(sitting.state));
  }
  return set;
}

describe('a lesson', () => {
  it('goes through its six parts, getting harder, and says no line twice', async () => {
    const lesson = lessonOn([built]);
    const parts = new Set();
    const openings = [];
    while (parts.add(lesson.stage.part) && lesson.stage.awaiting)
      openings.push((await lesson.say(rightReply(lesson.state))).lines[0]);
    expect([...parts]).toEqual(LESSON_PARTS);
    expect(new Set(openings).size).toBe(openings.length);
    expect(lesson.state.difficulty).toBe(3);
    expect(lesson.stage).toMatchObject({ progress: [1, 1, 1, 1, 1], summary: { alone: 4, withHelp: 1 } });
  });

  it('practises five problems at most', async () => {
    const withOneMiss = (state) =>
      state.waitingFor === 'answer' && !state.task.firstMiss ? wrongReply(state) : rightReply(state);
    const set = await play(lessonOn([built]), withOneMiss);
    expect(set.filter(({ part }) => part === 'practise')).toHaveLength(5);
    expect(set.at(-1).isNewType).toBe(true);
  });

  it('takes one detour through the prerequisite after two worked answers running, and comes back', async () => {
    const missAfterWarmUp = (state) => (state.part === 'warmUp' ? rightReply(state) : wrongReply(state));
    const set = await play(lessonOn([built]), missAfterWarmUp);
    expect(set.filter(({ part }) => part === 'explore')).toMatchObject([
      { ...built, purpose: 'story' },
      { ...built, purpose: 'twin' },
      { knowledgePointId: prerequisiteOf(built).knowledgePointId, purpose: 'detour' },
      { ...built, purpose: 'afterDetour' },
    ]);
    expect(set.filter(({ purpose }) => purpose === 'detour')).toHaveLength(1);
  });

  it('takes no detour through a prerequisite whose warm-up already had a twin', async () => {
    const set = await play(lessonOn([built]), wrongReply);
    expect(set.map(({ purpose }) => purpose)).toEqual(['prerequisite', 'twin', 'story', 'twin', 'practice']);
  });

  it('neither announces practice nor urges the quiz when it ends early', async () => {
    const lesson = lessonAt();
    await sayAll(lesson, ...Array(25).fill({ action: 'repeat' }));
    await play(lesson, wrongReply);
    expect(lesson.transcript.join(' ')).not.toContain("we'll practise");
    expect(lesson.transcript.at(-1)).toMatch(/rest/);
  });

  it('keeps every part for a talkative child who solves problems alone', async () => {
    const lesson = lessonOn([built]);
    await sayAll(lesson, ...Array(30).fill({ action: 'repeat' }));
    expect((await play(lesson, rightReply)).at(-1).part).toBe('newType');
  });

  it('keeps to a point that has no prerequisite', async () => {
    const set = await play(lessonOn([first]), wrongReply);
    expect(new Set(set.map(({ knowledgePointId }) => knowledgePointId))).toEqual(new Set([first.knowledgePointId]));
  });

  it('that reviews many points covers them, the weakest first', async () => {
    const targets = points.slice(0, 6);
    const standings = { [targets[3].knowledgePointId]: { level: 'weak', right: 1, total: 5 } };
    const [, ...taught] = await play(lessonOn(targets, {}, { standings }), rightReply);
    expect(taught[0]).toMatchObject(targets[3]);
    expect(new Set(taught.map(({ knowledgePointId }) => knowledgePointId)).size).toBe(6);
  });

  it('warms up on the last mistake, or else a weak point, or else the prerequisite', () => {
    const lastMistake = { knowledgePointId: 'times-as-many', misconceptionId: 'difference-for-times' };
    const tasks = [{ lastMistake, weakPoint: first }, { weakPoint: first }, {}].map(
      (outline) => lessonOn([built], outline).state.task,
    );
    expect(tasks.map(({ purpose }) => purpose)).toEqual(['lastMistake', 'weakPoint', 'prerequisite']);
    expect(tasks[0].problem.traps).toContainEqual(
      expect.objectContaining({ misconceptionId: lastMistake.misconceptionId }),
    );
  });
});

describe('a practice', () => {
  it('has five to eight different problems', () => {
    const sizes = [1, 3, 8].map(
      (count) => new Set(practiceSet(pupil(), points.slice(0, count)).map(({ id }) => id)).size,
    );
    expect(sizes).toEqual([5, 6, 8]);
  });

  it('ends after five consecutive worked answers', async () => {
    expect(await play(sit(startPractice(pupil(), points.slice(0, 8))), wrongReply)).toHaveLength(5);
  });

  it('chooses numbers with which the misconception would show', async () => {
    const target = { knowledgePointId: 'times-as-many', misconceptionId: 'difference-for-times' };
    const set = await play(sit(startPractice(pupil(), [target])), rightReply);
    expect(set.map(({ traps }) => traps.some((trap) => trap.misconceptionId === target.misconceptionId))).toEqual(
      Array(5).fill(true),
    );
  });

  it('on one problem teaches that very problem in steps, and then sets another like it', async () => {
    const teaching = sit(startTeaching(pupil(), CRAYONS));
    expect(teaching.transcript.at(-1)).toContain('What is 4 × 3?');
    expect(await play(teaching, rightReply)).toMatchObject([
      { id: CRAYONS.id },
      { purpose: 'yourTurn', generatorId: CRAYONS.generatorId },
    ]);
  });
});
