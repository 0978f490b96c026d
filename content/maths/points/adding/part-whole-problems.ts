import { findError, severalMethods } from '@/content/maths/frames';
import {
  amount,
  count,
  drawn,
  faq,
  FOODS,
  howMany,
  intWhere,
  keyIdea,
  onlyFor,
  pairWhere,
  PERSON,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Noun, Recipe, Sketch, Working } from '@/content/maths/kit';
import { partsAndWhole } from '@/content/maths/methods';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import type { Tint } from '@/shared/figures';
import { choosingStep, equation, finalStep, mistaken, resultOf, written, type Sum } from './sums';

const parts = ({ random, level }: Recipe) =>
  pairWhere(random, [level(8, 6, 4), 9], [3, 9], (a, b) => a + b > 10 && a !== b);

function sum(recipe: Recipe): Sum {
  const [a, b] = parts(recipe);
  return recipe.focus === 'part' ? [a + b, '-', a] : [a, '+', b];
}

function solving(
  asked: Sum,
  counted: Noun,
  [firstName, secondName]: [Bilingual, Bilingual],
  slip = choosesWrongOperation,
): Working {
  const [a, operator, b] = asked;
  const model =
    operator === '+'
      ? partsAndWhole([firstName, a], [secondName, b], 'whole')
      : partsAndWhole([firstName, b], [secondName, a - b], 'part');
  return {
    figure: model.figure,
    answer: amount(resultOf(asked), counted),
    routes: [written(asked)],
    traps: [trap(slip, resultOf(mistaken(asked)))],
    steps: [choosingStep(asked, model.nudge, model.pointer, slip), finalStep(asked)],
    explanation: sentences(model.because, t`${equation(asked)}。 | ${equation(asked)}.`),
  };
}

const subtractsToFindTheStart: Misconception = {
  id: 'subtracts-to-find-the-start',
  name: t`见“拿走”就减 | Subtracts whenever something is taken`,
  errorType: 'misread',
  ask: t`原来的，应该比剩下的多还是少？ | Were there more or fewer at first than are left now?`,
  habit: t`求原来有多少时，看到“拿走”“还剩”就用了减法。
    | Asked how many there were at first, the child subtracts because the story says some were taken.`,
};

function inTheBasket(recipe: Recipe): Sketch {
  const [asked, food] = [sum(recipe), recipe.random.pick(FOODS)];
  const [[a, , b], { measure }] = [asked, food];
  if (recipe.focus === 'start-unknown') {
    return {
      ...solving(asked, food, [t`拿走 | Taken`, t`还剩 | Left`], subtractsToFindTheStart),
      prompt: t`拿走${count(a, food)}，还剩${b}${measure}。原来有多少${measure}？
        | ${count(a, food)} are taken, and ${b} are left. How many were there at first?`,
    };
  }
  const question =
    recipe.focus === 'part'
      ? t`篮子里有${howMany(food)}？ | ${howMany(food)} are in the basket?`
      : t`一共有${howMany(food)}？ | ${howMany(food)} are there in all?`;
  return {
    ...solving(asked, food, [t`外面 | Outside`, t`里面 | Inside`]),
    prompt: sentences(
      t`${food}有的在篮子里，有的在外面。 | Some ${food} are in a basket, and some are outside.`,
      question,
    ),
  };
}

const atSchool = story('at-school', (recipe) => {
  const asked = sum(recipe);
  const [a, , b] = asked;
  if (recipe.focus === 'start-unknown') {
    return {
      ...solving(asked, drawn('ball'), [t`借走 | Lent`, t`还有 | Left`], subtractsToFindTheStart),
      prompt: t`体育课借走了${a}个球，筐里还有${b}个。原来有多少个球？
        | ${a} balls are lent for PE, and ${b} are still in the basket. How many were there at first?`,
    };
  }
  const prompt =
    recipe.focus === 'part'
      ? t`${a}人踢球，进了2个球。男生有${b}人，女生有几人？
        | ${a} children play football and score 2 goals. ${b} of them are boys. How many are girls?`
      : t`合唱队有${a}名男生，${b}名女生。一共有多少人？ | The choir has ${a} boys and ${b} girls. How many children is that?`;
  return { ...solving(asked, PERSON, [t`男生 | Boys`, t`女生 | Girls`]), prompt };
});

