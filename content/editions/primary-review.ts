import { lesson } from './table';

/** The last unit of grade 6 looks back over all six years. */
export const primaryReview = [
  lesson('review-numbers', '数的认识', 'Review: numbers', 'meaning-of-percent rounding-large-numbers primes'),
  lesson('review-sums', '数的运算', 'Review: calculating', 'fraction-mixed-operations decimal-mixed-operations'),
  lesson('review-problems', '解决问题', 'Review: word problems', 'finding-the-whole speed-time-distance'),
  lesson('review-equations', '式与方程', 'Review: letters and equations', 'solving-equations letters-for-quantities'),
  lesson('review-ratio', '比和比例', 'Review: ratio and proportion', 'sharing-in-ratio simplifying-ratios map-scale'),
  lesson('review-flat-shapes', '平面图形', 'Review: flat shapes', 'composite-areas circle-area angle-sums'),
  lesson('review-solids', '立体图形', 'Review: solids', 'cuboid-volume surface-area cylinder-volume cone-volume'),
  lesson('review-position', '图形的运动与位置', 'Review: movement and position', 'rotation direction-and-distance'),
  lesson('review-data', '统计与概率', 'Review: data and chance', 'mean line-graphs pie-charts likelihood'),
];
