import { pattern, plainText, rewrite, withoutDigitGroups, type Rewrite } from '@/shared/plain-text';
import { withChineseNumbers } from './chinese-numbers';
import { withSingleUnits } from './compound-units';
import { withEnglishNumbers } from './english-numbers';
import { withSigns } from './signs';
import { DECIMAL, isKeyedNumber } from './vocabulary';

const TYPING: Rewrite[] = [
  // Textbooks print 30 500 with a space, but "120 130" is more likely two numbers.
  [/(?<![\d./] ?)(?:[1-9]\d?|[1-9]\d\d(?= 0| \d{3} ))(?: \d{3})+(?![\d/])/g, (grouped) => grouped.replace(/ /g, '')],
  [/^(\d+)。(?=\d+\D*$)/, '$1.'],
  [/(\d) %/g, '$1%'],
  // Books space a ratio's colon on both sides, as no sentence does.
  [/(?<=[\dx□]) : (?=[\dx□])/g, ':'],
  // The dots of 嗯……72 are a pause, not a decimal point.
  [/(?<![\d.)] ?|\d ?[一-鿿]{1,2})\.{2,}(?=\d)/g, ', '],
  // The backslash lies beside the Enter key.
  [/\\$/, ''],
];

const CURRENCY_SIGNS: Rewrite[] = [
  [pattern('g')`\$ ?(${DECIMAL})(?: dollars?)?`, '$1 dollars'],
  [pattern('g')`¥ ?(${DECIMAL})元?`, '$1元'],
];

/** The text in lower case, with every number in digits. */
export function inDigits(text: string): string {
  const typed = rewrite(withoutDigitGroups(plainText(text).toLowerCase()), TYPING);
  return rewrite(withEnglishNumbers(withChineseNumbers(typed)), CURRENCY_SIGNS).trim();
}

/** The text with its maths as it would be written: 三乘四等于十二 becomes "3×4=12". */
export const inNotation = (text: string) => (isKeyedNumber(text) ? text : withSigns(withSingleUnits(inDigits(text))));
