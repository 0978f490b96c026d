import { severalMethods } from '@/content/maths/frames';
import { choice, keyIdea, nth, sentences, skill, t } from '@/content/maths/kit';
import type { Counted, Recipe, Working } from '@/content/maths/kit';
import { byShortcut, falseShortcuts, giving, onBoard, SAME_VALUE_POINTER, solvedBy } from '@/content/maths/methods';
import type { Shortcut } from '@/content/maths/methods';
import type { ExplainBack } from '@/shared/item';

export const SHORTCUT_BACK: ExplainBack = {
  ask: t`你为什么可以这样改写算式？ | Why were you allowed to rewrite it that way?`,
  keyIdeas: [
    keyIdea(
      t`根据运算律改写，得数不变。 | The laws of arithmetic keep the result the same.`,
      '运算律, 交换, 结合, 分配, 不变, 一样, law, same, order',
      t`改写以后，得数会变吗？为什么？ | Does rewriting change the result? Why?`,
    ),
    keyIdea(
      t`先算能凑整的，更简便。 | Making a round number first is easier.`,
      '凑, 简便, 好算, 整, round, easier, easy, quick',
      t`这样改有什么好处？ | What do you gain by it?`,
    ),
  ],
  weakReason: t`只要能凑整，怎么改都行。 | Any change is fine if it makes a round number.`,
};

export const quickWay = (pick: (recipe: Recipe) => Shortcut) =>
  skill('quick-way', (recipe) => ({ ...byShortcut(pick(recipe)), explainBack: SHORTCUT_BACK }));

export const anotherWay = (pick: (recipe: Recipe) => Shortcut) =>
  severalMethods('another-way', (recipe) => {
    const shortcut = pick(recipe);
    const { sum, rewritten, stages, nudge, rule } = shortcut;
    const first = nth(stages, 0);
    return {
      subject: sum,
      figure: onBoard(sum),
      right: rewritten,
      wrong: falseShortcuts(shortcut),
      steps: [
        {
          ask: t`这道题里藏着好算的一步。${first}得多少？ | An easy step is hiding here. What is ${first}?`,
          ...giving(first),
          nudge: t`先估一估，得数大约是多少？ | Estimate first. Roughly what will it be?`,
          pointer: t`别的数先不管，只算${first}。 | Leave the other numbers, and work out just ${first}.`,
        },
      ],
      pointer: sentences(nudge, SAME_VALUE_POINTER),
      explanation: t`${rule}所以${sum} = ${rewritten}。 | ${rule} So ${sum} = ${rewritten}.`,
    };
  });

/** The working of a story whose calculation has a quick way. It begins by choosing that calculation. */
export function quickStory(shortcut: Shortcut, counted: Counted): Working {
  const { sum, rewritten } = shortcut;
  const working = byShortcut(shortcut);
  const choosing = {
    ask: t`哪个算式符合题意？ | Which calculation fits the story?`,
    answer: choice(sum, ...falseShortcuts(shortcut)),
    nudge: t`说一说，算式里的每一步求的是什么？ | Say what each step of a calculation would find.`,
    pointer: t`对照题目：有没有哪个量算了两遍，或者漏掉了？ | Check against the story. Is anything counted again, or left out?`,
  };
  return {
    ...working,
    ...solvedBy([sum, rewritten], counted),
    steps: [choosing, ...working.steps],
    explainBack: SHORTCUT_BACK,
  };
}
