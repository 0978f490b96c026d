import type { Verdict } from '@/shared/enums';
import { anyPattern, plainText } from '@/shared/plain-text';

const SAYS_FINISHED =
  /答案(?:是|完全)?(?:对的|正确)|就是(?:正确|最后的?|最终)答案|(?:这道?题|全都?)你?[做答算]?对了|\b(?:that|it|this)(?:'s| is) the (?:right|correct|final) answer|your answer is (?:right|correct)|you(?:'ve| have)? solved it/;

const SAYS_RIGHT = anyPattern([
  SAYS_FINISHED,
  /^(?:你|这次|终于|完全|非常|回答|恭喜你?)*(?:[答做算说猜选填]得?)?(?:对[了啦的]?|正确|没错)[啦呀哦]?$|^是的$|^就是这样$/,
  /^(?:yes|yep|well done|correct|right|exactly|perfect|bingo|spot on|(?:exactly|absolutely|quite) (?:right|correct))$/,
  /\b(?:(?:that|this)(?:'s| is)|you(?:'re| are)|\d+ is) (?:exactly |absolutely |quite |totally )?(?:correct|spot on|right|it)$|\byou(?:'ve| have)? (?:got|nailed) it(?: right)?$/,
]);

const SAYS_WRONG = anyPattern([
  /(?<!对)不太?对(?![称齐应])|不太?正确|(?<![不没]有?)[答算做写选弄]错[了啦]|^错[了啦]$|还?差一点点?$|再试一?[试次]吧?$|重新算|再(?:算|检查)一?[遍次]吧?$|^再想一?想吧?$/,
  /\bnot quite\b|\bincorrect\b|(?:\bnot|n't) (?:quite |exactly )?(?:right|correct|it$|the (?:right|correct) answer)|(?:'s|\bis|'re|\bare) wrong\b|\btry (?:it |that )?again\b|\b(?:good|nice) try\b|^(?:no|nope|wrong|almost|nearly|close|so close|not yet|oops)$|another (?:go|try)$/,
]);

/** Looking back at an earlier try, or at a story's pupil, judges nothing now. */
const ABOUT_SOMETHING_ELSE =
  /刚才|之前|上次|如果|要是|虽然|[他她]|小[一-鿿].{0,4}错|\b(?:if|earlier|before|at first|last time|even when|he|she|his|her)\b/;

const statementsOf = (reply: string) =>
  plainText(reply)
    .toLowerCase()
    .split(/(?<=[。!?]|\.(?!\d))|[,;:—~]| - /)
    .filter((clause) => !clause.endsWith('?') && !ABOUT_SOMETHING_ELSE.test(clause))
    .map((clause) => clause.replace(/^[^a-z\d一-鿿]+|[^a-z\d一-鿿]{1,20}$/g, ''));

/** False when the reply calls a right answer wrong, or anything else right. A true step may be called right, but not final. */
export function agreesWithVerdict(reply: string, verdict: Verdict | 'partial'): boolean {
  const statements = statementsOf(reply);
  const says = (words: RegExp) => statements.some((statement) => words.test(statement));
  switch (verdict) {
    case 'right':
      return !says(SAYS_WRONG);
    case 'wrong':
      return !says(SAYS_RIGHT);
    case 'form':
      return !says(SAYS_FINISHED) && !says(/错[了啦]|不对$|\b(?:wrong|incorrect|not right)\b/);
    case 'partial':
      return (
        !says(SAYS_FINISHED) &&
        !statements.some(
          (statement) => SAYS_WRONG.test(statement) && !/差一|almost|nearly|close|yet|finished|done/.test(statement),
        )
      );
    case 'none':
      // A bare yes or no answers the child's question.
      return !statements.some(
        (statement) =>
          !/^(?:yes|no|right|well done|是的|对的?|没错)$|再|again|another/.test(statement) &&
          (SAYS_RIGHT.test(statement) || SAYS_WRONG.test(statement)),
      );
  }
}
