import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

export type TappableProps = PressableProps;

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ className, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      className={clsx('min-h-12 min-w-12 active:opacity-70 web:select-none', className)}
      {...props}
    />
  );
}
