import {
  count,
  faq,
  gcd,
  intWhere,
  keyIdea,
  newType,
  nth,
  placeName,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { onBoard, over, portionBar } from '@/content/maths/methods';

const wrongRepeatingBlock: Misconception = {
  id: 'wrong-repeating-block',
  name: t`循环节找错 | Picks the wrong repeating block`,
  errorType: 'concept',
  ask: t`把你找的这一段连着写几遍，和原来的小数一样吗？ | Write your block out several times. Does it match the decimal?`,
  habit: t`把不重复的数字也算进循环节，或数错了起点；要找依次不断重复的那一段。 | A digit that does not repeat is counted in, or the block starts in the wrong place. Only what repeats belongs to it.`,
};

const longMeansEndless: Misconception = {
  id: 'long-decimal-as-endless',
  name: t`以为位数多就是除不尽 | Takes a long decimal for an endless one`,
  errorType: 'concept',
  ask: t`再往下除一两位，余数会不会变成0？ | If you divide a little further, might the remainder reach 0?`,
  habit: t`除了几位就断定除不尽；余数重复出现，商才会循环。 | The division is given up too soon. A quotient recurs only when a remainder comes round again.`,
};

/** Divides until a remainder is 0 or comes round again. */
function expand(a: number, b: number) {
  const remainders: number[] = [];
  let rest = a % b;
  for (; rest > 0 && !remainders.includes(rest); rest = (rest * 10) % b) remainders.push(rest);
  const digits = remainders.map((each) => Math.floor((each * 10) / b)).join('');
  const start = rest > 0 ? remainders.indexOf(rest) : digits.length;
  const [lead, block] = [digits.slice(0, start), digits.slice(start)];
  const repeats = block.repeat(block.length > 2 ? 2 : 3);
  return { a, b, lead, block, rest, shown: `${Math.floor(a / b)}.${lead}${repeats}${block && '…'}` };
}

function recurring({ random, level }: Recipe, shortest = 1) {
  const divisors = level([3, 9, 11], [6, 11, 15, 33], [22, 27, 37, 55]);
  return random.until(
    () => expand(random.int(4, 80), random.pick(divisors)),
    ({ block }) => block.length >= shortest && !block.startsWith('0'),
  );
}

const blockStep = ({ lead, block, shown }: ReturnType<typeof expand>): StepSketch => ({
  ask: t`${shown}的循环节是什么？ | What is the repeating block of ${shown}?`,
  answer: block,
  traps: [lead + block, block + block, [...block].reverse().join('')].map((given) =>
    trap(wrongRepeatingBlock, Number(given)),
  ),
  writes: t`循环节是${block} | The repeating block is ${block}`,
  nudge: t`只看小数部分，哪一段在依次不断地重复？ | Look only after the point. Which stretch keeps coming round?`,
  pointer: t`从小数点后第${lead.length + 1}位起，找最短的重复的一段。
    | Start at decimal place ${lead.length + 1}, and find the shortest stretch that repeats.`,
});

const findBlock = skill('find-block', (recipe) => {
  const quotient = recurring(recipe);
  const { a, b, lead, block, shown } = quotient;
  const finding = blockStep(quotient);
  return {
    prompt: t`${a} ÷ ${b}的商是${shown}，它的循环节是什么？
      | Dividing ${a} by ${b} starts off as ${shown} What is its repeating block?`,
    figure: onBoard(shown),
    answer: block,
    traps: finding.traps,
    steps: [
      {
        ask: t`从小数点后第几位起，数字开始循环？ | At which decimal place does the repeating start?`,
        answer: lead.length + 1,
        writes: t`从第${lead.length + 1}位起循环 | It repeats from place ${lead.length + 1}`,
        nudge: t`紧跟小数点的那个数字，后面还按规律出现吗？ | Does the digit just after the point keep coming back?`,
        pointer: t`从省略号往左看，规律到哪里为止？ | Read back from the dots. How far does the pattern hold?`,
      },
      finding,
    ],
    explanation: t`从小数点后第${lead.length + 1}位起，${block}依次不断重复出现，它就是循环节。
      | From decimal place ${lead.length + 1}, the block ${block} comes round again and again.`,
  };
});

const endsOrNot = story('ends-or-not', ({ random, level }) => {
  const pieces = random.pick(level([3, 4], [3, 4, 6, 8, 9], [6, 8, 11, 12, 16]));
  const metres = intWhere(random, pieces + 1, pieces * 3, (length) => gcd(length, pieces) === 1);
  const { block, rest, shown } = expand(metres, pieces);
  const [ends, recurs] = [t`有限小数 | It ends`, t`循环小数 | It recurs`];
  const first = ((metres % pieces) * 10) % pieces;
  const remainderStep = (before: number, place: number): StepSketch => ({
    ask: t`余${before}，添0再除。除完${placeName(place)}，余数是几？
      | With ${before} left, add a 0 and divide. What is the remainder after the ${placeName(place)}?`,
    answer: (before * 10) % pieces,
    writes: t`${placeName(place)}商${Math.floor((before * 10) / pieces)}，余${(before * 10) % pieces}
      | Digit ${Math.floor((before * 10) / pieces)}, remainder ${(before * 10) % pieces}`,
    nudge: t`余数决定了下一位商几。 | The remainder decides the next digit.`,
    pointer: t`${before * 10}里最多有几个${pieces}？还剩多少？ | How many ${pieces}s fit into ${before * 10}, and what is left?`,
  });
  return {
    prompt: t`把${metres}米彩带平均分给${pieces}个小组。每组分到的米数，是有限小数还是循环小数？
      | ${pieces} groups share ${metres} m of ribbon equally. As a decimal, does each share end or recur?`,
    figure: portionBar(over(1, pieces), count(metres, 'm'), '?'),
    answer: whether(!block, ends, recurs),
    traps: [trap(longMeansEndless, recurs)],
    steps: [
      remainderStep(metres % pieces, -1),
      remainderStep(first, -2),
      {
        ask: t`照这样除下去，商是哪一种小数？ | If you carry on like this, what does the quotient do?`,
        nudge: t`余数会变成0，还是会重复出现？ | Will the remainder reach 0, or come round again?`,
        pointer: t`看看刚才的余数，需要的话再除两位。 | Look at the remainders so far, and divide further if you need to.`,
      },
    ],
    explanation: block
      ? t`余数${rest}重复出现，商也跟着重复，是循环小数${shown}。 | The remainder ${rest} comes round again, so the digits recur: ${shown}`
      : t`除到余数是0就结束了，商是有限小数${shown}。 | The remainder reaches 0, so the quotient ends: ${shown}.`,
  };
});

const farDigit = newType('guessAndTest', 'far-digit', (recipe) => {
  const quotient = recurring(recipe, 2);
  const { lead, block, shown } = quotient;
  const place = recipe.random.int(20, recipe.level(30, 60, 100));
  const inCycle = place - lead.length;
  const left = inCycle % block.length;
  const digit = nth([...block], left - 1);
  return {
    prompt: t`循环小数${shown}，小数点后第${place}位上是几？先猜，再想办法验证。
      | A recurring decimal runs ${shown} Which digit is in decimal place ${place}? Guess, then check.`,
    figure: onBoard(shown),
    answer: digit,
    traps: [trap(wrongRepeatingBlock, nth([...block], left))],
    steps: [
      blockStep(quotient),
      {
        ask: t`数到第${place}位，循环的数字按循环节分组，最后余几个？
          | Group the repeating digits into blocks, up to place ${place}. How many are left over?`,
        answer: left,
        writes: t`${Math.floor(inCycle / block.length)}组，余${left}个 | ${Math.floor(inCycle / block.length)} blocks, with ${left} over`,
        nudge: t`不参加循环的数字，要先去掉。 | Leave out any digit that does not repeat.`,
        pointer: t`有${inCycle}个数字，每${block.length}个一组。 | There are ${inCycle} digits, in blocks of ${block.length}.`,
      },
      {
        ask: t`那么第${place}位上是几？ | So which digit is in place ${place}?`,
        writes: t`第${place}位是${digit} | Place ${place} holds ${digit}`,
        nudge: t`余几，就是循环节里的第几个数字。 | The number left over tells you how far into the block to go.`,
        pointer: t`正好分完的话，它就是一组里的最后一个。 | If none is left over, it is the last digit of a block.`,
      },
    ],
    explanation: t`循环节是${block}。${inCycle}个循环的数字分成${Math.floor(inCycle / block.length)}组，余${left}个，所以第${place}位是${digit}。
      | The block is ${block}. The ${inCycle} repeating digits make ${Math.floor(inCycle / block.length)} blocks with ${left} over, so place ${place} holds ${digit}.`,
  };
});

export const recurringDecimals: MathsPoint = {
  id: 'recurring-decimals',
  name: t`循环小数 | Recurring decimals`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['reasoning', 'numberSense'],
  prerequisites: ['decimal-divided-by-whole'],
  keyTerms: ['循环小数', '循环节', '有限小数', '无限小数', 'recurring'],
  bigIdea: t`余数重复出现，商的数字就会跟着不断重复。重复的那一段叫循环节。
    | When a remainder comes round again, the quotient’s digits repeat for ever. The stretch that repeats is its block.`,
  commonQuestions: [
    faq(
      t`为什么会一直重复？ | Why does it keep repeating?`,
      '重复, 一直, repeating, forever',
      t`余数总比除数小，只有那么几种。同样的余数再出现，后面的计算就和前面一样了。
        | There are only so many possible remainders. When one comes back, the same working follows all over again.`,
    ),
    faq(
      t`循环小数怎样简写？ | Is there a short way to write it?`,
      '简写, 圆点, 简便, short, dot',
      t`只写一个循环节，在它的首位和末位数字上面各点一个圆点。
        | Write the block once, with a dot above its first digit and its last.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么看出一个小数是不是在循环？ | How can you tell whether a decimal recurs?`,
    keyIdeas: [
      keyIdea(
        t`余数或一段数字依次不断重复出现。 | A remainder, or a stretch of digits, keeps repeating.`,
        '重复, 余数, 一直, 不断, repeat, remainder, again',
        t`往后写下去，你会看到什么？ | What would you see if you kept writing?`,
      ),
    ],
    weakReason: t`小数位数很多，就是循环小数。 | Any decimal with lots of digits recurs.`,
  },
  misconceptions: [wrongRepeatingBlock, longMeansEndless],
  generators: [findBlock, endsOrNot, farDigit],
};