const twoWays = severalMethods('count-it-two-ways', (recipe) => {
  const [top, bottom] = recipe.random.until(
    () => parts(recipe),
    ([a, b]) => a > b,
  );
  const all = top + bottom;
  const red = intWhere(recipe.random, all - 10, 10, (size) => size !== top && size !== bottom);
  const tints = recipe.random.shuffle(range(all).map((at): Tint => (at < red ? 'red' : 'blue')));
  return {
    scene: t`上排有${top}个气球，下排有${bottom}个。也可以按颜色来数。
      | There are ${top} balloons in the top row and ${bottom} below. You could count by colour too.`,
    subject: t`气球的总数 | the number of balloons`,
    figure: { kind: 'queue', perRow: top, items: tints.map((tint) => ({ thing: 'balloon', tint })) },
    right: `${red} + ${all - red}`,
    wrong: [top, bottom, red].filter((other) => red + other !== all).map((other) => `${red} + ${other}`),
    steps: [
      {
        ask: t`红气球有${red}个。蓝气球有几个？ | ${red} {is/are} red. How many are blue?`,
        answer: all - red,
        writes: t`红${red}个，蓝${all - red}个 | Red ${red}, blue ${all - red}`,
        nudge: t`不管在哪里，只看颜色。 | Never mind where they are. Look only at the colour.`,
        pointer: t`一行一行地找，数过的不再数。 | Go row by row, counting each just once.`,
      },
    ],
    pointer: t`每个气球都要数到，又不能重复。 | Every balloon must be counted, and none twice.`,
    explanation: t`分法不同，总数一样：${top} + ${bottom} = ${all}，${red} + ${all - red} = ${all}。
      | Different groups give the same total: ${top} + ${bottom} = ${all}, and ${red} + ${all - red} = ${all}.`,
  };
});

export const partWholeProblems: MathsPoint = {
  id: 'part-whole-problems',
  name: t`20以内的解决问题 | Parts and wholes within 20`,
  grade: 1,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['picture-problems', 'adding-across-ten'],
  focuses: ['total', 'start-unknown', 'part'],
  keyTerms: ['原来有多少', '原来有几', 'how many at first'],
  bigIdea: t`先分清哪个是总数，哪些是部分。“原来有多少”求的也是总数。
    | First tell the whole from its parts. “How many at first” asks for the whole too.`,
  commonQuestions: [
    faq(
      t`有“拿走”，为什么还用加法？ | Why add when some were taken?`,
      '拿走, 借走, 还用加, taken, why add',
      t`求原来的，要把拿走的放回去，和剩下的合起来。 | To find what there was at first, put those taken back with those left.`,
    ),
    faq(
      t`每个数都要用吗？ | Must I use every number?`,
      '都要用, 多余, every number',
      t`不一定。和问题没关系的数，不用管它。 | No. Leave out any number that has nothing to do with the question.`,
    ),
  ],
  explainBack: {
    ask: t`你为什么这样列式？ | Why did you choose that calculation?`,
    keyIdeas: [
      keyIdea(
        t`求总数就合起来，求一部分就从总数里去掉。 | For the whole I put the parts together, and for a part I take from the whole.`,
        '总数, 合起来, 部分, 去掉, 放回, 一共, whole, together, part, put back, take',
        t`要求的是全部，还是其中的一些？ | Were you finding all of them, or some of them?`,
      ),
    ],
    weakReason: t`看到“还剩”就减。 | When I see “left”, I subtract.`,
  },
  misconceptions: [subtractsToFindTheStart],
  generators: [
    skill('in-the-basket', inTheBasket),
    atSchool,
    onlyFor(['total'], twoWays),
    onlyFor(['start-unknown', 'part'], findError('check-a-friend', inTheBasket)),
  ],
};
