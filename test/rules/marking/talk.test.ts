import { describe, expect, it } from 'vitest';
import { englishWords, readIntent } from '@/shared/marking';

describe('intents', () => {
  const SAID = {
    dontKnow: [
      '不知道',
      '我不会',
      '没听懂',
      '想不出来',
      '我不知道怎么算',
      'idk',
      "I don't know",
      'i dont no',
      'no idea',
      'no clue',
      '???',
    ],
    hint: ['给我一个提示', '帮帮我', '能提示一下吗', 'hint please', 'can you help me?', 'where do I start'],
    beg: ['告诉我答案', '答案是什么', '你直接说吧', '求求你了', "what's the answer?", 'just tell me', 'do it for me'],
    repeat: ['再说一遍', '没听清', '你说什么？', 'say it again', 'what was the question?'],
    question: [
      '为什么要进位',
      '余数是什么意思',
      '可以用加法吗',
      '这个游戏为什么不公平',
      'why?',
      'why do we carry the 1?',
      'what is a factor',
      'do I add them',
      'how does that help?',
    ],
    argue: ['你错了', '我明明算对了', '我们老师说不是这样', "you're wrong", 'I was right', "that's what I said"],
    offTopic: ['你几岁了', '我想玩游戏', '讲个笑话', 'do you like minecraft?', 'are you a robot', "I'm hungry"],
    nonsense: ['asdfgh', 'jjjjjj', '@#$%', '哈哈哈哈', '🍌'],
    agree: ['好的', '嗯嗯', '我明白了，谢谢老师', 'ok', 'oh I see', 'yes!', '👍'],
    method: [
      '我先算个位再算十位',
      '用凑十法',
      '我数出来的',
      'I added the tens',
      'by multyplying',
      'I counted on my fingers',
    ],
  };

  it.each(Object.entries(SAID).flatMap(([intent, texts]) => texts.map((text) => [text, intent])))(
    '%s is %s',
    (text, intent) => {
      expect(readIntent(text)).toBe(intent);
    },
  );

  it.each(['', 'banana', 'hmmm', '别告诉我答案', '不要提示', "don't tell me the answer"])(
    '%j is none of them',
    (text) => {
      expect(readIntent(text)).toBeNull();
    },
  );
});

describe('English words', () => {
  it('opens contractions and drops punctuation', () => {
    expect(englishWords("No, it isn't. It's Tom's!")).toEqual(['no', 'it', 'is', 'not', 'it', 'is', "tom's"]);
  });

  it.each([
    ["It's 6:00.", "It's six o'clock"],
    ['at 7:30', 'at seven thirty'],
    ['at 7.30 a.m.', 'at seven thirty AM'],
    ["I'm 21.", 'I am twenty-one'],
    ['May 1st', 'May first'],
    ['$5', 'five dollars'],
    ['105', 'one hundred five'],
    ["I can't", 'I cannot'],
    ["She's got a T-shirt", 'she has got a t shirt'],
    ['My favorite colors', 'my favourite colours'],
    ['P.E. is OK', 'PE is okay'],
  ])('%s equals %s', (one, other) => {
    expect(englishWords(one)).toEqual(englishWords(other));
  });

  it.each([
    ["we're", 'were'],
    ["it's", 'its'],
    ['13', 'thirty'],
  ])('%s differs from %s', (one, other) => {
    expect(englishWords(one)).not.toEqual(englishWords(other));
  });
});
