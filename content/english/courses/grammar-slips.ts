import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const grammarSlips: CourseSource = {
  id: 'english-grammar-slips',
  kind: 'topic',
  grades: [4, 6],
  title: say('易错语法：考试常丢分', 'Grammar slips: the usual six'),
  blurb: say(
    '三单、复数、进行时、介词……专治最常丢分的六个地方。',
    'Verb endings, plurals, questions and three more places where marks get lost.',
  ),
  units: [
    {
      number: 1,
      title: say('别忘了动词的 s', 'The s on the verb'),
      topic: 'time',
      scenario: 'my-day',
      words: 'watch; wash; study; live; walk; teach',
      patterns: [
        {
          rule: 'present-simple',
          fill: 'He [watches/watch/watching] TV every day. | 他每天看电视。',
          reorder: 'She walks to school. | 她步行上学。',
          quizReorder: 'My brother plays football. | 我的哥哥踢足球。',
        },
        {
          rule: 'present-simple',
          fill: 'They [live/lives/living] in Beijing. | 他们住在北京。',
          reorder: 'My mother teaches English. | 我妈妈教英语。',
        },
      ],
      listening: [
        'Dad washes the [car/dishes/windows]. | 爸爸洗车。',
        'She studies [music/science/art]. | 她学习音乐。',
        'He lives near the [sea/station/hospital]. | 他住在海边。',
        'Tom walks home. | 汤姆[步行/跑步/骑车]回家。',
        'What does your aunt do? | 你姑姑是做什么工作的？ | [She teaches maths./She teach maths./They teach maths.]',
        'I wash the dishes, and Ben washes the dog. | 我洗盘子，本给狗洗澡。 | What does Ben wash? | 本洗什么？ | [dog/dishes/car]',
      ],
      speaking: [
        'I walk, and she walks. | 我走路，她也走路。',
        'He studies every evening. | 他每天晚上学习。',
        'Amy washes her hands. | 埃米洗手。',
        'Grandpa watches the birds. | 爷爷看鸟。',
      ],
    },
    {
      number: 2,
      title: say('do 还是 does', 'do or does'),
      topic: 'hobbies',
      scenario: 'my-best-friend',
      words: "does; don't; doesn't; hobby; chess; piano; guitar",
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Does/Do/Is] he play chess? | 他下国际象棋吗？',
          reorder: 'Do you have a hobby? | 你有爱好吗？',
        },
        {
          rule: 'negatives',
          fill: "She [doesn't/don't/isn't] play the guitar. | 她不弹吉他。",
          reorder: "I don't play chess. | 我不下国际象棋。",
        },
      ],
      listening: [
        'Does she play the [piano/guitar/drum]? | 她弹钢琴吗？',
        "He doesn't like [chess/football/swimming]. | 他不喜欢国际象棋。",
        "We don't have a [guitar/piano/kite]. | 我们没有吉他。",
        'Does he have a hobby? | [他/她/你]有爱好吗？',
        'Does Lily like music? | 莉莉喜欢音乐吗？ | [Yes, she does./Yes, she is./Yes, I do.]',
        "Sam doesn't play the piano. He plays the guitar. | 萨姆不弹钢琴，他弹吉他。 | What does Sam play? | 萨姆弹什么？ | [guitar/piano/drum]",
      ],
      speaking: [
        'What does he like? | 他喜欢什么？',
        "She doesn't like chess. | 她不喜欢国际象棋。",
        'Do they play chess? | 他们下国际象棋吗？',
        "I don't know his hobby. | 我不知道他的爱好。",
      ],
    },
    {
      number: 3,
      title: say('特别的复数', 'Odd plurals'),
      topic: 'body',
      scenario: 'at-the-shop',
      words: 'foot; tooth; child; sheep; leaf; tomato',
      patterns: [
        {
          rule: 'plurals',
          fill: 'I have two [feet/foot/foots]. | 我有两只脚。',
          reorder: 'The children are happy. | 孩子们很开心。',
          quizFill: 'I see five [children/child/a child]. | 我看见五个孩子。',
        },
        {
          rule: 'plurals',
          fill: 'I see three [sheep/sheeps/a sheep]. | 我看见三只绵羊。',
          reorder: 'The leaves are yellow. | 叶子是黄色的。',
        },
      ],
      listening: [
        'My teeth are white. | 我的[牙齿/脚/手]很白。',
        'We need [five/three/nine] tomatoes. | 我们需要五个西红柿。',
        'There are [twelve/twenty/two] children. | 有十二个孩子。',
        'Look at those [sheep/cows/horses]. | 看那些绵羊。',
        'How many teeth does the baby have? | 宝宝有几颗牙？ | [Four teeth./Four tooth./Four feet.]',
        'Two children are feeding eight sheep. | 两个孩子正在喂八只绵羊。 | How many sheep? | 有几只绵羊？ | [eight/two/ten]',
      ],
      speaking: [
        'One foot, two feet. | 一只脚，两只脚。',
        'One child, many children. | 一个孩子，许多孩子。',
        'I clean my teeth. | 我刷牙。',
        'These tomatoes are red. | 这些西红柿是红色的。',
      ],
    },
    {
      number: 4,
      title: say('正在做：be 不能丢', 'Keep the be in I am doing'),
      topic: 'hobbies',
      scenario: 'weekend-plans',
      words: 'swim; run; write; sleep; cook; dance',
      patterns: [
        {
          rule: 'continuous',
          fill: 'He [is running/running/run] now. | 他正在跑步。',
          reorder: 'I am writing a letter. | 我正在写信。',
          quizReorder: 'I am learning to swim. | 我正在学游泳。',
        },
        {
          rule: 'continuous',
          fill: 'They are [swimming/swim/swims]. | 他们正在游泳。',
          reorder: 'Is she sleeping? | 她正在睡觉吗？',
          quizReorder: 'She is learning to dance. | 她正在学跳舞。',
        },
      ],
      listening: [
        'Mum is cooking. | 妈妈正在[做饭/跳舞/睡觉]。',
        'The [cat/dog/baby] is sleeping. | 猫正在睡觉。',
        'We are dancing. | 我们正在[跳舞/游泳/跑步]。',
        'The [horse/rabbit/tiger] is running. | 马正在奔跑。',
        "What are you doing, Ben? | 本，你在做什么？ | [I'm writing./I writing./He's writing.]",
        'Lucy usually swims, but today she is dancing. | 露西通常游泳，但今天在跳舞。 | What does she usually do? | 她通常做什么？ | [swim/dance/run]',
      ],
      speaking: [
        'I am cooking noodles. | 我正在煮面条。',
        'She is writing her name. | 她正在写自己的名字。',
        'Are they running? | 他们正在跑步吗？',
        'We are not sleeping. | 我们没在睡觉。',
      ],
    },
    {
      number: 5,
      title: say('at、on、in', 'at, on and in'),
      topic: 'time',
      scenario: 'school-week',
      words: "Monday; morning; night; summer; o'clock; birthday",
      patterns: [
        {
          rule: 'time-words',
          fill: 'We have art [on/in/at] Monday. | 我们星期一有美术课。',
          reorder: 'I read {in the morning}. | 我早上读书。',
          quizReorder: 'We play football {on Friday}. | 我们星期五踢足球。',
        },
        {
          rule: 'time-words',
          fill: 'I sleep [at/on/in] night. | 我夜里睡觉。',
          reorder: 'We swim {in summer}. | 我们夏天游泳。',
        },
      ],
      listening: [
        "I get up at [six/seven/eight] o'clock. | 我六点起床。",
        'I eat [noodles/cake/dumplings] on my birthday. | 我过生日时吃面条。',
        'See you on Monday morning. | [星期一上午/星期一晚上/星期日上午]见。',
        'We see the [moon/sun/rainbow] at night. | 我们在夜里看见月亮。',
        'When is your birthday, Amy? | 埃米，你的生日是什么时候？ | [On Monday./At Monday./In Monday.]',
        'I run at seven in the morning and read at nine at night. | 我早上七点跑步，晚上九点读书。 | When do I read? | 我几点读书？ | [nine/seven/five]',
      ],
      speaking: [
        "School is over at four o'clock. | 四点放学。",
        "It's hot in summer. | 夏天很热。",
        "I'm busy on Monday. | 我星期一很忙。",
        'I drink milk in the morning. | 我早上喝牛奶。',
      ],
    },
    {
      number: 6,
      title: say('some、any、many、much', 'some, any, many and much'),
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: 'some; any; many; much; bread; juice; egg',
      patterns: [
        {
          rule: 'amounts',
          fill: "We don't have [any/some/many] bread. | 我们一点面包也没有。",
          reorder: 'I want some juice. | 我想要一些果汁。',
        },
        {
          rule: 'amounts',
          fill: 'How [many/much/any] eggs are there? | 有多少个鸡蛋？',
          reorder: 'How much juice do you want? | 你想要多少果汁？',
          quizFill: 'How [much/many/any] bread do you want? | 你想要多少面包？',
        },
      ],
      listening: [
        'There is some [bread/juice/rice]. | 有一些面包。',
        'Are there any [eggs/apples/carrots]? | 有鸡蛋吗？',
        "That's too much [juice/milk/tea]. | 果汁太多了。",
        'I have many [books/pens/kites]. | 我有许多书。',
        "Is there any milk? | 有牛奶吗？ | [Yes, there is some./Yes, there are many./No, there aren't.]",
        "We have some eggs, but we don't have any juice. | 我们有一些鸡蛋，但没有果汁。 | What do we need? | 我们还需要什么？ | [juice/eggs/bread]",
      ],
      speaking: [
        'Have some bread. | 吃点面包吧。',
        'Do you have any juice? | 你有果汁吗？',
        'So many eggs! | 这么多鸡蛋！',
        'Thank you very much. | 非常感谢你。',
      ],
    },
  ],
};
