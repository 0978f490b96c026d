import { recordStep } from '@/server/english/steps';
import { requireMaterial } from '@/server/english/unit';
import { stepsOf, type UnitSection, type UnitStep } from '@/shared/english';
import { showAnswer } from '@/shared/marking';
import { nextLesson, sitQuiz } from './activities';
import type { Activity } from './pupil';
import { slipOn } from './slips';

const SECONDS_PER_STEP = 18;

function triesAt(step: UnitStep, slips: boolean): string[] {
  if (step.kind === 'card') return [];
  const right = showAnswer(step.item.answer, 'en');
  return slips ? [slipOn(step.item, 'en'), right] : [right];
}

/** Every third spelling takes a second try. */
export const englishSections =
  (...sections: UnitSection[]): Activity =>
  async (pupil) => {
    const { services, child, think } = pupil;
    const { id } = await nextLesson(pupil, 'english');
    for (const section of sections) {
      for (const [index, step] of stepsOf(requireMaterial(id), section, 0).entries()) {
        think(SECONDS_PER_STEP);
        const tries = triesAt(step, section === 'spelling' && index % 3 === 2);
        await recordStep(services, child, id, { section, round: 0, stepId: step.id, tries });
      }
    }
  };

export const englishQuiz =
  (score: number): Activity =>
  async (pupil) =>
    sitQuiz(pupil, (await nextLesson(pupil, 'english')).id, score);
