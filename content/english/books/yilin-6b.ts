import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin6b: BookSource = {
  publisher: 'yilin',
  grade: 6,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('狮子和老鼠', 'The lion and the mouse'),
      pages: [6, 15],
      topic: 'stories',
      scenario: 'at-the-library',
      words: `mouse; large; strong; walk by; wake ... up; some day; quietly; loudly; the next day; net; bite;
        sharp; ask; just then; soon; get out; happily; from then on; weak; cheer; hit; ground; deep; reach;
        pour ... into`,
      patterns: [
        {
          rule: 'adverbs',
          fill: 'The lion spoke [loudly/large/quietly]. | 狮子大声地说话。',
          reorder: 'The children cheered {happily}. = The children happily cheered. | 孩子们开心地欢呼。',
          quizFill: 'The mouse walked [quietly/quiet/loudly]. | 老鼠悄悄地走着。',
        },
        {
          rule: 'past-irregular',
          fill: 'The mouse [woke/wake/wakes] the lion up yesterday. | 昨天老鼠把狮子吵醒了。',
          reorder: 'He bit the net. | 他咬了那张网。',
          quizReorder: 'The mouse made a big hole. | 老鼠弄出了一个大洞。',
        },
      ],
      listening: [
        'A [mouse/lion/rabbit] walked by. | 一只老鼠走过。',
        'His teeth were sharp. | 他的牙齿很[锋利/大/结实]。',
        'The hole was too deep. | 这个洞太[深/大/小]了。',
        "I can't reach the [ball/apple/hat]. | 我够不着那个球。",
        "The lion couldn't get out. Just then, the mouse came to help. | 狮子出不去，就在那时，老鼠来帮忙了。 | Who was in the net? | 谁被困在网里？ | [lion/mouse/tiger]",
        'How did you get the ball out? | 你是怎么把球弄出来的？ | [I poured water into the hole./The next day./It was large.]',
      ],
      speaking: [
        'Some day I can help you. | 总有一天我能帮上你。',
        'The lion was large and strong. | 狮子又大又壮。',
        'Please speak quietly. | 请轻声说话。',
        'From then on, they were friends. | 从那时起，他们成了朋友。',
      ],
    },
    {
      number: 2,
      title: say('好习惯', 'Good habits'),
      pages: [16, 25],
      topic: 'health',
      scenario: 'my-day',
      words: 'child; habit; never; late; put ... in order; finish; tidy; bad; sleepy; last night; fast; go into',
      patterns: [
        {
          rule: 'frequency',
          fill: 'She [never/always/often] goes to bed late. | 她从不晚睡。',
          reorder: 'He is never late. | 他从不迟到。',
        },
        {
          rule: 'present-simple',
          fill: 'He [finishes/finish/finishing] his homework before dinner. | 他在晚饭前完成作业。',
          reorder: 'She puts her things in order. | 她把东西摆放得井井有条。',
        },
      ],
      listening: [
        'I feel sleepy. | 我觉得很[困/饿/难过]。',
        'His room is tidy. | 他的房间很[整洁/脏/大]。',
        'I went to bed at [eleven/nine/seven] last night. | 我昨晚十一点睡的觉。',
        "Don't eat too fast. | 不要吃得太[快/晚/多]。",
        'Why are you so sleepy? | 你为什么这么困？ | [I went to bed late./I have a good habit./I run fast.]',
        "Sam's desk is always tidy. Tom never puts his books in order. | 萨姆的书桌总是很整洁，汤姆从不整理书。 | Who has a good habit? | 谁有好习惯？ | [Sam/Tom/Ben]",
      ],
      speaking: [
        'Getting up early is a good habit. | 早起是个好习惯。',
        'I keep my desk tidy. | 我保持书桌整洁。',
        'Did you sleep well last night? | 你昨晚睡得好吗？',
        'I finish my homework first. | 我先完成作业。',
      ],
    },
    {
      number: 3,
      title: say('健康的饮食', 'A healthy diet'),
      pages: [26, 35],
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: 'healthy; diet; a little; a few; at a time; cola; too much; need',
      patterns: [
        {
          rule: 'amounts',
          fill: 'I eat [a few/a little/much] eggs every week. | 我每周吃几个鸡蛋。',
          reorder: 'She eats a little rice. | 她吃一点米饭。',
        },
        {
          rule: 'should',
          fill: "You shouldn't [drink/drinks/drank] too much cola. | 你不应该喝太多可乐。",
          reorder: 'We should have a healthy diet. | 我们应该健康饮食。',
        },
      ],
      listening: [
        'We need a few [tomatoes/potatoes/eggs]. | 我们需要几个西红柿。',
        'There is a little [milk/cola/tea] in the glass. | 杯子里有一点牛奶。',
        "That's too much meat. | 肉[太多了/只有一点/不够了]。",
        'Eat a little at a time. | [每次吃一点/每天吃几个/不要吃太快]。',
        'Does Ben have a healthy diet? | 本的饮食健康吗？ | [Yes, he does./Yes, he is./Only a few.]',
        'Amy drinks a lot of water and only a little cola. | 埃米喝很多水，只喝一点可乐。 | What does she drink more of? | 她喝哪一样更多？ | [water/cola/milk]',
      ],
      speaking: [
        'My diet is healthy. | 我的饮食很健康。',
        'We need vegetables every day. | 我们每天都需要蔬菜。',
        'Just a little, please. | 请只给我一点。',
        'Can I have a few grapes? | 我可以吃几颗葡萄吗？',
      ],
    },
    {
      number: 4,
      title: say('交通安全', 'Road safety'),
      pages: [36, 45],
      topic: 'rules',
      scenario: 'getting-to-school',
      words: `road; safety; cross; safely; must; zebra crossing; safe; pavement; look out for; follow; rule; stay;
        light`,
      patterns: [
        {
          rule: 'should',
          fill: "You [mustn't/must/can] play on the road. | 你不准在马路上玩。",
          reorder: 'We must follow the rules. | 我们必须遵守规则。',
        },
        {
          rule: 'adverbs',
          fill: 'How can we cross the road [safely/safe/safety]? | 我们怎样才能安全地过马路？',
          reorder: 'Ride your bike {safely}. | 安全地骑车。',
        },
      ],
      listening: [
        'Look for a [zebra crossing/traffic light/bus]. | 找一条斑马线。',
        'Wait on the pavement. | 在[人行道/马路/斑马线]上等。',
        'Look out for [bikes/cars/trains]. | 当心自行车。',
        'The light is [green/red/yellow] now. | 现在是绿灯。',
        "Can I cross when the light is red? | 红灯时我能过马路吗？ | [No, you mustn't./Yes, you must./It's a pavement.]",
        'Lucy stays on the pavement. Tom runs on the road. | 露西待在人行道上，汤姆在马路上跑。 | Who follows the rules? | 谁遵守了规则？ | [Lucy/Tom/Sam]',
      ],
      speaking: [
        'Road safety is important. | 道路安全很重要。',
        'We must look left and right. | 我们必须左右看。',
        'Follow the rules and stay safe. | 遵守规则，保证安全。',
        "Let's use the zebra crossing. | 我们走斑马线吧。",
      ],
    },
    {
      number: 5,
      title: say('一场聚会', 'A party'),
      pages: [48, 57],
      topic: 'festivals',
      scenario: 'birthday-party',
      words: "Children's Day; clown; balloon; appear; begin; put on#show",
      patterns: [
        {
          rule: 'going-to',
          fill: 'We are going to [put/puts/putting] on a play. | 我们打算演一出戏。',
          reorder: 'I am going to bring balloons. | 我打算带气球来。',
        },
        {
          rule: 'question-words',
          fill: '[When/Who/What] does the party begin? | 聚会什么时候开始？',
          reorder: 'Who is going to be the clown? | 谁来扮小丑？',
        },
      ],
      listening: [
        'A [clown/fairy/robot] appears. | 一个小丑出现了。',
        'Here are some [balloons/gifts/candles] for you. | 这些气球是给你的。',
        'The party begins at [two/four/ten]. | 聚会两点开始。',
        "It's Children's Day tomorrow. | 明天是[儿童节/母亲节/春节]。",
        "What are you going to do at the party? | 你打算在聚会上做什么？ | [Put on a show./It began at three./It's a balloon.]",
        'Ben is going to bring fruit. Amy is going to bring balloons. | 本打算带水果，埃米打算带气球。 | Who will bring balloons? | 谁会带气球？ | [Amy/Ben/Lily]',
      ],
      speaking: [
        "Happy Children's Day! | 儿童节快乐！",
        'Let the party begin! | 聚会开始吧！',
        'The clown has a red nose. | 小丑有一个红鼻子。',
        "Let's put on a show. | 我们来表演个节目吧。",
      ],
    },
    {
      number: 6,
      title: say('一个有趣的国家', 'An interesting country'),
      pages: [58, 67],
      topic: 'travel',
      scenario: 'planning-a-trip',
      words: `country; learn; about; next week; find out; magazine; kangaroo; koala; lover; Australian Football;
        exciting; Sydney; welcome; visitor; London; Oxford; Big Ben; London Eye; Tower Bridge; like#as;
        What do you think?`,
      patterns: [
        {
          rule: 'will',
          fill: 'We will [learn/learns/learned] about this country next week. | 我们下周将了解这个国家。',
          reorder: 'You will find kangaroos {there}. | 你会在那里看到袋鼠。',
        },
        {
          rule: 'phrases',
          fill: 'I want to find [out/up/off] about London. | 我想了解伦敦。',
          reorder: 'What is the weather like? | 天气怎么样？',
        },
      ],
      listening: [
        'The [koala/kangaroo/panda] is sleeping. | 考拉正在睡觉。',
        'I read about it in a magazine. | 我是在[杂志/邮件/电子书]上读到的。',
        'The game is exciting. | 这场比赛很[激动人心/难/长]。',
        'Many visitors go to Sydney. | 许多游客去[悉尼/伦敦/牛津]。',
        'You can see Big Ben and Tower Bridge there. | 你在那里能看到大本钟和塔桥。 | Which city is it? | 那是哪座城市？ | [London/Sydney/Beijing]',
        "I think koalas are cute. What do you think? | 我觉得考拉很可爱，你觉得呢？ | [I think so, too./Next week./You're welcome.]",
      ],
      speaking: [
        'Welcome to our country! | 欢迎来到我们的国家！',
        'Kangaroos can jump very far. | 袋鼠能跳得很远。',
        'I am a sports lover. | 我是一个体育爱好者。',
        'I want to see the London Eye. | 我想去看伦敦眼。',
      ],
    },
    {
      number: 7,
      title: say('暑假计划', 'Summer holiday plans'),
      pages: [68, 77],
      topic: 'travel',
      scenario: 'planning-a-trip',
      words: `summer holiday; will; go back to; how long; stay; sound#verb; Disneyland; Ocean Park; Taipei; travel;
        traveller; travel around the world`,
      patterns: [
        {
          rule: 'will',
          fill: 'I will [travel/travels/travelled] to Taipei. | 我将去台北旅行。',
          reorder: 'She will go back to London. | 她将回伦敦。',
        },
        {
          rule: 'how-questions',
          fill: 'How [long/many/old] will you stay there? | 你会在那里待多久？',
          reorder: 'How long is the summer holiday? | 暑假有多长？',
        },
      ],
      listening: [
        'We will go by [train/plane/ship]. | 我们将坐火车去。',
        'I will stay for [three/five/two] weeks. | 我将待三个星期。',
        'We will visit Ocean Park. | 我们将去[海洋公园/迪士尼乐园/台北]玩。',
        'My uncle is a traveller. | 我叔叔是一位[旅行家/科学家/司机]。',
        'I will go to Disneyland this summer. | 今年夏天我要去迪士尼乐园。 | [That sounds great!/For a week./I stayed at home.]',
        'Tom will stay in Beijing. Lucy will travel to Hainan. | 汤姆将留在北京，露西将去海南旅行。 | Where will Lucy go? | 露西将去哪里？ | [Hainan/Beijing/London]',
      ],
      speaking: [
        'I want to travel around the world. | 我想环游世界。',
        'That sounds like fun. | 那听起来很有趣。',
        'Where will you go? | 你会去哪里？',
        'Have a nice summer holiday! | 祝你暑假愉快！',
      ],
    },
    {
      number: 8,
      title: say('我们的梦想', 'Our dreams'),
      pages: [78, 87],
      topic: 'jobs',
      scenario: 'dream-job',
      words: `dream; future; care about; astronaut; spaceship; Moon; football player; World Cup; dancer; pianist;
        come true; take care of; scientist; artist; paint`,
      patterns: [
        {
          rule: 'want',
          fill: 'I want [to be/be/being] an astronaut. | 我想成为宇航员。',
          reorder: 'She wants to be a pianist. | 她想成为钢琴家。',
        },
        {
          rule: 'will',
          fill: 'Your dream will [come/comes/came] true. | 你的梦想会实现的。',
          reorder: 'I will fly a spaceship. | 我将驾驶宇宙飞船。',
        },
      ],
      listening: [
        'He wants to be an artist. | 他想成为[画家/宇航员/钢琴家]。',
        'She is a good [dancer/scientist/teacher]. | 她是一位优秀的舞蹈演员。',
        'I want to walk on the [Moon/road/mountain]. | 我想在月球上行走。',
        'I will take care of sick children. | 我将[照顾/教/画]生病的孩子。',
        'Sam wants to play in the World Cup. | 萨姆想参加世界杯。 | What does he want to be? | 他想成为什么？ | [A football player./A pianist./An artist.]',
        "What's your dream? | 你的梦想是什么？ | [To be a scientist./In the future./It came true.]",
      ],
      speaking: [
        'I have a big dream. | 我有一个大大的梦想。',
        'What will you be in the future? | 你将来会做什么？',
        'I care about animals. | 我关心动物。',
        'I want to paint beautiful pictures. | 我想画出美丽的画。',
      ],
    },
  ],
};
