import { expressionSpans } from '@/shared/figures/expression';
import type { ByKind } from '@/shared/figures/local';
import type { Phrases } from './phrases';

export const NUMBER_DESCRIPTIONS = {
  things: ({ groups, stacked, brace }, { say, headed, list, many }) =>
    headed(
      stacked ? say('上下对齐摆着', 'Lined up in rows') : say('图上有', 'A picture'),
      ...groups.map(({ thing, tint, label, covered, crossed, ringEvery }) =>
        list([
          label,
          covered ? say('盖着的盒子', 'a closed box') : many(thing, tint),
          Boolean(crossed) && say('有的划掉了', 'some crossed out'),
          Boolean(ringEvery) && say('圈成了同样多的几份', 'ringed in equal sets'),
        ]),
      ),
      brace && say(`大括号旁写着 ${brace}`, `a brace round them all says ${brace}`),
    ),
  queue: ({ items, ends, look, perRow }, { say, headed, list, one, words, entry }) =>
    headed(
      list([
        perRow === 1 ? say('从上往下', 'From the top') : say('从左往右', 'From the left'),
        look && say('在架子上', 'on shelves'),
      ]),
      list(
        items.map((item) => {
          if (item === '?' || item === '…') return entry(item);
          return typeof item === 'string'
            ? one(item)
            : words(item.small && say('小', 'small'), one(item.thing, item.tint), item.label);
        }),
      ),
      ends &&
        say(`左端写着${ends[0]}，右端写着${ends[1]}`, `the left end says ${ends[0]} and the right end ${ends[1]}`),
    ),
  tenFrames: ({ moved, crossed }, { say, list }) =>
    list([
      say('格子里摆着圆片', 'Counters in frames'),
      Boolean(moved) && say('有的移到了前面的格子里', 'some moved across'),
      Boolean(crossed) && say('有的划掉了', 'some crossed out'),
    ]),
  bond: ({ whole, parts }, { say, words, entry }) =>
    words(entry(whole), say('分成', 'splits into'), parts.map(entry).join(say(' 和 ', ' and '))),
  array: ({ thing = 'circle', split }, { say, list, many }) =>
    list([
      say(`${many(thing)}排成了整齐的行和列`, `Rows and columns of ${many(thing)}`),
      Boolean(split) && say('左右分开', 'split into left and right'),
    ]),
  groups: ({ thing = 'circle', each, leftOver }, { say, list, many }) =>
    list([
      each
        ? say(`每个盘子里有同样多的${many(thing)}`, `Plates with equal shares of ${many(thing)}`)
        : say('空盘子', 'Empty plates'),
      Boolean(leftOver) && say(`盘子外面还有${many(thing)}`, `and ${many(thing)} beside them`),
    ]),
  cards: ({ groups }, { say, headed, list, words, entry }) =>
    headed(say('卡片', 'Cards'), ...groups.map(({ cards, label }) => words(label, list(cards.map(entry))))),
  blocks: ({ rows, sticks, crossed }, { say, list }) =>
    list([
      sticks
        ? say('按数位摆好的小棒', 'Counting sticks sorted by place value')
        : say('按数位摆好的方块', 'Blocks sorted by place value'),
      rows.length > 1 && say('摆成了几行', 'in rows'),
      Boolean(crossed) && say('有的划掉了', 'some crossed out'),
    ]),
  placeValue: ({ value, beads }, { say, headed, list, entry }) =>
    beads
      ? say('拨着珠子的计数器', 'A counting frame with beads on its rods')
      : headed(
          say('数位表，从左往右', 'A place value chart, from the left'),
          list([...value].map((digit) => (digit === '.' ? say('小数点', 'point') : entry(digit)))),
        ),
  column: ({ operator, operands, written, blanks }, { say, headed, list, words }) =>
    blanks?.length
      ? say('有数字被遮住的竖式', 'Column working with some digits hidden')
      : headed(
          say('竖式', 'Column working'),
          operands.join(` ${operator} `),
          written && words(say('横线下写着', 'under the line is'), list(written.map((row) => row.trim()))),
        ),
  division: ({ dividend, divisor, written }, { say, headed, words }) =>
    headed(
      say('除法竖式', 'Long division'),
      `${dividend} ÷ ${divisor}`,
      written && words(say('商写着', 'the quotient is written as'), written.trim()),
    ),
  shortDivision: ({ numbers, divisors }, { say, headed, list, words }) =>
    headed(
      say('短除法', 'A division ladder'),
      list(numbers),
      divisors.length > 0 && words(say('依次除以', 'divided in turn by'), list(divisors)),
    ),
  expression: ({ lines, split }, { say, headed, list, words, entry }) =>
    headed(
      say('算式', 'Written on the board'),
      ...lines.map((line) =>
        expressionSpans(line)
          .map(({ text }) => text)
          .join(''),
      ),
      split &&
        words(
          lines.flatMap(expressionSpans).find(({ name }) => name === split.span)?.text,
          say('分成', 'splits into'),
          list(split.into.map(entry)),
        ),
    ),
  numberLine: ({ points = [], jumps = [], captions = [] }, { say, headed, list, words, one }) =>
    headed(
      say('带刻度的数线', 'A number line'),
      list(captions.map(({ label }) => label)),
      points.length > 0 &&
        words(
          say('标出的点', 'marked points'),
          list([...new Set(points.map(({ label, thing }) => label ?? (thing && one(thing))))]),
        ),
      jumps.length > 0 && words(say('跳跃的箭头', 'jumps'), list(jumps.map(({ label }) => label))),
    ),
  barModel: ({ bars, total }, { say, headed, list, words }) =>
    headed(
      say('线段图', 'A bar model'),
      ...bars.map((bar) =>
        list([
          bar.label,
          ...bar.segments.map(({ label, pieces, dashed }) =>
            words(
              dashed && say('虚线部分', 'a dashed part'),
              label,
              Boolean(pieces) && say('平均分成几份', 'in equal pieces'),
            ),
          ),
          bar.total && words(say('共', 'in all'), bar.total),
        ]),
      ),
      total && words(say('合起来是', 'together'), total),
    ),
  areaModel: ({ columns, rows, cells }, { say, headed, list, words, entry }) =>
    headed(
      say('分成几块的长方形', 'A rectangle cut into parts'),
      words(say('上边是', 'along the top'), list(columns)),
      words(say('左边是', 'down the side'), list(rows)),
      cells && words(say('里面写着', 'inside'), list(cells.flat().map(entry))),
    ),
  fraction: ({ shapes }, { say, headed, list, words, many }) =>
    headed(
      say('分成几份、用涂色表示分数的图', 'Wholes cut into parts for shading'),
      list(
        shapes.map(({ shape, thing = 'apple', label }) => {
          const names = {
            circle: say('圆', 'a circle'),
            bar: say('纸条', 'a strip'),
            grid: say('方格', 'a grid'),
            polygon: say('多边形', 'a polygon'),
            set: many(thing),
          };
          return words(names[shape], label);
        }),
      ),
    ),
  hundredGrid: ({ shaded }, { say, list }) =>
    list([say('百格图', 'A square grid'), shaded > 0 && say('有的格子涂了色', 'with some squares shaded')]),
  venn: ({ names, left, both, right }, { say, headed, list, words, entry }) =>
    headed(
      say('相交的圈', 'Overlapping rings'),
      ...[left, right].map((values, side) => words(say('只在', 'only in'), list([names[side], ...values.map(entry)]))),
      words(say('重叠部分', 'in the overlap'), list(both.map(entry))),
    ),
  links: ({ top, bottom }, { say, headed, list, words, one }) =>
    headed(
      say('连线图', 'Rows to join with lines'),
      ...[top, bottom].map((ends, row) =>
        words(
          row ? say('下面是', 'below') : say('上面是', 'above'),
          list(ends.map((end) => (typeof end === 'string' ? end : one(end.thing, end.tint)))),
        ),
      ),
    ),
} satisfies Partial<ByKind<Phrases, string>>;
