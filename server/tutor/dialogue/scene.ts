import { wordsIn } from '@/content/english/markup';
import type { DialogueScene, DialogueSummary, LineNotes, Suggestion } from '@/shared/contracts/dialogue';
import { say, type Language } from '@/shared/language';
import { currentBeat, goalsOf, scenarioOf, type Advice, type DialogueState, type Line } from './state';
import { isKnownRight } from './translate';

const MOST_BEST_LINES = 3;
const MOST_TO_PRACTISE = 4;

const suggestionOf = (advice: Advice, language: Language): Suggestion => ({ ...advice, tip: advice.tip[language] });

const goalList = (state: DialogueState, language: Language) =>
  goalsOf(state).map(({ text, isReached }) => ({ text: text[language], isReached }));

const notesOn = ({ text, praise, advice }: Line, language: Language): LineNotes => ({
  chinese: text.zh,
  praise: praise?.[language] ?? null,
  suggestion: advice ? suggestionOf(advice, language) : null,
});

/** A line as it is stored, with its feedback in plain words for the transcript. */
export const messageOf = ({ text, praise, advice }: Line, language: Language) => ({
  text: text.en,
  feedback: praise && [praise[language], advice?.tip[language], advice?.sentence].filter(Boolean).join(' '),
});

function verdictOn(state: DialogueState, inEnglish: number) {
  const { partner } = scenarioOf(state);
  const goals = goalsOf(state);
  const missed = goals.find(({ isReached }) => !isReached)?.text;
  if (inEnglish === 0)
    return say('下次点“帮帮我”，跟着说一句英语试试。', 'Next time, tap Help and try one line in English.');
  const times = ['once', 'twice'][inEnglish - 1] ?? `${inEnglish} times`;
  return say(
    `你用英语和${partner}聊了${inEnglish}句。${missed ? `下次试试：${missed.zh}。` : '三个目标全部完成。'}`,
    `You spoke to ${partner} in English ${times}${missed ? `. Next time: ${missed.en}.` : ' and reached every goal.'}`,
  );
}

export function summarise(state: DialogueState, language: Language): DialogueSummary {
  const { lines, turns } = state;
  const spoken = lines.flatMap(({ heard }) => heard ?? []);
  // A line without a fix may still hold a slip that no rule knows.
  const faultless = lines.flatMap(({ heard, advice }) => (heard && !advice && isKnownRight(state, heard) ? heard : []));
  const forMissedGoals = goalsOf(state).flatMap(({ beat, text, isReached }) =>
    isReached ? [] : { tip: text, said: null, sentence: beat.answer.en },
  );
  const advice = [...lines.flatMap((line) => line.advice ?? []), ...forMissedGoals];
  return {
    feedback: verdictOn(state, spoken.length)[language],
    turns,
    wordCount: new Set(wordsIn(spoken.join(' ').toLowerCase())).size,
    goals: goalList(state, language),
    bestLines: [...new Set(faultless)].sort((a, b) => wordsIn(b).length - wordsIn(a).length).slice(0, MOST_BEST_LINES),
    toPractise: advice
      .filter(({ sentence }, index) => index === advice.findIndex((first) => first.sentence === sentence))
      .slice(0, MOST_TO_PRACTISE)
      .map((each) => suggestionOf(each, language)),
  };
}

export function sceneOf(state: DialogueState, language: Language): DialogueScene {
  const { partner, role, mission, picture } = scenarioOf(state);
  const beat = state.ahead.length > 0 ? currentBeat(state) : null;
  return {
    partner,
    picture,
    role: role[language],
    mission: mission[language],
    goals: goalList(state, language),
    turns: state.turns,
    notes: state.lines.map((line) => notesOn(line, language)),
    help: beat && { starter: beat.starter, answer: beat.answer.en, chinese: beat.answer.zh },
    wasNudged: state.lastKind === 'silence',
    needsCare: state.lastKind === 'care',
    summary: beat ? null : summarise(state, language),
  };
}
