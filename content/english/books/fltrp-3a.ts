import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp3a: BookSource = {
  publisher: 'fltrp',
  grade: 3,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 0,
      title: say('欢迎来到学校', 'Welcome to school'),
      pages: [2, 5],
      topic: 'greetings',
      scenario: 'classroom-helper',
      words: `welcome; to; school; hi; I; be; what; your; name; hello; my; goodbye; have; a; nice; day; good;
        morning; Ms; stand; stand up; sit; sit down; open; book; close; point; say; read; listen; write`,
      patterns: [
        {
          rule: 'question-words',
          fill: '[What/Who/How] is your name? | 你叫什么名字？',
          reorder: 'What is his name? | 他叫什么名字？',
        },
        {
          rule: 'commands',
          fill: '[Open/Close/Read] your book. | 打开你的书。',
          reorder: '{Please} stand up. | 请起立。',
        },
      ],
      listening: [
        'Welcome to our [school/book/day]! | 欢迎来到我们学校！',
        'Close your book. | [合上/打开/读一读]你的书。',
        'Sit down, please. | 请[坐下/起立/听]。',
        'Listen and point. | 听一听，[指一指/写一写/说一说]。',
        "Hello! What's your name? | 你好！你叫什么名字？ | [My name is Ben./Goodbye./Sit down.]",
        "Have a nice day! | 祝你今天愉快！ | [You, too!/I'm Amy./Stand up.]",
      ],
      speaking: [
        'Good morning, Miss Li. | 李老师，早上好。',
        'Hi, my name is Lily. | 嗨，我叫莉莉。',
        "Let's read and write. | 我们来读一读、写一写吧。",
        'Welcome to school! | 欢迎来上学！',
      ],
    },
    {
      number: 1,
      title: say('我们做朋友吧！', "Let's be friends!"),
      pages: [6, 17],
      topic: 'friends',
      scenario: 'new-friend',
      words: `let's; friend; meet; you; play; happy; new; do#helper; they; everyone; nine; she; too; we; from; the;
        twin; he; come; and; oh; no; help; here; Here you are.; thank; together; OK; great; song; dear; sing;
        now; know; our; everybody; with; me; age`,
      patterns: [
        {
          rule: 'be',
          fill: 'We [are/is/am] friends. | 我们是朋友。',
          reorder: 'She is my new friend. | 她是我的新朋友。',
        },
        {
          rule: 'lets',
          fill: "Let's [play/plays/playing] together. | 我们一起玩吧。",
          reorder: "Let's sing a song. | 我们唱首歌吧。",
        },
      ],
      listening: [
        'They are twins. | 他们是[双胞胎/朋友/老师]。',
        'He is from Beijing. | [他/她/我]来自北京。',
        'Everyone is happy. | 大家都很[开心/友好/棒]。',
        'Come and help me. | 快来[帮帮我/和我玩/和我唱歌]。',
        'Nice to meet you. | 很高兴见到你。 | [Nice to meet you, too./Here you are./Oh no!]',
        'Amy is from London. Ben is from Shanghai. | 埃米来自伦敦，本来自上海。 | Where is Ben from? | 本来自哪里？ | [Shanghai/London/Beijing]',
      ],
      speaking: [
        "Let's be friends! | 我们做朋友吧！",
        'I am nine, too. | 我也九岁。',
        'Come and play with me. | 来和我一起玩吧。',
        'Thank you, dear friend. | 谢谢你，亲爱的朋友。',
      ],
    },
    {
      number: 2,
      title: say('我的学习用品', 'My school things'),
      pages: [18, 29],
      topic: 'school',
      scenario: 'lost-and-found',
      words: `thing; pack; pen; pencil; pencil case; bag; for; ruler; eraser; this; in; schoolbag; it; not; that;
        yes; guess; find; lost and found; bye; kid; take care of; there; please; back; come back; look;
        look at`,
      patterns: [
        {
          rule: 'this-that',
          fill: '[That/This/These] is my ruler. | 那是我的尺子。',
          reorder: 'This is my pencil case. | 这是我的铅笔盒。',
        },
        {
          rule: 'yes-no',
          fill: '[Is/Are/Do] it your pen? | 它是你的钢笔吗？',
          reorder: 'Is that your schoolbag? | 那是你的书包吗？',
        },
      ],
      listening: [
        "It's my [eraser/ruler/pen]. | 它是我的橡皮。",
        'Pack your [schoolbag/pencil case/book]. | 收拾好你的书包。',
        "I can't find my [pencil/ruler/eraser]. | 我找不到我的铅笔了。",
        'Take care of your things. | [保管好/看一看/猜一猜]你的东西。',
        'Is this your bag? | 这是你的包吗？ | [Yes, it is./Yes, I am./Bye!]',
        "It's not a pen. It's a ruler. | 它不是钢笔，是尺子。 | What is it? | 它是什么？ | [ruler/pen/eraser]",
      ],
      speaking: [
        "Guess! What's in my bag? | 猜一猜！我的包里有什么？",
        'Look at my new pen. | 看看我的新钢笔。',
        'This pencil is for you. | 这支铅笔是给你的。',
        "Let's go to the lost and found. | 我们去失物招领处吧。",
      ],
    },
    {
      number: 3,
      title: say('多彩的世界！', "It's a colourful world!"),
      pages: [30, 41],
      topic: 'colours',
      scenario: 'art-class',
      words: `colourful; world; hooray; umbrella; clothes; red; pink; green; yellow; orange#colour; blue; purple;
        rainbow; want; balloon; colour; can; see; right; first; magical; fun; black; so; many; picture;
        today; paint`,
      patterns: [
        {
          rule: 'question-words',
          fill: 'What [colour/picture/fun] is it? | 它是什么颜色的？',
          reorder: 'What can you see? | 你能看见什么？',
        },
        {
          rule: 'want',
          fill: 'I [want/am/can] a red balloon. | 我想要一个红气球。',
          reorder: 'I want a blue umbrella. | 我想要一把蓝色的雨伞。',
        },
      ],
      listening: [
        'I can see a [rainbow/balloon/picture]. | 我能看见一道彩虹。',
        'My clothes are [purple/pink/green]. | 我的衣服是紫色的。',
        'Paint it [yellow/blue/black]. | 把它涂成黄色。',
        "It's a colourful world. | 这是一个多彩的[世界/气球/书包]。",
        "What colour is your umbrella? | 你的雨伞是什么颜色的？ | [It's orange./It's a picture./Yes, I can.]",
        "Tom has a green balloon. Amy has a pink balloon. | 汤姆有绿气球，埃米有粉气球。 | What colour is Tom's balloon? | 汤姆的气球是什么颜色的？ | [green/pink/red]",
      ],
      speaking: [
        'So many colours! | 这么多颜色！',
        "Let's paint a picture. | 我们画一幅画吧。",
        'I can see red and yellow. | 我能看见红色和黄色。',
        'The rainbow is colourful. | 彩虹五颜六色。',
      ],
    },
    {
      number: 4,
      title: say('有趣的数字', 'Fun with numbers'),
      pages: [42, 53],
      topic: 'numbers',
      scenario: 'toy-shop',
      words: `number; count; how; bird; one; two; three; four; five; six; seven; eight; ten; eleven; twelve; rope;
        who; make; Chinese knot; beautiful; only; show; baby; cheep; egg; hungry; around; us; all;
        all around; big; little; everywhere`,
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [many/big/only] eggs? | 有几个蛋？',
          reorder: 'How many birds can you see? | 你能看见几只鸟？',
        },
        {
          rule: 'plurals',
          fill: 'I have two [ropes/rope/a rope]. | 我有两根绳子。',
          reorder: 'I see three little birds. | 我看见三只小鸟。',
        },
      ],
      listening: [
        'I can count to [twelve/eleven/ten]. | 我能数到十二。',
        'We have [seven/six/four] Chinese knots. | 我们有七个中国结。',
        'The baby bird is hungry. | 鸟宝宝[饿了/很小/很漂亮]。',
        'Show me number [eight/five/three]. | 给我看看数字八。',
        "How many pens do you have? | 你有几支钢笔？ | [Only one./It's blue./I'm nine.]",
        'I see five eggs and two birds. | 我看见五个蛋和两只鸟。 | How many eggs? | 有几个蛋？ | [five/two/seven]',
      ],
      speaking: [
        "Let's count the eggs. | 我们数一数这些蛋吧。",
        'Numbers are all around us. | 我们身边到处是数字。',
        'I can make a Chinese knot. | 我会编中国结。',
        "It's so beautiful! | 它真漂亮！",
      ],
    },
    {
      number: 5,
      title: say('我们是一家人', "We're family"),
      pages: [54, 65],
      topic: 'family',
      scenario: 'family-photo',
      words: `family; dad; father; mum; mother; brother; sister; grandpa; grandfather; grandma; grandmother; but;
        people; story; cap; worry; on; come on; photo; love; daddy; mummy; where; dog; box`,
      patterns: [
        {
          rule: 'this-that',
          fill: '[This/These/They] is my grandpa. | 这是我的爷爷。',
          reorder: 'This is my family photo. | 这是我的全家福。',
        },
        {
          rule: 'question-words',
          fill: '[Where/Who/What] is my cap? | 我的帽子在哪里？',
          reorder: 'Who is your sister? | 谁是你的姐姐？',
        },
      ],
      listening: [
        'She is my grandmother. | 她是我的[奶奶/妈妈/姐姐]。',
        'My brother has a [dog/cap/box]. | 我哥哥有一只狗。',
        'I love this story. | 我喜欢这[个故事/张照片/顶帽子]。',
        'The cap is on the [box/book/bag]. | 帽子在盒子上。',
        "Who is he? | 他是谁？ | [He's my father./She's my mother./It's my cap.]",
        'I have one brother and two sisters. | 我有一个弟弟和两个姐姐。 | How many sisters? | 有几个姐姐？ | [two/one/three]',
      ],
      speaking: [
        'I love my mum and dad. | 我爱我的爸爸妈妈。',
        'We are a happy family. | 我们是幸福的一家。',
        "Don't worry, Grandma. | 奶奶，别担心。",
        'I see six people in the photo. | 我看见照片里有六个人。',
      ],
    },
    {
      number: 6,
      title: say('我温馨的家', 'My sweet home'),
      pages: [66, 78],
      topic: 'home',
      scenario: 'hide-and-seek',
      words: `sweet; home; game; room; living room; bedroom; bathroom; kitchen; dining room; door; chair; think;
        under; bed; toy; miaow; table; cat; ball; their; apple; share; put; cooking; sun; like; run; lucky`,
      patterns: [
        {
          rule: 'place',
          fill: 'The cat is [under/on/in] the bed. | 猫在床下面。',
          reorder: 'Mum is in the kitchen. | 妈妈在厨房里。',
        },
        {
          rule: 'possessives',
          fill: 'This is [their/they/them] bedroom. | 这是他们的卧室。',
          reorder: 'I like our living room. | 我喜欢我们的客厅。',
        },
      ],
      listening: [
        'Put it on the [table/chair/bed]. | 把它放在桌子上。',
        'Dad is in the bathroom. | 爸爸在[浴室/卧室/餐厅]里。',
        'The ball is [under/on/in] the table. | 球在桌子下面。',
        "Let's share the [apple/ball/toy]. | 我们一起分享这个苹果吧。",
        "Where is Grandpa? | 爷爷在哪里？ | [In the dining room./He's my grandpa./It's a game.]",
        'The toy is on the chair. The cat is at the door. | 玩具在椅子上，猫在门口。 | Where is the toy? | 玩具在哪里？ | [chair/door/bed]',
      ],
      speaking: [
        'Welcome to my home! | 欢迎来我家！',
        'This is my room. | 这是我的房间。',
        "I think it's under the chair. | 我想它在椅子下面。",
        "Let's play a game. | 我们玩个游戏吧。",
      ],
    },
  ],
};
