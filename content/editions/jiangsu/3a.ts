import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const jiangsu3a: Book = {
  publisher: 'jiangsu',
  grade: 3,
  term: 'autumn',
  revision: 2025,
  units: [
    unit(1, '混合运算与数量关系（一）', 'Mixed operations and quantity relationships (1)', pages(1, 10), [
      lesson('multiply-divide-first', '乘除法和加减法的混合运算', 'Multiply and divide first', 'two-level-operations'),
      lesson('brackets-first', '含小括号的混合运算', 'Brackets first', 'brackets'),
      lesson('two-step-problems', '数量关系与应用', 'Two-step problems', 'two-step-problems:two-level'),
    ]),
    unit(null, '一天的时间', 'The hours of a day', pages(11, 16), [
      lesson('24-hour-clock', '24时计时法', 'The 24-hour clock', 'twenty-four-hour-clock:converting'),
      lesson('how-long-does-last', '经过的时间', 'How long does it last?', 'twenty-four-hour-clock:durations'),
    ]),
    unit(2, '两、三位数乘一位数', 'Multiplying two- and three-digit numbers by one digit', pages(17, 30), [
      lesson('multiplying-head', '口算和估算', 'Multiplying in your head', 'mental-multiplication estimating-products'),
      lesson('column-multiplication', '笔算乘法', 'Column multiplication', 'column-multiplication:no-carry,carry'),
      lesson('carrying-twice', '笔算乘法（连续进位）', 'Carrying twice', 'column-multiplication:carry-twice'),
      lesson('multiplying-zeros', '笔算乘法（乘数中有0）', 'Multiplying with zeros', 'multiplying-with-zeros'),
    ]),
    unit(null, '曹冲称象的故事', 'Cao Chong weighs the elephant', pages(31, 35), [
      lesson('weighing-elephant', '等量代换', 'Weighing the elephant', 'equal-substitution'),
      lesson('grams-kilograms-tonnes', '克、千克、吨', 'Grams, kilograms and tonnes', 'mass-units'),
      lesson('using-scales', '称重', 'Using scales', 'weighing'),
    ]),
    unit(3, '数据的收集与整理', 'Collecting and organising data', pages(36, 46), [
      lesson('sorting-data', '按不同标准分类整理数据', 'Sorting data', 'sorting-own-rules'),
      lesson('collecting-data', '收集与记录数据', 'Collecting data', 'collecting-data:tally'),
      lesson('reading-table', '简单统计表与分析', 'Reading a table', 'collecting-data:tables'),
    ]),
    unit(null, '了解你的好朋友', 'Getting to know your friends', pages(47, 49), [
      lesson('survey-friends', '了解你的好朋友', 'A survey of friends', 'collecting-data:pictograms grouped-data'),
    ]),
    unit(4, '毫米、分米和千米', 'Millimetres, decimetres and kilometres', pages(50, 58), [
      lesson('millimetres', '认识毫米', 'Millimetres', 'millimetres-decimetres:millimetres'),
      lesson('decimetres', '认识分米', 'Decimetres', 'millimetres-decimetres:decimetres'),
      lesson('kilometres', '认识千米', 'Kilometres', 'kilometres'),
      lesson('converting-lengths', '长度单位换算与练习', 'Converting lengths', 'millimetres-decimetres:converting'),
    ]),
    unit(5, '平移、旋转和轴对称', 'Translation, rotation and line symmetry', pages(59, 67), [
      lesson('slides-turns', '平移和旋转', 'Slides and turns', 'slides-and-turns'),
      lesson('symmetry', '轴对称', 'Symmetry', 'meeting-symmetry'),
    ]),
    unit(6, '两、三位数除以一位数', 'Dividing two- and three-digit numbers by one digit', pages(68, 85), [
      lesson('dividing-head', '口算和估算', 'Dividing in your head', 'mental-division:hundreds,estimating'),
      lesson('written-division', '笔算除法', 'Written division', 'short-division:two-digit,exchange'),
      lesson(
        'dividing-three-digit-numbers',
        '笔算除法（三位数）',
        'Dividing three-digit numbers',
        'short-division:three-digit,small-first-digit',
      ),
      lesson('zeros-quotient', '笔算除法（商中有0）', 'Zeros in the quotient', 'zeros-in-quotient'),
    ]),
    unit(null, '间隔排列', 'Alternating patterns', pages(86, 87), [
      lesson('two-things-turn', '间隔排列', 'Two things in turn', 'alternating-patterns'),
    ]),
    unit(7, '数量关系的分析（一）', 'Analysing quantity relationships (1)', pages(88, 94), [
      lesson(
        'starting-what-you-know',
        '从条件想起的策略（一）',
        'Starting from what you know',
        'two-step-problems:same-level,two-ways',
      ),
      lesson(
        'drawing-what-you-know',
        '从条件想起的策略（二）',
        'Drawing what you know',
        'bar-model-problems:times-and-more',
      ),
    ]),
    unit(8, '观察物体（二）', 'Viewing objects (2)', pages(95, 103), [
      lesson('front-right-top', '认识前面、右面和上面', 'Front, right and top', 'views-of-objects:one-solid'),
      lesson('looking-blocks', '摆一摆，看一看，画一画', 'Looking at blocks', 'views-of-objects:cube-stacks'),
      lesson('guessing-blocks', '辨认视图与空间想象', 'Guessing the blocks', 'guessing-solids'),
    ]),
    unit(null, '期末复习', 'End-of-term review', pages(104, 110), [
      review(
        'review-calculating',
        '数与运算',
        'Review: calculating',
        'column-multiplication short-division brackets two-step-problems',
      ),
      review(
        'review-shapes-measures',
        '图形与测量',
        'Review: shapes and measures',
        'millimetres-decimetres mass-units twenty-four-hour-clock meeting-symmetry views-of-objects',
      ),
    ]),
  ],
};
