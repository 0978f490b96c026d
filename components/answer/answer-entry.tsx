import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextBox } from '@/components/ui/text-field';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useReadToYoungChild } from '@/hooks/use-voice';
import type { AnswerInput } from '@/shared/answer';
import { languageOfWords } from '@/shared/language';
import { LIMITS } from '@/shared/limits';
import { AnswerBox } from './answer-box';
import { Choices } from './choices';
import { Keypad } from './keypad';
import { Signs } from './signs';
import { Tiles } from './tiles';

interface AnswerEntryProps {
  input: AnswerInput;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  /** Leaves room for a board and a chat. */
  isCompact?: boolean;
}

/** Takes any kind of answer, for a screen that has its own button to go on. */
export function AnswerEntry({ input, value, onChange, onSubmit, isCompact }: AnswerEntryProps) {
  const { t } = useTranslation();
  const { isShort, isWide } = useScreenSize();
  const readOut = useReadToYoungChild();

  // The drawing pad can make two edits before the next render.
  const latest = useRef(value);
  useEffect(() => void (latest.current = value), [value]);

  function pick(picked: string, label?: string) {
    onChange(picked);
    if (label) readOut(label, languageOfWords(label));
  }

  switch (input.kind) {
    case 'choice':
      return (
        <Choices
          options={input.options}
          ruledOut={input.ruledOut}
          value={value}
          onChange={pick}
          pictureHeight={isShort ? 52 : isCompact ? 68 : 96}
          isCompact={isCompact}
        />
      );
    case 'comparison':
      return <Signs value={value} onChange={pick} />;
    case 'words':
      if (input.tiles) return <Tiles tiles={input.tiles} value={value} onChange={onChange} />;
      return (
        <TextBox
          label={t('answer.yours')}
          placeholder={t('answer.yours')}
          variant="heading"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          maxLength={LIMITS.answerLength}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
        />
      );
    case 'keypad':
      return (
        <View className={isWide ? 'gap-2' : '-mb-4 mt-auto gap-2'}>
          <View className="flex-row">
            <AnswerBox value={value} onChange={onChange} onSubmit={onSubmit} suffix={input.suffix} />
          </View>
          <Keypad keys={input.keys} onEdit={(edit) => onChange((latest.current = edit(latest.current)))} />
        </View>
      );
  }
}
