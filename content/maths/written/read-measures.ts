import { exactValue } from '@/shared/arithmetic';
import { AMOUNT, UNIT } from '@/shared/marking/notation/vocabulary';
import { pattern } from '@/shared/plain-text';
import { UNITS, unitsNamed } from '@/shared/units';
import type { Measure, WrittenQuestion } from './question';

const PART = pattern('g')`(${AMOUNT}|□) ?(${UNIT}) ?`;
const PARTS = pattern()`(?:(?:${AMOUNT}|□) ?${UNIT} ?)+`;
const TWO_SIDES = pattern()`^(${PARTS})([=□]) ?(${PARTS})$`;

/** 3千克=□克, or 3分米□3厘米. That all the units measure one thing settles whether 分 is time or money. */
export function readMeasures(text: string): WrittenQuestion | undefined {
  const [, first = '', link, second = ''] = TWO_SIDES.exec(text) ?? [];
  const meanings = [...`${first} ${second}`.matchAll(PART)].map(([, , name = '']) => unitsNamed(name));
  const dimension = meanings
    .flat()
    .map((unit) => UNITS[unit].dimension)
    .find((shared) => meanings.every((units) => units.some((unit) => UNITS[unit].dimension === shared)));
  if (!dimension) return undefined;

  const read = (side: string) => {
    const parts = [...side.matchAll(PART)].flatMap(([, size = '', name = '']) =>
      unitsNamed(name).flatMap((unit) =>
        UNITS[unit].dimension === dimension ? { amount: exactValue(size), unit } : [],
      ),
    );
    const measures = parts.filter((part): part is Measure => part.amount !== null);
    return { measures, blanks: parts.filter(({ amount }) => !amount).map(({ unit }) => unit) };
  };
  const [left, right] = [read(first), read(second)];
  const [given, sought] = left.blanks.length > 0 ? [right, left] : [left, right];
  const [to, rest] = sought.blanks;
  if (link === '□') return to ? undefined : { kind: 'comparison', left, right };
  const isConversion =
    given.blanks.length + sought.measures.length === 0 && given.measures.some(({ unit }) => unit !== to);
  return to && isConversion ? { kind: 'conversion', from: given.measures, to, rest } : undefined;
}
