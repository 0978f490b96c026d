import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const jiangsu1a: Book = {
  publisher: 'jiangsu',
  grade: 1,
  term: 'autumn',
  revision: 2024,
  units: [
    unit(null, '数学游戏分享', 'Sharing maths games', pages(1, 10), [
      lesson('counting-kindergarten', '我和我的幼儿园', 'Counting at kindergarten', 'counting-objects:to-5'),
      lesson(
        'maths-toy-box',
        '玩具里的数学',
        'Maths in the toy box',
        'counting-objects:to-10 comparing-numbers:matching',
      ),
      lesson('building-games', '拼搭与游戏', 'Building games', 'building-with-solids:joining'),
      lesson('tidying-up', '整理小能手', 'Tidying up', 'sorting-by-rule:kinds'),
    ]),
    unit(1, '0～5的认识和加减法', 'Numbers 0 to 5: adding and subtracting', pages(11, 31), [
      lesson('numbers-1-2-3', '认识1、2、3', 'Numbers 1, 2 and 3', 'numbers-to-5:to-3'),
      lesson('numbers-4-5', '认识4、5', 'Numbers 4 and 5', 'numbers-to-5:four-five'),
      lesson('numbers-order', '数序与书写', 'Numbers in order', 'numbers-to-5:order'),
      lesson('how-many-which-one', '几和第几', 'How many, and which one?', 'ordinals:to-5'),
      lesson('what-adding-means', '加法的意义', 'What adding means', 'adding-within-5:meaning'),
      lesson('adding-within-5', '得数在5以内的加法', 'Adding within 5', 'adding-within-5:facts'),
      lesson('taking-away', '减法的意义与计算', 'Taking away', 'subtracting-within-5'),
      lesson('zero', '认识0', 'Zero', 'zero'),
      lesson('greater-less-equal', '比较大小', 'Greater, less or equal', 'comparing-numbers:to-5'),
    ]),
    unit(null, '生活中的位置', 'Position in everyday life', pages(32, 34), [
      lesson('position-words', '认识上下前后左右', 'Position words', 'position-words:up-down-front-back,left-right'),
      lesson('seats-queues', '教室和队列中的位置', 'Seats and queues', 'position-words:seats'),
    ]),
    unit(2, '6～9的认识和加减法', 'Numbers 6 to 9: adding and subtracting', pages(35, 52), [
      lesson('numbers-6-7', '认识6、7', 'Numbers 6 and 7', 'numbers-6-to-10:six-seven'),
      lesson('comparing-7', '6、7的数序与比较', 'Comparing to 7', 'comparing-numbers:to-7'),
      lesson('numbers-8-9', '认识8、9', 'Numbers 8 and 9', 'numbers-6-to-10:eight-nine comparing-numbers:to-9'),
      lesson('making-6-7', '和是6、7的加法', 'Making 6 and 7', 'facts-6-7:add-6,add-7'),
      lesson('making-8-9', '和是8、9的加法', 'Making 8 and 9', 'facts-8-9:add'),
      lesson(
        'taking-away-within-9',
        '9以内的减法',
        'Taking away within 9',
        'facts-6-7:subtract-6,subtract-7 facts-8-9:subtract',
      ),
      lesson('three-numbers-within-9', '连加连减', 'Three numbers within 9', 'three-number-sums:chain-to-9'),
      lesson('add-take-away', '数量关系的简单应用', 'Add or take away?', 'picture-problems:add,subtract,either'),
    ]),
    unit(3, '图形的初步认识（一）', 'Introducing shapes (1)', pages(53, 61), [
      lesson('cuboids', '认识长方体', 'Cuboids', 'solid-shapes:cuboid'),
      lesson('cubes', '认识正方体', 'Cubes', 'solid-shapes:cube'),
      lesson('cylinders', '认识圆柱', 'Cylinders', 'solid-shapes:cylinder'),
      lesson('balls', '认识球', 'Balls', 'solid-shapes:sphere'),
      lesson('building-blocks', '搭一搭与拼组', 'Building with blocks', 'building-with-solids'),
    ]),
    unit(4, '10的认识和加减法', 'The number 10: adding and subtracting', pages(62, 74), [
      lesson('number-10', '认识10', 'The number 10', 'numbers-6-to-10:ten'),
      lesson('comparing-10', '10的数序与比较', 'Comparing to 10', 'comparing-numbers:to-10'),
      lesson('making-10', '得数是10的加法', 'Making 10', 'facts-of-ten:add'),
      lesson('taking-10', '10减几与凑十', 'Taking from 10', 'facts-of-ten:subtract number-bonds:ten'),
      lesson('three-numbers-within-10', '连加连减', 'Three numbers within 10', 'three-number-sums:chain-to-10'),
      lesson(
        'adding-taking-away-together',
        '加减混合与解决问题',
        'Adding and taking away together',
        'three-number-sums:mixed',
      ),
    ]),
    unit(null, '好玩的“抢10”', 'The race-to-10 game', pages(75, 77), [
      lesson('rules-race', '学规则玩抢10', 'The rules of the race', 'race-to-ten:rules'),
      lesson('how-win-race', '探策略赛抢10', 'How to win the race', 'race-to-ten:strategy'),
    ]),
    unit(5, '认识11～19', 'Numbers 11 to 19', pages(78, 87), [
      lesson('ten-some-more', '认识11～19', 'Ten and some more', 'numbers-to-20:ten-as-unit'),
      lesson('tens-ones', '十几的组成', 'Tens and ones', 'numbers-to-20:tens-and-ones'),
      lesson('reading-comparing-teens', '十几的读写与比较', 'Reading and comparing teens', 'numbers-to-20:order'),
      lesson('sums-teens', '十几的加减法', 'Sums with teens', 'teen-facts'),
    ]),
    unit(null, '期末复习', 'End-of-term review', pages(88), [
      review(
        'review-numbers-sums',
        '数与运算综合复习',
        'Review: numbers and sums',
        'facts-8-9 facts-of-ten numbers-to-20 three-number-sums',
      ),
      review(
        'review-shapes-places-stories',
        '图形位置与应用综合复习',
        'Review: shapes, places and stories',
        'solid-shapes position-words picture-problems',
      ),
    ]),
  ],
};
