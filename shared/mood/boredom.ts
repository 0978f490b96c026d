import { anyPattern } from '@/shared/plain-text';

export const BOREDOM = anyPattern(
  [
    /无聊|没(?:有|啥|什么)?(?:意思|劲|趣|挑战|难度)|无趣|枯燥|不好玩|腻了|好腻|一点(?:意思|挑战性?|难度)[都也]没/,
    /(?:太|好|超级?|这么|那么|真|也忒)(?:简单|容易(?!才|错)|幼稚)|简单(?:死|爆|得很|过头)|小儿科|小菜一碟|小意思|幼儿园.{0,6}(?:会|题|水平)|闭着眼|送分题/,
    /早就?(?:会|学过|知道|懂)|(?:都|已经)(?:学过|做过)|都会了|(?:怎么|咋)?[又老总]是(?:这|一样|同样)|(?:怎么|咋)还是(?:这|一样)|一直重复/,
    /(?:难一?点|更难|难一些|有挑战性?)的|(?:来|出|换|能不能|可以|有没有|要).{0,4}(?:难一?[点些]|更难|难题|难的)/,
    /(?:什么时候|啥时候?|多久|几点)才?能?(?:下课|结束|[做上学]?完)|还[有要]多久|还有(?:几|多少)道?题|还没完|[快要]睡着|好困|犯困|困死|想睡觉|哈欠|啰嗦|太慢了/,
    /\bbor(?:ed|ing|d|eing)\b|\bim (?:so )?board\b|\b(?:dull|lame|yawn\w*|meh|snooze|sleepy|tedious)\b|^z+$|falling asleep|\b(?:no|not|isnt) (?:much |any |very )?fun\b/,
    /\b(?:too|to|2|so|super|way|really) (?:easy|ez|simple)\b|easy peasy|piece of cake|for babies|bab(?:y stuff|yish)|kindergarten|in my sleep|eyes (?:closed|shut)/,
    /already (?:know|knew|learn\w+|d(?:id|one) (?:this|these))|(?:know|did|done|learn\w+) (?:all )?(?:this|these|that)(?: stuff)? (?:already|last year|before)|same (?:thing|old|stuff|questions?) (?:again|over|every)|(?:this|these) again\W*$(?<=^\w+ again\W*)/,
    /(?:something|anything|a|any|me|want|it|some) (?:harder|(?:more |real )?challeng\w+|more difficult)|harder (?:ones?|questions?|problems?|please|pls)|challenge me|(?:not|isnt) (?:hard|challenging) enough/,
    /(?:are we|is (?:it|this)) (?:almost |nearly )?(?:done|over|finished)(?: yet|\W*$)|how much longer\W*$|how many more (?:questions|of these)|when (?:does|will|is|can) (?:this|it|we|the lesson) (?:end|finish|be over|be done|over)/,
    /🥱|😴|💤/,
  ],
  'g',
);
