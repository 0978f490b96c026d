import {
  CHILDREN,
  choice,
  intWhere,
  keyIdea,
  newType,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Figure, Misconception, StepSketch } from '@/content/maths/kit';
import type { ExplainBack } from '@/shared/item';

export const forgetsAClue: Misconception = {
  id: 'forgets-a-number-clue',
  name: t`只用了一条线索 | Uses only some of the clues`,
  errorType: 'misread',
  ask: t`把你的数放回去，每句话都对吗？ | Try your number in every clue. Do they all fit?`,
  habit: t`找到符合一条线索的数就停下了；每条线索都要核对。 | The search stops at a number that fits a single clue. Every clue has to be checked.`,
};

const NARROWING: ExplainBack = {
  ask: t`你是怎样找到这个数的？ | How did you track the number down?`,
  keyIdeas: [
    keyIdea(
      t`去掉太大的和太小的，在中间找。 | I ruled out what was too big or too small, and looked between.`,
      '中间, 之间, 去掉, 太大, 太小, 排除, between, rule, too big, too small',
      t`哪些数不可能？ | Which numbers could it not be?`,
    ),
  ],
  weakReason: t`只听最后一句话就够了。 | The last clue is all I need.`,
};

const between = (low: number, high: number): Figure => ({
  kind: 'numberLine',
  from: low,
  to: high,
  step: high - low > 20 ? 10 : 1,
  labels: [low, high],
});

export const numberRiddle = skill('number-riddle', ({ random, level }) => {
  const ten = random.int(2, level(4, 7, 9)) * 10;
  const [low, high] = [ten - random.int(3, 5), ten + random.int(3, 5)];
  const secret = intWhere(random, low + 1, high - 1, (n) => n !== ten);
  const decoy = secret < ten ? secret + 10 : secret - 10;
  return {
    prompt: t`我比${low}大，比${high}小，个位是${secret % 10}。我是几？ | I am more than ${low} and less than ${high}. I end in ${secret % 10}. What am I?`,
    figure: between(low, high),
    answer: secret,
    traps: [trap(forgetsAClue, decoy)],
    steps: [
      {
        ask: t`猜${decoy}，是大了还是小了？ | Is ${decoy} too big or too small?`,
        answer: whether(decoy > secret, t`大了 | Too big`, t`小了 | Too small`),
        writes: t`不是${decoy} | It is not ${decoy}`,
        nudge: t`它在这段数线上吗？ | Is it on this stretch of the line?`,
        pointer: t`把${decoy}和两头的数比一比。 | Compare ${decoy} with both ends.`,
      },
      {
        ask: t`那我是几？在数线上找一找。 | So what am I? Find me on the line.`,
        figure: between(low, high),
        handsOn: true,
        writes: `${low} < ${secret} < ${high}`,
        nudge: t`个位不能变，十位可以换。 | The last digit must stay, but the tens can change.`,
        pointer: t`从${low}往后数，听听个位。 | Count on from ${low}, and listen to the last digit.`,
      },
    ],
    explanation: t`${low}和${high}之间，个位是${secret % 10}的只有${secret}。 | Between ${low} and ${high}, only ${secret} ends in ${secret % 10}.`,
    explainBack: NARROWING,
  };
});

export const sweetJar = story('sweet-jar', ({ random, level }) => {
  const [[first, second], secret] = [twoOf(random, CHILDREN), random.int(25, 75)];
  const [low, high] = [secret - random.int(2, level(9, 6, 3)), secret + random.int(2, level(9, 6, 3))];
  const [under, over] = [low - random.int(1, 9), high + random.int(1, 9)];
  const clue = (guess: number, said: Bilingual): StepSketch => ({
    ask: t`猜${guess}${said}。糖比${guess}多还是少？ | ${guess} is ${said}. Are there more than ${guess}, or fewer?`,
    answer: whether(secret > guess, t`比${guess}多 | More than ${guess}`, t`比${guess}少 | Fewer than ${guess}`),
    nudge: t`“${said}”说的是猜的那个数。 | It is the guess that is ${said}.`,
    pointer: t`下一次，你会往大猜，还是往小猜？ | Would you guess higher next time, or lower?`,
  });
  return {
    prompt: t`猜罐里有几颗糖。${first}猜${low}，小了；${second}猜${high}，大了。可能是几颗？ | Guess the sweets in the jar. ${first} says ${low}: too small. ${second} says ${high}: too big. Which could it be?`,
    figure: between(low, high),
    answer: choice(secret, trap(forgetsAClue, under), trap(forgetsAClue, over)),
    steps: [
      clue(low, t`小了 | too small`),
      clue(high, t`大了 | too big`),
      {
        ask: t`可能是几颗？ | Which could it be?`,
        writes: `${low} < ${secret} < ${high}`,
        nudge: t`两句话都要符合。 | It must fit both clues.`,
        pointer: t`哪个数在${low}和${high}之间？ | Which lies between ${low} and ${high}?`,
      },
    ],
    explanation: t`要比${low}大，又比${high}小，这里只有${secret}符合。 | It is more than ${low} and less than ${high}. Of these, only ${secret} fits.`,
    explainBack: NARROWING,
  };
});

export const bestGuess = newType('choosePlan', 'best-guess', ({ random }) => {
  const [low, half] = [random.int(1, 3) * 10, random.int(2, 3) * 10];
  const [middle, high] = [low + half, low + half * 2];
  const ask = t`下一次猜几，就算猜错也能去掉一半？ | Which guess rules out half, even if it is wrong?`;
  return {
    prompt: sentences(t`要猜的数在${low}和${high}之间。 | The secret number is between ${low} and ${high}.`, ask),
    figure: between(low, high),
    answer: choice(middle, low + 1, high - 1, trap(forgetsAClue, high + 5)),
    steps: [
      {
        ask: t`猜${low + 1}，说“小了”。能去掉很多数吗？ | You guess ${low + 1}, and it is too small. Does that rule out many?`,
        answer: whether(false, t`能去掉很多 | Lots of them`, t`只去掉一个 | Just that number`),
        nudge: t`比它大的数，还有可能吗？ | Are the numbers above it still possible?`,
        pointer: t`在数线上找找${low + 1}在哪里。 | Find ${low + 1} on the line.`,
      },
      {
        ask,
        writes: t`猜正中间的${middle} | Guess the middle: ${middle}`,
        nudge: t`猜在哪里，两边剩下的同样多？ | Which guess leaves as many on each side?`,
        pointer: t`从两头一起，一格一格往里走。 | Step in from both ends together.`,
      },
    ],
    explanation: t`${middle}在正中间。不管大了还是小了，都能去掉一半。 | ${middle} is right in the middle. Too big or too small, half of the numbers go.`,
  };
});
