import { lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const bnu3a: Book = {
  publisher: 'bnu',
  grade: 3,
  term: 'autumn',
  revision: 2025,
  units: [
    unit(1, '混合运算', 'Mixed operations', pages(2, 12), [
      lesson('multiply-first', '小熊购物', 'Bear goes shopping: multiply first', 'two-level-operations:multiply'),
      lesson('divide-first', '买文具', 'Buying stationery: divide first', 'two-level-operations:divide'),
      lesson('brackets', '过河', 'Crossing the river: brackets', 'brackets'),
      unitReview('review-mixed-operations', '整理与复习'),
    ]),
    unit(2, '测量（二）', 'Measuring (2)', pages(13, 23), [
      lesson('how-long-pencil', '铅笔有多长', 'How long is a pencil?', 'millimetres-decimetres'),
      lesson('how-long-kilometre', '1千米有多长', 'How long is a kilometre?', 'kilometres'),
      lesson('how-tall-flagpole', '旗杆有多高', 'How tall is the flagpole?', 'estimating-distance:height'),
      unitReview('review-measuring-2', '整理与复习'),
    ]),
    unit(null, '综合实践 记录我们的校园', 'Project: recording our school grounds', pages(24, 27), [
      lesson('map-school', '美丽的校园', 'A map of the school', 'four-directions:map'),
      lesson('eight-directions', '校园里的八个方向', 'Eight directions', 'eight-directions:naming'),
      lesson('directions-clock', '有趣的“几点钟方向”', 'Directions by the clock', 'eight-directions:clock'),
      lesson('tour-school', '介绍美丽的校园', 'A tour of the school', 'eight-directions:routes'),
    ]),
    unit(3, '大数加与减（二）', 'Adding and subtracting large numbers (2)', pages(28, 40), [
      lesson('adding-three-numbers', '捐书', 'Giving books: adding three numbers', 'chain-sums-to-1000:adding'),
      lesson('subtracting-twice', '小小养殖场', 'The little farm: subtracting twice', 'chain-sums-to-1000:subtracting'),
      lesson('how-much-saved', '节余多少钱', 'How much is saved?', 'chain-sums-to-1000:mixed'),
      lesson('growing-taller', '身高的增长', 'Growing taller', 'chain-sums-to-1000:growth'),
      lesson('odometer', '里程表', 'The odometer', 'chain-sums-to-1000:odometer'),
      unitReview('review-adding-subtracting-large-numbers', '整理与复习'),
    ]),
    unit(4, '我们生活的空间（一）', 'The space we live in (1)', pages(41, 48), [
      lesson('who-sees-what', '看一看（一）', 'Who sees what?', 'viewpoints:who-sees,which-view'),
      lesson('looking-box', '看一看（二）', 'Looking at a box', 'views-of-objects:one-solid'),
      lesson('looking-two-things', '看一看（三）', 'Looking at two things', 'viewpoints:two-objects'),
      lesson('looking-blocks', '看一看（四）', 'Looking at blocks', 'views-of-objects:cube-stacks'),
    ]),
    unit(5, '认识图形', 'Getting to know shapes', pages(49, 61), [
      lesson('meeting-angles', '认识角', 'Meeting angles', 'meeting-angles:parts'),
      lesson('comparing-angles', '比一比', 'Comparing angles', 'meeting-angles:comparing'),
      lesson('right-angles', '认识直角', 'Right angles', 'kinds-of-angle'),
      lesson('rectangles-squares', '长方形与正方形', 'Rectangles and squares', 'polygons:rectangles'),
      lesson('shapes-designs', '欣赏与设计', 'Shapes in designs', 'composing-shapes:pictures polygons:sides'),
      unitReview('review-getting-know-shapes', '整理与复习'),
    ]),
    unit(null, '数学好玩 搭配中的学问', 'Maths is fun: combinations', pages(62, 63), [
      lesson('combinations', '搭配中的学问', 'Combinations', 'combinations'),
    ]),
    unit(6, '乘除法的应用（二）', 'Using multiplication and division (2)', pages(64, 74), [
      lesson(
        'multiplying-tens-hundreds',
        '包饺子',
        'Dumplings: multiplying tens and hundreds',
        'mental-multiplication:tens,hundreds',
      ),
      lesson(
        'how-much-will-cost',
        '需要多少钱',
        'How much will it cost?',
        'mental-multiplication:two-digit,two-digit-carry',
      ),
      lesson(
        'dividing-tens-hundreds',
        '丰收了',
        'Harvest: dividing tens and hundreds',
        'mental-division:tens,hundreds',
      ),
      lesson('dividing-head', '植树', 'Planting trees: dividing in your head', 'mental-division:two-digit,regrouping'),
      unitReview('review-using-multiplication-division-2', '整理与复习'),
    ]),
    unit(7, '认识小数', 'Introducing decimals', pages(75, 89), [
      lesson('prices-decimals', '水果店', 'The fruit shop: prices as decimals', 'meeting-decimals:money'),
      lesson('heights-decimals', '量身高', 'Heights as decimals', 'meeting-decimals:length'),
      lesson('comparing-prices', '货比三家', 'Comparing prices', 'comparing-simple-decimals'),
      lesson('decimal-sums', '存零用钱', 'Pocket money: decimal sums', 'simple-decimal-sums:no-regrouping'),
      lesson(
        'carrying-exchanging',
        '竹子的生长',
        'Growing bamboo: carrying and exchanging',
        'simple-decimal-sums:regrouping',
      ),
      lesson('decimals-all-around', '生活中的小数', 'Decimals all around', 'meeting-decimals'),
      unitReview('review-introducing-decimals', '整理与复习'),
    ]),
    unit(8, '调查与记录', 'Surveying and recording', pages(90, 94), [
      lesson('voting-mascot', '评选吉祥物', 'Voting for a mascot', 'collecting-data:tally'),
      lesson('which-fruit-buy', '购买水果', 'Which fruit to buy?', 'collecting-data:tables'),
    ]),
    unit(null, '综合实践 探索年月日的秘密', 'Project: secrets of years, months and days', pages(95, 98), [
      lesson('years-months-days', '走进年月日', 'Years, months and days', 'calendar:months'),
      lesson('leap-years', '年月日知多少', 'Leap years', 'calendar:leap-years'),
      lesson('24-hour-clock', '一天有多长', 'The 24-hour clock', 'twenty-four-hour-clock'),
      lesson('dates-weekdays', '畅谈年月日', 'Dates and weekdays', 'calendar:weekdays'),
    ]),
    unit(null, '总复习', 'Final review', pages(99), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'brackets chain-sums-to-1000 mental-multiplication mental-division simple-decimal-sums',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'millimetres-decimetres kinds-of-angle polygons views-of-objects',
      ),
      review('review-data-chance', '统计与概率', 'Review: data and chance', 'collecting-data'),
      review('review-projects', '综合与实践', 'Review: projects', 'calendar twenty-four-hour-clock eight-directions'),
    ]),
  ],
};
