import { anchor, lesson, pages, review, unit, unitReview, type Book } from '@/content/editions/table';

export const pep2b: Book = {
  publisher: 'pep',
  grade: 2,
  term: 'spring',
  revision: 2026,
  units: [
    unit(null, '时间在哪里', 'Where is time?', pages(1, 9), [
      lesson('reading-clock', '认识时间', 'Reading a clock', 'reading-clocks', 2),
      lesson(
        'hours-minutes-seconds',
        '我与时间的故事',
        'Hours, minutes and seconds',
        'hours-minutes-seconds:hours-minutes,seconds',
        5,
      ),
      lesson('how-long-did-take', '我的时间小书', 'How long did it take?', 'hours-minutes-seconds:elapsed', 7),
      anchor(8),
    ]),
    unit(1, '有余数的除法', 'Division with remainders', pages(10, 23), [
      lesson('what-left-over', '有余数的除法及余数的含义', 'What is left over', 'meaning-of-remainder'),
      lesson('writing-division', '除法竖式及各部分名称', 'Writing a division', 'written-division'),
      lesson(
        'one-more-leave-rest',
        '用“进一法”或“去尾法”解决问题',
        'One more, or leave the rest?',
        'remainder-problems',
      ),
      unitReview('review-division-remainders', '整理和复习', 21),
      anchor(22),
    ]),
    unit(2, '数量间的乘除关系', 'Times as many', pages(24, 39), [
      lesson('how-many-times-many', '倍的认识', 'How many times as many?', 'times-as-many'),
      lesson('finding-multiple', '求一个数的几倍是多少', 'Finding a multiple', 'multiple-of-an-amount:multiple'),
      lesson('finding-one-share', '已知一个数的几倍，求这个数', 'Finding one share', 'multiple-of-an-amount:one-share'),
      lesson('two-linked-questions', '连续两问的实际问题', 'Two linked questions', 'linked-questions:times'),
      unitReview('review-times-many', '整理和复习', 38),
    ]),
    unit(3, '万以内数的认识', 'Numbers to 10,000', pages(40, 62), [
      lesson('numbers-1000', '1000以内数的认识', 'Numbers to 1,000', 'numbers-to-1000', 41),
      anchor(44),
      lesson('numbers-10000', '10000以内数的认识', 'Numbers to 10,000', 'numbers-to-10000', 46),
      lesson('comparing-big-numbers', '万以内数的大小比较', 'Comparing big numbers', 'comparing-to-10000'),
      lesson(
        'sums-hundreds-thousands',
        '简单的加、减法',
        'Sums with hundreds and thousands',
        'adding-hundreds:whole,regrouping',
        57,
      ),
      unitReview('review-numbers-10000', '整理和复习', 60),
    ]),
    unit(4, '万以内的加法和减法', 'Addition and subtraction within 10,000', pages(63, 82), [
      lesson(
        'adding-three-digit-numbers',
        '加法',
        'Adding three-digit numbers',
        'three-digit-addition:no-carry,carry',
        63,
      ),
      lesson('carrying-twice', '加法（连续进位）', 'Carrying twice', 'three-digit-addition:carry-twice'),
      lesson(
        'subtracting-three-digit-numbers',
        '减法',
        'Subtracting three-digit numbers',
        'three-digit-subtraction:no-exchange,exchange',
        69,
      ),
      lesson(
        'exchanging-twice',
        '减法（连续退位）',
        'Exchanging twice',
        'three-digit-subtraction:exchange-twice,across-zero',
      ),
      lesson('parts-sum', '加、减法各部分间的关系', 'The parts of a sum', 'parts-of-sums', 73),
      lesson('sudoku', '数独游戏', 'Sudoku', 'number-grids', 78),
      unitReview('review-addition-subtraction-within-10000', '整理和复习', 80),
    ]),
    unit(null, '数学连环画', 'Maths picture stories', pages(83, 86), [
      lesson('maths-picture-stories', '连环画分享会', 'Maths in picture stories', 'maths-stories:reading-tables', 83),
      lesson('making-picture-story', '我是小画家', 'Making a picture story', 'maths-stories:making-tables', 84),
      anchor(85),
    ]),
    unit(null, '复习与关联', 'Review and connections', pages(87, 101), [
      review(
        'looking-back',
        '整理复习',
        'Looking back',
        'numbers-to-10000 three-digit-addition three-digit-subtraction written-division reading-clocks',
        87,
      ),
      review(
        'using-what-you-know',
        '应用提升',
        'Using what you know',
        'remainder-problems multiple-of-an-amount hours-minutes-seconds parts-of-sums',
        90,
      ),
      anchor(92),
    ]),
  ],
};
