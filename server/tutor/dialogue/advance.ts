import { wordsIn } from '@/content/english/markup';
import { CARING_REPLY } from '@/server/tutor/safety';
import { say, type Bilingual } from '@/shared/language';
import { LIMITS } from '@/shared/limits';
import { isQuestion } from './answered-beats';
import { isPrivateTurn, type Heard } from './listen';
import { joined, react } from './react';
import { beatsOf, currentBeat, scenarioOf, type DialogueState, type Line, type TurnKind } from './state';
import { englishFor, isKnownRight } from './translate';

const YOU_CAN_SAY = say('你可以说：', 'You can say:');
const THATS_OK = say('没关系。', "That's OK.");
const BE_KIND = say('哦，我们友好地说话吧。', "Oh, let's use nice words.");
const YOUR_TURN = say('轮到你来回答啦！', "Now it's your turn!");
const LET_ME_HELP = say('别担心，我来帮你。', "Don't worry. I can help you.");
const NOW_YOU = say('现在你来说说看！', 'Now you say it!');
const SORRY = say('抱歉，我没听懂。', 'Sorry?');
const STILL_THERE = say('你还在吗？', 'Are you there?');
const GOING_ON = say('没关系，我们继续。', "That's OK. Let's go on.");

const UNDERSTOOD = say('我听懂你的意思了！', 'I understood you!');
const SENTENCE_PRAISE = [
  say('句子很完整！', 'A whole sentence!'),
  say('说得真清楚！', 'Clearly said!'),
  say('回答得真好！', 'Well answered!'),
];

export const isInEnglish = ({ kind }: Heard) => kind === 'answer' || kind === 'aside';

function praiseFor(state: DialogueState, heard: Heard, goal: Bilingual | undefined): Bilingual | undefined {
  const { kind, said, answered, advice } = heard;
  if (kind === 'chinese') return say('敢开口就很棒！', 'Good, you had a go!');
  if (kind === 'echo') return say('听得真仔细！', 'Good listening!');
  if (kind === 'discouraged')
    return say('你已经很努力了！累了可以点“结束”。', 'You are trying hard! Tap Finish if you need a rest.');
  if (!isInEnglish(heard)) return undefined;
  if (goal) return say(`做到了：${goal.zh}！`, `Goal reached: ${goal.en}!`);
  if (advice || wordsIn(said).length === 0) return UNDERSTOOD;
  if (isQuestion(said)) return say('问得好！', 'Good asking!');
  if (kind === 'aside') return say('你在用英语说，真好！', 'Good, you said it in English!');
  if (answered[0]?.expects === 'courtesy') return say('真有礼貌！', 'Nice and polite!');
  if (wordsIn(said).length < 3) return say('答上来了！', 'That works!');
  // A sentence without a fix may still hold a slip that no rule knows.
  return isKnownRight(state, said) ? SENTENCE_PRAISE[state.turns % SENTENCE_PRAISE.length] : UNDERSTOOD;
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

/** The reply to a turn that gave no English answer, when the same beat is tried again. */
function buildRetryPrompt(state: DialogueState, kind: TurnKind): Bilingual {
  const { line, answer, expects } = currentBeat(state);
  const suggestion = joined(YOU_CAN_SAY, answer);
  // A greeting or a goodbye asks nothing, so repeating it would not tell the child what to do.
  const prompt = expects === 'courtesy' || state.ahead[0] === 0 ? suggestion : line;
  switch (kind) {
    case 'chinese':
      return NOW_YOU;
    case 'lost':
      return joined(THATS_OK, suggestion);
    case 'echo':
      return joined(YOUR_TURN, suggestion);
    case 'discouraged':
      return joined(LET_ME_HELP, suggestion);
    case 'rude':
      return joined(BE_KIND, prompt);
    case 'silence':
      return state.lastKind === 'silence' ? joined(LET_ME_HELP, suggestion) : joined(STILL_THERE, prompt);
    default:
      return joined(SORRY, prompt);
  }
}

function wording(before: DialogueState, after: DialogueState, heard: Heard, reaction?: Bilingual): Bilingual {
  if (heard.kind === 'care') return CARING_REPLY;
  if (!isInEnglish(heard) && after.ahead[0] === before.ahead[0]) return buildRetryPrompt(before, heard.kind);
  const opening = heard.kind === 'rude' ? BE_KIND : isInEnglish(heard) ? (reaction ?? react(before, heard)) : undefined;
  if (after.ahead.length === 0) return joined(opening, scenarioOf(before).beats.at(-1)?.reaction);
  return joined(opening ?? GOING_ON, currentBeat(after).line);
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
    isPrivate: isPrivateTurn(state, heard),
    praise: praiseFor(state, heard, newGoal),
    advice: heard.advice ?? (heard.kind === 'chinese' ? englishFor(state, heard.said) : undefined),
  };
  return { ...next, lastKind: heard.kind, lines: [...state.lines, line] };
}
