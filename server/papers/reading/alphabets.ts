import { FRACTION_BAR } from '@/server/adapters/page-reader-glyphs';
import { alphabetOf } from './decode';

const DIGITS = ['0oOD°。０', '1lI|/!丨１', '2zZ乙２', '3了３', '4４', '5sS５', '6b６', '7７', '8８', '9qg９'];
const SIGNS = ['+十＋', `-一－—${FRACTION_BAR}`, '×xX*', '÷'];

export const ALPHABETS = {
  number: new Map([
    ...alphabetOf(...DIGITS, '.,，、·．', '%', '…'),
    ...[...'=＝()（）_□'].map((edge) => [edge, ''] as const),
  ]),
  sum: alphabetOf(...DIGITS, ...SIGNS, '.,·．', '%', ':：', '=＝二', '≈', '(（', ')）', '[', ']', '…', '<', '>'),
  sign: alphabetOf('<＜', '>＞', '=＝二', ...SIGNS),
  letter: alphabetOf('A', 'B', 'Cc', 'D'),
  judgement: alphabetOf('√vV', '×xX'),
};
