import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp3b: BookSource = {
  publisher: 'fltrp',
  grade: 3,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('动物朋友', 'Animal friends'),
      pages: [2, 13],
      topic: 'animals',
      scenario: 'at-the-zoo',
      words: `animal; panda; elephant; bear; giraffe; monkey; them; draw; tiger; strong; short; white; brown;
        zebra; move; road; dance; along#together; which; word; stone; hat; shoe; tall; him; ostrich; fast;
        chameleon; small; lion; cute; out; zoo; go`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('认识你的身体', 'Know your body'),
      pages: [14, 25],
      topic: 'body',
      scenario: 'make-a-robot',
      words: `body; head; eye; ear; mouth; nose; touch; hand; arm; leg; foot; toe; get; snowy; child; work;
        snowman; long; rock; cool#great; best; part; well; hear; smell; talk; eat; hey; stop; important;
        team; dream; ask; answer; hair; different; face`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('美味的食物', 'Yummy food'),
      pages: [26, 37],
      topic: 'food',
      scenario: 'mealtime',
      words: `food; strawberry; tomato; tea; every; very much; afternoon; afternoon tea; noodles; carrot; chicken;
        fish; rice; meat; fruit; vegetable; salad; banana; bean; cucumber; then; about; week; tree; milk;
        cupcake; sandwich; beef; dumpling; hot; hot dog; sushi; cake; What about ...?; grape; juice; why;
        early; breakfast; time; still; ready; corn; lunch; yummy; very; much`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('你的爱好是什么？', "What's your hobby?"),
      pages: [38, 49],
      topic: 'hobbies',
      scenario: 'sports-club',
      words: `hobby; free; after; swim; lot; a lot; these; tai chi; his; insect; man; learn; plant; when; question;
        watch; study; mantis; stay; interesting; grow; grow up; country; robot; kite; skate; ice; ski;
        garden`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('几点了？', 'What time is it?'),
      pages: [50, 61],
      topic: 'time',
      scenario: 'my-day',
      words: `tick-tock; tell; clock; o'clock; fifteen; thirty; forty-five; dinner; half; past; urgh; homework;
        need; activity; her; class; evening; call; half past`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('精彩的一周', 'A great week'),
      pages: [62, 74],
      topic: 'time',
      scenario: 'school-week',
      words: `Monday; Tuesday; Wednesday; Thursday; Friday; Saturday; Sunday; park; visit; lesson; football; art;
        subject; maths; science; piano; computer; something; idea; soon; teach; English; card; busy; old;
        some; bookmark; stick; sure; flower; afterschool; club; basketball; music`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
