import { CHILDREN, oneOf, sentences, skill, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, Child, Misconception, Writer } from '@/content/maths/kit';

export const picksChartByHabit: Misconception = {
  id: 'picks-chart-by-habit',
  name: t`选统计图不看目的 | Picks a chart without thinking of its purpose`,
  errorType: 'concept',
  ask: t`你选的这种图，最擅长让人看出什么？ | What is that kind of chart best at showing?`,
  habit: t`选统计图时，没有先想要表达的是多少、变化还是占比。
    | A chart is chosen without asking whether it is to show amounts, change or shares.`,
};

const CHARTS = [
  {
    name: t`条形统计图 | A bar chart`,
    shows: t`数量的多少 | How amounts compare`,
    aims: [
      t`各班分别捐了多少本书 | how many books each class gave`,
      t`几座大桥各有多长 | how long several bridges are`,
      t`四种动物各能跑多快 | how fast four animals can run`,
      t`各小组分别种了几棵树 | how many trees each team planted`,
    ],
  },
  {
    name: t`折线统计图 | A line graph`,
    shows: t`随时间的变化 | Change over time`,
    aims: [
      t`一天里气温怎样升降 | how the temperature rises and falls in a day`,
      t`六年来身高增长的快慢 | how quickly a child grew over six years`,
      t`一周里河水水位的涨落 | how a river rose and fell in a week`,
      t`近十年游客人数的走势 | the trend in visitors over ten years`,
    ],
  },
  {
    name: t`扇形统计图 | A pie chart`,
    shows: t`部分占整体多少 | Shares of a whole`,
    aims: [
      t`各项开支占全家总支出的百分比 | what percentage of a family's spending goes on each thing`,
      t`空气中各种气体所占的比例 | what share of the air each gas makes up`,
      t`睡觉、学习、玩耍各占一天的几成 | what share of a day goes on sleep, study and play`,
      t`各类图书占全部藏书的百分比 | what percentage of a library each kind of book is`,
    ],
  },
];

const choosing =
  (tell: (aim: Bilingual, child: Child) => Bilingual): Writer =>
  ({ random }) => {
    const { name, shows, aims } = random.pick(CHARTS);
    const [aim, names, ask] = [
      random.pick(aims),
      CHARTS.map((chart) => chart.name),
      t`选哪种统计图最合适？ | Which kind of chart suits best?`,
    ];
    return {
      prompt: sentences(tell(aim, random.pick(CHILDREN)), ask),
      answer: oneOf(names, name),
      traps: names.map((other) => trap(picksChartByHabit, other)),
      steps: [
        {
          ask: t`这里最想让人看出什么？ | What should the reader see most clearly?`,
          answer: oneOf(
            CHARTS.map((chart) => chart.shows),
            shows,
          ),
          nudge: t`数据有先后顺序吗？要和总数比吗？ | Does the data run in order? Is it set against a total?`,
          pointer: t`再读一读：“${aim}”。 | Read it again: “${aim}”.`,
        },
        {
          ask,
          nudge: t`想一想三种图各长什么样。 | Picture each kind of chart.`,
          pointer: t`高低并排、起起伏伏、分一个圆，哪个最像这件事？
            | Side by side, up and down, or a circle shared out: which is most like it?`,
        },
      ],
      explanation: t`要表示的是${shows}，${name}最清楚。 | ${shows} is what matters here. ${name} shows that best.`,
    };
  };

export const choosingCharts = [
  skill(
    'which-chart',
    choosing((aim) => t`要表示${aim}。 | We want to show ${aim}.`),
  ),
  story(
    'class-newspaper',
    choosing(
      (aim, child) =>
        t`${child}办数学小报，想让大家一眼看出${aim}。 | For the class newspaper, ${child} wants readers to see at a glance ${aim}.`,
    ),
  ),
];
