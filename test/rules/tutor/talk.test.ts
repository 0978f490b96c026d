import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mathsPoint } from '@/content/maths/points';
import { MAX_PROMPT_LENGTH } from '@/server/tutor/maths/prompt';
import * as help from '@/server/tutor/maths/wording/help';
import { TAKE_YOUR_TIME } from '@/server/tutor/maths/wording/mood';
import * as talk from '@/server/tutor/maths/wording/talk';
import { ChildTurn } from '@/shared/contracts/tutor';
import { LIMITS } from '@/shared/limits';
import { lessonAt, sayAll } from '@/test/support/tutor/lesson';
import { CRAYONS } from '@/test/support/tutor/problems';

const point = mathsPoint(CRAYONS.knowledgePointId);
const [common] = point.commonQuestions;

describe('a turn that is no answer', () => {
  it.each([
    ['为什么？', 'why?', [point.bigIdea]],
    [common.question.zh, common.question.en, [common.answer]],
    ['为什么要进1？', 'why do we carry the 1?', talk.GOOD_QUESTION],
    ['不知道', 'idk', help.FINE_NOT_TO_KNOW],
    ['香蕉', 'banana', talk.HOW_DOES_IT_FIT],
    ['我想玩游戏', 'do you play minecraft', talk.OFF_TOPIC],
    ['告诉我答案吧', 'just tell me the answer', help.NOT_TELLING],
    ['这题什么意思', 'what does that mean?', help.GLAD_TO_HELP],
    ['你算错了', "you're wrong", help.TEST_YOUR_IDEA],
    ['换一题', 'can we skip this', help.ONE_MORE_TRY],
    ['再说一遍', 'say it again', [CRAYONS.prompt]],
    ['等一下', 'hmm', TAKE_YOUR_TIME],
    ['啊？', 'can you explain', help.GLAD_TO_HELP],
    ['对吗', 'done', talk.TELL_ME_FIRST],
    ['好的', 'ok', talk.OVER_TO_YOU],
    ['sdfghj', '@@@', talk.DID_NOT_CATCH],
  ])('%s and "%s" get their own reply, at no cost', async (zh, en, bank) => {
    for (const [language, text] of Object.entries({ zh, en })) {
      const lesson = lessonAt({ language });
      const reply = await lesson.say(text);
      expect(
        bank.some((wording) => reply.text.includes(wording[language])),
        reply.text,
      ).toBe(true);
      expect([reply.verdict, lesson.stage.wrongInARow]).toEqual(['none', 0]);
    }
  });

  it('"why?" after a miss, and standing by the answer, are about that miss', async () => {
    const lesson = lessonAt();
    const [, why, insisting] = await sayAll(lesson, '13', 'why?', "I'm right, it is 13");
    expect(help.FIND_OUT_WHY.some(({ en }) => why.text.includes(en))).toBe(true);
    expect([insisting.verdict, lesson.stage.wrongInARow]).toEqual(['none', 1]);
  });

  it("a reply to the tutor's own question is heard as one, and repeating a result is no second miss", async () => {
    const lesson = lessonAt({ purpose: 'practice', part: 'practise' });
    const [, reply] = await sayAll(lesson, '62', 'no', 'but i got 62');
    expect(talk.USE_THAT_THOUGHT.map(({ en }) => en)).toContain(reply.lines[0]);
    expect(lesson.stage.wrongInARow).toBe(1);
  });

  it('the tutor says that it is an AI, and lets the child go', async () => {
    const [who, bye] = await sayAll(lessonAt(), 'are you a real person?', 'bye');
    expect(who.text).toContain('an AI');
    expect(bye.text).not.toContain('?');
  });

  it('begging never gets the answer: in the end the problem is put aside', async () => {
    const lesson = lessonAt();
    const heard = [];
    while (lesson.state.task.problem === CRAYONS) heard.push(await lesson.say('tell me the answer'));
    expect(help.SET_ASIDE.map(({ en }) => en)).toContain(heard.pop().lines[0]);
    expect(heard.map(({ text }) => text).join()).not.toMatch(/12|60|72/);
    expect(lesson.state.findings).toEqual([]);
  });

  it('whatever is sent gets a reply, from a prompt that fits', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 100 }),
      fc.constantFrom(
        '12',
        '60',
        '72',
        '5',
        'A',
        'B',
        'idk',
        'why?',
        'too hard',
        'too easy',
        '"'.repeat(LIMITS.messageLength),
      ),
    );
    const action = fc.option(fc.constantFrom(...ChildTurn.shape.action.unwrap().options), { nil: undefined, freq: 2 });
    const holds = fc.asyncProperty(fc.array(fc.record({ text, action }), { minLength: 30 }), async (turns) => {
      const lesson = lessonAt();
      for (const turn of turns) if (lesson.stage.awaiting) expect((await lesson.say(turn)).text).toMatch(/\p{L}/u);
      for (const { instructions, input } of lesson.prompts)
        expect(instructions.length + input.length).toBeLessThanOrEqual(MAX_PROMPT_LENGTH);
    });
    await fc.assert(holds, { seed: 1, numRuns: 20 });
  });
});

