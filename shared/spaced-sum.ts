/** A sum as it was read from a paper, "24×3=", with room around its signs: "24 × 3 =". */
export const spacedSum = (text: string) =>
  text
    .replace(/(?<=[\d)%]|\bx) ?- ?/g, ' − ')
    .replace(/ ?([+×÷=≈]) ?/g, ' $1 ')
    .trim();
