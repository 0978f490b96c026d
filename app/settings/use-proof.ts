import { useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { useLanguage } from '@/hooks/use-store';
import { useSendCodeMutation } from '@/lib/api/auth';
import { digitsIn } from '@/lib/digits';
import type { Account } from '@/shared/contracts/auth';
import type { ParentProof } from '@/shared/contracts/family';
import { LIMITS } from '@/shared/limits';

/** Asks for the password, if the account has one, until a code is sent instead. */
export function useProof({ identifier, hasPassword }: Account) {
  const language = useLanguage();
  const [sendCode] = useSendCodeMutation();
  const { attempt, isBusy, error, clearError } = useAttempt();
  const [codeSentAt, setCodeSentAt] = useState<number>();
  const [secret, setSecret] = useState('');
  const kind: keyof ParentProof | null = codeSentAt ? 'code' : hasPassword ? 'password' : null;

  return {
    kind,
    secret,
    codeSentAt,
    isBusy,
    error,
    isEntered: kind === 'code' ? secret.length === LIMITS.codeLength : secret !== '',
    enter(text: string) {
      setSecret(kind === 'code' ? digitsIn(text).slice(0, LIMITS.codeLength) : text);
      clearError();
    },
    requestCode: () =>
      attempt(async () => {
        await sendCode({ identifier, language }).unwrap();
        setCodeSentAt(Date.now());
        setSecret('');
      }),
    spend: (work: (proof: ParentProof) => Promise<unknown>) =>
      attempt(() => work(kind === 'code' ? { code: secret } : { password: secret })),
  };
}
