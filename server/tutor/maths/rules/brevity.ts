import type { LessonState } from './state';

const LAST_GRADE_BY_EAR = 2;
/** About six short lines on a phone, and four for a child who listens more than reads. */
const MOST_CHARACTERS = { reading: { zh: 90, en: 220 }, byEar: { zh: 60, en: 160 } };

export const learnsByEar = ({ grade }: LessonState) => grade <= LAST_GRADE_BY_EAR;

/** Whether all of this can be said in one reply. What is optional is left out of a reply that has no room. */
export const hasRoomFor = (state: LessonState, ...lines: string[]) =>
  lines.join('').length <= MOST_CHARACTERS[learnsByEar(state) ? 'byEar' : 'reading'][state.language];
