import { fieldsOf, sentenceOf } from '@/content/english/markup';
import { say, type Bilingual } from '@/shared/language';
import { anyPhrase } from '@/shared/plain-text';
import { thingIn, type Mention } from './things';

/** One line of the partner's, and what answers it. */
export interface Beat {
  line: Bilingual;
  answer: Bilingual;
  starter: string;
  expects: 'thing' | 'yesOrNo' | 'question' | 'courtesy' | 'name' | 'phrase';
  /** The place in the answer where any thing of the same kind may stand. */
  slot?: Mention & { before: string; written: string; after: string };
  cues: RegExp[];
  /** `~` stands for the thing that the child named. */
  reaction?: Bilingual;
  reactionToNo?: Bilingual;
  goal?: Bilingual;
}

export interface Script {
  partner: string;
  role: Bilingual;
  mission: Bilingual;
  picture: string;
  beats: Beat[];
}

const COURTESIES: Record<string, string> = {
  hello:
    '{Hello/hi/hey/good morning/good afternoon/good evening/nice to meet you}! Nice to see you. | 你好！见到你真高兴。',
  thanks: '{Thank you/thanks}! | 谢谢你！',
  bye: '{Goodbye/bye/see you/good night}! See you! | 再见！回头见！',
};

const STOCK_ANSWERS: Record<string, string> = {
  ...COURTESIES,
  name: 'My name is Lily. | 我叫莉莉。',
  do: 'Yes, I do. | 是的。',
  can: 'Yes, I can. | 是的，我可以。',
  am: 'Yes, I am. | 是的。',
  is: 'Yes, it is. | 是的。',
  did: 'Yes, I did. | 是的。',
  please: 'Yes, please. | 好的，谢谢。',
  ok: 'Yes, good idea! | 好啊，好主意！',
  here: '{Here/sure/OK/yes/of course} you are. | 给你。',
  fine: "I'm {fine/good/OK/well/great/happy/not bad}, thank you. | 我很好，谢谢。",
};

const CUE = /\{([^/}]+)[^}]*\}/g;
const SLOT = /^(.*)\[(.+)\](.*)$/;

const optional = (en?: string, zh?: string) => (en && zh ? say(zh, en) : undefined);

function slotIn(answer: string): Beat['slot'] {
  const [, before = '', written, after = ''] = SLOT.exec(answer) ?? [];
  if (!written) return undefined;
  const mention = thingIn(written);
  if (!mention) throw new Error(`"${written}" is not in the tables of things`);
  return { ...mention, before, written, after };
}

function firstHalf(sentence: string): string {
  if (/^(?:Yes|No),/.test(sentence)) return 'Yes, … / No, …';
  const words = sentence.split(' ');
  return `${words.slice(0, Math.ceil(words.length / 2)).join(' ')} …`;
}

function expectation(source: string, answer: string): Beat['expects'] {
  if (Object.keys(COURTESIES).some((name) => source.includes(`@${name}`))) return 'courtesy';
  if (source.includes('@name')) return 'name';
  if (SLOT.test(answer)) return 'thing';
  if (!answer.includes('{')) return 'yesOrNo';
  return answer.endsWith('?') ? 'question' : 'phrase';
}

function readBeat(source: string): Beat {
  const [fields = '', goal] = source.replace(/@(\w+)/, (_, name: string) => STOCK_ANSWERS[name] ?? '').split(' # ');
  const [en, zh, marked, answerZh, ...reactions] = fieldsOf(fields);
  if (!en || !zh || !marked || !answerZh) throw new Error(`Expected a line and an answer: ${source}`);
  const answer = marked.replace(CUE, '$1');
  const slot = slotIn(answer);
  return {
    line: say(zh, en),
    answer: say(answerZh, answer.replace(/[[\]]/g, '')),
    starter: slot ? `${slot.before}…${slot.after.replace(/^\.$/, '')}` : firstHalf(answer),
    expects: expectation(source, marked),
    slot,
    cues: (marked.match(CUE) ?? []).map(
      (cue) => new RegExp(`\\b(?:${anyPhrase(cue.slice(1, -1).split('/'))})s?\\b`, 'i'),
    ),
    reaction: optional(reactions[0], reactions[1]),
    reactionToNo: optional(reactions[2], reactions[3]),
    goal: goal ? sentenceOf(goal) : undefined,
  };
}

/** docs/english.md describes the format. */
export function readScript(source: string): Script {
  const [heading = '', ...beats] = source.trim().split('\n');
  const [partner = '', role = '', roleZh = '', mission = '', missionZh = '', picture = ''] = fieldsOf(heading);
  return { partner, role: say(roleZh, role), mission: say(missionZh, mission), picture, beats: beats.map(readBeat) };
}

/** Fills the turns that a child frees by getting ahead of the script. */
export const SMALL_TALK = [
  "What's your favourite colour? | 你最喜欢什么颜色？ | I like [blue]. | 我喜欢蓝色。",
  "What's your favourite animal? | 你最喜欢什么动物？ | I like [cats]. | 我喜欢猫。",
  'Can you sing? | 你会唱歌吗？ | @can',
  'Do you like football? | 你喜欢足球吗？ | @do',
].map(readBeat);
