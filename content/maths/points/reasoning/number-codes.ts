import {
  capital,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, Sketch, Working } from '@/content/maths/kit';

const readsWrongField: Misconception = {
  id: 'reads-wrong-field',
  name: t`编码分段看错 | Reads the wrong part of a code`,
  errorType: 'misread',
  ask: t`按规则把编码分成几段。你用的那一段表示什么？ | Split the code by its rule. What does the part that you used stand for?`,
  habit: t`没有按位数分段；编码里每个位置都有固定的含义。 | The code is not split by its rule. Each position has a fixed meaning.`,
};

const dropsPaddingZero: Misconception = {
  id: 'drops-padding-zero',
  name: t`编码没有用0补位 | Leaves a code's zero out`,
  errorType: 'notation',
  ask: t`数数你的编码有几位。和规则要求的一样吗？ | Count the digits in your code. Is that what the rule asks for?`,
  habit: t`位数不够时没有在前面补0，后面的数字就错位了。 | A short part is not filled with a leading zero, so later digits slip out of place.`,
};

const field = (name: Bilingual, width: number, value: number) => ({
  name,
  width,
  value,
  digits: String(value).padStart(width, '0'),
});
type Field = ReturnType<typeof field>;

interface Scheme {
  title: Bilingual;
  fields: Field[];
}

const pupilNumber = ({ random, level }: Recipe): Scheme => ({
  title: t`学号 | pupil number`,
  fields: [
    field(t`入学年份 | starting year`, 4, random.int(2021, 2026)),
    field(t`班级 | class`, 2, random.int(3, 9)),
    field(t`序号 | register number`, 2, random.int(level(12, 10, 3), level(45, 45, 15))),
  ],
});

const parcelCode = ({ random }: Recipe): Scheme => ({
  title: t`取件码 | parcel code`,
  fields: [
    field(t`货架号 | rack`, 2, random.int(11, 25)),
    field(t`层号 | shelf`, 1, random.int(4, 6)),
    field(t`包裹号 | parcel number`, 3, random.int(26, 99)),
  ],
});

const codeOf = (fields: Field[]) => fields.map(({ digits }) => digits).join('');

const ruleOf = ({ title, fields }: Scheme) => {
  const parts = listOf(fields.map(({ name, width }) => t`${name}（${width}位） | ${name} (${width} digit(s))`));
  return t`${title}依次由${parts}组成。 | A ${title} gives the ${parts}, in that order.`;
};

const inParts = (fields: Field[], isBlank = false): Figure => ({
  kind: 'cards',
  groups: fields.map(({ digits }) => ({ cards: [...digits].map((digit) => (isBlank ? '?' : digit)) })),
});

function readField(fields: Field[], index: number): Working {
  const { name, width, value, digits } = nth(fields, index);
  const before = codeOf(fields.slice(0, index)).length;
  return {
    figure: { kind: 'cards', groups: [{ cards: [...codeOf(fields)] }] },
    answer: value,
    traps: fields.map((other) => trap(readsWrongField, other.value)),
    steps: [
      {
        ask: t`表示${name}的那一段，前面有几位数字？ | How many digits come before the ${name}?`,
        answer: before,
        writes: t`跳过${before}位，再读${width}位 | Skip ${before}, then read ${width}`,
        nudge: t`规则里，排在它前面的是什么？ | In the rule, what comes before it?`,
        pointer: lit(
          t`从这里起，把前面各段占的位数合起来。 | From here, add up the digits that the earlier parts take.`,
          'card:0',
        ),
      },
      {
        ask: t`跳过这几位再读。${name}是多少？ | Skip those digits and read on. What is the ${name}?`,
        writes: t`${name}：${value} | ${capital(name)}: ${value}`,
        nudge: t`一段开头的0只是用来占位的。 | A zero at the start of a part only holds the place.`,
        pointer: lit(
          t`读一读亮起来的这段。 | Read the lit part.`,
          ...range(width).map((digit) => `card:${before + digit}`),
        ),
      },
    ],
    solvedFigure: inParts(fields),
    explanation: t`跳过前${before}位，接下来的“${digits}”表示${name}是${value}。 | Skip the first ${before} digits. The “${digits}” that follows shows that the ${name} is ${value}.`,
  };
}

