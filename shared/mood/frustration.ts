import { anyPattern, pattern } from '@/shared/plain-text';

const TOO_HARD = [
  /(?:太|好|真的?|很|超级?|特别|非常|十分|这么|那么|有点|巨|贼|挺|越来越)(?:难(?!道|怪|得)|南(?=[了啦啊])|复杂|绕|麻烦|乱|费[劲力脑]|吃力|烧脑|坑|变态|离谱)|难(?:死|爆|哭|到|得[要不离]|住我)|人[做学算]的[吗题]|天书|为难我|[难考]倒我了|题太多|做不完|^难+[啊呀]*[!。.]*$/,
  /(?<!(?:work|tri|try|think|thought)\w* (?:\w+ )?)\b(?:too|to|2|so|really|very|super|way|kinda|its|thats|is|are) (?:hard|difficult|tough|tricky|confusing|complicated|overwhelming|challenging|stressful)\b(?! enough)|^hard\W*$|(?:its|is) (?:all |just )?too much|(?:this is|these are|so|just|\w+s are|literally) impossible|hardest (?:thing|\w+ ever)|(?:getting|keeps getting) harder|too many (?:numbers|steps)/,
];

/** A plain "I don't know" or 不会 is an honest answer with its own reply. It is frustration only when stressed or repeated. */
const STRESS =
  /还是|就是|根本|完全|真的|压根|一.[也都]|怎么.?[也都]|什么[也都]|啥[也都]|永远|一直|总是?|老是?|实在|死活|肯定|果然|注定|反正|半天|[遍次]了?[也都还]|辈子|每次|全都?|.来.去都?|[都也](?=[做算答听看搞弄想]?不)/;
const FAILING =
  /不会|不知道|不行|不懂|[做学考]不好|听不进|搞不[清定]|跟不上|不明白|没[听看搞弄]?(?:懂|明白)|[做算答]?不对|[做算想]不(?:出|来)|记不住|(?<![没不])错/;

const GETTING_NOWHERE = [
  pattern()`(?<![他她]|小.)${STRESS}[也都就还是又要会我做算答听看搞弄想]{0,3}${FAILING}|${FAILING}.{0,2}(?:啊{2}|!{2})|又[做算答是]?(?:错|不对|没对|不会)|错了?(?:好多|这么多|好几)|都错了?.[次遍道]了|想破|[想算做试]了(?:半天|好久|好多|好几|.[遍次]).?[也都还]是?[不没]|学不[会好懂]|做不到|[做学算写]不下去|越.越(?:乱|糊涂|错|不)|(?:不会){2}|白[学做算]了`,
  /\bi (?:just |still |really |literally )?cant (?:do|get|figure|work|understand|take|think|even|any ?more)\b|(?:still|just|really) (?:dont|cant) (?:get|understand)|dont (?:get|understand) (?:any|a (?:single )?(?:thing|word)|\w+ at all)|(?:makes? (?:no|zero)|(?:doesnt|nothing|none of \w+) makes?(?: any)?) sense|(?:so|really|very|totally|completely|still) (?:confused|lost|stuck)/,
  /never (?:going to |ever )?(?:get|understand|learn|finish|pass|work|figure|remember|be (?:good|able))|(?:keep|always|still|everything|every time|no matter|whatever)\b[^,.!?]{0,18}(?:wrong|mess\w* up|fail\w*|mistakes)|(?:wrong|messed up|failed) again|not again|\b(?:seriously|again|come on|what)(?:\?!|!\?)|all wrong|nothing (?:i \w+ )?(?:works|is (?:working|right))|whats the point|\bno (?:use|point)\b|pointless|\btried (?:like |it |that )?(?:\w+|so many|a \w+) times|tried (?:everything|so hard)|(?:stuck|been) (?:on|doing|trying) .{0,12}(?:for ages|forever|so long)|why (?:cant|dont|wont|isnt|doesnt) (?:i (?:get|do|understand)|(?:it|this) work)|not helping|doesnt help|lost me|cant (?:do|take|stand) (?:it|this)|i (?:just|really) cant\W*$/,
];

