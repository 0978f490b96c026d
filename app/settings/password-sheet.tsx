import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/components/new-password-field';
import { useSetPasswordMutation } from '@/lib/api/auth';
import { showToast } from '@/lib/toast';
import type { ParentProof } from '@/shared/contracts/family';
import { LIMITS } from '@/shared/limits';
import { ProofSheet } from './proof-sheet';

export function PasswordSheet({ title, onClose }: { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [savePassword] = useSetPasswordMutation();

  async function save({ password: currentPassword, code }: ParentProof) {
    await savePassword({ password, currentPassword, code }).unwrap();
    showToast(t('settings.password.saved'));
  }

  return (
    <ProofSheet
      title={title}
      text={t('settings.password.detail')}
      confirm={{ label: t('common.save'), disabled: password.length < LIMITS.passwordMinLength }}
      onProof={save}
      onClose={onClose}
    >
      <NewPasswordField value={password} onChangeText={setPassword} />
    </ProofSheet>
  );
}
