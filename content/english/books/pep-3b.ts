import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep3b: BookSource = {
  publisher: 'pep',
  grade: 3,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('认识新朋友', 'Meeting new people'),
      pages: [2, 13],
      topic: 'friends',
      scenario: 'new-friend',
      words: `where; from; about; today; teacher; student; after; who; girl; neighbour; boy; woman; man; Mr;
        classmate; he; also; English; she; very; UK; China; Canada; USA`,
      patterns: [
        {
          rule: 'question-words',
          fill: '[Where/Who/What] are you from? | 你来自哪里？',
          reorder: 'Who is that girl? | 那个女孩是谁？',
        },
        {
          rule: 'pronouns',
          fill: 'This is Mr Wang. [He/She/It] is my teacher. | 这是王先生。他是我的老师。',
          reorder: 'She is my new classmate. | 她是我的新同学。',
        },
        {
          rule: 'be',
          fill: 'I [am/is/are] from China. | 我来自中国。',
          reorder: 'That boy is from Canada. | 那个男孩来自加拿大。',
        },
      ],
      listening: [
        'She is my [neighbour/teacher/classmate]. | 她是我的邻居。',
        'Who is that [woman/man/boy]? | 那位女士是谁？',
        'Amy is from the UK. | 埃米来自[英国/美国/加拿大]。',
        'He is also a student. | 他也是[学生/老师/邻居]。',
        "Where is Tom from? | 汤姆来自哪里？ | [He's from the USA./He's nine./He's very tall.]",
        "I'm from China. Lucy is from Canada. | 我来自中国。露西来自加拿大。 | Where is Lucy from? | 露西来自哪里？ | [Canada/China/the UK]",
      ],
      speaking: [
        'We have a new student today. | 今天我们有一位新同学。',
        'This is my English teacher. | 这是我的英语老师。',
        'My neighbour is very nice. | 我的邻居很友好。',
        "I'm from China. What about you? | 我来自中国。你呢？",
      ],
    },
    {
      number: 2,
      title: say('我的语言和动作', 'My words and actions'),
      pages: [14, 25],
      topic: 'body',
      scenario: 'make-a-robot',
      words: `has; long; body; short; leg; right; fat; thin; slow; love; tail; her; gift; picture; card; sing; dance;
        talk; face; all; song; or; so; much`,
      patterns: [
        {
          rule: 'have',
          fill: 'The rabbit [has/have/is] a short tail. | 这只兔子有一条短尾巴。',
          reorder: 'It has a long body. | 它有长长的身体。',
        },
        {
          rule: 'describing',
          fill: 'My cat is [fat/thin/slow]. | 我的猫很胖。',
          reorder: 'The giraffe has long legs. | 长颈鹿有长长的腿。',
        },
        {
          rule: 'can',
          fill: 'She can [dance/dances/dancing]. | 她会跳舞。',
          reorder: 'We can sing a song. | 我们会唱一首歌。',
        },
      ],
      listening: [
        'This [card/picture/gift] is for you. | 这张贺卡是给你的。',
        'Draw a [leg/face/hand], please. | 请画一条腿。',
        'The monkey has a long tail. | 这只猴子有[长尾巴/短尾巴/长腿]。',
        'I talk to my friends. | 我和朋友们[说话/跳舞/唱歌]。',
        "Is your dog fat or thin? | 你的狗是胖还是瘦？ | [It's thin./It's black./Yes, I can.]",
        'Tom can sing. Lily can dance. | 汤姆会唱歌。莉莉会跳舞。 | What can Lily do? | 莉莉会做什么？ | [dance/sing/draw]',
      ],
      speaking: [
        'My dog has short legs. | 我的狗腿很短。',
        'I like this song so much. | 我太喜欢这首歌了。',
        "Let's make a gift for her. | 我们给她做一份礼物吧。",
        'We all love your picture. | 我们都喜欢你的画。',
      ],
    },
    {
      number: 3,
      title: say('学习用具和感官', 'Tools and senses for learning'),
      pages: [26, 37],
      topic: 'school',
      scenario: 'lost-and-found',
      words: `eraser; find; ruler; pen; pencil; book; bag; paper; these; see; smell; taste; hear; touch; nose;
        tongue; class; in class; computer; learn`,
      patterns: [
        {
          rule: 'this-that',
          fill: '[These/This/That] are my pencils. | 这些是我的铅笔。',
          reorder: 'Are these your books? | 这些是你的书吗？',
        },
        {
          rule: 'can',
          fill: 'I can [smell/hear/see] with my nose. | 我能用鼻子闻。',
          reorder: "I can't find my eraser. | 我找不到我的橡皮了。",
        },
        {
          rule: 'commands',
          fill: '[Touch/Taste/Find] your nose. | 摸摸你的鼻子。',
          reorder: 'Look at the computer. | 看电脑。',
        },
      ],
      listening: [
        'Where is my [ruler/pen/eraser]? | 我的尺子在哪里？',
        'I have a new [bag/book/computer]. | 我有一个新包。',
        'I can hear a bird. | 我能[听见/看见/摸到]一只鸟。',
        'We learn English in class. | 我们在课堂上[学英语/画画/唱歌]。',
        "What are these? | 这些是什么？ | [They're pens./It's a ruler./Yes, they are.]",
        'I have a pencil. I need some paper. | 我有铅笔。我需要一些纸。 | What does she need? | 她需要什么？ | [paper/pencil/ruler]',
      ],
      speaking: [
        'I taste with my tongue. | 我用舌头尝味道。',
        'Can you find my pen? | 你能找到我的钢笔吗？',
        'These flowers smell nice. | 这些花闻起来很香。',
        'Here is your eraser. | 这是你的橡皮。',
      ],
    },
    {
      number: 4,
      title: say('健康的食物', 'Healthy food'),
      pages: [38, 49],
      topic: 'food',
      scenario: 'mealtime',
      words: `breakfast; time; bread; egg; milk; noodle; juice; rice; meat; vegetable; healthy; plate; soup; fruit;
        colourful; candy; yummy`,
      patterns: [
        {
          rule: 'want',
          fill: "I'd [like/likes/am] some bread. | 我想要一些面包。",
          reorder: 'Would you like some juice? | 你想要一些果汁吗？',
        },
        {
          rule: 'amounts',
          fill: 'Have [some/a/an] rice. | 吃点儿米饭吧。',
          reorder: 'We have some vegetables. | 我们有一些蔬菜。',
        },
        {
          rule: 'commands',
          fill: "[Don't/Not/No] eat too much candy. | 不要吃太多糖果。",
          reorder: 'Eat some healthy fruit. | 吃些健康的水果吧。',
        },
      ],
      listening: [
        "I'd like some [milk/bread/rice]. | 我想要一些牛奶。",
        'The [noodles/eggs/vegetables] are yummy. | 面条很好吃。',
        "It's time for breakfast. | 该[吃早饭/喝汤/吃水果]了。",
        'My plate is colourful. | [我的盘子里五颜六色/我的盘子很大/我的汤很好喝]。',
        "Would you like some soup? | 你想喝点儿汤吗？ | [Yes, please./It's a plate./I'm nine.]",
        'I like meat. My sister likes eggs. | 我喜欢吃肉。我的妹妹喜欢吃鸡蛋。 | What does the sister like? | 妹妹喜欢吃什么？ | [eggs/meat/candy]',
      ],
      speaking: [
        'I have an egg for breakfast. | 我早餐吃一个鸡蛋。',
        'Vegetables are healthy. | 蔬菜有益健康。',
        'Can I have some juice, please? | 请给我一些果汁好吗？',
        'This soup is so yummy! | 这汤真好喝！',
      ],
    },
    {
      number: 5,
      title: say('旧物品', 'Old things'),
      pages: [50, 61],
      topic: 'toys',
      scenario: 'hide-and-seek',
      words: 'boat; cool#great; keep; at; home; ball; doll; car; on; shelf; in; box; cap; map; under; still; put',
      patterns: [
        {
          rule: 'place',
          fill: 'The ball is [under/on/in] the shelf. | 球在架子下面。',
          reorder: 'The doll is in the box. = In the box is the doll. | 玩具娃娃在盒子里。',
        },
        {
          rule: 'question-words',
          fill: '[Where/What/Who] is my cap? | 我的帽子在哪里？',
          reorder: 'Where is your old car? | 你的旧小汽车在哪里？',
        },
        {
          rule: 'yes-no',
          fill: '[Is/Are/Do] the map in your bag? | 地图在你的包里吗？',
          reorder: 'Is it on the shelf? | 它在架子上吗？',
        },
      ],
      listening: [
        'I still have my old [boat/car/doll]. | 我还留着我的旧小船。',
        'The ball is [in/on/under] the box. | 球在盒子里。',
        'Put the map on the shelf. | 把[地图放在架子上/帽子放在架子上/地图放在盒子里]。',
        'This cap is still good. | 这[顶帽子/辆小汽车/张地图]还很好。',
        "Where is my doll? | 我的娃娃在哪里？ | [It's on the box./It's cool./Yes, it is.]",
        'The car is in the box. The map is on it. | 小汽车在盒子里。地图在盒子上。 | What is in the box? | 盒子里有什么？ | [car/map/boat]',
      ],
      speaking: [
        'Your boat is so cool! | 你的小船真酷！',
        'I have old books at home. | 我家里有旧书。',
        'Put them in this box. | 把它们放进这个盒子里。',
        'Look under your cap. | 看看你的帽子下面。',
      ],
    },
    {
      number: 6,
      title: say('生活中的数字', 'Numbers in life'),
      pages: [62, 73],
      topic: 'numbers',
      scenario: 'toy-shop',
      words: `fifteen; twelve; fourteen; thirteen; eleven; twenty; seventeen; sixteen; eighteen; nineteen;
        piggy bank; pay; back`,
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [many/old/much] books do you have? | 你有多少本书？',
          reorder: 'How much is the piggy bank? | 这个储钱罐多少钱？',
        },
        {
          rule: 'plurals',
          fill: 'We have twelve [boxes/box/a box]. | 我们有十二个盒子。',
          reorder: 'I can see fifteen cars. | 我能看见十五辆小汽车。',
        },
        {
          rule: 'have',
          fill: 'Lily [has/have/is] twenty cards. | 莉莉有二十张卡片。',
          reorder: 'We have eleven balls. | 我们有十一个球。',
        },
      ],
      listening: [
        'I have [thirteen/fourteen/three] pencils. | 我有十三支铅笔。',
        'We need [twenty/twelve/eleven] bags. | 我们需要二十个袋子。',
        'My cousin is eighteen. | 我的表哥[十八/八/十七]岁。',
        "Let's pay for the books. | 我们去[付书钱/找书/放书]吧。",
        "How many dolls do you see? | 你看见多少个娃娃？ | [Sixteen./They're pink./On the shelf.]",
        'I have seventeen cards. Tom has nineteen. | 我有十七张卡片。汤姆有十九张。 | How many cards does Tom have? | 汤姆有多少张卡片？ | [nineteen/seventeen/nine]',
      ],
      speaking: [
        'This is my piggy bank. | 这是我的储钱罐。',
        'Fourteen erasers, please. | 请给我十四块橡皮。',
        'Ten and six make sixteen. | 十加六等于十六。',
        'Put the books back, please. | 请把书放回去。',
      ],
    },
  ],
};
