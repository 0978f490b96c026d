import { useTranslation } from 'react-i18next';
import { ItemReview } from '@/components/answer/item-review';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MathsText } from '@/components/ui/maths-text';
import { Notice } from '@/components/ui/notice';
import { useChild } from '@/hooks/use-child';
import { useOnceFor } from '@/hooks/use-once-for';
import { usePractice } from '@/hooks/use-practice';
import { useLanguage } from '@/hooks/use-store';
import { useReadToYoungChild } from '@/hooks/use-voice';
import type { MistakeEntry, ReviewQuestion } from '@/shared/contracts/mistakes';
import type { Subject } from '@/shared/enums';
import type { Item } from '@/shared/item';

interface OutcomeProps {
  subject: Subject;
  entry: ReviewQuestion;
  item: Item;
  given: string;
  isRight: boolean;
  rescheduled?: MistakeEntry;
}

export function Outcome({ subject, entry, item, given, isRight, rescheduled }: OutcomeProps) {
  const { t } = useTranslation();
  const explanation = item.explanation[useLanguage()];
  const { practise, isOpening } = usePractice(useChild().id);
  const readOut = useReadToYoungChild();
  const praise = t(entry.id && item === entry.item ? 'mistakes.putRight' : 'mistakes.gotAnother');
  useOnceFor(item.id, () => readOut(isRight ? praise : `${t('mistakes.notYet')}\n${explanation}`));

  if (isRight) {
    const next = rescheduled?.mastered
      ? t('mistakes.nowMastered')
      : t('mistakes.askAgain', { count: rescheduled?.daysToReview });
    return (
      <Notice icon="star" expression="pleased" title={praise} text={rescheduled ? next : (entry.pointName ?? '')}>
        <Card className="mt-3 w-full">
          <MathsText>{explanation}</MathsText>
        </Card>
      </Notice>
    );
  }
  const target = { knowledgePointId: item.knowledgePointId, misconceptionId: entry.misconceptionId ?? undefined };
  return (
    <>
      <TeacherSays expression="gentle" text={t('mistakes.notYet')} />
      <ItemReview item={item} given={given} caption={entry.pointName ?? t('mistakes.otherPoint')} />
      {subject === 'maths' && entry.pointName && (
        <Button
          variant="quiet"
          icon="school"
          label={t('mistakes.teach')}
          busy={isOpening}
          onPress={() => practise([target])}
        />
      )}
    </>
  );
}
