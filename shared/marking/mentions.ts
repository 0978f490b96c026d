import { matchesOf } from '@/shared/plain-text';

/** Something in a text that could be an answer. */
export interface Mention<Value> {
  value: Value;
  written: string;
  /** All the text on either side of it. */
  before: string;
  after: string;
}

/** Every match of a global pattern from which `read` makes a value. */
export const findMentions = <Value>(
  text: string,
  shape: RegExp,
  read: (match: RegExpExecArray) => Value | null,
): Mention<Value>[] =>
  matchesOf(text, shape).flatMap((match) => {
    const value = read(match);
    const [written] = match;
    const end = match.index + written.length;
    return value === null ? [] : [{ value, written, before: text.slice(0, match.index), after: text.slice(end) }];
  });

export const textBetween = (first: Mention<unknown>, second: Mention<unknown>) =>
  second.before.slice(first.before.length + first.written.length);

const CLAUSE_REACH = 100;
const CLAUSE_END = /[,;!?。]|\.(?!\d)/;

/** The mention's own clause, with "#" in its place: "why do we carry the #". */
export const clauseOf = ({ before, after }: Mention<unknown>) =>
  `${before.slice(-CLAUSE_REACH).split(CLAUSE_END).pop()?.replace(/#/g, '')}#${after.slice(0, CLAUSE_REACH).split(CLAUSE_END, 1)[0]?.replace(/#/g, '')}`.trim();
