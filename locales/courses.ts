import { defineStrings } from './define-strings';

export const courses = defineStrings({
  en: {
    topic: { title: 'Topic Courses', detail: 'Build a skill', intro: 'Pick one skill, and we’ll make it strong.' },
    holiday: {
      title: 'Holiday Courses',
      detail: 'Winter plan',
      intro: 'One short lesson a day keeps last term fresh.',
    },
    lessons_one: '{{count}} lesson',
    lessons_other: '{{count}} lessons',
    free: 'Free',
    unlocked: 'Unlocked',
    locked: 'Locked',
    why: 'Picked for you: practise “{{name}}”',
    peek: 'See the lessons',
    guide: 'Tap a picture to open its lessons. For one with a yellow lock, ask a grown-up.',
    noneTitle: 'No course for this grade',
    noneDetail: 'Try the other subject, or carry on with your textbook.',
  },
  zh: {
    topic: { title: '专题课', detail: '练好一项本领', intro: '挑一项本领，一起练扎实。' },
    holiday: { title: '假期课', detail: '寒假计划', intro: '每天一小课，学过的忘不掉。' },
    lessons_one: '{{count}} 课',
    lessons_other: '{{count}} 课',
    free: '免费',
    unlocked: '已解锁',
    locked: '未解锁',
    why: '为你推荐：练一练“{{name}}”',
    peek: '看看有哪些课',
    guide: '点一张图片，就能看到里面的课。有黄色小锁的，要请大人来打开。',
    noneTitle: '这个年级没有这类课程',
    noneDetail: '看看另一科，或者接着学课本吧。',
  },
});
