import { t } from '@/content/maths/kit';
import type { Misconception } from '@/content/maths/kit';

export const sharesForEach: Misconception = {
  id: 'number-of-shares-for-each',
  name: t`份数和每份数混淆 | Mixes up the groups and their size`,
  errorType: 'concept',
  ask: t`题目问的是分成几份，还是每份有几个？ | Are we asking how many groups, or how many in each?`,
  habit: t`分不清“分成几份”和“每份几个”，把已知的那个数当成了答案。
    | The number of groups and the size of each are mixed up, so the number that was given comes back as the answer.`,
};

export const takesAwayOnce: Misconception = {
  id: 'takes-away-once-to-share',
  name: t`把平均分算成了减法 | Takes away instead of sharing`,
  errorType: 'concept',
  ask: t`只拿走一次，就全部分完了吗？ | After taking some away just once, is it all shared out?`,
  habit: t`从总数里减了一次就停下；平均分要一直分到不够分为止。
    | A single amount is taken from the total. Sharing goes on until there is not enough left.`,
};

export const swapsQuotientAndRemainder: Misconception = {
  id: 'swaps-quotient-and-remainder',
  name: t`商和余数弄反了 | Swaps the quotient and the remainder`,
  errorType: 'concept',
  ask: t`哪个数是分出来的？哪个数是剩下的？ | Which number came from sharing, and which is left over?`,
  habit: t`分不清商和余数各表示什么；商是分得的结果，余数是不够再分的部分。
    | The two are confused. The quotient is what the sharing gives, and the remainder is what is too little to share.`,
};

export const factorForMultiple: Misconception = {
  id: 'factor-for-multiple',
  name: t`因数和倍数混淆 | Mixes up factors and multiples`,
  errorType: 'concept',
  ask: t`你要找的数是去除别的数，还是被别的数除？ | Should your number divide into the other, or be divided by it?`,
  habit: t`把因数和倍数说反了；因数不会大于这个数，倍数不会小于这个数。
    | The two are swapped. A factor is never more than the number, and a multiple is never less.`,
};

export const anySplitIsFair: Misconception = {
  id: 'any-split-is-fair',
  name: t`以为分开了就是平均分 | Takes any split for equal sharing`,
  errorType: 'concept',
  ask: t`每一份都数过了吗？ | Have you counted every share?`,
  habit: t`只看分成了几份，没有检查每份是不是同样多。 | The shares are counted, but not checked to see that they all match.`,
};

export const givesAllTheExtra: Misconception = {
  id: 'gives-all-the-extra',
  name: t`把多出的全给了对方 | Hands over all of the extra`,
  errorType: 'concept',
  ask: t`照这样给完，两人各有几个？ | After giving that many, how many has each child?`,
  habit: t`把多出来的全部给出去，对方反而多了；多出来的部分要两人平分。
    | All of the extra is handed over, so the other child now has more. The extra should be shared between them.`,
};
