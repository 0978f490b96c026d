export const UNDER_TWENTY =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
/** From twenty up. */
export const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
export const SCALES: [name: string, size: number][] = [
  ['trillion', 1e12],
  ['billion', 1e9],
  ['million', 1e6],
  ['thousand', 1000],
  ['hundred', 100],
];

const IRREGULAR_ORDINALS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

/** 161 is "one hundred and sixty-one". */
export function englishNumeral(whole: number): string {
  const scale = SCALES.find(([, size]) => whole >= size);
  if (!scale) {
    const ones = whole % 10 === 0 ? '' : `-${UNDER_TWENTY[whole % 10]}`;
    return UNDER_TWENTY[whole] ?? `${TENS[Math.floor(whole / 10) - 2]}${ones}`;
  }
  const [name, size] = scale;
  const head = `${englishNumeral(Math.floor(whole / size))} ${name}`;
  const rest = whole % size;
  return rest === 0 ? head : `${head}${rest < 100 ? ' and' : ''} ${englishNumeral(rest)}`;
}

/** 21 is "twenty-first". */
export const englishOrdinal = (whole: number) =>
  englishNumeral(whole).replace(/[a-z]+$/, (last) => IRREGULAR_ORDINALS[last] ?? `${last.replace(/y$/, 'ie')}th`);
