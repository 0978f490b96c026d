import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp3a: BookSource = {
  publisher: 'fltrp',
  grade: 3,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 0,
      title: say('欢迎来到学校', 'Welcome to school'),
      pages: [2, 5],
      topic: 'greetings',
      scenario: 'classroom-helper',
      words: `welcome; to; school; hi; I; be; what; your; name; hello; my; goodbye; have; a; nice; day; good;
        morning; Ms; stand; stand up; sit; sit down; open; book; close; point; say; read; listen; write`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 1,
      title: say('我们做朋友吧！', "Let's be friends!"),
      pages: [6, 17],
      topic: 'friends',
      scenario: 'new-friend',
      words: `let's; friend; meet; you; play; happy; new; do#helper; they; everyone; nine; she; too; we; from; the;
        twin; he; come; and; oh; no; help; here; Here you are.; thank; together; OK; great; song; dear; sing;
        now; know; our; everybody; with; me; age`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('我的学习用品', 'My school things'),
      pages: [18, 29],
      topic: 'school',
      scenario: 'lost-and-found',
      words: `thing; pack; pen; pencil; pencil case; bag; for; ruler; eraser; this; in; schoolbag; it; not; that;
        yes; guess; find; lost and found; bye; kid; take care of; there; please; back; come back; look;
        look at`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('多彩的世界！', "It's a colourful world!"),
      pages: [30, 41],
      topic: 'colours',
      scenario: 'art-class',
      words: `colourful; world; hooray; umbrella; clothes; red; pink; green; yellow; orange#colour; blue; purple;
        rainbow; want; balloon; colour; can; see; right; first; magical; fun; black; so; many; picture;
        today; paint`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('有趣的数字', 'Fun with numbers'),
      pages: [42, 53],
      topic: 'numbers',
      scenario: 'toy-shop',
      words: `number; count; how; bird; one; two; three; four; five; six; seven; eight; ten; eleven; twelve; rope;
        who; make; Chinese knot; beautiful; only; show; baby; cheep; egg; hungry; around; us; all;
        all around; big; little; everywhere`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('我们是一家人', "We're family"),
      pages: [54, 65],
      topic: 'family',
      scenario: 'family-photo',
      words: `family; dad; father; mum; mother; brother; sister; grandpa; grandfather; grandma; grandmother; but;
        people; story; cap; worry; on; come on; photo; love; daddy; mummy; where; dog; box`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('我温馨的家', 'My sweet home'),
      pages: [66, 78],
      topic: 'home',
      scenario: 'hide-and-seek',
      words: `sweet; home; game; room; living room; bedroom; bathroom; kitchen; dining room; door; chair; think;
        under; bed; toy; miaow; table; cat; ball; their; apple; share; put; cooking; sun; like; run; lucky`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
