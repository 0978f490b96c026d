import { agreesWithVerdict, claimsProgress, statesFalseSum, unfitReason } from '@/server/guard';
import type { Situation } from './prompt';
import { MATHS_TALK, topicOf } from './rules/child-questions';
import type { Move } from './rules/move';
import { boardLines, currentQuestion, givesAway } from './rules/question';
import { numbersIn, sharedTerms, termsOf } from './rules/terms';
import { sentencesOf, wasSaid } from './wording/phrasing';
import type { TurnVerdict } from '@/shared/contracts/tutor';

interface Draft extends Pick<Situation, 'state' | 'words'> {
  say: string;
  move: Move;
  verdict: TurnVerdict;
}

const MOST_SENTENCES = 3;
const MOST_CHARACTERS = { zh: 80, en: 220 };
const TEACHING_TALK =
  /[想试看对好错难棒慢差急]|接近|一起|我们|加油|努力|坚持|谢谢|关系|认真|仔细|\b(think|thought|tr(y|ied)|look|check|right|yes|exactly|good|great|nice|well done|okay|yet|quite|hard|tricky|stuck|thank|together|help|effort|careful|got it|close|almost|nearly|let's|worry)/i;
const SHARE_ON_TOPIC = 0.4;
const NAMES_AN_ANSWER =
  /(?<!你的)(答案|得数|结果)(是不是|会不会是|应该是|就?是|等于|为)\s*\d|\bthe (answer|result)( (is|(would|could|should|must) be))? \d/i;
const FLATTERY = /聪明|天才|\b(clever|smart|genius|gifted)\b/i;

const questionsIn = (text: string) => text.match(/[?？]/g)?.length ?? 0;

function isTooLong({ say, move }: Draft): boolean {
  const sentences = Math.max(MOST_SENTENCES, sentencesOf(move.say).length);
  return (
    sentencesOf(say).length > sentences ||
    say.length > Math.max(MOST_CHARACTERS[move.state.language], 1.25 * move.say.length)
  );
}

/** A number that nobody has mentioned is maths of the model's own, which nothing has checked. */
function bringsNewNumber({ say, move, state, words }: Draft): boolean {
  const { task, language } = state;
  const seen = [
    task.problem.prompt[language],
    currentQuestion(task).ask[language],
    ...boardLines(move.state),
    move.say,
    words,
  ];
  const known = numbersIn(seen.join(' '));
  return numbersIn(say).some((number) => !known.includes(number));
}

function strays({ say, move, state, words }: Draft): boolean {
  const topic = `${move.say} ${words} ${topicOf(state)}`;
  return sentencesOf(say)
    .filter((sentence) => !TEACHING_TALK.test(sentence) && !MATHS_TALK.test(sentence))
    .some((sentence) => sharedTerms(sentence, topic) < SHARE_ON_TOPIC * termsOf(sentence).size);
}

/** The answer may also be one of the problem's own numbers, which the model is otherwise free to mention. */
const proposesAnswer = ({ say, verdict }: Draft) => verdict !== 'right' && NAMES_AN_ANSWER.test(say);

/** A reply that drops the draft's question or adds one of its own leaves the child unsure what to answer. */
function changesTheAsking({ say, move }: Draft): boolean {
  const [asked, meant] = [questionsIn(say), questionsIn(move.say)];
  return asked > Math.max(meant, move.after.length === 0 ? 1 : 0) || (meant > 0 && asked === 0);
}

const FAULTS: Record<string, (draft: Draft) => boolean> = {
  empty: ({ say }) => !/[\p{L}\p{N}]/u.test(say),
  tooLong: isTooLong,
  revealsAnswer: (draft) => proposesAnswer(draft) || givesAway(draft.move.state, draft.say),
  falseSum: ({ say }) => statesFalseSum(say),
  againstVerdict: ({ say, verdict }) => !agreesWithVerdict(say, verdict),
  claimsProgress: ({ say }) => claimsProgress(say),
  newNumber: bringsNewNumber,
  offTopic: strays,
  flattery: ({ say }) => FLATTERY.test(say),
  changesTheAsking,
  repeats: ({ say, state }) => wasSaid(state, say),
};

/** Why the child must not see the model's words, or null if they may. */
export function faultIn(draft: Draft): string | null {
  if (draft.say === draft.move.say) return null;
  return (
    unfitReason(draft.say, draft.state.language) ??
    Object.entries(FAULTS).find(([, shows]) => shows(draft))?.[0] ??
    null
  );
}
