import type { CourseSource } from '@/content/english/source';

export const COURSES: CourseSource[] = [];
