import { missingInformation } from '@/content/maths/frames';
import {
  amount,
  ANIMALS,
  count,
  faq,
  FOODS,
  keyIdea,
  lit,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Drawn, MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import {
  choosingStep,
  equation,
  factOf,
  finalStep,
  mistaken,
  mixesWholeAndPart,
  resultOf,
  SIGNS,
  written,
} from './sums';
import type { Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  const most = { either: 9, 'enough-information': 10 }[focus ?? ''] ?? 7;
  const operator = focus === 'add' ? '+' : random.pick(SIGNS);
  return factOf(random, random.int(level(5, 6, most - 1), most), focus === 'subtract' ? '-' : operator);
}

function underBrace(asked: Sum, counted: Drawn): Working {
  const [a, operator, b] = asked;
  const [{ thing }, adds] = [counted, operator === '+'];
  const [whole, part] = [t`两部分一共有几 | Both parts together`, t`其中一部分有几 | Just a part`];
  const mark = adds ? 'brace' : 'group:1';
  return {
    figure: adds
      ? {
          kind: 'things',
          groups: [
            { thing, count: a },
            { thing, count: b },
          ],
          brace: '?',
        }
      : {
          kind: 'things',
          groups: [
            { thing, count: b },
            { thing, count: a - b, covered: true },
          ],
          brace: `${a}`,
        },
    answer: amount(resultOf(asked), counted),
    routes: [written(asked)],
    traps: [trap(adds ? choosesWrongOperation : mixesWholeAndPart, resultOf(mistaken(asked)))],
    steps: [
      {
        ask: t`问号问的是什么？ | What does the question mark ask for?`,
        answer: whether(adds, whole, part),
        nudge: t`大括号表示合起来。 | The long bracket gathers everything up.`,
        pointer: lit(t`看看问号在哪里。 | See where the question mark is.`, mark),
      },
      choosingStep(
        asked,
        t`要合起来，还是要去掉？ | Must we put together, or take away?`,
        lit(t`总数已经知道了吗？ | Do we know the whole already?`, 'brace'),
      ),
      finalStep(asked),
    ],
    explanation: adds
      ? t`求一共有几，把两部分合起来：${equation(asked)}。 | To find the whole, put the parts together: ${equation(asked)}.`
      : t`求一部分，从总数里去掉另一部分：${equation(asked)}。 | To find a part, take the other from the whole: ${equation(asked)}.`,
  };
}

const readPicture = skill('read-the-picture', (recipe) => {
  const food = recipe.random.pick(FOODS);
  return {
    ...underBrace(sum(recipe), food),
    prompt: t`看图，问号表示几${food.measure}${food}？ | Look. How many ${food} does the question mark stand for?`,
  };
});

const hideAndSeek = story('hide-and-seek', (recipe) => {
  const [asked, animal] = [sum(recipe), recipe.random.pick(ANIMALS)];
  const [a, operator, b] = asked;
  const prompt =
    operator === '+'
      ? t`河边有${count(a, animal)}，树下有${b}只。一共有几只？
        | There {is/are} ${count(a, animal)} by the river and ${b} under a tree. How many in all?`
      : t`${count(a, animal)}捉迷藏，找到了${b}只。还藏着几只？
        | ${count(a, animal)} hide, and ${b} {is/are} found. How many are still hiding?`;
  return { ...underBrace(asked, animal), prompt };
});

const whatElse = missingInformation('what-else', (recipe) => {
  const [asked, [food, other]] = [sum(recipe), twoOf(recipe.random, FOODS)];
  const [a, operator, b] = asked;
  const [adds, { measure, thing }] = [operator === '+', food];
  const [seen, needed] = adds ? [a, b] : [b, a];
  return {
    scene: t`一些${food}在外面，一些被盖住了。 | Some ${food} are showing, and some are covered.`,
    subject: adds ? t`一共有几${measure} | how many there are in all` : t`盖住了几${measure} | how many are covered`,
    figure: {
      kind: 'things',
      groups: [
        { thing, count: seen },
        { thing, count: adds ? b : a - b, covered: true },
      ],
    },
    right: adds
      ? t`盖住了${count(b, food)} | ${count(b, food)} {is/are} covered`
      : t`一共有${count(a, food)} | There are ${count(a, food)} in all`,
    wrong: [
      t`家里还有${count(needed, other)} | There {is/are} ${count(needed, other)} at home`,
      t`外面有${count(seen, food)} | ${count(seen, food)} {is/are} showing`,
    ],
    steps: [
      {
        ask: t`从图里能数出几${measure}？ | How many can you count in the picture?`,
        answer: seen,
        writes: t`已经知道：外面${seen}${measure} | Known: ${seen} showing`,
        nudge: t`盖住的数不到。 | You cannot count what is covered.`,
        pointer: lit(t`数一数这一堆。 | Count this pile.`, 'group:0'),
      },
    ],
    pointer: t`哪句话说的是${food}，又是图里看不出的？ | Which is about the ${food}, and is not in the picture already?`,
    explanation: t`要有两个有关的数，才能算：${equation(asked)}。
      | It takes two numbers that belong to the story: ${equation(asked)}.`,
  };
});

export const pictureProblems: MathsPoint = {
  id: 'picture-problems',
  name: t`用加减法解决问题 | Picture problems`,
  grade: 1,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['facts-6-7'],
  focuses: ['add', 'subtract', 'either', 'enough-information'],
  keyTerms: ['看图列式', '看图写算式', '大括号', 'picture problem'],
  bigIdea: t`先找问号。求一共有几用加法，求其中一部分用减法。
    | Find the question mark first. Add to find the whole, and subtract to find a part.`,
  commonQuestions: [
    faq(
      t`大括号是什么意思？ | What does the long bracket mean?`,
      '括号, bracket, brace',
      t`它把两部分合在一起，旁边写的是总数。 | It gathers both parts, and its label is the whole.`,
    ),
    faq(
      t`盖住的看不见，怎么办？ | What if I cannot see those that are covered?`,
      '盖住, 看不见, covered, hidden',
      t`从总数里去掉看得见的，就是盖住的。 | Take those you can see from the whole. The rest are covered.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道该加还是该减？ | How did you know whether to add or subtract?`,
    keyIdeas: [
      keyIdea(
        t`求一共就加，求一部分就减。 | I add for the whole, and subtract for a part.`,
        '一共, 部分, 问号, 合起来, 去掉, whole, part, question mark, together, take',
        t`问号在哪里？ | Where is the question mark?`,
      ),
    ],
    weakReason: t`看到两个数就加。 | When I see two numbers, I add.`,
  },
  generators: [readPicture, hideAndSeek, whatElse],
};
