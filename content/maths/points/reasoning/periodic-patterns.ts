import { explainMethod } from '@/content/maths/frames';
import {
  choice,
  faq,
  keyIdea,
  lit,
  onlyFor,
  quotientOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { dropsRemainder, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { swapsQuotientAndRemainder } from '@/content/maths/points/dividing/misconceptions';
import { numbered } from '@/shared/figures/common';
import { colourMotifs, motifOption, patternOf, pickTheGroup, SHAPE_MOTIFS, wrongRepeat } from './patterns';
import type { Motif } from './patterns';

const formOf = ({ random, level }: Recipe) =>
  random.pick(level(['012', '001', '01'], ['012', '0012', '0112'], ['0112', '00122', '01122']));

function strip(recipe: Recipe, motifs: Motif[]) {
  const pattern = patternOf(recipe.random, motifs, formOf(recipe));
  const size = pattern.group.length;
  const place =
    recipe.focus === 'finding'
      ? size * 2 + recipe.random.int(2, size + 1)
      : recipe.random.int(size * 4, Math.min(60, size * 10 - 1));
  const figure: Figure = { kind: 'queue', items: [...pattern.items(size * 2), '…'] };
  const divideStep: StepSketch = {
    ask: t`${place}个能排几组？算${place} ÷ ${size}，有余数也要写。 | How many groups do ${place} make? Work out ${place} ÷ ${size}, with any remainder.`,
    answer: quotientOf(place, size),
    sum: `${place} ÷ ${size}`,
    nudge: t`${place}里最多有几个${size}？ | How many whole ${size}s fit into ${place}?`,
    pointer: t`想${size}的口诀，再看剩几个。 | Use the ${size} times table, then see what is left.`,
  };
  return { ...pattern, size, place, figure, divideStep, full: Math.floor(place / size), left: place % size };
}

function whichIsThere(recipe: Recipe, motifs: Motif[], scene: Bilingual): Sketch {
  const { at, groupStep, size, place, figure, divideStep, full, left } = strip(recipe, motifs);
  const [right, ask, counts] = [
    at(place - 1),
    t`第${place}个是什么？ | What is number ${place}?`,
    recipe.focus === 'finding',
  ];
  return {
    prompt: sentences(scene, ask),
    figure,
    answer: choice(
      motifOption(right),
      !counts &&
        trap(
          swapsQuotientAndRemainder,
          motifOption(at(full - 1)),
          t`商是组数。哪个数告诉你它排在一组里的第几？ | The quotient counts groups. Which number gives the place inside a group?`,
        ),
      ...motifs.map(motifOption),
    ),
    steps: [
      groupStep,
      !counts && divideStep,
      counts
        ? {
            ask,
            nudge: t`图里已经画到第几个？ | How many are drawn already?`,
            pointer: t`从第${size * 2 + 1}个起，又是新的一组。 | A new group starts at number ${size * 2 + 1}.`,
          }
        : {
            ask,
            nudge: t`它是所在那一组的第几个？ | Where does it come in its own group?`,
            pointer: lit(
              left
                ? t`整组排完，又从头排了${left}个。 | After the full groups, a new group gets as far as ${left}.`
                : t`没有余数，它正好排完一组。 | With no remainder, it just finishes a group.`,
              ...numbered('item', size),
            ),
          },
    ],
    explanation: t`每${size}个一组，${place}个是${full}组${left ? `多${left}个` : ''}。第${place}个和每组第${left || size}个一样，是${right.name}。 | In groups of ${size}, ${place} makes ${full} groups${left ? ` and ${left} more` : ''}. It matches number ${left || size} of the group: the ${right.name}.`,
  };
}

function howManyOfAKind(recipe: Recipe, motifs: Motif[], scene: Bilingual): Sketch {
  const { at, group, groupStep, size, place, figure, divideStep, full, left } = strip(recipe, motifs);
  const kind = recipe.random.pick(group);
  const among = (length: number) => range(length).filter((index) => at(index) === kind).length;
  const [each, extra, ask] = [
    among(size),
    among(left),
    t`前${place}个里，有多少个${kind.name}？ | How many ${kind.name}s are among the first ${place}?`,
  ];
  const sum = `${each} × ${full}${extra ? ` + ${extra}` : ''}`;
  return {
    prompt: sentences(scene, ask),
    figure,
    answer: among(place),
    routes: [sum],
    traps: [
      trap(
        dropsRemainder,
        each * full,
        t`最后不满一组的那几个，你看过了吗？ | Did you look at those after the last full group?`,
      ),
      trap(stopsAfterOneStep, full),
    ],
    steps: [
      groupStep,
      divideStep,
      {
        ask,
        sum,
        nudge: t`每组里有几个${kind.name}？ | How many ${kind.name}s are in each group?`,
        pointer: lit(
          left
            ? t`先算${full}个整组里的，再看下一组的前${left}个。 | Count those in ${full} full groups, then look at the next ${left}.`
            : t`正好是${full}个整组。 | There are exactly ${full} full groups.`,
          ...numbered('item', left || size),
        ),
        simpler: {
          ask: t`第一组里有几个${kind.name}？ | How many ${kind.name}s are in the first group?`,
          answer: each,
        },
      },
    ],
    explanation: t`每组有${each}个${kind.name}，共${full}组${left ? `，余下的里面有${extra}个` : ''}：${sum} = ${among(place)}。 | There are ${full} groups with ${each} in each${left ? `, and ${extra} among the rest` : ''}: ${sum} = ${among(place)}.`,
  };
}

const question = ({ focus }: Recipe) => (focus === 'how-many' ? howManyOfAKind : whichIsThere);

const inShapes = (recipe: Recipe) =>
  question(recipe)(recipe, SHAPE_MOTIFS, t`照这样一直排下去。 | The pattern goes on in the same way.`);

const sportsDay = story('sports-day', (recipe) =>
  question(recipe)(
    recipe,
    colourMotifs('balloon'),
    t`开运动会了，跑道边的气球按图里的顺序挂着。 | For sports day, balloons hang along the track in the order shown.`,
  ),
);

const whySame = explainMethod('why-same', (recipe) => {
  const { groupStep, size, place, figure } = strip(recipe, SHAPE_MOTIFS);
  const early = ((place - 1) % size) + 1;
  return {
    scene: t`不用画出来，就知道第${place}个和第${early}个一样。 | Without drawing it, we know that number ${place} matches number ${early}.`,
    figure,
    right: t`它们正好相隔整数个组 | They are a whole number of groups apart`,
    wrong: [
      t`只要隔得够远，就会一样 | Any that are far enough apart will match`,
      trap(wrongRepeat, t`每${size + 1}个是一组，一直重复 | The pattern repeats in groups of ${size + 1}`),
    ],
    steps: [
      groupStep,
      {
        ask: t`从第${early}个到第${place}个，要往后走几个？ | How many steps is it from number ${early} to number ${place}?`,
        answer: place - early,
        sum: `${place} - ${early}`,
        nudge: t`两个序号相差多少？ | How far apart are the numbers?`,
        pointer: t`用${place}减${early}。 | Take ${early} from ${place}.`,
      },
    ],
    pointer: t`${place - early}除以${size}，有余数吗？ | Does ${place - early} divide exactly by ${size}?`,
    explanation: t`它们相差${place - early}，正好是${(place - early) / size}组，所以在组里的位置相同。 | They are ${place - early} apart, exactly ${(place - early) / size} groups, so they have the same place in a group.`,
  };
});

export const periodicPatterns: MathsPoint = {
  id: 'periodic-patterns',
  name: t`简单的周期 | Patterns that go round`,
  grade: 3,
  theme: 'quantityRelationships',
  competencies: ['reasoning', 'modelAwareness'],
  prerequisites: ['repeating-patterns', 'meaning-of-remainder'],
  focuses: ['finding', 'which', 'how-many'],
  keyTerms: ['周期', '照这样排', '的顺序排列', '是什么颜色', 'repeating pattern'],
  bigIdea: t`先找几个一组，再用除法：商是整组数，余数告诉我们下一组排到了第几个。 | Find the size of the group, then divide. The quotient counts full groups, and the remainder tells how far the next has got.`,
  commonQuestions: [
    faq(
      t`没有余数怎么办？ | What if there is no remainder?`,
      '没有余数, 除尽, no remainder, exact',
      t`说明正好排完整组，它就是一组里的最后一个。 | Then a group has just been finished, so it is the last of the group.`,
    ),
    faq(
      t`除数是颜色的种数吗？ | Do I divide by the number of colours?`,
      '除数, 除以几, 种数, divide by, colours',
      t`不一定。除数是一组的个数，同一种可能出现好几次。 | Not always. Divide by the size of the group, where a colour may come more than once.`,
    ),
  ],
  explainBack: {
    ask: t`没有全画出来，你是怎么知道的？ | How did you know without drawing them all?`,
    keyIdeas: [
      keyIdea(
        t`每组都一样，只要看有几个整组、还多几个。 | The groups are alike, so I count full groups and see what is left.`,
        '组, 余数, 重复, group, remainder, repeat',
        t`你把它们几个几个地分开了？ | How did you split them up?`,
      ),
    ],
    weakReason: t`看序号的个位是几。 | I look at the last digit of its number.`,
  },
  misconceptions: [wrongRepeat, swapsQuotientAndRemainder],
  generators: [
    skill('in-shapes', inShapes),
    sportsDay,
    onlyFor(['finding'], pickTheGroup(formOf)),
    onlyFor(['which', 'how-many'], whySame),
  ],
};
