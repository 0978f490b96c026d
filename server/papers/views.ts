import { findEdition, findKnowledgePoint, findLesson } from '@/content/catalogue';
import { volumeName } from '@/content/editions';
import { findMisconception } from '@/content/maths/misconceptions/catalogue';
import type { ReportRow } from '@/drizzle/schema/papers';
import type { Learner } from '@/server/children/queries';
import { courseState } from '@/server/courses/course-state';
import type { Store } from '@/server/services';
import type { DiagnosisReport, ErrorCause, Paper, RecommendedLesson, ReportQuestion } from '@/shared/contracts/papers';
import type { Cause, DiagnosedQuestion, PointLevel } from '@/shared/diagnosis';
import type { Language } from '@/shared/language';
import { ANSWER_SEPARATOR } from '@/shared/paper';
import { asWritten } from './marking/answers';
import { maskUnconfirmedLines } from './marking/working';
import { getEnglishItems } from './practice';
import { earlierLevels, reportOf, type OwnedPaper } from './queries';
import { entryFor } from './report/entry';
import { keyOf } from './report/question-item';
import { known } from './report/tallies';

function toQuestion(question: DiagnosedQuestion, grade: number, language: Language): ReportQuestion {
  const key = question.mark === 'wrong' && question.expected ? keyOf(question, grade) : [];
  return {
    ...question,
    working: maskUnconfirmedLines(question),
    rightAnswer: key.map(asWritten).join(ANSWER_SEPARATOR) || null,
    parting: question.parting?.[language] ?? null,
    entry: entryFor(question, grade),
  };
}

const toCause = (cause: Cause, language: Language): ErrorCause => ({
  ...cause,
  name: findMisconception(cause.misconceptionId ?? '')?.name[language] ?? null,
});

async function toLessons(store: Store, child: Learner, report: ReportRow): Promise<RecommendedLesson[]> {
  const ownBook = await courseState(store, child, child[`${report.subject}EditionId`]);
  return report.recommendedLessonIds
    .flatMap((id) => known(findLesson(id)))
    .map(({ lesson, unit, course }) => {
      const otherBook = course !== ownBook.course && findEdition(course.id);
      const tested = report.mastery.find(({ knowledgePointId }) => lesson.knowledgePointIds.includes(knowledgePointId));
      return {
        ...lesson,
        unit,
        subject: course.subject,
        title: lesson.title[child.language],
        bookTitle: otherBook ? volumeName(otherBook)[child.language] : null,
        knowledgePointId: tested?.knowledgePointId ?? lesson.knowledgePointIds[0] ?? '',
        isOpen: ownBook.lessons.some((own) => own.lesson === lesson && own.status !== 'locked'),
      };
    });
}

/** Null while an answer on `pointId` is unsure: many of those are wrong, so the change would look better than it is. */
function findComparableLevel(
  pointId: string,
  earlier: PointLevel[],
  questions: DiagnosedQuestion[],
): PointLevel | null {
  if (questions.some(({ knowledgePointId, mark }) => knowledgePointId === pointId && mark === 'unsure')) return null;
  return earlier.find(({ knowledgePointId }) => knowledgePointId === pointId) ?? null;
}

async function toReport(store: Store, { child, upload }: OwnedPaper, report: ReportRow): Promise<DiagnosisReport> {
  const { language } = child;
  const earlier = await earlierLevels(store.db, upload);
  const remarks = report.abilitySummary.map(({ about, text }) => ({ about, text: text[language] }));
  return {
    ...report,
    headline: { title: report.headline.title[language], detail: report.headline.detail[language] },
    questions: report.questions.map((question) => toQuestion(question, upload.grade, language)),
    mastery: report.mastery.map((point) => ({
      ...point,
      name: findKnowledgePoint(point.knowledgePointId)?.name[language] ?? '',
      before: findComparableLevel(point.knowledgePointId, earlier, report.questions),
    })),
    errorGroups: report.errorGroups.map((group) => ({
      ...group,
      causes: group.causes.map((cause) => toCause(cause, language)),
    })),
    abilities: report.abilities.map((ability) => ({ ...ability, name: ability.name[language] })),
    abilitySummary: remarks.map(({ text }) => text).join(language === 'zh' ? '' : ' '),
    remarks,
    lessons: await toLessons(store, child, report),
    canPractise:
      report.subject === 'maths' ? report.mastery.length > 0 : getEnglishItems({ child, upload }, report).length > 0,
  };
}

export async function toPaper(store: Store, paper: OwnedPaper): Promise<Paper> {
  const { id, status, imagePaths, createdAt } = paper.upload;
  const report = status === 'done' ? await reportOf(store.db, id) : null;
  return {
    ...paper.upload,
    createdAt: createdAt.toISOString(),
    photos: imagePaths.map((_, index) => `/papers/${id}/pages/${index + 1}?turn=${report?.pages[index]?.turn ?? 0}`),
    report: report && (await toReport(store, paper, report)),
  };
}
