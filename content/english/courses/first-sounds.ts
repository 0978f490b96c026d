import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const firstSounds: CourseSource = {
  id: 'english-first-sounds',
  kind: 'topic',
  grades: [1, 2],
  title: say('自然拼读：字母的声音', 'Phonics: letter sounds'),
  blurb: say(
    '听出单词开头和中间的音，迈出自己读单词的第一步。',
    'Hear the sounds that start and fill a word: the first step to reading.',
  ),
  units: [
    {
      number: 1,
      title: say('b 和 p', 'b and p'),
      topic: 'phonics',
      scenario: 'toy-shop',
      words: 'ball; bag; bear; bed; pen; pig; panda; pear',
      patterns: [
        {
          rule: 'first-sounds',
          fill: 'I see a [bear/pear/pen]. | 我看见一头熊。',
          reorder: 'The bear is big. | 这头熊很大。',
          quizFill: 'I like this [pear/bear/bed]. | 我喜欢这个梨。',
        },
        {
          rule: 'first-sounds',
          fill: 'This is a [pig/bag/bed]. | 这是一头猪。',
          reorder: 'The pig is pink. | 这头猪是粉色的。',
        },
      ],
      listening: [
        'I have a [ball/pen/pear]. | 我有一个球。',
        "It's a [pear/bear/bed]. | 它是一个梨。",
        'Point to the [bag/pig/panda]. | 指一指包。',
        'This is my [pen/bed/ball]. | 这是我的钢笔。',
        'The panda is on the bed. | 大熊猫在床上。 | What is on the bed? | 谁在床上？ | [panda/bear/pig]',
        'A pen is in the bag. | 包里有一支钢笔。 | What is in the bag? | 包里有什么？ | [pen/ball/pear]',
      ],
      speaking: [
        'A big blue ball. | 一个蓝色的大球。',
        'A pink pen, please. | 请给我一支粉色的钢笔。',
        'Ben has a black bag. | 本有一个黑色的包。',
        'The panda has a pear. | 大熊猫有一个梨。',
      ],
    },
    {
      number: 2,
      title: say('d 和 t', 'd and t'),
      topic: 'phonics',
      scenario: 'at-the-zoo',
      words: 'dog; duck; desk; door; tiger; ten; table; two',
      patterns: [
        {
          rule: 'first-sounds',
          fill: 'I see a [duck/desk/table]. | 我看见一只鸭子。',
          reorder: 'The dog is on the desk. | 狗在课桌上。',
          quizFill: 'This is my [desk/duck/tiger]. | 这是我的书桌。',
        },
        {
          rule: 'first-sounds',
          fill: 'I have [ten/two/four] pens. | 我有十支钢笔。',
          reorder: 'I see two tigers. | 我看见两只老虎。',
        },
      ],
      listening: [
        'Open the [door/bag/book]. | 打开门。',
        'Look, a [tiger/dog/duck]! | 看，一只老虎！',
        'I like the [dog/tiger/table]. | 我喜欢这只狗。',
        'This is a [table/door/duck]. | 这是一张桌子。',
        'I see ten ducks and two dogs. | 我看见十只鸭子和两只狗。 | How many ducks? | 有几只鸭子？ | [ten/two/one]',
        "It's not a dog. It's a duck. | 它不是狗，是鸭子。 | What is it? | 它是什么？ | [duck/dog/tiger]",
      ],
      speaking: [
        'A dog and a duck. | 一只狗和一只鸭子。',
        'Tom is ten. | 汤姆十岁了。',
        'Sit down, dog! | 小狗，坐下！',
        'Two tigers on a table. | 桌上有两只老虎。',
      ],
    },
    {
      number: 3,
      title: say('m 和 n', 'm and n'),
      topic: 'phonics',
      scenario: 'mealtime',
      words: 'monkey; milk; moon; mouth; nose; nine; noodles; nurse',
      patterns: [
        {
          rule: 'first-sounds',
          fill: 'I like [milk/nine/noodles]. | 我喜欢牛奶。',
          reorder: 'This is my mouth. | 这是我的嘴巴。',
          quizFill: 'I see the [moon/nose/nurse]. | 我看见了月亮。',
        },
        {
          rule: 'first-sounds',
          fill: 'This is my [nose/moon/mouth]. | 这是我的鼻子。',
          reorder: 'The nurse is nice. | 这位护士很亲切。',
        },
      ],
      listening: [
        'I can see the [moon/nose/nurse]. | 我能看见月亮。',
        'I like [noodles/milk/monkeys]. | 我喜欢面条。',
        'Point to your [mouth/nose/ear]. | 指一指你的嘴巴。',
        'She is a [nurse/monkey/cat]. | 她是一名护士。',
        'The monkey has milk, not noodles. | 猴子有牛奶，没有面条。 | What is for the monkey? | 给猴子的是什么？ | [milk/noodles/moon]',
        'One moon and nine monkeys. | 一个月亮和九只猴子。 | How many monkeys? | 有几只猴子？ | [nine/one/five]',
      ],
      speaking: [
        'My monkey likes milk. | 我的猴子喜欢牛奶。',
        'Nine nice nurses. | 九位亲切的护士。',
        'No noodles now. | 现在不吃面条。',
        'Hello, moon! | 月亮，你好！',
      ],
    },
    {
      number: 4,
      title: say('f 和 h', 'f and h'),
      topic: 'phonics',
      scenario: 'on-the-farm',
      words: 'fish; five; foot; four; hat; hand; horse; house',
      patterns: [
        {
          rule: 'first-sounds',
          fill: 'This is my [foot/hand/hat]. | 这是我的脚。',
          reorder: 'I see four fish. | 我看见四条鱼。',
          quizFill: 'This is a big [fish/hat/hand]. | 这是一条大鱼。',
        },
        {
          rule: 'first-sounds',
          fill: 'I have a [hat/fish/horse]. | 我有一顶帽子。',
          reorder: 'The horse is happy. | 这匹马很开心。',
        },
      ],
      listening: [
        'Look, a [fish/horse/hat]! | 看，一条鱼！',
        'This is my [house/foot/fish]. | 这是我的房子。',
        'I am [five/four/nine]. | 我五岁。',
        'Point to your [hand/foot/nose]. | 指一指你的手。',
        'The hat is on the horse. | 帽子在马身上。 | What is on the horse? | 马身上有什么？ | [hat/fish/house]',
        'Four horses and five houses. | 四匹马和五座房子。 | How many horses? | 有几匹马？ | [four/five/two]',
      ],
      speaking: [
        'Father has five fish. | 爸爸有五条鱼。',
        'Hello, happy horse! | 你好，快乐的小马！',
        'Here is his hat. | 这是他的帽子。',
        'A hand and a foot. | 一只手和一只脚。',
      ],
    },
    {
      number: 5,
      title: say('cat 里的 a，bed 里的 e', 'a in cat, e in bed'),
      topic: 'phonics',
      scenario: 'hide-and-seek',
      words: 'cat; cap; map; apple; red; leg; egg',
      patterns: [
        {
          rule: 'short-vowels',
          fill: 'This is a [map/cap/leg]. | 这是一张地图。',
          reorder: 'The cat has a cap. | 这只猫有一顶帽子。',
          quizFill: 'I like my [cap/map/leg]. | 我喜欢我的帽子。',
        },
        {
          rule: 'short-vowels',
          fill: 'The pen is [red/leg/cat]. | 这支钢笔是红色的。',
          reorder: 'I have ten eggs. | 我有十个鸡蛋。',
        },
      ],
      listening: [
        'I see a [cap/cat/map]. | 我看见一顶帽子。',
        "It's an [egg/apple/ear]. | 它是一个鸡蛋。",
        'This is my [leg/bag/bed]. | 这是我的腿。',
        'I like the [cat/cap/hat]. | 我喜欢这只猫。',
        'The cat is on the map. | 猫在地图上。 | What is the cat on? | 猫在什么上面？ | [map/cap/bed]',
        'The egg is white. The apple is red. | 鸡蛋是白色的，苹果是红色的。 | What is red? | 什么是红色的？ | [apple/egg/cap]',
      ],
      speaking: [
        'A black cat. | 一只黑猫。',
        'Ben has a red bed. | 本有一张红色的床。',
        'An apple in a bag. | 包里有一个苹果。',
        'Ten red eggs. | 十个红鸡蛋。',
      ],
    },
    {
      number: 6,
      title: say('短音 i、o、u', 'Short i, o and u'),
      topic: 'phonics',
      scenario: 'lost-and-found',
      words: 'six; big; box; fox; bus; sun; cup',
      patterns: [
        {
          rule: 'short-vowels',
          fill: 'I see a [fox/box/bus]. | 我看见一只狐狸。',
          reorder: 'The fox is in the box. | 狐狸在盒子里。',
          quizFill: 'This is a big [bus/box/fox]. | 这是一辆大公共汽车。',
        },
        {
          rule: 'short-vowels',
          fill: 'This is my [cup/cap/cat]. | 这是我的杯子。',
          reorder: 'I see six pigs. | 我看见六头猪。',
        },
      ],
      listening: [
        'Here is the [bus/box/cup]. | 公共汽车来了。',
        'I can see the [sun/fox/bus]. | 我能看见太阳。',
        'Open the [box/bag/door]. | 打开盒子。',
        'I have a [cup/cap/cat]. | 我有一个杯子。',
        'The fox is on the bus. | 狐狸在公共汽车上。 | What is on the bus? | 谁在公共汽车上？ | [fox/box/duck]',
        'Six cups and one box. | 六个杯子和一个盒子。 | How many cups? | 有几个杯子？ | [six/one/ten]',
      ],
      speaking: [
        'Six big pigs. | 六头大猪。',
        'A dog and a fox. | 一只狗和一只狐狸。',
        'The sun is up. | 太阳升起来了。',
        'A duck in a cup. | 杯子里有一只鸭子。',
      ],
    },
  ],
};
