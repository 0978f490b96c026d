import type { ChartFigure, PieFigure } from '@/shared/figures/data';
import type { ByKind, Local } from '@/shared/figures/local';
import { faceValue, monthName, twoDigits } from '@/shared/figures/measures';
import type { Phrases } from './phrases';

const scale = (name: string, unit: string | undefined, { say, list }: Phrases) =>
  list([name, unit && say(`单位是 ${unit}`, `marked in ${unit}`)]);

const chart = (
  { kind, categories, series, unit, showValues, level }: Local<ChartFigure>,
  { say, headed, list, words }: Phrases,
) =>
  headed(
    kind === 'barChart' ? say('条形统计图', 'A bar chart') : say('折线统计图', 'A line graph'),
    unit,
    list(categories),
    ...series.map(({ name, values }) =>
      words(name, showValues && list(values.map((value) => value ?? say('空着', 'blank')))),
    ),
    level && words(say('虚线', 'a dashed line'), level.label),
  );

const pie = ({ kind, slices }: Local<PieFigure>, { say, headed, list, colour }: Phrases) =>
  headed(
    kind === 'pie' ? say('扇形统计图', 'A pie chart') : say('转盘', 'A spinner'),
    list(slices.map(({ label, tint }) => label ?? colour(tint))),
  );

export const MEASURE_DESCRIPTIONS = {
  clock: ({ hour, minute, digital, sweep }, { say, list, words }) =>
    digital
      ? words(say('电子钟显示', 'A digital clock showing'), `${hour}:${twoDigits(minute)}`)
      : list([
          say('钟面，时针短，分针长', 'A clock with a short hour hand and a long minute hand'),
          Boolean(sweep) && say('经过的时间涂了色', 'with the time that passes shaded'),
        ]),
  calendar: ({ year, month, ringed }, { say, list }) =>
    list([
      say(`${year}年${month}月的月历`, `The calendar for ${monthName(month).en} ${year}`),
      ringed && say('有的日子圈了出来', 'with some days ringed'),
    ]),
  money: ({ pieces }, { say, headed, list, language }) =>
    headed(say('人民币', 'Money'), list(pieces.map(faceValue).map(({ count, unit }) => `${count} ${unit[language]}`))),
  ruler: ({ object }, { say, list }) => {
    const name = { pencil: say('铅笔', 'pencil'), ribbon: say('彩带', 'ribbon'), segment: say('线段', 'line segment') }[
      object?.look ?? 'pencil'
    ];
    return list([say('厘米尺', 'A centimetre ruler'), object && say(`上面放着${name}`, `with a ${name} along it`)]);
  },
  dial: ({ unit }, phrases) => scale(phrases.say('带指针的台秤', 'Weighing scales with a pointer'), unit, phrases),
  thermometer: ({ unit }, phrases) => scale(phrases.say('温度计', 'A thermometer'), unit, phrases),
  jug: ({ unit }, phrases) => scale(phrases.say('量杯', 'A measuring jug'), unit, phrases),
  balance: ({ left, right, heavier }, { say, headed, list, words, many }) =>
    headed(
      say('天平', 'A balance'),
      ...[left, right].map((loads, side) =>
        words(
          side ? say('右边是', 'on the right') : say('左边是', 'on the left'),
          list(loads.map((load) => (typeof load === 'string' ? load : many(load.thing)))),
        ),
      ),
      heavier ? say('天平不平衡', 'it tips') : say('天平平衡', 'it is level'),
    ),
  table: ({ rows }, { say, headed, list, entry, one }) =>
    headed(
      say('表格', 'A table'),
      ...rows.map((row) =>
        list(
          row.map((cell) => {
            if (typeof cell !== 'object') return entry(cell);
            return 'tally' in cell ? say('画“正”字的记录', 'tally marks') : one(cell.thing, cell.tint);
          }),
        ),
      ),
    ),
  pictogram: ({ rows, key }, { say, headed, list, words }) =>
    headed(
      say('象形统计图', 'A pictogram'),
      list(rows.map(({ label }) => label)),
      key && words(say('每个图表示', 'each picture stands for'), key),
    ),
  barChart: chart,
  lineChart: chart,
  pie,
  spinner: pie,
  bag: ({ balls }, { say, headed, list, colour }) =>
    headed(say('袋子里的球', 'A bag of balls'), list(balls.map(({ tint, count }) => count > 0 && colour(tint)))),
} satisfies Partial<ByKind<Phrases, string>>;
