import { expect, test } from 'vitest';
import { findLesson } from '@/content/catalogue';
import { drawProblem, itemOf } from '@/content/maths/draw';
import { findMathsPoint } from '@/content/maths/points';
import { markQuestion } from '@/server/papers/marking/mark-question';
import { findSlashReading } from '@/server/papers/marking/slash-fractions';
import { diagnose } from '@/server/papers/report/diagnose';
import { diagnoseQuestion } from '@/server/papers/report/diagnose-question';
import { markAnswer } from '@/shared/marking';
import { seededRandom } from '@/shared/random';

const GRADE = 6;
const BOOKS = { maths: 'maths-pep-6a', english: 'english-pep-6a' };

function markText(text, answer, fields = {}) {
  const question = { id: text, text, answer, form: text.endsWith('=') ? 'line' : 'fill', working: [], ...fields };
  return { ...question, ...markQuestion(question, GRADE) };
}

const diagnoseText = (text, answer, fields) => diagnoseQuestion(markText(text, answer, fields), GRADE);

const getRemark = (report, about) => report.abilitySummary.find((remark) => remark.about === about).text.en;

/** A report on two wrongly answered problems on unlike denominators, printed in English on our worksheet. */
function diagnoseWorksheet(asks) {
  const questions = [1, 2].map((seed) => {
    const wish = { random: seededRandom(seed), difficulty: 1, asks, focus: 'unlike' };
    const printed = itemOf(drawProblem(findMathsPoint('adding-fractions'), wish));
    return diagnoseText(printed.prompt.en, '97', { printed, key: [printed.answer] });
  });
  return diagnose(questions, BOOKS);
}

test.each([
  ['15:25=', '5:3', 'simplifying-ratios'],
  ['15:25=', '0.5', 'meaning-of-ratio'],
  ['( ):20=0.75', '5', 'meaning-of-ratio'],
  ['x:4=6:8', '2', 'solving-proportions'],
  ['35600+4800=', '39400', null],
  ['213×124=', '1491', null],
  ['1000÷125=', '6', null],
  ['2/5千米=( )米', '40', null],
  ['7200÷600=', '120', 'product-patterns'],
  ['13×17×19=', '4000', 'same-level-operations'],
  ['731-256+118=', '357', 'same-level-operations'],
  ['200×(1-20%)=', '40', 'percent-of-a-number'],
  ['0.60=', '0.06', 'comparing-decimals'],
  ['4×( )=80', '2', 'multiply-divide-inverses'],
  ['( )÷0.5=8', '16', 'multiply-divide-inverses'],
  ['0.7+( )=1', '0.4', 'adding-decimals'],
  ['3.2×( )=320', '10', 'moving-decimal-point'],
  ['36+58=58+( )', '94', 'addition-laws'],
  ['25×(4+8)=25×4+25×( )', '12', 'distributive-law'],
  ['3÷5=( )/20', '3', 'fractions-as-division'],
  ['3/4×( )=1', '3/4', 'reciprocals'],
  ['( )×25%=10', '2.5', 'percent-of-a-number'],
])('%s answered %s counts against %s', (text, answer, expected) => {
  expect(diagnoseText(text, answer).knowledgePointId).toBe(expected);
});

test.each([
  ['15:25=', '5:3', 'Write 15 : 25 in its simplest form.'],
  ['1/2:1/3=', '2:3', 'Write 1/2 : 1/3 in its simplest form.'],
  ['0.75:2=', '0.5', 'Find the value of the ratio 0.75 : 2.'],
  ['x:4=6:8', '2', 'Solve x : 4 = 6 : 8.'],
  ['3/4=( )/12', '11', 'Which number goes in the box? 3/4 = □/12'],
  ['3/4=', '0.34', 'Write 3/4 as a decimal.'],
  ['0.35=', '3.5%', 'Write 0.35 as a percentage.'],
  ['3/4=', '8/12', 'Write the same value in another way.\n3/4='],
  ['( )×6<45', '8', 'What is the largest whole number that fits?\n( )×6<45'],
  ['398+205≈', '6000', 'Estimate.\n398+205≈'],
  ['2/5千米=( )米', '40', '2/5千米=( )米'],
])('%s answered %s is asked again as %j', (text, answer, expected) => {
  expect(diagnoseText(text, answer).item.prompt.en).toBe(expected);
});

