import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet, type ConfirmSheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ErrorCallout } from '@/components/ui/tinted';
import { useOnceFor } from '@/hooks/use-once-for';
import { useReadToYoungChild } from '@/hooks/use-voice';

/** Confirms that a child wants to stop. Continuing is the primary button, and is described aloud in grades 1 and 2. */
export function ChildConfirmSheet({
  title,
  text,
  confirm,
  cancelLabel,
  error,
  onClose,
}: Omit<ConfirmSheetProps, 'children'> & { cancelLabel: string }) {
  const { t } = useTranslation();
  const readOut = useReadToYoungChild();
  useOnceFor(title, () => readOut([title, text, t('common.confirmGuide')].join('\n')));
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{text}</Text>
      <ErrorCallout error={error} />
      <Button icon="play-arrow" label={cancelLabel} onPress={onClose} />
      <Button variant="secondary" icon="logout" {...confirm} />
    </Sheet>
  );
}
