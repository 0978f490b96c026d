import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin6b: BookSource = {
  publisher: 'yilin',
  grade: 6,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('狮子和老鼠', 'The lion and the mouse'),
      pages: [6, 15],
      topic: 'stories',
      scenario: 'at-the-library',
      words: `mouse; large; strong; walk by; wake ... up; some day; quietly; loudly; the next day; net; bite;
        sharp; ask; just then; soon; get out; happily; from then on; weak; cheer; hit; ground; deep; reach;
        pour ... into`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('好习惯', 'Good habits'),
      pages: [16, 25],
      topic: 'health',
      scenario: 'my-day',
      words: 'child; habit; never; late; put ... in order; finish; tidy; bad; sleepy; last night; fast; go into',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('健康的饮食', 'A healthy diet'),
      pages: [26, 35],
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: 'healthy; diet; a little; a few; at a time; cola; too much; need',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('交通安全', 'Road safety'),
      pages: [36, 45],
      topic: 'rules',
      scenario: 'getting-to-school',
      words: `road; safety; cross; safely; must; zebra crossing; safe; pavement; look out for; follow; rule; stay;
        light`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('一场聚会', 'A party'),
      pages: [48, 57],
      topic: 'festivals',
      scenario: 'birthday-party',
      words: "Children's Day; clown; balloon; appear; begin; put on#show",
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('一个有趣的国家', 'An interesting country'),
      pages: [58, 67],
      topic: 'travel',
      scenario: 'planning-a-trip',
      words: `country; learn; about; next week; find out; magazine; kangaroo; koala; lover; Australian Football;
        exciting; Sydney; welcome; visitor; London; Oxford; Big Ben; London Eye; Tower Bridge; like#as;
        What do you think?`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 7,
      title: say('暑假计划', 'Summer holiday plans'),
      pages: [68, 77],
      topic: 'travel',
      scenario: 'planning-a-trip',
      words: `summer holiday; will; go back to; how long; stay; sound#verb; Disneyland; Ocean Park; Taipei; travel;
        traveller; travel around the world`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 8,
      title: say('我们的梦想', 'Our dreams'),
      pages: [78, 87],
      topic: 'jobs',
      scenario: 'dream-job',
      words: `dream; future; care about; astronaut; spaceship; Moon; football player; World Cup; dancer; pianist;
        come true; take care of; scientist; artist; paint`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
