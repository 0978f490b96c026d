import { explainMethod } from '@/content/maths/frames';
import { digitsOf, faq, keyIdea, lit, placeName, t } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { columnDivisions, misplacesQuotient } from './column-division';
import { takesAwayOnce } from './misconceptions';

function numbers({ random, focus, level }: Recipe): [all: number, by: number] {
  return random.until(
    (): [number, number] => {
      const [by, digit] = [random.int(2, level(4, 6, 9)), random.int(1, level(4, 9, 9))];
      const quotient =
        focus === 'middle' ? random.int(1, 4) * 100 + digit : random.int(level(1, 0, 0), 4) * 100 + digit * 10;
      return [quotient * by + (random.chance(level(0, 0.3, 0.7)) ? random.int(1, by - 1) : 0), by];
    },
    ([all]) => all > 99 && all < 1000,
  );
}

const whyZero = explainMethod('why-zero', (recipe) => {
  const [all, by] = numbers(recipe);
  const quotient = Math.floor(all / by);
  const [place, without] = [placeName(digitsOf(quotient).indexOf(0)), Number(String(quotient).replace('0', ''))];
  return {
    scene: t`${all} ÷ ${by}的商，${place}上的0不能省。 | In the quotient of ${all} ÷ ${by}, the 0 in the ${place} place must be written.`,
    figure: { kind: 'division', dividend: all, divisor: by, filled: 'all' },
    right: t`这一位不够商1，要用0占住位置 | That place gets nothing, and the 0 holds it open`,
    wrong: [
      t`被除数里有0，商里就一定有0 | A 0 in the dividend always puts a 0 in the quotient`,
      t`商必须和被除数的位数一样多 | A quotient must be as long as its dividend`,
      t`写上0更整齐，大小不变 | The 0 looks neater, and changes nothing`,
    ],
    steps: [
      {
        ask: t`漏掉0，商就成了${without}。乘回去，${without} × ${by}是多少？ | Without the 0 the quotient would be ${without}. Multiply back: what is ${without} × ${by}?`,
        answer: without * by,
        sum: `${without} × ${by}`,
        nudge: t`先估一估，它会接近${all}吗？ | Estimate first. Will it be near ${all}?`,
        pointer: t`用${by}去乘${without}的每一位。 | Multiply each digit of ${without} by ${by}.`,
      },
    ],
    pointer: lit(
      t`没有这个0，它前面的数字会跑到哪一位？ | Without it, where would the digit in front end up?`,
      'quotient',
    ),
    explanation: t`${place}上不够商1，就写0占位。漏掉它，${quotient}就变成${without}，乘回去只有${without * by}。
      | There is too little to share in the ${place} place, so a 0 holds it. Without that, ${quotient} becomes ${without}, which multiplies back to only ${without * by}.`,
  };
});

export const zerosInQuotient: MathsPoint = {
  id: 'zeros-in-quotient',
  name: t`商中有0的除法 | Zeros in the quotient`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['short-division'],
  focuses: ['middle', 'end'],
  keyTerms: ['商的中间', '商中间有', '商的末尾', '商末尾有', 'zero in the quotient'],
  bigIdea: t`商写出第一位以后，哪一位不够商1，就在那一位写0占位。 | Once the quotient has started, any place with too little to share gets a 0 to hold it.`,
  commonQuestions: [
    faq(
      t`0除以一个数得多少？ | What is 0 divided by a number?`,
      '0除以, 零除以, 0 divided, zero divided',
      t`没有东西可分，每份也就什么都没有。不过，除数不能是0。 | With nothing to share, each part gets nothing. But you can never divide by 0.`,
    ),
    faq(
      t`怎样发现自己漏了0？ | How can I spot a missing zero?`,
      '漏了, 漏写, missing, left out',
      t`先判断商是几位数，算完再数一数位数对不对。 | Decide first how many digits the quotient should have, and count them when you finish.`,
    ),
  ],
  explainBack: {
    ask: t`商里的0为什么一定要写？ | Why must the 0 in the quotient be written?`,
    keyIdeas: [
      keyIdea(
        t`那一位不够分，要用0占位，不然商就变小了。 | It holds a place with too little to share. Without it the quotient shrinks.`,
        '占位, 不够, 变小, 位数, hold, place, not enough',
        t`去掉它，商会变成多少？ | What would the quotient be without it?`,
      ),
    ],
    weakReason: t`被除数里有0，就把0抄上去。 | I just copy any 0 up from the dividend.`,
  },
  misconceptions: [misplacesQuotient, takesAwayOnce],
  generators: [...columnDivisions(numbers), whyZero],
};
