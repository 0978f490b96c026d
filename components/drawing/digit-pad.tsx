import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { InkSurface } from './ink-surface';
import { PAD_HEIGHT, useDigitPad, type DigitPadProps } from './use-digit-pad';

const PEN_WIDTH = 5;

/** Turns finger writing into digits. Where it is unsure it types its best guess and offers the two likeliest. */
export function DigitPad(props: DigitPadProps) {
  const { t } = useTranslation();
  const { ink, finger, isBlank, guesses, choose, undo } = useDigitPad(props);
  return (
    <View className="flex-row gap-1.5" style={{ height: PAD_HEIGHT }}>
      <View className="flex-1 justify-center overflow-hidden rounded-tile border border-outline bg-raised web:select-none">
        <View className="absolute inset-x-3 bottom-5 h-px bg-border" />
        {isBlank && (
          <Text color="muted" maxFontSizeMultiplier={1.3} className="px-3 text-center">
            {t('board.pad')}
          </Text>
        )}
        {guesses.length > 0 && (
          <Text variant="tag" color="warningInk" maxFontSizeMultiplier={1} className="absolute bottom-0 right-2">
            {t('board.whichDigit')}
          </Text>
        )}
        <InkSurface label={t('board.pad')} strokes={ink} finger={finger} penWidth={PEN_WIDTH} />
      </View>
      {guesses.length > 0 && (
        <View role="group" aria-label={t('board.whichDigit')} className="gap-1.5">
          {guesses.map((digit) => (
            <Tappable
              key={digit}
              onPress={() => choose(digit)}
              className="flex-1 items-center justify-center rounded-tile border-2 border-warning bg-warningSoft"
            >
              <Text variant="heading" maxFontSizeMultiplier={1.3}>
                {digit}
              </Text>
            </Tappable>
          ))}
        </View>
      )}
      <IconButton icon="undo" tone="primary" label={t('board.undo')} repeats onPress={undo} />
    </View>
  );
}
