import { lesson } from '@/content/editions/table';
import { say } from '@/shared/language';
import { stage, type Topic } from './topic';

export const units: Topic = {
  id: 'units',
  title: say('生活中的单位', 'Units and measures'),
  blurb: say('认识身边的单位，会估也会换。', 'Get a feel for everyday units, and swap between them.'),
  emblem: 'cm',
  premium: true,
  stages: [
    stage(
      [1],
      lesson('my-day', '我的一天', 'My day', 'my-day:order-of-day'),
      lesson('hour', '认识整时', 'On the hour', 'my-day:o-clock'),
      lesson('half-past', '认识几时半', 'Half past', 'my-day:half-past'),
      lesson('notes-coins', '认识人民币', 'Notes and coins', 'renminbi:notes'),
    ),
    stage(
      [1, 2],
      lesson('yuan-jiao-fen', '元、角、分', 'Yuan, jiao and fen', 'renminbi:converting'),
      lesson('paying-change', '付钱与找零', 'Paying and change', 'paying-and-change:paying,change'),
    ),
    stage(
      [2],
      lesson('centimetres', '厘米', 'Centimetres', 'centimetres'),
      lesson('reading-clock', '几时几分', 'Reading a clock', 'reading-clocks'),
    ),
    stage(
      [2, 3],
      lesson('metres-centimetres', '米和厘米', 'Metres and centimetres', 'metres'),
      lesson('hours-minutes-seconds', '时、分、秒', 'Hours, minutes and seconds', 'hours-minutes-seconds'),
    ),
    stage([3], lesson('millimetres-decimetres', '毫米和分米', 'Millimetres and decimetres', 'millimetres-decimetres')),
    stage(
      [3, 4],
      lesson('kilometres', '千米', 'Kilometres', 'kilometres'),
      lesson('grams-kilograms-tonnes', '克、千克、吨', 'Grams, kilograms and tonnes', 'mass-units'),
      lesson('24-hour-clock', '24时计时法', 'The 24-hour clock', 'twenty-four-hour-clock'),
    ),
    stage(
      [4],
      lesson('years-months-days', '年、月、日', 'Years, months and days', 'calendar:months,leap-years'),
      lesson('old-weights-measures', '古代的度量衡', 'Old weights and measures', 'old-measures'),
    ),
    stage([4, 5], lesson('choosing-area-unit', '选对面积单位', 'Choosing an area unit', 'area-and-units:units')),
    stage(
      [5, 6],
      lesson('converting-decimals', '用小数换单位', 'Converting with decimals', 'decimals-in-measures'),
      lesson('converting-area-units', '面积单位的换算', 'Converting area units', 'converting-area-units'),
      lesson('hectares-square-kilometres', '公顷和平方千米', 'Hectares and square kilometres', 'hectares'),
      lesson('units-volume', '体积单位', 'Units of volume', 'volume-and-units:units,converting'),
      lesson('litres-millilitres', '升和毫升', 'Litres and millilitres', 'capacity:litres'),
    ),
    stage([6], lesson('map-ground', '图上距离和实际距离', 'From the map to the ground', 'map-scale:meaning,distances')),
  ],
};
