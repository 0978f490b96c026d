import { useTranslation } from 'react-i18next';
import { AnswerEntry } from '@/components/answer/answer-entry';
import { ItemQuestion } from '@/components/answer/item-question';
import { Button } from '@/components/ui/button';
import { ProgressHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { Callout, ErrorCallout } from '@/components/ui/tinted';
import { SUBJECT_TONES } from '@/constants/theme';
import type { Subject } from '@/shared/enums';
import { inputFor } from '@/shared/marking';
import { Outcome } from './outcome';
import { useReview, type ReviewEntry } from './use-review';

interface ReviewProps {
  subject: Subject;
  entries: ReviewEntry[];
  onClose: () => void;
}

export function Review({ subject, entries, onClose }: ReviewProps) {
  const { t } = useTranslation();
  const review = useReview(subject, entries);
  if (!review) return null;
  const { index, entry, item, similar, given, verdict, isBusy } = review;
  const isMarked = verdict === 'right' || verdict === 'wrong';
  const isLast = index === entries.length - 1;
  const retryText = t(verdict === 'form' ? 'mistakes.almost' : 'mistakes.noAnswer');

  const actions = isMarked ? (
    <>
      {entry.id && entry.pointName && (
        <Button
          variant="secondary"
          icon="shuffle"
          label={t('mistakes.similar')}
          busy={isBusy}
          onPress={review.trySimilar}
        />
      )}
      <Button
        variant={subject}
        label={t(isLast ? 'common.done' : 'mistakes.next')}
        onPress={isLast ? onClose : review.goOn}
      />
    </>
  ) : (
    <Button
      variant={subject}
      icon="check"
      label={t('answer.check')}
      disabled={!given}
      busy={isBusy}
      onPress={review.check}
    />
  );

  return (
    <Screen
      pageKey={`${item.id} ${isMarked}`}
      header={
        <ProgressHeader
          segments={entries.map((_, place) => (place < index || (place === index && (isMarked || similar)) ? 1 : 0))}
          tone={SUBJECT_TONES[subject]}
          onClose={onClose}
        />
      }
      footer={
        <>
          <ErrorCallout error={review.error} />
          {isMarked && entry.id && !similar && !review.rescheduled && (
            <Callout tone="warning" icon="cloud-off" text={t('mistakes.savedOffline')} />
          )}
          {actions}
          {given !== '' && !isBusy && (
            <SpokenCue text={t(isMarked ? 'common.nextGuide' : 'answer.checkGuide')} debounceKey={given} />
          )}
        </>
      }
    >
      {isMarked ? (
        <Outcome {...review} subject={subject} isRight={verdict === 'right'} />
      ) : (
        <>
          <ItemQuestion
            item={item}
            onAnswer={review.enter}
            caption={
              similar ? t('mistakes.similarCaption') : t('quiz.position', { number: index + 1, total: entries.length })
            }
          />
          {verdict && (
            <>
              <Callout tone="primary" icon="auto-fix-high" text={retryText} />
              <SpokenCue isImmediate text={retryText} />
            </>
          )}
          <AnswerEntry
            input={inputFor(item.answer, item.prompt)}
            value={given}
            onChange={review.enter}
            onSubmit={review.check}
          />
        </>
      )}
    </Screen>
  );
}
