import { wrap } from '@/content/maths/geometry';
import { choice, t, trap } from '@/content/maths/kit';
import type { Misconception, Random } from '@/content/maths/kit';
import type { BearingsFigure } from '@/shared/figures/plane';
import type { Wording } from '@/shared/language';
import { looksFromWrongPlace, wayName } from './compass';

export const measuresFromWrongAxis: Misconception = {
  id: 'measures-from-wrong-axis',
  name: t`角度的起始方向弄错 | Measures the angle from the wrong direction`,
  errorType: 'concept',
  ask: t`标出的那个角，一条边贴着哪个方向？ | Which compass line does the marked angle start from?`,
  habit: t`把“北偏东”和“东偏北”当成一样；角从哪个方向量起，就先说哪个方向。 | "East of north" is confused with "north of east". The angle is measured from one of them, towards the other.`,
};

/** So many degrees from north or south, towards east or west. Ways are eighths of a turn from north. */
export interface Heading {
  from: number;
  towards: number;
  degrees: number;
}

export const anyHeading = (random: Random): Heading => ({
  from: random.pick([0, 4]),
  towards: random.pick([2, 6]),
  degrees: random.pick([30, 35, 40, 50, 55, 60]),
});

export const reversed = ({ from, towards, degrees }: Heading): Heading => ({
  from: 4 - from,
  towards: 8 - towards,
  degrees,
});

export const swapped = ({ from, towards, degrees }: Heading): Heading => ({ from: towards, towards: from, degrees });

/** Degrees clockwise from north. */
export const bearingOf = ({ from, towards, degrees }: Heading) =>
  wrap(from * 45 + (wrap(towards - from, 8) === 2 ? degrees : -degrees), 360);

export const headingName = ({ from, towards, degrees }: Heading) =>
  t`${wayName(from)}偏${wayName(towards)}${degrees}° | ${degrees}° ${wayName(towards)} of ${wayName(from)}`;

export const sighted = (label: Wording, heading: Heading, distance: number): BearingsFigure['places'][number] => ({
  label,
  bearing: bearingOf(heading),
  distance,
  from: heading.from === 0 ? 'north' : 'south',
});

export const amongHeadings = (heading: Heading, said = headingName) =>
  choice(
    said(heading),
    trap(measuresFromWrongAxis, said(swapped(heading))),
    trap(looksFromWrongPlace, said(reversed(heading))),
    said({ ...heading, towards: 8 - heading.towards }),
  );
