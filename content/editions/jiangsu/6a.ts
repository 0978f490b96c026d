import { lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const jiangsu6a: Book = {
  publisher: 'jiangsu',
  grade: 6,
  term: 'autumn',
  revision: 2026,
  units: [
    unit(1, '小数乘法和除法（二）', 'Multiplying and dividing decimals (2)', pages(1, 13), [
      lesson('multiplying-decimal', '一个数乘小数', 'Multiplying by a decimal', 'decimal-times-decimal'),
      lesson('dividing-decimal', '一个数除以小数', 'Dividing by a decimal', 'dividing-by-decimal'),
      lesson('rounding-products-quotients', '积和商的近似数', 'Rounding products and quotients', 'rounding-results'),
    ]),
    unit(2, '混合运算与数量关系（三）', 'Mixed operations and quantity relationships (3)', pages(14, 25), [
      lesson(
        'mixed-operations-decimals',
        '小数四则混合运算',
        'Mixed operations with decimals',
        'decimal-mixed-operations:order,with-division',
      ),
      lesson('shortcuts-decimals', '运算律的推广', 'Shortcuts with decimals', 'decimal-mixed-operations:laws'),
      lesson('three-step-problems', '三步计算的实际问题', 'Three-step problems', 'decimal-mixed-operations:problems'),
    ]),
    unit(null, '生活中的分段计费', 'Tiered charges in everyday life', pages(26, 29), [
      lesson('tiered-charges', '生活中的分段计费', 'Tiered charges', 'tiered-charges'),
    ]),
    unit(3, '数与运算的再认识', 'Numbers and operations revisited', pages(30, 41), [
      lesson('every-number-counts-units', '数与计数单位', 'Every number counts units', 'counting-units:numbers'),
      lesson('adding-like-units', '加、减法的一致性', 'Adding like units', 'counting-units:adding'),
      lesson('multiplying-units', '乘法的一致性', 'Multiplying units', 'counting-units:multiplying'),
    ]),
    unit(null, '二进制的秘密', 'Secrets of binary', pages(42, 43), [
      lesson('counting-twos', '二进制的秘密', 'Counting in twos', 'binary-numbers'),
    ]),
    unit(4, '比和比例', 'Ratio and proportion', pages(44, 63), [
      lesson('ratios', '比', 'Ratios', 'meaning-of-ratio:meaning,value'),
      lesson('simplifying-ratios', '比的基本性质和化简', 'Simplifying ratios', 'simplifying-ratios'),
      lesson('sharing-ratio', '按比分配', 'Sharing in a ratio', 'sharing-in-ratio'),
      lesson('equal-ratios', '比例', 'Equal ratios', 'meaning-of-proportion'),
      lesson('solving-proportion', '解比例', 'Solving a proportion', 'solving-proportions'),
    ]),
    unit(null, '神奇的黄金比', 'The amazing golden ratio', pages(64, 67), [
      lesson('golden-ratio', '神奇的黄金比', 'The golden ratio', 'meaning-of-ratio:golden'),
    ]),
    unit(5, '圆', 'Circles', pages(68, 87), [
      lesson('circles-sectors', '认识圆和扇形', 'Circles and sectors', 'circles:radius-diameter,symmetry,sectors'),
      lesson('circumference', '圆的周长', 'Circumference', 'circumference:formula,pi'),
      lesson('area-circle', '圆的面积', 'Area of a circle', 'circle-area'),
      lesson('rings-composite-shapes', '圆环和组合图形', 'Rings and composite shapes', 'rings-and-composites'),
      unitReview('review-circles', '整理与练习'),
    ]),
    unit(null, '体育中的数学', 'Maths in sport', pages(88, 91), [
      lesson('results-tournaments', '比赛中的数学', 'Results and tournaments', 'sports-data'),
      lesson('staggered-starts', '确定起跑线', 'Staggered starts', 'circumference:tracks'),
    ]),
    unit(6, '放大与缩小', 'Enlarging and reducing', pages(92, 102), [
      lesson('enlarging-reducing', '图形的放大和缩小', 'Enlarging and reducing', 'enlarging-and-reducing:lengths'),
      lesson('map-scale', '比例尺', 'Map scale', 'map-scale'),
    ]),
    unit(7, '确定位置', 'Describing position', pages(103, 111), [
      lesson('ordered-pairs', '数对确定位置', 'Ordered pairs', 'ordered-pairs:seats,grid'),
      lesson('direction-distance', '方向与距离描述位置', 'Direction and distance', 'direction-and-distance:describing'),
      lesson('marking-map', '平面图上标定位置', 'Marking the map', 'direction-and-distance:placing'),
      lesson('seen-other-end', '综合运用方向距离', 'Seen from the other end', 'direction-and-distance:relative'),
      lesson('describing-route', '描述与设计路线图', 'Describing a route', 'direction-and-distance:routes'),
    ]),
    unit(null, '期末复习', 'End-of-term review', pages(112, 118), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'dividing-by-decimal decimal-mixed-operations sharing-in-ratio solving-proportions',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'circle-area circumference map-scale direction-and-distance',
      ),
    ]),
  ],
};
