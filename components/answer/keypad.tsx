import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DigitPad } from '@/components/drawing/digit-pad';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { LIMITS } from '@/shared/limits';

const TOP_DIGITS = [...'12345'];
const BOTTOM_DIGITS = [...'67890'];

function Key({ label, onPress, children }: { label: string; onPress: () => void; children: ReactNode }) {
  return (
    <Tappable
      repeats
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center justify-center rounded-tile border border-b-[3px] border-border bg-raised"
    >
      {children}
    </Tappable>
  );
}

/** A key that types several characters is rubbed out whole. */
function withoutLastKey(text: string, keys: string[]) {
  const lastKey = keys.find((key) => text.endsWith(key));
  return text.slice(0, -(lastKey?.length ?? 1));
}

interface KeypadProps {
  /** The keys needed besides the digits. */
  keys: string[];
  onEdit: (edit: (text: string) => string) => void;
  /** Buttons that share a row with those keys, under the digits. */
  neighbours?: ReactNode;
}

export const Keypad = memo(function Keypad({ keys, onEdit, neighbours }: KeypadProps) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const [isDrawing, setIsDrawing] = useState(false);
  const type = (characters: string) => onEdit((text) => (text + characters).slice(0, LIMITS.answerLength));
  const erase = () => onEdit((text) => withoutLastKey(text, keys));

  const names: Record<string, string> = {
    '/': t('answer.fractionBar'),
    '……': t('answer.remainder'),
    ' ': t('answer.space'),
  };
  const characterKey = (key: string) => (
    <Key key={key} label={names[key] ?? key} onPress={() => type(key)}>
      {key === ' ' ? (
        <Icon name="space-bar" />
      ) : (
        <Text variant={key.length > 1 ? 'label' : 'heading'} maxFontSizeMultiplier={1.3}>
          {key}
        </Text>
      )}
    </Key>
  );
  const eraseKey = (
    <Key key="erase" label={t('answer.erase')} onPress={erase}>
      <Icon name="backspace" />
    </Key>
  );
  const modeKey = (
    <Key key="mode" label={t(isDrawing ? 'answer.keypad' : 'answer.draw')} onPress={() => setIsDrawing(!isDrawing)}>
      <Icon name={isDrawing ? 'dialpad' : 'gesture'} color="primaryInk" />
    </Key>
  );

  const sharedRow = neighbours && (
    <View className="flex-row gap-1">
      {neighbours}
      {keys.map(characterKey)}
    </View>
  );
  const extras = sharedRow ? [] : keys;

  if (isDrawing) {
    return (
      <>
        <View className="flex-row gap-1.5">
          <View className="flex-1">
            <DigitPad onDigits={type} onUndo={erase} />
          </View>
          <View className="w-12 gap-1.5">
            {modeKey}
            {extras
              .filter((key) => key !== '.')
              .slice(0, 1)
              .map(characterKey)}
          </View>
        </View>
        {sharedRow}
      </>
    );
  }

  // Two more keys fit beside the digits, except on the narrowest phones.
  const fitsBeside = extras.length <= (isNarrow ? 0 : 2);
  const beside = fitsBeside ? extras : [];
  const rows = [
    [...[...TOP_DIGITS, ...beside.slice(1)].map(characterKey), eraseKey],
    [...[...BOTTOM_DIGITS, ...beside.slice(0, 1)].map(characterKey), modeKey],
    ...(fitsBeside ? [] : [extras.slice(0, 6), extras.slice(6)].map((row) => row.map(characterKey))),
  ];
  return (
    <View role="group" aria-label={t('answer.keypad')} className={isNarrow ? '-mx-2 gap-1' : 'gap-1.5'}>
      {rows.map(
        (row, index) =>
          row.length > 0 && (
            <View key={index} className={isNarrow || beside.length > 0 ? 'flex-row gap-[3px]' : 'flex-row gap-1.5'}>
              {row}
            </View>
          ),
      )}
      {sharedRow}
    </View>
  );
});
