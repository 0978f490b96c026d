import { type Bilingual, say } from '@/shared/language';
import type { FormReason, WrongReason } from '@/shared/marking/mark';
import type { Bank, Phrase } from './phrasing';

export const YES: Bank = [
  say('对了。', "That's right."),
  say('没错。', 'Yes.'),
  say('就是这样。', "That's it."),
  say('答对啦。', "You've got it."),
  say('完全正确。', 'Exactly.'),
  say('对，就是它。', 'Yes, that works.'),
  say('嗯，对的。', 'Spot on.'),
  say('正是。', 'Quite right.'),
];

export const yesItIs = (answer: string): Bank => [
  say(`对，是${answer}。`, `Yes, ${answer}.`),
  say(`没错，${answer}。`, `That's right, ${answer}.`),
  say(`${answer}，答对了。`, `${answer} it is.`),
  say(`嗯，就是${answer}。`, `Exactly, ${answer}.`),
];

export const stateSkippedAnswer = (answer: string) =>
  say(`这个小问题的答案是${answer}。`, `The smaller question's answer is ${answer}.`);
export const confirmProblemAnswer = (answer: string) =>
  say(`整道题的答案正是你说的${answer}。`, `The whole problem comes to ${answer}, as you said.`);
export const confirmStepAnswer = (answer: string) =>
  say(`原来那一步的答案正是你说的${answer}。`, `The step we were on comes to ${answer}, as you said.`);

export const PRAISE = {
  corrected: [
    say('你回头再想，自己改对了。', 'You thought again and fixed it.'),
    say('错了不放弃，真好。', "You didn't give up."),
    say('再试一次就成了。', 'Having another go did it.'),
    say('会改错，就是进步。', 'You put it right yourself.'),
  ],
  usedHint: [
    say('你把提示用上了。', 'You used the hint well.'),
    say('顺着线索，你想出来了。', 'You followed the clue.'),
    say('刚才还拿不准，现在想通了。', "You weren't sure, and you got there."),
  ],
  showedWorking: [
    say('你还写出了算式。', 'You showed your working, too.'),
    say('连过程都说清楚了。', 'You told me how you got it, too.'),
  ],
  alone: [
    say('整道题都是你自己想出来的。', 'You worked it all out yourself.'),
    say('没用提示就做出来了。', 'You did that without a hint.'),
    say('一次就做对了。', 'You got it on your first try.'),
    say('这道题全靠你自己。', 'That was all your own work.'),
    say('办法是你自己找到的。', 'You found the way on your own.'),
  ],
  finished: [
    say('一步一步，你把整道题做完了。', 'Step by step, you finished the whole problem.'),
    say('你坚持做到了最后。', 'You stayed with it to the end.'),
    say('小步连起来，这道题就解决了。', 'Your small steps have solved the problem.'),
  ],
} satisfies Record<string, Bank>;

export const THINK_BEFORE_PICKING: Bank = [
  say('想一想，为什么是它。', 'Take a moment to see why.'),
  say('下次先想好理由，再选。', 'Next time, find a reason before you pick.'),
  say('试出来了，还要想明白才好。', 'You found it by trying, so now think why it fits.'),
];

export const trueSoFar = (sum: string): Bank => [
  say(`${sum}，这一步成立。`, `${sum} is true.`),
  say(`你先算了${sum}，这一步没问题。`, `You started with ${sum}, and that holds.`),
];
export const PART_OF_THE_WAY: Bank = [
  say('这个数用得上，你已经走了一段。', "That number is useful. You're part of the way there."),
  say('你找到了中间的一个结果。', "You've found something we need on the way."),
];
export const FINISH_IT: Bank = [
  say('接着往下想，题目问的是什么？', 'Keep going: what does the question ask for?'),
  say('还没做完，接下来呢？', "It isn't finished yet. What comes next?"),
  say('照你的办法做下去，结果是什么？', 'Carry on your way. What do you get in the end?'),
];

const sameValue = (zh: string, en: string): Bank => [
  say(`大小是对的。${zh}`, `The value is right. ${en}`),
  say(`只差写法了。${zh}`, `Only the way it's written needs to change. ${en}`),
];

