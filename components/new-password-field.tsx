import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/shared/limits';
import { Text } from './ui/text';
import { TextField } from './ui/text-field';

export function NewPasswordField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('signIn.newPassword')}
        maxLength={LIMITS.passwordMaxLength}
        autoComplete="new-password"
        autoCapitalize="none"
        secureTextEntry
        {...props}
      />
      <Text variant="caption" color="muted">
        {t('signIn.passwordRule', { length: LIMITS.passwordMinLength })}
      </Text>
    </>
  );
}
