import { findKnowledgePoint } from '@/content/catalogue';
import type { Item } from '@/shared/item';
import { inLanguage, type Language } from '@/shared/language';
import { choiceLetter } from '@/shared/marking';
import type { PrintedQuestion } from '@/shared/paper';

/** An item as it stands on its worksheet. */
export function asPrinted(item: Item, language: Language): PrintedQuestion {
  const options = item.answer.kind === 'choice' ? item.answer.options : [];
  const listed = options.map(({ label }, index) => `${choiceLetter(index)}.${inLanguage(label, language)}`);
  return {
    item,
    text: [...item.prompt[language].split('\n'), ...listed].join(' '),
    subject: findKnowledgePoint(item.knowledgePointId)?.subject === 'english' ? 'english' : undefined,
  };
}
