import { missingInformation } from '@/content/maths/frames';
import {
  amount,
  capital,
  CHILDREN,
  faq,
  keyIdea,
  lit,
  onlyFor,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import type { PlaneItem } from '@/shared/figures';

function stacked(each: number, times: number): Figure {
  const band = (index: number) => {
    const [bottom, top] = [index, index + 1];
    return {
      polygon: [
        [2, bottom],
        [4, bottom],
        [4, top],
        [2, top],
      ],
      tint: index % 2 ? 'green' : 'blue',
      name: `piece${index}`,
    } satisfies PlaneItem;
  };
  return {
    kind: 'plane',
    items: [
      ...range(times).map(band),
      {
        line: [
          [1.4, 0],
          [1.4, 1],
        ],
        ends: 'measure',
        label: `${each} m`,
      },
      {
        line: [
          [4.6, times],
          [4.6, 0],
        ],
        ends: 'measure',
        label: '?',
      },
    ],
  };
}

const inLine = (each: number, times: number): Figure => ({
  kind: 'barModel',
  bars: [
    {
      segments: [
        { size: 1, label: `${each} m`, tint: 'green' },
        { size: times - 1, pieces: times - 1, tint: 'blue' },
      ],
      total: '?',
    },
  ],
});

function byStandard(each: number, times: number, isUpright: boolean): Working {
  const standard = isUpright ? 'piece0' : 'segment:0,0';
  return {
    figure: isUpright ? stacked(each, times) : inLine(each, times),
    answer: amount(each * times, 'm'),
    routes: [`${each} × ${times}`],
    traps: [trap(choosesWrongOperation, each + times)],
    steps: [
      {
        ask: t`把${each}米当作一把“尺子”。从头到尾，大约要量几次？ | Use the ${each} m as a ruler. About how many times does it fit from end to end?`,
        answer: times,
        writes: t`大约${times}个${each}米 | About ${times} lots of ${each} m`,
        nudge: t`每一段都差不多长。 | Each piece is about the same length.`,
        pointer: lit(t`从亮起来的这段数起，它自己也要算。 | Count from the lit piece, and include it too.`, standard),
      },
      {
        ask: t`一共大约是多少米？ | About how many metres is that in all?`,
        writes: t`大约${each * times}米 | About ${each * times} m`,
        nudge: t`每量一次，就多${each}米。 | Each piece adds another ${each} m.`,
        pointer: lit(
          t`从这里起，${each}米${each}米地数到头。 | Start here, and count in ${each}s to the end.`,
          standard,
        ),
        simpler: { ask: t`两段大约是多少米？ | About how long are two pieces?`, answer: amount(each * 2, 'm') },
      },
    ],
    explanation: t`用${each}米作标准，大约有${times}个${each}米，所以大约是${each * times}米。 | The standard is ${each} m, and it fits about ${times} times. That is about ${each * times} m.`,
  };
}

const piecesIn = ({ random, level }: Recipe) => random.int(level(3, 4, 5), level(5, 6, 8));

const fromPicture = skill('from-picture', (recipe) => {
  const isUpright = recipe.focus === 'height';
  const each = isUpright ? recipe.random.int(4, 9) : recipe.random.pick([20, 30, 50, 100, 200]);
  return {
    ...byStandard(each, piecesIn(recipe), isUpright),
    prompt: isUpright
      ? t`一座塔每层差不多高，最下面一层约${each}米。整座塔大约高多少米？ | A tower's storeys are all much alike, and the lowest is about ${each} m high. About how tall is the tower?`
      : t`一条路的第一段约${each}米。看图估一估，整条路大约长多少米？ | The first stretch of a road is about ${each} m. From the picture, about how long is the whole road?`,
  };
});

const wayToSchool = story('way-to-school', (recipe) => {
  const child = recipe.random.pick(CHILDREN);
  const times = piecesIn(recipe);
  const [each, journey] = recipe.random.pick<[number, Bilingual]>([
    [
      60,
      t`${child}每分钟大约走60米，上学要走${times}分钟。 | ${child} walks about 60 m a minute, and takes ${times} minutes to get to school.`,
    ],
    [
      200,
      t`妈妈骑车送${child}上学，每分钟约骑200米，用了${times}分钟。 | Mum cycles ${child} to school in ${times} minutes, at about 200 m a minute.`,
    ],
    [
      500,
      t`${child}坐${times}站公交车上学，每站大约500米。 | ${child} rides the bus ${times} stops to school. The stops are about 500 m apart.`,
    ],
  ]);
  return {
    ...byStandard(each, times, false),
    prompt: sentences(journey, t`家到学校大约有多少米？ | About how many metres is the journey?`),
  };
});

const besideBuilding = story('beside-building', (recipe) => {
  const child = recipe.random.pick(CHILDREN);
  const floors = recipe.random.int(3, 6);
  const tall = recipe.random.pick([t`旗杆 | the flagpole`, t`大杨树 | the poplar tree`]);
  return {
    ...byStandard(3, floors, true),
    prompt: t`${child}发现${tall}和图中的教学楼差不多高。每层楼约3米，${tall}大约高多少米？
      | ${child} sees that ${tall} is about as tall as this school building. Each storey is about 3 m. About how tall is ${tall}?`,
  };
});

const whatElse = missingInformation('what-else', (recipe) => {
  const child = recipe.random.pick(CHILDREN);
  const times = piecesIn(recipe);
  const { scene, subject, standard, spare } =
    recipe.focus === 'height'
      ? {
          scene: t`一棵树大约有${times}个${child}那么高。 | A tree is about ${times} times as tall as ${child}.`,
          subject: t`树的高度 | the tree's height`,
          standard: t`${child}的身高 | ${child}'s height`,
          spare: t`树干有多粗 | How thick the trunk is`,
        }
      : {
          scene: t`${child}从家走到公园用了${times}分钟。 | ${child} walks from home to the park in ${times} minutes.`,
          subject: t`这段路的长度 | the distance`,
          standard: t`每分钟走的路程 | the distance walked each minute`,
          spare: t`几点从家出发 | What time the walk began`,
        };
  return {
    scene,
    subject,
    figure: { kind: 'barModel', bars: [{ segments: [{ size: times, pieces: times }], total: '?' }] },
    right: capital(standard),
    wrong: [spare, t`${child}今年几岁 | How old ${child} is`],
    steps: [
      {
        ask: t`只知道有这样的${times}段，能估出是多少米吗？ | You know that there are ${times} equal pieces. Is that enough to estimate the metres?`,
        answer: whether(false, t`能估出来 | Enough`, t`还缺条件 | Something is missing`),
        nudge: t`如果每段长一些，结果还一样吗？ | If each piece were longer, would the result be the same?`,
        pointer: lit(t`图上有哪一段标着长度吗？ | Is any piece marked with its length?`, 'bar:0'),
      },
    ],
    pointer: lit(t`图里的每一小段表示什么？ | What does each piece of the bar stand for?`, 'bar:0'),
    explanation: t`估测要有标准。知道了${standard}，数出这样的${times}份，就是${subject}。 | An estimate needs a standard. Take ${standard} ${times} times, and you have ${subject}.`,
  };
});

export const estimatingDistance: MathsPoint = {
  id: 'estimating-distance',
  name: t`估测距离 | Estimating distances and heights`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['kilometres'],
  focuses: ['distance', 'height'],
  keyTerms: ['大约有多远', '估测', 'about how far'],
  bigIdea: t`太远、太高量不了，就找一个熟悉的长度当标准，看有这样的几份。 | When something is too far or too tall to measure, see how often a length that you know fits into it.`,
  commonQuestions: [
    faq(
      t`为什么说“大约”？ | Why do we say “about”?`,
      '大约, 准确, about, exact',
      t`每一段不会完全一样长，所以结果只是接近实际。 | The pieces are never exactly alike, so the result is only close to the truth.`,
    ),
    faq(
      t`什么可以当标准？ | What can be a standard?`,
      '标准, standard, benchmark',
      t`你知道长度的都可以：一步、一站路、一层楼。 | Anything whose length you know: a pace, a bus stop's ride, a storey.`,
    ),
  ],
  explainBack: {
    ask: t`没有用尺子量，你是怎么估出来的？ | You used no ruler. How did you estimate it?`,
    keyIdeas: [
      keyIdea(
        t`先找一个标准，再看有几个这样的长度。 | I took a length that I know, and counted how many times it fits.`,
        '标准, 几个, 每段, 每层, 每分钟, 每站, 乘, know, times, each, standard',
        t`你把哪一段当成了“尺子”？ | Which length did you use as your ruler?`,
      ),
    ],
    weakReason: t`随便猜一个大一点的数。 | I just guessed a biggish number.`,
  },
  generators: [fromPicture, onlyFor(['distance'], wayToSchool), onlyFor(['height'], besideBuilding), whatElse],
};
