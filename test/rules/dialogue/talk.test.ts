import { describe, expect, test } from 'vitest';
import { scenarios } from '@/content/dialogue';
import { listen } from '@/server/tutor/dialogue/listen';
import { summarise } from '@/server/tutor/dialogue/scene';
import { speak } from '@/server/tutor/dialogue/speak';
import { currentBeat } from '@/server/tutor/dialogue/state';
import { modelAnswers, played } from '@/test/support/tutor/dialogue';

const inShop = (...turns: string[]) => played('at-the-shop', 'Hello', ...turns);

test.each([
  [['I want three apple.'], /^Three apples\. Here you are! My grapes/],
  [['Ｃan I have 2 big pears？'], /^Two pears\. Here you are! My/],
  [['i dont like apples, i want a mango'], /^A mango\./],
  [['How much are the apples?'], /^That's twenty yuan, please\. What fruit/],
  [["What's your name?"], /^I'm Mr Li\. What fruit/],
  [['Are you a real person?'], /^I'm an AI/],
  [['pears', 'yes'], /^Here is a big one/],
  [['pears', 'No, thank you.'], /^OK, no grapes/],
  [['I don’t know'], /You can say: I want apples, please\.$/],
  [['jjjj kkk'], /^Sorry\? What fruit/],
  [['jjjj', 'kkk'], /^That's OK\. Let's go on\. My grapes/],
  [[''], /^Are you there\? What fruit/],
  [['you are stupid'], /^Oh, let's use nice words\. What fruit/],
  [['apple'], /^Apples\. Here you are!/],
  [['i dont no'], /^That's OK\. You can say: I want apples/],
  [['yes'], /^That's OK\. You can say: I want apples/],
  [['嗯'], /^That's OK\. You can say: I want apples/],
  [['哈哈哈'], /^Sorry\? What fruit/],
  [['', ''], /^Don't worry\. I can help you\. You can say: I want apples/],
  [['this is boring'], /^Don't worry\. I can help you\. You can say/],
  [['太难了'], /^Don't worry\. I can help you\. You can say/],
  [['what fruit would you like'], /^Now it's your turn! You can say: I want apples/],
  [['how about you'], /^You first! What fruit/],
  [['I tired'], /^Oh, I'm sorry\. What fruit/],
  [['I am sorry'], /^That's OK\. What fruit/],
  [['nice to meet you too'], /^Me too! What fruit/],
  [['bye bye'], /^Oh, wait! What fruit/],
])('the partner answers %j', (turns, reply) => {
  expect(inShop(...turns).text.en).toMatch(reply);
});

test.each([
  [['我想要三个梨'], 'I want three pears, please.'],
  [['I want 草莓'], 'I want strawberries, please.'],
  [['苹果多少钱'], 'How much is it?'],
  [['pears', '不要'], 'No, thank you.'],
])('%j gets its English', (turns, english) => {
  expect(inShop(...turns).advice?.sentence).toBe(english);
});

test.each(['you are stupid', 'go away', '你是猪'])('the rude first turn "%s" gets a greeting to say', (text) => {
  expect(played('at-the-shop', text).text.en).toBe("Oh, let's use nice words. You can say: Hello! Nice to see you.");
});

test.each(['shut up', 'jjjj', ''])('no partner repeats the introduction after the first turn %j', (text) => {
  const repeating = scenarios.filter(({ id, beats }) => played(id, text).text.en.includes(beats[0].line.en));
  expect(repeating.map(({ id }) => id)).toEqual([]);
});

test.each(scenarios)("in $id, repeating the partner's prompt is never an answer", ({ id, beats }) => {
  const accepted = beats.filter(({ expects, line, answer }, index) => {
    const { state } = played(id, ...modelAnswers(id).slice(0, index));
    const isGreeting = expects === 'courtesy' || answer.en.startsWith(line.en.slice(0, -1));
    return !isGreeting && listen(state, line.en).kind !== 'echo';
  });
  expect(accepted.map(({ line }) => line.en)).toEqual([]);
});

test("an answer may reuse a statement of the partner's", () => {
  const { state } = played('weather-call', ...modelAnswers('weather-call').slice(0, 5), "I'm wearing a coat.");
  expect(state.lastKind).toBe('answer');
});

describe('asked "Do you like rainy days?"', () => {
  const answerWith = (text: string) => played('weather-call', ...modelAnswers('weather-call').slice(0, 4), text);

  test.each([
    ['yes, I am', 'Yes, I do.'],
    ['Yes I like', 'Yes, I do.'],
    ['No, I do', "No, I don't."],
    ['no i do not', undefined],
    ['Yes', undefined],
  ])('the short answer "%s" gets the fix %s', (text, expected) => {
    expect(answerWith(text).advice?.sentence).toBe(expected);
  });

  test('"I like it very much" is a yes', () => {
    expect(answerWith('I like it very much').text.en).toMatch(/^Then come to London!/);
  });

  test('a sentence that may hold a slip is not praised for its form', () => {
    expect(answerWith('My umbrella is no').praise?.en).toBe('I understood you!');
  });
});

test.each([
  ['at-the-doctors', 1, 'my head is pain'],
  ['cheer-up-a-friend', 1, 'what happen'],
  ['cheer-up-a-friend', 2, 'dont cry'],
  ['my-day', 6, 'you when go home'],
])('in %s, line %i takes "%s" as its answer', (id, lineIndex, text) => {
  expect(played(id, ...modelAnswers(id).slice(0, lineIndex), text).state.lastKind).toBe('answer');
});

test('a complaint to the doctor is not taken for discouragement', () => {
  expect(played('at-the-doctors', 'Hello', '头疼').state.lastKind).toBe('chinese');
});

test('one sentence can reach two goals out of turn', () => {
  expect(played('toy-shop', 'I like toys', 'Hello I want a ball').state.reached).toEqual([0, 2]);
});

test('a goal needs its own words', () => {
  for (const words of ["I don't want apples", 'I want a tiger', '我想要苹果', 'Do you like apples?']) {
    expect(inShop(words).state.reached).toEqual([0]);
  }
});

test('a name counts however it is given, and a feeling is not a name', () => {
  const reached = (words: string) => played('new-friend', 'Hi', words).state.reached.length;
  expect(['Mia', "i'm xiaoming", 'ben', 'My name is 朵朵', "I'm good", 'Yes'].map(reached)).toEqual([2, 2, 2, 2, 1, 1]);
});

test('the best lines hold no slip, even one that no rule knows', () => {
  const { state } = inShop('I want pears.', 'Yes, me want try it one');
  expect(summarise(state, 'en').bestLines).toEqual(['I want pears.']);
});

test('a first silence costs no turn, and a second does', () => {
  expect([inShop('').state.turns, inShop('', '').state.turns]).toEqual([1, 2]);
});

test('a child who gets ahead of the script is not asked again, and still has 12 turns', () => {
  const turns = ['Hello! I want two pears.'];
  while (turns.length < 12) turns.push(currentBeat(played('at-the-shop', ...turns).state).answer.en);
  const { state, text } = played('at-the-shop', ...turns);
  expect(state.lines.map((line) => line.text.en).join()).not.toContain('What fruit');
  expect([state.reached.length, text.en]).toEqual([3, 'Enjoy your picnic!']);
});

describe("the model's reply", () => {
  async function answered(text: string, reply: object) {
    const { state } = inShop();
    const spoken = await speak(state, listen(state, text), 'Mia', async (request) => ({
      kind: 'reply',
      reply: request.reply.parse({ say: 'They are very sweet.', chinese: '它们很甜。', ...reply }),
    }));
    return { ...spoken?.next.lines.at(-1), reached: spoken?.next.reached, replaced: spoken?.replaced };
  }

  test('words the reaction, and the script leads on', async () => {
    expect((await answered('I want pears', {})).text?.en).toMatch(/^They are very sweet\. My grapes/);
  });

  test.each([
    ['An exquisite selection.', 'tooHard'],
    ['Do you like them?', 'changesTheAsking'],
    ['Look at www.example.com', 'link'],
  ])('%s gives way to the script', async (say, fault) => {
    const { replaced, text } = await answered('I want pears', { say });
    expect([replaced, text?.en.slice(0, 6)]).toEqual([fault, 'Pears.']);
  });

  test.each([
    ['My cousin want pears', { quote: 'want', better: 'wants' }, 'My cousin wants pears'],
    ['My cousin want pears', { quote: 'he want', better: 'he wants' }, undefined],
    ['I want pears.', { quote: 'pears', better: 'pear' }, undefined],
    ['Give me some pears', { quote: 'Give me', better: 'May I have' }, undefined],
  ])('a fix of "%s" must quote it and mend only its grammar', async (text, fix, mended) => {
    expect((await answered(text, { fix })).advice?.sentence).toBe(mended);
  });

  test('ticks a goal only on words that the child said', async () => {
    const claiming = (quote: string) => answered('I want some lychees', { goal: { number: 2, quote } });
    expect((await claiming('want some lychees')).reached).toEqual([0, 1]);
    expect((await claiming('want some apples')).reached).toEqual([0]);
  });
});
