// Draws figures on one PNG, each above its caption and any faults.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { PALETTES } from '@/constants/theme';
import type { Figure } from '@/shared/figures';
import { figureFaults, SMALLEST } from '@/shared/figures/faults';
import { wrappedLines } from '@/shared/figures/scene';
import { element, escaped, figureSvg } from '@/shared/figures/svg';
import type { Difficulty, Problem } from '@/shared/item';
import type { Language } from '@/shared/language';
import { chunks } from '@/shared/lists';

const USAGE = `Usage: npm run figures -- POINT[/GENERATOR]… | FILE.ts [--all] [--seed N] [--en] [--dark] [--small] [--out PNG]
Draws each generator's easiest and hardest problem; --all adds the figures of steps, hints and choices.
A file exports "samples", a list of { caption, figure, lights }.`;

export interface Sample {
  caption: string;
  figure: Figure;
  lights?: string[];
  place?: keyof typeof SMALLEST;
}

const { values: options, positionals: sources } = parseArgs({
  allowPositionals: true,
  options: {
    all: { type: 'boolean' },
    en: { type: 'boolean' },
    dark: { type: 'boolean' },
    small: { type: 'boolean' },
    seed: { type: 'string', default: '1' },
    out: { type: 'string', default: '.cache/figures.png' },
  },
});
const language: Language = options.en ? 'en' : 'zh';
const colours = PALETTES[options.dark ? 'dark' : 'light'];
const board = options.small ? SMALLEST.board : { width: 330, height: 180 };
const CAPTION = { size: 12, lineHeight: 15, lines: 3 };
const cell = { width: board.width + 12, height: board.height + CAPTION.lineHeight * CAPTION.lines + 14 };

function samplesOf(problem: Problem): Sample[] {
  const name = `${problem.generatorId} ${problem.difficulty}`;
  let current = problem.figure;
  const steps = problem.steps.map(({ figure, ask, lights, hints }) => {
    current = figure ?? current;
    const lit = hints[1].lights ?? lights;
    return { caption: `${name}, step: ${ask[language]}`, figure: figure || lit ? current : undefined, lights: lit };
  });
  const choices = (problem.answer.kind === 'choice' ? problem.answer.options : []).map(({ figure }, index) => ({
    caption: `${name}, choice ${index + 1}`,
    figure,
    place: 'tile' as const,
  }));
  const asked = { caption: `${name}: ${problem.prompt[language]}`, figure: problem.figure };
  return [asked, ...choices, ...steps, { caption: `${name}, solved`, figure: problem.solvedFigure }]
    .flatMap(({ figure, ...rest }) => (figure ? { figure, ...rest } : []))
    .slice(0, options.all ? undefined : 1);
}

async function load(source: string): Promise<Sample[]> {
  if (source.endsWith('.ts')) return (await import(path.resolve(source))).samples;
  const [{ mathsPoint }, { generateProblem }] = await Promise.all([
    import('@/content/maths/points'),
    import('@/content/maths/generate'),
  ]);
  const [pointId = '', generatorId] = source.split('/');
  const point = mathsPoint(pointId);
  const difficulties: Difficulty[] = [1, 3];
  return point.generators
    .filter(({ id }) => id === (generatorId ?? id))
    .flatMap((generator) =>
      difficulties.map((difficulty) =>
        generateProblem(point, generator, { seed: Number(options.seed) + difficulty, difficulty }),
      ),
    )
    .flatMap(samplesOf);
}

function panel({ caption, figure, lights, place }: Sample): string {
  const room = place === 'tile' ? SMALLEST.tile : board;
  const faults = figureFaults(figure, place);
  const lines = wrappedLines([...faults, caption].join(' | '), board.width * 1.05, CAPTION.size).slice(
    0,
    CAPTION.lines,
  );
  const fill = faults.length > 0 ? colours.errorInk : colours.muted;
  return [
    element('rect', { ...room, rx: 12, fill: colours.board, stroke: colours.boardLine }),
    figureSvg(figure, { ...room, language, lights }, colours),
    ...lines.map((line, index) =>
      element(
        'text',
        { y: board.height + (index + 1) * CAPTION.lineHeight, fontSize: CAPTION.size, fill },
        escaped(line),
      ),
    ),
  ].join('');
}

async function main() {
  const samples = (await Promise.all(sources.map(load))).flat();
  if (samples.length === 0) throw new Error(`No figures to draw.\n${USAGE}`);
  const perRow = Math.min(samples.length, options.small ? 6 : 4);
  const rows = chunks(samples, perRow);
  const panels = rows.flatMap((row, down) =>
    row.map((sample, across) =>
      element('g', { transform: `translate(${across * cell.width + 6} ${down * cell.height + 6})` }, panel(sample)),
    ),
  );
  const page = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: perRow * cell.width,
    height: rows.length * cell.height,
    fontFamily: 'Noto Sans CJK SC, sans-serif',
  };

  // Setting any text in a font file makes that font known to the SVG renderer too.
  const fontfile = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
  await sharp({ text: { text: 'Inter', fontfile } })
    .png()
    .toBuffer();
  mkdirSync(path.dirname(options.out), { recursive: true });
  await sharp(Buffer.from(element('svg', page, panels.join(''))), { unlimited: true })
    .flatten({ background: colours.background })
    .toFile(options.out);
  console.log(`${samples.length} figures in ${options.out}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
