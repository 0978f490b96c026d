import { meaningOfStep } from '@/content/maths/frames';
import { calc, capital, keyIdea, lcm, lit, noun, PAGE, range, sentences, t } from '@/content/maths/kit';
import type { Bilingual, Random, Recipe, Value } from '@/content/maths/kit';
import { baseStep, changedBy, eitherSign, portionOf } from '@/content/maths/methods';
import type { Exercise, Measured, Portion, Sought } from '@/content/maths/methods';
import type { ExplainBack } from '@/shared/item';

interface Tale extends Pick<Measured, 'base' | 'other' | 'counted'> {
  /** The base's likely sizes. */
  sizes: [least: number, most: number];
  /** A sentence that gives the amount, and a question that asks for it. */
  gives: Record<Sought, (size: Value) => Bilingual>;
  asks: Record<Sought, Bilingual>;
}

const TREE = noun('棵', '', 'tree');

const PART_TALES: (Tale & { link: (rate: string) => Bilingual })[] = [
  {
    base: t`全书页数 | the whole book`,
    other: t`已读页数 | the part read`,
    counted: PAGE,
    sizes: [60, 240],
    link: (rate) => t`小兰读了一本书的${rate}。 | Lan has read ${rate} of a book.`,
    gives: {
      base: (size) => t`这本书有${size}页。 | The book has ${size} pages.`,
      other: (size) => t`她正好读了${size}页。 | That is ${size} pages.`,
    },
    asks: {
      base: t`这本书有多少页？ | How many pages does the book have?`,
      other: t`她读了多少页？ | How many pages has she read?`,
    },
  },
  {
    base: t`全年级人数 | the year group`,
    other: t`会游泳的人数 | the swimmers`,
    counted: noun('人', '', 'pupil'),
    sizes: [100, 300],
    link: (rate) => t`会游泳的同学占全年级的${rate}。 | In a year group, ${rate} of the pupils can swim.`,
    gives: {
      base: (size) => t`全年级有${size}人。 | The year group has ${size} pupils.`,
      other: (size) => t`会游泳的有${size}人。 | There are ${size} swimmers.`,
    },
    asks: {
      base: t`全年级有多少人？ | How many are in the year group?`,
      other: t`会游泳的有多少人？ | How many can swim?`,
    },
  },
  {
    base: t`绿道全长 | the whole path`,
    other: t`已修长度 | the part laid`,
    counted: 'm',
    sizes: [300, 900],
    link: (rate) => t`公园修一条绿道，已经修了全长的${rate}。 | Workers have laid ${rate} of a park path.`,
    gives: {
      base: (size) => t`绿道全长${size}米。 | The whole path is ${size} m long.`,
      other: (size) => t`修好的部分长${size}米。 | They have laid ${size} m.`,
    },
    asks: {
      base: t`绿道全长多少米？ | How many metres long is the whole path?`,
      other: t`已经修了多少米？ | How many metres have they laid?`,
    },
  },
  {
    base: t`压岁钱总数 | all the money`,
    other: t`存起来的钱 | the money saved`,
    counted: 'yuan',
    sizes: [200, 800],
    link: (rate) => t`小军把压岁钱的${rate}存了起来。 | Jun saves ${rate} of his New Year money.`,
    gives: {
      base: (size) => t`他一共有${size}元压岁钱。 | He was given ${size} yuan.`,
      other: (size) => t`他存了${size}元。 | He saves ${size} yuan.`,
    },
    asks: {
      base: t`他一共有多少元压岁钱？ | How many yuan was he given?`,
      other: t`他存了多少元？ | How many yuan does he save?`,
    },
  },
];

