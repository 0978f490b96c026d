import { findLesson } from '@/content/catalogue';
import { unitMaterial } from '@/content/english';
import { findMathsPoint } from '@/content/maths/points';
import type { Dashboard } from '@/shared/contracts/dashboard';
import { say, type Language } from '@/shared/language';
import type { WeekFinding } from './queries';
import { englishLessonOf } from './work';

type Question = Dashboard['tonight'];

/** A "why" that needs no board, and is not in the child's own voice. */
const SUITS_A_PARENT = /^Why\b(?!.*\b(I|my|it|they|them|this|that|these|here|both)\b)/;

const inTurn = <Choice>(choices: Choice[], day: number) => choices[day % choices.length];

function mathsQuestion(pointIds: string[], language: Language, day: number): Question {
  const [point] = pointIds.flatMap((id) => findMathsPoint(id) ?? []);
  if (!point) return null;
  const suited = point.commonQuestions.filter(({ question }) => SUITS_A_PARENT.test(question.en));
  const topic = point.name[language];
  const { question, answer } = inTurn(suited, day) ?? {
    question: say(`你能举个例子，给我讲讲${topic}吗？`, 'Can you teach me this, with an example of your own?'),
    answer: point.bigIdea,
  };
  return { subject: 'maths', topic, question: question[language], answer: answer[language] };
}

function englishQuestion(lessonId: string, language: Language, day: number): Question {
  const word = inTurn(unitMaterial(lessonId)?.words ?? [], day);
  const topic = findLesson(lessonId)?.lesson.title[language];
  if (!word || !topic) return null;
  const question = say(`‘${word.meaning}’用英语怎么说？`, `How do you say ${word.meaning} in English?`);
  return { subject: 'english', topic, question: question[language], answer: word.text };
}

/** Asks about a weak point that is fresh in the child's mind, or else the latest maths, or else an English word. */
export function questionForTonight(
  weakIds: string[],
  findings: WeekFinding[],
  language: Language,
  day: number,
): Question {
  const freshIds = findings.map(({ knowledgePointId }) => knowledgePointId);
  const english = findings.find(({ subject, source }) => subject === 'english' && source !== 'paper');
  return (
    mathsQuestion([...weakIds.filter((id) => freshIds.includes(id)), ...freshIds], language, day) ??
    (english && englishQuestion(englishLessonOf(english), language, day)) ??
    mathsQuestion(weakIds, language, day)
  );
}
