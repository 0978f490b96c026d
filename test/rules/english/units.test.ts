import { describe, expect, test } from 'vitest';
import { findKnowledgePoint } from '@/content/catalogue';
import { englishCourses, englishEditions, englishWords } from '@/content/english';
import { unknownWords, wordsKnownIn } from '@/content/english/levels';
import { choicesIn, fieldsOf, plain, withChoice, wordsIn } from '@/content/english/markup';
import { SCENARIO_CARDS } from '@/content/english/scenario-ids';
import { isUnsafe } from '@/server/guard';
import { GRADES } from '@/shared/enums';
import { faults, repeated, units } from './units';

describe('the English catalogue', () => {
  test('has 32 books with 227 units', () => {
    expect(englishEditions).toHaveLength(32);
    expect(units.filter(({ book }) => book)).toHaveLength(227);
  });

  test.each(GRADES)('offers grade %i three topic courses and a winter course, all premium', (grade) => {
    const courses = englishCourses.filter((course) => course.grade === grade && course.kind !== 'sync');
    expect(courses.map(({ kind }) => kind)).toEqual(['topic', 'topic', 'topic', 'holiday']);
    expect(courses.filter((course) => !course.premium || course.units[0].lessons.length < 6)).toEqual([]);
  });

  test('writes each word once, and teaches it somewhere', () => {
    const taught = new Set(units.flatMap(({ words }) => words));
    expect(englishWords.filter((word) => !taught.has(word))).toEqual([]);
  });
});

describe('every English unit', () => {
  test('fills each section', () => {
    const least = { words: 3, spelling: 2, patterns: 2, listening: 6, speaking: 4 };
    expect(faults((unit) => Object.keys(least).filter((name) => unit[name].length < least[name]))).toEqual([]);
  });

  test('names a scenario for its grade', () => {
    const isUnfit = ({ grade, scenarioId }) => {
      const [lowest, highest] = SCENARIO_CARDS[scenarioId].grades;
      return grade < lowest || grade > highest;
    };
    expect(faults((unit) => isUnfit(unit) && unit.scenarioId)).toEqual([]);
  });

  test('gives evidence on points of the catalogue', () => {
    expect(faults(({ items }) => items.filter((item) => !findKnowledgePoint(item.knowledgePointId)))).toEqual([]);
  });

  test('uses only its own, earlier or basic words', () => {
    const untaught = ({ unit, lines }) => unknownWords(lines.join(' ').replace(/#\w+|T恤/g, ''), wordsKnownIn(unit));
    expect(faults((unit) => [...new Set(untaught(unit))].join(' '))).toEqual([]);
  });

  test('uses its own words in at least half of its sentences', () => {
    const isOffTopic = ({ words, lines }) => {
      const own = new Set(words.flatMap(({ text }) => wordsIn(text.toLowerCase())));
      const sentences = lines.map((line) => plain(fieldsOf(line)[0]));
      return (
        sentences.filter((text) => unknownWords(text, own).length < wordsIn(text).length).length < lines.length / 2
      );
    };
    expect(faults(isOffTopic)).toEqual([]);
  });

  test('shares no sentence with another unit of its book or course', () => {
    const sentencesOf = ({ lines }) => lines.map((line) => plain(fieldsOf(line)[0]));
    const shared = (unit) => {
      const others = units.filter((other) => other.courseId === unit.courseId && other !== unit).flatMap(sentencesOf);
      return sentencesOf(unit).filter((sentence) => others.includes(sentence));
    };
    expect(faults(shared)).toEqual([]);
    expect(faults(({ items }) => repeated(items.map(({ id }) => id)))).toEqual([]);
  });

  test('says nothing that the reply filter would block, whichever option is chosen', () => {
    const readings = (field) => [plain(field), ...choicesIn(field).map((choice) => withChoice(field, choice))];
    const texts = ({ words, lines }) => [
      ...words.flatMap(({ text, meaning }) => [text, meaning]),
      ...new Set(lines.flatMap(fieldsOf).flatMap(readings)),
    ];
    expect(faults((unit) => texts(unit).filter(isUnsafe))).toEqual([]);
  });
});

test('a word is known in any of its forms, and only once it has been taught', () => {
  const known = wordsKnownIn(units.find(({ lessonId }) => lessonId === 'english-pep-3a-u3').unit);
  expect(unknownWords("My sister's foxes aren't smiling. She has two babies.", known)).toEqual(['two']);
});