const CHANGE_TALES: (Tale & { link: (rate: string, isMore: boolean) => Bilingual })[] = [
  {
    base: t`桃树棵数 | peach trees`,
    other: t`梨树棵数 | pear trees`,
    counted: TREE,
    sizes: [60, 300],
    link: (rate, isMore) =>
      t`果园里，梨树比桃树${isMore ? '多' : '少'}${rate}。 | An orchard has ${rate} ${isMore ? 'more' : 'fewer'} pear trees than peach trees.`,
    gives: {
      base: (size) => t`桃树有${size}棵。 | It has ${size} peach trees.`,
      other: (size) => t`梨树有${size}棵。 | It has ${size} pear trees.`,
    },
    asks: {
      base: t`桃树有多少棵？ | How many peach trees are there?`,
      other: t`梨树有多少棵？ | How many pear trees are there?`,
    },
  },
  {
    base: t`小明的成绩 | Ming’s score`,
    other: t`小红的成绩 | Hong’s score`,
    counted: noun('下', '', 'skip'),
    sizes: [90, 150],
    link: (rate, isMore) =>
      t`跳绳比赛，小红跳的比小明${isMore ? '多' : '少'}${rate}。 | In a contest, Hong does ${rate} ${isMore ? 'more' : 'fewer'} skips than Ming.`,
    gives: {
      base: (size) => t`小明跳了${size}下。 | Ming does ${size}.`,
      other: (size) => t`小红跳了${size}下。 | Hong does ${size}.`,
    },
    asks: { base: t`小明跳了多少下？ | How many does Ming do?`, other: t`小红跳了多少下？ | How many does Hong do?` },
  },
  {
    base: t`上月电费 | the old bill`,
    other: t`本月电费 | the new bill`,
    counted: 'yuan',
    sizes: [80, 260],
    link: (rate, isMore) =>
      t`乐乐家本月的电费比上月${isMore ? '增加' : '减少'}了${rate}。 | The electricity bill at Lele’s home has gone ${isMore ? 'up' : 'down'} by ${rate}.`,
    gives: {
      base: (size) => t`上月是${size}元。 | The old bill was ${size} yuan.`,
      other: (size) => t`本月是${size}元。 | The new bill is ${size} yuan.`,
    },
    asks: {
      base: t`上月电费是多少元？ | How many yuan was the old bill?`,
      other: t`本月电费是多少元？ | How many yuan is the new bill?`,
    },
  },
];

/** Where it can, it makes the wrong operation come out whole too, so that an ugly result gives no clue. */
function baseSize(random: Random, { sizes: [least, most] }: Tale, { bottom }: Portion): number {
  const multiples = (step: number) =>
    range(Math.floor(most / step))
      .map((index) => (index + 1) * step)
      .filter((size) => size >= least);
  const roundest = [lcm(bottom * bottom, 10), bottom * bottom].map(multiples).find(({ length }) => length > 1);
  return random.pick(roundest ?? multiples(bottom));
}

const told = ({ gives, asks }: Tale, link: Bilingual, size: number, factor: string, sought: Sought) =>
  sentences(link, sought === 'other' ? gives.base(size) : gives.other(calc(`${size} × ${factor}`)), asks[sought]);

export function partTale(random: Random, portion: Portion, sought: Sought): Exercise {
  const tale = random.pick(PART_TALES);
  const size = baseSize(random, tale, portion);
  return {
    ...portionOf({ ...tale, portion, size }, sought),
    prompt: told(tale, tale.link(portion.text), size, portion.text, sought),
  };
}

export function changeTale(random: Random, portion: Portion, sought: Sought): Exercise {
  const [tale, sign] = [random.pick(CHANGE_TALES), eitherSign(random)];
  const size = baseSize(random, tale, portion);
  return {
    ...changedBy({ ...tale, portion, size }, sign, sought),
    prompt: told(tale, tale.link(portion.text, sign === '+'), size, `(1 ${sign} ${portion.text})`, sought),
  };
}

const NUMBERS = { base: t`甲数 | number A`, other: t`乙数 | number B` };

const numberQuestion = (size: number, factor: string, sought: Sought) =>
  sought === 'other'
    ? t`甲数是${size}，乙数是多少？ | Number A is ${size}. What is number B?`
    : t`乙数是${calc(`${size} × ${factor}`)}，甲数是多少？ | Number B is ${calc(`${size} × ${factor}`)}. What is number A?`;

