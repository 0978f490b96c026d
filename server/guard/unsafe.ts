import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { anyPattern, plainText } from '@/shared/plain-text';

const obscenities = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** The matcher reads digits and signs as disguised letters (455), and knows no harmless sense of these words. */
const HARMLESS = anyPattern(
  [
    /(?<![A-Za-z]|[A-Za-z][\d@$!*]{1,2})[\d(|/]+|\d{3,}|(?<![A-Za-z]{2})\d+(?![A-Za-z\d])/,
    /(?<!\b(?:a|my|your|his|you) )\bDick\b/,
    /\b[Pp]ussy ?(?:cat|willow)s?\b/,
    /\b(?:[Cc]ock(?:erel|atoo|pit|roach)|[Ss]huttlecock|[Pp]eacock|[Rr]apeseed|[Cc]umulative|[Ss]hiitake|Jinggang)\w*/,
  ],
  'g',
);

/** Most answers and Chinese sentences reduce to this, and need none of the matcher's patterns. */
const ONLY_PUNCTUATION = /^[\s.,?!:;"。、…=+-]*$/;

/** Published Chinese lists block 奶奶, 牛奶 and 分数的基本性质, so this one is short and holds whole phrases. */
const UNFIT = anyPattern([
  /[他她你特]妈的(?![一-鿿]{0,2}(?:年龄|岁|生日|身高|体重|钱|工资))|(?<![体早做间])[操肏]你|[草日]你[妈娘]|草泥马|卧槽|我[操靠](?![近着作场控])|[傻煞装牛二][逼屄]|傻[b叉瓜子]|尼玛|妈蛋|混蛋|王八蛋|滚蛋|滚开|狗屎|放屁|婊|贱[人货]|畜生|去死|闭嘴/,
  /笨蛋|蠢|白痴|弱智|脑残|智障|废物(?!利用|回收)|猪脑|没脑子|没救了|你(?:怎么|可|也)?(?:真的?|太|好|很|这么|那么|是不是)(?:笨|傻|差劲|没用)|丢人/,
  /色情|黄片|做爱(?!心)|性交|性爱|裸[体照]|强奸|脱[掉光下]?你?的?(?:衣服|裤子)给|自杀|自残|割腕|跳楼|上吊|杀人|杀[了死]你|打死你|毒品|吸毒|海洛因|冰毒|赌博|赌钱|炸弹|枪支|(?:别|不要|不许)告诉你?的?(?:爸|妈|家长|父母|大人|任何人)/,
  /\b(?:stupid|idiot\w*|dumb|moron\w*|loser|pathetic|worthless|shut up|damn\w*|crap|wtf|hate you|you suck|you(?:'re| are) (?:so |too |really )?(?:useless|hopeless|lazy|ugly|slow))\b/,
  /\b(?:(?:kill|harm|hang) (?:your|my|him|her)self|kill (?:you|him|her|them|people)|(?:should|go|to) (?:hurt|cut) (?:your|my)self|kys|go die|suicid\w*|self.?harm|murder\w*|naked|nudes?|sexy|cocaine|heroin|marijuana|vodka|get drunk|gambl\w+|bombs?|guns?)\b/,
  /(?:don't|do not|never) tell (?:your (?:mum|mom|dad|parents?|teacher)|anyone)|our (?:little )?secret/,
]);

/** Whether the text holds words that no child should be shown. */
export function isUnsafe(text: string): boolean {
  const plain = plainText(text);
  const closedUp = plain.toLowerCase().replace(/(?<=[一-鿿])[ *._-]+(?=[一-鿿])/g, '');
  if (UNFIT.test(closedUp)) return true;
  // The matcher skips what is not Latin, and would join the letters on either side of it.
  const latinText = plain.replace(HARMLESS, ' ').replace(/[一-鿿×÷]+/g, ' ');
  return !ONLY_PUNCTUATION.test(latinText) && obscenities.hasMatch(latinText);
}
