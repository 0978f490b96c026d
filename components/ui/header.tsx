import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { IconButton } from './icon-button';
import { ProgressBar } from './progress';
import { Text } from './text';

interface HeaderProps {
  title: string;
  detail?: string;
  onBack?: () => void;
  /** Controls at the right end. */
  children?: ReactNode;
}

export function Header({ title, detail, onBack, children }: HeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="flex-row items-center gap-1 py-2 pl-1 pr-4">
      <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? goBack} />
      <View className="flex-1">
        <Text variant="label" role="heading">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

interface ProgressHeaderProps {
  segments: number[];
  tone?: Tone;
  onClose?: () => void;
  children?: ReactNode;
}

/** The top of a lesson, a quiz or an exercise. */
export function ProgressHeader({ segments, tone, onClose, children }: ProgressHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="flex-row items-center px-1">
      <IconButton icon="close" label={t('common.close')} onPress={onClose ?? goBack} />
      <View className="flex-1 pr-3">
        <ProgressBar segments={segments} tone={tone} label={t('common.progress')} />
      </View>
      {children}
    </View>
  );
}
