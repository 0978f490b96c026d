import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Callout } from '@/components/ui/tinted';
import { useOnceFor } from '@/hooks/use-once-for';
import { useReadToYoungChild } from '@/hooks/use-voice';
import type { CourseSummary, MapLesson } from '@/shared/contracts/courses';
import { SchoolPlaceButton } from './school-place-button';

interface LockedLessonSheetProps {
  course: CourseSummary;
  lesson: MapLesson;
  onClose: () => void;
}

export function LockedLessonSheet({ course, lesson, onClose }: LockedLessonSheetProps) {
  const { t } = useTranslation();
  const readOut = useReadToYoungChild();
  useOnceFor(lesson.id, () => readOut(t('errors.lessonLocked')));
  return (
    <Sheet title={lesson.title} onClose={onClose}>
      <Callout tone="primary" icon="lock" text={t('errors.lessonLocked')} />
      {course.kind === 'sync' && (
        <>
          <Text color="muted">{t('map.schoolIsAhead')}</Text>
          <SchoolPlaceButton
            variant="secondary"
            icon="lock-open"
            label={t('map.schoolIsHere')}
            courseId={course.id}
            place={{ lessonId: lesson.id }}
            onSet={onClose}
          />
        </>
      )}
    </Sheet>
  );
}
