import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp4a: BookSource = {
  publisher: 'fltrp',
  grade: 4,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('我爱运动', 'I love sports'),
      pages: [2, 13],
      topic: 'sport',
      scenario: 'sports-club',
      words: `sport; jump; high; far; ping-pong; volleyball; across; hope; lose; because; because of; cancer;
        money; hard#difficult; kind; keep; month; ill; year; remember; fail; give; give up; never; try;
        try your best; star#person; ability; player`,
      patterns: [
        {
          rule: 'can',
          fill: 'She can [jump/jumps/jumping] very high. | 她能跳得很高。',
          reorder: 'Can you play volleyball? | 你会打排球吗？',
        },
        {
          rule: 'commands',
          fill: 'Never give [up/on/at]! | 永远不要放弃！',
          reorder: 'Try your best! | 尽你最大的努力！',
        },
      ],
      listening: [
        'My sport is [ping-pong/volleyball/swimming]. | 我的运动是乒乓球。',
        'He can jump far. | 他能[跳得很远/跳得很高/跑得很快]。',
        'The player is ill. | 这名运动员[病了/输了/很善良]。',
        'I run every month. | 我每[个月/年/天]都跑步。',
        "Oh no! It's too hard for me. | 哦，不！这对我来说太难了。 | [Keep trying!/You're kind./It's my money.]",
        'Lily plays volleyball. Her brother plays ping-pong. | 莉莉打排球，她哥哥打乒乓球。 | What does Lily play? | 莉莉打什么球？ | [volleyball/ping-pong/piano]',
      ],
      speaking: [
        'I love sports. | 我热爱运动。',
        'I hope to be a football star. | 我希望成为足球明星。',
        'She is a great player. | 她是一名出色的运动员。',
        'Remember to try your best. | 记得要尽全力。',
      ],
    },
    {
      number: 2,
      title: say('在家帮忙', 'Helping at home'),
      pages: [14, 25],
      topic: 'home',
      scenario: 'helping-at-home',
      words: `phew; wash; dish; feed; sweep; floor; rubbish; chore; to-do list; warm up; water#verb; may; yard;
        outside; tidy; helper; pick; pig; easy; clean; woof; job; Good job!; dirty; desk; wall; again; also;
        sunshine; sometimes; feel; tired; helpful; warm#verb; cow; cut; grass`,
      patterns: [
        {
          rule: 'present-simple',
          fill: 'Tom [feeds/feed/feeding] the pigs. | 汤姆喂猪。',
          reorder: 'She sweeps the floor. | 她扫地。',
        },
        {
          rule: 'can',
          fill: '[May/Am/Is] I help you? | 我可以帮你吗？',
          reorder: 'I can wash the dishes. | 我会洗碗。',
        },
      ],
      listening: [
        'I clean my [desk/wall/dish]. | 我擦我的书桌。',
        "Let's feed the [cow/pig/dog]. | 我们去喂奶牛吧。",
        'The floor is dirty. | 地板很[脏/干净/整洁]。',
        'Dad is cutting the grass outside. | 爸爸正在外面[割草/浇花/扫院子]。',
        "Look, Mum! My room is tidy now. | 妈妈，看！我的房间现在整洁了。 | [Good job!/I feel tired./It's a cow.]",
        'I wash the dishes. Ben takes out the rubbish. | 我洗碗，本倒垃圾。 | Who takes out the rubbish? | 谁倒垃圾？ | [Ben/Mum/Dad]',
      ],
      speaking: [
        'I am a good helper. | 我是个好帮手。',
        'I sometimes water the flowers. | 我有时给花浇水。',
        'This chore is easy. | 这件家务很容易。',
        'I feel tired but happy. | 我觉得很累，但很开心。',
      ],
    },
    {
      number: 3,
      title: say('天气怎么样？', "What's the weather like?"),
      pages: [26, 37],
      topic: 'weather',
      scenario: 'weather-call',
      words: `weather; sunny; cloud; by#near; cloudy; wind; blow; windy; rain; rainy; snow; any; cold; or; enjoy;
        diary; teacher; taste; ice cream; real; later; coat; turn; turn on; TV; report`,
      patterns: [
        {
          rule: 'it-is',
          fill: "It's [windy/wind/blow] today. | 今天有风。",
          reorder: 'It is <cold> and <rainy>. | 天又冷又下雨。',
          quizReorder: 'It is very sunny. | 天气很晴朗。',
        },
        {
          rule: 'phrases',
          fill: 'Turn [on/in/at] the TV, please. | 请打开电视。',
          reorder: 'Put on your coat. = Put your coat on. | 穿上你的外套。',
        },
      ],
      listening: [
        "It's [sunny/rainy/windy] in Beijing. | 北京是晴天。",
        'I enjoy the [snow/rain/wind]. | 我喜欢雪。',
        'Here is the weather report. | 下面是[天气预报/我的日记/电视节目]。',
        'The [ice cream/cake/tea] tastes good. | 冰激凌很好吃。',
        "What's the weather like? | 天气怎么样？ | [It's cloudy./It's Monday./It's a coat.]",
        "It's rainy in London and sunny in Hainan. | 伦敦下雨，海南是晴天。 | What's the weather like in London? | 伦敦天气怎么样？ | [rainy/sunny/windy]",
      ],
      speaking: [
        'Is it sunny or cloudy? | 是晴天还是多云？',
        'The wind is blowing. | 风在吹。',
        'Look at the white clouds. | 看那些白云。',
        'I write a weather diary. | 我写天气日记。',
      ],
    },
    {
      number: 4,
      title: say('美妙的四季', 'Wonderful seasons'),
      pages: [38, 49],
      topic: 'weather',
      scenario: 'favourite-season',
      words: `season; spring; summer; autumn; winter; favourite; birthday; fly; snowstorm; beach; sea; equator;
        round#again; all year round; quite; join`,
      patterns: [
        {
          rule: 'time-words',
          fill: 'My birthday is [in/on/at] spring. | 我的生日在春天。',
          reorder: 'We fly kites {in autumn}. | 我们秋天放风筝。',
        },
        {
          rule: 'question-words',
          fill: '[Which/Who/Where] season do you like? | 你喜欢哪个季节？',
          reorder: 'Why do you like summer? | 你为什么喜欢夏天？',
        },
      ],
      listening: [
        'Winter is quite cold. | [冬天/秋天/春天]相当冷。',
        'We play on the [beach/grass/ice]. | 我们在海滩上玩。',
        'A snowstorm is coming. | [暴风雪/春天/生日]要来了。',
        "It's hot all year round. | [一年到头/整个夏天/今天一天]都很热。",
        "What's your favourite season? | 你最喜欢哪个季节？ | [Spring./Sunday./The sea.]",
        'I like summer, but my sister likes winter. | 我喜欢夏天，但我妹妹喜欢冬天。 | Which season does the sister like? | 妹妹喜欢哪个季节？ | [winter/summer/spring]',
      ],
      speaking: [
        'My favourite season is autumn. | 我最喜欢的季节是秋天。',
        'I swim in the sea in summer. | 我夏天在海里游泳。',
        'Come and join us! | 来加入我们吧！',
        'There are four seasons in a year. | 一年有四个季节。',
      ],
    },
    {
      number: 5,
      title: say('我们出发吧！', "Let's go!"),
      pages: [50, 61],
      topic: 'travel',
      scenario: 'getting-to-school',
      words: `bus; car; train; city; town; ship; plane; sky; place; near; travel; way; picnic; minute; wear; live;
        away; truck; bamboo; bike; ring; beep; subway; whoosh; tram; chug`,
      patterns: [
        {
          rule: 'transport',
          fill: 'We travel [by/on/at] train. | 我们坐火车旅行。',
          reorder: 'I go to school by bike. = I go by bike to school. | 我骑自行车上学。',
        },
        {
          rule: 'present-simple',
          fill: 'She [lives/live/living] in a small town. | 她住在一个小镇上。',
          reorder: 'He lives near the city. | 他住在城市附近。',
        },
      ],
      listening: [
        "Let's take the [subway/bus/ship]. | 我们坐地铁吧。",
        'The [plane/kite/bird] is in the sky. | 飞机在天上。',
        'Here comes a [truck/tram/bike]. | 来了一辆卡车。',
        "It's [ten/five/fifteen] minutes away. | 离这里有十分钟的路程。",
        'How do you get there? | 你怎么去那里？ | [By bus./In the town./For a picnic.]',
        'We go to Hainan by plane and come back by ship. | 我们坐飞机去海南，坐轮船回来。 | How do we come back? | 我们怎么回来？ | [ship/plane/train]',
      ],
      speaking: [
        "Let's go by car. | 我们坐小汽车去吧。",
        'I live near my school. | 我住在学校附近。',
        "It's a good place for a picnic. | 这是个野餐的好地方。",
        'I like to travel. | 我喜欢旅行。',
      ],
    },
    {
      number: 6,
      title: say('找到你的路', 'Find your way'),
      pages: [62, 74],
      topic: 'places',
      scenario: 'asking-the-way',
      words: `wheel; left; straight; library; centre; cinema; hospital; supermarket; museum; tomorrow; woman; wish;
        step; own; on one's own; cross; careful; be careful; underground#below`,
      patterns: [
        {
          rule: 'directions',
          fill: 'Turn [left/right/straight] at the cinema. | 在电影院向左转。',
          reorder: 'Go straight to the library. | 直走到图书馆。',
          quizFill: 'Turn [right/left/straight] at the library. | 在图书馆向右转。',
        },
        {
          rule: 'commands',
          fill: '[Be/Is/Are] careful on the road. | 在路上要小心。',
          reorder: "Don't cross the road here. | 不要在这里过马路。",
        },
      ],
      listening: [
        'Where is the [museum/hospital/cinema]? | 博物馆在哪里？',
        'The [supermarket/hospital/museum] is on your left. | 超市在你的左边。',
        "It's in the city centre. | 它在[市中心/地下/图书馆里]。",
        'I can go on my own. | 我可以[自己去/明天去/直走]。',
        "How can I get to the hospital? | 我怎样才能到医院？ | [Go straight on./Tomorrow./It's a wheel.]",
        "Today I'm going to the museum. Tomorrow I'm going to the cinema. | 我今天去博物馆，明天去电影院。 | Where am I going tomorrow? | 我明天去哪里？ | [cinema/museum/supermarket]",
      ],
      speaking: [
        'Where is the library? | 图书馆在哪里？',
        'Go straight and turn left. | 直走，然后向左转。',
        "Let's ask that woman. | 我们问问那位女士吧。",
        'See you tomorrow! | 明天见！',
      ],
    },
  ],
};
