import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrivacyLink } from '@/components/privacy-link';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { LIMITS } from '@/shared/limits';
import type { SignInFlow } from './use-sign-in';
import { Welcome } from './welcome';

export function IdentifyStep({ flow }: { flow: SignInFlow }) {
  const { t } = useTranslation();
  const [usesPassword, setUsesPassword] = useState(false);
  const [password, setPassword] = useState('');
  const submit = () => (usesPassword ? flow.submitPassword(password) : flow.requestCode('signIn'));
  const error = flow.failure ? t(`errors.${flow.failure}`) : undefined;
  const isAboutPassword = flow.failure === 'wrongPassword';

  function switchMethod() {
    setUsesPassword(!usesPassword);
    flow.clearFailure();
  }

  return (
    <Screen>
      <Welcome />
      <TextField
        label={t(flow.takesPhone ? 'signIn.phoneOrEmail' : 'signIn.email')}
        value={flow.identifier}
        onChangeText={flow.changeIdentifier}
        onSubmitEditing={submit}
        error={isAboutPassword ? undefined : error}
        maxLength={LIMITS.identifierLength}
        keyboardType="ascii-capable"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {usesPassword && (
        <TextField
          label={t('signIn.password')}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
          error={isAboutPassword ? error : undefined}
          maxLength={LIMITS.passwordMaxLength}
          autoComplete="current-password"
          autoCapitalize="none"
          secureTextEntry
        />
      )}
      <Button label={t(usesPassword ? 'signIn.signIn' : 'signIn.sendCode')} busy={flow.isBusy} onPress={submit} />
      <View>
        <Button
          variant="quiet"
          label={t(usesPassword ? 'signIn.useCode' : 'signIn.usePassword')}
          onPress={switchMethod}
        />
        {usesPassword && (
          <Button variant="quiet" label={t('signIn.forgotPassword')} onPress={() => flow.requestCode('reset')} />
        )}
      </View>
      <View className="-mb-4 mt-auto items-center">
        {!usesPassword && (
          <Text variant="caption" color="muted" className="text-center">
            {t('signIn.newHere')}
          </Text>
        )}
        <PrivacyLink />
      </View>
    </Screen>
  );
}
