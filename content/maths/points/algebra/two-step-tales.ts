import { CHILDREN, noun, PAGE, pairWhere, PERSON, range, t } from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, Recipe } from '@/content/maths/kit';
import type { BarSegment } from '@/shared/figures/models';
import { twoStepSum, type TwoStepSum } from './two-step-sums';

export interface Tale {
  prompt: Bilingual;
  figure: Figure;
  sum: TwoStepSum;
  counted: Counted;
  /** What the first step finds, what the question asks for, and something that the story only seems to need. */
  hidden: Bilingual;
  asked: Bilingual;
  decoy: Bilingual;
}

export type Teller = (recipe: Recipe) => Tale;

const tableFactor = ({ random, level }: Recipe) => random.int(level(2, 3, 6), level(5, 7, 9));

/** Two different table factors, the larger first. */
function twoFactors(recipe: Recipe): [number, number] {
  const first = tableFactor(recipe);
  const second = recipe.random.until(
    () => tableFactor(recipe),
    (factor) => factor !== first,
  );
  return [Math.max(first, second), Math.min(first, second)];
}

const known = (size: number): BarSegment => ({ size, label: `${size}`, tint: 'blue' });
const plain = (size: number): BarSegment => ({ size, tint: 'blue' });
const unknown = (size: number): BarSegment => ({ size, label: '?', tint: 'green' });
const equalParts = (parts: number, size: number) => range(parts).map(() => known(size));
const oneBar = (total: number | '?', ...segments: BarSegment[]): Figure => ({
  kind: 'barModel',
  bars: [{ segments, total: `${total}` }],
});
const twoBars = (upper: BarSegment[], lower: BarSegment[]): Figure => ({
  kind: 'barModel',
  bars: [{ segments: upper }, { segments: lower }],
});

export const busStop: Teller = ({ random, level }) => {
  const aboard = random.int(level(20, 30, 41), level(29, 40, 55));
  const [off, on] = pairWhere(random, [5, level(9, 15, 19)], [4, level(9, 14, 19)], (a, b) => a !== b);
  return {
    prompt: t`公交车上有${aboard}人，到站后下去${off}人，又上来${on}人。现在车上有多少人？
      | ${aboard} people are on a bus. At the stop, ${off} get off and ${on} get on. How many are on it now?`,
    figure: {
      kind: 'barModel',
      bars: [
        { segments: [plain(aboard - off), { ...known(off), dashed: true }], total: `${aboard}` },
        { segments: [plain(aboard - off), { ...known(on), tint: 'green' }], total: '?' },
      ],
    },
    sum: twoStepSum('leftToRight', 'left', [aboard, '-', off, '+', on]),
    counted: PERSON,
    hidden: t`有人下车后剩下的人数 | the number who stay on the bus`,
    asked: t`现在车上的人数 | the number on the bus now`,
    decoy: t`上车和下车的总人数 | the number who get on or off`,
  };
};

export const newRows: Teller = (recipe) => {
  const { random, level } = recipe;
  const [rows, each, regrouped] = random.until(
    (): [number, number, number] => [random.int(2, level(4, 6, 9)), random.int(3, 9), random.int(2, 9)],
    ([a, b, c]) => c !== a && c !== b && (a * b) % c === 0 && (a * b) / c <= 9 && a * b > c,
  );
  const all = rows * each;
  return {
    prompt: t`同学们做操，每行${each}人，站了${rows}行。改成人数相等的${regrouped}行，每行有多少人？
      | A class stands in ${rows} rows of ${each}. They change into ${regrouped} equal rows. How many are in each row?`,
    figure: twoBars(equalParts(rows, each), [
      unknown(all / regrouped),
      { size: all - all / regrouped, pieces: regrouped - 1, tint: 'green' },
    ]),
    sum: twoStepSum('leftToRight', 'left', [each, '×', rows, '÷', regrouped]),
    counted: PERSON,
    hidden: t`做操的总人数 | the size of the whole class`,
    asked: t`现在每行的人数 | the number in each new row`,
    decoy: t`两次一共站的行数 | the rows of both times together`,
  };
};

export const moreNotebooks: Teller = (recipe) => {
  const [wanted, bought] = twoFactors(recipe);
  const price = recipe.random.int(3, 9);
  return {
    prompt: t`买${bought}本笔记本用了${bought * price}元。买${wanted}本同样的笔记本要多少元？
      | ${bought} notebooks cost ${bought * price} yuan. What do ${wanted} of the same notebooks cost?`,
    figure: twoBars([{ ...known(bought * price), pieces: bought }], [{ ...unknown(wanted * price), pieces: wanted }]),
    sum: twoStepSum('leftToRight', 'left', [bought * price, '÷', bought, '×', wanted]),
    counted: 'yuan',
    hidden: t`每本笔记本的价钱 | the price of each notebook`,
    asked: t`${wanted}本笔记本的价钱 | the cost of ${wanted} notebooks`,
    decoy: t`两次一共买的本数 | the number of notebooks in all`,
  };
};

