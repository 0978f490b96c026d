import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenSize } from '@/hooks/use-screen-size';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface ListRowProps {
  title: string;
  detail?: string;
  /** Usually an IconTile. */
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One or several of these stand in a Card. At a large font scale the text moves below `leading` and `trailing`. */
export function ListRow({ title, detail, leading, trailing, onPress }: ListRowProps) {
  const isStacked = useScreenSize().isVeryNarrow && Boolean(leading);
  const accessory = trailing ?? (onPress && <Icon name="chevron-right" color="muted" />);
  const labels = (
    <View className={isStacked ? 'w-full' : 'flex-1'}>
      <Text variant="label">{title}</Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
  const content = (
    <>
      {leading}
      {isStacked && accessory}
      {labels}
      {!isStacked && accessory}
    </>
  );
  const className = clsx('min-h-12 flex-row items-center gap-x-3', isStacked && 'flex-wrap justify-between py-1');
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} className={className}>
      {content}
    </Tappable>
  );
}
