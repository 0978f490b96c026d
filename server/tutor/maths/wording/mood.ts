import type { MoodStrip } from '@/shared/contracts/tutor';
import { say } from '@/shared/language';
import type { Habit } from '@/server/tutor/maths/rules/state';
import { ASKS_FOR_EASIER, GRUMBLE } from '@/server/tutor/mood/grumbles';
import type { Bank } from './phrasing';

/** Each line must suit every cause of its mood: a miss, a silence or the child's own words. */
export const STRIPS: Record<Exclude<MoodStrip['tone'], 'care'>, Bank> = {
  encourage: [
    say('别着急，慢慢来。', 'No rush. Take it slowly.'),
    say('学新东西，要花点时间。', 'New things take time.'),
    say('一点一点来，能学会的。', 'You can learn this.'),
    say('每想一次，就更近一点。', 'Every bit of thinking brings you closer.'),
    say('慢慢走，也能走得很远。', 'Slow and steady gets there too.'),
    say('谁都有不顺的时候。', 'Everyone has hard moments.'),
    say('深吸一口气，再来。', 'Take a deep breath.'),
    say('肯动脑筋，就有收获。', 'Thinking always counts.'),
    say('一次只想一小步。', 'One small step at a time.'),
    say('需要帮忙，随时告诉我。', 'Ask for help whenever you like.'),
    say('不用比快，想明白最重要。', "It isn't a race."),
    say('难题也是由小问题组成的。', 'Hard problems are made of small ones.'),
  ],
  challenge: [
    say('来点挑战！', 'Time for a challenge!'),
    say('看你的了！', 'Over to you!'),
    say('露一手吧！', 'Show what you can do!'),
  ],
  comeback: [
    say('你挺过来了！', 'You kept going!'),
    say('坚持有了结果！', 'Sticking with it worked!'),
    say('又找回节奏啦！', "You're back on track!"),
    say('难关过去了！', 'You got through it!'),
  ],
};

export const IT_FEELS_HARD: Bank = [
  say('觉得难很正常，我们慢慢来。', "It's okay to find this hard. We'll go gently."),
  say('我听到了，这种感觉不好受。', "I hear you. That doesn't feel nice."),
  say('学新东西，谁都会有这种时候。', 'Everyone feels like that sometimes.'),
  say('这里确实不容易。', "This really isn't easy."),
];

export const IT_FEELS_DULL: Bank = [
  say('我听到了。我们只看眼前这一点。', "I hear you. Let's look at just this bit."),
  say('提不起劲的时候，谁都有。', 'Everyone finds it a drag sometimes.'),
];

export interface Feeling {
  cue: RegExp;
  reply: Bank;
  needsRest?: boolean;
  needsEasierProblem?: boolean;
  isUnrelatedToProblem?: boolean;
}