export const change: Teller = (recipe) => {
  const [price, bought] = twoFactors(recipe);
  const paid = [10, 20, 50].find((note) => note > price * bought) ?? 100;
  const child = recipe.random.pick(CHILDREN);
  return {
    prompt: t`${child}带了${paid}元，买了${bought}个毽子，每个${price}元。还剩多少元？
      | ${child} has ${paid} yuan and buys ${bought} shuttlecocks at ${price} yuan each. How much is left?`,
    figure: oneBar(paid, ...equalParts(bought, price), unknown(paid - price * bought)),
    sum: twoStepSum('timesFirst', 'right', [paid, '-', price, '×', bought]),
    counted: 'yuan',
    hidden: t`买毽子一共花的钱 | the cost of all the shuttlecocks`,
    asked: t`剩下的钱 | the money left`,
    decoy: t`每个毽子的价钱 | the price of each shuttlecock`,
  };
};

export const mooncakes: Teller = (recipe) => {
  const [each, boxes] = twoFactors(recipe);
  const loose = recipe.random.int(3, recipe.level(9, 15, 19));
  return {
    prompt: t`盘子里有${loose}块月饼，旁边还有${boxes}盒，每盒${each}块。一共有多少块月饼？
      | There are ${loose} mooncakes on a plate, and ${boxes} boxes of ${each} beside it. How many are there in all?`,
    figure: oneBar('?', { ...known(loose), tint: 'purple' }, ...equalParts(boxes, each)),
    sum: twoStepSum('timesFirst', 'right', [loose, '+', each, '×', boxes]),
    counted: noun('块', '月饼', 'mooncake'),
    hidden: t`所有盒子里月饼的块数 | the number of mooncakes in boxes`,
    asked: t`月饼的总块数 | the number of mooncakes in all`,
    decoy: t`盘子里和一盒相差的块数 | the difference between the plate and a box`,
  };
};

export const dearerPen: Teller = (recipe) => {
  const [rulers, price] = twoFactors(recipe);
  const pen = price + recipe.random.int(5, recipe.level(12, 20, 30));
  return {
    prompt: t`一支钢笔${pen}元，${rulers}把尺子共${rulers * price}元。一支钢笔比一把尺子贵多少元？
      | A pen costs ${pen} yuan, and ${rulers} rulers cost ${rulers * price} yuan. How much more is a pen than a ruler?`,
    figure: {
      kind: 'barModel',
      bars: [
        { label: t`尺子 | Rulers`, segments: [{ ...known(rulers * price), pieces: rulers }] },
        { label: t`钢笔 | Pen`, segments: [plain(price), unknown(pen - price)], total: `${pen}` },
      ],
    },
    sum: twoStepSum('timesFirst', 'right', [pen, '-', rulers * price, '÷', rulers]),
    counted: 'yuan',
    hidden: t`每把尺子的价钱 | the price of each ruler`,
    asked: t`钢笔比尺子贵的钱数 | the difference in price`,
    decoy: t`钢笔和尺子的总价 | the cost of everything`,
  };
};

export const sharedStickers: Teller = (recipe) => {
  const [share, friends] = twoFactors(recipe);
  const owned = friends * recipe.random.int(2, 4);
  const child = recipe.random.pick(CHILDREN);
  return {
    prompt: t`${child}有${owned}张贴纸。老师又把${share * friends}张平均分给${child.his}小组，小组共${friends}人。${child}现在有多少张？
      | ${child} has ${owned} stickers. The ${friends} children in ${child.his} group, ${child} included, then share ${share * friends} more equally. How many has ${child} now?`,
    figure: {
      kind: 'barModel',
      bars: [
        { label: t`小组 | Group`, segments: [{ ...known(share * friends), pieces: friends }] },
        { label: child, segments: [plain(share), { ...known(owned), tint: 'purple' }], total: '?' },
      ],
    },
    sum: twoStepSum('timesFirst', 'right', [owned, '+', share * friends, '÷', friends]),
    counted: noun('张', '贴纸', 'sticker'),
    hidden: t`每人分到的张数 | each child's share`,
    asked: t`${child}现在有的张数 | the number that ${child} has now`,
    decoy: t`所有贴纸的总张数 | the number of stickers in all`,
  };
};

