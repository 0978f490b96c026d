import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResendButton } from '@/components/resend-button';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useScreenSize } from '@/hooks/use-screen-size';
import { digitsIn } from '@/lib/digits';
import { LIMITS } from '@/shared/limits';
import type { SignInFlow, SignInStep } from './use-sign-in';

export function CodeStep({ flow, purpose, sentAt }: Extract<SignInStep, { name: 'code' }> & { flow: SignInFlow }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { isNarrow } = useScreenSize();
  const sentMessage = t('signIn.codeSent', { identifier: flow.identifier.trim().replace(/ /g, '\u00a0') });

  function changeCode(text: string) {
    const digits = digitsIn(text).slice(0, LIMITS.codeLength);
    if (digits === code) return;
    setCode(digits);
    flow.clearFailure();
    if (digits.length === LIMITS.codeLength) void flow.submitCode(digits, purpose);
  }

  return (
    <Screen header={<Header title={t('signIn.codeTitle')} onBack={flow.startOver} />}>
      {isNarrow ? <Text>{sentMessage}</Text> : <TeacherSays text={sentMessage} />}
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
      <ResendButton sentAt={sentAt} onPress={() => flow.requestCode(purpose)} />
    </Screen>
  );
}
