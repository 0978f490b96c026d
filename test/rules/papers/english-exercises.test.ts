import { expect, test } from 'vitest';
import { englishPoints } from '@/content/english';
import { SKILL_POINTS } from '@/content/english/points';
import { diagnose } from '@/server/papers/report/diagnose';
import { selectEnglishExercises } from '@/server/papers/report/english-exercises';

const ORAL_POINT_IDS = [SKILL_POINTS.listening, SKILL_POINTS.speaking, SKILL_POINTS.phonics];
const WRITTEN_POINT_IDS = englishPoints.map(({ id }) => id).filter((id) => !ORAL_POINT_IDS.includes(id));

function countExercisesAfterBlank(knowledgePointId, editionId) {
  const questions = [
    { id: '1-1', text: '( )', subject: 'english', mark: 'blank', errorType: 'unanswered', knowledgePointId },
  ];
  const report = { ...diagnose(questions, { english: editionId }), questions };
  const items = selectEnglishExercises(report, { grade: 3, seed: 1 });
  return items.filter((item) => item.knowledgePointId === knowledgePointId).length;
}

test('every written point has at least four exercises, even one that the child’s series does not teach', () => {
  expect(WRITTEN_POINT_IDS.filter((id) => countExercisesAfterBlank(id, 'english-pep-3a') < 4)).toEqual([]);
});
