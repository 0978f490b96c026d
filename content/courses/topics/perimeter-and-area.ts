import { lesson } from '@/content/editions/table';
import { say } from '@/shared/language';
import { stage, type Topic } from './topic';

export const perimeterAndArea: Topic = {
  id: 'perimeter-and-area',
  title: say('周长与面积', 'Perimeter and area'),
  blurb: say('分清“一圈”和“一片”，公式自己推出来。', 'Tell the fence from the field, and build each formula yourself.'),
  emblem: 'm²',
  premium: true,
  stages: [
    stage([3], lesson('rectangles-squares', '长方形和正方形', 'Rectangles and squares', 'polygons:rectangles')),
    stage(
      [3, 4],
      lesson('once-round-edge', '绕一圈有多长', 'Once round the edge', 'meaning-of-perimeter'),
      lesson('perimeter-rectangles', '长方形的周长', 'Perimeter of rectangles', 'rectangle-perimeter:formula'),
      lesson(
        'fences-joined-squares',
        '围篱笆、拼图形',
        'Fences and joined squares',
        'rectangle-perimeter:missing-side,joined-squares',
      ),
      lesson('covering-squares', '铺满要几格', 'Covering with squares', 'area-and-units'),
    ),
    stage([3, 4, 5], lesson('area-rectangles', '长方形的面积', 'Area of rectangles', 'rectangle-area')),
    stage(
      [4, 5],
      lesson('same-perimeter-same-area', '周长相等，面积呢', 'Same perimeter, same area?', 'perimeter-against-area'),
    ),
    stage([5], lesson('parallelograms', '平行四边形', 'Parallelograms', 'parallelogram-area')),
    stage(
      [5, 6],
      lesson('triangles', '三角形', 'Triangles', 'triangle-area'),
      lesson('trapeziums', '梯形', 'Trapeziums', 'trapezium-area'),
      lesson('cutting-filling', '割一割，补一补', 'Cutting and filling in', 'composite-areas'),
    ),
    stage(
      [6],
      lesson('circumference', '圆的周长', 'Circumference', 'circumference:formula'),
      lesson('area-circle', '圆的面积', 'Area of a circle', 'circle-area'),
      lesson('rings-shaded-parts', '圆环和阴影部分', 'Rings and shaded parts', 'rings-and-composites'),
    ),
  ],
};
