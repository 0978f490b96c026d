import {
  choice,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  pairWhere,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception } from '@/content/maths/kit';
import { pile } from '@/content/maths/points/counting/pictures';
import { countsOnLuck } from './worst-case';

const splitsInTwo: Misconception = {
  id: 'splits-in-two-on-balance',
  name: t`只想到分成两份 | Thinks only of splitting in two`,
  errorType: 'method',
  ask: t`没放上天平的那些，称完也能知道吗？ | Does a weighing also tell you about those left off the balance?`,
  habit: t`把物品对半分；天平有三种结果，尽量平均分成三份排除得更多。 | The items are halved. A balance has three outcomes, so three near-equal heaps rule out more.`,
};

/** The two heaps on the pans are equal, and the third is as near to them as can be. */
function thirds(items: number): [number, number, number] {
  const pan = Math.round(items / 3);
  return [pan, pan, items - pan * 2];
}

/** How many are still suspect after each weighing, with the worst of luck. */
const suspects = (items: number): number[] =>
  items === 1 ? [] : [Math.ceil(items / 3), ...suspects(Math.ceil(items / 3))];

const weighing = (each: number, heavier?: 'left'): Figure => ({
  kind: 'balance',
  left: [t`${each}个 | ${each}`],
  right: [t`${each}个 | ${each}`],
  heavier,
});

const plan = (pan: number, aside: number) => t`两边各${pan}个，旁边${aside}个 | ${pan} on each pan, ${aside} aside`;

const stillSuspect = skill('still-suspect', ({ random, level }) => {
  const [pan, aside] = pairWhere(
    random,
    [2, level(4, 9, 26)],
    [1, level(4, 9, 27)],
    (a, b) => a !== b && Math.abs(a - b) <= 2,
  );
  const [balances, items] = [random.chance(), pan * 2 + aside];
  const places = [t`左盘里 | On the left pan`, t`右盘里 | On the right pan`, t`没称的里面 | Among those aside`];
  return {
    prompt: t`${items}个零件里有1个较轻的次品。两边各放${pan}个，结果如图。还有几个可能是次品？ | Of ${items} parts, 1 is faulty and lighter. With ${pan} on each pan, the balance is as shown. How many could still be the faulty part?`,
    figure: weighing(pan, balances ? undefined : 'left'),
    answer: balances ? aside : pan,
    steps: [
      {
        ask: t`次品在哪里？ | Where is the faulty part?`,
        answer: oneOf(places, nth(places, balances ? 2 : 1)),
        nudge: t`有次品的一边，会下沉还是翘起？ | Would a pan with the light part sink, or rise?`,
        pointer: lit(t`看两个盘是不是一样高。 | See whether the pans are at the same height.`, 'left', 'right'),
      },
      {
        ask: t`还有几个可能是次品？ | How many could still be faulty?`,
        writes: t`范围缩小到${balances ? aside : pan}个 | Down to ${balances ? aside : pan}`,
        nudge: t`哪些已经可以放心了？ | Which are now known to be good?`,
        pointer: balances
          ? t`从${items}个里去掉两个盘里的。 | Take both pans away from the ${items}.`
          : t`只数翘起来的那一盘。 | Count only the pan that rose.`,
      },
    ],
    explanation: balances
      ? t`天平平衡，盘里的都合格，次品在没称的${aside}个里。 | The pans balance, so the faulty part is among the ${aside} aside.`
      : t`右盘轻，次品在右盘的${pan}个里，另外两份都排除了。 | The right pan is lighter, so it is among those ${pan}. Both other heaps are cleared.`,
  };
});

const lightMooncake = story('light-mooncake', ({ random, level }) => {
  const items = random.int(level(6, 10, 28), level(9, 27, 81));
  const [left, heaps] = [suspects(items), thirds(items)];
  return {
    prompt: t`${items}个月饼里有1个馅放少了，轻一些。用天平至少称几次，才能保证找到它？ | Of ${items} mooncakes, 1 has too little filling and is lighter. What is the least number of weighings on a balance that is sure to find it?`,
    figure: pile('mooncake', items),
    answer: left.length,
    traps: [trap(countsOnLuck, 1), trap(splitsInTwo, Math.floor(Math.log2(items)))],
    steps: [
      {
        ask: t`第一次怎样分，才能保证排除得最多？ | Which first split is sure to rule out the most?`,
        answer: choice(
          plan(heaps[0], heaps[2]),
          Math.floor(items / 2) > nth(left, 0) && trap(splitsInTwo, plan(Math.floor(items / 2), items % 2)),
          plan(1, items - 2),
        ),
        nudge: t`称一次，会有几种不同的结果？ | How many different outcomes has a weighing?`,
        pointer: t`让最多的那一份尽量少。 | Make the largest heap as small as you can.`,
      },
      {
        ask: t`运气最差时，称完还剩几个要查？ | With the worst luck, how many are still suspect after that?`,
        figure: weighing(heaps[0]),
        answer: nth(left, 0),
        writes: t`称1次，最多剩${nth(left, 0)}个 | After 1 weighing: ${nth(left, 0)} at most`,
        nudge: t`次品只会在其中一份里。 | The light cake is in just a single heap.`,
        pointer: t`看${listOf(heaps)}里最多的。 | Take the largest of ${listOf(heaps)}.`,
      },
      {
        ask: t`照这样分到只剩1个，一共称几次？ | Keep going until 1 is left. How many weighings is that in all?`,
        writes: [items, ...left].join(' → '),
        nudge: t`每称一次，范围大约缩小到几分之一？ | To about what fraction does each weighing cut the suspects?`,
        pointer: t`从${nth(left, 0)}个接着分，别忘了第一次。 | Go on from ${nth(left, 0)}, and remember the first weighing.`,
      },
    ],
    explanation: t`每次尽量平均分成三份，按最坏的情况：${[items, ...left].join(' → ')}，要称${left.length}次。 | Split into three near-equal heaps each time. At worst it goes ${[items, ...left].join(' → ')}, which is ${left.length} weighings.`,
  };
});

