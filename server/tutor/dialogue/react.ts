import type { Beat } from '@/content/dialogue/script';
import { thingIn, thingsOf, withArticle, type Mention } from '@/content/dialogue/things';
import { say, type Bilingual } from '@/shared/language';
import { capitalised } from '@/shared/plain-text';
import { affirmed, isQuestion, saysNo } from './answered-beats';
import type { Heard } from './listen';
import { currentBeat, scenarioOf, type DialogueState } from './state';
import { formFor } from './translate';

const ECHOES = [say('~！真不错。', '~! Nice.'), say('~！知道啦。', '~! I see.'), say('~！真好。', "~! That's good.")];
const I_SEE = say('知道啦。', 'I see.');
const GOOD = say('好！', 'Good!');
const OH_OK = say('哦，好的。', 'Oh, OK.');
const WELCOME = say('不客气！', "You're welcome!");
const TIME_OR_LONG_NUMBER =
  /\d:\d|half|quarter|\w[ -](?:fifteen|twenty|thirty|forty|fifty)(?<!(?:at|are|'m|am) \w+)|ty[ -](?:one|t[wh]|f[oi]|s[ie]|eight|nine)/i;

const RETURNED_QUESTION = /^(?:and|(?:how|what) about) you\W*$/i;

const STOCK_REPLIES: [RegExp, Bilingual][] = [
  [/are you (?:an? )?(?:real|human|person|robot|AI)\b/i, say('我是AI，在和你演对话。', "I'm an AI. This is a play!")],
  [/how are you/i, say('我很好，谢谢！', "I'm fine, thank you!")],
  [/how old are you/i, say('不算很大！', 'Not very old!')],
  [/(?:and|about) you\W*$/i, say('我也一样！', 'Me too!')],
  [/(?:^|[,.!] ?)do you (?:like|have|want)/i, say('是的。', 'Yes, I do.')],
  [/(?:^|[,.!] ?)can you/i, say('是的，我可以。', 'Yes, I can.')],
];

export const joined = (...parts: (Bilingual | undefined)[]): Bilingual =>
  say(parts.map((part) => part?.zh ?? '').join(''), parts.flatMap((part) => part?.en || []).join(' '));

/** The thing as the partner says it back: "my mum" is "your mum", and a bare "apple" takes the form of `slot`. */
function echoOf({ thing, form }: Mention, text: string, slot?: Beat['slot']): Bilingual {
  const {
    kind,
    first,
    second = first,
    meanings: [meaning = ''],
  } = thing;
  if (kind === 'number') return say(second, first);
  if (kind === 'person') return say(`你的${meaning}`, `your ${form}`);
  if (kind === 'place' || kind === 'furniture') return say(meaning, `the ${form}`);
  if (kind === 'activity' || kind === 'chore') return say(meaning, second.replace(' my ', ' your '));
  if (['transport', 'weather', 'colour', 'size'].includes(kind)) return say(meaning, first);
  const [lead = ''] = text.toLowerCase().split(form.toLowerCase());
  const before =
    lead
      .split(' ')
      .filter((word) => word && !thingIn(word, 'size') && !thingIn(word, 'colour'))
      .at(-1) ?? '';
  if (/^an?$/i.test(before) && form === first) return say(meaning, withArticle(form));
  const count = thingIn(before, 'number')?.thing;
  return count
    ? say(`${count.second}${kind === 'animal' ? '只' : '个'}${meaning}`, `${count.first} ${form}`)
    : say(meaning, slot && form === first ? formFor(slot, thing, '') : form);
}

function echoing(template: Bilingual, text: string, slot?: Beat['slot']): Bilingual {
  const kind = slot?.thing.kind;
  const mention = thingIn(affirmed(text), kind);
  if (!mention || (mention.thing.kind === 'number' && (!kind || TIME_OR_LONG_NUMBER.test(text)))) return I_SEE;
  const { zh, en } = echoOf(mention, text, slot);
  return say(template.zh.replace('~', zh), template.en.replace('~', capitalised(en)));
}

function reactionTo({ turns }: DialogueState, beat: Beat, text: string): Bilingual | undefined {
  const { expects, slot, reaction, reactionToNo } = beat;
  if (slot) return echoing(reaction ?? ECHOES[turns % ECHOES.length] ?? I_SEE, text, slot);
  if (expects === 'yesOrNo' && saysNo(text)) return reactionToNo ?? OH_OK;
  if (expects === 'courtesy') return beat.answer.en.startsWith('Thank') ? WELCOME : undefined;
  return reaction ?? GOOD;
}

function replyToQuestion(state: DialogueState, text: string): Bilingual | undefined {
  const { partner, role } = scenarioOf(state);
  if (/your name|who are you/i.test(text)) return say(`我是${partner}。`, `I'm ${partner}.`);
  if (/how much/i.test(text) && role.en === 'shopkeeper') return say('十元。', 'Ten yuan, please.');
  const kind = /(?<=your favou?rite )\w+|(?<=what )\w+(?= do you like)/i.exec(text)?.[0] ?? '';
  const [liked] = thingsOf(kind.toLowerCase().replace(/s$/, '').replace('color', 'colour'));
  if (liked) return say(`我喜欢${liked.meanings[0]}。`, `I like ${liked.second ?? liked.first}.`);
  return STOCK_REPLIES.find(([question]) => question.test(text))?.[1];
}

function reactionToAside(state: DialogueState, text: string): Bilingual {
  if (/^(?:can|may) I\b/i.test(text)) return say('当然！', 'Sure!');
  if (/\bsorry\W*$/i.test(text)) return say('没关系。', "That's OK.");
  if (/^I(?:'m| am| feel) (?:very |so )?(?:sad|tired|ill|sick|bad|not (?:good|well|happy|fine))\W*$/i.test(text))
    return say('哦，希望你快点好起来。', "Oh, I'm sorry.");
  if (/^I (?:love|like) you\W*$/i.test(text)) return say('你真友好！', 'How nice of you!');
  if (/^(?:(?:good ?)?bye|see you|good night|have a (?:nice|good) day)\b/i.test(text))
    return say('哦，先别走！', 'Oh, wait!');
  if (isQuestion(text)) return say('抱歉，我不知道。', "Sorry, I don't know.");
  if (saysNo(text)) return currentBeat(state).reactionToNo ?? OH_OK;
  if (/^(?:ok|okay|yes|me too|you(?:'re| are) welcome|(?:that's |very )?(?:nice|great|cool))\W*$/i.test(text))
    return say('好的。', 'OK.');
  if (/\bthank/i.test(text)) return WELCOME;
  if (/\b(?:nice|glad|good|happy) to (?:meet|see) you\b/i.test(text)) return say('我也很高兴！', 'Me too!');
  if (/^(?:hello|hi|good (?:morning|afternoon|evening))\b/i.test(text)) return say('你好！', 'Hello!');
  return echoing(say('~？知道啦。', '~? I see.'), text);
}

/** What the partner says to English words, before the script's next line. */
export function react(state: DialogueState, { said, advice, answered }: Heard): Bilingual {
  const text = advice?.sentence ?? said;
  if (answered.length === 0 && RETURNED_QUESTION.test(text)) return say('你先说！', 'You first!');
  const isScripted = answered.some(({ expects }) => expects === 'question');
  const reply = isQuestion(text) && !isScripted ? replyToQuestion(state, text) : undefined;
  if (answered.length === 0) return reply ?? reactionToAside(state, text);
  return joined(...answered.map((beat) => reactionTo(state, beat, text)), reply);
}
