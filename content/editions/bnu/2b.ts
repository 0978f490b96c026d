import { lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const bnu2b: Book = {
  publisher: 'bnu',
  grade: 2,
  term: 'spring',
  revision: 2026,
  units: [
    unit(1, '100以内数加与减（三）', 'Adding and subtracting within 100 (3)', pages(2, 9), [
      lesson('three-numbers-row', '连加、连减', 'Three numbers in a row', 'chain-sums-to-100:adding,subtracting'),
      lesson('adding-subtracting-together', '加减混合', 'Adding and subtracting together', 'chain-sums-to-100:mixed'),
      lesson('two-linked-questions', '连续两问的问题', 'Two linked questions', 'more-or-fewer:two-questions'),
    ]),
    unit(2, '图形大变身（二）', 'Transforming shapes (2)', pages(10, 15), [
      lesson(
        'flat-shapes-solids',
        '立体图形上的平面图形',
        'Flat shapes on solids',
        'faces-of-solids:rectangles-squares,triangles-circles',
      ),
      lesson('cutting-joining', '剪一剪，拼一拼', 'Cutting and joining', 'composing-shapes:cutting,joining'),
    ]),
    unit(3, '除法的应用', 'Using division', pages(16, 27), [
      lesson('what-left-over', '余数的含义', 'What is left over', 'meaning-of-remainder'),
      lesson('writing-division', '除法竖式', 'Writing a division', 'written-division:parts'),
      lesson('finding-quotient', '试商', 'Finding the quotient', 'written-division:trial'),
      lesson('one-more-leave-rest', '进一法和去尾法', 'One more, or leave the rest?', 'remainder-problems'),
    ]),
    unit(null, '综合实践 参加趣味运动会', 'Project: a fun sports day', pages(28, 31), [
      lesson('reading-clock', '认识时间', 'Reading a clock', 'reading-clocks'),
      lesson('hours-minutes-seconds', '时、分、秒', 'Hours, minutes and seconds', 'hours-minutes-seconds'),
    ]),
    unit(4, '生活中的大数', 'Large numbers in everyday life', pages(32, 51), [
      lesson('numbers-1000', '1000以内数的认识', 'Numbers to 1,000', 'numbers-to-1000'),
      lesson('numbers-10000', '10000以内数的认识', 'Numbers to 10,000', 'numbers-to-10000:composition'),
      lesson(
        'reading-writing-big-numbers',
        '万以内数的读写',
        'Reading and writing big numbers',
        'numbers-to-10000:read-write',
      ),
      lesson(
        'comparing-big-numbers',
        '万以内数的大小比较',
        'Comparing big numbers',
        'comparing-to-10000:three-digit,four-digit',
      ),
      lesson(
        'about-how-many',
        '估一估有多少',
        'About how many?',
        'sensing-amounts:stacks comparing-to-10000:near-hundreds',
      ),
      unitReview('review-large-numbers-everyday-life', '整理与复习'),
    ]),
    unit(5, '有趣的平面图形（二）', 'Fun with flat shapes (2)', pages(52, 59), [
      lesson('counting-sides', '认识多边形', 'Counting sides', 'polygons:sides'),
      lesson('parallelograms', '认识平行四边形', 'Parallelograms', 'flat-shapes:parallelograms'),
      lesson('pictures-shapes', '图形的拼组', 'Pictures from shapes', 'composing-shapes:pictures,tangram-making'),
    ]),
    unit(null, '数学好玩 有趣的推理', 'Maths is fun: reasoning puzzles', pages(60, 61), [
      lesson('who-has-what', '有趣的推理', 'Who has what?', 'logic-puzzles:who-has-what'),
    ]),
    unit(6, '大数加与减（一）', 'Adding and subtracting large numbers (1)', pages(62, 78), [
      lesson(
        'sums-tens-hundreds',
        '整十、整百数加减',
        'Sums with tens and hundreds',
        'adding-hundreds:whole,regrouping',
      ),
      lesson(
        'adding-three-digit-numbers',
        '三位数加法',
        'Adding three-digit numbers',
        'three-digit-addition:no-carry,carry',
      ),
      lesson('carrying-twice', '连续进位加法', 'Carrying twice', 'three-digit-addition:carry-twice'),
      lesson(
        'subtracting-three-digit-numbers',
        '三位数减法',
        'Subtracting three-digit numbers',
        'three-digit-subtraction:no-exchange,exchange',
      ),
      lesson(
        'exchanging-twice',
        '连续退位减法',
        'Exchanging twice',
        'three-digit-subtraction:exchange-twice,across-zero',
      ),
      lesson(
        'checking-estimating',
        '验算和估算',
        'Checking and estimating',
        'parts-of-sums:checking adding-hundreds:estimating',
      ),
      unitReview('review-adding-subtracting-large-numbers', '整理与复习'),
    ]),
    unit(7, '分类', 'Sorting', pages(79, 84), [
      lesson('sorting-two-ways', '按不同标准分类', 'Sorting in two ways', 'sorting-own-rules:two-ways'),
      lesson('sorting-sorting-again', '逐层分类', 'Sorting and sorting again', 'sorting-own-rules:layers'),
    ]),
    unit(null, '综合实践 发现身体上的尺子', 'Project: finding rulers on our bodies', pages(85, 87), [
      lesson('measuring-body', '身体上的尺子', 'Measuring with your body', 'body-rulers:knowing,measuring'),
    ]),
    unit(null, '总复习', 'Final review', pages(88), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'three-digit-addition three-digit-subtraction numbers-to-10000 written-division remainder-problems',
      ),
      review('review-shape-space', '图形与几何', 'Review: shape and space', 'polygons composing-shapes flat-shapes'),
      review('review-projects', '综合与实践', 'Review: projects', 'hours-minutes-seconds reading-clocks body-rulers'),
    ]),
  ],
};
