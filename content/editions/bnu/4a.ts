import { lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const bnu4a: Book = {
  publisher: 'bnu',
  grade: 4,
  term: 'autumn',
  revision: 2026,
  units: [
    unit(1, '认识更大的数', 'Larger numbers', pages(2, 18), [
      lesson('our-country-numbers', '数说祖国', 'Our country in numbers', 'numbers-to-10000'),
      lesson('how-big-100000', '十万有多大', 'How big is 100,000?', 'large-numbers:units'),
      lesson('places-large-numbers', '认识更大的数', 'Places in large numbers', 'large-numbers:place-value'),
      lesson('reading-writing', '人口普查', 'The census: reading and writing', 'large-numbers:reading,writing'),
      lesson(
        'comparing-rewriting',
        '大豆产量',
        'Soya harvests: comparing and rewriting',
        'rounding-large-numbers:rewriting comparing-large-numbers',
      ),
      lesson('rounding', '国庆庆典', 'National Day: rounding', 'rounding-large-numbers:rounding'),
      lesson('knots-numerals', '从结绳计数说起', 'From knots to numerals', 'numbers-beyond-100-million:base-ten'),
      unitReview('review-larger-numbers', '整理与复习'),
    ]),
    unit(null, '综合实践 编码', 'Project: codes', pages(19, 22), [
      lesson('number-codes', '编码', 'Number codes', 'number-codes'),
    ]),
    unit(2, '线与角', 'Lines and angles', pages(23, 38), [
      lesson('segments-rays-lines', '线的认识', 'Segments, rays and lines', 'lines-and-rays'),
      lesson(
        'perpendicular-lines',
        '相交与垂直',
        'Perpendicular lines',
        'parallel-and-perpendicular:perpendicular distance-to-a-line',
      ),
      lesson('parallel-lines', '平移与平行', 'Parallel lines', 'parallel-and-perpendicular:parallel'),
      lesson('angles-turns', '旋转与角', 'Angles as turns', 'straight-and-full-angles'),
      lesson('degrees', '角的度量（一）', 'Degrees', 'measuring-angles:degrees'),
      lesson('using-protractor', '角的度量（二）', 'Using a protractor', 'measuring-angles:protractor,drawing'),
      unitReview('review-lines-angles', '整理与复习'),
    ]),
    unit(3, '整数乘法（二）', 'Multiplying whole numbers (2)', pages(39, 57), [
      lesson('patterns-products', '找规律', 'Patterns in products', 'multiplying-by-tens product-patterns:products'),
      lesson('splitting-product', '队列表演（一）', 'The parade: splitting a product', 'long-multiplication:splitting'),
      lesson(
        'long-multiplication',
        '队列表演（二）',
        'The parade: long multiplication',
        'long-multiplication:no-carry,carry',
      ),
      lesson(
        'three-digits-times-two',
        '卫星运行时间',
        'Satellites: three digits times two',
        'long-multiplication:three-digit,zeros',
      ),
      lesson('using-calculator', '神奇的计算工具', 'Using a calculator', 'calculator-patterns:calculator'),
      lesson('surprising-sums', '有趣的算式', 'Surprising sums', 'calculator-patterns:patterns'),
      lesson('estimating', '电影院', 'The cinema: estimating', 'estimating-large-products'),
      unitReview('review-multiplying-whole-numbers-2', '整理与复习'),
    ]),
    unit(4, '我们生活的空间（二）', 'The space we live in (2)', pages(58, 62), [
      lesson('what-can-be-seen', '观察的范围', 'What can be seen?', 'field-of-view:sight-lines'),
      lesson('where-was-photo-taken', '天安门广场', 'Where was the photo taken?', 'field-of-view:photos'),
    ]),
    unit(5, '运算律', 'Laws of arithmetic', pages(63, 76), [
      lesson(
        'order-operations',
        '生态养殖',
        'The eco-farm: order of operations',
        'nested-brackets:three-steps,round,square',
      ),
      lesson(
        'commutative-laws',
        '加法交换律和乘法交换律',
        'The commutative laws',
        'addition-laws:commutative multiplication-laws:commutative',
      ),
      lesson('regrouping-sum', '加法结合律', 'Regrouping a sum', 'addition-laws:associative,shortcuts'),
      lesson('regrouping-product', '乘法结合律', 'Regrouping a product', 'multiplication-laws:associative'),
      lesson('distributive-law', '乘法分配律', 'The distributive law', 'distributive-law'),
      unitReview('review-laws-arithmetic', '整理与复习'),
    ]),
    unit(null, '数学好玩 数图形的学问', 'Maths is fun: counting shapes', pages(77, 78), [
      lesson('counting-order', '数图形的学问', 'Counting in order', 'counting-shapes'),
    ]),
    unit(6, '图形的奥秘', 'Secrets of shapes', pages(79, 84), [
      lesson('slicing-solids', '切开立体图形', 'Slicing solids', 'slicing-and-rolling:slicing'),
      lesson('buildings-cubes', '搭建立体大楼', 'Buildings from cubes', 'cube-model-views:plans'),
      lesson('rolling-cube', '翻滚正方体', 'Rolling a cube', 'slicing-and-rolling:rolling'),
    ]),
    unit(7, '运用数量关系解决问题', 'Solving problems with quantity relationships', pages(85, 93), [
      lesson('whole-its-parts', '总量与分量', 'The whole and its parts', 'whole-and-parts'),
      lesson('price-quantity-cost', '单价、数量与总价', 'Price, quantity and cost', 'price-quantity-cost'),
      lesson('speed-time-distance', '速度、时间与路程', 'Speed, time and distance', 'speed-time-distance:relations'),
      lesson('meeting-way', '相遇问题', 'Meeting on the way', 'speed-time-distance:meeting'),
    ]),
    unit(8, '数据的表示和分析（一）', 'Showing and analysing data (1)', pages(94, 98), [
      lesson('bar-charts', '同学的生日', 'Our birthdays: bar charts', 'bar-charts:unit-scale'),
      lesson('charts-age-bands', '获奖时的年龄', 'Prize winners: charts of age bands', 'bar-charts:grouped'),
    ]),
    unit(null, '综合实践 导航给的时间准吗', "Project: is the satnav's time right?", pages(99, 102), [
      lesson('how-satnav-adds-up', '出行导航', 'How a satnav adds up', 'journey-data:routes'),
      lesson('timing-again-again', '模拟实验', 'Timing it again and again', 'journey-data:trials'),
      lesson('forecast-real-times', '实地研究', 'Forecast and real times', 'journey-data:comparing'),
    ]),
    unit(null, '总复习', 'Final review', pages(103), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'large-numbers long-multiplication distributive-law speed-time-distance rounding-large-numbers',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'measuring-angles parallel-and-perpendicular field-of-view slicing-and-rolling',
      ),
      review('review-data-chance', '统计与概率', 'Review: data and chance', 'bar-charts'),
      review('review-projects', '综合与实践', 'Review: projects', 'number-codes journey-data'),
    ]),
  ],
};
