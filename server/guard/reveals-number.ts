import type Fraction from 'fraction.js';
import type { Exact } from '@/shared/answer';
import { exactValue, valueOf } from '@/shared/arithmetic';
import { clauseOf, findMentions, type Mention } from '@/shared/marking/mentions';
import { inDigits } from '@/shared/marking/notation';
import { withSingleUnits } from '@/shared/marking/notation/compound-units';
import { withSigns } from '@/shared/marking/notation/signs';
import { AMOUNT } from '@/shared/marking/notation/vocabulary';
import { anyPattern, pattern, plainText, withoutDigitGroups } from '@/shared/plain-text';

type NumberMention = Mention<Fraction>;

const NUMBER = pattern('g')`(?:(?<![\w)%□]|\d[一-鿿]{1,4})-)?${AMOUNT}`;

// These patterns read a clause in which "#" stands for the number.
const STATED = anyPattern([
  /(?:[=≈]|等于|得到?|[分拿][到得]|[留剩]下|分成\d+和|每个?[人份组盘]各?[有是]?|(?:答案|结果|得数|[和差积商]|最[大小多少]的数?)(?:应该|其实|[就也还])?[是为:]|正好[是有]|应该[是填写]|写[成作]|所以是|一共[是有]?|还(?:剩下?|有)|只(?:剩下?|[有多少])) ?#(?![+×÷-]\d)/,
  /\b(?:(?:answer|result|total|sum|product|difference|quotient)(?: here)?(?: is| was|:)|answer of|(?:should|would|will|must) (?:be|have(?: \w+)?)|equals?|gives?(?: us| you)?|(?:we|you|to) get|leaves|leaving(?: us| you)?(?: with)?|actually) (?:just |only |exactly )?#(?![+×÷-]\d)/,
  /\b(?:greatest|biggest|largest|smallest|least)\b.* is #$|^(?:so|therefore|which means) (?!if|when|what|how)\D*\b(?:is|are|has|have|needs?) #\D*$/,
  /(?<![+×÷-])# ?(?:[才就]是(?:正确)?答案|[更最比]较?[大小多少]|比\d+[大小多少](?![几多])|is (?:the )?(?:answer|correct|right|great|bigg|larg|small|less))|(?:is|are) (?:just |only )?# left\b/,
]);
const NOT_AN_AMOUNT = /第 ?#|\b(?:step|question|part|grade) #|#(?:st|nd|rd|th)\b|#年级/;
/** The small numbers that talk about a method is made of: 满十进1, "a 2-digit number". */
const FIGURE_OF_METHOD =
  /[进退借]了?的? ?#|(?:carry|carried|borrow|borrowed)(?: the| a)? #|#-digit|# ?位数|# ?个(?:数|加数|因数|乘数|分数|算式|条件)/;

const findNumbers = (notation: string) => findMentions(notation, NUMBER, ([written]) => exactValue(written));

/** "160/4" is a division still to be done. */
const withDivisions = (notation: string) =>
  notation.replace(/(?<![\d.])(\d+)\/(\d+)/g, (written, top: string, bottom: string) =>
    Number(top) > Number(bottom) ? `${top}÷${bottom}` : written,
  );

function typedIn(text: string): Set<string> {
  const typed = withoutDigitGroups(plainText(text));
  return new Set(`${typed}, ${withDivisions(typed)}`.match(NUMBER));
}

/** 3元5角 holds 3, 5 and 3.5. */
function numbersIn(text: string, answer: Exact): NumberMention[] {
  const digits = inDigits(text);
  const readings = [...new Set([digits, withSingleUnits(digits)])].map(withSigns);
  return (answer.includes('/') ? readings : readings.map(withDivisions)).flatMap(findNumbers);
}

const withoutPercent = (written: string) => valueOf(written.replace('%', ''));

const isWholeUpTo = (limit: number, { value }: NumberMention) => value.equals(value.floor()) && value.abs().lte(limit);

/** "=4" states a 4, unless the problem says the same. So does 4×4=16, which has one more 4 than 16÷4. */
function isStated(mention: NumberMention, seen: NumberMention[]): boolean {
  const clause = clauseOf(mention);
  const [statement] = STATED.exec(clause) ?? [];
  if (statement && !seen.some((given) => clauseOf(given).includes(statement))) return true;
  const [sum = ''] = /[-+×÷\d]*#[-+×÷\d]*(?==\d)/.exec(clause) ?? [];
  return seen.length === 0
    ? /#×|×#/.test(sum)
    : seen.length === 1 && findNumbers(sum).some(({ written }) => written === mention.written);
}

/** 两只 answers 几只. 个 counts too many things to tell, and 每一只 or 这两只 only points. */
function countsWhatIsAsked(clause: string, problem: string): boolean {
  const [, measure] = /(?<![每这那哪同另添加减少多])#([^个])/.exec(clause) ?? [];
  return measure !== undefined && [`几${measure}`, `多少${measure}`].some((asked) => problem.includes(asked));
}

/**
 * Any mention of the value gives it away, with two exceptions that count only when stated as a result:
 * a number written as the child can already see it, and a one or a two in words.
 */
export function revealsNumber(reply: string, problem: string, answer: Exact): boolean {
  const [value, figure] = [valueOf(answer), withoutPercent(answer)];
  const mentions = numbersIn(
    reply.replace(/^ *\d[.)、] /gm, '').replace(/(?<![我你咱他她它们这那])俩/g, '两个'),
    answer,
  ).filter((mention) => mention.value.equals(value) || withoutPercent(mention.written).equals(figure));
  if (mentions.length === 0) return false;
  const [inProblem, typedInProblem, typedInReply] = [numbersIn(problem, answer), typedIn(problem), typedIn(reply)];

  return mentions.some((mention) => {
    const clause = clauseOf(mention);
    if (NOT_AN_AMOUNT.test(clause)) return false;
    const seen = inProblem.filter(({ written }) => written === mention.written);
    if (isStated(mention, seen)) return true;
    const isTyped = typedInReply.has(mention.written);
    const isCounted = isTyped || countsWhatIsAsked(clause, problem);
    if (isWholeUpTo(2, mention) && (!isCounted || FIGURE_OF_METHOD.test(clause))) return false;
    if (seen.length === 0) return true;
    // Where the problem has the number only in words or in two units, writing it in digits may be the whole task.
    return !isWholeUpTo(20, mention) && !typedInProblem.has(mention.written) && (isTyped || /是#$/.test(clause));
  });
}
