import { expect, test } from 'vitest';
import { isEnglish, layOutEnglish } from '@/server/papers/layout/english';
import { layOut } from '@/server/papers/layout/lay-out';
import { atFirstGlance, doubtRivalText } from '@/server/papers/marking/mark-draft';
import { markQuestion } from '@/server/papers/marking/mark-question';
import { spell } from '@/server/papers/reading/decode';
import { fuse } from '@/server/papers/reading/fuse';
import { lineOf } from '@/server/papers/reading/lines';
import { separateMixedNumbers } from '@/server/papers/reading/slashes';
import { linesOn } from '@/test/support/paper-lines';

const found = (rows: string[], lay = layOut) =>
  lay(linesOn(rows.join('\n')))
    .map(atFirstGlance)
    .map(({ form, text, answer }) => `${form} ${text} → ${answer}`);

test.each([
  ['sums on one row', ['36+27={63}  8×7={56}     9-4='], ['line 36+27= → 63', 'line 8×7= → 56', 'line 9-4= → ']],
  ['a sum whose operator is read as a digit', ['{7×9=63}', '{15165=20}'], ['line 7×9= → 63', 'line ?= → 20']],
  ['a sum whose first operand is lost', ['{7×9=63}', '', '', '', '', '{÷15=20}'], ['line 7×9= → 63', 'line ?= → 20']],
  ['no question on a page of unparsed sums only', ['{15165=20}'], []],
  ['a remainder', ['17÷5={3……2}'], ['line 17÷5= → 3……2']],
  ['an answer that hides its equals sign', ['30-4{26}'], ['line 30-4= → 26']],
  ['an x between numbers, and a hasty 2', ['{36x2=7>}'], ['line 36×2= → 72']],
  ['a speck above a decimal point', ['3:12÷3={1.04}'], ['line 3.12÷3= → 1.04']],
  ['a stray stroke after the answer', ['79+3={82-}'], ['line 79+3= → 82']],
  [
    'question numbers that look like decimals',
    ['2.25×4={100}', '3.125×8={1000}'],
    ['line 25×4= → 100', 'line 125×8= → 1000'],
  ],
  [
    'decimals that look like question numbers',
    ['2.5×0.4={1}', '3.2+1.5={4.7}'],
    ['line 2.5×0.4= → 1', 'line 3.2+1.5= → 4.7'],
  ],
  [
    'a question number before a ratio',
    ['1. 0.35=({35})%', '2. 3:4=9:({10})'],
    ['missing 0.35=( )% → 35', 'missing 3:4=9:( ) → 10'],
  ],
  [
    'a list of unspaced question numbers among decimals',
    ['1.0.7+0.5={1.2}', '2.25×0.4={10}', '3.10-2.5={7.5}'],
    ['line 0.7+0.5= → 1.2', 'line 25×0.4= → 10', 'line 10-2.5= → 7.5'],
  ],
  ['a question number before a fraction', ['2.3/4×8={6}'], ['fraction 3/4×8= → 6']],
  [
    'a circled number read as a digit',
    ['⑤ 30×4={120}', '6 600-250={350}'],
    ['line 30×4= → 120', 'line 600-250= → 350'],
  ],
  ['a printed question that fits no form', ['7×9={63}', '', '35={35%}'], ['line 7×9= → 63', 'line ?= → 35%']],
  ['one question in a chain with a ratio', ['4÷5=({8}):10=({八})折'], ['fill 4÷5=( ):10=( )折 → 8;八']],
  ['a ratio whose colon is also read as a dot', ['12:18={2.:3}'], ['line 12:18= → 2:3']],
  ['litres read as 1', ['450m1=({0.45})1'], ['convert 450mL=( )L → 0.45']],
  ['an empty ring between fractions read as 0', ['2/907/9'], ['compare 2/9( )7/9 → ']],
  ['neat working with the root of its equation', ['3x+4=19', '3x=15', 'x=5'], ['steps 3x+4=19 → 5']],
  ['neat, wrong working below a numbered equation', ['(1)4x-8=20', '   4x=12', '   x=3'], ['steps 4x-8=20 → 3']],
  ['a question number whose dot is lost', ['{1.9×9=81}', '{2  360÷90=4}'], ['line 9×9= → 81', 'line 360÷90= → 4']],
  ['no question number in a widely spaced number', ['{30  8×25=7700}'], ['line 308×25= → 7700']],
  [
    'a neat answer that passes for print',
    ['16+27={43}', '37-25=12', '68-13={55}'],
    ['line 16+27= → 43', 'line 37-25= → 12', 'line 68-13= → 55'],
  ],
  ['a neat solution that passes for print', ['2x+6=20', '×=7'], ['steps 2x+6=20 → 7']],
  ['missing numbers', ['7×({8})=56     {5}+9=14'], ['missing 7×( )=56 → 8', 'missing ( )+9=14 → 5']],
  ['one blank, after a number and before print that looks written', ['17({3})×6={18}'], ['missing ( )×6=18 → 3']],
  ['comparisons', ['3分米{>}3厘米     45○54'], ['compare 3分米( )3厘米 → >', 'compare 45( )54 → ']],
  ['a conversion with a bracket seen twice', ['7时=({420}))分'], ['convert 7时=( )分 → 420']],
  [
    'steps, one question above another',
    [' 500-33×7', '{=500-231}', '{=269}', ' (42+22)×2', '{=64×2}', '{=128}'],
    ['steps 500-33×7= → 269', 'steps (42+22)×2= → 128'],
  ],
  [
    'a step whose equals sign is lost',
    [' 308×25', '{=(300+8)×25}', ' {7500+200}', '{=7700}'],
    ['steps 308×25= → 7700'],
  ],
  ['an equation', ['3x+4=19', '  {3x=15}', '   {x=5}'], ['steps 3x+4=19 → 5']],
  ['a printed column', [' 87', '+78', '{165}'], ['column 87+78= → 165']],
  ['a column under its sum', ['23×14=', '  {23}', ' {×14}', '  {92}', ' {23}', ' {322}'], ['column 23×14= → 322']],
  ['long division', ['  {13}', '{4)54}', '  {4}', '  {14}', '  {12}', '   {2}'], ['column 54÷4= → 13……2']],
  [
    'a choice',
    ['1.下面各数中,最大的是({B})。', '  A.0.5     B.0.8'],
    ['choice 下面各数中,最大的是( )。 A.0.5 B.0.8 → B'],
  ],
  ['true or false', ['1.一年有12个月。          ({√})'], ['judge 一年有12个月。( ) → √']],
  [
    'a wrapped fill-in',
    ['1.一个正方形的边长是9厘米,它的', '周长是({36})厘米。'],
    ['fill 一个正方形的边长是9厘米,它的周长是( )厘米 → 36'],
  ],
  [
    'two fill-ins in one sentence',
    ['1.12个30的和是({360}),16的25倍是({400})。', '2.在下面画一画。'],
    ['fill 12个30的和是( ) → 360', 'fill 16的25倍是( ) → 400'],
  ],
  [
    'a word problem',
    ['1.一盒彩笔12支,4盒有多少支?', '  {12×4=48(支)}', '  {答:有48支。}'],
    ['word 一盒彩笔12支,4盒有多少支? → 48'],
  ],
  [
    'the story of a numbered part',
    ['1.每天播放2集,播放12天。', '(1)一共播放多少集?', '  {12×2=24}'],
    ['word 每天播放2集,播放12天。一共播放多少集? → 24'],
  ],
  [
    'no question in headings, names or times',
    ['一、填空。(每空1分,共21分)', '姓名({小明})', '我会批({2})分({47})秒'],
    [],
  ],
])('finds %s', (_, rows, expected) => expect(found(rows)).toEqual(expected));

