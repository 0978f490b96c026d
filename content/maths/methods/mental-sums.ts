import { countingUnit, inPlace, lit, t, type Working } from '@/content/maths/kit';
import { endZeros } from '@/content/maths/written/digits';
import { plusOrMinus, SAID, splitFirst, type PlusOrMinus } from './signs';

function inUnits(a: number, operator: PlusOrMinus, b: number): Working {
  const place = Math.min(endZeros(a), endZeros(b));
  const [first, second, unit] = [a / 10 ** place, b / 10 ** place, countingUnit(place)];
  const [units, result] = [plusOrMinus(first, operator, second), plusOrMinus(a, operator, b)];
  const sum = `${a} ${operator} ${b}`;
  const inWords = t`${inPlace(first, place)}${SAID[operator]}${inPlace(second, place)}
    | ${inPlace(first, place)} ${SAID[operator]} ${inPlace(second, place)}`;
  const bundles = operator === '+' ? { rows: [a, b] } : { rows: [a], crossed: b };
  return {
    figure: Math.max(a, b) < 100 ? { kind: 'blocks', sticks: true, ...bundles } : undefined,
    answer: result,
    routes: [sum],
    steps: [
      {
        ask: t`${sum}就是${inWords}，得几个${unit}？ | ${sum} is ${inWords}. How many ${unit}s is that?`,
        answer: units,
        writes: t`${inWords}是${inPlace(units, place)} | ${inWords} is ${inPlace(units, place)}`,
        nudge: t`把每个${unit}看成一捆，数一数有几捆。 | Think of each ${unit} as a bundle, and count bundles.`,
        pointer: t`想一想${first} ${operator} ${second}。 | Think of ${first} ${operator} ${second}.`,
      },
      {
        ask: t`那么${sum}得多少？ | So what is ${sum}?`,
        answer: result,
        sum,
        nudge: t`刚才数的是有几个${unit}，现在要写成一个数。 | You counted ${unit}s. Now write that as a number.`,
        pointer: t`在${units}的后面，要用几个0来占位？ | How many zeros must hold the places after the ${units}?`,
      },
    ],
    explanation: t`${inWords}是${inPlace(units, place)}，所以${sum} = ${result}。 | ${inWords} is ${inPlace(units, place)}, so ${sum} = ${result}.`,
  };
}

function tensAndOnes(tens: number, ones: number, sum: string): Working {
  return {
    figure: { kind: 'blocks', rows: [tens, ones], sticks: true },
    answer: tens + ones,
    routes: [sum],
    steps: [
      {
        ask: t`${tens}里面有几个十？ | How many tens are in ${tens}?`,
        answer: tens / 10,
        writes: t`${tens}是${inPlace(tens / 10, 1)} | ${tens} is ${inPlace(tens / 10, 1)}`,
        nudge: t`每捆小棒都是十根。 | Every bundle holds ten sticks.`,
        pointer: lit(t`数一数有几捆。 | Count the bundles.`, 'row:0'),
      },
      {
        ask: t`再添上${inPlace(ones, 0)}，合起来是多少？ | Add ${inPlace(ones, 0)}. What number is that?`,
        answer: tens + ones,
        sum,
        nudge: t`几个十写在十位，几个一写在个位。 | The tens go in the tens place, and the ones in the ones place.`,
        pointer: lit(t`从${tens}起，接着数单根的。 | Count the loose sticks on from ${tens}.`, 'row:1'),
      },
    ],
    explanation: t`${inPlace(tens / 10, 1)}和${inPlace(ones, 0)}合起来是${tens + ones}。
      | ${inPlace(tens / 10, 1)} and ${inPlace(ones, 0)} make ${tens + ones}.`,
  };
}

