import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const pep5a: Book = {
  publisher: 'pep',
  grade: 5,
  term: 'autumn',
  revision: 2026,
  units: [
    unit(1, '观察简单组合体', 'Viewing simple cube models', pages(1, 6), [
      lesson('viewing-cube-models', '观察简单组合体', 'Viewing cube models', 'cube-model-views'),
      lesson(
        'rebuilding-cube-models',
        '还原简单组合体',
        'Rebuilding cube models',
        'rebuilding-from-views:one-view,three-views',
      ),
    ]),
    unit(2, '小数乘法', 'Multiplying decimals', pages(7, 23), [
      lesson('decimal-times-whole-number', '小数乘整数', 'Decimal times whole number', 'decimal-times-whole'),
      lesson(
        'decimal-times-decimal',
        '小数乘小数',
        'Decimal times decimal',
        'decimal-times-decimal:placing-point,column,padding',
      ),
      lesson('rounding-products', '积的近似数', 'Rounding products', 'rounding-results:products'),
      lesson('decimal-multiples', '小数倍', 'One and a half times as much', 'decimal-times-decimal:times-as-many'),
      lesson(
        'shortcuts-decimals',
        '整数乘法运算律推广到小数',
        'Shortcuts with decimals',
        'decimal-mixed-operations:order,laws',
      ),
      lesson('there-enough-money', '用估算解决问题', 'Is there enough money?', 'estimating-with-decimals'),
      lesson('tiered-charges', '分段计费', 'Tiered charges', 'tiered-charges:two-tiers'),
    ]),
    unit(3, '小数除法', 'Dividing decimals', pages(24, 38), [
      lesson('dividing-whole-number', '除数是整数的小数除法', 'Dividing by a whole number', 'decimal-divided-by-whole'),
      lesson('recurring-decimals', '循环小数', 'Recurring decimals', 'recurring-decimals'),
      lesson('dividing-decimal', '一个数除以小数', 'Dividing by a decimal', 'dividing-by-decimal'),
      lesson('rounding-quotients', '商的近似数', 'Rounding quotients', 'rounding-results:quotients,in-context'),
    ]),
    unit(4, '图形的运动', 'Moving shapes', pages(39, 54), [
      lesson('line-symmetry', '轴对称', 'Line symmetry', 'line-symmetry'),
      lesson('translation', '平移', 'Translation', 'translation'),
      lesson('rotation', '旋转', 'Rotation', 'rotation:describing,on-grid'),
    ]),
    unit(5, '用字母表示数和数量关系', 'Letters for numbers and relationships', pages(55, 71), [
      lesson(
        'letters-sums-differences',
        '用字母表示加减关系',
        'Letters in sums and differences',
        'letters-for-quantities:add-subtract',
      ),
      lesson(
        'letters-products-quotients',
        '用字母表示乘除关系',
        'Letters in products and quotients',
        'letters-for-quantities:multiply-divide',
      ),
      lesson('letters-laws-formulae', '用字母表示运算律和公式', 'Letters in laws and formulae', 'letters-in-formulae'),
      lesson('keeping-both-sides-equal', '用字母表示等式的基本性质', 'Keeping both sides equal', 'equality-properties'),
      lesson(
        'two-step-expressions',
        '用字母表示ax+b的数量关系',
        'Two-step expressions',
        'letters-for-quantities:two-step',
      ),
      lesson(
        'collecting-like-terms',
        '用字母表示ax+bx的数量关系',
        'Collecting like terms',
        'letters-for-quantities:like-terms',
      ),
    ]),
    unit(6, '多边形的面积', 'Area of polygons', pages(72, 94), [
      lesson('area-parallelograms', '平行四边形的面积', 'Area of parallelograms', 'parallelogram-area', 73),
      lesson('hectares-square-kilometres', '公顷和平方千米', 'Hectares and square kilometres', 'hectares'),
      lesson('area-triangles', '三角形的面积', 'Area of triangles', 'triangle-area'),
      lesson('area-trapeziums', '梯形的面积', 'Area of trapeziums', 'trapezium-area'),
      lesson('composite-shapes', '组合图形的面积', 'Composite shapes', 'composite-areas'),
      lesson('irregular-shapes', '不规则图形的面积', 'Irregular shapes', 'areas-on-grids:irregular'),
    ]),
    unit(null, '有趣的密铺', 'Fun with tessellations', pages(95, 97), [
      lesson('tessellations', '有趣的密铺', 'Tessellations', 'tessellation'),
    ]),
    unit(7, '可能性', 'Chance', pages(98, 106), [
      lesson('certain-possible-impossible', '认识可能性', 'Certain, possible or impossible', 'likelihood:certain'),
      lesson('more-less-likely', '可能性的大小', 'More and less likely', 'likelihood:comparing'),
      lesson('what-bag', '根据试验数据推测', 'What is in the bag?', 'likelihood:inferring'),
    ]),
    unit(null, '复习与关联', 'Review and connections', pages(107), [
      review(
        'looking-back',
        '整理复习',
        'Looking back',
        'decimal-times-decimal dividing-by-decimal letters-for-quantities triangle-area rotation',
      ),
      review(
        'using-what-you-know',
        '应用提升',
        'Using what you know',
        'tiered-charges rounding-results composite-areas likelihood',
      ),
    ]),
  ],
};
