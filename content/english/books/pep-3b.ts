import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep3b: BookSource = {
  publisher: 'pep',
  grade: 3,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('认识新朋友', 'Meeting new people'),
      pages: [2, 13],
      topic: 'friends',
      scenario: 'new-friend',
      words: `where; from; about; today; teacher; student; after; who; girl; neighbour; boy; woman; man; Mr;
        classmate; he; also; English; she; very; UK; China; Canada; USA`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('我的语言和动作', 'My words and actions'),
      pages: [14, 25],
      topic: 'body',
      scenario: 'make-a-robot',
      words: `has; long; body; short; leg; right; fat; thin; slow; love; tail; her; gift; picture; card; sing;
        dance; talk; face; all; song; or; so; much`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('学习用具和感官', 'Tools and senses for learning'),
      pages: [26, 37],
      topic: 'school',
      scenario: 'lost-and-found',
      words: `eraser; find; ruler; pen; pencil; book; bag; paper; these; see; smell; taste; hear; touch; nose;
        tongue; class; in class; computer; learn`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('健康的食物', 'Healthy food'),
      pages: [38, 49],
      topic: 'food',
      scenario: 'mealtime',
      words: `breakfast; time; bread; egg; milk; noodle; juice; rice; meat; vegetable; healthy; plate; soup; fruit;
        colourful; candy; yummy`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('旧物品', 'Old things'),
      pages: [50, 61],
      topic: 'toys',
      scenario: 'hide-and-seek',
      words: 'boat; cool#great; keep; at; home; ball; doll; car; on; shelf; in; box; cap; map; under; still; put',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('生活中的数字', 'Numbers in life'),
      pages: [62, 73],
      topic: 'numbers',
      scenario: 'toy-shop',
      words: `fifteen; twelve; fourteen; thirteen; eleven; twenty; seventeen; sixteen; eighteen; nineteen;
        piggy bank; pay; back`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
