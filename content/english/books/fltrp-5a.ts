import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp5a: BookSource = {
  publisher: 'fltrp',
  grade: 5,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('你的盘子里有什么？', "What's on your plate?"),
      pages: [2, 13],
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: `plate; group; food group; fruit; candy; chocolate; cola; chips; soup; potato; choose; meat; letter;
        stomach; enough; that's enough; bad; bread; a few; biscuit; heavy; sleepy; always; change; healthy;
        problem; slow; whoa; oats; nut; bar; teaspoon; sugar; bottle; oil; snack`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('绿色生活', 'A green life'),
      pages: [14, 25],
      topic: 'environment',
      scenario: 'green-team',
      words: `waste; plastic; throw; useful; yours; recycle; each; over#more; metal; into; turn into; newspaper;
        flat; beginning; off; take off; seat; land; shop`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('快乐在一起', 'Happy together'),
      pages: [26, 37],
      topic: 'friends',
      scenario: 'my-best-friend',
      words: 'friendship; unhappy; both; funny; musical; er; rabbit; key; parent; tip; similar; plan; openly',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('更好的自己', 'A better me'),
      pages: [38, 49],
      topic: 'health',
      scenario: 'my-day',
      words: `goal; drink; healthily; exercise; survey; top; test; October; complete; sentence; November; match;
        late; be late for school; before; sell; buy; medicine; hurry; classroom; afraid; set; record; metre`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('展望未来', 'Look into the future'),
      pages: [50, 61],
      topic: 'science',
      scenario: 'space-interview',
      words: 'future; moon; drive; pet; space; danger; glass; celebrate; hundred; pie; fries; bright; shape; pill',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('欢度节日', 'Enjoy the festivals'),
      pages: [62, 74],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: 'boat; mooncake; September; zookeeper; candle; merry; Merry Christmas!; celebration; bell',
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
