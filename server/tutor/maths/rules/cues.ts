// What short messages mean in a lesson, beyond the intents that the marker knows.
export const ASKS_HOW_TO_GO_ON =
  /怎么(做|算|想|办|开始|写)[呀啊呢]?[\s?!.。？！]*$|从哪|^(这|这题|题目)?是?(什么|啥)意思|^(然后|接下来|下一步)呢|^[啊嗯哈蛤]\?+$|(讲一?[讲下]|解释一?下?)[吧吗嘛]?\??$|\bexplain( it| this| that)?( again| please)?\??$|^(how|what|huh)[\s?!.。？！]*$|how (do|can|should) (i|we|you) (do|start|begin|solve|work)|what (do (i do|you mean)|does (it|that|this) mean|now|next)|^(and )?then what/i;
export const ASKS_WHAT_WAS_WRONG = /不对|错|对[吗么]|不是吗|\b(wrong|right|correct|mistake)\b/i;
export const ASKS_TO_SKIP =
  /换一?[道个]?题|换一[道个]|跳过|下一题|\bskip\b|^pass[\s?!.。？！]*$|\b(another|different|next) (one|question|problem)\b/i;
export const SAYS_NO = /^(no+|nope|不|不是|不对|才不)[\s?!.。？！]*$/i;
export const REFUSES =
  /^(不要|不想说?|不嘛|哎+|不做|不干|就不|我不|哼+|切|呸|懒得[做算想说]|不理你了?|不告诉你|随便|随你|无所谓|都行|whatever|meh|nah|so what|who cares|i won'?t)[啦呀啊]?[\s?!.。]*$/i;
export const YES_OR_NO = /^(y[eu][sp]|yeah|no+|nope|nah|不?(是|对|要|能|够|会|算|一样)[的了]?|没?有|不)[\s!.。]*$/i;
export const AWAITS_VERDICT =
  /^((这样|那)?(对[吗么不]对?|是这样吗)|我?[做算写想]?[好完][了啦]|(is (that|it|this)|am i) (right|correct|ok)|(i'?m )?(done|finished))[\s?!.。]*$/i;
export const TELLS_RESULT = /我(算|得|写|做|填).{0,3}\d|\bi (got|get|had|put|made it) \d/i;
export const ADMITS_GUESS =
  /(?<!(?:不是|没有?)[我瞎乱靠]{0,2})(?:[猜蒙]的|(?:[瞎乱]|随[便手])[按点选写填说猜蒙打输](?:的|了|$))|(?<!(?:n'?t|not|never) (?:just )?)\b(?:guessed|a guess)\b/i;
export const ASKS_PROGRESS =
  /(?:还[有剩要得]|一共有?|总共有?|要)[做写]?(?:几|多少)(?:道|个?题)|还[有剩](?:几个|多少)[啊呀呢?]*$|还[有要得][做学上写]?(?:多久|多长时间|几分钟)|(?:什么时候|啥时候?|多久|几点)才?(?:能|可以)?(?:下课|结束|[做上学写]?完)|还[没不][做上]?(?:完|结束|下课)[啊呀吗?]|[么咋]还[没不有](?:完|结束|下课|[啊呀题]|$)|有完没完|没完没了|快(?:[做上]?完|结束|下课)了[吗没吧]|最后一[道题个]+了?[吗吧?]|是不是最后一[道题]|\bhow many (?:more (?:questions|problems|of these|do i have)|(?:questions|problems) (?:are )?left)|^how many (?:more|(?:are )?left)\W*$|\bhow (?:much longer\W*$|long (?:left|is this lesson))|\bare we (?:almost |nearly )?(?:done|finished)|\bwhen (?:does|will) (?:this|it|the lesson) (?:end|finish|be over)|\bis this the last (?:one|question|problem)/i;
export const CLAIMS_TOO_EASY =
  /简单|容易|难|挑战|[都就]会|[学做讲教]过|小儿科|小菜|小意思|幼稚|就这|\b(?:eas(?:y|iest)|ez|simple|basic|hard(?:er)?|challeng\w+|already|bab(?:y|ies))\b/i;
export const CANNOT_READ = /不认识.{0,3}字|字.?不认识|\bcan'?t read\b/i;
export const NOT_TAUGHT_YET = /还?没有?(教|讲)[过到呢]?[啊呀!。]*$|还没学/;
export const GIVES_ROUGH_ANSWER =
  /^(好像|大概|可能|应该|反正)?是?([\d一二两三四五六七八九十百千]+多|很[多少大小]|比\d+[大小多少])[吧。]*$/;
export const NAMES_FIRST_STEP = /^(我|应该|要)?先[算看数求找]/;
