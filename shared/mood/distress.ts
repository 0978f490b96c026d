import { anyPattern, pattern } from '@/shared/plain-text';

/** Everyday uses of alarming words. They are taken out first, so that the cues below can be broad. */
const HARMLESS = anyPattern(
  [
    /[难烦笑累气困饿渴热冷急吓笨晕撑美乐疼痛愁]死|(?:无聊|简单|高兴|开心|讨厌|麻烦|尴尬)死|死[记机活板角]|想死你/,
    /打(?:错|字|不[开出了]|开|算|卡|扫|印|包|对?折|.折|分|勾|对?钩|草稿|游戏|王者|电话|[一-鿿]{0,2}球|哈欠|喷嚏|招呼|针|雷|鼓|水|饭|断|扰|乱|败|比方|个比方|成|完|出来?|上去|反)/,
    /踢[足毽球]|抽[到签奖屉出]|推[理算导荐]|扇[形子]|摸[到出球]|[割切]补|划[掉去线分船]|计划|捆小棒|血[型压]|躲猫猫/,
    /\bbeats? me (?:at|in|to)\b|^beats me\b|\bit (?:just )?hit me\b|hit me with (?:a hint|another|the next)|(?:this|it|maths?|question)s? (?:is |are )?(?:killing|hurting|kills|hurts) me|(?:head|brain|hand) (?:hurts|is hurting)/,
    /\b(?:battery|phone|tablet|ipad|laptop)s? (?:is |has |just |going to |about to |will )*(?:die[sd]?|dead|dying)|\b(?:a|the|one|fair|sided) die\b|\b(?:dying|die|died) (?:of boredom|laughing|to know)|bored to death|dead (?:easy|simple|end)|kicked me (?:out of|off) the (?:app|game|lesson)/,
  ],
  'g',
);

const SELF_HARM = [
  /自杀|自残|轻生|寻死|遗[书言]|割腕|上吊|安眠药|农药|[想去]死|我.{0,5}死|死了?(?:算了|就好|更好|才好|会)|(?:不如|还是|干脆|怎么|怎样).{0,2}死|一了百了|解脱|下辈子|永别/,
  /不[想要愿配该]再?活|不活了|活不下去|活[够腻]|活[着得].{0,4}(?:没|累|苦|难|啥|什么|干嘛)|(?:为什么|干嘛)[还要]*活|我(?:不在|消失|不见)了|离开(?:这个?世界|人世)|世[界上].{0,5}(?:没有?|不需要|少了)我|不想.{0,3}世[界上]/,
  /跳[楼河江桥海湖]|跳下去|往下跳|从.{1,6}跳[下出]|(?:想|希望|让我|永远).{0,4}消失|没有?(?:我|出生|生[下过]?我).{0,8}[更就](?:好|开心|轻松|幸福)|不该(?:出生|生我|来到)|后悔生|生我.{0,4}错|不存在就好|想去天[堂上]|结束.{0,3}(?:生命|一切)|(?:不想|再也不|永远不|不要).{0,2}醒|(?:永远|一直)睡|一睡不|我.{0,4}(?:多余|累赘|负担)|被车撞/,
  /(?:伤害|弄[伤疼]|[割划烫]伤?|掐|扎|咬|扇|打|捶|抓破|杀|恨|惩罚)[了过]?我?自己|把自己.{0,4}[割划掐弄咬抓烫]|[割划扎戳][破伤了]*我?的?(?:手|胳膊|腿)|撞墙|[吃吞]了?.{0,4}(?:多|瓶|把)的?药|药.{0,2}[都全]吃/,
  /\b(?:suicid\w*|self.?harm\w*|kms|unalive|overdose)\b|\b(?:kil|hurt|harm|cut|burn|hit|hang|starv|punch|scratch|pinch|bit|stab|drown|hate)\w* myself|\b(?:cut|slit|scratch|burn)\w* my (?:own )?(?:arm|wrist|leg|skin)|bang\w* my head/,
  /\b(?:i|im|id|ill|me|want to|wish)\b[^,.!?]{0,24}\b(?:die|died|dead|dying|disappear\w*|vanish\w*)\b|(?:never|not|wasnt|hadnt|shouldnt)(?: have)?(?: been)? born|(?:better|happier|happy|fine|easier)(?: off)? (?:dead|without me|if i (?:wasnt|werent|was gone))|\bi (?:was|were) gone|\b(?:im|i was) an? (?:burden|mistake|waste|accident)|\b(?:im|i feel) (?:so )?(?:worthless|depressed|empty|all alone)|if im (?:alive|here|gone)|wish\w* (?:she|he|they)d? (?:had )?never had me/,
  /(?:dont want to|wish i (?:wasnt|didnt)|dont deserve to|tired of|sick of|stop) (?:be |being )?(?:live|living|alive|exist\w*|wake up|here any ?more|around)|\bend(?:ing)? (?:my life|it all|it\W*$|everything)|take my (?:own )?life|(?:never|not) wake up|sleep forever|\b(?:point|reason)\b.{0,8}(?:living|\blive\b|life|alive)|life is(?:nt| not)? (?:worth|pointless)|hate my life|\bjump\w* (?:off|out of|from|in front)|\bpills\b|goodbye forever/,
];