export const boats: Teller = (recipe) => {
  const [seats, needed] = [recipe.random.int(4, 9), tableFactor(recipe)];
  const all = seats * needed;
  const boys = recipe.random.int(Math.ceil(all / 3), Math.floor((all * 2) / 3));
  return {
    prompt: t`${boys}名男生和${all - boys}名女生去划船，每条船坐${seats}人。需要几条船？
      | ${boys} boys and ${all - boys} girls go boating, ${seats} to a boat. How many boats do they need?`,
    figure: twoBars(
      [known(boys), { ...known(all - boys), tint: 'purple' }],
      [known(seats), { size: all - seats, label: '…', dashed: true }],
    ),
    sum: twoStepSum('bracketsFirst', 'left', [boys, '+', all - boys, '÷', seats]),
    counted: noun('条', '船', 'boat'),
    hidden: t`划船的总人数 | the number of children`,
    asked: t`需要的船数 | the number of boats`,
    decoy: t`男生和女生相差的人数 | the difference between boys and girls`,
  };
};

export const paperFlowers: Teller = (recipe) => {
  const [daily, days] = twoFactors(recipe);
  const done = recipe.random.int(8, 25);
  const all = done + daily * days;
  return {
    prompt: t`要做${all}朵纸花，已经做了${done}朵。剩下的分${days}天做完，平均每天做多少朵？
      | We need ${all} paper flowers and have made ${done}. The rest are spread equally over ${days} days. How many is that a day?`,
    figure: oneBar(all, { ...known(done), tint: 'purple' }, unknown(daily), {
      size: daily * (days - 1),
      pieces: days - 1,
      tint: 'green',
    }),
    sum: twoStepSum('bracketsFirst', 'left', [all, '-', done, '÷', days]),
    counted: noun('朵', '纸花', 'flower'),
    hidden: t`还没做的朵数 | the number still to be made`,
    asked: t`每天要做的朵数 | the number to make each day`,
    decoy: t`已经做了的天数 | the days already spent`,
  };
};

interface TwoWayTale extends Tale {
  otherWay: string;
  /** How the other way goes, as a clause. */
  otherPlan: Bilingual;
}

export function pagesLeft({ random, level }: Recipe): TwoWayTale {
  const pages = random.int(level(50, 65, 85), level(60, 80, 99));
  const [first, second] = pairWhere(random, [14, level(20, 28, 38)], [10, level(15, 24, 32)], (a, b) => a > b);
  const child = random.pick(CHILDREN);
  return {
    prompt: t`一本书有${pages}页，${child}昨天看了${first}页，今天看了${second}页。还剩多少页？
      | A book has ${pages} pages. ${child} read ${first} yesterday and ${second} today. How many are left?`,
    figure: oneBar(pages, known(first), known(second), unknown(pages - first - second)),
    sum: twoStepSum('bracketsFirst', 'right', [pages, '-', first, '+', second]),
    counted: PAGE,
    hidden: t`两天一共看的页数 | the pages read on both days`,
    asked: t`还没看的页数 | the pages left`,
    decoy: t`昨天比今天多看的页数 | the difference between the two days`,
    otherWay: `${pages} - ${first} - ${second}`,
    otherPlan: t`先去掉昨天看的，再去掉今天看的 | take off yesterday's pages, then today's`,
  };
}

export function dearerBunch(recipe: Recipe): TwoWayTale {
  const [lily, rose] = twoFactors(recipe);
  const stems = recipe.random.int(3, 9);
  return {
    prompt: t`百合每枝${lily}元，玫瑰每枝${rose}元。两种花各买${stems}枝，买百合比买玫瑰多花多少元？
      | Lilies are ${lily} yuan each and roses ${rose} yuan. How much more do ${stems} lilies cost than ${stems} roses?`,
    figure: twoBars(equalParts(stems, lily), [
      ...equalParts(stems, rose),
      { ...unknown((lily - rose) * stems), dashed: true },
    ]),
    sum: twoStepSum('bracketsFirst', 'left', [lily, '-', rose, '×', stems]),
    counted: 'yuan',
    hidden: t`每枝百合比每枝玫瑰贵的钱 | the extra cost of each lily`,
    asked: t`买百合一共多花的钱 | the extra cost of all the lilies`,
    decoy: t`两种花一共的枝数 | the number of flowers in all`,
    otherWay: `${lily} × ${stems} - ${rose} × ${stems}`,
    otherPlan: t`先算两种花各要多少元，再相减 | find what each bunch costs, then subtract`,
  };
}
