import { missingInformation, poseProblem } from '@/content/maths/frames';
import {
  allFor,
  ANIMALS,
  calc,
  CHILDREN,
  count,
  faq,
  FOODS,
  keyIdea,
  lit,
  noun,
  oneOf,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Counted, Drawn, Figure, MathsPoint, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { eitherSign, giving, solvedBy } from '@/content/maths/methods';
import { choosesWrongOperation, stopsAfterOneStep } from '@/content/maths/misconceptions';

type Link = StepSketch & { sum: string };

/** The first question's answer is used in the second. */
function linked(
  scene: Bilingual,
  figure: Figure,
  counted: Counted,
  [first, second]: [Link, Link],
  route: string,
): Sketch {
  return {
    prompt: sentences(
      scene,
      t`先想：${first.ask}再答：${second.ask} | Think first: ${first.ask} Then answer: ${second.ask}`,
    ),
    figure,
    ...solvedBy([route], counted),
    traps: [trap(stopsAfterOneStep, calc(first.sum))],
    steps: [{ ...first, ...giving(first.sum, counted) }, second],
    explanation: t`先算${first.sum} = ${calc(first.sum)}。用上这个得数，再算${second.sum} = ${calc(second.sum)}。
      | First ${first.sum} = ${calc(first.sum)}. Then use that answer: ${second.sum} = ${calc(second.sum)}.`,
  };
}

function plates({ random, level }: Recipe) {
  const [groups, each, food] = [random.int(3, level(4, 5, 6)), random.int(3, level(5, 7, 9)), random.pick(FOODS)];
  const counting: Link = {
    ask: t`一共有几${food.measure}？ | How many are there in all?`,
    ...giving(`${each} × ${groups}`),
    nudge: t`每盘一样多。是几个几？ | The plates match. How many lots of how many?`,
    pointer: lit(t`数数有几盘，再想口诀。 | Count the plates, then use your tables.`, 'group:0'),
  };
  return {
    food,
    counting,
    all: groups * each,
    eaten: random.int(2, 8),
    figure: { kind: 'groups', groups, each, thing: food.thing } satisfies Figure,
    scene: t`有${groups}盘${food}，每盘${each}${food.measure}。 | There are ${groups} plates of ${each} ${food}.`,
  };
}

const thenTakeAway = skill('then-take-away', (recipe) => {
  const { food, counting, all, eaten, figure, scene } = plates(recipe);
  return linked(
    scene,
    figure,
    food,
    [
      counting,
      {
        ask: t`吃掉${eaten}${food.measure}，还剩几${food.measure}？ | If ${eaten} are eaten, how many are left?`,
        sum: `${all} - ${eaten}`,
        nudge: t`是从哪个数里吃掉的？ | From which number are they taken?`,
        pointer: t`用上刚才算出的${all}。 | Use the ${all} that you just found.`,
      },
    ],
    `${counting.sum} - ${eaten}`,
  );
});

const thenShare = story('then-share', ({ random, level }) => {
  const [friends, each, kept] = [random.int(2, level(3, 4, 5)), random.int(2, 5), random.int(2, 5)];
  const [child, food, rest] = [random.pick(CHILDREN), random.pick(FOODS), friends * each];
  return linked(
    t`${child}有${count(rest + kept, food)}，送给奶奶${kept}${food.measure}。 | ${child} has ${count(rest + kept, food)} and gives Grandma ${kept}.`,
    { kind: 'things', groups: [{ thing: food.thing, count: rest + kept, crossed: kept }] },
    food,
    [
      {
        ask: t`还剩几${food.measure}？ | How many are left?`,
        sum: `${rest + kept} - ${kept}`,
        nudge: t`送走一些，是多了还是少了？ | After giving some away, are there more or fewer?`,
        pointer: lit(t`划掉的送给了奶奶。 | Those crossed out went to Grandma.`, 'crossed'),
      },
      {
        ask: t`剩下的平均分给${friends}人，每人几${food.measure}？
          | If ${friends} friends share the rest equally, how many does each get?`,
        sum: `${rest} ÷ ${friends}`,
        nudge: t`要分的是全部，还是剩下的？ | Are we sharing them all, or just the rest?`,
        pointer: t`想：${friends}乘几得${rest}？ | Think: ${friends} times what makes ${rest}?`,
      },
    ],
    `(${rest + kept} - ${kept}) ÷ ${friends}`,
  );
});

const askNext = poseProblem('ask-next', (recipe) => {
  const { food, counting, all, eaten, figure, scene } = plates(recipe);
  const [more, fewer] = [
    t`再拿来${eaten}${food.measure}，共几${food.measure}？ | ${eaten} more come. How many now?`,
    t`吃掉${eaten}${food.measure}，剩几${food.measure}？ | ${eaten} are eaten. How many are left?`,
  ];
  const sign = eitherSign(recipe.random);
  return {
    scene,
    figure,
    subject: t`“总数 ${sign} ${eaten}” | “total ${sign} ${eaten}”`,
    right: sign === '+' ? more : fewer,
    wrong: [
      trap(choosesWrongOperation, sign === '+' ? fewer : more),
      t`每盘多放${eaten}${food.measure}，共几${food.measure}？ | Each plate gets ${eaten} more. How many now?`,
    ],
    steps: [counting],
    pointer: t`这个算式让总数变多，还是变少？变了几？ | Does it make the total grow or shrink? By how many?`,
    explanation: t`总数是${all}。${all} ${sign} ${eaten}，就是${sign === '+' ? '再添上' : '从里面去掉'}${eaten}${food.measure}。
      | The total is ${all}, and ${all} ${sign} ${eaten} ${sign === '+' ? 'adds on' : 'takes away'} ${eaten}.`,
  };
});

function twoKinds({ random, level }: Recipe, things: Drawn[]) {
  const [[few, many], share, times] = [
    twoOf(random, things),
    random.int(3, level(5, 7, 9)),
    random.int(3, level(4, 5, 6)),
  ];
  const figure: Figure = {
    kind: 'barModel',
    bars: [
      { label: few, segments: [{ size: share, label: `${share}` }] },
      { label: many, segments: [{ size: share * times, pieces: times }] },
    ],
  };
  const multiplying: Link = {
    ask: t`${many}有几${many.measure}？ | How many ${many} are there?`,
    ...giving(`${share} × ${times}`),
    nudge: t`几倍，就是有这样的几份。 | Times as many means that many equal sets.`,
    pointer: lit(t`每一小段都是${share}。 | Each piece is ${share}.`, 'bar:1'),
  };
  return {
    few,
    many,
    share,
    times,
    figure,
    multiplying,
    scene: t`有${count(share, few)}，${many}是${few}的${times}倍。
      | There are ${count(share, few)}, and ${times} times as many ${many}.`,
  };
}

const thenAdd = skill('then-add', (recipe) => {
  const { share, times, figure, multiplying, scene } = twoKinds(recipe, FOODS.slice(0, 4));
  return linked(
    scene,
    figure,
    noun('个', '水果', 'fruit'),
    [
      multiplying,
      {
        ask: t`两种一共有几个？ | How many are there of both kinds?`,
        sum: `${share * times} + ${share}`,
        nudge: t`“一共”要把哪些合起来？ | What must be put together?`,
        pointer: lit(t`两条线段都要算上。 | Both bars count.`, 'bar:0', 'bar:1'),
      },
    ],
    `${multiplying.sum} + ${share}`,
  );
});

const thenCompare = story('then-compare', (recipe) => {
  const { few, many, share, times, figure, multiplying, scene } = twoKinds(recipe, ANIMALS.slice(1, 4));
  return linked(
    sentences(t`去农场参观。 | We visit a farm.`, scene),
    figure,
    many,
    [
      multiplying,
      {
        ask: t`${many}比${few}多几只？ | How many more ${many} than ${few} are there?`,
        sum: `${share * times} - ${share}`,
        nudge: t`比多少，要用哪两个数来比？ | Which numbers do we compare?`,
        pointer: lit(t`从长的里，去掉和它一样长的一段。 | Take a piece this long off the long bar.`, 'bar:0'),
      },
    ],
    `${multiplying.sum} - ${share}`,
  );
});

const whatElse = missingInformation('what-else', (recipe) => {
  const { few, many, share, times } = twoKinds(recipe, ANIMALS.slice(0, 4));
  return {
    scene: t`草地上有${count(share, few)}，还有一些${many}。 | There are ${count(share, few)} and some ${many} on the grass.`,
    subject: t`一共有几只 | how many there are in all`,
    figure: {
      kind: 'things',
      groups: [
        { thing: few.thing, count: share },
        { thing: many.thing, count: share, covered: true },
      ],
    },
    right: t`${many}是${few}的${times}倍 | There are ${times} times as many ${many}`,
    wrong: [
      t`有2只${few}在吃东西 | 2 of the ${few} are eating`,
      t`${many}比${few}多 | There are more ${many} than ${few}`,
    ],
    steps: [
      {
        ask: t`谁的只数还不知道？ | Which number do we not know yet?`,
        answer: oneOf([few, many], many),
        writes: t`先求${many}的只数 | First find the ${many}`,
        nudge: t`题里的数，说的是谁？ | What does the number in the story count?`,
        pointer: lit(t`被遮住的是谁？ | Who is hidden?`, 'group:1'),
      },
    ],
    pointer: t`哪句话能帮你算出藏着几只？ | Which fact tells you how many are hidden?`,
    explanation: t`知道是${times}倍，先算${share} × ${times} = ${share * times}，再算${share * times} + ${share} = ${share * times + share}。
      | With ${times} times as many, ${share} × ${times} = ${share * times}. Then ${share * times} + ${share} = ${share * times + share}.`,
  };
});

export const linkedQuestions: MathsPoint = {
  id: 'linked-questions',
  name: t`连续两问 | Two linked questions`,
  grade: 2,
  theme: 'quantityRelationships',
  competencies: ['application', 'modelAwareness'],
  prerequisites: ['multiplication-problems', 'division-problems'],
  focuses: ['tables', 'times'],
  keyTerms: ['连续两问', '第一问', '第二问', 'two linked questions'],
  bigIdea: t`第一问的得数，是解决第二问要用的新条件。 | The answer to the first question is a new fact for the second.`,
  commonQuestions: [
    faq(
      t`为什么要先算第一问？ | Why do the first question first?`,
      '第一问, 先算, first',
      t`第二问还缺一个数，第一问正好把它算出来。 | The second question needs a number, and the first question finds it.`,
    ),
    faq(
      t`最后填哪个得数？ | Which answer do I give?`,
      '哪个得数, 填哪, which answer',
      t`填第二问的得数。第一问是来帮忙的。 | Give the answer to the second question. The first is there to help.`,
    ),
  ],
  explainBack: {
    ask: t`算第二问时，你用到了哪个数？ | Which number did you use for the second question?`,
    keyIdeas: [
      keyIdea(
        t`用到了第一问的得数。 | I used the first answer.`,
        '第一问, 得数, 刚才, 先算, first, before',
        t`这个数是从哪里来的？ | Where did that number come from?`,
      ),
    ],
    weakReason: t`用题里最大的数。 | I used the biggest number in the story.`,
  },
  generators: [
    ...allFor(['tables'], thenTakeAway, thenShare, askNext),
    ...allFor(['times'], thenAdd, thenCompare, whatElse),
  ],
};
