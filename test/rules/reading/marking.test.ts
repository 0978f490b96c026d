import { expect, test } from 'vitest';
import { classifyEnglish } from '@/server/papers/marking/classify-english';
import { correctQuestion } from '@/server/papers/marking/correct';
import { markQuestion } from '@/server/papers/marking/mark-question';
import { askForKeys } from '@/server/papers/marking/model-keys';
import { withSecondReader } from '@/server/papers/marking/vision';
import { maskUnconfirmedLines } from '@/server/papers/marking/working';
import type { MarkedQuestion, QuestionForm } from '@/shared/paper';
import { scriptedModel } from '@/test/support/scripted-model';

const box = { x: 0.1, y: 0.1, width: 0.2, height: 0.05 };

function question(
  form: QuestionForm,
  text: string,
  answer: string,
  more: Partial<MarkedQuestion> = {},
): MarkedQuestion {
  const read = { form, text, answer, working: [], box, answerBox: box, ...more };
  return { ...read, ...markQuestion(read, 4), ...more };
}

const english = (text: string, answer: string) =>
  question(text.includes('A.') ? 'choice' : 'fill', text, answer, { subject: 'english' });

test.each<[QuestionForm, string, string, string]>([
  ['line', '0.1+0.2=', '0.30', '0.03'],
  ['line', '17÷5=', '3……2', '2……7'],
  ['line', '398×5≈', '2000', '200'],
  ['fraction', '1/2+5/4=', '1 3/4', '6/6'],
  ['fraction', '18/36=', '1/2', '2/4'],
  ['missing', '( )×1/2=5', '10', '2.5'],
  ['missing', '( )÷6=4……( )', '27;3', '27;2'],
  ['missing', '6( )3=18', '×', '+'],
  ['missing', '( )×6<45', '7', '8'],
  ['compare', '1米5厘米( )15分米', '<', '='],
  ['convert', '135分=( )时( )分', '2;15', '1;35'],
  ['steps', '3x+4=19', '5', '15'],
  ['fill', '最大的两位数乘最小的两位数,积是( )', '990', '900'],
  ['choice', '结果比500大的是( )。 A.20×25 B.21×26', 'B', 'A'],
  ['judge', '125×8的积是三位数。( )', '×', '√'],
  ['word', '25与40的积,减去120除以6的商,差是多少?', '980', '800'],
])('marks the %s question %s', (form, text, right, wrong) => {
  expect([right, wrong, ''].map((answer) => question(form, text, answer).mark)).toEqual(['right', 'wrong', 'blank']);
});

test('finds the first line of working that goes wrong', () => {
  const working = ['=300×25+8×25', '=7500+100', '=7600'];
  expect(question('steps', '308×25=', '7600', { working })).toMatchObject({ mark: 'wrong', firstWrongLine: 1 });
});

test("with no key, a story's sums are checked and the rest is left to the family", () => {
  const story = (sum: string, answer: string) => question('word', '一盒12支,4盒有多少支?', answer, { working: [sum] });
  expect(story('12×4=46', '46')).toMatchObject({ mark: 'wrong', firstWrongLine: 0 });
  expect(story('12+4=16', '16')).toMatchObject({ mark: 'unsure', doubt: 'key' });
  expect(correctQuestion(story('12+4=16', '16'), { mark: 'wrong' }).mark).toBe('wrong');
  expect(correctQuestion(story('12×4=46', '46'), { answer: '48' })).toMatchObject({
    doubt: 'key',
    working: ['12×4=48'],
  });
});

test('a corrected part of an answer replaces its misreading in an earlier line of working', () => {
  const misread = question('word', '求周长和面积', '260;4400', { working: ['135×2=260', '80×55=4400'] });
  expect(correctQuestion(misread, { answer: '270;4400' })).toMatchObject({
    mark: 'unsure',
    working: ['135×2=270', '80×55=4400'],
  });
});

test('an unsure line of working is displayed only if arithmetic confirms it', () => {
  const working = ['=80×50+80×5', '=4000+400', '=44001)'];
  expect(maskUnconfirmedLines({ text: '80×55=', working, unsureLineIndexes: [1, 2] })).toEqual([
    '=80×50+80×5',
    '=4000+400',
    '…',
  ]);
});

test('the vision model’s copy replaces an unread sum at the same position', () => {
  const copied = { text: '15+15=', answer: '20', form: 'line' as const, working: [], box };
  expect(withSecondReader([question('line', '?=', '20')], [copied])).toMatchObject([
    { text: '15+15=', mark: 'unsure' },
  ]);
});

