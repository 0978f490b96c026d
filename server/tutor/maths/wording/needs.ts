import { say } from '@/shared/language';
import type { SmallTalk } from './small-talk';

/** Health, bodily needs and requests to stop. None is refused, and the question is not asked again. */
export const NEEDS: SmallTalk[] = [
  {
    cue: /(肚子|胃|牙|嗓子|喉咙|耳朵|眼睛?)(好|很|有点|太)?[疼痛]|头(好|很|有点)?晕[啊呀]?$|发烧|感冒|生病|(^我?|身体|肚子|眼睛)(有点|很|好)?不舒服|\bi (feel|am) (sick|ill)\b|\b(tummy|stomach|tooth) ?ache/i,
    reply: [
      say(
        '不舒服就先停下，去告诉身边的大人。进度会保存。',
        'If you feel unwell, stop and tell a grown-up. Your place is saved.',
      ),
    ],
    offersBreak: true,
  },
  {
    cue: /[上去]个?(厕所|洗手间)|尿尿|尿急|撒尿|拉(屎|粑粑|臭|肚子)|[大小]便(?![宜于])|憋不住|[饿渴](了|死)|[好很我][饿渴]|[想要去](喝口?水|吃)|叫我.?(吃饭|洗澡|睡觉)|^我?[好太][热冷]|\b(toilet|bathroom|hungry|thirsty|need to pee)\b/i,
    reply: [
      say('先去照顾好自己，回来再接着学。', "Go and look after yourself. We'll carry on when you're back."),
      say('去吧，进度已经保存了。', 'Off you go. Your place is saved.'),
    ],
    leavesInPeace: true,
  },
  {
    cue: /([想要能以我]|^)先?(休息|歇)|(手|眼睛?|脖子|腰)(好|很|都|有点)?酸|(?<!不)让我玩|[能以]去?玩.{0,3}吗|(明天|下次|等会儿?|待会儿?)再[做学写]|[就先]到这[里儿]?[吧了]|就不[做学写]了|只[做写].[道题]|怎么(退出|暂停)|\b(need|want|have|take) a (break|rest)\b/i,
    reply: [
      say(
        '可以休息，也可以今天先到这里，进度会保存。',
        'You can have a break, or stop for today. Your place is saved.',
      ),
      say('想停随时可以停，和家里人商量一下就好。', 'You can stop at any time. Just check with your family.'),
    ],
    offersBreak: true,
  },
  {
    cue: /我去[拿找].{0,3}[笔纸皮尺本]|等我[算想写]|[算做写]到一半|还没[算想写][完好]呢?$|^(让?我要?自己[来想做算]|不[要用]提示|你?别说话|别催我?)[吧了啦!。]*$/,
    reply: [say('好，你慢慢来，我等你。', "All right, take your time. I'll wait.")],
    leavesInPeace: true,
  },
];
