/** A number, a blank to fill, or a letter that stands alone, so that "km/h" is left as it is. */
const TERM = String.raw`\d+(?:\.\d+)?|[□?？]|[(（]\s*[)）]|\b[abcnxy]\b`;

/** What shows stacked in any text. It is one group, so splitting on it leaves the fractions at the odd places. */
export const FRACTION = new RegExp(`((?:${TERM})/(?:${TERM}))`);
