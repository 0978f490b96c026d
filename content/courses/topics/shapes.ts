import { lesson } from '@/content/editions/table';
import { say } from '@/shared/language';
import { stage, type Topic } from './topic';

export const shapes: Topic = {
  id: 'shapes',
  title: say('图形乐园', 'Shapes and space'),
  blurb: say('搭一搭、拼一拼，在脑子里转一转。', 'Build it, fit it together and turn it round in your head.'),
  emblem: '△○',
  premium: true,
  stages: [
    stage(
      [1],
      lesson('solid-shapes', '认识立体图形', 'Solid shapes', 'solid-shapes'),
      lesson('building-blocks', '搭积木', 'Building with blocks', 'building-with-solids'),
      lesson('where', '上下前后左右', 'Where is it?', 'position-words'),
      lesson(
        'prints-blocks',
        '积木的脚印',
        'Prints from blocks',
        'faces-of-solids:rectangles-squares,triangles-circles',
      ),
    ),
    stage(
      [1, 2],
      lesson('flat-shapes', '认识平面图形', 'Flat shapes', 'flat-shapes'),
      lesson('tangram', '七巧板', 'The tangram', 'composing-shapes:tangram,tangram-making'),
    ),
    stage(
      [2],
      lesson('another-side', '换个位置看', 'From another side', 'viewpoints'),
      lesson('counting-sides', '数数有几条边', 'Counting sides', 'polygons:sides'),
      lesson('folding-half', '对折的秘密', 'Folding in half', 'meeting-symmetry'),
      lesson('slides-turns', '平移和旋转', 'Slides and turns', 'slides-and-turns'),
    ),
  ],
};
