import { useTranslation } from 'react-i18next';
import { AnswerEntry } from '@/components/answer/answer-entry';
import { QuestionCaption } from '@/components/answer/question-caption';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Callout } from '@/components/ui/tinted';
import { useOnceFor } from '@/hooks/use-once-for';
import { useIsVoiceOn, usePlayClip, useReadToYoungChild, useSpeak } from '@/hooks/use-voice';
import { dotted } from '@/lib/dotted';
import { outcomeOfScore, type SpeakingItem } from '@/shared/english';
import { inputFor } from '@/shared/marking';
import { LineCard } from './line-card';
import { ReadingScore } from './reading-score';
import { RecordBar } from './record-bar';
import { StepPage } from './step-page';
import { TriesButton } from './tries-button';
import { TriesFeedback } from './tries-feedback';
import { useReading } from './use-reading';
import type { SectionRun } from './use-section';
import { useTries } from './use-tries';

export function LineStep({ run, item }: { run: SectionRun; item: SpeakingItem }) {
  const { t } = useTranslation();
  const play = usePlayClip();
  const speak = useSpeak();
  const readOut = useReadToYoungChild();
  const isVoiceOn = useIsVoiceOn();
  const turn = useReading(item.id);
  const tries = useTries(item, run);
  const { reading, problem, canSpeak, chooseTyping } = turn;
  const isTyping = turn.isTyping || tries.given !== '';
  const instruction = t(isTyping ? 'english.typeLine' : 'english.sayLine');
  const note = problem && t(`answer.problems.${problem}`);

  useOnceFor(
    item.id,
    () => isVoiceOn && play(item.line.en, { onEnd: () => run.position === 1 && readOut(instruction) }),
  );

  function keep(score: number) {
    run.save(outcomeOfScore(score));
    run.goOn();
  }

  function speakInstead() {
    tries.enter('');
    chooseTyping(false);
  }

  return (
    <StepPage
      run={run}
      news={tries.lastTry || (note ?? reading)}
      footer={isTyping ? <TriesButton tries={tries} onGoOn={run.goOn} /> : <RecordBar turn={turn} onKeep={keep} />}
    >
      <QuestionCaption
        caption={dotted(t('english.sections.speaking'), `${run.position}/${run.total}`)}
        isNewType={false}
        onRead={() => speak(instruction)}
      />
      <Text variant="label">{instruction}</Text>
      <LineCard line={item.line} words={reading?.words} fillsPage={!isTyping} />
      {note && !tries.lastTry && <Callout tone="warning" icon={isTyping ? 'mic-off' : 'hearing'} text={note} />}
      {reading && <ReadingScore reading={reading} />}
      {isTyping && (
        <>
          <AnswerEntry
            input={inputFor(item.answer)}
            value={tries.given}
            onChange={tries.enter}
            onSubmit={tries.check}
          />
          <Text variant="caption" color="muted">
            {t('english.typedHasNoScore')}
          </Text>
          {canSpeak && !tries.isOver && (
            <Button variant="quiet" icon="mic" label={t('english.speakInstead')} onPress={speakInstead} />
          )}
          <TriesFeedback item={item} tries={tries} />
        </>
      )}
    </StepPage>
  );
}
