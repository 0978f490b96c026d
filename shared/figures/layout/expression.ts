import type { Point } from '@/shared/figures/common';
import { expressionSpans, type ExpressionFigure } from '@/shared/figures/expression';
import {
  along,
  beside,
  boxOf,
  centred,
  centreOf,
  DOWN,
  entry,
  heightOf,
  inRow,
  inStack,
  label,
  LEFT,
  line,
  ORIGIN,
  spot,
  TEXT,
  THIN,
  widthOf,
  type Box,
  type Drawing,
} from '@/shared/figures/scene';
import type { Layout } from './sheet';

function branches(under: Box, values: (string | number)[]): Drawing {
  const [x] = centreOf(under);
  const ends = values.map((value) => entry(value, 24, ['blue', 'ink']));
  const spread = widthOf(boxOf(ends)) + 22;
  return ends.map((end, index) => {
    const foot: Point = [x + (index - 0.5) * spread, under.bottom + 24];
    return [
      line([[x + (index - 0.5) * 6, under.bottom + 4], foot], { ...THIN, width: 2 }),
      spot(`branch:${index}`, centred(along(foot, DOWN, 5 + heightOf(boxOf(ends)) / 2), end)),
    ];
  });
}

export const expression: Layout<ExpressionFigure> = ({ lines: written, split }) => {
  const isWorking = written.some((text) => text.startsWith('='));
  const rows = written.map((text, row) => {
    const spans = expressionSpans(text.replace(/^=\s*/, ''));
    const placed = inRow(
      spans.map(({ text: words, name }) => spot(name ?? [], label(words, TEXT.huge), 4)),
      0,
      'origin',
    );
    const branching = row === written.length - 1 && split && placed[spans.findIndex(({ name }) => name === split.span)];
    return [
      spot(`line:${row}`, [text.startsWith('=') && beside(ORIGIN, LEFT, label('=', TEXT.huge), 8), placed], 4),
      branching && branches(branching.box, split.into),
    ];
  });
  return inStack(rows, 12, isWorking ? 'origin' : 0.5);
};
