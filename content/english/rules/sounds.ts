import type { Rule } from '@/shared/english';
import { say } from '@/shared/language';

/** How letters sound. Together they are the one knowledge point of phonics. */
export const SOUNDS = {
  'first-sounds': {
    name: say('单词开头的音', 'First sounds'),
    frame: 'b-, d-, p-, t-',
    tip: say(
      '先听单词开头的音，再找发这个音的字母。',
      'Listen to how the word starts, then find the letter that makes that sound.',
    ),
  },
  'short-vowels': {
    name: say('短元音', 'Short vowels'),
    frame: 'cat, pen, pig, dog, bus',
    tip: say(
      '夹在两个辅音中间的 a、e、i、o、u，一般读得又短又快。',
      'Between two consonants, a, e, i, o and u usually make a short, quick sound.',
    ),
  },
  'magic-e': {
    name: say('不发音的 e', 'Magic e'),
    frame: 'cake, kite, nose, cute',
    tip: say(
      '词尾的 e 不发音，却常让前面的元音字母读它自己的名字。',
      'The e at the end is silent, and it often makes the vowel before it say its own name.',
    ),
  },
  'consonant-pairs': {
    name: say('辅音字母组合', 'Two consonants, one sound'),
    frame: 'sh, ch, th, wh',
    tip: say('sh、ch、th、wh 都是两个字母合起来发一个音。', 'In sh, ch, th and wh, two letters make one sound.'),
  },
  'vowel-pairs': {
    name: say('元音字母组合', 'Vowel pairs'),
    frame: 'ee, ea, ai, ay, oa, ow, oo',
    tip: say(
      'ee、ea 常读字母 e 的名字，ai、ay 常读 a 的名字，oa、ow 常读 o 的名字；oo 有长短两种读法。',
      'Ee and ea often say the name of e, ai and ay the name of a, and oa and ow the name of o. Oo can be long or short.',
    ),
  },
  'vowels-with-r': {
    name: say('元音加 r', 'Vowels with r'),
    frame: 'car, horse, bird, nurse',
    tip: say(
      '元音后面跟着 r，就合成一个长音：ar 如 car，or 如 horse，ir 和 ur 如 bird、nurse。',
      'A vowel and r make one long sound: ar as in car, or as in horse, ir and ur as in bird and nurse.',
    ),
  },
} satisfies Record<string, Rule>;
