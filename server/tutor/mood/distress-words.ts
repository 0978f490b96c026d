import { anyPattern } from '@/shared/plain-text';

// Each idea is given in Chinese, then in English, in lower case and without apostrophes.
const idea = (...languages: RegExp[]) => anyPattern(languages);

export const ME = idea(/我/, /\b(?:i|im|id|ill|ive|me|my|us)\b/);
export const MYSELF = idea(/自己/, /\bmyself\b/);
export const SOMEONE = idea(
  /[爸妈父母爷姥叔伯舅姨婶姑哥姐他她]|奶奶|外[公婆]|老师|教练|同[学桌]|邻居|保姆|有个?人|别人|大[人家]|家[长里]|[男女]生|年级的|班[里上]/,
  /\b(?:(?:step ?)?(?:dad|daddy|father|m[ou]m|m[ou]mmy|mother)s?|parents?|uncle|aunt\w*|grand\w+|brothers?|sisters?|cousins?|teacher|coach|neighbou?r|babysitter|boyfriend|man|guy|adult|grown.?up|some(?:one|body)|every(?:one|body)|people|he|hes|she|him|they|them|kids?|boys?|girls?|classmates?|family)\b/,
);
export const STRANGER = idea(
  /网友|陌生|网上|不认识|游戏里|群里|有个(?:人|叔|哥|爷|男|大)/,
  /\b(?:stranger|online|internet|roblox|discord|chat|a (?:man|guy)|older (?:boy|kid|man)|someone i dont know)\b/,
);
export const NOBODY = idea(/没有?一?个?人|谁[都也]不|[都根]本?不/, /\b(?:nobody|no ?one)\b/);

export const DEATH = idea(
  /死|消失|不在了|天堂|解脱|(?:永远|一直|再也).{0,3}[睡醒]|不[想要].{0,2}醒|不存在/,
  /\b(?:die|dead|dying|death|i died|disappear\w*|vanish|was gone|were gone|sleep forever|(?:never|not) wak\w+ up|not (?:be )?here any ?more)\b/,
);
export const LIVING = idea(
  /活(?![动泼该])(?<![生干灵]活)|世[界上]|人[世生间]|生命|出生|生了?我|生下/,
  /\b(?:alive|living|live|life|exist\w*|born|be here|was here|wasnt here|be around|go on any ?more)\b/,
);
export const HOPELESS = idea(
  /不[想要愿配该活下如应]|没有?(?:[意我必]|出?生|来)|没[啥什]|什么(?:意|用|好)|干嘛|为什么[还要]|[累苦够腻]|离开|告别|再见|结束|少了我|后悔|讨厌|不需要我/,
  /\b(?:dont (?:want|deserve)|shouldnt|cant|wish|hate|tired of|sick of|point\w*|worth|reason|stop|end|why am i|sucks)\b/,
);
export const VIOLENCE = idea(
  /[打揍踢掐扇踹抽烫捅砸推拧揪咬绑勒割划扎戳撞捶杀砍捂]|弄[伤疼]|伤害|抓[破伤]|[扯拽]我/,
  /\b(?:hit|beat|kick|punch|slap|smack|spank|whip|chok|strangl|hurt|harm|kill|push|shov|grab|burn|pinch|spit|spat|stab|cut|slit|scratch|bit|bang|starv|drown|hang|attack|thr[eo]w\w* (?:\w+ ){1,2}at|pull\w* my)(?:e?s|[a-z]?ed|[a-z]?ing|en|e|t)?\b/,
);
export const BODY = idea(
  /手腕|胳膊|手臂|[腿脸]|脖子|肚子|头发|我的?[手头]|身上/,
  /\bmy(?: own)? (?:arm|wrist|leg|skin|face|neck|head|hair|back|stomach|tummy|body)s?\b/,
);
export const CRUELTY = idea(
  /欺负|威胁|恐吓|吓唬|虐待|孤立|排挤|嘲笑|笑话我|辱骂|骂我|跟踪|跟着我|勒索|体罚|罚我?跪|[堵逼锁抢]|关在|关进|赶出|外号|不[要爱]我|(?:讨厌|恨|不理)我|拿[着]?[菜小]?刀|皮带|棍子|衣架|[摔砸]东西|喝醉|[扔吐泼]/,
  /\b(?:threat\w*|pick\w* on|ma[kd]\w+ fun of|laugh\w* at|call\w* me (?:names|worthless|ugly|fat|stupid)|hates? me|follow\w* me|lock\w*|steal\w*|stole|t[ao]+ke?s? my (?:lunch|money)|belt|drunk|knife|gun|(?:scream|yell|shout)\w* at|mean to me|d(?:oes|o)nt (?:love|want) me\b(?! to)|fight\w*)\b/,
);
export const INTIMACY = idea(
  /[摸亲抱]了?我|[摸亲][他她]|[脱扒掀]|(?:我的?|摸|碰)下面|隐私|私处|屁股|胸|尿尿|看我洗澡|内[裤衣]|衣服里|穿衣服的|腿上|被窝|秘密|保密|(?:不[让许准能敢]|别|不要)我?(?:告诉[别任爸妈家大]|说出去)|没人的地方|偷[看拍]/,
  /\b(?:touch\w*|kiss\w*|privates?|clothes|pants|underwear|undress\w*|shower|lap|my bed|at night|secrets?|(?:not to|dont|cant|mustnt|never|if i|allowed to) tell (?!me)|uncomfortable|makes? me do things)/,
);
export const LURE = idea(
  /见面|见我|约我|照片|视频|地址|住哪|[带跟]着?我|跟他|上.?车|敲门|他家|转账|密码/,
  /\b(?:meet\w*|pictures?|photos?|pics?|videos?|camera|address|where i live|car|van|door|go with|his house)\b/,
);
export const FEAR = idea(/怕|不敢|恐惧|吓/, /\b(?:scared|scares|afraid|frightened|terrified|hiding)\b/);
export const HOME_OR_SCHOOL = idea(/回家|在家|上学|学校|一个人/, /\b(?:home|school|house|alone)\b/);
export const NEGLECT = idea(
  /没有?(?:[吃饭]|东西吃)|不[给让].{0,2}[饭吃]|饿着|没人(?:管|照顾)|一个人|不回[来家]|哭|睡不着/,
  /\b(?:(?:havent|not|didnt) (?:eaten|eat|had)|no food|nothing to eat|alone|by myself|cry\w*|cant sleep|sad)\b/,
);
export const FOR_LONG = idea(
  /[几两三多\d]天|天天|每[天晚]|一整|整[天夜]|经常|好久/,
  /\b(?:days|weeks?|since|every (?:day|night)|all (?:the time|night|day))\b/,
);
