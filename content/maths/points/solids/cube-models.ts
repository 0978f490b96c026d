import { listOf, nth, range, t } from '@/content/maths/kit';
import type { Bilingual, Random } from '@/content/maths/kit';
import type { ChoiceOption } from '@/shared/answer';
import type { Tint } from '@/shared/figures';
import { squaresOf, type Heights, type Side, type SquaresFigure } from '@/shared/figures/solids';
import type { Difficulty } from '@/shared/item';

export interface Model {
  /** With its article: 一座城堡 / a castle. */
  name: Bilingual;
  heights: Heights;
  tint?: Tint;
}

/** `plan` gives each stack's height, row by row from the back. */
const model = (name: Bilingual, plan: string, tint?: Tint): Model => ({
  name,
  tint,
  heights: plan.split(' ').map((row) => [...row].map(Number)),
});

/** Each looks different from the front, the side and the top. */
const MODELS: Record<Difficulty, Model[]> = {
  1: [
    model(t`一枚火箭 | a rocket`, '131 010', 'red'),
    model(t`一座滑梯 | a slide`, '321 100', 'green'),
    model(t`一艘轮船 | a ship`, '1211 0100'),
    model(t`一个领奖台 | a podium`, '231 010', 'purple'),
  ],
  2: [
    model(t`一座城堡 | a castle`, '312 101', 'purple'),
    model(t`一张沙发 | a sofa`, '222 101', 'red'),
    model(t`一只小狗 | a puppy`, '211 101'),
    model(t`一个火车头 | an engine`, '211 211', 'green'),
    model(t`一座钟楼 | a clock tower`, '311 110'),
  ],
  3: [
    model(t`一架飞机 | a plane`, '020 111 010'),
    model(t`一座小山 | a hill`, '321 110 100', 'green'),
    model(t`一段长城 | a piece of the Great Wall`, '3112 1001', 'grey'),
    model(t`一座宫殿 | a palace`, '232 111 010', 'red'),
  ],
};

export function cubeModel(random: Random, difficulty: Difficulty): Model {
  const { heights, ...look } = random.pick(MODELS[difficulty]);
  return { ...look, heights: random.chance() ? heights : heights.map((row) => [...row].reverse()) };
}

export const SIDE_NAMES: Record<Side, Bilingual> = {
  front: t`前面 | the front`,
  back: t`后面 | the back`,
  left: t`左面 | the left`,
  right: t`右面 | the right`,
  top: t`上面 | above`,
};

export const mirrored = ({ rows }: SquaresFigure): SquaresFigure => ({
  kind: 'squares',
  rows: rows.map((row) => [...row].reverse().join('')),
});

/** How many squares each column of a view holds, from the left. */
export const columnsOf = ({ rows }: SquaresFigure) =>
  range(nth(rows, 0).length).map((index) => squaresOf(rows).filter(({ column }) => column === index).length);

function alignment({ rows }: SquaresFigure): Bilingual {
  if (!nth(rows, -1).includes('.')) return t`下边对齐 | level at the bottom`;
  return nth(rows, 0).includes('.') ? t`中间连成一行 | joined across the middle` : t`上边对齐 | level at the top`;
}

export const describeView = (view: SquaresFigure) =>
  t`从左往右各列分别有${columnsOf(view).join('、')}个正方形，${alignment(view)} | columns of ${listOf(columnsOf(view))} from the left, ${alignment(view)}`;

export const viewOption = (view: SquaresFigure): ChoiceOption => ({ label: describeView(view), figure: view });

export const modelOption = (heights: Heights): ChoiceOption => ({
  label: t`从后排左边起，各摞分别有${heights.flat().join('、')}个 | stacks of ${listOf(heights.flat())}, from the back left`,
  figure: { kind: 'cubes', heights },
});
