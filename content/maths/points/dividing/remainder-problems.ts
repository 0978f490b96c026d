import { findError } from '@/content/maths/frames';
import {
  amount,
  BAG,
  count,
  drawn,
  faq,
  FOODS,
  howMany,
  keyIdea,
  lit,
  noun,
  PERSON,
  quotientOf,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Counted, MathsPoint, Misconception, Noun, Recipe, Sketch, Working } from '@/content/maths/kit';
import { ignoresLeftovers } from '@/content/maths/misconceptions';
import { pile } from '@/content/maths/points/counting/pictures';
import { swapsQuotientAndRemainder } from './misconceptions';
import { unevenFact } from './sharing-tales';

const roundsUpLeftovers: Misconception = {
  id: 'counts-leftovers-as-whole',
  name: t`该去尾却进一 | Counts the leftovers as another whole`,
  errorType: 'misread',
  ask: t`剩下的那一点，真的够再来一份吗？ | Is the little that is left really enough for another?`,
  habit: t`一见余数就给商加1；剩下的不够买、不够做时，应该舍去。
    | Any remainder makes the quotient go up. When what is left cannot buy or make another, it should be dropped.`,
};

interface Situation {
  holder: Noun;
  item: Counted;
  tell: (all: number, by: number) => Bilingual;
}

const MUST_ALL_FIT: Situation[] = [
  {
    holder: noun('条', '船', 'boat'),
    item: PERSON,
    tell: (all, by) =>
      t`${all}人去划船，每条船最多坐${by}人。至少要租几条船？ | ${all} people go boating. A boat takes up to ${by}. How many boats must they hire?`,
  },
  {
    holder: noun('个', '盒子', 'box', 'boxes'),
    item: drawn('mooncake'),
    tell: (all, by) =>
      t`把${all}块月饼全装进盒子，每盒最多装${by}块。至少要几个盒子？ | All ${all} mooncakes must be packed. A box takes up to ${by}. How many boxes are needed?`,
  },
  {
    holder: noun('次', '', 'trip'),
    item: drawn('book'),
    tell: (all, by) =>
      t`把${all}本书搬到图书角，每次最多搬${by}本。至少要搬几次？ | ${all} books must go to the book corner, up to ${by} at a time. How many trips are needed?`,
  },
];

const ONLY_WHOLE_ONES: Situation[] = [
  {
    holder: noun('个', '面包', 'bun'),
    item: 'yuan',
    tell: (all, by) =>
      t`一个面包${by}元。${all}元最多能买几个？ | A bun costs ${by} yuan. How many can you buy with ${all} yuan?`,
  },
  {
    holder: drawn('lantern'),
    item: noun('张', '彩纸', 'sheet'),
    tell: (all, by) =>
      t`做一个灯笼要${by}张彩纸。${all}张最多能做几个？ | A lantern takes ${by} sheets of paper. How many can be made from ${all} sheets?`,
  },
  {
    holder: noun('件', '衬衫', 'shirt'),
    item: noun('颗', '扣子', 'button'),
    tell: (all, by) =>
      t`一件衬衫要钉${by}颗扣子。${all}颗扣子最多能钉好几件？ | A shirt needs ${by} buttons. How many shirts can be finished with ${all} buttons?`,
  },
];

