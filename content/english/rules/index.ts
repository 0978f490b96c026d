import { FIRST_GRAMMAR } from './first-grammar';
import { LATER_GRAMMAR } from './later-grammar';
import { SOUNDS } from './sounds';

export const GRAMMAR = { ...FIRST_GRAMMAR, ...LATER_GRAMMAR };

export const RULES = { ...GRAMMAR, ...SOUNDS };
export type RuleId = keyof typeof RULES;
