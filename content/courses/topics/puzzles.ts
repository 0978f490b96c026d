import { lesson } from '@/content/editions/table';
import { say } from '@/shared/language';
import { stage, type Topic } from './topic';

export const puzzles: Topic = {
  id: 'puzzles',
  title: say('思维小挑战', 'Thinking puzzles'),
  blurb: say('找规律、讲道理，想出自己的办法。', 'Spot the pattern, give your reason and find your own way.'),
  emblem: '?!',
  premium: true,
  stages: [
    stage(
      [1],
      lesson('what-belongs-together', '谁和谁是一类', 'What belongs together?', 'sorting-by-rule'),
      lesson('what-comes-next', '下一个是什么', 'What comes next?', 'repeating-patterns:shapes,designing'),
    ),
    stage(
      [1, 2],
      lesson('sort-another-way', '换个标准分', 'Sort it another way', 'sorting-own-rules:two-ways'),
      lesson('race-10', '抢10', 'The race to 10', 'race-to-ten'),
      lesson('queue-puzzles', '排队问题', 'Queue puzzles', 'queue-problems'),
      lesson('filling-grid', '填数游戏', 'Filling the grid', 'number-grids:three'),
    ),
    stage(
      [2],
      lesson('who-has-what', '谁拿了什么', 'Who has what?', 'logic-puzzles:who-has-what'),
      lesson('sudoku', '四宫格数独', 'Sudoku', 'number-grids:four'),
    ),
    stage(
      [3, 4],
      lesson('swapping-equal-amounts', '等量代换', 'Swapping equal amounts', 'equal-substitution'),
      lesson('combinations', '有几种搭配', 'Combinations', 'combinations'),
      lesson('cracking-codes', '破解编码', 'Cracking codes', 'number-codes'),
      lesson('two-things-turn', '间隔排列', 'Two things in turn', 'alternating-patterns'),
      lesson('repeating-patterns', '周期问题', 'Repeating patterns', 'periodic-patterns'),
    ),
    stage([3], lesson('putting-things-order', '排出顺序', 'Putting things in order', 'logic-puzzles')),
    stage([4, 5], lesson('counting-order', '有序地数图形', 'Counting in order', 'counting-shapes')),
    stage(
      [4, 5, 6],
      lesson('chickens-rabbits', '鸡兔同笼', 'Chickens and rabbits', 'chickens-and-rabbits'),
      lesson('best-plan', '最好的方案', 'The best plan', 'best-plan'),
    ),
    stage(
      [5, 6],
      lesson('passing-message', '怎样通知最快', 'Passing on a message', 'passing-messages'),
      lesson('finding-faulty-item', '找次品', 'Finding the faulty item', 'faulty-item'),
      lesson('painted-cubes', '涂色的正方体', 'Painted cubes', 'painted-cubes'),
    ),
    stage(
      [6],
      lesson('pigeonhole-principle', '鸽巢问题', 'The pigeonhole principle', 'pigeonhole'),
      lesson('counting-twos', '二进制', 'Counting in twos', 'binary-numbers'),
    ),
  ],
};
