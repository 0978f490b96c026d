import { expect, test } from 'vitest';
import { getFigureHeight, getMaxBoardHeight, getOptionListHeight, getWorkingPadding } from '@/app/lesson/height-budget';

const content = { figureKind: 'still', fixedHeight: 90, workingHeight: 72, lastLineHeight: 24, fontScale: 1 };

test('the board yields height to a long reply', () => {
  expect(getMaxBoardHeight(content, 570, 300)).toBe(270);
});

test('the board keeps its prompt, figure and last line however long the reply is', () => {
  expect(getMaxBoardHeight(content, 450, 400)).toBe(90 + 104 + 24);
});

test('the chat keeps two lines however long the prompt is', () => {
  expect(getMaxBoardHeight({ ...content, fixedHeight: 200 }, 300, 100)).toBe(300 - 72);
});

test('those two lines grow with the system text size', () => {
  expect(getMaxBoardHeight({ ...content, fixedHeight: 400, fontScale: 2 }, 500, 300)).toBe(500 - 144);
});

test('earlier working scrolls before the figure shrinks below its minimum', () => {
  expect(getFigureHeight({ ...content, workingHeight: 200 }, 230, false)).toBe(104);
});

test('the figure shrinks below its minimum before the prompt scrolls', () => {
  expect(getFigureHeight(content, 200, false)).toBe(200 - 90 - 24);
});

test.each([
  [180, 165],
  [190, 165],
  [200, 200],
  [235, 225],
])('five 60-point options limited to %i end in a cropped row at %i', (maxHeight, expected) => {
  expect(getOptionListHeight(5 * 60, 5, maxHeight)).toBeCloseTo(expected);
});

test('the figure shrinks below its minimum if that makes all the working visible', () => {
  expect(getFigureHeight(content, 250, false)).toBe(250 - 90 - 72);
});

test.each([
  [72, 0],
  [60, 12],
  [48, 0],
  [38, 14],
  [20, 0],
])('three 24-point rows of working in a viewport of %i need %i of padding', (viewportHeight, expected) => {
  const lines = [0, 24, 48].map((y) => ({ y, height: 24 }));
  expect(getWorkingPadding(lines, viewportHeight)).toBe(expected);
});

test('the working does not start inside a fraction that shares its row with a shorter line', () => {
  const lines = [
    { y: 0, height: 48 },
    { y: 12, height: 24 },
    { y: 48, height: 24 },
  ];
  expect(getWorkingPadding(lines, 66)).toBe(42);
});
