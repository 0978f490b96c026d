// Copies the pictures of the board's countable things from Microsoft's Fluent Emoji (MIT).
import { writeFileSync } from 'node:fs';
import { icons } from '@iconify-json/fluent-emoji-flat';
import type { Thing } from '@/shared/figures';

const OUTPUT = 'shared/figures/layout/emoji.generated.json';

// Black hair would vanish on the dark board.
const HAIR = { '#212121': '#54403F' };

/** Each emoji, and the colours to replace: with another, or with the tone of the thing's tint. */
const SOURCES: Partial<Record<Thing, [emoji: string, recolour?: Record<string, string>]>> = {
  star: ['star', { '#fcd53f': 'main' }],
  heart: ['red-heart', { '#f8312f': 'main', '#ca0b4a': 'dark' }],
  balloon: ['balloon', { '#f8312f': 'main', '#ca0b4a': 'dark', '#ff8687': 'light', '#3f5fff': '#9b9b9b' }],
  flag: ['triangular-flag', { '#f8312f': 'main' }],
  book: ['closed-book', { '#ca0b4a': 'main', '#990838': 'deep' }],
  pencil: ['pencil', { '#ff822d': 'main' }],
  fish: ['fish', { '#00a6ed': 'main', '#0074ba': 'deep' }],
  car: ['automobile', { '#f8312f': 'main', '#ca0b4a': 'dark', '#26c9fc': '#c9f0ff', '#321b41': '#55506b' }],
  shirt: ['t-shirt', { '#86d72f': 'main', '#44911b': 'deep', '#c3ef3c': 'light', '#00d26a': 'dark' }],
  shorts: ['shorts', { '#6afcac': 'main', '#00d26a': 'deep' }],
  apple: ['red-apple'],
  peach: ['peach', { '#ff822d': '#ff9da6', '#ff6723': '#f2687f' }],
  pear: ['pear', { '#c3ef3c': '#d3dc3a' }],
  orange: ['tangerine'],
  strawberry: ['strawberry'],
  carrot: ['carrot'],
  dumpling: ['dumpling'],
  biscuit: ['cookie'],
  mooncake: ['moon-cake'],
  bird: ['bird', { '#ca0b4a': '#2fb1f0' }],
  rabbit: ['rabbit'],
  chick: ['baby-chick'],
  duck: ['duck'],
  cat: ['cat-face'],
  dog: ['dog-face'],
  panda: ['panda'],
  monkey: ['monkey-face'],
  butterfly: ['butterfly'],
  child: ['child-light', HAIR],
  boy: ['boy-light', HAIR],
  girl: ['girl-light', HAIR],
  tree: ['deciduous-tree'],
  house: ['house'],
  school: ['school'],
  shop: ['convenience-store'],
  hospital: ['hospital'],
  library: ['classical-building', { '#9b9b9b': '#e8b877', '#212121': '#8c5543' }],
  bus: ['bus'],
  boat: ['sailboat'],
  gift: ['wrapped-gift'],
  teddy: ['teddy-bear'],
  lantern: ['red-paper-lantern'],
  schoolbag: ['backpack'],
  box: ['package'],
};

function layersOf(emoji: string, recolour: Record<string, string> = {}) {
  const paths = icons.icons[emoji]?.body.match(/<path [^>]*>/g);
  if (!paths) throw new Error(`No emoji is named ${emoji}`);
  return paths
    .filter((path) => !path.includes('opacity'))
    .map((path) => {
      const attribute = (name: string) => new RegExp(` ${name}="([^"]*)"`).exec(path)?.[1] ?? '';
      const fill = attribute('fill');
      return { path: attribute('d'), fill: recolour[fill] ?? fill, evenOdd: path.includes('evenodd') || undefined };
    });
}

const pictures = Object.entries(SOURCES).map(([thing, source]) => [thing, layersOf(...source)]);
writeFileSync(OUTPUT, `${JSON.stringify(Object.fromEntries(pictures))}\n`);
