import { thingIn, thingsOf, withArticle } from '@/content/dialogue/things';
import { say, type Bilingual } from '@/shared/language';
import { anyPhrase, pattern } from '@/shared/plain-text';
import type { Advice } from './state';

interface Slip {
  shape: RegExp;
  mend: (written: string) => string;
  tip: Bilingual;
}

const VERBS = `like likes liked; love loves loved; want wants wanted; have has had; go goes went; play plays played;
  eat eats ate; see sees saw; swim swims swam; sing sings sang; buy buys bought; take takes took; visit visits visited;
  live lives lived; need needs needed; make makes made; get gets got; draw draws drew`
  .split(';')
  .map((entry) => entry.trim().split(' '));

const formOf = (verb: string, index: number) =>
  VERBS.find((forms) => forms.includes(verb.toLowerCase()))?.[index] ?? verb;

/** These are also a food, a colour or a verb, so they may rightly stand bare. */
const MAY_STAND_BARE = /^(chicken|fish|duck|rabbit|goat|frog|sheep|orange|rubber|cook)$/;

const nounsOf = (...kinds: string[]) =>
  anyPhrase(thingsOf(...kinds).flatMap(({ first, second }) => (second && !MAY_STAND_BARE.test(first) ? first : [])));

const shape = pattern('i');
/** Each rule keeps to a place in the sentence where its words cannot be right: "Does he like" never meets "he like". */
const START = /(?:^|[.!?] )(?:(?:yes|no|oh|ok|hello|hi|because|but|now),? )?/;
const END = / ?(?:[.!?]|,? please|$)/;
const VERB = anyPhrase(VERBS.flatMap((forms) => forms.slice(0, 1)));
const MANY = /two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|twenty|[2-9]|[1-9]\d/;
const COUNTED = nounsOf('animal', 'fruit', 'food', 'toy', 'stationery', 'clothes', 'body');
const NEVER_BARE = nounsOf('animal', 'toy', 'job');
const HE = /he|she|my (?:mother|father|mum|mom|dad|sister|brother|grandma|grandpa|(?:best )?friend)/;
const STATE = shape`(?:very |so )?(?:happy|hungry|thirsty|tired|fine|tall|short|big|small|sad|cute|sunny|hot|cold|${MANY} years old)`;
const WEATHER_NOUN = /sun|rain|snow|wind|cloud/;
const ACTION = /go|eat|buy|see|be|swim|sing|have|visit|watch TV|play (?:football|basketball|games|with)/;

const plural = (noun: string) => thingIn(noun)?.thing.second ?? `${noun}s`;
const BE_TIP = say(
  'I 配 am，he、she、it 配 is，其余配 are。',
  'I goes with am, he, she and it with is, the rest with are.',
);
const AN_TIP = say('元音前用 an，其余用 a。', 'Use an before a vowel sound, and a before the rest.');
const CAN_TIP = say('can 后面直接跟动词原形。', 'After can, use the plain verb.');

