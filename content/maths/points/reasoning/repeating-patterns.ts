import { guessAndTest } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  drawn,
  faq,
  keyIdea,
  lit,
  nth,
  onlyFor,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { onBoard } from '@/content/maths/methods';
import { stallsAtRoundNumber, stepsWrongWay } from '@/content/maths/points/counting/misconceptions';
import { fillGap, runOf } from '@/content/maths/points/counting/number-order';
import type { Thing } from '@/shared/figures';
import { numbered } from '@/shared/figures/common';
import type { ExplainBack } from '@/shared/item';
import { colourMotifs, motifOption, patternOf, pickTheGroup, SHAPE_MOTIFS, wrongRepeat } from './patterns';
import type { Pattern } from './patterns';

const formOf = ({ random, level }: Recipe) =>
  random.pick(level(['01', '012'], ['012', '001', '011'], ['001', '011', '0012', '0011']));

function missingAt({ at, groupStep, group, motifs, names, items }: Pattern, gap: number, length: number): Working {
  return {
    figure: { kind: 'queue', items: items(length).map((item, index) => (index === gap ? '?' : item)) },
    answer: choice(motifOption(at(gap)), ...motifs.map((motif) => trap(wrongRepeat, motifOption(motif)))),
    steps: [
      groupStep,
      {
        ask: t`空格里该放哪一个？ | Which goes in the gap?`,
        nudge: t`空格是这一组的第几个？ | Where in its group is the gap?`,
        pointer: lit(
          t`前一组的这个位置是什么？ | What is in that place in the group before?`,
          `item:${gap - group.length}`,
        ),
      },
    ],
    solvedFigure: { kind: 'queue', items: items(length) },
    explanation: t`${names}是一组，空格里是${at(gap).name}。 | The group is ${names}, so the gap takes the ${at(gap).name}.`,
  };
}

const whatComesNext = skill('what-comes-next', (recipe) => {
  const pattern = patternOf(recipe.random, SHAPE_MOTIFS, formOf(recipe));
  const gap = pattern.group.length * 2 + recipe.random.int(0, pattern.group.length - 1);
  return {
    ...missingAt(pattern, gap, gap + 1),
    prompt: t`找规律，接下来是什么？ | Find the pattern. What comes next?`,
  };
});

const blownAway = story('blown-away', (recipe) => {
  const decoration = drawn(recipe.random.pick<Thing>(['flag', 'balloon']));
  const pattern = patternOf(recipe.random, colourMotifs(decoration.thing), formOf(recipe));
  const size = pattern.group.length;
  return {
    ...missingAt(pattern, recipe.random.int(size * 2, size * 3 - 2), Math.max(8, size * 3)),
    prompt: t`过节挂的${decoration}，被风吹走一${decoration.measure}。该补哪一${decoration.measure}？ | The wind took a party ${decoration.one}. Which should go back?`,
  };
});

const spotTheSlip = skill('spot-the-slip', (recipe) => {
  const { group, at, groupStep, motifs, names, items } = patternOf(
    recipe.random,
    SHAPE_MOTIFS,
    recipe.random.pick(recipe.level(['01'], ['01', '012'], ['001', '011'])),
  );
  const slip = recipe.random.int(6, 8);
  const stray = recipe.random.pick(motifs.filter((motif) => motif !== at(slip)));
  const prompt = t`花边里有一个贴错了。是几号？ | A shape in this border is wrong. Which number is it?`;
  return {
    prompt,
    figure: {
      kind: 'queue',
      items: range(9).map((index) => ({ ...(index === slip ? stray : at(index)).item, label: `${index + 1}` })),
    },
    answer: slip + 1,
    steps: [
      groupStep,
      {
        ask: t`几号不合规律？ | Which number breaks the pattern?`,
        writes: t`${slip + 1}号该是${at(slip).name} | Number ${slip + 1} should be a ${at(slip).name}`,
        nudge: t`每一组都该一个样。 | Every group should look the same.`,
        pointer: lit(
          t`拿这一组，往后一组一组地对。 | Check each later group against this.`,
          ...numbered('item', group.length),
        ),
      },
    ],
    solvedFigure: { kind: 'queue', items: items(9) },
    explanation: t`${names}是一组。${slip + 1}号要换成${at(slip).name}。 | The group is ${names}, so number ${slip + 1} should be a ${at(slip).name}.`,
  };
});

const STEADY_CHANGE: ExplainBack = {
  ask: t`你发现了什么规律？ | What pattern did you find?`,
  keyIdeas: [
    keyIdea(
      t`每次变的都一样多。 | It changes by the same amount each time.`,
      '每次, 一样, 多, 加, same, each time, more, add',
      t`从一个到下一个，怎样变？ | What happens from each to the next?`,
    ),
  ],
  weakReason: t`下一个和最后一个相同。 | The next is a copy of the last.`,
};

