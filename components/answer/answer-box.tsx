import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { TextBox } from '@/components/ui/text-field';
import { useLanguage } from '@/hooks/use-store';
import type { Bilingual } from '@/shared/language';
import { LIMITS } from '@/shared/limits';

interface AnswerBoxProps {
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  /** The unit, or what is counted. */
  suffix?: Bilingual | null;
}

/** Shows what the keypad types. A real keyboard can type in it too, but the phone's own stays down. */
export function AnswerBox({ value, onChange, onSubmit, suffix }: AnswerBoxProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const suffixText = suffix?.[language];
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <TextBox
        label={t('answer.yours')}
        variant={value.length > 8 ? 'label' : 'heading'}
        placeholder="?"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        blurOnSubmit={false}
        maxLength={LIMITS.answerLength}
        inputMode="none"
        autoComplete="off"
        className="flex-1 !border-primary"
      />
      {suffixText ? (
        <Text variant="tag" color="muted" maxFontSizeMultiplier={1.2} className="max-w-[45%]">
          {suffixText}
        </Text>
      ) : null}
    </View>
  );
}
