import type { Item } from '@/shared/item';
import type { Random } from '@/shared/random';
import { unitMaterial } from './english';
import { drawProblem, itemOf } from './maths/draw';
import { findMathsPoint } from './maths/points';

interface Likeness {
  random: Random;
  /** Those that the child's book teaches. */
  focuses?: string[];
  misconceptionId?: string;
  /** Of the child's English book, for a question that came from a paper. */
  unitIds: string[];
}

const CANDIDATES = 12;

/** "24 × 3 =" and "57 × 6 =" have one shape. */
const shapeOf = ({ prompt }: Item) => prompt.zh.replace(/\d/g, '0').replace(/\s/g, '');
const numbersOf = (item: Item) => shapeOf(item).replace(/[^0./]+/g, ' ');

const TRAITS = [
  shapeOf,
  numbersOf,
  ({ answer }: Item) => answer.kind,
  ({ type }: Item) => type,
  ({ figure }: Item) => figure?.kind,
];

function candidatesFor(item: Item, { random, focuses = [], misconceptionId, unitIds }: Likeness): Item[] {
  const point = findMathsPoint(item.knowledgePointId);
  if (point) {
    const wish = { random, misconceptionId, seen: [item.id], asks: item.isNewType ? 'newType' : 'routine' } as const;
    return Array.from({ length: CANDIDATES }, (_, index) =>
      itemOf(drawProblem(point, { ...wish, difficulty: 2, focus: focuses[index % focuses.length] })),
    );
  }
  const ownUnit = unitMaterial(item.id.split('.')[0] ?? '');
  const units = ownUnit ? [ownUnit] : unitIds.flatMap((id) => unitMaterial(id) ?? []);
  return random
    .shuffle(
      units.flatMap(({ meanings, spelling, listening, patterns }) => [
        ...meanings,
        ...spelling,
        ...listening,
        ...patterns.flatMap(({ fill, reorder }) => [fill, reorder]),
      ]),
    )
    .filter(({ knowledgePointId }) => knowledgePointId === item.knowledgePointId);
}

/** Another question on the same point, as like this one as can be found. */
export function similarItem(item: Item, likeness: Likeness): Item | undefined {
  const sharedTraits = (other: Item) => TRAITS.filter((trait) => trait(other) === trait(item)).length;
  return candidatesFor(item, likeness)
    .filter(({ id }) => id !== item.id)
    .sort((a, b) => sharedTraits(b) - sharedTraits(a))[0];
}
