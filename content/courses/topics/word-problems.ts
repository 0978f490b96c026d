import { lesson } from '@/content/editions/table';
import { say } from '@/shared/language';
import { stage, type Topic } from './topic';

export const wordProblems: Topic = {
  id: 'word-problems',
  title: say('画图解应用题', 'Word problems with bar models'),
  blurb: say('先把故事画出来，再决定怎么算。', 'Draw the story first, then decide what to work out.'),
  emblem: '▬▭',
  premium: true,
  stages: [
    stage(
      [1],
      lesson('finding-whole', '求一共', 'Finding the whole', 'picture-problems:add'),
      lesson('finding-what-left', '求剩下', 'Finding what is left', 'picture-problems:subtract'),
      lesson('add-take-away', '加还是减', 'Add or take away?', 'picture-problems:either'),
      lesson('do-we-know-enough', '条件够不够', 'Do we know enough?', 'picture-problems:enough-information'),
    ),
    stage(
      [1, 2],
      lesson('how-many-first', '原来有多少', 'How many at first?', 'part-whole-problems:start-unknown'),
      lesson('finding-difference', '相差多少', 'Finding the difference', 'finding-difference:enough,within-20'),
    ),
    stage(
      [2],
      lesson('so-many-more-so', '多几和少几', 'So many more, so many fewer', 'more-or-fewer'),
      lesson(
        'adding-subtracting-two-steps',
        '两步的加减问题',
        'Adding and subtracting in two steps',
        'two-step-adding-problems',
      ),
      lesson('multiply-divide', '乘还是除', 'Multiply or divide?', 'division-problems multiplication-problems'),
    ),
    stage(
      [2, 3],
      lesson('how-many-times-many', '是它的几倍', 'How many times as many?', 'times-as-many'),
      lesson('finding-multiple', '几倍是多少', 'Finding a multiple', 'multiple-of-an-amount:multiple,one-share'),
    ),
    stage(
      [3],
      lesson('what-comes-first', '先求什么', 'What comes first?', 'two-step-problems:same-level,two-level'),
      lesson('one-problem-two-ways', '一题两解', 'One problem, two ways', 'two-step-problems:two-ways'),
    ),
    stage(
      [3, 4],
      lesson('find-one-first', '先求一份', 'Find one first', 'unit-rate-problems:unit-first'),
      lesson('find-total-first', '先求总数', 'Find the total first', 'unit-rate-problems:total-first'),
      lesson('times-many-few-more', '几倍多几', 'Times as many, and a few more', 'bar-model-problems:times-and-more'),
    ),
    stage([4], lesson('whole-its-parts', '总量与分量', 'The whole and its parts', 'whole-and-parts')),
    stage(
      [4, 5],
      lesson('sum-difference', '和差问题', 'Sum and difference', 'bar-model-problems:sum-difference'),
      lesson('sum-multiple', '和倍、差倍问题', 'Sum and multiple', 'bar-model-problems:sum-multiple'),
      lesson('journeys', '行程问题', 'Journeys', 'speed-time-distance:relations'),
    ),
    stage(
      [5],
      lesson('meeting-way', '相遇问题', 'Meeting on the way', 'speed-time-distance:meeting'),
      lesson('decimal-multiples', '小数倍', 'Decimal multiples', 'decimal-times-decimal:times-as-many'),
    ),
    stage(
      [5, 6],
      lesson('tiered-charges', '分段计费', 'Tiered charges', 'tiered-charges:two-tiers'),
      lesson('what-fraction', '是它的几分之几', 'What fraction of it?', 'fractions-as-division:part-of'),
    ),
    stage(
      [6],
      lesson('fraction-more-less', '多或少几分之几', 'A fraction more or less', 'fraction-more-or-less'),
      lesson('working-back-whole', '求单位“1”', 'Working back to the whole', 'finding-the-whole:direct,more-or-less'),
      lesson('sharing-ratio', '按比分配', 'Sharing in a ratio', 'sharing-in-ratio'),
      lesson('percentage-change', '增减百分之几', 'Percentage change', 'percent-change:rate,new-amount,original'),
    ),
  ],
};
