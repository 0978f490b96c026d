import type { MathsPoint } from '@/content/maths/knowledge-point';
import { boxNets } from './box-nets';
import { buildingWithSolids } from './building-with-solids';
import { capacity } from './capacity';
import { coneVolume } from './cone-volume';
import { cones } from './cones';
import { cubeModelViews } from './cube-model-views';
import { cuboidVolume } from './cuboid-volume';
import { cuboidsAndCubes } from './cuboids-and-cubes';
import { cylinderSurface } from './cylinder-surface';
import { cylinderVolume } from './cylinder-volume';
import { cylinders } from './cylinders';
import { fieldOfView } from './field-of-view';
import { guessingSolids } from './guessing-solids';
import { paintedCubes } from './painted-cubes';
import { rebuildingFromViews } from './rebuilding-from-views';
import { slicingAndRolling } from './slicing-and-rolling';
import { solidShapes } from './solid-shapes';
import { surfaceArea } from './surface-area';
import { viewpoints } from './viewpoints';
import { viewsOfObjects } from './views-of-objects';
import { volumeAndUnits } from './volume-and-units';

export const solidPoints: MathsPoint[] = [
  boxNets,
  buildingWithSolids,
  capacity,
  coneVolume,
  cones,
  cubeModelViews,
  cuboidVolume,
  cuboidsAndCubes,
  cylinderSurface,
  cylinderVolume,
  cylinders,
  fieldOfView,
  guessingSolids,
  paintedCubes,
  rebuildingFromViews,
  slicingAndRolling,
  solidShapes,
  surfaceArea,
  viewpoints,
  viewsOfObjects,
  volumeAndUnits,
];
