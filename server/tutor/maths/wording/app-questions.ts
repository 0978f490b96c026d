import { say } from '@/shared/language';
import type { SmallTalk } from './small-talk';

/** Each reply states a fact about the product, and must change with it. */
export const APP_QUESTIONS: SmallTalk[] = [
  {
    cue: /^(老师)?你?(会不会|会|别|不要)告诉我?(妈|爸|家长).{0,4}$|(妈|爸|家长)(能|会)不?[能会]?(看[到见]|知道)|\b(will you|don'?t) tell my (m[ou]m|dad|parents)/i,
    reply: [
      say(
        '家长能看到我们的对话和你的学习情况，这样才好帮你。',
        'Your parents can see our chat and how you are doing, so that they can help.',
      ),
    ],
  },
  {
    cue: /你能?看得?[见到]我[吗么?]|\bcan (you|u) see me\b/i,
    reply: [say('我看不见你，只知道你发来的话。', "I can't see you. I only know what you send me.")],
  },
  {
    cue: /扣分|有.{0,2}奖[励品]|给我.{0,2}星星?[吧嘛!。]*$|小测(难|有)/,
    reply: [
      say(
        '上课答错不扣分。星星看小测的成绩，小测还可以重做。',
        'Mistakes in a lesson cost nothing. Stars come from the quiz, and you can redo it.',
      ),
    ],
  },
  {
    cue: /没有?声音|声音.{0,2}(难听|[大小吵])|[说读讲]得?太快/,
    reply: [
      say(
        '朗读可以用喇叭按钮开关。想再听，就告诉我“再说一遍”。',
        'The speaker button turns my voice on or off. You can also ask me to say it again.',
      ),
    ],
  },
  {
    cue: /怎么(输入|打(字|分数|小数点|不出))|键盘|字太小|^(又|好|太)?卡[了啊]|[按点]不[了动]/,
    reply: [
      say('我看不到你的屏幕，请身边的大人帮你看一下吧。', "I can't see your screen, so ask a grown-up to take a look."),
    ],
  },
  {
    cue: /题目?(是不是)?(出错|错了|有问题)|你(讲|教)[得的]不好|换个?老师/,
    reply: [
      say(
        '谢谢你告诉我。哪里不明白可以问，也可以点“提示”。',
        'Thanks for telling me. Ask about any part, or tap Hint.',
      ),
    ],
  },
];
