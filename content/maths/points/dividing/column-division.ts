import { findError, meaningOfStep } from '@/content/maths/frames';
import { digitAt, digitsOf, inPlace, lit, nth, oneOf, placeName, skill, story, t, trap } from '@/content/maths/kit';
import type { Misconception, Recipe, Sketch, StepSketch, Working } from '@/content/maths/kit';
import { calculate, longDivision, onBoard, stepsOf } from '@/content/maths/methods';
import { faceValue } from '@/content/maths/misconceptions';
import { placesOf } from '@/content/maths/written/digits';
import { digitCount } from '@/shared/numbers';
import { divisionStory } from './sharing-tales';

export const misplacesQuotient: Misconception = {
  id: 'misplaces-first-quotient-digit',
  name: t`商的最高位定错了 | Starts the quotient in the wrong place`,
  errorType: 'method',
  ask: t`从左往右，看到哪一位才够除？ | Reading from the left, how far must you go to have enough to divide?`,
  habit: t`没有先比较被除数的前几位和除数，商的位数就定错了。
    | The front of the dividend is not compared with the divisor, so the quotient gets the wrong number of digits.`,
};

/** Where the quotient starts, which tells how many digits it has. */
function firstPlaceStep(all: number, by: number): StepSketch {
  const place = digitCount(Math.floor(all / by)) - 1;
  const names = placesOf(all).reverse().map(placeName);
  return {
    ask: t`${all} ÷ ${by}，商的最高位在哪一位？ | In which place does the quotient of ${all} ÷ ${by} start?`,
    figure: onBoard(`${all} ÷ ${by}`),
    answer: oneOf(names, placeName(place)),
    traps: names.map((name) => trap(misplacesQuotient, name)),
    writes: t`商从${placeName(place)}写起 | The quotient starts in the ${placeName(place)}`,
    nudge: t`除到哪一位才够分，商就从哪一位写起。 | The quotient starts where there is first enough to divide.`,
    pointer: t`从左边起读${all}，读到不比${by}小就停。 | Read ${all} from the left, and stop once you have at least ${by}.`,
  };
}

/** The sum, a story and a friend's slip, for any lesson on 笔算除法. */
export function columnDivisions(
  numbers: (recipe: Recipe) => [all: number, by: number],
  methodFor: (recipe: Recipe) => (all: number, by: number) => Working = () => longDivision,
) {
  const divide = (recipe: Recipe): Sketch => {
    const [all, by] = numbers(recipe);
    const working = methodFor(recipe)(all, by);
    if (working.figure?.kind !== 'division') return calculate(working);
    return {
      ...calculate(working, t`用竖式计算 | Use written division`),
      steps: [all > 99 && firstPlaceStep(all, by), ...stepsOf(working)],
    };
  };
  return [
    skill('divide', divide),
    story('share-out', (recipe) => divisionStory(recipe.random, numbers(recipe), methodFor(recipe))),
    findError('check-a-friend', divide),
  ];
}

/** What the first product in the working stands for, when books are shared between classes. */
export const firstProduct = (numbers: (recipe: Recipe) => [all: number, by: number]) =>
  meaningOfStep('first-product', (recipe) => {
    // A first digit of 1 would make the product look like the divisor.
    const [all, by] = recipe.random.until(
      () => numbers(recipe),
      ([a, b]) => nth(digitsOf(Math.floor(a / b)), -1) > 1,
    );
    const quotient = Math.floor(all / by);
    const place = digitCount(quotient) - 1;
    const [digit, unit] = [digitAt(quotient, place), 10 ** place];
    const product = digit * by;
    const handedOut = (books: number) => t`已经分掉${books}本 | ${books} books handed out so far`;
    return {
      scene: t`把${all}本书平均分给${by}个班，看竖式里第一次乘得的数。 | ${all} books are shared equally between ${by} classes. Look at the first product in the working.`,
      figure: { kind: 'division', dividend: all, divisor: by, filled: 1 },
      subject: t`乘积${product} | the product ${product}`,
      right: handedOut(product * unit),
      wrong: [
        trap(faceValue, handedOut(product)),
        t`每班分到${product * unit}本 | ${product * unit} books for each class`,
        t`还剩${product}本 | ${product} books left`,
      ],
      lights: ['step:0'],
      steps: [
        {
          ask: t`商里的${digit}，表示每班先分到多少本？ | How many books for each class does the ${digit} in the quotient stand for?`,
          answer: digit * unit,
          writes: t`每班先分${digit * unit}本 | First, ${digit * unit} for each class`,
          traps: [trap(faceValue, digit)],
          nudge: t`同一个数字，位置不同，大小就不同。 | What a digit is worth depends on its place.`,
          pointer: lit(
            t`这个${digit}写在${placeName(place)}上。 | That ${digit} stands in the ${placeName(place)} place.`,
            'quotient',
          ),
        },
      ],
      pointer: t`${by}个班，每班${digit * unit}本，合起来是多少？ | What do ${by} classes with ${digit * unit} each come to?`,
      explanation: t`这个${product}是${inPlace(product, place)}：每班先分${digit * unit}本，${by}个班共分掉${product * unit}本。
        | That ${product} means ${inPlace(product, place)}. Each class first gets ${digit * unit}, so ${by} classes take ${product * unit} books.`,
    };
  });
