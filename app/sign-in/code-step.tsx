import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { digitsIn } from '@/lib/digits';
import { LIMITS } from '@/shared/limits';
import type { SignInFlow, SignInStep } from './use-sign-in';

const RESEND_AFTER_MS = 60_000;

export function CodeStep({ flow, purpose, sentAt }: Extract<SignInStep, { name: 'code' }> & { flow: SignInFlow }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const seconds = useSecondsUntil(sentAt + RESEND_AFTER_MS);

  function changeCode(text: string) {
    const digits = digitsIn(text).slice(0, LIMITS.codeLength);
    if (digits === code) return;
    setCode(digits);
    flow.clearFailure();
    if (digits.length === LIMITS.codeLength) void flow.submitCode(digits, purpose);
  }

  return (
    <Screen header={<Header title={t('signIn.codeTitle')} onBack={flow.startOver} />}>
      <TeacherSays text={t('signIn.codeSent', { identifier: flow.identifier.trim() })} />
      <TextField
        label={t('signIn.code')}
        variant="title"
        className="text-center tracking-[8px]"
        value={code}
        onChangeText={changeCode}
        error={flow.failure ? t(`errors.${flow.failure}`) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={t(purpose === 'reset' ? 'common.continue' : 'signIn.signIn')}
        disabled={code.length < LIMITS.codeLength}
        busy={flow.isBusy}
        onPress={() => flow.submitCode(code, purpose)}
      />
      <Button
        variant="quiet"
        label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
        disabled={seconds > 0}
        onPress={() => flow.requestCode(purpose)}
      />
    </Screen>
  );
}
