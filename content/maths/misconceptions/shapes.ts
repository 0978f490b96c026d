import { t } from '@/content/maths/kit/text';
import type { Misconception } from './misconception';
import { either, instead, on, onWords } from './rules';

const ONLY_AREA = /^(?!.*(周长|perimeter)).*(面积|area)/;
const ONLY_PERIMETER = /^(?!.*(面积|area)).*(周长|perimeter)/;
const RECTANGLE = /长方形|长.*宽|rectangle/;
const SQUARE = /正方形|square/;

export const otherProtractorScale: Misconception = {
  id: 'other-protractor-scale',
  name: t`内外圈读反 | Reads the other scale of the protractor`,
  errorType: 'method',
  ask: t`这个角比直角大，还是比直角小？ | Is it wider or narrower than a right angle?`,
  habit: t`量角时读错了圈；角的一边对着哪一圈的0，就读哪一圈。
    | The wrong scale is read. The right scale is the one whose 0 lies on an arm of the angle.`,
  rule: onWords([/量角器|protractor|read.*angle/], (angle) => ({
    given: 180 - +angle,
    parting: t`同一条刻度线上标着${+angle}和${180 - +angle}，孩子读了另一圈。
      | The same mark carries both ${+angle} and ${180 - +angle}. The child read the other scale.`,
  })),
};

export const perimeterForArea: Misconception = {
  id: 'perimeter-for-area',
  name: t`周长面积混淆 | Mixes up perimeter and area`,
  errorType: 'concept',
  ask: t`题目要的是围一圈有多长，还是铺满有多大？ | Are we putting a fence round it, or covering it with tiles?`,
  habit: t`把周长和面积弄混了：周长是一周的长度，面积是面的大小。
    | Perimeter and area are swapped. Perimeter is the length round the edge, and area is the surface inside.`,
  rule: either(
    onWords([RECTANGLE, ONLY_AREA], (a, b) => instead(`(${+a} + ${+b}) × 2`, `${+a} × ${+b}`)),
    onWords([RECTANGLE, ONLY_PERIMETER], (a, b) => instead(`${+a} × ${+b}`, `(${+a} + ${+b}) × 2`)),
    onWords([SQUARE, ONLY_AREA], (side) => instead(`${+side} × 4`, `${+side} × ${+side}`)),
    onWords([SQUARE, ONLY_PERIMETER], (side) => instead(`${+side} × ${+side}`, `${+side} × 4`)),
  ),
};

export const forgetsToHalve: Misconception = {
  id: 'forgets-to-halve',
  name: t`求面积忘除以2 | Forgets to halve`,
  errorType: 'method',
  ask: t`你算出的是哪个图形的面积？题里的图形占它的多少？ | Which shape has the area you found? How much of it is our shape?`,
  habit: t`求三角形或梯形的面积时没有除以2，算成了拼出的平行四边形的面积。
    | The area of a triangle or trapezium is not halved, which gives the parallelogram that two of them make.`,
  rule: either(
    onWords([/三角形|triangle/, ONLY_AREA], (a, b) => instead(`${+a} × ${+b}`, `${+a} × ${+b} ÷ 2`)),
    onWords([/梯形|trapez/, ONLY_AREA], (a, b, height) => {
      const doubled = `(${+a} + ${+b}) × ${+height}`;
      return instead(doubled, `${doubled} ÷ 2`);
    }),
  ),
};

export const forgetsThirdOfCone: Misconception = {
  id: 'forgets-third-of-cone',
  name: t`圆锥体积忘除以3 | Forgets the third in a cone's volume`,
  errorType: 'method',
  ask: t`圆锥和等底等高的圆柱，装的一样多吗？ | Does a cone hold as much as a cylinder with the same base and height?`,
  habit: t`求圆锥的体积时没有除以3，算成了等底等高的圆柱。
    | A cone's volume is not divided by 3, which gives the cylinder with the same base and height.`,
  rule: either(
    onWords([/圆锥|cone/, /底面积|base area/], (base, height) =>
      instead(`${+base} × ${+height}`, `${+base} × ${+height} ÷ 3`),
    ),
    onWords([/圆锥|cone/, /半径.*高|radius.*height/], (radius, height) => {
      const cylinder = `3.14 × ${+radius}² × ${+height}`;
      return instead(cylinder, `${cylinder} ÷ 3`);
    }),
  ),
};

export const slantAsHeight: Misconception = {
  id: 'slant-side-as-height',
  name: t`斜边当高 | Takes the slanting side for the height`,
  errorType: 'concept',
  ask: t`把它压扁一些，边长没有变，面积变了吗？ | Push it flatter. The sides stay the same, but does the area?`,
  habit: t`用底乘了斜边；高必须和底垂直。 | The base is multiplied by a slanting side. The height is at right angles to the base.`,
  rule: on('words', ({ text, numbers }) => {
    const base = /(?:底|base)\D{0,6}([\d.]*\d)/.exec(text)?.[1];
    const height = /(?:高|height)\D{0,6}([\d.]*\d)/.exec(text)?.[1];
    const slant = numbers.map((number) => number.text).find((length) => length !== base && length !== height);
    if (!base || !height || !slant || !/平行四边形|parallelogram/.test(text)) return undefined;
    return instead(`${base} × ${slant}`, `${base} × ${height}`);
  }),
};

export const diameterAsRadius: Misconception = {
  id: 'diameter-as-radius',
  name: t`直径当半径 | Takes the diameter for the radius`,
  errorType: 'misread',
  ask: t`这里要用的长度，是从圆心到圆上，还是横穿整个圆？
    | Do you need the length from centre to edge here, or the length right across?`,
  habit: t`题目给的是直径，却直接当成半径代进了公式。 | A diameter is put into the formula where the radius belongs.`,
  rule: either(
    onWords([/直径|diameter/, ONLY_AREA], (across) => instead(`3.14 × ${+across}²`, `3.14 × ${+across / 2}²`)),
    onWords([/直径|diameter/, /周长|circumference/], (across) => instead(`2 × 3.14 × ${+across}`, `3.14 × ${+across}`)),
  ),
};
