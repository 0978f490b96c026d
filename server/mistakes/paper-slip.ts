import type { Item } from '@/shared/item';
import { say, type Bilingual, type Language } from '@/shared/language';

const SLIP_PREFIX = say('\n试卷上错在这里：', '\nThe slip on the paper: ');

export const appendPaperSlip = (explanation: Bilingual, slip: Bilingual) =>
  say(`${explanation.zh}${SLIP_PREFIX.zh}${slip.zh}`, `${explanation.en}${SLIP_PREFIX.en}${slip.en}`);

/** `item` without the fields and text that describe one paper's working. */
export function removePaperSlip(item: Item): Item {
  const truncateExplanation = (language: Language) => item.explanation[language].split(SLIP_PREFIX[language])[0] ?? '';
  return {
    ...item,
    faultyOperation: undefined,
    explanation: say(truncateExplanation('zh'), truncateExplanation('en')),
  };
}
