import {
  shadings,
  tickStep,
  tickText,
  tickValues,
  type FractionFigure,
  type HundredGridFigure,
  type NumberLineFigure,
} from '@/shared/figures/models';
import { range } from '@/shared/lists';
import { clamp } from '@/shared/numbers';
import { nearest, type Activity } from './activity';

export function pinning(figure: NumberLineFigure): Activity {
  const { from, pin = from } = figure;
  const ticks = tickValues(figure);
  const pinnedAt = (tick: number) => ({ ...figure, pin: ticks[tick] ?? pin });
  return {
    cue: 'pin',
    answer: tickText(figure, pin),
    touched: ({ targets, last }) => pinnedAt(nearest(targets, last)),
    stepped: (by) => pinnedAt(Math.round((pin - from) / tickStep(figure)) + by),
  };
}

export function shading(figure: FractionFigure): Activity | null {
  const whole = figure.shapes[figure.shapes.length - 1];
  if (!whole) return null;
  const states = shadings(whole);
  const all = range(whole.parts);
  const shaded = all.filter((index) => states[index] !== 'unshaded');
  const showing = (parts: number[]) => ({
    ...figure,
    shapes: [...figure.shapes.slice(0, -1), { ...whole, shaded: parts, added: 0 }],
  });
  return {
    cue: 'shade',
    answer: figure.reports === 'count' ? String(shaded.length) : `${shaded.length}/${whole.parts}`,
    touched({ targets, first, path }) {
      // A stroke that starts on a shaded part rubs out, and any other shades.
      const isShading = !shaded.includes(nearest(targets, first));
      const crossed = path.map((point) => nearest(targets, point));
      return showing(all.filter((index) => (crossed.includes(index) ? isShading : shaded.includes(index))));
    },
    stepped: (by) =>
      showing(
        by < 0 ? shaded.slice(0, -1) : [...shaded, ...all.filter((index) => !shaded.includes(index)).slice(0, 1)],
      ),
  };
}

export function filling(figure: HundredGridFigure): Activity {
  const { shaded, reports = 'count' } = figure;
  const showing = (count: number) => ({ ...figure, shaded: clamp(count, 0, 100), added: 0 });
  return {
    cue: 'fill',
    answer: { count: `${shaded}`, decimal: `${shaded / 100}`, percent: `${shaded}%`, fraction: `${shaded}/100` }[
      reports
    ],
    touched: ({ targets, last }) => showing(nearest(targets, last) + 1),
    stepped: (by) => showing(shaded + by),
  };
}
