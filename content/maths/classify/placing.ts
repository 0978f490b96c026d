/** A knowledge point's id, and after a colon its focus when that is known. */
export type Placing = string;

/** The cases are tried in order, so each may take for granted that those above it do not hold. */
export const firstThatHolds = (otherwise: Placing, cases: Record<Placing, boolean>): Placing =>
  Object.keys(cases).find((placing) => cases[placing]) ?? otherwise;
