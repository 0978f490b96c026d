import { t } from '@/content/maths/kit';

/** Options that name something marked in a figure. A, B, C and D are left to the options themselves. */
export const numberedOption = (number: number) => t`${number}号 | Number ${number}`;

export const pointOption = (letter: string) => t`点${letter} | Point ${letter}`;
