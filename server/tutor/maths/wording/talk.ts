import { type Bilingual, say } from '@/shared/language';
import type { Bank } from './phrasing';

export const GOOD_QUESTION: Bank = [
  say('问得好。', 'Good question.'),
  say('这个问题值得想。', "That's worth asking."),
  say('谢谢你问出来。', "I'm glad you asked."),
  say('爱提问是好习惯。', "It's good to ask."),
];

export const OFF_TOPIC: Bank = [
  say('这个留到课后和家人聊吧。', 'Tell your family about that after the lesson.'),
  say('这个先放一边，我们做数学。', "Let's leave that for now."),
  say('现在是数学时间哦。', "It's maths time now."),
  say('别的事课后再说吧。', 'That can wait until after our maths.'),
];

export const DID_NOT_CATCH: Bank = [
  say('这句我没看懂。', "I didn't understand that."),
  say('是不是按错了？没关系。', 'Did your finger slip? No harm done.'),
  say('我没明白你的意思。', "I'm not sure what you meant."),
];

export const HOW_DOES_IT_FIT: Bank = [
  say('咦，我没听懂，先看题吧。', "Hmm, you've lost me. Back to our problem."),
  say('我听到了。要我帮忙，就告诉我。', 'I hear you. Tell me if you want help.'),
  say('我没太明白，我们先回到题上。', "I'm not sure what you mean, so back to the maths."),
];

export const LOOK_FOR_IT: Bank = [
  say('做完这道题，你就更清楚了。', 'This problem will help you see why.'),
  say('告诉我是哪个词、哪一步不明白。', 'Tell me which word or step is puzzling you.'),
  say('我们从黑板上的题里找原因。', "Let's look for the reason on the board."),
];

export const USEFUL_IDEA: Bank = [
  say('这个想法值得试试。', 'That idea is worth trying.'),
  say('你想到了今天要用的办法，做做看。', "You're thinking about today's method, so try it out."),
];

/** The idea may be a wrong one, so it is not endorsed. */
export const TRY_YOUR_IDEA: Bank = [
  say('好，再看看题目问的是什么。', 'First check what the question asks for.'),
  say('想一想，这样做求出的是什么。', 'Think about what that would tell you.'),
  say('再对照问题看一看。', 'Check that against the question.'),
];

export const NEXT_WILL_HELP: Bank = [
  say('还没想通也没关系，再看一遍黑板。', "It's okay if it hasn't clicked yet. Read the board once more."),
  say('有疑问很正常，把每一步都查一查。', "It's fine to have doubts. Check each line on the board."),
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
    cue: /(?<!你)猜|蒙|随[便手]|[瞎乱][按点选写填说打输]|guess|random/i,
    reply: say('谢谢你告诉我是猜的。', 'Thanks for telling me it was a guess.'),
  },
  {
    cue: /忘|漏|看错|写错|按错|forg[eo]t|missed|misread|mistake|oops/i,
    reply: say('你自己在找原因，这就是检查。', "Good, you're looking for the slip yourself."),
  },
  {
    cue: /数的|数了|数出|手指|count|finger/i,
    reply: say('你是数出来的，小心别数漏。', "So you counted. It's easy to lose your place."),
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
    cue: /加(?!油)|合起来|\badd|plus/i,
    reply: say('你用的是加法。我们对照题目查一查。', "So you added. Let's check that against the question."),
  },
  {
    cue: /看|图|画|look|picture|drew|\bsaw\b/i,
    reply: say('你是看出来的。那我们再看仔细些。', "So you went by how it looks. Let's look more closely."),
  },
];

export const GO_OVER_IT: Bank = [
  say('我来讲一讲。', 'Let me talk it through.'),
  say('我们再理一遍。', "Let's go over it."),
];

/** For a reply to a hint's own question, which code cannot mark. */
export const USE_THAT_THOUGHT: Bank = [
  say('对照题目验证一下，再来答：', 'Check that against the problem, then try this.'),
  say('看看题目是不是这样，再想：', 'See if the problem agrees, then try this.'),
];

export const TELL_ME_FIRST: Bank = [
  say('把答案告诉我，我来看看。', "Tell me your answer, and I'll check it."),
  say('我还没看到你的答案呢。', "I haven't seen your answer yet."),
];

export const PICK_FIRST: Bank = [
  say('这个数先记着，这一步要选一选。', 'Keep that number for now. This step needs a choice.'),
  say('先不急着算，从下面选一个。', 'No number is needed yet. Pick from the choices below.'),
];

export const ASK_FOR_EXACT_ANSWER = say(
  '先估一估可以，再想想到底是多少。',
  'A rough idea is a start. Now work it out.',
);
