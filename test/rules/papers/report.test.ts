import { expect, test } from 'vitest';
import { cannedPage } from '@/dev/stand-ins/canned-page';
import { correctQuestion } from '@/server/papers/marking/correct';
import { diagnose } from '@/server/papers/report/diagnose';
import { diagnoseQuestion } from '@/server/papers/report/diagnose-question';
import { entryFor } from '@/server/papers/report/entry';
import { collate } from '@/server/papers/report/pages';
import { findProblemToTeach } from '@/server/papers/report/question-item';
import { recordsOf } from '@/server/papers/report/records';

const BOOKS = { maths: 'maths-pep-3a', english: 'english-pep-3a' };
const [RIGHT, LOST_CARRY, ANOTHER_LOST_CARRY, WILD, UNSURE] = [
  '15×5=|75',
  '24×3=|62',
  '18×4=|42',
  '26×3=|931',
  '27×3=|81?',
];

const collated = (...pages) => collate(pages.map((lines) => ({ ...cannedPage(lines, 3), aspectRatio: 0.75 })));
const questionsOn = (...lines) => collated(lines).questions.map((question) => diagnoseQuestion(question, 3));
const reportOn = (...lines) => diagnose(questionsOn(...lines), BOOKS);
const statesOf = (...pages) => collated(...pages).pages.map(({ state }) => state);

test.each([
  [49, 100, 'weak'],
  [50, 100, 'shaky'],
  [79, 100, 'shaky'],
  [159, 200, 'shaky'],
  [80, 100, 'mastered'],
])('%i of %i on a point is %s', (right, total, level) => {
  const [good, bad] = questionsOn(RIGHT, LOST_CARRY);
  const questions = Array.from({ length: total }, (_, index) => ({ ...(index < right ? good : bad), id: `${index}` }));
  expect(diagnose(questions, BOOKS).mastery).toMatchObject([{ right, total, level, isProvisional: false }]);
});

test('an unsure answer counts neither way, and makes provisional only a level that it could change', () => {
  expect(reportOn(LOST_CARRY, UNSURE).mastery).toMatchObject([{ total: 1, level: 'weak', isProvisional: true }]);
  expect(reportOn(LOST_CARRY, WILD, UNSURE).mastery).toMatchObject([{ total: 2, isProvisional: false }]);
  expect(reportOn(UNSURE)).toMatchObject({ total: 0, mastery: [], errorGroups: [], abilities: [] });
});

test('twice is a habit, once a maybe, and a wild answer gets no cause', () => {
  const causesIn = (...lines) => reportOn(...lines).errorGroups.flatMap(({ causes }) => causes);
  expect(causesIn(LOST_CARRY)).toMatchObject([{ misconceptionId: expect.stringContaining('carry'), isHabit: false }]);
  expect(causesIn(WILD, WILD, LOST_CARRY, ANOTHER_LOST_CARRY)).toEqual([
    { misconceptionId: expect.stringContaining('carry'), isHabit: true, questionIds: ['1-3', '1-4'] },
    { misconceptionId: null, isHabit: false, questionIds: ['1-1', '1-2'] },
  ]);
});

test('the cause of a wrong story is found in the line of working that goes wrong', () => {
  const [story] = collated(['每盒24支，3盒有多少支？|62']).questions;
  const worked = { ...story, mark: 'wrong', doubt: null, working: ['24×3=62(支)'], firstWrongLine: 0 };
  expect(diagnoseQuestion(worked, 3).misconceptionId).toContain('carry');
});

test.each([
  ['308×25=', ['=(300+8)×25', '=300×25+8×25', '=7500+100', '=7600'], null, '8 × 25 makes 200, not 100.'],
  ['125×(80+8)=', ['=125×80+125×8', '=10000+10000', '=20000'], 'adds-extra-zero', '125 × 8 makes 1000, not 10000.'],
  ['6+4×5=', ['=10×5', '=50'], 'strictly-left-to-right', '6 + 4 × 5 makes 26, not 50.'],
  ['45+6×7=', ['=54+42', '=96'], null, '45 became 54 on the next line.'],
  ['求操场的周长', ['(80+55)×2', '=135×2', '=260(米)'], 'loses-product-carry', '135 × 2 makes 270, not 260.'],
])('%s, worked as %j, is explained by its own wrong step', (text, working, misconceptionId, words) => {
  const [question] = collated([`${text}|${parseInt(working.at(-1).slice(1))}`]).questions;
  const diagnosed = diagnoseQuestion({ ...question, ...correctQuestion({ ...question, working }, {}) }, 4);
  expect(diagnosed).toMatchObject({ misconceptionId, parting: { en: expect.stringContaining(words) } });
});

