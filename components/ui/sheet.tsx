import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './button';
import { GestureRoot } from '@/components/touch/gesture-root';
import { IconButton } from './icon-button';
import { Tappable } from './tappable';
import { Text } from './text';
import { ThemeScope } from './theme-scope';
import { ErrorCallout } from './tinted';

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureRoot>
        <ThemeScope>
          <KeyboardAvoidingView behavior="padding" className="flex-1 items-center justify-end bg-scrim">
            <Tappable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            <View
              className="max-h-[92%] w-full max-w-column rounded-t-sheet bg-background"
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center pl-5 pr-2 pt-3">
                <Text variant="heading" role="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-5 pt-1">
                {children}
              </ScrollView>
            </View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureRoot>
    </Modal>
  );
}

export interface ConfirmSheetProps extends SheetProps {
  text: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  /** Why the confirmed action failed. */
  error?: unknown;
}

export function ConfirmSheet({ text, confirm, cancelLabel, error, children, ...sheet }: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text color="muted">{text}</Text>
      {children}
      <ErrorCallout error={error} />
      <Button {...confirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
