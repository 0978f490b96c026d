import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const jiangsu4a: Book = {
  publisher: 'jiangsu',
  grade: 4,
  term: 'autumn',
  revision: 2026,
  units: [
    unit(1, '两、三位数除以两位数', 'Dividing two- and three-digit numbers by two digits', pages(1, 16), [
      lesson('tens-divided-tens', '整十数除以整十数的口算', 'Tens divided by tens', 'long-division:mental'),
      lesson(
        'dividing-tens-columns',
        '两、三位数除以整十数的笔算',
        'Dividing by tens in columns',
        'long-division:by-tens',
      ),
      lesson('trying-quotient', '两、三位数除以两位数（试商）', 'Trying a quotient', 'long-division:trial'),
      lesson('adjusting-quotient', '试商与调商', 'Adjusting the quotient', 'long-division:adjusting'),
      lesson(
        'two-digit-quotients',
        '笔算方法的整理与商是两位数的除法',
        'Two-digit quotients',
        'long-division:two-digit-quotient',
      ),
      lesson(
        'dividing-twice',
        '用连除解决的实际问题',
        'Dividing twice',
        'multiplying-or-dividing-twice:two-digit-divisors',
      ),
    ]),
    unit(2, '周长与面积', 'Perimeter and area', pages(17, 41), [
      lesson('perimeter', '认识周长', 'Perimeter', 'meaning-of-perimeter'),
      lesson('perimeter-rectangles', '长方形和正方形的周长', 'Perimeter of rectangles', 'rectangle-perimeter'),
      lesson('area-its-units', '面积和面积单位', 'Area and its units', 'area-and-units'),
      lesson('area-rectangles', '长方形和正方形的面积', 'Area of rectangles', 'rectangle-area:formula'),
      lesson('converting-area-units', '面积单位间的进率', 'Converting area units', 'converting-area-units'),
      lesson('area-problems', '面积的实际问题', 'Area problems', 'rectangle-area:problems'),
    ]),
    unit(null, '周长与面积的变化', 'How perimeter and area change', pages(42, 43), [
      lesson(
        'same-perimeter-different-area',
        '周长与面积的变化',
        'Same perimeter, different area',
        'perimeter-against-area',
      ),
    ]),
    unit(3, '乘法数量关系', 'Multiplicative relationships', pages(44, 56), [
      lesson(
        'multiplying-dividing-inverses',
        '乘除的意义与互逆关系',
        'Multiplying and dividing as inverses',
        'multiply-divide-inverses',
      ),
      lesson('price-quantity-cost', '单价', 'Price, quantity and cost', 'price-quantity-cost'),
      lesson('speed-time-distance', '速度', 'Speed, time and distance', 'speed-time-distance:relations'),
      lesson('find-one-find-total', '列表整理与归一策略', 'Find one, or find the total', 'unit-rate-problems'),
    ]),
    unit(4, '混合运算与数量关系（二）', 'Mixed operations and quantity relationships (2)', pages(57, 63), [
      lesson(
        'three-steps-without-brackets',
        '不含括号的三步混合运算',
        'Three steps without brackets',
        'nested-brackets:three-steps',
      ),
      lesson(
        'round-square-brackets',
        '含有括号的混合运算',
        'Round and square brackets',
        'nested-brackets:round,square',
      ),
      lesson('three-step-problems', '三步计算的实际问题', 'Three-step problems', 'nested-brackets:problems'),
    ]),
    unit(null, '制订旅游计划', 'Planning a trip', pages(64, 66), [
      lesson('planning-trip', '制订旅游计划', 'Planning a trip', 'planning-a-trip'),
    ]),
    unit(5, '多位数的认识', 'Multi-digit numbers', pages(67, 88), [
      lesson('numbers-100-million', '亿以内数的认识', 'Numbers to 100 million', 'large-numbers:units,place-value'),
      lesson(
        'reading-writing-large-numbers',
        '亿以内数的读法和写法',
        'Reading and writing large numbers',
        'large-numbers:reading,writing',
      ),
      lesson('beyond-100-million', '亿以上数的认识', 'Beyond 100 million', 'numbers-beyond-100-million'),
      lesson('comparing-large-numbers', '大数的大小比较', 'Comparing large numbers', 'comparing-large-numbers'),
      lesson('rewriting-rounding', '改写和求近似数', 'Rewriting and rounding', 'rounding-large-numbers'),
    ]),
    unit(null, '度量衡的故事', 'The story of weights and measures', pages(89, 93), [
      lesson('old-units-length', '古代的长度单位', 'Old units of length', 'old-measures:length'),
      lesson(
        'old-weights-measures',
        '古代的质量和容量单位',
        'Old weights and measures',
        'old-measures:mass-and-capacity',
      ),
    ]),
    unit(6, '大数的运算', 'Calculating with large numbers', pages(94, 103), [
      lesson(
        'three-digits-times-two',
        '三位数乘两位数',
        'Three digits times two',
        'long-multiplication:three-digit,zeros',
      ),
      lesson('using-calculator', '用计算器计算', 'Using a calculator', 'calculator-patterns'),
      lesson(
        'how-products-quotients-change',
        '积和商的变化规律',
        'How products and quotients change',
        'product-patterns',
      ),
    ]),
    unit(null, '生活中的大数', 'Large numbers in everyday life', pages(104, 107), [
      lesson('how-big-100-million', '生活中的大数', 'How big is 100 million?', 'hundred-million'),
    ]),
    unit(null, '期末复习', 'End-of-term review', pages(108, 115), [
      review(
        'review-numbers-calculating',
        '数与运算',
        'Review: numbers and calculating',
        'long-division nested-brackets large-numbers rounding-large-numbers',
      ),
      review(
        'review-problems-shapes',
        '数量关系与图形',
        'Review: problems and shapes',
        'speed-time-distance price-quantity-cost rectangle-area rectangle-perimeter',
      ),
    ]),
  ],
};