/** For an answer that cannot count yet, and costs no attempt. */
export const ASK_TO_RESTATE: Record<FormReason | 'malformed' | 'rivalValues', Phrase> = {
  notReduced: sameValue('还能再化简吗？', 'Can you make it simpler?'),
  needsFraction: sameValue('写成分数是多少？', 'What is it as a fraction?'),
  needsImproper: sameValue('写成假分数是多少？', 'What is it as an improper fraction?'),
  needsMixed: sameValue('写成带分数是多少？', 'What is it as a mixed number?'),
  needsDecimal: sameValue('写成小数是多少？', 'What is it as a decimal?'),
  needsPercent: sameValue('写成百分数是多少？', 'What is it as a percentage?'),
  needsRatio: sameValue('写成比是几比几？', 'What is it as a ratio?'),
  needs24Hour: say('时刻是对的。用24时计时法怎么写？', "That's the right time. What is it on the 24-hour clock?"),
  needsWords: sameValue('用文字怎么写？', 'How is it written in words?'),
  otherUnit: say(
    '数量是对的。换成题目要的单位是多少？',
    "That's the right amount. What is it in the unit we were asked for?",
  ),
  unfinishedSum: [
    say('这样列式可以。算出来是多少？', "That's a calculation that works. What does it come to?"),
    say('思路有了。把得数算出来吧？', 'You have a way to do it. Can you work out the result?'),
  ],
  needsExpression: say(
    '得数是对的。这里要列算式，你是怎么算的？',
    "That's the right result. Can you write the calculation that gives it?",
  ),
  needsEquation: say(
    '得数是对的。这里要列方程：把字母当成已知的数，哪两边相等？',
    "That's the right result. Now write an equation: with the letter as a number, which sides are equal?",
  ),
  needsMultiplication: say(
    '这样连加也对。相同的数相加，用乘法怎样写？',
    'Adding them up works too. The same number repeats, so how can you write it with ×?',
  ),
  needsAddition: say(
    '用乘法也对。这里要写成加法算式，是哪些数相加？',
    'Multiplying works too. Here we need it as an addition: which numbers are added?',
  ),
  otherExpression: say(
    '这个算式的得数是对的。直接用黑板上给的数，算式怎样写？',
    'Your calculation has the right result. Can you write it with just the numbers on the board?',
  ),
  incomplete: say(
    '你说的这些都对，不过还没说全。完整的答案是什么？',
    "What you have is right, but it isn't all. What is the full answer?",
  ),
  rivalValues: [
    say('我听到了不止一个答案。你决定选哪个？', 'I heard more than a single answer. Which will you go with?'),
    say('你在几个答案之间犹豫。哪个更有把握？', "You're torn between answers. Which are you surer of?"),
  ],
  malformed: [
    say('这个数好像没写完整。再写一次好吗？', "That number doesn't look finished. Can you enter it again?"),
    say('这个数我没读出来。重新写一下好吗？', "I couldn't read that number. Will you write it again?"),
  ],
};

export const DIGITS_REVERSED: Bank = [
  say(
    '每一位都算对了，只是顺序反了。竖式从右往左算，得数要从左往右输入。',
    'Your digits are right, just in reverse. We work columns from the right, but type the answer from the left.',
  ),
  say(
    '数字都对，倒过来就行。先输入最左边那一位，最后输入最右边的。',
    'The digits are right, so just turn them round. Type the leftmost digit first, and the rightmost last.',
  ),
];
export const LAST_DIGIT_ONLY = say(
  '最右边这一位算对了。接着算完，再把整个得数从左往右输入。',
  'That is the rightmost digit. Work out the rest, then type the whole answer from the left.',
);

export const BOX_DIGITS_ONLY: Bank = [
  say(
    '方框里的数算对了。连上已经写好的，完整的结果是多少？',
    'That is right for the box. With the digits already written, what is the whole result?',
  ),
  say(
    '对，方框里就填它。再把完整的结果从左往右输入。',
    'Yes, that goes in the box. Now type the whole result from the left.',
  ),
];

/** For a wrong answer whose fault the marker can name. */
export const ASK_ABOUT_SLIP: Record<WrongReason, Bilingual> = {
  wrongUnit: say('看看你写的单位，和题目问的一样吗？', 'Look at your unit. Is it what the question asks for?'),
  missingRemainder: say('正好分完了吗？', 'Does it share out exactly, or is something left over?'),
  reversed: say('再读读题，谁应该排在前面？', 'Read the question again. Which should come first?'),
};

export const NOT_YET: Bank = [
  say('还不对，没关系。', "Not yet, and that's okay."),
  say('这个答案还不对。', "That isn't it yet."),
  say('嗯，这里要再想想。', 'Hmm, that needs another look.'),
  say('这次没对，不要紧。', 'Not this time.'),
  say('还不对，我们查一查。', "Not quite. Let's check."),
  say('和我想的不一样。', "That's not what I get."),
  say('还不是这个答案。', "That isn't the answer yet."),
  say('有个地方没对上。', 'Something has slipped.'),
  say('还不对，别着急。', 'Not right yet.'),
  say('先停一下，这里还不对。', "Wait, that's not quite it."),
];

