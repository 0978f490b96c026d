import { type Bilingual, say } from '@/shared/language';
import type { Purpose } from '@/server/tutor/maths/rules/state';
import type { Bank } from './phrasing';

export const greeting = ({ zh, en }: Bilingual): Bank => [
  say(
    `你好，我是AI老师想想。今天我们一起学“${zh}”。`,
    `Hello! I'm Miss Xiang, your AI teacher. Today's lesson is “${en}”.`,
  ),
  say(`上课啦！我是AI老师想想，这节课学“${zh}”。`, `Hi! I'm Miss Xiang, your AI teacher, and our lesson is “${en}”.`),
];

export const PRACTICE_GREETING: Bank = [
  say('你好，我是AI老师想想，我们来练一练。', "Hello! I'm Miss Xiang, your AI teacher. Let's practise."),
];

/** What is said as a problem goes up on the board, given the name of its knowledge point. */
export const INTRODUCTIONS: Record<Purpose, (point: Bilingual) => Bank> = {
  opener: () => [say('先来热热身。', "Let's warm up first."), say('先做个小热身。', 'First, a little warm-up.')],
  prerequisite: () => [
    say('先用学过的题热热身。', "Let's warm up first."),
    say('先复习一道学过的题。', 'First, a quick warm-up.'),
  ],
  lastMistake: ({ zh, en }) => [
    say(
      `上次“${zh}”有点难，先做道新题热热身。`,
      `“${en}” tripped you up last time, so let's warm up with a new question on it.`,
    ),
  ],
  weakPoint: ({ zh, en }) => [say(`先热热身，把“${zh}”练得更稳些。`, `Let's warm up by getting steadier at “${en}”.`)],
  story: () => [
    say('来看新问题，我们一起想。', "Here's a new problem for us both."),
    say('看黑板，这道题我们一起做。', "Let's do this problem together."),
  ],
  practice: () => [
    say('这道题交给你。', 'This problem is all yours.'),
    say('现在你自己试试。', 'Now have a go by yourself.'),
    say('来练一道。', "Here's a problem to practise on."),
    say('这道题你来当主角。', 'You take the lead this time.'),
    say('新题来了。', 'Here comes a new problem.'),
    say('看看这道题。', 'See what you make of this.'),
    say('请看黑板上的题。', 'Have a look at the board.'),
    say('这道题，先自己想一想。', 'Think this through on your own first.'),
  ],
  newType: () => [
    say('最后来一道新题型，问法有点不一样。', 'Last comes a different kind of question.'),
    say('换个问法，看看今天学的怎么用。', "Let's use today's idea in a new way."),
  ],
  twin: () => [
    say('换一道差不多的，慢慢来。', "Here's a similar problem. We'll go slowly."),
    say('再来一道，我陪你一起做。', "Let's try another together."),
    say('这道和刚才的很像。', 'This is a lot like the last problem.'),
    say('换一道新的，我多帮你一点。', 'A fresh start, with more help from me.'),
    say('同样的办法，换道题试试。', 'Same idea, new problem.'),
  ],
  detour: ({ zh, en }) => [
    say(`我们先回头看看“${zh}”，它能帮上忙。`, `Let's step back to “${en}” for a moment. It will help.`),
    say(`先绕个小弯，练一道“${zh}”。`, `We'll take a short detour through “${en}”.`),
  ],
  afterDetour: () => [
    say('现在回到刚才那种题。', "Now let's go back to the kind of problem we had before."),
    say('带着这个办法，我们回去再试试。', "Let's take that idea back and try again."),
  ],
  challenge: () => [
    say('挑战题来了，这次不分小步。', "Here's a harder problem, with no small steps."),
    say('试试这道更难的，直接说结果。', 'Try this harder problem, and go straight for the answer.'),
  ],
  taught: () => [say('我们把这道题一步一步弄明白。', "Let's go through this problem step by step.")],
  yourTurn: () => [say('再来一道很像的，这次你自己做。', "Here's another like it, for you to do by yourself.")],
};

export const ASK_WHOLE: Bank = [
  say('黑板上这道题，答案是什么？', "What's your answer to the problem on the board?"),
  say('看看黑板，想好了告诉我。', 'Look at the board, and tell me your answer.'),
  say('这道题，你觉得答案是什么？', 'What do you think the answer is?'),
  say('再看看题，告诉我答案。', 'Look at the problem again, then answer.'),
  say('题目在黑板上，想好再答。', 'The question is on the board. Have a go.'),
];

export const LOOK_THEN_GO_ON: Bank = [
  say('看一眼黑板，再继续。', 'Look over the board, then go on.'),
  say('过程写在黑板上了。', 'The working is on the board.'),
  say('准备好了就继续。', "Go on when you're ready."),
  say('对照黑板想一想，再往下走。', 'Check the board, then carry on.'),
  say('我们接着往下学吧。', 'Shall we carry on?'),
  say('好了就点“继续”。', 'Tap Continue when you like.'),
  say('我们接着来。', "Let's keep going."),
  say('喘口气，再继续。', 'Take a breath, then on we go.'),
  say('有问题就问，没有就继续。', 'Ask me anything about it, or go on.'),
  say('可以往下走了。', 'Ready to go on?'),
];

export const OUT_OF_TURNS = say(
  '今天想了很久，我们先到这里。',
  "You've been thinking for a long time, so we'll stop here.",
);
export const REMEMBER = say('记住：', 'Remember:');
export const ON_TO_QUIZ: Bank = [
  say('准备好了就去做小测吧。', "When you're ready, try the quiz."),
  say('这节课上完啦，接下来是小测。', 'That was the whole lesson. The quiz comes next.'),
  say('去小测里试试今天学的吧。', "Go and try today's idea in the quiz."),
];
export const NEEDS_MORE_PRACTICE: Bank = [
  say(
    '这个内容还要再练练，这很正常。先歇一歇，再去试试小测。',
    "This needs more practice, and that's normal. Have a rest before you try the quiz.",
  ),
  say(
    '今天先学到这里，还不熟也没关系。休息好了再做小测。',
    "That's enough for now, and it's okay not to be sure yet. The quiz can wait until you've rested.",
  ),
];
export const PRACTICE_OVER: Bank = [
  say('这次练习到这里。', "That's the end of this practice."),
  say('练完啦，休息一下眼睛吧。', 'All done. Give your eyes a rest.'),
];

export function describeRemaining(problemCount: number): Bilingual {
  if (problemCount === 0) return say('顺利的话，这道就是最后一道。', 'If all goes well, this is the last problem.');
  return say(
    `顺利的话，这道后面还有${problemCount}道题。`,
    `If all goes well, we have ${problemCount} more after this one.`,
  );
}
export const QUIZ_FOLLOWS = say('然后是小测。', 'Then comes the quiz.');
