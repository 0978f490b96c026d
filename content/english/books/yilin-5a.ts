import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin5a: BookSource = {
  publisher: 'yilin',
  grade: 5,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('好习惯', 'Good habits'),
      pages: [9, 20],
      topic: 'health',
      scenario: 'my-day',
      words: `habit; do exercise; listen; carefully; put ... in order; take notes; tidy; never; in class; do well;
        very much; a lot of; often; in bed; bad; healthy; late; health; card; It's your turn.`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('我感觉很好', 'I feel good'),
      pages: [21, 32],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `worried; excited; the high jump; hard; ouch; like#as; Well done!; yeah; or#nor; hear; sometimes;
        then; teach; write; word; hand; understand; give up; other; fast; speak; study; know; when`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('爱好', 'Hobbies'),
      pages: [33, 44],
      topic: 'hobbies',
      scenario: 'my-best-friend',
      words: 'hobby; dance; paper-cutting; gift; her; skip; make#cause; join; over there; a lot; paint',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('安全第一', 'Safety first'),
      pages: [45, 55],
      topic: 'rules',
      scenario: 'sports-club',
      words: `pull; push; warm up; jump; climb; should; swim; swimming pool; hurt; listen; stairs;
        keep to the right; from; may; right now; walk; slowly`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('在周末', 'At weekends'),
      pages: [59, 70],
      topic: 'hobbies',
      scenario: 'weekend-plans',
      words: `watch; TV; visit; grandparent; play Chinese chess; play the piano; chat; internet; always;
        have a picnic; get out; usually; plant; spend; live; wonderful`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('与人相处', 'Getting along with others'),
      pages: [71, 82],
      topic: 'friends',
      scenario: 'cheer-up-a-friend',
      words: `get along with; wall; neighbour; heavy; drink; some; next to; space#room; their; too#very; close to;
        use; letter; advice; important; friendly; then; time; problem; do your homework; classmate`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 7,
      title: say('聪明购物', 'Shopping smart'),
      pages: [83, 94],
      topic: 'shopping',
      scenario: 'at-the-shop',
      words: `shop#verb; smart; shoe; sweater; sock; bow; need; Ms; twenty-eight; yuan; How about ...?; show; tail;
        list; pocket money; one#pronoun; try on; sixty-eight; take#buy; pair; forty; twenty-four`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 8,
      title: say('我们爱过节！', 'We love festivals!'),
      pages: [95, 105],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `festival; sky; about; May; or; June; dragon boat race; January; February; before; door; red packet;
        lion dance; have a good time; December; hang; stocking; open; turkey; October; September; mooncake;
        activity; moon; China`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