test.each([
  ['15:25=', '5:3', 'notation', 'reverses-ratio'],
  ['最大的三位数是( )', '900', 'concept', null],
  ['3:4=( )/8=( )%', '6;34', 'calculation', null],
])('%s answered %s is a %s error with misconception %s', (text, answer, errorType, misconceptionId) => {
  expect(diagnoseText(text, answer)).toMatchObject({ errorType, misconceptionId });
});

test.each([
  ['3/4=', '0.75'],
  ['3/4=', '75%'],
  ['0.4:0.6=', '2:3'],
  ['把12:18化成最简整数比是( )', '2:3'],
])('%s answered %s is right', (text, answer) => {
  expect(markText(text, answer).mark).toBe('right');
});

test.each([
  ['1/2+1/3=', '215', '2/5'],
  ['1/2+1/3=', '516', '5/6'],
  ['2÷4=', '112', '1/2'],
  ['43×5=', '315', undefined],
  ['430×1/2=', '215', undefined],
])('%s read as %s may be the fraction %s', (text, answer, expected) => {
  expect(findSlashReading(markText(text, answer), GRADE)).toBe(expected);
});

test('a retry of an estimate accepts another usual rounding', () => {
  expect(markAnswer(diagnoseText('4.5÷0.7≈', '64').item.answer, '6.4').verdict).toBe('right');
});

test('a misconception that presumes another right answer is not named', () => {
  const key = [{ kind: 'number', value: '50' }];
  expect(diagnoseText('比40多25%的数是( )', '10', { key }).misconceptionId).toBeNull();
});

test('a faulty operation with no point of its own counts against the point of its question', () => {
  const working = ['=450×40-450×4', '=18000-1800', '=16860'];
  expect(diagnoseText('450×36=', '16860', { form: 'steps', working }).knowledgePointId).toBe('long-multiplication');
});

test.each([
  ['story', true],
  ['skill', false],
])('whether a worksheet’s %s problems count as word problems: %s', (asks, expected) => {
  const report = diagnoseWorksheet(asks);
  expect(report.abilities.some(({ name }) => name.en === 'Applying maths')).toBe(expected);
  expect(getRemark(report, 'limits').includes('word problems')).toBe(!expected);
});

test('a worksheet’s miss leads to the lesson on its own focus', () => {
  const [lessonId] = diagnoseWorksheet('story').recommendedLessonIds;
  expect(findLesson(lessonId).lesson.title.en).toBe('Unlike denominators');
});

test('a story is quoted in quotation marks and cut after a whole word', () => {
  const key = [{ kind: 'number', value: '6' }];
  const question = diagnoseText('Grandma roasts 6 kg of peanuts. How many bags?', '5', { key });
  expect(getRemark(diagnose([question], BOOKS), 'habit')).toContain('“Grandma roasts 6 kg of peanuts…”');
});

test.each([
  ['2/3÷3/4=', '1/2'],
  ['0.2×2=', '4'],
  ['x+3=8', '11'],
])('%s can be taught when missed on our worksheet', (text, answer) => {
  const { item, knowledgePointId } = diagnoseText(text, answer);
  const printed = { ...item, knowledgePointId };
  expect(diagnoseText(printed.prompt.en, answer, { printed, key: [printed.answer] }).canTeach).toBe(true);
});

test('a square enters the Mistake Book as printed', () => {
  expect(diagnoseText('3.14×5²=', '31.4').item.prompt.en).toContain('5²');
});

test('a wrong answer with no known right answer is given no error type', () => {
  const ticked = { ...markText('这件衣服打折后是( )元', '40'), mark: 'wrong' };
  expect(diagnose([diagnoseQuestion(ticked, GRADE)], BOOKS).errorGroups).toMatchObject([{ type: 'unknown' }]);
});

test('a nine-digit number in words counts as beyond a hundred million', () => {
  const question = diagnoseText('一个数的亿位是5，十万位是8，其余各位是0，这个数写作( )', '500080000');
  expect(question.knowledgePointId).toBe('numbers-beyond-100-million');
});
