import { say } from '@/shared/language';
import { sample } from './sample';

const FRUIT = [
  say('苹果', 'Apple'),
  say('香蕉', 'Banana'),
  say('梨', 'Pear'),
  say('葡萄', 'Grape'),
  say('桃', 'Peach'),
];
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

export const samples = [
  sample({ kind: 'clock', hour: 3, minute: 40 }, 'hourHand'),
  sample(
    {
      kind: 'row',
      between: '→',
      labels: [say('开始', 'Start'), say('结束', 'End')],
      figures: [
        { kind: 'clock', hour: 10, minute: 10, second: 40, sweep: 25 },
        { kind: 'clock', hour: 14, minute: 5, digital: true },
      ],
    },
    'minutes',
  ),
  sample({ kind: 'calendar', year: 2026, month: 3, ringed: [12] }, 'weekday:3'),
  sample({ kind: 'calendar', year: 2024, month: 2, until: 13 }, 'day:8'),
  sample({ kind: 'money', pieces: [5, 1, 0.5] }, 'piece:2'),
  sample({ kind: 'money', pieces: [100, 50, 20, 10, 5, 5, 1, 0.5, 0.1, 0.05, 0.02, 0.01] }),
  sample({ kind: 'ruler', to: 8, millimetres: true, object: { from: 1, to: 6.4 } }, 'start'),
  sample({ kind: 'ruler', from: 3, to: 18, object: { from: 5, to: 12, look: 'ribbon' } }, 'unit:5'),
  sample({ kind: 'dial', max: 1000, step: 100, divisions: 2, value: 350, unit: 'g', thing: 'pear' }),
  sample(
    {
      kind: 'row',
      figures: [
        { kind: 'thermometer', min: -20, max: 40, step: 10, divisions: 5, value: -6, unit: '°C' },
        { kind: 'jug', max: 500, step: 100, divisions: 2, value: 350, unit: 'mL' },
      ],
    },
    '0.zero',
    '1.level',
  ),
  sample({ kind: 'balance', left: ['x', 'x', '20 g'], right: ['100 g'] }, 'left'),
  sample({
    kind: 'balance',
    left: [{ thing: 'apple', count: 8 }],
    right: [{ thing: 'duck', count: 1 }],
    heavier: 'right',
  }),
  sample(
    {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', ...FRUIT.slice(0, 3)],
        [say('记录', 'Tally'), { tally: 13 }, { tally: 4 }, { tally: 7 }],
        [say('人数', 'Children'), 13, '?', { thing: 'pear' }],
      ],
    },
    'column:2',
  ),
  sample(
    {
      kind: 'table',
      headings: 'none',
      rows: [
        [1, '', 3],
        ['', '?', 1],
        [3, 1, ''],
      ],
    },
    'row:1',
  ),
  sample({
    kind: 'table',
    headings: 'none',
    rows: upTo(10).map((row) => upTo(10).map((column) => row * 10 - 10 + column)),
  }),
  sample(
    {
      kind: 'pictogram',
      key: say('2 人', '2 children'),
      rows: FRUIT.map((label, index) => ({ label, count: 12 - index * 3, thing: 'star' })),
    },
    'row:1',
  ),
  sample(
    {
      kind: 'barChart',
      categories: FRUIT,
      step: 2,
      unit: say('人数', 'Children'),
      series: [{ values: [8, 5, 12, null, 3] }],
      level: { value: 7, label: say('平均', 'Mean') },
    },
    'category:2',
  ),
  sample({
    kind: 'barChart',
    categories: FRUIT,
    step: 20,
    showValues: true,
    series: [
      { name: say('男生', 'Boys'), values: [180, 55, 120, 200, 30] },
      { name: say('女生', 'Girls'), values: [175, 80, 100, 190, 60] },
    ],
  }),
  sample({
    kind: 'lineChart',
    categories: upTo(12).map(String),
    across: say('月', 'Month'),
    unit: '°C',
    step: 5,
    showValues: true,
    series: [{ values: [2, 5, 10, 16, 22, 27, 31, 30, 25, 18, 10, 4] }],
  }),
  sample(
    {
      kind: 'lineChart',
      categories: ['7', '8', '9', '10'],
      from: 120,
      step: 5,
      unit: 'cm',
      series: [
        { name: 'A', values: [122, 128, 133, 139] },
        { name: 'B', values: [124, 127, 135, 143] },
      ],
    },
    'series:1',
  ),
  sample(
    {
      kind: 'lineChart',
      fromOrigin: true,
      categories: ['0', '1', '2', '3', '4'],
      step: 60,
      unit: 'km',
      across: 'h',
      series: [{ values: [0, 60, 120, 180, 240] }],
    },
    'scale',
  ),
  sample(
    {
      kind: 'pie',
      slices: [50, 30, 12, 5, 3].map((size, index) => ({
        size,
        label: say(`${FRUIT[index].zh} ${size}%`, `${FRUIT[index].en} ${size}%`),
      })),
    },
    'slice:1',
  ),
  sample({
    kind: 'spinner',
    slices: ['red', 'blue', 'red', 'yellow', 'white', 'black'].map((tint) => ({ size: 1, tint })),
  }),
  sample(
    {
      kind: 'row',
      labels: ['A', 'B'],
      figures: [
        { kind: 'bag', balls: [{ tint: 'red', count: 1 }] },
        {
          kind: 'bag',
          balls: [
            { tint: 'white', count: 9 },
            { tint: 'black', count: 6 },
            { tint: 'blue', count: 5 },
          ],
        },
      ],
    },
    'blue',
  ),
];
