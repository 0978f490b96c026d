import type { Wording } from '@/shared/language';
import type { Point, Thing, Tint } from './common';

interface Styled {
  /** Makes it a part. A named polygon also has NAME.side:N and NAME.angle:N. */
  name?: string;
  /** Fills a closed shape ("white" cuts a hole), or colours a line. */
  tint?: Tint;
  dashed?: boolean;
  /** In the middle of a shape; beside a line, an angle or a point. */
  label?: Wording;
}

export interface PolygonItem extends Styled {
  polygon: Point[];
  /** Side N runs from corner N to the next; "" leaves one out. */
  sides?: Wording[];
  /** An arc and label at corner N; "right" draws the square mark, and "" nothing. */
  angles?: Wording[];
  /** A letter for each corner: "ABC". */
  corners?: string;
}

export interface LineItem extends Styled {
  /** Two points, or more for a path. */
  line: Point[];
  /** A segment has a dot at both ends, a ray at its start; a measure has end bars. Plain by default. */
  ends?: 'segment' | 'ray' | 'arrow' | 'measure';
  /** A smooth curve, guided by the points. */
  curved?: boolean;
}

export interface CircleItem extends Styled {
  circle: Point;
  radius: number;
  /** Only the sector between these angles, in degrees anticlockwise from east. */
  sector?: [number, number];
  /** Only this arc. With `arrow`, it points from the first angle to the second. */
  arc?: [number, number];
  arrow?: boolean;
}

export type PlaneItem =
  | PolygonItem
  | LineItem
  | CircleItem
  /** Dashed from a point to its foot, with a right-angle mark there. */
  | (Styled & { height: [Point, Point] })
  /** An arc at the middle point, or the square mark if the label is "right". */
  | (Styled & { angle: [Point, Point, Point] })
  | (Styled & { mirror: [Point, Point] })
  /** A dot, or a thing standing there. */
  | (Styled & { point: Point; thing?: Thing; small?: boolean; large?: boolean })
  /** Shaded unit squares, each by its bottom-left corner. */
  | (Styled & { cells: Point[] })
  /** Only its label. */
  | (Styled & { text: Point });

/** Drawn to scale in any unit, with y upward, later items on top. Parts: the items' names. */
export interface PlaneFigure {
  kind: 'plane';
  items: PlaneItem[];
  /** Squared paper from [0, 0] to here; up to 20 by 12. */
  grid?: Point;
  /** Numbers the grid's lines, for ordered pairs. */
  axes?: boolean;
  compass?: boolean;
  /** A note underneath, such as "Each square is 1 cm²". */
  caption?: Wording;
}

/** Parts: vertex, arm:0, arm:1, arc, and on a protractor innerScale and outerScale. */
export interface AngleFigure {
  kind: 'angle';
  /** Up to 360, anticlockwise from the first arm. */
  degrees: number;
  /** Where the first arm points; 0 is to the right. */
  start?: number;
  /** "right" draws the square mark. */
  label?: Wording;
  protractor?: boolean;
  /** The arms' length, from 0.5 to 1. */
  arms?: number;
}

export type Place = Wording | { label: Wording; thing: Thing };

/** Places in rows, joined by roads, north at the top. Parts: compass, place:ROW,COLUMN. */
export interface MapFigure {
  kind: 'map';
  /** Up to 3 rows of 4; null is an empty crossing. */
  places: (Place | null)[][];
  /** Roads also run from corner to corner. */
  diagonals?: boolean;
}

/** Direction and distance from a centre. Parts: compass, scale, place:N, angle:N. */
export interface BearingsFigure {
  kind: 'bearings';
  centre: Wording;
  places: {
    label: Wording;
    /** Degrees clockwise from north. */
    bearing: number;
    /** In ticked units, up to 6. */
    distance: number;
    /** Marks the angle from this direction, with its size. */
    from?: 'north' | 'east' | 'south' | 'west';
  }[];
  /** What one unit stands for: "200 m". */
  scale?: Wording;
}
