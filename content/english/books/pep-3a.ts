import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep3a: BookSource = {
  publisher: 'pep',
  grade: 3,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('交朋友', 'Making friends'),
      pages: [2, 13],
      topic: 'friends',
      scenario: 'new-friend',
      words: 'name; nice; ear; hand; eye; mouth; arm; can; share; smile; listen; help; say; friend; good',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('不同的家庭', 'Different families'),
      pages: [14, 25],
      topic: 'family',
      scenario: 'family-photo',
      words: `mum; dad; grandma; grandpa; grandfather; grandmother; mother; father; me; sister; family; have; big;
        cousin; brother; baby; uncle; aunt; small`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('我们的动物朋友', 'Our animal friends'),
      pages: [26, 37],
      topic: 'animals',
      scenario: 'at-the-zoo',
      words: `like; dog; pet; cat; fish; bird; rabbit; go; zoo; fox; Miss; panda; red panda; cute; monkey; tiger;
        elephant; lion; animal; giraffe; tall; fast`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('身边的植物', 'Plants around us'),
      pages: [38, 49],
      topic: 'nature',
      scenario: 'on-the-farm',
      words: `apple; banana; farm; air; orange; grape; school; garden; need; water; flower; grass; plant; new;
        tree; sun; give; us; them`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('多彩的世界', 'The colourful world'),
      pages: [50, 61],
      topic: 'colours',
      scenario: 'art-class',
      words: `colour; orange#colour; green; red; blue; make; purple; brown; bear; yellow; duck; sea; some; pink;
        draw; white; black`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('有用的数字', 'Useful numbers'),
      pages: [62, 73],
      topic: 'numbers',
      scenario: 'birthday-party',
      words: "old; five; year; one; two; three; four; ten; six; seven; eight; nine; o'clock; cut; eat; cake",
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
