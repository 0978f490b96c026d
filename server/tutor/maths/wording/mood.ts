import type { MoodStrip } from '@/shared/contracts/tutor';
import { say } from '@/shared/language';
import type { Habit } from '@/server/tutor/maths/rules/state';
import type { Bank } from './phrasing';

export const STRIPS: Record<Exclude<MoodStrip['tone'], 'care'>, Bank> = {
  encourage: [
    say('别着急，我们走小一点的步子。', "No rush. We'll take a smaller step."),
    say('觉得难，说明你在学新东西。', "When it feels hard, you're learning something new."),
    say('现在不会，只是还没学会。', 'Not being able to do it yet is how learning starts.'),
    say('每试一次，就更近一点。', 'Every try brings you closer.'),
    say('慢慢来，也能走得很远。', 'Slow and steady gets there too.'),
    say('错误会告诉我们该看哪里。', 'Mistakes show us where to look.'),
    say('深吸一口气，再来。', 'Take a deep breath, and go again.'),
    say('肯动脑筋，就有收获。', 'All this thinking counts.'),
    say('一次只想一小步。', 'One small step at a time.'),
    say('卡住的时候，脑子正在用功。', 'Being stuck means your brain is at work.'),
    say('不用比快，想明白最重要。', "It isn't a race. Understanding is what counts."),
    say('难题也是由小问题组成的。', 'Hard problems are made of small ones.'),
  ],
  challenge: [
    say('加点难度！', 'Time for a challenge!'),
    say('步子迈大一点！', 'Bigger steps now!'),
    say('往上再走一级！', 'Up a level!'),
  ],
  comeback: [
    say('你挺过来了！', 'You came back from a hard spot!'),
    say('坚持有了结果！', 'Sticking with it worked!'),
    say('又找回节奏啦！', "You're back on track!"),
    say('难关过去了！', 'Over the hump!'),
  ],
};

export const IT_FEELS_HARD: Bank = [
  say('觉得难很正常，我们慢慢来。', "It's okay to find this hard. We'll go gently."),
  say('我听到了，卡住的感觉不好受。', "I hear you. Being stuck doesn't feel nice."),
  say('学新东西，谁都会有这种时候。', 'Everyone feels like that sometimes when they learn something new.'),
  say('这里确实不容易。', "This really isn't easy."),
];

export const FEELINGS: { cue: RegExp; reply: Bank; needsRest?: boolean }[] = [
  {
    cue: /笨|傻|蠢|没用|不行|stupid|dumb|idiot|useless|bad at|no good/i,
    reply: [
      say('不是你不行，是这一步迈得太大了。', "It isn't you. That step was just too big."),
      say(
        '一时不会不代表学不会，每个人都是这样学过来的。',
        'Being stuck says nothing bad about you. Everyone learns this way.',
      ),
    ],
  },
  {
    cue: /累|困了|好困|不想[学做算写]|不[学做]了|tired|sleepy|\b(stop|quit)\b/i,
    needsRest: true,
    reply: [
      say('动脑筋是会累的，我们放轻松一点。', "Thinking is tiring work, so let's take it gently."),
      say('累了就慢一点，不用硬撑。', "If you're tired, we can slow right down."),
    ],
  },
];

export const QUIET_NUDGE: Bank = [
  say('这里是要多想一会儿。', 'This does take some thinking.'),
  say('不着急，我来帮你起个头。', "There's no hurry. Let me help you get started."),
  say('要是卡住了，也没关系。', "If you're stuck, that's all right."),
  say('想不出来的时候，可以换个办法。', 'When nothing comes, it helps to try another way.'),
];

export const TAKE_YOUR_TIME: Bank = [
  say('好，你慢慢想。', 'Take your time.'),
  say('不着急，想好了再说。', "No hurry. Tell me when you're ready."),
  say('想多久都可以。', 'Think for as long as you need.'),
  say('可以在黑板上写写画画。', 'You can scribble on the board if it helps.'),
];

export const ENCOURAGEMENT: Bank = [
  say('别灰心，弄懂错题就是进步。', "Don't lose heart. Understanding a mistake is progress."),
  say('没关系，多练几次就熟了，加油。', "That's okay, it gets easier with practice. Keep going."),
  say('很多同学都在这里卡过，你也能学会。', 'Lots of children get stuck here, and you can learn it too.'),
  say('现在看过做法，下次就有办法了，加油。', "Now you've seen how, you'll have a way in next time. Keep going."),
  say('你的努力没有白费，我们继续加油。', "Your effort wasn't wasted. You're getting there."),
  say('学会一样东西本来就要时间，别着急。', "Learning takes time, so don't worry."),
  say('错了不要紧，弄明白就好，加油。', 'Mistakes are fine, as long as we learn from them. Keep going.'),
  say('这种题是要多见几次的，别灰心。', "This kind takes a few goes, so don't give up."),
  say('一次弄懂一点点就很好，加油。', 'Understanding a little more each time is plenty. You can do this.'),
  say('今天不会的，练着练着就会了。', "What's hard today gets easier with practice. Keep going."),
];

