import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TalkingTeacher } from '@/components/teacher/talking-teacher';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useOnceFor } from '@/hooks/use-once-for';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useLanguage } from '@/hooks/use-store';
import { useIsVoiceOn, useMayNotReadYet, usePlayClip, useReadToYoungChild, useSpeak } from '@/hooks/use-voice';
import { spokenChoices } from '@/lib/spoken-choices';
import type { Item } from '@/shared/item';
import { languageOfWords } from '@/shared/language';
import { ClipButtons } from './clip-buttons';
import { Picture } from './picture';
import { QuestionCaption } from './question-caption';

/** An English prompt is an instruction, and then on its own line the word or sentence that it is about. */
export function EnglishQuestion({ item, caption }: { item: Item; caption: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const mayNotReadYet = useMayNotReadYet();
  const { isShort } = useScreenSize();
  const speak = useSpeak();
  const readOut = useReadToYoungChild();
  const play = usePlayClip();
  const isVoiceOn = useIsVoiceOn();
  const { picture, heard } = item;
  const [instruction = '', task] = item.prompt[language].split('\n');
  const choices = mayNotReadYet ? spokenChoices(item.answer, language).join('\n') : '';
  // A Chinese voice would mispronounce English choices, so each is spoken only when tapped.
  const choicesCue = choices && (languageOfWords(choices) === 'zh' ? choices : t('answer.tapToHear'));
  const spoken = [instruction, item.type !== 'fill' && task?.replace(/_+/, '…'), choicesCue].filter(Boolean).join('\n');
  const voice = languageOfWords(spoken);

  // The clip comes first, since a device's voice may never say that it has finished.
  useOnceFor(item.id, () => {
    const ask = () => readOut(spoken, voice);
    if (heard && isVoiceOn) play(heard, { onEnd: ask });
    else ask();
  });

  return (
    <View className="gap-2">
      <QuestionCaption caption={caption} isNewType={item.isNewType} onRead={() => speak(spoken, { language: voice })} />
      <Text variant={isShort || task ? 'label' : 'heading'}>{instruction}</Text>
      {(task ?? heard) !== undefined && (
        <Card className={clsx('mt-1 flex-row items-center justify-center gap-4', !isShort && 'min-h-48')}>
          {picture && <Picture name={picture} size={isShort ? 'small' : 'large'} />}
          {heard && !picture && <TalkingTeacher text={heard} size={isShort || task ? 'medium' : 'large'} />}
          <View className="shrink items-center gap-3">
            {task && (
              <Text variant={item.type === 'listen' || isShort ? 'heading' : 'title'} className="text-center">
                {task}
              </Text>
            )}
            {heard && <ClipButtons text={heard} isLarge={!task && !isShort} />}
          </View>
        </Card>
      )}
    </View>
  );
}
