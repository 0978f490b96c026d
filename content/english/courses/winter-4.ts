import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const winter4: CourseSource = {
  id: 'english-winter-4',
  kind: 'holiday',
  grades: [4, 4],
  title: say('四年级英语寒假课', 'Grade 4 winter English'),
  blurb: say(
    '六天，用天气、家务、出行和职业的句型讲自己的寒假。',
    'Six days of weather, chores, travel and jobs, all about your own holiday.',
  ),
  units: [
    {
      number: 1,
      title: say('第1天 · 南方和北方', 'Day 1 · Snow and sunshine'),
      topic: 'weather',
      scenario: 'weather-call',
      words: 'weather; snowy; sunny; windy; warm; cold',
      patterns: [
        {
          rule: 'it-is',
          fill: "It's [snowy/snow/sunny] in Beijing. | 北京在下雪。",
          reorder: 'It is warm {in Hainan}. | 海南很暖和。',
        },
        {
          rule: 'yes-no',
          fill: '[Is/Does/Are] it cold there? | 那里冷吗？',
          reorder: 'Do you like snowy weather? | 你喜欢下雪天吗？',
        },
      ],
      listening: [
        "It's [windy/sunny/snowy] outside. | 外面在刮风。",
        'The water is cold. | 水很[冷/暖和/热]。',
        'I love [sunny/rainy/snowy] days. | 我喜欢晴天。',
        'This [hat/coat/sock] keeps me warm. | 这顶帽子让我很暖和。',
        "How's the weather in Shanghai? | 上海的天气怎么样？ | [It's cold and windy./It's a big city./It's Sunday.]",
        "It's sunny here, but it's snowy at Grandma's. | 这里是晴天，但奶奶家在下雪。 | What's the weather like here? | 这里天气怎么样？ | [sunny/snowy/rainy]",
      ],
      speaking: [
        'What cold weather! | 天气真冷！',
        'Keep warm! | 注意保暖！',
        "It's sunny. Let's go out. | 天晴了，我们出去吧。",
        'Is it windy today? | 今天有风吗？',
      ],
    },
    {
      number: 2,
      title: say('第2天 · 大扫除', 'Day 2 · The big clean'),
      topic: 'home',
      scenario: 'helping-at-home',
      words: 'sweep; clean; wash; floor; window; tidy',
      patterns: [
        {
          rule: 'can',
          fill: 'I can [sweep/sweeps/sweeping] the floor. | 我会扫地。',
          reorder: 'Can you clean the window? | 你能擦窗户吗？',
        },
        {
          rule: 'present-simple',
          fill: 'Dad [washes/wash/washing] the clothes. | 爸爸洗衣服。',
          reorder: 'She tidies her room. | 她整理她的房间。',
        },
      ],
      listening: [
        "Let's clean the [door/window/table]. | 我们来擦门吧。",
        'Please wash the [dishes/socks/apples]. | 请把盘子洗了。',
        'My room is tidy. | 我的房间很[整洁/脏/大]。',
        'There is a [book/ball/shoe] on the floor. | 地板上有一本书。',
        "Who can sweep the floor? | 谁能扫地？ | [I can./It's dirty./Yes, it is.]",
        'The window is clean, but the desk is still dirty. | 窗户干净了，但书桌还很脏。 | What do we need to clean? | 还需要擦什么？ | [desk/window/door]',
      ],
      speaking: [
        "Let's tidy up together. | 我们一起收拾吧。",
        'I wash my own socks. | 我自己洗袜子。',
        'The floor is so clean! | 地板真干净！',
        'I help Mum clean the house. | 我帮妈妈打扫屋子。',
      ],
    },
    {
      number: 3,
      title: say('第3天 · 回家的路', 'Day 3 · The way home'),
      topic: 'travel',
      scenario: 'getting-to-school',
      words: 'travel; train; subway; plane; ticket; far',
      patterns: [
        {
          rule: 'transport',
          fill: 'We travel [by/on/at] plane. | 我们坐飞机出行。',
          reorder: "Let's take the subway. | 我们坐地铁吧。",
        },
        {
          rule: 'question-words',
          fill: '[Where/Who/Why] is my ticket? | 我的票在哪里？',
          reorder: 'When does the train come? | 火车什么时候来？',
        },
      ],
      listening: [
        'Here is your [ticket/bag/map]. | 这是你的票。',
        'The [train/plane/bus] is very fast. | 火车很快。',
        'Grandma lives far away. | 奶奶住得很[远/近/高]。',
        'We need [three/four/two] tickets. | 我们需要三张票。',
        'How do you travel to Beijing? | 你怎么去北京？ | [By train./On Monday./With Dad.]',
        'Hainan is too far for the bus, so we take a plane. | 海南太远，不能坐汽车，所以我们坐飞机。 | How do we travel? | 我们怎么去？ | [plane/bus/ship]',
      ],
      speaking: [
        'I like to travel by train. | 我喜欢坐火车旅行。',
        'Is it far from here? | 离这里远吗？',
        'Two tickets, please. | 请给我两张票。',
        'The subway is near our home. | 地铁在我们家附近。',
      ],
    },
    {
      number: 4,
      title: say('第4天 · 过年还在忙的人', 'Day 4 · Working at New Year'),
      topic: 'jobs',
      scenario: 'dream-job',
      words: 'doctor; driver; nurse; firefighter; busy; job',
      patterns: [
        {
          rule: 'present-simple',
          fill: 'A nurse [works/work/working] at New Year, too. | 护士过年也要工作。',
          reorder: 'The driver takes us home. | 司机送我们回家。',
        },
        {
          rule: 'be',
          fill: 'The doctors [are/is/am] busy. | 医生们很忙。',
          reorder: 'His job is important. | 他的工作很重要。',
        },
      ],
      listening: [
        'My uncle is a [firefighter/doctor/farmer]. | 我叔叔是消防员。',
        'She is a [bus/train/truck] driver. | 她是公共汽车司机。',
        'The [nurse/teacher/farmer] is very kind. | 这位护士很亲切。',
        'Dad is busy today. | 爸爸今天很[忙/累/开心]。',
        "What's your mother's job? | 你妈妈是做什么工作的？ | [She's a doctor./She's busy./She's at home.]",
        'There are two doctors and six nurses here today. | 今天这里有两名医生和六名护士。 | How many nurses? | 有几名护士？ | [six/two/eight]',
      ],
      speaking: [
        'Thank you, driver! | 谢谢您，司机师傅！',
        'Firefighters help people. | 消防员帮助人们。',
        "It's a busy job. | 这是一份忙碌的工作。",
        'I want to be a nurse. | 我想当护士。',
      ],
    },
    {
      number: 5,
      title: say('第5天 · 新衣服', 'Day 5 · New clothes'),
      topic: 'clothes',
      scenario: 'getting-dressed',
      words: 'wear; sweater; coat; scarf; whose; mine',
      patterns: [
        {
          rule: 'question-words',
          fill: '[Whose/Who/Which] scarf is this? | 这是谁的围巾？',
          reorder: 'Which coat do you like? | 你喜欢哪件外套？',
        },
        {
          rule: 'possessives',
          fill: 'The red sweater is [mine/my/me]. | 那件红毛衣是我的。',
          reorder: 'This is her scarf. | 这是她的围巾。',
        },
      ],
      listening: [
        'I am wearing a new [sweater/dress/cap] today. | 我今天穿了一件新毛衣。',
        'The [yellow/green/red] coat is mine. | 那件黄外套是我的。',
        'Whose [gloves/socks/shoes] are these? | 这是谁的手套？',
        'Grandma is making me a [scarf/sweater/skirt]. | 奶奶正在给我织围巾。',
        "Is this coat Amy's? | 这件外套是埃米的吗？ | [No, it's mine./No, I'm not./It's cold.]",
        "Ben's scarf is blue. Mine is white. | 本的围巾是蓝色的，我的是白色的。 | What colour is my scarf? | 我的围巾是什么颜色的？ | [white/blue/red]",
      ],
      speaking: [
        'Can I wear my new coat? | 我可以穿新外套吗？',
        'Your sweater looks warm. | 你的毛衣看起来很暖和。',
        'That one is mine. | 那件是我的。',
        'We wear red at New Year. | 我们过年穿红色。',
      ],
    },
    {
      number: 6,
      title: say('第6天 · 冬天也运动', 'Day 6 · Winter sport'),
      topic: 'sport',
      scenario: 'sports-club',
      words: 'skate; ski; jump; sport; try; strong',
      patterns: [
        {
          rule: 'can',
          fill: 'Can you [skate/skates/skating]? | 你会滑冰吗？',
          reorder: 'My brother can ski. | 我哥哥会滑雪。',
          quizFill: 'My sister can [ski/skis/skiing]. | 我的姐姐会滑雪。',
        },
        {
          rule: 'ing-forms',
          fill: 'I like [skiing/ski/skis]. | 我喜欢滑雪。',
          reorder: 'She is good at skating. | 她擅长滑冰。',
        },
      ],
      listening: [
        "Let's [ski/swim/dance] today. | 我们今天去滑雪吧。",
        'Sport makes us strong. | 运动让我们[强壮/开心/暖和]。',
        'Try again! | 再[试/跳/滑]一次！',
        'The [rabbit/dog/horse] jumps in the snow. | 兔子在雪地里跳。',
        "What's your favourite winter sport? | 你最喜欢的冬季运动是什么？ | [Skating./Snowy./Sweaters.]",
        "Lily can't ski, but she can skate. | 莉莉不会滑雪，但会滑冰。 | What can Lily do? | 莉莉会做什么？ | [skate/ski/swim]",
      ],
      speaking: [
        'Let me try! | 让我试试！',
        'I do sport every day. | 我每天做运动。',
        'I want to be strong. | 我想变得强壮。',
        'How high can you jump? | 你能跳多高？',
      ],
    },
  ],
};
