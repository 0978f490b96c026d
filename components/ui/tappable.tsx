import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';
import { getTap, tapFilter } from '@/lib/double-tap';

export interface TappableProps extends PressableProps {
  /** It is meant to be tapped quickly again and again, as a key is. */
  repeats?: boolean;
}

const counts = tapFilter();

/** Anything that can be tapped: large enough for a thumb, dimmed while pressed, and a double tap counts once. */
export function Tappable({ className, repeats, onPress, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      className={clsx('min-h-12 min-w-12 active:opacity-70 web:select-none', className)}
      onPress={onPress && ((event) => counts(getTap(event), repeats) && onPress(event))}
      {...props}
    />
  );
}