function writeCode(scheme: Scheme, opening: Bilingual): Sketch {
  const { title, fields } = scheme;
  const short = nth(
    fields.filter(({ digits }) => digits.startsWith('0')),
    0,
  );
  const facts = fields.map(({ name, value }) => t`${name}是${value}， | The ${name} is ${value}.`);
  return {
    prompt: sentences(opening, ruleOf(scheme), ...facts, t`${title}是什么？ | What is the ${title}?`),
    figure: inParts(fields, true),
    answer: { kind: 'code', digits: codeOf(fields) },
    traps: [trap(dropsPaddingZero, fields.map(({ value }) => value).join(''))],
    steps: [
      {
        ask: t`${short.name}要占${short.width}位。${short.value}应该写成什么？ | The ${short.name} takes ${short.width} digits. How do you write ${short.value}?`,
        answer: choice(
          t`前面补0：${short.digits} | Zero first: ${short.digits}`,
          t`后面补0：${short.value}0 | Zero last: ${short.value}0`,
          trap(dropsPaddingZero, t`不用补 | With no zero`),
        ),
        nudge: t`格子要填满，表示的数又不能变。 | Every box must be filled, and the number must stay the same.`,
        pointer: lit(
          t`把每种写法填进去读一读，还是${short.value}吗？ | Try each way in these boxes. Does it still read as ${short.value}?`,
          `group:${fields.indexOf(short)}`,
        ),
      },
      {
        ask: t`把各段按顺序连起来。${title}是什么？ | Join the parts in order. What is the ${title}?`,
        writes: t`${title}：${codeOf(fields)} | ${capital(title)}: ${codeOf(fields)}`,
        nudge: t`每个格子正好写一个数字。 | Each box takes a single digit.`,
        pointer: lit(
          t`从${nth(fields, 0).name}写起，一段一段地填。 | Start with the ${nth(fields, 0).name}, and fill in a part at a time.`,
          'group:0',
        ),
      },
    ],
    solvedFigure: inParts(fields),
    explanation: t`各段是${listOf(fields.map(({ digits }) => digits))}，位数不够的在前面补0，连起来是${codeOf(fields)}。
      | With zeros in front where needed, the parts are ${listOf(fields.map(({ digits }) => digits))}. Together they make ${codeOf(fields)}.`,
  };
}

function readCode({ random }: Recipe, scheme: Scheme, opening: Bilingual): Sketch {
  const index = random.int(1, 2);
  const { name } = nth(scheme.fields, index);
  return {
    ...readField(scheme.fields, index),
    prompt: sentences(opening, ruleOf(scheme), t`${name}是多少？ | What is the ${name}?`),
  };
}

const readPupilNumber = skill('read-pupil-number', (recipe) =>
  readCode(recipe, pupilNumber(recipe), t`图中是一个学号。 | Here is a code from a school badge.`),
);

const collectParcel = story('collect-parcel', (recipe) => {
  const child = recipe.random.pick(CHILDREN);
  return readCode(
    recipe,
    parcelCode(recipe),
    t`${child}拿着这个号码帮奶奶取快递。 | ${child} takes this code to collect Grandma's parcel.`,
  );
});

const birthday = newType('readAndApply', 'birthday', ({ random }) => {
  const fields = [
    field(t`年份 | year`, 4, random.int(2014, 2019)),
    field(t`出生的月份 | month`, 2, random.int(1, 12)),
    field(t`出生的日子 | day`, 2, random.int(13, 28)),
  ];
  const index = random.int(1, 2);
  const question =
    index === 1
      ? t`这个人是几月出生的？ | What is the number of this person's birth month?`
      : t`这个人的生日是几日？ | On which day of the month was this person born?`;
  return {
    ...readField(fields, index),
    prompt: sentences(
      t`身份证号码的第7到14位是出生日期：年占4位，月、日各占2位。图中就是这一段。
      | Digits 7 to 14 of a Chinese ID number, shown here, are the date of birth: 4 for the year, 2 for the month and 2 for the day.`,
      question,
    ),
  };
});

