import { revealsAnswer } from '@/server/guard';
import type { Answer } from '@/shared/answer';
import type { Figure } from '@/shared/figures';
import type { Problem, Trap } from '@/shared/item';
import { inLanguage, LANGUAGES, type Language } from '@/shared/language';
import { chineseNumeral, englishNumeral } from '@/shared/speech';
import { bareAnswer } from './check-answer';
import { faultIf, type Fault } from './fault';
import { printedOn } from './printed-on';
import { figureAtStep } from './samples';

/** Something said or shown while an answer is pending. */
interface Line {
  slot: string;
  language: Language;
  reply: string;
  answer: Answer;
  /** What the child can already see. */
  problem: string;
}

const NUMERALS = { zh: chineseNumeral, en: englishNumeral };
const FEWEST_SIGHTINGS = 3;

/** A child who can see 4/12 can see a 4 and a 12. */
const withFractionParts = (seen: string) => `${seen}\n${seen.match(/\d+(?=\/)|(?<=\/)\d+/g)?.join('; ') ?? ''}`;

function linesIn(whole: Problem, language: Language): Line[] {
  const { prompt, figure, traps, steps } = whole;
  const printed = (shown?: Figure) => (shown ? printedOn(shown, language) : '');
  const said = (answer: Answer, seen: string[], slots: Record<string, string | undefined>) =>
    Object.entries(slots).flatMap(([slot, reply]) =>
      reply ? { slot, language, reply, answer, problem: withFractionParts(seen.join('\n')) } : [],
    );
  const asked = (sprung: Trap[] = []) =>
    Object.fromEntries(sprung.map(({ misconceptionId, ask }) => [`The question of ${misconceptionId}`, ask[language]]));
  const question = [prompt[language], printed(figure)];

  const inSteps = steps.flatMap((step, index) => {
    const before = steps.slice(0, index).flatMap(({ ask, writes }) => [ask[language], inLanguage(writes, language)]);
    const name = index === steps.length - 1 ? 'the last step' : `step ${index + 1}`;
    const opening = {
      [`The question of ${name}`]: step.ask[language],
      [`The figure of ${name}`]: printed(step.figure),
    };
    const help = {
      [`The nudge of ${name}`]: step.hints[0][language],
      [`The pointer of ${name}`]: step.hints[1][language],
      [`The simpler question of ${name}`]: step.simpler?.ask[language],
      [`The spoken figure of ${name}`]: step.figure?.spoken?.[language],
      ...asked(step.traps),
    };
    const seen = [...question, ...before];
    const pending = index === steps.length - 1 ? [step.answer] : [step.answer, whole.answer];
    return pending.flatMap((answer) => [
      // A question may well name its own options: "Too high, or too low?"
      ...(answer.kind === 'choice' || answer.kind === 'comparison' ? [] : said(answer, seen, opening)),
      ...said(answer, [...seen, step.ask[language], printed(figureAtStep(whole, index))], help),
    ]);
  });
  return [
    ...said(whole.answer, question, { 'The spoken figure': figure?.spoken?.[language], ...asked(traps) }),
    ...inSteps,
  ];
}

const linesOf = (problems: Problem[]) =>
  problems.flatMap((problem) => LANGUAGES.flatMap((language) => linesIn(problem, language)));

/** Spares the guard, which is slow, the lines that plainly hold neither the option nor the whole number. */
function mayHoldAnswer({ reply, answer, language }: Line): boolean {
  const holds = (text: string) =>
    reply
      .toLowerCase()
      .replace(/[十百千万]+分?位/g, '')
      .replace(/两/g, '二')
      .includes(text.toLowerCase().replace(/两/g, '二'));
  if (answer.kind === 'choice') return holds(inLanguage(answer.options[answer.correct]?.label ?? '', language));
  if (answer.kind !== 'number' || /\D/.test(answer.value)) return true;
  return reply.split(/\D/).includes(answer.value) || holds(NUMERALS[language](Number(answer.value)));
}

const leaks = (line: Line) => mayHoldAnswer(line) && revealsAnswer(line);

const shapeOf = ({ reply }: Line) => reply.replace(/\d+/g, '0');

/** How often the lines give an answer away, counting each once though two answers may be pending. */
function leakRate(lines: Line[]): { seen: number; rate: number } {
  const occasion = ({ reply, problem }: Line) => reply + problem;
  const leaking = new Set(lines.filter(leaks).map(occasion));
  return { seen: lines.length, rate: leaking.size / new Set(lines.map(occasion)).size };
}

/**
 * A hint about tens holds the answer by chance when the answer is 10. So a suspect line is tried against more of the
 * generator's problems, and is a fault when its place leaks with most numbers, or its very wording with all.
 */
export function checkLeaks(problems: Problem[], drawMore: () => Problem[]): Fault[] {
  const leaking = linesOf(problems).filter(leaks);
  const suspects = [...new Map(leaking.map((line) => [line.slot + shapeOf(line), line])).values()];
  const evidence = suspects.length > 0 ? linesOf(drawMore()) : [];
  const rateBySlot = new Map<string, ReturnType<typeof leakRate>>();
  return suspects.flatMap((suspect) => {
    const { slot, language, reply, answer } = suspect;
    const inSlot = evidence.filter((line) => line.slot === slot && line.language === language);
    const place = rateBySlot.get(slot + language) ?? leakRate(inSlot);
    rateBySlot.set(slot + language, place);
    const wording = leakRate(inSlot.filter((line) => shapeOf(line) === shapeOf(suspect)));
    const isHabitual =
      (place.seen >= FEWEST_SIGHTINGS && place.rate > 0.6) ||
      (wording.seen >= 2 * FEWEST_SIGHTINGS && wording.rate === 1);
    return faultIf(isHabitual, `${slot} gives a pending answer`, `${bareAnswer(answer)} in: ${reply}`);
  });
}
