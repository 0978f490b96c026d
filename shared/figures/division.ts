/** 除法竖式. Parts: dividend, divisor, quotient, remainder (once filled), step:N (the Nth quotient digit and its working). */
export interface DivisionFigure {
  kind: 'division';
  /** Give a decimal as a string, with any zeros that the working brings down: "22.40". */
  dividend: number | string;
  /** A whole number. */
  divisor: number;
  /** How many digits of the quotient are written, each with its working. One box covers the rest. */
  filled?: number | 'all';
  /** The dividend's next digit is written beside the last remainder. */
  bringsDown?: boolean;
  /** Someone's own quotient, right or wrong, in place of the true one. A space skips a column. */
  written?: string;
}

export interface DivisionStep {
  /** The digit of the dividend, from the left, that this quotient digit stands over. */
  column: number;
  /** What is divided in this step. */
  partial: number;
  digit: number;
  product: number;
  remainder: number;
}

/** One step for each digit of the quotient, zeros included. */
export function divisionSteps({ dividend, divisor }: Pick<DivisionFigure, 'dividend' | 'divisor'>): DivisionStep[] {
  const [whole = '', decimals = ''] = String(dividend).split('.');
  let remainder = 0;
  const steps = [...whole, ...decimals].map((broughtDown, column) => {
    const partial = remainder * 10 + Number(broughtDown);
    const digit = Math.floor(partial / divisor);
    remainder = partial % divisor;
    return { column, partial, digit, product: digit * divisor, remainder };
  });
  return steps.slice(steps.findIndex(({ digit, column }) => digit > 0 || column === whole.length - 1));
}
