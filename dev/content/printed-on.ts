import type { Figure } from '@/shared/figures';
import type { Language } from '@/shared/language';

const PRINTS_ITS_NUMBERS = ['column', 'division', 'bond', 'table', 'cards', 'areaModel', 'venn', 'money'];
const SETTINGS = [
  'kind',
  'filled',
  'spoken',
  'tint',
  'thing',
  'name',
  'shape',
  'solid',
  'look',
  'reports',
  'headings',
  'eye',
  'span',
];

/** The labels and numerals that a child can read on a figure. */
export function printedOn(figure: Figure, language: Language): string {
  if (figure.kind === 'row') return figure.figures.map((member) => printedOn(member, language)).join('; ');
  const textsIn = (value: unknown): string[] => {
    if (typeof value === 'number') return PRINTS_ITS_NUMBERS.includes(figure.kind) ? [String(value)] : [];
    if (typeof value === 'string') return /\d/.test(value) ? [value.replace(/\{\w+:|\}/g, '')] : [];
    if (!value || typeof value !== 'object') return [];
    return Object.entries(value).flatMap(([key, entry]) => {
      if ('zh' in value) return key === language ? [String(entry)] : [];
      return SETTINGS.includes(key) ? [] : textsIn(entry);
    });
  };
  return figure.kind === 'placeValue' && figure.beads
    ? ''
    : textsIn(figure)
        .map((text) => `label ${text}`)
        .join('; ');
}
