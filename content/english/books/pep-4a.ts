import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep4a: BookSource = {
  publisher: 'pep',
  grade: 4,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('在家帮忙', 'Helping at home'),
      pages: [2, 13],
      topic: 'jobs',
      scenario: 'helping-at-home',
      words: `PE; job; doctor; farmer; nurse; office worker; factory worker; busy; tired; chore; cook; clean; room;
        look after; sweep; floor; together; people; child`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('我的朋友', 'My friends'),
      pages: [14, 25],
      topic: 'friends',
      scenario: 'my-best-friend',
      words: 'his; strong; hair; kind; quiet; best; read; Chinese; play; game; football; basketball; always',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('我们生活的地方', 'Places we live in'),
      pages: [26, 37],
      topic: 'places',
      scenario: 'asking-the-way',
      words: `afternoon; there; playground; park; over#across; hospital; shop; toilet; bus stop; library; sport;
        walk; community; favourite; place; photo; story; buy`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('在社区里帮忙', 'Helping in the community'),
      pages: [38, 49],
      topic: 'jobs',
      scenario: 'dream-job',
      words: `firefighter; why; driver; important; cleaner; cook#job; delivery worker; police officer; a lot of;
        now; make the bed; old; tell; everyone; Ms`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('天气与我们', 'The weather and us'),
      pages: [50, 61],
      topic: 'weather',
      scenario: 'weather-call',
      words: `speak; weather; sunny; hot; bad; cold; windy; cloudy; rainy; snowy; cool; warm; tomorrow; rain;
        closed; film; idea; fly; kite; snowman; fun; their; swim; Sydney`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('随季节换装', 'Changing for the seasons'),
      pages: [62, 73],
      topic: 'clothes',
      scenario: 'favourite-season',
      words: `whose; sweater; sock; mine; wear; shirt; coat; dress; which; season; winter; snow; get together;
        spring; summer; autumn; T-shirt; fall; leaf; glove; then`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
