import {
  amount,
  CHILDREN,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  noun,
  nth,
  pairWhere,
  range,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception } from '@/content/maths/kit';
import type { Tint } from '@/shared/figures';

const addsChoices: Misconception = {
  id: 'adds-choices',
  name: t`搭配时把两类相加 | Adds the choices`,
  errorType: 'concept',
  ask: t`你数的是有几样东西，还是有几种配法？ | Did you count the things, or the ways to pair them?`,
  habit: t`把两类东西的个数相加；每一个都能和另一类的每一个搭配。 | The two kinds are added up. In fact each of one kind pairs with each of the other.`,
};

const keepsInvalidCases: Misconception = {
  id: 'keeps-invalid-cases',
  name: t`重复的或不合要求的没去掉 | Counts repeats or cases that don't fit`,
  errorType: 'method',
  ask: t`把你数的都写出来。有重复的，或者不合要求的吗？ | Write out all that you counted. Is any a repeat, or not allowed?`,
  habit: t`没有逐个检查；重复的和不合要求的不能算。 | The cases are not checked. Repeats and those that break the rule must go.`,
};

const TINTS: Tint[] = ['red', 'blue', 'green', 'purple', 'yellow'];

const outfits = story('outfits', ({ random, level }) => {
  const [shirts, shorts] = pairWhere(
    random,
    [2, level(3, 4, 5)],
    [2, level(3, 3, 4)],
    (a, b) => a * b > level(4, 6, 9),
  );
  const child = random.pick(CHILDREN);
  const joined = (linked: number): Figure => ({
    kind: 'links',
    top: TINTS.slice(0, shirts).map((tint) => ({ thing: 'shirt', tint })),
    bottom: TINTS.slice(-shorts).map((tint) => ({ thing: 'shorts', tint })),
    links: range(linked).flatMap((top) => range(shorts).map((bottom): [number, number] => [top, bottom])),
  });
  return {
    prompt: t`${child}有${shirts}件上衣和${shorts}条短裤。一件上衣配一条短裤，有多少种穿法？ | ${child} has ${shirts} shirts and ${shorts} pairs of shorts. How many different outfits can ${child.he} make?`,
    figure: joined(0),
    answer: amount(shirts * shorts, noun('种', '穿法', 'outfit')),
    traps: [trap(addsChoices, shirts + shorts)],
    steps: [
      {
        ask: t`先穿上最左边的上衣。它能配出几种穿法？ | Put on the shirt on the left. How many outfits can it make?`,
        answer: shorts,
        lights: ['top:0'],
        writes: t`每件上衣：${shorts}种 | Each shirt: ${shorts} outfits`,
        nudge: t`上衣不动，只换短裤。 | Keep the shirt on, and change only the shorts.`,
        pointer: lit(
          t`从它向每条短裤连线，能连几条？ | Draw a line from it to each pair of shorts. How many lines?`,
          'top:0',
        ),
      },
      {
        ask: t`每件上衣都这样配，一共有多少种？ | Do the same with every shirt. How many outfits in all?`,
        sum: `${shorts} × ${shirts}`,
        figure: joined(1),
        nudge: t`换一件上衣，配法是不是同样多？ | Does the next shirt make just as many?`,
        pointer: lit(
          t`接着给这件连线，直到每件都连完。 | Join up this shirt next, and go on until all are done.`,
          'top:1',
        ),
      },
    ],
    solvedFigure: joined(shirts),
    explanation: t`每件上衣都有${shorts}种配法，${shirts}件就有${shorts} × ${shirts} = ${shirts * shorts}（种）。 | Each shirt makes ${shorts} outfits, so there are ${shorts} × ${shirts} = ${shirts * shorts}.`,
  };
});

const twoDigitNumbers = skill('two-digit-numbers', ({ random, level }) => {
  const size = level(3, random.int(3, 4), 4);
  const hasZero = level(false, random.chance(), true);
  // A 6 or a 9 could be turned upside down.
  const leaders = random.sample([1, 2, 3, 4, 5, 7, 8], hasZero ? size - 1 : size).sort();
  const cards = hasZero ? [0, ...leaders] : leaders;
  const first = nth(leaders, 0);
  const startingWith = cards.filter((card) => card !== first).map((card) => first * 10 + card);
  const all = leaders.length * (size - 1);
  return {
    prompt: t`从这些数字卡片里选两张摆成两位数，能摆出多少个不同的两位数？ | Pick two of these cards to make a two-digit number. How many different numbers can you make?`,
    figure: { kind: 'cards', groups: [{ cards }] },
    answer: all,
    traps: [trap(keepsInvalidCases, size * (size - 1)), trap(keepsInvalidCases, leaders.length * size)],
    steps: [
      {
        ask: t`先把最小的非零数字放在十位。能摆出几个两位数？ | Put the smallest card that isn't zero in the tens place. How many numbers can you make?`,
        answer: size - 1,
        writes: listOf(startingWith),
        nudge: t`十位不动，只换个位。 | Keep the tens card still, and change only the other card.`,
        pointer: lit(
          t`这张用掉了，还剩哪些卡片可以放在个位？ | This card is in use. Which cards are left to go beside it?`,
          `card:${cards.indexOf(first)}`,
        ),
      },
      {
        ask: t`有几张卡片可以放在十位？ | How many of the cards can go in the tens place?`,
        answer: leaders.length,
        writes: t`十位：${listOf(leaders)} | Tens: ${listOf(leaders)}`,
        nudge: t`每张都试试，摆出来的还是两位数吗？ | Try each card there. Do you still get a proper number?`,
        pointer: lit(
          t`两位数不能用0开头。看看这张行不行。 | A number can't start with zero. Check this card.`,
          'card:0',
        ),
      },
      {
        ask: t`一共能摆出多少个？ | How many numbers is that in all?`,
        sum: `${size - 1} × ${leaders.length}`,
        nudge: t`十位每换一张，都能摆出同样多的数。 | Each tens card makes just as many numbers.`,
        pointer: t`一组一组地写，每组都像${listOf(startingWith)}这样。 | Write them in groups, each like ${listOf(startingWith)}.`,
      },
    ],
    explanation: t`十位可以是${listOf(leaders)}，每种都能摆出${size - 1}个，一共${all}个。 | The tens cards are ${listOf(leaders)}, and each makes ${size - 1} numbers: ${all} in all.`,
  };
});

