import { anyPattern, pattern } from '@/shared/plain-text';
import type { NoneReason } from './mark';
import { clauseOf, textBetween, type Mention } from './mentions';

// These patterns read a clause in which "#" stands for the mention.
const ASKED_ABOUT = anyPattern([
  /\b(?:why|how come)\b.*#|\b(?:where|when|how|what) (?:do|does|did|is|are|was|can|should|would|happen)\w* .*#/,
  /(?:^|\b(?:so|but|and|ok|wait|um+|miss|know|understand|get|see|sure|me|explain) )(?:where|who|which(?! is| makes| gives| means| equals| leaves)|how|what)(?!'?s? about| i got)(?:'?s)?\b.*#/,
  /^(?:(?:so|but|and|ok|wait|um+) )?(?:do|did|should|shall|can|could|must) (?:i|we|you)\b(?! (?:say|guess|get|mean) #).*#/,
  /#.*\b(?:is|equals?|means?|makes?) (?:what|how)\b(?! (?:i|we|many (?:i|he|she|they|there))\b)/,
  /(?:为什么|为啥|为何|凭什么|怎么|怎样|咋|干嘛|什么是|什么叫|哪).*#/,
  /#.*(?:什么|啥|怎么|咋|哪|多少|(?:是|等于|得|有)几)/,
  /(?:要不要|用不用|能不能|可不可以).*#/,
]);

const DENIED = anyPattern([
  /(?:\bnot|n'?t be|\b(?:is|was|ai)n'?t|(?:n'?t|not) think (?:it'?s|it is|the answer is)|≠|!=) ?(?:an? |the |equal to |be )?#/,
  /(?:(?<!是)不是|不等于|不可能是?|(?<!会)不会是|不应该是?|不选|(?<!有)没有|不觉得是|(?<![对哦啊不])(?<=.)不|^不) ?#(?!吗|吧)/,
  /# ?(?:(?:is|was) (?:wrong|not (?:right|it|correct))|(?:is|was)n'?t (?:right|it|correct)|是?错的|是?不对)/,
]);

const BESIDE_THE_POINT = anyPattern([
  /\b(?:question|problem|step|page|lesson|level|grade|unit) #|#(?:st|nd|rd|th) (?:question|problem|step|time|try|grade)/,
  /第#(?:[问课关]|单元)|#(?:年级|点[了钟]了)|等我?#|给我#|休息#|#都|(?:错|试|说|算|做|想)了#了/,
  /\b(?:give me|gimme|hold on|back in|brb|i tried|told you) #(?! and got)|# more (?:min|sec|tr[yi]|time|hint|question)/,
  /(?:\b(?:more|less|fewer|bigger|greater|smaller) than|\b(?:above|below|under|between)|大于|小于|不到|不止|^超过) ?#|比#[大小多少]$|#(?:几|多(?![少了])|来个)/,
]);

const WORKED_WITH = anyPattern([
  /\b(?:add|plus|minus|subtract|take away|took away|times|multipl[yi]|divid|carr[yi]|borrow|regroup|round|split|doubl|halv|count)(?:e|ed|ing)?(?: it| them)?(?: by| the| an?| on| back| from| in)? #/,
  /(?:(?<![增参])[加减乘除][上去以掉了]?|(?<![购买前])[进借退]了?|先把) ?#/,
]);

/** Nouns break a sum into several mentions: "3 apples plus 5 apples". */
const OPERATION = /(?<![增参])[+×÷*加减乘除][上去以]?|\b(?:plus|minus|times|take away|divided by|multiplied by)/;
const OPERAND = pattern()`\d\D{0,12}${OPERATION} ?#|#\D{0,12}${OPERATION} ?\d|#[加减乘除]`;

const ASSERTED =
  /(?:[=≈是为得共剩有选]|等于|得到|剩下|起来|\b(?:is|are|was|be|it'?s|that'?s|get|got|makes?|equals?|leaves|gives)|答案:) ?(?:an? |about |only )?#/;
const IN_PASSING =
  /(?:\b(?:in|for|of|after|from|with|each|every|per|by|at|on|than|into|all|if)(?: the)?|[每把从第比角∠]) ?#/;
/** A Chinese clause ends on its point: 有48个苹果可以装6盒. */
const LEADS_UP = /#\D*[一-鿿](?<!不是)\d/;

// These read the words between two mentions, or after the last.
const CORRECTION = anyPattern([
  /(?<!对)不对|错了|[哦啊噢呃嗯]不|(?:^|[ ,])不是?[ ,]|等一?下|等等|改成|改为|我是说|重来|重新|而是|其实|(?<!也)应该/,
  /\b(?:no+|nope|wait|sorry|oops|actually|i meant?|scratch that|rather|make that|typo)\b/,
]);
const RETRACTION =
  /^[ ,.。!]*(?:[哦啊]?(?:不对|不是|[算打说写]?错了)|(?:(?:oh|no|wait|oops)[ ,]*){2,}|no|(?:no,? )?that'?s (?:wrong|not right))[ ,.。!]*(?:不对|我再想想|let me think)?$/;
const CONCLUSION = /所以|因此|答案|答:|结果|最后|\b(?:so|therefore|thus|answer)\b/;
const REASON = /因为|验算|检验|\b(?:because|cause|cuz|coz|cos|bc|since)\b/;
const BARE = /^(?:是|it'?s |it is )?#$/;
const ALTERNATIVE = /或|还是|要么|也可能|也许|\b(?:or|maybe)\b|^(?:[ ,、;?吗吧和跟与到至~]+是?)?$|^ to $|\band $/;

const fits = (shape: RegExp, mention: Mention<unknown>) => shape.test(clauseOf(mention));

/** Where in the list the words before a mention fit the pattern. */
const turnsAt = (mentions: Mention<unknown>[], words: RegExp) =>
  mentions.flatMap((mention, index) => {
    const previous = mentions[index - 1];
    return previous && words.test(textBetween(previous, mention)) ? [index] : [];
  });

const isWorked = ({ written, before }: Mention<unknown>) => /.=/.test(written) || /= ?$/.test(before);

/** In "5, 7+5=12" the sum checks the 5. */
const isCheckedBy = (answer: Mention<unknown>, sum: Mention<unknown>) =>
  fits(BARE, answer) && isWorked(sum) && sum.written.split(/[-+×÷=]/).includes(answer.written);

/** A correction, a conclusion or a worked sum replaces what came before it. A reason or a check only backs it up. */
function finalClaims<Value>(mentions: Mention<Value>[]): Mention<Value>[] {
  const last = mentions.slice(Math.max(0, ...turnsAt(mentions, CORRECTION), ...turnsAt(mentions, CONCLUSION)));
  const claims = last.slice(0, turnsAt(last, REASON)[0]);
  const [first, second] = claims;
  if (first && second && isCheckedBy(first, second)) return [first];
  return claims.slice(Math.max(0, claims.map(isWorked).lastIndexOf(true)));
}

interface Preferences<Value> {
  /** Mentions with the same key say the same thing. */
  keyOf?: (value: Value) => string;
  /** How much more likely than others a mention is to be the answer. */
  weightOf?: (value: Value) => number;
}

/** The one mention that the child offers as the answer, or why there is none. It never sees the right answer. */
export function settle<Value>(
  mentions: Mention<Value>[],
  { keyOf = String, weightOf = () => 0 }: Preferences<Value> = {},
): Mention<Value> | NoneReason {
  const isAside = (mention: Mention<Value>) =>
    fits(BESIDE_THE_POINT, mention) ||
    fits(OPERAND, mention) ||
    (fits(WORKED_WITH, mention) && weightOf(mention.value) <= 0);
  const offered = mentions.filter(
    (mention) =>
      !fits(ASKED_ABOUT, mention) &&
      !fits(DENIED, mention) &&
      !RETRACTION.test(mention.after) &&
      (isWorked(mention) || !isAside(mention)),
  );
  const claims = finalClaims(offered);
  const weigh = (mention: Mention<Value>) =>
    weightOf(mention.value) +
    (isWorked(mention) || (fits(ASSERTED, mention) && !fits(LEADS_UP, mention))
      ? 1
      : -2 * Number(fits(IN_PASSING, mention)));
  const heaviest = Math.max(...claims.map(weigh));
  const index = claims.map(weigh).lastIndexOf(heaviest);
  const [previous, chosen, next] = [claims[index - 1], claims[index], claims[index + 1]];
  if (!chosen) return mentions.some((mention) => fits(ASKED_ABOUT, mention)) ? 'question' : 'noValue';

  const areRivals = (first?: Mention<Value>, second?: Mention<Value>) =>
    first &&
    second &&
    keyOf(first.value) !== keyOf(second.value) &&
    !isWorked(first) &&
    ALTERNATIVE.test(textBetween(first, second));
  return areRivals(previous, chosen) || areRivals(chosen, next) ? 'rivalValues' : chosen;
}
