import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

const RULES = Array.from({ length: 30 }, (_, index) => <View key={index} className="h-8 border-b border-boardLine" />);

/** The warm ruled paper that maths is written on. */
export function Paper({ className, children, ...props }: ViewProps) {
  return (
    <View className={clsx('overflow-hidden rounded-card border border-boardLine bg-board', className)} {...props}>
      <View className="pointer-events-none absolute inset-0 overflow-hidden opacity-40">{RULES}</View>
      {children}
    </View>
  );
}
