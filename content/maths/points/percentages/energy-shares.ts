import { lit, nth, oneOf, sentences, t, trap, type Bilingual, type Figure, type Working } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { partOverPart } from '@/content/maths/misconceptions';
import { percentStep } from './rates';

const VERDICTS = [t`偏低 | Too low`, t`合适 | In range`, t`偏高 | Too high`];
export const FAT = { least: 20, most: 30, perGram: 9 };

export const FAT_ADVICE = t`建议脂肪提供的能量占${FAT.least}%到${FAT.most}%。 | Fat should give ${FAT.least}% to ${FAT.most}% of the energy.`;

type Share = { name: Bilingual; rate: number };

const energyTable = (shares: Share[], all: number): Figure => ({
  kind: 'table',
  headings: 'both',
  rows: [['', t`能量/千卡 | Energy, kcal`], ...shares.map(({ name, rate }) => [name, (all * rate) / 100])],
});

/** From a table of energies to the share that one row makes. */
export function shareOfEnergy(shares: Share[], all: number, row: number): Working {
  const { name, rate } = nth(shares, row);
  const [sum, part] = [shares.map((share) => (all * share.rate) / 100).join(' + '), (all * rate) / 100];
  return {
    figure: energyTable(shares, all),
    ...solvedBy([`${part} ÷ (${sum})`], undefined, 'percent'),
    traps: [
      trap(
        partOverPart,
        `${+((rate * 100) / (100 - rate)).toFixed(1)}%`,
        t`你用的总能量里，算上${name}的了吗？ | Does the total that you used include ${name}?`,
      ),
    ],
    steps: [
      {
        ask: t`总能量是多少千卡？ | How many kcal is the total energy?`,
        ...giving(sum),
        nudge: t`要求占比，先要知道单位“1”。 | To find a share, you first need the whole.`,
        pointer: lit(t`每一行都要算进去。 | Every row counts.`, 'column:1'),
      },
      percentStep(t`${name}的能量占百分之几？ | What percentage of the energy is from ${name}?`, part, all),
    ],
    explanation: t`总能量是${all}千卡，${name}占${part} ÷ ${all} = ${rate}%。
      | The total is ${all} kcal, and ${name} gives ${part} ÷ ${all} = ${rate}%.`,
  };
}

export function judged(working: Working, rate: number, { least, most }: { least: number; most: number }): Working {
  const verdict = nth(VERDICTS, Number(rate >= least) + Number(rate > most));
  return {
    figure: working.figure,
    answer: oneOf(VERDICTS, verdict),
    steps: [
      ...working.steps,
      {
        ask: t`和建议的范围比，怎么样？ | How does that compare with the advice?`,
        nudge: t`范围有两头，两头都要比。 | A range has a bottom and a top. Check both.`,
        pointer: t`把${rate}%和${least}%、${most}%排一排。 | Put ${rate}% in order with ${least}% and ${most}%.`,
      },
    ],
    explanation: sentences(
      working.explanation,
      t`建议是${least}%到${most}%，所以${verdict}。 | The advice is ${least}% to ${most}%. ${verdict}.`,
    ),
  };
}
