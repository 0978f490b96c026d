const TRADITIONAL =
  '兩萬億點負釐噸圓塊錢時鐘個於餘數對錯這麼為難會還題號幾約積減貳參陸覺應該嗎說講沒們讓給幫煩厭歡簡單無殺傷離開學媽體條張隻歲長寬邊選擇謝聽來過樣從裡機師剛纔聰壞';
const SIMPLIFIED =
  '两万亿点负厘吨圆块钱时钟个于余数对错这么为难会还题号几约积减贰叁陆觉应该吗说讲没们让给帮烦厌欢简单无杀伤离开学妈体条张只岁长宽边选择谢听来过样从里机师刚才聪坏';
const TRADITIONAL_CHARACTER = new RegExp(`[${TRADITIONAL}]`, 'g');

/** Matches wherever `plainText` might change more than the ends. Most numbers, sums and English have no match. */
const MAY_NEED_NORMALISING = /[^ -~×÷]| {2}/;

/** One spelling for what keyboards, transcribers and pasting spell in several ways. Letter case is kept. */
export function plainText(text: string): string {
  if (!MAY_NEED_NORMALISING.test(text)) return text.trim();
  return (
    text
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      // A Chinese comma ends a clause (接近400，400 × 7), unless the digits around it can only be one number.
      .replace(/(?<=\d)，(?=[1-9]|0(?!\d\d))(?!(?<=^\d\d?，)\d{3}$)/g, ', ')
      // NFKC would turn 3² into 32.
      .replace(/[^²³]+/g, (part) => part.normalize('NFKC'))
      .replace(/[\u200b-\u200f\u2060\ufe0f\ufeff]/g, '')
      .replace(/[\s\u0000-\u001f\u007f]+/g, ' ')
      .replace(/[−–‐‑➖]/g, '-')
      .replace(/[⁄∕]/g, '/')
      .replace(/[✕✖∗⋅]/g, '×')
      .replace(/➕/g, '+')
      .replace(/➗/g, '÷')
      .replace(/∶/g, ':')
      .replace(/[‘’ʼ]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(TRADITIONAL_CHARACTER, (character) => SIMPLIFIED.charAt(TRADITIONAL.indexOf(character)))
      .trim()
  );
}

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const escapePattern = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** The source of a pattern that matches any one of the phrases, the longest first. */
export const anyPhrase = (phrases: readonly string[]) =>
  [...phrases]
    .sort((a, b) => b.length - a.length)
    .map(escapePattern)
    .join('|');

/** One pattern from several, so that a long list can be written a line at a time. */
export const anyPattern = (patterns: readonly RegExp[], flags = '') =>
  new RegExp(patterns.map(({ source }) => `(?:${source})`).join('|'), flags);

/** A pattern written as a template, in which other patterns and sources stand as groups. */
export const pattern =
  (flags = '') =>
  ({ raw }: TemplateStringsArray, ...parts: (RegExp | string)[]) =>
    new RegExp(
      String.raw({ raw }, ...parts.map((part) => `(?:${typeof part === 'string' ? part : part.source})`)),
      flags,
    );

/** Every match of a global pattern. `matchAll` copies the pattern, which compiles a large one all over again. */
export function matchesOf(text: string, shape: RegExp): RegExpExecArray[] {
  const matches = [];
  for (let match = shape.exec(text); match; match = shape.exec(text)) {
    matches.push(match);
    if (match[0] === '') shape.lastIndex += 1;
  }
  return matches;
}

export type Rewrite = [shape: RegExp, replacement: string | ((written: string, ...groups: string[]) => string)];

/** Applies each rewrite to what the one before it left. */
export const rewrite = (text: string, rewrites: readonly Rewrite[]) =>
  rewrites.reduce(
    (done, [shape, replacement]) =>
      typeof replacement === 'string' ? done.replace(shape, replacement) : done.replace(shape, replacement),
    text,
  );

/** "1,050,000" without its commas. */
export const withoutDigitGroups = (text: string) =>
  text.replace(/(?<![\d.]|\d,)[1-9]\d{0,2}(?:,\d{3})+(?!,?\d)/g, (grouped) => grouped.replace(/,/g, ''));
