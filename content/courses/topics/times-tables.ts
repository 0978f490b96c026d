import { lesson } from '@/content/editions/table';
import { say } from '@/shared/language';
import { stage, type Topic } from './topic';

export const timesTables: Topic = {
  id: 'times-tables',
  title: say('玩转乘法口诀', 'Times tables'),
  blurb: say('口诀记得牢，忘了也能推出来。', 'Know your tables, and work out any that you forget.'),
  emblem: '9×9',
  premium: true,
  stages: [
    stage(
      [2],
      lesson('equal-groups', '几个几', 'Equal groups', 'meaning-of-multiplication'),
      lesson('fives', '5的口诀', 'Fives', 'table-of-5'),
      lesson('twos-threes-fours', '2、3、4的口诀', 'Twos, threes and fours', 'tables-2-to-4'),
    ),
    stage([2, 3], lesson('sixes', '6的口诀', 'Sixes', 'table-of-6')),
    stage(
      [2, 3, 4],
      lesson('sevens', '7的口诀', 'Sevens', 'table-of-7'),
      lesson('eights', '8的口诀', 'Eights', 'table-of-8'),
      lesson('nines', '9的口诀', 'Nines', 'table-of-9'),
      lesson('patterns-table', '口诀表里的规律', 'Patterns in the table', 'times-table-chart'),
    ),
    stage(
      [3, 4],
      lesson('tables-backwards', '用口诀求商', 'Tables backwards', 'dividing-with-tables-to-9'),
      lesson(
        'tables-tens-hundreds',
        '用口诀算大数',
        'Tables with tens and hundreds',
        'mental-multiplication:tens,hundreds mental-division:tens,hundreds',
      ),
    ),
  ],
};
