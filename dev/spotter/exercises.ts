import { moved, type Drawing, type Style } from '@/dev/papers/canvas';
import { typeset, typesetColumn, typesetDivision } from '@/dev/papers/typeset';
import type { Random } from '@/shared/random';

export type ExerciseKind = 'sums' | 'drills' | 'working' | 'fractions' | 'columns' | 'sentences';

const CHINESE = [
  ...'一二三四五六七八九十百千万亿个位数的是和差积商倍比多少大小最有每共还剩平均分米厘毫克吨元角时秒年月日人本只条张块',
  ...'长方形正周面宽高边圆计算下列各题口直接写出得竖式脱简便填空选择判断对错在里上或解决问答学校买了用去果树车行习练第单',
  ...'姓名班级成绩明红书页天读作可以要使能不这那们把被除乘加减余应约等于中间末尾几工厂生产原来现已知求图示表千克入己乙丁',
  ...'体互相阴影部估依他们什么作例份件修印别到则利班队院阳州川顺帅师归旧非北引收以从公因质合奇偶边底顶腰梯扇规律°°？“”《》①②③④',
];
const UNITS = '米 厘米 分米 千克 克 元 角 分 时 秒 个 人 本 吨 万 cm m kg g dm'.split(' ');
const ENGLISH =
  'Name Date Score Time the of is to Addition Subtract following reduce Solve Grade you has How many apples Total Use Is Of log big'.split(
    ' ',
  );

/** Nonsense in the shape of exercises. The numbers are random, so the spotter can't learn to correct a child's sums. */
export function drawExercise(style: Style, kind: ExerciseKind): Drawing {
  const { random } = style;
  const { pick, int, chance } = random;
  const some = (count: number, draw: () => string, joint = '') => Array.from({ length: count }, draw).join(joint);
  const whole = (longest = 3) => some(int(1, longest), () => pick([...'001123456789']));
  const fraction = () => `${chance(0.12) ? int(1, 9) : ''}[${whole(2)}/${whole(2)}]`;
  const decimal = () => `${whole(2)}.${chance(0.2) ? ' ' : ''}${whole(2)}`;
  const plain = () =>
    pick([
      whole,
      whole,
      whole,
      () => whole(2),
      () => whole(2),
      decimal,
      decimal,
      () => (chance(0.3) ? `${whole(2)}%` : whole(5)),
    ])();
  const number = kind === 'fractions' ? () => (chance(0.8) ? fraction() : whole(2)) : plain;
  const sign = () => pick([...'++--××÷÷÷']);
  const pair = () => number() + sign() + number();
  const rare = () =>
    pick([
      `[${number()}${sign()}(${pair()})]`,
      `${whole(1)}x${sign()}${number()}`,
      `x${sign()}${number()}`,
      `${whole(2)}:${whole(2)}`,
    ]);
  const sum = () =>
    pick([
      pair,
      pair,
      pair,
      pair,
      pair,
      () => pair() + sign() + number(),
      () => `(${pair()})${sign()}${number()}`,
      rare,
    ])();
  const answer = () => (chance(0.06) ? '' : number());
  const blank = () =>
    pick([`({${answer()}})`, `({${answer()}})`, `□{${chance(0.3) ? '' : whole(2)}}`, `_{${answer()}}`]);
  const words = (most = 5) => some(int(1, most), () => pick(CHINESE));
  const quantity = () => whole(2) + pick(UNITS);
  const letters = () => some(int(2, 7), () => pick([...'aabcdeeefghiijkllmnooprrssttuvwyz']));
  const label = () =>
    chance(0.8)
      ? ''
      : pick([
          `${int(1, 20)}. `,
          `(${int(1, 20)})  `,
          `${int(1, 9)}、`,
          `${int(1, 20)}) `,
          `${pick([...'①②③④⑤⑥⑦⑧⑨'])} `,
        ]);
  const equals = () => (chance(0.05) ? '≈' : '=');

  if (kind === 'columns') return moved(drawColumn(style, random, plain), 0, -2 * style.size);
  const sums = [
    ...Array<() => string>(7).fill(() => `${label()}${sum()}${equals()}{${answer()}}`),
    () => `${whole(2)}÷${whole(1)}={${whole(2)}${pick(['…', '……'])}${whole(1)}}`,
    () => `${number()}${sign()}${blank()}=${chance() ? number() : blank()}`,
    () => `${pick([pair, number])()}○{${pick(['<', '>', '=', '<', '>', '=', '', sign()])}}${number()}`,
    () =>
      `${number()}${pick([`○{${pick([...'<>='])}}`, `□{${pick([...'<>='])}}`, `({${pick([...'<>='])}})`, pick([...'<>'])])}${number()}`,
    () => `${whole(2)}○{${pick([...'<>='])}}${whole(2)}`,
    () => `${quantity()} ○{${pick([...'<>='])}} ${quantity()}`,
    () => `${quantity()}○{${pick([...'<>=='])}}${pair()}`,
    () => `{=${sum()}}`,
  ];
  const working = [
    () => `{${label()}${sum()}${equals()}${number()}}`,
    () => `{=${sum()}}`,
    () => `{=${whole()}${pick(['', '0', '00'])}}`,
  ];
  const drills = [() => `${whole(2)}${sign()}${whole(1)}={${chance(0.75) ? int(10, 999) : decimal()}}`];
  const sentences = [
    () => `${label()}${words()}${plain()}${words(2)}${blank()}${pick(UNITS)}${pick([...'，。；？'])}`,
    () => `${label()}${words(9)}${pick([...'，、。'])}${words(6)}(${words(3)})`,
    () => `${words(2)}({${pick([words(2), whole(2), pick([...'√×'])])}})${words(2)}`,
    () => `${pick([words(2), letters()])} _{${letters()}} ${letters()}`,
    () => `${plain()}${pick(UNITS)}=${blank()}${pick(UNITS)}`,
    () => `${words(3)}${pick(['。', '“>”', '：', '，', '……'])}({${pick([...'ABCD√×√×'])}})`,
    ...Array<() => string>(3).fill(() => `${words(1)}({${pick([...'ABBCD'])}}) ${pick([...'ABCD'])}.${whole(2)}`),
    () => pick([`{答:${words(4)}${plain()}${pick(UNITS)}}`, `{${pair()}=${plain()}(${pick(UNITS)})}`]),
    () => (chance(0.75) ? some(3, () => pick(ENGLISH), ' ') : `${words(3)}${fraction()}${words(2)}`),
  ];
  return typeset(style, pick({ sums, fractions: sums, drills, working, sentences }[kind])());
}

function drawColumn(style: Style, { chance, pick, int }: Random, number: () => string): Drawing {
  const isPrinted = chance();
  if (chance(0.2))
    return typesetDivision(style, { dividend: number(), divisor: `${int(2, 30)}`, quotient: number(), isPrinted });
  return typesetColumn(style, {
    operands: [number(), number()],
    operator: pick([...'+-×']),
    results: [number()],
    isPrinted,
    hasAnswerBox: isPrinted && chance(),
    carry: chance(0.3) ? String(int(1, 4)) : '',
  });
}
