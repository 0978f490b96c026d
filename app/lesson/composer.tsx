import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewProps } from 'react-native';
import { AnswerBox } from '@/components/answer/answer-box';
import { AnswerEntry } from '@/components/answer/answer-entry';
import { Keypad } from '@/components/answer/keypad';
import { MicButton } from '@/components/answer/mic-button';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { TextBox } from '@/components/ui/text-field';
import { Callout } from '@/components/ui/tinted';
import { useIsKeyboardVisible } from '@/hooks/use-keyboard-visible';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { LessonStage } from '@/shared/contracts/tutor';
import { LIMITS } from '@/shared/limits';
import { OptionScroller } from './option-scroller';
import { ReplyChips } from './reply-chips';
import { useComposer, type ComposerOptions } from './use-composer';

/** So many keys fit in a row beside the replies. */
const KEYS_BESIDE_CHIPS = 3;
/** The Check button with the composer's padding. */
const CHECK_ROW_HEIGHT = 66;

interface ComposerProps extends ComposerOptions {
  offer: LessonStage['offer'];
  hasBoardFigure: boolean;
  /** Shows only the quick replies and one button. */
  isCollapsed: boolean;
  /** The most height that the composer can take without hiding part of the question. */
  spareHeight: number;
  measureExpanded: ViewProps['onLayout'];
  onBreak: () => void;
}

export function Composer(props: ComposerProps) {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useScreenSize();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { awaiting, offer, isWaiting, isCollapsed, spareHeight, measureExpanded, onExpand, send } = props;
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
    isIdle,
    canSubmit,
    submit,
  } = useComposer(props);
  const input = awaiting.kind === 'answer' && !isInWords ? awaiting.input : null;
  const isExplaining = awaiting.kind === 'explanation';
  const hasMicRow = isExplaining && !isKeyboardVisible;
  const mic = dictation && <MicButton dictation={dictation} showsLabel={hasMicRow} />;
  const check = {
    icon: 'check',
    isIconOnly: isNarrow,
    label: t('answer.check'),
    disabled: !canSubmit,
    onPress: submit,
  } as const;

  // A short screen gives every row that it can spare to the board, and the whole keypad to a figure that takes the answer.
  const [wantsKeypad, setWantsKeypad] = useState(false);
  const canFoldKeypad = isShort && awaiting.kind === 'answer' && awaiting.handsOn;
  const keys = input?.kind === 'keypad' && (wantsKeypad || !canFoldKeypad) ? input.keys : null;
  const chipsJoinCheck = isShort && input !== null && !keys;
  const chipsJoinKeys = isShort && isNarrow && keys !== null && keys.length > 0 && keys.length <= KEYS_BESIDE_CHIPS;
  // A narrow row fits four icons beside Check. The microphone is also in the message row.
  const isCheckRowFull = chipsJoinCheck && isNarrow && Boolean(offer);
  const asIcons = isCollapsed || chipsJoinCheck || chipsJoinKeys;
  const chips = (
    <ReplyChips
      {...props}
      isInWords={isInWords}
      asIcons={asIcons}
      onToggleWords={() => {
        onExpand();
        toggleWords();
      }}
    />
  );
  const answerEntry = input && input.kind !== 'keypad' && (
    <AnswerEntry input={input} value={answer} onChange={setAnswer} onSubmit={submit} isCompact={props.hasBoardFigure} />
  );
  const continueButton = awaiting.kind === 'continue' && !isInWords && (
    <Button
      icon="arrow-forward"
      isIconOnly={isCollapsed && isNarrow}
      label={t('common.continue')}
      busy={isWaiting}
      onPress={() => send({ action: 'continue', text: '' })}
      className="grow"
    />
  );

  function getCueText() {
    if (continueButton) return t('common.nextGuide');
    if (isCollapsed) return t('lesson.startAnswerGuide');
    if (canSubmit) return t(isInWords ? 'answer.sendGuide' : 'answer.checkGuide');
    return isInWords && dictation && t('answer.microphoneGuide');
  }
  const cueText = isIdle && getCueText();
  const cue = cueText && (
    <SpokenCue text={cueText} isImmediate={isCollapsed && !continueButton} debounceKey={answer + words} />
  );

  if (isCollapsed) {
    const isRowFull = isNarrow && Boolean(offer);
    return (
      <View className={clsx('flex-row gap-1 py-1.5', isRowFull ? 'px-1.5' : 'px-3')}>
        {cue}
        {chips}
        {continueButton || (
          <Button
            icon={isRowFull ? undefined : 'expand-less'}
            label={t('lesson.startAnswer')}
            onPress={onExpand}
            className="grow"
          />
        )}
      </View>
    );
  }

  return (
    <ScrollView
      onLayout={measureExpanded}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      onTouchEnd={noteTouch}
      contentContainerClassName={isShort ? 'gap-1 px-3 py-1' : 'gap-1.5 px-3 pb-2.5 pt-1'}
    >
      {dictation?.isRecording && <Callout tone="primary" icon="hearing" text={t('answer.listening')} />}
      {speechNote &&
        !dictation?.isRecording &&
        (speechNote === 'heard' ? (
          <Callout tone="primary" icon="hearing" text={t('answer.heard')} />
        ) : (
          <Callout tone="warning" icon="mic-off" text={t(`answer.problems.${speechNote}`)} />
        ))}
      {!asIcons && !(isShort && isKeyboardVisible) && chips}
      {isInWords && (
        <View className="flex-row gap-1.5">
          <TextBox
            label={t('lesson.message')}
            placeholder={t(isExplaining ? 'lesson.explainPlaceholder' : 'lesson.askPlaceholder')}
            value={words}
            onChangeText={setWords}
            onFocus={onExpand}
            onSubmitEditing={submit}
            maxLength={LIMITS.messageLength}
            enterKeyHint="send"
            autoComplete="off"
            autoFocus={!isExplaining && speechNote !== 'heard'}
            className="flex-1"
          />
          {!hasMicRow && mic}
          <IconButton icon="send" tone="primary" label={t('lesson.send')} disabled={!canSubmit} onPress={submit} />
        </View>
      )}
      {hasMicRow && mic}
      {input?.kind === 'keypad' && (
        <View className="flex-row gap-1.5">
          <AnswerBox value={answer} onChange={setAnswer} onSubmit={submit} suffix={input.suffix} />
          {canFoldKeypad ? (
            <IconButton
              icon={keys ? 'keyboard-hide' : 'dialpad'}
              tone="primary"
              label={t(keys ? 'answer.hideKeypad' : 'answer.keypad')}
              onPress={() => {
                onExpand();
                setWantsKeypad(!wantsKeypad);
              }}
            />
          ) : (
            mic
          )}
          {keys && <Button {...check} />}
        </View>
      )}
      {keys && <Keypad keys={keys} onEdit={setAnswer} neighbours={chipsJoinKeys && chips} />}
      {input?.kind === 'choice' ? (
        <OptionScroller optionCount={input.options.length} maxHeight={spareHeight - CHECK_ROW_HEIGHT}>
          {answerEntry}
        </OptionScroller>
      ) : (
        answerEntry
      )}
      {input && !keys && (
        <View className="flex-row gap-1">
          {chipsJoinCheck && chips}
          {!isCheckRowFull && mic}
          <Button {...check} className="grow" />
        </View>
      )}
      {continueButton}
      {cue}
    </ScrollView>
  );
}
