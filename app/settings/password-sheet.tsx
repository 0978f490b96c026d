import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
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
      <TextField
        label={t('signIn.newPassword')}
        value={password}
        onChangeText={setPassword}
        maxLength={LIMITS.passwordMaxLength}
        autoComplete="new-password"
        autoCapitalize="none"
        secureTextEntry
      />
      <Text variant="caption" color="muted">
        {t('signIn.passwordRule', { length: LIMITS.passwordMinLength })}
      </Text>
    </ProofSheet>
  );
}
