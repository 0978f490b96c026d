import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCheer } from '@/hooks/use-cheer';
import { TRIES_PER_ITEM } from '@/shared/english';
import type { Item } from '@/shared/item';
import { markAnswer, outcomeOfTries } from '@/shared/marking';
import type { SectionRun } from './use-section';

function stageAfter(item: Item, tries: string[]) {
  if (tries.length === 0) return 'asking';
  if (outcomeOfTries(item, tries) !== 'missed') return 'right';
  return tries.length < TRIES_PER_ITEM ? 'retrying' : 'shown';
}

const isSettled = (stage: string) => stage === 'right' || stage === 'shown';

/** A miss earns a hint and one more try. The step is saved as soon as it is settled. */
export function useTries(item: Item, { save }: SectionRun) {
  const cheer = useCheer();
  const [given, setGiven] = useState('');
  const [tries, setTries] = useState<string[]>([]);
  const stage = stageAfter(item, tries);
  const isOver = isSettled(stage);
  const lastTry = tries.at(-1) ?? '';
  // An unchanged answer is not checked again, or a double tap would spend the second try.
  const canCheck = !isOver && given !== lastTry && markAnswer(item.answer, given).verdict !== 'none';

  function check() {
    if (!canCheck) return;
    const all = [...tries, given];
    const next = stageAfter(item, all);
    setTries(all);
    Keyboard.dismiss();
    if (next === 'right') void cheer('right');
    if (isSettled(next)) save(outcomeOfTries(item, all), all);
  }

  const enter = (answer: string) => isOver || setGiven(answer);
  return { given, enter, stage, isOver, lastTry, canCheck, check } as const;
}

export type Tries = ReturnType<typeof useTries>;