const SLIPS: Slip[] = [
  {
    shape: shape`(?<=(?:${START}|\b(?:want|like|have|has|got|see|need|buy|are) )${MANY} )(?:${COUNTED}|brother|sister|friend|chair)(?=${END}| and (?:an?|${MANY}) )|(?<=\b${MANY} )year(?= old${END})(?<!\b(?:an?|the|my|your) \w+ year)`,
    mend: plural,
    tip: say('不止一个，名词要用复数。', 'More than one needs the plural.'),
  },
  {
    shape: shape`(?<=${START}|\b(?:want|like|have|has|see|need|eat|be|am|it's|I'm|it is|this is|here is) )a(?= (?:apple|orange|egg|elephant|eraser|umbrella|ice cream|eye|ear|arm|artist|astronaut|engineer|animal|old)\b)`,
    mend: (article) => `${article}n`,
    tip: AN_TIP,
  },
  { shape: shape`\ban(?= (?![aeiou])${COUNTED}\b)`, mend: (article) => article.charAt(0), tip: AN_TIP },
  {
    shape: shape`(?<=${START}(?:yesterday|last (?:week|weekend|year|night|summer|holiday)),? (?:I|we|they|${HE}) )(?!have)${VERB}\b|(?<=${START}(?:I|we) )(?:go|play|eat|swim|buy|visit)(?=(?: (?:to|the|a|an|some))*(?: \w+)? (?:yesterday|last (?:week|weekend|year|night))${END})`,
    mend: (verb) => formOf(verb, 2),
    tip: say('说过去的事，动词要用过去式。', 'It has happened already, so use the past form.'),
  },
  {
    shape: shape`(?<=${START}${HE} )(?:${VERB}|don't)(?= )`,
    mend: (verb) => (/don't/i.test(verb) ? "doesn't" : formOf(verb, 1)),
    tip: say('说“他”或“她”，动词要用三单形式。', 'After he or she, the verb ends in s.'),
  },
  { shape: shape`(?<=${START}I )(?:is(?! for\b)|are)(?= )`, mend: () => 'am', tip: BE_TIP },
  { shape: shape`(?<=${START}(?:it|this|${HE}) )(?:am|are)(?= (?!you))`, mend: () => 'is', tip: BE_TIP },
  { shape: shape`(?<=${START}(?:you|we|they|these) )(?:am|is)(?= )`, mend: () => 'are', tip: BE_TIP },
  {
    shape: shape`(?<=${START})(?:(?:I|it|${HE})(?= ${STATE}${END})|my name(?= (?:Amy|Ben|Lily|Lucy|Sam|Tom)${END}))`,
    mend: (subject) => `${subject} ${/^i$/i.test(subject) ? 'am' : 'is'}`,
    tip: say('别漏了 am 或 is。', 'This sentence needs am or is.'),
  },
  {
    shape: shape`(?<=${START}(?:I|we|they) )very(?= (?:like|love|want)\b)`,
    mend: () => 'really',
    tip: say('very 不能直接放在动词前，可以用 really。', 'Before a verb, say really instead of very.'),
  },
  {
    shape: shape`(?<=${START}(?:I|we|they))(?: am| are|'m|'re)(?= (?:want|have|agree|eat|go to|can|need)(?: |${END}))`,
    mend: () => '',
    tip: say('已经有动词了，不用再加 am 或 are。', 'One verb is enough here: leave out am or are.'),
  },
  {
    shape: shape`(?<=${START}(?:(?:I|we|they) (?:want|would like)|I'd like|${HE} wants) )${ACTION}(?= (?:to|an?|the|some|my|you|home|in)\b|${END})`,
    mend: (verb) => `to ${verb}`,
    tip: say('“想做某事”，动词前要加 to。', 'Put to before the thing you want to do.'),
  },
  { shape: shape`(?<=${START}(?:I|we|you|they|it|${HE}) can) to(?= \w)`, mend: () => '', tip: CAN_TIP },
  {
    shape: shape`(?<=${START}(?:I|we|you|they|it|${HE}) can )(?:swimm|sing|danc|read|draw|runn|jump|cook|play)ing\b`,
    mend: (verb) => thingIn(verb, 'activity')?.thing.first ?? verb.slice(0, -3),
    tip: CAN_TIP,
  },
  {
    shape: shape`(?<=${START}there )(?:(?:have|has) (?:an?|one|many|${MANY})\b|is ${MANY}(?= ${COUNTED}e?s\b))`,
    mend: (words) => words.replace(/^\w+/, / (an?|one)$/i.test(words) ? 'is' : 'are'),
    tip: say('说“有”：一个用 There is，多个用 There are。', 'Say There is for one, and There are for more.'),
  },
  {
    shape: shape`(?<=${START}(?:I|we|they) )(?:no|not)(?= (?:like|want|have|know|need)\b)`,
    mend: () => "don't",
    tip: say("动词前的“不”要说 don't。", "To say no with a verb, use don't."),
  },
  {
    shape: shape`(?<=${START}(?:I (?:have|want|see|can see|want to be)|it's|it is|this is|${HE} is) )${NEVER_BARE}(?=${END})`,
    // With a capital it is a name, as in "This is Panda."
    mend: (noun) => (/^[a-z]/.test(noun) ? withArticle(noun) : noun),
    tip: say('说“一个”，别漏了 a 或 an。', 'One of something needs a or an.'),
  },
  {
    shape: shape`(?<=${START}(?:I|we) (?:don't |really )?(?:like|love) )${NEVER_BARE}(?=${END})`,
    mend: (noun) => (/^[a-z]/.test(noun) ? plural(noun) : noun),
    tip: say('喜欢一类东西，要用复数。', 'When you like them all, use the plural.'),
  },
  {
    shape: shape`(?<=${START}(?:I|we|they|${HE}) )(?:no|not|don't) can(?= |${END})`,
    mend: () => "can't",
    tip: say("“不会”要说 can't。", "To say no with can, use can't."),
  },
  {
    shape: shape`(?<=\b(?:what's|what is) )you(?= (?:name|favou?rite)\b)`,
    mend: () => 'your',
    tip: say('“你的”要说 your。', 'Before a thing, you becomes your.'),
  },
  {
    shape: shape`(?<=${START}today is )${WEATHER_NOUN}(?=${END})|(?<=${START}(?:it's|it is) )${WEATHER_NOUN}(?= today${END})`,
    mend: (noun) => (/sun/i.test(noun) ? 'sunny' : `${noun}y`),
    tip: say('说天气，要用 sunny、rainy 这样的词。', 'For the weather, use words like sunny and rainy.'),
  },
  {
    shape: shape`(?<=${START}I )have(?= ${MANY} years old${END})`,
    mend: () => 'am',
    tip: say('说年龄用 am，不用 have。', 'Tell your age with am.'),
  },
  {
    shape: shape`(?<=\b(?:go|going|went) to )(?:zoo|supermarket|library|museum|bookshop)(?=${END})`,
    mend: (place) => `the ${place}`,
    tip: say('这个地点前面要加 the。', 'This place needs the.'),
  },
];

function fixFirstSlip(said: string): Advice | undefined {
  return SLIPS.map(({ shape, mend, tip }) => ({ tip, said, sentence: said.replace(shape, mend) })).find(
    ({ sentence }) => sentence !== said,
  );
}

/** `said` with every known slip corrected, since the child repeats it, and the tip for the first one only. */
export function fixOf(said: string): Advice | undefined {
  const firstFix = fixFirstSlip(said);
  if (!firstFix) return undefined;
  return {
    ...firstFix,
    sentence: SLIPS.reduce((text, { shape, mend }) => text.replace(shape, mend), firstFix.sentence),
  };
}
