import type { EnglishUnit } from '@/content/english/catalogue';
import { plainSentence, sentenceOf } from '@/content/english/markup';
import { SKILL_POINTS } from '@/content/english/points';
import type { SpeakingItem } from '@/shared/english';
import { say } from '@/shared/language';
import { instructed, itemBase, translated } from './item';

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
