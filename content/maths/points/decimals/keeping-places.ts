import { amount, nth, sentences, t } from '@/content/maths/kit';
import type { Bilingual, Counted, StepSketch, Working } from '@/content/maths/kit';
import { roundTo } from '@/content/maths/methods';
import { valueOf } from '@/shared/arithmetic';

/** 保留两位小数 / to 2 decimal places */
export const keeping = (places: number) =>
  places === 0
    ? t`保留整数 | to the nearest whole number`
    : t`保留${nth(['一', '两', '三'], places - 1)}位小数 | to ${places} decimal place(s)`;

export const roundedTo = (sum: string, places: number) => valueOf(sum).round(places).valueOf().toFixed(places);

/** Rounds what `leadUp` has worked out. `found` opens the explanation. */
export function thenRound(
  leadUp: StepSketch[],
  found: Bilingual | undefined,
  value: string,
  places: number,
  counted?: Counted,
): Working {
  const { steps, traps, explanation } = roundTo(value, -places || 0);
  return {
    answer: amount(roundedTo(value, places), counted),
    routes: [],
    traps,
    steps: [
      ...leadUp,
      nth(steps, 0),
      {
        ...nth(steps, 1),
        answer: undefined,
        ask: t`${keeping(places)}，大约是多少？ | What is it, ${keeping(places)}?`,
      },
    ],
    explanation: sentences(found, explanation),
  };
}
