export type { Ink } from './features';
export { readDigit } from './read-digit';
export { readNumber, type WrittenCharacter } from './read-number';
