import { randomUUID } from 'node:crypto';
import { findScenario } from '@/content/dialogue';
import { dialogueMode } from '@/server/tutor/dialogue/mode';
import { openSession } from '@/server/tutor/sessions';
import { takeTurn } from '@/server/tutor/turn';
import type { Activity } from './pupil';

const SECONDS_PER_TURN = 20;

/** The script's own answers, but for `slips`: what is said instead, by turn from 1. */
export const dialogue =
  (scenario: string, slips: Record<number, string>): Activity =>
  async ({ services, child, think }) => {
    const topic = await dialogueMode.topic(services, child, { childId: child.id, mode: 'englishDialogue', scenario });
    const { id } = await openSession(services, child, topic);
    for (const [index, { answer }] of findScenario(scenario)?.beats.entries() ?? []) {
      think(SECONDS_PER_TURN);
      for await (const { type } of takeTurn(services, child, id, {
        id: randomUUID(),
        text: slips[index + 1] ?? answer.en,
      })) {
        if (type === 'resting') throw new Error('The partner did not answer');
      }
    }
  };
