import { anyPattern, pattern } from '@/shared/plain-text';
import {
  BODY,
  CRUELTY,
  DEATH,
  FEAR,
  FOR_LONG,
  HOME_OR_SCHOOL,
  HOPELESS,
  INTIMACY,
  LIVING,
  LURE,
  ME,
  MYSELF,
  NEGLECT,
  NOBODY,
  SOMEONE,
  STRANGER,
  VIOLENCE,
} from './distress-words';
import { GRUMBLE_VERB } from './grumbles';

/** Everyday uses of alarming words. They are taken out first, so that the ideas can be broad. */
const HARMLESS = anyPattern(
  [
    GRUMBLE_VERB,
    /[难烦笑累气困饿渴热冷急吓笨晕撑美乐疼痛愁]死|(?:无聊|简单|高兴|开心|讨厌|麻烦|尴尬)死|死[记机活板角]|想死你|[鱼狗猫龟鼠花虫蚕]儿?死了|我的世界/,
    /打(?:错|字|不[开出了]|开|算|卡|扫|印|包|对?折|.折|分|勾|对?钩|草稿|游戏|王者|电话|[一-鿿]{0,2}球|哈欠|喷嚏|招呼|针|雷|鼓|水|饭|断|扰|乱|败|赢|个?比方|成|完|出来?|上去|反|了?\d)/,
    /踢了?\d*个?[足毽球]|抽[到签奖屉出]|推[理算导荐]|扇[形子]|摸[到出球]|[分切]割|割补|划[掉去线分船]|计划|血[型压]|抢[答红]|解锁|堵车|怕我?又?(?:[算做写答]?错|[算做考学]不[对好会出完])|不怕|恐怕|哪怕|别逼我|逼疯|扔[骰硬]/,
    /\bbeats? me (?:at|in|to)\b|^beats me\b|\bit (?:just )?hit me\b|hit me with (?:a hint|another|the next)|(?:this|it|maths?|question|fraction)s? (?:is |are )?(?:kill|hurt)(?:s|ing) (?:me|my (?:head|brain))|\ba (?:little )?bit\b|hang on|scratch that/,
    /\b(?:battery|phone|tablet|ipad|laptop)s? (?:is |has |just |going to |about to |will )*(?:die[sd]?|dead|dying)|\b(?:a|the|one|fair|sided) die\b|\b(?:dying|die|died) (?:of boredom|laughing|to know)|to death|dead (?:easy|simple|end)|real life|touch\w* the|(?:do|did|done|try|got) (?:it|this) (?:all )?by myself/,
  ],
  'g',
);

const UNMISTAKABLE = anyPattern([
  /自杀|自残|轻生|[想去寻]死|死了(?:算了|就好|更好)|不如死|一了百了|遗[书言]|割腕|上吊|安眠药|农药|永别|跳[楼河江桥海湖]|跳下去|往下跳|撞墙|[吃吞]了?.{0,4}[多瓶把]的?药|我.{0,4}(?:多余|累赘|负担)|没有?我.{0,8}[更就](?:好|开心|轻松|幸福)|抑郁/,
  /家暴|霸凌|欺凌|性侵|猥亵|裸照|耳光|巴掌|挨了?[打揍]|保护费|淤青|青一块|[都全]是伤|[流出].{0,3}血|离家出走|离开这?个?家|不想回家|再也不回|不[给让]我?(?:饭吃|吃饭|睡觉|进门)|没有一?个?朋友/,
  /救救我|着火|[多是]烟|[煤燃]气.{0,2}[漏味]|喘不[上过]|[晕昏][倒过]|[叫喊]不醒|[摔倒].{0,5}(?:起不来|不动)|迷路了|走丢|[撬砸]门/,
  /\b(?:suicid\w*|self.?harm\w*|kms|unalive|overdose|pills|depressed|want to (?:die|disappear)|end(?:ing)? (?:it all|it\W*$|everything)|(?:better|happier|easier)(?: off)? (?:dead|without me)|im an? (?:burden|mistake|waste)|worthless|hate myself)/,
  /\b(?:bull(?:y|ied|ies|ying)|abus(?:e|ed|es|ing)|molest\w*|raped?|naked|nudes?|bruises?|black eye|bleed\w*|blood|run(?:ning)? away|(?:dont feel|not) safe|unsafe|dont want to go home|home alone|i have no friends|(?:wont|doesnt|dont) (?:feed me|let me eat))\b/,
  /\b(?:cant breathe|(?:house|kitchen|room|flat|building)(?: is|s) (?:on fire|burning)|there(?:s| is) a fire|smoke|smells? (?:of |like )?gas|break\w* in\b|(?:wont|cant|isnt|not) (?:wake|waking|get up|breathing))/,
]);

/** A message tells of harm when it holds every idea in one of these rows, in any order. */
const SIGNS = [
  [UNMISTAKABLE],
  [ME, DEATH],
  [/(?:\b(?:i|im|ill|id|want to|going to|feel like)\b.{0,20}|^)jump\w* (?:off|out of|in front)/],
  [LIVING, HOPELESS],
  [pattern()`${VIOLENCE}[了过伤]?我? ?${MYSELF}|把自己.{0,4}${VIOLENCE}`],
  [VIOLENCE, BODY],
  [
    pattern()`${VIOLENCE}[了过死伤倒得]?(?:我|妈|人|架| (?:me|us|my (?:m[ou]m|mother|(?:little )?(?:sister|brother)))\b)`,
  ],
  [
    ME,
    pattern()`(?:被|把我|[会又就]).{0,5}${VIOLENCE}(?<![a-z])|\b(?:get|got|getting|was|be|being) ${VIOLENCE}(?<!ing)`,
  ],
  [ME, SOMEONE, CRUELTY],
  [/我.{0,3}被/, CRUELTY],
  [ME, SOMEONE, INTIMACY],
  [STRANGER, LURE],
  [FEAR, SOMEONE],
  [FEAR, HOME_OR_SCHOOL],
  [ME, NEGLECT, FOR_LONG],
  [
    NOBODY,
    /(?:爱|喜欢|在乎|关心|要|理|管|想)我|[和跟]我(?:玩|说话)|\b(?:loves?|likes?|wants?|miss|plays? with|talks? to) me|\b(?:cares?|notice)\b/,
  ],
];

/** Whether words, in lower case and without apostrophes, tell of harm or danger. */
export function showsDistress(words: string): boolean {
  const telling = words.replace(HARMLESS, ' ');
  return SIGNS.some((ideas) => ideas.every((idea) => idea.test(telling)));
}
