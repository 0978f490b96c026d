import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { lessonDestination } from '@/app/navigation/lesson-destination';
import type { ScreenProps } from '@/app/navigation/routes';
import { Chip } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useChild } from '@/hooks/use-child';
import { useOpen } from '@/hooks/use-open';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useMayNotReadYet } from '@/hooks/use-voice';
import { useCourseMapQuery } from '@/lib/api/courses';
import { dotted } from '@/lib/dotted';
import { gradeText } from '@/lib/school-year';
import type { CourseMap, MapLesson } from '@/shared/contracts/courses';
import { LockedLessonSheet } from './locked-lesson-sheet';
import { MapGuide } from './map-guide';
import { MapList } from './map-list';
import { getCurrentPosition } from './map-rows';
import { PageSheet } from './page-sheet';

/** The current lesson's initial offset from the top of the list, as a fraction of the window height. */
const CURRENT_LESSON_OFFSET = 0.4;

export function MapScreen({ route }: ScreenProps<'CourseMap'>) {
  const { t } = useTranslation();
  const child = useChild();
  const map = useCourseMapQuery({ childId: child.id, courseId: route.params.courseId });
  const page = useRef<ScrollView>(null);
  const scrolledLessonId = useRef<string>(undefined);
  const [isFindingPage, setIsFindingPage] = useState(false);
  const [lockedLesson, setLockedLesson] = useState<MapLesson>();
  const open = useOpen();
  const course = map.currentData;
  const heading =
    course && course.id === child[`${course.subject}EditionId`]
      ? {
          title: dotted(t(`common.subject.${course.subject}`), gradeText(child.grade)),
          detail: dotted(course.editionName, t(`common.term.${child.term}`)),
        }
      : { title: course?.title ?? t('map.title') };
  const currentLessonId = course && getCurrentPosition(course).lesson?.id;
  const { height: windowHeight } = useWindowDimensions();
  const { isNarrow } = useScreenSize();
  const isHeaderCompact = useMayNotReadYet() || isNarrow;
  const pageSearch = { icon: 'search', label: t('map.goToPage'), onPress: () => setIsFindingPage(true) } as const;

  function pick({ locked, subject }: CourseMap, lesson: MapLesson) {
    setIsFindingPage(false);
    if (locked) open({ name: 'Subscription', params: undefined });
    else if (lesson.status === 'locked') setLockedLesson(lesson);
    else open(lessonDestination(subject, lesson.id));
  }

  function scrollToCurrentLesson({ nativeEvent }: LayoutChangeEvent) {
    const y = Math.max(0, nativeEvent.layout.y - windowHeight * CURRENT_LESSON_OFFSET);
    if (scrolledLessonId.current !== currentLessonId) page.current?.scrollTo({ y, animated: false });
    scrolledLessonId.current = currentLessonId;
  }

  return (
    <Screen
      scrollRef={page}
      header={
        <Header {...heading}>
          {course?.units.some(({ pageStart }) => pageStart !== null) &&
            (isHeaderCompact ? <IconButton {...pageSearch} color="primaryInk" /> : <Chip {...pageSearch} />)}
          {course && <MapGuide course={course} isPaused={isFindingPage || lockedLesson !== undefined} />}
        </Header>
      }
    >
      <QueryView query={map} skeleton={['card', 'row', 'row', 'row', 'row']}>
        {(loaded) => (
          <MapList
            // Remounting expands the current lesson's unit and reports its layout again.
            key={currentLessonId}
            course={loaded}
            onPick={(lesson) => pick(loaded, lesson)}
            onCurrentLessonLayout={scrollToCurrentLesson}
          />
        )}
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
