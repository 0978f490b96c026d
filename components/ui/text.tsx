import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONTS } from '@/constants/fonts';
import { TYPE_SCALE, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type TextVariant = keyof typeof TYPE_SCALE;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Larger variants scale less, as in iOS Dynamic Type, so that a long word still fits on one line. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  label: 2,
  body: 2,
  tag: 2,
  caption: 2,
};

export const textStyle = (variant: TextVariant) => ({
  ...TYPE_SCALE[variant],
  ...(variant === 'body' || variant === 'caption' ? FONTS.regular : FONTS.bold),
});

export function Text({ variant = 'body', color = 'foreground', style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyle(variant), { color: colors[color] }, style]}
      {...props}
    />
  );
}
