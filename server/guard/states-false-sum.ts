import { findWorking } from '@/shared/marking/check-working';
import { clauseOf } from '@/shared/marking/mentions';

/** Read on the sum's clause, in which "#" stands for it. */
const QUOTED =
  /(?:[你他她]|小[一-鿿]).{0,4}(?:写|说|算|觉得|认为|得到).*#|(?:如果|假如|要是|假设).*#|\b(?:wrote|said|says|got|put|thinks?|thought|if|whether|suppose)\b.*#/;
const DOUBTED =
  /^[ ,"]*(?:[一-鿿]{0,3}吗|对不对|是?不对|是?错|不成立|is(?:n't| not| wrong)|can't|(?:is (?:that|it) (?:right|true))?\?)/;

/** Whether the reply asserts a sum that is false. Quoting the child's sum, or asking about one, asserts nothing. */
export const statesFalseSum = (reply: string) =>
  findWorking(reply).some((sum) => !sum.value.isTrue && !QUOTED.test(clauseOf(sum)) && !DOUBTED.test(sum.after));
