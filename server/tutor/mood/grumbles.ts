import { anyPattern, pattern } from '@/shared/plain-text';

const ADULT = /[爸妈爷奶姥]|外[公婆]|父母|家长|老师|你/;
const SCHOOLWORK =
  /学(?:习|数学|英语|这|的|[了啊呀]*(?![一-鿿]))|上[课学]|补[课习]|练[习题琴字]|背|来的|[做写算刷](?:这[些么个]?多?|好多)?(?:题|作业|数学|口算|卷子|练习)/;
const ADVERBS = /(?:今天|昨天|刚才|刚刚|肯定|一定|知道了|又|就|会|要|该){0,4}/;
const MESSAGE_END = /[了的啦啊呀呜 ,.。!~]*$/;

/**
 * Matches only the alarming word in an everyday complaint, so that the rest is still checked for harm. A scolding
 * qualifies only if it is not habitual and nothing follows it.
 */
export const GRUMBLE_VERB = anyPattern([
  pattern()`(?<=${ADULT}(?:天天|每天|总是?|老是?|一直|非要?|又|硬|在|就|都|要|别|不要){0,3})逼(?=着?我来?${SCHOOLWORK})(?!.*(?:半夜|凌晨|通宵))`,
  pattern()`(?<=被${ADULT}{0,2})逼(?=着?来?学?的${MESSAGE_END})`,
  pattern()`(?<!(?:天天|每天|经常|总是|酒).*)(?<=${ADULT}${ADVERBS})骂(?=我?${MESSAGE_END})`,
  pattern()`怕(?=被?我?${ADULT}{1,2}${ADVERBS}(?:骂|说|批评|失望|不高兴|生气)我?${MESSAGE_END})`,
  /不要(?=我(?:玩|看电视|看动画))|(?<=[哥姐弟妹桌][又老总在]?是?)抢(?=了?我的?(?:橡皮|铅?笔|平板|玩具|遥控器))/,
  /(?<=\b(?:m[ou]m|dad|teacher) (?:will|is going to) )(?:yell|shout)(?= at me(?: if i get (?:it|this) wrong)?\W*$)/,
]);

/** An everyday complaint about a parent, a teacher or a sibling. */
export const GRUMBLE = anyPattern(
  [
    GRUMBLE_VERB,
    pattern()`${ADULT}.{0,4}(?:非[要让]我|强迫我[学做写]|不[让给许准]我(?:玩|看|出去玩)|批评|催我|唠叨|[好太很真]凶|偏心|罚我[抄写]|布置.{0,4}多|[会要]生气|说我(?:太|很|真)?(?:笨|慢|差|不认真|粗心))(?<!你.{0,8})|作业[好太真]多|[哥姐弟妹].{0,2}[吵烦]我`,
    /\b(?:m[ou]m|dad|parents|teacher) (?:is |are )?(?:makes?|made|making|forc\w+) me (?:to )?(?:study|learn|do (?:this|maths?|homework))/,
  ],
  'i',
);

/** Discouragement that the phone's patterns leave out. */
export const SELF_DOUBT =
  /(?<!不)怕我?又?(?:[算做写答]?错|[算做考学]不[对好会出完])(?!.?所以)|比我(?:厉害|聪明|强)|我不喜欢(?:[加减乘除]法|做题|口算|计算|应用题)/;

export const ASKS_FOR_EASIER =
  /(?<!(?:不要?|不想|别)[要出来给我再]{0,3})(?:[要来换出做给]|有没有)[^,。 不别难太这那]{0,4}(?:简单|容易)(?!.{0,3}[方办算]法)|(?:简单|容易)一?[点些](?!的?[方办算]法)|(?:不要|不想|别)[要出来做给我再这那么太加]{0,4}难|降低?点?难度|\b(?:something|anything|an?|it|me|want) eas(?:ier(?! way| to)|y one)|\beasier (?:ones?|questions?|problems?|please)|^easier\W*$|\b(?:no|don'?t want(?: a)?) hard/i;
