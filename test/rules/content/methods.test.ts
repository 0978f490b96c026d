import { describe, expect, it } from 'vitest';
import { generateProblem } from '@/content/maths/generate';
import { calc, skill, t } from '@/content/maths/kit';
import * as methods from '@/content/maths/methods';
import { mathsPoint } from '@/content/maths/points';
import { checkLeaks } from '@/dev/content/check-leaks';
import { checkProblem } from '@/dev/content/check-problem';
import { samplesOf } from '@/dev/content/samples';

const { barProblem, calculate, compare, compareMeasures, convertUnits, measure, rewriteAs, solveFor, workOut } =
  methods;
const SAMPLES = 9;
const point = mathsPoint('estimating-products');

const whole = (random, digits) => random.int(10 ** (digits - 1), 10 ** digits - 1);
const anyWhole = (random, most) => whole(random, random.int(1, most)) * random.pick([1, 1, 1, 10]);
const decimal = (random) => calc(`${random.int(1, 99) * 10 + random.int(1, 9)} ÷ ${random.pick([10, 100])}`);
const proper = (random, bottom = random.int(2, 9)) => `${random.int(1, bottom - 1)}/${bottom}`;
const anyNumber = (random) =>
  random.pick([proper(random), `${random.int(1, 4)} ${proper(random)}`, `${random.int(1, 19) * 5}%`, '0.4', '6']);
const difference = (a, b) => (calc(`${a} - ${b}`).startsWith('-') ? `${b} - ${a}` : `${a} - ${b}`);
const sums = (write) => (random) => calculate(workOut(write(random)));
const bars = (model) => barProblem(model, { prompt: t`看图列式计算。 | Solve it from the picture.`, counted: 'm' });
const [red, blue] = [t`红绳 | Red`, t`蓝绳 | Blue`];

