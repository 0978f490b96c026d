/** Why the right value is not yet in the form asked for. */
export type FormReason =
  | 'notReduced'
  | 'otherUnit'
  | 'unfinishedSum'
  | 'incomplete'
  | 'needsFraction'
  | 'needsImproper'
  | 'needsMixed'
  | 'needsDecimal'
  | 'needsPercent'
  | 'needsRatio'
  | 'needsExpression'
  | 'needsEquation'
  | 'needsMultiplication'
  | 'needsAddition'
  | 'otherExpression'
  | 'needs24Hour'
  | 'needsWords';

/** Why the words hold no answer. */
export type NoneReason = 'noValue' | 'malformed' | 'rivalValues' | 'question';

/** A slip that shows without knowing the problem. */
export type WrongReason = 'wrongUnit' | 'missingRemainder' | 'reversed';

/** `reading` is what was heard, in plain notation: "12", "3/4", "5……2", "3:30", "B". */
export type Mark =
  | { verdict: 'right'; reason: null; reading: string }
  | { verdict: 'wrong'; reason: WrongReason | null; reading: string }
  | { verdict: 'form'; reason: FormReason; reading: string }
  | { verdict: 'none'; reason: NoneReason; reading: null };

export const right = (reading: string): Mark => ({ verdict: 'right', reason: null, reading });

export const wrong = (reading: string, reason: WrongReason | null = null): Mark => ({
  verdict: 'wrong',
  reason,
  reading,
});

export const wrongForm = (reading: string, reason: FormReason): Mark => ({ verdict: 'form', reason, reading });

export const noAnswer = (reason: NoneReason): Mark => ({ verdict: 'none', reason, reading: null });

export const rightIf = (isRight: boolean, reading: string) => (isRight ? right(reading) : wrong(reading));
