import type { KnowledgePoint } from '@/content/course';
import type { Grade } from '@/shared/enums';
import { say, type Bilingual } from '@/shared/language';
import { GRAMMAR } from './rules';
import { TOPICS } from './topics';

export const SKILL_POINTS = {
  spelling: 'english-spelling',
  listening: 'english-listening',
  speaking: 'english-speaking',
  phonics: 'english-phonics',
};

export const topicPointId = (topic: string) => (topic in TOPICS ? `english-words-${topic}` : SKILL_POINTS.phonics);

export const rulePointId = (rule: string) => (rule in GRAMMAR ? `english-grammar-${rule}` : SKILL_POINTS.phonics);

/** What a point mostly tests. Listening and phonics count as vocabulary: they ask which word it was. */
export function areaOfPoint(pointId: string) {
  if (pointId === SKILL_POINTS.spelling) return 'spelling';
  return pointId.startsWith('english-grammar') ? 'grammar' : 'vocabulary';
}

const point = (id: string, name: Bilingual, grade: Grade): KnowledgePoint => ({ id, subject: 'english', grade, name });

export const englishPoints: KnowledgePoint[] = [
  point(SKILL_POINTS.spelling, say('单词拼写', 'Spelling'), 1),
  point(SKILL_POINTS.listening, say('听力', 'Listening'), 1),
  point(SKILL_POINTS.speaking, say('口语', 'Speaking'), 1),
  point(SKILL_POINTS.phonics, say('自然拼读', 'Phonics'), 1),
  ...Object.entries(TOPICS).map(([topic, { name, grade }]) => point(topicPointId(topic), name, grade)),
  ...Object.entries(GRAMMAR).map(([rule, { name, grade }]) => point(rulePointId(rule), name, grade)),
];