const EXERCISES = {
  'adding within 20': sums((random) => `${random.int(0, 9)} + ${random.int(1, 9)}`),
  'subtracting within 20': sums((random) => difference(random.int(1, 19), random.int(1, 9))),
  'adding within 100': sums((random) => `${random.int(10, 59)} + ${random.pick([random.int(1, 40), 20, 7])}`),
  'subtracting within 100': sums((random) => `${random.int(40, 100)} - ${random.pick([random.int(1, 40), 20, 7])}`),
  'two digits in the head': (random) =>
    calculate(methods.mentalSum(random.int(50, 60), random.pick(['+', '-']), random.int(11, 39))),
  'adding any whole numbers': sums((random) => `${anyWhole(random, 4)} + ${anyWhole(random, 4)}`),
  'subtracting any whole numbers': sums((random) => difference(anyWhole(random, 4), anyWhole(random, 3))),
  'subtracting across zeros': sums(
    (random) => `${random.int(2, 10) * 100 + random.int(0, 3)} - ${random.int(11, 199)}`,
  ),
  'multiplying by a digit': sums((random) => `${anyWhole(random, 3)} × ${random.int(0, 9)}`),
  'multiplying any whole numbers': sums((random) => `${anyWhole(random, 2)} × ${anyWhole(random, 3)}`),
  'dividing with a remainder': sums((random) => `${anyWhole(random, 3)} ÷ ${random.int(2, 30)}`),
  'dividing exactly': sums((random, by = random.int(2, 20)) => `${anyWhole(random, 2) * by} ÷ ${by}`),
  'adding decimals': sums((random) => `${decimal(random)} + ${decimal(random)}`),
  'subtracting decimals': sums((random) => difference(random.pick([10, decimal(random)]), decimal(random))),
  'multiplying decimals': sums((random) => `${decimal(random)} × ${random.pick([100, 8, decimal(random)])}`),
  'dividing decimals': sums(
    (random, by = random.pick([10, 4, 0.6, 0.25])) => `${calc(`${decimal(random)} × ${by}`)} ÷ ${by}`,
  ),
  'fractions and percentages': sums(
    (random) => `${anyNumber(random)} ${random.pick(['+', '×', '÷'])} ${anyNumber(random)}`,
  ),
  'subtracting fractions': sums((random) => difference(anyNumber(random), proper(random))),
  'order of operations': sums((random) =>
    random
      .pick(['90 - n × n', '(n + n) × n', '80 - n + n', 'n × [60 - (n + n)]', 'n × n + n × n', '1/n + 1/n × 0.5'])
      .replace(/n/g, () => random.int(2, 9)),
  ),
  rewriting: (random, n = random.int(2, 7)) =>
    rewriteAs(
      ...random.pick([
        [`${n * 2}/${n * 5}`, 'simplest'],
        [`${n} 2/5`, 'improper'],
        [`${n + 9}/4`, 'mixed'],
        [`${n}/8`, random.pick(['decimal', 'percent'])],
        [`0.${n}5`, random.pick(['simplest', 'percent'])],
        [`${n}%`, random.pick(['simplest', 'decimal'])],
      ]),
    ),
  'converting units': (random) => {
    const [from, to] = random.shuffle(
      random.pick([
        ['kg', 'g'],
        ['m2', 'dm2'],
        ['hour', 'minute'],
        ['m', 'cm'],
      ]),
    );
    return convertUnits([measure(random.int(1, 9) * 30, from)], to);
  },
  'comparing numbers': (random, draw = random.pick([decimal, proper, anyNumber, () => `${whole(random, 1)} × 7`])) =>
    compare(draw(random), draw(random)),
  'comparing measures': (random) =>
    compareMeasures([measure(1, 'm'), measure(5, 'cm')], [measure(random.int(9, 12), 'dm')]),
  rounding: (random) =>
    methods.roundTo(
      ...random.pick([
        [String(whole(random, 5)), random.int(1, 4)],
        [`${decimal(random)}7`, -1],
      ]),
    ),
  equations: (random) =>
    solveFor(
      random
        .pick([
          '□ + n = 20',
          '30 - □ = n',
          '9 + n = □ + n',
          '□ ÷ n = n',
          '2x - n = 20',
          '3x + 2x = n',
          '(x - n) × 4 = 36',
        ])
        .replace(/n/g, () => random.int(2, 9)),
    ),
  'parts and whole': (random) =>
    bars(methods.partsAndWhole([red, whole(random, 2)], [blue, whole(random, 2)], random.pick(['whole', 'part']))),
  'more and fewer': (random) =>
    bars(
      methods.moreAndFewer(
        [red, whole(random, 3)],
        [blue, whole(random, 2)],
        random.pick(['difference', 'larger', 'smaller']),
      ),
    ),
  'share and multiple': (random) =>
    bars(
      methods.shareAndMultiple([red, whole(random, 2)], [blue, random.int(2, 6)], random.pick(['multiple', 'share'])),
    ),
};

describe('shared methods', () => {
  it.each(Object.entries(EXERCISES))('%s gives sound steps whatever the numbers', (_, write) => {
    const generator = skill('any', ({ random }) => write(random));
    const problems = [...samplesOf(point, generator, SAMPLES)];
    const leaks = checkLeaks(problems, samplesOf(point, generator, 40, SAMPLES));
    expect([...problems.flatMap(checkProblem), ...leaks]).toEqual([]);
  });

  it('fills in 24 × 3 a digit at a time, with the carry made by hand', () => {
    const generator = skill('any', () => calculate(workOut('24 × 3')));
    const { steps, traps } = generateProblem(point, generator, { seed: 1, difficulty: 1 });

    expect(steps.map(({ answer }) => answer.value)).toEqual(['12', '1', '7', '72']);
    expect(steps.map(({ figure }) => figure?.figures[1].filled)).toEqual([0, 0, 1, undefined]);
    expect(steps[1].handsOn).toBe(true);
    expect(traps).toContainEqual(expect.objectContaining({ given: '62', misconceptionId: 'loses-product-carry' }));
  });
});
