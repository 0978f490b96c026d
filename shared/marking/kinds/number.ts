import type Fraction from 'fraction.js';
import type { AnswerOf, NumberAnswer } from '@/shared/answer';
import { valueOf, type NumberLiteral } from '@/shared/arithmetic';
import { hearValue, type Heard } from '@/shared/marking/hear-value';
import { noAnswer, right, wrong, wrongForm, type FormReason, type Mark } from '@/shared/marking/mark';
import { inDigits, inNotation } from '@/shared/marking/notation';
import { sizeOfPlace, withSingleUnits } from '@/shared/marking/notation/compound-units';
import { PLACE_VALUE } from '@/shared/marking/notation/vocabulary';
import { anyPhrase, pattern, plainText } from '@/shared/plain-text';
import { convertUnit, COUNTER, unitsNamed } from '@/shared/units';

type Asked = Pick<NumberAnswer, 'unit' | 'counter' | 'form'>;

/** Said aloud, 两千米 is two thousand metres as much as two kilometres. */
const SPOKEN_THOUSANDS = /(?<![十百点零])([一二两三四五六七八九]千)(?=[米克])/g;

function formFault({ form, text, value }: NumberLiteral, asked: Asked['form']): FormReason | null {
  const [, top = '0', bottom = '1'] = /(\d+)\/(\d+)/.exec(text) ?? [];
  const hasBar = form === 'fraction' || form === 'mixed';
  const isTidyMixed = form === 'mixed' && BigInt(top) < BigInt(bottom);
  switch (asked) {
    case 'simplest':
      return !hasBar || (BigInt(bottom) === value.d && bottom !== '1' && (form === 'fraction' || isTidyMixed))
        ? null
        : 'notReduced';
    case 'fraction':
      return hasBar ? null : 'needsFraction';
    case 'improper':
      return form === 'fraction' ? null : 'needsImproper';
    case 'mixed':
      return isTidyMixed || form === 'whole' ? null : 'needsMixed';
    case 'decimal':
      return form === 'decimal' || form === 'whole' ? null : 'needsDecimal';
    case 'percent':
      return form === 'percent' ? null : 'needsPercent';
    case undefined:
      return null;
  }
}

const IS_COUNTER = pattern()`^${COUNTER}$`;

const countedWords = ({ counter }: Asked) =>
  Object.values(counter ?? {})
    .map((word) => plainText(word).toLowerCase())
    .filter(Boolean);

function isAskedFor(asked: Asked, label: string): boolean {
  if (asked.unit) return unitsNamed(label).includes(asked.unit);
  return countedWords(asked)
    .flatMap((words) => words.split(/[ /]/))
    .some((word) => word === label || unitsNamed(word).some((unit) => unitsNamed(label).includes(unit)));
}

/** Measure words stand in for one another (5个, 5只), but a unit or a place value must be the one asked for. */
function suits(asked: Asked, label: string): boolean {
  if (isAskedFor(asked, label)) return true;
  if (asked.unit) return label === '个' && ['hour', 'week', 'month'].includes(asked.unit);
  return (
    !asked.counter ||
    IS_COUNTER.test(label) ||
    asked.counter.zh.startsWith(label) ||
    label === '块' ||
    (asked.counter.zh === '个' && PLACE_VALUE.test(label))
  );
}

/** The amount in the unit asked for. Six tens are 60. */
function converted({ value, label }: Heard, { unit }: Asked): (Fraction | null)[] {
  if (!label) return [];
  if (PLACE_VALUE.test(label)) return [sizeOfPlace(label)?.mul(value) ?? null];
  return unit ? unitsNamed(label).map((from) => convertUnit(value, from, unit)) : [];
}

function markAmount(asked: Asked, isRight: (value: Fraction) => boolean, given: string): Mark {
  const text = asked.unit === 'm' || asked.unit === 'g' ? given.replace(SPOKEN_THOUSANDS, '$1 ') : given;
  const heard = hearValue(inNotation(text), (label) => isAskedFor(asked, label));
  if (typeof heard === 'string') return noAnswer(heard);
  const { value, expression, label, remainder, reading } = heard;
  if (remainder?.gt(0)) return wrong(reading);
  if (isRight(value) && (!label || suits(asked, label))) {
    const fault = expression.kind === 'number' ? formFault(expression, asked.form) : 'unfinishedSum';
    return fault ? wrongForm(reading, fault) : right(reading);
  }
  const isConverted =
    label &&
    !isAskedFor(asked, label) &&
    (asked.unit || !isRight(value)) &&
    converted(heard, asked).some((amount) => amount && isRight(amount));
  return isConverted ? wrongForm(reading, 'otherUnit') : wrong(reading, isRight(value) ? 'wrongUnit' : null);
}

export function markNumber(answer: NumberAnswer, given: string): Mark {
  const expected = valueOf(answer.value);
  // A whole number that is shown without a bar needs none.
  const asked = /^-?\d+$/.test(answer.value) && answer.form === 'fraction' ? { ...answer, form: undefined } : answer;
  const markText = (text: string) => markAmount(asked, (value) => value.equals(expected), text);
  const mark = markText(given);
  if (mark.verdict === 'right') {
    const isInTwoUnits =
      answer.form === 'decimal' && withSingleUnits(inDigits(given)) !== inDigits(given) && !/[.点]/.test(given);
    return isInTwoUnits ? wrongForm(mark.reading, 'needsDecimal') : mark;
  }
  // What is counted may hide the number or read as part of it: 35万, 八折, "3 tenths".
  const words = countedWords(answer).filter(
    (word) => mark.verdict === 'none' || markText(`${answer.value} ${word}`).verdict !== 'right',
  );
  if (words.length === 0) return mark;
  const counter = anyPhrase(words.flatMap((word) => [word, word.replace(/s$/, '')]));
  const counted = markText(given.replace(pattern('i')`${counter}(?![a-z\d半零一二两三四五六七八九])`, ' '));
  return counted.verdict === 'right' || mark.verdict === 'none' ? counted : mark;
}

export const markEstimate = ({ low, high, unit }: AnswerOf<'estimate'>, given: string) =>
  markAmount({ unit }, (value) => value.gte(valueOf(low)) && value.lte(valueOf(high)), given);
