import type { LanguageModel } from '@/server/adapters/language-model';
import type { PageReader } from '@/server/adapters/page-reader';
import { FORMS_IN_WORDS, type MarkedPage, type PrintedQuestion } from '@/shared/paper';
import { isEnglish, layOutEnglish } from './layout/english';
import { layOut } from './layout/lay-out';
import { inBrackets, layOutWorksheet } from './layout/own-worksheet';
import { inTurn } from './marking/evidence';
import { atFirstGlance, markDraft } from './marking/mark-draft';
import { workOutKey } from './marking/mark-question';
import { askForKeys } from './marking/model-keys';
import { copyPage, withSecondReader } from './marking/vision';
import { readEnglishLines } from './reading/english-lines';
import { readLines, UNREAD, type Line } from './reading/lines';
import { openSheet, type Sheet } from './reading/sheet';

export interface PageServices {
  reader: PageReader;
  model: LanguageModel | null;
  signal: AbortSignal;
  grade?: number;
  printed?: PrintedQuestion[];
}

/** A silent model must leave time for all four pages of a paper. */
const MODEL_DEADLINE_MS = 22_000;

async function markSchoolPaper(bytes: Uint8Array, sheet: Sheet, lines: Line[], { model, signal, grade }: PageServices) {
  const drafts = isEnglish(lines) ? layOutEnglish(await readEnglishLines(sheet)) : layOut(lines);

  const keyless = drafts.filter(
    (draft) => FORMS_IN_WORDS.includes(draft.form) && !workOutKey(atFirstGlance(draft), grade),
  );
  const deadline = AbortSignal.any([signal, AbortSignal.timeout(MODEL_DEADLINE_MS)]);
  const [keys, copy] = await Promise.all([
    model ? askForKeys(model, keyless.map(atFirstGlance), grade, deadline) : [],
    model?.readsImages ? copyPage(model, bytes, sheet.turn, deadline) : [],
  ]);
  const questions = await inTurn(drafts, (draft) => {
    signal.throwIfAborted();
    return markDraft(sheet, draft, { grade, key: keys[keyless.indexOf(draft)] });
  });
  return withSecondReader(questions, copy, grade);
}

/** Reads a photo, finds its questions and marks them. A model that fails costs only the marks that needed it. */
export async function readPage(bytes: Uint8Array, services: PageServices): Promise<MarkedPage> {
  const { reader, signal, grade, printed = [] } = services;
  signal.throwIfAborted();
  const sheet = await openSheet(reader, bytes);
  if (!sheet) return { turn: 0, questions: [], lines: [] };
  const lines = await readLines(sheet);
  const own = await inTurn(layOutWorksheet(lines, printed), (draft) =>
    markDraft(sheet, draft, { grade, key: draft.printed && [inBrackets(draft.printed.answer)] }),
  );

  return {
    turn: sheet.turn,
    questions: own.length > 0 ? own : await markSchoolPaper(bytes, sheet, lines, services),
    lines: lines
      .map((line) => ({ text: line.text.replaceAll(UNREAD, ''), box: sheet.toPage(line) }))
      .filter(({ text }) => text.length > 1),
  };
}
