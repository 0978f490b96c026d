import { areaOfPoint } from '@/content/english/points';
import type { Competency } from '@/content/maths/knowledge-point';
import { findMathsPoint } from '@/content/maths/points';
import { parseExpression } from '@/shared/arithmetic';
import type { DiagnosedQuestion, Diagnosis } from '@/shared/diagnosis';
import { say, type Bilingual } from '@/shared/language';
import { isInWords, isWordProblem } from './question-kinds';
import { groupedBy, shareOf, tallyOf } from './tallies';

/** The Chinese names are the national curriculum's own. */
const COMPETENCIES: Record<Competency, Bilingual> = {
  numberSense: say('数感', 'Number sense'),
  quantitySense: say('量感', 'Sense of measures'),
  symbolAwareness: say('符号意识', 'Using symbols'),
  calculation: say('运算能力', 'Calculating'),
  geometricIntuition: say('几何直观', 'Thinking in pictures'),
  spatialSense: say('空间观念', 'Sense of space'),
  reasoning: say('推理意识', 'Reasoning'),
  dataAwareness: say('数据意识', 'Reading data'),
  modelAwareness: say('模型意识', 'Modelling'),
  application: say('应用意识', 'Applying maths'),
  creativity: say('创新意识', 'Finding new ways'),
};

const MOST_ABILITIES = 4;
/** One answer says too little about an ability. */
const FEWEST_QUESTIONS = 2;

const ENGLISH_AREAS = {
  spelling: say('拼写', 'Spelling'),
  vocabulary: say('词汇', 'Vocabulary'),
  grammar: say('语法', 'Grammar'),
};

/** A point's lessons may build reasoning or the use of pictures, but a bare sum on a paper shows only these. */
const SHOWN_BY_SUMS: Competency[] = ['calculation', 'numberSense', 'quantitySense', 'symbolAwareness'];

const abilitiesFor = (pointId: string, question: DiagnosedQuestion): Bilingual[] =>
  findMathsPoint(pointId)
    ?.competencies.filter((competency) => isInWords(question) || SHOWN_BY_SUMS.includes(competency))
    .map((competency) => COMPETENCIES[competency]) ?? [ENGLISH_AREAS[areaOfPoint(pointId)]];

/** A bare sum or a calculation error shows calculation, and a word problem application, whatever its point. */
function listAbilities(question: DiagnosedQuestion): Bilingual[] {
  const { knowledgePointId, text, errorType } = question;
  const abilities = new Set(knowledgePointId ? abilitiesFor(knowledgePointId, question) : []);
  const isBareSum = parseExpression(text.replace(/=$/, ''))?.kind === 'operation';
  if (isBareSum || errorType === 'calculation') abilities.add(COMPETENCIES.calculation);
  if (isWordProblem(question)) abilities.add(COMPETENCIES.application);
  return [...abilities];
}

/** Those that this paper tested most, the strongest first. */
export const abilitiesOf = (questions: DiagnosedQuestion[]): Diagnosis['abilities'] =>
  groupedBy(questions, listAbilities)
    .map(([name, asked]) => ({ name, ...tallyOf(asked) }))
    .filter(({ total }) => total >= FEWEST_QUESTIONS)
    .slice(0, MOST_ABILITIES)
    .sort((a, b) => shareOf(b) - shareOf(a));
