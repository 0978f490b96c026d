import { FRACTION_BAR } from '@/server/adapters/page-reader-glyphs';
import { alphabetOf, type Alphabet } from './decode';

const DIGITS = ['0oOD°。０', '1lI|/!丨１', '2zZ乙２>', '3了３', '4４', '5sS５', '6b６', '7７', '8８', '9qg９'];
const SIGNS = ['+十＋', `-一－—${FRACTION_BAR}`, '×xX*', '÷'];

/** What stands around an answer reads as nothing. */
const unframed = (alphabet: Alphabet): Alphabet =>
  new Map([...alphabet, ...[...'=＝-()（）_□'].map((edge) => [edge, ''] as const)]);

export const ALPHABETS = {
  number: unframed(alphabetOf(...DIGITS, '.,，、·．', '%', '…')),
  ratio: unframed(alphabetOf(...DIGITS, '.,·．', ':：')),
  sum: alphabetOf(...DIGITS, ...SIGNS, '.,·．', '%', ':：', '=＝二', '≈', '(（', ')）', '[', ']', '…'),
  sign: alphabetOf('<＜', '>＞', '=＝二', ...SIGNS),
  letter: unframed(alphabetOf('A', 'B', 'Cc', 'D')),
  judgement: unframed(alphabetOf('√vV', '×xX')),
  word: alphabetOf(
    ...[...'abcdefghijklmnopqrstuvwxyz'].map((letter) => letter + letter.toUpperCase()),
    'o0',
    'l1|',
    't+',
  ),
};
