import { sample } from './sample';

export const samples = [
  sample(
    {
      kind: 'row',
      figures: [
        { kind: 'blocks', rows: [24, 24, 24] },
        { kind: 'column', operator: '×', operands: [24, 3] },
      ],
    },
    'ones',
    '1.place:0',
  ),
  sample({ kind: 'blocks', rows: [13] }),
  sample({ kind: 'blocks', rows: [2359] }, 'hundreds'),
  sample({ kind: 'blocks', rows: [9999] }),
  sample({ kind: 'blocks', rows: [{ tens: 3, ones: 14 }], crossed: 18 }),
  sample({ kind: 'blocks', rows: [36, 27], sticks: true }, 'ones'),
  sample({ kind: 'blocks', rows: [235], sticks: true, crossed: 12 }),
  sample({ kind: 'blocks', rows: [129, 129, 129, 129, 129, 129] }, 'row:1'),
  sample({ kind: 'placeValue', value: '3?.05' }, 'place:-1'),
  sample({ kind: 'placeValue', value: '908070605040' }, 'place:8'),
  sample({ kind: 'placeValue', value: '9052', beads: true }, 'place:1'),
  sample({ kind: 'column', operator: '+', operands: [478, 356], filled: 2 }, 'carries'),
  sample({ kind: 'column', operator: '-', operands: ['10.2', '3.75'], filled: 'all' }, 'result'),
  sample({ kind: 'column', operator: '×', operands: [348, 76], filled: 6 }, 'partial:0'),
  sample({ kind: 'column', operator: '×', operands: ['2.45', '3.6'], filled: 'all' }),
  sample({ kind: 'column', operator: '×', operands: [280, 30], zerosAside: true, filled: 'all' }),
  sample({ kind: 'column', operator: '+', operands: [47, 38], blanks: [[0, 0]], written: ['85'] }),
  sample({ kind: 'column', operator: '×', operands: [24, 13], written: ['72', '24', '96'] }, 'partial:1'),
  sample({ kind: 'division', dividend: 13, divisor: 4, filled: 'all' }, 'remainder'),
  sample({ kind: 'division', dividend: 618, divisor: 6, filled: 2 }, 'step:0'),
  sample({ kind: 'division', dividend: '98.76', divisor: 4, filled: 'all' }),
  sample({ kind: 'shortDivision', numbers: [24, 36], divisors: [2, 2, 3] }, 'divisor:2'),
  sample({ kind: 'expression', lines: ['20 − {first:3 × 4}', '= 20 − □', '= □'] }, 'first'),
  sample({ kind: 'expression', lines: ['9 + {other:5} = □'], split: { span: 'other', into: [1, '?'] } }, 'branch:0'),
  sample({ kind: 'expression', lines: ['1 3/4 + □/12 ○ 11/100'] }),
];
