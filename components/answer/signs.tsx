import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionTile } from '@/components/ui/option-tile';
import { Text } from '@/components/ui/text';

const SIGNS = [
  ['<', 'less'],
  ['=', 'equal'],
  ['>', 'greater'],
] as const;

export function Signs({ value, onChange }: { value: string; onChange: (sign: string, name: string) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('answer.choices')} className="flex-row gap-1.5">
      {SIGNS.map(([sign, meaning]) => {
        const name = t(`answer.signs.${meaning}`);
        const selected = sign === value;
        return (
          <OptionTile
            key={sign}
            aria-label={name}
            selected={selected}
            onPress={() => onChange(sign, name)}
            className="flex-1"
          >
            <Text variant="title" color={selected ? 'primaryInk' : 'foreground'}>
              {sign}
            </Text>
            <Text variant="caption" color={selected ? 'primaryInk' : 'muted'} className="text-center">
              {name}
            </Text>
          </OptionTile>
        );
      })}
    </View>
  );
}
