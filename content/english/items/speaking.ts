import type { EnglishUnit } from '@/content/english/catalogue';
import { plainSentence, sentenceOf } from '@/content/english/markup';
import { SKILL_POINTS } from '@/content/english/points';
import type { Item } from '@/shared/item';
import { say, type Bilingual } from '@/shared/language';
import { instructed, itemBase, translated } from './item';

/** Its answer marks the line when the child types it instead. */
export interface SpeakingItem extends Item {
  line: Bilingual;
}

export function speakingItem(unit: EnglishUnit, source: string): SpeakingItem {
  const line = plainSentence(sentenceOf(source));
  return {
    ...itemBase(unit, 'speak', line.en),
    knowledgePointId: SKILL_POINTS.speaking,
    type: 'speak',
    prompt: instructed(say('听一听，大声读出来。', 'Listen, then say it aloud.'), line.en),
    line,
    heard: line.en,
    answer: { kind: 'words', accepted: [line.en] },
    explanation: translated(line),
  };
}
