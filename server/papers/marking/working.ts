import { solveEquation } from '@/shared/arithmetic';
import { checkWorking } from '@/shared/marking/check-working';

const lastSide = (line: string) => line.replace(/=$/, '').split('=').at(-1);

/** A line of working, with what it carries on from if it begins with an equals sign. */
export function statementAt(text: string, working: string[], at: number): string {
  const line = working[at] ?? '';
  return line.startsWith('=') ? `${lastSide(working[at - 1] ?? text)}${line}` : line;
}

/** The first line that does not follow from the one before it, or that states a false sum. */
export function firstWrongLine(text: string, working: string[]): number | null {
  const root = text.includes('x') ? solveEquation(text) : null;
  const index = working.findIndex((line, at) => {
    if (root) return solveEquation(line)?.equals(root) === false;
    return checkWorking(statementAt(text, working, at))?.isTrue === false;
  });
  return index < 0 ? null : index;
}
