import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp4a: BookSource = {
  publisher: 'fltrp',
  grade: 4,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('我爱运动', 'I love sports'),
      pages: [2, 13],
      topic: 'sport',
      scenario: 'sports-club',
      words: `sport; jump; high; far; ping-pong; volleyball; across; hope; lose; because; because of; cancer;
        money; hard#difficult; kind; keep; month; ill; year; remember; fail; give; give up; never; try;
        try your best; star#person; ability; player`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('在家帮忙', 'Helping at home'),
      pages: [14, 25],
      topic: 'home',
      scenario: 'helping-at-home',
      words: `phew; wash; dish; feed; sweep; floor; rubbish; chore; to-do list; warm up; water#verb; may; yard;
        outside; tidy; helper; pick; pig; easy; clean; woof; job; Good job!; dirty; desk; wall; again; also;
        sunshine; sometimes; feel; tired; helpful; warm#verb; cow; cut; grass`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('天气怎么样？', "What's the weather like?"),
      pages: [26, 37],
      topic: 'weather',
      scenario: 'weather-call',
      words: `weather; sunny; cloud; by#near; cloudy; wind; blow; windy; rain; rainy; snow; any; cold; or; enjoy;
        diary; teacher; taste; ice cream; real; later; coat; turn; turn on; TV; report`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('美妙的四季', 'Wonderful seasons'),
      pages: [38, 49],
      topic: 'weather',
      scenario: 'favourite-season',
      words: `season; spring; summer; autumn; winter; favourite; birthday; fly; snowstorm; beach; sea; equator;
        round#again; all year round; quite; join`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('我们出发吧！', "Let's go!"),
      pages: [50, 61],
      topic: 'travel',
      scenario: 'getting-to-school',
      words: `bus; car; train; city; town; ship; plane; sky; place; near; travel; way; picnic; minute; wear; live;
        away; truck; bamboo; bike; ring; beep; subway; whoosh; tram; chug`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('找到你的路', 'Find your way'),
      pages: [62, 74],
      topic: 'places',
      scenario: 'asking-the-way',
      words: `wheel; left; straight; library; centre; cinema; hospital; supermarket; museum; tomorrow; woman; wish;
        step; own; on one's own; cross; careful; be careful; underground#below`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
