import type { AnswerOf, ChoiceAnswer } from '@/shared/answer';
import { findOptions } from '@/shared/marking/kinds/choice';
import { findSigns } from '@/shared/marking/kinds/comparison';
import { clauseOf, type Mention } from '@/shared/marking/mentions';
import { inDigits } from '@/shared/marking/notation';
import { anyPattern } from '@/shared/plain-text';

// These patterns read a clause in which "#" stands for an option or a sign.
const PICKED = anyPattern([
  /(?:答案[是为:]?|应该?[是选填用]|选择?|填上?|所以是?|就是|[它这]是) ?(?:1个|")*#/,
  /\b(?:answer is|pick|choose|tap|go with|should be|must be|it's|it is|sign is|we need|put|write) (?:option |the |an? |")*#/,
  /#"? ?(?:才?是(?:对的|正确)|is (?:right|correct|the (?:answer|right one)))/,
]);
const SUPPOSED = /如果|要是|假如|[谁哪]|就(?!是)|越|还是|是不是|\b(?:if|when|which|whether|whichever|or)\b/;
const OF_THE_SIDES =
  /(?:[左右两]边的?|[前后]面的?|它们)更?#|\b(?:left|right|first|second|they|both)(?: one| sides?| number)? (?:is|are) (?:the )?#/;

/** Labels that are also everyday words count only when they are picked. */
const EVERYDAY =
  /^(?:.|[a-z]{1,3}|第\d|(?:the )?(?:first|second|third|fourth|last|middle)|中间|最后.*|不[对是能会]|可以|没有|right|wrong|true)$/;

const isAsserted = (mention: Mention<unknown>) =>
  !/^(?:[^。!.]|\.\d)*\?/.test(mention.after) && !SUPPOSED.test(clauseOf(mention));

/** The right option is picked, or is the only one named and is new to the child. */
export function revealsChoice(reply: string, { options, correct }: ChoiceAnswer, problem: string): boolean {
  const mentions = findOptions(reply, options);
  const named = mentions.filter(({ value }) => value === correct);
  const isWholeReply = ({ before, after }: Mention<number>) => before === '' && /^[.。!]*$/.test(after);
  if (named.some((mention) => isWholeReply(mention) || (PICKED.test(clauseOf(mention)) && isAsserted(mention))))
    return true;
  return (
    named.length === mentions.length &&
    named.some(({ written }) => !EVERYDAY.test(written) || /^[03-9]$/.test(written)) &&
    !findOptions(problem, options).some(({ value }) => value === correct)
  );
}

const numbersOf = (text: string): string[] => text.match(/\d+(?:[./]\d+)?/g) ?? [];

/** The sign is picked, or the problem's own numbers are compared, whichever way round. */
export function revealsSign(reply: string, { sign }: AnswerOf<'comparison'>, problem: string): boolean {
  const given = numbersOf(inDigits(problem));
  const text = inDigits(reply);
  const [, singledOut = ''] =
    /(\d[\d./]*) ?(?:更[大小]|is (?:bigger|greater|larger|smaller))[,.。!]/.exec(`${text}.`) ?? [];
  return (
    (sign !== '=' && given.includes(singledOut)) ||
    findSigns(text)
      .filter(isAsserted)
      .some((mention) => {
        const clause = clauseOf(mention);
        if (mention.value === sign && (PICKED.test(clause) || OF_THE_SIDES.test(clause))) return true;
        const sides = clause.split(/\d\D*比\D*\d.*#/.test(clause) ? '比' : '#').map(numbersOf);
        return (
          (mention.value === '=') === (sign === '=') &&
          sides.every((side) => side.length > 0 && side.every((number) => given.includes(number)))
        );
      })
  );
}
