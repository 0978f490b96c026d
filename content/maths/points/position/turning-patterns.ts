import { dot, plane, pts, shape, turned } from '@/content/maths/geometry';
import { amount, CHILDREN, lit, range, skill, t, trap } from '@/content/maths/kit';
import type { Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';

const PETALS = [pts`0,0 3,0 2.2,1.1`, pts`0,0 2,-0.5 3,0 2,0.5`, pts`0,0 3,0 3,1 2,1`];

const rosette = (petal: Point[], petals: number, drawnPetals = petals) =>
  plane(
    range(drawnPetals).map((index) =>
      shape(turned(petal, 90 - (index * 360) / petals), { tint: index === 0 ? 'red' : 'blue', name: `petal${index}` }),
    ),
    dot([0, 0], '', { name: 'centre' }),
  );

export const patternAngle = skill('pattern-angle', ({ random, level }) => {
  const petals = random.pick(level([3, 4, 6], [4, 5, 6], [5, 8, 9]));
  return {
    prompt: t`这个图案是红色图形绕中心一次次旋转得到的。每次至少转多少度？ | This pattern is made by turning the red shape about the centre again and again. What is the smallest turn each time?`,
    figure: rosette(random.pick(PETALS), petals),
    answer: amount(360 / petals, 'degree'),
    steps: [
      {
        ask: t`转几次，它正好回到原来的位置？ | How many turns bring it back to where it began?`,
        answer: petals,
        writes: t`${petals}次转满一圈 | ${petals} turns go all the way round`,
        nudge: t`每转一次，就到下一片的位置。 | Each turn takes it to the next shape.`,
        pointer: lit(
          t`从这片出发绕一圈，回来的那次也要数。 | Go round from here, counting the turn that brings you back.`,
          'petal0',
        ),
      },
      {
        ask: t`每次转多少度？ | How many degrees is each turn?`,
        sum: `360 ÷ ${petals}`,
        nudge: t`转满一圈是多少度？ | How many degrees are in a full turn?`,
        pointer: lit(t`中心的周角被平均分了。 | The full turn at the centre is shared equally.`, 'centre'),
      },
    ],
    explanation: t`${petals}次正好转满一圈，每次是360 ÷ ${petals} = ${360 / petals}（度）。 | ${petals} turns make a full circle, so each is 360 ÷ ${petals} = ${360 / petals} degrees.`,
  };
});

export const classBadge: Writer = ({ random, level }) => {
  const [child, petals, petal] = [
    random.pick(CHILDREN),
    random.pick(level([6, 5], [5, 6, 8], [8, 9, 10])),
    random.pick(PETALS),
  ];
  return {
    prompt: t`${child}设计班徽，每绕中心转${360 / petals}°画一片花瓣，已经画了2片。画满一圈还要几片？ | ${child} is designing a class badge, with a petal every ${360 / petals}° round the centre. So far, 2 petals are drawn. How many more complete it?`,
    figure: rosette(petal, petals, 2),
    answer: petals - 2,
    routes: [`360 ÷ ${360 / petals} - 2`],
    traps: [trap(stopsAfterOneStep, petals)],
    steps: [
      {
        ask: t`画满一圈，一共有几片？ | How many petals go all the way round?`,
        answer: petals,
        sum: `360 ÷ ${360 / petals}`,
        nudge: t`绕中心一圈是多少度？ | How many degrees go round the centre?`,
        pointer: lit(
          t`一个周角里有几个${360 / petals}°？ | How many turns of ${360 / petals}° fit round this point?`,
          'centre',
        ),
      },
      {
        ask: t`还要画几片？ | How many are still to draw?`,
        sum: `${petals} - 2`,
        nudge: t`有些已经画好了。 | Some are there already.`,
        pointer: lit(t`去掉这些。 | Take these away.`, 'petal0', 'petal1'),
      },
    ],
    solvedFigure: rosette(petal, petals),
    explanation: t`一圈有360 ÷ ${360 / petals} = ${petals}（片），还要画${petals - 2}片。 | A full turn holds 360 ÷ ${360 / petals} = ${petals} petals, so ${petals - 2} more are needed.`,
  };
};
