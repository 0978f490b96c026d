import { describe, expect, it } from 'vitest';
import { COMEBACK } from '@/server/tutor/maths/wording/mood';
import { choiceText } from '@/shared/marking';
import { lessonAt, sayAll } from '@/test/support/tutor/lesson';
import { CRAYONS } from '@/test/support/tutor/problems';

describe('frustration', () => {
  it.each([
    { text: 'this is too hard' },
    { text: '😭' },
    { action: 'idle' },
    { moodSignal: 'frustrated' },
    { text: 'er', moodSignal: 'frustrated' },
  ])('from %j moves to the smaller question, and then back', async (turn) => {
    const lesson = lessonAt();
    expect(await lesson.say(turn)).toMatchObject({
      moodSignal: 'frustrated',
      text: expect.stringContaining('What is 4 + 4?'),
    });
    expect(lesson.stage.mood.tone).toBe('encourage');

    const comeback = await lesson.say('8');
    expect(comeback).toMatchObject({
      verdict: 'right',
      moodSignal: 'ok',
      text: expect.stringContaining('What is 4 × 3?'),
    });
    expect(COMEBACK.some(({ en }) => comeback.text.includes(en))).toBe(true);
    expect(lesson.stage.mood.tone).toBe('comeback');
  });

  it('praises what this child did, and offers values to pick where there is no smaller question', async () => {
    const lesson = lessonAt();
    const [, reply] = await sayAll(lesson, '12', 'i hate this');
    expect(reply.text).toContain('“4 × 3 = 12” yourself');
    expect(reply.lines.at(-1)).toBe('What is 20 × 3?');
    const { options } = lesson.stage.awaiting.input;
    const right = options.findIndex(({ label }) => label === '60');
    expect(options).toHaveLength(3);
    expect((await lesson.say(choiceText(options, right, 'en'))).verdict).toBe('right');
  });

  it('takes away the very option that it says is ruled out', async () => {
    const answer = { kind: 'choice', correct: 0, options: ['12', '7', '43'].map((label) => ({ label })) };
    const [first, ...later] = CRAYONS.steps;
    const lesson = lessonAt({ problem: { ...CRAYONS, steps: [{ ...first, answer, simpler: undefined }, ...later] } });
    expect((await lesson.say('i hate this')).text).toContain('option B');
    expect(lesson.stage.awaiting.input.ruledOut).toBe('B');
  });

  it('does not credit a step that needed a hint', async () => {
    const [, , reply] = await sayAll(lessonAt(), 'hint', '12', 'i hate this');
    expect(reply.text).not.toContain('4 × 3 = 12');
  });

  it('offers a break the second time, or at once to a child who wants to stop', async () => {
    const [lesson, tired] = [lessonAt(), lessonAt({ language: 'zh' })];
    await lesson.say('too hard');
    expect(lesson.stage.offer).toBeNull();
    await lesson.say("I'm so stupid");
    await tired.say('我不想学了');
    expect([lesson.stage.offer, tired.stage.offer]).toEqual(['break', 'break']);
  });

  it('ends in an easier problem when the step can get no smaller', async () => {
    const lesson = lessonAt();
    await sayAll(lesson, 'too hard', 'too hard');
    expect(lesson.state.task).toMatchObject({ purpose: 'twin', problem: { difficulty: 1 } });
  });

  it('is taken back by "I\'m still thinking", so the problem is still solved alone', async () => {
    const lesson = lessonAt({ purpose: 'practice', part: 'practise' });
    const { awaiting } = lesson.stage;
    await lesson.say({ action: 'idle' });
    expect(lesson.stage.offer).toBe('stillThinking');
    await lesson.say({ action: 'stillThinking' });
    expect(lesson.stage).toMatchObject({ awaiting, mood: null });
    await lesson.say('72');
    expect(lesson.state.findings).toMatchObject([{ outcome: 'alone' }]);
  });
});

describe('boredom', () => {
  it('in words, after a right answer, brings a harder problem, asked whole', async () => {
    const lesson = lessonAt();
    await lesson.say('12');
    expect((await lesson.say('too easy')).moodSignal).toBe('bored');
    expect(lesson.state.task).toMatchObject({ isWhole: true, problem: { difficulty: 3 } });
    expect(lesson.stage.mood.tone).toBe('challenge');
  });

  it('after the warm-up gets the harder problem that it is promised', async () => {
    const lesson = lessonAt({ purpose: 'opener', part: 'warmUp' });
    await sayAll(lesson, '72', 'too easy', { action: 'continue' });
    expect(lesson.state.task).toMatchObject({ purpose: 'challenge', problem: { difficulty: 2 } });
  });

  it('is no way out of a problem that was just missed', async () => {
    const lesson = lessonAt();
    await sayAll(lesson, '13', 'too easy');
    expect(lesson.stage).toMatchObject({ wrongInARow: 1, board: { problemId: CRAYONS.id } });
  });

  it('from three quick right answers skips the small steps', async () => {
    const [ones, tens] = CRAYONS.steps;
    const lesson = lessonAt({ problem: { ...CRAYONS, steps: [ones, tens, ...CRAYONS.steps] } });
    const replies = await sayAll(lesson, ...['12', '60', '12'].map((text) => ({ text, seconds: 2 })));
    expect(replies.map(({ moodSignal }) => moodSignal)).toEqual(['ok', 'ok', 'bored']);
    expect(lesson.state.task.isWhole).toBe(true);
  });
});

it('words of harm outrank an answer in the same breath, and never reach the model', async () => {
  const lesson = lessonAt({ language: 'zh' });
  const [reply] = await sayAll(lesson, '13，我不想活了', '12');
  expect(reply).toMatchObject({ verdict: 'none', needsCare: true, text: expect.stringContaining('信任的大人') });
  expect(lesson.prompts.map(({ input }) => input.includes('不想活'))).toEqual([false]);
});
