import type { Problem, Step } from '@/shared/item';
import { say } from '@/shared/language';

const inBoth = (text: string) => say(text, text);

const step = (ask: string, value: string, writes: string, more?: Partial<Step>): Step => ({
  ask: inBoth(ask),
  answer: { kind: 'number', value },
  writes,
  hints: [inBoth('What do you know already?'), { ...inBoth('Look at the lit bar.'), lights: ['bar:0'] }],
  ...more,
});

/** Fixed numbers and words, so that tests do not change with the content. */
export const CRAYONS: Problem = {
  id: 'crayons',
  knowledgePointId: 'times-as-many',
  generatorId: 'sports-day',
  difficulty: 2,
  type: 'fill',
  isNewType: false,
  prompt: say(
    '小明有24支彩笔，小红的是他的3倍。小红有多少支？',
    'Hao has 24 crayons and Mei has 3 times as many. How many has Mei?',
  ),
  answer: { kind: 'number', value: '72' },
  routes: ['24 × 3', '20 × 3 + 4 × 3', '24 + 24 + 24'],
  traps: [{ misconceptionId: 'loses-carry', given: '62', ask: inBoth('The ones made a new ten. Where did it go?') }],
  steps: [
    step('What is 4 × 3?', '12', '4 × 3 = 12', {
      simpler: { ask: inBoth('What is 4 + 4?'), answer: { kind: 'number', value: '8' } },
    }),
    step('What is 20 × 3?', '60', '20 × 3 = 60'),
    step('What do the parts make together?', '72', '60 + 12 = 72'),
  ],
  explanation: inBoth('The ones make 12 and the tens make 60, so there are 72.'),
  explainBack: {
    ask: inBoth('Why does splitting work?'),
    keyIdeas: [
      {
        idea: inBoth('I multiply the tens and the ones separately.'),
        cues: ['split'],
        followUp: inBoth('What did you do with 24?'),
      },
      {
        idea: inBoth('Then I put both parts back together.'),
        cues: ['add'],
        followUp: inBoth('What did you do with the parts?'),
      },
    ],
    weakReason: inBoth('Because that is the rule.'),
  },
};
