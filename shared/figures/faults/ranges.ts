import type { Figure } from '@/shared/figures';
import { chartLevels } from '@/shared/figures/data';
import { extentOf } from '@/shared/figures/layout/plane-items';
import { lastDayShown } from '@/shared/figures/measures';
import { gridOf, tickStep, type FractionShape } from '@/shared/figures/models';
import { BLOCK_PLACES, blockCounts, placesShown } from '@/shared/figures/place-value';
import { cubesOf, showsEveryStack } from '@/shared/figures/solids';
import { inLanguage } from '@/shared/language';
import { sum, tidy } from '@/shared/numbers';

type Finding = string | false | undefined;

const within = (name: string, value: number | undefined, low: number, high: number): Finding =>
  value !== undefined &&
  !(tidy(value) >= tidy(low) && tidy(value) <= tidy(high)) &&
  `${name} is ${value}, outside ${low} to ${high}`;

const counted = (name: string, value: number | undefined, low: number, high: number): Finding =>
  value !== undefined && !Number.isInteger(value)
    ? `${name} is ${value}, not a whole number`
    : within(name, value, low, high);

const positive = (name: string, values: number[]) =>
  values.some((value) => value <= 0) && `${name} must be more than 0`;

const evenRows = (rows: unknown[][]) => new Set(rows.map((row) => row.length)).size !== 1 && 'rows differ in length';

const isNumeral = (value: string | number) => /^\d{1,9}(\.\d{1,6})?$/.test(String(value));

function fractionFindings(whole: FractionShape): Finding[] {
  const { shape, parts, shaded, added = 0, crossed, each } = whole;
  const shadedCount = typeof shaded === 'number' ? shaded : shaded.length;
  return [
    counted(
      'parts',
      parts,
      shape === 'polygon' ? 3 : 1,
      { circle: 24, bar: 24, grid: 100, polygon: 12, set: 12 }[shape],
    ),
    counted('shaded and added', shadedCount + added, 0, parts),
    ...(typeof shaded === 'number' ? [] : shaded.map((index) => counted('a shaded part', index, 0, parts - 1))),
    counted('crossed', crossed, 0, shadedCount),
    counted('columns', gridOf(whole).columns, 1, 24),
    counted('each', each, 1, 12),
  ];
}

