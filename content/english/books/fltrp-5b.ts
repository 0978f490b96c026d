import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp5b: BookSource = {
  publisher: 'fltrp',
  grade: 5,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('成长', 'Growing up'),
      pages: [2, 13],
      topic: 'past',
      scenario: 'last-holiday',
      words: `ID; pay; ride; could; holiday; skier; camp; summer camp; training; third; mean; fall; film; kill;
        beat; difficulty`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('你能带来改变', 'You can make a difference'),
      pages: [14, 25],
      topic: 'friends',
      scenario: 'cheer-up-a-friend',
      words: `winner; hill; June; yesterday; playground; care home; poem; playful; side; someone; ukulele; guitar;
        lunchtime; full; become; second; most; hero; heart; volunteer`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('我们爱阅读', 'We love reading'),
      pages: [26, 37],
      topic: 'stories',
      scenario: 'at-the-library',
      words: `adventure; history; mystery; science fiction; fantasy; journey; west; thousand; nation; horseback;
        horse; librarian; secret; title; cousin; friendly; nature; would; pair; building; air; British`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('回到过去', 'Back in time'),
      pages: [38, 49],
      topic: 'past',
      scenario: 'then-and-now',
      words: `lamp; pot; pillow; mirror; icebox; ancient; ago; central; silk; really; February; expensive; March;
        river; quickly; pull; hole; cheese; daughter; choice; save#rescue; protect; voice; painting; cave;
        solve`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('解开谜题', 'Work it out'),
      pages: [50, 61],
      topic: 'stories',
      scenario: 'at-the-library',
      words: 'coin; strange; carefully; its; detective; prison; steal; jewel; shiny; aha; message; another; north',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('过去和现在', 'Then and now'),
      pages: [62, 74],
      topic: 'past',
      scenario: 'then-and-now',
      words: 'high-speed; surprise; hamburger; share; teahouse; break; million; climb; ladder; steel',
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
