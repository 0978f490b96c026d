import type { Figure } from '@/shared/figures';
import { byKind, localised, type ByKind, type Local } from '@/shared/figures/local';
import type { Language } from '@/shared/language';
import { MEASURE_DESCRIPTIONS } from './measures';
import { NUMBER_DESCRIPTIONS } from './numbers';
import { phrasesIn, type Phrases } from './phrases';
import { SHAPE_DESCRIPTIONS } from './shapes';

const DESCRIPTIONS: ByKind<Phrases, string> = {
  ...NUMBER_DESCRIPTIONS,
  ...MEASURE_DESCRIPTIONS,
  ...SHAPE_DESCRIPTIONS,
  row: ({ figures, labels }, phrases) =>
    figures
      .map((member, index) => phrases.list([labels?.[index], describe(member, phrases)]))
      .join(phrases.say('', ' ')),
};

function describe(figure: Local<Figure>, phrases: Phrases): string {
  const text = figure.spoken ?? byKind(DESCRIPTIONS, figure, phrases);
  return /[.。]$/.test(text) ? text : text + phrases.say('。', '.');
}

/** Names what is drawn and reads out what is printed. It never counts or reads a scale, as that is the child's work. */
export const describeFigure = (figure: Figure, language: Language) =>
  describe(localised(figure, language), phrasesIn(language));
