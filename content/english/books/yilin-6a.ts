import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin6a: BookSource = {
  publisher: 'yilin',
  grade: 6,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('尽你最大的努力', 'Try your best'),
      pages: [9, 20],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `try one's best; act; play#drama; poster; last; take part; practise; afraid; calm down; begin; forget;
        the words; remember; finish; keep; ago; movement; skill; in front of; ready; long ago; snail; top`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('诚实', 'Honesty'),
      pages: [21, 32],
      topic: 'stories',
      scenario: 'at-the-library',
      words: `honesty; storybook; lie; break; yesterday; repair; say; poor; man; old; ox; away from home; nephew;
        sell; buyer; get back; name#fame; watch#guard; wolf; answer; cry`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('伟大的人物', 'Great people'),
      pages: [33, 44],
      topic: 'science',
      scenario: 'dream-job',
      words: `hero; famous; scientist; inventor; hybrid rice; dream; cool; be born; pass away; study; call#name;
        come true; farming; age; grow up; work on; difficult; develop; bamboo; silk; dear#costly; paper;
        at first`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('欢聚一堂', 'Getting together'),
      pages: [45, 55],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `ninth; lunar month; show; love; smartphone; wish; a long life; blow out; candle; photo; time flies;
        kid; March; April; July; August; November`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('保持城市整洁', 'Keeping our city clean'),
      pages: [59, 70],
      topic: 'environment',
      scenario: 'green-team',
      words: `rubbish bin; ground; skin; pick up; throw; will; fall; go plogging; jogging; at the same time; gate;
        on time; cleaning; group; start`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('绿色行动', 'Going green'),
      pages: [71, 82],
      topic: 'environment',
      scenario: 'green-team',
      words: `turn off; tap; light; both; side; eat up; project; the Earth; colour#verb; hour; save; electricity;
        last#verb; brush; tooth; waste; vegetable; plastic`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 7,
      title: say('旧物新生', 'Old things, new life'),
      pages: [83, 94],
      topic: 'environment',
      scenario: 'green-team',
      words: `glass; bottle; cardboard; box; be made of; button; happen; hat; do with; throw away; recycling bin;
        truck; recycling centre; go to sleep; sort; recycle; grey; clever`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 8,
      title: say('过去和现在', 'Then and now'),
      pages: [95, 105],
      topic: 'past',
      scenario: 'then-and-now',
      words: `high-speed train; e-book; meeting; shop; smart; win; surprise; wrong; change; life; in the past;
        travel; office; these days; work from home; pay; cash; helper; fifty; email; technology`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
