import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AnswerBox } from '@/components/answer/answer-box';
import { AnswerEntry } from '@/components/answer/answer-entry';
import { Keypad } from '@/components/answer/keypad';
import { MicButton } from '@/components/answer/mic-button';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextBox } from '@/components/ui/text-field';
import { Callout } from '@/components/ui/tinted';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { LessonStage } from '@/shared/contracts/tutor';
import { LIMITS } from '@/shared/limits';
import { ReplyChips } from './reply-chips';
import { useComposer, type ComposerOptions } from './use-composer';

interface ComposerProps extends ComposerOptions {
  offer: LessonStage['offer'];
  onBreak: () => void;
}

export function Composer(props: ComposerProps) {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const { awaiting, isWaiting, send } = props;
  const {
    answer,
    setAnswer,
    words,
    setWords,
    isInWords,
    toggleWords,
    dictation,
    speechNote,
    noteTouch,
    canSubmit,
    submit,
  } = useComposer(props);
  const input = awaiting.kind === 'answer' && !isInWords ? awaiting.input : null;
  const isExplaining = awaiting.kind === 'explanation';
  const mic = dictation && <MicButton dictation={dictation} showsLabel={isExplaining} />;
  const check = { label: t('answer.check'), disabled: !canSubmit, onPress: submit };

  const chipsJoinCheck = isShort && input !== null && input.kind !== 'keypad';
  const chips = <ReplyChips {...props} isInWords={isInWords} asIcons={chipsJoinCheck} onToggleWords={toggleWords} />;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      bounces={false}
      onTouchEnd={noteTouch}
      contentContainerClassName="gap-1.5 px-3 pb-2.5 pt-1"
    >
      {dictation?.isRecording && <Callout tone="primary" icon="hearing" text={t('answer.listening')} />}
      {speechNote &&
        !dictation?.isRecording &&
        (speechNote === 'heard' ? (
          <Callout tone="primary" icon="hearing" text={t('answer.heard')} />
        ) : (
          <Callout tone="warning" icon="mic-off" text={t(`answer.problems.${speechNote}`)} />
        ))}
      {!chipsJoinCheck && chips}
      {isInWords && (
        <View className="flex-row gap-1.5">
          <TextBox
            label={t('lesson.message')}
            placeholder={t(isExplaining ? 'lesson.explainPlaceholder' : 'lesson.askPlaceholder')}
            value={words}
            onChangeText={setWords}
            onSubmitEditing={submit}
            maxLength={LIMITS.messageLength}
            enterKeyHint="send"
            autoComplete="off"
            autoFocus={!isExplaining && speechNote !== 'heard'}
            className="flex-1"
          />
          {!isExplaining && mic}
          <IconButton icon="send" tone="primary" label={t('lesson.send')} disabled={!canSubmit} onPress={submit} />
        </View>
      )}
      {isExplaining && mic}
      {input?.kind === 'keypad' && (
        <>
          <View className="flex-row gap-1.5">
            <AnswerBox value={answer} onChange={setAnswer} onSubmit={submit} suffix={input.suffix} />
            {mic}
            <Button {...check} />
          </View>
          <Keypad keys={input.keys} onEdit={setAnswer} />
        </>
      )}
      {input && input.kind !== 'keypad' && (
        <>
          <AnswerEntry input={input} value={answer} onChange={setAnswer} onSubmit={submit} isCompact />
          <View className="flex-row gap-1">
            {chipsJoinCheck && chips}
            {mic}
            <Button {...check} className="grow" />
          </View>
        </>
      )}
      {awaiting.kind === 'continue' && !isInWords && (
        <Button
          icon="arrow-forward"
          label={t('common.continue')}
          busy={isWaiting}
          onPress={() => send({ action: 'continue', text: '' })}
        />
      )}
    </ScrollView>
  );
}
