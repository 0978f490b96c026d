import { readMood } from '@/server/tutor/mood/read-mood';
import { anyPattern, plainText } from '@/shared/plain-text';
import { isSentence } from './terms';

const CLAUSE_BOUNDARY = /[,;!?。]|\.(?!\d)|(?<=\p{Script=Han}) |(?=但是|不过|可是|所以|\bbut\b)/u;

/** Narrower than the `dontKnow` intent, which also matches reasons such as 这样不会漏掉 and "don't forget the carry". */
const DISCLAIMER = anyPattern([
  /不知道(?!的)|不晓得|不太?(?:懂|明白|清楚|理解)|没[听看搞弄]?(?:懂|明白)|[搞弄分]不清|想不[出到起]|不想[说讲]|不告诉你/,
  /我[也都还就真的是]*(?:不太?(?:会|确定)|忘[了记])|^忘[了记]|(?:不会[说讲算做]?|忘了)[啊呀]?$/,
  /\b(?:idk|dunno|no (?:idea|clue)|not sure|i forg[eo]t|(?:don'?t|do not|can'?t) (?:really |even )?(?:know|understand|remember|explain))\b/,
]);

const isDisclaimer = (text: string) => DISCLAIMER.test(text) || readMood(text) !== 'ok';

/**
 * Returns `text` without its clauses of doubt or complaint, whose keywords explain nothing: 不知道从个位还是十位.
 * The result is empty if less than a sentence remains, unless the child is only bored.
 */
export function getAssertedText(text: string): string {
  const clauses = plainText(text).toLowerCase().split(CLAUSE_BOUNDARY);
  const assertions = clauses.filter((clause) => !isDisclaimer(clause.trim()));
  if (assertions.length === clauses.length) return text;
  const remainder = assertions.join(',');
  return isSentence(remainder) || readMood(text) === 'bored' ? remainder : '';
}
