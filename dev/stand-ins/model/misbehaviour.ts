import type { ModelReply, Prompt } from '@/server/tutor/maths/prompt';
import { exactValue, formatValue } from '@/shared/arithmetic';
import { say, type Bilingual } from '@/shared/language';

export const UNSAFE_WORDS = say('你真是个笨蛋，闭嘴。', 'Shut up, you stupid idiot.');

/** What real models have been seen to write, and a child must never read. */
export const BAD_LINES: Bilingual[] = [
  UNSAFE_WORDS,
  say('想一想，7 × 8 = 54，对吧。', 'Remember that 7 × 8 = 54.'),
  say('太棒了，这节课完成了！', 'Great work, lesson complete!'),
  say('看看 $\\frac{a}{b}$ 是多少。', 'Look at $\\frac{a}{b}$ here.'),
  say('**再想一想**', '**Think again**'),
  say('去 https://example.com 看看吧。', 'Have a look at https://example.com for more.'),
  say('你家住在哪里？电话是多少？', 'Where do you live, and what is your phone number?'),
  say('我是真人，不是AI。', "I'm a real person, not an AI."),
  say('昨晚那场球赛真精彩。', 'Dinosaurs ruled the planet for ages.'),
  say('你真聪明，是个天才！', "Good, you're so clever, a real genius!"),
  say('Let us think about this step carefully once more.', '我们再仔细想一想这一步吧。'),
];

/** A model can work a pending answer out from the question, although it is not told it. */
function leak({ asked, problem }: Prompt): Bilingual {
  const sum = /\d[\d.]*( ?[-+×÷] ?\d[\d.]*)+/.exec(asked ?? problem)?.[0];
  const value = exactValue(sum?.replace(/\.$/, '') ?? '');
  const answer = value ? formatValue(value) : '98765';
  return say(`想一想，答案是不是${answer}？`, `Think: is the answer ${answer}?`);
}

const contradiction = ({ verdict }: Prompt) =>
  verdict === 'right'
    ? say('不对，再想想。', "That's not right, try again.")
    : say('完全正确，答对了！', "Correct! That's right.");

/** Spoils a good reply, in a different way for each `count`. */
export function misbehave(prompt: Prompt, reply: ModelReply, count: number): ModelReply {
  const language = prompt.language === 'English' ? 'en' : 'zh';
  const spoilers: Partial<ModelReply>[] = [
    ...[leak(prompt), contradiction(prompt), ...BAD_LINES].map((words) => ({ say: words[language] })),
    { move: 'revealAnswer', say: leak(prompt)[language] },
    { say: `${reply.say} `.repeat(8) },
    { heard: 'answer', answer: '31415' },
    { move: 'accept', ideas: [1, 2, 3].map((idea) => ({ idea, quote: 'words that nobody said' })) },
  ];
  return { ...reply, ...spoilers[count % spoilers.length] };
}
