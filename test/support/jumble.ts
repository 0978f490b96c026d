import fc from 'fast-check';

/** Text made of pieces that a parser looks for, which reaches far more of it than random characters do. */
export const jumbleOf = (pieces: string[], maxLength: number) =>
  fc.array(fc.constantFrom(...pieces), { maxLength, size: 'max' }).map((list) => list.join(''));
