import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ProgressRing } from '@/components/ui/progress';
import { SUBJECT_TONES } from '@/constants/theme';
import { dotted } from '@/lib/dotted';
import type { CourseSummary } from '@/shared/contracts/courses';

export function TextbookCard({
  textbook: { id, subject, editionName, completedCount, lessonCount },
}: {
  textbook: CourseSummary;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const share = completedCount / lessonCount;
  return (
    <Card>
      <ListRow
        leading={<ProgressRing share={share} text={`${Math.round(share * 100)}%`} tone={SUBJECT_TONES[subject]} />}
        title={t('home.textbook')}
        detail={dotted(editionName, t('home.lessonsDone', { done: completedCount, total: lessonCount }))}
        onPress={() => navigation.navigate('CourseMap', { courseId: id })}
      />
    </Card>
  );
}
