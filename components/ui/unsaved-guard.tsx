import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './sheet';

/** While it is rendered, leaving the screen asks first. */
export function UnsavedGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        title={t('children.discardTitle')}
        text={t('children.discardDetail')}
        confirm={{ label: t('children.discard'), onPress: () => navigation.dispatch(leaving) }}
        cancelLabel={t('children.keepEditing')}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
