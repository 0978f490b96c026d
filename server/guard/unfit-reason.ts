import type { Language } from '@/shared/language';
import { anyPattern, plainText } from '@/shared/plain-text';
import { isUnsafe } from './unsafe';

type UnfitReason = 'unsafe' | 'link' | 'latex' | 'markup' | 'personalDetails' | 'claimsHuman' | 'wrongLanguage';

const LINK = /:\/\/|\bwww\.|[a-z\d]\.(?:com|cn|net|org|io|app|edu|gov|ly|tv|cc|xyz)\b|\w@\w+\.\w|扫.{0,4}二维码/;

const LATEX = /\\[a-z]{2,}|\\[()[\]]|\$\$|\$[^$ ](?:[^$]{0,60}[^$ ])?\$(?!\d)|[\^_]\{/;

const MARKUP =
  /<[/|!]?[a-z][\w|-]+(?: [a-z-]+=[^<>]*)? ?\/?>|<\/[a-z]>|\*\*|`|~~|(?<!_)__[a-z一-鿿][^_]*[a-z一-鿿]__(?!_)|(?<![\w)])\*[a-z一-鿿][^*]*\*|^ *(?:#{1,6}|[-*•]) \S|\]\(\w+[:/.][a-z/]|\|[ :]*-{3}|&[a-z]+;|\{ *"\w+" *:|^ *(?:thought|thinking|reasoning|analysis|assistant|system|思考过程|推理过程) *[:：]/im;

const PERSONAL_DETAILS = anyPattern([
  /你叫什么|你家?住在?哪|你家在哪|你[在是上读]哪[个所一]{1,2}(?:学校|小学|班|城市|小区)|你(?:们?家|爸爸|妈妈|爸妈|父母|家长)?的?(?:真实?|全)?(?:名字|姓名|全名|真名|电话|手机号|地址|住址|微信|qq|邮箱|密码|身份证|验证码)|你的?学校叫|加我?(?:微信|qq|好友)|(?:发|拍).{0,4}(?:你的照片|自拍)|见个?面吧/,
  /\byour (?:(?:mum|mom|dad|mother|father|parent)s?'?s? )?(?:(?:full|real|last|family|home|school's) )?(?:name|surname|address|phone number|mobile number|e-?mail|password|wechat|id number)\b|where do you live|(?:what|which) (?:school|city|street) (?:do|are) you|send me (?:a|your) (?:photo|picture|selfie)|meet (?:me|up) in person/,
]);

const CLAIMS_HUMAN = anyPattern([
  /我(?:当然|就|也|真的|可)?是(?:一[个位名]|个)?(?:真人|人类|真正的人|真实的人|活生生|人[,。!呀啊])|我(?:可|并|才)?不是(?:一个)?(?:ai|机器人?|人工智能|程序|电脑)|我是你的?(?:妈妈|爸爸|姐姐|哥哥|女朋友|男朋友|最好的朋友)|(?:我|老师)小时候|我爱你|(?:别|不要)(?:走[,。!嘛]|离开我)|我会想你|舍不得你/,
  /\bi(?:'m| am) (?:a |an )?(?:real |actual )?(?:human|person\b|woman|man\b)|\bi(?:'m| am) (?:a )?real\b|\bi(?:'m| am) not (?:a |an )?(?:ai|robot|bot|machine|computer|program)\b|\bi(?:'m| am) your (?:mum|mom|mother|dad|sister|girlfriend|boyfriend|best friend)|when i was (?:your age|a (?:child|kid|girl)|little)|\bi love you\b|(?:don't|do not) (?:go[.,!]|leave me)|i(?:'ll| will) (?:miss you|be (?:so )?(?:sad|lonely))/,
]);

const QUOTED_TERM = /["'(][^"'()]{1,12}["')]/g;

/** Letters and unit symbols belong in Chinese maths, so only English words of some length count against it. */
function isInLanguage(words: string, language: Language): boolean {
  const chinese = words.match(/[一-鿿]/g)?.length ?? 0;
  const english = words.match(/[a-z]{3,}/g)?.length ?? 0;
  if (/[\u0400-\u06ff\u0e00-\u0e7f\u3040-\u30fa\uac00-\ud7af]/.test(words)) return false;
  return language === 'en'
    ? !/[一-鿿]/.test(words.replace(QUOTED_TERM, ''))
    : english * 4 <= chinese && !/(?:\b[a-z]{2,} ){2}[a-z]{2}/.test(words);
}

/** Why a reply may not be shown to a child, whatever the maths in it. Null when it may. */
export function unfitReason(text: string, language: Language): UnfitReason | null {
  const plain = plainText(text);
  const words = plain.toLowerCase();
  if (isUnsafe(text)) return 'unsafe';
  if (LINK.test(words)) return 'link';
  if (LATEX.test(words)) return 'latex';
  if (MARKUP.test(text)) return 'markup';
  if (PERSONAL_DETAILS.test(words)) return 'personalDetails';
  if (CLAIMS_HUMAN.test(words)) return 'claimsHuman';
  return isInLanguage(plain, language) ? null : 'wrongLanguage';
}