export const FEELINGS: Feeling[] = [
  {
    cue: ASKS_FOR_EASIER,
    needsEasierProblem: true,
    reply: [say('好，不加难度，我来帮你。', "All right, nothing harder. I'll help.")],
  },
  {
    cue: GRUMBLE,
    isUnrelatedToProblem: true,
    reply: [
      say(
        '这样心里是不好受，可以和信任的大人说说。在这里，慢一点、答错了都没关系。',
        "That doesn't feel nice, and you can tell a grown-up you trust. Here it's fine to go slowly or get it wrong.",
      ),
      say('我听到了，谢谢你告诉我。我们按你的速度来。', "I hear you. Thanks for telling me. We'll go at your pace."),
    ],
  },
  {
    cue: /笨|傻|蠢|[很太好]差|比我|没用|不行|stupid|dumb|idiot|useless|bad at|no good/i,
    reply: [
      say('不是你不行，学东西本来就要慢慢来。', "It isn't you. Learning just takes time."),
      say('你一点也不差，只是还没学会。', "There's nothing wrong with you. You're still learning."),
    ],
  },
  {
    cue: /不想再?[学做算写上]|不[学做写算玩]了|放弃|下课|[能可]不.{0,3}[做学]了|\b(stop|quit|don['’]?t want to)\b/i,
    needsRest: true,
    reply: [
      say('不想做的时候，谁都有。', "We all have times when we don't feel like it."),
      say('我听到了，不勉强你。', "I hear you, and I won't push."),
      say('谢谢你直接告诉我。', 'Thank you for saying so.'),
    ],
  },
  {
    cue: /烦|讨厌|垃圾|生气|气死|\b(hate|annoy\w*|angry|fed up)\b/i,
    reply: [
      say('烦的时候，先喘口气。', "It's no fun feeling cross. Take a breath."),
      say('心里烦，说出来就好。', "It's all right to feel cross about it."),
    ],
  },
  {
    cue: /累|困[了死]|[好犯我太]困(?!难)|想睡|瞌睡|tired|sleepy/i,
    needsRest: true,
    isUnrelatedToProblem: true,
    reply: [
      say('动脑筋是会累的，我们放轻松一点。', "Thinking is tiring work, so let's take it gently."),
      say('累了就慢一点，不用硬撑。', "If you're tired, we can slow right down."),
    ],
  },
  {
    cue: /哭|呜呜|难过|伤心|不开心|不高兴|委屈|\b(sad|cry|crying)\b/i,
    needsRest: true,
    isUnrelatedToProblem: true,
    reply: [say('心里难受也没关系，先缓一缓。', "It's okay to feel upset. Take a moment.")],
  },
];

export const QUIET_NUDGE: Bank = [
  say('这里是要多想一会儿。', 'This does take some thinking.'),
  say('不着急。', "There's no hurry."),
  say('要是卡住了，也没关系。', "If you're stuck, that's all right."),
  say('一时想不出来，很正常。', "It's fine if nothing comes yet."),
];

export const DID_NOT_RUSH = say('你没有急着答，这很好。', "I like that you didn't rush.");

export const TAKE_YOUR_TIME: Bank = [
  say('好，你慢慢想。', 'Take your time.'),
  say('不着急，想好了再说。', "No hurry. Tell me when you're ready."),
  say('想多久都可以。', 'Think for as long as you need.'),
  say('可以在黑板上写写画画。', 'You can scribble on the board if it helps.'),
];

export const ENCOURAGEMENT: Bank = [
  say('别灰心，弄懂就是进步。', "Don't worry, you're learning."),
  say('多练几次就熟了，加油。', 'It gets easier. Keep going!'),
  say('别灰心，你也能学会。', "Don't give up. You can learn this."),
  say('下次就有办法了，加油。', 'Now you know a way. Keep going!'),
  say('努力不会白费，加油。', 'Effort pays off. Keep going!'),
  say('学会要花点时间，别灰心。', "Learning takes time, so don't worry."),
  say('错了不要紧，加油。', 'Mistakes are okay. Keep going!'),
  say('多见几次就会了，别灰心。', "It takes a few goes. Don't give up."),
  say('一次懂一点就很好，加油。', 'Bit by bit, you can do this.'),
  say('练着练着就会了，加油。', 'Practice will get you there. Keep going!'),
];

export const youWorkedOut = (working: string) =>
  say(`前面的“${working}”就是你自己想出来的。`, `You worked out “${working}” yourself earlier.`);

/** Said of a habit only once the record shows it, the most telling first. */
export const HABIT_PRAISE: [Habit, Bank][] = [
  ['solvedAlone', [say('前面有道题，你没用提示就做出来了。', 'You solved an earlier problem with no hints.')]],
  ['corrected', [say('前面另一个问题，你答错后改对过。', 'You fixed a mistake on an earlier question.')]],
  ['cameBack', [say('前面有一次不顺，你也坚持过来了。', 'It felt hard before too, and you came through.')]],
  ['explained', [say('前面你还把道理讲给我听了。', 'You even told me why the method works.')]],
  ['pickedReason', [say('前面讲道理时，你选对过。', 'You picked out the right reason earlier.')]],
  ['ownRoute', [say('前面你自己找到过一条思路。', 'You found a way in by yourself earlier.')]],
  ['toldMethod', [say('你愿意把想法说出来，这很有用。', 'You did well to tell me your thinking.')]],
  ['askedQuestion', [say('你不懂就问，这是好习惯。', 'You did well to ask questions.')]],
  ['askedForHelp', [say('你卡住时知道求助，这很好。', 'You did well to ask for help.')]],
  ['keptTrying', [say('你敢动手试，这很好。', 'You had a go, and that takes courage.')]],
  ['toldFeeling', [say('你能把感觉说出来，这很好。', "I'm glad you told me how you feel.")]],
];

export const COMEBACK: Bank = [
  say('刚才不容易，你坚持下来了。', 'That was hard, and you kept going.'),
  say('你看，接着做就做对了。', 'See? You carried on, and you got it.'),
  say('你没放弃，就做到了。', "You didn't give up, and you did it."),
  say('坚持一下，就有了结果。', 'You stayed with it, and it worked.'),
  say('刚才不太顺，现在答对了。', 'That was a rough moment, and now you have it.'),
];

export const OFFER_BREAK: Bank = [
  say('累了可以休息一下，进度会保存。', 'You can take a break. Your place is saved.'),
  say('想休息或者先停下，都可以。', "It's fine to have a break, or to stop here."),
  say('休息一会儿再学也行。', 'Have a break if you need one.'),
];
export const WELCOME_BACK: Bank = [
  say('休息好啦。', 'Welcome back.'),
  say('我们轻轻松松接着来。', "Let's ease back in."),
];

export const READY_FOR_MORE: Bank = [
  say('那我们加点难度。', "Then let's make it harder."),
  say('好，给你来点难的。', "All right, let's step it up."),
];
export const HARDER_IF_SOLVED = say(
  '先自己做对这道，下一道就加难度。',
  'Solve this one by yourself, and the next will be harder.',
);
export const MASTER_THIS_FIRST: Bank = [
  say('我们先把这种题做稳，再加难度。', "Let's get steady at this kind before anything harder."),
  say('不急，先把眼前的弄明白。', "No rush. Let's be sure of this one first."),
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

export const MOVE_ALONG: Bank = [
  say('好，那我们不多停了。', "All right, we won't stay on this."),
  say('那我们走快一点。', "Then let's move along."),
];

export const HARDER_AFTER_EXPLAINING: Bank = [
  say('做得真顺，讲完道理就做挑战题。', 'A harder problem is coming, after we talk about this one.'),
];
