import { revealsAnswer } from '@/server/guard';
import type { Answer } from '@/shared/answer';
import type { Problem } from '@/shared/item';
import { inLanguage, LANGUAGES } from '@/shared/language';
import { groupsOf } from '@/shared/lists';
import { chineseNumeral, englishNumeral } from '@/shared/speech';
import { bareAnswer } from './check-answer';
import { faultIf, type Fault } from './fault';
import { pendingLines, type Line } from './pending-lines';

const NUMERALS = { zh: chineseNumeral, en: englishNumeral };
const SIGHTINGS_OF_A_HABIT = 5;
const SIGHTINGS_OF_A_FIXED_LINE = 3;

const flattened = (text: string) =>
  text
    .toLowerCase()
    .replace(/[十百千万]+分?位/g, '')
    .replace(/两/g, '二');

/** Spares the guard, which is slow, the lines that plainly hold neither the option nor the number. */
function mayHold({ reply, language }: Line, answer: Answer): boolean {
  const holds = (text: string) => flattened(reply).includes(flattened(text));
  if (answer.kind === 'choice') return holds(inLanguage(answer.options[answer.correct]?.label ?? '', language));
  if (answer.kind !== 'number') return /\d/.test(reply);
  if (/\D/.test(answer.value)) return /\d[./%]|[半点]|分之|half|point/.test(reply);
  return reply.split(/\D/).includes(answer.value) || holds(NUMERALS[language](Number(answer.value)));
}

/** A child who can see 4/12 or 4.5 can see a 4. */
const withTheirParts = (seen: string) => `${seen}\n${seen.match(/\d+(?=[./]\d)|(?<=\d[./])\d+/g)?.join('; ') ?? ''}`;

const leaked = (line: Line) =>
  line.pending.find(
    (answer) =>
      mayHold(line, answer) &&
      revealsAnswer({ reply: line.reply, answer, problem: withTheirParts(line.seen.join('\n')) }),
  );

const linesOf = (problem: Problem) => LANGUAGES.flatMap((language) => pendingLines(problem, language));
const placeOf = ({ slot, language }: Line) => slot + language;
const wordingOf = (line: Line) => placeOf(line) + line.reply.replace(/\d+/g, '0');

/** One clean line clears its wording, so the guard sees the other lines only where some wording has no clean line. */
function listLinesInSuspectSlots(lines: Line[]): Line[] {
  const uncleared = groupsOf(lines, wordingOf).filter((sameWording) => sameWording.every(leaked));
  const suspectSlots = new Set(uncleared.map(([line]) => placeOf(line)));
  return lines.filter((line) => suspectSlots.has(placeOf(line)));
}

/**
 * A hint about tens holds the answer by chance when the answer is 10. So a line that leaks is cleared by the same
 * wording with other numbers and no leak. One that stays uncleared through `more` problems is a fault if it keeps
 * coming back, or if the lines in its place, whose names and things vary, mostly leak too.
 */
export function checkLeaks(problems: Problem[], more: Iterable<Problem>): Fault[] {
  const cleared = new Set<string>();
  const leaks: Line[] = [];
  const cleanLines = new Map<string, number>();
  const look = (line: Line) => {
    if (leaked(line)) return leaks.push(line);
    cleared.add(wordingOf(line));
    return cleanLines.set(placeOf(line), (cleanLines.get(placeOf(line)) ?? 0) + 1);
  };
  const leaksLike = (line: Line, kind: (line: Line) => string) => leaks.filter((other) => kind(other) === kind(line));
  const cleanBeside = (line: Line) => cleanLines.get(placeOf(line)) ?? 0;

  listLinesInSuspectSlots(problems.flatMap(linesOf)).forEach(look);
  const firstLeaks = [...leaks];
  const suspects = () => firstLeaks.filter((line) => !cleared.has(wordingOf(line)));
  for (const problem of suspects().length > 0 ? more : []) {
    const places = new Set(suspects().map(placeOf));
    if (places.size === 0) break;
    linesOf(problem)
      .filter((line) => places.has(placeOf(line)))
      .forEach(look);
  }

  return suspects().flatMap((line) => {
    const [inPlace, inWording] = [leaksLike(line, placeOf), leaksLike(line, wordingOf)];
    const variants = new Set(inWording.map(({ reply }) => reply)).size;
    const isFault =
      (inPlace.length >= SIGHTINGS_OF_A_HABIT && inPlace.length > 1.5 * cleanBeside(line)) ||
      variants >= SIGHTINGS_OF_A_HABIT ||
      (variants === 1 && inWording.length >= SIGHTINGS_OF_A_FIXED_LINE);
    const answer = isFault && leaked(line);
    return faultIf(answer, `${line.slot} gives a pending answer`, answer && `${bareAnswer(answer)} in: ${line.reply}`);
  });
}
