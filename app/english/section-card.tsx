import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TappableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { Place } from '@/lib/unit-progress';
import { SECTION_ICONS } from './looks';

interface SectionCardProps {
  place: Place;
  isNext: boolean;
  onPress: () => void;
}

export function SectionCard({ place: { section, done, total }, isNext, onPress }: SectionCardProps) {
  const { t } = useTranslation();
  const { isVeryNarrow } = useScreenSize();
  const name = t(`english.sections.${section}`);
  const isDone = done === total;
  return (
    <TappableCard
      aria-label={t('english.sectionProgress', { name, done, total })}
      onPress={onPress}
      className={clsx('flex-row items-center gap-3 !py-2.5', isNext && '!border-english')}
    >
      <IconTile icon={SECTION_ICONS[section]} tone="english" />
      <View aria-hidden className="flex-1 gap-1.5">
        <View className={clsx(!isVeryNarrow && 'flex-row items-center gap-2')}>
          <Text variant="label" className={clsx(!isVeryNarrow && 'flex-1')}>
            {name}
          </Text>
          <Text variant="caption" color="muted">{`${done}/${total}`}</Text>
        </View>
        <ProgressBar segments={[done / total]} tone="english" label={name} />
      </View>
      <Icon name={isDone ? 'check-circle' : 'chevron-right'} color={isDone ? 'success' : 'muted'} />
    </TappableCard>
  );
}
