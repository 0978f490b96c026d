import { placedDigits, placeHeading, type PlaceValueFigure } from '@/shared/figures/place-value';
import {
  at,
  boxAt,
  boxOf,
  dot,
  ellipse,
  entry,
  FAINT,
  gridLines,
  heightOf,
  line,
  paragraph,
  rect,
  region,
  solid,
  TEXT,
  textWidth,
  upright,
  wrap,
} from '@/shared/figures/scene';
import { range } from '@/shared/lists';
import { clamp } from '@/shared/numbers';
import { nthTint, type Layout } from './sheet';

const BEAD = 11;

export const placeValue: Layout<PlaceValueFigure> = ({ value, beads }, { width, language }) => {
  const places = placedDigits(value);
  const pitch = clamp(width / places.length, 25, 62);
  const headings = places.map(({ power }) => {
    const words = placeHeading(power)[language];
    // "HTh" has no space to break at, so a narrow column breaks it between its capitals.
    const breakable = textWidth(words, TEXT.small) > pitch - 4 ? words.replace(/(.)(?=[A-Z])/, '$1 ') : words;
    return paragraph(breakable, pitch - 4, TEXT.small);
  });
  const band = heightOf(boxOf(headings)) + 12;
  const body = beads ? BEAD * 10 : 52;
  const [bandTop, bodyTop] = beads ? [body, 0] : [0, band];
  const whole = boxAt(0, 0, pitch * places.length, band + body);
  // Chinese groups digits in fours (个级, 万级, 亿级), and English in threes.
  const tintOf = (power: number) =>
    power < 0 ? 'purple' : nthTint(2 * Math.floor(power / (language === 'zh' ? 4 : 3)));

  const rod = (digit: string, power: number) => [
    line(upright(0, -body / 2, body / 2), { stroke: 'outline', width: 3 }),
    digit === '?' && entry(digit),
    range(Number(digit) || 0).map((bead) =>
      ellipse([0, body / 2 - (bead + 0.5) * BEAD], Math.min(17, pitch * 0.42), BEAD / 2, {
        ...solid(nthTint(wrap(power, 4))),
        stroke: [nthTint(wrap(power, 4)), 'deep'],
      }),
    ),
  ];
  const ruledPart = beads ? boxAt(0, bandTop, whole.right, band) : whole;
  return [
    rect(ruledPart, { fill: 'raised' }),
    places.map(({ digit, power }, index) => [
      at(
        [(index + 0.5) * pitch, bodyTop + body / 2],
        beads ? rod(digit, power) : entry(digit, Math.min(TEXT.huge, pitch * (digit === '?' ? 0.56 : 0.9))),
      ),
      rect(boxAt(index * pitch, bandTop, pitch, band), { fill: [tintOf(power), 'soft'] }),
      at([(index + 0.5) * pitch, bandTop + band / 2], headings[index]),
    ]),
    gridLines(ruledPart, places.length, 1, FAINT),
    rect(ruledPart, { stroke: 'outline', width: 1.5 }, 3),
    places.map(({ power }, index) => [
      power === -1 && dot([index * pitch, bodyTop + body - 15]),
      region(`place:${power}`, boxAt(index * pitch, -2, pitch, whole.bottom + 4)),
    ]),
  ];
};
