import type { Rule } from '@/shared/english';
import type { Grade } from '@/shared/enums';
import { say } from '@/shared/language';

/** Grammar that a book teaches in its first year. */
export const FIRST_GRAMMAR = {
  be: {
    grade: 1,
    name: say('am、is、are', 'am, is and are'),
    frame: 'I am … / He is … / We are …',
    tip: say(
      'I 用 am；he、she、it 和单数用 is；you、we、they 和复数用 are。',
      'Use am with I, is with one person or thing, and are with you, we, they and plurals.',
    ),
  },
  'this-that': {
    grade: 1,
    name: say('this、that、these、those', 'this, that, these and those'),
    frame: 'This is … / Those are …',
    tip: say(
      '近处用 this（这个）、these（这些）；远处用 that（那个）、those（那些）。',
      'This and these are near; that and those are far. These and those are for more than one.',
    ),
  },
  possessives: {
    grade: 1,
    name: say('表示“谁的”', 'Saying whose it is'),
    frame: 'my / your / his / her …',
    tip: say(
      'my 我的，your 你的，his 他的，her 她的，our 我们的，their 他们的；后面没有名词时用 mine、yours。',
      'My, your, his, her, our and their come before a noun. Mine and yours stand alone.',
    ),
  },
  pronouns: {
    grade: 1,
    name: say('人称代词', 'I, he, she and me, him, her'),
    frame: 'He is … / Help me.',
    tip: say(
      '做动作的人用 I、he、she、we、they；在动词或介词后面用 me、him、her、us、them。',
      'I, he, she, we and they do the action. Me, him, her, us and them follow a verb or a word like "with".',
    ),
  },
  articles: {
    grade: 1,
    name: say('a、an 和 the', 'a, an and the'),
    frame: 'a cat / an apple / the sun',
    tip: say(
      '“一个”多用 a；apple、egg 这样元音开头的词用 an；太阳、乐器前面用 the。',
      'Use an before a vowel sound and a before other sounds. Use the for instruments and things that are the only one.',
    ),
  },
  plurals: {
    grade: 1,
    name: say('名词的单数和复数', 'One and more than one'),
    frame: 'one cat, two cats',
    tip: say(
      '不止一个时，名词一般加 s 或 es；feet、teeth、children、sheep 等要单独记。',
      'For more than one, most nouns add s or es. Learn feet, teeth, children and sheep by heart.',
    ),
  },
  have: {
    grade: 1,
    name: say('have 和 has', 'have and has'),
    frame: 'I have … / She has …',
    tip: say(
      '说“有”：I、you、we、they 用 have；he、she、it 用 has。',
      'Use have with I, you, we and they, and has with he, she and it.',
    ),
  },
  can: {
    grade: 1,
    name: say('用 can 说“能、会、可以”', "can and can't"),
    frame: 'I can … / Can you …?',
    tip: say(
      "can 表示“能、会、可以”，can't 表示“不能”，后面的动词用原形。",
      "Can says what is possible or allowed, and can't what is not. The verb after it never changes.",
    ),
  },
  like: {
    grade: 1,
    name: say('说喜欢什么', 'Saying what you like'),
    frame: 'I like … / I love …',
    tip: say(
      '喜欢用 like，很喜欢用 love；说一类东西时，可数名词用复数。',
      'Say like or love, then the thing. Use the plural for things you can count.',
    ),
  },
  commands: {
    grade: 1,
    name: say('祈使句', 'Telling someone what to do'),
    frame: "Open … / Don't …",
    tip: say(
      "请别人做事，用动词原形开头；请别人不要做，在前面加 Don't。",
      "Start with the plain verb. Put Don't before it to say what not to do.",
    ),
  },
  lets: {
    grade: 1,
    name: say("用 Let's 提建议", "Suggesting with Let's"),
    frame: "Let's …",
    tip: say(
      "Let's 表示“我们一起……吧”，后面的动词用原形。",
      "Let's suggests doing something together. The verb after it never changes.",
    ),
  },
  'question-words': {
    grade: 1,
    name: say('特殊疑问词', 'Question words'),
    frame: 'What / Who / Where / When …?',
    tip: say(
      'what 问什么，who 问谁，whose 问谁的，where 问哪里，when 问何时，which 问哪个，why 问原因，how 问怎样。',
      'what = 什么, who = 谁, whose = 谁的, where = 哪里, when = 何时, which = 哪个, why = 为什么, how = 怎样',
    ),
  },
  'how-questions': {
    grade: 1,
    name: say('how many、how old 等问句', 'How many, how old, how much'),
    frame: 'How many / old / much …?',
    tip: say(
      'how many 问数量，how old 问年龄，how much 问价钱或不可数的量，how long 问多长，how often 问多久一次。',
      'Ask "how many" for a number, "how old" for an age, "how much" for a price and "how long" for a length.',
    ),
  },
  'yes-no': {
    grade: 1,
    name: say('一般疑问句', 'Yes-or-no questions'),
    frame: 'Is it …? / Do you …?',
    tip: say(
      '有 am、is、are 就把它放到句首；其他动词用 Do 提问，he、she、it 用 Does。',
      'Move am, is or are to the front. With other verbs start with Do, or Does for he, she and it.',
    ),
  },
  negatives: {
    grade: 1,
    name: say('否定句', 'Saying no with not'),
    frame: "… is not … / I don't …",
    tip: say(
      "am、is、are 后面加 not；其他动词前加 don't，he、she、it 用 doesn't。",
      "Put not after am, is or are. Before other verbs use don't, or doesn't for he, she and it.",
    ),
  },
  'there-be': {
    grade: 1,
    name: say('There is 和 There are', 'There is and There are'),
    frame: 'There is … / There are …',
    tip: say(
      '说某处有什么：一个或不可数的用 There is，多个用 There are。',
      "Use There is for one thing or something you can't count, and There are for more than one.",
    ),
  },
  place: {
    grade: 1,
    name: say('方位介词', 'Saying where things are'),
    frame: 'in / on / under / behind …',
    tip: say(
      'in 在里面，on 在上面，under 在下面，behind 在后面，near 在附近，next to 紧挨着，between 在两者中间。',
      'In, on, under, behind, near, next to and between come before the place.',
    ),
  },
  describing: {
    grade: 1,
    name: say('用形容词描述', 'Describing words'),
    frame: 'It is big. / a big dog',
    tip: say(
      '形容词放在名词前面，或者放在 is、are、look、feel 的后面。',
      'A describing word goes before its noun, or after is, are, look or feel.',
    ),
  },
  polite: {
    grade: 1,
    name: say('问候和礼貌用语', 'Greetings and polite phrases'),
    frame: 'Hello. / Thank you. / Sorry.',
    tip: say(
      '问候、道谢和祝福都有固定的说法，要整句记住。',
      'Greetings, thanks and good wishes are set phrases, so learn each one whole.',
    ),
  },
  want: {
    grade: 1,
    name: say('说想要什么', 'Saying what you want'),
    frame: "I want … / I'd like …",
    tip: say(
      'want 和 would like 后面直接跟东西；想做某事，要用 to 加动词原形。',
      'Follow want or would like with a thing, or with to and a plain verb.',
    ),
  },
} satisfies Record<string, Rule & { grade: Grade }>;