export const STILL_NOT: Bank = [
  say('还是不对，我来帮你。', 'Not yet, so let me help.'),
  say('还没对，换个角度看。', "Not quite, so let's try another way."),
  say('这次也没对，别灰心。', "That isn't it either, but don't worry."),
  say('还不是，不过你一直在试。', "Not yet, but you're sticking with it."),
  say('还不对，这里是有点绕。', 'Not yet. This bit is tricky.'),
  say('还不对，我们一起想。', "Not yet, so let's think together."),
  say('还没找到，别着急。', "Not there yet, and that's okay."),
  say('还是没对上，慢慢来。', "Still not it, so let's go slowly."),
];

export const SAME_AGAIN: Bank = [
  say('还是这个答案，我们一起查一查。', "The same answer, so let's check it together."),
  say('和刚才一样，还是不对。', "That's the same as before, and it isn't right yet."),
  say('又是它，可能卡在同一处了。', 'The same again, so let me help.'),
];

export const NOT_YET_AND_HARD: Bank = [
  say('还不对，我知道这里不容易。', "Not yet, and I know this isn't easy."),
  say('这次没对上，觉得难也没关系。', "Not this time, and it's okay to find it hard."),
];

export const howDidYouGet = (given: string): Bank => [
  say(`你是怎么得到${given}的？`, `How did you get ${given}?`),
  say(`说说看，${given}是怎么来的？`, `Tell me, how did you get to ${given}?`),
  say(`你是怎么想到${given}的？`, `How did you work out ${given}?`),
];
export const HOW_DID_YOU_CHOOSE: Bank = [
  say('你是怎么想的？', 'How did you decide?'),
  say('说说看，你为什么这样选？', 'Tell me, what made you choose that?'),
  say('你是从哪里看出来的？', 'How could you tell?'),
];
export const TELL_OR_RETRY: Bank = [
  say('说给我听，或者再答一次。', 'Tell me, or just try again.'),
  say('也可以重新想一想再答。', 'Or think it over and answer again.'),
  say('发现错了，直接改就行。', 'If you spot the slip, just fix it.'),
  say('也可以检查一下，重新答。', 'Or check it and answer again.'),
  say('想再答一次也行。', 'You can have another go, too.'),
];
export const THEN_ANSWER_AGAIN: Bank = [
  say('想一想，再试一次。', 'Think about that, and try again.'),
  say('检查一下，再答一次。', 'Check that, then have another go.'),
  say('想好了，重新答。', 'Then give me your new answer.'),
  say('想明白了，就改一改。', 'Then see if your answer changes.'),
  say('再告诉我新的答案吧。', 'Have a think, then answer again.'),
];

export const LOOK_TOGETHER: Bank = [
  say('还不对，我们一起看。', "Not quite, so let's look together."),
  say('没关系，我做给你看。', "Never mind, I'll show you."),
  say('来看看它是怎么做的。', "Let's see how it's done."),
  say('这里卡住了，我来讲。', "We're stuck, so let me show you."),
  say('别着急，跟我看一遍。', 'Follow it through with me.'),
  say('这次看看我怎么想。', 'Watch how I do it this time.'),
  say('我们一起把它看明白。', "Let's make sense of it together."),
  say('换我来做，你来看。', "I'll take a turn now."),
];
export const SLOW_DOWN: Bank = [
  say('慢一点，先想再答。', "Let's slow down and think first."),
  say('慢慢来，不用抢时间。', "Slow down, it isn't a race."),
  say('不急着猜，放慢一点。', "No need to guess. Let's go slowly."),
  say('慢一点，多想一会儿。', 'Slow down, and give yourself time.'),
];
export const stepComesTo = (answer: string) => say(`这一步的答案是${answer}。`, `This step's answer is ${answer}.`);
export const stateFinalAnswer = (answer: string) => say(`最后的答案是${answer}。`, `The final answer is ${answer}.`);
export const answerIs = (answer: string) => say(`答案是${answer}。`, `The answer is ${answer}.`);

export const WORKING_IS_ON_BOARD: Bank = [
  say('每一步都写在黑板上了。', 'Every step is on the board.'),
  say('看黑板，找找哪里不一样。', 'Compare your way with the board.'),
  say('整道题的做法在黑板上。', 'The whole working is on the board.'),
];
