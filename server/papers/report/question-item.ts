import { isDeepStrictEqual } from 'node:util';
import { problemFromQuestion } from '@/content/maths/problem-from-question';
import { plainHash } from '@/server/hashing';
import { appendPaperSlip } from '@/server/mistakes/paper-slip';
import { asWritten } from '@/server/papers/marking/answers';
import { splitOptions } from '@/server/papers/marking/choice-keys';
import { workOutKey } from '@/server/papers/marking/mark-question';
import type { Answer } from '@/shared/answer';
import { exactValue, formatValue } from '@/shared/arithmetic';
import type { DiagnosedQuestion } from '@/shared/diagnosis';
import type { Problem } from '@/shared/item';
import { say, type Bilingual } from '@/shared/language';
import { markAnswer, showAnswer } from '@/shared/marking';
import { BLANK, type MarkedQuestion } from '@/shared/paper';
import { findFaultyOperation } from './wrong-step';

/** A fraction of the exact value. */
const ESTIMATE_TOLERANCE = 0.15;

/** A wrongly answered question as the tutor would teach it, provided that the tutor comes to the paper's own answer. */
export function problemOn({ text, answer, mark, expected }: MarkedQuestion, grade: number): Problem | null {
  if (mark !== 'wrong' || !expected) return null;
  const problem = problemFromQuestion(text, grade, answer);
  return problem && markAnswer(expected, showAnswer(problem.answer, 'zh')).verdict === 'right' ? problem : null;
}

/** A worksheet's prompt starts with an instruction, such as "算一算：", which is not part of the sum. */
const getTextWithoutInstruction = ({ printed, text }: MarkedQuestion) =>
  printed?.prompt.zh.replace(/^\D+[：\n]/, '') ?? text;

/** When one operation broke the child's own method, that operation is taught instead of the whole question. */
export function findProblemToTeach(question: MarkedQuestion, grade: number): Problem | null {
  const operation = findFaultyOperation(question);
  const text = getTextWithoutInstruction(question);
  return (operation && problemFromQuestion(operation.text, grade)) ?? problemOn({ ...question, text }, grade);
}

/** The answer to each part of a question. A bare sum has one, which is known already. */
export function keyOf(question: MarkedQuestion, grade: number): Answer[] {
  const { text, expected, key } = question;
  const isBareSum = text.indexOf('=') === text.length - 1 && !text.includes(BLANK);
  return key ?? (isBareSum && expected ? [expected] : workOutKey(question, grade)) ?? [];
}

/** An item has one answer, so of several blanks or parts only the one that was missed is asked again. */
function askingOneThing({ text, expected, form }: MarkedQuestion, key: Answer[]): Bilingual {
  // The options are shown as the answer's own.
  const [stem = text] = form === 'choice' ? splitOptions(text) : [];
  const missed = key.findIndex((answer) => isDeepStrictEqual(answer, expected));
  if (key.length < 2 || missed < 0) return say(stem, stem);
  if (!text.includes(BLANK)) return say(`${text}（答第${missed + 1}问）`, `${text} (Answer part ${missed + 1}.)`);
  const fillings = key.map((answer, index) => (index === missed ? BLANK : asWritten(answer)));
  const filled = text.replaceAll(BLANK, () => fillings.shift() ?? BLANK);
  return say(filled, filled);
}

/** On the paper the instruction is a section heading. An item carries it as its prompt's first line. */
function findInstruction({ text, form, subject }: MarkedQuestion, expected: Answer): Bilingual | undefined {
  if (form === 'judge') return say('判断对错。', 'True or false?');
  if (expected.kind === 'choice') return say('选一选。', 'Choose the answer.');
  if (subject === 'english') return say('填一填。', 'Fill in the blank.');
  if (expected.kind === 'comparison') return say('比较大小。', 'Compare.');
  if (expected.kind === 'estimate') return say('估一估。', 'Estimate.');
  if (/[<>]/.test(text) && !/\p{L}/u.test(text))
    return say('括号里最大能填几？', 'What is the largest whole number that fits?');
  if (/^[\d./%]+=$/.test(text)) return say('换一种写法，大小不变。', 'Write the same value in another way.');
  return undefined;
}

/** An estimate's key is only one of its usual roundings, so a retry accepts a range around the exact value. */
function widenEstimate({ text }: MarkedQuestion, expected: Answer): Answer {
  const exact = exactValue(/^(.*[-+×÷].*)≈(?:\( \))?$/.exec(text)?.[1] ?? '');
  const rounded = expected.kind === 'number' && exactValue(expected.value);
  if (!exact || !rounded) return expected;
  const margin = exact.mul(ESTIMATE_TOLERANCE).add(exact.sub(rounded).abs());
  return {
    kind: 'estimate',
    value: expected.value,
    low: formatValue(exact.sub(margin)),
    high: formatValue(exact.add(margin)),
  };
}

/** `parting` describes the answer on the paper, which a later retry need not repeat. */
function explainAnswer(expected: Answer, parting?: Bilingual | null): Bilingual {
  const answer = say(`正确答案是${showAnswer(expected, 'zh')}。`, `The answer is ${showAnswer(expected, 'en')}.`);
  return parting ? appendPaperSlip(answer, parting) : answer;
}

/** A wrongly answered question that the tutor has no working for, in its own words. */
export function plainItem(question: MarkedQuestion, grade: number, why?: Bilingual | null): DiagnosedQuestion['item'] {
  if (question.mark !== 'wrong' || !question.expected) return null;
  const expected = widenEstimate(question, question.expected);
  const isEnglish = question.subject === 'english';
  const prompt = askingOneThing(question, keyOf(question, grade));
  const instruction = findInstruction(question, expected);
  return {
    id: plainHash(`${prompt.zh} ${showAnswer(expected, 'zh')}`),
    type: expected.kind === 'choice' ? 'choice' : 'fill',
    prompt: instruction ? say(`${instruction.zh}\n${prompt.zh}`, `${instruction.en}\n${prompt.en}`) : prompt,
    answer: expected,
    traps: [],
    explanation: isEnglish && why ? why : explainAnswer(expected, why),
    isNewType: false,
  };
}
