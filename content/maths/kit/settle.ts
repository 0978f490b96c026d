import type { Answer, ChoiceOption } from '@/shared/answer';
import { valueOf } from '@/shared/arithmetic';
import type { Trap } from '@/shared/item';
import { inLanguage } from '@/shared/language';
import { groupsOf } from '@/shared/lists';
import { choiceLetter, markAnswer } from '@/shared/marking';
import type { Random } from '@/shared/random';
import { amount } from './answers';
import type { AnswerSketch, ChoiceSketch, Option, TrapSketch } from './sketch';
import { isValue, show, withMinusSigns } from './text';

const MAX_OPTIONS = 4;
const NUMBER = /^-?(\d+(\.\d{1,6})?%?|(\d+ )?\d+\/[1-9]\d*)$/;

function optionOf(option: Option): ChoiceOption {
  if (isValue(option)) return { label: withMinusSigns(show(option)) };
  return 'label' in option ? option : { label: option };
}

const textOf = (option: Option) => inLanguage(optionOf(option).label, 'zh');

/** Equal numbers are one option however they are written, and so are equal figures. */
export function keyOf(option: Option): string {
  const { figure } = optionOf(option);
  if (figure) return JSON.stringify(figure);
  const text = textOf(option);
  return NUMBER.test(text) && /\D/.test(text) ? valueOf(text).toFraction() : text;
}

/** One trap for each wrong answer. `enter` gives it as a child would, or null when it is no wrong answer here. */
function siftTraps(sketches: TrapSketch[], enter: (given: Option) => string | null): Trap[] {
  const likeliestFirst = [...sketches].sort((a, b) => a.rank - b.rank);
  return groupsOf(likeliestFirst, ({ given }) => keyOf(given)).flatMap(([first, ...rivals]) => {
    const { misconception, ask = misconception.ask, parting, rank } = first;
    const given = enter(first.given);
    const isAmbiguous = rivals.some((rival) => rival.rank === rank && rival.misconception !== misconception);
    return given === null ? [] : { misconceptionId: misconception.id, given, ask, parting, isAmbiguous };
  });
}

/** The traps that these numbers spring. A rule can happen to give the right answer, or one that no child would write. */
function trapsAgainst(answer: Answer, sketches: TrapSketch[]): Trap[] {
  return siftTraps(sketches, (given) => {
    const text = textOf(given);
    if (answer.kind !== 'number') return markAnswer(answer, text).verdict === 'wrong' ? text : null;
    return NUMBER.test(text) && keyOf(text) !== keyOf(answer.value) ? text : null;
  });
}

export interface Settled {
  answer: Answer;
  traps: Trap[];
}

function settleChoice(sketch: ChoiceSketch, traps: TrapSketch[], random: Random): Settled {
  const distinct = groupsOf(sketch.options, keyOf).map(([first]) => first);
  const options = sketch.keepsOrder ? sketch.options : random.shuffle(distinct.slice(0, MAX_OPTIONS));
  const keys = options.map(keyOf);
  const correct = keys.indexOf(keyOf(sketch.right));
  return {
    answer: { kind: 'choice', options: options.map(optionOf), correct },
    traps: siftTraps([...sketch.traps, ...traps], (given) => {
      const index = keys.indexOf(keyOf(given));
      return index < 0 || index === correct ? null : choiceLetter(index);
    }),
  };
}

export const isChoosing = (sketch: AnswerSketch): sketch is ChoiceSketch =>
  !isValue(sketch) && sketch.kind === 'choosing';

export function plainAnswer(sketch: Exclude<AnswerSketch, ChoiceSketch>): Answer {
  if (!isValue(sketch)) return sketch;
  return sketch === '<' || sketch === '=' || sketch === '>' ? { kind: 'comparison', sign: sketch } : amount(sketch);
}

export function settle(sketch: AnswerSketch, traps: TrapSketch[], random: Random): Settled {
  if (isChoosing(sketch)) return settleChoice(sketch, traps, random);
  const answer = plainAnswer(sketch);
  return { answer, traps: trapsAgainst(answer, traps) };
}
