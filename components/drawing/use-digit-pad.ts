import { useEffect, useState } from 'react';
import { readNumber, type Ink, type WrittenCharacter } from '@/shared/digits';
import { useStroke } from './use-stroke';

export const PAD_HEIGHT = 104;

/** Long enough for a slow child to add the second stroke of a 4 or a 5, or to choose between two guesses. */
const INK_STAYS_MS = { sure: 2500, unsure: 10_000 };

export interface DigitPadProps {
  /** Adds these characters to the end of the answer. */
  onDigits: (text: string) => void;
  /** Takes the last character off the answer. */
  onUndo: () => void;
}

interface Page {
  ink: Ink;
  characters: WrittenCharacter[];
}

const BLANK: Page = { ink: [], characters: [] };

const hasSameInk = (a: WrittenCharacter, b: WrittenCharacter) =>
  a.strokes.length === b.strokes.length && a.strokes.every((stroke) => b.strokes.includes(stroke));

/** Reads the ink after every stroke and corrects the answer to match, so the child never waits for the pad. */
export function useDigitPad({ onDigits, onUndo }: DigitPadProps) {
  const [{ ink, characters }, setPage] = useState(BLANK);

  function show(page: Page) {
    const changed = characters.findIndex(({ text }, index) => text !== page.characters[index]?.text);
    const kept = changed < 0 ? characters.length : changed;
    characters.slice(kept).forEach(() => onUndo());
    const added = page.characters.slice(kept).map(({ text }) => text);
    if (added.length > 0) onDigits(added.join(''));
    setPage(page);
  }

  const finger = useStroke((stroke) => {
    const read = readNumber([...ink, stroke], PAD_HEIGHT);
    // A digit that the child has already settled stays settled.
    show({
      ink: [...ink, stroke],
      characters: read.map((fresh) => characters.find((old) => hasSameInk(old, fresh)) ?? fresh),
    });
  });

  const isWriting = finger.stroke.length > 0;
  const unsure = characters.find(({ alternative }) => alternative);
  useEffect(() => {
    if (isWriting || ink.length === 0) return;
    const timer = setTimeout(() => setPage(BLANK), INK_STAYS_MS[unsure ? 'unsure' : 'sure']);
    return () => clearTimeout(timer);
  }, [ink, isWriting, unsure]);

  return {
    ink,
    finger,
    isBlank: ink.length === 0 && !isWriting,
    guesses: unsure?.alternative ? [unsure.text, unsure.alternative] : [],
    choose: (text: string) =>
      show({
        ink,
        characters: characters.map((character) =>
          character === unsure ? { text, strokes: character.strokes } : character,
        ),
      }),
    undo() {
      const rest = characters.slice(0, -1);
      if (characters.length === 0) onUndo();
      show({ ink: ink.filter((stroke) => rest.some(({ strokes }) => strokes.includes(stroke))), characters: rest });
    },
  };
}
