import { say } from '@/shared/language';
import { sample } from './sample';

export const samples = [
  sample({ kind: 'numberLine', from: 0, to: 10, points: [{ at: 7, label: '?' }] }, 'point:0'),
  sample(
    {
      kind: 'numberLine',
      from: 30,
      to: 80,
      jumps: [
        { from: 36, to: 66, label: '+30' },
        { from: 66, to: 63, label: '-3' },
      ],
    },
    'jump:0',
  ),
  sample({ kind: 'numberLine', from: 0, to: 2, denominator: 4, points: [{ at: 1.25, label: 'A' }] }, 'tick:3'),
  sample({ kind: 'numberLine', from: -0.5, to: 0.5, step: 0.1 }),
  sample({
    kind: 'numberLine',
    from: 0,
    to: 4,
    points: [
      { at: 0, thing: 'house' },
      { at: 1, thing: 'bus' },
      { at: 4, thing: 'school' },
    ],
    captions: [
      { at: 0, label: '7:30' },
      { at: 4, label: '8:10' },
    ],
  }),
  sample(
    {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: 36, label: '36' },
            { size: 2, label: say('? 本', '? books') },
          ],
          total: '38',
        },
      ],
    },
    'segment:0,1',
  ),
  sample(
    {
      kind: 'barModel',
      total: '?',
      bars: [
        {
          label: say('小明', 'Ming'),
          segments: [
            { size: 8, label: '8' },
            { size: 16, dashed: true },
          ],
        },
        { label: say('小红', 'Hong'), segments: [{ size: 24, pieces: 3, label: say('3 倍', '3 times') }] },
        { label: say('小丽', 'Li'), segments: [{ size: 12, label: '1/2' }] },
      ],
    },
    'bar:1',
  ),
  sample(
    {
      kind: 'areaModel',
      columns: [200, 40, 3],
      rows: [10, 6],
      cells: [
        ['2000', '400', '30'],
        ['1200', '?', '18'],
      ],
    },
    'cell:1,1',
  ),
  sample({ kind: 'fraction', shapes: [{ shape: 'circle', parts: 8, shaded: 3 }] }, 'shaded'),
  sample(
    {
      kind: 'fraction',
      shapes: [
        { shape: 'circle', parts: 3, shaded: 1, unequal: true, label: 'A' },
        { shape: 'polygon', parts: 6, shaded: [0, 3], label: 'B' },
        { shape: 'grid', parts: 4, shaded: 1, label: 'C' },
        { shape: 'circle', parts: 1, shaded: 1, label: 'D' },
      ],
    },
    'shape:1',
  ),
  sample(
    {
      kind: 'fraction',
      shapes: [
        { shape: 'bar', parts: 2, shaded: 1, label: '1/2' },
        { shape: 'bar', parts: 8, shaded: 5, crossed: 2, label: '5/8' },
        { shape: 'bar', parts: 24, shaded: 7, added: 5 },
      ],
    },
    'added',
  ),
  sample({ kind: 'fraction', shapes: [{ shape: 'grid', parts: 20, rows: 4, shaded: 15, striped: [3, 2] }] }, 'striped'),
  sample({ kind: 'fraction', shapes: [{ shape: 'set', parts: 3, shaded: 2, each: 4, thing: 'apple' }] }),
  sample({ kind: 'hundredGrid', shaded: 35, added: 12 }, 'added'),
  sample(
    {
      kind: 'venn',
      names: [say('12 的因数', 'Factors of 12'), say('18 的因数', 'Factors of 18')],
      left: [4, 12],
      both: [1, 2, 3, '?'],
      right: [9, 18],
    },
    'both',
  ),
  sample(
    {
      kind: 'links',
      top: [{ thing: 'shirt', tint: 'red' }, { thing: 'shirt' }],
      bottom: [{ thing: 'shorts' }, { thing: 'shorts', tint: 'black' }, say('裙子', 'skirt')],
      links: [
        [0, 0],
        [0, 1],
        [0, 2],
        [1, 0],
      ],
    },
    'top:0',
  ),
];
