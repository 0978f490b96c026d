import type { Answer } from '@/shared/answer';
import { exactValue } from '@/shared/arithmetic';
import { markAnswer } from '@/shared/marking';
import { ANSWER_SEPARATOR, type Doubt, type MarkedQuestion, type Marking } from '@/shared/paper';
import { plainText } from '@/shared/plain-text';
import { choiceKey, judgeKey } from './choice-keys';
import { englishKey } from './english-keys';
import { wordKey } from './word-keys';
import { findFirstWrongLine } from './working';

export type ReadQuestion = Pick<
  MarkedQuestion,
  'text' | 'answer' | 'form' | 'subject' | 'working' | 'unsureLineIndexes' | 'key'
>;
export type Outcome = Marking & Pick<MarkedQuestion, 'firstWrongLine' | 'otherText'>;

const UNIT_STEPS = [10, 60, 100, 1000, 10_000];

const answersOf = (answer: string) =>
  plainText(answer)
    .split(ANSWER_SEPARATOR)
    .map((each) => each.trim());

/** The text with "_" for each place to be filled. */
export const withBlanksMarked = (text: string) =>
  plainText(text)
    .replace(/\( ?\)|[○◯]|_+|(?<!\d)□(?!\d)|(?<=[=≈])$|(?<=[是得])(?:多少|几)[?。.]?$/g, '_')
    .replace(/(?<![\dA-Za-z]) (?![A-D]\.)| (?![\dA-Za-z])/g, '');

/** The answer for each blank, where code can work it out from the text. */
export function workOutKey(
  { text, answer, form, subject }: Omit<ReadQuestion, 'working'>,
  grade?: number,
): Answer[] | null {
  const blanked = withBlanksMarked(text);
  const asked = { text: exactValue(blanked) ? `${blanked}=_` : blanked, answers: answersOf(answer), grade };
  if (subject === 'english') return englishKey(asked);
  if (form === 'choice') return choiceKey(asked);
  return form === 'judge' ? judgeKey(asked) : wordKey(asked);
}

function markBlank(expected: Answer, given = ''): Marking {
  const marked = (mark: Marking['mark'], doubt: Doubt | null = null) => ({ mark, doubt, expected });
  if (!given) return marked('blank');
  // Other words may say the same thing.
  if (expected.kind === 'words' && /\p{sc=Han}/u.test(expected.accepted.join())) {
    return expected.accepted.includes(given) ? marked('right') : marked('unsure', 'key');
  }
  const { verdict, reason } = markAnswer(expected, given);
  if (verdict === 'none') return marked('unsure', 'reading');
  if (reason === 'unfinishedSum' || reason === 'otherUnit') return marked('unsure', 'key');
  return marked(verdict === 'right' ? 'right' : 'wrong');
}

/** A story's results may come in any order, and in another unit than the key's. */
function markStoryPart(expected: Answer, results: string[]): Marking {
  const marks = results.map((result) => markBlank(expected, result));
  const rescaled = results.flatMap((result) =>
    UNIT_STEPS.flatMap((step) => [`${result}×${step}`, `${result}÷${step}`]),
  );
  const isRescaled =
    expected.kind === 'number' && rescaled.some((sum) => exactValue(sum)?.equals(exactValue(expected.value) ?? 0));
  const missed: Marking = isRescaled ? { mark: 'unsure', doubt: 'key', expected } : markBlank(expected, results[0]);
  return marks.find(({ mark }) => mark === 'right') ?? missed;
}

function markAgainst(key: Answer[], { answer, form, working }: ReadQuestion): Marking | undefined {
  const answers = answersOf(answer);
  const results =
    key.length > 1
      ? [...answers, ...working.flatMap((line) => /=([\d./]+)[^=+×÷\d-]*$/.exec(line)?.[1] ?? [])]
      : answers;
  const marks = key.map((expected, index) =>
    form === 'word' ? markStoryPart(expected, results) : markBlank(expected, answers[index]),
  );
  return ['wrong', 'unsure', 'blank', 'right'].flatMap((worst) => marks.filter(({ mark }) => mark === worst))[0];
}

/** Marks a question, taking its text and answer as rightly read. */
export function markQuestion(question: ReadQuestion, grade?: number): Outcome {
  const { answer, form } = question;
  const marking = markAgainst(question.key ?? workOutKey(question, grade) ?? [], question);
  const expected = marking?.expected ?? null;
  if (answersOf(answer).every((each) => !each)) return { mark: 'blank', doubt: null, expected, firstWrongLine: null };
  if (marking?.mark === 'right') return { ...marking, firstWrongLine: null };

  const wrongLine = findFirstWrongLine(question);
  if (form === 'word' && wrongLine !== null) return { mark: 'wrong', doubt: null, expected, firstWrongLine: wrongLine };
  return {
    mark: 'unsure',
    doubt: 'key',
    expected,
    ...marking,
    firstWrongLine: marking?.mark === 'wrong' ? wrongLine : null,
  };
}
