import { cellParts, type Point, type Tint } from '@/shared/figures/common';
import {
  along,
  at,
  beside,
  between,
  boxAt,
  boxHolding,
  boxOf,
  centreOf,
  curve,
  FAINT,
  fitted,
  glowing,
  grown,
  heightOf,
  label,
  LEFT,
  lines,
  part,
  polygon,
  rect,
  RIGHT,
  traced,
  UP,
  washed,
  WHITE,
  widthOf,
  type Box,
  type Drawing,
  type Tone,
} from '@/shared/figures/scene';
import {
  BOX_FACES,
  cubeParts,
  cubesOf,
  squaresOf,
  type BoxFace,
  type BoxNetFigure,
  type CubesFigure,
  type SquaresFigure,
} from '@/shared/figures/solids';
import { range } from '@/shared/lists';
import { clamp } from '@/shared/numbers';
import { boxFaces, FACE_TONES, FACES, viewer } from './oblique';
import type { Layout } from './sheet';

/** A face with a bevelled edge, like a toy block's. */
function bevelled(corners: Point[], tint: Tint, tone: Tone, unit: number): Drawing {
  const middle = centreOf(boxHolding(corners));
  const inset = corners.map((corner) => between(corner, middle, 0.26));
  return [
    polygon(corners, { fill: [tint, tone], stroke: [tint, 'deep'], width: clamp(unit / 22, 1, 2) }),
    polygon(inset, {
      fill: WHITE,
      stroke: WHITE,
      width: unit * (tone === 'main' ? 0.1 : 0.03),
      opacity: tone === 'dark' ? 0.08 : 0.17,
    }),
  ];
}

export const cubes: Layout<CubesFigure> = ({ heights, walls, eye, tint = 'blue' }, sheet) => {
  const lean = eye === 'left' ? -1 : 1;
  const [rows, columns] = [heights.length, Math.max(...heights.map((stacks) => stacks.length))];
  const litTint = tint === 'yellow' || tint === 'orange' ? 'red' : 'yellow';
  const has = (row: number, column: number, layer: number) => (heights[row]?.[column] ?? 0) > layer;
  const farToNear = cubesOf(heights).sort((a, b) => a.row - b.row || (a.column - b.column) * lean || a.layer - b.layer);

  return grown(sheet, 54, (unit) => {
    const corner = (row: number, column: number) =>
      boxFaces([0, (rows - 1 - row) * unit, 0], lean).back([column * unit, 0]);
    const faces = boxFaces([unit, unit, unit], lean);
    const gleam = curve(
      [
        [unit * 0.17, -unit * 0.62],
        [unit * 0.16, -unit * 0.84],
        [unit * 0.38, -unit * 0.83],
      ],
      { stroke: WHITE, width: unit / 18, opacity: 0.75 },
    );
    const looks = FACES.map((face) => ({
      face,
      plain: bevelled(faces[face], tint, FACE_TONES[face], unit),
      lit: bevelled(faces[face], litTint, FACE_TONES[face], unit),
    }));

    const stack = farToNear.map((cube) => {
      const { row, column, layer } = cube;
      const isCovered = {
        front: has(row + 1, column, layer),
        top: has(row, column, layer + 1),
        side: has(row, column + lean, layer),
      };
      const names = { front: 'front', top: 'top', side: lean > 0 ? 'right' : 'left' };
      return at(along(corner(row, column), UP, layer * unit), [
        looks.map(
          ({ face, plain, lit }) => !isCovered[face] && part([...cubeParts(cube), `face:${names[face]}`], plain, lit),
        ),
        part(cubeParts(cube), null, null),
        !isCovered.front && gleam,
      ]);
    });

    // The squared mat shows which row each stack stands in.
    const [near, far] = [rows - 1, -1];
    const mat = [
      corner(near + 0.22, -0.1),
      corner(near + 0.22, columns + 0.1),
      corner(far - 0.1, columns + 0.1),
      corner(far - 0.1, -0.1),
    ];
    const squares = [
      ...range(rows + 1).map((row) => [corner(row - 1, 0), corner(row - 1, columns)]),
      ...range(columns + 1).map((column) => [corner(far, column), corner(near, column)]),
    ];
    const skyline = -boxOf(stack).top + corner(far, 0)[1];
    const wallHeight = (Math.max(...heights.flat()) + 0.3) * unit;
    const drawWall = (from: Point, to: Point) =>
      polygon([from, to, along(to, UP, wallHeight), along(from, UP, wallHeight)], washed('grey'));
    return [
      at([0, unit * 0.08], polygon(mat, { fill: 'outline', stroke: 'outline', width: unit * 0.14, opacity: 0.5 })),
      polygon(mat, { fill: ['grey', 'soft'], stroke: ['grey', 'soft'], width: unit * 0.14 }),
      lines(squares, FAINT),
      walls && [corner(near + 0.6, 0), corner(far, columns + 0.4)].map((end) => drawWall(corner(far, 0), end)),
      stack,
      eye &&
        at(
          [0, eye === 'front' ? unit * 0.16 : 0],
          viewer(eye, [columns * unit, rows * unit, eye === 'top' || eye === 'back' ? skyline : unit * 1.2], lean),
        ),
    ];
  });
};

