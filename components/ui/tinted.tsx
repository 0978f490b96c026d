import { View, type ViewProps } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { errorText } from '@/lib/api/errors';
import { Icon, type IconName } from './icon';
import { MathsText } from './maths-text';
import { Text } from './text';

export function Tinted({ tone, style, ...props }: ViewProps & { tone: Tone }) {
  return <View style={[{ backgroundColor: useColors()[TONES[tone].soft] }, style]} {...props} />;
}

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }) {
  return (
    <Tinted tone={tone} className="h-11 w-11 items-center justify-center rounded-tile">
      <Icon name={icon} color={TONES[tone].ink} />
    </Tinted>
  );
}

export function Pill({ label, icon, tone = 'primary' }: { label: string; icon?: IconName; tone?: Tone }) {
  return (
    <Tinted tone={tone} className="max-w-full flex-row items-center gap-1 rounded-sheet px-3 py-1">
      {icon && <Icon name={icon} size="small" color={TONES[tone].ink} />}
      <Text variant="tag" color={TONES[tone].ink} className="shrink">
        {label}
      </Text>
    </Tinted>
  );
}

/** A line that the reader should not miss: an error beside a form, a word of encouragement. */
export function Callout({ text, icon = 'info', tone }: { text: string; icon?: IconName; tone: Tone }) {
  return (
    <Tinted
      tone={tone}
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-control px-3.5 py-2.5"
    >
      <Icon name={icon} color={TONES[tone].ink} />
      <MathsText variant="tag" color={TONES[tone].ink} className="min-w-0 flex-1">
        {text}
      </MathsText>
    </Tinted>
  );
}

/** Why a request failed, or nothing while it has not. */
export const ErrorCallout = ({ error }: { error: unknown }) =>
  error ? <Callout tone="error" text={errorText(error)} /> : null;
