import {
  ANIMALS,
  BELONGINGS,
  choice,
  count,
  drawn,
  FOODS,
  lit,
  newType,
  oneOf,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { AnswerSketch, Drawn, Figure, Noun, Random, Recipe, StepSketch } from '@/content/maths/kit';
import { miscounts } from './misconceptions';
import { pile } from './pictures';

export const EVERYDAY_THINGS = [...ANIMALS, ...FOODS, ...BELONGINGS];

/** Three neighbouring numerals to tap, for a child who has not yet met the keypad. */
export function tapNumber(random: Random, right: number, most: number, least = 1) {
  const first = random.int(Math.max(least, right - 2), Math.min(right, most - 2));
  return oneOf([first, first + 1, first + 2], right);
}

export const nearMisses = (right: number) => [trap(miscounts, right + 1), right > 1 && trap(miscounts, right - 1)];

export const countStep = (things: Noun, all: number, answer: AnswerSketch, ...parts: string[]): StepSketch => ({
  ask: t`有几${things.measure}${things}？ | How many ${things}?`,
  answer,
  writes: count(all, things),
  traps: nearMisses(all),
  nudge: t`伸出手指，边点边数。 | Touch them as you count.`,
  pointer: lit(t`你最后数到了几？ | Which number did you say last?`, ...parts),
});

export const pictureOption = (things: Drawn, all: number) => ({
  label: count(all, things),
  figure: pile(things.thing, all),
});

/** The smallest and largest number that a lesson is about. */
type Reach = (recipe: Recipe) => readonly [least: number, most: number];

export const oneMoreComes = (reach: Reach) =>
  story('one-more-comes', (recipe) => {
    const [{ random }, [least, most]] = [recipe, reach(recipe)];
    const [animal, all] = [random.pick(ANIMALS), random.int(Math.max(2, least), most)];
    const figure: Figure = {
      kind: 'things',
      groups: [
        { thing: animal.thing, count: all - 1 },
        { thing: animal.thing, count: 1 },
      ],
    };
    return {
      prompt: t`${animal}在玩，又来了1只。现在有几只？ | Another ${animal.one} comes to play. How many are there now?`,
      figure,
      answer: tapNumber(random, all, most),
      traps: [trap(miscounts, all - 1, t`新来的那只数了吗？ | Did you count the newcomer?`)],
      steps: [
        {
          ...countStep(animal, all - 1, tapNumber(random, all - 1, most), 'group:0'),
          ask: t`原来有几只？ | How many were there at first?`,
          lights: ['group:0'],
        },
        {
          ask: t`又来1只，是几只？ | 1 more comes. How many now?`,
          writes: t`${all - 1}添上1是${all} | ${all - 1} and 1 more is ${all}`,
          nudge: t`不用从头数，接着数。 | No need to start again. Count on.`,
          pointer: lit(t`${all - 1}的后面是几？ | What comes after ${all - 1}?`, 'group:1'),
        },
      ],
      explanation: t`${all - 1}只再添1只，就是${all}只。 | ${all - 1} and 1 more makes ${all}.`,
    };
  });

export const matchNumeral = (reach: Reach) =>
  skill('match-numeral', (recipe) => {
    const [{ random }, [least, most]] = [recipe, reach(recipe)];
    const [things, all, dot] = [random.pick(EVERYDAY_THINGS), random.int(least, most), drawn('circle')];
    const others = [all - 1, all + 1, all - 2, all + 2].filter((n) => n > 0 && n <= most).slice(0, 2);
    return {
      prompt: t`图里的${things}，用哪个数表示？ | Which number goes with this picture?`,
      figure: pile(things.thing, all),
      answer: tapNumber(random, all, most),
      traps: nearMisses(all),
      steps: [
        {
          ask: t`哪组圆片和${things}同样多？ | Which circles match the picture?`,
          answer: choice(pictureOption(dot, all), ...others.map((n) => trap(miscounts, pictureOption(dot, n)))),
          writes: t`圆片和${things}同样多 | A circle for each ${things.one}`,
          nudge: t`每${things.measure}${things}，都配上圆片。 | Give each ${things.one} its own circle.`,
          pointer: lit(t`先数这里，再数圆片。 | Count here, then count the circles.`, 'group:0'),
        },
        {
          ask: t`它们都用哪个数表示？ | Which number goes with both?`,
          figure: {
            kind: 'things',
            stacked: true,
            groups: [
              { thing: things.thing, count: all },
              { thing: 'circle', count: all },
            ],
          },
          writes: t`都用${all}表示 | Both are ${all}`,
          nudge: t`东西不同，数量一样吗？ | They look different. Are there as many of each?`,
          pointer: lit(t`数圆片，找最后说的那个数。 | Count the circles. Find the last number you say.`, 'group:1'),
        },
      ],
      explanation: t`${count(all, things)}，${count(all, dot)}，都用${all}表示。 | ${count(all, things)}, ${count(all, dot)}: we write ${all} for both.`,
    };
  });

export const colourAsMany = (reach: Reach) =>
  newType('handsOn', 'colour-as-many', (recipe) => {
    const [{ random }, [least, most]] = [recipe, reach(recipe)];
    const [things, all] = [random.pick(EVERYDAY_THINGS), random.int(least, most)];
    const squares: Figure = {
      kind: 'fraction',
      shapes: [{ shape: 'grid', parts: most > 5 ? 12 : 6, rows: most > 5 ? 3 : 2, shaded: 0 }],
      reports: 'count',
      spoken: t`可以涂色的格子 | Squares to colour`,
    };
    return {
      prompt: t`有几${things.measure}${things}，就涂几格。要涂几格？ | Colour a square for each ${things.one}. How many squares is that?`,
      figure: pile(things.thing, all),
      answer: all,
      traps: nearMisses(all),
      steps: [
        {
          ask: t`点一点格子，涂得和${things}同样多。 | Tap a square for each ${things.one}.`,
          figure: { kind: 'row', figures: [squares, pile(things.thing, all)] },
          handsOn: true,
          writes: t`${count(all, things)}，涂${all}格 | ${count(all, things)}, ${all} square(s)`,
          nudge: t`边数${things}，边涂格子。 | Colour as you count.`,
          pointer: lit(t`先数数这里有几${things.measure}。 | First count how many are here.`, 'figure:1'),
        },
      ],
      explanation: t`有${count(all, things)}，就涂${all}格。 | For ${count(all, things)}, we colour ${all} square(s).`,
    };
  });
