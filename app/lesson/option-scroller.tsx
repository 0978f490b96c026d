import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useHeight } from '@/hooks/use-size';
import { getOptionListHeight } from './height-budget';

interface OptionScrollerProps {
  optionCount: number;
  maxHeight: number;
  children: ReactNode;
}

/** Scrolls long options by themselves, so that they push neither the figure nor the Check button out of view. */
export function OptionScroller({ optionCount, maxHeight, children }: OptionScrollerProps) {
  const [contentHeight, measureContent] = useHeight();
  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      bounces={false}
      style={{ maxHeight: getOptionListHeight(contentHeight, optionCount, maxHeight) }}
    >
      <View onLayout={measureContent}>{children}</View>
    </ScrollView>
  );
}
