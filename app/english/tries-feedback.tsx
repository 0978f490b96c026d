import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { Text } from '@/components/ui/text';
import { useOnceFor } from '@/hooks/use-once-for';
import { useLanguage } from '@/hooks/use-store';
import { useIsVoiceOn, usePlayClip, useReadToYoungChild, useSpeak } from '@/hooks/use-voice';
import type { Rule } from '@/shared/english';
import type { Item } from '@/shared/item';
import { showAnswer } from '@/shared/marking';
import { Feedback } from './feedback';
import { MarkedLetters } from './marked-letters';
import type { Tries } from './use-tries';

interface TriesFeedbackProps {
  item: Item;
  rule?: Rule;
  tries: Tries;
}

/** The hint after a miss is the wrong letters, the pattern's rule or the clip slowed down. */
export function TriesFeedback({ item, rule, tries: { stage, isOver, lastTry, canCheck, given } }: TriesFeedbackProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const play = usePlayClip();
  const speak = useSpeak();
  const readOut = useReadToYoungChild();
  const isVoiceOn = useIsVoiceOn();
  const answer = showAnswer(item.answer, language);
  const [explanation = ''] = item.explanation[language].split('\n');
  // Marking the wrong letters of a one-letter answer would be no hint.
  const isWritten = (item.type === 'fill' || item.type === 'speak') && answer.length > 1;
  const nudge = t(rule ? 'english.nudges.rule' : isWritten ? 'english.nudges.letters' : 'english.nudges.listen');

  useOnceFor(stage, () => {
    if (stage === 'asking' || !isVoiceOn) return;
    const readNudge = () => !isOver && readOut(nudge);
    if (item.heard) play(item.heard, { slow: !isOver, onEnd: readNudge });
    else if (isOver) speak(explanation, { language: 'en' });
    else if (rule) readOut(rule.tip[language]);
  });

  return (
    <View className="-mb-5 mt-auto">
      {(isOver || canCheck) && (
        <SpokenCue text={t(isOver ? 'common.nextGuide' : 'answer.checkGuide')} debounceKey={given} />
      )}
      {stage === 'retrying' && (
        <Feedback isRight={false} title={nudge}>
          {isWritten && <MarkedLetters given={lastTry} expected={answer} />}
          {rule && <Text>{rule.tip[language]}</Text>}
        </Feedback>
      )}
      {isOver && (
        <Feedback
          isRight={stage === 'right'}
          title={stage === 'right' ? t('english.right') : t('english.answerIs', { answer })}
        >
          {isWritten && stage === 'shown' && <MarkedLetters given={lastTry} expected={answer} />}
          {(stage === 'right' || explanation !== answer) && <Text>{explanation}</Text>}
        </Feedback>
      )}
    </View>
  );
}