function diagnoseAnswer(text, answer, form, working = []) {
  const [line] = collated([RIGHT]).questions;
  return diagnoseQuestion({ ...line, ...correctQuestion({ ...line, form, working }, { text, answer }) }, 3);
}

const diagnoseSlipInWorking = () =>
  diagnoseAnswer('308×25=', '7600', 'steps', ['=(300+8)×25', '=300×25+8×25', '=7500+100', '=7600']);

test('a slip in sound working counts against the point of the faulty operation', () => {
  expect(diagnoseSlipInWorking().knowledgePointId).toBe('column-multiplication');
});

test('the tutor teaches the faulty operation of sound working', () => {
  expect(findProblemToTeach(diagnoseSlipInWorking(), 4).answer).toMatchObject({ value: '200' });
});

test('the Mistake Book entry and the evidence name the faulty operation', () => {
  const { findings, mistakes } = recordsOf([diagnoseSlipInWorking()]);
  expect(mistakes.get('1-1').item.faultyOperation).toBe('8 × 25');
  expect(findings[0].question.en).toBe('308×25= (slip at 8 × 25)');
});

function diagnoseCorrection(fields, correction, knownPointId?) {
  const question = { ...collated([RIGHT]).questions[0], ...fields };
  return diagnoseQuestion({ ...question, ...correctQuestion(question, correction, 4) }, 4, knownPointId);
}

const MISREAD_STORY = { form: 'word', text: '差是多少?', answer: '800', working: ['25×40-120÷6', '-100-20', '=800'] };
const LAW_QUESTION = {
  form: 'steps',
  text: '36×25+75×36=',
  answer: '36000',
  working: ['=36×(25+75)', '=36×100', '=36000'],
};

test('a tick yields no explanation from an unsure line of working', () => {
  const diagnosed = diagnoseCorrection({ ...MISREAD_STORY, unsureLineIndexes: [1] }, { mark: 'wrong' });
  expect(diagnosed).toMatchObject({ mark: 'wrong', firstWrongLine: null, parting: null });
});

test('retyping a question stored without unsureLineIndexes removes the explanation of its misread working', () => {
  const text = '25与40的积，减去120除以6的商，差是多少？';
  expect(diagnoseCorrection(MISREAD_STORY, { text, answer: '800' })).toMatchObject({
    parting: null,
    item: { explanation: { en: 'The answer is 980.' } },
  });
});

test('reporting a misreading removes the explanation even if the final answer is unchanged', () => {
  const question = { ...MISREAD_STORY, unsureLineIndexes: [] };
  expect(diagnoseCorrection(question, { answer: '800' })).toMatchObject({ mark: 'unsure', parting: null });
});

test('a faulty operation found after a correction overrides the point from the question’s text', () => {
  const question = { ...LAW_QUESTION, unsureLineIndexes: [0, 1, 2] };
  expect(diagnoseCorrection(question, { answer: '36000' }, 'distributive-law').knowledgePointId).toBe(
    'multiplying-by-tens',
  );
});

test('a slip that cannot be located does not count against a correctly applied law', () => {
  const question = { ...LAW_QUESTION, working: ['=36×(25+75)', '=86×100', '=36000'], unsureLineIndexes: [1] };
  expect(diagnoseCorrection(question, { answer: '36000' }, 'distributive-law').knowledgePointId).toBeNull();
});

test('a misapplied law counts against the law', () => {
  const question = { form: 'steps', text: '125×(80+8)=', answer: '10008', working: ['=125×80+8', '=10008'] };
  expect(diagnoseCorrection(question, {}).knowledgePointId).toBe('distributive-law');
});

