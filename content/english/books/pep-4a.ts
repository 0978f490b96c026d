import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep4a: BookSource = {
  publisher: 'pep',
  grade: 4,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('在家帮忙', 'Helping at home'),
      pages: [2, 13],
      topic: 'jobs',
      scenario: 'helping-at-home',
      words: `PE; job; doctor; farmer; nurse; office worker; factory worker; busy; tired; chore; cook; clean; room;
        look after; sweep; floor; together; people; child`,
      patterns: [
        {
          rule: 'question-words',
          fill: "[What's/Who's/Where's] your mother's job? | 你妈妈是做什么工作的？",
          reorder: "What is your father's job? | 你爸爸是做什么工作的？",
        },
        {
          rule: 'articles',
          fill: 'My aunt is [an/a/two] office worker. | 我的姑姑是一名公司职员。',
          reorder: 'He is a factory worker. | 他是一名工厂工人。',
        },
        {
          rule: 'can',
          fill: 'I can [sweep/sweeps/sweeping] the floor. | 我会扫地。',
          reorder: 'I can look after my sister. | 我会照顾我的妹妹。',
        },
      ],
      listening: [
        'My mother is a [nurse/farmer/teacher]. | 我的妈妈是护士。',
        'I can [cook/sweep/sing] with Dad. | 我可以和爸爸一起做饭。',
        'Mum is busy and tired. | 妈妈[又忙又累/在打扫房间/是一名医生]。',
        'We clean the room together. | 我们一起[打扫房间/做饭/照顾宝宝]。',
        "What's your uncle's job? | 你叔叔是做什么工作的？ | [He's a doctor./He's tired./He's at home.]",
        "My dad is a doctor. My grandpa is a farmer. | 我爸爸是医生。我爷爷是农民。 | What is Grandpa's job? | 爷爷是做什么的？ | [farmer/doctor/factory worker]",
      ],
      speaking: [
        'My father is a PE teacher. | 我的爸爸是体育老师。',
        'Nurses look after people. | 护士照顾人们。',
        "Let's do the chores together. | 我们一起做家务吧。",
        'Are you tired? I can help. | 你累了吗？我可以帮忙。',
      ],
    },
    {
      number: 2,
      title: say('我的朋友', 'My friends'),
      pages: [14, 25],
      topic: 'friends',
      scenario: 'my-best-friend',
      words: 'his; strong; hair; kind; quiet; best; read; Chinese; play; game; football; basketball; always',
      patterns: [
        {
          rule: 'possessives',
          fill: 'This is my brother. [His/Her/He] name is Tom. | 这是我的哥哥。他的名字叫汤姆。',
          reorder: 'Who is your best friend? | 谁是你最好的朋友？',
        },
        {
          rule: 'have',
          fill: 'Lucy [has/have/is] long hair. | 露西留着长头发。',
          reorder: 'He has short black hair. | 他留着黑色的短发。',
        },
        {
          rule: 'present-simple',
          fill: 'My friend always [helps/help/helping] me. | 我的朋友总是帮助我。',
          reorder: 'We play football {together}. | 我们一起踢足球。',
        },
      ],
      listening: [
        "Let's play [basketball/football/a game]. | 我们打篮球吧。",
        'My friend is very [kind/quiet/strong]. | 我的朋友非常友好。',
        'He is tall and strong. | 他[又高又壮/又高又瘦/又矮又壮]。',
        'She likes reading Chinese books. | 她喜欢[读中文书/读英文书/唱中文歌]。',
        "What's his name? | 他叫什么名字？ | [His name is Ben./He is quiet./He has short hair.]",
        'Lily has long hair. Amy has short hair. | 莉莉留着长发。埃米留着短发。 | Who has short hair? | 谁留着短发？ | [Amy/Lily/Lucy]',
      ],
      speaking: [
        'Tom is my best friend. | 汤姆是我最好的朋友。',
        'She is quiet and kind. | 她文静又友好。',
        'We always read together. | 我们总是一起读书。',
        'Do you like this game? | 你喜欢这个游戏吗？',
      ],
    },
    {
      number: 3,
      title: say('我们生活的地方', 'Places we live in'),
      pages: [26, 37],
      topic: 'places',
      scenario: 'asking-the-way',
      words: `afternoon; there; playground; park; over#across; hospital; shop; toilet; bus stop; library; sport;
        walk; community; favourite; place; photo; story; buy`,
      patterns: [
        {
          rule: 'there-be',
          fill: 'There [is/are/am] a library in our community. | 我们社区里有一个图书馆。',
          reorder: 'There is a big playground. | 有一个大操场。',
        },
        {
          rule: 'plurals',
          fill: 'There are two [shops/shop/a shop] here. | 这里有两家商店。',
          reorder: 'There are many nice places. | 有许多好地方。',
        },
        {
          rule: 'lets',
          fill: "Let's [walk/walks/walking] to the park. | 我们走路去公园吧。",
          reorder: "Let's go to the bus stop. | 我们去公共汽车站吧。",
        },
      ],
      listening: [
        'There is a [hospital/shop/bus stop] over there. | 那边有一家医院。',
        'Where is the [toilet/library/playground]? | 厕所在哪里？',
        'My favourite place is the park. | 我最喜欢的地方是[公园/操场/图书馆]。',
        'We do sports in the afternoon. | 我们下午[做运动/读故事/拍照片]。',
        "Where can I buy bread? | 我在哪里能买到面包？ | [At the shop./It's yummy./In the afternoon.]",
        "I go there to read stories. It's quiet. | 我去那里读故事。那里很安静。 | What place is it? | 这是什么地方？ | [a library/a playground/a bus stop]",
      ],
      speaking: [
        'This is a photo of my community. | 这是我们社区的照片。',
        'There is a park over there. | 那边有一个公园。',
        "What's your favourite place? | 你最喜欢什么地方？",
        "Let's take a walk this afternoon. | 今天下午我们去散步吧。",
      ],
    },
    {
      number: 4,
      title: say('在社区里帮忙', 'Helping in the community'),
      pages: [38, 49],
      topic: 'jobs',
      scenario: 'dream-job',
      words: `firefighter; why; driver; important; cleaner; cook#job; delivery worker; police officer; a lot of; now;
        make the bed; old; tell; everyone; Ms`,
      patterns: [
        {
          rule: 'continuous',
          fill: 'The cleaner is [sweeping/sweep/sweeps] the floor now. | 清洁工正在扫地。',
          reorder: 'She is making the bed. | 她正在铺床。',
        },
        {
          rule: 'present-simple',
          fill: 'A firefighter [helps/help/helping] a lot of people. | 消防队员帮助许多人。',
          reorder: 'The driver takes us to school. | 司机送我们去学校。',
        },
        {
          rule: 'be',
          fill: 'Everyone [is/are/am] important. | 每个人都很重要。',
          reorder: 'My aunt is a police officer. | 我的姑姑是一名警察。',
        },
      ],
      listening: [
        'My uncle is a [firefighter/cook/police officer]. | 我的叔叔是消防队员。',
        'That woman is a [driver/cleaner/cook]. | 那位女士是司机。',
        'The delivery worker is busy now. | [快递员/清洁工/警察]现在很忙。',
        'He is telling a story. | 他正在[讲故事/铺床/做饭]。',
        "What is Lily doing? | 莉莉正在做什么？ | [She's making the bed./She's a student./She's nine.]",
        "Ms Li is a cook. Mr Wang is a police officer. | 李女士是厨师。王先生是警察。 | What is Ms Li's job? | 李女士是做什么的？ | [cook/police officer/firefighter]",
      ],
      speaking: [
        'Every job is important. | 每一份工作都很重要。',
        'We are helping the old people. | 我们正在帮助老人。',
        'Cleaners do a lot for everyone. | 清洁工为大家做了很多事。',
        'Why do you like your job? | 你为什么喜欢你的工作？',
      ],
    },
    {
      number: 5,
      title: say('天气与我们', 'The weather and us'),
      pages: [50, 61],
      topic: 'weather',
      scenario: 'weather-call',
      words: `speak; weather; sunny; hot; bad; cold; windy; cloudy; rainy; snowy; cool; warm; tomorrow; rain; closed;
        film; idea; fly; kite; snowman; fun; their; swim; Sydney`,
      patterns: [
        {
          rule: 'it-is',
          fill: "[It's/I'm/They're] sunny today. | 今天是晴天。",
          reorder: 'It is cold {in Beijing}. | 北京很冷。',
        },
        {
          rule: 'question-words',
          fill: "[What's/How's/Where's] the weather like in Sydney? | 悉尼的天气怎么样？",
          reorder: 'What is the weather like? | 天气怎么样？',
        },
        {
          rule: 'can',
          fill: "It's windy. We can [fly/flies/flying] a kite. | 起风了。我们可以放风筝。",
          reorder: 'We can make a snowman. | 我们可以堆雪人。',
          quizReorder: 'Can we fly a kite? | 我们可以放风筝吗？',
        },
      ],
      listening: [
        "It's [rainy/sunny/windy] today. | 今天下雨。",
        "It's [cloudy/snowy/windy] in Beijing. | 北京多云。",
        "It's hot. Let's swim. | [天很热，我们去游泳吧/天很冷，我们堆雪人吧/天很暖和，我们放风筝吧]。",
        'The park is closed today. | 今天公园[关门了/很凉爽/很好玩]。',
        "How's the weather? | 天气怎么样？ | [It's warm./It's a kite./Good idea.]",
        "It's hot in Sydney. It's snowy in Beijing. | 悉尼很热。北京在下雪。 | How is the weather in Beijing? | 北京天气怎么样？ | [snowy/hot/rainy]",
      ],
      speaking: [
        "It's cool and windy here. | 这里很凉爽，还有风。",
        "Let's see a film tomorrow. | 我们明天去看电影吧。",
        "That's a good idea! | 真是个好主意！",
        'Snowy days are fun. | 下雪天很好玩。',
      ],
    },
    {
      number: 6,
      title: say('随季节换装', 'Changing for the seasons'),
      pages: [62, 73],
      topic: 'clothes',
      scenario: 'favourite-season',
      words: `whose; sweater; sock; mine; wear; shirt; coat; dress; which; season; winter; snow; get together;
        spring; summer; autumn; T-shirt; fall; leaf; glove; then`,
      patterns: [
        {
          rule: 'possessives',
          fill: 'This sweater is [mine/my/me]. | 这件毛衣是我的。',
          reorder: 'Whose coat is this? = Whose is this coat? | 这是谁的外套？',
        },
        {
          rule: 'question-words',
          fill: '[Which/Whose/Who] season do you like? | 你喜欢哪个季节？',
          reorder: 'Why do you like winter? | 你为什么喜欢冬天？',
        },
        {
          rule: 'can',
          fill: 'Can I [wear/wears/wearing] my new dress? | 我可以穿我的新连衣裙吗？',
          reorder: 'Can I wear this shirt? | 我可以穿这件衬衫吗？',
        },
      ],
      listening: [
        'Where is my [sweater/dress/sock]? | 我的毛衣在哪里？',
        'I like [autumn/summer/spring] best. | 我最喜欢秋天。',
        'These gloves are mine. | 这[副手套/双袜子/些衬衫]是我的。',
        'Leaves fall in autumn. | [秋天树叶落下/春天树叶变绿/冬天会下雪]。',
        "Whose T-shirt is this? | 这是谁的T恤衫？ | [It's mine./It's summer./Yes, you can.]",
        "It's cold. I wear my coat and play in the snow. | 天很冷。我穿着外套在雪地里玩。 | Which season is it? | 这是哪个季节？ | [winter/summer/spring]",
      ],
      speaking: [
        'Spring is my favourite season. | 春天是我最喜欢的季节。',
        'I wear a T-shirt in summer. | 我夏天穿T恤衫。',
        'Whose socks are those? | 那是谁的袜子？',
        'We get together in winter. | 我们在冬天团聚。',
      ],
    },
  ],
};
