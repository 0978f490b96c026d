import Fraction from 'fraction.js';
import type { Answer } from '@/shared/answer';
import { exactValue, formatDecimal, solveEquation } from '@/shared/arithmetic';
import { FIRST_GRADE_WITH_DECIMAL_QUOTIENTS } from '@/shared/enums';
import { choiceAnswer, numberAnswer, OPERATORS } from './answers';
import { compareSides, hasUnitsThroughout, holds, ratesIn, withoutUnits } from './quantities';

/** `text` has "_" for each blank. Where several answers are right, the child's own decides which one is the key. */
export interface Asked {
  text: string;
  answers: string[];
  grade?: number;
}

export type KeyFinder = (asked: Asked) => Answer[] | null;

const LARGEST_TRIED = 200;

const solve = (equation: string) =>
  hasUnitsThroughout(equation.split('=')) ? solveEquation(withoutUnits(equation)) : null;

const division: KeyFinder = ({ text, answers: [answer = ''], grade = 0 }) => {
  const [, dividend, divisor, hasTwoBlanks] = /^(\d{1,15})÷([1-9]\d{0,14})=_(\.{3,}_)?$/.exec(text) ?? [];
  if (!dividend || !divisor) return null;
  const [quotient, remainder] = [Math.floor(Number(dividend) / Number(divisor)), Number(dividend) % Number(divisor)];
  if (hasTwoBlanks) return [quotient, remainder].map((part) => numberAnswer(new Fraction(part)));
  const isDue = remainder > 0 && grade < FIRST_GRADE_WITH_DECIMAL_QUOTIENTS && !/\d[./]\d/.test(answer);
  return isDue || /…|\.\.|余|r/.test(answer) ? [{ kind: 'remainder', quotient, remainder }] : null;
};

const simplestRatio: KeyFinder = ({ text, answers: [answer = ''] }) => {
  const [, first, second] = /^([\d./]+):([\d./]+)=_$/.exec(text) ?? [];
  const value = first && answer.includes(':') ? exactValue(`(${first})÷(${second})`) : null;
  return value && [{ kind: 'ratio', terms: [`${value.n}`, `${value.d}`], simplest: true }];
};

const reduction: KeyFinder = ({ text, answers: [answer = ''] }) => {
  const [, top, bottom] = /^(\d+)\/([1-9]\d*)=_$/.exec(text) ?? [];
  // A decimal or a percentage answers a heading that asks for a conversion.
  if (!top || /[.%]/.test(answer)) return null;
  const value = new Fraction(`${top}/${bottom}`);
  // A larger denominator is the first step of adding fractions.
  const isExpanded = Number(answer.split('/')[1]) > Number(bottom);
  return isExpanded ? null : [{ kind: 'number', value: value.toFraction(), form: 'simplest' }];
};

/** A box stands for any digit: 41×62 is more than 29×7□. */
const comparison: KeyFinder = ({ text }) => {
  const signs = ['0', '9'].map((digit) => {
    const [left = '', right = '', ...more] = text.replace(/□/g, digit).split('_');
    return more.length > 0 || /[<=>]/.test(text) ? null : compareSides(left, right);
  });
  const [sign] = signs;
  return sign && sign === signs[1] ? [{ kind: 'comparison', sign }] : null;
};

const missingOperator: KeyFinder = ({ text, answers }) => {
  if (!/^[^_]*[\d)]_[\d(][^_]*$/.test(text)) return null;
  const fitting = OPERATORS.filter((operator) => holds(text.replace('_', operator)));
  const operator = fitting.find((each) => each === answers[0]) ?? fitting[0];
  return operator ? [choiceAnswer(OPERATORS, OPERATORS.indexOf(operator))] : null;
};

/** "_×6<45" mostly asks for the largest number. A smaller one that fits is left to the family. */
const largestThatFits: KeyFinder = ({ text, answers: [answer = ''] }) => {
  if (!/^[^_=]*_[^_=]*$/.test(text) || !/[<>]/.test(text)) return null;
  const fits = (value: number | string) => holds(text.replace('_', `${value}`));
  if (fits(LARGEST_TRIED) !== false) return null;
  const largest = Array.from({ length: LARGEST_TRIED }, (_, value) => value).findLast(fits);
  return largest === undefined || (fits(answer) && answer !== `${largest}`)
    ? null
    : [numberAnswer(new Fraction(largest))];
};

const compoundUnits: KeyFinder = ({ text }) => {
  const [, total, large, small] = /^([^_]+)=(_[^\d_=+×÷-]+)(_[^\d_=]+)$/.exec(text) ?? [];
  const [inLarge, inSmall] = [large, small].map((unit) => (unit && ratesIn(text) ? solve(`${total}=${unit}`) : null));
  if (!inLarge?.gt(0) || !inSmall) return null;
  return [inLarge.floor(), inSmall.mod(inSmall.div(inLarge))].map((part) => numberAnswer(part));
};

