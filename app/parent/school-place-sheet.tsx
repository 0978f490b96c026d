import { useTranslation } from 'react-i18next';
import { usePageField } from '@/components/page-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Callout, ErrorCallout } from '@/components/ui/tinted';
import { useAttempt } from '@/hooks/use-attempt';
import { useSetSchoolPlaceMutation } from '@/lib/api/courses';
import { dotted } from '@/lib/dotted';
import { unitText } from '@/lib/page-range';
import type { CourseMap, SchoolPlace } from '@/shared/contracts/courses';

/** Asks for a page, or for a lesson where the book's pages are unknown. */
export function SchoolPlaceSheet({
  childId,
  book,
  onClose,
}: {
  childId: string;
  book: CourseMap;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { field, page, found } = usePageField(book.units);
  const { attempt, isBusy, error } = useAttempt();
  const [setSchoolPlace] = useSetSchoolPlaceMutation();
  const save = (place: SchoolPlace) =>
    attempt(() => setSchoolPlace({ childId, courseId: book.id, place }).unwrap().then(onClose));
  return (
    <Sheet title={t('parent.school.unset')} onClose={onClose}>
      <Text color="muted">{t('parent.school.detail')}</Text>
      <ErrorCallout error={error} />
      {book.units.some(({ pageStart }) => pageStart !== null) ? (
        field
      ) : (
        <Card className="gap-3">
          {book.units.flatMap((unit) =>
            unit.lessons.map(({ id, title }) => (
              <ListRow key={id} title={dotted(unitText(unit), title)} onPress={() => save({ lessonId: id })} />
            )),
          )}
        </Card>
      )}
      {found.length > 0 && (
        <>
          <Callout tone="primary" icon="menu-book" text={dotted(...found.map(({ title }) => title))} />
          <Button label={t('map.schoolIsOn', { page })} busy={isBusy} onPress={() => save({ page })} />
        </>
      )}
      {book.schoolLessonId !== null && (
        <Button variant="quiet" label={t('map.clearSchoolPage')} onPress={() => save({ page: null })} />
      )}
    </Sheet>
  );
}