test('a calculation error in a story without a knowledge point counts as calculation', () => {
  const story = diagnoseCorrection({ ...MISREAD_STORY, unsureLineIndexes: [] }, { mark: 'wrong' });
  expect(diagnose([story, ...questionsOn(LOST_CARRY)], BOOKS).abilities).toMatchObject([
    { name: { en: 'Calculating' }, total: 2 },
  ]);
});

test('an entry that the tutor has no working for keeps the report’s explanation', () => {
  const { item, parting } = diagnoseAnswer('2时=( )分 A.120 B.200 C.20', 'B', 'choice');
  expect(item.explanation.en).toContain(parting.en);
});

test('a bare sum counts as calculation, whatever its knowledge point', () => {
  const { abilities } = reportOn('0.5÷10=|0.05', LOST_CARRY);
  expect(abilities).toMatchObject([{ name: { en: 'Calculating' }, right: 1, total: 2 }]);
});

test.each([
  ['18的4倍是( )', '42', 'loses-product-carry'],
  ['36与27的和是( )', '53', 'loses-carry'],
  ['比52少27的数是( )', '35', 'smaller-from-larger'],
  ['36与27的和是( )', '91', null],
])('the sum in words %s, answered %s, has the cause %s', (text, answer, misconceptionId) => {
  expect(diagnoseAnswer(text, answer, 'fill')).toMatchObject({ mark: 'wrong', misconceptionId });
});

test.each([
  ['24×3的积是( ) A.62 B.72 C.95', 'A', 'loses-product-carry'],
  ['2时=( )分 A.120 B.200 C.20', 'B', 'hundred-minutes-in-hour'],
  ['24×3的积是( ) A.62 B.72 C.95', 'C', null],
])('the choice %s, answered %s, has the cause %s', (text, answer, misconceptionId) => {
  expect(diagnoseAnswer(text, answer, 'choice')).toMatchObject({ mark: 'wrong', misconceptionId });
});

test('the wrong operation for a sum in words is a misread question, not a misread sign', () => {
  expect(diagnoseAnswer('比52少27的数是( )', '79', 'fill')).toMatchObject({
    errorType: 'misread',
    misconceptionId: null,
  });
});

test.each([
  ['36与27的和是( )', '63', 'fill', 'column-addition'],
  ['24×3的积是( ) A.62 B.72 C.95', 'B', 'choice', 'column-multiplication'],
])('%s, answered %s, counts towards the point of its sum', (text, answer, form, knowledgePointId) => {
  expect(diagnoseAnswer(text, answer, form)).toMatchObject({ mark: 'right', knowledgePointId });
});

test('a sum that is retyped without its equals sign gets one', () => {
  const [misread] = collated(['15+=|20']).questions;
  expect(correctQuestion(misread, { text: '15+15 ' })).toMatchObject({ text: '15+15=', mark: 'wrong' });
});

test('a missed choice is asked again with its options shown once', () => {
  const [line] = collated([RIGHT]).questions;
  const read = correctQuestion(
    { ...line, form: 'choice', subject: 'english' },
    { text: 'hospital A.商店 B.学校 C.医院', answer: 'A' },
  );
  expect(diagnoseQuestion({ ...line, ...read }, 4).item).toMatchObject({
    prompt: { en: 'Choose the answer.\nhospital' },
    answer: { correct: 2 },
  });
});

test('a point that an unsure answer could still pull down is not called a strength', () => {
  expect(reportOn(RIGHT, '16×5=|80', '9+4=|12').headline.title.en).toContain('Strongest');
  expect(reportOn(RIGHT, '16×5=|80', '9+4=|12', UNSURE).headline.title.en).not.toContain('Strongest');
});

test('bare sums say nothing of reasoning or of thinking in pictures', () => {
  const { abilities } = reportOn(LOST_CARRY, '15+15=|20', '308×25=|7700');
  expect(abilities.map(({ name }) => name.en)).toEqual(['Calculating']);
});

