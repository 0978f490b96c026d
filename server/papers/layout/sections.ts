import type { Line } from '@/server/papers/reading/lines';

const HEADING =
  /^\(?[一二三四五六七八九十][、.,]|^[-=]、|^.{0,3}(?:填空|选择|判断|计算|口算|解决问题|应用)题?[。.(]|姓名|班级|^\D{0,6}\(\d*\)(?:分\(\d*\)秒|题|月\(\d*\)日)$|共\d+分\)/;

export const isHeading = ({ text }: Line) => HEADING.test(text);

/** Groups `lines` by the heading above them. */
export function splitIntoSections(lines: Line[]): Line[][] {
  const tops = [-Infinity, ...lines.filter(isHeading).map(({ top }) => top)].sort((a, b) => a - b);
  return tops.map((start, index) => lines.filter(({ top }) => top >= start && top < (tops[index + 1] ?? Infinity)));
}
