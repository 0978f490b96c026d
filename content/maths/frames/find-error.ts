import { CHILDREN, newType, nth, oneOf, sentences, t } from '@/content/maths/kit';
import type { Bilingual, Figure, Random, Sketch, Writer } from '@/content/maths/kit';
import { inBoth, isPresent } from '@/content/maths/kit/text';
import type { Answer, NumberAnswer } from '@/shared/answer';
import { columnWorking } from '@/shared/figures/column';
import { inLanguage, type Language } from '@/shared/language';
import { choiceLetter, showAnswer } from '@/shared/marking';
import { decimalPlaces } from '@/shared/numbers';
import { listDistractors } from './distractors';
import { plainWordsFor } from './slip-words';
import { slipsOf, type Slip } from './slips';

const NO_MISTAKE = t`没有错，做对了 | Makes no mistake`;
const FULL_STOP = t`。 | .`;
const ASKED_MEASURE_WORD = /(?:几|多少)([万亿片个只]|积分|点钟方向)[^。？]*？$/;
const SENTENCE_END = /[。？！.?!]([”)）]| ?[(（].*[)）])?$/;

function asKeyedIn(answer: Answer): string {
  if (answer.kind === 'choice') return choiceLetter(answer.correct);
  return answer.kind === 'number' ? answer.value : showAnswer(answer, 'zh');
}

const optionAt = (letter: string, answer: Answer) =>
  answer.kind === 'choice' ? answer.options.find((_, index) => choiceLetter(index) === letter) : undefined;

/** A number as the reply to `prompt`: "x = 4" for an equation, and in Chinese with the measure word that was asked. */
function formatNumber(answer: NumberAnswer, prompt: Bilingual, language: Language): string {
  const text = showAnswer(answer, language).replace(/^-/, '−');
  if (/^解(方程|比例).*x/.test(prompt.zh)) return `x = ${text}`;
  const needsMeasureWord = language === 'zh' && !answer.unit && !answer.counter;
  return needsMeasureWord ? text + (ASKED_MEASURE_WORD.exec(prompt.zh)?.[1] ?? '') : text;
}

const asWritten = (given: string, answer: Answer, prompt: Bilingual, child: Bilingual) =>
  inBoth((language) => {
    const [quotient, remainder] = given.split('……').map(Number);
    if (quotient !== undefined && remainder) return showAnswer({ kind: 'remainder', quotient, remainder }, language);
    if (answer.kind === 'number') return formatNumber({ ...answer, value: given }, prompt, language);
    if (answer.kind === 'comparison') return `“${given}”`;
    const option = optionAt(given, answer);
    if (option?.figure) return t`标着“${child}”的那幅图 | the picture marked “${child}”`[language];
    return option ? `“${inLanguage(option.label, language)}”` : given;
  });

/** Reducing a wrong fraction hides its cause: 3/7 × 3 = 9/21 would read as 3/7. */
const dropSimplestForm = (answer: Answer): Answer =>
  answer.kind === 'number' && answer.form === 'simplest' ? { ...answer, form: undefined } : answer;

const asSentence = (prompt: Bilingual) =>
  inBoth((language) => prompt[language] + (SENTENCE_END.test(prompt[language]) ? '' : FULL_STOP[language]));

const isBlankForm = (figure: Figure) =>
  figure.kind === 'column' ||
  figure.kind === 'division' ||
  (figure.kind === 'placeValue' && /^\?+$/.test(String(figure.value)));

function withResult(
  { figure, solvedFigure }: Sketch,
  given: string,
  answer: Answer,
  child: Bilingual,
): Figure | undefined {
  const picked = optionAt(given, answer)?.figure;
  if (figure && picked)
    return { kind: 'row', figures: [figure, picked], between: '→', labels: ['', t`${child} | ${child}`] };
  // A blank form would read as the child's working.
  const fallback = figure && isBlankForm(figure) ? undefined : figure;
  const shown = solvedFigure?.kind === 'row' ? solvedFigure.figures.at(-1) : solvedFigure;
  if (shown?.kind !== 'column' || shown.zerosAside) return fallback;
  // A result stands alone under the line only when it needs no partial products, and its point lines up.
  const { rows, decimals } = columnWorking(shown);
  const linesUp = shown.operator === '×' || decimalPlaces(given) === decimals;
  return rows.length === 1 && linesUp ? { ...shown, filled: undefined, written: [given] } : fallback;
}

const createCorrection = (written: Bilingual) => t`做错了，应该是${written} | Wrong: it should be ${written}`;

