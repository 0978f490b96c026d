import { type Bilingual, say } from '@/shared/language';
import type { Bank } from './phrasing';

export const GOOD_QUESTION: Bank = [
  say('问得好。', 'Good question.'),
  say('这个问题值得想。', "That's worth asking."),
  say('你在想道理，很好。', "I'm glad you asked."),
  say('我们来想想这个问题。', "Let's think about that."),
];

export const OFF_TOPIC: Bank = [
  say('这个留到课后和家人聊吧。', "That's something to chat about with your family after the lesson."),
  say('这个和题目没关系，我们先放一边。', "That isn't part of our maths, so let's leave it for now."),
  say('现在是数学时间，把心思收回来吧。', "It's maths time now, so let's bring our minds back."),
  say('别的事课后再说，我们先想数学。', 'That can wait until after our maths.'),
];

export const DID_NOT_CATCH: Bank = [
  say('这句我没看懂。', "I didn't understand that."),
  say('是不是按错了？没关系。', 'Did your finger slip? No harm done.'),
  say('我没明白你的意思。', "I'm not sure what you meant."),
];

export const HOW_DOES_IT_FIT: Bank = [
  say('我没看出这和题目的关系，我们先看黑板。', "I can't see how that fits our problem, so let's look at the board."),
  say(
    '这好像不是在说这道题。要是哪里不明白，可以问我。',
    "That doesn't seem to be about this problem. If something is unclear, ask me.",
  ),
  say('我不太确定你的意思，我们先回到题目上。', "I'm not sure what you mean by that, so let's go back to the maths."),
];

export const LOOK_FOR_IT: Bank = [
  say(
    '带着它看黑板上的题，一步一步做下来就清楚了。',
    'Keep it in mind as you go through the problem on the board, and it should get clearer.',
  ),
  say('说说是哪个词、哪一步不明白，我再讲给你听。', "Tell me which word or step is puzzling you, and I'll go over it."),
  say(
    '我们拿黑板上的题试一试，看能不能自己找到原因。',
    "Let's test it on the problem on the board, and see what we find.",
  ),
];

export const USEFUL_IDEA: Bank = [
  say('这个想法值得试试。', 'That idea is worth trying.'),
  say('你想到了今天要用的办法，做做看。', "You're thinking about today's method, so try it out."),
];

export const IT_COMES_DOWN_TO: Bank = [
  say('关键的道理是：', 'It comes down to this.'),
  say('可以这样想：', 'Think of it this way.'),
];

export const TRY_YOUR_IDEA: Bank = [
  say('我在听，照你的想法试试看。', "I'm listening. Try your idea and see where it leads."),
  say('有想法就好，顺着它做下去。', "It's good to have a plan. Follow it through."),
  say('你在想办法了，接着做。', "You're working on it, so keep going."),
];

export const NEXT_WILL_HELP: Bank = [
  say(
    '还没想通也没关系。对着黑板再看一遍，后面我们还会练。',
    "It's okay if it hasn't clicked yet. Read the board once more, and we'll practise it again.",
  ),
  say(
    '有疑问很正常。把黑板上的每一步都查一查。',
    "It's fine to have doubts. Check each line on the board for yourself.",
  ),
];

export const OVER_TO_YOU: Bank = [
  say('好，轮到你了。', 'Good, over to you.'),
  say('那就试试吧。', "Then let's try it."),
];
export const ONCE_MORE: Bank = [
  say('好，我再说一遍。', "Of course, I'll say it again."),
  say('再听一遍。', 'Here it is again.'),
  say('没问题，仔细听。', 'Sure, listen closely.'),
];

export const checkThisPart = (calculation: string) =>
  say(
    `看了你的过程，我找到了：${calculation}这里要重新算一算。`,
    `Your working shows me the spot: ${calculation} needs another look.`,
  );
export const thatPartHolds = (sum: string) => say(`${sum}，这部分没问题。`, `${sum}, so that part is fine.`);
export const THAT_PART_HOLDS = say('你说的这部分没问题。', 'That part of your working is fine.');
export const doesNotFit = (sum: string) =>
  say(
    `${sum}算得没错，不过要想想它是不是题目问的。`,
    `${sum} is true, but think about whether the question asks for that.`,
  );

export const THANKS_FOR_METHOD: Bank = [
  say('好，我们顺着再查一查。', "Thanks. Let's check it through."),
  say('好，那我们一起找找问题在哪儿。', "Okay, let's find the tricky spot together."),
  say('我们一起再理一理。', "Let's go over it together."),
];

/** Ways of working that children name, the most telling first. */
export const METHODS: { cue: RegExp; reply: Bilingual }[] = [
  {
    cue: /猜|蒙|随便|乱[写选填]|guess|random/i,
    reply: say(
      '你老实说是猜的，这很好。我们来找个有把握的办法。',
      "Thanks for being honest that it was a guess. Let's find a way to be sure.",
    ),
  },
  {
    cue: /忘|漏|看错|写错|按错|forg[eo]t|missed|misread|mistake|oops/i,
    reply: say('你自己在找原因，这就是检查。', "You're looking for the slip yourself, and that's what checking is."),
  },
  {
    cue: /数的|数了|数出|手指|count|finger/i,
    reply: say(
      '你是数出来的。数的时候容易多数或漏数，要按顺序来。',
      "So you counted. It's easy to skip or double up, so go in order.",
    ),
  },
  {
    cue: /口算|心算|脑子|in my head|mental/i,
    reply: say(
      '你是在心里算的。写下来更容易发现问题。',
      'So you did it in your head. Writing it down makes slips easier to see.',
    ),
  },
  {
    cue: /乘|口诀|times|multipl/i,
    reply: say('你用的是乘法。我们对照题目查一查。', "So you multiplied. Let's check that against the question."),
  },
  {
    cue: /除|平均分|divid|shared/i,
    reply: say('你用的是除法。我们对照题目查一查。', "So you divided. Let's check that against the question."),
  },
  {
    cue: /减|去掉|subtract|minus|(take|took).*away/i,
    reply: say('你用的是减法。我们对照题目查一查。', "So you subtracted. Let's check that against the question."),
  },
  {
    cue: /加|合起来|\badd|plus/i,
    reply: say('你用的是加法。我们对照题目查一查。', "So you added. Let's check that against the question."),
  },
  {
    cue: /看|图|画|look|picture|drew|\bsaw\b/i,
    reply: say('你是看出来的。那我们再看仔细些。', "So you went by how it looks. Let's look more closely."),
  },
];
