import { faq, t, type MathsPoint } from '@/content/maths/kit';
import { comparingGroups, TWO_GROUPS, type Display } from './boys-and-girls';

const STEP = 2;

const asChart: Display = (categories, series) => ({
  figure: { kind: 'barChart', categories, series, step: STEP, unit: t`人 | people` },
  howToRead: t`先看图例认颜色，再把直条的顶端对到左边的刻度。
    | Check the colour in the key, then match the top of the bar to the scale.`,
  parts: (_, at) => [`category:${at}`],
});

export const doubleBarCharts: MathsPoint = {
  id: 'double-bar-charts',
  name: t`复式条形统计图 | Double bar charts`,
  grade: 4,
  theme: 'showingData',
  competencies: ['dataAwareness', 'geometricIntuition'],
  prerequisites: ['bar-charts', 'two-way-tables'],
  keyTerms: ['复式条形统计图', '图例', 'double bar chart'],
  bigIdea: t`把两组直条并排画，用图例区分，两组数据哪里差得多就一目了然。
    | Two sets of bars stand side by side, told apart by a key, so their differences show at a glance.`,
  commonQuestions: [
    faq(
      t`为什么一定要有图例？ | Why does it need a key?`,
      '图例, key',
      t`没有图例，就不知道每种颜色的直条代表哪一组。 | Without it you cannot tell which group each colour stands for.`,
    ),
    faq(
      t`它比两张单式统计图好在哪里？ | Why is it better than two separate charts?`,
      '好在, 单式, 两张, better, separate',
      t`两组用同一个刻度，又紧挨着，比较起来最方便。
        | Both groups share a scale and stand next to each other, which makes comparing easy.`,
    ),
  ],
  explainBack: TWO_GROUPS,
  generators: [...comparingGroups(asChart, STEP)],
};
