import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tinted';
import { SUBJECT_ICONS, SUBJECT_TONES } from '@/constants/theme';
import { useCourseMapQuery } from '@/lib/api/courses';
import { dotted } from '@/lib/dotted';
import { SchoolPlaceSheet } from './school-place-sheet';

export function SchoolPlaceRow({ childId, courseId }: { childId: string; courseId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const book = useCourseMapQuery({ childId, courseId }).currentData;
  if (!book) return null;
  const { subject, schoolPage: page, schoolLessonId, units } = book;
  const reached = units.flatMap(({ lessons }) => lessons).find(({ id }) => id === schoolLessonId);
  return (
    <>
      <ListRow
        leading={<IconTile icon={SUBJECT_ICONS[subject]} tone={SUBJECT_TONES[subject]} />}
        title={t(`children.book.${subject}`)}
        detail={dotted(page !== null && t('map.schoolIsOn', { page }), reached?.title) || t('parent.school.unset')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SchoolPlaceSheet childId={childId} book={book} onClose={() => setIsOpen(false)} />}
    </>
  );
}
