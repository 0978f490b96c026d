import { findScenario } from '@/content/dialogue';
import { unitMaterial } from '@/content/english';
import { requireDayOpen } from '@/server/activity/day';
import type { Learner } from '@/server/children/queries';
import { openLesson } from '@/server/courses/lessons';
import { ApiError, found } from '@/server/http/api-error';
import type { Conversation, Mode, Speech } from '@/server/tutor/mode';
import { moodSignal } from '@/shared/mood';
import { listen } from './listen';
import { messageOf, sceneOf, summarise } from './scene';
import { speak } from './speak';
import { isCurrent, startDialogue, type DialogueState } from './state';

type Child = Pick<Learner, 'language' | 'nickname'>;

const speechOf = (state: DialogueState, child: Child): Speech => ({
  conversation: dialogue(state, child),
  messages: state.lines.slice(-1).map((line) => messageOf(line, child.language)),
});

function dialogue(state: DialogueState, child: Child): Conversation {
  return {
    state,
    turns: state.turns,
    isOver: state.ahead.length === 0,
    stage: () => null,
    scene: () => sceneOf(state, child.language),
    summary: () => summarise(state, child.language),
    ended: () => dialogue({ ...state, ahead: [] }, child),
    hear({ text, action }) {
      const heard = listen(state, text);
      const signal = heard.kind === 'care' ? 'frustrated' : moodSignal({ text, idle: action === 'idle' });
      const unmarked = { verdict: 'none', moodSignal: signal } as const;
      return {
        ...unmarked,
        board: null,
        mood: null,
        async respond(ask) {
          const spoken = await speak(state, heard, child.nickname, ask);
          if (!spoken) return null;
          const { next, replaced } = spoken;
          return { ...unmarked, ...speechOf(next, child), replaced, needsCare: next.lastKind === 'care' };
        },
      };
    },
  };
}

export const dialogueMode: Mode = {
  async topic(services, child, request) {
    const unit = request.lessonId ? unitMaterial(request.lessonId) : undefined;
    const name = request.scenario ?? unit?.scenarioId;
    if (!name) throw new ApiError('badRequest', 'scenario: Must name a scenario, or lessonId an English lesson');
    const scenario = found(findScenario(name), 'scenario');
    await (unit ? openLesson(services, child, unit.lessonId) : requireDayOpen(services, child));
    return {
      mode: 'englishDialogue',
      lessonId: unit?.lessonId ?? null,
      scenario: scenario.id,
      title: scenario.title,
      resumeKey: `scenario:${scenario.id}`,
      begin: async () => speechOf(startDialogue(scenario, child.grade), child),
      resumesAtEnd: false,
    };
  },
  load: (state, child) => (isCurrent(state) ? dialogue(state, child) : null),
};
