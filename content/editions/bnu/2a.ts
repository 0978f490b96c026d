import { lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const bnu2a: Book = {
  publisher: 'bnu',
  grade: 2,
  term: 'autumn',
  revision: 2025,
  units: [
    unit(1, '100以内数加与减（二）', 'Adding and subtracting within 100 (2)', pages(2, 17), [
      lesson('adding-across-ten', '图书角', 'The book corner: adding across a ten', 'mental-addition:carry'),
      lesson('carrying', '摘苹果', 'Picking apples: carrying', 'column-addition:carry'),
      lesson(
        'subtracting-across-ten',
        '借阅图书',
        'Borrowing books: subtracting across a ten',
        'mental-subtraction:exchange',
      ),
      lesson('exchanging', '收玉米', 'The corn harvest: exchanging', 'column-subtraction:exchange'),
      lesson(
        'taking-100',
        '跳绳',
        'Skipping: taking from 100',
        'column-subtraction:from-100 finding-difference:within-100',
      ),
      lesson('adding-three-scores', '套圈游戏', 'The ring game: adding three scores', 'chain-sums-to-100:adding'),
      unitReview('review-adding-subtracting-within-100', '整理与复习'),
    ]),
    unit(null, '数学好玩 猜数游戏', 'Maths is fun: guess the number', pages(18, 19), [
      lesson('guess-number', '猜数游戏', 'Guess the number', 'comparing-to-100:guessing'),
    ]),
    unit(2, '测量（一）', 'Measuring (1)', pages(20, 29), [
      lesson('how-long-classroom', '教室有多长', 'How long is the classroom?', 'body-rulers:objects'),
      lesson('how-long-desk', '课桌有多长', 'How long is the desk?', 'centimetres'),
      lesson('how-long-metre', '1米有多长', 'How long is a metre?', 'metres'),
      unitReview('review-measuring-1', '整理与复习'),
    ]),
    unit(3, '数一数与乘法', 'Counting and multiplication', pages(30, 42), [
      lesson(
        'counting-equal-groups',
        '小小清点员',
        'Counting in equal groups',
        'meaning-of-multiplication:equal-groups',
      ),
      lesson(
        'meeting-multiplication',
        '儿童乐园',
        'The funfair: meeting multiplication',
        'meaning-of-multiplication:writing',
      ),
      lesson('rows-dots', '点子图中的乘法', 'Rows of dots', 'meaning-of-multiplication:arrays'),
      lesson(
        'multiplication-stories',
        '动物聚会',
        "The animals' party: multiplication stories",
        'meaning-of-multiplication:stories',
      ),
      lesson('times-many', '快乐的动物', 'Happy animals: times as many', 'times-as-many:meaning'),
      unitReview('review-counting-multiplication', '整理与复习'),
    ]),
    unit(4, '乘法口诀（一）', 'Times tables (1)', pages(43, 52), [
      lesson('5-times-table', '文物中的乘法口诀', 'The 5 times table', 'table-of-5'),
      lesson('2-times-table', '做家务', 'Helping at home: the 2 times table', 'tables-2-to-4:two'),
      lesson('3-4-times-tables', '需要几个轮子', 'Wheels: the 3 and 4 times tables', 'tables-2-to-4:three,four'),
      lesson(
        'using-tables',
        '回家路上',
        'On the way home: using the tables',
        'multiplication-problems:choose-operation',
      ),
      unitReview('review-times-tables-1', '整理与复习'),
    ]),
    unit(null, '综合实践 画校园路线图', 'Project: drawing a school route map', pages(53, 55), [
      lesson('east-south-west-north', '认识东南西北', 'East, south, west and north', 'four-directions:facing,map'),
      lesson('routes-round-school', '画校园路线图', 'Routes round the school', 'four-directions:routes'),
    ]),
    unit(5, '分一分与除法', 'Sharing and division', pages(56, 71), [
      lesson('sharing-game', '分物游戏', 'The sharing game', 'equal-sharing:fair,sharing'),
      lesson('fruit-equal-groups', '分水果', 'Fruit in equal groups', 'equal-sharing:grouping'),
      lesson('sharing-lots-sweets', '分糖果', 'Sharing lots of sweets', 'equal-sharing:in-rounds'),
      lesson('meeting-division', '分香蕉', 'Bananas: meeting division', 'meaning-of-division'),
      lesson('dividing-tables', '小熊开店', "Bear's shop: dividing with tables", 'dividing-with-tables-to-6:to-5'),
      lesson('how-many-times', '花园', 'The garden: how many times?', 'times-as-many:how-many-times'),
      unitReview('review-sharing-division', '整理与复习'),
    ]),
    unit(6, '图形的运动（一）', 'Moving shapes (1)', pages(72, 76), [
      lesson('fold-cut', '折一折，做一做', 'Fold and cut', 'meeting-symmetry'),
      lesson('sliding-block-puzzles', '好玩的华容道', 'Sliding-block puzzles', 'slides-and-turns'),
    ]),
    unit(7, '乘法口诀（二）', 'Times tables (2)', pages(77, 86), [
      lesson('6-times-table', '有多少张贴画', 'Stickers: the 6 times table', 'table-of-6'),
      lesson('7-times-table', '《西游记》中的乘法口诀', 'The Monkey King: the 7 times table', 'table-of-7'),
      lesson('8-9-times-tables', '有多少无人机', 'Drones: the 8 and 9 times tables', 'table-of-8 table-of-9'),
      lesson('whole-times-table', '做个乘法表', 'The whole times table', 'times-table-chart'),
      unitReview('review-times-tables-2', '整理与复习'),
    ]),
    unit(8, '乘除法的应用（一）', 'Using multiplication and division (1)', pages(87, 93), [
      lesson(
        'tables-6-9',
        '长颈鹿与小鸟',
        'Giraffe and the birds: tables 6 to 9',
        'dividing-with-tables-to-9 dividing-with-tables-to-6:six',
      ),
      lesson(
        'multiply-divide',
        '农家小院',
        'The farmyard: multiply or divide?',
        'division-problems:to-9 multiplication-problems:to-9',
      ),
      unitReview('review-using-multiplication-division-1', '整理与复习'),
    ]),
    unit(null, '综合实践 参加欢乐购物活动', 'Project: a shopping fair', pages(94, 97), [
      lesson('yuan-jiao-fen', '筹备购物活动', 'Yuan, jiao and fen', 'renminbi'),
      lesson('ways-pay', '模拟购物活动', 'Ways to pay', 'paying-and-change:paying'),
      lesson('giving-change', '开展购物活动', 'Giving change', 'paying-and-change:change'),
      lesson('what-can-i-buy', '分享购物经验', 'What can I buy?', 'paying-and-change:choosing'),
    ]),
    unit(null, '总复习', 'Final review', pages(98), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'column-addition column-subtraction times-table-chart dividing-with-tables-to-9 times-as-many',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'centimetres metres meeting-symmetry slides-and-turns',
      ),
      review('review-projects', '综合与实践', 'Review: projects', 'four-directions paying-and-change'),
    ]),
  ],
};
