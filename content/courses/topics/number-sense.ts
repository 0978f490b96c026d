import { lesson } from '@/content/editions/table';
import { say } from '@/shared/language';
import { stage, type Topic } from './topic';

export const numberSense: Topic = {
  id: 'number-sense',
  title: say('和数做朋友', 'Number sense'),
  blurb: say('数一数、比一比，知道每个数有多大。', 'Count, compare and get a feel for how big a number is.'),
  emblem: '123',
  premium: true,
  stages: [
    stage(
      [1],
      lesson('counting-10', '数到10', 'Counting to 10', 'counting-objects:to-10'),
      lesson('how-many-which-one', '几和第几', 'How many, and which one?', 'ordinals'),
      lesson('more-fewer', '谁多谁少', 'More and fewer', 'comparing-numbers'),
      lesson('bundles-ten', '十个一捆', 'Bundles of ten', 'numbers-to-20'),
    ),
    stage(
      [1, 2],
      lesson('tens-ones', '几十几', 'Tens and ones', 'numbers-to-100'),
      lesson('hundred-chart', '百数表', 'The hundred chart', 'comparing-to-100:chart,compare'),
      lesson('about-how-many', '估一估', 'About how many?', 'sensing-amounts:fifty'),
    ),
    stage(
      [2],
      lesson('three-digit-numbers', '三位数', 'Three-digit numbers', 'numbers-to-1000'),
      lesson('four-digit-numbers', '四位数', 'Four-digit numbers', 'numbers-to-10000'),
      lesson('comparing-big-numbers', '比大小，找近似数', 'Comparing big numbers', 'comparing-to-10000'),
    ),
  ],
};