const handshakes = newType('guessAndTest', 'handshakes', ({ random, level }) => {
  const friends = random.sample(CHILDREN, level(4, random.int(4, 5), 5));
  const [first, second] = [nth(friends, 0), nth(friends, 1)];
  const turns = range(friends.length - 1).map((turn) => friends.length - 1 - turn);
  return {
    prompt: t`${friends.length}个好朋友见面，每两人握一次手。先猜一猜，再有序地数：一共握几次？ | ${friends.length} friends meet, and each pair shakes hands once. Guess, then count in order: how many handshakes?`,
    figure: {
      kind: 'queue',
      items: friends.map(({ zh, en, he }) => ({ thing: he.en === 'he' ? 'boy' : 'girl', label: { zh, en } })),
    },
    answer: amount(total(turns), noun('次', '', 'handshake')),
    traps: [trap(keepsInvalidCases, total(turns) * 2)],
    steps: [
      {
        ask: t`${first}先和每个朋友握手，要握几次？ | ${first} goes first. How many hands does ${first.he} shake?`,
        answer: nth(turns, 0),
        writes: t`${first}：${nth(turns, 0)}次 | ${first}: ${nth(turns, 0)}`,
        nudge: t`不用和自己握手。 | Nobody shakes their own hand.`,
        pointer: lit(t`数数除了${first.him}还有几人。 | Count everyone except ${first.him}.`, 'item:0'),
      },
      {
        ask: t`轮到${second}，还要再握几次？ | Now it is ${second}'s turn. How many new handshakes are there?`,
        answer: nth(turns, 1),
        writes: t`${second}：再握${nth(turns, 1)}次 | ${second}: ${nth(turns, 1)} more`,
        traps: [trap(keepsInvalidCases, nth(turns, 0))],
        nudge: t`${second.he}已经和谁握过了？ | Whose hand has ${second.he} shaken already?`,
        pointer: lit(t`只数排在${second.him}后面的人。 | Count only those who come after ${second.him}.`, 'item:1'),
      },
      {
        ask: t`照这样数下去，一共握几次？ | Keep going like that. How many handshakes in all?`,
        sum: turns.join(' + '),
        nudge: t`每往后一人，新握的次数怎样变？ | What happens to the new handshakes with each friend?`,
        pointer: t`一直数到没有新的为止，再全部加起来。 | Go on until there are no new handshakes, then add them up.`,
      },
    ],
    explanation: t`握过的不再数，${turns.join(' + ')} = ${total(turns)}（次）。 | Count no handshake twice: ${turns.join(' + ')} = ${total(turns)}.`,
  };
});

export const combinations: MathsPoint = {
  id: 'combinations',
  name: t`搭配问题 | Combinations`,
  grade: 3,
  theme: 'integratedPractice',
  competencies: ['reasoning', 'modelAwareness'],
  prerequisites: ['meaning-of-multiplication'],
  keyTerms: ['搭配', '穿法', '握手', '不同的两位数', 'outfits'],
  bigIdea: t`先固定一个，再依次换另一个。有顺序地数，才能不重复、不遗漏。 | Keep one choice fixed while you change the other. Counting in order misses nothing and repeats nothing.`,
  commonQuestions: [
    faq(
      t`怎么知道有没有漏掉？ | How do I know I haven't missed any?`,
      '漏, 数全, missed, miss',
      t`把第一个的所有配法找完，再换下一个，就不会漏。 | Finish every pairing for the first item before you move to the next.`,
    ),
    faq(
      t`交换顺序算不算新的？ | Does swapping the order make a new case?`,
      '交换, 顺序, 反过来, swap, order',
      t`看结果变没变。数字换了位置是另一个数，两人握手却还是那一次。 | See if the result changes. Swapped digits make a new number, but a handshake is the same either way.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样做到不重复、不遗漏的？ | How did you make sure that you missed none and repeated none?`,
    keyIdeas: [
      keyIdea(
        t`先固定一个，按顺序配完，再换下一个。 | I kept one fixed, went through the others in order, then moved to the next.`,
        '固定, 顺序, 每件, 每个, 连线, 依次, fixed, order, each, line',
        t`你是从哪一个开始的？接着呢？ | Which did you start with, and what came next?`,
      ),
    ],
    weakReason: t`想到一种就数一种。 | I counted them as they popped into my head.`,
  },
  misconceptions: [addsChoices, keepsInvalidCases],
  generators: [outfits, twoDigitNumbers, handshakes],
};
