import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep6a: BookSource = {
  publisher: 'pep',
  grade: 6,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('奇妙的地方', 'Amazing places'),
      pages: [2, 13],
      topic: 'travel',
      scenario: 'last-holiday',
      words: `was; climb; kilometre; gingerbread house; send; go; thousand; clay; see; village; eat; dry; take#do;
        view; inspiring; bamboo; pumpkin; restaurant; airport; New Zealand; Hong Kong-Zhuhai-Macao Bridge;
        Paris; Eiffel Tower; Terracotta Warriors; Jinggangshan Revolution Museum; the Red Army`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 2,
      title: say('欢聚一堂', 'Getting together'),
      pages: [14, 25],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `paste; dress#verb; gala; count down; marathon; as; race; run; cheer; book fair; writer; read; make;
        sing; wear; yesterday; notice; wake; later; judge; begin; win; winner; ever; exciting`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 3,
      title: say('健康生活', 'Healthy life'),
      pages: [26, 37],
      topic: 'health',
      scenario: 'at-the-doctors',
      words: `cold#illness; ill; head; runny nose; soon; fever; cough; discuss; diet; stay up; cry; another; call;
        email; unhappy; glass; may; add; video; better`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 4,
      title: say('管好零花钱', 'Managing money well'),
      pages: [38, 49],
      topic: 'shopping',
      scenario: 'at-the-shop',
      words: `money; pocket money; schoolbag; goods; drink#noun; service; haircut; microscope; lucky; half;
        save up; sale; ticket; manage; sell; jar; for example`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 5,
      title: say('探索太空', 'Exploring space'),
      pages: [50, 61],
      topic: 'science',
      scenario: 'space-interview',
      words: `planet; earth; sky; daytime; cloud; moon; star; space; outer space; space station; ocean; marble;
        satellite; soil; alien; sunrise; rover; into; telescope; astronaut; spaceship; month; taikonaut;
        cloth; toothpaste; question; sunset; time#occasion; Mars`,
      patterns: [],
      listening: [],
      speaking: [],
    },
    {
      number: 6,
      title: say('能源、自然与我们', 'Energy, nature and us'),
      pages: [62, 73],
      topic: 'environment',
      scenario: 'green-team',
      words: `power; electricity; solar; type; energy; light#verb; heat; cool#verb; run#work; resource; run out;
        change; quick; shower; unplug; difference; reduce; air conditioner; drive; reuse; own; market;
        bottle; top; useful; dirty; side`,
      patterns: [],
      listening: [],
      speaking: [],
    },
  ],
};
