import { recordActivity } from '@/server/activity/minutes';
import type { Learner } from '@/server/children/queries';
import { requireUnlocked } from '@/server/courses/lessons';
import { markOpened } from '@/server/courses/queries';
import type { Database } from '@/server/database/connection';
import { recordEvidence, type Sitting } from '@/server/evidence/queries';
import { found } from '@/server/http/api-error';
import { mistakeOn } from '@/server/mistakes/cause';
import { addMistakes } from '@/server/mistakes/queries';
import type { Store } from '@/server/services';
import type { SectionProgress, StepReport } from '@/shared/contracts/english';
import { outcomeOfScore, stepsOf, type UnitStep } from '@/shared/english';
import type { Outcome } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { outcomeOfTries } from '@/shared/marking';
import { addOutcomes, latestSpeakingScore } from './queries';
import { requireMaterial } from './unit';

interface Judged {
  outcome: Outcome;
  /** A card is the child's own say-so and a typed line shows nothing of their speech, so neither is evidence. */
  evidence?: { item: Item; given: string | null };
}

async function judge(db: Database, childId: string, step: UnitStep, tries: string[]): Promise<Judged> {
  if (step.kind === 'card') return { outcome: 'alone' };
  const { item } = step;
  const outcome = outcomeOfTries(item, tries);
  if (step.kind === 'exercise') return { outcome, evidence: { item, given: tries[0] ?? null } };
  const reading = tries.length === 0 && (await latestSpeakingScore(db, childId, item.id));
  return reading
    ? { outcome: outcomeOfScore(reading.score), evidence: { item, given: reading.transcript } }
    : { outcome };
}

export async function recordStep(
  { db, clock }: Store,
  child: Learner,
  lessonId: string,
  { section, round, stepId, tries }: StepReport,
): Promise<SectionProgress> {
  const childId = child.id;
  const steps = stepsOf(requireMaterial(lessonId), section, round);
  const { lesson } = await requireUnlocked({ db, clock }, child, lessonId);
  const step = found(
    steps.find(({ id }) => id === stepId),
    'step',
  );
  const { outcome, evidence } = await judge(db, childId, step, tries);

  return db.transaction(async (transaction) => {
    const saved = await addOutcomes(transaction, {
      childId,
      lessonId,
      section,
      round,
      outcomes: { [stepId]: outcome },
    });
    const sitting: Sitting = { childId, subject: 'english', source: 'lesson', sourceId: saved.id, at: clock.now() };
    if (evidence && saved.outcomes[stepId] === outcome) {
      const { item, given } = evidence;
      const { id: problemId, knowledgePointId, prompt: question } = item;
      await recordEvidence(transaction, sitting, [{ knowledgePointId, problemId, question, given, outcome }]);
      if (outcome === 'missed' && step.kind === 'exercise')
        await addMistakes(transaction, sitting, [mistakeOn(item, given)]);
    }
    await markOpened(transaction, childId, lesson, sitting.at);
    await recordActivity({ db: transaction, clock }, childId);
    return saved;
  });
}
