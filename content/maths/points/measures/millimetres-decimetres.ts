import {
  amount,
  CHILDREN,
  count,
  faq,
  howMany,
  intWhere,
  keyIdea,
  lit,
  onlyFor,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe } from '@/content/maths/kit';
import { convertUnits, measure } from '@/content/maths/methods';
import { ignoresUnits, readsRulerEnd, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { UnitId } from '@/shared/units';
import { guessesUnit, sensibleUnit, type Measured } from './sensible-units';

function neighbours({ random, focus }: Recipe): [large: UnitId, small: UnitId] {
  if (focus === 'millimetres' || (focus === 'converting' && random.chance(1 / 3))) return ['cm', 'mm'];
  return random.chance() ? ['dm', 'cm'] : ['m', 'dm'];
}

const readMillimetres = skill('read-millimetres', ({ random, level }) => {
  const [start, whole, extra] = [level(0, 0, 1), random.int(2, 4), random.int(2, 8)];
  const length = whole * 10 + extra;
  return {
    prompt: t`这条彩带长多少毫米？ | How many millimetres long is the ribbon?`,
    figure: {
      kind: 'ruler',
      to: start + whole + 1,
      millimetres: true,
      object: { from: start, to: start + length / 10, look: 'ribbon' },
    },
    answer: amount(length, 'mm'),
    routes: [`${whole} × 10 + ${extra}`],
    traps: [trap(readsRulerEnd, start * 10 + length), trap(ignoresUnits, whole + extra)],
    steps: [
      {
        ask: t`彩带盖住了几个完整的厘米？ | How many whole centimetres does the ribbon cover?`,
        answer: amount(whole, 'cm'),
        writes: t`比${whole}厘米长一些 | A little over ${whole} cm`,
        nudge: t`相邻两个数之间的一大格，就是一厘米。 | Each big space between neighbouring numbers is a centimetre.`,
        pointer: lit(t`从彩带的起点开始数大格。 | Count the big spaces from where the ribbon starts.`, 'start'),
      },
      {
        ask: t`每个小格是1毫米。多出来的那一点儿是几毫米？ | Each tiny space is 1 mm. How long is the extra bit?`,
        answer: amount(extra, 'mm'),
        writes: t`${whole}厘米${extra}毫米 | ${whole} cm ${extra} mm`,
        nudge: t`数的是小格，不是刻度线。 | Count the spaces, not the lines.`,
        pointer: lit(
          t`在这个大格里，从左往右数到彩带的末端。 | In this big space, count from the left to the ribbon's end.`,
          `unit:${start + whole}`,
        ),
      },
      {
        ask: t`全用毫米表示，彩带有多长？ | So how long is it, all in millimetres?`,
        writes: `${whole} cm ${extra} mm = ${length} mm`,
        nudge: t`每个大格里有多少个小格？ | How many tiny spaces fill each big space?`,
        pointer: lit(
          t`大格十个十个地数，再接着数多出来的小格。 | Count the big spaces in tens, then count on for the extra bit.`,
          'object',
        ),
        simpler: { ask: t`1厘米里有几个小格？ | How many tiny spaces are in 1 cm?`, answer: 10 },
      },
    ],
    explanation: t`彩带长${whole}厘米${extra}毫米。${whole}厘米是${whole * 10}毫米，合起来是${length}毫米。
      | The ribbon is ${whole} cm ${extra} mm. ${whole} cm is ${whole * 10} mm, so that makes ${length} mm.`,
  };
});

const convert = skill('convert', (recipe) => {
  const { random, level, focus } = recipe;
  const [large, small] = neighbours(recipe);
  const value = random.int(2, 9);
  if (focus === 'converting' && level(false, true, true))
    return convertUnits([measure(value, large), measure(random.int(2, 9), small)], small);
  return random.chance()
    ? convertUnits([measure(value, large)], small)
    : convertUnits([measure(value * 10, small)], large);
});

const cutTape = story('cut-tape', (recipe) => {
  const { random, level } = recipe;
  const [large, small] = neighbours(recipe);
  const whole = random.int(level(2, 4, 6), level(5, 7, 9));
  const cut = intWhere(random, level(3, 3, 12), level(9, 19, 35), (length) => length % 10 !== 0 && length !== whole);
  const child = random.pick(CHILDREN);
  const left = whole * 10 - cut;
  const figure: Figure = {
    kind: 'barModel',
    bars: [
      { segments: [{ size: whole * 10, pieces: whole, label: `${whole} ${large}` }] },
      {
        segments: [
          { size: cut, label: `${cut} ${small}`, dashed: true },
          { size: left, label: '?', tint: 'green' },
        ],
      },
    ],
  };
  return {
    prompt: t`${child}做手工，从${count(whole, large)}长的纸条上剪下${count(cut, small)}。还剩${howMany(small)}？
      | In craft class, ${child} cuts ${count(cut, small)} from ${count(whole, large)} of paper tape. ${howMany(small)} are left?`,
    figure,
    answer: amount(left, small),
    routes: [`${whole} × 10 - ${cut}`],
    traps: [trap(ignoresUnits, Math.abs(whole - cut)), trap(stopsAfterOneStep, whole * 10)],
    steps: [
      {
        ask: t`图里每个小格表示${count(1, small)}。${count(1, large)}是${howMany(small)}？ | Each small space here stands for ${count(1, small)}. ${howMany(small)} make ${count(1, large)}?`,
        answer: amount(10, small),
        figure: { kind: 'barModel', bars: [{ segments: [{ size: 10, pieces: 10 }], total: `1 ${large}` }] },
        writes: `1 ${large} = 10 ${small}`,
        nudge: t`大单位是由同样长的小单位接起来的。 | The large unit is made of small units laid end to end.`,
        pointer: lit(t`从左到右数数小格。 | Count the small spaces from left to right.`, 'bar:0'),
      },
      {
        ask: t`整张纸条长${howMany(small)}？ | ${howMany(small)} long is the whole tape?`,
        answer: amount(whole * 10, small),
        figure,
        writes: `${whole} ${large} = ${whole * 10} ${small}`,
        nudge: t`单位相同才能相减，所以先换单位。 | You can only subtract like units, so convert first.`,
        pointer: lit(
          t`每一段都是${count(10, small)}，一段一段地数。 | Each piece is ${count(10, small)}. Count them up.`,
          'bar:0',
        ),
      },
      {
        ask: t`剪下${count(cut, small)}，还剩多少？ | ${count(cut, small)} is cut off. How much is left?`,
        sum: `${whole * 10} - ${cut}`,
        nudge: t`现在两个长度的单位一样了。 | Both lengths are in the same unit now.`,
        pointer: lit(t`从全长里去掉虚线的这段。 | Take the dashed piece from the whole length.`, 'segment:1,0'),
      },
    ],
    explanation: t`${count(whole, large)}是${count(whole * 10, small)}，${whole * 10} - ${cut} = ${left}，还剩${count(left, small)}。
      | ${count(whole, large)} is ${count(whole * 10, small)}. ${whole * 10} - ${cut} = ${left}, so ${count(left, small)} is left.`,
  };
});

const THIN: Measured[] = [
  [t`数学书的厚度 | the thickness of a maths book`, 6, 'mm'],
  [t`一枚硬币的厚度 | the thickness of a coin`, 2, 'mm'],
  [t`一只蚂蚁的身长 | the length of an ant`, 5, 'mm'],
  [t`一枚回形针的长度 | the length of a paper clip`, 28, 'mm'],
  [t`一支牙刷的长度 | the length of a toothbrush`, 16, 'cm'],
];

const HAND_SIZED: Measured[] = [
  [t`课桌的高度 | the height of a desk`, 7, 'dm'],
  [t`书包的高度 | the height of a schoolbag`, 4, 'dm'],
  [t`一张床的长度 | the length of a bed`, 20, 'dm'],
  [t`一条毛巾的长度 | the length of a towel`, 6, 'dm'],
  [t`教室的长度 | the length of a classroom`, 9, 'm'],
];

export const millimetresDecimetres: MathsPoint = {
  id: 'millimetres-decimetres',
  name: t`毫米、分米的认识 | Millimetres and decimetres`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['metres'],
  focuses: ['millimetres', 'decimetres', 'converting'],
  keyTerms: ['毫米', '分米', 'millimetre', 'decimetre'],
  bigIdea: t`毫米、厘米、分米、米，像一级级台阶：十个小单位合成一个大单位。 | Millimetres, centimetres, decimetres and metres go up like stairs: ten of each make the next.`,
  commonQuestions: [
    faq(
      t`为什么要有这么多单位？ | Why are there so many units?`,
      '为什么, 这么多, why, so many',
      t`东西有长有短。量小东西用小单位更准，量大东西用大单位更方便。 | Small units measure small things exactly, and large units save counting on large things.`,
    ),
    faq(
      t`分米有多长？ | How long is a decimetre?`,
      '分米有多长, 多长, how long',
      t`张开拇指和食指比一比，差不多就是那么长。 | Open your thumb and first finger. It is about that far.`,
    ),
  ],
  explainBack: {
    ask: t`同一个长度，换了单位，数为什么变了？ | The length is the same. Why does the number change with the unit?`,
    keyIdeas: [
      keyIdea(
        t`一个大单位里有10个小单位，单位越小，数就越大。 | Each large unit holds 10 small units, so a smaller unit needs a bigger number.`,
        '10, 十, 进率, 越小, 小格, ten, smaller',
        t`一个大格里，藏着几个小格？ | How many small spaces hide in a big space?`,
      ),
    ],
    weakReason: t`因为东西变长了。 | The thing has got longer.`,
  },
  misconceptions: [guessesUnit],
  generators: [
    onlyFor(['millimetres'], readMillimetres),
    convert,
    cutTape,
    sensibleUnit(['mm', 'cm', 'dm', 'm'], (recipe) => (neighbours(recipe)[1] === 'mm' ? THIN : HAND_SIZED)),
  ],
};
