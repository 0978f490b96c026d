import { lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const bnu3b: Book = {
  publisher: 'bnu',
  grade: 3,
  term: 'spring',
  revision: 2026,
  units: [
    unit(1, '整数乘法（一）', 'Multiplying whole numbers (1)', pages(2, 19), [
      lesson('column-multiplication', '笔算乘法', 'Column multiplication', 'column-multiplication:no-carry'),
      lesson('multiplying-carrying', '笔算乘法（进位）', 'Multiplying with carrying', 'column-multiplication:carry'),
      lesson('carrying-twice', '笔算乘法（连续进位）', 'Carrying twice', 'column-multiplication:carry-twice'),
      lesson('multiplying-zeros', '有关0的乘法', 'Multiplying with zeros', 'multiplying-with-zeros'),
      lesson('estimating-products', '乘法估算', 'Estimating products', 'estimating-products'),
      lesson('multiplying-twice', '连乘问题', 'Multiplying twice', 'multiplying-or-dividing-twice:multiplying'),
      unitReview('review-multiplying-whole-numbers-1', '整理与复习'),
    ]),
    unit(2, '图形的运动（二）', 'Moving shapes (2)', pages(20, 32), [
      lesson('symmetry', '轴对称', 'Symmetry', 'meeting-symmetry'),
      lesson('slides-turns', '平移和旋转', 'Slides and turns', 'slides-and-turns:slides,turns'),
      lesson('sliding-grid', '在方格中平移', 'Sliding on a grid', 'slides-and-turns:puzzles'),
    ]),
    unit(3, '周长', 'Perimeter', pages(33, 42), [
      lesson('perimeter', '认识周长', 'Perimeter', 'meaning-of-perimeter'),
      lesson('perimeter-rectangles', '长方形和正方形的周长', 'Perimeter of rectangles', 'rectangle-perimeter:formula'),
      lesson(
        'perimeter-problems',
        '周长的应用',
        'Perimeter problems',
        'rectangle-perimeter:missing-side,joined-squares',
      ),
    ]),
    unit(null, '综合实践 制作动物体重“说明书”', 'Project: making a guide to animal weights', pages(43, 47), [
      lesson('grams-kilograms-tonnes', '克、千克、吨', 'Grams, kilograms and tonnes', 'mass-units'),
      lesson('weighing', '称重', 'Weighing', 'weighing'),
    ]),
    unit(4, '整数除法（一）', 'Dividing whole numbers (1)', pages(48, 66), [
      lesson(
        'dividing-two-digit-numbers',
        '两位数除以一位数',
        'Dividing two-digit numbers',
        'short-division:two-digit,exchange',
      ),
      lesson(
        'dividing-three-digit-numbers',
        '三位数除以一位数',
        'Dividing three-digit numbers',
        'short-division:three-digit',
      ),
      lesson(
        'how-many-digits-quotient',
        '商是几位数',
        'How many digits in the quotient?',
        'short-division:small-first-digit',
      ),
      lesson('zeros-quotient', '商中有0的除法', 'Zeros in the quotient', 'zeros-in-quotient'),
      lesson('dividing-twice', '连除问题', 'Dividing twice', 'multiplying-or-dividing-twice:dividing'),
      lesson('find-one-find-total', '归一、归总问题', 'Find one, or find the total', 'unit-rate-problems'),
      unitReview('review-dividing-whole-numbers-1', '整理与复习'),
    ]),
    unit(5, '动手做', 'Hands-on maths', pages(67, 71), [
      lesson('comparing-compasses', '用圆规比较线段的长短', 'Comparing with compasses', 'compass-lengths'),
      lesson('unfolding-box', '长方体纸盒的展开', 'Unfolding a box', 'box-nets'),
    ]),
    unit(null, '数学好玩 图书排序', 'Maths is fun: putting books in order', pages(72, 73), [
      lesson('putting-books-order', '图书排序', 'Putting books in order', 'logic-puzzles:ordering'),
    ]),
    unit(6, '关系与规律', 'Relationships and patterns', pages(74, 79), [
      lesson('swapping-equal-amounts', '等量代换', 'Swapping equal amounts', 'equal-substitution'),
      lesson('repeating-patterns', '重复的规律', 'Repeating patterns', 'periodic-patterns:finding,which'),
    ]),
    unit(7, '数据的整理与表示', 'Organising and showing data', pages(80, 85), [
      lesson('showing-data-pictures', '用图表示数据', 'Showing data in pictures', 'collecting-data:pictograms'),
      lesson('grouping-data', '分段整理数据', 'Grouping data', 'grouped-data'),
    ]),
    unit(null, '综合实践 制订我的家庭旅行计划', 'Project: planning my family trip', pages(86, 89), [
      lesson('planning-days', '安排行程', 'Planning the days', 'planning-a-trip:schedule'),
      lesson('planning-cost', '旅行预算', 'Planning the cost', 'planning-a-trip:budget'),
    ]),
    unit(null, '总复习', 'Final review', pages(90), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'column-multiplication short-division zeros-in-quotient multiplying-or-dividing-twice',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'rectangle-perimeter meeting-symmetry slides-and-turns',
      ),
      review('review-data-chance', '统计与概率', 'Review: data and chance', 'grouped-data collecting-data'),
    ]),
  ],
};
