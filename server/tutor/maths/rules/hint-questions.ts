import type Fraction from 'fraction.js';
import { exactValue } from '@/shared/arithmetic';
import type { Hint } from '@/shared/item';
import { pattern } from '@/shared/plain-text';

/** A question inside a hint that a child may answer with a number. */
export interface HintQuestion {
  /** The Chinese sentence that asks it. */
  sentence: string;
  /** Null when neither the hint's `answer` nor the sentence determines it, as in 有几条边. */
  answer: Fraction | null;
}

const ASKS_FOR_NUMBER =
  /(?:(?<![哪这那好十])几|多少|多[长高远重久]|[哪什][个么]数(?!位)|谁[作是]|是谁|(?:谁|哪个).*[最更]).*？$/;
const INVITES_NUMBER = /(?:数一?数|再数|[想看找求]).*(?:[有是剩差多少走乘添了着卖](?:这样的)?(?:几|多少)).*。$/;
const ASKS_FOR_WORDS = /吗？$|还是|运算|算不算/;

const NUMBER = /\d+(?:[./]\d+)?/;
/** The lookbehind rejects the tail of a longer expression, such as the 3 of "2 × 3". */
const A = pattern()`(?<![\d./ )])(${NUMBER})`;
const B = pattern()`(${NUMBER})`;
const HOW_MANY = /(?:几|多少)/;

/** Each `template` matches the hint up to the end of one sentence. `$n` in `formula` is the template's nth group. */
const SOLVERS: { template: RegExp; formula: string; roundsDown?: boolean }[] = [
  { template: pattern()`${A} ([-−+×÷]) ${B}(?:是|得|等于)${HOW_MANY}.$`, formula: '($1)$2($3)' },
  { template: pattern()`${A} × ${B}是多少？再添几就是${B} × ${B}.$`, formula: '$3×$4-$1×$2' },
  { template: pattern()`${A}和${B}合起来是${HOW_MANY}.$`, formula: '$1+$2' },
  { template: pattern()`${A}的后面是几.$`, formula: '$1+1' },
  { template: pattern()`比${A}多${B}的数是${HOW_MANY}.$`, formula: '$1+$2' },
  { template: pattern()`${A}(?:和|加|添上)${HOW_MANY}(?:凑成|合起来是|是|得|等于)${B}.$`, formula: '$2-$1' },
  { template: pattern()`从${A}(?:接着数|往上数)?到${B}，(?:要数几个|多了几|要添多少).$`, formula: '$2-$1' },
  { template: pattern()`${A}可以分成${B}和${HOW_MANY}.$`, formula: '$1-$2' },
  { template: pattern()`从${A}里(?:拿走|去掉)${B}，还剩${HOW_MANY}.$`, formula: '$1-$2' },
  { template: pattern()`${A}个${B}是${HOW_MANY}.$`, formula: '($1)×($2)' },
  { template: pattern()`${A}个十是${HOW_MANY}.$`, formula: '$1×10' },
  { template: pattern()`${A}(?:是|里面?有)几个十.$`, formula: '$1÷10', roundsDown: true },
  { template: pattern()`${A}乘${HOW_MANY}(?:得|等于)${B}.$`, formula: '($2)÷($1)' },
  { template: pattern()`${A}个地数，数(?:几次)?到${B}(?:要数几次)?.$`, formula: '$2÷$1' },
  { template: pattern()`${A}乘几最?接近${B}，又不超过它.$`, formula: '$2÷$1', roundsDown: true },
  { template: pattern()`${A}里面?(?:最多)?有${HOW_MANY}个(?:完整的)?${B}.$`, formula: '($1)÷($2)', roundsDown: true },
];

function solveLastSentence(text: string): Fraction | null {
  for (const { template, formula, roundsDown } of SOLVERS) {
    const match = template.exec(text);
    if (!match) continue;
    const value = exactValue(formula.replace(/\$(\d)/g, (_, group: string) => match[Number(group)] ?? ''));
    return value && roundsDown ? value.floor() : value;
  }
  return null;
}

/** Reads the Chinese wording in either language, since both ask the same thing. */
export function findHintQuestions({ zh, answer }: Hint): HintQuestion[] {
  const sentences = zh.split(/(?<=[。？！])/);
  return sentences.flatMap((sentence, index) => {
    const wantsNumber = ASKS_FOR_NUMBER.test(sentence) || INVITES_NUMBER.test(sentence);
    if (!wantsNumber || ASKS_FOR_WORDS.test(sentence)) return [];
    if (answer) return [{ sentence, answer: exactValue(answer) }];
    return [{ sentence, answer: solveLastSentence(sentences.slice(0, index + 1).join('')) }];
  });
}
