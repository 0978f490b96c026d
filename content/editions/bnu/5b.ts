import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const bnu5b: Book = {
  publisher: 'bnu',
  grade: 5,
  term: 'spring',
  revision: null,
  units: [
    unit(1, '分数加减法', 'Adding and subtracting fractions', pages(2, 10), [
      lesson('unlike-denominators', '折纸', 'Paper folding: unlike denominators', 'adding-fractions:unlike'),
      lesson('longer-sums', '星期日的安排', 'Plans for Sunday: longer sums', 'adding-fractions:mixed,laws'),
      lesson('fractions-decimals', '分数王国与小数王国', 'Fractions and decimals', 'fractions-and-decimals'),
    ]),
    unit(2, '长方体（一）', 'Cuboids (1)', pages(11, 21), [
      lesson('faces-edges-vertices', '长方体的认识', 'Faces, edges and vertices', 'cuboids-and-cubes:features'),
      lesson('nets', '展开与折叠', 'Nets', 'cuboids-and-cubes:nets'),
      lesson('surface-area', '长方体的表面积', 'Surface area', 'surface-area:whole,open'),
      lesson('faces-that-show', '露在外面的面', 'The faces that show', 'surface-area:exposed'),
    ]),
    unit(3, '分数乘法', 'Multiplying fractions', pages(22, 35), [
      lesson('fraction-times-whole-number', '分数乘整数', 'Fraction times whole number', 'fraction-times-whole'),
      lesson(
        'fraction-number',
        '求一个数的几分之几是多少',
        'A fraction of a number',
        'multiplying-by-fraction:of-a-number',
      ),
      lesson(
        'fraction-times-fraction',
        '分数乘分数',
        'Fraction times fraction',
        'multiplying-by-fraction:of-a-fraction',
      ),
      lesson('reciprocals', '倒数', 'Reciprocals', 'reciprocals'),
    ]),
    unit(4, '长方体（二）', 'Cuboids (2)', pages(36, 49), [
      lesson('volume-capacity', '体积与容积', 'Volume and capacity', 'volume-and-units:meaning'),
      lesson('units-volume', '体积单位', 'Units of volume', 'volume-and-units:units'),
      lesson('volume-cuboids', '长方体的体积', 'Volume of cuboids', 'cuboid-volume'),
      lesson(
        'converting-volume-units',
        '体积单位的换算',
        'Converting volume units',
        'volume-and-units:converting capacity:litres',
      ),
      lesson('volume-stone', '有趣的测量', 'The volume of a stone', 'capacity:displacement'),
    ]),
    unit(null, '整理与复习', 'Summary and review', pages(50, 54), [
      review(
        'mid-term-review',
        '整理与复习',
        'Mid-term review',
        'adding-fractions multiplying-by-fraction surface-area cuboid-volume',
      ),
    ]),
    unit(5, '分数除法', 'Dividing fractions', pages(55, 64), [
      lesson('dividing-whole-number', '分数除以整数', 'Dividing by a whole number', 'fraction-divided-by-whole'),
      lesson('dividing-fraction', '一个数除以分数', 'Dividing by a fraction', 'dividing-by-fraction'),
      lesson('finding-whole', '已知一个数的几分之几是多少，求这个数', 'Finding the whole', 'finding-the-whole:direct'),
    ]),
    unit(6, '确定位置', 'Describing position', pages(65, 68), [
      lesson(
        'direction-distance',
        '用方向和距离确定位置',
        'Direction and distance',
        'direction-and-distance:describing,placing',
      ),
      lesson('describing-route', '路线描述', 'Describing a route', 'direction-and-distance:relative,routes'),
    ]),
    unit(7, '用方程解决问题', 'Solving problems with equations', pages(69, 74), [
      lesson('how-many-stamps', '邮票的张数', 'How many stamps?', 'equation-problems:two-parts'),
      lesson('meeting-way', '相遇问题', 'Meeting on the way', 'equation-problems:meeting'),
    ]),
    unit(null, '数学好玩', 'Maths is fun', pages(75, 81), [
      lesson('planning-long-run', '“象征性”长跑', 'Planning a long run', 'speed-time-distance:relations mean:using'),
      lesson('folding-net', '有趣的折叠', 'Folding a net', 'cuboids-and-cubes:folding'),
      lesson('least-wrapping-paper', '包装的学问', 'The least wrapping paper', 'surface-area:wrapping'),
    ]),
    unit(8, '数据的表示和分析', 'Showing and analysing data', pages(82, 91), [
      lesson('double-bar-charts', '复式条形统计图', 'Double bar charts', 'double-bar-charts'),
      lesson('double-line-graphs', '复式折线统计图', 'Double line graphs', 'line-graphs:double'),
    ]),
    unit(null, '总复习', 'Final review', pages(92), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'adding-fractions multiplying-by-fraction dividing-by-fraction equation-problems',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'cuboid-volume surface-area capacity direction-and-distance',
      ),
      review('review-data-chance', '统计与概率', 'Review: data and chance', 'line-graphs double-bar-charts mean'),
    ]),
  ],
};
