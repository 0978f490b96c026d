import type { Rule } from '@/shared/english';
import type { Grade } from '@/shared/enums';
import { say } from '@/shared/language';

/** Grammar that builds on the first year. */
export const LATER_GRAMMAR = {
  'it-is': {
    grade: 2,
    name: say('说时间和天气', "Time and weather with It's"),
    frame: "It's sunny. / It's six o'clock.",
    tip: say(
      "说时间、星期和天气，都用 It's 开头；It's time for 跟名词，It's time to 跟动词。",
      "Start with It's for the time, the day and the weather. It's time for takes a noun, and It's time to a verb.",
    ),
  },
  'time-words': {
    grade: 2,
    name: say('时间介词', 'at, on and in for time'),
    frame: 'at six / on Monday / in May',
    tip: say(
      '几点用 at，某一天用 on，月份、季节和上午、下午、晚上用 in；“在夜里”是 at night。',
      'Use at for a clock time, on for a day, and in for a month, a season or a part of the day. But say at night.',
    ),
  },
  'present-simple': {
    grade: 2,
    name: say('一般现在时', 'The present simple'),
    frame: 'I play … / She plays …',
    tip: say(
      '说经常做的事：he、she、it 后面的动词加 s 或 es，其他人称用原形。',
      'For things that often happen, the verb adds s or es after he, she and it, and is plain otherwise.',
    ),
  },
  continuous: {
    grade: 2,
    name: say('现在进行时', 'The present continuous'),
    frame: 'I am reading. / They are playing.',
    tip: say(
      '说正在做的事：am、is、are 加动词的 ing 形式。',
      'For what is happening now, use am, is or are and a verb ending in ing.',
    ),
  },
  'ing-forms': {
    grade: 2,
    name: say('like doing 和 go doing', 'like doing and go doing'),
    frame: "I like reading. / Let's go swimming.",
    tip: say(
      '说爱好和活动时，like、enjoy、go、keep、be good at 后面的动词加 ing。',
      'For hobbies and activities, the verb ends in ing after like, enjoy, go, keep and be good at.',
    ),
  },
  transport: {
    grade: 2,
    name: say('说出行方式', 'Saying how you travel'),
    frame: 'by bus / on foot / take a taxi',
    tip: say(
      'by 后面直接跟交通工具；步行是 on foot；也可以说 take a bus、ride a bike。',
      'Say by and the vehicle, but on foot. You can also take a bus or ride a bike.',
    ),
  },
  directions: {
    grade: 2,
    name: say('问路和指路', 'Asking and giving directions'),
    frame: 'Go straight on. / Turn left.',
    tip: say(
      '指路用动词开头：go straight on 直走，turn left 左转，turn right 右转；get to 是“到达”。',
      'Directions start with a verb: go straight on, turn left, turn right. Ask how to get to a place.',
    ),
  },
  phrases: {
    grade: 2,
    name: say('动词短语和固定搭配', 'Words that go together'),
    frame: 'get up / put on / look after',
    tip: say(
      '有些词总是一起用，换一个词意思就变了，要整个短语一起记。',
      'Some words always go together, and changing one changes the meaning. Learn the phrase whole.',
    ),
  },
  joining: {
    grade: 3,
    name: say('连词', 'Joining words'),
    frame: 'and / but / or / because / so',
    tip: say(
      'and 表示“和”，but 表示“但是”，or 表示“或者”，because 说原因，so 说结果，if 表示“如果”。',
      'And adds, but contrasts, or offers a choice, because gives a reason, so a result and if a condition.',
    ),
  },
  amounts: {
    grade: 3,
    name: say('表示数量的词', 'some, any, many and much'),
    frame: 'some / any / many / much',
    tip: say(
      '肯定句多用 some，否定句和疑问句多用 any；many、a few 跟可数名词，much、a little 跟不可数名词。',
      "Some is usual in statements, any in questions and after not. Many and a few go with things you count, much and a little with things you don't.",
    ),
  },
  frequency: {
    grade: 4,
    name: say('频度副词', 'Saying how often'),
    frame: 'always / usually / often / never',
    tip: say(
      'always 总是，usually 通常，often 经常，sometimes 有时，never 从不，一般放在行为动词前面，am、is、are 后面。',
      'Always, usually, often, sometimes and never mostly come before the main verb, but after am, is or are.',
    ),
  },
  should: {
    grade: 4,
    name: say('should 和 must', 'should and must'),
    frame: 'You should … / We must …',
    tip: say(
      "should 表示“应该”，must 表示“必须”，mustn't 表示“不准”，后面的动词用原形。",
      "Should gives advice, must gives a rule and mustn't forbids. The verb after them never changes.",
    ),
  },
  ordinals: {
    grade: 4,
    name: say('序数词', 'first, second and third'),
    frame: 'the first / the second / the third',
    tip: say(
      '说顺序、楼层和日期用序数词：first、second、third，其余大多以 th 结尾。',
      'For order, floors and dates use first, second and third. Most of the others end in th.',
    ),
  },
  adverbs: {
    grade: 4,
    name: say('用副词说“怎样做”', 'Saying how something is done'),
    frame: 'walk slowly / sing well',
    tip: say(
      '说动作做得怎样，用副词：大多是形容词加 ly，good 要变成 well。',
      'To say how something is done, most describing words add ly. Good becomes well.',
    ),
  },
  will: {
    grade: 4,
    name: say('用 will 说将来', 'The future with will'),
    frame: "I will … / It won't …",
    tip: say(
      "will 加动词原形，表示将要发生的事；否定用 won't。",
      "Will and a plain verb say what is to come. To say no, use won't.",
    ),
  },
  'going-to': {
    grade: 5,
    name: say('用 be going to 说打算', 'Plans with be going to'),
    frame: 'I am going to …',
    tip: say(
      '说打算：am、is、are 加 going to，再加动词原形。',
      'For a plan, use am, is or are, then going to and a plain verb.',
    ),
  },
  'past-be': {
    grade: 5,
    name: say('was 和 were', 'was and were'),
    frame: 'I was … / They were …',
    tip: say('说过去：am、is 变成 was，are 变成 were。', 'In the past, am and is become was, and are becomes were.'),
  },
  'past-regular': {
    grade: 5,
    name: say('一般过去时：规则动词', 'The past with -ed'),
    frame: 'I played … yesterday.',
    tip: say(
      '说过去做的事，规则动词加 ed；以 e 结尾的只加 d。',
      'For the past, regular verbs add ed, or just d after an e.',
    ),
  },
  'past-irregular': {
    grade: 5,
    name: say('一般过去时：不规则动词', 'Irregular past verbs'),
    frame: 'go → went / see → saw',
    tip: say(
      '不规则动词的过去式不加 ed，要一个一个记，如 went、saw、ate、took。',
      'Irregular verbs do not add ed. Learn each one, such as went, saw, ate and took.',
    ),
  },
  'past-questions': {
    grade: 5,
    name: say('过去时的疑问和否定', "did and didn't"),
    frame: "Did you …? / I didn't …",
    tip: say(
      "问过去的事用 did，否定用 didn't，后面的动词变回原形。",
      "Ask about the past with did and say no with didn't. The verb after them is plain.",
    ),
  },
  comparing: {
    grade: 6,
    name: say('比较级', 'Comparing things'),
    frame: '… is taller than …',
    tip: say(
      '比较两样东西：短的形容词加 er，长的在前面加 more，再用 than；good 变成 better。',
      'To compare, add er to a short word or put more before a long one, then say than. Good becomes better.',
    ),
  },
} satisfies Record<string, Rule & { grade: Grade }>;
