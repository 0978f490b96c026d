import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenSize } from '@/hooks/use-screen-size';

/** Side by side where there is room, and otherwise one under the other. */
export function Columns({ first, children }: { first: ReactNode; children: ReactNode }) {
  const { isWide } = useScreenSize();
  const column = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={isWide ? 'flex-row items-start gap-5' : 'gap-3'}>
      <View className={column}>{first}</View>
      <View className={column}>{children}</View>
    </View>
  );
}
