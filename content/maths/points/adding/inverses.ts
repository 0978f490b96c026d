import { amount, CHILDREN, choice, keyIdea, lit, newType, sentences, t, trap, whether } from '@/content/maths/kit';
import type { Bilingual, Counted, Working, Writer } from '@/content/maths/kit';
import { onBoard, SAID, type PlusOrMinus } from '@/content/maths/methods';
import { sameOperationNotInverse } from '@/content/maths/misconceptions';
import { UNDO_STEP_ASK } from '@/content/maths/misconceptions/asks';
import type { ExplainBack } from '@/shared/item';
import { choosingStep, equation, finalStep, mistaken, mixesWholeAndPart, opposite, resultOf, written } from './sums';
import type { DrawSum, Sum } from './sums';

/** The calculation that leads from the result back to the first number. */
export const undone = (sum: Sum, result = resultOf(sum)): Sum => [result, opposite(sum[1]), sum[2]];

function ruleFor(operator: PlusOrMinus, hidesFirst: boolean): Bilingual {
  if (operator === '+') return t`加数 = 和 - 另一个加数 | Addend = sum - other addend`;
  return hidesFirst
    ? t`被减数 = 差 + 减数 | Start = difference + amount taken`
    : t`减数 = 被减数 - 差 | Amount taken = start - difference`;
}

/** The first or the second number of a sum is hidden, and is found from the other two. */
export function hiddenNumber(sum: Sum, hidesFirst: boolean, counted?: Counted): Working {
  const [a, operator] = sum;
  const result = resultOf(sum);
  const finding: Sum = hidesFirst ? undone(sum) : [Math.max(a, result), '-', Math.min(a, result)];
  const [isWhole, found] = [finding[1] === '+', resultOf(finding)];
  const piece = (size: number, label = `${size}`) => ({ size, label });
  const rule = ruleFor(operator, hidesFirst);
  const slip = operator === '-' && !hidesFirst ? mixesWholeAndPart : sameOperationNotInverse;
  const bar = isWhole
    ? { segments: [piece(finding[0]), piece(finding[2])], total: '?' }
    : { segments: [piece(finding[2]), piece(found, '?')], total: `${finding[0]}` };
  return {
    answer: amount(found, counted),
    routes: [written(finding)],
    traps: [trap(slip, resultOf(mistaken(finding)))],
    steps: [
      {
        ask: t`要求的数，是总数还是一部分？ | Is the missing number the whole, or a part?`,
        answer: whether(isWhole, t`总数 | The whole`, t`一部分 | A part`),
        nudge: t`三个数里，哪个应该最大？ | Which of the numbers must be the largest?`,
        pointer:
          operator === '+'
            ? t`加法里，得数是合起来的。 | In an addition, the result is everything together.`
            : t`减法里，一开始的数包含了全部。 | In a subtraction, the starting number holds everything.`,
      },
      {
        ...choosingStep(
          finding,
          t`该合起来，还是去掉？ | Should we put together, or take away?`,
          lit(t`看看问号管着哪一段。 | See how much the question mark covers.`, 'bar:0'),
          slip,
        ),
        figure: { kind: 'barModel', bars: [bar] },
        writes: rule,
      },
      finalStep(finding),
    ],
    explanation: t`${rule}，${equation(finding)}。放回去验算：${equation(sum)}。
      | ${rule}, so ${equation(finding)}. Put it back to check: ${equation(sum)}.`,
  };
}

export const fillTheBox =
  (draw: DrawSum): Writer =>
  (recipe) => {
    const [sum, hidesFirst] = [draw(recipe), recipe.random.chance()];
    const line = `${hidesFirst ? '□' : sum[0]} ${sum[1]} ${hidesFirst ? sum[2] : '□'} = ${resultOf(sum)}`;
    return {
      ...hiddenNumber(sum, hidesFirst),
      prompt: t`方框里填多少？${line} | What goes in the box? ${line}`,
      figure: onBoard(line),
    };
  };

export const howToCheck = (draw: DrawSum) =>
  newType('severalMethods', 'how-to-check', (recipe) => {
    const sum = draw(recipe);
    const [a, operator, b] = sum;
    const [result, child] = [resultOf(sum), recipe.random.pick(CHILDREN)];
    const ask = t`哪个算式能验算它？ | Which calculation checks it?`;
    return {
      prompt: sentences(t`${child}算出${equation(sum)}。 | ${child} finds that ${equation(sum)}.`, ask),
      figure: onBoard(equation(sum)),
      answer: choice(
        written(undone(sum)),
        trap(sameOperationNotInverse, written(mistaken(undone(sum))), UNDO_STEP_ASK),
        written([a, '+', result]),
      ),
      steps: [
        {
          ask:
            operator === '-'
              ? t`把减掉的${b}放回去，应该回到多少？ | If the ${b} is put back, what should you return to?`
              : t`把加上的${b}再拿走，应该回到多少？ | If the ${b} is taken off again, what should you return to?`,
          answer: a,
          writes: t`应该回到${a} | It should return to ${a}`,
          nudge: t`不用算，想想开始是多少。 | No working is needed. Where did it start?`,
          pointer: lit(t`看算式最前面的数。 | Look at the first number.`, 'line:0'),
        },
        {
          ask,
          nudge: t`从得数出发，倒着走回去。 | Start at the result, and go backwards.`,
          pointer: t`哪种运算能把“${SAID[operator]}${b}”抵消？ | Which operation undoes “${SAID[operator]} ${b}”?`,
        },
      ],
      explanation: t`加法和减法可以互相验算。${equation(undone(sum))}，正好回到原来的数。
        | Adding and subtracting check each other. ${equation(undone(sum))}, which is where we began.`,
    };
  });

export const INVERSE_EXPLAINING: ExplainBack = {
  ask: t`这三个数之间有什么关系？ | How are the numbers in this problem related?`,
  keyIdeas: [
    keyIdea(
      t`两部分合起来是总数，总数减去一部分得另一部分。 | The parts make the whole, and the whole minus a part gives the other part.`,
      '总数, 部分, 加数, 被减数, 加回, 倒着, 逆运算, 反过来, whole, part, undo, add back, inverse, backwards',
      t`最大的数，和另外两个有什么关系？ | How is the largest number linked to the others?`,
    ),
  ],
  weakReason: t`看到加号就加，看到减号就减。 | I add when I see a plus, and subtract when I see a minus.`,
};
