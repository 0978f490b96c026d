/** Any Chinese character or letter that has no class of its own. */
export const WORD_GLYPH = '文';
export const FRACTION_BAR = '─';

/** What the glyph spotter tells apart. The first class, the empty string, is bare paper. */
export const GLYPH_CLASSES = ['', ...'0123456789+-×÷=≈<>.,:…%/()[]○□√ABCDx', FRACTION_BAR, WORD_GLYPH];

/** The planes that follow those of the classes. Offsets and sizes are in `GLYPH_SIZE`s, and sizes are logarithms. */
export const GLYPH_MEASURES = ['handwritten', 'offsetX', 'offsetY', 'width', 'height'] as const;

/** The spotter gives one verdict for each square of this many pixels. */
export const GLYPH_CELL = 4;
/** The height of a printed digit, in pixels, at which it reads best. */
export const GLYPH_SIZE = 16;

/** The root lifts faint pencil toward print. */
export const spotterInput = (darkness: number) => Math.sqrt(darkness / 64);
