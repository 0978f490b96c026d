import type { SessionRow } from '@/drizzle/schema/tutor';
import type { Learner } from '@/server/children/queries';
import { createEvidenceRows, deleteSolvedEvidence, recordEvidence, type Sitting } from '@/server/evidence/queries';
import type { Conversation, Speech } from '@/server/tutor/mode';
import { withoutIdentity } from '@/server/tutor/safety';
import { standingsOn } from './pupil';
import { decide } from './rules/decide';
import { afterSpeaking, type Transition } from './rules/move';
import { boardAfter, stageOf } from './rules/stage';
import type { LessonState } from './rules/state';
import { finish, summarise } from './rules/summary';
import { speak } from './speak';

type Child = Pick<Learner, 'language' | 'nickname'>;

const getEvidenceSource = ({ id, childId }: SessionRow, at: Date): Sitting => ({
  childId,
  subject: 'maths',
  source: 'lesson',
  sourceId: id,
  at,
});

export function mathsConversation(stored: LessonState, child: Child): Conversation {
  const state = { ...stored, language: child.language };
  const isOver = state.part === 'summary';
  const next = (changed: LessonState) => mathsConversation(changed, child);

  const lastResult = state.results.at(-1);
  const guessedProblemId = lastResult?.wasGuessed ? lastResult.problemId : undefined;

  const record: Conversation['record'] = async (store, session) => {
    await recordEvidence(store.db, getEvidenceSource(session, store.clock.now()), state.findings);
    if (guessedProblemId) await deleteSolvedEvidence(store.db, session.id, guessedProblemId);
    const after = await standingsOn(store, session.childId, state.targets);
    return next({ ...state, findings: [], standings: { ...state.standings, after } });
  };

  return {
    state,
    isOver,
    record: isOver || guessedProblemId ? record : undefined,
    extractEvidence: (session, createdAt) => ({
      conversation: next({ ...state, findings: [] }),
      evidenceRows: createEvidenceRows(getEvidenceSource(session, createdAt), state.findings),
    }),
    stage: () => stageOf(state),
    summary: () => summarise(state),
    ended: () => next(finish(state).state),
    hear(turn) {
      const decision = decide(state, turn);
      const [{ state: likely }] = decision.moves;
      return {
        verdict: decision.verdict,
        board: boardAfter(state, likely),
        mood: likely.mood.strip,
        moodSignal: likely.mood.signal,
        async respond(ask, now) {
          const spoken = await speak({ state, turn, decision, words: withoutIdentity(turn.text, child.nickname) }, ask);
          if (!spoken) return null;
          const { move, messages, verdict, replaced, remembered } = spoken;
          return {
            verdict,
            replaced,
            moodSignal: move.state.mood.signal,
            needsCare: move.id === 'care',
            messages: messages.map((text) => ({ text })),
            conversation: next(afterSpeaking(move, messages, now(), remembered)),
          };
        },
      };
    },
  };
}

export const opening = ({ state, after }: Transition, child: Child): Speech => ({
  conversation: mathsConversation(state, child),
  messages: after.map((text) => ({ text })),
});
