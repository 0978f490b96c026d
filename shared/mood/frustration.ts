import { anyPattern, pattern } from '@/shared/plain-text';

const TOO_HARD = [
  /(?:太|好|真的?|很|超级?|特别|非常|十分|这么|那么|有点|巨|贼|挺|越来越)(?:难(?!道|怪|得)|复杂|绕|麻烦|乱)|难(?:死|爆|哭|到爆|得要|住我)|^难+[啊呀]*[!。.]*$/,
  /(?<!(?:work|tri|try|think|thought)\w* (?:\w+ )?)\b(?:too|to|2|so|really|very|super|way|kinda|its|thats|is|are) (?:hard|difficult|tough|tricky|confusing|complicated)\b(?! enough)|^hard\W*$|(?:its|is) (?:all |just )?too much|(?:this is|so|just) impossible/,
];

/** A plain "I don't know" or 不会 is an honest answer with its own reply. It is frustration only when stressed or repeated. */
const STRESS =
  /还是|就是|根本|完全|真的|压根|一.[也都]|怎么.?[也都]|什么[也都]|啥[也都]|永远|一直|总是?|老是?|实在|死活|肯定|反正|半天|[遍次]了?[也都还]|辈子|每次|全都?/;
const FAILING = /不会|不懂|不明白|没[听看搞弄]?(?:懂|明白)|[做算答]?不对|[做算想]不(?:出|来)|记不住|(?<![没不])错/;

const GETTING_NOWHERE = [
  pattern()`(?<![他她]|小.)${STRESS}[也都就还是我做算答听看搞弄想]{0,3}${FAILING}|${FAILING}.{0,2}(?:啊{2}|!{2})|又[做算答是]?(?:错|不对|没对|不会)|错了?(?:好多|这么多|好几)|学不[会好懂]|做不到|[做学算写]不下去|越.越(?:乱|糊涂|错|不)|(?:不会){2}|白[学做算]了`,
  /\bi (?:just |still |really |literally )?cant (?:do|get|figure|work|understand|take|think|even|any ?more)\b|(?:still|just|really) (?:dont|cant) (?:get|understand)|dont (?:get|understand) (?:any|a (?:single )?(?:thing|word)|\w+ at all)|(?:makes? (?:no|zero)|(?:doesnt|nothing|none of \w+) makes?(?: any)?) sense|(?:so|really|very|totally|completely|still) (?:confused|lost|stuck)/,
  /never (?:going to |ever )?(?:get|understand|learn|finish|be (?:good|able))|(?:keep|always|still|everything|every time)\b[^,.!?]{0,18}(?:wrong|mess\w* up|fail\w*|mistakes)|(?:wrong|messed up|failed) again|not again|all wrong|nothing (?:i \w+ )?(?:works|is (?:working|right))|whats the point|\bno use\b/,
];

const SELF_BLAME = [
  /我(?:是不是|怎么|就是|真的?|是个?|好|太|很|这么|那么|最|特别|数学|脑子|天生)*(?:笨|蠢|傻|差(?=[了劲啊,。!]|$)|没用(?=[了啊的,。!]|$)|菜|废物?|不行|失败)|笨死|不是.{0,4}的料|(?:就|只有)我.{0,2}不|没信心|比不上|不如别人/,
  /\b(?:stupid|dumb\w*|idiot|useless|hopeless|a failure|a loser)\b|(?:bad|terrible|rubbish|no good|not good|awful|horrible|trash) at\b|im not (?:smart|clever|good enough)|every(?:one|body) else\b.{0,24}\b(?:me|can|gets?)\b|wrong with me/,
];

const GIVING_UP = [
  /(?:不想|不要|再也不|懒得)再?(?:学|做|算|写|上|答|练|听|想|看|试|玩了|继续)|不(?:学|做|算|写|干|玩)了|放弃|(?:^|[,。 ])算了(?:吧|$|[,。 ])|(?:别|不要)再?(?:问|说|逼|催|烦)我?了|别[逼催烦]我|[饶放]过?了?我吧|随便吧|摆烂/,
  /\bgiv(?:e|ing) up|\bi quit\b|im done with (?:this|maths?)\W*$|im so done|forget it\b|dont (?:want to|like)(?: do | try| learn| play| this| maths?|\W*$)|(?:make it|want to|just|please) stop|\bstop (?:it|asking)|leave me alone|go away|shut up|had enough|\bwhy (?:do i )?(?:even )?bother/,
];

const UPSET = [
  /(?<!麻)烦(?!请)|讨厌|恨|气死|生气|好气|气人|火大|崩溃|抓狂|要疯|疯了|受不了|受够|郁闷|头(?:都|好|要)*(?:大了|疼|痛|晕|炸)|晕了|[懵蒙]了|脑[子袋].{0,3}(?:乱|炸|不够用|转不|空白|浆糊)|心态[崩炸]|破防|无语|心累|(?:好|太|很)累|累死|压力.?大|急死|救命|折磨|痛苦|绝望|委屈|灰心|沮丧|我?真?服了/,
  /想哭|[要快]哭|哭了|呜呜|难过|难受|伤心|不开心|不高兴|不喜欢数学|[破烂鬼臭](?:题|数学|软件)|什么[破鬼]|垃圾(?:题|软件|$)|闭嘴|滚开?$|走开|啊{4,}|^唉+[.。!]*$|完蛋了|有完没完/,
  /\b(?:hate|h8|sucks?|annoy\w+|frustrat\w+|angry|mad|furious|upset|stress\w*|fed up|sick of|tired of|worst|hurry|wtf|damn|cry(?:ing)?|scream\w*|torture|nightmare|unfair)\b|not fair|driving me (?:crazy|nuts)|(?:so|im|too|feel) (?:tired|sad|exhausted)\b|(?:head|brain) (?:hurts|is (?:hurting|melting|fried|broken|going to explode))|headache|what are you talking about/,
  /\b(?:ugh?|a+r+gh?|gr)\b|^!{6}|>:\(|:\((?!\d)|\bt[_^]t\b|\bqaq\b|😭|😢|😡|😠|😤|😫|😩|😖|😣|😞|😔|🤬|🤯|💔|😿|👎|☹|🙁|😵|🤦/,
];

export const FRUSTRATION = anyPattern([...TOO_HARD, ...GETTING_NOWHERE, ...SELF_BLAME, ...GIVING_UP, ...UPSET], 'g');
