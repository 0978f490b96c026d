import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { SignedIn } from '@/shared/contracts/auth';
import { LIMITS } from '@/shared/limits';
import type { SignInFlow } from './use-sign-in';

export function NewPasswordStep({ flow, proven }: { flow: SignInFlow; proven: SignedIn }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  return (
    <Screen header={<Header title={t('signIn.newPasswordTitle')} onBack={flow.startOver} />}>
      <TextField
        label={t('signIn.newPassword')}
        value={password}
        onChangeText={setPassword}
        error={flow.failure ? t(`errors.${flow.failure}`) : undefined}
        maxLength={LIMITS.passwordMaxLength}
        autoComplete="new-password"
        autoCapitalize="none"
        secureTextEntry
        autoFocus
      />
      <Text variant="caption" color="muted">
        {t('signIn.passwordRule', { length: LIMITS.passwordMinLength })}
      </Text>
      <Button
        label={t('signIn.savePassword')}
        disabled={password.length < LIMITS.passwordMinLength}
        busy={flow.isBusy}
        onPress={() => flow.submitNewPassword(password, proven)}
      />
      <Button variant="quiet" label={t('signIn.notNow')} onPress={() => flow.enter(proven)} />
    </Screen>
  );
}
