import { primaryReview } from '@/content/editions/primary-review';
import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const bnu6b: Book = {
  publisher: 'bnu',
  grade: 6,
  term: 'spring',
  revision: null,
  units: [
    unit(1, '圆柱与圆锥', 'Cylinders and cones', pages(2, 15), [
      lesson('cylinders-cones', '圆柱和圆锥的认识', 'Cylinders and cones', 'cylinders cones'),
      lesson('surface-area-cylinder', '圆柱的表面积', 'Surface area of a cylinder', 'cylinder-surface'),
      lesson('volume-cylinder', '圆柱的体积', 'Volume of a cylinder', 'cylinder-volume'),
      lesson('volume-cone', '圆锥的体积', 'Volume of a cone', 'cone-volume'),
    ]),
    unit(2, '比例', 'Proportion', pages(16, 27), [
      lesson('equal-ratios', '比例的意义和基本性质', 'Equal ratios', 'meaning-of-proportion'),
      lesson('solving-proportion', '解比例', 'Solving a proportion', 'solving-proportions'),
      lesson('map-scale', '比例尺', 'Map scale', 'map-scale:meaning,distances'),
      lesson('enlarging-reducing', '图形的放大与缩小', 'Enlarging and reducing', 'enlarging-and-reducing:lengths'),
    ]),
    unit(3, '图形的运动', 'Moving shapes', pages(28, 38), [
      lesson('describing-turn', '认识旋转', 'Describing a turn', 'rotation:describing'),
      lesson('turning-grid', '在方格纸上旋转图形', 'Turning on a grid', 'rotation:on-grid'),
      lesson('movements-designs', '图形的运动与设计', 'Movements and designs', 'rotation:restoring,designs'),
    ]),
    unit(4, '正比例与反比例', 'Direct and inverse proportion', pages(39, 50), [
      lesson('direct-proportion', '正比例', 'Direct proportion', 'direct-proportion:recognising'),
      lesson('straight-line-graph', '正比例的图象', 'The straight-line graph', 'direct-proportion:graph'),
      lesson('inverse-proportion', '反比例', 'Inverse proportion', 'inverse-proportion'),
    ]),
    unit(null, '数学好玩', 'Maths is fun', pages(51, 57), [
      lesson('drawing-plan', '绘制平面图', 'Drawing a plan', 'map-scale:drawing'),
      lesson('mobius-strip', '神奇的默比乌斯带', 'The Möbius strip', 'mobius-strip'),
    ]),
    unit(null, '整理与复习', 'Summary and review', pages(58, 62), [
      review(
        'review-term',
        '整理与复习',
        'Review of the term',
        'cylinder-volume cone-volume map-scale inverse-proportion rotation',
      ),
    ]),
    unit(null, '总复习', 'Final review', pages(63), primaryReview),
  ],
};
