import type { Course } from '@/content/course';
import { ApiError } from '@/server/http/api-error';
import type { SchoolPlace } from '@/shared/contracts/courses';
import { lessonAtPage } from '@/shared/unlocking';
import { lessonsOf } from './course-state';

function faultOf(course: Course, place: SchoolPlace): string | null {
  if (course.kind !== 'sync') return 'Only a textbook has a place at school.';
  if ('lessonId' in place)
    return lessonsOf(course).some(({ id }) => id === place.lessonId) ? null : 'That lesson is not in this book.';
  if (place.page === null) return null;
  if (!lessonAtPage(course.units, place.page)) return "This book's pages are unknown: give a lesson instead.";
  const lastPage = course.units.at(-1)?.pageEnd ?? Infinity;
  return place.page > lastPage ? `This book's lessons end on page ${lastPage}.` : null;
}

export function checkSchoolPlace(course: Course, place: SchoolPlace): void {
  const fault = faultOf(course, place);
  if (fault) throw new ApiError('badRequest', fault);
}
