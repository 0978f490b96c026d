import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pepsl2b: BookSource = {
  publisher: 'pepsl',
  grade: 2,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('游戏时间', 'Playtime'),
      topic: 'hobbies',
      scenario: 'sports-club',
      words: "fly a kite; make a model plane; make a snowman; play football; ride a bike; swim; can't",
      patterns: [
        {
          rule: 'can',
          fill: 'I can [swim/swims/swimming]. | 我会游泳。',
          reorder: 'Can you ride a bike? | 你会骑自行车吗？',
        },
        {
          rule: 'can',
          fill: "I [can't/can/am] fly a kite. | 我不会放风筝。",
          reorder: "He can't play football. | 他不会踢足球。",
        },
      ],
      listening: [
        'I can [ride a bike/fly a kite/swim]. | 我会骑自行车。',
        "Let's [make a snowman/play football/fly a kite]. | 我们堆雪人吧。",
        'Can you [swim/play football/ride a bike]? | 你会游泳吗？',
        'I want to [fly a kite/swim/make a snowman]. | 我想放风筝。',
        'Can you make a model plane? | 你会做飞机模型吗？ | [Yes, I can./Yes, it is./Thank you.]',
        "I can't swim, but I can play football. | 我不会游泳，但我会踢足球。 | What can I do? | 我会做什么？ | [play football/swim/ride a bike]",
      ],
      speaking: [
        "Let's play football! | 我们踢足球吧！",
        "No, I can't. | 不，我不会。",
        'I can make a model plane. | 我会做飞机模型。',
        'My sister can swim. | 我的姐姐会游泳。',
      ],
    },
    {
      number: 2,
      title: say('天气', 'Weather'),
      topic: 'weather',
      scenario: 'weather-call',
      words: "cloudy; rainy; snowy; sunny; umbrella; windy; let's; weather; wow",
      patterns: [
        {
          rule: 'it-is',
          fill: "[It's/I'm/Let's] sunny today. | 今天是晴天。",
          reorder: 'It is very windy. | 风很大。',
        },
        {
          rule: 'lets',
          fill: "Let's [fly/flies/flying] a kite. | 我们放风筝吧。",
          reorder: "Let's go to the park. | 我们去公园吧。",
        },
      ],
      listening: [
        "It's [rainy/sunny/snowy] today. | 今天下雨。",
        "Wow, it's [snowy/windy/rainy]! | 哇，下雪了！",
        "It's [cloudy/windy/snowy] in Beijing. | 北京多云。",
        'Here is your [umbrella/schoolbag/ball]. | 这是你的雨伞。',
        "What's the weather like? | 天气怎么样？ | [It's windy./It's red./I can swim.]",
        "It's not rainy now. It's sunny. | 现在不下雨了，是晴天。 | What's the weather like? | 现在天气怎么样？ | [sunny/rainy/snowy]",
      ],
      speaking: [
        'How is the weather? | 天气怎么样？',
        "It's a cloudy day. | 今天是多云的一天。",
        'Where is my umbrella? | 我的雨伞在哪里？',
        'I like sunny days. | 我喜欢晴天。',
      ],
    },
    {
      number: 3,
      title: say('季节', 'Seasons'),
      topic: 'weather',
      scenario: 'favourite-season',
      words: 'autumn; cold; cool; hot; spring; summer; warm; winter; favourite; season',
      patterns: [
        {
          rule: 'question-words',
          fill: '[What/Who/Where] is your favourite season? | 你最喜欢什么季节？',
          reorder: 'What season do you like? | 你喜欢什么季节？',
        },
        {
          rule: 'time-words',
          fill: 'It is cold [in/on/at] winter. | 冬天很冷。',
          reorder: 'It is hot {in summer}. | 夏天很热。',
        },
      ],
      listening: [
        'I like spring. | 我喜欢[春天/夏天/冬天]。',
        "It's very [cold/hot/windy] today. | 今天很冷。",
        'Autumn is cool. | 秋天很[凉爽/炎热/暖和]。',
        'My favourite season is winter. | 我最喜欢的季节是[冬天/秋天/春天]。',
        "What's the weather like in summer? | 夏天的天气怎么样？ | [It's hot./It's green./I like winter.]",
        'I swim in summer and fly a kite in spring. | 我夏天游泳，春天放风筝。 | What do I do in summer? | 我夏天做什么？ | [swim/fly a kite/make a snowman]',
      ],
      speaking: [
        'Spring is warm. | 春天很暖和。',
        'I love autumn. | 我喜爱秋天。',
        "It's hot and sunny. | 天气又热又晴朗。",
        'Summer is my favourite season. | 夏天是我最喜欢的季节。',
      ],
    },
    {
      number: 4,
      title: say('时间', 'Time'),
      topic: 'numbers',
      scenario: 'my-day',
      words: 'eleven; fifteen; fifty; forty; fourteen; thirteen; thirty; twelve; twenty; playtime; time',
      patterns: [
        {
          rule: 'question-words',
          fill: 'What [time/colour/season] is it? | 几点了？',
          reorder: 'What time is it {now}? | 现在几点了？',
        },
        {
          rule: 'it-is',
          fill: "[It's/I'm/He's] eleven thirty. | 现在十一点三十分。",
          reorder: 'It is playtime. | 游戏时间到了。',
        },
      ],
      listening: [
        "It's [twelve/eleven/twenty] now. | 现在十二点。",
        'I have [thirteen/thirty/fourteen] books. | 我有十三本书。',
        'There are [forty/fourteen/fifty] desks. | 有四十张课桌。',
        'I can see [fifteen/fifty/twelve] birds. | 我能看见十五只鸟。',
        "What time is it, Mum? | 妈妈，几点了？ | [It's ten twenty./It's sunny./It's a cat.]",
        'There are twenty boys and fourteen girls. | 有二十个男孩和十四个女孩。 | How many boys? | 有几个男孩？ | [twenty/fourteen/twelve]',
      ],
      speaking: [
        "It's time to play. | 该玩游戏了。",
        'My brother is eleven. | 我哥哥十一岁。',
        'I love playtime! | 我喜欢游戏时间！',
        'I have twenty pencils. | 我有二十支铅笔。',
      ],
    },
    {
      number: 5,
      title: say('我的一天', 'My Day'),
      topic: 'time',
      scenario: 'my-day',
      words: 'eat breakfast; eat dinner; eat lunch; get up; go home; go to bed; go to school; at; every day; when',
      patterns: [
        {
          rule: 'time-words',
          fill: 'I get up [at/on/in] seven. | 我七点起床。',
          reorder: 'I go home {at four}. | 我四点回家。',
        },
        {
          rule: 'question-words',
          fill: '[When/Who/Where] do you eat lunch? | 你什么时候吃午饭？',
          reorder: 'When do you get up? | 你什么时候起床？',
          quizReorder: 'When do you go home? | 你什么时候回家？',
        },
      ],
      listening: [
        'I eat breakfast at seven. | 我七点[吃早饭/起床/吃晚饭]。',
        'I go to bed at [nine/eight/ten]. | 我九点睡觉。',
        "It's time to go to school. | 该[上学/回家/睡觉]了。",
        'We eat dinner at [six/five/seven]. | 我们六点吃晚饭。',
        'When do you go home? | 你什么时候回家？ | [At five./At school./Yes, I do.]',
        'I get up at six and go to school at eight. | 我六点起床，八点上学。 | When do I go to school? | 我几点上学？ | [eight/six/seven]',
      ],
      speaking: [
        'I eat breakfast every day. | 我每天都吃早饭。',
        "Let's go home. | 我们回家吧。",
        'I eat lunch at twelve. | 我十二点吃午饭。',
        'When do you go to bed? | 你什么时候睡觉？',
      ],
    },
    {
      number: 6,
      title: say('我的一周', 'My Week'),
      topic: 'time',
      scenario: 'school-week',
      words: 'Friday; Monday; Saturday; Sunday; Thursday; Tuesday; Wednesday; today',
      patterns: [
        {
          rule: 'it-is',
          fill: "[It's/I'm/Let's] Monday today. | 今天是星期一。",
          reorder: 'What day is it {today}? | 今天星期几？',
        },
        {
          rule: 'time-words',
          fill: 'I swim [on/in/at] Friday. | 我星期五游泳。',
          reorder: 'We play football {on Sunday}. | 我们星期日踢足球。',
          quizReorder: 'We swim {on Saturday}. | 我们星期六游泳。',
        },
      ],
      listening: [
        'Today is Tuesday. | 今天是[星期二/星期四/星期六]。',
        "It's Wednesday. | 今天是[星期三/星期一/星期五]。",
        'I like Saturday. | 我喜欢[星期六/星期日/星期四]。',
        'See you on Thursday. | [星期四/星期二/星期三]见。',
        "What day is it, Tom? | 汤姆，今天星期几？ | [It's Friday./It's cloudy./It's ten thirty.]",
        'I swim on Monday and ride a bike on Sunday. | 我星期一游泳，星期日骑自行车。 | What do I do on Sunday? | 我星期日做什么？ | [ride a bike/swim/play football]',
      ],
      speaking: [
        'Today is Friday. | 今天是星期五。',
        'Is it Thursday today? | 今天是星期四吗？',
        'I go to school on Monday. | 我星期一去上学。',
        "Let's play on Saturday. | 我们星期六一起玩吧。",
      ],
    },
  ],
};
