import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MicButton } from '@/components/answer/mic-button';
import { SideButton } from '@/components/answer/side-button';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextBox } from '@/components/ui/text-field';
import { Callout, Tinted } from '@/components/ui/tinted';
import { useOnceFor } from '@/hooks/use-once-for';
import { useReadToYoungChild } from '@/hooks/use-voice';
import type { DialogueScene } from '@/shared/contracts/dialogue';
import { LIMITS } from '@/shared/limits';
import { Sentence } from './sentence';
import type { DialogueFlow } from './use-dialogue';
import type { Talk } from './use-talk-bar';

interface TalkBarProps extends Pick<DialogueFlow, 'play'>, Pick<DialogueScene, 'help'> {
  talk: Talk;
}

function Help({ talk: { helpShown, setHelpShown }, help, play }: TalkBarProps) {
  const { t } = useTranslation();
  const readOut = useReadToYoungChild();
  useOnceFor(helpShown, () => help && helpShown && readOut(help[helpShown], 'en'));
  if (!help || !helpShown) return null;
  return (
    <Tinted tone="english" role="status" aria-live="polite" className="rounded-control px-3 py-1">
      {helpShown === 'starter' ? (
        <View className="flex-row items-center gap-2">
          <Text variant="label" color="englishInk" className="flex-1">
            {help.starter}
          </Text>
          <Chip icon="lightbulb" label={t('dialogue.example')} onPress={() => setHelpShown('answer')} />
        </View>
      ) : (
        <>
          <Sentence sentence={help.answer} play={play} />
          <Text variant="caption" color="englishInk" className="pb-1">
            {help.chinese}
          </Text>
        </>
      )}
    </Tinted>
  );
}

export function TalkBar(props: TalkBarProps) {
  const { t } = useTranslation();
  const { talk } = props;
  const { dictation, problem, chooseTyping } = talk;
  const help = {
    icon: 'lightbulb',
    label: t('dialogue.help'),
    onPress: () => talk.setHelpShown(talk.helpShown ? undefined : 'starter'),
  } as const;
  return (
    <>
      {problem && !dictation.isRecording && !talk.helpShown && (
        <Callout tone="warning" icon="mic-off" text={t(`answer.problems.${problem}`)} />
      )}
      <Help {...props} />
      {talk.isTyping ? (
        <View className="flex-row gap-1.5">
          <IconButton tone="english" {...help} />
          <TextBox
            label={t('dialogue.reply')}
            placeholder={t('dialogue.placeholder')}
            value={talk.words}
            onChangeText={talk.setWords}
            onSubmitEditing={talk.submit}
            submitBehavior="submit"
            maxLength={LIMITS.messageLength}
            enterKeyHint="send"
            autoComplete="off"
            autoCorrect={false}
            className="flex-1"
          />
          {talk.canSpeak && !talk.words ? (
            <IconButton
              icon="mic"
              tone="english"
              label={t('dialogue.speakInstead')}
              onPress={() => chooseTyping(false)}
            />
          ) : (
            <IconButton
              icon="send"
              tone="english"
              label={t('lesson.send')}
              disabled={!talk.canSubmit}
              onPress={talk.submit}
            />
          )}
        </View>
      ) : (
        <View>
          <View className="flex-row items-center">
            <View className="flex-1">
              <SideButton {...help} />
            </View>
            <MicButton dictation={dictation} isRound />
            <View className="flex-1">
              <SideButton icon="keyboard" label={t('dialogue.type')} onPress={() => chooseTyping(true)} />
            </View>
          </View>
          <Text variant="tag" color="muted" className="text-center">
            {t(dictation.isRecording ? 'answer.listening' : 'answer.holdToSpeak')}
          </Text>
        </View>
      )}
    </>
  );
}
