import { inDigits } from '@/shared/marking/notation';
import { sum } from '@/shared/numbers';

const PLACE = '[十百千]?[万亿]|[个十百千]';
const DIGIT_IN_PLACE = new RegExp(String.raw`(${PLACE})位上?(?:的?数字?)?是(\d)[,、.]?`, 'g');
const QUESTION = new RegExp(
  String.raw`^一个(?:.位)?数[的,]?(?:它的)?(?:${DIGIT_IN_PLACE.source})+(?:其[余他]\D*0[,.]?)?这个数(?:是|写作)[□_]$`,
);

export const placeValue = (place: string) => (/[一个]/.test(place) ? 1 : Number(inDigits(`一${place}`)));

/** The number that is asked for by its digits: "一个数的万位是5,十位是8,其余各位是0,这个数写作□". */
export const numberByPlaces = (text: string): number | undefined =>
  QUESTION.test(text)
    ? sum([...text.matchAll(DIGIT_IN_PLACE)].map(([, place = '', digit]) => Number(digit) * placeValue(place)))
    : undefined;
