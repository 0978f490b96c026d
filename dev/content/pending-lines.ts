import type { Answer } from '@/shared/answer';
import { describeFigure, type Figure } from '@/shared/figures';
import type { Problem, Trap } from '@/shared/item';
import { inLanguage, type Language } from '@/shared/language';

/** Something said or shown while an answer is pending. */
export interface Line {
  /** Its place in the problem, which is the same whatever the numbers. */
  slot: string;
  language: Language;
  reply: string;
  pending: Answer[];
  /** What the child can already see. */
  seen: string[];
}

const trapQuestions = (traps: Trap[], language: Language) =>
  Object.fromEntries(traps.map(({ misconceptionId, ask }) => [`The question of ${misconceptionId}`, ask[language]]));

export function pendingLines(problem: Problem, language: Language): Line[] {
  const { prompt, figure, answer, traps, steps, routes } = problem;
  const described = (shown?: Figure) => (shown ? describeFigure(shown, language) : '');
  const seen = [prompt[language]];
  const said = (pending: Answer[], slots: Record<string, string | undefined>): Line[] =>
    Object.entries(slots).flatMap(([slot, reply]) =>
      reply ? { slot, language, reply, pending, seen: [...seen] } : [],
    );
  /** An answer may be there to be read off a figure, but not one that is to be calculated, nor the name of a shape. */
  const shown = (slot: string, drawing?: Figure) => {
    const isUnseen = answer.kind === 'number' && routes && !seen.join().includes(answer.value);
    const description = described(drawing);
    const isAboutShapes = answer.kind === 'choice' && drawing?.kind === 'plane';
    const lines = said(isUnseen || isAboutShapes ? [answer] : [], { [slot]: description });
    seen.push(description);
    return lines;
  };

  const lines = [...shown('The figure', figure), ...said([answer], trapQuestions(traps, language))];
  for (const [index, step] of steps.entries()) {
    const isLast = index === steps.length - 1;
    const name = isLast ? 'the last step' : `step ${index + 1}`;
    const pending = isLast ? [step.answer] : [step.answer, answer];
    // A question may well name its own options: "Too high, or too low?"
    const unnamed = pending.filter(({ kind }) => kind !== 'choice' && kind !== 'comparison');
    lines.push(
      ...shown(`The figure of ${name}`, step.figure),
      ...said(unnamed, { [`The question of ${name}`]: step.ask[language] }),
    );
    seen.push(step.ask[language]);
    lines.push(
      ...said(pending, {
        [`The nudge of ${name}`]: step.hints[0][language],
        [`The pointer of ${name}`]: step.hints[1][language],
        [`The simpler question of ${name}`]: step.simpler?.ask[language],
        ...trapQuestions(step.traps ?? [], language),
      }),
    );
    seen.push(inLanguage(step.writes, language));
  }
  return lines;
}