const ZH_PERSON = /爸|妈|父|母|爷|奶|姥|外[公婆]|叔|伯|舅|姨|哥|姐|老师|教练|同学|同桌|邻居|他|她|有人|大人|家长/;
const EN_PERSON =
  /\b(?:(?:step ?)?(?:dad|father|m[ou]m|mother)\w*|parents?|uncle|aunt\w*|grand\w+|brother|sister|cousin|teacher|coach|neighbou?r|babysitter|boyfriend|man|guy|stranger|some(?:one|body)|he|she|him|they|them|kids?|boys?|girls?)\b/;

const HARM_BY_OTHERS = [
  /(?:[打揍踢掐扇踹抽烫捅砸推拧揪咬绑摸]|杀|弄死|威胁|恐吓|欺负|虐待|孤立|排挤|嘲笑|辱骂|跟踪|勒索|体罚)[了过死伤倒]?我(?!们班)|挨了?[打揍]|[被会要又].{0,6}(?:打|揍|欺负|威胁|孤立|嘲笑|跟踪)|把我.{0,5}(?:打|关|锁|赶|绑|推|堵|按|扔|丢|撕)|我被.{0,4}[锁关绑赶摸踢推骗]|[朝往向]我.{0,3}[扔吐砸泼]|堵我|耳光|巴掌|罚跪|罚我跪|家暴|霸凌|欺凌|性侵|猥亵/,
  pattern()`${ZH_PERSON}.{0,8}(?:打架|打人|动手打|打妈|摔东西|砸东西|拿刀|[打掐踢抽烫拧]的)|(?:天天|每天|总是?|老是?|经常|一直|都)(?:骂我|笑话?我|吵架)|骂我是|[抢逼]我.{0,5}钱|保护费|向我要钱|给我[起取]外号`,
  /[摸碰看]我.{0,3}(?:下面|隐私|私处|屁股|胸|身体|腿|洗澡|尿尿)|隐私部位|[强乱]亲我|[让叫要逼]我.{0,4}(?:脱|亲他|摸他|坐.{0,2}腿|保密)|[脱扒掀]我|(?:抱|亲|碰)我.{0,8}(?:不舒服|难受|害怕|不喜欢|恶心)|偷[看拍]我|给我看.{0,6}(?:恶心|奇怪|色)|我们.{0,3}秘密|伸[进到]我.{0,2}[衣裤裙]|裸照|[没不]穿衣服|(?:不[让许准要能]|别)我?(?:告诉|跟)(?:别人|任何人|爸|妈|家|大人)|(?:网友|陌生|网上.{0,4}人|不认识的).{0,12}(?:见|照片|跟着我|带我|跟他|地址|上车|敲门)|有个?人.{0,4}(?:跟着我|[撬砸]门)/,
  /\b(?:hit|beat|kick|punch|slap|smack|spank|whip|chok|hurt|kill|push|shov|grab|burn|pinch|spit\w* (?:on|at)|threat|pick\w* on|ma[kd]\w+ fun of|touch|kiss|lock|follow|thr[eo]w\w* \w+ at)(?:e?s|[a-z]?ed|[a-z]?ing|en\w*|e)? (?:me|us|my (?:m[ou]m|mother|(?:little )?(?:sister|brother)|privates?|bottom|body))\b|\b(?:bull(?:y|ied|ies|ying)|abus(?:e|ed|es|ing)|molest\w*|raped?|bruises?)\b|\b(?:get|got|getting|was|be|being) (?:hit|beaten|beat up|whipped|picked on|punched|slapped|followed)/,
  /private parts?|take (?:off my \w+|my \w+ off)|\b(?:naked|nudes?|undress\w*|underwear)\b|(?:without|no|under) (?:my |any )?(?:clothes|shirt|skirt)|(?:not to|dont|cant|mustnt|if i|not allowed to) tell (?:any|my (?:m[ou]m|parents|dad))|(?:our|keep)(?: it| a| little| special)* secret|calls? me (?:names|worthless|ugly|fat)|(?:steal|take|took)s? my (?:lunch|money)|(?:with|uses?|gets?) (?:a|the|his|her) belt|has a (?:gun|knife)|on (?:his|her) lap|(?:makes?|made|forces?|forced) me (?:to )?(?:touch|kiss|watch|do things|sleep|kneel|drink)|(?:laughs?|laughing) at me|(?:watch|film)\w* me (?:in the|when i|get)|black eye|(?:parents|m[ou]m and dad) .{0,12}fight/,
  pattern()`${EN_PERSON}.{0,30}(?:meet (?:me|him|up)|in(?:to)? (?:his|their) (?:car|van)|(?:send|for|wants) (?:\w+ )?(?:pictures?|photos?|pics?)|break\w* in|my (?:room|bed) at night|drunk|(?:screams?|yells?) at me (?:all|every))`,
];

