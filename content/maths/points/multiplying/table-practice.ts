import { severalMethods } from '@/content/maths/frames';
import {
  amount,
  CHILDREN,
  count,
  faq,
  howMany,
  keyIdea,
  lit,
  newType,
  nth,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, Noun, StepSketch } from '@/content/maths/kit';
import { calculate, onBoard, rhyme, rhymeStart, tableFact } from '@/content/maths/methods';
import { neighbouringFact } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';
import { addsTheFactors, lotsStep } from './equal-groups';
import { equalPieces, type DrawFactors } from './product-stories';

/** Something that always has the table's number of parts, such as a frog and its legs. */
export type NaturalGroup = [whole: Noun, part: Noun];

/** The table's number, and how many lots of it. */
export const upTo =
  (table: number, most = table): DrawFactors =>
  ({ random, level }) => [table, random.int(level(2, 2, Math.ceil(most / 2)), level(Math.min(most, 5), most, most))];

const fact = (draw: DrawFactors) =>
  skill('fact', (recipe) => {
    const factors = draw(recipe);
    const [a, b] = recipe.random.chance() ? factors : [factors[1], factors[0]];
    const working = tableFact(a, b);
    return { ...calculate(working, t`用口诀算一算 | Use your tables`), figure: nth(working.steps, 0).figure };
  });

const missingFactor = (draw: DrawFactors) =>
  skill('missing-factor', (recipe) => {
    const [table, times] = draw(recipe);
    const product = table * times;
    const line = `${recipe.random.pick([`□ × ${table}`, `${table} × □`])} = ${product}`;
    const tried = times > 4 ? times - 2 : times + 1;
    return {
      prompt: t`想口诀，填一填：${line} | Use your tables to fill the box: ${line}`,
      figure: onBoard(line),
      answer: times,
      traps: [
        trap(
          addsTheFactors,
          product - table,
          t`看清楚，是加${table}，还是乘${table}？ | Look again. Is it plus ${table}, or times ${table}?`,
        ),
      ],
      steps: [
        {
          ask: t`先试一试，${tried}个${table}是多少？ | Try a number first. What are ${tried} lots of ${table}?`,
          figure: { kind: 'array', rows: tried, columns: table },
          answer: tried * table,
          sum: `${tried} × ${table}`,
          nudge: t`每行都是${table}个。 | Every row has ${table}.`,
          pointer: lit(
            t`从这一行起，${table}个${table}个地加。 | Start with this row, and keep adding ${table}.`,
            'row:0',
          ),
        },
        {
          ask: t`要正好得${product}，应该是几个${table}？ | How many lots of ${table} make exactly ${product}?`,
          writes: t`${rhyme(table, times)} | ${times} lots of ${table} make ${product}`,
          nudge: t`${tried * table}是多了，还是少了？ | Is ${tried * table} too many, or too few?`,
          pointer: t`每添上或去掉一行，就差${table}个。 | Each row you add or remove changes it by ${table}.`,
        },
      ],
      explanation: t`想口诀“${rhyme(table, times)}”，所以方框里填${times}。
        | Since ${times} × ${table} = ${product}, the box holds ${times}.`,
    };
  });

const allAround = (draw: DrawFactors, groupsOf: (table: number) => NaturalGroup[]) =>
  story('all-around-us', (recipe) => {
    const [table, times] = draw(recipe);
    const [whole, part] = recipe.random.pick(groupsOf(table));
    const working = tableFact(table, times);
    return {
      ...working,
      prompt: t`每${whole.measure}${whole}有${count(table, part)}。${count(times, whole)}有${howMany(part)}？
        | Each ${whole.one} has ${count(table, part)}. ${howMany(part)} do ${count(times, whole)} have?`,
      figure: equalPieces([table, times]),
      answer: amount(table * times, part),
      traps: [trap(addsTheFactors, table + times)],
      steps: [lotsStep([table, times]), ...working.steps],
    };
  });

/** The skill and story problems of a times table. 2 × 2 is left out of stories, as adding would fit them too. */
export const tablePractice = (draw: DrawFactors, groupsOf: (table: number) => NaturalGroup[]) => [
  fact(draw),
  missingFactor(draw),
  allAround(
    (recipe) =>
      recipe.random.until(
        () => draw(recipe),
        ([a, b]) => a * b > 4,
      ),
    groupsOf,
  ),
];

