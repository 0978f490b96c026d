import { useTranslation } from 'react-i18next';
import { SpokenGuide } from '@/components/ui/spoken-guide';
import type { CourseMap } from '@/shared/contracts/courses';
import { getCurrentPosition } from './map-rows';

export function MapGuide({ course, isPaused }: { course: CourseMap; isPaused: boolean }) {
  const { t } = useTranslation();
  if (course.locked) return <SpokenGuide text={t('map.guide.locked')} />;
  const { lesson } = getCurrentPosition(course);
  return (
    <SpokenGuide
      isPaused={isPaused}
      text={lesson ? t('map.guide.open', { title: lesson.title }) : t('map.guide.completed')}
    />
  );
}
