import { clauses, listOf, nth, range, t } from '@/content/maths/kit';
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

const COLUMN_NAMES: Record<number, Bilingual[]> = {
  2: [t`左边 | on the left`, t`右边 | on the right`],
  3: [t`左边 | on the left`, t`中间 | in the middle`, t`右边 | on the right`],
};

const ROW_NAMES: Record<number, Bilingual[]> = {
  2: [t`后排 | at the back`, t`前排 | at the front`],
  3: [t`后排 | at the back`, t`中间一排 | in the middle`, t`前排 | at the front`],
};

const listCounts = (counts: number[]) => t`${counts.map((count) => `${count}个`).join('、')} | ${listOf(counts)}`;

export function describeColumns(view: SquaresFigure): Bilingual {
  const counts = columnsOf(view);
  if (counts.length === 1) return t`${nth(counts, 0)}个正方形竖着排 | ${nth(counts, 0)} square(s) in a column`;
  if (view.rows.length === 1) return t`${counts.length}个正方形横着排 | ${counts.length} squares in a row`;
  const names = COLUMN_NAMES[counts.length];
  if (!names)
    return t`正方形有${counts.length}列，从左数是${listCounts(counts)} | columns of ${listCounts(counts)} from the left`;
  const parts = names.map((name, index) =>
    index === 0
      ? t`${name}有${nth(counts, index)}个正方形 | ${nth(counts, index)} square(s) ${name}`
      : t`${name}有${nth(counts, index)}个 | ${nth(counts, index)} ${name}`,
  );
  return parts.reduce((earlier, part) => t`${earlier}，${part} | ${earlier}, ${part}`);
}

/** Columns stand on the bottom row unless the description names another full row. */
export function describeView(view: SquaresFigure): Bilingual {
  if (!nth(view.rows, -1).includes('.')) return describeColumns(view);
  const alignment = nth(view.rows, 0).includes('.')
    ? t`中间连成一行 | joined across the middle`
    : t`顶上连成一行 | joined along the top`;
  const columns = describeColumns(view);
  return t`${columns}，${alignment} | ${columns}, ${alignment}`;
}

export const viewOption = (view: SquaresFigure): ChoiceOption => ({ label: describeView(view), figure: view });

function describeModel(heights: Heights): Bilingual {
  const rows = heights.map((stacks, index) => {
    const rowNumber = heights.length - index;
    const name = ROW_NAMES[heights.length]?.[index] ?? t`第${rowNumber}排 | in row ${rowNumber}`;
    return t`${name}摞着${listCounts(stacks)} | stacks of ${listCounts(stacks)} ${name}`;
  });
  return clauses(rows.reverse());
}

export const modelOption = (heights: Heights): ChoiceOption => ({
  label: describeModel(heights),
  figure: { kind: 'cubes', heights },
});
