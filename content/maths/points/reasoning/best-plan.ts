import { choosePlan, explainMethod } from '@/content/maths/frames';
import {
  allFor,
  amount,
  calc,
  CHILDREN,
  choice,
  count,
  faq,
  keyIdea,
  lit,
  quotientOf,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { ignoresLeftovers } from '@/content/maths/misconceptions';

const settlesForFirstPlan: Misconception = {
  id: 'settles-for-first-plan',
  name: t`找到一种可行的办法就停了 | Stops at the first plan that works`,
  errorType: 'method',
  ask: t`这样安排，有没有空着、闲着的地方？ | Does that plan leave anything empty or idle?`,
  habit: t`方案可行，却不是最好的；还要看看能不能减少空位或等待。 | The plan works but is not the best. Empty places or idle time could still be cut.`,
};

const [BIG, SMALL] = [6, 4];

/** Big boats are cheaper by the seat, but filling them leaves two people over. */
function boatHire({ random, level }: Recipe) {
  const [full, perSeat] = [random.int(level(3, 4, 6), level(4, 6, 8)), random.int(5, 9)];
  const [big, small] = [perSeat * BIG, (perSeat + 1) * SMALL];
  const figure: Figure = {
    kind: 'table',
    headings: 'both',
    rows: [
      ['', t`限乘 | Seats`, t`每条 | Price`],
      [t`大船 | Big`, BIG, count(big, 'yuan')],
      [t`小船 | Small`, SMALL, count(small, 'yuan')],
    ],
  };
  return {
    full,
    big,
    small,
    figure,
    people: full * BIG + 2,
    sum: `${big} × ${full - 1} + ${small} × 2`,
    obvious: big * full + small,
  };
}

const refillStep: StepSketch = {
  ask: t`少租1条大船，这6人和余下的2人正好坐几条小船？ | Give up 1 big boat. How many small boats do its 6 people and the other 2 fill?`,
  answer: 2,
  sum: '(6 + 2) ÷ 4',
  nudge: t`空着的座位也要花钱。 | Empty seats cost money too.`,
  pointer: lit(t`每条小船坐几人？ | How many does a small boat take?`, 'row:2'),
};

const improvePlan = skill('improve-plan', (recipe) => {
  const { full, big, small, figure, people } = boatHire(recipe);
  return {
    prompt: t`${people}人打算租${full}条大船和1条小船。调整成最省钱的租法，能省多少元？ | ${people} people plan to hire ${full} big boats and 1 small boat. How much would the cheapest plan save?`,
    figure,
    answer: amount(big - small, 'yuan'),
    routes: [`${big} × ${full} + ${small} - (${big} × ${full - 1} + ${small} × 2)`],
    traps: [trap(settlesForFirstPlan, 0)],
    steps: [
      {
        ask: t`原来的租法空了几个座位？ | How many seats does their plan leave empty?`,
        answer: 2,
        sum: `${BIG} × ${full} + ${SMALL} - ${people}`,
        nudge: t`一共租了多少个座位？ | How many seats are hired in all?`,
        pointer: t`把座位数和${people}比一比。 | Compare the seats with ${people}.`,
      },
      refillStep,
      {
        ask: t`这样能省多少元？ | How much does that save?`,
        sum: `${big} - ${small}`,
        nudge: t`和原来比，哪种船少了，哪种多了？ | Which kind of boat is dropped, and which is added?`,
        pointer: lit(t`相当于把一条大船换成一条小船。 | It comes to swapping a big boat for a small boat.`, 'column:2'),
      },
    ],
    explanation: t`租${full - 1}条大船和2条小船，正好坐满，省下${big} - ${small} = ${big - small}元。 | ${full - 1} big boats and 2 small boats leave no empty seat, and save ${big} - ${small} = ${big - small} yuan.`,
  };
});

const springOuting = story('spring-outing', (recipe) => {
  const { full, big, small, figure, people, sum, obvious } = boatHire(recipe);
  return {
    prompt: t`春游时，${people}名师生去划船。租船最少要花多少元？ | On a spring outing, ${people} people go boating. What is the least that the boats can cost?`,
    figure,
    answer: amount(calc(sum), 'yuan'),
    routes: [sum],
    traps: [
      trap(settlesForFirstPlan, obvious),
      trap(settlesForFirstPlan, big * (full + 1)),
      trap(ignoresLeftovers, big * full),
    ],
    steps: [
      {
        ask: t`哪种船平均每个座位更便宜？ | Which boat is cheaper for each seat?`,
        answer: whether(true, t`大船 | The big boat`, t`小船 | The small boat`),
        nudge: t`整条船便宜，每个座位就便宜吗？ | Does a cheaper boat mean cheaper seats?`,
        pointer: t`比一比${big} ÷ ${BIG}和${small} ÷ ${SMALL}。 | Compare ${big} ÷ ${BIG} with ${small} ÷ ${SMALL}.`,
      },
      {
        ask: t`先尽量坐大船。${people} ÷ ${BIG}的商和余数是多少？ | Fill big boats first. What is ${people} ÷ ${BIG}, with its remainder?`,
        answer: quotientOf(people, BIG),
        sum: `${people} ÷ ${BIG}`,
        nudge: t`最多能坐满几条？ | How many can be filled?`,
        pointer: t`想${BIG}的口诀，再看剩几人。 | Use the ${BIG} times table, then see who is left.`,
      },
      refillStep,
      {
        ask: t`这样租，一共多少元？ | What does that plan cost?`,
        sum,
        nudge: t`现在大船、小船各几条？ | How many of each boat are there now?`,
        pointer: t`${full - 1}条大船的钱，加上2条小船的钱。 | Add the cost of ${full - 1} big boats and 2 small boats.`,
      },
    ],
    explanation: t`多租座位便宜的大船，又不留空位：${sum} = ${calc(sum)}元。 | Use mostly big boats, whose seats are cheaper, and leave no seat empty: ${sum} = ${calc(sum)} yuan.`,
  };
});

const groupTicket = choosePlan('group-ticket', ({ random }) => {
  const [adults, half] = [random.int(2, 8), random.int(2, 4) * 10];
  const [children, group] = [10 - adults, half * 1.5];
  return {
    prompt: t`${adults}个大人带${children}个孩子去动物园。满10人可以全买团体票。怎样买更省钱？ | ${adults} adults take ${children} children to the zoo. A party of 10 may all buy group tickets. Which way is cheaper?`,
    figure: {
      kind: 'table',
      headings: 'top',
      rows: [
        [t`成人票 | Adult`, t`儿童票 | Child`, t`团体票每人 | Group, each`],
        [half * 2, half, group].map((price) => count(price, 'yuan')),
      ],
    },
    plans: [
      {
        name: t`各买各的 | Separate tickets`,
        sum: `${half * 2} × ${adults} + ${half} × ${children}`,
        ask: t`各买各的，一共多少元？ | What do separate tickets cost?`,
        nudge: t`大人和孩子的票价一样吗？ | Do adults and children pay the same?`,
      },
      {
        name: t`买团体票 | Group tickets`,
        sum: `${group} × 10`,
        ask: t`买团体票，一共多少元？ | What do group tickets cost?`,
        nudge: t`一共要买几张？ | How many tickets are needed?`,
      },
    ],
    counted: 'yuan',
    best: 'least',
  };
});

const pancakes = skill('pancakes', ({ random, level }) => {
  const [cakes, side] = [random.pick(level([3, 4], [3, 5, 7], [5, 7, 9])), random.int(2, 4)];
  return {
    prompt: t`锅里每次最多烙2张饼，两面都要烙，每面${side}分钟。烙${cakes}张饼最少要几分钟？ | A pan holds 2 pancakes. Both sides must be cooked, for ${side} minutes each. What is the least time for ${cakes} pancakes?`,
    figure: {
      kind: 'groups',
      groups: 1,
      each: 2,
      thing: 'biscuit',
      leftOver: cakes - 2,
      spoken: t`一口锅和一些饼 | A pan and some pancakes`,
    },
    answer: amount(cakes * side, 'minute'),
    routes: [`${cakes} × 2 ÷ 2 × ${side}`],
    traps: [trap(settlesForFirstPlan, Math.ceil(cakes / 2) * 2 * side), trap(settlesForFirstPlan, cakes * 2 * side)],
    steps: [
      {
        ask: t`一共有几个面要烙？ | How many sides need cooking?`,
        answer: cakes * 2,
        sum: `${cakes} × 2`,
        nudge: t`别按张数想，按面数想。 | Think of sides, not pancakes.`,
        pointer: t`每张饼都有正面和反面。 | Each has a front and a back.`,
      },
      {
        ask: t`让锅里总不空位，最少烙几次？ | If the pan is always full, how many rounds does it take?`,
        answer: cakes,
        sum: `${cakes * 2} ÷ 2`,
        traps: [cakes % 2 === 1 && trap(settlesForFirstPlan, cakes + 1)],
        nudge: t`烙好一面的饼，能先拿出来等一等吗？ | Could a half-cooked pancake come out and wait?`,
        pointer: t`每次能烙2个面。 | Each round cooks 2 sides.`,
      },
      {
        ask: t`最少要几分钟？ | What is the least time?`,
        sum: `${side} × ${cakes}`,
        nudge: t`烙一次要多久？ | How long is a round?`,
        pointer: t`求${cakes}个${side}分钟。 | Find ${cakes} lots of ${side} minutes.`,
      },
    ],
    explanation: sentences(
      cakes % 2
        ? t`其中三张轮换着烙：甲正乙正、甲反丙正、乙反丙反；其余两张两张地烙。 | Three of them take turns: A with B, A with C, then B with C. Any others go in pairs.`
        : t`两张两张地烙。 | Cook them in pairs.`,
      t`锅一直不空，共${cakes}次，${cakes * side}分钟。 | The pan stays full for ${cakes} rounds, or ${cakes * side} minutes.`,
    ),
  };
});

const makeTea = story('make-tea', ({ random, level }) => {
  const [child, fill, boil, cups, find, brew] = [
    random.pick(CHILDREN),
    random.int(1, 2),
    random.int(7, level(8, 10, 12)),
    random.int(2, 3),
    random.int(1, 3),
    1,
  ];
  const jobs: [Bilingual, number][] = [
    [t`接水 | Fill`, fill],
    [t`烧水 | Boil`, boil],
    [t`洗杯 | Cups`, cups],
    [t`找茶叶 | Leaves`, find],
    [t`沏茶 | Pour`, brew],
  ];
  const sum = `${fill} + ${boil} + ${brew}`;
  return {
    prompt: t`${child}给客人沏茶，表里是每件事要用的分钟数。最少几分钟能沏好？ | To make tea, ${child} must fill the kettle, boil it, wash cups, find tea leaves and pour. The table gives the minutes. What is the least time in all?`,
    figure: { kind: 'table', headings: 'left', rows: jobs },
    answer: amount(calc(sum), 'minute'),
    traps: [
      trap(
        settlesForFirstPlan,
        total(jobs.map(([, minutes]) => minutes)),
        t`等水开的时候，人能不能做别的事？ | Could anything be done while the water boils?`,
      ),
    ],
    steps: [
      {
        ask: t`烧水的同时，能做哪些事？ | What can be done while the water boils?`,
        answer: choice(
          t`洗杯和找茶叶 | Washing cups and finding leaves`,
          t`接水和洗杯 | Filling the kettle and washing cups`,
          t`找茶叶和沏茶 | Finding leaves and pouring`,
        ),
        nudge: t`哪件事必须在烧水之前？哪件必须在之后？ | What must come before boiling, and what after?`,
        pointer: lit(t`这段时间，人是闲着的。 | During this time, your hands are free.`, 'row:1'),
      },
      {
        ask: t`最少要几分钟？ | What is the least time?`,
        sum,
        nudge: t`同时做的事，还要另外算时间吗？ | Do jobs done meanwhile add any time?`,
        pointer: lit(
          t`只加必须一件接一件做的。 | Add only the jobs that must follow each other.`,
          'row:0',
          'row:1',
          'row:4',
        ),
      },
    ],
    explanation: t`洗杯和找茶叶共${cups + find}分钟，烧水时就能做完，所以只要${sum} = ${calc(sum)}分钟。 | The cups and leaves take ${cups + find} minutes, which fits into the boiling. So it takes ${sum} = ${calc(sum)} minutes.`,
  };
});

const whyTakeTurns = explainMethod('why-take-turns', ({ random }) => {
  const side = random.int(2, 5);
  const [front, back] = [t`正 | Front`, t`反 | Back`];
  return {
    scene: t`锅里能放2张饼，每面烙${side}分钟。照表里这样烙3张饼，比先烙好两张再烙第三张更快。 | A pan holds 2 pancakes, and a side takes ${side} minutes. Cooking 3 as in the table beats finishing a pair and then the last.`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', 'A', 'B', 'C'],
        ...[
          [front, front, ''],
          [back, '', front],
          ['', back, back],
        ].map((round, at) => [t`第${at + 1}次 | Go ${at + 1}`, ...round]),
      ],
    },
    right: t`每一次锅里都没有空位 | The pan is full in every round`,
    wrong: [
      t`有一张饼少烙了一面 | A side of a pancake is skipped`,
      t`每一面烙的时间变短了 | Each side cooks for less time`,
    ],
    steps: [
      {
        ask: t`先烙好两张，再单独烙第三张，要几分钟？ | How long does it take to finish a pair, then cook the last alone?`,
        answer: amount(side * 4, 'minute'),
        sum: `${side} × 4`,
        nudge: t`第三张的两个面，能同时烙吗？ | Can both sides of the last cook at once?`,
        pointer: t`前两张烙两次，第三张又要两次。 | The pair takes two rounds, and so does the last.`,
      },
    ],
    pointer: lit(t`横着看，每一次烙了几张？ | Read across. How many are cooking each time?`, 'row:2'),
    explanation: t`轮换着烙，锅里总有2张，6个面3次烙完，只要${side * 3}分钟。 | Taking turns keeps 2 in the pan, so 6 sides take 3 rounds: just ${side * 3} minutes.`,
  };
});

