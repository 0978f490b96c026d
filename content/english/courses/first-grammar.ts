import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const firstGrammar: CourseSource = {
  id: 'english-first-grammar',
  kind: 'topic',
  grades: [1, 3],
  title: say('易错语法：小词不出错', 'Grammar slips: little words'),
  blurb: say(
    'am、is、are，a 和 an，he 和 she：最容易混的小词，一次分清。',
    'Sort out am, is and are, a and an, he and she.',
  ),
  units: [
    {
      number: 1,
      title: say('am、is、are', 'am, is and are'),
      topic: 'friends',
      scenario: 'new-friend',
      words: 'happy; sad; tall; tired; friend',
      patterns: [
        { rule: 'be', fill: 'I [am/is/are] happy. | 我很开心。', reorder: 'We are friends. | 我们是朋友。' },
        { rule: 'be', fill: 'Tom [is/am/are] tall. | 汤姆个子很高。', reorder: 'You are my friend. | 你是我的朋友。' },
      ],
      listening: [
        'The [dog/cat/bird] is sad. | 小狗很难过。',
        'The [monkeys/pandas/tigers] are happy. | 猴子们很开心。',
        'I am tired. | 我很[累/高/难过]。',
        'My friend is [seven/six/nine]. | 我的朋友七岁。',
        'Are you happy? | 你开心吗？ | [Yes, I am./Yes, it is./Yes, he is.]',
        'The cat is tired. The bird is not. | 猫累了，鸟不累。 | What is tired? | 谁累了？ | [cat/bird/dog]',
      ],
      speaking: [
        'I am your friend. | 我是你的朋友。',
        'She is tall. | 她个子很高。',
        'We are happy. | 我们很开心。',
        'They are tired. | 他们累了。',
      ],
    },
    {
      number: 2,
      title: say('a 和 an', 'a and an'),
      topic: 'food',
      scenario: 'mealtime',
      words: 'apple; egg; elephant; umbrella; banana; cake',
      patterns: [
        {
          rule: 'articles',
          fill: 'I have [an/a/and] egg. | 我有一个鸡蛋。',
          reorder: 'It is an apple. | 它是一个苹果。',
        },
        {
          rule: 'articles',
          fill: 'This is [a/an/am] cake. | 这是一个蛋糕。',
          reorder: 'I have a banana. | 我有一根香蕉。',
        },
      ],
      listening: [
        "It's an [umbrella/egg/apple]. | 它是一把雨伞。",
        'I see an [elephant/orange/eraser]. | 我看见一头大象。',
        'Here is a [cake/banana/pear]. | 这里有一个蛋糕。',
        'This is an [egg/ear/eye]. | 这是一个鸡蛋。',
        'The elephant has a banana. | 大象有一根香蕉。 | What is for the elephant? | 给大象的是什么？ | [banana/apple/cake]',
        'An apple for you, and a cake for me. | 苹果给你，蛋糕给我。 | What is for me? | 给我的是什么？ | [cake/apple/egg]',
      ],
      speaking: [
        'An apple and a banana. | 一个苹果和一根香蕉。',
        'I have an umbrella. | 我有一把雨伞。',
        "It's a big elephant. | 它是一头很大的象。",
        'An egg, please. | 请给我一个鸡蛋。',
      ],
    },
    {
      number: 3,
      title: say('一个和好几个', 'One and many'),
      topic: 'animals',
      scenario: 'on-the-farm',
      words: 'duck; pig; cow; rabbit; box',
      patterns: [
        {
          rule: 'plurals',
          fill: 'I see two [ducks/duck/a duck]. | 我看见两只鸭子。',
          reorder: 'I have three rabbits. | 我有三只兔子。',
          quizFill: 'I see three [cows/cow/a cow]. | 我看见三头奶牛。',
        },
        {
          rule: 'plurals',
          fill: 'I have one [box/boxes/a box]. | 我有一个盒子。',
          reorder: 'The cows are big. | 这些奶牛很大。',
        },
      ],
      listening: [
        'I see [four/two/six] pigs. | 我看见四头猪。',
        'Look, five [cows/ducks/pigs]! | 看，五头奶牛！',
        'I have one [rabbit/duck/box]. | 我有一只兔子。',
        'Here are [three/eight/ten] boxes. | 这里有三个盒子。',
        'One cow and six ducks. | 一头奶牛和六只鸭子。 | How many ducks? | 有几只鸭子？ | [six/one/two]',
        'Two rabbits are in a box. | 两只兔子在一个盒子里。 | How many boxes? | 有几个盒子？ | [one/two/three]',
      ],
      speaking: [
        'One pig, two pigs. | 一头猪，两头猪。',
        'One box, two boxes. | 一个盒子，两个盒子。',
        'I like rabbits. | 我喜欢兔子。',
        'So many ducks! | 这么多鸭子！',
      ],
    },
    {
      number: 4,
      title: say('he 和 she', 'he and she'),
      topic: 'family',
      scenario: 'family-photo',
      words: 'he; she; brother; sister; doctor; teacher',
      patterns: [
        {
          rule: 'pronouns',
          fill: '[She/He/It] is my sister. | 她是我的姐姐。',
          reorder: 'He is my brother. | 他是我的哥哥。',
        },
        {
          rule: 'possessives',
          fill: '[His/Her/He] name is Tom. | 他的名字叫汤姆。',
          reorder: 'Her name is Amy. = Amy is her name. | 她的名字叫埃米。',
        },
      ],
      listening: [
        'He is a [doctor/teacher/monster]. | 他是一名医生。',
        'She has a [kite/ball/book]. | 她有一只风筝。',
        'She is happy. | [她/他/它]很开心。',
        'My brother is [ten/five/eight]. | 我哥哥十岁。',
        'Is she your sister? | 她是你的妹妹吗？ | [Yes, she is./Yes, he is./Yes, I am.]',
        'He is six. She is nine. | 他六岁，她九岁。 | How old is the girl? | 女孩几岁？ | [nine/six/ten]',
      ],
      speaking: [
        'She is my teacher. | 她是我的老师。',
        'He is a good doctor. | 他是一名好医生。',
        'This is his sister. | 这是他的妹妹。',
        'That is her brother. | 那是她的弟弟。',
      ],
    },
    {
      number: 5,
      title: say('have 和 has', 'have and has'),
      topic: 'toys',
      scenario: 'make-a-robot',
      words: 'have; has; robot; doll; train; plane',
      patterns: [
        {
          rule: 'have',
          fill: 'I [have/has/am] a robot. | 我有一个机器人。',
          reorder: 'We have a train. | 我们有一列火车。',
        },
        {
          rule: 'have',
          fill: 'She [has/have/is] a doll. | 她有一个玩具娃娃。',
          reorder: 'He has a plane. | 他有一架飞机。',
        },
      ],
      listening: [
        'Ben has a [train/plane/robot]. | 本有一列火车。',
        'I have a new [doll/kite/ball]. | 我有一个新娃娃。',
        'The robot has [three/two/four] eyes. | 这个机器人有三只眼睛。',
        'They have a [plane/car/train]. | 他们有一架飞机。',
        'Amy has a doll. I have a robot. | 埃米有娃娃，我有机器人。 | What do I have? | 我有什么？ | [robot/doll/train]',
        'Sam has two planes and five cars. | 萨姆有两架飞机和五辆小汽车。 | How many planes? | 有几架飞机？ | [two/five/seven]',
      ],
      speaking: [
        'I have a red train. | 我有一列红色的火车。',
        'She has a big robot. | 她有一个大机器人。',
        'You have a nice doll. | 你有一个漂亮的娃娃。',
        'It has two ears. | 它有两只耳朵。',
      ],
    },
    {
      number: 6,
      title: say('in、on、under', 'in, on and under'),
      topic: 'home',
      scenario: 'hide-and-seek',
      words: 'in; on; under; bed; table; tree',
      patterns: [
        {
          rule: 'place',
          fill: 'The cat is [on/in/under] the table. | 猫在桌子上。',
          reorder: 'The bird is in the tree. | 鸟在树上。',
        },
        {
          rule: 'place',
          fill: 'It is [under/on/in] the bed. | 它在床下面。',
          reorder: 'The dog is under the table. | 狗在桌子下面。',
        },
      ],
      listening: [
        'The ball is [in/on/under] the box. | 球在盒子里。',
        'The ball is [under/in/on] the table. | 球在桌子下面。',
        'My book is on the [bed/table/chair]. | 我的书在床上。',
        'We are under the [tree/table/umbrella]. | 我们在树下。',
        'A cat is on the bed. A duck is under it. | 猫在床上，鸭子在床下。 | What is under the bed? | 床下面是什么？ | [duck/cat/pig]',
        'The kite is in the tree. | 风筝挂在树上。 | What is in the tree? | 树上有什么？ | [kite/bird/monkey]',
      ],
      speaking: [
        "It's in my bag. | 它在我的包里。",
        "It's on the table. | 它在桌子上。",
        'Look under the bed. | 看看床下面。',
        'I am under a tree. | 我在一棵树下。',
      ],
    },
  ],
};
