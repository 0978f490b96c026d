import type { Figure } from '@/shared/figures';
import { figureScene, type Scene } from '@/shared/figures/layout';
import { takesTint } from '@/shared/figures/layout/picture';
import { heightOf, overlap, padded, widthOf, type Writing } from '@/shared/figures/scene';
import { LANGUAGES } from '@/shared/language';
import { rangeFaults } from './ranges';

/** The least room that a figure is given: on the board of a 320-point phone, and in a choice's tile. */
export const SMALLEST = { board: { width: 256, height: 140 }, tile: { width: 130, height: 100 } };

const SMALLEST_TEXT = 8;

/** Mistakes that may stand anywhere in a figure's data. */
function dataFaults(figure: Figure): string[] {
  const faults: string[] = [];
  JSON.stringify(figure, (key, value) => {
    if (typeof value === 'number' && !Number.isFinite(value)) faults.push(`${key} is ${value}`);
    if (value?.thing && value.tint && !takesTint(value.thing)) faults.push(`${value.thing} takes no tint`);
    return value;
  });
  return faults;
}

function sceneFaults({ marks }: Scene): string[] {
  if (marks.length === 0) return ['nothing is drawn'];
  if (marks.some(({ box }) => Number.isNaN(widthOf(box) + heightOf(box)))) return ['a shape has no size'];
  const writings = marks.filter((mark) => mark.type === 'writing');
  // Letters leave a little of their box empty, so boxes may touch.
  const inked = ({ box }: Writing) => padded(box, -heightOf(box) * 0.06);
  return writings.flatMap((writing, index) => {
    const { text, box } = writing;
    const covered = writings.slice(0, index).find((other) => overlap(inked(writing), inked(other)));
    if (/NaN|undefined|null|Infinity|\[object|[{}]|\.\d{10}/.test(text)) return `"${text}" is garbled`;
    if (heightOf(box) < SMALLEST_TEXT)
      return 'text is too small to read on a small phone: shorten the labels or show less';
    return covered ? `"${text}" overlaps "${covered.text}"` : [];
  });
}

/** Why a figure can't be drawn well; empty when it can. For checking content, so the app never imports it. */
export function figureFaults(figure: Figure, place: keyof typeof SMALLEST = 'board'): string[] {
  const drawn = () =>
    LANGUAGES.flatMap((language) =>
      sceneFaults(figureScene(figure, { ...SMALLEST[place], language })).map((fault) => `${fault} (${language})`),
    );
  // Each check relies on the one before it having passed.
  for (const check of [dataFaults, rangeFaults, drawn]) {
    const faults = check(figure);
    if (faults.length > 0) return [...new Set(faults)].map((fault) => `${figure.kind}: ${fault}`);
  }
  return [];
}
