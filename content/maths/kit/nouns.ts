import { THING_NAMES, type Thing } from '@/shared/figures/things';
import { say, type Bilingual } from '@/shared/language';
import { unitName, withUnit, type UnitId } from '@/shared/units';
import { inBoth, show, type Value } from './text';

/** In a template it reads 彩笔 or "crayons". */
export interface Noun extends Bilingual {
  /** 量词 */
  measure: string;
  /** The English singular. */
  one: string;
}

/** What a number counts or measures. */
export type Counted = Noun | UnitId;

/** noun('支', '彩笔', 'crayon'). A container is its own measure word: noun('盒', '', 'box', 'boxes'). */
export const noun = (measure: string, zh: string, one: string, many = `${one}s`): Noun => ({
  zh,
  en: many,
  measure,
  one,
});

/** 24支彩笔 / 24 crayons; 5厘米 / 5 cm */
export function count(value: Value, counted: Counted): Bilingual {
  const shown = show(value);
  if (typeof counted === 'string') return inBoth((language) => withUnit(shown, counted, language));
  return say(`${shown}${counted.measure}${counted.zh}`, `${shown} ${shown === '1' ? counted.one : counted.en}`);
}

/** 厘米 / centimetres */
export const unitWord = (unit: UnitId): Bilingual => inBoth((language) => unitName(unit, language));

/** 多少支彩笔 / how many crayons */
export function howMany(counted: Counted): Bilingual {
  const { zh, en } = typeof counted === 'string' ? unitWord(counted) : say(counted.measure + counted.zh, counted.en);
  return say(`多少${zh}`, `how many ${en}`);
}

/** Something that the board can draw: `thing` goes into the figure, and the rest into the words. */
export type Drawn = Noun & { thing: Thing };

export function drawn(thing: Thing): Drawn {
  const { measure, zh, one, many } = THING_NAMES[thing];
  return { ...noun(measure, zh, one, many), thing };
}

export const PERSON = noun('人', '', 'person', 'people');
export const PUPIL = noun('名', '同学', 'pupil');
export const PAGE = noun('页', '', 'page');
export const ROW = noun('行', '', 'row');
export const GROUP = noun('组', '', 'group');
export const SHARE = noun('份', '', 'part');
export const BOX = noun('盒', '', 'box', 'boxes');
export const BAG = noun('袋', '', 'bag');
export const CRATE = noun('箱', '', 'crate');
export const PLATE = noun('盘', '', 'plate');
