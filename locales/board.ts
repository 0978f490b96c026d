import { defineStrings } from './define-strings';

export const board = defineStrings({ en: {}, zh: {} });
