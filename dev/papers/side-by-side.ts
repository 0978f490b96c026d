import sharp from 'sharp';

/** Two photos as one double page. */
export const sideBySide = (left: Buffer, right: Buffer) =>
  sharp([left, right], { join: { across: 2 } })
    .jpeg({ quality: 90 })
    .toBuffer();
