import { fractions } from './fractions';
import { coursesOf } from './topic';

export const topicCourses = [fractions].flatMap(coursesOf);
