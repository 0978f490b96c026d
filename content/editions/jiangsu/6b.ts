import { lesson, pages, unit, type Book } from '@/content/editions/table';

export const jiangsu6b: Book = {
  publisher: 'jiangsu',
  grade: 6,
  term: 'spring',
  revision: null,
  units: [
    unit(null, '扇形统计图', 'Pie charts', pages(), [
      lesson('pie-charts', '扇形统计图', 'Pie charts', 'pie-charts:reading,calculating'),
      lesson('choosing-chart', '选择统计图', 'Choosing a chart', 'pie-charts:choosing'),
    ]),
    unit(null, '圆柱和圆锥', 'Cylinders and cones', pages(), [
      lesson('cylinders-cones', '圆柱和圆锥的认识', 'Cylinders and cones', 'cylinders cones'),
      lesson('surface-area-cylinder', '圆柱的表面积', 'Surface area of a cylinder', 'cylinder-surface'),
      lesson('volume-cylinder', '圆柱的体积', 'Volume of a cylinder', 'cylinder-volume'),
      lesson('volume-cone', '圆锥的体积', 'Volume of a cone', 'cone-volume'),
    ]),
    unit(null, '解决问题的策略', 'Problem-solving strategies', pages(), [
      lesson('drawing-shares', '画图和转化', 'Drawing the shares', 'sharing-in-ratio'),
      lesson('listing-supposing', '列举和假设', 'Listing and supposing', 'chickens-and-rabbits'),
    ]),
    unit(null, '比例', 'Proportion', pages(), [
      lesson('enlarging-reducing', '图形的放大与缩小', 'Enlarging and reducing', 'enlarging-and-reducing:lengths'),
      lesson('equal-ratios', '比例的意义和基本性质', 'Equal ratios', 'meaning-of-proportion'),
      lesson('solving-proportion', '解比例', 'Solving a proportion', 'solving-proportions'),
      lesson('map-scale', '比例尺', 'Map scale', 'map-scale:meaning,distances'),
    ]),
    unit(null, '面积的变化', 'How area changes', pages(), [
      lesson('how-area-changes', '面积的变化', 'How area changes', 'enlarging-and-reducing:areas'),
    ]),
    unit(null, '确定位置', 'Describing position', pages(), [
      lesson(
        'direction-distance',
        '用方向和距离确定位置',
        'Direction and distance',
        'direction-and-distance:describing,placing',
      ),
      lesson('describing-route', '描述路线', 'Describing a route', 'direction-and-distance:relative,routes'),
    ]),
    unit(null, '绘制平面图', 'Drawing a plan', pages(), [
      lesson('drawing-plan', '绘制平面图', 'Drawing a plan', 'map-scale:drawing'),
    ]),
    unit(null, '正比例和反比例', 'Direct and inverse proportion', pages(), [
      lesson('direct-proportion', '正比例', 'Direct proportion', 'direct-proportion'),
      lesson('inverse-proportion', '反比例', 'Inverse proportion', 'inverse-proportion'),
    ]),
    unit(null, '大树有多高', 'How tall is the tree?', pages(), [
      lesson('how-tall-tree', '大树有多高', 'How tall is the tree?', 'proportion-problems:shadows'),
    ]),
    unit(null, '总复习', 'Final review', pages(), [
      lesson(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'fraction-mixed-operations decimal-mixed-operations equation-problems percent-of-a-number sharing-in-ratio',
      ),
      lesson(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'composite-areas circle-area cuboid-volume cylinder-volume rotation',
      ),
      lesson('review-data-chance', '统计与可能性', 'Review: data and chance', 'mean pie-charts line-graphs likelihood'),
    ]),
  ],
};
