import type { TutorMode } from '@/shared/enums';
import { dialogueMode } from './dialogue/mode';
import { mathsMode } from './maths/mode';
import type { Conversation, Mode } from './mode';

const MODES: Record<TutorMode, Mode> = { mathsLesson: mathsMode, englishDialogue: dialogueMode };

export const modeNamed = (name: TutorMode): Mode => MODES[name];

/** What the screen shows besides the chat. */
export const surroundingsOf = (conversation: Conversation | null) => ({
  stage: conversation?.stage() ?? null,
  scene: conversation?.scene?.(),
});
