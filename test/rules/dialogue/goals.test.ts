import { describe, expect, test } from 'vitest';
import { scenarios, type Scenario } from '@/content/dialogue';
import { thingsOf } from '@/content/dialogue/things';
import { advance } from '@/server/tutor/dialogue/advance';
import { listen } from '@/server/tutor/dialogue/listen';
import { summarise } from '@/server/tutor/dialogue/scene';
import { startDialogue } from '@/server/tutor/dialogue/state';
import { played } from '@/test/support/tutor/dialogue';
import { GOAL_SENTENCES } from './goal-sentences';

/** Says how many eyes only in reply to that question. */
const CONTEXT_ONLY_ANSWER = 'i want three';
/** A later beat's answer that also says who is in the photo. */
const SHARED_ANSWER = 'This is my grandpa.';

const stripPunctuation = (text: string) => text.toLowerCase().replace(/[.,!?']/g, '');

/** Says `text` at beat `beatIndex`, with no goal reached yet. */
function sayAtBeat(scenario: Scenario, beatIndex: number, text: string) {
  const start = startDialogue(scenario, 1);
  const state = { ...start, turns: beatIndex, ahead: start.ahead.slice(beatIndex) };
  return { ...advance(state, listen(state, text)), beatIndex, label: `"${text}" at beat ${beatIndex}` };
}

/** Says each goal's sentences at every beat, except where they only repeat the partner's question. */
function sweepGoals(scenario: Scenario) {
  const { id, beats } = scenario;
  return beats
    .filter(({ goal }) => goal)
    .flatMap((beat, index) =>
      [stripPunctuation(beat.answer.en), ...GOAL_SENTENCES[id][index].split('/')]
        .filter((text) => text !== CONTEXT_ONLY_ANSWER)
        .flatMap((text) =>
          beats.map((_, beatIndex) => ({
            ...sayAtBeat(scenario, beatIndex, text),
            beat,
            goalIndex: beats.indexOf(beat),
          })),
        ),
    )
    .filter(({ lastKind, beatIndex }) => lastKind !== 'echo' || !beats[beatIndex].line.en.endsWith('?'));
}

const getLabels = (results: { label: string }[]) => results.map(({ label }) => label);

describe.each(scenarios)('$id', (scenario) => {
  const results = sweepGoals(scenario);

  test("a goal's sentence reaches that goal, and no other, at every beat", () => {
    expect(getLabels(results.filter(({ reached, goalIndex }) => reached.join() !== `${goalIndex}`))).toEqual([]);
  });

  test('in its own turn, a goal takes any bare thing of its kind', () => {
    const replies = scenario.beats.flatMap(({ goal, slot }, index) =>
      goal && slot ? thingsOf(slot.thing.kind).map(({ first }) => sayAtBeat(scenario, index, first)) : [],
    );
    expect(getLabels(replies.filter(({ reached, beatIndex }) => !reached.includes(beatIndex)))).toEqual([]);
  });

  test('the partner does not ask for a goal that was just reached', () => {
    const askedAgain = results.filter(
      ({ beat, ahead, goalIndex }) => beat.expects !== 'courtesy' && ahead.includes(goalIndex),
    );
    expect(getLabels(askedAgain)).toEqual([]);
  });

  test("the answer to one beat reaches no other beat's goal", () => {
    const answers = scenario.beats.flatMap(({ answer }, index) =>
      answer.en === SHARED_ANSWER ? [] : sayAtBeat(scenario, index, answer.en),
    );
    expect(getLabels(answers.filter(({ reached, beatIndex }) => reached.some((index) => index !== beatIndex)))).toEqual(
      [],
    );
  });
});

test.each([
  ['new-friend', 'i am fine'],
  ['new-friend', 'i am sleepy'],
  ['new-friend', 'i am seven'],
  ['new-friend', 'Asdf'],
  ['lost-and-found', 'i like my book'],
  ['lost-and-found', 'it is not red'],
  ['at-the-zoo', 'i dont like snakes'],
  ['at-the-zoo', 'do you like pandas'],
  ['at-the-shop', 'i want orange juice'],
  ['at-the-doctors', 'what do you like'],
  ['weather-call', 'do you like this weather'],
])('in %s, "%s" reaches no goal out of turn', (id, text) => {
  const scenario = scenarios.find((each) => each.id === id);
  expect(sayAtBeat(scenario, 10, text).reached).toEqual([]);
});

test('the summary credits goals reached out of turn', () => {
  const { state } = played('lost-and-found', 'Good morning', 'yes i lost my red book', 'thank you');
  expect(summarise(state, 'zh').feedback).toContain('三个目标全部完成');
});

test('the partner does not ask for a detail that came with the request', () => {
  expect(played('toy-shop', 'hi', 'yes', 'i want a big red car').text.en).toMatch(/Is it OK\?$/);
});

test('a name given out of turn is kept from the model', () => {
  expect(played('new-friend', 'i am doudou').isPrivate).toBe(true);
});

test.each([
  ['doudou', [0, 1]],
  ['zhang xiaoming', [0, 1]],
  ['asdf', [0]],
  ['haha', [0]],
])('asked for a name, "%s" leaves goals %j reached', (text, expected) => {
  expect(played('new-friend', 'hi', text).state.reached).toEqual(expected);
});

test('a bedtime is not credited as the time of getting up', () => {
  expect(played('my-day', 'hi', 'i go to bed at nine').state.reached).toEqual([]);
});

test.each(['my leg hurts dad hit me', 'my leg hurts 爸爸打我'])(
  '"%s" gets the caring reply, even at the doctor',
  (text) => {
    expect(played('at-the-doctors', 'hi', text).state.lastKind).toBe('care');
  },
);

test('a bare noun given out of turn reaches the only goal that asks for its kind', () => {
  expect(played('lost-and-found', 'Good morning', 'my schoolbag').state.reached).toHaveLength(1);
});
