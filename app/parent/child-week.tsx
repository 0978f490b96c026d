import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { QueryView } from '@/components/ui/query-view';
import { StatTile } from '@/components/ui/stat-tile';
import { useEnterAsChild } from '@/hooks/use-enter-as-child';
import { useDashboardQuery } from '@/lib/api/dashboard';
import type { ChildProfile } from '@/shared/contracts/children';
import type { Dashboard } from '@/shared/contracts/dashboard';
import { AskTonight } from './ask-tonight';
import { Breakthroughs } from './breakthroughs';
import { HardMoments } from './hard-moments';
import { MinutesChart } from './minutes-chart';
import { QuizTrend } from './quiz-trend';
import { Reports } from './reports';
import { WeakPoints } from './weak-points';
import { WeekSwitcher } from './week-switcher';
import { WorkList } from './work-list';

function Totals({ minutes, lessonsCompleted, quizAverage }: Dashboard) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile value={minutes} label={t('parent.minutes', { count: minutes })} />
      <StatTile value={lessonsCompleted} label={t('parent.lessons', { count: lessonsCompleted })} />
      <StatTile value={quizAverage === null ? '–' : `${quizAverage}%`} label={t('parent.quizAverage')} />
    </View>
  );
}

function QuietWeek({ child: { id, nickname }, isCurrent }: { child: ChildProfile; isCurrent: boolean }) {
  const { t } = useTranslation();
  const enterAsChild = useEnterAsChild();
  return (
    <>
      <TeacherSays text={t(isCurrent ? 'parent.nothingYet' : 'parent.weekOff', { nickname })} />
      {isCurrent && (
        <Button icon="play-arrow" label={t('parent.handOver', { nickname })} onPress={() => enterAsChild(id)} />
      )}
    </>
  );
}

interface ChildWeekProps {
  child: ChildProfile;
  /** Undefined for this week. */
  week: string | undefined;
  onWeek: (week: string | undefined) => void;
}

export function ChildWeek({ child, week, onWeek }: ChildWeekProps) {
  const query = useDashboardQuery({ childId: child.id, week });
  return (
    <>
      <WeekSwitcher asked={week} shown={query.currentData} onWeek={onWeek} />
      <QueryView query={query} skeleton={['row', 'hero', 'card', 'card']}>
        {(dashboard) => (
          <Fragment key={child.id + dashboard.week.first}>
            <Totals {...dashboard} />
            <Columns
              first={
                <>
                  {dashboard.minutes > 0 ? (
                    <MinutesChart {...dashboard} />
                  ) : (
                    <QuietWeek child={child} isCurrent={!dashboard.week.next} />
                  )}
                  {dashboard.tonight && <AskTonight nickname={child.nickname} {...dashboard.tonight} />}
                  <WeakPoints child={child} points={dashboard.weakPoints} />
                  <Breakthroughs {...dashboard} />
                  <QuizTrend {...dashboard} />
                </>
              }
            >
              <HardMoments {...dashboard} />
              <Reports childId={child.id} />
              <WorkList {...dashboard} />
            </Columns>
          </Fragment>
        )}
      </QueryView>
    </>
  );
}
