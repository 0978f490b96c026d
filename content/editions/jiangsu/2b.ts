import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const jiangsu2b: Book = {
  publisher: 'jiangsu',
  grade: 2,
  term: 'spring',
  revision: 2026,
  units: [
    unit(1, '厘米和米', 'Centimetres and metres', pages(1, 13), [
      lesson('centimetres', '认识厘米', 'Centimetres', 'centimetres:unit'),
      lesson('measuring-centimetres', '用厘米量', 'Measuring in centimetres', 'centimetres:measuring'),
      lesson('metres', '认识米', 'Metres', 'metres:unit'),
      lesson('measuring-metres', '用米量', 'Measuring in metres', 'metres:measuring,estimating'),
      lesson('line-segments', '线段的认识与画法', 'Line segments', 'line-segments'),
    ]),
    unit(null, '我们的“身体尺”', 'Our body rulers', pages(14, 17), [
      lesson('spans-paces', '认识“身体尺”', 'Spans and paces', 'body-rulers:knowing'),
      lesson('measuring-body', '用“身体尺”测量', 'Measuring with your body', 'body-rulers:measuring'),
    ]),
    unit(2, '简单的数量关系（二）', 'Simple quantity relationships (2)', pages(18, 26), [
      lesson('times-many', '倍的认识', 'Times as many', 'times-as-many:meaning'),
      lesson(
        'how-many-times',
        '求一个数是另一个数的几倍',
        'How many times?',
        'times-as-many:how-many-times,all-tables',
      ),
      lesson('finding-multiple', '求一个数的几倍是多少', 'Finding a multiple', 'multiple-of-an-amount:multiple'),
      lesson(
        'problems-multiples',
        '求一个数的几倍是多少的应用',
        'Problems with multiples',
        'multiple-of-an-amount:two-step',
      ),
    ]),
    unit(null, '时间有多长', 'How long is time?', pages(27, 32), [
      lesson(
        'hours-minutes-seconds',
        '秒的认识与时间体验',
        'Hours, minutes and seconds',
        'hours-minutes-seconds:hours-minutes,seconds reading-clocks',
      ),
      lesson('how-long-did-take', '经过了多长时间', 'How long did it take?', 'hours-minutes-seconds:elapsed'),
    ]),
    unit(3, '两位数乘、除以一位数', 'Multiplying and dividing two-digit numbers by one digit', pages(33, 39), [
      lesson(
        'multiplying-head',
        '整十数乘一位数和两位数乘一位数（不进位）',
        'Multiplying in your head',
        'mental-multiplication:tens,two-digit',
      ),
      lesson(
        'dividing-head',
        '整十数除以一位数和两位数除以一位数',
        'Dividing in your head',
        'mental-division:tens,two-digit',
      ),
    ]),
    unit(4, '数据分类（二）', 'Sorting data (2)', pages(40, 47), [
      lesson('sorting-different-ways', '按不同标准分类与整理', 'Sorting in different ways', 'sorting-own-rules'),
      lesson('collecting-data', '收集数据分类整理', 'Collecting data', 'collecting-data:tally'),
      lesson('using-sorted-data', '数据分类的应用', 'Using sorted data', 'collecting-data:tables,pictograms'),
    ]),
    unit(5, '认识四位数', 'Four-digit numbers', pages(48, 61), [
      lesson('one-thousand', '认识一千', 'One thousand', 'numbers-to-1000:thousand'),
      lesson('four-digit-numbers', '认识几千几百几十几', 'Four-digit numbers', 'numbers-to-10000'),
      lesson('ordering-comparing', '数序与大小比较', 'Ordering and comparing', 'comparing-to-10000:four-digit'),
      lesson('about-how-many', '近似数', 'About how many?', 'comparing-to-10000:near-thousands'),
    ]),
    unit(null, '1200有多大', 'How big is 1,200?', pages(62, 65), [
      lesson('stack-1200-sheets', '用纸摞一摞感知1200', 'A stack of 1,200 sheets', 'sensing-amounts:stacks'),
      lesson('walk-1200-steps', '一起走一走应用1200', 'A walk of 1,200 steps', 'sensing-amounts:walks'),
    ]),
    unit(6, '两、三位数的加法和减法', 'Adding and subtracting two- and three-digit numbers', pages(66, 89), [
      lesson(
        'sums-head',
        '口算和估算',
        'Sums in your head',
        'mental-addition:two-digit mental-subtraction:two-digit adding-hundreds',
      ),
      lesson('column-addition', '笔算加法（不进位）', 'Column addition', 'three-digit-addition:no-carry'),
      lesson('column-subtraction', '笔算减法（不退位）', 'Column subtraction', 'three-digit-subtraction:no-exchange'),
      lesson('adding-carrying', '笔算加法（进位）', 'Adding with carrying', 'three-digit-addition:carry,carry-twice'),
      lesson('adding-three-numbers', '连加笔算', 'Adding three numbers', 'chain-sums-to-1000:adding'),
      lesson(
        'subtracting-exchanging',
        '笔算减法（退位）',
        'Subtracting with exchanging',
        'three-digit-subtraction:exchange,exchange-twice',
      ),
      lesson('checking-answer', '加减法验算', 'Checking an answer', 'parts-of-sums:checking'),
      lesson(
        'exchanging-across-zero',
        '被减数中间有0的减法',
        'Exchanging across a zero',
        'three-digit-subtraction:across-zero',
      ),
      lesson('two-step-problems', '解决实际问题', 'Two-step problems', 'two-step-adding-problems:change'),
      lesson(
        'comparing-then-adding',
        '解决稍复杂的实际问题',
        'Comparing, then adding',
        'two-step-adding-problems:compare',
      ),
    ]),
    unit(7, '图形的初步认识（三）', 'Introducing shapes (3)', pages(90, 98), [
      lesson(
        'solid-flat-shapes',
        '立体图形和平面图形',
        'Solid and flat shapes',
        'faces-of-solids:rectangles-squares,triangles-circles',
      ),
      lesson('sorting-shapes', '按不同标准分类', 'Sorting shapes', 'polygons:sides'),
      lesson('cutting-joining', '图形的拼摆与变化', 'Cutting and joining', 'composing-shapes:joining,cutting'),
    ]),
    unit(null, '一、二年级复习', 'Review of grades 1 and 2', pages(99), [
      lesson(
        'review-multiplying-dividing',
        '数与运算复习（乘除法）',
        'Review: multiplying and dividing',
        'times-table-chart meaning-of-remainder multiple-of-an-amount mental-multiplication:tens,two-digit',
      ),
      lesson(
        'review-adding-subtracting',
        '数与运算复习（加减法与混合运算）',
        'Review: adding and subtracting',
        'three-digit-addition three-digit-subtraction chain-sums-to-100:mixed',
      ),
      review(
        'review-shapes-measures',
        '图形与测量复习',
        'Review: shapes and measures',
        'centimetres metres polygons line-segments',
      ),
      lesson(
        'review-directions-data',
        '方向与数据复习',
        'Review: directions and data',
        'four-directions collecting-data',
      ),
    ]),
  ],
};
