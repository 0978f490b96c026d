import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const pep4b: Book = {
  publisher: 'pep',
  grade: 4,
  term: 'spring',
  revision: null,
  units: [
    unit(1, '四则运算', 'The four operations', pages(2, 12), [
      lesson(
        'adding-subtracting-inverses',
        '加、减法的意义和各部分间的关系',
        'Adding and subtracting as inverses',
        'add-subtract-inverses',
      ),
      lesson(
        'multiplying-dividing-inverses',
        '乘、除法的意义和各部分间的关系',
        'Multiplying and dividing as inverses',
        'multiply-divide-inverses',
      ),
      lesson('round-square-brackets', '括号', 'Round and square brackets', 'nested-brackets:round,square'),
      lesson('cheapest-plan', '解决问题', 'The cheapest plan', 'best-plan:cheapest'),
    ]),
    unit(2, '观察物体（二）', 'Viewing objects (2)', pages(13, 16), [
      lesson('one-model-three-views', '从不同位置观察物体', 'One model, three views', 'cube-model-views:one-model'),
      lesson('comparing-models', '观察不同的物体', 'Comparing models', 'cube-model-views:several-models'),
    ]),
    unit(3, '运算律', 'Laws of arithmetic', pages(17, 31), [
      lesson('laws-addition', '加法交换律和结合律', 'Laws of addition', 'addition-laws:commutative,associative'),
      lesson('adding-shortcuts', '加法运算律的应用', 'Adding shortcuts', 'addition-laws:shortcuts'),
      lesson(
        'laws-multiplication',
        '乘法交换律和结合律',
        'Laws of multiplication',
        'multiplication-laws:commutative,associative',
      ),
      lesson('distributive-law', '乘法分配律', 'The distributive law', 'distributive-law:meaning'),
      lesson(
        'multiplying-shortcuts',
        '乘法运算律的应用',
        'Multiplying shortcuts',
        'multiplication-laws:shortcuts distributive-law:shortcuts',
      ),
    ]),
    unit(4, '小数的意义和性质', 'Meaning and properties of decimals', pages(32, 56), [
      lesson('what-decimals-mean', '小数的意义', 'What decimals mean', 'meaning-of-decimals:fractions'),
      lesson(
        'reading-writing-decimals',
        '小数的读法和写法',
        'Reading and writing decimals',
        'meaning-of-decimals:place-value,read-write',
      ),
      lesson('zeros-end', '小数的性质', 'Zeros at the end', 'comparing-decimals:trailing-zeros'),
      lesson('comparing-decimals', '小数的大小比较', 'Comparing decimals', 'comparing-decimals:comparing'),
      lesson('moving-point', '小数点移动引起小数大小的变化', 'Moving the point', 'moving-decimal-point'),
      lesson('decimals-measures', '小数与单位换算', 'Decimals in measures', 'decimals-in-measures'),
      lesson('rounding-decimals', '小数的近似数', 'Rounding decimals', 'rounding-decimals'),
    ]),
    unit(5, '三角形', 'Triangles', pages(57, 68), [
      lesson(
        'what-makes-triangle',
        '三角形的特性',
        'What makes a triangle',
        'triangle-sides:rigid base-and-height:triangle',
      ),
      lesson('three-sides', '三角形的三边关系', 'The three sides', 'triangle-sides:inequality'),
      lesson('kinds-triangle', '三角形的分类', 'Kinds of triangle', 'kinds-of-triangle'),
      lesson('angles-triangle', '三角形的内角和', 'Angles in a triangle', 'angle-sums:triangle'),
      lesson('angles-polygon', '多边形的内角和', 'Angles in a polygon', 'angle-sums:polygons'),
    ]),
    unit(6, '小数的加法和减法', 'Adding and subtracting decimals', pages(69, 78), [
      lesson(
        'adding-subtracting-decimals',
        '小数加减法',
        'Adding and subtracting decimals',
        'adding-decimals:same-places,different-places',
      ),
      lesson('longer-decimal-sums', '小数加减混合运算', 'Longer decimal sums', 'adding-decimals:mixed'),
      lesson('shortcuts-decimals', '整数加法运算律推广到小数', 'Shortcuts with decimals', 'adding-decimals:laws'),
    ]),
    unit(7, '图形的运动（二）', 'Moving shapes (2)', pages(79, 86), [
      lesson('line-symmetry', '轴对称', 'Line symmetry', 'line-symmetry'),
      lesson('translation', '平移', 'Translation', 'translation'),
    ]),
    unit(8, '平均数与条形统计图', 'The mean and bar charts', pages(87, 96), [
      lesson('mean', '平均数', 'The mean', 'mean'),
      lesson('double-bar-charts', '复式条形统计图', 'Double bar charts', 'double-bar-charts'),
    ]),
    unit(null, '营养午餐', 'A nutritious lunch', pages(97, 98), [
      lesson('planning-healthy-lunch', '营养午餐', 'Planning a healthy lunch', 'planning-a-menu'),
    ]),
    unit(9, '数学广角——鸡兔同笼', 'Maths corner: chickens and rabbits', pages(99, 102), [
      lesson('chickens-rabbits', '鸡兔同笼', 'Chickens and rabbits', 'chickens-and-rabbits'),
    ]),
    unit(10, '总复习', 'Final review', pages(103), [
      review(
        'review-operations-laws',
        '四则运算和运算律',
        'Review: operations and laws',
        'nested-brackets distributive-law addition-laws multiply-divide-inverses',
      ),
      review(
        'review-decimals',
        '小数',
        'Review: decimals',
        'adding-decimals meaning-of-decimals moving-decimal-point rounding-decimals',
      ),
      review(
        'review-shapes-data',
        '图形与统计',
        'Review: shapes and data',
        'angle-sums triangle-sides line-symmetry cube-model-views mean',
      ),
    ]),
  ],
};
