import type { Wording } from '@/shared/language';

/** Large maths. "20 − {first:3 × 4}" names a span, which is then a part; "□" is an empty box. Parts: also line:N. */
export interface ExpressionFigure {
  kind: 'expression';
  /** A line that starts with "=" hangs out to the left, as in 脱式计算. */
  lines: Wording[];
  /** Branches under a named span of the last line, as in 凑十法; "?" is an empty box. Parts: branch:0, branch:1. */
  split?: { span: string; into: [Wording | number, Wording | number] };
}

export function expressionSpans(line: string): { text: string; name?: string }[] {
  return line
    .split(/(\{\w+:[^}]*\})/)
    .filter(Boolean)
    .map((piece) => {
      const [, name, text = piece] = /^\{(\w+):(.*)\}$/.exec(piece) ?? [];
      return { text, name };
    });
}