test('single slips on many points do not crowd a habit out of the lessons', () => {
  const slips = ['9+4=|12', '7×8=|54', '36+27=|53', '618÷6=|13'];
  const { recommendedLessonIds } = reportOn(...slips, RIGHT, LOST_CARRY, ANOTHER_LOST_CARRY);
  expect(recommendedLessonIds).toContain('maths-pep-3a-multiplying-carrying');
});

test('the remarks rest on the paper’s own questions, in both languages', () => {
  const { headline, abilitySummary } = reportOn('20×4=|80', '300×3=|900', LOST_CARRY, ANOTHER_LOST_CARRY, '6+4×5=|');
  expect(headline.detail).toEqual({
    zh: '3道错题里，有2道是同一个习惯造成的。',
    en: 'One habit caused 2 of your 3 slips.',
  });
  expect(abilitySummary.map(({ about }) => about)).toEqual(['strength', 'habit', 'plan', 'limits']);
  for (const language of ['zh', 'en']) {
    expect(abilitySummary[0].text[language]).toContain('20 × 4');
    expect(abilitySummary[1].text[language]).toContain('24 × 3');
  }
});

test('lessons are on the very case that was missed, the costliest first', () => {
  const ids = reportOn(LOST_CARRY, ANOTHER_LOST_CARRY, '6+4×5=|50', '30-8÷2=|26').recommendedLessonIds;
  expect(ids.length).toBeGreaterThan(1);
  expect(ids[0]).toBe('maths-pep-3a-multiplying-carrying');
  expect(reportOn(RIGHT).recommendedLessonIds).toEqual([]);
});

test('a blank counts against its point, but is neither taught nor put in the Mistake Book', () => {
  const questions = questionsOn('24×3=|', LOST_CARRY, LOST_CARRY, UNSURE);
  const { findings, mistakes } = recordsOf(questions);
  expect(questions.map(({ canTeach }) => canTeach)).toEqual([false, true, true, false]);
  expect(findings.map(({ outcome }) => outcome)).toEqual(['missed', 'missed', 'missed']);
  expect([...mistakes.keys()]).toEqual(['1-2', '1-3']);
});

test('the keypad for a division is the same whether or not it leaves a remainder', () => {
  const [exact, inexact] = questionsOn('15÷5=|3?', '17÷5=|3?').map((question) => entryFor(question, 3));
  expect(exact).toEqual(inexact);
  expect(exact.keys).toContain('……');
});

test('of two photos of one page the clearer counts, and the same sums in another order are another page', () => {
  const page = ['9+2=|11', '9+3=|12', '9+4=|13', '9+5=|14', '9+6=|15', '9+7=|16'];
  const blurred = ['9+2=|11?', '9+8=|12', '9+4=|13', '9+5=|14', '9+6=|15'];
  expect(statesOf(blurred, page, page, [...page].reverse())).toEqual(['repeated', 'read', 'repeated', 'read']);
});

test('a paper fails only when none of its pages counts', () => {
  expect(statesOf([], ['24×3=|'], [RIGHT])).toEqual(['unreadable', 'unanswered', 'read']);
  expect(collated([], ['24×3=|'], [RIGHT])).toMatchObject({ failure: null, questions: [{ id: '3-1', page: 3 }] });
  expect(collated([], ['24×3=|']).failure).toBe('unanswered');
  expect(collated([], []).failure).toBe('unreadable');
});

test('an English paper is reported on English points and error types, with units of the English book', () => {
  const [line] = collated([RIGHT]).questions;
  const questions = [
    ['朋友( )', 'freind'],
    ['苹果( )', 'apple'],
  ].map(([text, answer], index) =>
    diagnoseQuestion(
      { ...correctQuestion({ ...line, form: 'fill', subject: 'english' }, { text, answer }), id: `${index}` },
      3,
    ),
  );
  expect(diagnose(questions, BOOKS)).toMatchObject({
    subject: 'english',
    mastery: [{ knowledgePointId: 'english-spelling', level: 'shaky' }],
    errorGroups: [{ type: 'spelling' }],
    recommendedLessonIds: [expect.stringContaining(BOOKS.english)],
  });
});
