import type Fraction from 'fraction.js';
import type { Language } from './language';

interface Unit {
  zh: string;
  singular: string;
  plural: string;
  /** Set where English writes a symbol after a number. */
  symbol?: string;
  /** Other ways to type or say it, in lower case. */
  aliases: string[];
  /** Units of one dimension convert exactly. */
  dimension: string;
  /** Its size in the dimension's base unit. */
  rate: string;
}

/** `names` is "Chinese, singular, plural", then the symbol if there is one. */
const unitsOf =
  (dimension: string) =>
  (rate: string, names: string, aliases?: string): Unit => {
    const [zh = '', singular = '', plural = '', symbol] = names.split(', ');
    return { zh, singular, plural, symbol, aliases: aliases?.split(', ') ?? [], dimension, rate };
  };

const length = unitsOf('length');
const mass = unitsOf('mass');
const time = unitsOf('time');
const calendar = unitsOf('calendar');
const money = unitsOf('money');
const dollars = unitsOf('dollars');
const area = unitsOf('area');
const volume = unitsOf('volume');

export const UNITS = {
  mm: length('1', '毫米, millimetre, millimetres, mm', '豪米'),
  cm: length('10', '厘米, centimetre, centimetres, cm', '公分, 里米, 离米'),
  dm: length('100', '分米, decimetre, decimetres, dm'),
  m: length('1000', '米, metre, metres, m', '公尺'),
  km: length('1000000', '千米, kilometre, kilometres, km', '公里'),
  inch: length('25.4', '英寸, inch, inches'),
  foot: length('304.8', '英尺, foot, feet', 'ft'),
  yard: length('914.4', '码, yard, yards', 'yd, yds'),
  mile: length('1609344', '英里, mile, miles', 'mi'),
  g: mass('1', '克, gram, grams, g'),
  jin: mass('500', '斤, jin, jin'),
  kg: mass('1000', '千克, kilogram, kilograms, kg', '公斤, kilo, kilos'),
  t: mass('1000000', '吨, tonne, tonnes, t', 'ton, tons, 公吨'),
  pound: mass('453.59237', '磅, pound, pounds', 'lb, lbs'),
  ounce: mass('28.349523125', '盎司, ounce, ounces', 'oz'),
  second: time('1', '秒, second, seconds', '秒钟, s, sec, secs'),
  minute: time('60', '分钟, minute, minutes', '分, min, mins'),
  hour: time('3600', '小时, hour, hours', '时, 个小时, 钟头, 个钟头, h, hr, hrs'),
  day: time('86400', '天, day, days', '日'),
  week: time('604800', '周, week, weeks', '星期, 个星期'),
  month: calendar('1', '个月, month, months'),
  year: calendar('12', '年, year, years'),
  yuan: money('100', '元, yuan, yuan', '块, 块钱, 元钱, 圆, rmb, kuai'),
  jiao: money('10', '角, jiao, jiao', '毛, 毛钱, 角钱, mao'),
  fen: money('1', '分, fen, fen', '分钱'),
  dollar: dollars('100', '美元, dollar, dollars'),
  cent: dollars('1', '美分, cent, cents'),
  mm2: area('1', '平方毫米, square millimetre, square millimetres, mm²'),
  cm2: area('100', '平方厘米, square centimetre, square centimetres, cm²', 'sq cm, square cm'),
  dm2: area('10000', '平方分米, square decimetre, square decimetres, dm²'),
  m2: area('1000000', '平方米, square metre, square metres, m²', '平米, sq m'),
  hectare: area('10000000000', '公顷, hectare, hectares', 'hm²'),
  km2: area('1000000000000', '平方千米, square kilometre, square kilometres, km²', '平方公里, sq km'),
  cm3: volume('1', '立方厘米, cubic centimetre, cubic centimetres, cm³', 'cubic cm'),
  dm3: volume('1000', '立方分米, cubic decimetre, cubic decimetres, dm³'),
  m3: volume('1000000', '立方米, cubic metre, cubic metres, m³'),
  mL: volume('1', '毫升, millilitre, millilitres, mL'),
  L: volume('1000', '升, litre, litres, L', '公升'),
  degree: unitsOf('angle')('1', '度, degree, degrees, °'),
  celsius: unitsOf('temperature')('1', '摄氏度, degree Celsius, degrees Celsius, °C', '度, °, degree, degrees'),
};

export type UnitId = keyof typeof UNITS;

const isUnitId = (name: string): name is UnitId => name in UNITS;

function spellings({ zh, singular, plural, symbol = singular, aliases }: Unit): Set<string> {
  const names = [zh, singular, plural, symbol, ...aliases].map((name) => name.toLowerCase());
  const american = names.map((name) => name.replace('tre', 'ter'));
  const flatPowers = names.map((name) => name.normalize('NFKC'));
  const caretPowers = names.map((name) => name.replace(/[²³]/, '^$&').normalize('NFKC'));
  return new Set([...names, ...american, ...flatPowers, ...caretPowers]);
}

const IDS_BY_NAME = new Map<string, UnitId[]>();
for (const id of Object.keys(UNITS).filter(isUnitId)) {
  for (const name of spellings(UNITS[id])) IDS_BY_NAME.set(name, [...(IDS_BY_NAME.get(name) ?? []), id]);
}

/** Every way to write any unit, in lower case. */
export const UNIT_NAMES = [...IDS_BY_NAME.keys()];

/** Chinese measure words, which count things and convert to nothing. */
export const COUNTER =
  /(?!对不对|对[吗吧])[个只本支枝张条棵颗朵辆人名位份组盒箱袋包瓶杯碗盘筐篮桶排行列层页道题次遍倍岁根段片块件台架艘头匹双对套种把束串堆捆粒枚间座场圈格步票面封篇首节站趟笔顶盏幅株户班队船车轮局级]/;

/** A name can mean several units: 分 is a minute and a fen. */
export const unitsNamed = (name: string): UnitId[] => IDS_BY_NAME.get(name.toLowerCase()) ?? [];

/** The unit in full, as it is said after `amount`: 厘米, "centimetres". */
export function unitName(unit: UnitId, language: Language, amount?: string | number): string {
  const { zh, singular, plural } = UNITS[unit];
  if (language === 'zh') return zh;
  return String(amount) === '1' ? singular : plural;
}

/** The unit as it is written after `amount`: 厘米, "cm", "hours". */
export function unitLabel(unit: UnitId, language: Language, amount?: string | number): string {
  const { symbol } = UNITS[unit];
  return symbol && (language === 'en' || symbol.startsWith('°')) ? symbol : unitName(unit, language, amount);
}

/** 5厘米, "5 cm", "1 hour", "90°". */
export function withUnit(amount: string | number, unit: UnitId, language: Language): string {
  const label = unitLabel(unit, language, amount);
  return language === 'zh' || label.startsWith('°') ? `${amount}${label}` : `${amount} ${label}`;
}

/** Null when the two units measure different things. */
export function convertUnit(amount: Fraction, from: UnitId, to: UnitId): Fraction | null {
  if (UNITS[from].dimension !== UNITS[to].dimension) return null;
  return amount.mul(UNITS[from].rate).div(UNITS[to].rate);
}

/** The same between two units as they were written, taking whichever of a name's meanings converts. */
export const convertNamed = (amount: Fraction, from: string, to: string): Fraction | null =>
  unitsNamed(from)
    .flatMap((source) => unitsNamed(to).map((target) => convertUnit(amount, source, target)))
    .find((converted) => converted !== null) ?? null;
