import { itemOf } from '@/content/maths/draw';
import { findMathsPoint } from '@/content/maths/points';
import type { ReportRow } from '@/drizzle/schema/papers';
import { found } from '@/server/http/api-error';
import { toReviewQuestions } from '@/server/mistakes/book';
import type { Services } from '@/server/services';
import { openPractice, openTeaching, problemsToPractise } from '@/server/tutor/practice';
import type { Item } from '@/shared/item';
import { LIMITS } from '@/shared/limits';
import { questionIn } from './corrections';
import { keepWorksheet, reportOf, type OwnedPaper } from './queries';
import { selectEnglishExercises } from './report/english-exercises';
import { targetOn, weakTargets } from './report/lessons';
import { findProblemToTeach } from './report/question-item';

const REMEMBERED_ITEMS = 24;

/** One seed for a paper, so that its worksheet holds the very problems of its practice. */
const seedOf = ({ upload }: OwnedPaper) => parseInt(upload.id.slice(0, 7), 16);

/** A paper with nothing missed is practised on all that it tested. */
function targetsOf({ mastery, questions }: ReportRow, onlyPointId?: string) {
  if (onlyPointId) return [targetOn(onlyPointId, questions)];
  const levels = mastery.filter(({ knowledgePointId }) => findMathsPoint(knowledgePointId));
  const weak = weakTargets(levels, questions);
  const tested = levels
    .slice(0, LIMITS.practicePoints)
    .map(({ knowledgePointId }) => targetOn(knowledgePointId, questions));
  return weak.length > 0 ? weak : tested;
}

export const practisePaper = async (services: Services, paper: OwnedPaper, onlyPointId?: string) =>
  openPractice(
    services,
    paper.child,
    targetsOf(await reportOf(services.db, paper.upload.id), onlyPointId),
    seedOf(paper),
  );

export const getEnglishItems = (paper: OwnedPaper, report: ReportRow, onlyPointId?: string) =>
  selectEnglishExercises(report, { grade: paper.upload.grade, seed: seedOf(paper), onlyPointId });

export async function listEnglishExercises(services: Services, paper: OwnedPaper, onlyPointId?: string) {
  const report = await reportOf(services.db, paper.upload.id);
  return toReviewQuestions(services, paper.child, getEnglishItems(paper, report, onlyPointId));
}

export async function worksheetItems(services: Services, paper: OwnedPaper): Promise<Item[]> {
  const report = await reportOf(services.db, paper.upload.id);
  const items =
    report.subject === 'english'
      ? getEnglishItems(paper, report)
      : (await problemsToPractise(services, paper.child, targetsOf(report), seedOf(paper))).map(itemOf);
  // After a correction or a practice the problems differ, and an earlier print may still be on the child's desk.
  const earlier = (report.worksheet ?? []).filter((old) => !items.some(({ id }) => id === old.id));
  await keepWorksheet(services.db, paper.upload.id, [...items, ...earlier].slice(0, REMEMBERED_ITEMS));
  return items;
}

export async function teachQuestion(services: Services, { child, upload }: OwnedPaper, questionId: string) {
  const question = questionIn((await reportOf(services.db, upload.id)).questions, questionId);
  const problem = found(findProblemToTeach(question, upload.grade), 'sum to teach');
  return openTeaching(services, child, problem, question.misconceptionId ?? undefined);
}
