import { allFor, amount, faq, inPlace, onlyFor, pairWhere, skill, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { countStep, EVERYDAY_THINGS, nearMisses } from './first-numbers';
import { bundleAsOne, comparesWrongPlace, flipsSign, miscounts, stepsWrongWay, swapsPlaces } from './misconceptions';
import { twinDigits } from './number-names';
import { hopAlong, houseNumbers, missingCard, shortRun } from './number-order';
import { compareTwo } from './ordering';
import { pile } from './pictures';
import { buildIt, bundleUp, BY_PLACES, readBeads, readBlocks, stockTaking } from './place-value';

const teen = ({ random, focus, level }: Recipe) =>
  focus === 'twenty' && random.chance(0.35) ? 20 : random.int(level(11, 12, 14), level(15, 19, 19));

const ringTen = skill('ring-ten', (recipe) => {
  const [all, things] = [teen(recipe), recipe.random.pick(EVERYDAY_THINGS)];
  return {
    prompt: t`先数出10${things.measure}，再接着数。一共几${things.measure}${things}？ | Count out 10, then count on. How many ${things} are there?`,
    figure: pile(things.thing, all),
    answer: amount(all, things),
    traps: [...nearMisses(all), trap(bundleAsOne, all - 9)],
    steps: [
      {
        ...countStep(things, all - 10, all - 10),
        ask: t`圈好10${things.measure}了。圈外还有几${things.measure}？ | Here is a ring of 10. How many are outside it?`,
        figure: pile(things.thing, all, 10),
        writes: t`圈里10，圈外${all - 10} | 10 inside and ${all - 10} outside`,
      },
      {
        ask: t`一共几${things.measure}？ | How many in all?`,
        writes: t`10和${all - 10}合起来是${all} | 10 and ${all - 10} make ${all}`,
        nudge: t`圈里的不用再数。 | No need to count the ring again.`,
        pointer: t`从10接着数圈外的。 | Count on from 10.`,
      },
    ],
    explanation: t`10${things.measure}是1个十，还有${all - 10}个一，合起来是${all}。 | The first 10 make 1 ten. With ${inPlace(all - 10, 0)}, that makes ${all}.`,
  };
});

const teenPair = ({ random }: Recipe) => pairWhere(random, [9, 19], [10, 19], (a, b) => a !== b);

const COMPOSING = ['ten-as-unit', 'tens-and-ones', 'twenty'];

export const numbersTo20: MathsPoint = {
  id: 'numbers-to-20',
  name: t`11～20的认识 | Numbers 11 to 20`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['numbers-6-to-10'],
  focuses: ['ten-as-unit', 'tens-and-ones', 'order', 'twenty'],
  keyTerms: ['1个十和', '2个十是', '1 ten and'],
  bigIdea: t`10个一是1个十。1个十和几个一，合起来就是十几。 | Ten ones make a ten. A ten and some ones make a teen number.`,
  commonQuestions: [
    faq(
      t`为什么要捆起来？ | Why do we make a bundle?`,
      '捆, 圈起来, bundle, ring',
      t`看到一捆，就知道是十，不用一根一根地数了。 | A bundle is always ten, so we need not count it again.`,
    ),
    faq(
      t`十位在哪一边？ | Which side is the tens place?`,
      '十位, 个位, tens place, ones place',
      t`从右边起，先是个位，再是十位。 | The ones are on the right, and the tens are just to their left.`,
    ),
  ],
  explainBack: BY_PLACES,
  misconceptions: [miscounts, bundleAsOne, swapsPlaces, stepsWrongWay, flipsSign, comparesWrongPlace],
  generators: [
    onlyFor(['ten-as-unit'], ringTen),
    onlyFor(['ten-as-unit'], bundleUp(1)),
    onlyFor(['tens-and-ones', 'twenty'], readBlocks(teen)),
    onlyFor(COMPOSING, stockTaking(teen)),
    onlyFor(['tens-and-ones', 'order', 'twenty'], buildIt(teen)),
    ...allFor(
      ['order'],
      missingCard((recipe) => shortRun(recipe, recipe.random.int(13, 19))),
      compareTwo(teenPair),
      houseNumbers(19),
      hopAlong(() => [10, 19]),
    ),
    onlyFor(['twenty'], readBeads(teen)),
    onlyFor(['twenty'], twinDigits(2, 1)),
  ],
};
