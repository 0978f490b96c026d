import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const jiangsu4b: Book = {
  publisher: 'jiangsu',
  grade: 4,
  term: 'spring',
  revision: null,
  units: [
    unit(null, '平移、旋转和轴对称', 'Translation, rotation and line symmetry', pages(), [
      lesson('translation', '平移', 'Translation', 'translation:describing,two-moves'),
      lesson('rotation', '旋转', 'Rotation', 'rotation:describing,on-grid'),
      lesson('line-symmetry', '轴对称', 'Line symmetry', 'line-symmetry'),
    ]),
    unit(null, '认识多位数', 'Multi-digit numbers', pages(), [
      lesson('numbers-100-million', '亿以内数的认识', 'Numbers to 100 million', 'large-numbers'),
      lesson('beyond-100-million', '亿以上数的认识', 'Beyond 100 million', 'numbers-beyond-100-million'),
      lesson('comparing-large-numbers', '大数的大小比较', 'Comparing large numbers', 'comparing-large-numbers'),
      lesson('rewriting-rounding', '改写和求近似数', 'Rewriting and rounding', 'rounding-large-numbers'),
    ]),
    unit(null, '三位数乘两位数', 'Multiplying three-digit by two-digit numbers', pages(), [
      lesson(
        'three-digits-times-two',
        '三位数乘两位数的笔算',
        'Three digits times two',
        'long-multiplication:three-digit',
      ),
      lesson('price-speed', '常见的数量关系', 'Price and speed', 'price-quantity-cost speed-time-distance:relations'),
      lesson('how-products-change', '积的变化规律', 'How products change', 'product-patterns:products'),
      lesson('factors-zeros', '乘数中有0的乘法', 'Factors with zeros', 'long-multiplication:zeros'),
    ]),
    unit(null, '用计算器计算', 'Using a calculator', pages(), [
      lesson('using-calculator', '认识计算器', 'Using a calculator', 'calculator-patterns:calculator'),
      lesson('surprising-sums', '用计算器探索规律', 'Surprising sums', 'calculator-patterns:patterns'),
    ]),
    unit(null, '一亿有多大', 'How big is 100 million?', pages(), [
      lesson('how-big-100-million', '一亿有多大', 'How big is 100 million?', 'hundred-million'),
    ]),
    unit(null, '解决问题的策略', 'Problem-solving strategies', pages(), [
      lesson('drawing-bars', '画线段图解决问题', 'Drawing bars', 'bar-model-problems:sum-difference'),
      lesson('drawing-areas', '画示意图解决面积问题', 'Drawing areas', 'rectangle-area:problems'),
    ]),
    unit(null, '运算律', 'Laws of arithmetic', pages(), [
      lesson('laws-addition', '加法交换律和结合律', 'Laws of addition', 'addition-laws'),
      lesson('laws-multiplication', '乘法交换律和结合律', 'Laws of multiplication', 'multiplication-laws'),
      lesson('distributive-law', '乘法分配律', 'The distributive law', 'distributive-law'),
      lesson('meeting-way', '相遇问题', 'Meeting on the way', 'speed-time-distance:meeting'),
    ]),
    unit(null, '三角形、平行四边形和梯形', 'Triangles, parallelograms and trapeziums', pages(), [
      lesson(
        'what-makes-triangle',
        '认识三角形',
        'What makes a triangle',
        'triangle-sides:rigid base-and-height:triangle',
      ),
      lesson('three-sides', '三角形的三边关系', 'The three sides', 'triangle-sides:inequality'),
      lesson('angles-triangle', '三角形的内角和', 'Angles in a triangle', 'angle-sums:triangle'),
      lesson('kinds-triangle', '三角形的分类', 'Kinds of triangle', 'kinds-of-triangle'),
      lesson(
        'parallelograms-trapeziums',
        '平行四边形和梯形',
        'Parallelograms and trapeziums',
        'parallelograms-and-trapeziums base-and-height:quadrilateral',
      ),
    ]),
    unit(null, '多边形的内角和', 'Angle sums of polygons', pages(), [
      lesson('angles-polygon', '多边形的内角和', 'Angles in a polygon', 'angle-sums:polygons'),
    ]),
    unit(null, '确定位置', 'Describing position', pages(), [
      lesson('ordered-pairs', '用数对确定位置', 'Ordered pairs', 'ordered-pairs:seats,grid'),
    ]),
    unit(null, '数字与信息', 'Numbers and information', pages(), [
      lesson('number-codes', '数字与信息', 'Number codes', 'number-codes'),
    ]),
    unit(null, '整理与复习', 'Summary and review', pages(), [
      review(
        'review-numbers-calculating',
        '数与运算',
        'Review: numbers and calculating',
        'large-numbers long-multiplication distributive-law bar-model-problems',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'angle-sums parallelograms-and-trapeziums rotation ordered-pairs',
      ),
    ]),
  ],
};
