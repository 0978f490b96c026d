import { choice, newType, sentences, t } from '@/content/maths/kit';
import type { Bilingual, Figure, Option, Recipe, StepSketch, TrapSketch } from '@/content/maths/kit';
import type { Maybe, Piece } from '@/content/maths/kit/text';
import type { NewType } from '@/content/maths/knowledge-point';

interface Reasoned extends Pick<StepSketch, 'pointer' | 'writes' | 'lights'> {
  /** Whole sentences that set the scene. The frame adds its question. */
  scene?: Bilingual;
  figure?: Figure;
  /** Where the frame's own first hint does not suit. */
  nudge?: Bilingual;
  right: Option;
  wrong: Maybe<Option | TrapSketch>[];
  /** Small questions that lead up to the choice. */
  steps: StepSketch[];
  explanation: Bilingual;
}

interface Subject {
  /** What the frame's question is about: a number, a sum or a phrase. */
  subject: Piece;
}

const frame =
  <Extra>(type: NewType, question: (written: Extra) => Bilingual, nudge: Bilingual) =>
  (id: string, write: (recipe: Recipe) => Reasoned & Extra) =>
    newType(type, id, (recipe) => {
      const written = write(recipe);
      const { scene, figure, right, wrong, steps, pointer, writes, lights, explanation } = written;
      const ask = question(written);
      return {
        prompt: sentences(scene, ask),
        figure,
        answer: choice(right, ...wrong),
        steps: [...steps, { ask, nudge: written.nudge ?? nudge, pointer, writes, lights }],
        explanation,
      };
    });

export const meaningOfStep = frame(
  'meaningOfStep',
  ({ subject }: Subject) => t`这里的${subject}表示什么？ | What does ${subject} stand for here?`,
  t`想一想它是由哪些数算出来的，那些数又各表示什么。 | Think which numbers it came from, and what each of those means.`,
);

export const explainMethod = frame(
  'explainMethod',
  () => t`哪句话把道理说对了？ | Which gives the real reason?`,
  t`好的理由，换一组数也说得通。 | A good reason still works when the numbers change.`,
);

export const missingInformation = frame(
  'missingInformation',
  ({ subject }: Subject) => t`要求${subject}，还需要知道什么？ | What else must you know to find ${subject}?`,
  t`把每个条件放进题里试一试，看能不能算出来。 | Try each fact in the story. Could you work it out then?`,
);

export const poseProblem = frame(
  'poseProblem',
  ({ subject }: Subject) => t`哪个问题可以用${subject}来解决？ | Which problem does ${subject} solve?`,
  t`给每个问题列个算式，再比一比。 | Write a calculation for each problem, then compare.`,
);

export const severalMethods = frame(
  'severalMethods',
  ({ subject }: Subject) => t`还可以怎样算${subject}？ | Which is another way to work out ${subject}?`,
  t`方法可以不同，但不能多算，也不能漏算。 | The way can change, but nothing may be added or left out.`,
);

export const drawToShow = frame(
  'drawToShow',
  ({ subject }: Subject) => t`哪幅图能表示${subject}？ | Which picture shows ${subject}?`,
  t`先想想你自己会怎么画，再一幅一幅地对照。 | Think how you would draw it, then check each picture.`,
);

export const connectIdeas = frame(
  'connectIdeas',
  () => t`它们的道理有什么相同的地方？ | What idea do they share?`,
  t`要找的说法，对每个例子都得成立。 | The idea you pick must be true of every example.`,
);

export const quantitySense = frame(
  'quantitySense',
  () => t`选哪个最合适？ | Which fits best?`,
  t`把每个选项都想象一下，和你熟悉的东西比一比。 | Picture each option, and compare it with something you know.`,
);

export const explainFigure = frame(
  'explainMethod',
  () => t`这是为什么呢？ | Why is that?`,
  t`把每种说法都放到图上试一试。 | Try each reason against the picture.`,
);
