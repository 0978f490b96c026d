import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep6b: BookSource = {
  publisher: 'pep',
  grade: 6,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('你有多高？', 'How tall are you?'),
      pages: [2, 11],
      topic: 'body',
      scenario: 'my-best-friend',
      words: `younger; older; taller; shorter; longer; thinner; heavier; bigger; smaller; stronger; dinosaur; hall;
        metre; than; both; kilogram; countryside; lower; shadow; smarter; become`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('上个周末', 'Last weekend'),
      pages: [12, 21],
      topic: 'past',
      scenario: 'last-holiday',
      words: `cleaned; stayed; washed; watched; had; had a cold; slept; read#past; saw; last; yesterday; before;
        drank; show#noun; magazine; better; faster; hotel; fixed; broken; lamp; loud; enjoy; stay`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('你去了哪里？', 'Where did you go?'),
      pages: [22, 31],
      topic: 'travel',
      scenario: 'last-holiday',
      words: `went; camp; went camping; fish#verb; went fishing; rode; hurt; ate; took; took pictures; bought;
        gift; fell; off; mule; Turpan; could; till; beach; basket; part#role; licked; laughed`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('过去和现在', 'Then and now'),
      pages: [32, 41],
      topic: 'past',
      scenario: 'then-and-now',
      words: `dining hall; grass; gym; ago; cycling; go cycling; ice-skate; badminton; star; easy; look up;
        internet; different; active; race; nothing; thought; felt; cheetah; trip#verb; woke; dream`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