export const squares: Layout<SquaresFigure> = ({ rows, marks = {} }, sheet) => {
  const cells = squaresOf(rows).map((cell) => ({
    ...cell,
    words: cell.mark !== '#' && label(marks[cell.mark] ?? cell.mark, 18),
  }));
  const isPlain = cells.every(({ words }) => !words);
  // Views that are offered side by side should have squares of one size, so even a small one leaves room for three.
  const unit = Math.min(
    46,
    sheet.width / Math.max(3, ...rows.map((row) => row.length)),
    sheet.height / Math.max(3, rows.length),
  );
  const square = boxFaces([unit, 0, unit]).front;
  const tile = (tint: Tint) => (isPlain ? bevelled(square, tint, 'main', unit) : polygon(square, washed(tint)));
  return [
    cells.map(({ row, column }) =>
      at([column * unit, row * unit], part(cellParts(row, column), tile('blue'), tile('yellow'))),
    ),
    cells.map(({ row, column, words }) =>
      at(
        [column * unit, row * unit],
        [
          !isPlain && traced(cellParts(row, column), (style) => polygon(square, style)),
          words && at([unit / 2, -unit / 2], fitted(words, { width: unit - 4, height: unit - 4 })),
        ],
      ),
    ),
  ];
};

export const boxNet: Layout<BoxNetFigure> = ({ size, faces = {}, labels = {} }, sheet) =>
  grown(sheet, 90 / Math.max(...size), (unit) => {
    const [length, width, height] = [size[0] * unit, size[1] * unit, size[2] * unit];
    const boxes: Record<BoxFace, Box> = {
      front: boxAt(0, 0, length, height),
      back: boxAt(length + width, 0, length, height),
      left: boxAt(-width, 0, width, height),
      right: boxAt(length, 0, width, height),
      top: boxAt(0, -width, length, width),
      bottom: boxAt(0, height, length, width),
    };
    return [
      BOX_FACES.map((face) => rect(boxes[face], washed('blue'))),
      BOX_FACES.map((face) => {
        const box = boxes[face];
        const lit = [rect(box, { fill: ['yellow', 'soft'] }), glowing((style) => rect(box, style))];
        return [
          part(`face:${face}`, null, lit),
          at(centreOf(box), fitted(label(faces[face] ?? ''), { width: widthOf(box) - 3, height: heightOf(box) - 2 })),
        ];
      }),
      beside([length * 1.5 + width, 0], UP, label(labels.length ?? '')),
      beside([0, -width / 2], LEFT, label(labels.width ?? '')),
      beside([length * 2 + width, height / 2], RIGHT, label(labels.height ?? '')),
    ];
  });
