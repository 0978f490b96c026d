import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONTS } from '@/constants/fonts';
import { TYPE_SCALE, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type TextVariant = keyof typeof TYPE_SCALE;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export const textStyle = (variant: TextVariant) => ({
  ...TYPE_SCALE[variant],
  ...(variant === 'body' || variant === 'caption' ? FONTS.regular : FONTS.bold),
});

export function Text({ variant = 'body', color = 'foreground', style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText maxFontSizeMultiplier={2} style={[textStyle(variant), { color: colors[color] }, style]} {...props} />
  );
}
