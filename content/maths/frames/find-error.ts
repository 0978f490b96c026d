import { becoming } from '@/content/maths/geometry/drawings';
import { CHILDREN, newType, nth, oneOf, sentences, t } from '@/content/maths/kit';
import type { Bilingual, Figure, Sketch, Writer } from '@/content/maths/kit';
import { inBoth, isPresent } from '@/content/maths/kit/text';
import type { Answer } from '@/shared/answer';
import { columnWorking } from '@/shared/figures/column';
import { inLanguage } from '@/shared/language';
import { choiceLetter, showAnswer } from '@/shared/marking';
import { decimalPlaces } from '@/shared/numbers';
import { plainWordsFor } from './slip-words';
import { slipsOf } from './slips';

const NO_MISTAKE = t`没有错，做对了 | Makes no mistake`;
const PICTURED = t`最右边的那幅图 | the picture on the far right`;
const FULL_STOP = t`。 | .`;
const SENTENCE_END = /[。？！.?!]([”)）]| ?[(（].*[)）])?$/;

function asKeyedIn(answer: Answer): string {
  if (answer.kind === 'choice') return choiceLetter(answer.correct);
  return answer.kind === 'number' ? answer.value : showAnswer(answer, 'zh');
}

const optionAt = (letter: string, answer: Answer) =>
  answer.kind === 'choice' ? answer.options.find((_, index) => choiceLetter(index) === letter) : undefined;

const asWritten = (given: string, answer: Answer) =>
  inBoth((language) => {
    const [quotient, remainder] = given.split('……').map(Number);
    if (quotient !== undefined && remainder) return showAnswer({ kind: 'remainder', quotient, remainder }, language);
    if (answer.kind === 'number') return showAnswer({ ...answer, value: given }, language);
    if (answer.kind === 'comparison') return `“${given}”`;
    const option = optionAt(given, answer);
    if (option?.figure) return PICTURED[language];
    return option ? `“${inLanguage(option.label, language)}”` : given;
  });

const asSentence = (prompt: Bilingual) =>
  inBoth((language) => prompt[language] + (SENTENCE_END.test(prompt[language]) ? '' : FULL_STOP[language]));

function withResult({ figure, solvedFigure }: Sketch, given: string, answer: Answer): Figure | undefined {
  const picked = optionAt(given, answer)?.figure;
  if (figure && picked) return becoming(figure, picked);
  const shown = solvedFigure?.kind === 'row' ? solvedFigure.figures.at(-1) : solvedFigure;
  if (shown?.kind !== 'column' || shown.zerosAside) return figure;
  // A result stands alone under the line only when it needs no partial products, and its point lines up.
  const { rows, decimals } = columnWorking(shown);
  const linesUp = shown.operator === '×' || decimalPlaces(given) === decimals;
  return rows.length === 1 && linesUp ? { ...shown, filled: undefined, written: [given] } : figure;
}

/** Another child answers one of the writer's problems. Is it right, and if not, which of its traps was it? */
export const findError = (id: string, write: Writer) =>
  newType('findError', id, (recipe) => {
    const { random } = recipe;
    const { sketch, answer, slips } = random.until(
      () => slipsOf(write(recipe), random),
      (drawn) => drawn.slips.length > 0,
    );
    // The work is sometimes right, or the pupil would learn to find fault without checking.
    const slip = random.chance(1 / (slips.length + 2)) ? undefined : nth(slips, 0);
    const given = slip?.given ?? asKeyedIn(answer);
    const found = slip ? plainWordsFor(slip.cause) : NO_MISTAKE;
    const child = random.pick(CHILDREN.filter(({ zh }) => !sketch.prompt.zh.includes(zh)));
    const written = asWritten(given, answer);
    const figure = withResult(sketch, given, answer);
    const ask = t`${child}的答案是${written}。帮${child.him}检查一下，你发现了什么？
      | ${child}’s answer is ${written}. Check ${child.his} work. What does ${child.he} do?`;
    const verdict = slip
      ? (slip.parting ?? t`${child}错在这里：${found}。 | This is ${child}’s slip: “${found}”.`)
      : t`${child}做对了。 | ${child} is right.`;
    return {
      prompt: sentences(asSentence(sketch.prompt), ask),
      figure,
      answer: oneOf([...random.shuffle(slips).map(({ cause }) => plainWordsFor(cause)), NO_MISTAKE], found),
      steps: [
        ...sketch.steps.filter(isPresent).map((step) => ({ ...step, answer: step.answer ?? sketch.answer })),
        {
          ask,
          figure: figure === sketch.figure ? undefined : figure,
          nudge: t`把你的答案和${child.his}比一比，一样吗？ | Compare your answer with ${child}’s. Are they the same?`,
          pointer: t`照每个选项说的试一试，哪种会得到${written}？ | Try what each option says. Which gives ${written}?`,
        },
      ],
      solvedFigure: sketch.solvedFigure,
      explanation: sentences(
        inBoth((language) => verdict[language].replace(/孩子|[Tt]he child/g, child[language])),
        sketch.explanation,
      ),
    };
  });
