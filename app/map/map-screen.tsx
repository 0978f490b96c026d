import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { lessonDestination } from '@/app/navigation/lesson-destination';
import type { ScreenProps } from '@/app/navigation/routes';
import { Chip } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useChild } from '@/hooks/use-child';
import { useOpen } from '@/hooks/use-open';
import { useCourseMapQuery } from '@/lib/api/courses';
import type { CourseMap, MapLesson, MapUnit } from '@/shared/contracts/courses';
import { LockedLessonSheet } from './locked-lesson-sheet';
import { PageSheet } from './page-sheet';
import { UnitSection } from './unit-section';

/** Leaves the end of the unit before in sight. */
const SCROLL_MARGIN = 96;

const hasOpenLesson = (unit: MapUnit) =>
  unit.lessons.some(({ status }) => status === 'available' || status === 'inProgress');

export function MapScreen({ route }: ScreenProps<'CourseMap'>) {
  const { t } = useTranslation();
  const map = useCourseMapQuery({ childId: useChild().id, courseId: route.params.courseId });
  const page = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [isFindingPage, setIsFindingPage] = useState(false);
  const [lockedLesson, setLockedLesson] = useState<MapLesson>();
  const open = useOpen();
  const course = map.currentData;
  const currentUnit = course?.units.filter(hasOpenLesson).pop() ?? course?.units[0];

  function pick({ locked, subject }: CourseMap, lesson: MapLesson) {
    setIsFindingPage(false);
    if (locked) open({ name: 'Subscription', params: undefined });
    else if (lesson.status === 'locked') setLockedLesson(lesson);
    else open(lessonDestination(subject, lesson.id));
  }

  function scrollOnceTo(top: number) {
    if (!hasScrolled.current) page.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN), animated: false });
    hasScrolled.current = true;
  }

  return (
    <Screen
      scrollRef={page}
      header={
        <Header title={course?.title ?? t('map.title')} detail={course?.editionName ?? undefined}>
          {course?.units.some(({ pageStart }) => pageStart !== null) && (
            <Chip icon="search" label={t('map.goToPage')} onPress={() => setIsFindingPage(true)} />
          )}
        </Header>
      }
    >
      <QueryView query={map} skeleton={['card', 'row', 'row', 'row', 'row']}>
        {(loaded) =>
          loaded.units.map((unit, index) => (
            <UnitSection
              key={index}
              course={loaded}
              unit={unit}
              isCurrent={unit === currentUnit}
              onPick={(lesson) => pick(loaded, lesson)}
              onPlaced={unit === currentUnit ? scrollOnceTo : undefined}
            />
          ))
        }
      </QueryView>
      {course && isFindingPage && (
        <PageSheet course={course} onPick={(lesson) => pick(course, lesson)} onClose={() => setIsFindingPage(false)} />
      )}
      {course && lockedLesson && (
        <LockedLessonSheet course={course} lesson={lockedLesson} onClose={() => setLockedLesson(undefined)} />
      )}
    </Screen>
  );
}
