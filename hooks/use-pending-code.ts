import { useState } from 'react';
import { useSendCodeMutation } from '@/lib/api/auth';
import { pendingCodeChanged, type PendingCode } from '@/lib/store/session';
import { LIMITS } from '@/shared/limits';
import { useAppDispatch, useAppSelector, useLanguage } from './use-store';

const CODE_LIFETIME_MS = LIMITS.codeMinutes * 60_000;

/** Requests a one-time code and persists the request, so that the code can still be entered after a restart. */
export function usePendingCode() {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [postCodeRequest] = useSendCodeMutation();
  const storedCode = useAppSelector((state) => state.session.pendingCode);
  // Expiry is checked against the mount time, so the code field never disappears during typing.
  const [mountedAt] = useState(Date.now);

  return {
    pendingCode: storedCode && mountedAt < storedCode.sentAt + CODE_LIFETIME_MS ? storedCode : undefined,
    async sendCode(identifier: string, purpose: PendingCode['purpose']) {
      await postCodeRequest({ identifier, language }).unwrap();
      dispatch(pendingCodeChanged({ identifier, purpose, sentAt: Date.now() }));
    },
    clearPendingCode: () => dispatch(pendingCodeChanged(undefined)),
  };
}