export function partOfNumber({ random, level }: Recipe, portion: Portion, sought: Sought): Exercise {
  const size = portion.bottom * random.int(3, level(8, 12, 20));
  return {
    ...portionOf({ ...NUMBERS, portion, size }, sought),
    prompt: sentences(
      t`乙数是甲数的${portion.text}。 | Number B is ${portion.text} of number A.`,
      numberQuestion(size, portion.text, sought),
    ),
  };
}

export function changeOfNumber({ random, level }: Recipe, portion: Portion, sought: Sought): Exercise {
  const [size, sign] = [portion.bottom * random.int(3, level(8, 12, 20)), eitherSign(random)];
  const way = sign === '+' ? t`多 | greater` : t`少 | smaller`;
  return {
    ...changedBy({ ...NUMBERS, portion, size }, sign, sought),
    prompt: sentences(
      t`乙数比甲数${way}，相差的部分是甲数的${portion.text}。 | Number B is ${way} than number A by ${portion.text} of number A.`,
      numberQuestion(size, `(1 ${sign} ${portion.text})`, sought),
    ),
  };
}

/** The bracket of a "more or less" problem, or its product with the portion alone. */
export const meaningInChange = (pick: (recipe: Recipe) => Portion) =>
  meaningOfStep('meaning-in-change', (recipe) => {
    const { random } = recipe;
    const [tale, sign, portion] = [random.pick(CHANGE_TALES), eitherSign(random), pick(recipe)];
    const size = baseSize(random, tale, portion);
    const { base, other } = tale;
    const share = portion.text.endsWith('%') ? t`百分之几 | percentage` : t`几分之几 | fraction`;
    const meanings = [
      {
        subject: `${size} × ${portion.text}`,
        right: t`${other}与${base}相差多少 | the difference between ${other} and ${base}`,
      },
      {
        subject: `1 ${sign} ${portion.text}`,
        right: t`${other}是${base}的${share} | ${other} as a ${share} of ${base}`,
      },
      { subject: `${size} × (1 ${sign} ${portion.text})`, right: t`${other}是多少 | ${other} in all` },
    ];
    const asked = random.pick(meanings);
    return {
      subject: asked.subject,
      right: capital(asked.right),
      scene: sentences(tale.link(portion.text, sign === '+'), tale.gives.base(size)),
      figure: changedBy({ ...tale, portion, size }, sign, 'other').figure,
      wrong: meanings.map(({ right }) => capital(right)),
      steps: [baseStep(portion.text, base, other)],
      pointer: lit(
        t`亮起来的是${portion.text}。算式说的是哪一段？是数量还是关系？
          | The lit piece is ${portion.text}. Which piece is meant, and as an amount or a share?`,
        'segment:1,1',
      ),
      explanation: t`${base}是单位“1”，${portion.text}对应相差的部分，所以${asked.subject}表示${asked.right}。
        | The whole is ${base}, and ${portion.text} is the gap. So ${asked.subject} is ${asked.right}.`,
    };
  });

export const BASE_BACK: ExplainBack = {
  ask: t`你是怎样决定用乘法还是除法的？ | How did you decide whether to multiply or divide?`,
  keyIdeas: [
    keyIdea(
      t`先找准单位“1”。 | First I find which amount is the whole.`,
      '单位, 标准, 整体, 和谁比, whole, base, compare',
      t`这个分率是“谁”的？ | That share is a share of what?`,
    ),
    keyIdea(
      t`单位“1”已知就乘，未知就除或列方程。 | If I know the whole I multiply, and if not I divide.`,
      '已知, 未知, 知道, 乘, 除, 方程, multiply, divide, times, equation',
      t`单位“1”是告诉你的，还是要求的？ | Were you given the whole, or asked for it?`,
    ),
  ],
  weakReason: t`看到“多”就乘，看到“少”就除。 | I multiply for “more” and divide for “less”.`,
};
