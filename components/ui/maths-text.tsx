import { clsx } from 'clsx';
import { View } from 'react-native';
import { TYPE_SCALE, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { keepSumsTogether, splitForStacking, type Piece } from '@/lib/stacked-text';
import { Text, type TextVariant } from './text';

interface Look {
  variant: TextVariant;
  color: ColorName;
}

const STACKED_SCALE = 0.86;

function TextPiece({ piece, ...look }: Look & { piece: Piece }) {
  const colors = useColors();
  if (typeof piece === 'string')
    return (
      <Text {...look} className="shrink">
        {piece}
      </Text>
    );

  const fontSize = TYPE_SCALE[look.variant].fontSize * STACKED_SCALE;
  const style = { fontSize, lineHeight: fontSize * 1.15 };
  return (
    <View className="m-0.5 items-center">
      <Text {...look} style={style} className="px-0.5">
        {piece.top}
      </Text>
      <View className="h-0.5 self-stretch rounded-full" style={{ backgroundColor: colors[look.color] }} />
      <Text {...look} style={style} className="px-0.5">
        {piece.bottom}
      </Text>
    </View>
  );
}

interface MathsTextProps extends Partial<Look> {
  children: string;
  centred?: boolean;
  className?: string;
}

/** Text in which "3/4" shows stacked, as the textbook prints it. */
export function MathsText({ children, variant = 'body', color = 'foreground', centred, className }: MathsTextProps) {
  const words = splitForStacking(children);
  if (!words) {
    return (
      <Text variant={variant} color={color} className={clsx(centred && 'text-center', className)}>
        {keepSumsTogether(children)}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="math"
      aria-label={children}
      className={clsx('flex-row flex-wrap items-center', centred && 'justify-center', className)}
    >
      {words.map((pieces, wordIndex) => (
        <View key={wordIndex} className={clsx('max-w-full flex-row items-center', pieces.length === 0 && 'w-full')}>
          {pieces.map((piece, index) => (
            <TextPiece key={index} piece={piece} variant={variant} color={color} />
          ))}
        </View>
      ))}
    </View>
  );
}