export const forgottenFact = (draw: DrawFactors) =>
  severalMethods('forgotten-fact', (recipe) => {
    const [table, times] = recipe.random.until(
      () => draw(recipe),
      ([, b]) => b > 2,
    );
    const [child, known] = [recipe.random.pick(CHILDREN), `${times - 1} × ${table}`];
    return {
      scene: t`${child}忘了“${rhymeStart(table, times)}”这句口诀。 | ${child} has forgotten a times-table fact.`,
      subject: `${times} × ${table}`,
      figure: { kind: 'array', rows: times, columns: table },
      right: t`先算${known}，再加${table} | Find ${known}, then add ${table}`,
      wrong: [
        trap(
          neighbouringFact,
          t`先算${known}，再加1 | Find ${known}, then add 1`,
          t`多出来的是一个，还是一整行？ | Is the extra a single dot, or a whole row?`,
        ),
        trap(addsTheFactors, t`把${times}和${table}加起来 | Add ${times} and ${table}`),
        t`先算${known}，再减${table} | Find ${known}, then take away ${table}`,
      ],
      steps: [
        {
          ask: t`亮起来的是${known}。还有几个没算？ | The lit part is ${known}. How many are not counted yet?`,
          lights: range(times - 1).map((row) => `row:${row}`),
          answer: table,
          writes: t`还差1个${table} | 1 more lot of ${table} to go`,
          nudge: t`还剩下几行？ | How many rows are left?`,
          pointer: lit(t`数一数最后一行。 | Count the last row.`, `row:${times - 1}`),
        },
      ],
      pointer: t`没算的那一行，该怎么办？ | What must you do about the row that is left?`,
      explanation: t`${times}个${table}比${times - 1}个${table}多1个${table}，${(times - 1) * table} + ${table} = ${times * table}。
        | ${times} lots of ${table} needs another lot after ${times - 1} lots, so add ${table}: ${(times - 1) * table} + ${table} = ${times * table}.`,
    };
  });

export const frogJumps = (draw: DrawFactors) =>
  newType('handsOn', 'frog-jumps', (recipe) => {
    const [table, times] = recipe.random.until(
      () => draw(recipe),
      ([, b]) => b > 2,
    );
    const to = Math.ceil((table * times + 1) / 10) * 10;
    const line = (jumped: number): Figure => ({
      kind: 'numberLine',
      from: 0,
      to,
      step: 1,
      jumps: range(jumped).map((jump) => ({ from: jump * table, to: (jump + 1) * table, label: `${table}` })),
    });
    const landing = (jumps: number, drawnJumps: number): StepSketch => ({
      ask: t`跳${jumps}次到了几？在数线上拖一拖。 | Where is it after ${jumps} jumps? Drag the pin there.`,
      figure: line(drawnJumps),
      handsOn: true,
      answer: jumps * table,
      sum: `${table} × ${jumps}`,
      nudge: t`每跳一次，就多一个${table}。 | Every jump adds another ${table}.`,
      pointer: lit(t`从这一跳的终点接着跳。 | Carry on from where this jump ends.`, `jump:${drawnJumps - 1}`),
    });
    return {
      prompt: t`小青蛙从0开始，每次跳${table}格。跳${times}次到了几？
        | A frog starts at 0 and jumps ${table} spaces each time. Where is it after ${times} jumps?`,
      figure: line(1),
      answer: table * times,
      routes: [`${table} × ${times}`],
      traps: [trap(addsTheFactors, table + times)],
      steps: [landing(times - 1, 1), landing(times, times - 1)],
      solvedFigure: line(times),
      explanation: t`跳${times}次就是${times}个${table}，${rhyme(table, times)}。
        | ${times} jumps are ${times} lots of ${table}, which is ${table * times}.`,
    };
  });

export const TABLE_QUESTIONS = [
  faq(
    t`口诀忘了怎么办？ | What if I forget a fact?`,
    '忘, 记不住, 背不, forget, forgot, remember',
    t`从记得的那一句往后推，每次再添上同样多的一份。 | Start from a fact you know, and add another equal group each time.`,
  ),
  faq(
    t`为什么一句口诀能算两道题？ | Why does a fact work both ways round?`,
    '两道, 两个算式, 交换, 反过来, both ways, swap, other way',
    t`同一个方阵，横着数、竖着数，总数都一样。 | The same rows of dots can be counted across or down, and the total does not change.`,
  ),
];

export const TABLE_EXPLAINING: ExplainBack = {
  ask: t`这句口诀是什么意思？你是怎么得到的？ | What does this fact mean, and how did you get it?`,
  keyIdeas: [
    keyIdea(
      t`它表示几个几相加，多一份就再加一个这样的数。 | It means so many lots added up, and each extra lot adds that number again.`,
      '几个几, 相加, 再加, 再添, 连加, 加起来, 每行, 每份, lots, groups, rows, add, count in',
      t`要是忘了得数，你有什么办法找回来？ | If you forgot the result, how could you find it again?`,
    ),
  ],
  weakReason: t`口诀只是顺口溜，没有意思。 | It is just a chant, and it means nothing.`,
};
