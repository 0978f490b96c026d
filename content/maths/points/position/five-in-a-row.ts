import { along, disc, pts } from '@/content/maths/geometry';
import { CHILDREN, lit, nth, oneOf, range, story, t } from '@/content/maths/kit';
import type { Bilingual, Recipe, Writer } from '@/content/maths/kit';
import type { Point, Tint } from '@/shared/figures';
import { amongPairs, columnStep, numberedGrid, pairOf, WRITE_THE_PAIR } from './pairs';

const LINES = [t`横着 | Across`, t`竖着 | Up and down`, t`斜着 | On a slant`];

/** Five places in a line, and which of LINES it is. */
function fivePlaces({ random, level }: Recipe) {
  const lie = random.pick(level([0, 1], [0, 1, 2], [2]));
  const start: Point = [random.int(lie === 1 ? 3 : 2, 3), lie === 0 ? random.int(2, 4) : 1];
  const step = nth(pts`1,0 0,1 1,1`, lie);
  return { lie, at: (index: number) => along(start, step, index) };
}

const stones = (places: Point[], tint: Tint) => places.map((place) => disc(place, 0.36, { tint, name: tint }));

function completing(lie: number, spot: Point, colour: Bilingual, tint: Tint, ...others: Point[]) {
  return {
    answer: amongPairs(spot, ...others),
    steps: [
      {
        ask: t`四颗${colour}棋子是怎样排的？ | How do the four ${colour} stones line up?`,
        answer: oneOf(LINES, nth(LINES, lie)),
        nudge: t`找在同一条直线上的棋子。 | Look for stones on the same straight line.`,
        pointer: lit(t`用手指把它们连起来。 | Join them up with your finger.`, tint),
      },
      columnStep(
        t`这条线上要抢的空位，在第几列？ | In which column is the empty spot that matters on that line?`,
        spot[0],
        lit(t`找到能连成五颗的空位，再往下看。 | Find the spot that completes the line, then look down.`, tint),
      ),
      WRITE_THE_PAIR,
    ],
  };
}

export const winningMove: Writer = (recipe) => {
  const [{ lie, at }, gap] = [fivePlaces(recipe), recipe.random.int(1, 3)];
  return {
    ...completing(lie, at(gap), t`蓝 | blue`, 'blue'),
    prompt: t`五颗棋子紧挨着连成一线就获胜。蓝方下在哪里，马上就能赢？ | Five stones in an unbroken line win. Where can Blue play to win at once?`,
    figure: numberedGrid(
      ...stones(
        range(5)
          .filter((index) => index !== gap)
          .map(at),
        'blue',
      ),
      ...stones(pts`1,5 2,5 6,1 7,1`, 'red'),
    ),
    explanation: t`补上第${at(gap)[0]}列、第${at(gap)[1]}行的空位，就连成五颗，记作${pairOf(at(gap))}。 | The gap is in column ${at(gap)[0]}, row ${at(gap)[1]}. Playing ${pairOf(at(gap))} makes five.`,
  };
};

export const blockGrandpa = story('block-grandpa', (recipe) => {
  const [{ lie, at }, child, open] = [fivePlaces(recipe), recipe.random.pick(CHILDREN), recipe.random.pick([0, 5])];
  return {
    ...completing(lie, at(open), t`红 | red`, 'red', at(5 - open)),
    prompt: t`${child}执蓝棋和爷爷下五子棋。红棋快连成五颗了，${child}必须下在哪里才能挡住？ | ${child} is Blue in a game of five-in-a-row. Grandpa's red stones are about to make five. Where must ${child} play to block them?`,
    figure: numberedGrid(...stones([1, 2, 3, 4].map(at), 'red'), ...stones([at(5 - open), ...pts`1,5 7,1`], 'blue')),
    explanation: t`红棋的一头已经被挡住，另一头${pairOf(at(open))}还空着，要下在那里。 | One end of the red line is already blocked. The other end, ${pairOf(at(open))}, is the place to play.`,
  };
});
