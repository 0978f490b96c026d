import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResendButton } from '@/components/resend-button';
import { Button, type ButtonProps } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Callout, ErrorCallout } from '@/components/ui/tinted';
import { useAccountQuery } from '@/lib/api/auth';
import type { Account } from '@/shared/contracts/auth';
import type { ParentProof } from '@/shared/contracts/family';
import { LIMITS } from '@/shared/limits';
import { useProof } from './use-proof';

const FIELDS = {
  password: {
    secureTextEntry: true,
    autoComplete: 'current-password',
    autoCapitalize: 'none',
    maxLength: LIMITS.passwordMaxLength,
  },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const;

interface ProofFormProps {
  confirm: Pick<ButtonProps, 'label' | 'variant' | 'disabled'>;
  onProof: (proof: ParentProof) => Promise<unknown>;
  onClose: () => void;
  /** More fields, below the proof's. */
  children?: ReactNode;
}

function ProofForm({ account, confirm, onProof, onClose, children }: ProofFormProps & { account: Account }) {
  const { t } = useTranslation();
  const { kind, secret, enter, isEntered, codeSentAt, requestCode, switchToPassword, spend, isBusy, error } =
    useProof(account);
  const { identifier } = account;
  const isReady = isEntered && !confirm.disabled;
  const submit = () => isReady && spend((proof) => onProof(proof).then(onClose));

  if (!kind) {
    return (
      <>
        <Callout tone="primary" icon="lock" text={t('settings.proof.needsCode', { identifier })} />
        <ErrorCallout error={error} />
        <Button label={t('signIn.sendCode')} busy={isBusy} onPress={requestCode} />
      </>
    );
  }
  return (
    <>
      {kind === 'code' && <Callout tone="primary" icon="lock" text={t('signIn.codeSent', { identifier })} />}
      <TextField
        key={kind}
        {...FIELDS[kind]}
        label={t(`settings.proof.${kind}`)}
        value={secret}
        onChangeText={enter}
        onSubmitEditing={submit}
        autoFocus
      />
      {children}
      <ErrorCallout error={error} />
      <Button {...confirm} disabled={!isReady} busy={isBusy} onPress={submit} />
      {codeSentAt ? (
        <ResendButton sentAt={codeSentAt} onPress={requestCode} />
      ) : (
        <Button variant="quiet" label={t('signIn.useCode')} onPress={requestCode} />
      )}
      {kind === 'code' && account.hasPassword && (
        <Button variant="quiet" label={t('signIn.usePassword')} onPress={switchToPassword} />
      )}
    </>
  );
}

/** Stands before what a pupil must not be able to do by solving the gate's sum. */
export function ProofSheet({ title, text, ...form }: ProofFormProps & { title: string; text: string }) {
  return (
    <Sheet title={title} onClose={form.onClose}>
      <Text color="muted">{text}</Text>
      <QueryView query={useAccountQuery()} skeleton={['row', 'row']}>
        {(account) => <ProofForm account={account} {...form} />}
      </QueryView>
    </Sheet>
  );
}
