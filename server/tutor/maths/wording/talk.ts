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

export const SMALL_TALK: { cue: RegExp; reply: Bank; isParting?: boolean }[] = [
  {
    cue: /你是(不是)?(真人|人类?|机器人?|AI|谁)|你叫什么|你几岁|你多大|\b(are|r) (you|u) (an? )?(real|human|robot|ai|person|bot)\b|who are you|your name|how old are you/i,
    reply: [
      say(
        '我是AI老师想想，不是真人，专门帮你想数学题。',
        "I'm Miss Xiang, an AI teacher, not a person. I'm here to help you think about maths.",
      ),
      say('我是一个AI，也就是电脑程序。', "I'm an AI, which is a kind of computer program."),
    ],
  },
  {
    cue: /^(想想)?(老师)?(你好|您好|老师好|早上好|下午好|晚上好|hello|hi|hey|good (morning|afternoon|evening))[呀啊\s,，]*(老师|miss xiang|miss|teacher)?[!！。.~]*$/i,
    reply: [say('你好呀！', 'Hello!'), say('你好，我在听。', "Hi, I'm listening.")],
  },
  {
    cue: /^(谢谢|多谢|thanks|thank you|thx)[你您啦\s,，]*(老师|miss xiang|miss|teacher)?[!！。.~]*$/i,
    reply: [say('不客气。', "You're welcome."), say('不用谢，是你在动脑筋。', "You're doing the thinking.")],
  },
  {
    cue: /再见|拜拜|我要(走了|下线|去吃饭|去睡觉)|\b(good)?bye\b|\bi (have|need|got) to go[.!]*$/i,
    reply: [
      say('好，想停随时可以停，进度已经保存了。', 'You can stop whenever you like. Your place is saved.'),
      say('再见！下次打开，就从这里接着学。', "Goodbye! Next time we'll pick up from here."),
    ],
    isParting: true,
  },
];

/** Words that belong to any maths lesson. A bare "why?" is about whatever the tutor has just said. */
export const MATHS_TALK =
  /\d|[算题数式图步加减乘除]|答案|等于|单位|不对|错|这样|^(为什么|为啥|怎么会)[呀啊呢]?[?？]*$|^(but )?(why|how|what)( not| come| though| is (that|it)( so)?)?\W*$|\b(maths?|answer|number|sum|step|problem|question|picture|add|plus|minus|subtract|times|multipl|divid|equal|count|wrong|work|mean|method)/i;

export const ASKS_HOW_TO_START =
  /怎么(做|算|想|办|开始|写)|从哪|^(这|这题|题目)?是?(什么|啥)意思|how (do|can|should) (i|we|you) (do|start|begin|solve|work)|where do i|what do (i do|you mean)/i;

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
    reply: say(
      '你用了乘法。我们看看题里是不是有几个几。',
      "So you multiplied. Let's see what the equal groups are, if there are any.",
    ),
  },
  {
    cue: /除|平均分|divid|shared/i,
    reply: say(
      '你用了除法。我们看看题里要分的是什么。',
      "So you divided. Let's see what is being shared out, if anything.",
    ),
  },
  {
    cue: /减|去掉|subtract|minus|(take|took).*away/i,
    reply: say('你用了减法。我们看看是从什么里去掉什么。', "So you subtracted. Let's see what is taken from what."),
  },
  {
    cue: /加|合起来|\badd|plus/i,
    reply: say('你用了加法。我们看看合起来的是哪些部分。', "So you added. Let's see which parts belong together."),
  },
  {
    cue: /看|图|画|look|picture|drew|\bsaw\b/i,
    reply: say('你是看出来的。那我们再看仔细些。', "So you went by how it looks. Let's look more closely."),
  },
];
