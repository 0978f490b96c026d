import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep5b: BookSource = {
  publisher: 'pep',
  grade: 5,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('遵守规则', 'Following the rules'),
      topic: 'rules',
      scenario: 'at-the-library',
      words: `must; sir; inside; scare; password; line; wait; guard; stand; shout; smoke; flash; open; return;
        borrow; write`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('我们的社区', 'Our community'),
      topic: 'places',
      scenario: 'asking-the-way',
      words: `along; street; station; next; far; cinema; between; city; behind; left; teach; litter; recycle; taxi;
        traffic; direct; artist; Ms; scientist; volunteer; live; train; lost; sign; note; foreign; visitor`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('四季的生活', 'Life in different seasons'),
      topic: 'festivals',
      scenario: 'favourite-season',
      words: `January; February; skate; holiday; March; April; May; June; party; celebrate; December; Christmas;
        turkey; July; August; September; October; November; country; sit; beside; west; cup; sunshine; catch;
        ago; ice; Labour Day; Dragon Boat Festival; CPC Founding Day; PLA Day; National Day`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('我的家乡', 'My hometown'),
      topic: 'places',
      scenario: 'planning-a-trip',
      words: `hometown; its; common; beach; desert; grassland; special; wild; kangaroo; koala; wish; could; high;
        island; travel; feel like; middle; painting; pyramid; ride; camel; even; Confucius; Beijing opera;
        Mount Taishan; India; Italy; Britain; Cairo; Hawaii`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('四处出行', 'Travelling around'),
      topic: 'travel',
      scenario: 'getting-to-school',
      words: `early; underground; bike; foot; on foot; plane; ship; hurt; environment; tip; health; carry; finally;
        suggest; everyday`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('制订旅行计划', 'Making a travel plan'),
      topic: 'travel',
      scenario: 'planning-a-trip',
      words: `internet; seafood; maybe; join; hill; explore; culture; hot pot; tour; local; history; plan; app;
        information; blog; magazine; northeast; building; palace; stone; last#final`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
