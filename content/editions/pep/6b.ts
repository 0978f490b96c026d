import { primaryReview } from '@/content/editions/primary-review';
import { lesson, pages, unit, type Book } from '@/content/editions/table';

export const pep6b: Book = {
  publisher: 'pep',
  grade: 6,
  term: 'spring',
  revision: null,
  units: [
    unit(1, '负数', 'Negative numbers', pages(2, 7), [
      lesson('positive-negative', '认识负数', 'Positive and negative', 'negative-numbers:temperatures,opposites'),
      lesson('number-line', '在直线上表示数', 'The number line', 'negative-numbers:number-line'),
    ]),
    unit(2, '百分数（二）', 'Percentages (2)', pages(8, 14), [
      lesson('discounts', '折扣', 'Discounts', 'discounts:price'),
      lesson('rates-tenths', '成数', 'Rates in tenths', 'tenths-as-rates'),
      lesson('tax', '税率', 'Tax', 'tax'),
      lesson('interest', '利率', 'Interest', 'interest:interest'),
      lesson('better-offer', '打折与满减', 'The better offer', 'discounts:offers'),
    ]),
    unit(null, '生活与百分数', 'Percentages in everyday life', pages(15, 15), [
      lesson('ways-save', '生活与百分数', 'Ways to save', 'interest:plans'),
    ]),
    unit(3, '圆柱与圆锥', 'Cylinders and cones', pages(16, 37), [
      lesson('cylinders', '圆柱的认识', 'Cylinders', 'cylinders:features'),
      lesson('unrolling-cylinder', '圆柱的展开图', 'Unrolling a cylinder', 'cylinders:net'),
      lesson('curved-surface', '圆柱的侧面积', 'The curved surface', 'cylinder-surface:side'),
      lesson('surface-area-cylinder', '圆柱的表面积', 'Surface area of a cylinder', 'cylinder-surface:whole'),
      lesson('volume-cylinder', '圆柱的体积', 'Volume of a cylinder', 'cylinder-volume:volume'),
      lesson('what-cylinder-holds', '圆柱的容积', 'What a cylinder holds', 'cylinder-volume:capacity'),
      lesson('cones', '圆锥的认识', 'Cones', 'cones'),
      lesson('volume-cone', '圆锥的体积', 'Volume of a cone', 'cone-volume'),
    ]),
    unit(4, '比例', 'Proportion', pages(38, 64), [
      lesson('equal-ratios', '比例的意义', 'Equal ratios', 'meaning-of-proportion:meaning meaning-of-ratio:value'),
      lesson('cross-products', '比例的基本性质', 'Cross products', 'meaning-of-proportion:cross-products'),
      lesson('solving-proportion', '解比例', 'Solving a proportion', 'solving-proportions'),
      lesson('direct-proportion', '正比例', 'Direct proportion', 'direct-proportion'),
      lesson('inverse-proportion', '反比例', 'Inverse proportion', 'inverse-proportion'),
      lesson('map-scale', '比例尺', 'Map scale', 'map-scale:meaning'),
      lesson('distances-map', '用比例尺求距离', 'Distances from a map', 'map-scale:distances,drawing'),
      lesson('enlarging-reducing', '图形的放大与缩小', 'Enlarging and reducing', 'enlarging-and-reducing:lengths'),
      lesson('proportion-problems', '用比例解决问题', 'Proportion problems', 'proportion-problems:direct,inverse'),
    ]),
    unit(null, '自行车里的数学', 'Maths in a bicycle', pages(65, 66), [
      lesson('gears-wheels', '自行车里的数学', 'Gears and wheels', 'proportion-problems:gears'),
    ]),
    unit(5, '数学广角——鸽巢问题', 'Maths corner: the pigeonhole principle', pages(67, 70), [
      lesson('pigeonhole-principle', '鸽巢问题', 'The pigeonhole principle', 'pigeonhole'),
    ]),
    unit(6, '整理和复习', 'Summary and review', pages(71), primaryReview),
  ],
};