function settleLeftovers(
  { holder, item }: Omit<Situation, 'tell'>,
  [all, by]: [number, number],
  roundsUp: boolean,
): Working {
  const [full, left] = [Math.floor(all / by), all % by];
  const [result, rest] = [roundsUp ? full + 1 : full, count(left, item)];
  return {
    answer: amount(result, holder),
    routes: [`(${all} - ${left}) ÷ ${by}${roundsUp ? ' + 1' : ''}`],
    traps: [
      roundsUp ? trap(ignoresLeftovers, full) : trap(roundsUpLeftovers, full + 1),
      trap(swapsQuotientAndRemainder, left),
    ],
    steps: [
      {
        ask: t`先分一分，${all} ÷ ${by}的商和余数是多少？ | Divide first. What is ${all} ÷ ${by}, with its remainder?`,
        answer: quotientOf(all, by),
        sum: `${all} ÷ ${by}`,
        nudge: t`${all}里面最多有几个${by}？ | How many whole ${by}s fit into ${all}?`,
        pointer: t`想${by}的口诀，再看还剩多少。 | Use the ${by} times table, then see what is left.`,
      },
      {
        ask: t`剩下的${rest}怎么办？ | What about the last ${rest}?`,
        figure: { kind: 'groups', groups: full, each: by, leftOver: left },
        answer: whether(
          roundsUp,
          t`还要再算一${holder.measure} | Count an extra ${holder.one}`,
          t`不够一${holder.measure}，不算 | Too little, so leave it out`,
        ),
        nudge: t`要是你遇到这件事，会怎么做？ | What would you do if this really happened?`,
        pointer: lit(
          roundsUp
            ? t`能把剩下的丢下不管吗？ | Can the rest just be left behind?`
            : t`要${by}才行，现在只有${left}。 | It takes ${by}, and you have only ${left}.`,
          'leftOver',
        ),
      },
      {
        ask: t`所以${roundsUp ? '至少' : '最多'}是几${holder.measure}？ | So ${howMany(holder)} is that?`,
        ...(roundsUp
          ? { sum: `${full} + 1` }
          : { writes: t`最多${count(full, holder)} | At most ${count(full, holder)}` }),
        nudge: t`商要不要变？ | Does the quotient need to change?`,
        pointer: t`先数分满的，再想想你刚才的决定。 | Count the full sets, then remember what you decided.`,
      },
    ],
    explanation: sentences(
      t`${all}里有${full}个${by}，还剩${rest}。 | ${all} makes ${full} sets of ${by}, with ${rest} over.`,
      roundsUp
        ? t`剩下的也要安排，所以至少${count(result, holder)}。 | The rest must go too, so it takes ${count(result, holder)}.`
        : t`剩下的不够一${holder.measure}，所以最多${count(result, holder)}。 | That is too little for another, so the most is ${count(result, holder)}.`,
    ),
  };
}

function inLife(recipe: Recipe): Sketch {
  const roundsUp = recipe.focus === 'round-up';
  const situation = recipe.random.pick(roundsUp ? MUST_ALL_FIT : ONLY_WHOLE_ONES);
  const [all, by] = unevenFact(recipe);
  return { ...settleLeftovers(situation, [all, by], roundsUp), prompt: situation.tell(all, by) };
}

const packThem = skill('pack-them', (recipe) => {
  const [[all, by], food, roundsUp] = [unevenFact(recipe, 40), recipe.random.pick(FOODS), recipe.focus === 'round-up'];
  return {
    ...settleLeftovers({ holder: BAG, item: food }, [all, by], roundsUp),
    prompt: sentences(
      t`有${count(all, food)}，每袋能装${by}${food.measure}。 | There are ${count(all, food)}, and a bag holds ${by}.`,
      roundsUp
        ? t`全部装完，至少要装几袋？ | How many bags are needed to pack them all?`
        : t`最多能装满几袋？ | How many bags can be filled right up?`,
    ),
    figure: pile(food.thing, all),
  };
});

export const remainderProblems: MathsPoint = {
  id: 'remainder-problems',
  name: t`进一法和去尾法 | Deciding what to do with a remainder`,
  grade: 2,
  theme: 'quantityRelationships',
  competencies: ['application', 'reasoning'],
  prerequisites: ['meaning-of-remainder'],
  focuses: ['round-up', 'round-down'],
  keyTerms: ['至少要租', '至少需要几', '最多能买', '最多可以做', 'boats are needed'],
  bigIdea: t`余数怎么办，要看事情：剩下的也得安排，商就加1；剩下的不够用，就舍去。 | The story decides. If the leftovers need a place too, add 1. If they are too few to use, drop them.`,
  commonQuestions: [
    faq(
      t`什么时候要加1？ | When do I add 1?`,
      '加1, 加一, 进一, add 1, add one, round up',
      t`剩下的人或东西不能丢下时，就要再多准备一份。 | When the people or things left over cannot be left behind, they need a place too.`,
    ),
    faq(
      t`能把余数加到商上吗？ | Can I add the remainder to the quotient?`,
      '余数加, 加余数, add the remainder',
      t`不能。它们数的东西不一样，比如商数的是船，余数数的是人。 | No. They count different things. The quotient may count boats while the remainder counts people.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样决定商要不要加1的？ | How did you decide whether to add 1?`,
    keyIdeas: [
      keyIdea(
        t`看剩下的是必须安排，还是不够用。 | I ask whether what is left needs a place, or is too little to use.`,
        '剩下, 不够, 也要, 丢下, left, not enough, too few',
        t`余数在这件事里是什么？ | What is the remainder in this story?`,
      ),
    ],
    weakReason: t`余数大就加1，余数小就不加。 | I add 1 for a big remainder, but not for a small remainder.`,
  },
  misconceptions: [roundsUpLeftovers, swapsQuotientAndRemainder],
  generators: [packThem, story('in-life', inLife), findError('check-a-friend', inLife)],
};
