import { englishCourses, unitMaterial } from '@/content/english';
import type { ReportRow } from '@/drizzle/schema/papers';
import { lessonsOf } from '@/server/courses/course-state';
import type { Item } from '@/shared/item';
import { groupsOf } from '@/shared/lists';
import { showAnswer } from '@/shared/marking';
import { seededRandom } from '@/shared/random';
import { weakTargets } from './lessons';
import { recordsOf } from './records';

const MAX_EXERCISE_COUNT = 8;
const MAX_REPEATED_COUNT = 4;
/** A unit may have only two exercises on a grammar point. */
const MAX_UNITS_PER_POINT = 6;

type EnglishReport = Pick<ReportRow, 'mastery' | 'questions' | 'recommendedLessonIds'>;

interface SelectionOptions {
  grade: number;
  seed: number;
  /** Restricts the exercises to this point. By default they cover the report's weak points. */
  onlyPointId?: string;
}

/** Textbook units that teach `pointId`: the recommended ones first, then those of any series nearest to `grade`. */
function findUnitIds(pointId: string, recommendedIds: string[], grade: number): string[] {
  return englishCourses
    .filter(({ kind }) => kind === 'sync')
    .sort((a, b) => Math.abs(a.grade - grade) - Math.abs(b.grade - grade))
    .flatMap(lessonsOf)
    .filter(({ knowledgePointIds }) => knowledgePointIds.includes(pointId))
    .map(({ id }) => id)
    .sort((a, b) => Number(recommendedIds.includes(b)) - Number(recommendedIds.includes(a)))
    .slice(0, MAX_UNITS_PER_POINT);
}

function listWrittenExercises(unitId: string): Item[] {
  const { meanings = [], spelling = [], patterns = [] } = unitMaterial(unitId) ?? {};
  return [...meanings, ...spelling, ...patterns.flatMap(({ fill, reorder }) => [fill, reorder])];
}

const getAnswerText = ({ answer }: Item) => showAnswer(answer, 'en');

/** Different books share words and sentences, under different item ids. */
const removeDuplicates = (items: Item[]) =>
  groupsOf(items, (item) => `${item.prompt.en} ${getAnswerText(item)}`).map(([first]) => first);

/** The missed questions, followed by fresh exercises on the same points. */
export function selectEnglishExercises(report: EnglishReport, { grade, seed, onlyPointId }: SelectionOptions): Item[] {
  const { mastery, questions, recommendedLessonIds } = report;
  const random = seededRandom(seed);
  const pointIds = onlyPointId
    ? [onlyPointId]
    : weakTargets(mastery, questions).map((target) => target.knowledgePointId);
  const missed = removeDuplicates([...recordsOf(questions).mistakes.values()].map(({ item }) => item))
    .filter(({ knowledgePointId }) => !onlyPointId || knowledgePointId === onlyPointId)
    .slice(0, MAX_REPEATED_COUNT);
  const missedAnswers = missed.map(getAnswerText);
  const countPerPoint = Math.floor((MAX_EXERCISE_COUNT - missed.length) / pointIds.length);
  const fresh = pointIds.flatMap((pointId) => {
    const candidates = findUnitIds(pointId, recommendedLessonIds, grade)
      .flatMap((unitId) => random.shuffle(listWrittenExercises(unitId)))
      .filter((item) => item.knowledgePointId === pointId && !missedAnswers.includes(getAnswerText(item)));
    return removeDuplicates(candidates).slice(0, countPerPoint);
  });
  return [...missed, ...fresh];
}
