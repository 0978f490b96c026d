import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin4a: BookSource = {
  publisher: 'yilin',
  grade: 4,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('我们的课程', 'Our school subjects'),
      pages: [9, 16],
      topic: 'school',
      scenario: 'school-week',
      words: `subject; Chinese; English; Maths; PE; Art; Science; IT; Music; Labour; best; also; It's time for ...;
        mouse; Welcome back to ...; be good at; interesting; learn about; culture; read; story; all;
        sports ground`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('我的一天', 'My day'),
      pages: [17, 24],
      topic: 'time',
      scenario: 'my-day',
      words: `day; get up; wash; face; have lessons; have#eat; dinner; breakfast; lunch; go to bed; o'clock; early;
        thirty; first; hurry up; twenty; class; eleven; sport; fifteen; It's time to ...; bed`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('我的一周', 'My week'),
      pages: [25, 32],
      topic: 'time',
      scenario: 'weekend-plans',
      words: `week; Monday; Tuesday; Wednesday; Thursday; Friday; Saturday; Sunday; when; every; at; up; early;
        today; cinema; after school; dancing; lesson; walk#dog; dog; tomorrow; free`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('我喜欢运动', 'I like sport'),
      pages: [33, 39],
      topic: 'sport',
      scenario: 'sports-club',
      words: "play; football; ping-pong; basketball; great; swimming; so; well; hard#difficult; It's OK.; try",
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('不同的玩具，一样的快乐', 'Different toys, same fun'),
      pages: [43, 50],
      topic: 'body',
      scenario: 'make-a-robot',
      words: `different; same; hair; eye; ear; nose; mouth; arm; leg; robot; his; tall; short; doll; her; small;
        bring; lots of; have#hold; show#noun`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('天气', 'Weather'),
      pages: [51, 58],
      topic: 'weather',
      scenario: 'weather-call',
      words: `weather; cloudy; sunny; cool; rainy; hot; windy; warm; save ... for a rainy day; money; park; meet;
        fly a kite; It's raining.; worry; umbrella; there`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 7,
      title: say('季节', 'Seasons'),
      pages: [59, 66],
      topic: 'weather',
      scenario: 'favourite-season',
      words: `season; spring; go boating; winter; go skating; summer; ice cream; go swimming; autumn; go climbing;
        new; cold; bird; back; in#time; year; plant; pick; snow`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 8,
      title: say('我们穿什么', 'What we wear'),
      pages: [67, 73],
      topic: 'clothes',
      scenario: 'getting-dressed',
      words: `wear; cap; coat; skirt; trousers; dress; shirt; whose; shorts; look#seem; in#wearing; sunglasses;
        why; because; bright; clothes`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
