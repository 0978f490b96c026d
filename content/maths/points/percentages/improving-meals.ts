import { lit, newType, nth, oneOf, sentences, skill, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, Recipe, StepSketch } from '@/content/maths/kit';
import { giving, over, percent, portionBar, solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep, wrongBaseForChange } from '@/content/maths/misconceptions';
import { FAT, FAT_ADVICE } from './energy-shares';
import { percentStep, shareStep } from './rates';

function fattyMeal({ random, level }: Recipe) {
  const [all, rate] = [random.pick(level([800], [600, 800], [700, 900])), random.int(35, 42)];
  const fat = (all * rate) / 100;
  return {
    all,
    fat,
    figure: portionBar(percent(rate), `${all}`, t`脂肪${fat} | fat ${fat}`),
    scene: t`一份午餐共${all}千卡，其中${fat}千卡来自脂肪。 | A lunch has ${all} kcal, of which ${fat} come from fat.`,
  };
}

export const cutBack = skill('cut-back', (recipe) => {
  const { all, fat, figure, scene } = fattyMeal(recipe);
  const most = (all * FAT.most) / 100;
  return {
    prompt: sentences(
      scene,
      t`总能量不变，要让脂肪不超过${FAT.most}%，至少要把多少千卡脂肪换成别的？ | With the same total, at least how many kcal of fat must be replaced to bring it down to ${FAT.most}%?`,
    ),
    figure,
    ...solvedBy([`${fat} - ${all} × ${FAT.most}%`]),
    traps: [trap(stopsAfterOneStep, most), trap(wrongBaseForChange, (fat * FAT.most) / 100)],
    steps: [
      shareStep(t`脂肪最多能提供多少千卡？ | At most how many kcal may come from fat?`, all, FAT.most),
      {
        ask: t`至少要换掉多少千卡？ | At least how many kcal must be replaced?`,
        sum: `${fat} - ${most}`,
        nudge: t`要换掉的是全部脂肪，还是超出的部分？ | Must all the fat go, or only the excess?`,
        pointer: lit(t`这一段比${most}多了多少？ | How far over ${most} is this piece?`, 'segment:0,0'),
      },
    ],
    explanation: t`上限是${all} × ${FAT.most}% = ${most}，超出了${fat - most}千卡。
      | The limit is ${all} × ${FAT.most}% = ${most}, so there are ${fat - most} kcal too many.`,
  };
});

export const steamIt = story('steam-it', ({ random }) => {
  const [after, rate, saved] = [random.pick([600, 700, 800]), random.int(24, 29), random.int(8, 14) * 10];
  const [all, left] = [after + saved, (after * rate) / 100];
  const fat = left + saved;
  const reduced = (ask: Bilingual, from: number, nudge: Bilingual): StepSketch => ({
    ask,
    nudge,
    ...giving(`${from} - ${saved}`),
    pointer: t`原来是${from}千卡，少了${saved}千卡。 | It was ${from} kcal, and ${saved} have gone.`,
  });
  return {
    prompt: t`晚餐共${all}千卡，其中${fat}千卡来自脂肪。爸爸把炸鱼改成蒸鱼，少了${saved}千卡脂肪，别的不变。现在脂肪供能占百分之几？
      | Dinner has ${all} kcal, with ${fat} from fat. Dad steams the fish instead of frying it, which removes ${saved} kcal of fat. Nothing else changes. What percentage is from fat now?`,
    figure: portionBar(over(fat, all), `${all}`, t`脂肪${fat} | fat ${fat}`),
    ...solvedBy([`(${fat} - ${saved}) ÷ (${all} - ${saved})`], undefined, 'percent'),
    traps: [trap(wrongBaseForChange, `${+((left * 100) / all).toFixed(1)}%`)],
    steps: [
      reduced(
        t`现在脂肪提供多少千卡？ | How many kcal come from fat now?`,
        fat,
        t`少用的油，属于哪一部分？ | To which part did the oil belong?`,
      ),
      reduced(
        t`现在的总能量是多少千卡？ | How many kcal is the total now?`,
        all,
        t`一部分变少了，总数会不会变？ | When a part shrinks, does the total change?`,
      ),
      percentStep(t`现在脂肪供能占百分之几？ | What percentage is from fat now?`, left, after),
    ],
    explanation: t`脂肪和总能量都少了${saved}千卡，${left} ÷ ${after} = ${rate}%。
      | Both the fat and the total fall by ${saved} kcal: ${left} ÷ ${after} = ${rate}%.`,
  };
});

export const pickSwap = newType('choosePlan', 'pick-swap', (recipe) => {
  const { all, fat, scene } = fattyMeal(recipe);
  const [least, most] = [(all * FAT.least) / 100, (all * FAT.most) / 100];
  const good = fat - most + 20;
  const cuts = recipe.random.shuffle([fat - most - 15, good, fat - least + 25]);
  const names = [t`方案甲 | Swap A`, t`方案乙 | Swap B`, t`方案丙 | Swap C`];
  const best = nth(names, cuts.indexOf(good));
  return {
    prompt: sentences(
      scene,
      FAT_ADVICE,
      t`三种换菜方案都不改变总能量，哪种合适？ | No swap changes the total. Which brings it into range?`,
    ),
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [['', t`脂肪减少/千卡 | Fat cut, kcal`], ...names.map((name, index) => [name, nth(cuts, index)])],
    },
    answer: oneOf(names, best),
    steps: [
      shareStep(t`脂肪最多能提供多少千卡？ | At most how many kcal may come from fat?`, all, FAT.most),
      shareStep(t`脂肪最少要提供多少千卡？ | At least how many kcal should come from fat?`, all, FAT.least),
      {
        ask: t`哪种方案合适？ | Which swap works?`,
        nudge: t`减得越多就越好吗？ | Is a bigger cut always better?`,
        pointer: lit(
          t`从${fat}里分别去掉这些数，看哪个落在范围里。 | Take each of these from ${fat}, and see which lands in the range.`,
          'column:1',
        ),
      },
    ],
    explanation: t`脂肪应提供${least}到${most}千卡。${best}是${fat} - ${good} = ${fat - good}，正好在范围里。
      | Fat should give ${least} to ${most} kcal. ${best} leaves ${fat} - ${good} = ${fat - good}, which is in range.`,
  };
});
