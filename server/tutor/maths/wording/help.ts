import { type Bilingual, say } from '@/shared/language';
import type { Bank } from './phrasing';

export const FINE_NOT_TO_KNOW: Bank = [
  say('不知道也没关系。', "It's fine not to know yet."),
  say('谢谢你告诉我卡住了。', "Thanks for telling me you're stuck."),
  say('还没想出来很正常。', 'Getting stuck is part of learning.'),
  say('没事，我们一起想。', "No problem, we'll think together."),
  say('那我来搭把手。', 'Then let me give you a hand.'),
  say('别担心，慢慢来。', "Don't worry, there's no rush."),
];

export const GLAD_TO_HELP: Bank = [
  say('好，我给你指个方向。', 'Of course.'),
  say('我来帮你。', "I'll help."),
  say('没问题。', 'Sure.'),
  say('好，我们一起看。', "Let's look together."),
  say('来，我陪你想。', 'Happy to help.'),
];

export const NOT_TELLING: Bank = [
  say('答案先留给你来发现。', "I'll leave the answer for you to find."),
  say('我说了，你就没机会想啦。', "If I told you, you'd miss the thinking."),
  say('我不说答案，但我会帮你。', "I won't give the answer, but I will help."),
  say('自己想出来的，记得最牢。', 'What you work out yourself sticks best.'),
  say('别急，我们一起把它找出来。', "Let's find it together instead."),
];

export const TEST_YOUR_IDEA: Bank = [
  say('有自己的想法很好，我们来验证。', "It's good to speak up. Let's test it."),
  say('不用听我的，我们查一查。', "Don't just trust me. Let's check."),
  say('敢说不同意，很好。一起查查看。', "It's fine to disagree. We'll check together."),
  say('那我们一起验证一下。', "Then let's check it together."),
];

export const FIND_OUT_WHY: Bank = [
  say('问得好，我们来找找错在哪儿。', "Good question. Let's find the slip."),
  say('原因你自己就能发现。', 'You can spot the reason yourself.'),
  say('我们看看问题出在哪儿。', "Let's see where it went wrong."),
];

export const ONE_MORE_TRY: Bank = [
  say('先别急着放下，我来帮你。', 'Before we leave it, let me help.'),
  say('我们先再试一下。', "Let's give it another try first."),
];

export const NOT_IN_THE_MOOD: Bank = [
  say('提不起劲也没关系，只做一小步。', "It's okay not to feel like it. Just a small step."),
  say('好，不催你，我们慢慢来。', "All right, I won't rush you."),
  say('不用一下子做完，先看一点点。', "You don't have to do it all at once."),
  say('那这一步我陪你一起做。', "Then let's do this bit together."),
];

export const IN_STEPS: Bank = [
  say('我们把它拆成小步。', "Let's break it into small steps."),
  say('一步一步来。', "We'll go step by step."),
  say('先只想开头的一小步。', "We'll take just the first step."),
  say('我们从小问题想起。', "Let's begin with a small question."),
];

export const startWith = ({ zh, en }: Bilingual) => say(`可以从这里想起：${zh}`, `Here is where to start. ${en}`);

export const SMALLER_QUESTION: Bank = [
  say('先想一个更简单的。', "Here's something simpler first."),
  say('我们把步子再放小一点。', "Let's take a smaller step."),
  say('先回答这个小问题。', 'Try this little question first.'),
];

export const PICK_A_VALUE: Bank = [
  say('我给你几个答案，挑一挑。', 'Here are some answers to pick from.'),
  say('这次改成选一选。', 'This time you can choose.'),
  say('从下面几个里选。', 'Choose from the answers below.'),
];

export const ruleOut = (letter: string): Bank => [
  say(`不是${letter}哦，从剩下的里面选一个。`, `We can rule out option ${letter}.`),
  say(`不是${letter}，只看剩下的就好。`, `It isn't option ${letter}, so look only at the rest.`),
];

export const HAVE_A_GO: Bank = [
  say('大胆试，错了我们一起改。', 'Have a go. We can fix it together.'),
  say('把问题再读一遍，想好了再答。', 'Read the question again, and think before you answer.'),
  say('不用很确定，先试试看。', "You don't have to be sure. Give it a try."),
  say('再想一想，实在不会我就讲给你听。', "Think once more. If it still won't come, I'll show you how."),
  say('可以先写一写、画一画，再回答。', 'Write or draw it first, then answer.'),
];

export const SET_ASIDE: Bank = [
  say('这道题我们先放一放。', "Let's put this problem aside for now."),
  say('这道先不做了。', "We'll leave this problem for now."),
  say('这道题留到以后再想。', 'This problem can wait for another day.'),
];

export const CLUE_IN_ADVANCE: Bank = [
  say('先给你一条线索：', "Here's a clue to start with."),
  say('这次带着提示想：', 'This time you get a hint first.'),
  say('可以这样想：', "Here's a way to think about it."),
];

export const HINT_ANSWERED: Bank = [
  say('小问题答对了，用它接着想。', 'Yes, that answers my little question. Now use it.'),
  say('对，这个小问题你想通了。', "Yes, you've worked out the clue."),
  say('没错，线索找到了，再往前走一步。', "That's the clue solved. Now take it further."),
];

/** Each line is true whether `given` answers the hint rightly, answers it wrongly or was meant for the step. */
export const unverifiedHintReply = (given: string): Bank => [
  say(
    `${given}还不是这一步的答案。如果你是在回答提示，就接着往下想。`,
    `${given} isn't this step's answer yet. If it was for my hint, think on from there.`,
  ),
  say(
    `这一步要找的数不是${given}。顺着提示再想想。`,
    `This step needs something other than ${given}. Keep following the hint.`,
  ),
];

export const CLUE_AGAIN: Bank = [
  say('再听听这条线索：', "Here's the clue again."),
  say('关键还是这一句：', 'This is the clue that matters.'),
];
