import { findError } from '@/content/maths/frames';
import {
  allFor,
  capital,
  CHILDREN,
  choice,
  drawn,
  faq,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Option, Recipe, StepSketch, Writer } from '@/content/maths/kit';
import type { Thing } from '@/shared/figures';
import { say } from '@/shared/language';
import { dealCards, sortAndCount, SORTING, switchesSortingRule } from './shape-cards';

const KINDS: { name: Bilingual; things: Thing[] }[] = [
  { name: t`水果 | fruit`, things: ['apple', 'peach', 'pear', 'orange', 'strawberry'] },
  { name: t`动物 | animals`, things: ['rabbit', 'duck', 'cat', 'dog', 'panda'] },
  { name: t`交通工具 | vehicles`, things: ['car', 'bus', 'boat'] },
  { name: t`学习用品 | school things`, things: ['book', 'pencil', 'schoolbag'] },
];

function mixedUp({ random, level }: Recipe, strangers: number) {
  const [kind, other] = twoOf(random, KINDS);
  const [members, others] = [
    random.sample(kind.things, random.int(3, level(3, 4, 5))),
    random.sample(other.things, strangers),
  ];
  const items = random.shuffle([...members, ...others]);
  const lights = members.map((thing) => `item:${items.indexOf(thing)}`);
  const naming: StepSketch = {
    ask: t`${drawn(nth(members, 0))}和${drawn(nth(members, 1))}是哪一类？
      | Which group do ${drawn(nth(members, 0))} and ${drawn(nth(members, 1))} belong to?`,
    lights: lights.slice(0, 2),
    answer: choice(capital(kind.name), ...KINDS.map(({ name }) => capital(name))),
    nudge: t`你在哪里见过它们？ | Where have you seen them?`,
    pointer: t`它们能吃、能坐、能用，还是自己会跑？ | Do we eat them, ride them or use them, or are they alive?`,
  };
  const figure: Figure = { kind: 'queue', items };
  return { kind, other, members, others, lights, naming, figure };
}

const oddOneOut = skill('odd-one-out', (recipe) => {
  const { kind, members, others, lights, naming, figure } = mixedUp(recipe, 1);
  const option = (thing: Thing): Option => ({
    label: say(drawn(thing).zh, drawn(thing).one),
    figure: { kind: 'queue', items: [thing] },
  });
  const [odd, ask] = [nth(others, 0), t`哪一个和别的不是一类？ | Which does not belong with the others?`];
  return {
    prompt: ask,
    figure,
    answer: choice(option(odd), ...members.map(option)),
    steps: [
      naming,
      {
        ask,
        nudge: t`一个一个问：它是${kind.name}吗？ | Ask of each: does it go with the ${kind.name}?`,
        pointer: lit(t`亮起来的是一类，还剩下谁？ | The lit pictures go together. What is left?`, ...lights),
      },
    ],
    explanation: t`别的都是${kind.name}，${drawn(odd)}不是。 | The others are all ${kind.name}, but the ${drawn(odd).one} is not.`,
  };
});

const stickerBook = story('sticker-book', (recipe) => {
  const { kind, members, others, lights, naming, figure } = mixedUp(recipe, 2);
  const ask = t`${kind.name}那一页，要贴几张？ | How many go on the page for ${kind.name}?`;
  return {
    prompt: sentences(t`把同一类的贴纸贴在一页上。 | Stickers of the same kind share a page.`, ask),
    figure,
    answer: members.length,
    traps: [
      trap(
        switchesSortingRule,
        members.length + others.length,
        t`每一张都是${kind.name}吗？ | Are they all ${kind.name}?`,
      ),
    ],
    steps: [
      naming,
      {
        ask,
        writes: t`${kind.name}：${members.length}张 | ${capital(kind.name)}: ${members.length}`,
        nudge: t`不是这一类的，不要数。 | Skip any of another kind.`,
        pointer: lit(t`数一数亮起来的。 | Count those that are lit.`, ...lights),
      },
    ],
    explanation: t`${listOf(members.map(drawn))}都是${kind.name}，有${members.length}张。
      | ${listOf(members.map(drawn))} are ${kind.name}, so there are ${members.length}.`,
  };
});

const whoJoins = newType('openEnded', 'who-can-join', ({ random }) => {
  const kind = random.pick(KINDS);
  const [shuffled, ask] = [random.shuffle(kind.things), t`还有谁可以和它们放在一起？ | What else could go with them?`];
  const [joiner, names] = [drawn(nth(shuffled, 0)), KINDS.map(({ name }) => capital(name))];
  return {
    prompt: sentences(t`图里的是同一类。 | These belong together.`, ask),
    figure: { kind: 'queue', items: shuffled.slice(1) },
    answer: choice(
      capital(joiner),
      ...KINDS.filter((other) => other !== kind).map(({ things }) => capital(drawn(random.pick(things)))),
    ),
    steps: [
      {
        ask: t`给这一类起个名字吧。 | Give this group a name.`,
        answer: oneOf(names, capital(kind.name)),
        nudge: t`它们有什么相同的地方？ | What do they have in common?`,
        pointer: t`这个名字，要对每一个都合适。 | The name must suit every picture.`,
      },
      {
        ask,
        nudge: t`新来的也得是${kind.name}。 | The newcomer must go with the ${kind.name} too.`,
        pointer: t`把每个选项放进去试一试。 | Try each option in the group.`,
      },
    ],
    explanation: t`它们都是${kind.name}，${joiner}也是。 | They are all ${kind.name}, and so are ${joiner}.`,
  };
});

const byFeature =
  (scene: (recipe: Recipe) => Bilingual): Writer =>
  (recipe) => {
    const { ask, working } = sortAndCount(
      recipe,
      dealCards(recipe.random, recipe.level(6, 8, 10)),
      recipe.random.int(0, 2),
    );
    return { ...working, prompt: sentences(scene(recipe), ask) };
  };

const sortShapes = byFeature(() => t`分一分，数一数。 | Sort them, then count.`);

const tidyUp = byFeature(({ random }) => {
  const child = random.pick(CHILDREN);
  return t`手工课后，${child}在整理纸片。 | ${child} is tidying paper shapes after craft time.`;
});

export const sortingByRule: MathsPoint = {
  id: 'sorting-by-rule',
  name: t`按给定标准分类 | Sorting by a rule`,
  grade: 1,
  theme: 'sortingData',
  competencies: ['dataAwareness'],
  prerequisites: ['counting-objects'],
  focuses: ['kinds', 'features'],
  keyTerms: ['不是同一类', '同类', '分一分', '按颜色分', '按形状分', 'odd one out'],
  bigIdea: t`先说好按什么分，再把一样的放在一起。 | Decide what to sort by, then put those that match together.`,
  commonQuestions: [
    faq(
      t`长得不一样，也能是一类吗？ | Can things that look different go together?`,
      '不一样, different',
      t`能。只要我们看的那一点相同，就是一类。 | Yes, as long as they match in the way we are sorting by.`,
    ),
    faq(
      t`为什么要分类？ | Why do we sort things?`,
      '为什么要分, 有什么用, why do we sort, why sort',
      t`分好类，东西好找，也好数。 | Sorted things are easier to find and easier to count.`,
    ),
  ],
  explainBack: SORTING,
  misconceptions: [switchesSortingRule],
  generators: [
    ...allFor(['kinds'], oddOneOut, stickerBook, whoJoins),
    ...allFor(
      ['features'],
      skill('sort-shapes', sortShapes),
      story('tidy-up', tidyUp),
      findError('check-a-friend', sortShapes, { maxAnswer: 6 }),
    ),
  ],
};
