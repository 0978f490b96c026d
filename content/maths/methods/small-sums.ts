import { lit, t, type Figure, type Working } from '@/content/maths/kit';

/** Within 10: join two groups and count on. */
export function countOn(a: number, b: number): Working {
  const [start, more] = [Math.max(a, b), Math.min(a, b)];
  const sum = `${a} + ${b}`;
  const groups = [
    { thing: 'circle', count: a, tint: 'blue' },
    { thing: 'circle', count: b, tint: 'green' },
  ] as const;
  const [larger, smaller] = a >= b ? ['group:0', 'group:1'] : ['group:1', 'group:0'];
  return {
    figure: { kind: 'things', groups: [...groups] },
    answer: a + b,
    routes: [sum],
    steps: [
      {
        ask: t`从几开始接着数最省事？ | Which number is quickest to count on from?`,
        answer: start,
        writes: t`从${start}接着数 | Count on from ${start}`,
        nudge: t`把多的记在心里，就不用从头数了。 | Keep the bigger group in your head, and you need not count it.`,
        pointer: lit(t`看这一堆，有几个？ | Look at this group. How many are there?`, larger),
      },
      {
        ask: t`再添上${more}个，一共是几？ | Add ${more} more. How many is that in all?`,
        answer: a + b,
        sum,
        nudge: t`心里记住${start}，添一个，数一个。 | Keep ${start} in your head, and say a number for each you add.`,
        pointer: lit(
          t`点着这一堆，从${start}后面的数数起。 | Touch each of these, starting with the number after ${start}.`,
          smaller,
        ),
        simpler: more > 1 && { ask: t`${start}再添1个是几？ | What is ${start} and 1 more?`, answer: start + 1 },
      },
    ],
    explanation: t`把${a}和${b}合起来，从${start}接着数${more}个，${sum} = ${a + b}。
      | Put ${a} and ${b} together by counting on ${more} from ${start}: ${sum} = ${a + b}.`,
  };
}

/** Within 10: cross some out and see what is left. */
export function takeAway(a: number, b: number): Working {
  const sum = `${a} - ${b}`;
  const counters = (crossed?: number): Figure => ({
    kind: 'things',
    groups: [{ thing: 'circle', count: a, tint: 'blue', crossed }],
  });
  return {
    figure: counters(),
    answer: a - b,
    routes: [sum],
    steps: [
      {
        ask: t`算${sum}，要划掉几个圆片？ | For ${sum}, how many circles do we cross out?`,
        answer: b,
        writes: t`从${a}里去掉${b} | Take ${b} from ${a}`,
        nudge: t`减，就是去掉。 | Subtracting means taking away.`,
        pointer: t`看看减号后面的数。 | Look at the number after the minus sign.`,
      },
      {
        ask: t`还剩几个？ | How many are left?`,
        figure: counters(b),
        answer: a - b,
        sum,
        nudge: t`${a}可以分成${b}和几？ | ${a} splits into ${b} and what?`,
        pointer: lit(t`数一数没有划掉的。 | Count those that are not crossed out.`, 'group:0'),
        simpler: b > 1 && {
          ask: t`${a}个先去掉1个，剩几个？ | Take just 1 from ${a}. How many are left?`,
          answer: a - 1,
        },
      },
    ],
    explanation: t`从${a}里去掉${b}，还剩${a - b}，所以${sum} = ${a - b}。 | Taking ${b} from ${a} leaves ${a - b}, so ${sum} = ${a - b}.`,
  };
}

