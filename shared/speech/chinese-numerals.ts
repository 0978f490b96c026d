export const CHINESE_DIGITS = '零一二三四五六七八九';
export const CHINESE_PLACES: [name: string, size: number][] = [
  ['亿', 1e8],
  ['万', 1e4],
  ['千', 1000],
  ['百', 100],
  ['十', 10],
];

function inFull(whole: number): string {
  const place = CHINESE_PLACES.find(([, size]) => whole >= size);
  if (!place) return CHINESE_DIGITS.charAt(whole);
  const [name, size] = place;
  const head = `${inFull(Math.floor(whole / size))}${name}`;
  const rest = whole % size;
  return rest === 0 ? head : `${head}${rest < size / 10 ? '零' : ''}${inFull(rest)}`;
}

/** As a pupil writes it after 读作: 2015 is 二千零一十五. */
export const writtenChineseNumeral = (whole: number) => inFull(whole).replace(/^一十/, '十');

/** As it is said: 2015 is 两千零一十五. */
export const chineseNumeral = (whole: number) => writtenChineseNumeral(whole).replace(/^二(?=[万亿])|二(?=千)/g, '两');
