import { useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { usePendingCode } from '@/hooks/use-pending-code';
import { useAppDispatch } from '@/hooks/use-store';
import {
  useProveCodeMutation,
  useProvePasswordMutation,
  useSetPasswordMutation,
  useSignInOptionsQuery,
} from '@/lib/api/auth';
import { errorCode } from '@/lib/api/errors';
import type { PendingCode } from '@/lib/store/session';
import { signIn } from '@/lib/store/sign-in';
import type { SignedIn } from '@/shared/contracts/auth';

type Purpose = PendingCode['purpose'];

export type SignInStep =
  { name: 'identify' } | { name: 'code'; purpose: Purpose; sentAt: number } | { name: 'newPassword'; proven: SignedIn };

function getStep(pendingCode: PendingCode | undefined, resetSession: SignedIn | undefined): SignInStep {
  if (resetSession) return { name: 'newPassword', proven: resetSession };
  if (pendingCode) return { name: 'code', purpose: pendingCode.purpose, sentAt: pendingCode.sentAt };
  return { name: 'identify' };
}

export function useSignIn() {
  const dispatch = useAppDispatch();
  const { pendingCode, sendCode, clearPendingCode } = usePendingCode();
  const [identifier, setIdentifier] = useState(pendingCode?.identifier ?? '');
  const [resetSession, setResetSession] = useState<SignedIn>();
  const { attempt, isBusy, error, clearError } = useAttempt();
  const [proveCode] = useProveCodeMutation();
  const [provePassword] = useProvePasswordMutation();
  const [setPassword] = useSetPasswordMutation();
  const enter = (proven: SignedIn) => dispatch(signIn(proven));

  const attemptAsIdentified = (work: () => Promise<unknown>) =>
    attempt(() => (identifier.trim() ? work() : Promise.reject({ code: 'badIdentifier' })));

  return {
    step: getStep(pendingCode, resetSession),
    identifier,
    takesPhone: useSignInOptionsQuery().data?.sms ?? true,
    isBusy,
    failure: error ? errorCode(error) : null,
    clearFailure: clearError,
    enter,
    changeIdentifier(text: string) {
      setIdentifier(text);
      clearError();
    },
    startOver() {
      clearPendingCode();
      setResetSession(undefined);
      clearError();
    },
    requestCode: (purpose: Purpose) => attemptAsIdentified(() => sendCode(identifier, purpose)),
    submitCode: (code: string, purpose: Purpose) =>
      attempt(async () => {
        const proven = await proveCode({ identifier, code }).unwrap();
        if (purpose === 'reset') setResetSession(proven);
        else await enter(proven);
        clearPendingCode();
      }),
    submitPassword: (password: string) =>
      attemptAsIdentified(async () => enter(await provePassword({ identifier, password }).unwrap())),
    submitNewPassword: (password: string, proven: SignedIn) =>
      attempt(async () => {
        await setPassword({ password, token: proven.token }).unwrap();
        await enter(proven);
      }),
  };
}

export type SignInFlow = ReturnType<typeof useSignIn>;