const SELF_BLAME = [
  /我(?:是不是|怎么|就是|真的?|是|一?个|大|好|太|很|这么|那么|最|特别|数学|脑子|天生)*(?:笨|蠢|傻|差(?=[了劲啊,。!]|$)|没用(?=[了啊的,。!]|$)|菜|废物?|不行|失败)|笨死|不是.{0,4}的料|(?:就|只有)我.{0,2}不|没信心|没救|没希望|没天[赋分]|脑子不好|猪脑|学渣|丢[人脸]|倒数第一|考砸|不及格|不适合学|比不上|不如别人/,
  /\b(?:stupid|dumb\w*|idiot|useless|hopeless|a failure|a loser)\b|(?:bad|terrible|rubbish|no good|not good|awful|horrible|trash) at\b|im (?:just )?not (?:smart|clever|good enough)|every(?:one|body) else\b.{0,24}\b(?:me|can|gets?)\b|wrong with me|\bim (?:just |so |such an? )?(?:rubbish|terrible|awful|trash|slow|thick|bad|no good)\b|(?:going to|ill|gonna) fail|cant do anything|not a maths? person/,
];

const GIVING_UP = [
  /(?:不想|不要|再也不|懒得)再?(?:学|做|算|写|上|答|练|想|看|试|玩了|继续)|不(?:学|做|算|写|干|玩)了|放弃|(?:^|[,。 ])算了(?:[吧我不]|算了|$|[,。 ])|(?:别|不要)再?(?:问|说|讲|逼|催|烦|出题?|考|让我[做学算写])我?了|爱咋咋|不管了|认输|投降|[坚撑]持?不[住下]|学.{0,3}有(?:什么|啥)用|[能可]不(?:[能可]以?不)?[做学]了?吗|别[逼催烦]我|[饶放]过?了?我吧|随便吧|摆烂/,
  /\bgiv(?:e|ing) up|\bquit(?:ting)?\b|im done (?:with (?:this|maths?)\W*$|trying)|can (?:we|i) (?:please )?stop|no more (?:maths?|questions|please)|i dont care\W*$|im over (?:it|this)|not (?:doing|going to do) (?:this|it|any)|screw this|im so done|forget it\b|dont (?:want to|like)(?: do | try| learn| play| this| maths?|\W*$)|(?:make it|want to|just|please) stop|\bstop (?:it|asking)|leave me alone|go away|shut up|had enough|\bwhy (?:do i )?(?:even )?bother/,
];

const UPSET = [
  /(?<!麻)烦(?!请)|讨厌|恨|气死|生气|好气|气人|火大|崩溃|抓狂|要疯|疯了|受不了|受够|郁闷|头(?:都|好|要)*(?:大了|疼|痛|晕|炸)|晕了|[懵蒙]了|脑[子袋].{0,3}(?:乱|炸|不够用|转不|空白|浆糊)|心态[崩炸]|破防|无语|心累|(?:好|太|很)累|累死|压力.?大|急死|救命|折磨|痛苦|绝望|委屈|灰心|沮丧|我?真?服了/,
  /想哭|[要快]哭|哭了|呜呜|难过|难受|伤心|不开心|不高兴|不喜欢数学|[破烂鬼臭](?:题|数学|软件)|什么[破鬼]|垃圾(?:题|软件|$)|闭嘴|滚开?$|走开|啊{4,}|^唉+[.。!]*$|完蛋了|有完没完|跟我(?:有仇|作对|过不去)|到底要我?怎|还要我?怎[样么]|好?着急|好(?:慌|紧张|焦虑|糟|惨)|糟透|倒霉|可恶|不爽|要命|要?吐了|晕死|裂开|麻了|想(?:砸|摔|撕|骂)|扔了|哼[!,。]|不理你|你真?坏|\bemo\b/,
  /\b(?:hate|h8|sucks?|annoy\w+|frustrat\w+|angry|mad|furious|upset|stress\w*|fed up|sick of|tired of|worst(?![ -](?:possible )?(?:case|luck|outcome|draw))|hurry|wtf|damn|cry(?:ing)?|scream\w*|torture|nightmare|unfair|ridiculous|overwhelmed|anxious|panic\w*|miserable|horrible|irritat\w+|struggling|rage)\b|want to (?:throw|smash|break|rip)|cant be bothered|not fair|driving me (?:crazy|nuts)|doing my head in|(?:so|im|too|feel) (?:tired|sad|exhausted)\b|(?:head|brain) (?:hurts|is (?:hurting|melting|fried|broken|going to explode))|headache|what are you talking about/,
  /\b(?:u+r?gh?|a+r*gh+|gr+)\b(?!.*\b(?:bor|easy))|^!{6}|>:\(|:\((?!\d)|\bt[_^]t\b|\bqaq\b|😭|😢|😡|😠|😤|😫|😩|😖|😣|😞|😔|🤬|🤯|💔|😿|👎|☹|🙁|😵|🤦/,
];

export const FRUSTRATION = anyPattern([...TOO_HARD, ...GETTING_NOWHERE, ...SELF_BLAME, ...GIVING_UP, ...UPSET], 'g');
