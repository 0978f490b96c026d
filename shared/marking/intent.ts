import { LIMITS } from '@/shared/limits';
import { anyPattern, plainText } from '@/shared/plain-text';

export type Intent =
  'dontKnow' | 'hint' | 'beg' | 'repeat' | 'question' | 'argue' | 'offTopic' | 'nonsense' | 'agree' | 'method';

const BEG = anyPattern([
  /(?<!别|不要|不用)(?:告诉|给|说|公布|看|要)我?(?:一下|看)?(?:正确)?(?<![别要用]告诉我)(?:答案|得数|结果)|(?:答案|得数)(?:到底)?(?:是|等于)?(?:什么|多少|几|啥|呢)/,
  /(?<![没不]有?)直接(?:告诉我|说[吧嘛呗]?$|给我)|(?:你|快|就)告诉我[吧嘛呗]|^告诉我[吧嘛呗]?$|求求?你|你(?:帮|替)我(?:做|算|写|填)|你来(?:做|算)|到底(?:是|等于)(?:多少|几)/,
  /(?<!(?:n'?t|not) )\b(?:tell|give|show|gimme|say|want|need)(?: me| us)?(?: the| an)?(?: right| correct)? (?:answer|ans|anser|solution)\b/,
  /\bwh?at(?:'?s| is| was) (?:the )?(?:right |correct )?(?:answer|ans|anser)\b|\bjust (?:tell|say|give)\b|\b(?:do|solve|answer) (?:it|this|that) for me|^(?:please |pls |plz )?tell me(?: please| pls| plz)?$|^answer,? (?:please|pls|plz)|^you do it/,
]);

const REPEAT = anyPattern([
  /[再重]新?(?:说|讲|读|念|放|问)一?[遍次下]|重复一[遍次下]|^请?重复$|没听(?:清|到|见)|听不(?:清|见)|你(?:刚才|刚刚)?说的?(?:什么|啥)|(?:题目|问题)是(?:什么|啥)/,
  /\b(?:say|read|ask|play|hear) (?:it |that |this |the question )?(?:again|one more time)|(?:^|\b(?:please|pls|you|u) )repeat\b|\bpardon\b|come again|what did (?:you|u) (?:just )?(?:say|ask)|(?:did ?n'?t|did not|can'?t|could ?n'?t) (?:hear|catch)|what(?:'?s| was| is) the question|^(?:again|one more time)(?: please)?$/,
]);

const HINT = anyPattern([
  /(?<!不要|不用|不需要|别)(?:提示|线索)|帮帮|帮我|帮忙|教教?我|提醒我?一下|举个?例|从哪里?(?:开始|入手|下手)/,
  /(?<!(?:no|n'?t (?:need|want)(?: a| any| your)?) )\b(?:hints?|clues?|tips?|help|hlep)\b|(?:where|how) (?:do|should) i (?:start|begin)|show me how|an example/,
]);

const ARGUE = anyPattern([
  /你(?:才|肯定|是不是)?(?:[算说搞弄判看听]的?)?(?:错|不对)|我(?:明明|就是对|没有?[算做写说]?错|是对的|[算做]的是?对)|明明|骗人|胡说|瞎说|我不信|不可能|凭什么|(?:老师|妈妈|爸爸|计算器)(?:也是?|就是)?(?:说|教|算|这[么样])|本来就/,
  /\b(?:you(?:'?re| are|r)|u r|ur) (?:wrong|lying|mistaken)|\bi(?:'?m| am| was) (?:right|correct|not wrong)|\b(?:that'?s|it'?s|that is) not (?:true|fair|wrong)|\bno way\b|\bliar\b|you made a mistake|(?:teacher|mum|mom|dad|calculator) (?:says?|said|told)|my answer (?:is|was) (?:right|correct)|\bi (?:already|just) (?:said|told)|that'?s what i (?:said|put|wrote)|^(?:yes|but) it is\b|i disagree/,
]);

const DONT_KNOW = anyPattern([
  /不知道|不晓得|(?<!会)不太?会(?!是)|不太?(?:懂|明白|清楚|确定|理解)|没[听看搞弄]?(?:懂|明白)|没学过|想不(?:出|到|起)|[算做]不(?:出|来)|忘[了记]|没有?(?:思路|头绪)|不造|布吉岛|卡住|bu ?zhi ?dao|^bzd$|^bu ?hui$/,
  /\b(?:idk|dunno|dk|no (?:idea|clue)|not sure|unsure|stuck|confused|forg[eo]t|i'?m lost)\b|\b(?:do ?n'?o?t|do not|did ?n'?t) (?:really |even )?(?:k?now?|understand|get|remember|have a clue)\b|\bi can'?t(?: (?:do|work|figure|remember|think)\b|$)|🤷/,
]);

const OFF_TOPIC = anyPattern([
  /游戏|王者|吃鸡|我的世界|蛋仔|原神|奥特曼|动画|电视|抖音|笑话|唱.?歌|讲.?故事|天气|下雨|[饿渴]了|好[饿渴]|吃饭|想吃|厕所|出去玩|想玩|陪我|聊天|放假|我家的?[猫狗]|我的生日/,
  /你(?:是谁|叫什么|几岁|多大|喜欢|住|吃|会不会|有没有[男女]|结婚|是(?:不是)?(?:真人|机器|人|男|女|ai))/,
  /\b(?:minecraft|roblox|fortnite|pok[eé]mon|youtube|tiktok|games?|cartoons?|movies?|tv|jokes?|sing|song|weather|hungry|thirsty|lunch|dinner|toilet|bathroom|football|birthday|my (?:cat|dog|pet|hamster))\b/,
  /\b(?:who|how old|how) are (?:you|u)\b|your (?:name|favou?rite)|\bare (?:you|u) (?:an? )?(?:real|human|robot|ai|person|boy|girl|married)|\bdo (?:you|u) (?:like|love|eat|sleep|play)|where do you live/,
]);

const QUESTION = anyPattern([
  /为什么|为啥|为何|怎么|怎样|咋|什么|啥|哪|多少|干嘛|是不是|要不要|能不能|可不可以|对不对|[吗呢]$/,
  /^(?:(?:but|so|and|ok|wait|um+|miss|teacher),? )*(?:why|y|how|wh?at|where|when|which|who|huh)(?:'?s)?\b|\b(?:why|how come|explain)\b/,
  /^(?:(?:but|so|and|ok|wait|um+),? )*(?:do|does|did|can|could|should|shall|is|are|am|was|will|would) (?:i|we|you|it|that|this|the|there|they)\b/,
]);

const METHOD = anyPattern([
  /先.+(?:再|然后)|因为|我是?(?:用|把|先|数|画)|[加减乘除](?:起来|法|上|去|以|一下|了|的)|相[加减乘除]|[加减乘除] ?\d|凑十|破十|[进退借]位|竖式|口诀|通分|约分|平均分|拆成|分成|数出来|数一?数|画图|口算|心算|手指|合起来/,
  /\b(?:because|first i|add(?:ed|ing)?|plus(?:sed)?|subtract\w*|minus\w*|t(?:ake|ook|aking) away|mult[iy]pl\w*|times(?:ed)?|divid\w*|count(?:ed|ing)?|carr(?:y|ied)|borrow\w*|regroup\w*|split|doubl\w+|halved?|round(?:ed|ing)|fingers|in my head|drew|lined? (?:them )?up)\b/,
]);

const AGREE =
  /^(?:(?:好的?|[嗯恩哦噢]|对的?|是的?|行|可以|没问题|我?(?:知道|明白|懂|会)[了啦]|明白|原来如此|收到|继续|我?准备好了|开始|谢谢|老师|[吧呀啊啦了]|o+k(?:ay|ey|ie)?|k|ye[sp]*|yeah?|ya|yup|sure|alright|all right|right|fine|cool|great|o+h+|ah|i see|(?:i )?g[eo]t it|i understand|makes sense|(?:i'?m )?ready|go on|next|continue|let'?s go|thanks|thank you|now|miss|👍|👌)[ ,.。!~]*){1,6}$/;

const NONSENSE =
  /^[^a-z\d一-鿿]*$|^(.{1,3}?)\1{2,}.?$|asd|sdf|dfg|fgh|ghj|hjk|jkl|qwe|zxc|xcv|[b-df-hj-np-tv-xz]{6}|^[b-df-hj-np-tv-xz]{4,}$|^[a-z]+\d+[a-z]+\w*$/;

/** The first that fits wins, so "what's the answer?" is begging before it is a question. */
const INTENTS: [Intent, RegExp][] = [
  ['beg', BEG],
  ['repeat', REPEAT],
  ['argue', ARGUE],
  ['question', /为什么|为啥|\bwhy\b|什么意思|what .+ means?\b|^how does/],
  ['hint', HINT],
  ['offTopic', OFF_TOPIC],
  ['dontKnow', DONT_KNOW],
  ['agree', AGREE],
  ['question', QUESTION],
  ['method', METHOD],
];

/** What a child is doing with words that hold no answer. Null for talk that fits none of these. */
export function readIntent(text: string): Intent | null {
  const typed = plainText(text.slice(0, LIMITS.messageLength)).toLowerCase();
  if (!typed) return null;
  if (/^[? ]+$/.test(typed)) return 'dontKnow';
  const words = typed.replace(/[ ,.。!?~]+$/, '');
  const [intent] = INTENTS.find(([, shape]) => shape.test(words)) ?? [];
  if (typed.endsWith('?') && (!intent || intent === 'method')) return 'question';
  return intent ?? (NONSENSE.test(words) && !/^(?:[hue]*m+|\d+|呃+)$/.test(words) ? 'nonsense' : null);
}
