import { lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const bnu1b: Book = {
  publisher: 'bnu',
  grade: 1,
  term: 'spring',
  revision: 2025,
  units: [
    unit(1, '20以内数与加法', 'Numbers to 20 and addition', pages(2, 17), [
      lesson(
        'bundle-ten',
        '古人计数（一）',
        'Counting long ago: a bundle of ten',
        'numbers-to-20:ten-as-unit,tens-and-ones',
      ),
      lesson('up-20', '古人计数（二）', 'Counting long ago: up to 20', 'numbers-to-20:order,twenty'),
      lesson('sums-teens', '搭积木', 'Building blocks: sums with teens', 'teen-facts'),
      lesson('adding-9', '开心农场', 'On the farm: adding to 9', 'nine-plus'),
      lesson('adding-8', '一起做家务', 'Helping at home: adding to 8', 'adding-across-ten:eight'),
      lesson(
        'more-sums-across-ten',
        '小兔子安家',
        'Homes for rabbits: more sums across ten',
        'adding-across-ten:seven-six,small-first',
      ),
      lesson('addition-table', '做个加法表', 'The addition table', 'fact-tables:add-20'),
      unitReview('review-numbers-20-addition', '整理与复习'),
    ]),
    unit(2, '图形大变身（一）', 'Transforming shapes (1)', pages(18, 23), [
      lesson('printing-blocks', '做一做', 'Printing with blocks', 'faces-of-solids:rectangles-squares'),
      lesson('whose-print', '找一找', 'Whose print is it?', 'faces-of-solids:triangles-circles'),
      lesson('shadow-theatre', '影子剧场', 'The shadow theatre', 'faces-of-solids:shadows'),
    ]),
    unit(null, '综合实践 设计教室装饰图', 'Project: designing classroom decorations', pages(24, 26), [
      lesson('patterns-decorations', '装饰图中的奥秘', 'Patterns in decorations', 'repeating-patterns:shapes'),
      lesson('designing-decoration', '设计装饰图', 'Designing a decoration', 'repeating-patterns:designing'),
    ]),
    unit(3, '20以内数与减法', 'Numbers to 20 and subtraction', pages(27, 43), [
      lesson('taking-away-9', '买文具', 'Buying pencils: taking away 9', 'teens-minus-9'),
      lesson('taking-away-8', '捉迷藏', 'Hide and seek: taking away 8', 'subtracting-across-ten:eight'),
      lesson(
        'subtracting-across-ten',
        '凑数游戏',
        'A number game: subtracting across ten',
        'subtracting-across-ten:seven,six,small',
      ),
      lesson('there-enough', '开会啦', 'Meeting time: are there enough?', 'finding-difference:enough'),
      lesson('finding-difference', '跳伞表演', 'Parachutes: finding the difference', 'finding-difference:within-20'),
      lesson('wholes-parts', '美丽的田园', 'In the fields: wholes and parts', 'part-whole-problems'),
      lesson('subtraction-table', '做个减法表', 'The subtraction table', 'fact-tables:subtract-20'),
      unitReview('review-numbers-20-subtraction', '整理与复习'),
    ]),
    unit(4, '100以内数的认识', 'Numbers to 100', pages(44, 59), [
      lesson('numbers-around-us', '身边的数', 'Numbers around us', 'numbers-to-100:counting'),
      lesson('counting-100', '数一数', 'Counting to 100', 'numbers-to-100:tens-and-ones,hundred'),
      lesson('reading-writing', '数豆子', 'Counting beans: reading and writing', 'reading-numbers-to-100:read-write'),
      lesson('who-has-more-berries', '谁的红果多', 'Who has more berries?', 'comparing-to-100:compare'),
      lesson(
        'far-more-few-more',
        '小小养殖场',
        'The little farm: far more, a few more',
        'comparing-to-100:more-or-less',
      ),
      lesson('hundred-chart', '做个百数表', 'The hundred chart', 'comparing-to-100:chart'),
      unitReview('review-numbers-100', '整理与复习'),
    ]),
    unit(null, '数学好玩 填数游戏', 'Maths is fun: number puzzles', pages(60, 61), [
      lesson('filling-grid', '填数游戏', 'Filling the grid', 'number-grids:three'),
    ]),
    unit(5, '100以内数加与减（一）', 'Adding and subtracting within 100 (1)', pages(62, 75), [
      lesson('sums-tens', '小兔请客', "Rabbit's party: sums with tens", 'adding-tens:tens'),
      lesson(
        'adding-taking-ones',
        '采松果',
        'Pine cones: adding and taking ones',
        'mental-addition:ones mental-subtraction:ones',
      ),
      lesson(
        'adding-taking-tens',
        '青蛙吃虫子',
        'Hungry frogs: adding and taking tens',
        'mental-addition:tens mental-subtraction:tens',
      ),
      lesson(
        'two-digit-sums-columns',
        '算一算',
        'Two-digit sums in columns',
        'column-addition:no-carry column-subtraction:no-exchange',
      ),
      lesson('patterns-sums', '有趣的算式', 'Patterns in sums', 'repeating-patterns:sums'),
      lesson('so-many-more-fewer', '回收废品', 'Recycling: so many more or fewer', 'more-or-fewer:more,fewer'),
      unitReview('review-adding-subtracting-within-100', '整理与复习'),
    ]),
    unit(6, '有趣的平面图形（一）', 'Fun with flat shapes (1)', pages(76, 86), [
      lesson(
        'meeting-flat-shapes',
        '认识图形',
        'Meeting flat shapes',
        'flat-shapes:rectangles-squares,triangles-circles',
      ),
      lesson('folding-cutting', '动手做（一）', 'Folding and cutting', 'composing-shapes:cutting,joining'),
      lesson('tangram', '动手做（二）', 'The tangram', 'composing-shapes:tangram'),
      lesson('pictures-shapes', '动手做（三）', 'Pictures from shapes', 'composing-shapes:pictures'),
      lesson('puzzle-challenge', '拼图大挑战', 'The puzzle challenge', 'composing-shapes:tangram-making'),
    ]),
    unit(null, '综合实践 画数学连环画', 'Project: drawing maths picture stories', pages(87, 89), [
      lesson('maths-picture-stories', '连环画中的数学故事', 'Maths in picture stories', 'maths-stories:reading'),
      lesson('making-picture-story', '画出我的数学故事', 'Making a picture story', 'maths-stories:making'),
    ]),
    unit(null, '总复习', 'Final review', pages(90), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'adding-across-ten subtracting-across-ten numbers-to-100 column-addition finding-difference',
      ),
      review(
        'review-shape-space',
        '图形与几何',
        'Review: shape and space',
        'flat-shapes composing-shapes faces-of-solids',
      ),
      review('review-projects', '综合与实践', 'Review: projects', 'repeating-patterns maths-stories'),
    ]),
  ],
};
