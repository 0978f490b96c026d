import { useTranslation } from 'react-i18next';
import { getDaySpeech } from '@/components/day/day-notice';
import { SpokenGuide } from '@/components/ui/spoken-guide';
import { useChild } from '@/hooks/use-child';
import { useDay } from '@/hooks/use-day';
import { useAppSelector } from '@/hooks/use-store';
import { findPendingResult } from '@/lib/store/quizzes';
import type { SubjectHome } from '@/shared/contracts/courses';
import type { Subject } from '@/shared/enums';

const POSITION = 'absolute right-2 top-2';

/** Autoplays the directions to the next lesson. Pressing it also describes the remaining controls, top to bottom. */
export function HomeGuide({ subject, next, weakestPoint }: SubjectHome & { subject: Subject }) {
  const { t } = useTranslation();
  const { over } = useDay();
  const childId = useChild().id;
  const pendingResult = useAppSelector(({ quizzes }) => findPendingResult(quizzes.held, childId, subject));
  if (over) return <SpokenGuide text={getDaySpeech(over)} className={POSITION} />;

  const detailLines = [
    t('home.guide.textbook'),
    subject === 'english' && t('home.guide.dialogue'),
    pendingResult && t('home.guide.quizResult'),
    subject === 'maths' && weakestPoint && t('home.guide.practice'),
    t('home.guide.mistakes'),
    t('home.guide.courses'),
    t('home.guide.tabs'),
  ];
  return (
    <SpokenGuide
      text={next ? t('home.guide.next', { title: next.lesson.title }) : t('home.guide.bookDone')}
      detail={detailLines.filter(Boolean).join('\n')}
      className={POSITION}
    />
  );
}
