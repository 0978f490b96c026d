import { wordsIn } from '@/content/english/markup';
import { CARING_REPLY, NEUTRAL_PROMPTS } from '@/server/tutor/safety';
import { say, type Bilingual } from '@/shared/language';
import { LIMITS } from '@/shared/limits';
import { isQuestion, type Heard } from './listen';
import { joined, react } from './react';
import { beatsOf, currentBeat, scenarioOf, type DialogueState, type Line } from './state';
import { englishFor } from './translate';

const YOU_CAN_SAY = say('没关系。你可以说：', "That's OK. You can say:");
const NOW_YOU = say('现在你来说说看！', 'Now you say it!');
const SORRY = say('抱歉，我没听懂。', 'Sorry?');
const STILL_THERE = say('你还在吗？', 'Are you there?');
const GOING_ON = say('没关系，我们继续。', "That's OK. Let's go on.");

const SENTENCE_PRAISE = [
  say('句子很完整！', 'A whole sentence!'),
  say('说得真清楚！', 'Clearly said!'),
  say('回答得真好！', 'Well answered!'),
];

export const isInEnglish = ({ kind }: Heard) => kind === 'answer' || kind === 'aside';

function praiseFor(state: DialogueState, heard: Heard, goal: Bilingual | undefined): Bilingual | undefined {
  const { kind, said, answered, advice } = heard;
  if (kind === 'chinese') return say('敢开口就很棒！', 'Good, you had a go!');
  if (!isInEnglish(heard)) return undefined;
  if (goal) return say(`做到了：${goal.zh}！`, `Goal reached: ${goal.en}!`);
  if (advice) return say('我听懂你的意思了！', 'I understood you!');
  if (isQuestion(said)) return say('问得好！', 'Good asking!');
  if (kind === 'aside') return say('你在用英语说，真好！', 'Good, you said it in English!');
  if (answered[0]?.expects === 'courtesy') return say('真有礼貌！', 'Nice and polite!');
  return wordsIn(said).length < 3
    ? say('答上来了！', 'That works!')
    : SENTENCE_PRAISE[state.turns % SENTENCE_PRAISE.length];
}

/** A beat gets one more try, unless the child has said something that the talk can go on from. */
function triesAgain(state: DialogueState, heard: Heard): boolean {
  const beat = currentBeat(state);
  if (heard.kind === 'care') return true;
  if (state.isSecondTry || heard.answered.includes(beat)) return false;
  return !isInEnglish(heard) || (beat.expects !== 'courtesy' && (beat.goal !== undefined || isQuestion(heard.said)));
}

/** Leaves one beat for each turn that remains, so that the goodbye is always the last. Goals are dropped last. */
function fitted(state: DialogueState): DialogueState {
  const { ahead, smallTalkUsed } = state;
  const turnsLeft = LIMITS.dialogueTurns - state.turns;
  if (turnsLeft === 0) return { ...state, ahead: [] };
  if (ahead.length === turnsLeft) return state;
  const beats = beatsOf(state);
  const [body, goodbye] = [ahead.slice(0, -1), ahead.slice(-1)];
  if (ahead.length < turnsLeft) {
    const scripted = scenarioOf(state).beats.length;
    const extra = scripted + (smallTalkUsed % (beats.length - scripted));
    return fitted({ ...state, ahead: [...body, extra, ...goodbye], smallTalkUsed: smallTalkUsed + 1 });
  }
  const dropped = body.filter((place) => !beats[place]?.goal).at(-1) ?? body[0];
  return fitted({ ...state, ahead: ahead.filter((place) => place !== dropped) });
}

function wording(before: DialogueState, after: DialogueState, heard: Heard, reaction?: Bilingual): Bilingual {
  if (heard.kind === 'care') return CARING_REPLY;
  const opening =
    heard.kind === 'rude' ? NEUTRAL_PROMPTS[0] : isInEnglish(heard) ? (reaction ?? react(before, heard)) : undefined;
  if (after.ahead.length === 0) return joined(opening, scenarioOf(before).beats.at(-1)?.reaction);
  const { line, answer } = currentBeat(after);
  if (opening || after.ahead[0] !== before.ahead[0]) return joined(opening ?? GOING_ON, line);
  if (heard.kind === 'lost') return joined(YOU_CAN_SAY, answer);
  if (heard.kind === 'chinese') return NOW_YOU;
  return joined(heard.kind === 'silence' ? STILL_THERE : SORRY, line);
}

function movedOn(state: DialogueState, heard: Heard): DialogueState {
  // A first silence costs the child no turn.
  if (heard.kind === 'silence' && state.lastKind !== 'silence') return state;
  const beats = beatsOf(state);
  const placesOf = (some: typeof beats) => some.map((beat) => beats.indexOf(beat));
  const played = placesOf(heard.answered.filter(({ expects }) => expects !== 'courtesy'));
  const next = fitted({
    ...state,
    turns: state.turns + 1,
    ahead: state.ahead.slice(triesAgain(state, heard) ? 0 : 1).filter((place) => !played.includes(place)),
    reached: [...new Set([...state.reached, ...placesOf(heard.answered.filter(({ goal }) => goal))])],
  });
  return { ...next, isSecondTry: next.ahead[0] === state.ahead[0] };
}

/** The dialogue after a turn, ending with the partner's reply. `reaction` takes the place of the script's own. */
export function advance(state: DialogueState, heard: Heard, reaction?: Bilingual): DialogueState {
  const next = movedOn(state, heard);
  const newGoal = beatsOf(state)[next.reached.slice(state.reached.length).at(-1) ?? -1]?.goal;
  const line: Line = {
    text: wording(state, next, heard, reaction),
    heard: isInEnglish(heard) ? heard.said : undefined,
    isPrivate: currentBeat(state).expects === 'name',
    praise: praiseFor(state, heard, newGoal),
    advice: heard.advice ?? (heard.kind === 'chinese' ? englishFor(state, heard.said) : undefined),
  };
  return { ...next, lastKind: heard.kind, lines: [...state.lines, line] };
}
