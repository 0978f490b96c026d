import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin4b: BookSource = {
  publisher: 'yilin',
  grade: 4,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('我们是朋友', "We're friends"),
      pages: [9, 16],
      topic: 'friends',
      scenario: 'my-best-friend',
      words: `become; weak; strong; there are; them; party; just like; friendship; forest; thin; one day; angry;
        back#body; Please!; Go away!; net; sad; Help!; hole; there is; kind`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('在学校帮助别人', 'Helping others at school'),
      pages: [17, 24],
      topic: 'school',
      scenario: 'classroom-helper',
      words: `other; room; computer; swing; playground; have a look; go#start; feel; show ... around; take; first;
        floor#storey; any; third; piano; second; You're welcome.`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('交通安全', 'Road safety'),
      pages: [25, 32],
      topic: 'rules',
      scenario: 'getting-to-school',
      words: `road; safety; bus; traffic light; take#ride; busy; stay; close#near; good#behaved; cross; stop; wait;
        left; right#side; safe`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('关心他人', 'Caring about others'),
      pages: [33, 39],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `care about; hungry; thirsty; ill; tired; hot; water; have a rest; What's the matter?; home; take;
        bag; bread; dear; set the table`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('外出就餐', 'Eating out'),
      pages: [43, 50],
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: `out; fried rice; spring roll; noodle; tea; juice; menu; What would you like?; fish and chips;
        sandwich; hot dog; how; delicious; a glass of; Anything else?; a cup of; food; hot pot; next time;
        takeaway box`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('职业', 'Jobs'),
      pages: [51, 58],
      topic: 'jobs',
      scenario: 'dream-job',
      words: `job; driver; nurse; worker; teacher; doctor; farmer; cook#job; policeman; hospital; policewoman;
        parent; work; sick; people; busy; taxi; train; up; place; way`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 7,
      title: say('在家做家务', 'Doing chores at home'),
      pages: [59, 66],
      topic: 'home',
      scenario: 'helping-at-home',
      words: 'chore; dish; water#verb; make the bed; what#exclaim; house; Good job!; part of; half; past; weekend',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 8,
      title: say('在厨房里', 'In the kitchen'),
      pages: [67, 73],
      topic: 'food',
      scenario: 'mealtime',
      words: `kitchen; milk; tomato; potato; chicken; egg; birthday; soup; him; really; careful; cut; meat;
        I can't wait!; get`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
