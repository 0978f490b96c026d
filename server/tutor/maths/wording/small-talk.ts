import { say } from '@/shared/language';
import { APP_QUESTIONS } from './app-questions';
import { TAKE_YOUR_TIME } from './mood';
import { NEEDS } from './needs';
import type { Bank } from './phrasing';

export interface SmallTalk {
  cue: RegExp;
  reply: Bank;
  /** The open question is not put again afterwards. */
  leavesInPeace?: boolean;
  /** Shows the break button in place of the open question. */
  offersBreak?: boolean;
}

/** Matches a message that holds only these words, perhaps addressed to the teacher. */
const only = ({ source }: RegExp) =>
  new RegExp(
    `^(想想)?(老师)?[,，\\s]*(${source})[呀啊吧啦哦\\s,，]*(老师|miss xiang|miss|teacher|please)?[!！。.~…]*$`,
    'i',
  );

export const SMALL_TALK: SmallTalk[] = [
  ...NEEDS,
  ...APP_QUESTIONS,
  {
    cue: /你是(不是)?(真人|人类?|机器人?|AI|谁|男|女)|你(吃饭|睡觉|有孩子|结婚|住在?[哪手]|累[不吗]|会做吗)|你叫什么|你几岁|你多大|\b(are|r) (you|u) (an? )?(real|human|robot|ai|person|bot)\b|who are you|your name|how old are you/i,
    reply: [
      say(
        '我是AI老师想想，不是真人，专门帮你想数学题。',
        "I'm Miss Xiang, an AI teacher, not a person. I'm here to help you think about maths.",
      ),
      say('我是一个AI，也就是电脑程序。', "I'm an AI, which is a kind of computer program."),
    ],
  },
  {
    cue: /我(爱|喜欢)你|你(爱|喜欢)我|[做当]我的?(好?朋友|妈妈|姐姐)|\bi (love|like) (you|u)\b|\bdo (you|u) (love|like) me|\bbe my (best )?(friend|mum|mom)/i,
    reply: [
      say(
        '你真友善。我是AI，只会教数学；心里话可以说给家人和朋友听。',
        "That's kind of you. I'm an AI that teaches maths, so save your warm words for your family and friends.",
      ),
    ],
  },
  {
    cue: only(/你好|您好|老师好|早上好|下午好|晚上好|hello|hi|hey|good (morning|afternoon|evening)/),
    reply: [say('你好呀！', 'Hello!'), say('你好，我在听。', "Hi, I'm listening.")],
  },
  {
    cue: only(/谢谢[你您]?|多谢|thanks|thank you|thx/),
    reply: [say('不客气。', "You're welcome."), say('不用谢。', 'Any time.')],
  },
  {
    cue: only(/对不起|抱歉|不好意思|(i'?m )?sorry|my bad|oops/),
    reply: [
      say('没关系，学习本来就会出错。', "There's nothing to be sorry for. Slips are part of learning."),
      say('不要紧。', "That's quite all right."),
    ],
  },
  {
    cue: only(
      /等(一下|等|我一下|一会儿?|会儿?)|稍等|[让我再还在]+(想|算)(一?[想算下])?|呃+|[hue]+m+|wait( a (sec|second|minute|moment))?|(hold|hang) on|let me (think|see|try)|(i'?m )?(still )?thinking/,
    ),
    reply: TAKE_YOUR_TIME,
    leavesInPeace: true,
  },
  {
    cue: /学.{0,3}(有(什么|啥)用|干[嘛吗什])|为什么要学|\bwhy (do|should) (i|we) (even )?(have to |need to )?(learn|know)\b|\bwhen will (i|we) (ever )?(use|need)/i,
    reply: [
      say('买东西、看时间、分东西，都要用数学。', 'We use maths to shop, tell the time and share things fairly.'),
      say('今天学会了，以后的题就好懂了。', 'What you learn today makes later maths easier.'),
    ],
  },
  {
    cue: only(/[哈嘿嘻呵]{2,}|(ha|he){2,}|lol/),
    reply: [say('笑一笑，接着想。', 'Have a laugh, then think on.'), say('好啦，我们接着来。', 'All right, on we go.')],
  },
  {
    cue: /[能以].*用计算[器机]|\b(use|get|need) (a|my|the) calculator/i,
    reply: [
      say(
        '这道题靠自己想就行，可以在黑板上写写画画。',
        "You won't need a calculator for this. Scribble on the board if it helps.",
      ),
    ],
  },
  {
    cue: /你[是个真好太很才大]+(猪|笨|傻|蠢|坏|烦|丑)|(笨蛋?|臭|坏|垃圾)老师|你有病|神经病|傻[逼b]|[打揍]你|卸载|闭嘴|滚[开蛋]|^滚$|\b(you('?re| are)|ur|u r) (so |an? )?(stupid|dumb|idiot|mean|annoying)|you suck|shut up/i,
    reply: [
      say(
        '听起来你有点生气。我们好好说，哪里不顺可以告诉我。',
        "You sound cross. Let's keep our words kind, and you can tell me which part is bothering you.",
      ),
      say('不高兴可以直接说，不用说难听的话。', "It's fine to be annoyed, and you can say so without unkind words."),
    ],
  },
  {
    cue: /你(是不是|会不?会?)?生我?的?气[了吗]|\bare (you|u) (mad|angry|cross)/i,
    reply: [say('我不会生气，答错多少次都没关系。', "I don't get cross, however many tries it takes.")],
  },
  {
    cue: only(/我?回来[了啦]|i'?m back/),
    reply: [say('欢迎回来。', 'Welcome back.')],
  },
  {
    cue: only(/加油|好?耶+|夸夸我|我(厉害|棒)(吧|吗|不厉害|不棒)\??|yay/),
    reply: [say('给你加油！', "I'm cheering you on!")],
  },
  {
    cue: /^(我(今年)?.{1,2}岁[了啦]?$|我.{0,4}考了.{1,3}分$|我掉了.颗牙|今天是?我的?生日|.{2}给我买了\D+$)/,
    reply: [say('谢谢你告诉我，我们接着学吧。', "Thanks for telling me. Let's carry on.")],
  },
  {
    cue: /老师(不是这[么样]教|教的不一样)/,
    reply: [
      say('一道题可以有几种办法，用学校教的也可以。', "There's more than one way, and your school's is fine too."),
    ],
  },
  {
    cue: /没有?(带|草稿)纸/,
    reply: [say('可以在黑板上打草稿。', 'You can scribble on the board.')],
  },
  {
    cue: /再见|拜拜|我要(走了|下线|去吃饭|去睡觉)|\b(good)?bye\b|\bi (have|need|got) to go[.!]*$/i,
    reply: [
      say('好，想停随时可以停，进度已经保存了。', 'You can stop whenever you like. Your place is saved.'),
      say('去吧，下次打开就从这里接着学。', "Off you go. Next time we'll pick up from here."),
    ],
    leavesInPeace: true,
  },
];
