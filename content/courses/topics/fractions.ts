import { lesson } from '@/content/editions/table';
import { say } from '@/shared/language';
import { stage, type Topic } from './topic';

export const fractions: Topic = {
  id: 'fractions',
  title: say('分数不再难', 'Fractions made clear'),
  blurb: say('分一分、画一画，看懂每一个分数。', 'Cut, shade and compare until every fraction makes sense.'),
  emblem: '½',
  premium: true,
  stages: [
    stage(
      [3, 4],
      lesson('one-equal-part', '几分之一', 'One equal part', 'unit-fractions'),
      lesson('several-equal-parts', '几分之几', 'Several equal parts', 'simple-fractions'),
      lesson('which-greater', '谁大谁小', 'Which is greater?', 'comparing-simple-fractions:same-denominator,unit'),
      lesson('fractions-that-match', '一样大的分数', 'Fractions that match', 'comparing-simple-fractions:equal'),
      lesson('adding-taking-parts', '简单的加减', 'Adding and taking parts', 'simple-fraction-sums'),
      lesson('set-whole', '把一堆看成整体', 'A set as the whole', 'fraction-of-a-set:naming'),
    ),
    stage([3, 4, 5], lesson('how-many-that', '几分之几是多少', 'How many is that?', 'fraction-of-a-set:how-many')),
    stage(
      [5],
      lesson('whole-its-unit', '单位“1”和分数单位', 'The whole and its unit', 'meaning-of-fractions'),
      lesson('fractions-division', '分数与除法', 'Fractions as division', 'fractions-as-division'),
      lesson('fractions-above-1', '比1大的分数', 'Fractions above 1', 'improper-fractions'),
      lesson('equivalent-fractions', '分数的基本性质', 'Equivalent fractions', 'equivalent-fractions'),
    ),
    stage(
      [5, 6],
      lesson('simplifying', '约分', 'Simplifying', 'simplifying-fractions'),
      lesson('common-denominators', '通分', 'Common denominators', 'common-denominators'),
      lesson('unlike-denominators', '异分母分数加减法', 'Unlike denominators', 'adding-fractions:unlike'),
    ),
    stage(
      [6],
      lesson('fraction-times-whole-number', '分数乘整数', 'Fraction times whole number', 'fraction-times-whole'),
      lesson(
        'fraction-fraction',
        '分数的几分之几',
        'A fraction of a fraction',
        'multiplying-by-fraction:of-a-fraction',
      ),
      lesson('reciprocals', '倒数', 'Reciprocals', 'reciprocals'),
      lesson('dividing-fraction', '除以一个分数', 'Dividing by a fraction', 'dividing-by-fraction'),
    ),
  ],
};