const hasPictureOptions = (answer: Answer) => answer.kind === 'choice' && answer.options.some(({ figure }) => figure);

/** Distractors are needed only where there is a single slip. */
function listSlipsAndDistractors(sketch: Sketch, random: Random, maxAnswer?: number) {
  const { answer, slips, predictions } = slipsOf(sketch, random);
  const candidates = slips.length === 1 ? listDistractors(answer, nth(slips, 0).given, predictions, random) : [];
  const distractors = candidates.filter((value) => maxAnswer === undefined || Number(value) <= maxAnswer);
  return { sketch, answer, slips, distractors };
}

function describeVerdict(slip: Slip | undefined, child: Bilingual): Bilingual {
  if (!slip) return t`${child}做对了。 | ${child} is right.`;
  const cause = plainWordsFor(slip.cause);
  // The English verdict quotes the cause, so quotation marks inside it become single.
  const nestedCause = cause.en.replace(/“(.*?)”/g, '‘$1’');
  const verdict = slip.parting ?? t`${child}错在这里：${cause}。 | This is ${child}’s slip: “${nestedCause}”.`;
  return inBoth((language) => verdict[language].replace(/孩子|[Tt]he child/g, child[language]));
}

/**
 * Another child answers one of the writer's problems. Is it right, and if not, which of its traps was it?
 * Where only one cause can be offered, the options are two corrections instead, so there are always three or more.
 * `maxAnswer` bounds those corrections, such as 12 for a numeral on a clock.
 */
export const findError = (id: string, write: Writer, { maxAnswer }: { maxAnswer?: number } = {}) =>
  newType('findError', id, (recipe) => {
    const { random } = recipe;
    const { sketch, answer, slips, distractors } = random.until(
      () => listSlipsAndDistractors(write(recipe), random, maxAnswer),
      (drawn) => drawn.slips.length + drawn.distractors.length >= 2,
    );
    const [correct, wrong] = [asKeyedIn(answer), nth(slips, 0).given];
    // The work is sometimes right, or the pupil would learn to find fault without checking.
    const slip = random.chance(1 / (slips.length + 2)) ? undefined : nth(slips, 0);
    const given = slip ? wrong : correct;
    const child = random.pick(CHILDREN.filter(({ zh }) => !sketch.prompt.zh.includes(zh)));
    const offersCauses = slips.length > 1;
    const written = asWritten(given, slip && offersCauses ? dropSimplestForm(answer) : answer, sketch.prompt, child);
    const figure = withResult(sketch, given, answer, child);
    const explanation = sentences(describeVerdict(slip, child), sketch.explanation);

    if (slips.length === 1 && hasPictureOptions(answer)) {
      // A tile shows a picture or text but not both, so the pupil picks the picture that the child should have.
      const ask = t`${child}选了${written}。帮${child.him}检查一下，正确的是哪幅图？
        | ${child} picks ${written}. Check ${child.his} work. Which picture is right?`;
      return { ...sketch, prompt: sentences(asSentence(sketch.prompt), ask), figure, explanation };
    }

    // When the work is wrong, the first finding is the true one.
    const findings = offersCauses
      ? slips.map(({ cause }) => plainWordsFor(cause))
      : [slip ? correct : wrong, nth(distractors, 0)].map((value) =>
          createCorrection(asWritten(value, answer, sketch.prompt, child)),
        );
    const ask = t`${child}的答案是${written}。帮${child.him}检查一下，你发现了什么？
      | ${child}’s answer is ${written}. Check ${child.his} work. What do you find?`;
    return {
      prompt: sentences(asSentence(sketch.prompt), ask),
      figure,
      answer: oneOf([...random.shuffle(findings), NO_MISTAKE], slip ? nth(findings, 0) : NO_MISTAKE),
      steps: [
        ...sketch.steps.filter(isPresent).map((step, index) => ({
          ...step,
          answer: step.answer ?? sketch.answer,
          figure: step.figure ?? (index === 0 && !figure ? sketch.figure : undefined),
        })),
        {
          ask,
          figure: figure === sketch.figure ? undefined : figure,
          nudge: t`把你的答案和${child.his}比一比，一样吗？ | Compare your answer with ${child}’s. Are they the same?`,
          pointer: offersCauses
            ? t`照每个选项说的试一试，哪种会得到${written}？ | Try what each option says. Which gives ${written}?`
            : t`看看你刚才得到的结果，哪个选项和它相符？ | Look at the result you just found. Which option agrees with it?`,
        },
      ],
      solvedFigure: sketch.solvedFigure,
      explanation,
    };
  });
