import { describe, expect, it } from 'vitest';
import { problemFromQuestion } from '@/content/maths/problem-from-question';
import { checkProblem } from '@/dev/content/check-problem';
import { markAnswer } from '@/shared/marking';

describe('problemFromQuestion', () => {
  it.each([
    ['9+4=', '13'],
    ['15-9=', '6'],
    ['30+20=', '50'],
    ['４７＋３８＝（ ）', '85'],
    ['87+96=', '183'],
    ['50-24=', '26'],
    ['503-127=', '376'],
    ['7×8=', '56'],
    ['24×3=', '72'],
    ['604×8=', '4832'],
    ['36×25=', '900'],
  ])('teaches %s soundly, to the answer %s', (question, answer) => {
    const problem = problemFromQuestion(question);

    expect(markAnswer(problem.answer, answer).verdict).toBe('right');
    expect(checkProblem(problem)).toEqual([]);
  });

  it('lets the child bundle the ten in 47 + 38, and asks where it went after 75', () => {
    const { steps } = problemFromQuestion('47+38=');
    const lostTen = steps.at(-1).traps.find(({ given }) => given === '75');

    expect(steps.filter(({ handsOn }) => handsOn)).toMatchObject([{ answer: { value: '5' } }]);
    expect(lostTen.misconceptionId).toBe('loses-carry');
    expect(lostTen.ask.en).toBe('The column with 7 + 8 makes a new ten. Where did it go?');
  });

  it.each(['白兔有12只，黑兔有3只，一共有几只？', '3-8=', '5÷0=', ''])('has no working for "%s"', (question) => {
    expect(problemFromQuestion(question)).toBeNull();
  });
});