/** 凑十法, for two digits that make more than ten. */
export function makeTen(a: number, b: number): Working {
  const [big, small] = [Math.max(a, b), Math.min(a, b)];
  const [needed, left] = [10 - big, a + b - 10];
  const frames = (moved?: number): Figure => ({ kind: 'tenFrames', counts: [big, small], moved });
  return {
    figure: frames(),
    answer: a + b,
    routes: [`${a} + ${b}`, `${big} + ${needed} + (${small} - ${needed})`],
    steps: [
      {
        ask: t`${big}再添几就凑成10？ | How many more does ${big} need to make 10?`,
        answer: needed,
        writes: `${big} + ${needed} = 10`,
        nudge: t`从${big}接着数到10，要数几个？ | Count on from ${big} to 10. How many steps is that?`,
        pointer: lit(t`这个盒子还空着几格？ | How many spaces are empty in this frame?`, 'frame:0'),
      },
      {
        ask: t`从${small}里拿出${needed}去凑十，还剩几？ | Take ${needed} from the ${small} to fill the ten. How many are left?`,
        figure: frames(needed),
        answer: left,
        writes: t`${small}分成${needed}和${left} | ${small} splits into ${needed} and ${left}`,
        nudge: t`${small}可以分成${needed}和几？ | ${small} splits into ${needed} and what?`,
        pointer: lit(t`数一数留在这个盒子里的。 | Count those that stay in this frame.`, 'frame:1'),
      },
      {
        ask: t`满满的10个，再加${left}个，一共是多少？ | A full 10, and ${left} more. How many in all?`,
        answer: a + b,
        sum: `10 + ${left}`,
        nudge: t`10加几，就是十几。 | A ten and some ones make a number just past ten.`,
        pointer: lit(
          t`装满的不用数，从10接着数这几个。 | No need to count the full frame. Count these on from 10.`,
          'frame:1',
        ),
      },
    ],
    explanation: t`把${small}分成${needed}和${left}，${big} + ${needed} = 10，10 + ${left} = ${a + b}。
      | Split ${small} into ${needed} and ${left}. Then ${big} + ${needed} = 10, and 10 + ${left} = ${a + b}.`,
  };
}

/** 破十法, for a teen whose ones are too few. */
export function breakTen(a: number, b: number): Working {
  const [ones, fromTen] = [a - 10, 10 - b];
  const frames = (crossed?: number): Figure => ({ kind: 'tenFrames', counts: [10, ones], crossed });
  return {
    figure: frames(),
    answer: a - b,
    routes: [`${a} - ${b}`, `10 - ${b} + ${ones}`, `${a} - ${ones} - ${b - ones}`],
    steps: [
      {
        ask: t`${a}可以分成10和几？ | ${a} splits into 10 and what?`,
        answer: ones,
        writes: t`${a}分成10和${ones} | ${a} splits into 10 and ${ones}`,
        nudge: t`看看${a}的个位。 | Look at the ones in ${a}.`,
        pointer: lit(t`没装满的盒子里有几个？ | How many are in the frame that is not full?`, 'frame:1'),
      },
      {
        ask: t`${ones}个不够减，从10里去掉${b}，还剩几？ | ${ones} is too few, so take the ${b} from the 10. How many of the 10 are left?`,
        figure: frames(b),
        answer: fromTen,
        sum: `10 - ${b}`,
        nudge: t`${b}和几凑成10？ | ${b} and what make 10?`,
        pointer: lit(t`这个盒子里，没划掉的有几个？ | How many in this frame are not crossed out?`, 'frame:0'),
      },
      {
        ask: t`别忘了另外的${ones}个。一共还剩几个？ | Remember the other ${ones}. How many are left in all?`,
        answer: a - b,
        sum: `${fromTen} + ${ones}`,
        nudge: t`剩下的分在两处，要合起来。 | What is left is in both frames, so put it together.`,
        pointer: lit(t`把没划掉的全都数一数。 | Count all that are not crossed out.`, 'frame:0', 'frame:1'),
      },
    ],
    explanation: t`把${a}分成10和${ones}，10 - ${b} = ${fromTen}，${fromTen} + ${ones} = ${a - b}。也可以想${b} + ${a - b} = ${a}。
      | Split ${a} into 10 and ${ones}. Then 10 - ${b} = ${fromTen}, and ${fromTen} + ${ones} = ${a - b}. To check, ${b} + ${a - b} = ${a}.`,
  };
}
