import { inLanguage } from '@/shared/language';
import { columnCount, columnWorking, type ColumnFigure } from './column';
import { cellParts, numbered, present, range, sum } from './common';
import { divisionSteps } from './division';
import { expressionSpans } from './expression';
import type { Figure } from './index';
import { lastDayShown } from './measures';
import { shadings, tickCount } from './models';
import { placedDigits, placesUsed } from './place-value';
import type { PlaneItem } from './plane';
import { BOX_FACES, cubeParts, cubesOf, squaresOf } from './solids';

const BOX_PARTS = ['length', 'width', 'height', 'face:front', 'face:top', 'face:right'];
const ROUND_PARTS = ['radius', 'height', 'base', 'side'];
const SOLID_PARTS = {
  cuboid: BOX_PARTS,
  cube: BOX_PARTS,
  cylinder: ROUND_PARTS,
  cone: ROUND_PARTS,
  sphere: ['radius'],
};

const fromOne = (name: string, count: number) => numbered(name, count + 1).slice(1);

const gridParts = (rows: number, columns: number) =>
  range(rows).flatMap((row) => range(columns).flatMap((column) => cellParts(row, column)));

function columnParts(figure: ColumnFigure): string[] {
  const working = columnWorking(figure);
  return [
    ...numbered('place', columnCount(working)),
    ...numbered('operand', figure.operands.length),
    ...numbered('partial', (figure.written ?? working.rows).length - 1),
    'result',
    'carries',
  ];
}

function itemParts(item: PlaneItem): string[] {
  if (!item.name) return [];
  const corners = 'polygon' in item ? item.polygon.length : 0;
  return [item.name, ...numbered(`${item.name}.side`, corners), ...numbered(`${item.name}.angle`, corners)];
}

function partsOf(figure: Figure): string[] {
  switch (figure.kind) {
    case 'things': {
      const crossed = figure.groups.some((group) => group.crossed);
      return [...numbered('group', figure.groups.length), ...present({ crossed, brace: figure.brace })];
    }
    case 'queue':
      return numbered('item', figure.items.length);
    case 'tenFrames': {
      const { counts, moved, crossed } = figure;
      return [
        ...numbered('frame', counts.length),
        ...present({ empty: sum(counts) < counts.length * 10, moved, crossed }),
      ];
    }
    case 'bond':
      return ['whole', ...numbered('part', figure.parts.length)];
    case 'array':
      return [
        ...numbered('row', figure.rows),
        ...numbered('column', figure.columns),
        ...(figure.split ? ['left', 'right'] : []),
      ];
    case 'groups':
      return [...numbered('group', figure.groups), ...present({ leftOver: figure.leftOver })];
    case 'blocks':
      return [...placesUsed(figure.rows), ...numbered('row', figure.rows.length)];
    case 'placeValue':
      return placedDigits(figure.value).map(({ power }) => `place:${power}`);
    case 'numberLine': {
      const { points = [], jumps = [] } = figure;
      return [
        ...numbered('point', points.length),
        ...numbered('jump', jumps.length),
        ...numbered('tick', tickCount(figure)),
      ];
    }
    case 'barModel':
      return figure.bars.flatMap(({ segments, total }, bar) => [
        `bar:${bar}`,
        ...segments.map((_, segment) => `segment:${bar},${segment}`),
        ...present({ [`total:${bar}`]: total, total: figure.total }),
      ]);
    case 'areaModel':
      return gridParts(figure.rows.length, figure.columns.length);
    case 'fraction':
      return figure.shapes.flatMap((shape, index) => [
        `shape:${index}`,
        ...shadings(shape),
        ...present({ striped: shape.striped }),
      ]);
    case 'hundredGrid':
      return [...shadings({ ...figure, parts: 100 }), ...numbered('row', 10), ...numbered('column', 10)];
    case 'column':
      return columnParts(figure);
    case 'division':
      return ['dividend', 'divisor', 'quotient', 'remainder', ...numbered('step', divisionSteps(figure).length)];
    case 'expression':
      return figure.lines.flatMap((line, index) => [
        `line:${index}`,
        ...expressionSpans(inLanguage(line, 'zh')).flatMap(({ name }) => name ?? []),
      ]);
    case 'clock':
      return [
        'hourHand',
        'minuteHand',
        ...present({ secondHand: figure.second !== undefined, sweep: figure.sweep }),
        ...fromOne('number', 12),
      ];
    case 'calendar':
      return [...fromOne('day', lastDayShown(figure)), ...fromOne('weekday', 7)];
    case 'money':
      return numbered('piece', figure.pieces.length);
    case 'ruler':
      return [...(figure.object ? ['object', 'start', 'end'] : []), ...numbered('unit', figure.to).slice(figure.from)];
    case 'dial':
      return ['pointer', 'scale'];
    case 'thermometer':
    case 'jug':
      return ['level', 'scale', 'zero'];
    case 'balance':
      return ['left', 'right'];
    case 'plane':
      return [...figure.items.flatMap(itemParts), ...present({ compass: figure.compass })];
    case 'angle':
      return ['vertex', 'arm:0', 'arm:1', 'arc', ...(figure.protractor ? ['innerScale', 'outerScale'] : [])];
    case 'map':
      return [
        'compass',
        ...figure.places.flatMap((places, row) =>
          places.flatMap((place, column) => (place ? `place:${row},${column}` : [])),
        ),
      ];
    case 'bearings':
      return figure.places.flatMap(({ from }, index) => [
        'compass',
        `place:${index}`,
        ...present({ [`angle:${index}`]: from, scale: figure.scale }),
      ]);
    case 'solid':
      return SOLID_PARTS[figure.solid];
    case 'cubes':
      return [
        ...cubesOf(figure.heights).flatMap(cubeParts),
        'face:front',
        'face:top',
        figure.eye === 'left' ? 'face:left' : 'face:right',
      ];
    case 'squares':
      return squaresOf(figure.rows).flatMap(({ row, column }) => cellParts(row, column));
    case 'boxNet':
      return BOX_FACES.map((face) => `face:${face}`);
    case 'table':
      return gridParts(figure.rows.length, figure.rows[0]?.length ?? 0);
    case 'pictogram':
      return [...numbered('row', figure.rows.length), ...present({ key: figure.key })];
    case 'barChart':
    case 'lineChart':
      return [
        ...numbered('category', figure.categories.length),
        ...numbered('series', figure.series.length),
        'scale',
        ...present({ level: figure.level }),
      ];
    case 'pie':
    case 'spinner':
      return numbered('slice', figure.slices.length);
    case 'bag':
      return figure.balls.flatMap(({ tint, count }) => (count > 0 ? tint : []));
    case 'venn':
      return ['left', 'both', 'right', ...numbered('ring', 2)];
    case 'links':
      return [
        ...numbered('top', figure.top.length),
        ...numbered('bottom', figure.bottom.length),
        ...numbered('link', figure.links.length),
      ];
    case 'cards':
      return [
        ...numbered('group', figure.groups.length),
        ...numbered('card', sum(figure.groups.map(({ cards }) => cards.length))),
      ];
    case 'shortDivision':
      return [...numbered('divisor', figure.divisors.length), ...numbered('row', figure.divisors.length + 1)];
    case 'row':
      return figure.figures.flatMap((member, index) => [
        `figure:${index}`,
        ...partsOf(member).flatMap((part) => [part, `${index}.${part}`]),
      ]);
  }
}

/** The names that a step or a hint may light. */
export const figureParts = (figure: Figure): string[] => [...new Set(partsOf(figure))];
