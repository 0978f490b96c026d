import { t } from '@/content/maths/kit';
import type { Misconception } from '@/content/maths/kit';

export const miscounts: Misconception = {
  id: 'skips-or-recounts-an-object',
  name: t`漏数或重复数 | Skips something, or counts it twice`,
  errorType: 'method',
  ask: t`用手指点着再数数，每个都点到了吗？ | Touch them as you count. Did each get a touch?`,
  habit: t`嘴里数的和手上点的没有对上；应该点一个，数一个。 | The counting words and the pointing get out of step. Each thing gets a single touch and a single number.`,
};

export const flipsSign: Misconception = {
  id: 'flips-comparison-sign',
  name: t`大于号和小于号用反了 | Turns the sign the wrong way`,
  errorType: 'notation',
  ask: t`张开的大嘴巴，应该朝着谁？ | Which number should the open mouth face?`,
  habit: t`知道谁大，符号却写反了；开口要朝着大数。 | The sign is written backwards. Its open end should face the bigger number.`,
};

export const countsFromWrongEnd: Misconception = {
  id: 'counts-place-from-wrong-end',
  name: t`从另一头数起 | Counts from the wrong end`,
  errorType: 'misread',
  ask: t`题目让我们从哪一头数起？ | From which end were we asked to count?`,
  habit: t`数“第几”之前没有先看清方向。 | A place in line is counted without first checking which end to start from.`,
};

export const placeForAmount: Misconception = {
  id: 'place-in-line-for-amount',
  name: t`“几个”和“第几”混淆 | Mixes up how many and which place`,
  errorType: 'concept',
  ask: t`它自己也要数进去吗？ | Should that place itself be counted too?`,
  habit: t`“第几”只指一个位置，“几个”说的是数量，孩子把两者当成了一回事。 | A place in line names a single thing, and an amount counts several. The two are treated as the same.`,
};

export const stepsWrongWay: Misconception = {
  id: 'before-for-after',
  name: t`往前数和往后数弄反了 | Counts the wrong way`,
  errorType: 'concept',
  ask: t`这里的数应该变大，还是变小？ | Should the number get bigger here, or smaller?`,
  habit: t`分不清该顺着数还是倒着数。 | Counting on and counting back are confused.`,
};

export const swapsPlaces: Misconception = {
  id: 'swaps-digit-places',
  name: t`数字写错了数位 | Puts digits in the wrong places`,
  errorType: 'concept',
  ask: t`从个位起看一看，数字和数位都对上了吗？ | Check from the right. Does each digit match its place?`,
  habit: t`数字对了，位置却错了；从右边起依次是个位、十位、百位。 | The digits are right but misplaced. From the right, the places are ones, tens, hundreds.`,
};

export const bundleAsOne: Misconception = {
  id: 'counts-a-bundle-as-one',
  name: t`把大单位也当成一个一 | Counts a bundle as a single thing`,
  errorType: 'concept',
  ask: t`你数的这些，每个表示的都一样多吗？ | Is everything that you counted worth the same?`,
  habit: t`把几个十、几个百和几个一混在一起数，没有看计数单位。 | Tens, hundreds and ones are counted together, with no regard to what each is worth.`,
};

export const stallsAtRoundNumber: Misconception = {
  id: 'stumbles-at-round-number',
  name: t`数到“拐弯”处出错 | Stumbles when a place fills up`,
  errorType: 'concept',
  ask: t`哪一位满十了？它前面的一位会怎样？ | Which place has filled up? What happens to the place before it?`,
  habit: t`数到几十九、几百九十九这样的地方接不下去；满十要向前一位进一。 | Counting goes wrong after a 9. When a place reaches ten, the next place goes up by one.`,
};

export const comparesWrongPlace: Misconception = {
  id: 'compares-wrong-place-first',
  name: t`没有从最高位比起 | Does not compare the highest place first`,
  errorType: 'method',
  ask: t`位数一样吗？应该最先比哪一位？ | Are they the same length? Which place should be compared first?`,
  habit: t`被某个大的数字吸引；应先比位数，位数相同再从最高位比起。 | A big digit catches the eye. Compare lengths first, then the digits from the highest place down.`,
};

export const miscountsZeros: Misconception = {
  id: 'miscounts-zeros-in-large-number',
  name: t`多了或少了一个0 | Has a zero too many or too few`,
  errorType: 'notation',
  ask: t`数一数位数，最高位应该是什么位？ | Count the places. Which should be the highest?`,
  habit: t`0的个数不对，数就差了十倍；可以先分级，再逐位核对。 | A wrong count of zeros makes the number ten times out. Group the digits, then check each place.`,
};

export const readsEveryZero: Misconception = {
  id: 'reads-every-zero',
  name: t`把每个0都读出来 | Says every zero`,
  errorType: 'notation',
  ask: t`写出来的0，每个都要读吗？ | Is every zero that is written also said?`,
  habit: t`每级末尾的0不读，其他连续的0只读一个，孩子却逐个去读。 | In Chinese, zeros that end a group are silent and any other run is said once. The child says them all.`,
};
