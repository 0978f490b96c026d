import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep5b: BookSource = {
  publisher: 'pep',
  grade: 5,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('遵守规则', 'Following the rules'),
      topic: 'rules',
      scenario: 'at-the-library',
      words: `must; sir; inside; scare; password; line; wait; guard; stand; shout; smoke; flash; open; return;
        borrow; write`,
      patterns: [
        {
          rule: 'should',
          fill: 'We must [wait/waits/waiting] in line. | 我们必须排队等候。',
          reorder: 'You must return the book. | 你必须归还这本书。',
          quizFill: 'You must [be/is/are] quiet in the library. | 在图书馆里你必须保持安静。',
        },
        {
          rule: 'commands',
          fill: "[Don't/Doesn't/Not] shout in the library. | 不要在图书馆里大声说话。",
          reorder: "Don't scare the animals. | 不要吓唬动物。",
        },
        {
          rule: 'can',
          fill: 'Can I [borrow/return/write] this book? | 我可以借这本书吗？',
          reorder: "You can't smoke {here}. | 你不能在这里吸烟。",
        },
      ],
      listening: [
        "Please don't [shout/smoke/stand] here. | 请不要在这里大声说话。",
        'I want to [return/borrow/open] this book. | 我想归还这本书。',
        "You mustn't use the flash inside. | 在里面不准[用闪光灯/吸烟/大声说话]。",
        'The guard is standing at the door. | [门卫正站在门口/门卫正在开门/老师正站在门口]。',
        "Can I write in this library book? | 我可以在图书馆的这本书上写字吗？ | [No, you mustn't./It opens at nine./Yes, I am.]",
        'You can borrow three books. You must return them in two weeks. | 你可以借三本书。你必须在两周内归还。 | How many books can you borrow? | 你可以借几本书？ | [three/two/ten]',
      ],
      speaking: [
        'Please wait in line, sir. | 先生，请排队等候。',
        'Is the library open today? | 图书馆今天开门吗？',
        'We must be quiet inside. | 在里面我们必须保持安静。',
        'A good password is long. | 好的密码比较长。',
      ],
    },
    {
      number: 2,
      title: say('我们的社区', 'Our community'),
      topic: 'places',
      scenario: 'asking-the-way',
      words: `along; street; station; next; far; cinema; between; city; behind; left; teach; litter; recycle; taxi;
        traffic; direct; artist; Ms; scientist; volunteer; live; train; lost; sign; note; foreign; visitor`,
      patterns: [
        {
          rule: 'place',
          fill: 'The cinema is [between/behind/next] the park and the station. | 电影院在公园和车站之间。',
          reorder: 'The station is behind the hospital. = Behind the hospital is the station. | 车站在医院后面。',
        },
        {
          rule: 'directions',
          fill: 'Go [along/between/under] this street. | 沿着这条街走。',
          reorder: 'Turn left {at the cinema}. | 在电影院向左转。',
        },
        {
          rule: 'present-simple',
          fill: 'The artist [teaches/teach/teaching] us to draw. | 这位艺术家教我们画画。',
          reorder: 'Volunteers help foreign visitors. | 志愿者帮助外国游客。',
        },
      ],
      listening: [
        'You can take a [taxi/train/boat]. | 你可以坐出租车。',
        'My neighbour is a famous [artist/scientist/farmer]. | 我的邻居是一位著名的艺术家。',
        'I live next to the cinema. | 我住在电影院[旁边/后面/前面]。',
        'The police officer is directing the traffic. | 警察正在[指挥交通/帮助游客/看指示牌]。',
        "Is the station far from here? | 车站离这里远吗？ | [No, it's on the next street./Yes, I'm a visitor./It's a long train.]",
        'The shop is behind the cinema. The library is next to the station. | 商店在电影院后面。图书馆在车站旁边。 | What is behind the cinema? | 电影院后面是什么？ | [the shop/the library/the station]',
      ],
      speaking: [
        "I'm lost. Can you help me? | 我迷路了。你能帮帮我吗？",
        'The sign is on your left. | 指示牌在你的左边。',
        'I want to be a volunteer. | 我想当一名志愿者。',
        'We recycle paper in our city. | 在我们的城市里，我们回收纸张。',
      ],
    },
    {
      number: 3,
      title: say('四季的生活', 'Life in different seasons'),
      topic: 'festivals',
      scenario: 'favourite-season',
      words: `January; February; skate; holiday; March; April; May; June; party; celebrate; December; Christmas;
        turkey; July; August; September; October; November; country; sit; beside; west; cup; sunshine; catch;
        ago; ice; Labour Day; Dragon Boat Festival; CPC Founding Day; PLA Day; National Day`,
      patterns: [
        {
          rule: 'time-words',
          fill: 'National Day is [in/on/at] October. | 国庆节在十月。',
          reorder: 'We can skate {in January}. | 我们一月可以滑冰。',
        },
        {
          rule: 'question-words',
          fill: '[When/Where/Who] is the Dragon Boat Festival? | 端午节是什么时候？',
          reorder: 'When is your summer holiday? | 你的暑假是什么时候？',
        },
        {
          rule: 'present-simple',
          fill: 'Amy [celebrates/celebrate/celebrating] Christmas in summer. | 埃米在夏天庆祝圣诞节。',
          reorder: 'Grandpa sits in the sunshine. | 爷爷坐在阳光下。',
        },
      ],
      listening: [
        'Our party is in [June/July/January]. | 我们的聚会在六月。',
        'School starts in [September/November/December]. | 学校九月开学。',
        'Labour Day is in May. | [劳动节在五月/劳动节在三月/国庆节在十月]。',
        'We skate on the ice in February. | 我们[二月在冰上滑冰/二月在冰上捉鱼/一月在冰上滑冰]。',
        "When is PLA Day? | 建军节是什么时候？ | [It's in August./It's in the west./It's a party.]",
        'In my country, July is cold and December is hot. | 在我的国家，七月很冷，十二月很热。 | When is it hot there? | 那里什么时候热？ | [in December/in July/in April]',
      ],
      speaking: [
        'Come and sit beside me. | 来坐在我旁边吧。',
        'We plant trees in March. | 我们三月种树。',
        'How do you celebrate National Day? | 你们怎样庆祝国庆节？',
        'I love the warm sunshine in April. | 我喜欢四月温暖的阳光。',
      ],
    },
    {
      number: 4,
      title: say('我的家乡', 'My hometown'),
      topic: 'places',
      scenario: 'planning-a-trip',
      words: `hometown; its; common; beach; desert; grassland; special; wild; kangaroo; koala; wish; could; high;
        island; travel; feel like; middle; painting; pyramid; ride; camel; even; Confucius; Beijing opera;
        Mount Taishan; India; Italy; Britain; Cairo; Hawaii`,
      patterns: [
        {
          rule: 'possessives',
          fill: "My hometown is famous for [its/it's/it] beaches. | 我的家乡以它的海滩而闻名。",
          reorder: 'My hometown is on an island. | 我的家乡在一座岛上。',
        },
        {
          rule: 'can',
          fill: 'You could [ride/rides/riding] a camel in the desert. | 你可以在沙漠里骑骆驼。',
          reorder: 'You can see wild koalas. | 你可以看到野生考拉。',
        },
        {
          rule: 'want',
          fill: 'I want [to travel/travel/travels] to Italy. | 我想去意大利旅行。',
          reorder: 'I want to visit the pyramids. | 我想去参观金字塔。',
        },
      ],
      listening: [
        "Look, there's a [kangaroo/koala/camel]! | 看，有一只袋鼠！",
        'This is a painting of a [desert/beach/river]. | 这是一幅沙漠的画。',
        'Mount Taishan is very high. | [泰山很高/泰山很特别/金字塔很高]。',
        'Horses are common on the grassland. | [马在草原上很常见/马在岛上很特别/骆驼在草原上很常见]。',
        "What is special about your hometown? | 你的家乡有什么特别之处？ | [It has beautiful beaches./I'm ten years old./Yes, it is.]",
        'Amy is from Britain. She lives in India, and she wishes to visit Cairo. | 埃米来自英国。她住在印度，她希望去开罗看看。 | Where does Amy live? | 埃米住在哪里？ | [in India/in Britain/in Cairo]',
      ],
      speaking: [
        'My hometown is a special place. | 我的家乡是个特别的地方。',
        "It's in the middle of China. | 它在中国的中部。",
        'My grandpa loves Beijing opera. | 我的爷爷喜爱京剧。',
        'It always feels like spring here. | 这里总是感觉像春天。',
      ],
    },
    {
      number: 5,
      title: say('四处出行', 'Travelling around'),
      topic: 'travel',
      scenario: 'getting-to-school',
      words: `early; underground; bike; foot; on foot; plane; ship; hurt; environment; tip; health; carry; finally;
        suggest; everyday`,
      patterns: [
        {
          rule: 'transport',
          fill: 'I go to school [on/at/in] foot. | 我步行去上学。',
          reorder: 'We go to Hainan by ship. = We go by ship to Hainan. | 我们坐轮船去海南。',
        },
        {
          rule: 'question-words',
          fill: '[How/What/Who] do you get to school? | 你怎样去学校？',
          reorder: 'How does your mother get there? | 你妈妈怎样去那里？',
        },
        {
          rule: 'phrases',
          fill: 'Walking is good [for/at/to] your health. | 步行对你的健康有好处。',
          reorder: 'Bikes are good for the environment. | 自行车对环境有好处。',
        },
      ],
      listening: [
        'We are going there by [plane/ship/bike]. | 我们要坐飞机去那里。',
        'Mum goes to work by [underground/taxi/bike]. | 妈妈坐地铁上班。',
        'Too many cars hurt the environment. | 汽车太多会[破坏环境/伤害健康/让人迟到]。',
        'A ship can carry many people. | [轮船/飞机/地铁]能运送很多人。',
        'How do you go to school? | 你怎样去上学？ | [On foot./At seven./With a bag.]',
        'First we take the underground. Then we take a plane. Finally, we take a ship. | 我们先坐地铁，再坐飞机，最后坐轮船。 | What do they take last? | 他们最后坐什么？ | [ship/plane/underground]',
      ],
      speaking: [
        'I suggest we go by bike. | 我建议我们骑自行车去。',
        "Here's a tip. Start early! | 给你一个建议：早点儿出发！",
        "Let's take care of the environment. | 让我们爱护环境。",
        'Can I carry your bag? | 我帮你拿包好吗？',
      ],
    },
    {
      number: 6,
      title: say('制订旅行计划', 'Making a travel plan'),
      topic: 'travel',
      scenario: 'planning-a-trip',
      words: `internet; seafood; maybe; join; hill; explore; culture; hot pot; tour; local; history; plan; app;
        information; blog; magazine; northeast; building; palace; stone; last#final`,
      patterns: [
        {
          rule: 'going-to',
          fill: 'We are going to [explore/explores/exploring] the palace. | 我们打算探访这座宫殿。',
          reorder: 'I am going to join a tour. | 我打算参加一个旅行团。',
        },
        {
          rule: 'will',
          fill: 'Maybe we will [try/tries/trying] the local seafood. | 也许我们会尝尝当地的海鲜。',
          reorder: 'We will make a travel plan. | 我们将制订一个旅行计划。',
        },
        {
          rule: 'phrases',
          fill: 'You can find information [on/under/at] the internet. | 你可以在互联网上找到信息。',
          reorder: 'I want to learn about history. | 我想了解历史。',
        },
      ],
      listening: [
        'I read about it in a [magazine/blog/book]. | 我在一本杂志上读到过它。',
        'We are going to see a famous [building/hill/lotus]. | 我们打算去看一座著名的建筑。',
        'We plan to visit the northeast. | 我们计划去[东北/西部/海岛]游览。',
        'This app tells you about local culture. | 这个应用软件介绍当地的[文化/历史/海鲜]。',
        "What's your plan for the holiday? | 你假期有什么计划？ | [I'm going to visit Beijing./It's a stone building./I have a new app.]",
        "We'll visit the palace first. On the last day, we'll eat hot pot. | 我们先参观宫殿。最后一天我们去吃火锅。 | What will they do on the last day? | 他们最后一天做什么？ | [eat hot pot/visit the palace/eat seafood]",
      ],
      speaking: [
        "Let's plan our tour together. | 我们一起计划旅行吧。",
        'This palace has a long history. | 这座宫殿历史悠久。',
        'Maybe we can walk up the hill. | 也许我们可以走上小山。',
        'Would you like to join us? | 你愿意加入我们吗？',
      ],
    },
  ],
};