const growthStep = (first: number, step: number): StepSketch => ({
  ask: t`得数每次多几？ | By how much does the result grow each time?`,
  answer: step,
  writes: t`每次多${step} | Up by ${step} each time`,
  nudge: t`只看等号后面的数。 | Look only after the equals signs.`,
  pointer: lit(
    t`从${first}到${first + step}，多了几？ | How far is it from ${first} to ${first + step}?`,
    'line:0',
    'line:1',
  ),
});

const nextSum = skill('next-sum', ({ random, level }) => {
  const [fixed, start, step] = [
    random.int(1, 3) * 10 + random.int(1, 3),
    random.int(11, 13),
    random.pick(level([1, 10], [10, 11], [11])),
  ];
  const line = (a: number, b: number) => `${a} + ${b} = ${a + b}`;
  const [next, prompt] = [start + step * 3, t`照这样写，下一个算式是什么？ | Which line comes next?`];
  return {
    prompt,
    figure: onBoard(...runOf(start, step, 3).map((n) => line(n, fixed))),
    answer: choice(line(next, fixed), line(next + 1, fixed), line(next, fixed + 10)),
    steps: [
      growthStep(start + fixed, step),
      {
        ask: prompt,
        nudge: t`哪个数一直没变？ | Which number never changes?`,
        pointer: lit(
          t`让这一行的第一个数也多${step}。 | Make the first number of this line ${step} more too.`,
          'line:2',
        ),
      },
    ],
    explanation: t`${fixed}不变，另一个加数每次多${step}，得数也多${step}。 | The ${fixed} stays. The other number goes up by ${step}, and so does the result.`,
    explainBack: STEADY_CHANGE,
  };
});

const stickerAlbum = story('sticker-album', ({ random, level }) => {
  const [child, numbers] = [
    random.pick(CHILDREN),
    runOf(random.int(1, 4) * 10 + random.int(1, 3), random.pick(level([10, 2], [2, 11], [11, 12])), 4),
  ];
  return {
    ...fillGap({ numbers, gap: 3 }),
    prompt: t`${child}每周记下贴纸的总数。照这样，下一周有多少张？ | Each week ${child} notes how many stickers ${child.he} has. If this goes on, what comes next?`,
    explainBack: STEADY_CHANGE,
  };
});

const mirrorSums = guessAndTest('mirror-sums', ({ random }) => {
  const fixed = random.int(1, 2);
  const start = random.int(fixed + 1, 6 - fixed);
  const sums = runOf(start, 1, 4).map((digit) => `${fixed}${digit} + ${digit}${fixed}`);
  return {
    known: sums.slice(0, 3),
    next: nth(sums, 3),
    steps: [growthStep((fixed + start) * 11, 11)],
    rule: t`一个加数多1，另一个多10，得数就多11。 | The first number gains 1 and the second gains 10, so the result gains 11.`,
  };
});

export const repeatingPatterns: MathsPoint = {
  id: 'repeating-patterns',
  name: t`找规律 | Finding patterns`,
  grade: 1,
  theme: 'quantityRelationships',
  competencies: ['reasoning', 'creativity'],
  prerequisites: ['counting-objects'],
  focuses: ['shapes', 'designing', 'sums'],
  keyTerms: ['找规律', '按规律', '接着画', 'what comes next'],
  bigIdea: t`找到一直重复的那一组，或者每次相同的变化，就知道后面是什么。 | Find the group that repeats, or the change that stays the same, and you know what comes next.`,
  commonQuestions: [
    faq(
      t`看不出规律怎么办？ | What if I cannot see the pattern?`,
      '看不出, 找不到, cannot see, cannot find',
      t`把它们大声读出来，耳朵常常先听出来。 | Say it out loud. Your ears often catch it first.`,
    ),
    faq(
      t`只看一组够吗？ | Is one group enough to tell?`,
      '一组, 够吗, one group, enough',
      t`不够。要看到它又出现，才知道是在重复。 | No. You need to see it come again to know that it repeats.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么找到规律的？ | How did you find the pattern?`,
    keyIdeas: [
      keyIdea(
        t`找到一组，后面一直重复它。 | I found the group that repeats.`,
        '一组, 重复, 又是, 轮流, group, repeat, again',
        t`哪几个总是一起出现？ | Which always come together?`,
      ),
    ],
    weakReason: t`选我最喜欢的那个。 | I picked my favourite.`,
  },
  misconceptions: [wrongRepeat, stepsWrongWay, stallsAtRoundNumber],
  generators: [
    onlyFor(['shapes'], whatComesNext),
    onlyFor(['designing'], spotTheSlip),
    ...allFor(['shapes', 'designing'], blownAway, pickTheGroup(formOf)),
    ...allFor(['sums'], nextSum, stickerAlbum, mirrorSums),
  ],
};