/** `b` is ones or tens alone, so it meets just one piece of `a`. */
function withOnePiece(a: number, operator: PlusOrMinus, b: number, sum: string): Working {
  const ones = a % 10;
  const opensTen = operator === '-' && b < 10 && ones < b;
  const piece = b >= 10 ? a - ones : ones + (opensTen ? 10 : 0);
  const [rest, worked, result] = [a - piece, plusOrMinus(piece, operator, b), plusOrMinus(a, operator, b)];
  const like = b >= 10 ? t`几个十 | tens` : t`几个一 | ones`;
  const pieces: [number, number] = b >= 10 ? [piece, rest] : [rest, piece];
  const [pieceBranch, restBranch] = b >= 10 ? ['branch:0', 'branch:1'] : ['branch:1', 'branch:0'];
  return {
    answer: result,
    routes: [sum, `${rest} + (${piece} ${operator} ${b})`],
    steps: [
      {
        ask: opensTen
          ? t`个位不够减${b}，拆开一捆，单根的就有几根？ | There are too few ones to take ${b}. Open a bundle. How many loose sticks are there now?`
          : t`${b}是${like}。${a}里的哪一部分先和它算？ | ${b} is made of ${like}. Which part of ${a} does it go with?`,
        figure: { kind: 'blocks', rows: operator === '+' ? [a, b] : [a], sticks: true },
        answer: piece,
        writes: t`${a}分成${pieces[0]}和${pieces[1]} | ${a} splits into ${pieces[0]} and ${pieces[1]}`,
        nudge: opensTen
          ? t`拆开的一捆，要和原来单根的合在一起。 | The opened bundle joins any loose sticks.`
          : t`整捆的和整捆的算，单根的和单根的算。 | Bundles go with bundles, and loose sticks with loose sticks.`,
        pointer: lit(
          t`看看${a}，整捆的有多少根？单根的呢？ | Look at ${a}. How many sticks are in bundles, and how many are loose?`,
          'row:0',
        ),
      },
      {
        ask: t`先算${piece} ${operator} ${b}，得多少？ | First, what is ${piece} ${operator} ${b}?`,
        figure: splitFirst(a, `${operator} ${b}`, pieces),
        answer: worked,
        sum: `${piece} ${operator} ${b}`,
        nudge: t`先把${rest}放在一边。 | Leave the ${rest} aside for now.`,
        pointer: lit(t`只用这一部分${SAID[operator]}${b}。 | Use just this part, ${SAID[operator]} ${b}.`, pieceBranch),
      },
      {
        ask: t`再和${rest}合起来，是多少？ | Put that together with the ${rest}. What do you get?`,
        answer: result,
        sum: `${rest} + ${worked}`,
        nudge: t`放在一边的还在，要加回来。 | What we left aside is still there, so add it back.`,
        pointer: lit(t`把${rest}和${worked}加起来。 | Add ${rest} and ${worked}.`, restBranch),
      },
    ],
    explanation: t`把${a}分成${pieces[0]}和${pieces[1]}，先算${piece} ${operator} ${b} = ${worked}，再算${rest} + ${worked} = ${result}。
      | Split ${a} into ${pieces[0]} and ${pieces[1]}. First ${piece} ${operator} ${b} = ${worked}, then ${rest} + ${worked} = ${result}.`,
  };
}

function tensThenOnes(a: number, operator: PlusOrMinus, b: number): Working {
  const [tens, ones] = [b - (b % 10), b % 10];
  const [halfway, result] = [plusOrMinus(a, operator, tens), plusOrMinus(a, operator, b)];
  return {
    answer: result,
    routes: [
      `${a} ${operator} ${b}`,
      `${a} ${operator} ${tens} ${operator} ${ones}`,
      `${a} ${operator} ${ones} ${operator} ${tens}`,
    ],
    steps: [
      {
        ask: t`把${b}分成${tens}和${ones}。先算${a} ${operator} ${tens}，得多少？ | Split ${b} into ${tens} and ${ones}. What is ${a} ${operator} ${tens}?`,
        answer: halfway,
        sum: `${a} ${operator} ${tens}`,
        nudge: t`${SAID[operator]}整十数，哪一位不会变？ | With whole tens, which digit stays the same?`,
        pointer: t`从${a}起，十个十个地数${tens / 10}次。 | Start at ${a} and make ${tens / 10} jump(s) of ten.`,
      },
      {
        ask: t`再${SAID[operator]}${ones}，得多少？ | Now ${SAID[operator]} ${ones}. What do you get?`,
        answer: result,
        sum: `${halfway} ${operator} ${ones}`,
        nudge: t`看看个位，会不会跨过一个整十数？ | Look at the ones. Will you cross a whole ten?`,
        pointer: t`从${halfway}起，一个一个地数${ones}次。 | Start at ${halfway} and make ${ones} single step(s).`,
      },
    ],
    explanation: t`先算${a} ${operator} ${tens} = ${halfway}，再算${halfway} ${operator} ${ones} = ${result}。
      | First ${a} ${operator} ${tens} = ${halfway}, then ${halfway} ${operator} ${ones} = ${result}.`,
  };
}

/** 口算 within 100, or with round numbers of any size. One number has at least two digits, and neither is 0. */
export function mentalSum(a: number, operator: PlusOrMinus, b: number): Working {
  if (a % 10 === 0 && b % 10 === 0) return inUnits(a, operator, b);
  const sum = `${a} ${operator} ${b}`;
  const swaps = operator === '+' && (a < 10 || (a % 10 === 0 && b > 10));
  const [first, second] = swaps ? [b, a] : [a, b];
  if (second > 10 && second % 10 > 0) return tensThenOnes(a, operator, b);
  return operator === '+' && first % 10 === 0
    ? tensAndOnes(first, second, sum)
    : withOnePiece(first, operator, second, sum);
}
