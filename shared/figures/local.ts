import type { Bilingual, Language } from '@/shared/language';
import type { Figure } from './index';

/** The same data with every wording in one language. */
export type Local<Data> = Data extends Bilingual
  ? string
  : Data extends object
    ? { [Key in keyof Data]: Local<Data[Key]> }
    : Data;

export const localised = <Data>(data: Data, language: Language): Local<Data> =>
  JSON.parse(JSON.stringify(data, (_, value) => value?.[language] ?? value));

type OfKind = { [Kind in Figure['kind']]: Local<Figure> & { kind: Kind } };

/** One function for every kind of figure. */
export type ByKind<Context, Result> = { [Kind in keyof OfKind]: (figure: OfKind[Kind], context: Context) => Result };

export const byKind = <Kind extends keyof OfKind, Context, Result>(
  table: ByKind<Context, Result>,
  figure: OfKind[Kind] & { kind: Kind },
  context: Context,
) => table[figure.kind](figure, context);
