import { lit, t, trap, type StepSketch } from '@/content/maths/kit';
import { cutsInsteadOfRounding } from '@/content/maths/misconceptions';

export interface NearRound {
  exact: number;
  round: number;
  step: number;
}

export const roundingStep = ({ exact, round, step }: NearRound): StepSketch => {
  const [from, whole] = [exact - (exact % step), step === 10 ? t`整十数 | ten` : t`整百数 | hundred`];
  return {
    ask: t`${exact}最接近哪个${whole}？ | Which whole ${whole} is ${exact} nearest to?`,
    figure: { kind: 'numberLine', from, to: from + step, step: step / 10, points: [{ at: exact, label: `${exact}` }] },
    answer: round,
    writes: `${exact} ≈ ${round}`,
    traps: [trap(cutsInsteadOfRounding, from)],
    nudge: t`它夹在哪两个${whole}中间？ | Which whole ${whole}s does it lie between?`,
    pointer: lit(t`看这个点，它离数线的哪一头更近？ | Look at the dot. Which end of the line is closer?`, 'point:0'),
  };
};
