import { itemOf } from '@/content/maths/draw';
import { findMathsPoint } from '@/content/maths/points';
import { found } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { openPractice, openTeaching, problemsToPractise } from '@/server/tutor/practice';
import { LIMITS } from '@/shared/limits';
import { questionIn } from './corrections';
import { reportOf, type OwnedPaper } from './queries';
import { targetOn, weakTargets } from './report/lessons';
import { problemOn } from './report/question-item';

/** One seed for a paper, so that its worksheet holds the very problems of its practice. */
const seedOf = ({ upload }: OwnedPaper) => parseInt(upload.id.slice(0, 7), 16);

/** A paper with nothing missed is practised on all that it tested. */
async function targetsOf({ db }: Services, { upload }: OwnedPaper, onlyPointId?: string) {
  const { mastery, questions } = await reportOf(db, upload.id);
  if (onlyPointId) return [targetOn(onlyPointId, questions)];
  const levels = mastery.filter(({ knowledgePointId }) => findMathsPoint(knowledgePointId));
  const weak = weakTargets(levels, questions);
  const tested = levels.slice(0, LIMITS.practicePoints).map(({ knowledgePointId }) => targetOn(knowledgePointId, questions));
  return weak.length > 0 ? weak : tested;
}

export const practisePaper = async (services: Services, paper: OwnedPaper, onlyPointId?: string) =>
  openPractice(services, paper.child, await targetsOf(services, paper, onlyPointId), seedOf(paper));

export async function worksheetItems(services: Services, paper: OwnedPaper) {
  const problems = await problemsToPractise(services, paper.child, await targetsOf(services, paper), seedOf(paper));
  return problems.map(itemOf);
}

export async function teachQuestion(services: Services, { child, upload }: OwnedPaper, questionId: string) {
  const question = questionIn((await reportOf(services.db, upload.id)).questions, questionId);
  const problem = found(problemOn(question, upload.grade), 'sum to teach');
  return openTeaching(services, child, problem, question.misconceptionId ?? undefined);
}
