import { anyPattern } from '@/shared/plain-text';

/** A plain "I don't know" or 不会 is no cue: it is an honest answer, and it has its own reply. */
export const FRUSTRATION = anyPattern(
  [
    /(?:太|好|真的?|很|超级?|特别|非常|十分|这么|那么|有点|巨|贼|挺)难(?!道|怪|得)|难(?:死|爆|哭|到爆|得要)|^难+[啊呀]*[!。.]*$/,
    /(?<!麻)烦(?!请|恼的)|(?:好|太|真)麻烦|讨厌|恨|气死|生气|好气|气人|崩溃|抓狂|要疯|疯了|受不了|受够|郁闷|头(?:都|好|要)?(?:大了|疼|痛|晕|炸)|晕了|脑子.{0,3}(?:乱|炸|不够用|转不)|心态[崩炸]|破防|无语|心累|(?:好|太|很)累|累死|压力好?大|急死/,
    /我(?:是不是|怎么|就是|真的?|是个?|好|太|很|这么|那么|最|特别)*(?:笨|蠢|傻|差劲|没用(?![过到竖这那加减乘除计手])|菜|废物|不行)|笨死|不是.{0,4}的料|就我不会/,
    /(?:不想|不要|再也不)再?(?:学|做|算|写|上|答|练|玩了)|不(?:学|做|算|写|干|玩)了|放弃|^算了(?:吧|$|[,。 ])|没信心|做不到|学不[会好懂]|[做学算写]不下去/,
    /(?:还是|就是|根本|完全|真的|一点[也都]|怎么[也都]|怎么.[也都]|什么[也都]|啥[也都]|永远[也都]?|一直|总是?|老是?|实在|死活)就?(?:不会|[听看搞弄想]?不(?:懂|明白)|[做算答]?不对|[做算想]不出)|(?:怎么)?(?:又|总是?|老是?|一直|还是|全都?|每次都|怎么.?都)[做算答是]?错/,
    /想哭|[要快]哭|哭了|呜呜|难过|难受|伤心|不开心|不高兴|[破烂鬼臭]题|什么[破鬼]|垃圾(?![桶袋分])|闭嘴|滚开?$|走开|啊{4,}|^唉+|完蛋了/,
    /\b(?:too|to|2|so|really|very|super|way|kinda|this is|its|thats|is|are) (?:hard|difficult|tough|tricky|confusing|complicated)\b(?! enough)|^hard\W*$|(?:its|this is) too much|\bimpossible\b(?<=(?:this is|so|just) impossible)/,
    /\b(?:hate|h8|sucks?|stupid|dumb|idiot|annoy\w+|frustrat\w+|angry|mad|upset|stress\w*|fed up|sick of|tired of|had enough|useless|hopeless|worst|shut up|go away|leave me alone|hurry|wtf|damn|cry(?:ing)?)\b/,
    /\bgiv(?:e|ing) up|\bi quit\b|(?:so|im) done with|im so done|forget it\b|dont (?:want to|like) (?:do |try|learn|play|this|maths?)|(?:make it|want to|just) stop|(?:so|im|too) (?:tired|sad)\b|(?:so|really|very|totally|still) (?:confused|lost|stuck)|(?:head|brain) (?:hurts|is (?:hurting|melting|fried|going to explode))/,
    /\bi (?:just |still |really )?cant (?:do|get|figure|work|understand|take)\b|(?:still|just|really) dont (?:get|understand)|dont (?:get|understand) (?:any|it at all|this at all)|(?:makes? no|(?:doesnt|nothing|none of this) makes?(?: any)?) sense|never (?:going to )?(?:get|understand|learn|be (?:good|able))|(?:keep|always)(?: get(?:ting)?)?(?: \w+)? (?:wrong|mess\w* up|fail\w*)|wrong again|not again|(?:bad|terrible|rubbish|no good|not good|awful) at\b|im not (?:smart|clever)|not fair/,
    /\b(?:ugh?|argh?|gr)\b|!{6}(?<=^!+)|>:\(|:\(|\bt[_^]t\b|\bqaq\b|😭|😢|😡|😠|😤|😫|😩|😖|😣|😞|😔|🤬|🤯|💔|😿|👎|☹|🙁/,
  ],
  'g',
);
