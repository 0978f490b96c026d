import { findMathsPoint } from '@/content/maths/points';
import type { DiagnosedQuestion } from '@/shared/diagnosis';
import { FORMS_IN_WORDS, type MarkedQuestion } from '@/shared/paper';

/** The Chinese characters in an instruction such as "用竖式计算". */
const MAX_INSTRUCTION_LENGTH = 5;
const MIN_STORY_LENGTH = 12;
const SHAPE_TERMS = /[方角边梯图扇]形|[直锐钝]角|圆|方体|周长|[面体容]积|线段/;

/** A worksheet may be printed in English, so its item's Chinese prompt is used. */
const getChineseText = ({ printed, text }: MarkedQuestion) => printed?.prompt.zh ?? text;

const countCharacters = (question: MarkedQuestion) => getChineseText(question).match(/\p{sc=Han}/gu)?.length ?? 0;

/** On our worksheet a bare sum has the form "fill" too, so `form` alone does not decide. */
export const isInWords = (question: MarkedQuestion) =>
  FORMS_IN_WORDS.includes(question.form) && countCharacters(question) > MAX_INSTRUCTION_LENGTH;

/** A story with quantities and no printed sum, whether it is answered with working, in a blank or by a choice. */
export function isWordProblem(question: MarkedQuestion): boolean {
  if (question.subject === 'english') return false;
  const text = getChineseText(question);
  const isStory = countCharacters(question) >= MIN_STORY_LENGTH && /\d/.test(text) && !/[+−×÷=]/.test(text);
  return question.form === 'word' || isStory;
}

/** True also for a story whose quantities are all in its figure. */
export const mayBeWordProblem = (question: MarkedQuestion) =>
  question.form === 'word' || countCharacters(question) >= MIN_STORY_LENGTH;

/** True also for a question with no knowledge point, whose topic is unknown. */
export function mayTestShapes(question: DiagnosedQuestion): boolean {
  const theme = findMathsPoint(question.knowledgePointId ?? '')?.theme;
  return !theme || theme === 'shapesAndMeasuring' || SHAPE_TERMS.test(getChineseText(question));
}
