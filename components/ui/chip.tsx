import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  leading?: ReactNode;
  /** Set for a chip that is one of a set of filters. */
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, icon, leading, selected, disabled }: ChipProps) {
  const ink = selected ? 'onFill' : 'primaryInk';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="max-w-full justify-center"
    >
      <View
        className={clsx(
          'my-1 min-h-10 flex-row items-center gap-1.5 rounded-sheet px-3 py-1',
          selected ? 'bg-primaryFill' : 'bg-primarySoft',
        )}
      >
        {leading}
        {icon && <Icon name={icon} size="small" color={ink} />}
        <Text variant="tag" color={ink} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}
