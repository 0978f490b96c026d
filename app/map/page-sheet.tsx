import { useTranslation } from 'react-i18next';
import { usePageField } from '@/components/page-field';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Callout, IconTile } from '@/components/ui/tinted';
import { SUBJECT_TONES } from '@/constants/theme';
import type { CourseMap, MapLesson } from '@/shared/contracts/courses';
import { STATUS_ICONS } from './lesson-stop';
import { SchoolPlaceButton } from './school-place-button';

interface PageSheetProps {
  course: CourseMap;
  onPick: (lesson: MapLesson) => void;
  onClose: () => void;
}

/** Finds a page's lesson. When that is locked, a parent can say that school has reached it. */
export function PageSheet({ course: { id, subject, units, schoolLessonId }, onPick, onClose }: PageSheetProps) {
  const { t } = useTranslation();
  const { field, page, found } = usePageField(units);
  const schoolLesson = units.flatMap(({ lessons }) => lessons).find((lesson) => lesson.id === schoolLessonId);

  return (
    <Sheet title={t('map.goToPage')} onClose={onClose}>
      {field}
      {found.some(({ status }) => status === 'locked') && (
        <>
          <Text color="muted">{t('map.schoolIsAhead')}</Text>
          <SchoolPlaceButton icon="lock-open" label={t('map.schoolIsOn', { page })} courseId={id} place={{ page }} />
        </>
      )}
      {found.length > 0 && (
        <Card className="gap-3">
          {found.map((lesson) => (
            <ListRow
              key={lesson.id}
              leading={
                <IconTile
                  icon={STATUS_ICONS[lesson.status]}
                  tone={lesson.status === 'locked' ? 'neutral' : SUBJECT_TONES[subject]}
                />
              }
              title={lesson.title}
              detail={t(`map.status.${lesson.status}`)}
              onPress={lesson.status === 'locked' ? undefined : () => onPick(lesson)}
            />
          ))}
        </Card>
      )}
      {schoolLesson && (
        <>
          <Callout tone="success" icon="lock-open" text={t('map.openedForSchool', { title: schoolLesson.title })} />
          <SchoolPlaceButton variant="quiet" label={t('map.clearSchoolPage')} courseId={id} place={{ page: null }} />
        </>
      )}
    </Sheet>
  );
}
