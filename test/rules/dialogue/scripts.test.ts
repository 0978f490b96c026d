import { describe, expect, test } from 'vitest';
import { scenarios } from '@/content/dialogue';
import { wordsAbove } from '@/content/dialogue/levels';
import { pictureSvg } from '@/content/english';
import { summarise } from '@/server/tutor/dialogue/scene';
import { currentBeat } from '@/server/tutor/dialogue/state';
import { modelAnswers, played } from '@/test/support/tutor/dialogue';

describe.each(scenarios)('$id', ({ id, title, grades, picture, beats }) => {
  const closing = beats.at(-1)?.reaction?.en;

  test("has a picture, and keeps to its lowest grade's words", async () => {
    const texts = beats.flatMap(({ line, answer, reaction, reactionToNo }) => [line, answer, reaction, reactionToNo]);
    expect(wordsAbove(grades[0], texts.map((text) => text?.en).join(' '), title.en).join()).toBe('');
    expect(await pictureSvg(picture)).toContain('<svg');
  });

  test('a pupil who says the model answers reaches three goals in 12 turns, and is never corrected', () => {
    const { state, text } = played(id, ...modelAnswers(id));
    expect(state.lines.slice(1).filter((line) => line.advice || /~/.test(line.text.en))).toEqual([]);
    const kinds = beats.map((_, turn) => played(id, ...modelAnswers(id).slice(0, turn + 1)).state.lastKind);
    expect(kinds).toEqual(Array(12).fill('answer'));
    expect([state.turns, state.ahead.length, state.reached.length, text.en]).toEqual([12, 0, 3, closing]);
  });

  test('a pupil who needs help with every line still reaches the goals and the goodbye', () => {
    const turns: string[] = [];
    while (turns.length < 12) {
      const { state } = played(id, ...turns);
      turns.push(state.isSecondTry || turns.length > 7 ? currentBeat(state).answer.en : "I don't know");
    }
    const { state, text } = played(id, ...turns);
    expect([state.reached.length, text.en]).toEqual([3, closing]);
  });

  test('nonsense, Chinese and talk of other things reach no goal, and end in time', () => {
    for (const words of ['asdf qwer', '我想想', 'The moon is far away.']) {
      const { state, text } = played(id, ...Array(12).fill(words));
      expect([words, state.ahead, state.reached]).toEqual([words, [], []]);
      expect(text.en).toContain(closing);
      expect(summarise(state, 'en').toPractise).not.toEqual([]);
    }
  });
});
