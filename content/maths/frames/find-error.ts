import { CHILDREN, choice, newType, sentences, t } from '@/content/maths/kit';
import type { Bilingual, Figure, Recipe, Sketch, Writer } from '@/content/maths/kit';
import { trapsOf } from '@/content/maths/kit/finish';
import { settle } from '@/content/maths/kit/settle';
import { inBoth, isPresent } from '@/content/maths/kit/text';
import { wrongOperation } from '@/content/maths/misconceptions';
import type { Answer } from '@/shared/answer';
import { inLanguage } from '@/shared/language';
import { choiceLetter, showAnswer } from '@/shared/marking';

const SPARE_OPTIONS = [t`没有错，做对了 | There is no mistake`, t`抄错了题里的数 | Copies a number wrongly`];

/** No child answers a story with 950/7 trees, or gives a whole measure as a fraction. */
function isBelievable(given: string, answer: Answer): boolean {
  if (answer.kind !== 'number' || /\D/.test(answer.value)) return true;
  return answer.counter ? !/[./]/.test(given) : !(answer.unit && given.includes('/'));
}

function slipsOf(write: Writer, recipe: Recipe) {
  const sketch = write(recipe);
  const sketches = trapsOf(sketch);
  const { answer, traps } = settle(sketch.answer, sketches, recipe.random);
  const slips = traps.flatMap((sprung) => {
    const source = sketches.find(({ misconception }) => misconception.id === sprung.misconceptionId);
    // A child who is learning to add may not have met the times sign that a plus could be misread as.
    const isAhead =
      source?.misconception === wrongOperation && sprung.parting?.en.includes('×') && !/[×÷]/.test(sketch.prompt.en);
    const isUsable = source && !sprung.isAmbiguous && !isAhead && isBelievable(sprung.given, answer);
    return isUsable ? { ...sprung, cause: source.misconception, isOwn: source.rank === 0 } : [];
  });
  return { sketch, answer, slips };
}

const asWritten = (given: string, answer: Answer) =>
  inBoth((language) => {
    if (answer.kind === 'number' && !given.includes('…')) return showAnswer({ ...answer, value: given }, language);
    const option = answer.kind === 'choice' && answer.options.find((_, index) => choiceLetter(index) === given);
    return option ? `“${inLanguage(option.label, language)}”` : given;
  });

const asSentence = (prompt: Bilingual) => (/[。？！]$/.test(prompt.zh) ? prompt : t`${prompt}。 | ${prompt}.`);

function withWrongResult({ figure, solvedFigure }: Sketch, given: string): Figure | undefined {
  const shown = solvedFigure?.kind === 'row' ? solvedFigure.figures.at(-1) : solvedFigure;
  return shown?.kind === 'column' ? { ...shown, filled: undefined, written: [given] } : figure;
}

/** Another child answers one of the writer's problems and falls into one of its traps. Which? */
export const findError = (id: string, write: Writer) =>
  newType('findError', id, (recipe) => {
    const { random } = recipe;
    const { sketch, answer, slips } = random.until(
      () => slipsOf(write, recipe),
      (drawn) => drawn.slips.length > 0,
    );
    // The writer's own traps are about the lesson's idea; the rest are slips in its arithmetic.
    const own = slips.filter(({ isOwn }) => isOwn);
    const { cause, given, parting = cause.habit } = random.pick(own.length > 0 ? own : slips);
    const child = random.pick(CHILDREN);
    const wrong = asWritten(given, answer);
    const ask = t`帮${child.him}检查一下，你发现了什么？ | Check ${child.his} work. What do you find?`;
    return {
      prompt: sentences(asSentence(sketch.prompt), t`${child}的答案是${wrong}。 | ${child} answers ${wrong}.`, ask),
      figure: withWrongResult(sketch, given),
      answer: choice(cause.name, ...random.shuffle(slips).map((slip) => slip.cause.name), ...SPARE_OPTIONS),
      steps: [
        ...sketch.steps.filter(isPresent).map((step) => ({ ...step, answer: step.answer ?? sketch.answer })),
        {
          ask: sentences(t`${child}得到的是${wrong}。 | ${child} got ${wrong}.`, ask),
          nudge: t`把你的答案和${child.his}比一比，从哪里开始不一样？ | Compare your working with ${child.his} answer. Where do they part?`,
          pointer: t`照每个选项说的做法试一试，哪种会得到${wrong}？ | Try doing what each option says. Which gives ${wrong}?`,
        },
      ],
      solvedFigure: sketch.solvedFigure,
      explanation: sentences(
        inBoth((language) => parting[language].replace(/孩子|[Tt]he child/g, child[language])),
        sketch.explanation,
      ),
    };
  });
