import type Fraction from 'fraction.js';
import { exactValue } from '@/shared/arithmetic';
import { markAnswer } from '@/shared/marking';
import { choiceAnswer, judgement } from './answers';
import { holds } from './quantities';
import type { KeyFinder } from './sum-keys';
import { inSigns, wordKey } from './word-keys';

/** A question's stem, and then its options without their letters. */
export const splitOptions = (text: string) => text.split(/ ?(?<![A-Za-z])[A-D][.、] ?/).map((part) => part.trim());

/** What a stem such as "结果比500大的是" asks of an option's value. */
function testIn(stem: string, values: Fraction[]): ((value: Fraction) => boolean) | null {
  const [, wish = ''] = /(?:结果|得数|[和差积商]|^下[面列]各?数中,?)([^,不]+)的(?:算式|数)?是_[。.]?$/.exec(stem) ?? [];
  const bound = exactValue(wish.replace(/\p{sc=Han}/gu, ''));
  if (wish === '最大') return (value) => values.every((other) => value.gte(other));
  if (wish === '最小') return (value) => values.every((other) => value.lte(other));
  if (!bound) return null;
  const tests: Record<string, (value: Fraction) => boolean> = {
    比大: (value) => value.gt(bound),
    大于: (value) => value.gt(bound),
    比小: (value) => value.lt(bound),
    小于: (value) => value.lt(bound),
    等于: (value) => value.equals(bound),
    与相等: (value) => value.equals(bound),
    最接近: (value) => values.every((other) => value.sub(bound).abs().lte(other.sub(bound).abs())),
  };
  return tests[wish.replace(/\P{sc=Han}/gu, '')] ?? null;
}

/** The one option that fits, where the options are numbers or sums. */
export const choiceKey: KeyFinder = ({ text, grade }) => {
  const [stem = '', ...options] = splitOptions(text);
  const values = options.flatMap((option) => exactValue(option) ?? []);
  const test = values.length === options.length ? testIn(stem, values) : null;
  const fillsStem = (option: string) => {
    const key = wordKey({ text: stem, answers: [option], grade });
    return key?.length === 1 && key.every((answer) => markAnswer(answer, option).verdict === 'right');
  };
  const fits = test ? values.map(test) : options.map(fillsStem);
  return fits.filter(Boolean).length === 1 ? [choiceAnswer(options, fits.indexOf(true))] : null;
};

/** A statement is true if it holds as a sum, or if its last number is what a blank in that place would need. */
export const judgeKey: KeyFinder = ({ text, grade }) => {
  const statement = text.replace(/[。. ]*_[。.]?$/, '');
  const isTrue = holds(inSigns(statement));
  if (isTrue !== null) return [judgement(isTrue)];
  const [, before, claimed = '', after] = /^(.*[是有])([\d.]+|[一两二三四五六])(位数|个0|\D*)$/.exec(statement) ?? [];
  const [answer] = wordKey({ text: `${before}_${after}`, answers: [claimed], grade }) ?? [];
  return answer ? [judgement(markAnswer(answer, claimed).verdict === 'right')] : null;
};
