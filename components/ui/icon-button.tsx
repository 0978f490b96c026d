import { clsx } from 'clsx';
import { TONES, type ColorName, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

export interface IconButtonProps extends Pick<TappableProps, 'repeats'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Puts the icon on a tinted tile. */
  tone?: Tone;
  /** Of a bare icon. */
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  color = 'foreground',
  disabled,
  repeats,
  className,
}: IconButtonProps) {
  const colors = useColors();
  const ink = tone ? TONES[tone].ink : color;
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={() => onPress()}
      className={clsx('items-center justify-center rounded-control', className)}
      style={tone && { backgroundColor: colors[TONES[disabled ? 'neutral' : tone].soft] }}
    >
      <Icon name={icon} color={disabled ? 'outline' : ink} />
    </Tappable>
  );
}
