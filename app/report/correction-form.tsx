import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnswerEntry } from '@/components/answer/answer-entry';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { MathsText } from '@/components/ui/maths-text';
import { OptionGroup } from '@/components/ui/option-tile';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { ErrorCallout } from '@/components/ui/tinted';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { LIMITS } from '@/shared/limits';
import { BLANK, UNREAD_SUM_TEXT } from '@/shared/paper';
import { spacedSum } from '@/shared/spaced-sum';
import { useReport } from './use-report';

interface CorrectionFormProps {
  question: ReportQuestion;
  startsWithText: boolean;
  onSaved: () => void;
}

/** Asks what is on the paper. The printed question is shown as it was read, since the mark rests on that too. */
export function CorrectionForm({ question, startsWithText, onSaved }: CorrectionFormProps) {
  const { t } = useTranslation();
  const { change, isChanging, changeError } = useReport();
  const isUnreadSum = question.text === UNREAD_SUM_TEXT;
  const [text, setText] = useState(question.otherText || isUnreadSum ? '' : question.text);
  const [answer, setAnswer] = useState(startsWithText ? question.answer : '');
  const [isEditingText, setIsEditingText] = useState(startsWithText || isUnreadSum);
  const { entry } = question;
  const isReady = text.trim() !== '' && (answer.trim() !== '' || startsWithText);
  const save = (written: string) => change(question, { text, answer: written }, onSaved);
  const editText = () => {
    setText(text || question.text);
    setIsEditingText(true);
  };

  return (
    <>
      {isEditingText ? (
        <TextField
          label={t('report.printedQuestion')}
          value={text}
          onChangeText={setText}
          maxLength={LIMITS.questionLength}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
        />
      ) : question.otherText ? (
        <OptionGroup
          label={t('report.whichQuestion')}
          options={[question.otherText, question.text].map((reading) => ({
            value: reading,
            label: spacedSum(reading),
          }))}
          value={text}
          onChange={setText}
        />
      ) : (
        <MathsText variant="label" className="self-center">
          {spacedSum(text)}
        </MathsText>
      )}
      {text.split(BLANK).length > 2 && <Text color="muted">{t('report.severalBlanks')}</Text>}
      {Array.isArray(entry) ? (
        <OptionGroup
          label={t('answer.yours')}
          options={entry.map((sign) => ({ value: sign, label: sign }))}
          value={answer}
          onChange={setAnswer}
        />
      ) : (
        <View className={entry.kind === 'keypad' ? 'pb-4' : undefined}>
          <AnswerEntry input={entry} value={answer} onChange={setAnswer} onSubmit={() => isReady && save(answer)} />
        </View>
      )}
      <ErrorCallout error={changeError} />
      <Button label={t('common.save')} disabled={!isReady} busy={isChanging} onPress={() => save(answer)} />
      <View className="-my-1 flex-row flex-wrap justify-center gap-x-2">
        {!isEditingText && <Chip label={t('report.misreadQuestion')} onPress={editText} />}
        <Chip label={t('report.leftBlank')} disabled={!text.trim()} onPress={() => save('')} />
        <Chip label={t('report.notAQuestion')} onPress={() => change(question, null)} />
      </View>
    </>
  );
}
