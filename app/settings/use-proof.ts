import { useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { usePendingCode } from '@/hooks/use-pending-code';
import { digitsIn } from '@/lib/digits';
import type { Account } from '@/shared/contracts/auth';
import type { ParentProof } from '@/shared/contracts/family';
import { LIMITS } from '@/shared/limits';

/** Asks for the password, if the account has one, until a code is sent instead. */
export function useProof({ identifier, hasPassword }: Account) {
  const { pendingCode, sendCode, clearPendingCode } = usePendingCode();
  const { attempt, isBusy, error, clearError } = useAttempt();
  const codeSentAt = pendingCode?.sentAt;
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
        await sendCode(identifier, 'proof');
        setSecret('');
      }),
    switchToPassword() {
      clearPendingCode();
      setSecret('');
      clearError();
    },
    spend: (work: (proof: ParentProof) => Promise<unknown>) =>
      attempt(async () => {
        await work(kind === 'code' ? { code: secret } : { password: secret });
        clearPendingCode();
      }),
  };
}
