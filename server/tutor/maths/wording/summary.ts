import { type Bilingual, say } from '@/shared/language';
import type { Habit } from '@/server/tutor/maths/rules/state';

const problems = (count: number) => (count === 1 ? '1 problem' : `${count} problems`);

export function tally(alone: number, withHelp: number): Bilingual {
  if (alone + withHelp === 0) {
    return say('今天的题不容易，你坚持到了最后。', "Today's problems were hard, and you stayed to the end.");
  }
  if (withHelp === 0) return say(`今天你自己做出了${alone}道题。`, `Today you solved ${problems(alone)} by yourself.`);
  if (alone === 0) return say(`今天我们一起做出了${withHelp}道题。`, `Today we solved ${problems(withHelp)} together.`);
  return say(
    `今天你自己做出了${alone}道题，还有${withHelp}道是我们一起完成的。`,
    `Today you solved ${problems(alone)} by yourself, and we did ${withHelp} together.`,
  );
}

/** In the order in which they earn a place on the summary card. */
export const HIGHLIGHTS: [Habit, Bilingual][] = [
  ['cameBack', say('觉得难的时候，你坚持了下来', 'You kept going when it felt hard')],
  ['corrected', say('答错以后，你自己改对了', 'You put a mistake right yourself')],
  ['explained', say('你说出了方法背后的道理', 'You gave the reason behind the method')],
  ['pickedReason', say('你选出了方法背后的道理', 'You picked out the reason behind the method')],
  ['ownRoute', say('你找到了自己的思路', 'You found your own way in')],
  ['askedQuestion', say('不明白的地方，你主动问了', "You asked about what you didn't understand")],
  ['toldMethod', say('你说出了自己是怎么想的', 'You shared how you were thinking')],
  ['solvedAlone', say('你不用提示也能做出整道题', 'You solved a whole problem with no hints')],
  ['askedForHelp', say('卡住时，你知道求助', 'You asked for help when you were stuck')],
  ['keptTrying', say('你不怕出错，敢动手试', 'You had a go, even when it might be wrong')],
];