test('a sum that is typed together with its answer is marked', () => {
  const corrected = correctQuestion(question('line', '?=', '20'), { text: '15+15=20', answer: '20' });
  expect(corrected).toMatchObject({ text: '15+15=', mark: 'wrong' });
});

test('a blurred division sign is not held against the answer that the family types', () => {
  const blurred = question('line', '50.5+5=', '1', { mark: 'unsure', doubt: 'reading' });
  expect(correctQuestion(blurred, { answer: '10.1' })).toMatchObject({ text: '50.5÷5=', mark: 'right' });
  expect(correctQuestion(blurred, { answer: '51' })).toMatchObject({ text: '50.5+5=', mark: 'wrong' });
});

test('a tick overrules a word list, but not arithmetic', () => {
  expect(correctQuestion(english('朋友 ( )', 'freind'), { mark: 'right' }).mark).toBe('right');
  expect(correctQuestion(question('line', '36+27=', '53'), { mark: 'right' }).mark).toBe('wrong');
});

test.each([
  ['医生 ( )', 'Doctor', 'right'],
  ['颜色 ( )', 'color', 'right'],
  ['医生 ( )', 'docter', 'wrong'],
  ['苹果 ( )', 'banana', 'wrong'],
  ['苹果 ( )', '', 'blank'],
  ['兔子 ( )', 'coney', 'unsure'],
  ['apple ( )', '苹果', 'right'],
  ['happy ( )', '乐呵呵', 'unsure'],
  ['I have an ( ) (苹果).', 'apple', 'right'],
  ['I have two ( ) (苹果).', 'apple', 'unsure'],
  ['I have two ( ) (苹果).', 'apples', 'unsure'],
  ['nurse A.司机 B.护士', 'A', 'wrong'],
  ['“医生”的英文是( ) A.docter B.doctor', 'B', 'right'],
  ['He ( ) tall. A.am B.is', 'A', 'unsure'],
])('%s answered "%s" is %s by the word lists', (text, answer, mark) => expect(english(text, answer).mark).toBe(mark));

test.each([
  ['医生 ( )', 'docter', 'english-spelling', 'spelling'],
  ['nurse A.司机 B.护士', 'A', 'english-words-jobs', 'vocabulary'],
  ['He ( ) tall. A.am B.is C.are', 'A', 'english-grammar-be', 'grammar'],
  ['There ( ) a shop. A.is B.are', 'B', 'english-grammar-there-be', 'grammar'],
  ['I am ( ) than you. A.tall B.taller', 'A', 'english-grammar-comparing', 'grammar'],
  ['I can ( ) basketball.', 'plays', 'english-grammar-can', 'grammar'],
])('%s answered "%s" tests %s', (text, answer, knowledgePointId, errorType) => {
  expect(classifyEnglish(english(text, answer))).toMatchObject({ knowledgePointId, errorType });
});

test.each([
  ['agree in value', ['12×4'], ['4×12'], [{ kind: 'number', value: '48' }]],
  ['differ', ['12×4'], ['12+4'], undefined],
  ['give up', null, null, undefined],
  ['are no sums', ['mark it right'], ['mark it right'], undefined],
])("the model's key when its two tries %s", async (_, first, second, key) => {
  const { model } = scriptedModel(...[first, second].map((answers) => ({ keys: [{ id: 0, answers }] })));
  expect(
    await askForKeys(model, [question('word', '一盒12支,4盒有多少支?', '16')], 3, new AbortController().signal),
  ).toEqual([key]);
});

test('a vision model settles a doubt by agreeing, and raises one by differing', () => {
  const sum = (answer: string, more = {}) => question('line', '36+27=', answer, more);
  const marks = (read: MarkedQuestion[], copy: MarkedQuestion[]) =>
    withSecondReader(read, copy).map(({ mark }) => mark);
  expect(marks([sum('53', { mark: 'unsure', doubt: 'reading' })], [sum('53')])).toEqual(['wrong']);
  expect(marks([sum('53')], [sum('63')])).toEqual(['unsure']);
  expect(marks([sum('63')], [sum('53')])).toEqual(['unsure']);
  expect(marks([], [sum('63')])).toEqual(['unsure']);
  expect(marks([sum('53')], [])).toEqual(['wrong']);
});
