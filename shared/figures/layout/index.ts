import type { Figure, RowFigure } from '@/shared/figures';
import type { Point } from '@/shared/figures/common';
import { byKind, localised, type ByKind, type Local } from '@/shared/figures/local';
import {
  at,
  beside,
  boxOf,
  centred,
  DOWN,
  fitted,
  fittedAlike,
  heightOf,
  inRow,
  label,
  ORIGIN,
  padded,
  paragraph,
  spot,
  widthOf,
  type Drawing,
  type Size,
} from '@/shared/figures/scene';
import { flatten, type Flattened } from '@/shared/figures/scene/flatten';
import { clamp, sum } from '@/shared/numbers';
import { angle } from './angles';
import { areaModel, barModel } from './bar-model';
import { blocks } from './blocks';
import { bag, chart, pie } from './charts';
import { array, bond, tenFrames } from './counters';
import { boxNet, cubes, squares } from './cubes';
import { cards, links, venn } from './diagrams';
import { expression } from './expression';
import { fraction, hundredGrid } from './fraction';
import { bearings, map } from './maps';
import { money } from './money';
import { numberLine } from './number-line';
import { placeValue } from './place-value';
import { plane } from './plane';
import { ruler } from './ruler';
import { balance, dial, gauge } from './scales';
import type { Layout, Sheet } from './sheet';
import { solidFigure } from './solids';
import { pictogram, table } from './tables';
import { groups, queue, things } from './things';
import { calendar, clock } from './time';
import { column, division, shortDivision } from './working';

const row: Layout<RowFigure> = ({ figures, labels, between: sign }, sheet) => {
  const joint = sign && label(sign, 24, 'muted');
  const gap = joint ? 8 : 18;
  const width = sheet.width - (figures.length - 1) * (joint ? widthOf(boxOf(joint)) + gap * 2 : gap);
  const captions = (labels ?? []).map((text) => paragraph(text, width / figures.length));
  const height = sheet.height - (labels ? heightOf(boxOf(captions)) + 8 : 0);

  const drawIn = (member: Local<Figure>, index: number, share: number) => {
    const room = { ...sheet, width: width * share, height, isTouchable: sheet.isTouchable && index === 0 };
    return centred(ORIGIN, fitted(byKind(LAYOUTS, member, room), room));
  };
  // Each takes a share of the width by how much it would take alone.
  const inShares = () => {
    const alone = figures.map((member, index) => drawIn(member, index, Math.min(1, 1.4 / figures.length)));
    const wanted = sum(alone.map(({ box }) => widthOf(box)));
    return wanted <= width
      ? alone
      : figures.map((member, index) => drawIn(member, index, widthOf(boxOf(alone[index])) / wanted));
  };
  // Models are compared by eye, so their cubes must be of one size.
  const fullSize = (member: Local<Figure>) => byKind(LAYOUTS, member, { ...sheet, width: Infinity, height: Infinity });
  const members = figures.every(({ kind }) => kind === 'cubes')
    ? fittedAlike(figures.map(fullSize), { width, height })
    : inShares();

  const foot: Point = [0, boxOf(members).bottom];
  const columns = members.map((member, index) =>
    spot(`figure:${index}`, [{ ...member, scope: String(index) }, beside(foot, DOWN, captions[index], 8)], 4),
  );
  return inRow(
    columns.flatMap((member, index) => (index ? [joint, member] : [member])),
    gap,
    'origin',
  );
};

const LAYOUTS: ByKind<Sheet, Drawing> = {
  things,
  queue,
  tenFrames,
  bond,
  array,
  groups,
  cards,
  blocks,
  placeValue,
  column,
  division,
  shortDivision,
  expression,
  numberLine,
  barModel,
  areaModel,
  fraction,
  hundredGrid,
  venn,
  links,
  clock,
  calendar,
  money,
  ruler,
  dial,
  thermometer: gauge,
  jug: gauge,
  balance,
  plane,
  angle,
  map,
  bearings,
  solid: solidFigure,
  cubes,
  squares,
  boxNet,
  table,
  pictogram,
  barChart: chart,
  lineChart: chart,
  pie,
  spinner: pie,
  bag,
  row,
};

/** The most room that a figure may take, in points, and how it is to be shown. */
export interface View extends Sheet {
  lights?: readonly string[];
}

export type Scene = Flattened & Size;

/** Keeps strokes and lights inside the edge. */
const MARGIN = 7;

/** A figure as plain marks on a page that is no larger than the view. */
export function figureScene(figure: Figure, view: View): Scene {
  // Text follows the size of the board only so far: beyond that, pictures alone shrink or grow.
  const zoom = clamp(Math.min(view.width / 320, view.height / 175), 0.8, 1.4);
  const sheet = { ...view, width: view.width / zoom - 2 * MARGIN, height: view.height / zoom - 2 * MARGIN };
  const drawing = fitted(byKind(LAYOUTS, localised(figure, view.language), sheet), sheet);
  const page = padded(drawing.box, MARGIN);
  return {
    ...flatten(at([-page.left * zoom, -page.top * zoom], drawing, zoom), view.lights ?? []),
    width: Math.round(widthOf(page) * zoom),
    height: Math.round(heightOf(page) * zoom),
  };
}
