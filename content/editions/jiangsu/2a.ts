import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const jiangsu2a: Book = {
  publisher: 'jiangsu',
  grade: 2,
  term: 'autumn',
  revision: 2025,
  units: [
    unit(1, '1～6的表内乘法', 'Times tables 1 to 6', pages(1, 18), [
      lesson('equal-groups', '几个几相加', 'Equal groups', 'meaning-of-multiplication:equal-groups'),
      lesson(
        'meeting-multiplication',
        '乘法的初步认识',
        'Meeting multiplication',
        'meaning-of-multiplication:writing,arrays,stories',
      ),
      lesson('2-3-4-times', '2、3、4的乘法口诀', 'The 2, 3 and 4 times tables', 'tables-2-to-4'),
      lesson('5-times-table', '5的乘法口诀', 'The 5 times table', 'table-of-5'),
      lesson('multiply-then-add-subtract', '乘加、乘减', 'Multiply, then add or subtract', 'multiply-then-add'),
      lesson('6-times-table', '6的乘法口诀', 'The 6 times table', 'table-of-6'),
      lesson(
        'multiplication-stories',
        '用乘法解决问题',
        'Multiplication stories',
        'multiplication-problems:choose-operation,shopping',
      ),
    ]),
    unit(2, '1～6的表内除法', 'Division facts 1 to 6', pages(19, 32), [
      lesson('sharing-equally', '平均分', 'Sharing equally', 'equal-sharing:fair,sharing,grouping'),
      lesson('meeting-division', '除法的初步认识', 'Meeting division', 'meaning-of-division'),
      lesson('dividing-tables-2-6', '用2～6的乘法口诀求商', 'Dividing with tables 2 to 6', 'dividing-with-tables-to-6'),
      lesson('division-stories', '用除法解决问题', 'Division stories', 'division-problems:to-6'),
    ]),
    unit(null, '奇妙的七巧板', 'The amazing tangram', pages(33, 38), [
      lesson('seven-pieces', '认识七巧板', 'The seven pieces', 'composing-shapes:tangram'),
      lesson('tangram-puzzles', '用七巧板拼图', 'Tangram puzzles', 'composing-shapes:tangram-making'),
    ]),
    unit(3, '7～9的表内乘除法', 'Multiplication and division facts 7 to 9', pages(39, 55), [
      lesson('7-times-table', '7的乘法口诀', 'The 7 times table', 'table-of-7'),
      lesson('8-times-table', '8的乘法口诀', 'The 8 times table', 'table-of-8'),
      lesson(
        'dividing-tables-7-8',
        '用7、8的乘法口诀求商',
        'Dividing with tables 7 and 8',
        'dividing-with-tables-to-9:seven-eight',
      ),
      lesson('9-times-table', '9的乘法口诀', 'The 9 times table', 'table-of-9'),
      lesson('dividing-table-9', '用9的乘法口诀求商', 'Dividing with table 9', 'dividing-with-tables-to-9:nine'),
      lesson('whole-times-table', '乘法口诀表', 'The whole times table', 'times-table-chart'),
      lesson(
        'multiply-divide',
        '用乘、除法解决问题',
        'Multiply or divide?',
        'division-problems:to-9 multiplication-problems:to-9',
      ),
    ]),
    unit(null, '生活中的方向', 'Directions in everyday life', pages(56, 60), [
      lesson('east-south-west-north', '认识东、南、西、北', 'East, south, west and north', 'four-directions:facing'),
      lesson('directions-map', '平面图上的方向', 'Directions on a map', 'four-directions:map,routes'),
    ]),
    unit(4, '认识三位数', 'Three-digit numbers', pages(61, 73), [
      lesson(
        'counting-hundreds',
        '认识一百',
        'Counting in hundreds',
        'numbers-to-1000:hundreds numbers-to-100:hundred',
      ),
      lesson('hundreds-tens-ones', '认识几百几十几', 'Hundreds, tens and ones', 'numbers-to-1000:read-write'),
      lesson('ordering-comparing', '数序与大小比较', 'Ordering and comparing', 'comparing-to-10000:three-digit'),
      lesson('about-how-many', '近似数', 'About how many?', 'comparing-to-10000:near-hundreds'),
    ]),
    unit(5, '两位数加、减两位数', 'Adding and subtracting two-digit numbers', pages(74, 85), [
      lesson(
        'sums-columns',
        '不进位加和不退位减',
        'Sums in columns',
        'column-addition:no-carry column-subtraction:no-exchange',
      ),
      lesson('adding-carrying', '进位加法', 'Adding with carrying', 'column-addition:carry'),
      lesson(
        'subtracting-exchanging',
        '退位减法',
        'Subtracting with exchanging',
        'column-subtraction:exchange,from-100',
      ),
      lesson(
        'three-numbers-row',
        '连加、连减和加减混合',
        'Three numbers in a row',
        'chain-sums-to-100:adding,subtracting,mixed',
      ),
    ]),
    unit(null, '欢乐购物街', 'Happy shopping street', pages(86, 90), [
      lesson('yuan-jiao-fen', '认识人民币', 'Yuan, jiao and fen', 'renminbi'),
      lesson('paying-change', '付钱与找零', 'Paying and change', 'paying-and-change'),
    ]),
    unit(6, '有余数的除法', 'Division with remainders', pages(91, 97), [
      lesson('what-left-over', '有余数除法的意义', 'What is left over', 'meaning-of-remainder:meaning'),
      lesson(
        'how-big-can-remainder',
        '余数与除数的关系',
        'How big can a remainder be?',
        'meaning-of-remainder:smaller-than-divisor',
      ),
      lesson('writing-division', '除法竖式', 'Writing a division', 'written-division'),
    ]),
    unit(null, '期末复习', 'End-of-term review', pages(98, 104), [
      review(
        'review-numbers-sums',
        '数与运算',
        'Review: numbers and sums',
        'times-table-chart dividing-with-tables-to-9 column-addition column-subtraction numbers-to-1000',
      ),
      review(
        'review-solving-problems',
        '解决问题',
        'Review: solving problems',
        'division-problems meaning-of-remainder paying-and-change four-directions',
      ),
    ]),
  ],
};
