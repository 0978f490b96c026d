import { lesson } from '@/content/editions/table';
import { say } from '@/shared/language';
import { stage, type Topic } from './topic';

export const calculation: Topic = {
  id: 'calculation',
  title: say('计算小能手', 'Calculation skills'),
  blurb: say('弄懂算理，算得又对又快。', 'See why each method works, and get it right every time.'),
  emblem: '+−',
  premium: false,
  stages: [
    stage(
      [1],
      lesson('sums-within-5', '5以内的加减法', 'Sums within 5', 'adding-within-5:facts subtracting-within-5'),
      lesson('number-bonds', '分与合', 'Number bonds', 'number-bonds'),
      lesson('sums-within-9', '9以内的加减法', 'Sums within 9', 'facts-8-9 facts-6-7'),
      lesson('friends-10', '10的好朋友', 'Friends of 10', 'facts-of-ten'),
      lesson('three-numbers-row', '连加、连减', 'Three numbers in a row', 'three-number-sums'),
    ),
    stage(
      [1, 2],
      lesson('making-ten', '凑十法', 'Making ten', 'adding-across-ten nine-plus'),
      lesson('breaking-ten', '破十法', 'Breaking ten', 'subtracting-across-ten teens-minus-9'),
    ),
    stage(
      [2],
      lesson(
        'two-digit-sums-head',
        '100以内的口算',
        'Two-digit sums in your head',
        'mental-addition:tens,carry mental-subtraction:tens,exchange',
      ),
      lesson('adding-carrying', '进位加法', 'Adding with carrying', 'column-addition:carry'),
      lesson(
        'subtracting-exchanging',
        '退位减法',
        'Subtracting with exchanging',
        'column-subtraction:exchange,from-100',
      ),
      lesson(
        'adding-subtracting-together',
        '加减混合',
        'Adding and subtracting together',
        'chain-sums-to-100:adding,subtracting,mixed',
      ),
    ),
    stage(
      [3],
      lesson(
        'adding-three-digit-numbers',
        '三位数加法',
        'Adding three-digit numbers',
        'three-digit-addition:carry,carry-twice',
      ),
      lesson(
        'subtracting-three-digit-numbers',
        '三位数减法',
        'Subtracting three-digit numbers',
        'three-digit-subtraction:exchange-twice,across-zero',
      ),
      lesson('which-comes-first', '先算什么', 'Which comes first?', 'two-level-operations brackets'),
      lesson('multiplying-head', '口算乘法', 'Multiplying in your head', 'mental-multiplication'),
    ),
    stage(
      [3, 4],
      lesson(
        'multiplying-carrying',
        '乘法的进位',
        'Multiplying with carrying',
        'column-multiplication:carry,carry-twice',
      ),
      lesson('zeros-multiplication', '乘法里的0', 'Zeros in multiplication', 'multiplying-with-zeros:middle-or-end'),
      lesson('dividing-one-digit', '除数是一位数的除法', 'Dividing by one digit', 'short-division'),
    ),
    stage(
      [4],
      lesson('zeros-quotient', '商里的0', 'Zeros in the quotient', 'zeros-in-quotient'),
      lesson('long-multiplication', '乘两位数', 'Long multiplication', 'long-multiplication:carry,three-digit'),
      lesson('all-four-operations', '四则混合运算', 'All four operations', 'nested-brackets:three-steps,round,square'),
    ),
    stage(
      [4, 5],
      lesson(
        'round-number-shortcuts',
        '凑整巧算',
        'Round-number shortcuts',
        'addition-laws:shortcuts multiplication-laws:shortcuts',
      ),
      lesson('distributive-law', '乘法分配律', 'The distributive law', 'distributive-law'),
    ),
    stage(
      [5],
      lesson(
        'adding-subtracting-decimals',
        '小数加减法',
        'Adding and subtracting decimals',
        'adding-decimals:different-places,mixed',
      ),
      lesson('moving-point', '小数点搬家', 'Moving the point', 'moving-decimal-point'),
    ),
    stage(
      [5, 6],
      lesson(
        'multiplying-decimals',
        '小数乘法',
        'Multiplying decimals',
        'decimal-times-decimal:placing-point,column,padding',
      ),
      lesson('dividing-decimals', '小数除法', 'Dividing decimals', 'dividing-by-decimal decimal-divided-by-whole'),
      lesson(
        'adding-subtracting-fractions',
        '分数加减法',
        'Adding and subtracting fractions',
        'adding-fractions:like,unlike',
      ),
    ),
    stage(
      [6],
      lesson(
        'multiplying-fractions',
        '分数乘法',
        'Multiplying fractions',
        'multiplying-by-fraction:of-a-number,of-a-fraction',
      ),
      lesson('dividing-fractions', '分数除法', 'Dividing fractions', 'dividing-by-fraction'),
      lesson(
        'mixed-operations-fractions',
        '分数混合运算',
        'Mixed operations with fractions',
        'fraction-mixed-operations',
      ),
      lesson(
        'fractions-decimals-percentages',
        '分数、小数、百分数',
        'Fractions, decimals and percentages',
        'meaning-of-percent:converting fractions-and-decimals',
      ),
    ),
  ],
};
