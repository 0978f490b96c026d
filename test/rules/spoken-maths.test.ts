import { expect, it } from 'vitest';
import { spokenMaths, writtenChineseNumeral } from '@/shared/speech';

it.each([
  ['2/5 ÷ 4', '五分之二除以四', 'two fifths divided by four'],
  ['24 × 3 = 72', '二十四乘三等于七十二', 'twenty-four times three equals seventy-two'],
  ['1 3/4 − 1/2', '一又四分之三减二分之一', 'one and three quarters minus one half'],
  ['17 ÷ 3 = 5……2', '十七除以三等于五余二', 'seventeen divided by three equals five remainder two'],
  ['0.05 < 12%', '零点零五小于百分之十二', 'zero point zero five is less than twelve percent'],
  ['3-5=-2', '三减五等于负二', 'three minus five equals negative two'],
  ['7 + □ = 10', '七加几等于十', 'seven plus what equals ten'],
  ['6 × 7 = ?', '六乘七等于几', 'six times seven equals what'],
  ['(5 + 3) × 2', '括号五加三括号乘二', 'open bracket five plus three close bracket times two'],
  ['(5+3)-2', '括号五加三括号减二', 'open bracket five plus three close bracket minus two'],
  ['2 cm²', '两平方厘米', 'two square centimetres'],
  ['60 km/h', '六十千米每小时', 'sixty kilometres per hour'],
  ['-3℃', '负三摄氏度', 'negative three degrees Celsius'],
  ['2:05', '两点零五分', 'two oh five'],
  ['2 : 3', '二比三', 'two to three'],
  ['10,050', '一万零五十', 'ten thousand and fifty'],
  ['5² ≈ 8π', '五的平方约等于八派', 'five squared is about eight pi'],
  ['←', '向左', 'left'],
  ['↑', '向上', 'up'],
  ['↓', '向下', 'down'],
  ['→', '向右', 'right'],
  ['9 → 3 → 1', '九到三到一', 'nine to three to one'],
  ['□/8', '八分之几', 'what over eight'],
])('%s is said as a teacher says it', (written, zh, en) => {
  expect([spokenMaths(written, 'zh'), spokenMaths(written, 'en')]).toEqual([zh, en]);
});

it.each([
  ['zh', '第2盒有2个，一共12个。', '第二盒有两个，一共十二个。'],
  ['zh', '2024年2月有29天', '二零二四年二月有二十九天'],
  ['zh', '化简比 12:18', '化简比十二比十八'],
  ['zh', '用了1/2米', '用了二分之一米'],
  ['zh', '9 + 4 = 13（米）', '九加四等于十三米'],
  ['en', 'Is the 2nd a 3-digit number?', 'Is the second a three-digit number?'],
  ['en', 'Good try - count in 5s.', 'Good try - count in fives.'],
])('keeps the words around the maths in %s: %s', (language, written, said) => {
  expect(spokenMaths(written, language)).toBe(said);
});

it.each([
  [12, '十二'],
  [2006, '二千零六'],
  [22_110, '二万二千一百一十'],
])('writes %i out as the textbooks do', (whole, written) => {
  expect(writtenChineseNumeral(whole)).toBe(written);
});
