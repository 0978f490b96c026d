import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { SubjectFilter, subjectIn } from '@/components/subject-filter';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { COURSE_LOOKS } from '@/constants/theme';
import { useChild } from '@/hooks/use-child';
import { useCoursesQuery } from '@/lib/api/courses';
import { CatalogueCard } from './catalogue-card';

export function CatalogueScreen({ route, navigation }: ScreenProps<'Catalogue'>) {
  const { t } = useTranslation();
  const courses = useCoursesQuery(useChild().id);
  const kind = route.params.kind === 'holiday' ? 'holiday' : 'topic';
  const subject = subjectIn(route.params.subject);
  return (
    <Screen header={<Header title={t(`courses.${kind}.title`)} />}>
      <TeacherSays text={t(`courses.${kind}.intro`)} expression="pleased" />
      {kind === 'topic' && (
        <SubjectFilter value={subject} onChange={(chosen) => navigation.setParams({ subject: chosen })} />
      )}
      <QueryView query={courses} skeleton={['card', 'card', 'card']}>
        {(all) => {
          const shown = all.filter(
            (course) => course.kind === kind && (kind === 'holiday' || course.subject === subject),
          );
          if (shown.length > 0) return shown.map((course) => <CatalogueCard key={course.id} course={course} />);
          return (
            <Notice icon={COURSE_LOOKS[kind].icon} title={t('courses.noneTitle')} text={t('courses.noneDetail')} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
