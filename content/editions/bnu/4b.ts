import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const bnu4b: Book = {
  publisher: 'bnu',
  grade: 4,
  term: 'spring',
  revision: null,
  units: [
    unit(1, '小数的意义和加减法', 'Decimals: meaning, adding and subtracting', pages(2, 19), [
      lesson('tenths-hundredths', '小数的意义（一）', 'Tenths and hundredths', 'meaning-of-decimals:fractions'),
      lesson('decimals-measures', '小数的意义（二）', 'Decimals in measures', 'decimals-in-measures:to-larger'),
      lesson(
        'decimal-places',
        '小数的意义（三）',
        'Decimal places',
        'meaning-of-decimals:place-value,read-write comparing-decimals:trailing-zeros',
      ),
      lesson('comparing-decimals', '比大小', 'Comparing decimals', 'comparing-decimals:comparing'),
      lesson('decimal-sums', '买菜', 'At the market: decimal sums', 'adding-decimals:same-places'),
      lesson('lining-up-point', '比身高', 'Comparing heights: lining up the point', 'adding-decimals:different-places'),
      lesson('longer-sums', '歌手大赛', 'The singing contest: longer sums', 'adding-decimals:mixed,laws'),
    ]),
    unit(2, '认识三角形和四边形', 'Triangles and quadrilaterals', pages(20, 32), [
      lesson('sorting-shapes', '图形分类', 'Sorting shapes', 'polygons:sides triangle-sides:rigid'),
      lesson('kinds-triangle', '三角形分类', 'Kinds of triangle', 'kinds-of-triangle'),
      lesson('angles-triangle', '探索与发现：三角形内角和', 'Angles in a triangle', 'angle-sums:triangle'),
      lesson('three-sides', '探索与发现：三角形边的关系', 'The three sides', 'triangle-sides:inequality'),
      lesson('kinds-quadrilateral', '四边形分类', 'Kinds of quadrilateral', 'parallelograms-and-trapeziums'),
    ]),
    unit(3, '小数乘法', 'Multiplying decimals', pages(33, 47), [
      lesson(
        'decimal-times-whole-number',
        '买文具',
        'Buying stationery: decimal times whole number',
        'decimal-times-whole:meaning',
      ),
      lesson('moving-point', '小数点搬家', 'Moving the point', 'moving-decimal-point'),
      lesson('placing-point', '街心广场', 'The town square: placing the point', 'decimal-times-decimal:placing-point'),
      lesson('decimals-columns', '包装', 'Wrapping gifts: decimals in columns', 'decimal-times-decimal:column'),
      lesson('small-products', '蚕丝', 'Silk thread: small products', 'decimal-times-decimal:padding,times-as-many'),
      lesson('mixed-operations', '手拉手', 'Hand in hand: mixed operations', 'decimal-mixed-operations:order,laws'),
    ]),
    unit(null, '整理与复习', 'Summary and review', pages(48, 52), [
      review(
        'mid-term-review',
        '整理与复习',
        'Mid-term review',
        'adding-decimals decimal-times-decimal meaning-of-decimals angle-sums triangle-sides',
      ),
    ]),
    unit(4, '观察物体', 'Viewing objects', pages(53, 60), [
      lesson('one-model-three-views', '看一看', 'One model, three views', 'cube-model-views:one-model,several-models'),
      lesson('i-say-you-build', '我说你搭', 'I say, you build', 'rebuilding-from-views:one-view'),
      lesson('building-three-views', '搭一搭', 'Building from three views', 'rebuilding-from-views:three-views'),
    ]),
    unit(5, '认识方程', 'Introducing equations', pages(61, 75), [
      lesson(
        'letters-numbers',
        '字母表示数',
        'Letters for numbers',
        'letters-for-quantities:add-subtract,multiply-divide',
      ),
      lesson('equal-amounts', '等量关系', 'Equal amounts', 'meaning-of-equations:relations'),
      lesson('equations', '方程', 'Equations', 'meaning-of-equations:equations'),
      lesson(
        'solving-adding-subtracting',
        '解方程（一）',
        'Solving by adding or subtracting',
        'solving-equations:add-subtract',
      ),
      lesson(
        'solving-multiplying-dividing',
        '解方程（二）',
        'Solving by multiplying or dividing',
        'solving-equations:multiply-divide',
      ),
      lesson('think-number', '猜数游戏', 'Think of a number', 'solving-equations:two-step'),
    ]),
    unit(null, '数学好玩', 'Maths is fun', pages(76, 82), [
      lesson('tessellations', '密铺', 'Tessellations', 'tessellation:recognising,why'),
      lesson('maths-olympics', '奥运中的数学', 'Maths at the Olympics', 'sports-data:results'),
      lesson('quickest-way', '优化', 'The quickest way', 'best-plan:quickest'),
    ]),
    unit(6, '数据的表示和分析', 'Showing and analysing data', pages(83, 95), [
      lesson('bar-charts', '生日', 'Birthdays: bar charts', 'bar-charts:unit-scale'),
      lesson('choosing-scale', '栽蒜苗（一）', 'Garlic shoots: choosing a scale', 'bar-charts:larger-scale'),
      lesson('line-graphs', '栽蒜苗（二）', 'Garlic shoots: line graphs', 'line-graphs:single,growth'),
      lesson('mean', '平均数', 'The mean', 'mean'),
    ]),
    unit(null, '总复习', 'Final review', pages(96), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'adding-decimals decimal-times-decimal solving-equations comparing-decimals',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'angle-sums kinds-of-triangle parallelograms-and-trapeziums cube-model-views',
      ),
      review('review-data-chance', '统计与概率', 'Review: data and chance', 'mean line-graphs bar-charts'),
    ]),
  ],
};
