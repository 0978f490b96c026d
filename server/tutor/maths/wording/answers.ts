import { say } from '@/shared/language';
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

export const PRAISE = {
  corrected: [
    say('你回头再想，自己改对了。', 'You thought again and fixed it yourself.'),
    say('错了不放弃，这个习惯真好。', "You didn't give up after a miss, and it paid off."),
    say('再试一次就成了。', 'Having another go did it.'),
    say('会检查、会改正，这就是在进步。', 'Checking and changing your mind is how maths gets done.'),
  ],
  usedHint: [
    say('你把提示用上了。', 'You put the hint to good use.'),
    say('顺着线索，你自己想出来了。', 'You followed the clue and worked it out.'),
    say('刚才还拿不准，现在想通了。', "You weren't sure a moment ago, and you got there."),
  ],
  showedWorking: [
    say('你还写出了算式，思路一看就明白。', 'You showed your working, so I could follow your thinking.'),
    say('连过程都说清楚了。', 'You told me how you got it, too.'),
  ],
  jumpedAhead: [
    say('你直接想到了整道题的答案。', 'You went straight to the answer to the whole problem.'),
    say('后面的步骤你也自己想完了。', 'You did the rest of the steps on your own.'),
  ],
  alone: [
    say('整道题都是你自己想出来的。', 'You worked the whole problem out yourself.'),
    say('没用提示就做出来了。', 'You did that without a hint.'),
    say('题目你读得很仔细。', 'You read that question carefully.'),
    say('这个方法你用得很稳。', 'You used the method steadily.'),
    say('认真想过，就有收获。', 'Your careful thinking paid off.'),
  ],
  finished: [
    say('一步一步，你把整道题做完了。', 'Step by step, you finished the whole problem.'),
    say('你坚持做到了最后。', 'You stayed with it to the end.'),
    say('小步连起来，这道题就解决了。', 'Your small steps have solved the problem.'),
  ],
} satisfies Record<string, Bank>;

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

/** For a wrong answer whose fault the marker can name. */
export const ASK_ABOUT_SLIP: Record<WrongReason, Phrase> = {
  wrongUnit: say('看看你写的单位，和题目问的一样吗？', 'Look at your unit. Is it what the question asks for?'),
  missingRemainder: say('正好分完了吗？', 'Does it share out exactly, or is something left over?'),
  reversed: say('再读读题，谁应该排在前面？', 'Read the question again. Which should come first?'),
};

export const NOT_YET: Bank = [
  say('还不对，没关系。', "Not yet, and that's okay."),
  say('这个答案还不对。', "That isn't it yet."),
  say('嗯，这里要再想想。', 'Hmm, that needs another look.'),
  say('还没对上，我们找找原因。', "Not this time. Let's find out why."),
  say('先别急，我们检查一下。', "Not quite. Let's check it."),
  say('和我想的不一样。', "That's not what I get."),
  say('还不是这个答案，我们回头看看。', "That isn't the answer yet, so let's look back."),
  say('有个地方没对上。', "Something doesn't match there."),
  say('这次不对，正好可以想想为什么。', 'Not right yet, which gives us something to think about.'),
  say('先停一下，这里还不对。', "Let's pause, because that isn't it yet."),
];

export const STILL_NOT: Bank = [
  say('还是不对，我来帮帮你。', 'Not yet, so let me help.'),
  say('还没对，我们换个角度。', "Not quite. Let's look at it another way."),
  say('这次也没对上，别灰心。', "That isn't it either, but don't lose heart."),
  say('还不是，不过你一直在试。', "Not yet, but you're sticking with it."),
  say('还不对，这里是有点绕。', 'Not this time. This bit is tricky.'),
  say('还不对，我给你一点线索。', "Not yet, so here's a clue."),
  say('还没找到，我们看得再细一点。', "Not there yet. Let's look more closely."),
  say('还是没对上，我们慢慢理。', "Still not it, so let's untangle it slowly."),
];

export const SAME_AGAIN: Bank = [
  say('你还是这个答案，那我们一起来查一查。', "You got the same answer again, so let's check it together."),
  say(
    '和刚才的答案一样，还是不对。换个办法看看。',
    "That's the same as before, and it isn't right yet. Let's try another way.",
  ),
  say('又得到这个答案，可能是同一处卡住了。', 'The same answer again, so the same spot may be tripping you up.'),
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
  say('你是从哪里看出来的？', 'How did you get that?'),
];
export const TELL_OR_RETRY: Bank = [
  say('可以说给我听，也可以直接再答一次。', 'You can tell me, or just try again.'),
  say('说一说，或者换个答案试试。', 'Talk me through it, or try a new answer.'),
  say('要是自己发现了问题，直接改就行。', 'If you spot the slip yourself, just change your answer.'),
  say('讲给我听，或者检查以后重新答。', 'Tell me your way, or check it and answer again.'),
  say('用几个字说说做法，或者再答一次。', 'Say it in a few words, or have another go.'),
];
export const THEN_ANSWER_AGAIN: Bank = [
  say('带着这个问题，再试一次。', 'Keep that in mind, and try again.'),
  say('检查一下，再答一次。', 'Check that, then have another go.'),
  say('心里想好，再重新答一次。', 'Think it over, then give me your new answer.'),
  say('想明白了，把答案改一改。', "When you've thought about that, change your answer."),
  say('想一想，再告诉我新的答案。', 'Have a think, then answer again.'),
];

export const LOOK_TOGETHER: Bank = [
  say('这道题不容易，我们一起来看。', "This is a tricky problem. Let's look at it together."),
  say('没关系，这次我做给你看。', "Never mind. I'll show you this time."),
  say('我们停一下，看看它是怎么做的。', "Let's pause and see how it's done."),
  say('这里卡住了，我来讲一讲。', "We're stuck here, so let me talk it through."),
  say('别着急，跟着我看一遍。', "There's no hurry. Follow it through with me."),
  say('你试了好几次，现在看看我怎么想。', "You've had several tries, so now watch how I think about it."),
  say('这道题我们一起把它看明白。', "Let's make sense of this together."),
  say('换我来做，你来找找哪里不一样。', "I'll take a turn, and you look for where our ways differ."),
];
export const SLOW_DOWN: Bank = [
  say('我们慢一点，先想再答，不用抢时间。', "Let's slow down. There's time to think before you answer."),
  say('慢慢来，想清楚比答得快更重要。', 'Slow down a little. Thinking matters more than speed.'),
  say('不着急猜，我们放慢一点看。', "No need to guess. Let's slow down and look."),
  say('放慢一点，给自己留点时间想。', 'Try slowing down, and give yourself time to think.'),
];
export const stepComesTo = (answer: string) =>
  say(
    `这一步的答案是${answer}。整道题这样想：`,
    `The answer to this step is ${answer}. Here is the whole problem worked out.`,
  );
export const answerIs = (answer: string) => say(`答案是${answer}。`, `The answer is ${answer}.`);
