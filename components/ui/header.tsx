import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useScreenSize } from '@/hooks/use-screen-size';
import { IconButton } from './icon-button';
import { ProgressBar } from './progress';
import { Text } from './text';

/** The header does not scroll, so its text is capped to leave height for the content. */
const HEADER_MAX_FONT_SCALE = 1.4;

interface HeaderProps {
  title: string;
  detail?: string;
  onBack?: () => void;
  /** Controls at the right end. */
  children?: ReactNode;
}

export function Header({ title, detail, onBack, children }: HeaderProps) {
  const { t } = useTranslation();
  const { isVeryNarrow } = useScreenSize();
  const goBack = useGoBack();
  return (
    <View className={clsx('flex-row items-center justify-end gap-1 py-2 pl-1 pr-4', isVeryNarrow && 'flex-wrap')}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? goBack} />
      <View className={isVeryNarrow ? 'grow basis-32' : 'flex-1'}>
        <Text variant="label" role="heading" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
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
