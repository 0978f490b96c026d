import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TONES, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { clamp, mean } from '@/shared/numbers';
import { Text, type TextVariant } from './text';

const percent = (share: number) => Math.round(clamp(share, 0, 1) * 100);

interface ProgressBarProps {
  /** How full each segment is, from 0 to 1. A plain bar has one. */
  segments: number[];
  label: string;
  tone?: Tone;
}

export function ProgressBar({ segments, label, tone = 'primary' }: ProgressBarProps) {
  const backgroundColor = useColors()[TONES[tone].solid];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent(mean(segments))}
      className="flex-row gap-1"
    >
      {segments.map((share, index) => (
        <View key={index} className="h-2 flex-1 overflow-hidden rounded-full bg-border">
          <View className="h-full rounded-full" style={{ width: `${percent(share)}%`, backgroundColor }} />
        </View>
      ))}
    </View>
  );
}

const RINGS = {
  small: { diameter: 60, stroke: 6, variant: 'tag' },
  medium: { diameter: 76, stroke: 8, variant: 'label' },
  large: { diameter: 120, stroke: 10, variant: 'title' },
} satisfies Record<string, { diameter: number; stroke: number; variant: TextVariant }>;

interface ProgressRingProps {
  share: number;
  text: string;
  size?: keyof typeof RINGS;
  /** "onFill" is for a HeroCard. */
  tone?: Tone | 'onFill';
}

export function ProgressRing({ share, text, size = 'small', tone = 'primary' }: ProgressRingProps) {
  const colors = useColors();
  const { diameter, stroke, variant } = RINGS[size];
  const centre = diameter / 2;
  const circle = { cx: centre, cy: centre, r: centre - stroke / 2, strokeWidth: stroke, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  const isOnFill = tone === 'onFill';
  return (
    <View className="items-center justify-center" style={{ width: diameter, height: diameter }}>
      <View className="absolute">
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={isOnFill ? colors.onFillSoft : colors.border} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={isOnFill ? colors.onFill : colors[TONES[tone].solid]}
              strokeLinecap="round"
              strokeDasharray={`${length * share} ${length}`}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      <Text variant={variant} color={isOnFill ? 'onFill' : 'foreground'} maxFontSizeMultiplier={1.1}>
        {text}
      </Text>
    </View>
  );
}