export const youWorkedOut = (working: string) =>
  say(`刚才“${working}”就是你自己想出来的。`, `You worked out “${working}” yourself earlier.`);

/** Said of a habit only once the record shows it, the most telling first. */
export const HABIT_PRAISE: [Habit, Bank][] = [
  ['solvedAlone', [say('前面有道题，你没用提示就做出来了。', 'You solved an earlier problem without a single hint.')]],
  ['corrected', [say('刚才你答错后，自己改对了。', 'Earlier you missed, thought again and put it right.')]],
  ['cameBack', [say('刚才那么难，你也坚持过来了。', 'It felt hard before too, and you came through.')]],
  ['explained', [say('刚才你还把道理讲给我听了。', 'You even told me why the method works.')]],
  ['pickedReason', [say('刚才你选对了道理。', 'You picked out the right reason earlier.')]],
  ['ownRoute', [say('你刚才自己找到了一条思路。', 'You found a way in by yourself earlier.')]],
  ['toldMethod', [say('你愿意把想法说出来，这很有用。', 'You told me how you were thinking, and that really helps.')]],
  ['askedQuestion', [say('你不懂就问，这是好习惯。', "You asked when you weren't sure, and that's a good habit.")]],
  ['askedForHelp', [say('你卡住时知道求助，这很好。', 'You spoke up when you were stuck, and that was wise.')]],
  [
    'keptTrying',
    [
      say('你敢动手试，这很了不起。', 'You had a go, and that takes courage.'),
      say('你一直在试，没有放弃。', "You've kept trying, and you haven't given up."),
    ],
  ],
  ['toldFeeling', [say('你能把感觉说出来，这很好。', 'You told me how you feel, and that was a good thing to do.')]],
  ['tookTime', [say('你没有乱猜，这很好。', "You haven't rushed into a guess, and that's good.")]],
];

export const COMEBACK: Bank = [
  say('刚才还觉得难，你坚持下来就做对了。', 'That felt hard a moment ago, and you kept going and got it.'),
  say('你看，卡住以后你又走出来了。', 'See? You were stuck, and you found your way out.'),
  say('你没放弃，这一步就拿下了。', "You didn't give up, and now you've done it."),
  say('从不会到会，靠的是你的坚持。', 'From stuck to solved, because you stayed with it.'),
  say('静下心来想，你就做到了。', 'You steadied yourself and came back.'),
];

export const OFFER_BREAK: Bank = [
  say(
    '累了可以先休息一下，做几次深呼吸；也可以下次再学，进度会保存。',
    'You can take a short breathing break, or stop for now. Your place is saved.',
  ),
  say('想休息一下或者先停下都可以，进度不会丢。', "It's fine to have a break or to stop here. Your place is saved."),
  say('需要的话就休息一会儿，回来还从这里开始。', "Have a break if you need it. We'll pick up from right here."),
];
export const WELCOME_BACK: Bank = [
  say('休息好啦。', 'Welcome back.'),
  say('我们轻轻松松接着来。', "Let's ease back in."),
];

export const READY_FOR_MORE: Bank = [
  say('那我们加点难度。', "Then let's make it more of a challenge."),
  say('看来可以走快一点。', 'It sounds like we can go faster.'),
];
export const SHOW_ME: Bank = [
  say('那就露一手，把这道题拿下。', 'Then show me: crack this problem.'),
  say('做对这道，我们就往前走。', "Get this right and we'll move along."),
  say('给你加个挑战：做完再换种方法检查。', "Here's an extra challenge: solve it, then check it a different way."),
];
export const SKIP_SMALL_STEPS: Bank = [
  say('你做得很顺，小步我们就跳过。', "You're moving well, so we'll skip the small steps."),
  say('剩下的不分步了，你直接做完。', 'No more small steps. Finish it your way.'),
];
export const HARDER_NEXT: Bank = [
  say('你做得很顺，后面的题我加点难度。', "You're moving well, so I'll make the next problem harder."),
  say('下一道给你来点挑战。', 'The next problem will be more of a challenge.'),
];
