// What short messages mean in a lesson, beyond the intents that the marker knows.
export const ASKS_HOW_TO_GO_ON =
  /怎么(做|算|想|办|开始|写)[呀啊呢]?[\s?!.。？！]*$|从哪|^(这|这题|题目)?是?(什么|啥)意思|^(然后|接下来|下一步)呢|^[啊嗯哈蛤]\?+$|(讲一?[讲下]|解释一?下?)[吧吗嘛]?\??$|\bexplain( it| this| that)?( again| please)?\??$|^(how|what|huh)[\s?!.。？！]*$|how (do|can|should) (i|we|you) (do|start|begin|solve|work)|what (do (i do|you mean)|does (it|that|this) mean|now|next)|^(and )?then what/i;
export const ASKS_WHAT_WAS_WRONG = /不对|错|对[吗么]|不是吗|\b(wrong|right|correct|mistake)\b/i;
export const ASKS_TO_SKIP =
  /换一?[道个]?题|换一[道个]|跳过|下一题|\bskip\b|^pass[\s?!.。？！]*$|\b(another|different|next) (one|question|problem)\b/i;
export const SAYS_NO = /^(no+|nope|不|不是|不对|才不)[\s?!.。？！]*$/i;
export const REFUSES =
  /^(不要|不想|不做|不干|就不|我不|哼+|切|呸|懒得[做算想说]|不理你了?|不告诉你|随便|随你|无所谓|都行|whatever|meh|nah|so what|who cares|i won'?t)[啦呀啊]?[\s?!.。]*$/i;
export const YES_OR_NO = /^(y[eu][sp]|yeah|no+|nope|nah|不?(是|对|要|能|够|会|算|一样)[的了]?|没?有|不)[\s!.。]*$/i;
export const AWAITS_VERDICT =
  /^((这样|那)?(对[吗么不]对?|是这样吗)|我?[做算写想]?[好完][了啦]|(is (that|it|this)|am i) (right|correct|ok)|(i'?m )?(done|finished))[\s?!.。]*$/i;
export const TELLS_RESULT = /我(算|得|写|做|填).{0,3}\d|\bi (got|get|had|put|made it) \d/i;
export const ADMITS_GUESS =
  /(?<!(?:不是|没有?)[我瞎乱靠]{0,2})(?:[猜蒙]的|(?:[瞎乱]|随[便手])[按点选写填说猜蒙打输](?:的|了|$))|(?<!(?:n'?t|not|never) (?:just )?)\b(?:guessed|a guess)\b/i;
