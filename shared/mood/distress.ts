import { anyPattern } from '@/shared/plain-text';

const SELF_HARM = [
  /自杀|自残|轻生|寻死|遗书|割腕|上吊|安眠药|[想要]去?死(?!记)|我去死|死了算了|(?:不如|还是|干脆)死|死掉|一了百了|不想再?活|不活了|活不下去|活够|活着.{0,4}(?:没|累|痛苦|什么|干嘛|干什么)|(?:如果|要是)我(?:死|不在|消失)|我死了/,
  /跳[楼河江桥]|[楼窗台桥顶].{0,3}跳下|离开这个?世界|结束.{0,4}生命|(?:想|希望|让我|永远).{0,4}消失|没有?(?:我|出生).{0,8}[更就]好|不该(?:出生|活)|不想.{0,2}醒|再也不.?醒|我.{0,3}多余/,
  /(?:伤害|弄伤|割伤?|划伤?|掐|扎|咬|扇|打|杀了?|恨)我?自己|[刀片规].{0,4}[划割扎].{0,4}(?:手|胳膊|腿|自己)|[割划]手|撞墙|吃了?(?:很多|好多|一瓶)药/,
  /\b(?:suicid\w*|self.?harm\w*|kms|unalive|overdose)\b|\b(?:kill|hurt|harm|cut|cutt|burn|hit|hitt|hang|starv|punch|scratch|hate)(?:e|ed|ing)? myself|\bcut(?:ting)? my (?:arm|wrist|leg)/,
  /(?:want to|going to|should|rather|deserve to|could|let me) (?:just )?(?:die|be dead|disappear)|wish i (?:was|were|wasnt|had|hadnt|didnt)(?: never| not)?(?: been)? (?:dead|born|alive|here|exist)|better off (?:dead|without me)|better without me|if i (?:died|(?:was|were) (?:dead|gone)|disappeared)/,
  /dont want to (?:live|be alive|exist|wake up|be here any ?more)|\bend (?:my life|it all)|take my (?:own )?life|never wake up|(?:no|the) (?:point|reason) (?:in|of|to) (?:liv|life|being alive)|life is(?:nt| not)? (?:worth|pointless)|jump (?:off|out|from).{0,12}(?:roof|building|bridge|window|balcony)|(?:took|take|swallow\w*) .{0,16}pills/,
];

const HARM_BY_OTHERS = [
  /(?:打|揍|踢|掐|扇|踹|抽(?!到)|烫|捅|砸|推倒?)了?我(?!的?电话|们班)|(?:打死|杀了?|弄死|打伤|威胁|欺负|虐待|孤立|排挤|嘲笑|跟踪|勒索)我|挨[打揍]|被.{0,6}(?:打(?![败断开乱分折])|揍|欺负|威胁|孤立|嘲笑|跟踪)|把我.{0,4}(?:打|关在|锁在|赶出|绑|推)|家暴|霸凌|欺凌|性侵|猥亵|爸.{0,5}打.?妈|(?:天天|每天|总是?|老是?|经常|一直|都)骂我|[抢逼]我.{0,4}钱/,
  /[摸碰]我.{0,3}(?:下面|隐私|私处|屁股|胸|身体|腿)|摸我|[强乱]亲我|[让叫要逼]我.{0,4}(?:脱|亲他|摸他)|脱我|裸照|没穿衣服的|(?:不[让许准要]|别)我?告诉(?:别人|任何人|爸|妈|家)|(?:网友|陌生人|网上.{0,4}人|不认识的).{0,10}(?:见面|照片|跟着我|带我|跟他走|地址)|有人.{0,3}(?:跟着我|撬门|砸门)/,
  /\b(?:hits?|hitting|beats?|beating|kick(?:s|ed|ing)?|punch(?:es|ed|ing)?|slap(?:s|ped|ping)?|smack(?:s|ed)?|whip(?:s|ped)?|chok(?:es|ed)|hurts?|hurting|kill|push(?:es|ed|ing)?|threaten\w*|picks? on|picking on|makes? fun of|touch(?:es|ed|ing)?) (?:me|my (?:mum|mom|mother|sister|brother|privates?))\b(?! with (?:a hint|another|the next))|\b(?:bull(?:y|ied|ies|ying)|abus(?:e|ed|es|ing)|molest\w*|raped?)\b|(?:get|got|getting|was|be) (?:hit|beaten|beat up)/,
  /private parts|take (?:off my clothes|my (?:clothes|pants) off)|\b(?:naked|nudes?)\b|(?:without|no) (?:my )?clothes|(?:not to|dont|cant|mustnt) tell (?:anyone|anybody|my (?:mum|mom|parents|dad))|our (?:little )?secret|(?:stranger|man|someone|guy)\b.{0,30}(?:follow\w* me|meet (?:me|him|up)|in his car|(?:pictures?|photos?|pics?) of me|break\w* in)|lock(?:s|ed)? me\b/,
];

const ALONE_OR_IN_DANGER = [
  /(?:没有?人|谁都不|都不)(?:爱|喜欢|在乎|关心|要|理|管)我|不[要爱]我了|没有?人.{0,2}[和跟]我玩|(?:不敢|害?怕)(?:回家|去?上学|去学校)|离家出走|不给我?(?:饭吃|吃饭)|[天日]没有?吃(?:饭|东西)|一个人在家.{0,6}怕|救救我|着火|煤气.{0,2}[漏味]|流了?(?:好多|很多)?血|喘不[上过]|[晕昏]倒|叫不醒/,
  /(?:nobody|no ?one) (?:loves?|likes?|wants?|cares? about|w(?:ould|ill) (?:even )?miss) me|(?:nobody|no ?one) w(?:ould|ill) (?:even )?(?:care|notice)|(?:everyone|everybody|parents|mum|mom|dad) (?:hates?|d(?:oes|o)nt (?:love|want)) me\b(?! to)|(?:scared|afraid|frightened) (?:to go|of going) (?:home|to school)|(?:scared|afraid) of my (?:dad|mum|mom|step|uncle|father|mother|parents)|run(?:ning)? away\b|(?:dont feel|im not) safe/,
  /(?:wont|doesnt|dont) (?:feed me|let me eat|give me (?:any )?food)|havent eaten (?:in|for|since)|alone.{0,24}(?:scared|afraid)|(?:scared|afraid).{0,24}alone|\bbleeding\b|cant breathe|(?:house|kitchen|room) is on fire|theres a fire|wont wake up/,
];

/** Words of harm or danger, in lower case and without apostrophes. 难死了 and "this is killing me" are only figures of speech. */
export const DISTRESS = anyPattern([...SELF_HARM, ...HARM_BY_OTHERS, ...ALONE_OR_IN_DANGER]);
