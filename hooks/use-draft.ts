import { useState } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '@/lib/store';
import { draftChanged, findDraft, type Draft } from '@/lib/store/drafts';
import type { TutorSession } from '@/shared/contracts/tutor';
import type { Figure } from '@/shared/figures';
import { useOnceFor } from './use-once-for';

/** Reads and writes a session's persisted draft without subscribing, so a keystroke re-renders only its own input. */
export function useDraft({ id: sessionId, childId }: TutorSession) {
  const store = useStore<RootState>();
  return {
    readDraft: () => findDraft(store.getState().drafts, sessionId),
    saveDraft(change: Draft) {
      store.dispatch(draftChanged({ accountId: store.getState().session.accountId, childId, sessionId, ...change }));
    },
  };
}

/** `useState` for an input's text that survives a restart. Text saved under another `questionKey` is not restored. */
export function useDraftText(
  session: TutorSession,
  field: 'answer' | 'message',
  questionKey?: string,
  editedFigure?: Figure,
) {
  const { readDraft, saveDraft } = useDraft(session);
  const [text, setText] = useState(() => {
    const saved = readDraft()?.[field];
    return saved && saved.questionKey === questionKey ? saved.text : '';
  });
  useOnceFor(text, () => saveDraft({ [field]: text ? { text, questionKey, editedFigure } : undefined }));
  return [text, setText] as const;
}
