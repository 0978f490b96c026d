import { viewOf } from '@/shared/figures/solids';
import { say } from '@/shared/language';
import { sample } from './sample';

const heights = [
  [2, 3, 1],
  [1, 1, 0],
];

export const samples = [
  sample({ kind: 'cubes', heights: [[1]] }),
  sample({ kind: 'cubes', heights: [[1, 2, 1]], eye: 'front' }),
  ...['front', 'left', 'right', 'top'].map((eye) => sample({ kind: 'cubes', heights, eye }, `face:${eye}`)),
  sample({ kind: 'cubes', heights, eye: 'back', tint: 'green' }, 'stack:0,1'),
  sample(
    { kind: 'cubes', heights: [5, 4, 3, 2, 1].map((most) => [5, 4, 3, 2, 1].map((height) => Math.min(most, height))) },
    'layer:1',
  ),
  sample({ kind: 'row', between: '→', figures: [{ kind: 'cubes', heights }, viewOf(heights, 'front')] }, 'column:1'),
  { ...sample(viewOf(heights, 'top')), place: 'tile' },
  sample({ kind: 'squares', rows: ['.A..', 'BCD#', '..f.'], marks: { f: say('前', 'front') } }, 'cell:1,1'),
  sample(
    {
      kind: 'boxNet',
      size: [5, 2, 3],
      faces: { front: say('前', 'front'), top: say('上', 'top'), back: '?' },
      labels: { length: '5 cm', width: '2 cm', height: '3 cm' },
    },
    'face:back',
  ),
];
