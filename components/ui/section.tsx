import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="mt-1 gap-2.5">
      <Text variant="label" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