describe('explaining', () => {
  async function explaining(scene?) {
    const lesson = lessonAt(scene);
    await lesson.say('72');
    return lesson;
  }

  it('is accepted when it holds every key idea, by cue or by paraphrase', async () => {
    for (const words of [
      'I split it and add',
      'I split it, and the parts repeat, so I add',
      'you multiply tens and ones separately and put the parts together',
    ]) {
      const lesson = await explaining();
      expect([(await lesson.say(words)).verdict, lesson.stage.awaiting.kind]).toEqual(['right', 'continue']);
    }
  });

  const [firstIdea] = CRAYONS.explainBack.keyIdeas;
  const onesFirst = {
    ...CRAYONS,
    explainBack: { ...CRAYONS.explainBack, keyIdeas: [{ ...firstIdea, cues: ['个位', 'ones'] }] },
  };

  it.each([
    '不想学，不知道从个位还是十位',
    '我不知道应该先乘个位还是先乘十位',
    '不知道，从个位还是十位',
    '先算个位再算十位什么的我不懂',
    '个位乘起来烦死了',
    "I don't know whether you multiply the tens or the ones separately",
    'I hate these stupid tens and ones',
  ])('earns no credit for the keywords in %s', async (text) => {
    const lesson = await explaining({ problem: onesFirst });
    expect([(await lesson.say(text)).verdict, lesson.state.waitingFor]).toEqual(['none', 'reason']);
  });

  it.each([
    '从个位乘起就不会漏掉进位',
    '别忘了从个位乘起，再加进位数',
    '太难了，不过要先从个位乘起，满十再往前进位',
    '太简单了，从个位乘起',
    'not sure, but you multiply the ones first and carry to the tens',
  ])('is accepted in %s', async (text) => {
    expect((await (await explaining({ problem: onesFirst })).say(text)).verdict).toBe('right');
  });

  it.each([2, 3])('comforts a grade %i child who refuses', async (grade) => {
    const lesson = await explaining({ problem: onesFirst, grade });
    const { verdict } = await lesson.say('不想学，不知道从个位还是十位');
    expect([verdict, lesson.stage.mood.tone]).toEqual(['none', 'encourage']);
  });

  it('gets one follow-up on a missing idea, and then the idea itself', async () => {
    const lesson = await explaining();
    const [first, second] = await sayAll(lesson, 'I split the number', 'because that makes the sum easy');
    expect(first).toMatchObject({
      verdict: 'partial',
      text: expect.stringContaining('What did you do with the parts?'),
    });
    expect(second.text).toContain('put both parts back together');
    expect(lesson.stage.awaiting.kind).toBe('continue');
  });

  it('becomes picking a reason for a child who cannot, and is that from the start in grade 2', async () => {
    const older = await explaining();
    await older.say('idk');
    for (const lesson of [older, await explaining({ grade: 2 })]) {
      expect(lesson.stage.awaiting.input.options).toHaveLength(2);
      expect((await lesson.say('Because that is the rule.')).text).toContain('tens and the ones separately');
      expect(lesson.stage).toMatchObject({ awaiting: { kind: 'continue' }, wrongInARow: 0 });
    }
  });
});
