import { defineStrings } from './define-strings';

export const day = defineStrings({
  en: {
    rest: {
      title: 'Time to rest your eyes',
      text: 'Stand up, stretch, and look at something far away. I’ll keep your place.',
      seconds: 'Look away for {{seconds}} s',
      done: 'I’ve had my rest',
    },
    dailyLimit: {
      title: 'That’s all for today',
      text: 'You did a lot of thinking. Go and play, and I’ll see you tomorrow!',
    },
    bedtime: { title: 'It’s bedtime', text: 'Your brain keeps learning while you sleep. Good night!' },
    stop: 'Stop for today',
    goodbye: 'See you tomorrow',
    finish: 'Finish this one first',
  },
  zh: {
    rest: {
      title: '让眼睛休息一下',
      text: '站起来伸个懒腰，看看远处。学到哪儿，我帮你记着。',
      seconds: '再远眺 {{seconds}} 秒',
      done: '我休息好了',
    },
    dailyLimit: { title: '今天就学到这里', text: '今天动了不少脑筋。去玩一会儿吧，我们明天见！' },
    bedtime: { title: '该睡觉啦', text: '睡个好觉，今天学的会记得更牢。晚安！' },
    stop: '明天再学',
    goodbye: '明天见',
    finish: '先把这个做完',
  },
});
