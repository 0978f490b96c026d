import type { Beat } from '@/content/dialogue/script';
import { thingInChinese, withArticle, type Thing } from '@/content/dialogue/things';
import { wordsIn } from '@/content/english/markup';
import { say } from '@/shared/language';
import { YES_AND_NO } from './short-answers';
import { beatsOf, currentBeat, type Advice, type DialogueState } from './state';

export const IN_ENGLISH = say('用英语可以这样说：', 'In English, you can say:');
const FOR_EXAMPLE = say('这里可以这样回答：', 'Here is one way to answer:');

const PHRASES: [RegExp, string][] = [
  [/多少钱/, 'How much is it?'],
  [/你叫什么/, "What's your name?"],
  [/你几岁|你多大/, 'How old are you?'],
  [/你好吗/, 'How are you?'],
  [/早上好/, 'Good morning!'],
  [/[你您]好/, 'Hello!'],
  [/谢谢/, 'Thank you!'],
  [/再见|拜拜/, 'Goodbye!'],
  [/对不起/, "I'm sorry."],
];

const DENIAL = /[不没]/;
const SHARE_ALIKE = 0.7;

export function formFor(
  { thing: model, form, written }: NonNullable<Beat['slot']>,
  thing: Thing,
  said: string,
): string {
  const { first, second } = thing;
  if (!second) return first;
  const counted = /([一两二三四五六七八九十\d]+)[个只支本辆根]/.exec(said)?.[1];
  const count =
    counted && /^(?:fruit|food|animal|toy|stationery)$/.test(thing.kind) && thingInChinese(counted, 'number');
  if (count) return count.first === 'one' ? withArticle(first) : `${count.first} ${second}`;
  if (/^an? /.test(written)) return withArticle(first);
  return model.second && form === model.first ? first : second;
}

/** The beat's answer, about the thing that the child named in either language. */
function answerNaming({ slot }: Beat, said: string): string | undefined {
  const thing = slot && thingInChinese(said, slot.thing.kind);
  if (!thing) return undefined;
  const takesCount = !/(?:some|my|the) $/i.test(slot.before);
  return `${slot.before}${formFor(slot, thing, takesCount ? said : '')}${slot.after}`;
}

/** Whether the words are a short yes or no, or one of the script's answers about whatever thing. */
export function isKnownRight(state: DialogueState, said: string): boolean {
  const bare = (text = '') => wordsIn(text.toLowerCase().replace(/\bplease\b/g, '')).join(' ');
  const scripted = beatsOf(state).flatMap((beat) => [beat.answer.en, answerNaming(beat, said)]);
  return [...scripted, ...YES_AND_NO.flat()].some((right) => right && bare(right) === bare(said));
}

function asAnswer(beat: Beat, said: string): string | undefined {
  const isNo = DENIAL.test(said);
  if (beat.expects === 'yesOrNo' && /^我?(?:[不没是对好要会能有想嗯]|可以|喜欢)/.test(said)) {
    return (YES_AND_NO.find((pair) => pair.includes(beat.answer.en)) ?? ['Yes.', 'No.'])[Number(isNo)];
  }
  return isNo ? undefined : answerNaming(beat, said);
}

function isAlike(one: string, other: string): boolean {
  const [ours = [], theirs = []] = [one, other].map((text) => [...new Set(text.match(/\p{Script=Han}/gu))]);
  const shared = ours.filter((character) => theirs.includes(character)).length;
  return DENIAL.test(one) === DENIAL.test(other) && shared >= SHARE_ALIKE * Math.max(ours.length, theirs.length);
}

/** The English for a reply in Chinese. Where the script has none, its own answer is offered as an example. */
export function englishFor(state: DialogueState, said: string): Advice {
  const beat = currentBeat(state);
  const phrase = PHRASES.find(([chinese]) => chinese.test(said))?.[1];
  const sentence =
    (phrase?.endsWith('?') ? phrase : asAnswer(beat, said)) ??
    beatsOf(state).find(({ slot, answer }) => !slot && isAlike(said, answer.zh))?.answer.en ??
    phrase;
  return { tip: sentence ? IN_ENGLISH : FOR_EXAMPLE, said: null, sentence: sentence ?? beat.answer.en };
}
