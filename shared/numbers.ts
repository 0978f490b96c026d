export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]) => sum(values) / Math.max(1, values.length);

export const median = (values: readonly number[]) => [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;

export const clamp = (value: number, low: number, high: number) => (value < low ? low : value > high ? high : value);

/** Drops binary noise: 0.1 + 0.2 gives 0.3, and -0 gives 0. */
export const tidy = (value: number) => (Number.isInteger(value) ? value + 0 : Number(value.toFixed(9)));

/** Places count from the right: 0 is the ones, 1 the tens. */
export const digitAt = (whole: number, place: number) => Math.floor(whole / 10 ** place) % 10;

export const digitCount = (whole: number) => String(whole).length;

export const decimalPlaces = (text: string) => text.split('.')[1]?.length ?? 0;
