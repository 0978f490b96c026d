import {
  blocksValue,
  placesShown,
  pooled,
  type BlockCounts,
  type BlockPlace,
  type BlocksFigure,
} from '@/shared/figures/place-value';
import { nearest, type Activity } from './activity';

const MOST_IN_A_PLACE = 60;

/** Trades ten of the smaller place for one of the larger, or back again when `bundles` is -1. */
function traded(counts: BlockCounts, larger: BlockPlace | undefined, smaller: BlockPlace | undefined, bundles: 1 | -1) {
  if (!larger || !smaller) return null;
  const next = { ...counts, [larger]: counts[larger] + bundles, [smaller]: counts[smaller] - 10 * bundles };
  return next[larger] >= 0 && next[smaller] >= 0 && (bundles > 0 || next[smaller] <= MOST_IN_A_PLACE) ? next : null;
}

export function usingBlocks(figure: BlocksFigure): Activity | null {
  const { reports } = figure;
  if (!reports) return null;
  const places = placesShown(figure);
  const counts = pooled(figure.rows);
  // Naming every place keeps its tray on the board when it is empty.
  const showing = (next: BlockCounts) => ({
    ...figure,
    rows: [Object.fromEntries(places.map((place) => [place, next[place]]))],
  });
  const bundled = (from: BlockCounts, tray: number) => traded(from, places[tray - 1], places[tray], 1);
  const broken = (tray: number) => traded(counts, places[tray], places[tray + 1], -1);

  if (reports === 'value') {
    return {
      cue: 'build',
      answer: String(blocksValue(counts)),
      touched({ targets, first }) {
        const tray = nearest(targets, first);
        const place = places[tray] ?? 'ones';
        const added = { ...counts, [place]: Math.min(counts[place] + 1, MOST_IN_A_PLACE) };
        return showing(bundled(added, tray) ?? added);
      },
    };
  }
  return {
    cue: 'exchange',
    answer: String(counts[reports]),
    touched({ targets, first, last }) {
      const [from, to] = [nearest(targets, first), nearest(targets, last)];
      // Dragged, blocks go the way of the finger. Tapped, they bundle if they can and otherwise break.
      const next = (to <= from ? bundled(counts, from) : null) ?? (to >= from ? broken(from) : null);
      return next ? showing(next) : figure;
    },
  };
}
