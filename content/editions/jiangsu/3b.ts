import { anchor, lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const jiangsu3b: Book = {
  publisher: 'jiangsu',
  grade: 3,
  term: 'spring',
  revision: 2026,
  units: [
    unit(1, '角', 'Angles', pages(1, 20), [
      lesson(
        'segments-rays-lines',
        '线段、射线和直线',
        'Segments, rays and lines',
        'lines-and-rays compass-lengths',
        2,
      ),
      lesson('meeting-angles', '角的认识', 'Meeting angles', 'meeting-angles', 7),
      lesson('right-acute-obtuse-angles', '直角、锐角、钝角', 'Right, acute and obtuse angles', 'kinds-of-angle'),
      lesson('measuring-angles', '角的度量', 'Measuring angles', 'measuring-angles'),
    ]),
    unit(2, '加法数量关系', 'Additive relationships', pages(21, 30), [
      lesson('whole-its-parts', '加法数量关系', 'The whole and its parts', 'whole-and-parts:two-parts', 21),
      lesson('several-parts', '加法数量关系（两步计算）', 'Several parts', 'whole-and-parts:several-parts'),
    ]),
    unit(null, '年、月、日的秘密', 'Secrets of years, months and days', pages(31, 36), [
      lesson('reading-calendar', '年历、月历中的信息', 'Reading a calendar', 'calendar:months', 31),
      lesson('leap-years', '年、月、日知识知多少', 'Leap years', 'calendar:leap-years', 32),
      lesson('shadows-seasons', '“土圭之法”与二十四节气', 'Shadows and seasons', 'calendar:solar-terms', 34),
      lesson('making-calendar', '制作年历', 'Making a calendar', 'calendar:weekdays', 36),
      anchor(36),
    ]),
    unit(3, '两位数乘两位数', 'Multiplying two two-digit numbers', pages(37, 57), [
      lesson(
        'multiplying-tens',
        '口算和估算',
        'Multiplying by tens',
        'multiplying-by-tens:two-digit estimating-large-products:two-digit',
        38,
      ),
      lesson('long-multiplication', '笔算乘法', 'Long multiplication', 'long-multiplication:splitting,no-carry', 42),
      lesson(
        'long-multiplication-carrying',
        '笔算乘法（进位）',
        'Long multiplication with carrying',
        'long-multiplication:carry',
      ),
    ]),
    unit(null, '简单的周期', 'Simple repeating patterns', pages(58, 59), [
      lesson('what-repeats', '比比说说', 'What repeats?', 'periodic-patterns:finding', 58),
      lesson('which-one-comes-there', '画画算算', 'Which one comes there?', 'periodic-patterns:which', 59),
      lesson('how-many-each', '想想摆摆', 'How many of each?', 'periodic-patterns:how-many', 59),
      anchor(59),
    ]),
    unit(4, '统计表和条形统计图（一）', 'Tables and bar charts (1)', pages(60, 70), [
      lesson(
        'tables-bar-charts',
        '统计表和条形统计图（一）',
        'Tables and bar charts',
        'bar-charts:unit-scale,larger-scale',
        60,
      ),
      lesson('grouping-data', '分段整理数据', 'Grouping data', 'grouped-data'),
    ]),
    unit(null, '垃圾分类中的数学问题', 'Maths in sorting rubbish', pages(71, 74), [
      lesson('familys-rubbish', '家庭生活垃圾总量', "A family's rubbish", 'sorting-rubbish:totals', 71),
      lesson(
        'what-recycling-gives-back',
        '垃圾回收与利用',
        'What recycling gives back',
        'sorting-rubbish:recycling',
        72,
      ),
      anchor(73),
    ]),
    unit(5, '长方形和正方形', 'Rectangles and squares', pages(75, 90), [
      lesson(
        'perpendicular-parallel',
        '相交与平行',
        'Perpendicular and parallel',
        'parallel-and-perpendicular distance-to-a-line',
        76,
      ),
      lesson('rectangles-squares', '长方形和正方形', 'Rectangles and squares', 'polygons:rectangles', 84),
    ]),
    unit(null, '寻找“宝藏”', 'Treasure hunt', pages(91, 93), [
      lesson('where-treasure', '“宝藏”在哪里', 'Where is the treasure?', 'eight-directions:naming,clock', 91),
      lesson('treasure-hunt-school', '校园里的寻宝游戏', 'A treasure hunt at school', 'eight-directions:routes', 93),
      anchor(93),
    ]),
    unit(6, '分数的初步认识', 'Introducing fractions', pages(94, 111), [
      lesson('unit-fractions', '认识几分之一', 'Unit fractions', 'unit-fractions', 95),
      lesson(
        'several-equal-parts',
        '认识几分之几',
        'Several equal parts',
        'simple-fractions comparing-simple-fractions:same-denominator,unit',
        98,
      ),
      lesson('equal-fractions', '等值分数', 'Equal fractions', 'comparing-simple-fractions:equal', 104),
      lesson('simple-fraction-sums', '简单的分数加减法', 'Simple fraction sums', 'simple-fraction-sums', 108),
    ]),
    unit(null, '期末复习', 'End-of-term review', pages(112), [
      review(
        'looking-back',
        '回顾与整理',
        'Looking back',
        'long-multiplication simple-fractions measuring-angles parallel-and-perpendicular',
        112,
      ),
      review(
        'using-what-you-know',
        '练习与应用',
        'Using what you know',
        'whole-and-parts simple-fraction-sums bar-charts polygons',
        114,
      ),
      review(
        'exploring-further',
        '探索与实践',
        'Exploring further',
        'periodic-patterns calendar eight-directions',
        117,
      ),
      anchor(118),
    ]),
  ],
};
