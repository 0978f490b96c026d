import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep5a: BookSource = {
  publisher: 'pep',
  grade: 5,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('不同的朋友', 'Different friends'),
      pages: [2, 13],
      topic: 'friends',
      scenario: 'my-best-friend',
      words: `team; player; him; lovely; clever; young; hard-working; science; robot; jump; rope; piano; chess;
        front; easy; star#person; wonderful; Australia`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('我的感受', 'My feelings'),
      pages: [14, 25],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `sad; matter; project; centre; agree; finish; worried; both; excited; wrong; angry; afraid; parent;
        ask; laugh; move; yours`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('学习与玩耍', 'Work and play'),
      pages: [26, 37],
      topic: 'time',
      scenario: 'school-week',
      words: `Wednesday; subject; Tuesday; Friday; because; Monday; Thursday; start; usually; weekend; sometimes;
        Saturday; Sunday; lesson; evening; answer; ping-pong; night; visit; grandparent`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('健康的习惯', 'Healthy habits'),
      pages: [38, 49],
      topic: 'health',
      scenario: 'at-the-doctors',
      words: `stay; should; flu; else; exercise; enough; if; habit; house; show#noun; phone; then; rest;
        take care of; check; less; brush; tooth; twice; hour; free`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('我们吃的食物', 'Food we eat'),
      pages: [50, 61],
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: `hungry; beef; ice cream; little#amount; dumpling; tea; hamburger; Mrs; coconut; interesting; seed;
        pull; stem; root; lotus; lake; world; round; different; way`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('自然与我们', 'Nature and us'),
      pages: [62, 73],
      topic: 'nature',
      scenario: 'planning-a-trip',
      words: `river; nature; waterfall; forest; famous; mountain; wind; trip; dangerous; heavy#severe; hotel;
        close; umbrella; raincoat; worry; fine#weather; fog; flood; fire; know; before; go hiking; bring`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
