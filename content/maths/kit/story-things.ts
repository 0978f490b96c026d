import type { Thing } from '@/shared/figures';
import { say, type Bilingual } from '@/shared/language';
import type { Random } from '@/shared/random';
import { BAG, BOX, CRATE, drawn, noun, type Noun } from './nouns';

/** In a template it reads as the name. */
export interface Child extends Bilingual {
  he: Bilingual;
  him: Bilingual;
  his: Bilingual;
}

const BOY = { he: say('他', 'he'), him: say('他', 'him'), his: say('他的', 'his') };
const GIRL = { he: say('她', 'she'), him: say('她', 'her'), his: say('她的', 'her') };

export const CHILDREN: Child[] = [
  { ...say('小明', 'Ming'), ...BOY },
  { ...say('小亮', 'Liang'), ...BOY },
  { ...say('小军', 'Jun'), ...BOY },
  { ...say('小杰', 'Jie'), ...BOY },
  { ...say('乐乐', 'Lele'), ...BOY },
  { ...say('浩浩', 'Hao'), ...BOY },
  { ...say('小红', 'Hong'), ...GIRL },
  { ...say('小丽', 'Lili'), ...GIRL },
  { ...say('小兰', 'Lan'), ...GIRL },
  { ...say('小美', 'Mei'), ...GIRL },
  { ...say('小英', 'Ying'), ...GIRL },
  { ...say('婷婷', 'Ting'), ...GIRL },
];

export function twoOf<T>(random: Random, entries: readonly T[]): [T, T] {
  const first = random.pick(entries);
  return [first, random.pick(entries.filter((entry) => entry !== first))];
}

const allDrawn = (...things: Thing[]) => things.map(drawn);

export const BELONGINGS = allDrawn('ball', 'flower', 'pencil', 'balloon', 'book', 'flag', 'lantern', 'star');
export const FOODS = allDrawn('apple', 'peach', 'pear', 'orange', 'strawberry', 'dumpling', 'biscuit', 'mooncake');
/** For picking one out of a picture by its name, where "the bird" could be the chick or the duck. */
export const DISTINCT_ANIMALS = allDrawn('rabbit', 'chick', 'duck', 'cat', 'dog', 'panda', 'monkey');
export const ANIMALS = [drawn('bird'), ...DISTINCT_ANIMALS];

/** Things that come packed, with how many such a pack can hold. */
const PACKS: { item: Noun; pack: Noun; least: number; most: number }[] = [
  { item: noun('块', '月饼', 'mooncake'), pack: BOX, least: 2, most: 12 },
  { item: noun('个', '粽子', 'rice dumpling'), pack: BAG, least: 2, most: 15 },
  { item: noun('个', '包子', 'bun'), pack: noun('笼', '', 'steamer'), least: 3, most: 12 },
  { item: noun('个', '乒乓球', 'ping-pong ball'), pack: BOX, least: 3, most: 60 },
  { item: noun('支', '彩笔', 'crayon'), pack: BOX, least: 6, most: 48 },
  { item: noun('个', '饺子', 'dumpling'), pack: BAG, least: 10, most: 60 },
  { item: noun('个', '橙子', 'orange'), pack: CRATE, least: 12, most: 99 },
  { item: noun('张', '贴纸', 'sticker'), pack: noun('包', '', 'packet'), least: 5, most: 200 },
  { item: noun('个', '鸡蛋', 'egg'), pack: CRATE, least: 30, most: 360 },
  { item: noun('张', '彩纸', 'sheet'), pack: noun('包', '', 'pack'), least: 50, most: 500 },
  { item: noun('块', '积木', 'toy brick'), pack: BOX, least: 40, most: 999 },
  { item: noun('颗', '珠子', 'bead'), pack: BAG, least: 20, most: 9999 },
];

/** Something that really comes `size` to a pack, from 2 to 9999. */
export const packOf = (random: Random, size: number) =>
  random.pick(PACKS.filter(({ least, most }) => size >= least && size <= most));

const GOODS: [goods: Noun, cheapest: number, dearest: number][] = [
  [noun('张', '贴纸', 'sticker'), 0.1, 2],
  [noun('块', '橡皮', 'eraser'), 0.5, 4],
  [noun('支', '铅笔', 'pencil'), 0.5, 3],
  [noun('把', '尺子', 'ruler'), 2, 8],
  [noun('本', '笔记本', 'notebook'), 3, 15],
  [noun('个', '毽子', 'shuttlecock'), 3, 10],
  [noun('根', '跳绳', 'skipping rope'), 8, 30],
  [noun('支', '钢笔', 'pen'), 9, 50],
  [noun('本', '故事书', 'storybook'), 10, 45],
  [noun('只', '风筝', 'kite'), 12, 60],
  [noun('本', '字典', 'dictionary', 'dictionaries'), 25, 99],
  [noun('个', '足球', 'football'), 40, 180],
  [noun('个', '书包', 'schoolbag'), 45, 220],
  [noun('盏', '台灯', 'desk lamp'), 60, 300],
  [noun('台', '电风扇', 'fan'), 100, 450],
  [noun('张', '书桌', 'desk'), 200, 999],
  [noun('辆', '自行车', 'bicycle'), 250, 1500],
  [noun('台', '冰箱', 'fridge'), 1000, 6000],
  [noun('台', '电脑', 'computer'), 2500, 9999],
];

/** Something that really costs about so many yuan, from 0.1 to 9999. */
export const goodsAt = (random: Random, price: number): Noun =>
  random.pick(GOODS.filter(([, cheapest, dearest]) => price >= cheapest && price <= dearest))[0];
