import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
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

interface TriesFooterProps {
  item: Item;
  rule?: Rule;
  tries: Tries;
  onGoOn: () => void;
}

/** The hint after a miss is the wrong letters, the pattern's rule or the clip slowed down. */
export function TriesFooter({
  item,
  rule,
  tries: { stage, isOver, lastTry, canCheck, check },
  onGoOn,
}: TriesFooterProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const play = usePlayClip();
  const speak = useSpeak();
  const readOut = useReadToYoungChild();
  const isVoiceOn = useIsVoiceOn();
  const answer = showAnswer(item.answer, language);
  const [explanation = ''] = item.explanation[language].split('\n');
  const isWritten = item.type === 'fill' || item.type === 'speak';
  const nudge = t(rule ? 'english.nudges.rule' : isWritten ? 'english.nudges.letters' : 'english.nudges.listen');

  useOnceFor(stage, () => {
    if (stage === 'asking' || !isVoiceOn) return;
    if (item.heard) play(item.heard, { slow: !isOver });
    else if (isOver) speak(explanation, { language: 'en' });
    else if (rule) readOut(rule.tip[language]);
  });

  return (
    <>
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
      {isOver ? (
        <Button variant="english" icon="arrow-forward" label={t('common.continue')} onPress={onGoOn} />
      ) : (
        <Button variant="english" icon="check" label={t('answer.check')} disabled={!canCheck} onPress={check} />
      )}
    </>
  );
}
