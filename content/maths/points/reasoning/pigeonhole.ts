import { explainMethod, findError } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  intWhere,
  keyIdea,
  listOf,
  lit,
  noun,
  nth,
  PERSON,
  quotientOf,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Noun, Recipe, Sketch, Working } from '@/content/maths/kit';
import { ignoresLeftovers, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { toShare } from '@/content/maths/points/dividing/sharing-tales';
import type { Tint } from '@/shared/figures';
import { TINT_NAMES } from '@/shared/figures/things';
import { countsOnLuck } from './worst-case';

const addsWholeRemainder: Misconception = {
  id: 'pigeonhole-adds-remainder',
  name: t`用商加余数 | Adds the whole remainder to the quotient`,
  errorType: 'concept',
  ask: t`剩下的那些，一定要挤在一处吗？ | Must all the leftovers go to the same place?`,
  habit: t`把余数全加到商上；余下的还能分开放，所以只加1。 | The whole remainder is added. The leftovers can be spread out too, so only 1 is added.`,
};

function spreading(all: number, holes: number, hole: Noun, { measure }: Noun): Working {
  const [each, left] = [Math.floor(all / holes), all % holes];
  return {
    answer: each + 1,
    routes: [`(${all} - ${left}) ÷ ${holes} + 1`],
    traps: [trap(addsWholeRemainder, each + left), trap(ignoresLeftovers, each)],
    steps: [
      {
        ask: t`想让最多的一处尽量少，该怎样分？ | How would you keep the fullest ${hole.one} as empty as possible?`,
        answer: choice(
          t`尽量平均分 | Spread them evenly`,
          trap(
            countsOnLuck,
            t`先集中在一处 | Pile them in a single place`,
            t`都集中在一处，那一处是变多了，还是变少了？ | If they all go in the same place, does that place hold more, or fewer?`,
          ),
        ),
        nudge: t`一处少了，别处会怎样？ | If a place gets fewer, what happens elsewhere?`,
        pointer: t`试着让哪一处都不比别处多太多。 | Try to let no place get far ahead.`,
      },
      {
        ask: t`${all} ÷ ${holes}的商和余数是多少？ | What is ${all} ÷ ${holes}, with its remainder?`,
        answer: quotientOf(all, holes),
        sum: `${all} ÷ ${holes}`,
        nudge: t`每处先分同样多，最多能分几？ | How many can every ${hole.one} get alike?`,
        pointer: t`${holes}乘几接近${all}，又不超过它？ | ${holes} times what comes close to ${all} without passing it?`,
      },
      {
        ask: t`余下的也分完，最多的一处至少是几？ | Once the rest are placed, at least how many must be in the fullest?`,
        figure: holes <= 10 ? { kind: 'groups', groups: holes, each, leftOver: left } : undefined,
        sum: `${each} + 1`,
        nudge: t`余下的怎样放，才最分散？ | How can the rest be spread most thinly?`,
        pointer: t`余下${left}${measure}，可是有${holes}处可以放。 | With ${left} left, there are ${holes} places to choose from.`,
      },
    ],
    explanation: t`每个${hole}先分${each}${measure}，还余${left}${measure}。余下的不管分到哪里，总有一个${hole}至少有${each + 1}${measure}。 | Giving each ${hole.one} ${each} leaves ${left}. Wherever the rest go, some ${hole.one} has at least ${each + 1}.`,
  };
}

function intoNests({ random, level }: Recipe): Sketch {
  const holes = random.int(3, level(4, 6, 7));
  const all = holes * level(1, 2, 3) + random.int(level(1, 2, 2), holes - 1);
  return {
    ...spreading(all, holes, noun('个', '鸟巢', 'nest'), drawn('bird')),
    prompt: t`${all}只鸟飞进${holes}个鸟巢。不管怎样飞，鸟最多的那个巢里至少有几只？ | ${all} birds fly into ${holes} nests. Whichever nests they pick, at least how many birds must be in the fullest nest?`,
    figure: toShare('bird', all, holes),
  };
}

const birthMonths = story('birth-months', ({ random, level }) => {
  const all = intWhere(random, level(14, 26, 38), level(23, 47, 59), (n) => n % 12 > 0);
  return {
    ...spreading(all, 12, noun('个', '月', 'month'), PERSON),
    prompt: t`兴趣小组有${all}名同学，一年有12个月。过生日人数最多的那个月，至少有几人过生日？ | A club has ${all} pupils, and a year has 12 months. At least how many birthdays fall in the busiest month?`,
  };
});

const TINTS: Tint[] = ['red', 'blue', 'green', 'yellow', 'purple'];

function worstCase(worst: number, sum: string, unlucky: Bilingual, lucky: number, item: Noun): Working {
  return {
    answer: amount(worst + 1, item),
    routes: [`${sum} + 1`],
    traps: [trap(countsOnLuck, lucky), trap(stopsAfterOneStep, worst)],
    steps: [
      {
        ask: t`运气最差时，最多拿出几${item.measure}，还达不到要求？ | With the worst luck, how many could you take and still fail?`,
        answer: amount(worst, item),
        writes: t`最不利：${count(worst, item)} | Worst case: ${count(worst, item)}`,
        nudge: t`假如有人故意不让你成功，会先给你哪些？ | If somebody wanted you to fail, which would they hand you first?`,
        pointer: t`想想${unlucky}的情况。 | Think of getting ${unlucky}.`,
      },
      {
        ask: t`至少拿几${item.measure}，才能保证？ | How many must you take to be sure?`,
        sum: `${worst} + 1`,
        nudge: t`这时再拿，还可能失败吗？ | If you take another now, can it still fail?`,
        pointer: t`看看剩下的都是什么颜色。 | See which colours are left.`,
      },
    ],
    explanation: t`最不利时${unlucky}，共${worst}${item.measure}。再拿1${item.measure}就一定成功，所以是${worst + 1}${item.measure}。 | At worst you get ${unlucky}, which is ${worst}. The next must succeed, so it takes ${worst + 1}.`,
  };
}

const sureOfAColour = skill('sure-of-a-colour', ({ random, level }) => {
  const balls = random.sample(TINTS, level(2, 3, 3)).map((tint) => ({ tint, count: random.int(3, 6) }));
  const [wanted, others, need] = [
    TINT_NAMES[nth(balls, 0).tint],
    balls.slice(1).map((kind) => kind.count),
    level(1, 1, 2),
  ];
  const contents = listOf(
    balls.map((kind) => t`${kind.count}个${TINT_NAMES[kind.tint]}球 | ${kind.count} ${TINT_NAMES[kind.tint]}`),
  );
  const failing = need > 1 ? [...others, need - 1] : others;
  return {
    ...worstCase(
      total(failing),
      failing.join(' + '),
      need > 1
        ? t`别的颜色全摸完，${wanted}的只摸到一个 | all the other colours and a single ${wanted}`
        : t`先把别的颜色全摸完 | all the other colours first`,
      need,
      noun('个', '球', 'ball'),
    ),
    prompt: t`袋里有${contents}。闭着眼至少摸出几个，才能保证有${need}个${wanted}球？ | A bag holds ${contents} balls. Without looking, how many must you take to be sure of ${need} ${wanted}?`,
    figure: { kind: 'bag', balls },
  };
});

const socksInTheDark = story('socks-in-the-dark', ({ random, level }) => {
  const [child, colours, need] = [
    random.pick(CHILDREN),
    random.int(3, level(4, 5, 5)),
    level(2, random.int(2, 3), random.int(3, 4)),
  ];
  return {
    ...worstCase(
      colours * (need - 1),
      `${colours} × ${need - 1}`,
      t`每种颜色都正好差一只 | just too few of every colour`,
      need,
      noun('只', '袜子', 'sock'),
    ),
    prompt: t`停电了。抽屉里有${colours}种颜色的袜子各10只。${child}至少拿几只，才能保证有${need}只同色？ | The lights are out. A drawer has 10 socks in each of ${colours} colours. How many must ${child} take to be sure that ${need} match?`,
  };
});

const whyCertain = explainMethod('why-certain', ({ random }) => {
  const holes = random.int(3, 8);
  return {
    scene: t`把${holes + 1}支铅笔放进${holes}个笔筒，总有一个笔筒里至少有2支。 | Put ${holes + 1} pencils into ${holes} pots, and some pot must hold at least 2.`,
    figure: toShare('pencil', holes + 1, holes),
    right: t`每个最多放1支，就放不完 | With at most 1 in each, they do not all fit`,
    wrong: [
      trap(
        countsOnLuck,
        t`我试了一种放法，正好是这样 | I tried a way, and it turned out so`,
        t`只试一种放法，能说明别的放法也这样吗？ | Does trying a single way tell you about all the others?`,
      ),
      t`每个笔筒里都一定有2支 | Every pot is bound to hold 2`,
    ],
    steps: [
      {
        ask: t`每个笔筒最多放1支，一共能放下几支？ | With at most 1 in each pot, how many pencils fit?`,
        answer: holes,
        writes: t`最多放下${holes}支 | Only ${holes} fit`,
        nudge: t`有几个笔筒可以用？ | How many pots can be used?`,
        pointer: lit(t`把铅笔和笔筒一个对一个。 | Match the pencils to the pots.`, 'leftOver'),
      },
    ],
    pointer: t`哪句话对所有的放法都管用？ | Which reason covers every way of doing it?`,
    explanation: t`最分散时也只能放下${holes}支，剩下的一支必定和别的同筒。 | Spread as thinly as can be, only ${holes} fit. The last has to share a pot.`,
  };
});

export const pigeonhole: MathsPoint = {
  id: 'pigeonhole',
  name: t`鸽巢问题 | The pigeonhole principle`,
  grade: 6,
  theme: 'integratedPractice',
  competencies: ['reasoning', 'modelAwareness'],
  prerequisites: ['remainder-problems'],
  focuses: ['at-least', 'worst-case'],
  keyTerms: ['总有一个', '鸽巢', '抽屉', '至少摸出', '才能保证', 'pigeonhole', 'to be sure'],
  bigIdea: t`要说“一定”，就先想最不利的情况。连它都躲不过，别的情况就更躲不过。 | To show that something must happen, think of the worst case. If even that cannot avoid it, nothing can.`,
  commonQuestions: [
    faq(
      t`“总有一个”“至少”是什么意思？ | What does “at least” mean here?`,
      '总有, 至少, at least',
      t`不管怎样放，都能找到这样的一处，它有这么多，或者更多。 | However they are placed, you can find a place with that many or more.`,
    ),
    faq(
      t`为什么不加余数？ | Why not add the remainder?`,
      '余数, remainder',
      t`余下的可以分开放，每处最多再多一个。 | The leftovers can go to different places, so each gains just one at most.`,
    ),
  ],
  explainBack: {
    ask: t`你为什么敢说“一定”？ | How can you be certain?`,
    keyIdeas: [
      keyIdea(
        t`先想最不利的情况，再多1个就躲不过了。 | I took the worst case, and then 1 more cannot be avoided.`,
        '最不利, 最坏, 最差, 平均, 倒霉, worst, evenly, unluck',
        t`你先想的是哪种情况？ | Which case did you think of first?`,
      ),
    ],
    weakReason: t`我试了一次，正好是这样。 | I tried it once, and it worked.`,
  },
  misconceptions: [addsWholeRemainder, countsOnLuck],
  generators: [
    ...allFor(['at-least'], skill('into-nests', intoNests), birthMonths, findError('check-a-friend', intoNests)),
    ...allFor(['worst-case'], sureOfAColour, socksInTheDark),
    whyCertain,
  ],
};
