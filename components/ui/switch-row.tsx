import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { ListRow } from './list-row';
import { Tappable } from './tappable';

interface SwitchRowProps extends Pick<ComponentProps<typeof ListRow>, 'title' | 'detail' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  return (
    <Tappable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow
        {...row}
        trailing={
          <View className={clsx('w-14 rounded-full p-1', isOn ? 'items-end bg-primaryFill' : 'items-start bg-outline')}>
            <View className="h-6 w-6 rounded-full bg-onFill" />
          </View>
        }
      />
    </Tappable>
  );
}
