import { clsx } from 'clsx';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { ThinkingDots } from './thinking-dots';

const LOOKS = {
  primary: { box: 'bg-primaryFill', ink: 'onFill' },
  maths: { box: 'bg-primaryFill', ink: 'onFill' },
  english: { box: 'bg-englishFill', ink: 'onFill' },
  danger: { box: 'bg-errorFill', ink: 'onFill' },
  secondary: { box: 'bg-primarySoft', ink: 'primaryInk' },
  quiet: { box: 'bg-transparent', ink: 'primaryInk' },
  onMaths: { box: 'bg-onFill', ink: 'primaryFill' },
  onEnglish: { box: 'bg-onFill', ink: 'englishFill' },
  disabled: { box: 'bg-neutralSoft', ink: 'muted' },
} satisfies Record<string, { box: string; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  /** Shows only `icon`. `label` remains the accessible name. */
  isIconOnly?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconOnly,
  disabled,
  busy,
  className,
}: ButtonProps) {
  const { ink } = LOOKS[disabled ? 'disabled' : variant];
  const { box } = LOOKS[disabled && variant !== 'quiet' ? 'disabled' : variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx('flex-row items-center justify-center gap-2 rounded-control px-4 py-3.5', box, className)}
    >
      {busy ? (
        <ThinkingDots color={ink} />
      ) : (
        <>
          {icon && <Icon name={icon} color={ink} />}
          {!isIconOnly && (
            <Text variant="label" color={ink} className="shrink text-center">
              {label}
            </Text>
          )}
        </>
      )}
    </Tappable>
  );
}
