import { lesson, pages, review, unit, type Book } from '@/content/editions/table';

export const jiangsu1b: Book = {
  publisher: 'jiangsu',
  grade: 1,
  term: 'spring',
  revision: 2025,
  units: [
    unit(1, '进位加法和退位减法', 'Adding and subtracting across ten', pages(1, 21), [
      lesson('adding-9', '9加几', 'Adding to 9', 'nine-plus'),
      lesson('adding-8-7-6', '8加几、7加几、6加几', 'Adding to 8, 7 and 6', 'adding-across-ten:eight,seven-six'),
      lesson('taking-9-teen', '十几减9', 'Taking 9 from a teen', 'teens-minus-9'),
      lesson('taking-away-8-7', '十几减8、减7', 'Taking away 8 and 7', 'subtracting-across-ten:eight,seven'),
      lesson('taking-away-6-5', '十几减6、减5等', 'Taking away 6, 5 and less', 'subtracting-across-ten:six,small'),
      lesson('fact-families', '加减法联系', 'Fact families', 'fact-tables:families'),
      lesson('tables-sums', '整理加法表和减法表', 'Tables of sums', 'fact-tables:add-20,subtract-20'),
    ]),
    unit(2, '图形的初步认识（二）', 'Introducing shapes (2)', pages(22, 31), [
      lesson('rectangles-squares', '认识长方形和正方形', 'Rectangles and squares', 'flat-shapes:rectangles-squares'),
      lesson(
        'finding-rectangles-squares',
        '找一找长方形和正方形',
        'Finding rectangles and squares',
        'faces-of-solids:rectangles-squares',
      ),
      lesson('triangles-circles', '认识三角形和圆', 'Triangles and circles', 'flat-shapes:triangles-circles'),
      lesson(
        'finding-triangles-circles',
        '找一找三角形和圆',
        'Finding triangles and circles',
        'faces-of-solids:triangles-circles',
      ),
      lesson('making-shapes', '围一围拼一拼', 'Making shapes', 'composing-shapes:joining'),
    ]),
    unit(null, '图形的拼组', 'Putting shapes together', pages(32, 35), [
      lesson('pictures-shapes', '图形的拼组', 'Pictures from shapes', 'composing-shapes:cutting,pictures'),
    ]),
    unit(3, '数据分类（一）', 'Sorting data (1)', pages(36, 41), [
      lesson('sorting-rule', '按给定的标准分类', 'Sorting by a rule', 'sorting-by-rule:features'),
      lesson('sorting-two-ways', '按不同标准分类与整理', 'Sorting in two ways', 'sorting-own-rules:two-ways'),
    ]),
    unit(4, '认识20～99', 'Numbers 20 to 99', pages(42, 52), [
      lesson('tens-ones', '认识几十几', 'Tens and ones', 'numbers-to-100:counting,tens-and-ones'),
      lesson(
        'reading-writing-numbers',
        '几十几的读写',
        'Reading and writing numbers',
        'reading-numbers-to-100:read-write',
      ),
      lesson('ordering-comparing', '数序与大小比较', 'Ordering and comparing', 'comparing-to-100:compare,more-or-less'),
      lesson('sums-tens', '整十数加、减整十数', 'Sums with tens', 'adding-tens:tens'),
      lesson('sums-tens-ones', '几十几加减整十数和一位数', 'Sums with tens and ones', 'adding-tens:tens-and-ones'),
    ]),
    unit(null, '50有多大', 'How big is 50?', pages(53, 56), [
      lesson('how-big-50', '50有多大', 'How big is 50?', 'sensing-amounts:fifty'),
    ]),
    unit(5, '两位数加、减整十数和一位数', 'Two-digit numbers: adding and subtracting tens and ones', pages(57, 70), [
      lesson('adding-tens', '两位数加整十数', 'Adding tens', 'mental-addition:tens'),
      lesson('adding-ones', '两位数加一位数', 'Adding ones', 'mental-addition:ones,carry'),
      lesson('subtracting-tens', '两位数减整十数', 'Subtracting tens', 'mental-subtraction:tens'),
      lesson('subtracting-ones', '两位数减一位数', 'Subtracting ones', 'mental-subtraction:ones,exchange'),
    ]),
    unit(6, '简单的数量关系（一）', 'Simple quantity relationships (1)', pages(71, 77), [
      lesson(
        'finding-difference',
        '求相差数的实际问题',
        'Finding the difference',
        'finding-difference:within-20,within-100',
      ),
      lesson(
        'so-many-more-so',
        '求比一个数多几（少几）的数',
        'So many more, so many fewer',
        'more-or-fewer:more,fewer',
      ),
    ]),
    unit(7, '观察物体（一）', 'Viewing objects (1)', pages(78, 84), [
      lesson('who-sees-this', '从不同位置观察物体', 'Who sees this?', 'viewpoints:who-sees'),
      lesson('what-do-they-see', '辨认不同位置的视图', 'What do they see?', 'viewpoints:which-view'),
    ]),
    unit(null, '数学连环画', 'Maths picture stories', pages(85, 87), [
      lesson('maths-picture-stories', '数学连环画', 'Maths picture stories', 'maths-stories:reading,making'),
    ]),
    unit(null, '期末复习', 'End-of-term review', pages(88), [
      review(
        'review-numbers-sums',
        '数与运算',
        'Review: numbers and sums',
        'adding-across-ten subtracting-across-ten numbers-to-100 mental-addition mental-subtraction',
      ),
      review(
        'review-shapes-sorting-stories',
        '图形、分类与应用',
        'Review: shapes, sorting and stories',
        'flat-shapes viewpoints sorting-by-rule more-or-fewer',
      ),
    ]),
  ],
};
