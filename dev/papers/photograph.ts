import sharp from 'sharp';
import type { Random } from '@/shared/random';
import { between, wobble } from './chance';
import type { DrawnSheet } from './sheet';

interface Shot {
  /** In degrees. */
  tilt: number;
  /** In pixels, from 0.3. */
  blur: number;
  /** How dark the shadow of the phone is, from 0 to 1. */
  shadow: number;
  /** How far the page curves toward its spine, as a share of its height. */
  curl: number;
}

const DESK = 0.06;
const GRAIN = 5;

/** A JPEG of the sheet as it lies on a desk. */
export async function photograph(
  random: Random,
  sheet: DrawnSheet,
  { tilt, blur, shadow, curl }: Shot,
): Promise<Buffer> {
  const border = Math.round((DESK + Math.abs(tilt) / 120) * sheet.width);
  const [width, height] = [Math.round(sheet.width) + 2 * border, Math.round(sheet.height) + 2 * border];
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="shade" cx="${between(random, 0, 1)}" cy="1" r="0.9">
      <stop offset="0.45" stop-opacity="${shadow}"/><stop offset="0.52" stop-opacity="0.06"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="#a8825c"/>
    <g transform="rotate(${tilt} ${width / 2} ${height / 2}) translate(${border} ${border})">
      <rect width="${sheet.width}" height="${sheet.height}" fill="#f3f0e8"/>${sheet.svg}
    </g>
    <rect width="100%" height="100%" fill="url(#shade)"/>
  </svg>`;
  const flat = await sharp(Buffer.from(scene)).removeAlpha().blur(blur).raw().toBuffer();
  const stride = 3 * width;
  const lifts = Array.from({ length: stride }, (_, at) => curl * height * (1 - at / stride) ** 3);
  const grain = Array.from({ length: 10_007 }, () => wobble(random, GRAIN));
  const pixels = new Uint8ClampedArray(flat.length).map((_, at) => {
    const lift = lifts[at % stride] ?? 0;
    const from = at + Math.floor(lift) * stride;
    const upper = flat[from] ?? flat[at] ?? 0;
    return upper + ((flat[from + stride] ?? upper) - upper) * (lift % 1) + (grain[at % grain.length] ?? 0);
  });
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 74 })
    .toBuffer();
}
