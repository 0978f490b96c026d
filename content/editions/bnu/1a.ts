import { lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const bnu1a: Book = {
  publisher: 'bnu',
  grade: 1,
  term: 'autumn',
  revision: 2024,
  units: [
    unit(null, '我上学啦', 'I am starting school', pages(2, 11), [
      lesson('counting-school', '数一数', 'Counting at school', 'counting-objects:to-5'),
    ]),
    unit(1, '生活中的数', 'Numbers in everyday life', pages(12, 28), [
      lesson('counting-village', '走进美丽乡村', 'Counting in the village', 'counting-objects:to-10'),
      lesson('numbers-1-5', '玩具', 'Toys: numbers 1 to 5', 'numbers-to-5 ordinals:to-5'),
      lesson('zero', '小猫钓鱼', 'Kittens go fishing: zero', 'zero:meaning'),
      lesson('numbers-6-9', '文具', 'Stationery: numbers 6 to 9', 'numbers-6-to-10:six-seven,eight-nine ordinals:to-9'),
      lesson('number-10', '数鸡蛋', 'Counting eggs: the number 10', 'numbers-6-to-10:ten'),
      lesson('more-fewer', '快乐的午餐', 'Lunchtime: more and fewer', 'comparing-numbers:matching'),
      lesson(
        'comparing-numbers',
        '动物乐园',
        'The animal park: comparing numbers',
        'comparing-numbers:to-5,to-7,to-9,to-10',
      ),
    ]),
    unit(2, '5以内数加与减', 'Adding and subtracting within 5', pages(29, 39), [
      lesson('how-many-altogether', '一共有多少', 'How many altogether?', 'adding-within-5'),
      lesson('how-many-left', '还剩下多少', 'How many are left?', 'subtracting-within-5'),
      lesson('sums-zero', '可爱的小猫', 'Kittens: sums with zero', 'zero:sums'),
    ]),
    unit(null, '综合实践 介绍我的教室', 'Project: introducing my classroom', pages(40, 42), [
      lesson(
        'above-below-front-behind',
        '观察教室',
        'Above, below, in front, behind',
        'position-words:up-down-front-back',
      ),
      lesson('left-right', '介绍教室', 'Left and right', 'position-words:left-right'),
      lesson('find-my-seat', '校园开放日', 'Open day: find my seat', 'position-words:seats'),
    ]),
    unit(3, '整理与分类', 'Tidying and sorting', pages(43, 47), [
      lesson('tidying-room', '整理房间', 'Tidying the room', 'sorting-by-rule:kinds'),
      lesson(
        'sorting-together',
        '一起来分类',
        'Sorting together',
        'sorting-by-rule:features sorting-own-rules:two-ways',
      ),
    ]),
    unit(4, '10以内数加与减', 'Adding and subtracting within 10', pages(48, 69), [
      lesson('sums-6', '猜数游戏', 'A guessing game: sums with 6', 'facts-6-7:add-6,subtract-6'),
      lesson('sums-7', '背土豆', 'Carrying potatoes: sums with 7', 'facts-6-7:add-7,subtract-7'),
      lesson('sums-8-9', '课间', 'Break time: sums with 8 and 9', 'facts-8-9'),
      lesson('sums-10', '小鸡吃食', 'Feeding chicks: sums with 10', 'facts-of-ten'),
      lesson('three-numbers', '乘车', 'On the bus: three numbers', 'three-number-sums'),
      lesson('finding-whole', '挖红薯', 'Sweet potatoes: finding the whole', 'picture-problems:add'),
      lesson('finding-part', '可爱的企鹅', 'Penguins: finding a part', 'picture-problems:subtract,either'),
      lesson('can-be-solved', '能解决吗', 'Can it be solved?', 'picture-problems:enough-information'),
      unitReview('review-adding-subtracting-within-10', '整理与复习'),
      lesson('addition-table', '做个加法表', 'The addition table', 'fact-tables:add-10'),
      lesson('subtraction-table', '做个减法表', 'The subtraction table', 'fact-tables:subtract-10'),
    ]),
    unit(null, '数学好玩 一起做游戏', 'Maths is fun: playing games together', pages(70, 71), [
      lesson('games-number-bonds', '一起做游戏', 'Games with number bonds', 'number-bonds:six-seven,eight-nine,ten'),
    ]),
    unit(5, '有趣的立体图形', 'Fun with solid shapes', pages(72, 77), [
      lesson('meeting-solid-shapes', '认识图形', 'Meeting solid shapes', 'solid-shapes'),
      lesson('i-say-you-build', '我说你做', 'I say, you build', 'building-with-solids:instructions'),
      lesson('building-tall', '怎样搭得高', 'Building tall', 'building-with-solids:stacking'),
    ]),
    unit(null, '综合实践 记录我的一天', 'Project: recording my day', pages(78, 80), [
      lesson('hour', '淘气的一天', 'On the hour', 'my-day:o-clock'),
      lesson('half-past', '记录我的一天', 'Half past', 'my-day:half-past'),
      lesson('my-day-order', '分享我的一天', 'My day in order', 'my-day:order-of-day'),
    ]),
    unit(null, '总复习', 'Final review', pages(81), [
      review(
        'review-number-algebra',
        '数与代数',
        'Review: number and algebra',
        'facts-8-9 facts-of-ten comparing-numbers picture-problems',
      ),
      review('review-shape-space', '图形与几何', 'Review: shape and space', 'solid-shapes building-with-solids'),
      review('review-data-chance', '统计与概率', 'Review: data and chance', 'sorting-by-rule sorting-own-rules'),
      review('review-projects', '综合与实践', 'Review: projects', 'position-words my-day'),
    ]),
  ],
};