const withoutRemainder = (text: string) => text.replace(/^(.+)÷(.+)=(.+?)\.{3,}(.+)$/, '$1=$2×$3+$4');

/** One blank on each of several equal sides: "3/4=_/8=_%". */
const equalSides: KeyFinder = ({ text, answers }) => {
  const sides = withoutRemainder(text).replace(/_%/g, '_÷100').split('=');
  const known = sides.find((side) => !side.includes('_'));
  const values = sides.filter((side) => side.includes('_')).map((side) => solve(`${side}=${known}`));
  // An endless decimal that is cut short may be right, by an instruction elsewhere on the page.
  const isCutShort = (value: Fraction, answer = '') =>
    /^\d+\.\d/.test(answer) && !formatDecimal(value) && Math.abs(parseFloat(answer) - value.valueOf()) < 0.1;
  const key = values.flatMap((value, index) =>
    value && !isCutShort(value, answers[index]) ? [numberAnswer(value, text)] : [],
  );
  return known && key.length > 0 && key.length === values.length ? key : null;
};

/** "_+_=10": the last blank has to suit the others. */
const openBlanks: KeyFinder = ({ text, answers }) => {
  const chosen = answers.slice(0, -1).flatMap((answer) => exactValue(answer) ?? []);
  if (chosen.length === 0 || chosen.length < answers.length - 1 || !/\d/.test(text)) return null;
  const last = solve(
    chosen.reduce((filled, value) => filled.replace('_', `(${value.toFraction()})`), withoutRemainder(text)),
  );
  return last?.gte(0) ? [...chosen, last].map((value) => numberAnswer(value, text)) : null;
};

/** "0.6=_%=_:_": each side is compared with the known one, with its own share of `answers`. */
const equalChain: KeyFinder = ({ text, answers }) => {
  const sides = text.split('=');
  const known = sides.find((side) => !side.includes('_'));
  if (sides.length < 3 || !known || !text.includes('_')) return null;
  const key: Answer[] = [];
  for (const side of sides.filter((each) => each.includes('_'))) {
    const blankCount = side.split('_').length - 1;
    const asked = { text: `${side}=${known}`, answers: answers.slice(key.length, key.length + blankCount) };
    const sideKey = blankCount > 1 ? openBlanks(asked) : equalSides(asked);
    if (!sideKey) return null;
    key.push(...sideKey);
  }
  return key;
};

/** "0.07=_" is to be rewritten as its heading says, so the key takes the notation of the child's answer. */
const decimalConversion: KeyFinder = ({ text, answers: [answer = ''] }) => {
  const value = /^\d+\.\d+=_$/.test(text) ? exactValue(text.replace('=_', '')) : null;
  if (!value) return null;
  return [
    answer.endsWith('%') ? { kind: 'number', value: `${formatDecimal(value.mul(100))}%` } : numberAnswer(value, answer),
  ];
};

const equation: KeyFinder = ({ text }) => {
  const root = text.includes('_') ? null : solveEquation(text);
  return root && [numberAnswer(root, text)];
};

/** The method asked for is not in the text, so any usual rounding is right, and only a wild estimate is wrong. */
const estimate: KeyFinder = ({ text, answers: [answer = ''] }) => {
  const exact = text.includes('≈') ? solve(text.replace('≈', '=')) : null;
  const given = exactValue(answer);
  if (!exact || !given) return null;
  const rounded = (number: number, digits: number) => `${Number(number.toPrecision(digits))}`;
  const usual = [1, 2, 3, 4, 5, 6].flatMap((digits) => [
    exactValue(rounded(exact.valueOf(), digits)),
    solve(text.replace('≈', '=').replace(/[\d.]+/g, (number) => rounded(Number(number), digits))),
  ]);
  if (usual.some((value) => value?.equals(given))) return [numberAnswer(given)];
  const isWild = given.gt(exact.mul(3)) || given.lt(exact.div(3));
  return isWild && usual[0] ? [numberAnswer(usual[0])] : null;
};

const FINDERS = [
  division,
  simplestRatio,
  reduction,
  decimalConversion,
  comparison,
  missingOperator,
  largestThatFits,
  compoundUnits,
  equalSides,
  equalChain,
  openBlanks,
  equation,
  estimate,
];

/** The key of a question in numbers, signs and units. */
export const sumKey: KeyFinder = (asked) => FINDERS.reduce<Answer[] | null>((key, find) => key ?? find(asked), null);