function findings(figure: Figure): Finding[] {
  switch (figure.kind) {
    case 'things': {
      const most = figure.groups.length === 1 ? 100 : 30;
      const groups = figure.groups.flatMap(({ count, crossed, ringEvery, covered }) => [
        !covered && counted('count', count, 0, figure.stacked ? 15 : most),
        counted('crossed', crossed, 0, count),
        counted('ringEvery', ringEvery, 1, 12),
      ]);
      return [counted('groups', figure.groups.length, 1, 4), ...groups];
    }
    case 'queue':
      return [counted('items', figure.items.length, 1, 24), counted('perRow', figure.perRow, 1, 12)];
    case 'tenFrames': {
      const { counts, moved, crossed } = figure;
      return [
        counted('frames', counts.length, 1, 4),
        ...counts.map((count) => counted('a count', count, 0, 10)),
        counted('moved', moved, 0, Math.min(10 - (counts[0] ?? 0), counts[1] ?? 0)),
        counted('crossed', crossed, 0, sum(counts)),
      ];
    }
    case 'bond':
      return [counted('parts', figure.parts.length, 2, 3)];
    case 'array':
      return [
        counted('rows', figure.rows, 1, 12),
        counted('columns', figure.columns, 1, 20),
        counted('split', figure.split, 1, figure.columns - 1),
      ];
    case 'groups':
      return [
        counted('groups', figure.groups, 1, 10),
        counted('each', figure.each, 0, 12),
        counted('leftOver', figure.leftOver, 0, 30),
      ];
    case 'cards':
      return [counted('cards', sum(figure.groups.map(({ cards }) => cards.length)), 1, 18)];
    case 'blocks': {
      const { rows, crossed = 0, sticks } = figure;
      const places = BLOCK_PLACES.flatMap((place) => [
        ...rows.map((row) => counted(place, blockCounts(row)[place], 0, sticks && place === 'thousands' ? 0 : 60)),
        counted(`crossed ${place}`, blockCounts(crossed)[place], 0, blockCounts(rows[0] ?? 0)[place]),
      ]);
      return [counted('rows', rows.length, 1, 6), placesShown(figure).length === 0 && 'there are no blocks', ...places];
    }
    case 'placeValue':
      return [!/^[\d? ]{1,12}(\.[\d? ]{1,4})?$/.test(figure.value) && `"${figure.value}" does not fit the chart`];
    case 'column': {
      const { operator, operands, zerosAside } = figure;
      return [
        counted('operands', operands.length, 2, operator === '+' ? 4 : 2),
        !operands.every(isNumeral) && `${operands.join(', ')} are not all plain numbers`,
        operator === '-' && Number(operands[0]) < Number(operands[1]) && 'the difference is negative',
        zerosAside && (operator !== '×' || operands.join('').includes('.')) && 'zerosAside is for whole factors',
      ];
    }
    case 'division':
      return [
        counted('divisor', figure.divisor, 1, 9999),
        !isNumeral(figure.dividend) && `${figure.dividend} is not a plain number`,
      ];
    case 'shortDivision': {
      const product = figure.divisors.reduce((total, divisor) => total * divisor, 1);
      return [
        counted('numbers', figure.numbers.length, 1, 3),
        figure.numbers.some((number) => number % product !== 0) && 'a divisor leaves a remainder',
      ];
    }
    case 'expression': {
      const { lines, split } = figure;
      const last = inLanguage(lines[lines.length - 1] ?? '', 'zh');
      return [
        counted('lines', lines.length, 1, 5),
        split && !last.includes(`{${split.span}:`) && `the last line has no span "${split.span}"`,
      ];
    }
    case 'numberLine': {
      const { from, to, labels = [], points = [], jumps = [], captions = [] } = figure;
      const marked = [
        ...labels,
        ...[...points, ...captions].map(({ at }) => at),
        ...jumps.flatMap((jump) => [jump.from, jump.to]),
      ];
      return [
        within('the number of gaps', (to - from) / tickStep(figure), 1, 50),
        ...marked.map((value) => within('a marked value', value, from, to)),
        jumps.some((jump) => jump.from === jump.to) && 'a jump goes nowhere',
      ];
    }
    case 'barModel': {
      const segments = figure.bars.flatMap((bar) => bar.segments);
      return [
        counted('bars', figure.bars.length, 1, 4),
        positive(
          'sizes',
          segments.map(({ size }) => size),
        ),
        ...segments.map(({ pieces }) => counted('pieces', pieces, 1, 24)),
      ];
    }
    case 'areaModel':
      return [counted('columns', figure.columns.length, 1, 4), counted('rows', figure.rows.length, 1, 3)];
    case 'fraction':
      return [counted('shapes', figure.shapes.length, 1, 4), ...figure.shapes.flatMap(fractionFindings)];
    case 'hundredGrid':
      return [counted('shaded', figure.shaded, 0, 100), counted('added', figure.added, 0, 100 - figure.shaded)];
    case 'venn':
      return [figure.left, figure.both, figure.right].map(({ length }) => counted('entries in a region', length, 0, 6));
    case 'links': {
      const { top, bottom, links } = figure;
      const ends = links.flatMap(([from, to]) => [
        counted('a link', from, 0, top.length - 1),
        counted('a link', to, 0, bottom.length - 1),
      ]);
      return [counted('top', top.length, 1, 6), counted('bottom', bottom.length, 1, 6), ...ends];
    }
    case 'clock':
      return [
        counted('hour', figure.hour, 0, 24),
        counted('minute', figure.minute, 0, 59),
        counted('second', figure.second, 0, 59),
        within('sweep', figure.sweep, 0, 60),
      ];
    case 'calendar':
      return [
        counted('month', figure.month, 1, 12),
        ...(figure.ringed ?? []).map((day) => counted('a ringed day', day, 1, lastDayShown(figure))),
      ];
    case 'money':
      return [
        counted('pieces', figure.pieces.length, 1, 12),
        ...figure.pieces.map(
          (yuan) =>
            !/^(100|[125]0|[15]|0\.[15]|0\.0[125])$/.test(String(yuan)) && `no note or coin is worth ${yuan} yuan`,
        ),
      ];
    case 'ruler': {
      const { from = 0, to, millimetres, object } = figure;
      return [
        counted('length', to - from, 1, millimetres ? 8 : 15),
        object && (within('the start', object.from, from, to) || within('the end', object.to, object.from + 0.1, to)),
      ];
    }
    case 'dial':
    case 'thermometer':
    case 'jug': {
      const { max, step, divisions = 1, value } = figure;
      const min = ('min' in figure && figure.min) || 0;
      const steps = tidy((max - min) / step);
      return [
        counted('steps', steps, 1, figure.kind === 'dial' ? 10 : 8),
        counted('marks', steps * divisions, 1, 50),
        within('value', value, min, max),
      ];
    }
    case 'balance':
      return [figure.left, figure.right].map((loads) =>
        counted(
          'objects in a pan',
          sum(loads.map((load) => (typeof load === 'object' && 'count' in load ? load.count : 1))),
          0,
          8,
        ),
      );
    case 'plane': {
      const { grid, items } = figure;
      if (!grid) return [];
      // Lines such as a mirror may run a little past the paper.
      const isOff = items.flatMap(extentOf).some(([x, y]) => Math.min(x, y, grid[0] - x, grid[1] - y) < -0.75);
      return [
        counted('grid width', grid[0], 1, 20),
        counted('grid height', grid[1], 1, 12),
        isOff && 'an item lies off the grid',
      ];
    }
    case 'angle': {
      const { degrees, start = 0, arms, protractor } = figure;
      return [
        within('degrees', degrees, 1, 360),
        within('arms', arms, 0.5, 1),
        protractor && within('start', start, 0, 180 - degrees),
      ];
    }
    case 'map':
      return [
        counted('rows', figure.places.length, 1, 3),
        counted('columns', figure.places[0]?.length, 1, 4),
        evenRows(figure.places),
      ];
    case 'bearings':
      return [
        counted('places', figure.places.length, 0, 4),
        ...figure.places.map(({ distance }) => within('distance', distance, 0.5, 6)),
      ];
    case 'solid': {
      const { size = [], ruled, water } = figure;
      return [
        positive('sizes', size),
        within('water', water, 0, 1),
        ...size.map((length) => ruled && counted('a ruled size', length, 1, 10)),
      ];
    }
    case 'cubes': {
      const { heights, eye } = figure;
      return [
        evenRows(heights),
        ...[heights.length, heights[0]?.length, ...heights.flat()].map((size) => counted('a size', size, 0, 5)),
        cubesOf(heights).length === 0 && 'there are no cubes',
        !showsEveryStack(heights, eye) && 'a stack is hidden behind others',
      ];
    }
    case 'squares':
      return [figure.rows, ...figure.rows].map(({ length }) => counted('a size', length, 1, 10));
    case 'boxNet':
      return [positive('sizes', figure.size)];
    case 'table':
      return [counted('rows', figure.rows.length, 1, 10), evenRows(figure.rows)];
    case 'pictogram':
      return [
        counted('rows', figure.rows.length, 1, 5),
        ...figure.rows.map(({ count }) => counted('count', count, 0, 12)),
      ];
    case 'barChart':
    case 'lineChart': {
      const { categories, series, step, from = 0 } = figure;
      return [
        counted('categories', categories.length, 1, 12),
        counted('series', series.length, 1, 2),
        positive('step', [step]) || counted('grid lines', chartLevels(figure).length - 1, 1, 10),
        evenRows([categories, ...series.map(({ values }) => values)]),
        series.some(({ values }) => values.some((value) => value !== null && value < from)) &&
          `a value is below ${from}`,
      ];
    }
    case 'pie':
    case 'spinner':
      return [
        counted('slices', figure.slices.length, 1, figure.kind === 'pie' ? 6 : 12),
        positive(
          'sizes',
          figure.slices.map(({ size }) => size),
        ),
      ];
    case 'bag':
      return [counted('balls', sum(figure.balls.map(({ count }) => count)), 1, 20)];
    case 'row':
      return [counted('figures', figure.figures.length, 1, 4), ...figure.figures.flatMap(findings)];
  }
}

/** The numbers of a figure that lie outside what can be drawn. */
export const rangeFaults = (figure: Figure) => findings(figure).flatMap((finding) => finding || []);
