import type { ErrorGroup } from '@/shared/contracts/papers';
import type { DiagnosedQuestion, Diagnosis, PointLevel } from '@/shared/diagnosis';
import { HABIT_COUNT, masteryLevel, type Tally } from '@/shared/mastery';

/** A blank counts against the child, as it does at school. An unsure answer counts neither way. */
export const tallyOf = (questions: DiagnosedQuestion[]): Tally => ({
  right: questions.filter(({ mark }) => mark === 'right').length,
  total: questions.filter(({ mark }) => mark !== 'unsure').length,
});

/** The questions under each of their keys, the largest group first. */
export function groupedBy<Key>(questions: DiagnosedQuestion[], keysOf: (question: DiagnosedQuestion) => Key[]) {
  const groups = new Map<Key, DiagnosedQuestion[]>();
  for (const question of questions) {
    for (const key of keysOf(question)) groups.set(key, [...(groups.get(key) ?? []), question]);
  }
  return [...groups].sort(([, a], [, b]) => b.length - a.length);
}

export const known = <Key>(key: Key | null | undefined): Key[] => (key ? [key] : []);

export const shareOf = ({ right, total }: Tally) => right / total;

export const masteryOf = (questions: DiagnosedQuestion[]): PointLevel[] =>
  groupedBy(questions, ({ knowledgePointId }) => known(knowledgePointId))
    .map(([knowledgePointId, asked]) => {
      const { right, total } = tallyOf(asked);
      const [atWorst, atBest] = [right, right + asked.length - total].map((count) => masteryLevel(count, asked.length));
      return { knowledgePointId, right, total, level: masteryLevel(right, total), isProvisional: atWorst !== atBest };
    })
    .filter(({ total }) => total > 0)
    .sort((a, b) => shareOf(a) - shareOf(b) || b.total - a.total);

const getGroupType = ({ errorType, mark }: DiagnosedQuestion): ErrorGroup['type'] | null =>
  errorType ?? (mark === 'wrong' ? 'unknown' : null);

export const errorGroupsOf = (
  questions: DiagnosedQuestion[],
  recentMisconceptionIds: string[],
): Diagnosis['errorGroups'] =>
  groupedBy(questions, (question) => known(getGroupType(question)))
    .sort(([a], [b]) => Number(a === 'unanswered') - Number(b === 'unanswered'))
    .map(([type, missed]) => ({
      type,
      questionTexts: missed.map(({ text }) => text),
      causes: groupedBy(missed, ({ misconceptionId }) => [misconceptionId])
        .sort(([a], [b]) => Number(a === null) - Number(b === null))
        .map(([misconceptionId, alike]) => ({
          misconceptionId,
          isHabit:
            misconceptionId !== null &&
            (alike.length >= HABIT_COUNT || recentMisconceptionIds.includes(misconceptionId)),
          questionIds: alike.map(({ id }) => id),
        })),
    }));
