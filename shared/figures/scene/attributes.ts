import type { Placement, Shape, Writing } from './drawing';
import { centreOf, heightOf } from './geometry';
import { colourOf, type Inks } from './paint';
import { rounded } from './shapes';

// SVG attributes as React spells them, for the screen and for print alike.

export const LINE_ENDS = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export const shapeAttributes = ({ path, style, shift, scale }: Shape & Placement, inks: Inks) => ({
  d: path(),
  transform: `translate(${shift.map(rounded).join(' ')}) scale(${scale.toFixed(4)})`,
  fill: style.fill ? colourOf(style.fill, inks) : 'none',
  fillRule: style.evenOdd ? ('evenodd' as const) : undefined,
  stroke: style.stroke && colourOf(style.stroke, inks),
  strokeWidth: style.width,
  strokeDasharray: style.dashed ? '4 5' : undefined,
  opacity: style.opacity,
});

/** How far the baseline lies below the middle of a digit, in ems. */
const BASELINE = 0.365;

export function writingAttributes({ box, fill }: Writing, inks: Inks) {
  const [x, y] = centreOf(box);
  const fontSize = rounded(heightOf(box));
  return {
    x: rounded(x),
    y: rounded(y + fontSize * BASELINE),
    fontSize,
    fill: colourOf(fill, inks),
    textAnchor: 'middle' as const,
  };
}
