import type { Tint } from '@/shared/figures/common';
import { faceValue, type MoneyFigure } from '@/shared/figures/measures';
import {
  boxRound,
  centred,
  circle,
  clockwise,
  dot,
  inRows,
  inStack,
  label,
  ORIGIN,
  padded,
  polar,
  rect,
  roomiest,
  spot,
  TEXT,
  type Drawing,
  type Paint,
  type Style,
} from '@/shared/figures/scene';
import type { Language } from '@/shared/language';
import { range } from '@/shared/lists';
import type { Layout } from './sheet';

/** The colours of the real notes. Anything smaller is a coin. */
const NOTES: Record<number, Tint> = { 100: 'red', 50: 'green', 20: 'orange', 10: 'blue', 5: 'purple' };

function piece(yuan: number, language: Language): Drawing {
  const { count, unit } = faceValue(yuan);
  const note = NOTES[yuan];
  const tint = note ?? (yuan === 0.5 ? 'yellow' : 'grey');
  const ink: Paint = note ? [tint, 'deep'] : ['black', 'main'];
  const body: Style = { fill: [tint, 'light'], stroke: [tint, 'dark'], width: 2 };
  const border: Style = { stroke: [tint, 'main'], width: 1.2 };
  if (!note) {
    const radius = yuan === 1 ? 31 : 28;
    const words = inStack([label(count, 22, ink), label(unit[language], TEXT.normal, ink)], -1);
    return [circle(ORIGIN, radius, body), circle(ORIGIN, radius - 3.5, border), centred([0, -1], words)];
  }
  const paper = boxRound(ORIGIN, 112, 58);
  return [
    rect(paper, body, 5),
    rect(padded(paper, -4), border, 3),
    range(5).map((petal) => dot(polar(9, clockwise(petal / 5), [30, 0]), [tint, 'main'], 7)),
    dot([30, 0], [tint, 'light'], 4.5),
    centred([-19, 0], inStack([label(count, 26, ink), label(unit[language], TEXT.normal, ink)], -1)),
  ];
}

export const money: Layout<MoneyFigure> = ({ pieces }, sheet) => {
  const drawn = pieces.map((yuan, index) => spot(`piece:${index}`, piece(yuan, sheet.language), 4));
  const draw = (rows: number) => inRows(drawn, Math.ceil(pieces.length / rows), 9, 0.5);
  return draw(roomiest([1, 2, 3], sheet, draw));
};
