import type { LanguageModel } from '@/server/adapters/language-model';
import type { PageReader } from '@/server/adapters/page-reader';
import { FORMS_IN_WORDS, type MarkedPage } from '@/shared/paper';
import { isEnglish, layOutEnglish } from './layout/english';
import { layOut } from './layout/lay-out';
import { inTurn } from './marking/evidence';
import { atFirstGlance, markDraft } from './marking/mark-draft';
import { workOutKey } from './marking/mark-question';
import { askForKeys } from './marking/model-keys';
import { copyPage, withSecondReader } from './marking/vision';
import { readEnglishLines } from './reading/english-lines';
import { readLines, UNREAD } from './reading/lines';
import { openSheet } from './reading/sheet';

export interface PageServices {
  reader: PageReader;
  model: LanguageModel | null;
  signal: AbortSignal;
  grade?: number;
}

/** A silent model must leave time for all four pages of a paper. */
const MODEL_DEADLINE_MS = 22_000;

/** Reads a photo, finds its questions and marks them. A model that fails costs only the marks that needed it. */
export async function readPage(bytes: Uint8Array, { reader, model, signal, grade }: PageServices): Promise<MarkedPage> {
  signal.throwIfAborted();
  const sheet = await openSheet(reader, bytes);
  if (!sheet) return { turn: 0, questions: [], lines: [] };
  const lines = await readLines(sheet);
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

  return {
    turn: sheet.turn,
    questions: withSecondReader(questions, copy, grade),
    lines: lines
      .map((line) => ({ text: line.text.replaceAll(UNREAD, ''), box: sheet.toPage(line) }))
      .filter(({ text }) => text.length > 1),
  };
}
