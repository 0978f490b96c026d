import {
  allFor,
  amount,
  CHILDREN,
  choice,
  count,
  faq,
  howMany,
  intWhere,
  keyIdea,
  lit,
  newType,
  noun,
  nth,
  oneOf,
  range,
  skill,
  story,
  t,
  total,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { rateStep } from '@/content/maths/methods';
import { ignoresUnits, wrongUnitRate } from '@/content/maths/misconceptions';
import { runOf } from '@/content/maths/points/counting/number-order';
import { numbered } from '@/shared/figures/common';
import type { ExplainBack } from '@/shared/item';
import { countsPieces, notesFor, purse, purseOption } from './money';

function countNotes({ random, level }: Recipe): Sketch {
  const yuan = intWhere(random, 11, level(29, 69, 99), (n) => n % 10 > 0 && notesFor(n).length <= level(3, 4, 5));
  const [notes, tens] = [notesFor(yuan), yuan - (yuan % 10)];
  const parts = numbered('piece', notes.length);
  return {
    prompt: t`一共是多少元？ | How many yuan is this?`,
    figure: purse(notes),
    answer: amount(yuan, 'yuan'),
    routes: [notes.join(' + ')],
    traps: [trap(countsPieces, notes.length)],
    steps: [
      {
        ask: t`先数大的。亮起来的是多少元？ | Start with the big notes. How much is lit?`,
        lights: parts.slice(0, notesFor(tens).length),
        answer: amount(tens, 'yuan'),
        writes: t`先数出${tens}元 | ${tens} yuan so far`,
        nudge: t`看看上面印的数。 | Read what is printed there.`,
        pointer: t`不止一张，就把它们合起来。 | If there are several, put them together.`,
      },
      {
        ask: t`接着数完，一共多少元？ | Count on. How much is there in all?`,
        sum: `${tens} + ${yuan % 10}`,
        nudge: t`剩下的是几元？ | How much is the rest?`,
        pointer: lit(t`从${tens}接着数这些。 | Count these on from ${tens}.`, ...parts.slice(notesFor(tens).length)),
      },
    ],
    explanation: t`从大的数起：${notes.join(' + ')} = ${yuan}，是${yuan}元。 | Start with the biggest: ${notes.join(' + ')} = ${yuan} yuan.`,
  };
}

const whoHasMore = story('who-has-more', ({ random, level }) => {
  const [first, second] = twoOf(random, CHILDREN);
  const note = random.pick(level([10], [10, 20], [20, 50]));
  const small = random
    .until(
      () => range(random.int(3, 4)).map(() => random.pick([1, 5, 10, 20].filter((value) => value < note))),
      (pieces) => total(pieces) !== note,
    )
    .sort((a, b) => b - a);
  const richer = total(small) > note ? first : second;
  return {
    prompt: t`图里是${first}存的钱。${second}只有一张${note}元。谁的钱多？ | These are ${first}'s savings. ${second} has just a ${note} yuan note. Who has more money?`,
    figure: purse(small),
    answer: oneOf([first, second], richer),
    traps: [trap(countsPieces, first, t`张数多，钱就一定多吗？ | Does having more notes always mean more money?`)],
    steps: [
      {
        ask: t`图里一共多少元？ | How many yuan are in the picture?`,
        answer: amount(total(small), 'yuan'),
        sum: small.join(' + '),
        nudge: t`要看每张上的数。 | Read the number on each.`,
        pointer: lit(t`从这里起，一个一个加。 | Start here, and add them in turn.`, 'piece:0'),
      },
      {
        ask: t`谁的钱多？ | Who has more money?`,
        writes: t`${richer}的钱多 | ${richer} has more`,
        nudge: t`张数多，钱就一定多吗？ | Do more pieces always mean more money?`,
        pointer: t`比一比${total(small)}元和${note}元。 | Compare ${total(small)} yuan with ${note} yuan.`,
      },
    ],
    explanation: t`${first}有${total(small)}元，${second}有${note}元，${richer}的钱多。 | ${first} has ${total(small)} yuan and ${second} has ${note}, so ${richer} has more.`,
  };
});

const sameValue = newType('severalMethods', 'same-value', ({ random }) => {
  const [note, right, wrong] = random.pick<[number, number[], number[]]>([
    [10, [5, 5], [5, 1, 1]],
    [20, [10, 10], [10, 5]],
    [20, [10, 5, 5], [10, 10, 5]],
    [50, [20, 20, 10], [20, 10, 10]],
    [100, [50, 50], [50, 20, 20]],
  ]);
  const prompt = t`哪一份和这张钱同样多？ | Which is worth the same as this note?`;
  return {
    prompt,
    figure: purse([note]),
    answer: choice(
      purseOption(right),
      purseOption(wrong),
      trap(
        countsPieces,
        purseOption([nth(right, 0)]),
        t`张数一样，上面写的钱数也一样吗？ | There are as many notes, but do they show the same amount?`,
      ),
    ),
    steps: [
      {
        ask: t`这张是多少元？ | How many yuan is this note?`,
        answer: amount(note, 'yuan'),
        writes: t`要凑${note}元 | We need ${note} yuan`,
        nudge: t`钱上印着它的面值。 | A note says what it is worth.`,
        pointer: lit(t`找找上面最大的字。 | Look for the biggest print on it.`, 'piece:0'),
      },
      {
        ask: prompt,
        nudge: t`张数不同，钱也能同样多。 | Different notes can make the same amount.`,
        pointer: t`把每一份都加一加。 | Add up each picture.`,
      },
    ],
    explanation: t`${right.join(' + ')} = ${note}，正好能换一张${note}元。 | ${right.join(' + ')} = ${note}, which is a fair swap for the note.`,
  };
});

const TEN_TO_ONE: ExplainBack = {
  ask: t`元、角、分是怎样换的？ | How do yuan, jiao and fen swap?`,
  keyIdeas: [
    keyIdea(
      t`1元换10角，1角换10分。 | A yuan is 10 jiao, and a jiao is 10 fen.`,
      '10, 十, ten',
      t`几个1角才是1元？ | How many jiao make a yuan?`,
    ),
  ],
  weakReason: t`数不用变，换个字就行。 | The number stays, and only the word changes.`,
};

function toSmallUnit({ random, level }: Recipe): Sketch {
  const [large, small, worth] = random.chance(level(1, 0.8, 0.5))
    ? (['yuan', 'jiao', 10] as const)
    : (['jiao', 'fen', 100] as const);
  const [wholes, extra] = [random.int(1, level(1, 3, 4)), random.int(1, 8)];
  const given = t`${count(wholes, large)}${count(extra, small)} | ${count(wholes, large)} ${count(extra, small)}`;
  const [all, prompt] = [wholes * 10 + extra, t`${given}是${howMany(small)}？ | ${howMany(small)} is ${given}?`];
  return {
    prompt,
    figure: purse([...range(wholes).map(() => 10), ...notesFor(extra)].map((value) => value / worth)),
    answer: amount(all, small),
    traps: [trap(ignoresUnits, wholes + extra), trap(wrongUnitRate, wholes * 100 + extra)],
    steps: [
      rateStep(large, small),
      {
        ask: prompt,
        sum: `${wholes * 10} + ${extra}`,
        nudge: t`${count(wholes, large)}能换${howMany(small)}？ | ${howMany(small)} do you get for ${count(wholes, large)}?`,
        pointer: lit(
          t`先换亮起来的，再添上${count(extra, small)}。 | Change what is lit, then add the ${count(extra, small)}.`,
          ...numbered('piece', wholes),
        ),
      },
    ],
    explanation: t`${count(wholes, large)}是${count(wholes * 10, small)}，再添${count(extra, small)}，是${count(all, small)}。 | ${count(wholes, large)} is ${count(wholes * 10, small)}, and ${extra} more makes ${all}.`,
    explainBack: TEN_TO_ONE,
  };
}

const changeANote = story('change-a-note', ({ random, level }) => {
  const [note, piece] = random.pick<readonly [number, number]>(
    level(
      [
        [10, 5],
        [20, 10],
        [100, 50],
      ],
      [
        [20, 5],
        [50, 10],
        [100, 50],
      ],
      [
        [100, 20],
        [100, 10],
        [50, 5],
      ],
    ),
  );
  const [child, many] = [random.pick(CHILDREN), note / piece];
  return {
    prompt: t`${child}想把一张${note}元全换成${piece}元的。能换几张？ | ${child} changes a ${note} yuan note into ${piece} yuan notes. How many does ${child.he} get?`,
    figure: { kind: 'row', between: '→', figures: [purse([note]), purse([piece])] },
    answer: amount(many, noun('张', '', 'note')),
    routes: [`${note} ÷ ${piece}`],
    traps: [trap(countsPieces, 1)],
    steps: [
      {
        ask: t`换完以后，一共应该有多少元？ | How many yuan should ${child.he} have afterwards?`,
        answer: amount(note, 'yuan'),
        writes: t`还是${note}元 | Still ${note} yuan`,
        nudge: t`换零钱，钱会变少吗？ | Does changing a note lose any money?`,
        pointer: t`原来有多少？ | How much was there to start with?`,
      },
      {
        ask: t`要几张${piece}元？ | How many ${piece} yuan notes is that?`,
        writes: t`${many}张${piece}元是${note}元 | ${many} notes of ${piece} make ${note}`,
        nudge: t`一张一张地添，添到够为止。 | Add notes until you have enough.`,
        pointer: t`${piece}元${piece}元地数，数到${note}。 | Count in ${piece}s up to ${note}.`,
      },
    ],
    solvedFigure: purse(range(many).map(() => piece)),
    explanation: t`数一数：${runOf(piece, piece, many).join('、')}。能换${many}张。 | Count ${runOf(piece, piece, many).join(', ')}. That is ${many} notes.`,
  };
});

export const renminbi: MathsPoint = {
  id: 'renminbi',
  name: t`认识人民币 | Knowing our money`,
  grade: 1,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['numbers-to-100'],
  focuses: ['notes', 'converting'],
  keyTerms: ['人民币', '可以换', '( )角', '面值', 'jiao'],
  bigIdea: t`数钱要看面值和单位。1元是10角，1角是10分。 | To count money, read the value and the unit. A yuan is 10 jiao, and a jiao is 10 fen.`,
  commonQuestions: [
    faq(
      t`数一样，钱就一样多吗？ | Does the same number mean the same money?`,
      '一样, 单位, same number, unit',
      t`还要看后面的字。元最大，角小一些，分最小。 | Read the word after it too. Yuan are the biggest, then jiao, then fen.`,
    ),
    faq(
      t`怎样数钱不会乱？ | How do I count money without a muddle?`,
      '数钱, 乱, count money, muddle',
      t`先按大小排好，再从大的数起。 | Sort it by value, and start with the biggest.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么数钱的？ | How did you count the money?`,
    keyIdeas: [
      keyIdea(
        t`看每张的面值，再合起来。 | I read what each is worth, and add them up.`,
        '面值, 上面的数, 合起来, 加, 大的, worth, add, value',
        t`你看了钱上的什么？ | What did you look at on the notes?`,
      ),
    ],
    weakReason: t`有几张，就是几元。 | The number of notes is the number of yuan.`,
  },
  misconceptions: [countsPieces],
  generators: [
    ...allFor(['notes'], skill('count-notes', countNotes), whoHasMore),
    ...allFor(['converting'], skill('to-small-unit', toSmallUnit), changeANote),
    sameValue,
  ],
};