export const bestPlan: MathsPoint = {
  id: 'best-plan',
  name: t`优化 | Finding the best plan`,
  grade: 4,
  theme: 'integratedPractice',
  competencies: ['application', 'reasoning'],
  prerequisites: ['remainder-problems', 'two-step-problems'],
  focuses: ['cheapest', 'quickest'],
  keyTerms: ['最省钱', '怎样租', '烙饼', '沏茶', '合理安排', 'cheapest way'],
  bigIdea: t`可行的办法常有好几种。少留空位、能同时做的同时做，再比一比，就能找到最好的。 | Several plans may work. Leave little empty or idle, then compare to find the best.`,
  commonQuestions: [
    faq(
      t`怎么知道已经是最好的？ | How do I know that my plan is the best?`,
      '最好, 最省, the best',
      t`看还有没有浪费，再稍微调整一下，比比结果。 | Look for any waste, then change the plan a little and compare.`,
    ),
    faq(
      t`什么事都能同时做吗？ | Can everything be done at once?`,
      '同时, 一起, at once, same time',
      t`不能。有先后的事要按顺序，只有等待时才能插进别的事。 | No. Some jobs must follow others. Fit things in only while you are waiting.`,
    ),
  ],
  explainBack: {
    ask: t`你的办法好在哪里？ | What makes your plan so good?`,
    keyIdeas: [
      keyIdea(
        t`没有空位，也不闲等，一点都不浪费。 | Nothing is wasted: no place is empty and no time is idle.`,
        '空, 浪费, 同时, 坐满, waste, empty, while, full',
        t`别的办法多花在了哪里？ | Where do the other plans lose out?`,
      ),
    ],
    weakReason: t`它是我最先想到的。 | It was the first that I thought of.`,
  },
  misconceptions: [settlesForFirstPlan],
  generators: [
    ...allFor(['cheapest'], improvePlan, springOuting, groupTicket),
    ...allFor(['quickest'], pancakes, makeTea, whyTakeTurns),
  ],
};
