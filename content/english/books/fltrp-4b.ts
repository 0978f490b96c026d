import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp4b: BookSource = {
  publisher: 'fltrp',
  grade: 4,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('工作中的人们', 'People at work'),
      pages: [2, 13],
      topic: 'jobs',
      scenario: 'dream-job',
      words: `doctor; fireman; farmer; cook#job; police; police officer; station; police station; often; field;
        painter; use; brush#tool; scientist; writer; worker; aunt; night; owl; night owl; driver; taxi; safe;
        nurse; light#verb; uncle; bake; bee; same; sound; postman; life; mountain`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('你今天感觉怎么样？', 'How do you feel today?'),
      pages: [14, 25],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `laugh; sad; scared; angry; excited; opera; next; cough; better; gift; model; shout; should; feeling;
        huge; worried; street; hit`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('人人有才艺！', "Everyone's got talent!"),
      pages: [26, 37],
      topic: 'hobbies',
      scenario: 'my-best-friend',
      words: 'talent; act; magic; shine#excel; puzzle; dancer; win; just; boy; slowly',
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('植物的一生', 'Plant life'),
      pages: [38, 49],
      topic: 'nature',
      scenario: 'on-the-farm',
      words: `seed; earth#soil; root; stem; thin; leaf; dig; sunflower; plant; dream; sleep; will; true; come true;
        paper`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('校园活动', 'School activities'),
      pages: [50, 61],
      topic: 'school',
      scenario: 'school-week',
      words: `drama; trip; fair; festival; horn; dot; raindrop; more; special; keeper; hey; lovely; student;
        culture; hour; note; vote; design; hometown`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('酷酷的衣服', 'Cool clothes'),
      pages: [62, 74],
      topic: 'clothes',
      scenario: 'getting-dressed',
      words: `T-shirt; skirt; shorts; shirt; trousers; scarf; sweater; dress; party; dressmaker; wrong; clever;
        whale; Mr; uniform; robe`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
