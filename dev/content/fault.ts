export interface Fault {
  /** The same for every fault of one kind, so that each kind is reported once. */
  rule: string;
  example: string;
}

export const faultIf = (isBroken: unknown, rule: string, example: unknown = ''): Fault[] =>
  isBroken ? [{ rule, example: typeof example === 'string' ? example : JSON.stringify(example) }] : [];

export const hasRepeats = (values: unknown[]) =>
  new Set(values.map((value) => JSON.stringify(value))).size < values.length;
