import { expect, test } from 'vitest';
import { itemOf } from '@/content/maths/draw';
import { generateExample } from '@/test/support/generate-example';

test.each([
  ['colour-as-many', { kind: 'row', figures: [{ kind: 'fraction' }, { kind: 'things' }] }, 'answer'],
  ['build-it', { kind: 'blocks', rows: [0] }, 'answer'],
  ['frog-jumps', { kind: 'numberLine' }, 'answer'],
  ['set-alarm', { kind: 'clock', hour: 12, minute: 0 }, 'aid'],
])('outside a lesson, %s has the interactive figure that its prompt refers to', (generatorId, figure, figureInput) => {
  expect(itemOf(generateExample(generatorId))).toMatchObject({ figure, figureInput });
});

test.each(['fold-paper', 'untie-bundles', 'rabbit-pen'])(
  '%s keeps the figure that its prompt describes',
  (generatorId) => {
    const problem = generateExample(generatorId);
    const { figure, figureInput } = itemOf(problem);
    expect({ figure, figureInput }).toEqual({ figure: problem.figure });
  },
);

test.each(['ring-ten', 'ring-them', 'ring-sets'])('%s mentions no ring, since none can be drawn', (generatorId) => {
  const { prompt, explanation } = itemOf(generateExample(generatorId));
  expect(JSON.stringify([prompt, explanation])).not.toMatch(/圈|\brings?\b/i);
});
