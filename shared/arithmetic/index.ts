export { parseEquation, solveEquation, type Equation } from './equation';
export { applyOperator, evaluate, exactValue, valueOf } from './evaluate';
export { literalsOf, nodesOf, operationsOf, unknownsOf } from './expression';
export type { Expression, NumberForm, NumberLiteral, Operation, Operator } from './expression';
export { formatDecimal, formatExpression, formatFraction, formatValue } from './format';
export { parseExpression } from './parse-expression';
