import type { MathsPoint } from '@/content/maths/knowledge-point';
import { areaAndUnits } from './area-and-units';
import { areasOnGrids } from './areas-on-grids';
import { circleArea } from './circle-area';
import { circumference } from './circumference';
import { compositeAreas } from './composite-areas';
import { convertingAreaUnits } from './converting-area-units';
import { geoboardPolygons } from './geoboard-polygons';
import { hectares } from './hectares';
import { meaningOfPerimeter } from './meaning-of-perimeter';
import { parallelogramArea } from './parallelogram-area';
import { perimeterAgainstArea } from './perimeter-against-area';
import { rectangleArea } from './rectangle-area';
import { rectanglePerimeter } from './rectangle-perimeter';
import { ringsAndComposites } from './rings-and-composites';
import { trapeziumArea } from './trapezium-area';
import { triangleArea } from './triangle-area';

export const areaPoints: MathsPoint[] = [
  areaAndUnits,
  areasOnGrids,
  circleArea,
  circumference,
  compositeAreas,
  convertingAreaUnits,
  geoboardPolygons,
  hectares,
  meaningOfPerimeter,
  parallelogramArea,
  perimeterAgainstArea,
  rectangleArea,
  rectanglePerimeter,
  ringsAndComposites,
  trapeziumArea,
  triangleArea,
];
