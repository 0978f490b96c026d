import type { CourseCard, CourseMap, Home, SchoolPlace } from '@/shared/contracts/courses';
import { api, put } from './base';

interface ChildCourse {
  childId: string;
  courseId: string;
}

const coursePath = ({ childId, courseId }: ChildCourse) =>
  `/children/${childId}/courses/${encodeURIComponent(courseId)}`;

export const coursesApi = api.injectEndpoints({
  endpoints: (build) => ({
    home: build.query<Home, string>({
      query: (childId) => `/children/${childId}/home`,
      providesTags: ['Progress', 'Papers'],
    }),
    courses: build.query<CourseCard[], string>({
      query: (childId) => `/children/${childId}/courses`,
      providesTags: ['Progress', 'Papers'],
    }),
    courseMap: build.query<CourseMap, ChildCourse>({ query: coursePath, providesTags: ['Progress'] }),
    setSchoolPlace: build.mutation<void, ChildCourse & { place: SchoolPlace }>({
      query: ({ place, ...course }) => put(`${coursePath(course)}/school-page`, place),
      invalidatesTags: ['Progress'],
    }),
  }),
});

export const { useHomeQuery, useCoursesQuery, useCourseMapQuery, useSetSchoolPlaceMutation } = coursesApi;