test.each([
  ['words to spell', ['一、写单词。', '1.医生{doctor}      2.农民_'], ['fill 医生( ) → doctor', 'fill 农民( ) → ']],
  [
    'a letter before the number',
    ['({B})1.He _ my friend.', '    A.am     B.is'],
    ['choice He ( ) my friend. A.am B.is → B'],
  ],
  [
    'a letter below unnumbered options',
    ['We _ happy.', 'A.are     B.is', '{A}'],
    ['choice We ( ) happy. A.are B.is → A'],
  ],
  ['a statement to judge', ['({T})1.Amy has a dog.'], ['fill Amy has a dog. ( ) → T']],
])('finds %s on an English paper', (_, rows, expected) => expect(found(rows, layOutEnglish)).toEqual(expected));

test('a sheet of sums with English instructions is maths', () => {
  const instructions = 'Work out each of the following and write the answer';
  expect(isEnglish(linesOn(instructions))).toBe(true);
  expect(isEnglish(linesOn(`${instructions}\n6+6={12}\n7+7={14}`))).toBe(false);
});

const getGlyphs = (row: string) => linesOn(row).flatMap(({ glyphs }) => glyphs);

test.each([
  ['516×12', '5/6×12', '5/6×12'],
  ['3 10×2', '3/10×2', '3/10×2'],
  ['(4)110', '(4)/10', '(4)/10'],
  ['4={120}', '4={/20}', '4=120'],
])('fuses the spotted %s and the recognised %s as %s', (spotted, recognised, expected) => {
  expect(spell(fuse(getGlyphs(spotted), getGlyphs(recognised)))).toBe(expected);
});

test('a gap before a slash fraction makes a mixed number', () => {
  expect(spell(separateMixedNumbers(getGlyphs('2 1/2+21/2')))).toBe('2 1/2+21/2');
});

test('a small raised digit is an exponent', () => {
  const glyphs = getGlyphs('0.32={0.09}').map((glyph) =>
    glyph.character === '2' ? { ...glyph, bottom: glyph.bottom - 5 } : glyph,
  );
  expect(layOut([lineOf(glyphs)]).map(atFirstGlance)).toMatchObject([{ text: '0.3²=' }]);
});

test('a stacked fraction with a blank numerator joins its equation', () => {
  const lines = linesOn(['    ({12})', '3/5=    =({60})%', '     20'].join('\n')).map((line) =>
    lineOf(line.glyphs.map((glyph) => ({ ...glyph, top: glyph.top / 2, bottom: glyph.bottom - glyph.top / 2 }))),
  );
  expect(layOut(lines).map(atFirstGlance)).toMatchObject([{ text: '3/5=( )/20=( )%', answer: '12;60' }]);
});

test('the family picks the question when its leading number may be part of a decimal', () => {
  const marked = layOut(linesOn('2. 5×0.4={3}')).map((draft) => {
    const question = atFirstGlance(draft);
    return doubtRivalText({ ...question, ...markQuestion(question) }, draft);
  });
  expect(marked).toMatchObject([{ mark: 'unsure', doubt: 'reading', text: '2.5×0.4=', otherText: '5×0.4=' }]);
});
