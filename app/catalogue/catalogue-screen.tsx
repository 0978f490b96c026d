import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { SubjectFilter, subjectIn } from '@/components/subject-filter';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SpokenGuide } from '@/components/ui/spoken-guide';
import { COURSE_LOOKS } from '@/constants/theme';
import { useChild } from '@/hooks/use-child';
import { useIncrementalList } from '@/hooks/use-incremental-list';
import { useCoursesQuery } from '@/lib/api/courses';
import type { CourseCard } from '@/shared/contracts/courses';
import { CatalogueCard } from './catalogue-card';

const INITIAL_CARD_COUNT = 2;

function CourseList({ courses }: { courses: CourseCard[] }) {
  const unlockedFirst = [...courses].sort((first, second) => Number(first.locked) - Number(second.locked));
  return useIncrementalList(unlockedFirst, INITIAL_CARD_COUNT).map((course) => (
    <CatalogueCard key={course.id} course={course} />
  ));
}

export function CatalogueScreen({ route, navigation }: ScreenProps<'Catalogue'>) {
  const { t } = useTranslation();
  const courses = useCoursesQuery(useChild().id);
  const kind = route.params.kind === 'holiday' ? 'holiday' : 'topic';
  const subject = subjectIn(route.params.subject);
  return (
    <Screen
      header={
        <Header title={t(`courses.${kind}.title`)}>
          {courses.currentData && <SpokenGuide text={`${t(`courses.${kind}.intro`)}\n${t('courses.guide')}`} />}
        </Header>
      }
    >
      <TeacherSays text={t(`courses.${kind}.intro`)} expression="pleased" />
      {kind === 'topic' && (
        <SubjectFilter value={subject} onChange={(chosen) => navigation.setParams({ subject: chosen })} />
      )}
      <QueryView query={courses} skeleton={['card', 'card', 'card']}>
        {(all) => {
          const shown = all.filter(
            (course) => course.kind === kind && (kind === 'holiday' || course.subject === subject),
          );
          if (shown.length > 0) return <CourseList key={subject} courses={shown} />;
          return (
            <Notice icon={COURSE_LOOKS[kind].icon} title={t('courses.noneTitle')} text={t('courses.noneDetail')} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
