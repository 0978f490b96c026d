import { say, type Bilingual } from '@/shared/language';
import type { GradeBand } from './source';

/** The dialogue scenarios that a unit can name. */
export const SCENARIO_CARDS = {
  'new-friend': { title: say('认识新朋友', 'Meeting a new friend'), grades: [1, 4] },
  'family-photo': { title: say('看全家福', 'A family photo'), grades: [1, 4] },
  'my-best-friend': { title: say('聊聊好朋友', 'My best friend'), grades: [2, 6] },
  'lost-and-found': { title: say('失物招领处', 'At the lost and found'), grades: [1, 4] },
  'classroom-helper': { title: say('教室小帮手', 'The classroom helper'), grades: [1, 4] },
  'school-week': { title: say('聊聊课程表', 'Our school week'), grades: [2, 6] },
  'art-class': { title: say('美术课上', 'In the art class'), grades: [1, 3] },
  'make-a-robot': { title: say('一起做机器人', 'Making a robot'), grades: [1, 4] },
  'hide-and-seek': { title: say('东西藏在哪儿', 'Hide-and-seek'), grades: [1, 4] },
  'at-the-zoo': { title: say('在动物园', 'At the zoo'), grades: [1, 4] },
  'on-the-farm': { title: say('在农场', 'On the farm'), grades: [1, 4] },
  'toy-shop': { title: say('在玩具店', 'At the toy shop'), grades: [1, 3] },
  'birthday-party': { title: say('生日会', 'A birthday party'), grades: [1, 6] },
  mealtime: { title: say('开饭啦', 'Time to eat'), grades: [1, 5] },
  'getting-dressed': { title: say('今天穿什么', 'Getting dressed'), grades: [1, 4] },
  'weather-call': { title: say('打电话聊天气', 'A call about the weather'), grades: [2, 6] },
  'favourite-season': { title: say('最喜欢的季节', 'My favourite season'), grades: [2, 5] },
  'my-day': { title: say('我的一天', 'My day'), grades: [2, 6] },
  'sports-club': { title: say('加入运动社团', 'Joining a sports club'), grades: [1, 5] },
  'helping-at-home': { title: say('帮忙做家务', 'Helping at home'), grades: [2, 5] },
  'weekend-plans': { title: say('周末做什么', 'Weekend plans'), grades: [2, 6] },
  'festival-visit': { title: say('一起过节', 'A festival visit'), grades: [2, 6] },
  'asking-the-way': { title: say('问路', 'Asking the way'), grades: [2, 6] },
  'getting-to-school': { title: say('上学路上', 'Getting to school'), grades: [2, 6] },
  'at-the-shop': { title: say('在商店', 'At the shop'), grades: [4, 6] },
  'at-the-restaurant': { title: say('在餐厅', 'At the restaurant'), grades: [4, 6] },
  'dream-job': { title: say('长大做什么', 'My dream job'), grades: [4, 6] },
  'cheer-up-a-friend': { title: say('安慰朋友', 'Cheering up a friend'), grades: [4, 6] },
  'at-the-doctors': { title: say('看医生', "At the doctor's"), grades: [5, 6] },
  'at-the-library': { title: say('在图书馆', 'At the library'), grades: [5, 6] },
  'planning-a-trip': { title: say('计划一次旅行', 'Planning a trip'), grades: [5, 6] },
  'last-holiday': { title: say('聊聊上个假期', 'My last holiday'), grades: [5, 6] },
  'then-and-now': { title: say('过去和现在', 'Then and now'), grades: [5, 6] },
  'green-team': { title: say('环保小队', 'The green team'), grades: [5, 6] },
  'space-interview': { title: say('采访航天员', 'Meeting an astronaut'), grades: [5, 6] },
} satisfies Record<string, { title: Bilingual; grades: GradeBand }>;

export type ScenarioId = keyof typeof SCENARIO_CARDS;
