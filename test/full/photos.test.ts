import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sideBySide } from '@/dev/papers/side-by-side';
import { marked, readPhoto, sample } from '@/test/support/read-photo';
import { scriptedModel } from '@/test/support/scripted-model';

const LOST_CARRIES = ['36+27= 53', '248+135= 373'];

const carries = () => sharp(sample('carries'));

async function drawnOver(shapes: string) {
  const { width, height } = await carries().metadata();
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 1 1" preserveAspectRatio="none">${shapes}</svg>`;
  return carries().composite([{ input: Buffer.from(svg) }]);
}

async function ticked() {
  const { questions } = await readPhoto(sample('carries'));
  const ticks = questions.map(({ answerBox: { x, y, height } }) => `M${x} ${y + height / 2}l.02 .015l.05 -.04`);
  return drawnOver(
    `<path d="${ticks.join('')}" fill="none" stroke="#d8232f" stroke-opacity=".8" stroke-width=".002"/>`,
  );
}

async function transparent() {
  const { data, info } = await carries().greyscale().linear(-2.5, 400).raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return sharp({ create: { width, height, channels: 3, background: 'black' } })
    .joinChannel(data, { raw: { width, height, channels: 1 } })
    .png();
}

test.each(
  Object.entries({
    'upside down': () => carries().rotate(180),
    'on its other side': () => carries().rotate(270),
    'turned by its EXIF tag': () => carries().rotate(270).withMetadata({ orientation: 6 }),
    'tilted by 20 degrees': () => carries().rotate(20, { background: '#654' }),
    'taken from one side': () => carries().affine([0.88, 0.08, 0.02, 1], { background: '#654' }),
    'half in deep shadow': () => drawnOver('<path d="M0 0H.35L.65 1H0Z" opacity=".6"/>'),
    'in a screenshot with black bars': () =>
      carries().resize(900).extend({ top: 600, bottom: 600, background: 'black' }),
    'as a grey PNG': () => carries().toColourspace('b-w').png(),
    'as a 16-bit PNG': () => carries().toColourspace('rgb16').png(),
    'as a transparent PNG': transparent,
    'of twelve megapixels': () => carries().resize({ height: 4000 }),
    "under a teacher's red ticks": ticked,
  }),
)('reads a page %s', async (_, change) => {
  const page = await readPhoto(await (await change()).toBuffer());
  expect(page.questions).toHaveLength(15);
  expect(marked(page, 'right').length).toBeGreaterThanOrEqual(12);
  expect(marked(page, 'blank')).toEqual([]);
  expect(LOST_CARRIES).toEqual(expect.arrayContaining(marked(page, 'wrong')));
});

test.each([1.5, 2.5, 4])('calls no right answer wrong under a blur of %d pixels', async (blur) => {
  const page = await readPhoto(await carries().blur(blur).toBuffer());
  expect(LOST_CARRIES).toEqual(expect.arrayContaining(marked(page, 'wrong')));
});

test.each([
  [1, 1],
  [2400, 3],
  [3, 2400],
])('finds nothing in a picture of %d by %d pixels', async (width, height) => {
  expect((await readPhoto(await carries().resize(width, height, { fit: 'fill' }).toBuffer())).questions).toEqual([]);
});

test('reads a double page, the left half first', async () => {
  const { questions } = await readPhoto(await sideBySide(sample('carries'), sample('unit-test')));
  expect(questions.map(({ box }) => box.x < 0.5)).toEqual([...Array(15).fill(true), ...Array(23).fill(false)]);
});

test('reads stacked fractions', async () => {
  const page = await readPhoto(sample('fractions'));
  expect(marked(page, 'wrong')).toEqual(['1/2+1/3= 2/5', '1/4+2/3= 3/7', '1/4( )1/6 <']);
  expect(marked(page, 'blank')).toEqual(['5/6-1/4= ']);
  expect(marked(page, 'right')).toHaveLength(11);
});

test("a model's keys mark the stories, and its copy casts doubt where it differs", async () => {
  const keys = [['4'], ['A'], ['12×4'], ['200-23×3']].map((answers, id) => ({ id, answers }));
  const copy = { text: '24×3=', answer: '72', form: 'line', working: [], box: [470, 160, 570, 190] };
  const { model, requests } = scriptedModel({ keys, questions: [copy] });
  const page = await readPhoto(sample('unit-test'), { model });
  expect(marked(page, 'unsure')).toEqual(['24×3= 62']);
  expect(page.questions.slice(-2)).toMatchObject([{ mark: 'right' }, { mark: 'wrong', expected: { value: '131' } }]);
  expect(requests.filter(({ images }) => images)).toHaveLength(1);
  expect(requests.map(({ input }) => input).join()).not.toMatch(/48|69/);
});