const makePupilNumber = (recipe: Recipe) =>
  writeCode(pupilNumber(recipe), t`给新同学编学号。 | A new pupil needs a number.`);

const labelParcel = story('label-parcel', (recipe) => {
  const child = recipe.random.pick(CHILDREN);
  return writeCode(parcelCode(recipe), t`${child}在快递驿站帮忙贴标签。 | ${child} is helping to label parcels.`);
});

const howManyDigits = newType('choosePlan', 'how-many-digits', ({ random }) => {
  const width = random.int(2, 4);
  const books = random.int(12, 95) * 10 ** (width - 2);
  const plans = [2, 3, 4].map((digits) => t`${digits}位 | ${digits} digits`);
  const tooFew = 10 ** (width - 1) - 1;
  return {
    prompt: t`图书室要给${books}本书从1开始编号。每个号码位数相同，又要尽量短，用几位最合适？
      | A library numbers its ${books} books from 1. Every code must be the same length, and as short as possible. How long?`,
    answer: oneOf(plans, nth(plans, width - 2)),
    steps: [
      {
        ask: t`如果只用${width - 1}位，最大能编到几号？ | With only ${width - 1} digit(s), what is the highest number you can give?`,
        answer: tooFew,
        writes: `${tooFew} < ${books}`,
        nudge: t`每一位最大能写哪个数字？ | What is the largest digit that a place can hold?`,
        pointer: t`把每一位都写成最大的数字。 | Fill every place with the largest digit.`,
      },
      {
        ask: t`那么用几位最合适？ | So how long should the codes be?`,
        nudge: t`每本书都得有自己的号码，不能重复。 | Every book needs a code of its own.`,
        pointer: t`最后一本是${books}号，写下它要用几个格子？ | The last book is number ${books}. How many boxes does that fill?`,
      },
    ],
    explanation: t`${width - 1}位只能编到${tooFew}号，不够用。${width}位正好能写下${books}。 | With ${width - 1} digit(s) you stop at ${tooFew}. ${width} digits are just enough for ${books}.`,
  };
});

export const numberCodes: MathsPoint = {
  id: 'number-codes',
  name: t`数字编码 | Number codes`,
  grade: 3,
  theme: 'integratedPractice',
  competencies: ['symbolAwareness', 'application'],
  prerequisites: ['numbers-to-10000'],
  focuses: ['reading', 'making'],
  keyTerms: ['编码', '学号', '身份证'],
  bigIdea: t`编码里的数字不表示多少，而是传递信息。每一段都有固定的位置和位数。 | The digits of a code carry facts, not an amount. Each part has a fixed place and length.`,
  commonQuestions: [
    faq(
      t`为什么要在前面补0？ | Why put a zero in front?`,
      '补0, 补零, 前面的0, zero',
      t`补上以后，大家的编码一样长，每一段的位置才不会乱。 | It keeps every code the same length, so each part stays in its place.`,
    ),
    faq(
      t`为什么不直接用名字？ | Why not just use names?`,
      '名字, 姓名, name',
      t`名字可能相同，编码却不会重复，查找起来也快。 | Names can be shared, but no code is used twice. Codes are quick to look up too.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道哪几个数字表示什么？ | How do you know which digits mean what?`,
    keyIdeas: [
      keyIdea(
        t`按规则分段，每段的位置和位数是固定的。 | The rule splits it into parts, each with a fixed place and length.`,
        '规则, 分段, 位置, 位数, 顺序, 第几位, rule, part, place, order, position',
        t`题目里的规则告诉了你什么？ | What did the rule tell you?`,
      ),
    ],
    weakReason: t`把它当成一个很大的数来读。 | I read it as one very big number.`,
  },
  misconceptions: [readsWrongField, dropsPaddingZero],
  generators: [
    ...[readPupilNumber, collectParcel, birthday].map((generator) => onlyFor(['reading'], generator)),
    ...[skill('make-pupil-number', makePupilNumber), labelParcel, howManyDigits].map((generator) =>
      onlyFor(['making'], generator),
    ),
  ],
};
