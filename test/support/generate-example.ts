import { generateProblem } from '@/content/maths/generate';
import { mathsPoints } from '@/content/maths/points';

export function generateExample(generatorId) {
  const hasId = ({ id }) => id === generatorId;
  const point = mathsPoints.find(({ generators }) => generators.some(hasId));
  return generateProblem(point, point.generators.find(hasId), { seed: 1, difficulty: 1 });
}
