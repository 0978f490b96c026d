import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep4b: BookSource = {
  publisher: 'pep',
  grade: 4,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('班级规则', 'Class rules'),
      pages: [2, 13],
      topic: 'school',
      scenario: 'classroom-helper',
      words: `sorry; hurry up; late; class; ready; rule; classroom; turn off; light; blackboard; desk; chair; tidy;
        music; door; window; fan; when; understand; wall; newspaper; hand out; workbook`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('家庭规则', 'Family rules'),
      pages: [14, 25],
      topic: 'home',
      scenario: 'helping-at-home',
      words: `watch; TV; homework; first; wet; run; living room; safe; word; wash; helpful; loud; sleep; bedroom;
        kitchen; study#room; bathroom; think; work; hard; follow; feel`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('该上学了', 'Time for school'),
      pages: [26, 37],
      topic: 'time',
      scenario: 'my-day',
      words: `over; kid; dinner; art; lunch; maths; get up; go to school; go home; go to bed; want; clock; just;
        minute`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('去购物', 'Going shopping'),
      pages: [38, 49],
      topic: 'shopping',
      scenario: 'at-the-shop',
      words: `trousers; pair; clothes; those; shorts; jacket; skirt; dear; expensive; take#buy; cheap; shoe;
        beautiful; hat; sunglasses; free; large; size; list; try on; any`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('农场与我们', 'Farms and us'),
      pages: [50, 61],
      topic: 'animals',
      scenario: 'on-the-farm',
      words: 'cow; horse; sheep; pig; chicken; tomato; bee; mouse; carrot; potato; green bean; can#tin; a box of',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('从农场到餐桌', 'From farm to table'),
      pages: [62, 73],
      topic: 'food',
      scenario: 'mealtime',
      words: `feed; pass; pick; milk#verb; knife; fork; chopstick; waste; food; delicious; clear the table;
        set the table; bowl; spoon; supermarket; herself; week; salad`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
