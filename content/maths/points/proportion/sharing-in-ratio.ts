import { findError, severalMethods } from '@/content/maths/frames';
import { faq, intWhere, keyIdea, listOf, lit, nth, SHARE, skill, story, t, total, trap } from '@/content/maths/kit';
import type { Bilingual, Counted, MathsPoint, Recipe, Sketch, StepSketch, Working } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { choosesWrongOperation, ratioTermAsTotal, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { partsBars, simplestTerms } from './ratios';

function sharing(recipe: Recipe, names: Bilingual[], each: number, counted?: Counted) {
  const { random, level } = recipe;
  const pair = simplestTerms(recipe, 2);
  const terms = random.chance(level(0, 0.3, 0.7))
    ? [...pair, intWhere(random, 2, 6, (term) => !pair.includes(term))]
    : pair;
  const index = random.int(0, terms.length - 1);
  const [name, term, parts] = [nth(names, index), nth(terms, index), total(terms)];
  const all = parts * each;
  const counting: StepSketch = {
    ask: t`${all}一共被平均分成了几份？ | Into how many equal parts is ${all} shared?`,
    ...giving(terms.join(' + '), SHARE),
    nudge: t`比里的每个数，表示的是什么？ | What does each number in the ratio count?`,
    pointer: lit(t`把每一条的小段都数进去。 | Count the pieces of every bar.`, 'total'),
  };
  const working: Working = {
    figure: partsBars(
      terms.map((size, at) => [nth(names, at), size]),
      `${all}`,
    ),
    ...solvedBy([`${all} ÷ (${terms.join(' + ')}) × ${term}`, `${all} × ${term}/${parts}`], counted),
    traps: [trap(stopsAfterOneStep, each), all % term === 0 && trap(ratioTermAsTotal, all / term)],
    steps: [
      counting,
      {
        ask: t`每份是多少？ | How much is each part?`,
        ...giving(`${all} ÷ ${parts}`, counted),
        nudge: t`每一小段都一样多吗？ | Is every piece worth the same?`,
        pointer: t`把总量平均分给${parts}小段。 | Share the total among the ${parts} pieces.`,
      },
      {
        ask: t`${name}是多少？ | How much is the share for ${name}?`,
        sum: `${each} × ${term}`,
        nudge: t`它对应比里的哪一项？ | Which term of the ratio belongs to it?`,
        pointer: lit(t`这一条的每小段都是${each}。 | Each piece of this bar is ${each}.`, `bar:${index}`),
      },
    ],
    explanation: t`一共${parts}份，每份${all} ÷ ${parts} = ${each}。${name}占${term}份，${each} × ${term} = ${each * term}。
      | There are ${parts} parts of ${all} ÷ ${parts} = ${each}. For ${name} we take ${term}: ${each} × ${term} = ${each * term}.`,
  };
  return {
    all,
    name,
    term,
    parts,
    counting,
    working,
    written: terms.join(' : '),
    between: listOf(names.slice(0, terms.length)),
  };
}

const shareNumber = skill('share-number', (recipe) => {
  const { all, name, written, between, working } = sharing(
    recipe,
    [t`甲 | A`, t`乙 | B`, t`丙 | C`],
    recipe.random.int(4, recipe.level(9, 15, 25)),
  );
  return {
    ...working,
    prompt: t`把${all}按${written}分给${between}，${name}分到多少？
      | Share ${all} among ${between} in the ratio ${written}. How much does ${name} get?`,
  };
});

function filling(recipe: Recipe) {
  const drawn = sharing(
    recipe,
    [t`白菜 | cabbage`, t`肉 | meat`, t`香菇 | mushroom`],
    recipe.random.int(4, 9) * 10,
    'g',
  );
  return {
    ...drawn,
    prompt: t`包饺子，${drawn.between}按${drawn.written}的质量比拌馅。要拌${drawn.all}克馅，需要${drawn.name}多少克？
      | A dumpling filling has ${drawn.between} in the ratio ${drawn.written} by mass. How many grams of ${drawn.name} are in ${drawn.all} g of filling?`,
  };
}

function dumplings(recipe: Recipe): Sketch {
  const { working, prompt } = filling(recipe);
  return { ...working, prompt };
}

const asFraction = severalMethods('as-fraction', (recipe) => {
  const { all, name, term, parts, counting, working, prompt } = recipe.random.until(
    () => filling(recipe),
    (drawn) => drawn.term * 2 !== drawn.parts,
  );
  return {
    scene: prompt,
    subject: `${all} ÷ ${parts} × ${term}`,
    figure: working.figure,
    steps: [counting],
    right: `${all} × ${term}/${parts}`,
    wrong: [
      trap(ratioTermAsTotal, `${all} × ${term}/${parts - term}`),
      trap(choosesWrongOperation, `${all} ÷ ${term}/${parts}`),
    ],
    pointer: t`${name}占全部馅的几分之几？ | What fraction of all the filling is ${name}?`,
    explanation: t`${name}占${parts}份中的${term}份，就是总量的${term}/${parts}：${all} × ${term}/${parts} = ${(all / parts) * term}。
      | The ${name} is ${term} of ${parts} parts, or ${term}/${parts} of the total: ${all} × ${term}/${parts} = ${(all / parts) * term}.`,
  };
});

export const sharingInRatio: MathsPoint = {
  id: 'sharing-in-ratio',
  name: t`按比分配 | Sharing in a ratio`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application', 'geometricIntuition'],
  prerequisites: ['meaning-of-ratio'],
  keyTerms: ['按比分配', '的比分给', '的比分配', '的比配制', '有多少…的比是', '各…的比是', 'in the ratio'],
  bigIdea: t`把比的各项看成份数。先求总份数和每份是多少，再求各部分。
    | Read the terms of a ratio as numbers of parts. Find how many parts there are and what each is worth, then each share.`,
  commonQuestions: [
    faq(
      t`按比分和平均分有什么不同？ | How is this different from sharing equally?`,
      '平均分, 不同, equally, different',
      t`每一小份还是一样多，只是各方拿到的份数不同。
        | The small parts are still equal, but each side takes a different number of them.`,
    ),
    faq(
      t`怎样检验？ | How do I check?`,
      '检验, 验算, check',
      t`各部分加起来应等于总量，它们的比化简后应和原来一样。
        | The shares should add up to the total, and simplify to the ratio that you began with.`,
    ),
  ],
  explainBack: {
    ask: t`比里的数，你是怎么用的？ | How did you use the numbers in the ratio?`,
    keyIdeas: [
      keyIdea(
        t`先加出总份数，求出每份，再乘各自的份数。 | I add them for the total parts, find each part, and multiply.`,
        '总份数, 每份, 一份, 几分之几, parts, each part, fraction',
        t`总量对应的是几份？ | How many shares does the total cover?`,
      ),
    ],
    weakReason: t`用总量直接除以比里的那个数。 | I divide the total by the number in the ratio.`,
  },
  generators: [shareNumber, story('dumplings', dumplings), asFraction, findError('check-a-friend', dumplings)],
};
