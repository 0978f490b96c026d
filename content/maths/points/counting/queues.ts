import { t } from '@/content/maths/kit';
import { englishOrdinal } from '@/shared/speech';

export const FRONT = t`前 | Front`;
export const BACK = t`后 | Back`;

/** 第3 / third */
export const placeInLine = (place: number) => t`第${place} | ${englishOrdinal(place)}`;
