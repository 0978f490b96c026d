import { WORDS_A_TO_B } from './a-b';
import { WORDS_C_TO_D } from './c-d';
import { WORDS_E_TO_G } from './e-g';
import { WORDS_H_TO_K } from './h-k';
import { WORDS_L_TO_N } from './l-n';
import { WORDS_O_TO_R } from './o-r';
import { WORDS_S } from './s';
import { WORDS_T_TO_U } from './t-u';
import { WORDS_V_TO_Z } from './v-z';

/** A line is `word | meaning | picture`. A second sense has its own line, as `orange#colour`. */
export const WORD_TABLES = [
  WORDS_A_TO_B,
  WORDS_C_TO_D,
  WORDS_E_TO_G,
  WORDS_H_TO_K,
  WORDS_L_TO_N,
  WORDS_O_TO_R,
  WORDS_S,
  WORDS_T_TO_U,
  WORDS_V_TO_Z,
];
