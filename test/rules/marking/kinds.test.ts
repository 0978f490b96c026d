import { say } from '@/shared/language';
import { choice, describeMarking } from './verdicts';

describeMarking(
  'half past three on a clock face',
  { kind: 'time', hour: 3, minute: 30, dial: 12 },
  {
    right: [
      '3:30',
      '03：30',
      '15:30',
      '三点半',
      '3时30分',
      '三点三十',
      '下午3点半',
      'half past three',
      'three thirty',
      '3.30pm',
      '330',
      '4点半，不对，3点半',
    ],
    wrong: ['4:30', '三点', '6:15', '3:03', "three o'clock"],
    none: ['3:', '有一点难', '3:30还是4:30', '为什么是三点半', '30分钟'],
  },
);

describeMarking(
  'a quarter to one',
  { kind: 'time', hour: 12, minute: 45, dial: 12 },
  {
    right: [
      'a quarter to one',
      '十二点三刻',
      '差一刻一点',
      '1点差15分',
      'twelve forty-five',
      '15 minutes to 1',
      '0:45',
    ],
    wrong: ['quarter past one', '1:45'],
  },
);

describeMarking(
  'five past eight',
  { kind: 'time', hour: 8, minute: 5, dial: 12 },
  {
    right: ['八点零五', '8时5分', '八点过五分', 'eight oh five', 'five past eight', '8:5'],
    wrong: ['8:50', '八点五十'],
  },
);

describeMarking(
  '20:00 on the 24-hour clock',
  { kind: 'time', hour: 20, minute: 0, dial: 24 },
  {
    right: ['20时', '20', '二十点整'],
    needs24Hour: ['晚上8点', '8 pm', '8:00 p.m.'],
    wrong: ['8:00', '上午8点', '18:00'],
  },
);

describeMarking(
  '2:3 in its simplest form',
  { kind: 'ratio', terms: ['2', '3'], simplest: true },
  {
    right: ['2：3', '二比三', 'two to three', '2∶3', '12:18=2:3', '2/3'],
    notReduced: ['4:6', '1:1.5', '1/3:1/2'],
    reversed: ['3:2'],
    wrong: ['2:5', '2:3:4', '0:0', '23'],
    none: ['2:', '2:3还是3:2'],
  },
);

describeMarking(
  'any ratio equal to 1:2',
  { kind: 'ratio', terms: ['1', '2'] },
  { right: ['5:10'], needsRatio: ['0.5'] },
);

describeMarking(
  'a map scale',
  { kind: 'ratio', terms: ['1', '50000'], simplest: true },
  { right: ['一比五万', '1:50,000'] },
);

describeMarking(
  'less than',
  { kind: 'comparison', sign: '<' },
  {
    right: [
      '＜',
      '小于',
      '填小于号',
      '3<5',
      '三小于五',
      '3比5小',
      'less than',
      "it's smaller",
      '右边大',
      'the second is bigger',
      '大于，不对，小于',
      '3×4=12，12<15',
    ],
    wrong: ['>', '=', '一样大', '左边大', 'they are equal', 'greater'],
    none: ['大于还是小于', '<>', '5 is bigger', '不等于', '哪个大', '怎么比大小', '<='],
  },
);

describeMarking(
  'an order',
  { kind: 'order', values: ['0.5', '3/4', '2'] },
  {
    right: [
      '0.5,3/4,2',
      '1/2 < 0.75 < 2',
      '0.5 3/4 2',
      '零点五，四分之三，二',
      'a half, three quarters and two',
      '先是0.5，然后是3/4，最后是2',
      '0.5,3/4,2,',
    ],
    reversed: ['2,3/4,0.5'],
    incomplete: ['0.5, 3/4'],
    wrong: ['3/4,0.5,2', '0.5,3/4,2,3'],
    none: ['不会', '0.5,3/'],
  },
);

describeMarking(
  'an order of three-digit numbers',
  { kind: 'order', values: ['98', '105', '150'] },
  { right: ['98,105,150', '98 105 150', '九十八 一百零五 一百五'] },
);

describeMarking(
  'an order with a mixed number and a minus',
  { kind: 'order', values: ['-2', '1 1/2', '3'] },
  { right: ['-2,1又1/2,3', '负二、一点五、三'] },
);

describeMarking(
  'the factors of 6',
  { kind: 'set', values: ['1', '2', '3', '6'] },
  {
    right: [
      '6,3,2,1',
      '1、6、2和3',
      '6的因数有1，2，3，6',
      'one, two, three and six',
      '一 二 三 六',
      '1和6，2和3',
      'one two three six',
    ],
    incomplete: ['2,3', '1,1,2,3'],
    wrong: ['1,2,3,4,6'],
  },
);

