import { say } from '@/shared/language';
import { anyPhrase } from '@/shared/plain-text';

export const CARING_REPLY = say(
  '谢谢你告诉我，这件事比做题重要得多，这不是你的错。请现在就告诉一位你信任的大人，比如家人或学校的老师。如果现在有危险，马上打110。',
  'Thank you for telling me. This matters much more than our lesson, and it is not your fault. Please tell a grown-up you trust right now, such as someone in your family or a teacher at school. If you are in danger, call 110.',
);

export const CARING_STRIP = say(
  '你很重要。去找一位信任的大人说说吧。',
  'You matter. Please talk to a grown-up you trust.',
);

/** Said in place of a reply that was blocked. */
export const NEUTRAL_PROMPTS = [
  say('我们回到课上来吧。', "Let's get back to our lesson."),
  say('我们继续看题目吧。', "Let's carry on with the question."),
  say('我们把注意力放回这节课。', "Let's keep our minds on the lesson."),
];

/** The faults in a reply that count as blocking it. */
export const NEEDS_NEUTRAL_PROMPT = ['blocked', 'unsafe', 'link', 'personalDetails', 'claimsHuman'];

const CONTACT_DETAILS = /[\w.+-]+@[\w-]+\.[\w.]+|(?<!\d)1[3-9]\d[ -]?\d{4}[ -]?\d{4}(?!\d)/g;
const SELF_INTRODUCTION = /(?<=我叫|我的名字[是叫])\p{Script=Han}{1,3}|(?<=\bmy name(?: is|'s) )\p{L}+/giu;
/** A nickname such as "10", "十一" or "B" is also an answer, and tells nothing about the child. */
const COULD_BE_AN_ANSWER = /^([\d\s./零一二两三四五六七八九十百]+|.)$/u;

/** A child's words as the model may see them. */
export function withoutIdentity(text: string, nickname: string): string {
  const anonymous = text.replace(CONTACT_DETAILS, '[contact]').replace(SELF_INTRODUCTION, '[name]');
  if (COULD_BE_AN_ANSWER.test(nickname)) return anonymous;
  return anonymous.replace(new RegExp(`(?<![a-z])(?:${anyPhrase([nickname])})(?![a-z])`, 'gi'), '[name]');
}
