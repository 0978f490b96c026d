import { THING_NAMES } from '@/shared/figures/things';
import { say } from '@/shared/language';
import { sample } from './sample';

const THINGS = Object.keys(THING_NAMES);
const yuan = (count) => say(`${count} 元`, `¥${count}`);

export const samples = [
  sample({ kind: 'queue', items: THINGS.slice(0, 24), perRow: 8 }),
  sample({ kind: 'queue', items: THINGS.slice(24, 42), perRow: 6 }),
  sample({ kind: 'queue', items: THINGS.slice(42), perRow: 6 }),
  sample(
    {
      kind: 'queue',
      items: ['panda', 'cat', 'dog', '?', 'monkey', '…', 'rabbit'],
      ends: [say('前', 'front'), say('后', 'back')],
    },
    'item:2',
  ),
  sample({
    kind: 'queue',
    look: 'shop',
    items: ['teddy', 'ball', 'schoolbag', 'car'].map((thing, index) => ({ thing, label: yuan(8 + index * 13) })),
  }),
  sample({
    kind: 'queue',
    look: 'shelf',
    perRow: 3,
    items: ['white', 'black', 'yellow', 'green', 'grey', 'purple'].map((tint, index) => ({
      thing: THINGS[index * 3],
      tint,
      small: index === 3,
    })),
  }),
  sample({ kind: 'things', groups: [{ thing: 'apple', count: 1 }] }),
  sample(
    {
      kind: 'things',
      groups: [
        { thing: 'bird', count: 4 },
        { thing: 'bird', count: 3 },
      ],
      brace: say('? 只', '?'),
    },
    'group:1',
  ),
  sample({ kind: 'things', groups: [{ thing: 'balloon', count: 9, crossed: 3 }] }, 'crossed'),
  sample({ kind: 'things', groups: [{ thing: 'star', count: 100 }] }),
  sample({ kind: 'things', groups: [{ thing: 'strawberry', count: 23, ringEvery: 4 }] }),
  sample({
    kind: 'things',
    groups: [
      { thing: 'peach', count: 6, label: '6' },
      { thing: 'peach', count: 3, covered: true },
    ],
    brace: '9',
  }),
  sample({
    kind: 'things',
    stacked: true,
    groups: [
      { thing: 'rabbit', count: 15, label: say('兔子', 'Rabbits') },
      { thing: 'carrot', count: 7, label: say('萝卜', 'Carrots') },
    ],
  }),
  sample({ kind: 'things', groups: ['fish', 'flower', 'sweet', 'pear'].map((thing) => ({ thing, count: 30 })) }),
  sample({ kind: 'tenFrames', counts: [9, 5], moved: 1 }, 'moved'),
  sample({ kind: 'tenFrames', counts: [10, 10, 10, 3], crossed: 4 }, 'empty'),
  sample({ kind: 'bond', whole: 7, parts: [3, '?'] }, 'whole'),
  sample({ kind: 'array', rows: 3, columns: 4, thing: 'mooncake' }, 'row:1'),
  sample({ kind: 'array', rows: 12, columns: 20, split: 10 }, 'right'),
  sample({ kind: 'groups', groups: 3, each: 4, thing: 'dumpling', leftOver: 2 }, 'leftOver'),
  sample({ kind: 'groups', groups: 10, each: 12, thing: 'orange' }),
  sample({ kind: 'groups', groups: 5, each: 0, leftOver: 30, thing: 'biscuit' }),
  sample({ kind: 'cards', groups: [{ cards: [5, 10, '?', 20, '1/2'] }] }, 'card:1'),
  sample(
    {
      kind: 'cards',
      groups: [
        { cards: [...'110101'], label: say('地址', 'Place') },
        { cards: [...'20160512'], label: say('出生日期', 'Birthday') },
        { cards: [...'003'], label: say('顺序', 'Order') },
        { cards: ['X'] },
      ],
    },
    'group:1',
  ),
];
