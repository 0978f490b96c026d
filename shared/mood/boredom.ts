import { anyPattern } from '@/shared/plain-text';

const DULL = [
  /无聊|没(?:有|啥|什么)?(?:意思|劲|兴?趣|挑战|难度|新意)|无趣|枯燥|乏味|不好玩|腻了|好腻|一点(?:意思|挑战性?|难度)[都也]没|[快要]睡着|[好犯我太]困(?!难)|困[死了]|发呆|走神|不想听|提不起|催眠|单调|无精打采|快进|快一?点[吧儿啊呀行好]|[能以]讲?快一?点|磨蹭|[换来].{0,3}(?:好玩|有趣|有意思|新)的|有没有.{0,2}(?:好玩|有趣|有意思|别的题)|想睡觉|瞌睡|哈欠|[啰罗]嗦|太慢了|浪费时间|[干玩学做换讲]点?别的/,
  /\bbor(?:ed|ing|d|eing|edom)\b|\bim (?:so )?board\b|\b(?:dull|lame|yawn\w*|meh|snooze\w*|sleepy|tedious|repetitive)\b|^z+\W*$|fall(?:ing)? asleep|me to sleep|\b(?:no|not|isnt) (?:much |any |very )?(?:fun|interesting)\b|waste of (?:my )?time|(?:do|play) something (?:else|fun|different|new)|(?:too|so) slow|go faster|tak(?:ing|es) (?:forever|ages|(?:so|too) long)|drag(?:s|ging) on|id rather|paint dry|zoning out|not interested|who cares|more (?:fun|interesting|exciting)\W*$|anything (?:fun|else to)|blah|speed (?:it |this )?up/,
  /🥱|😴|💤|🙄/,
];

const TOO_EASY = [
  /(?:太|好|超级?|这么|那么|真|忒)(?:简单|容易(?!才|错)|幼稚|基础|轻松|easy|low)|(?:简单|容易)(?:死|爆|得[很不要]|到|过头|透)|^就这[?啊]*$|毫无(?:难度|压力|挑战)|秒杀|一眼就|小看我|瞧不起|当我.{0,3}(?:岁|小孩)|哄小孩|小儿科|小菜一碟|小意思|(?:幼儿园|一年级|三岁|弟弟|妹妹).{0,6}(?:都会|就会|就学|的题|水平)|闭着眼|送分题|不用(?:想|动脑|算)[都就也]|^都会了/,
  /早就?(?:会|[学讲教做]过|知道|懂)|(?:都|已经)[学做讲教]过|我都会|[学做讲][过了].{0,2}[百万多几n][遍次]|[我都]都?[会懂]了?.?(?:跳过|别讲|不用讲)|跳过.{0,4}我?都?会|(?:难一?[点些]|更难|有挑战性?|有难度)的|(?:来|出|换|能不能|可以|有没有|要).{0,4}(?:难一?[点些]|更难|难题|难的)|[加提升].?难度|不够难/,
  /\b(?:too|to|2|so|super|way|really) (?:easy|ez|simple|basic)\b|easy peasy|piece of cake|(?:not )?another easy|easiest|is that (?:all|the best) you|no.?brainer|childs play|dont even (?:have|need) to think|year.?old could|little (?:brother|sister) c|im not (?:a baby|five)|for (?:babies|little kids)|bab(?:y (?:stuff|maths?|questions?|could)|yish)|kindergarten|in my sleep|eyes (?:closed|shut)/,
  /already (?:know|knew|learn\w+|d(?:id|one) (?:all )?(?:this|these))|(?:know|did|done|learn\w+) (?:all )?(?:of )?(?:this|these|that)(?: stuff)? (?:already|last year|ages ago|years ago|in (?:grade|year|first|second)|a \w+ times)|skip .{0,24}\b(?:know|easy)|know (?:all (?:of )?(?:this|these)|(?:it|this) all)/,
  /(?:something|anything|a|any|me|want|it|some) (?:harder|(?:more |real |proper )challeng\w+|more difficult)|(?:want|need|me) a challenge|harder (?:ones?|questions?|problems?|stuff|please|pls)|challenge me|(?:not|isnt) (?:hard|challenging) enough|(?:not|isnt) (?:a |even )?challeng/,
];

const DRAGGING_ON = [
  /[又老总都天](?:是|做|出)+(?:这[种些类]|[加减乘除]法[啊呀]?$|一样的|同样|差不多的)|(?:怎么|咋|为什么)[又老总全]是?(?:[加减乘除]法|口算|计算|这)|换汤不换药|(?:怎么|咋)(?:还是|都是?)(?:这|一样)|一直重复|翻来覆去|(?:什么时候|啥时候?|多久|几点)才?能?(?:下课|结束|[做上学]?完|去?玩)|还[有要得][做学上]?多(?:久|长时间)|没完没了|想下课|[能以]下课了?吗|还[有要]做?(?:几|多少)道?题|还[没不](?:完|结束|下课)|[快早]点(?:下课|结束)/,
  /is th(?:is|at) all we|same (?:old|(?:thing|stuff|questions?|sums?) (?:again|over|every|all))|over and over|^(?:this|these) again|(?:not )?another one of these|all the same (?:questions|sums)|(?:questions|problems) are (?:all )?the same|(?:are we|is (?:it|this)) (?:almost |nearly )?(?:done|over|finished)(?: yet|\W*$)|how much longer(?:\W*$| do| is this)|how long (?:till?|until|is this|left)|how many more (?:questions|of these|do i have)|when (?:does|will|is|can|do|are) (?:this|it|we|i|the)(?: lesson)? (?:end|finish|stop|go|be over|be done|over|done)/,
];

export const BOREDOM = anyPattern([...DULL, ...TOO_EASY, ...DRAGGING_ON], 'g');
