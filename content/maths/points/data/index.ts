import type { MathsPoint } from '@/content/maths/knowledge-point';
import { barCharts } from './bar-charts';
import { collectingData } from './collecting-data';
import { doubleBarCharts } from './double-bar-charts';
import { farmIncome } from './farm-income';
import { groupedData } from './grouped-data';
import { journeyData } from './journey-data';
import { likelihood } from './likelihood';
import { lineGraphs } from './line-graphs';
import { mean } from './mean';
import { pieCharts } from './pie-charts';
import { planningAMenu } from './planning-a-menu';
import { savingWater } from './saving-water';
import { sortingByRule } from './sorting-by-rule';
import { sortingOwnRules } from './sorting-own-rules';
import { sortingRubbish } from './sorting-rubbish';
import { sportsData } from './sports-data';
import { twoWayTables } from './two-way-tables';

export const dataPoints: MathsPoint[] = [
  sortingByRule,
  sortingOwnRules,
  collectingData,
  twoWayTables,
  groupedData,
  sortingRubbish,
  barCharts,
  doubleBarCharts,
  mean,
  planningAMenu,
  journeyData,
  sportsData,
  lineGraphs,
  likelihood,
  farmIncome,
  pieCharts,
  savingWater,
];
