import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin5b: BookSource = {
  publisher: 'yilin',
  grade: 5,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('灰姑娘', 'Cinderella'),
      pages: [6, 15],
      topic: 'stories',
      scenario: 'at-the-library',
      words: `prince; fairy; why; because; clothes; let; put on; before; have to; try on; fit; take off; mushroom;
        late; pick; understand; be bad for; leave ... behind`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('你怎样来学校？', 'How do you come to school?'),
      pages: [16, 25],
      topic: 'travel',
      scenario: 'getting-to-school',
      words: `far from; moon; street; near; city; by; bus; on foot; metro; taxi; bike; plane; ship; train; ride;
        show; young; basket`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('问路', 'Asking the way'),
      pages: [26, 35],
      topic: 'places',
      scenario: 'asking-the-way',
      words: `ask the way; get to; take#ride; get on; station; get off; walk; bookshop; next to; Sun;
        ask ... for help; excuse me; along; turn right; traffic light; on your right; cinema; hospital; shop;
        zoo; turn left; supermarket; film; stop#bus; full; over`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('看医生', 'Seeing the doctor'),
      pages: [36, 45],
      topic: 'health',
      scenario: 'at-the-doctors',
      words: `see the doctor; feel; check; should; have a rest; take medicine; drink water; toothache; dentist;
        anything; brush one's teeth; bedtime; giraffe; point at; neck`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('帮助父母', 'Helping our parents'),
      pages: [48, 57],
      topic: 'home',
      scenario: 'helping-at-home',
      words: `parent; clean; cook; sweep the floor; busy; wash the dishes; make the bed; grow; garden; sweet; pest;
        ladybird; go away; leaf`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('在厨房里', 'In the kitchen'),
      pages: [58, 67],
      topic: 'food',
      scenario: 'mealtime',
      words: `game; smell; meat; vegetable; tomato; potato; I can't wait!; look for; ready; yummy; love; bread;
        win; yeah; angry; spot; catch; drive ... away`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 7,
      title: say('中国的节日', 'Chinese festivals'),
      pages: [68, 77],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `festival; Spring Festival; January; February; call#name; Chinese New Year; get together; jiaozi;
        Dragon Boat Festival; May; June; dragon boat race; place; rice dumpling; Mid-Autumn Festival;
        September; October; mooncake; Double Ninth Festival; November; old; mountain; rice cake;
        Mother's Day; Father's Day; favourite`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 8,
      title: say('生日', 'Birthdays'),
      pages: [78, 87],
      topic: 'festivals',
      scenario: 'birthday-party',
      words: `birthday; eleventh; eighth; April; together; game; March; July; August; December; hero; play#drama;
        number; password; answer; fourth; start; fight`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
