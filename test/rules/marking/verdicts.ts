import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '@/shared/language';
import { markAnswer, showAnswer } from '@/shared/marking';

export const number = (value, more = {}) => ({ kind: 'number', value, ...more });

export const choice = (correct, ...labels) => ({
  kind: 'choice',
  correct,
  options: labels.map((label) => ({ label })),
});

/** `table` lists what a child might give under the verdict it earns, or under the reason where that matters. */
export function describeMarking(title, answer, table) {
  describe(title, () => {
    const rows = Object.entries(table).flatMap(([outcome, texts]) => texts.map((text) => [text, outcome]));

    it.each(rows)('%j is %s', (given, outcome) => {
      const { verdict, reason } = markAnswer(answer, given);
      expect([verdict, reason]).toContain(outcome);
    });

    it.each(LANGUAGES)('passes its own marker as shown in %s', (language) => {
      expect(markAnswer(answer, showAnswer(answer, language)).verdict).toBe('right');
    });
  });
}
