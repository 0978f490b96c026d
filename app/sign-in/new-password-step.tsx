import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/components/new-password-field';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { SignedIn } from '@/shared/contracts/auth';
import { LIMITS } from '@/shared/limits';
import type { SignInFlow } from './use-sign-in';

export function NewPasswordStep({ flow, proven }: { flow: SignInFlow; proven: SignedIn }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  return (
    <Screen header={<Header title={t('signIn.newPasswordTitle')} onBack={flow.startOver} />}>
      <NewPasswordField
        value={password}
        onChangeText={setPassword}
        error={flow.failure ? t(`errors.${flow.failure}`) : undefined}
        autoFocus
      />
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
