import { quantitySense } from '@/content/maths/frames';
import { capital, choice, count, listOf, t, trap, unitWord } from '@/content/maths/kit';
import type { Bilingual, Misconception, Recipe } from '@/content/maths/kit';
import type { UnitId } from '@/shared/units';

export const guessesUnit: Misconception = {
  id: 'guesses-unit',
  name: t`不联系实际选单位 | Picks a unit without picturing it`,
  errorType: 'concept',
  ask: t`按你选的单位想象一下。它真的是那样吗？ | Picture it with the unit that you chose. Is it really like that?`,
  habit: t`只看数的大小选单位；要拿熟悉的东西作标准比一比。 | The unit is guessed from the number. It should be checked against something familiar.`,
};

const BENCHMARKS = {
  mm: t`一张公交卡的厚度 | the thickness of a bus card`,
  cm: t`食指的宽度 | the width of a finger`,
  dm: t`一个粉笔盒的高度 | the height of a chalk box`,
  m: t`张开双臂的长度 | the span of your arms`,
  km: t`走十几分钟的路 | a walk of a quarter of an hour`,
  g: t`一粒花生米的质量 | the mass of a peanut`,
  kg: t`两瓶矿泉水的质量 | the mass of two bottles of water`,
  t: t`一辆小汽车的质量 | the mass of a small car`,
} satisfies Partial<Record<UnitId, Bilingual>>;

type FamiliarUnit = keyof typeof BENCHMARKS;

/** `subject` is a measure of something: 课桌的高度 / the height of a desk. */
export type Measured = [subject: Bilingual, value: number, unit: FamiliarUnit];

export const sensibleUnit = (units: FamiliarUnit[], factsFor: (recipe: Recipe) => Measured[]) =>
  quantitySense('sensible-unit', (recipe) => {
    const [subject, value, unit] = recipe.random.pick(factsFor(recipe));
    const recalled = recipe.random.pick(units);
    const benchmark = (named: FamiliarUnit) =>
      t`${count(1, named)}大约是${BENCHMARKS[named]} | ${count(1, named)} is about ${BENCHMARKS[named]}`;
    return {
      scene: t`估一估${subject}。 | Think about ${subject}.`,
      right: count(value, unit),
      wrong: units.map((other) => trap(guessesUnit, count(value, other))),
      steps: [
        {
          ask: t`先找个标准。哪个最接近${count(1, recalled)}？ | First find a benchmark. Which is closest to ${count(1, recalled)}?`,
          answer: choice(capital(BENCHMARKS[recalled]), ...units.map((other) => capital(BENCHMARKS[other]))),
          writes: benchmark(recalled),
          nudge: t`把这几样从小到大排一排。 | Put the options in order, smallest first.`,
          pointer: t`单位从小到大是${listOf(units.map(unitWord))}，和它们对一对。 | From the smallest, the units are ${listOf(units.map(unitWord))}. Match them up.`,
        },
      ],
      pointer: t`拿${BENCHMARKS[unit]}去比，它大约有这样的几份？ | Compare it with ${BENCHMARKS[unit]}. About how many times that is it?`,
      explanation: t`${benchmark(unit)}。${subject}大约有这样的${value}份，是${count(value, unit)}。
        | ${benchmark(unit)}. ${subject} is about ${value} times that: ${count(value, unit)}.`,
    };
  });
