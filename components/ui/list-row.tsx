import type { ReactNode } from 'react';
import { View } from 'react-native';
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

const ROW = 'min-h-12 flex-row items-center gap-3';

/** One or several of these stand in a Card. */
export function ListRow({ title, detail, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} className={ROW}>
      {content}
    </Tappable>
  );
}
