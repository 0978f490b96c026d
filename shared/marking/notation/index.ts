import { pattern, plainText, withoutDigitGroups } from '@/shared/plain-text';
import { withChineseNumbers } from './chinese-numbers';
import { withSingleUnits } from './compound-units';
import { withEnglishNumbers } from './english-numbers';
import { withSigns } from './signs';
import { DECIMAL } from './vocabulary';

/** Textbooks print 30 500 with a space, but "120 130" is more likely two numbers. */
const SPACED_THOUSANDS = /(?<![\d./] ?)(?:[1-9]\d?|[1-9]\d\d(?= 0| \d{3} ))(?: \d{3})+(?![\d/])/g;

/** The text in lower case, with every number in digits. */
export function inDigits(text: string): string {
  const typed = withoutDigitGroups(plainText(text).toLowerCase())
    .replace(SPACED_THOUSANDS, (grouped) => grouped.replace(/ /g, ''))
    .replace(/^(\d+)。(?=\d+\D*$)/, '$1.')
    .replace(/(?<![\d.)] ?|\d ?[一-鿿])\.{2,}(?=\d)/g, ', ');
  return withEnglishNumbers(withChineseNumbers(typed))
    .replace(pattern('g')`\$ ?(${DECIMAL})(?: dollars?)?`, '$1 dollars')
    .replace(pattern('g')`¥ ?(${DECIMAL})元?`, '$1元')
    .trim();
}

/** The text with its maths as it would be written: 三乘四等于十二 becomes "3×4=12". */
export const inNotation = (text: string) => withSigns(withSingleUnits(inDigits(text)));