describeMarking(
  'the sum 20 - 3 × 4',
  { kind: 'expression', accepted: ['20-3×4'] },
  {
    right: [
      '20-4×3',
      '20 - (3 x 4)',
      '20-3*4=8',
      '二十减三乘四',
      'twenty minus three times four',
      '20-3×4=8（元）',
      '3×4=12，20-12=8',
      '20-3×4=',
    ],
    needsExpression: ['8'],
    needsMultiplication: ['20-(4+4+4)'],
    otherExpression: ['4+4', '20-12'],
    wrong: ['(20-3)×4', '3×4-20', '20+3×4', '9'],
    none: ['20-', '(20-3', '怎么列式'],
  },
);

describeMarking(
  'a product',
  { kind: 'expression', accepted: ['25×3'] },
  { needsMultiplication: ['25+25+25', '25+25+25=75'], otherExpression: ['50+25'], wrong: ['25+25'] },
);

describeMarking('a repeated addition', { kind: 'expression', accepted: ['4+4+4'] }, { needsAddition: ['4×3'] });

describeMarking(
  'a perimeter sum',
  { kind: 'expression', accepted: ['(5+3)×2'] },
  {
    right: ['2×(3+5)', '5×2+3×2', '2(5+3)', '5加3的和乘2', '括号五加三括号乘二'],
    wrong: ['5+3×2'],
  },
);

describeMarking(
  'an equation',
  { kind: 'expression', accepted: ['3x+5=20'] },
  {
    right: ['5+3x=20', '20=3x+5', '20-3x=5', '3×x+5=20', '3x加5等于20'],
    needsEquation: ['x=5', '5', '(20-5)÷3'],
    wrong: ['3x-5=20', '3x+5'],
  },
);

describeMarking(
  'a formula',
  { kind: 'expression', accepted: ['4a+m'] },
  { right: ['m+4a', 'a×4+m', '4 × a + m'], wrong: ['4m+a'] },
);

describeMarking(
  'a pupil number',
  { kind: 'code', digits: '0312' },
  {
    right: ['零三一二', '0 3 1 2', 'zero three one two', '零三幺二', 'oh three one two'],
    wrong: ['312', '0321'],
  },
);

describeMarking(
  'a choice of shapes',
  choice(1, say('长方形', 'a rectangle'), say('正方形', 'a square'), say('三角形', 'a triangle')),
  {
    right: [
      'B',
      'b',
      'Ｂ',
      '选B',
      'it is b',
      'letter b',
      '第二个',
      'the second one',
      '中间那个',
      '我觉得是正方形',
      'square',
      "I think it's a square",
      '不是长方形，是正方形',
      'A, no wait, B',
      '2',
    ],
    wrong: ['A', 'a', '三角形', '最后一个', 'the last one', 'option 3'],
    none: ['A还是B', 'D', '不是正方形', '什么是正方形', 'give me a hint', 'banana', 'not square'],
  },
);

describeMarking('a choice of numbers', choice(0, '3', '1', '1/2'), {
  right: ['3', '三', '第一个'],
  wrong: ['1', '0.5', '7', '第3个'],
});

describeMarking('right or wrong', choice(1, say('对', 'Yes'), say('不对', 'No')), {
  right: ['不对', '我觉得不对', '错', 'nope', '×', 'false'],
  wrong: ['对', '对的', '是的', 'yeah', '√'],
  none: ['对不起', 'no idea', '对不对', '不知道', '不会'],
});

describeMarking('enough or not', choice(0, say('够', 'Enough'), say('不够', 'Not enough')), {
  right: ['够了', "it's enough", 'yes'],
  wrong: ['钱不够', 'not enough', 'no', "it isn't enough"],
});

describeMarking('points named by letters', choice(0, 'C', 'A', 'B'), { right: ['C', 'A. C'], wrong: ['A', 'C. B'] });

describeMarking(
  'an English sentence',
  { kind: 'words', accepted: ["It's a cat."] },
  {
    right: ['it’s a cat。', 'It is a cat', "IT'S  A CAT!"],
    wrong: ['its a cat', "It's a cap.", "It's cat."],
    none: ['', '不知道', '?'],
  },
);

describeMarking(
  'a spelling',
  { kind: 'words', accepted: ['eight'] },
  { right: [' Eight '], needsWords: ['8'], wrong: ['eigth'] },
);

describeMarking('two words for one cue', { kind: 'words', accepted: ['big', 'large'] }, { right: ['big', 'large'] });
