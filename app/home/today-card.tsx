import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ThinkingDots } from '@/components/ui/thinking-dots';
import { IconTile } from '@/components/ui/tinted';
import { useChild } from '@/hooks/use-child';
import { usePractice } from '@/hooks/use-practice';
import { useAppSelector } from '@/hooks/use-store';
import { countUnsentMistakes, findPendingResult } from '@/lib/store/quizzes';
import { countRetriedDueEntries } from '@/lib/store/retries';
import type { SubjectHome } from '@/shared/contracts/courses';
import type { Subject } from '@/shared/enums';

export function TodayCard({ subject, weakestPoint, mistakes }: SubjectHome & { subject: Subject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const childId = useChild().id;
  const { practise, isOpening } = usePractice(childId);
  const { open } = mistakes;
  const pendingResult = useAppSelector(({ quizzes }) => findPendingResult(quizzes.held, childId, subject));
  const unsentCount = useAppSelector(({ quizzes }) => countUnsentMistakes(quizzes.held, childId, subject));
  const retriedCount = useAppSelector(({ retries }) => countRetriedDueEntries(retries.queue, childId, subject));
  const due = Math.max(0, mistakes.due - retriedCount) + unsentCount;
  const waiting = open > 0 ? t('home.mistakesWaiting', { count: open }) : t('home.noMistakes');
  return (
    <Section title={t('home.today')}>
      <Card className="gap-3">
        {pendingResult && (
          <ListRow
            leading={<IconTile icon="star" tone="success" />}
            title={t('home.quizResult')}
            detail={pendingResult.quiz.title}
            onPress={() => navigation.navigate('Quiz', { lessonId: pendingResult.quiz.lessonId })}
          />
        )}
        {subject === 'maths' && weakestPoint && (
          <ListRow
            leading={<IconTile icon="track-changes" tone="error" />}
            title={t('home.practise', weakestPoint)}
            detail={t(`home.seenIn.${weakestPoint.source}`)}
            trailing={isOpening ? <ThinkingDots color="primaryInk" /> : undefined}
            onPress={() => practise([{ knowledgePointId: weakestPoint.id }])}
          />
        )}
        <ListRow
          leading={<IconTile icon="menu-book" tone="warning" />}
          title={t('mistakes.title')}
          detail={due > 0 ? t('home.mistakesDue', { count: due }) : waiting}
          onPress={() => navigation.navigate('MistakeBook', { subject })}
        />
      </Card>
    </Section>
  );
}
