import type { Bilingual, Wording } from '@/shared/language';
import type { ColumnFigure } from './column';
import type { ArrayFigure, BondFigure, GroupsFigure, QueueFigure, TenFramesFigure, ThingsFigure } from './counting';
import type { BagFigure, ChartFigure, PictogramFigure, PieFigure, TableFigure } from './data';
import type { CardsFigure, LinksFigure, ShortDivisionFigure, VennFigure } from './diagrams';
import type { DivisionFigure } from './division';
import type { ExpressionFigure } from './expression';
import type {
  BalanceFigure,
  CalendarFigure,
  ClockFigure,
  DialFigure,
  GaugeFigure,
  MoneyFigure,
  RulerFigure,
} from './measures';
import type { AreaModelFigure, BarModelFigure, FractionFigure, HundredGridFigure, NumberLineFigure } from './models';
import type { BlocksFigure, PlaceValueFigure } from './place-value';
import type { AngleFigure, BearingsFigure, MapFigure, PlaneFigure } from './plane';
import type { BoxNetFigure, CubesFigure, SolidFigure, SquaresFigure } from './solids';

/** Two to four figures side by side. Parts: figure:N, any part of theirs (lit in all), or N.PART (lit in one). */
export interface RowFigure {
  kind: 'row';
  figures: Figure[];
  /** Written under each figure. */
  labels?: Wording[];
  /** Written between them: "→", "+". */
  between?: string;
}

export type Figure = (
  | ThingsFigure
  | QueueFigure
  | TenFramesFigure
  | BondFigure
  | ArrayFigure
  | GroupsFigure
  | BlocksFigure
  | PlaceValueFigure
  | NumberLineFigure
  | BarModelFigure
  | AreaModelFigure
  | FractionFigure
  | HundredGridFigure
  | ColumnFigure
  | DivisionFigure
  | ExpressionFigure
  | ClockFigure
  | CalendarFigure
  | MoneyFigure
  | RulerFigure
  | DialFigure
  | GaugeFigure
  | BalanceFigure
  | PlaneFigure
  | AngleFigure
  | MapFigure
  | BearingsFigure
  | SolidFigure
  | CubesFigure
  | SquaresFigure
  | BoxNetFigure
  | TableFigure
  | PictogramFigure
  | ChartFigure
  | PieFigure
  | BagFigure
  | VennFigure
  | LinksFigure
  | CardsFigure
  | ShortDivisionFigure
  | RowFigure
) & {
  /** Replaces the standard spoken description. */
  spoken?: Bilingual;
};

export type { Point, Thing, Tint } from './common';
export type { PlaneItem } from './plane';
export { describeFigure } from './describe';
export { figureParts } from './parts';
export { isHandsOn } from './hands-on';
