import { useState } from 'react';
import { useAppDispatch, useLanguage } from '@/hooks/use-store';
import {
  useProveCodeMutation,
  useProvePasswordMutation,
  useSendCodeMutation,
  useSetPasswordMutation,
  useSignInOptionsQuery,
} from '@/lib/api/auth';
import { errorCode } from '@/lib/api/errors';
import { signIn } from '@/lib/store/sign-in';
import type { SignedIn } from '@/shared/contracts/auth';
import { useAttempt } from '@/hooks/use-attempt';

type Purpose = 'signIn' | 'reset';

export type SignInStep =
  { name: 'identify' } | { name: 'code'; purpose: Purpose; sentAt: number } | { name: 'newPassword'; proven: SignedIn };

export function useSignIn() {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [identifier, setIdentifier] = useState('');
  const [step, setStep] = useState<SignInStep>({ name: 'identify' });
  const { attempt, isBusy, error, clearError } = useAttempt();
  const [sendCode] = useSendCodeMutation();
  const [proveCode] = useProveCodeMutation();
  const [provePassword] = useProvePasswordMutation();
  const [setPassword] = useSetPasswordMutation();
  const enter = (proven: SignedIn) => dispatch(signIn(proven));

  const attemptAsIdentified = (work: () => Promise<unknown>) =>
    attempt(() => (identifier.trim() ? work() : Promise.reject({ code: 'badIdentifier' })));

  return {
    step,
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
      setStep({ name: 'identify' });
      clearError();
    },
    requestCode: (purpose: Purpose) =>
      attemptAsIdentified(async () => {
        await sendCode({ identifier, language }).unwrap();
        setStep({ name: 'code', purpose, sentAt: Date.now() });
      }),
    submitCode: (code: string, purpose: Purpose) =>
      attempt(async () => {
        const proven = await proveCode({ identifier, code }).unwrap();
        if (purpose === 'reset') setStep({ name: 'newPassword', proven });
        else await enter(proven);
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
