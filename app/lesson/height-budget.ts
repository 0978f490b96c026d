import { clamp } from '@/shared/numbers';

/** A figure is normally between `min` and `max`. It shrinks towards `floor` only to keep text visible. */
const FIGURE_HEIGHTS = {
  none: { floor: 0, min: 0, max: 0 },
  still: { floor: 76, min: 104, max: 180 },
  handsOn: { floor: 140, min: 176, max: 360 },
};
const ENLARGED_FIGURE_HEIGHT = 360;

/** The tutor's portrait beside two lines of her question. */
const getMinChatHeight = (fontScale: number) => 72 * clamp(fontScale, 1, 2);
const CHAT_SHARE = 0.34;
/** Two rows of tiles. */
const MIN_OPTIONS_HEIGHT = 160;
/** At least this much of a cropped row is visible, and at least this much is hidden. */
const MIN_ROW_FRACTION = 0.25;
/** Measured sizes are rounded to pixels. */
const LAYOUT_TOLERANCE = 1;

/** The measured heights of the board's content. */
export interface BoardContent {
  figureKind: keyof typeof FIGURE_HEIGHTS;
  /** The prompt, with the board's padding and gaps. */
  fixedHeight: number;
  workingHeight: number;
  lastLineHeight: number;
  /** The system's text size setting. */
  fontScale: number;
}

/** Fits the prompt, the figure and the last line of working. Earlier lines scroll. */
export const getMinBoardHeight = ({ figureKind, fixedHeight, lastLineHeight }: BoardContent) =>
  fixedHeight + FIGURE_HEIGHTS[figureKind].min + lastLineHeight;

/** The board's limit within `sharedHeight`, which it splits with the chat. It yields to a long reply first. */
export function getMaxBoardHeight(content: BoardContent, sharedHeight: number, replyHeight: number) {
  const preferredHeight = sharedHeight - Math.max(replyHeight, sharedHeight * CHAT_SHARE);
  const availableHeight = Math.max(sharedHeight - getMinChatHeight(content.fontScale), sharedHeight / 2);
  return Math.min(Math.max(preferredHeight, getMinBoardHeight(content)), availableHeight);
}

export function getFigureHeight(content: BoardContent, boardHeight: number, isEnlarged: boolean) {
  const { floor, min, max } = FIGURE_HEIGHTS[content.figureKind];
  const freeHeight = boardHeight - content.fixedHeight;
  const heightBesideWorking = freeHeight - content.workingHeight;
  const canFitAllWorking = content.figureKind === 'still' && heightBesideWorking >= floor;
  const minHeight = canFitAllWorking ? floor : min;
  const preferredHeight = clamp(heightBesideWorking, minHeight, isEnlarged ? ENLARGED_FIGURE_HEIGHT : max);
  return Math.floor(clamp(freeHeight - content.lastLineHeight, floor, preferredHeight));
}

/** The bottom padding with which `lines`, scrolled to their end in `viewportHeight`, start on an uncropped row. */
export function getWorkingPadding(lines: { y: number; height: number }[], viewportHeight: number) {
  const overflow = Math.max(0, ...lines.map(({ y, height }) => y + height)) - viewportHeight;
  const cropsLine = (offset: number) =>
    lines.some(({ y, height }) => offset > y + LAYOUT_TOLERANCE && offset < y + height - LAYOUT_TOLERANCE);
  if (!cropsLine(overflow)) return 0;
  const rowOffsets = lines.map(({ y }) => y).filter((y) => y > overflow && !cropsLine(y));
  return rowOffsets.length > 0 ? Math.round(Math.min(...rowOffsets) - overflow) : 0;
}

/** What a page of `pageHeight` can spare for the composer, with the board and the chat at their smallest. */
export const getSpareHeight = (
  { figureKind, fixedHeight, lastLineHeight, fontScale }: BoardContent,
  pageHeight: number,
) => pageHeight - fixedHeight - FIGURE_HEIGHTS[figureKind].floor - lastLineHeight - getMinChatHeight(fontScale);

/** The height limit of a list of options. One that overflows ends in a cropped row, which shows that it scrolls. */
export function getOptionListHeight(contentHeight: number, optionCount: number, maxHeight: number) {
  const limit = Math.max(maxHeight, MIN_OPTIONS_HEIGHT);
  if (contentHeight <= limit) return limit;
  const rowHeight = contentHeight / optionCount;
  const rowCount = limit / rowHeight;
  const wholeRowCount = Math.floor(rowCount - MIN_ROW_FRACTION);
  return Math.min(rowCount, Math.max(wholeRowCount, 1) + 1 - MIN_ROW_FRACTION) * rowHeight;
}
