import { meaningOfStep } from '@/content/maths/frames';
import { oblong, plane, shape } from '@/content/maths/geometry';
import {
  amount,
  BOX,
  capital,
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  howMany,
  keyIdea,
  noun,
  PUPIL,
  range,
  ROW,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Noun, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { choosesWrongOperation, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { SINGLE_STEP_ASK } from '@/content/maths/misconceptions/asks';

/** Things packed inside other things. */
interface Nest {
  outer: Noun;
  middle: Noun;
  item: Noun;
}

const NESTS: Nest[] = [
  { outer: noun('个', '书架', 'bookcase'), middle: noun('层', '', 'shelf', 'shelves'), item: drawn('book') },
  { outer: noun('个', '纸箱', 'crate'), middle: BOX, item: noun('支', '彩笔', 'crayon') },
  { outer: noun('个', '体操队', 'team'), middle: ROW, item: PUPIL },
  { outer: noun('块', '菜地', 'plot'), middle: ROW, item: noun('棵', '白菜', 'cabbage') },
];

const every = (holder: Noun) => t`每${holder.measure}${holder} | each ${holder.one}`;

const holds = (holder: Noun, item: Noun) =>
  t`${every(holder)}有${howMany(item)}？ | ${howMany(item)} does ${every(holder)} have?`;

const spreadEvenly = (all: number, item: Noun, holder: Noun) =>
  t`一共有${count(all, item)}，${every(holder)}同样多。 | There are ${count(all, item)} in all, and ${every(holder)} has the same number.`;

/** A block for each outer holder, cut into a strip for each of its rows, shelves or boxes. */
function stacks(outers: number, middles: number, middle: Noun): Figure {
  const across = outers > 4 ? Math.ceil(outers / 2) : outers;
  const strips = range(outers).flatMap((block) =>
    range(middles).map((strip) =>
      shape(oblong(4, 3 / middles, [(block % across) * 5, (strip * 3) / middles - Math.floor(block / across) * 4])),
    ),
  );
  return { ...plane(strips), caption: t`每一条表示一${middle.measure}${middle} | Each strip is a ${middle.one}` };
}

function packing({ random, focus, level }: Recipe) {
  const [outers, middles, each] = random.until(
    (): [number, number, number] => [
      random.int(2, focus === 'two-digit-divisors' ? level(6, 15, 24) : level(3, 5, 8)),
      random.int(2, level(4, 6, 8)),
      focus === 'multiplying' ? random.int(5, 9) : random.int(6, level(12, 24, 36)),
    ],
    ([a, b, c]) =>
      new Set([a, b, c, a * b]).size === 4 && a * b * c < 1000 && (focus !== 'two-digit-divisors' || a * b > 10),
  );
  const nest = random.pick(NESTS);
  const figure = outers <= 8 ? stacks(outers, middles, nest.middle) : undefined;
  const layout = t`有${count(outers, nest.outer)}，${every(nest.outer)}有${count(middles, nest.middle)}。 | There are ${count(outers, nest.outer)}, each with ${count(middles, nest.middle)}.`;
  const allMiddles: StepSketch = {
    ask: t`一共有${howMany(nest.middle)}？ | ${howMany(nest.middle)} are there in all?`,
    answer: amount(outers * middles, nest.middle),
    sum: `${middles} × ${outers}`,
    nudge: t`哪两个条件放在一起，能求出它？ | Which facts go together to tell you that?`,
    pointer: t`求${outers}个${middles}是多少。 | Find ${outers} lots of ${middles}.`,
  };
  return { ...nest, outers, middles, each, all: outers * middles * each, figure, layout, allMiddles };
}

function findTotal(recipe: Recipe): Sketch {
  const { middle, item, outers, middles, each, all, figure, layout, allMiddles } = packing(recipe);
  return {
    prompt: sentences(
      layout,
      t`${every(middle)}有${count(each, item)}，一共有${howMany(item)}？ | ${every(middle)} has ${count(each, item)}. ${howMany(item)} are there in all?`,
    ),
    figure,
    answer: amount(all, item),
    routes: [`${middles} × ${outers} × ${each}`, `${each} × ${middles} × ${outers}`],
    traps: [trap(stopsAfterOneStep, middles * each), trap(choosesWrongOperation, (outers + middles) * each)],
    steps: [
      allMiddles,
      {
        ask: t`那么一共有${howMany(item)}？ | So ${howMany(item)} are there?`,
        sum: `${outers * middles} × ${each}`,
        nudge: t`还有哪个条件没有用？ | Which fact have you not used yet?`,
        pointer: t`有${outers * middles}个${each}。 | There are ${outers * middles} lots of ${each}.`,
      },
    ],
    explanation: t`先求共有${count(outers * middles, middle)}，再算${outers * middles} × ${each} = ${all}。也可以算${each} × ${middles} × ${outers}。
      | There are ${count(outers * middles, middle)}, and ${outers * middles} × ${each} = ${all}. Another way is ${each} × ${middles} × ${outers}.`,
  };
}

function findEach(recipe: Recipe): Sketch {
  const { outer, middle, item, outers, middles, each, all, figure, layout } = packing(recipe);
  return {
    prompt: sentences(layout, spreadEvenly(all, item, middle), holds(middle, item)),
    figure,
    answer: amount(each, item),
    routes: [`${all} ÷ ${outers} ÷ ${middles}`, `${all} ÷ (${outers} × ${middles})`],
    traps: [
      trap(stopsAfterOneStep, all / outers),
      trap(stopsAfterOneStep, all / middles),
      trap(choosesWrongOperation, (all / outers) * middles),
    ],
    steps: [
      {
        ask: sentences(t`先分大的。 | Start with the big groups.`, holds(outer, item)),
        answer: amount(all / outers, item),
        sum: `${all} ÷ ${outers}`,
        nudge: t`总数先被分成了几大份？ | Into how many big shares is the total split first?`,
        pointer: t`把${all}平均分成${outers}份。 | Share ${all} into ${outers} equal parts.`,
      },
      {
        ask: holds(middle, item),
        sum: `${all / outers} ÷ ${middles}`,
        nudge: t`现在要分的，是总数还是其中一大份？ | Are you now sharing the whole total, or a big share of it?`,
        pointer: t`把${all / outers}再平均分成${middles}份。 | Share ${all / outers} into ${middles} equal parts.`,
      },
    ],
    explanation: t`连着分两次：${all} ÷ ${outers} ÷ ${middles} = ${each}。也可以先求共有${count(outers * middles, middle)}，再一次分完。
      | Share twice: ${all} ÷ ${outers} ÷ ${middles} = ${each}. Or find that there are ${count(outers * middles, middle)}, and share just once.`,
  };
}

const dailyPractice = story('daily-practice', (recipe) => {
  const { outers: days, middles: pages, each, all } = packing(recipe);
  const [child, character, daily] = [recipe.random.pick(CHILDREN), noun('个', '字', 'character'), pages * each];
  const multiplies = recipe.focus === 'multiplying';
  const [first, last] = multiplies ? [`${each} × ${pages}`, `× ${days}`] : [`${all} ÷ ${days}`, `÷ ${pages}`];
  const question = multiplies
    ? t`${days}天一共写多少个字？ | How many characters is that in ${days} days?`
    : t`平均每页写多少个字？ | How many characters is that to a page?`;
  const result = multiplies ? all : each;
  return {
    prompt: sentences(
      t`${child}练毛笔字，每天写${pages}页。 | ${child} practises brush writing, ${pages} pages a day.`,
      multiplies
        ? t`每页写${each}个字。 | Each page has ${each} characters.`
        : t`${days}天一共写了${all}个字。 | In ${days} days ${child.he} writes ${all} characters.`,
      question,
    ),
    answer: amount(result, character),
    routes: [`${first} ${last}`, multiplies ? `${pages} × ${days} × ${each}` : `${all} ÷ (${pages} × ${days})`],
    traps: [trap(stopsAfterOneStep, daily)],
    steps: [
      {
        ask: t`要求每天写多少个字，怎样列式？ | Which calculation gives the characters written each day?`,
        answer: multiplies
          ? choice(first, `${each} × ${days}`, `${pages} × ${days}`)
          : choice(first, `${all} ÷ ${pages}`, `${pages} × ${days}`),
        writes: t`每天：${first} | Each day: ${first}`,
        nudge: t`每个数说的是天数、页数，还是字数？ | Does each number count days, pages or characters?`,
        pointer: multiplies
          ? t`一天写几页？每页几个字？ | How many pages in a day, and how many characters on each?`
          : t`${all}个字是几天写完的？ | How many days did the ${all} characters take?`,
      },
      {
        ask: question,
        sum: `${first} ${last}`,
        nudge: t`算出每天的字数以后，是要合起来，还是再分？ | Once you have a day's characters, do you build up or share again?`,
        pointer: t`每天写${daily}个字，再用上剩下的条件。 | A day has ${daily} characters. Now use the fact that is left.`,
        simpler: { ask: t`${first}是多少？ | What is ${first}?`, answer: daily },
      },
    ],
    explanation: t`每天写${first} = ${daily}个字，再算${daily} ${last} = ${result}。 | Each day has ${first} = ${daily} characters, and ${daily} ${last} = ${result}.`,
  };
});

const firstStep = meaningOfStep('first-step', (recipe) => {
  const { outer, middle, item, outers, middles, each, all, figure, layout } = packing(recipe);
  const multiplies = recipe.focus === 'multiplying';
  const [way, other] = twoOf(recipe.random, [
    {
      sum: `${middles} × ${outers}`,
      value: middles * outers,
      means: t`一共有${howMany(middle)} | The ${middle} in all`,
    },
    {
      sum: multiplies ? `${each} × ${middles}` : `${all} ÷ ${outers}`,
      value: each * middles,
      means: t`${every(outer)}有${howMany(item)} | The ${item} for ${every(outer)}`,
    },
  ]);
  const final = multiplies
    ? t`一共有${howMany(item)} | The ${item} in all`
    : t`${every(middle)}有${howMany(item)} | The ${item} for ${every(middle)}`;
  return {
    scene: sentences(
      layout,
      multiplies
        ? t`${every(middle)}有${count(each, item)}。 | ${every(middle)} has ${count(each, item)}.`
        : spreadEvenly(all, item, middle),
    ),
    figure,
    subject: way.sum,
    right: way.means,
    wrong: [other.means, trap(stopsAfterOneStep, final, SINGLE_STEP_ASK)],
    steps: [
      {
        ask: t`${way.sum}得到的数，数的是什么？ | What does the result of ${way.sum} count?`,
        answer: whether(
          way.value === middles * outers,
          t`${middle.measure}数 | ${capital(middle)}`,
          t`${item}的数量 | ${capital(item)}`,
        ),
        nudge: t`回到题里，找找这两个数各表示什么。 | Find both numbers in the story. What does each tell you?`,
        pointer: t`先看算式里第一个数的单位。 | Look at what the first number counts.`,
      },
    ],
    pointer: t`它算的是全部，还是其中的一份？ | Does it cover everything, or just a share?`,
    explanation: t`${way.sum} = ${way.value}，求的是“${way.means}”。先求“${other.means}”也是一条路。
      | ${way.means}: ${way.sum} = ${way.value}. The other way through starts with ${other.sum}.`,
  };
});

export const multiplyingOrDividingTwice: MathsPoint = {
  id: 'multiplying-or-dividing-twice',
  name: t`连乘、连除问题 | Multiplying or dividing twice`,
  grade: 3,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['two-step-problems'],
  focuses: ['multiplying', 'dividing', 'two-digit-divisors'],
  keyTerms: ['连乘', '连除', '平均每层', '每个书架', 'each shelf'],
  bigIdea: t`大份里套着小份时，先用两个有联系的条件求出中间的量，再算一步。 | When groups sit inside groups, use two facts that belong together to find a middle amount, then go on from it.`,
  commonQuestions: [
    faq(
      t`应该先算什么？ | What should I find first?`,
      '先算, 先求, first',
      t`找两个有联系的条件，能说清算出的是什么，就可以先算它。 | Pick facts that belong together. If you can say what their result means, you can start there.`,
    ),
    faq(
      t`和同学的方法不一样，可以吗？ | Can my way be different from a friend's?`,
      '不一样, 别的方法, different, another way',
      t`可以。这类题常有两条路，正好用另一条来检查。 | Yes. These problems often have more than a single route, and the other makes a good check.`,
    ),
  ],
  explainBack: {
    ask: t`你的第一步求出了什么？ | What did your first step find?`,
    keyIdeas: [
      keyIdea(
        t`先求一大份有多少，或者一共有几小份。 | First I found how much is in each big group, or how many small groups there are.`,
        '先求, 先算, 每, 一共, first, each, in all',
        t`第一步的得数，单位是什么？ | What does your first result count?`,
      ),
    ],
    weakReason: t`按数出现的顺序算，不用管意思。 | I use the numbers as they come, whatever they mean.`,
  },
  generators: [
    skill('groups-in-groups', (recipe) => (recipe.focus === 'multiplying' ? findTotal(recipe) : findEach(recipe))),
    dailyPractice,
    firstStep,
  ],
};
