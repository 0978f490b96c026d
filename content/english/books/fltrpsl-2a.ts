import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrpsl2a: BookSource = {
  publisher: 'fltrpsl',
  grade: 2,
  term: 'autumn',
  revision: null,
  units: [
    {
      number: 1,
      title: say('歌曲和球队', 'Songs and teams'),
      topic: 'hobbies',
      scenario: 'sports-club',
      words: 'song; come on; team',
      patterns: [
        {
          rule: 'like',
          fill: 'I [like/am/is] this song. | 我喜欢这首歌。',
          reorder: 'We like our team. | 我们喜欢我们的队。',
        },
        {
          rule: 'lets',
          fill: "Let's [sing/sings/singing] a song. | 我们唱首歌吧。",
          reorder: "Let's sing the new song. | 我们唱那首新歌吧。",
        },
      ],
      listening: [
        "It's my favourite song. | 这是我最喜欢的[歌/队/玩具]。",
        'Come on, Tom! | 汤姆，[加油/再见/坐下]！',
        "I'm in the [red/blue/green] team. | 我在红队。",
        'This is our [football/ping-pong/swimming] team. | 这是我们的足球队。',
        "Do you like this song? | 你喜欢这首歌吗？ | [Yes, I do./I'm seven./It's a team.]",
        'There are five boys and six girls in our team. | 我们队有五个男孩和六个女孩。 | How many girls? | 有几个女孩？ | [six/five/eleven]',
      ],
      speaking: [
        "Come on, let's play! | 来吧，我们一起玩！",
        'We are a good team. | 我们是一支很棒的队伍。',
        'I can sing this song. | 我会唱这首歌。',
        "What's your favourite song? | 你最喜欢哪首歌？",
      ],
    },
    {
      number: 2,
      title: say('食物', 'Food'),
      topic: 'food',
      scenario: 'mealtime',
      words: 'meat; noodles; rice; sweets; children; ginger; nice; onion; ice cream',
      patterns: [
        {
          rule: 'negatives',
          fill: "I [don't/not/am not] like ginger. | 我不喜欢姜。",
          reorder: "I don't like onions. | 我不喜欢洋葱。",
        },
        {
          rule: 'like',
          fill: 'Children [like/likes/are] sweets. | 孩子们喜欢糖果。',
          reorder: 'I like ice cream. | 我喜欢冰激凌。',
        },
      ],
      listening: [
        'I like [noodles/meat/sweets]. | 我喜欢面条。',
        'The [rice/meat/ice cream] is nice. | 米饭很好吃。',
        "I don't like [meat/rice/ginger]. | 我不喜欢肉。",
        'This is an [onion/egg/ice cream]. | 这是一个洋葱。',
        "I don't like sweets. I like ice cream. | 我不喜欢糖果，我喜欢冰激凌。 | What do I like? | 我喜欢什么？ | [ice cream/sweets/rice]",
        'The rice is for Mum. The meat is for Dad. | 米饭是给妈妈的，肉是给爸爸的。 | What is for Dad? | 给爸爸的是什么？ | [meat/rice/onion]',
      ],
      speaking: [
        'I like meat and rice. | 我喜欢肉和米饭。',
        'These noodles are nice. | 这些面条很好吃。',
        'No ginger, please. | 请不要放姜。',
        'The children are happy. | 孩子们很开心。',
      ],
    },
    {
      number: 3,
      title: say('水果', 'Fruit'),
      topic: 'food',
      scenario: 'mealtime',
      words: `banana; apple; milk; orange; fruit; milkshake; Here you are.; everything; tomato; really; their;
        favourite`,
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Do/Are/Is] you like bananas? | 你喜欢香蕉吗？',
          reorder: 'Do they like milk? | 他们喜欢牛奶吗？',
        },
        {
          rule: 'possessives',
          fill: 'This is [their/they/them] fruit. | 这是他们的水果。',
          reorder: 'What is your favourite fruit? | 你最喜欢什么水果？',
        },
      ],
      listening: [
        'I really like [apples/bananas/oranges]. | 我真的很喜欢苹果。',
        'Here is a [tomato/banana/fish]. | 这里有一个西红柿。',
        'Do you want some [milk/rice/meat]? | 你想要些牛奶吗？',
        "It's a [banana/apple/orange] milkshake. | 这是一杯香蕉奶昔。",
        "An apple, please. | 请给我一个苹果。 | [Here you are./No, it's not./I'm fine.]",
        'I like apples, but oranges are my favourite. | 我喜欢苹果，但最喜欢橙子。 | What is my favourite fruit? | 我最喜欢什么水果？ | [oranges/apples/bananas]',
      ],
      speaking: [
        'Do you like oranges? | 你喜欢橙子吗？',
        'I love milkshakes. | 我很爱喝奶昔。',
        'I like everything! | 我什么都喜欢！',
        'Fruit is good for us. | 水果对我们有好处。',
      ],
    },
    {
      number: 4,
      title: say('衣服', 'Clothes'),
      topic: 'clothes',
      scenario: 'getting-dressed',
      words: "T-shirt; here's; dress; too#very; one#pronoun; doesn't; trousers; party",
      patterns: [
        {
          rule: 'present-simple',
          fill: 'She [likes/like/liking] this dress. | 她喜欢这条连衣裙。',
          reorder: 'He likes these trousers. | 他喜欢这条裤子。',
        },
        {
          rule: 'negatives',
          fill: "He [doesn't/don't/not] like this one. | 他不喜欢这一件。",
          reorder: "She doesn't like that T-shirt. | 她不喜欢那件T恤衫。",
        },
      ],
      listening: [
        "Here's your [T-shirt/dress/sock]. | 这是你的T恤衫。",
        'These [trousers/shoes/socks] are too big. | 这条裤子太大了。',
        'Amy has a new [dress/T-shirt/bag]. | 埃米有一条新连衣裙。',
        'This one is too small. | 这一件太[小/大/长]了。',
        "Lucy doesn't like the dress. She likes the trousers. | 露西不喜欢连衣裙，她喜欢裤子。 | What does Lucy like? | 露西喜欢什么？ | [trousers/dress/T-shirt]",
        "Let's go to the party! | 我们去参加聚会吧！ | [Good idea!/It's too long./Here's a dress.]",
      ],
      speaking: [
        'I like this one. | 我喜欢这一件。',
        'This dress is too long. | 这条连衣裙太长了。',
        'Come to my party! | 来参加我的聚会吧！',
        "Here's my new T-shirt. | 这是我的新T恤衫。",
      ],
    },
    {
      number: 5,
      title: say('我的一天', 'My day'),
      topic: 'time',
      scenario: 'my-day',
      words: 'get up; poster; go to school; have#eat; lunch; have lunch; home; go home; watch; watch TV',
      patterns: [
        {
          rule: 'time-words',
          fill: 'I get up [at/on/in] seven. | 我七点起床。',
          reorder: 'I have lunch {at twelve}. | 我十二点吃午饭。',
        },
        {
          rule: 'phrases',
          fill: 'We [watch/look/have] TV at home. | 我们在家看电视。',
          reorder: 'I go to school. | 我去上学。',
        },
      ],
      listening: [
        'I go home at [four/five/three]. | 我四点回家。',
        "Let's have lunch. | 我们[吃午饭/回家/看电视]吧。",
        'Get up, Ben! | 本，[起床/回家/上学]啦！',
        'I [watch TV/swim/dance] with Dad. | 我和爸爸一起看电视。',
        'I get up at six and go to school at eight. | 我六点起床，八点上学。 | I go to school at ...? | 我几点上学？ | [eight/six/seven]',
        "Amy is not at school. She's at home. | 埃米不在学校，她在家。 | Where is Amy? | 埃米在哪里？ | [home/school/car]",
      ],
      speaking: [
        "Let's go home. | 我们回家吧。",
        'I have lunch at school. | 我在学校吃午饭。',
        'Look at my poster. | 看看我的海报。',
        'I watch TV at six. | 我六点看电视。',
      ],
    },
    {
      number: 6,
      title: say('星期日', 'Sundays'),
      topic: 'hobbies',
      scenario: 'weekend-plans',
      words: 'on#day; Sunday; park; great; goal#sport; live; moon; sky; city',
      patterns: [
        {
          rule: 'time-words',
          fill: 'We play [on/in/at] Sundays. | 我们每个星期日都玩。',
          reorder: 'I swim {on Sundays}. | 我每个星期日都游泳。',
        },
        {
          rule: 'present-simple',
          fill: 'He [lives/live/living] in the city. | 他住在城市里。',
          reorder: 'Where do you live? | 你住在哪里？',
        },
      ],
      listening: [
        'Look at the [moon/city/tree]! | 看月亮！',
        'We play in the park. | 我们在[公园/学校/家]里玩。',
        'The sky is [blue/black/red]. | 天空是蓝色的。',
        "It's a big [city/house/tree]. | 这是一座大城市。",
        'Where does Tom live? | 汤姆住在哪里？ | [In Beijing./On Sunday./At seven.]',
        'On Sundays, I dance and Sam swims. | 每个星期日，我跳舞，萨姆游泳。 | What does Sam do? | 萨姆做什么？ | [swim/dance/sing]',
      ],
      speaking: [
        'I live in a big city. | 我住在一座大城市里。',
        'What a great goal! | 好棒的进球！',
        "Let's go to the park. | 我们去公园吧。",
        'The moon is in the sky. | 月亮挂在天上。',
      ],
    },
    {
      number: 7,
      title: say('出行', 'Getting around'),
      topic: 'travel',
      scenario: 'getting-to-school',
      words: `how; train; bus; beep; by; walk; How about ...?; goes; work; go to work; bike; with; run; holiday;
        on holiday; then; ship; plane; love`,
      patterns: [
        {
          rule: 'transport',
          fill: 'I go to school [by/on/with] bus. | 我坐公共汽车上学。',
          reorder: 'We go by train. | 我们坐火车去。',
        },
        {
          rule: 'present-simple',
          fill: 'Dad [goes/go/going] to work by bike. | 爸爸骑自行车上班。',
          reorder: 'She walks to school. | 她步行上学。',
          quizReorder: 'Mum walks to work. | 妈妈走路去上班。',
        },
      ],
      listening: [
        "Let's go by [plane/ship/train]. | 我们坐飞机去吧。",
        'I love my [bike/car/ship]. | 我很喜欢我的自行车。',
        'Here comes the [bus/train/ship]. | 公共汽车来了。',
        'We go on holiday by [ship/plane/bus]. | 我们坐轮船去度假。',
        'How do you go to school? | 你怎么去上学？ | [By bike./At eight./On Sunday.]',
        'Mum goes by train. Dad goes by bike. | 妈妈坐火车去，爸爸骑自行车去。 | How does Mum go? | 妈妈怎么去？ | [train/bike/plane]',
      ],
      speaking: [
        'I walk with my mum. | 我和妈妈一起走路。',
        'How about you? | 你呢？',
        'I love holidays. | 我喜欢假期。',
        'Mum goes to work by bus. | 妈妈坐公共汽车上班。',
      ],
    },
    {
      number: 8,
      title: say('周末', 'Weekends'),
      topic: 'hobbies',
      scenario: 'weekend-plans',
      words: 'watches; weekend; read; come; play#music; piano; music; listen; listen to; drum',
      patterns: [
        {
          rule: 'present-simple',
          fill: 'She [watches/watch/watching] TV at the weekend. | 她周末看电视。',
          reorder: 'He listens to music. | 他听音乐。',
        },
        {
          rule: 'articles',
          fill: 'I play [the/an/to] piano. | 我弹钢琴。',
          reorder: 'Tom plays the drums. | 汤姆打鼓。',
        },
      ],
      listening: [
        'This is my [drum/piano/book]. | 这是我的鼓。',
        'Lily plays the [piano/drum/ball]. | 莉莉弹钢琴。',
        'I read at the weekend. | 我周末[看书/看电视/听音乐]。',
        'Listen to the [music/bird/train]. | 听这段音乐。',
        "What do you do at the weekend? | 你周末做什么？ | [I read books./By bus./It's a drum.]",
        "Ben doesn't play the piano. He plays the drums. | 本不弹钢琴，他打鼓。 | What does Ben play? | 本演奏什么？ | [drums/piano/football]",
      ],
      speaking: [
        'I love music. | 我热爱音乐。',
        'Come and listen! | 快来听！',
        "Let's read a book. | 我们读一本书吧。",
        'Can you play the piano? | 你会弹钢琴吗？',
      ],
    },
    {
      number: 9,
      title: say('四季', 'Seasons'),
      topic: 'weather',
      scenario: 'favourite-season',
      words: `winter; fly; in#time; spring; summer; autumn; skating; go skating; warm; wear; jacket; sunglasses;
        cool; sweater; glove; cold; coat`,
      patterns: [
        {
          rule: 'time-words',
          fill: 'We go skating [in/on/at] winter. | 我们冬天去滑冰。',
          reorder: 'We fly kites {in spring}. | 我们春天放风筝。',
          quizReorder: 'It is cold {in winter}. | 冬天很冷。',
        },
        {
          rule: 'it-is',
          fill: "[It's/I'm/Let's] cool in autumn. | 秋天很凉爽。",
          reorder: 'It is warm {today}. | 今天很暖和。',
        },
      ],
      listening: [
        'I wear [gloves/sunglasses/socks] in winter. | 我冬天戴手套。',
        'Put on your [sweater/gloves/sunglasses]. | 穿上你的毛衣。',
        "It's hot in summer. | [夏天很热/春天很暖和/冬天很冷]。",
        "Let's [go skating/go swimming/dance]. | 我们去滑冰吧。",
        "It's very cold today. | 今天很冷。 | [Wear your coat./Wear your shorts./Let's go swimming.]",
        'I wear a jacket in spring and a T-shirt in summer. | 我春天穿夹克衫，夏天穿T恤衫。 | What do I wear in spring? | 我春天穿什么？ | [jacket/T-shirt/dress]',
      ],
      speaking: [
        'I like autumn. | 我喜欢秋天。',
        'My coat is warm. | 我的外套很暖和。',
        "It's cold in winter. | 冬天很冷。",
        'I wear sunglasses in summer. | 我夏天戴太阳镜。',
      ],
    },
    {
      number: 10,
      title: say('新年', 'New Year'),
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `year; Happy New Year!; come in; present; dumpling; eat; Chinese; hair; firecracker; have; Christmas;
        wish; dinner`,
      patterns: [
        {
          rule: 'polite',
          fill: '[Come/Go/Eat] in, please. | 请进。',
          reorder: 'Here is your present. = Your present is here. | 你的礼物在这里。',
        },
        {
          rule: 'present-simple',
          fill: 'We [eat/eats/eating] dumplings at New Year. | 我们过年吃饺子。',
          reorder: 'We have a big dinner. | 我们吃一顿丰盛的晚餐。',
          quizReorder: 'My sister eats dumplings. | 我的姐姐吃饺子。',
        },
      ],
      listening: [
        'I love [dumplings/noodles/sweets]. | 我爱吃饺子。',
        'Look at the [firecrackers/presents/dumplings]! | 看那些鞭炮！',
        'This [present/dumpling/drum] is for you. | 这个礼物是给你的。',
        'Her hair is long. | 她的[头发/裙子/外套]很长。',
        "Happy New Year, Lily! | 莉莉，新年快乐！ | [Happy New Year!/I'm eight./Here you are.]",
        "We don't have rice today. We have dumplings. | 我们今天不吃米饭，吃饺子。 | What do we eat? | 我们吃什么？ | [dumplings/rice/fish]",
      ],
      speaking: [
        'Happy Chinese New Year! | 春节快乐！',
        'Have some dumplings. | 吃些饺子吧。',
        'Thank you for the present. | 谢谢你的礼物。',
        "Let's eat dinner. | 我们吃晚饭吧。",
      ],
    },
  ],
};
