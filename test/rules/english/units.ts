import { englishUnits } from '@/content/english/catalogue';
import { itemsOf, materialOf } from '@/content/english/material';

export const units = englishUnits.map((unit) => {
  const material = materialOf(unit);
  const { patterns, listening, speaking } = unit.source;
  const patternLines = patterns.flatMap(({ fill, reorder, quizFill, quizReorder }) => [
    fill,
    reorder,
    quizFill,
    quizReorder,
  ]);
  const lines = [...patternLines.filter(Boolean), ...listening, ...speaking];
  return { ...unit, ...material, unit, lines, items: itemsOf(material) };
});

/** What `find` returns for each unit, labelled with the unit, so that one failure lists every fault. */
export const faults = (find) =>
  units.flatMap((unit) =>
    [find(unit)]
      .flat()
      .filter(Boolean)
      .map((fault) => `${unit.lessonId}: ${fault.explanation?.en ?? fault}`),
  );

export const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);
