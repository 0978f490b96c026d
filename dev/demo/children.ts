import type { SampleId } from '@/dev/papers/samples';
import { openLesson } from '@/server/courses/lessons';
import type { Avatar, Grade } from '@/shared/enums';
import { say, type Bilingual } from '@/shared/language';
import { WAITING_LESSON } from './activities';
import { dialogue } from './dialogue';
import { englishQuiz, englishSections } from './english';
import { getStuckOn, mathsLesson, practise } from './maths';
import type { Activity } from './pupil';

export interface DemoChild {
  nickname: Bilingual;
  avatar: Avatar;
  grade: Grade;
  /** What they did on each day, ending with today. */
  days: Activity[][];
  /** The sample paper that they had checked just now. */
  paper?: SampleId;
}

/** Taken in turn for the days that pass between two starts. */
export const ORDINARY_DAYS: Activity[][] = [
  [mathsLesson(5), englishSections('cards', 'spelling')],
  [mathsLesson(4, 'slips'), englishSections('patterns', 'listening')],
  [mathsLesson(3, 'losesHeart')],
  [mathsLesson(5, 'slips')],
  [mathsLesson(4), englishSections('speaking'), englishQuiz(4)],
];

export const DEMO_CHILDREN: DemoChild[] = [
  {
    nickname: say('朵朵', 'Mia'),
    avatar: 'panda',
    grade: 3,
    paper: 'unit-test',
    days: [
      [mathsLesson(4, 'slips'), englishSections('cards', 'spelling')],
      [mathsLesson(4, 'slips'), mathsLesson(4)],
      [mathsLesson(3, 'keepsMissing'), englishSections('patterns', 'listening')],
      [mathsLesson(3, 'losesHeart'), englishSections('speaking'), englishQuiz(4)],
      [],
      [mathsLesson(4, 'slips'), mathsLesson(3, 'slips')],
      [mathsLesson(4), englishSections('cards', 'spelling')],
      [mathsLesson(4, 'keepsMissing')],
      [englishSections('patterns', 'listening', 'speaking')],
      [mathsLesson(5), englishQuiz(5)],
      [mathsLesson(4), mathsLesson(4, 'slips')],
      [mathsLesson(5, 'slips')],
      [],
      [mathsLesson(4), englishSections('cards', 'spelling')],
      [mathsLesson(3, 'slips'), englishSections('patterns', 'listening')],
      [getStuckOn('mass-units'), mathsLesson(2, 'losesHeart')],
      [mathsLesson(5), englishSections('speaking')],
      [],
      [mathsLesson(5), dialogue('new-friend', { 4: 'I eight years old.', 8: '我有一个风筝' })],
      [mathsLesson(5), englishQuiz(5)],
      [
        englishSections('cards', 'spelling'),
        dialogue('at-the-zoo', { 2: 'I very like pandas.', 7: 'I can see three lion.' }),
        practise('mass-units'),
        mathsLesson(5, 'keepsMissing'),
        ({ services, child }) => openLesson(services, child, WAITING_LESSON),
      ],
    ],
  },
  {
    nickname: say('乐乐', 'Leo'),
    avatar: 'fox',
    grade: 1,
    days: [...ORDINARY_DAYS, ...ORDINARY_DAYS].flatMap((day) => [day, []]).concat([[mathsLesson(4, 'keepsMissing')]]),
  },
];