const mostItems = newType('guessAndTest', 'most-items', ({ random }) => {
  const times = random.int(3, 4);
  const prompt = t`有1个较轻的次品。称${times}次，最多能从多少个里保证找到它？ | In a pile of items, 1 is lighter. You must be sure to find it in ${times} weighings. How many items can the pile have at most?`;
  return {
    prompt,
    figure: {
      kind: 'table',
      headings: 'left',
      rows: [
        [t`称的次数 | Weighings`, 1, 2, times],
        [t`最多个数 | Most items`, 3, 9, '?'],
      ],
    },
    answer: 3 ** times,
    traps: [trap(splitsInTwo, 9 * 2 ** (times - 2))],
    steps: [
      {
        ask: t`多称一次，能查的个数变成几倍？ | With an extra weighing, how many times as many can be checked?`,
        answer: 3,
        writes: t`每多一次，就乘3 | Times 3 for each weighing`,
        nudge: t`多出的那一次，能从几份里挑出一份？ | From how many heaps can the extra weighing pick?`,
        pointer: lit(t`比一比这两格。 | Compare these cells.`, 'cell:1,1', 'cell:1,2'),
      },
      {
        ask: t`称${times}次，最多是多少个？ | What is the most for ${times} weighings?`,
        sum: [9, ...range(times - 2).map(() => 3)].join(' × '),
        nudge: t`比2次多称了几次？ | How many more weighings is that than 2?`,
        pointer: t`从9起接着乘，再倒着分一分来验证。 | Multiply on from 9, then split it back down to check.`,
      },
    ],
    explanation: t`每次分三份：${[3 ** times, ...suspects(3 ** times)].join(' → ')}，正好${times}次。 | Splitting in three each time, ${[3 ** times, ...suspects(3 ** times)].join(' → ')} takes just ${times} weighings.`,
  };
});

export const faultyItem: MathsPoint = {
  id: 'faulty-item',
  name: t`找次品 | Finding the faulty one`,
  grade: 5,
  theme: 'integratedPractice',
  competencies: ['reasoning', 'modelAwareness'],
  prerequisites: ['equal-substitution'],
  keyTerms: ['次品', '至少称几次', '用天平称', 'fewest weighings'],
  bigIdea: t`天平称一次有三种结果，所以尽量平均分成三份，一次就能排除两份。 | A weighing has three outcomes. Split into three near-equal heaps, and each weighing clears two of them.`,
  commonQuestions: [
    faq(
      t`碰巧一次就找到，算吗？ | What if I am lucky first time?`,
      '碰巧, 运气, lucky, luck',
      t`不算。“保证”是说运气最差时也能找到。 | That does not count. To be sure, it must work with the worst luck too.`,
    ),
    faq(
      t`不能正好平均分怎么办？ | What if they do not split evenly?`,
      '平均分, 除不尽, evenly',
      t`让两个盘一样多，旁边那份和它们最多差一个。 | Make the pans equal, and the heap aside as close to them as you can.`,
    ),
  ],
  explainBack: {
    ask: t`称一次，你能知道什么？ | What does a single weighing tell you?`,
    keyIdeas: [
      keyIdea(
        t`不平衡，次品在轻的一边；平衡，就在没称的那份里。 | If it tips, the lighter pan has it. If it balances, the heap aside has it.`,
        '平衡, 轻的, 没称, 三份, lighter, balance, aside, three',
        t`要是两边一样高呢？ | What if the pans are level?`,
      ),
    ],
    weakReason: t`只能知道放上天平的那些。 | It only tells me about those on the pans.`,
  },
  misconceptions: [splitsInTwo, countsOnLuck],
  generators: [stillSuspect, lightMooncake, mostItems],
};
