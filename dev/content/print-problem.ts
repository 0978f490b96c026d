import type { Answer } from '@/shared/answer';
import type { Problem, Trap } from '@/shared/item';
import { inLanguage, type Language } from '@/shared/language';
import { choiceText, showAnswer } from '@/shared/marking';

function answerLine(answer: Answer, traps: Trap[], language: Language): string {
  const options = answer.kind === 'choice' ? answer.options : [];
  const others = options.map((_, index) => choiceText(options, index, language));
  const right = showAnswer(answer, language);
  const wrong = traps.map(({ given, misconceptionId }) => `${given} ${misconceptionId}`);
  return [`✓ ${right}`, ...others.filter((other) => other !== right), ...wrong.map((trap) => `✗ ${trap}`)].join('  ');
}

/** A problem as its author reads it over. */
export function printProblem(problem: Problem, language: Language): string {
  const { knowledgePointId, generatorId, focus = '', difficulty, prompt, figure, answer, traps, steps } = problem;
  return [
    `\n# ${knowledgePointId}/${generatorId} ${focus} (difficulty ${difficulty})`,
    prompt[language] + (figure ? ` [${figure.kind}]` : ''),
    answerLine(answer, traps, language),
    ...steps.flatMap((step, index) => [
      `${index + 1}. ${step.ask[language]}  ✓ ${showAnswer(step.answer, language)}  ▸ ${inLanguage(step.writes, language)}`,
      `   ${[...step.hints, step.simpler?.ask].flatMap((hint) => hint?.[language] ?? []).join(' / ')}`,
    ]),
    problem.explanation[language],
  ].join('\n');
}
