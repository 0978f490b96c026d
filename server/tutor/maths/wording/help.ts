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
  say('我说出来，你就没机会自己想啦。', "If I told you, you'd miss the chance to work it out."),
  say('我不说答案，但我会帮你。', "I won't give the answer, but I will help."),
  say('自己想出来的，记得最牢。', 'What you work out yourself sticks best.'),
  say('我知道你很想知道，我们一起把它找出来。', "I know you want to know. Let's find it together."),
];

export const TEST_YOUR_IDEA: Bank = [
  say('有自己的想法很好，我们来验证一下。', "It's good to stand up for your idea. Let's test it."),
  say('不用听我的，我们让题目来说话。', "Don't just take my word for it. Let's check."),
  say('敢提出不同意见，很好。我们一起查一查。', "I'm glad you say so when you disagree. We'll check it together."),
  say('那我们找找证据。', "Then let's look for proof."),
];

export const FIND_OUT_WHY: Bank = [
  say('想知道错在哪儿，这很好。我们来找一找。', "It's good that you want to know what went wrong. Let's find it."),
  say('问得好，原因你自己就能发现。', 'Good question, and you can spot the reason yourself.'),
  say('我们一起看看问题出在哪一步。', "Let's see where it went astray."),
];

export const ONE_MORE_TRY: Bank = [
  say('先别急着放下，我让它容易一点。', 'Before we leave it, let me make it easier.'),
  say('我们换个办法再试一下。', "Let's try it another way first."),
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
  say('我给你几个答案，挑出最合适的。', "I've put up some answers. Pick the best fit."),
  say('这次改成选一选。', 'This time you can choose from a few answers.'),
  say('从下面几个里选，可以逐个试试。', 'Choose from the answers below. You can try each in turn.'),
];

export const ruleOut = (letter: string): Bank => [
  say(`我帮你排除${letter}，再比比剩下的。`, `We can rule out option ${letter}. Compare the others.`),
  say(`不是${letter}，只看剩下的就好。`, `It isn't option ${letter}, so look only at the rest.`),
];

export const HAVE_A_GO: Bank = [
  say('大胆试一试，错了我们就一起改。', "Have a go. If it's wrong, we'll fix it together."),
  say(
    '线索都在这儿了，说出你觉得最有可能的答案就行。',
    'You have all the clues now, so tell me what seems most likely.',
  ),
  say('不用很确定，先试试看。', "You don't have to be sure. Give it a try."),
];

export const SET_ASIDE: Bank = [
  say('这道题我们先放一放。', "Let's put this problem aside for now."),
  say('这道先不做了。', "We'll leave this problem for now."),
  say('这道题留到以后再想。', 'This problem can wait for another day.'),
];
