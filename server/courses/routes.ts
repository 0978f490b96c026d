import { z } from 'zod';
import { coursesFor, editions } from '@/content/catalogue';
import { ownedChild } from '@/server/children/queries';
import { weakPoints } from '@/server/evidence/standings';
import { IdParams, route } from '@/server/http/route';
import { CourseCard, CourseMap, EditionFilter, EditionSummary, Home, SchoolPlace } from '@/shared/contracts/courses';
import { courseOf, courseState, readCourses } from './course-state';
import { readHome } from './home';
import { saveSchoolPlace } from './queries';
import { checkSchoolPlace } from './school-place';
import { toCatalogue, toMap } from './views';

const CourseParams = IdParams.extend({ courseId: z.string() });

export const courseRoutes = [
  route({
    method: 'get',
    path: '/editions',
    summary: 'List the textbooks, commonest first',
    access: 'public',
    query: EditionFilter,
    reply: z.array(EditionSummary),
    handler: ({ query: { grade, term, language = 'zh' } }) =>
      editions
        .filter((edition) => edition.grade === (grade ?? edition.grade) && edition.term === (term ?? edition.term))
        .map((edition) => ({ ...edition, name: edition.name[language] })),
  }),
  route({
    method: 'get',
    path: '/children/:id/home',
    summary: 'Read the next lesson, weakest point and open mistakes in each subject',
    params: IdParams,
    reply: Home,
    handler: async ({ caller, params }, services) =>
      readHome(services, await ownedChild(services.db, caller, params.id)),
  }),
  route({
    method: 'get',
    path: '/children/:id/courses',
    summary: "List the child's textbooks, then the courses that match their weak points, then the rest",
    params: IdParams,
    reply: z.array(CourseCard),
    async handler({ caller, params }, services) {
      const child = await ownedChild(services.db, caller, params.id);
      const courses = coursesFor(child);
      const [stateOf, weak] = await Promise.all([
        readCourses(services, child, courses),
        weakPoints(services, child.id),
      ]);
      return toCatalogue(courses.map(stateOf), weak, child.language);
    },
  }),
  route({
    method: 'get',
    path: '/children/:id/courses/:courseId',
    summary: "Read a course's units and lessons, with each lesson's status",
    params: CourseParams,
    reply: CourseMap,
    async handler({ caller, params }, services) {
      const child = await ownedChild(services.db, caller, params.id);
      return toMap(await courseState(services, child, params.courseId), child.language);
    },
  }),
  route({
    method: 'put',
    path: '/children/:id/courses/:courseId/school-page',
    summary: 'Open the lessons up to the page that school has reached',
    params: CourseParams,
    body: SchoolPlace,
    async handler({ caller, params, body }, { db, clock }) {
      const child = await ownedChild(db, caller, params.id);
      const course = courseOf(child, params.courseId);
      checkSchoolPlace(course, body);
      await saveSchoolPlace(db, {
        childId: child.id,
        courseId: course.id,
        page: null,
        lessonId: null,
        ...body,
        updatedAt: clock.now(),
      });
    },
  }),
];
