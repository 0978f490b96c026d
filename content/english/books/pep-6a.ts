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
      patterns: [
        {
          rule: 'past-be',
          fill: 'The view [was/were/is] wonderful yesterday. | 昨天的景色美极了。',
          reorder: 'The trip was very inspiring. | 这次旅行非常鼓舞人心。',
          quizReorder: 'The village was beautiful. | 那个村庄很美。',
        },
        {
          rule: 'past-regular',
          fill: 'We [climbed/climb/climbing] a mountain last week. | 我们上周爬了一座山。',
          reorder: 'We visited a small village. | 我们参观了一个小村庄。',
        },
        {
          rule: 'past-irregular',
          fill: 'I [saw/see/seeing] the Terracotta Warriors last year. | 我去年看了兵马俑。',
          reorder: 'She sent me many photos. | 她给我发了许多照片。',
        },
      ],
      listening: [
        'We saw a lot of [bamboo/pumpkins/sheep] there. | 我们在那里看到了许多竹子。',
        'We took a taxi to the [airport/restaurant/village]. | 我们坐出租车去了机场。',
        'We walked five kilometres. | 我们[走了五千米/爬了五座山/走了五个小时]。',
        'The village is a thousand years old. | 这个村庄有[一千/一百/一万]年的历史。',
        'How was your trip to New Zealand? | 你的新西兰之旅怎么样？ | [It was great./I will go by plane./It is a village.]',
        "Lucy went to Paris. She saw the Eiffel Tower, but she didn't climb it. | 露西去了巴黎。她看到了埃菲尔铁塔，但没有登上去。 | What did Lucy do? | 露西做了什么？ | [She saw the tower./She climbed the tower./She went to New Zealand.]",
      ],
      speaking: [
        'What a beautiful view! | 多美的景色啊！',
        'I took photos of the bridge. | 我给大桥拍了照片。',
        'We ate in a small restaurant. | 我们在一家小餐馆吃了饭。',
        'The weather was warm and dry. | 天气温暖又干燥。',
      ],
    },
    {
      number: 2,
      title: say('欢聚一堂', 'Getting together'),
      pages: [14, 25],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `paste; dress#verb; gala; count down; marathon; as; race; run; cheer; book fair; writer; read; make;
        sing; wear; yesterday; notice; wake; later; judge; begin; win; winner; ever; exciting`,
      patterns: [
        {
          rule: 'past-irregular',
          fill: 'Dad [ran/runs/run] a marathon yesterday. | 爸爸昨天跑了一场马拉松。',
          reorder: 'Our class won the race. | 我们班赢了赛跑。',
        },
        {
          rule: 'past-questions',
          fill: 'Did you [watch/watched/watching] the gala? | 你看晚会了吗？',
          reorder: 'What did you wear? | 你穿了什么？',
        },
        {
          rule: 'past-regular',
          fill: 'We [cheered/cheer/cheering] for the winner yesterday. | 昨天我们为获胜者欢呼。',
          reorder: 'Lily dressed as a panda. | 莉莉装扮成了一只大熊猫。',
        },
      ],
      listening: [
        'I met a famous [writer/winner/judge]. | 我见到了一位著名的作家。',
        'The race began at [nine/five/ten]. | 赛跑九点开始。',
        'We counted down to the new year. | 我们[倒计时迎接新年/唱歌迎接新年/贴画迎接新年]。',
        'I read the notice about the book fair. | 我看了关于[书市/马拉松/晚会]的通知。',
        'What did you do yesterday? | 你昨天做了什么？ | [I sang at the gala./I will read later./It was exciting.]',
        'Tom and Lucy ran in the race. Tom was fast, but Lucy won. | 汤姆和露西参加了赛跑。汤姆跑得很快，但露西赢了。 | Who was the winner? | 谁是获胜者？ | [Lucy/Tom/Amy]',
      ],
      speaking: [
        'It was the best gala ever! | 这是有史以来最棒的晚会！',
        'The marathon was so exciting. | 这场马拉松太激动人心了。',
        'We made dumplings together. | 我们一起包了饺子。',
        'I woke up early yesterday. | 我昨天醒得很早。',
      ],
    },
    {
      number: 3,
      title: say('健康生活', 'Healthy life'),
      pages: [26, 37],
      topic: 'health',
      scenario: 'at-the-doctors',
      words: `cold#illness; ill; head; runny nose; soon; fever; cough; discuss; diet; stay up; cry; another; call;
        email; unhappy; glass; may; add; video; better`,
      patterns: [
        {
          rule: 'have',
          fill: 'Lily [has/have/is] a runny nose. | 莉莉流鼻涕了。',
          reorder: 'I have a bad cold. | 我得了重感冒。',
        },
        {
          rule: 'should',
          fill: "You [shouldn't/should/must] stay up late. | 你不应该熬夜。",
          reorder: 'You should call the doctor. | 你应该给医生打电话。',
        },
        {
          rule: 'will',
          fill: 'You will [feel/feels/felt] better soon. | 你很快就会好起来的。',
          reorder: 'I will send her an email. | 我会给她发一封电子邮件。',
        },
      ],
      listening: [
        'My brother has a [fever/cough/cold]. | 我的弟弟发烧了。',
        "Let's discuss your [diet/video/email]. | 我们来讨论一下你的饮食。",
        'Drink another glass of water. | [再喝一杯水/少喝一杯水/再喝一杯牛奶]。',
        'You may cry when you are unhappy. | [不开心的时候可以哭/生病的时候要休息/不开心的时候别熬夜]。',
        "I feel ill. My head hurts. | 我不舒服。我头疼。 | [You should see a doctor./You should stay up./That's exciting.]",
        'Tom had a fever yesterday. Today he is better, but he is still coughing. | 汤姆昨天发烧了。今天他好些了，但还在咳嗽。 | What does Tom have today? | 汤姆今天有什么症状？ | [a cough/a fever/a runny nose]',
      ],
      speaking: [
        'Get well soon! | 祝你早日康复！',
        'I feel much better today. | 我今天感觉好多了。',
        'Add more vegetables to your diet. | 在饮食中多加些蔬菜。',
        'Call a friend if you feel unhappy. | 如果不开心，就给朋友打个电话。',
      ],
    },
    {
      number: 4,
      title: say('管好零花钱', 'Managing money well'),
      pages: [38, 49],
      topic: 'shopping',
      scenario: 'at-the-shop',
      words: `money; pocket money; schoolbag; goods; drink#noun; service; haircut; microscope; lucky; half; save up;
        sale; ticket; manage; sell; jar; for example`,
      patterns: [
        {
          rule: 'going-to',
          fill: 'I am going to [save/saves/saving] up for a microscope. | 我打算攒钱买一台显微镜。',
          reorder: 'We are going to sell old books. | 我们打算卖旧书。',
        },
        {
          rule: 'how-questions',
          fill: 'How [much/many/old] pocket money do you get? | 你有多少零花钱？',
          reorder: 'How much is the ticket? | 这张票多少钱？',
        },
        {
          rule: 'should',
          fill: 'We should [manage/manages/managed] our money well. | 我们应该管理好自己的钱。',
          reorder: 'You should wait for the sale. | 你应该等到特价的时候。',
        },
      ],
      listening: [
        "I'm saving up for a [schoolbag/microscope/ticket]. | 我正在攒钱买书包。",
        'How much is a [haircut/ticket/jar]? | 理一次发多少钱？',
        'I save half of my pocket money. | 我[存下一半/花掉一半/存下全部]零花钱。',
        'The drinks are on sale today. | 今天[饮料特价/饮料卖完了/书包特价]。',
        "What do you do with your lucky money? | 你怎样用你的压岁钱？ | [I save it in a jar./It's on sale./Yes, I'm lucky.]",
        'Lucy bought a drink and a schoolbag. Then she paid for a haircut. | 露西买了一瓶饮料和一个书包，然后付钱理了发。 | Which one is a service? | 哪一项是服务？ | [the haircut/the drink/the schoolbag]',
      ],
      speaking: [
        'I can manage my pocket money. | 我会管理我的零花钱。',
        'We pay for goods and services. | 我们为商品和服务付钱。',
        'For example, books are goods. | 例如，书是商品。',
        'Do you sell film tickets? | 你们卖电影票吗？',
      ],
    },
    {
      number: 5,
      title: say('探索太空', 'Exploring space'),
      pages: [50, 61],
      topic: 'science',
      scenario: 'space-interview',
      words: `planet; earth; sky; daytime; cloud; moon; star; space; outer space; space station; ocean; marble;
        satellite; soil; alien; sunrise; rover; into; telescope; astronaut; spaceship; month; taikonaut; cloth;
        toothpaste; question; sunset; time#occasion; Mars`,
      patterns: [
        {
          rule: 'there-be',
          fill: 'There [are/is/am] many stars in the sky. | 天空中有许多星星。',
          reorder: 'Is there water on Mars? | 火星上有水吗？',
        },
        {
          rule: 'articles',
          fill: 'I want to be [an/a/two] astronaut. | 我想成为一名宇航员。',
          reorder: 'The earth is a blue planet. | 地球是一颗蓝色的行星。',
        },
        {
          rule: 'present-simple',
          fill: 'The rover [sends/send/sending] photos to the earth. | 探测器把照片发回地球。',
          reorder: 'Taikonauts live {in the space station}. | 中国航天员住在空间站里。',
        },
      ],
      listening: [
        'Look at that [satellite/telescope/spaceship]! | 看那颗人造卫星！',
        'I can see the [moon/clouds/ocean]. | 我能看见月亮。',
        'The rover found some red soil. | 探测器发现了一些红色的[土壤/布料/弹子]。',
        "We can't see many stars in the daytime. | 我们[白天/日落时/在太空]看不到多少星星。",
        "Can I ask you a question about space? | 我可以问你一个关于太空的问题吗？ | [Yes. What is it?/It's a telescope./No, it isn't a star.]",
        'Three taikonauts are in the space station. They see sixteen sunrises a day. | 三名航天员在空间站里。他们一天能看到十六次日出。 | How many sunrises do they see a day? | 他们一天看到几次日出？ | [sixteen/three/six]',
      ],
      speaking: [
        'The spaceship flew into outer space. | 宇宙飞船飞进了外太空。',
        'Mars is a red planet. | 火星是一颗红色的行星。',
        'I watch the sky with a telescope. | 我用望远镜观察天空。',
        'How do astronauts sleep in space? | 宇航员在太空中怎样睡觉？',
      ],
    },
    {
      number: 6,
      title: say('能源、自然与我们', 'Energy, nature and us'),
      pages: [62, 73],
      topic: 'environment',
      scenario: 'green-team',
      words: `power; electricity; solar; type; energy; light#verb; heat; cool#verb; run#work; resource; run out;
        change; quick; shower; unplug; difference; reduce; air conditioner; drive; reuse; own; market; bottle;
        top; useful; dirty; side`,
      patterns: [
        {
          rule: 'should',
          fill: 'We should [reuse/reuses/reusing] these bottles. | 我们应该重复使用这些瓶子。',
          reorder: 'We should take quick showers. | 我们淋浴应该快一些。',
        },
        {
          rule: 'present-simple',
          fill: 'Solar power [comes/come/coming] from the sun. | 太阳能来自太阳。',
          reorder: 'This bus runs on electricity. | 这辆公共汽车靠电力运行。',
        },
        {
          rule: 'commands',
          fill: '[Unplug/Unplugs/Unplugging] the TV before you go out. | 出门前拔掉电视机的插头。',
          reorder: 'Bring your own bag. | 带上你自己的袋子。',
        },
      ],
      listening: [
        'We can reuse this [bottle/box/newspaper]. | 我们可以重复使用这个瓶子。',
        'We use electricity to [heat/cool/light] our homes. | 我们用电给家里供暖。',
        'Some resources will run out. | 有些资源[会用完/很有用/会变脏]。',
        'Wind is a type of clean energy. | [风是一种清洁能源/水是一种有用的资源/阳光是一种清洁能源]。',
        'How can we save electricity? | 我们怎样才能节约用电？ | [Use the air conditioner less./Keep the lights on./Watch more TV.]',
        'Dad drove to the market last year. Now he goes by bike. | 爸爸去年开车去市场。现在他骑自行车去。 | How does Dad go now? | 爸爸现在怎样去？ | [bike/car/ship]',
      ],
      speaking: [
        'Small changes make a big difference. | 小改变带来大不同。',
        'Solar energy is clean and useful. | 太阳能既清洁又有用。',
        "Let's reduce waste. | 让我们减少浪费。",
        'I take my own bottle to school. | 我带自己的水瓶去学校。',
      ],
    },
  ],
};
