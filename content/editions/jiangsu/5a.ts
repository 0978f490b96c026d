import { anchor, lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const jiangsu5a: Book = {
  publisher: 'jiangsu',
  grade: 5,
  term: 'autumn',
  revision: 2026,
  units: [
    unit(1, '图形的运动', 'Moving shapes', pages(1, 13), [
      lesson('translation', '图形的平移', 'Translation', 'translation:describing,two-moves', 2),
      lesson('rotation', '图形的旋转', 'Rotation', 'rotation:describing,on-grid', 4),
      lesson('line-symmetry', '轴对称图形', 'Line symmetry', 'line-symmetry', 9),
    ]),
    unit(null, '图案的还原', 'Restoring a pattern', pages(14, 16), [
      lesson('putting-picture-back', '记录图案还原过程', 'Putting a picture back', 'rotation:restoring', 14),
      lesson('designing-movements', '设计图案还原游戏', 'Designing with movements', 'rotation:designs', 16),
      anchor(16),
    ]),
    unit(2, '统计表和条形统计图（二）', 'Tables and bar charts (2)', pages(17, 25), [
      lesson('two-way-tables', '复式统计表', 'Two-way tables', 'two-way-tables', 17),
      lesson('double-bar-charts', '复式条形统计图', 'Double bar charts', 'double-bar-charts'),
    ]),
    unit(null, '绿色出行', 'Green travel', pages(26, 29), [
      lesson('describing-journey', '介绍出行路线', 'Describing a journey', 'journey-data:routes', 26),
      lesson('choosing-route', '选择出行路线', 'Choosing a route', 'journey-data:comparing', 28),
      lesson('travelling-green', '积极参与绿色出行', 'Travelling green', 'journey-data:green', 29),
      anchor(29),
    ]),
    unit(3, '多边形的面积', 'Area of polygons', pages(30, 50), [
      lesson('area-parallelograms', '平行四边形的面积', 'Area of parallelograms', 'parallelogram-area', 31),
      lesson('area-triangles', '三角形的面积', 'Area of triangles', 'triangle-area'),
      lesson('area-trapeziums', '梯形的面积', 'Area of trapeziums', 'trapezium-area'),
      lesson('hectares-square-kilometres', '公顷和平方千米', 'Hectares and square kilometres', 'hectares', 40),
      lesson('composite-shapes', '组合图形的面积', 'Composite shapes', 'composite-areas', 42),
      lesson('estimating-areas', '面积的估计', 'Estimating areas', 'areas-on-grids:irregular', 43),
      unitReview('review-area-polygons', '整理与练习', 48),
    ]),
    unit(null, '农田收入调查', 'A survey of farm income', pages(51, 54), [
      lesson('costs-income', '农作物的种植成本和收入调查', 'Costs and income', 'farm-income:income', 51),
      lesson('what-plant', '设计种植方案', 'What to plant?', 'farm-income:plans', 52),
      anchor(54),
    ]),
    unit(4, '小数乘法和除法（一）', 'Multiplying and dividing decimals (1)', pages(55, 64), [
      lesson('decimal-times-whole-number', '小数乘整数', 'Decimal times whole number', 'decimal-times-whole', 56),
      lesson('dividing-whole-number', '小数除以整数', 'Dividing by a whole number', 'decimal-divided-by-whole', 60),
    ]),
    unit(5, '可能性', 'Chance', pages(65, 73), [
      lesson('certain-possible-impossible', '可能性', 'Certain, possible or impossible', 'likelihood:certain', 65),
      lesson('more-less-likely', '可能性的大小', 'More and less likely', 'likelihood:comparing,fair,inferring'),
    ]),
    unit(6, '因数与倍数', 'Factors and multiples', pages(74, 95), [
      lesson('factors-multiples', '因数和倍数', 'Factors and multiples', 'factors-and-multiples', 75),
      lesson('multiples-2-5-3', '2、5、3的倍数的特征', 'Multiples of 2, 5 and 3', 'divisibility-tests'),
      lesson('primes-composites', '质数和合数', 'Primes and composites', 'primes', 83),
      lesson(
        'common-factors-multiples',
        '公因数和公倍数',
        'Common factors and multiples',
        'common-factors-and-multiples',
        87,
      ),
      unitReview('review-factors-multiples', '整理与练习', 93),
    ]),
    unit(7, '用字母表示数量关系（一）', 'Letters for quantity relationships (1)', pages(96, 109), [
      lesson(
        'letters-numbers',
        '用字母表示数量关系（一）',
        'Letters for numbers',
        'letters-for-quantities:add-subtract,multiply-divide',
        96,
      ),
      lesson(
        'two-step-expressions',
        '用字母表示两步的数量关系',
        'Two-step expressions',
        'letters-for-quantities:two-step,like-terms',
      ),
      lesson('letters-laws-formulae', '用字母表示运算律和公式', 'Letters in laws and formulae', 'letters-in-formulae'),
    ]),
    unit(null, '钉子板上的多边形', 'Polygons on a geoboard', pages(110, 111), [
      lesson('one-peg-inside', '现象与问题', 'One peg inside', 'geoboard-polygons:one-inside', 110),
      lesson('more-pegs-inside', '探究与发现', 'More pegs inside', 'geoboard-polygons:more-inside', 110),
      anchor(111),
    ]),
    unit(8, '观察物体（三）', 'Viewing objects (3)', pages(112, 118), [
      lesson('viewing-cube-models', '观察物体（三）', 'Viewing cube models', 'cube-model-views', 112),
      lesson('building-views', '根据视图摆几何体', 'Building from views', 'rebuilding-from-views'),
    ]),
    unit(null, '期末复习', 'End-of-term review', pages(119, 125), [
      review(
        'review-numbers-calculating',
        '数与运算',
        'Review: numbers and calculating',
        'decimal-times-whole decimal-divided-by-whole common-factors-and-multiples primes',
        119,
      ),
      review('review-letters', '数量关系', 'Review: letters', 'letters-for-quantities letters-in-formulae', 119),
      review(
        'review-area-views',
        '图形的认识与测量',
        'Review: area and views',
        'triangle-area trapezium-area parallelogram-area cube-model-views',
        120,
      ),
      review(
        'review-moving-shapes',
        '图形的位置与运动',
        'Review: moving shapes',
        'rotation translation line-symmetry',
        120,
      ),
      review('review-data', '数据的收集、整理与表达', 'Review: data', 'double-bar-charts two-way-tables', 120),
      review('review-chance', '随机现象发生的可能性', 'Review: chance', 'likelihood', 121),
      review(
        'using-what-you-know',
        '练习与应用',
        'Using what you know',
        'composite-areas hectares decimal-divided-by-whole divisibility-tests',
        121,
      ),
      review('exploring-further', '探索与实践', 'Exploring further', 'geoboard-polygons farm-income journey-data', 124),
      anchor(125),
    ]),
  ],
};
