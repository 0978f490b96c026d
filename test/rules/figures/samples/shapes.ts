import { say } from '@/shared/language';
import { sample } from './sample';

const place = (thing, zh, en) => ({ thing, label: say(zh, en) });

export const samples = [
  sample(
    {
      kind: 'plane',
      items: [
        {
          name: 'field',
          polygon: [
            [0, 0],
            [120, 0],
            [120, 45],
            [0, 45],
          ],
          tint: 'green',
          sides: ['120 m', '45 m'],
          label: say('菜地', 'Garden'),
        },
      ],
    },
    'field.side:0',
  ),
  sample(
    {
      kind: 'plane',
      items: [
        {
          name: 't',
          polygon: [
            [0, 0],
            [8, 0],
            [0, 3],
          ],
          corners: 'ABC',
          angles: ['right', '20°', '?'],
          tint: 'blue',
        },
      ],
    },
    't.angle:2',
  ),
  sample(
    {
      kind: 'plane',
      items: [
        {
          polygon: [
            [0, 0],
            [2, 4],
            [9, 4],
            [7, 0],
          ],
          tint: 'purple',
          sides: ['4.5 cm', '', '', '7 cm'],
        },
        {
          name: 'h',
          height: [
            [2, 4],
            [2, 0],
          ],
          label: '4 cm',
        },
      ],
    },
    'h',
  ),
  sample({
    kind: 'plane',
    items: [
      { circle: [0, 0], radius: 5, tint: 'blue' },
      { circle: [0, 0], radius: 3, tint: 'white' },
      {
        line: [
          [0, 0],
          [3, 0],
        ],
        label: '3 m',
      },
      { point: [0, 0], label: 'O' },
      { circle: [7, -4], radius: 8, sector: [0, 70], tint: 'green', label: '1/5' },
    ],
  }),
  sample(
    {
      kind: 'plane',
      grid: [20, 12],
      caption: say('每格 1 cm²', 'Each square is 1 cm²'),
      items: [
        {
          polygon: [
            [3, 2],
            [10, 2],
            [10, 10],
          ],
          tint: 'blue',
        },
        {
          mirror: [
            [10, 0],
            [10, 12],
          ],
        },
        {
          name: 'c',
          cells: [
            [14, 3],
            [15, 3],
            [15, 4],
          ],
        },
      ],
    },
    'c',
  ),
  sample(
    {
      kind: 'plane',
      grid: [6, 5],
      axes: true,
      compass: true,
      items: [
        { point: [2, 3], thing: 'panda' },
        { name: 'p', point: [5, 1], label: 'A' },
        {
          line: [
            [0, 0],
            [3, 1],
            [4, 4],
          ],
          ends: 'arrow',
          tint: 'red',
        },
        { circle: [5, 1], radius: 1, arc: [180, 60], arrow: true },
      ],
    },
    'p',
  ),
  sample({
    kind: 'plane',
    items: [
      {
        line: [
          [0, 4],
          [4, 4],
        ],
        ends: 'segment',
        label: '①',
      },
      {
        line: [
          [6, 3],
          [10, 4],
        ],
        ends: 'ray',
        label: '②',
      },
      {
        line: [
          [0, 0],
          [1, 3],
          [3, -1],
          [4, 2],
        ],
        curved: true,
      },
      {
        line: [
          [10, 0],
          [6, 0],
          [9, 2],
        ],
      },
      {
        angle: [
          [9, 2],
          [6, 0],
          [10, 0],
        ],
        label: '1',
      },
      {
        line: [
          [0, -1],
          [10, -1],
        ],
        ends: 'measure',
        label: '10 cm',
      },
    ],
  }),
  sample({ kind: 'angle', degrees: 65, protractor: true }, 'innerScale'),
  sample(
    {
      kind: 'row',
      figures: [
        { kind: 'angle', degrees: 15, label: '15°' },
        { kind: 'angle', degrees: 90, start: 20, label: 'right', arms: 0.5 },
        { kind: 'angle', degrees: 360 },
      ],
    },
    '0.arm:1',
  ),
  sample(
    {
      kind: 'map',
      places: [
        [place('hospital', '医院', 'Hospital'), place('library', '图书馆', 'Library'), null],
        [place('shop', '商店', 'Shop'), place('school', '学校', 'School'), say('少年宫', 'Club')],
        [null, place('house', '小明家', 'Home'), place('tree', '公园', 'Park')],
      ],
    },
    'place:1,1',
  ),
  sample(
    {
      kind: 'bearings',
      centre: say('学校', 'School'),
      scale: '200 m',
      places: [
        { label: say('书店', 'Shop'), bearing: 30, distance: 4, from: 'north' },
        { label: say('公园', 'Park'), bearing: 245, distance: 3, from: 'west' },
      ],
    },
    'angle:0',
  ),
  sample(
    { kind: 'solid', solid: 'cuboid', size: [8, 4, 5], labels: { length: '8 cm', width: '4 cm', height: '5 cm' } },
    'face:top',
    'height',
  ),
  sample({ kind: 'solid', solid: 'cube', faces: { front: '1', top: '2', right: '3' }, eye: 'right' }),
  sample({
    kind: 'row',
    figures: [
      { kind: 'solid', solid: 'cuboid', size: [5, 3, 4], ruled: true },
      { kind: 'solid', solid: 'cuboid', water: 0.6 },
    ],
  }),
  sample(
    {
      kind: 'row',
      figures: [
        { kind: 'solid', solid: 'cylinder', labels: { radius: '2 cm', height: '5 cm' }, water: 0.4 },
        { kind: 'solid', solid: 'cone', tint: 'green', labels: { diameter: '4 cm', height: '5 cm' } },
      ],
    },
    '1.base',
  ),
  sample(
    {
      kind: 'row',
      figures: [
        { kind: 'solid', solid: 'sphere', tint: 'purple' },
        { kind: 'solid', solid: 'cylinder', size: [5, 2], eye: 'top' },
      ],
    },
    'side',
  ),
];
