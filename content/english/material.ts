import type { SectionMaterial, Word } from '@/shared/english';
import type { Item } from '@/shared/item';
import { englishUnits, type EnglishUnit } from './catalogue';
import { lessonIdOfItem } from './items/item';
import { listeningItem } from './items/listening';
import { toPattern } from './items/patterns';
import { buildQuizVariants, type QuizVariants } from './items/quiz-variants';
import { speakingItem } from './items/speaking';
import { spellingItem } from './items/words';
import type { ScenarioId } from './scenario-ids';

interface UnitMaterial extends SectionMaterial {
  lessonId: string;
  /** No section asks these. */
  meanings: Item[];
  quizVariants: QuizVariants;
  scenarioId: ScenarioId;
}

/** A word that a book lists twice has a card in both units, but is asked about only in the first. */
function newWords(unit: EnglishUnit): Word[] {
  const earlier = englishUnits
    .slice(0, englishUnits.indexOf(unit))
    .filter(({ courseId }) => courseId === unit.courseId);
  return unit.words.filter((word) => !earlier.some(({ words }) => words.includes(word)));
}

function buildMaterial(unit: EnglishUnit): UnitMaterial {
  const { lessonId, grade, words, source } = unit;
  const asked = newWords(unit);
  const quizVariants = buildQuizVariants(unit, asked);
  return {
    lessonId,
    grade,
    words,
    meanings: quizVariants.meaning.map(({ item }) => item),
    quizVariants,
    spelling: asked.flatMap((word) => spellingItem(unit, word) ?? []),
    patterns: source.patterns.map((pattern) => toPattern(unit, pattern)),
    listening: source.listening.map((line) => listeningItem(unit, line)),
    speaking: source.speaking.map((line) => speakingItem(unit, line)),
    scenarioId: source.scenario,
  };
}

const unitsByLesson = new Map(englishUnits.map((unit) => [unit.lessonId, unit]));
const built = new Map<string, UnitMaterial>();

export function materialOf(unit: EnglishUnit): UnitMaterial {
  const material = built.get(unit.lessonId) ?? buildMaterial(unit);
  built.set(unit.lessonId, material);
  return material;
}

/** Undefined when the id is not an English lesson's. */
export function unitMaterial(lessonId: string): UnitMaterial | undefined {
  const unit = unitsByLesson.get(lessonId);
  return unit && materialOf(unit);
}

export const itemsOf = ({ quizVariants, spelling, patterns, listening, speaking }: UnitMaterial): Item[] => [
  ...Object.values(quizVariants).flatMap((variants) => variants.map(({ item }) => item)),
  ...spelling,
  ...patterns.flatMap(({ fill, reorder }) => [fill, reorder]),
  ...listening,
  ...speaking,
];

export function englishItem(itemId: string): Item | undefined {
  const material = unitMaterial(lessonIdOfItem(itemId));
  return material && itemsOf(material).find((item) => item.id === itemId);
}
