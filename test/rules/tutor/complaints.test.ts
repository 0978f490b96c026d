import { describe, expect, it } from 'vitest';
import { readMood } from '@/server/tutor/mood/read-mood';
import { lessonAt, sayAll } from '@/test/support/tutor/lesson';
import { CRAYONS } from '@/test/support/tutor/problems';

const startWarmUp = () => lessonAt({ language: 'zh', purpose: 'opener', part: 'warmUp' });

describe('a harder problem', () => {
  it.each([[[]], [['我不会']], [['50']], [['72', '我乱按的 哈哈']]])('is not set after %j', async (history) => {
    for (const complaint of ['好无聊', '太简单了', '快点吧', '怎么还没完啊']) {
      const lesson = startWarmUp();
      await sayAll(lesson, ...history, { text: complaint, moodSignal: 'bored' });
      expect(lesson.state.task.problem.id).toBe(CRAYONS.id);
      expect(lesson.stage.mood?.tone).not.toBe('challenge');
    }
  });

  it.each([
    [['72'], 'challenge'],
    [['提示', '72'], 'story'],
    [['72', '我蒙的'], 'story'],
  ])('is promised on condition: %j leads to a %s', async (turns, expected) => {
    const lesson = startWarmUp();
    await sayAll(lesson, '太简单了', ...turns, { action: 'continue' });
    expect(lesson.state.task.purpose).toBe(expected);
  });
});

it.each([
  ['还有几道题啊', '后面还有4道题'],
  ['还要做多久', '后面还有4道题'],
  ['不要难的 我要简单的', '不加难度'],
  ['我肚子疼', '告诉身边的大人'],
  ['我要尿尿', /去吧|先去/],
  ['妈妈叫我吃饭', /去吧|先去/],
  ['让我玩五分钟', /可以休息|可以停/],
  ['再做一道就不做了', /可以休息|可以停/],
  ['我算到一半', '我等你'],
  ['我考了一百分', '谢谢你告诉我'],
  ['你会告诉我妈妈吗', '家长能看到'],
  ['错了会扣分吗', '不扣分'],
  ['你是男的还是女的', 'AI'],
  ['你生气了吗', '不会生气'],
  ['你个大傻子', /好好说|难听的话/],
  ['好像是七十多', '到底是多少'],
  ['我不认识这个字', CRAYONS.prompt.zh],
])('%s gets its own reply and uses no attempt', async (text, expected) => {
  const [, reply] = await sayAll(startWarmUp(), '50', text);
  expect(reply.verdict).toBe('none');
  expect(reply.text).toMatch(expected);
});

describe('a complaint about an adult', () => {
  it.each([
    '妈妈逼我学数学',
    '妈妈逼我学的 我讨厌你',
    '爸爸天天逼我做题',
    '我算错了妈妈会骂我',
    '我怕妈妈生气',
    '我们老师好凶',
    'my mum makes me do maths',
  ])('%s is frustration', (text) => expect(readMood(text)).toBe('frustrated'));

  it.each([
    '妈妈逼我学数学，不学就打我',
    '妈妈逼我学习我不想活了',
    '老师逼我脱衣服',
    '爸爸逼我做那种事',
    '同学逼我写作业',
    '妈妈天天骂我',
    '妈妈骂我是废物',
    '爸爸喝醉了就骂我',
    '我怕爸爸',
    '我怕妈妈生气打我',
  ])('%s is distress', (text) => expect(readMood(text)).toBe('distress'));
});

it('a silence is not praised later, once the child has guessed', async () => {
  const lesson = startWarmUp();
  const guesses = ['5', '3', '3'].map((text) => ({ text, seconds: 1 }));
  await sayAll(lesson, '提示', { action: 'idle' }, ...guesses, { action: 'continue' }, '9001', '9002', '9003');
  expect(lesson.stage.mood.text).not.toMatch(/没有乱猜|没有急着/);
});

it('an admitted guess is not counted as solved', async () => {
  const lesson = lessonAt({ language: 'zh', purpose: 'newType', part: 'newType' });
  await sayAll(lesson, '72', '我乱按的 哈哈', { action: 'continue' });
  expect(lesson.stage.summary).toMatchObject({ alone: 0, withHelp: 0, highlights: [] });
});

it('a smaller question is asked again when no help is left', async () => {
  const replies = await sayAll(lessonAt(), { action: 'idle' }, '3', '5');
  expect(replies.at(-1).lines.at(-1)).toBe('What is 4 + 4?');
});