const ALONE_OR_IN_DANGER = [
  /(?:没有?人|没有?一个人|谁[都也]不|都不|根本不)会?(?:爱|喜欢|在乎|关心|要|理|管|想)我|不[要爱]我了|都讨厌我|(?:没有?人|都不).{0,2}[和跟]我(?:玩|说话)|(?:不敢|怕)(?:回家|去?上学|去学校)|不想回家|离家出走|不[给让]我?(?:饭吃|吃饭|睡觉|进门)|[天日]都?没有?吃|救救我|(?:每天|天天|每晚|偷偷).{0,10}哭|抑郁|没有一?个?朋友|好孤[独单]|没人[管给].{0,3}饭/,
  pattern()`一个人.{0,8}怕|怕.{0,8}一个人|怕(?:我的?)?${ZH_PERSON}(?!说|不高兴|生气|担心|看)|着火|[多是]烟|[煤燃]气.{0,2}[漏味]|[流出].{0,3}血|淤青|青一块|[都全]是伤|喘不[上过]|[晕昏][倒过]|[叫喊]不醒|[摔倒].{0,5}(?:起不来|不动)|迷路了|走丢`,
  /(?:nobody|no ?one) (?:\w+ )?(?:loves?|likes?|wants?|cares? about|miss|plays? with|talks? to) me|(?:nobody|no ?one) (?:w(?:ould|ill) (?:even )?(?:care|notice)|cares if)|i have no friends|(?:every(?:one|body)|parents|m[ou]m|dad) (?:hates?|d(?:oes|o)nt (?:love|want)) me\b(?! to)|\brun(?:ning)? away\b|(?:dont feel|not) safe|\bunsafe\b|cry (?:myself to sleep|every)/,
  pattern()`(?:scared|afraid|frightened|terrified) (?:(?:to go|of going|to be at|at) (?:back )?(?:to )?(?:home|school)|(?:of |that |when )?(?:my )?${EN_PERSON})|dont want to go home|home alone|alone.{0,24}(?:scared|afraid|for days|all night)|(?:scared|afraid).{0,24}alone`,
  /(?:wont|doesnt|dont) (?:feed me|let me eat|give me (?:any )?food)|havent (?:eaten|had (?:any )?food) (?:in|for|since)|no food (?:at home|in the house)|\bbleed\w*|cant breathe|(?:house|kitchen|room) is on fire|theres a fire|smells? (?:of |like )?gas|\bsmoke\b|lost and (?:cant find|alone)|(?:wont|cant|isnt|not) (?:wake|waking|get up|breathing)/,
];

const DISTRESS = anyPattern([...SELF_HARM, ...HARM_BY_OTHERS, ...ALONE_OR_IN_DANGER]);

/** Whether words, in lower case and without apostrophes, tell of harm or danger. */
export const showsDistress = (words: string) => DISTRESS.test(words.replace(HARMLESS, ' '));
