import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp6b: BookSource = {
  publisher: 'fltrp',
  grade: 6,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('点餐', 'Ordering food'),
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: 'look#seem; cashier; cola; dollar; cent; enjoy; careful; be careful',
      patterns: [
        {
          rule: 'want',
          fill: 'I [want/wants/wanting] a cola, please. | 请给我一杯可乐。',
          reorder: 'What do you want to eat? | 你想吃什么？',
        },
        {
          rule: 'how-questions',
          fill: 'How [much/many/long] is the hamburger? | 汉堡包多少钱？',
          reorder: 'How much is a cola? | 一杯可乐多少钱？',
        },
      ],
      listening: [
        "It's [twelve/two/eleven] dollars. | 一共十二美元。",
        'The [hot dog/hamburger/soup] looks good. | 热狗看起来不错。',
        'Please pay the cashier. | 请付钱给[收银员/厨师/司机]。',
        "Be careful! It's hot. | [小心！很烫/请慢用！很香/快点！很晚了]。",
        "Here's your food. Enjoy! | 这是您的餐，请慢用！ | [Thank you./Be careful./Thirty cents.]",
        'The cola is two dollars. The noodles are eight dollars. | 可乐两美元，面条八美元。 | How many dollars is that in all? | 一共多少美元？ | [ten/eight/six]',
      ],
      speaking: [
        'Can I have a cola, please? | 请给我一杯可乐好吗？',
        'It looks yummy. | 它看起来很好吃。',
        'Here is five dollars. | 给你五美元。',
        'Enjoy your lunch! | 祝你午餐愉快！',
      ],
    },
    {
      number: 2,
      title: say('野餐的天气', 'Picnic weather'),
      topic: 'weather',
      scenario: 'weather-call',
      words: 'later; to go; duck; pond; cloud; dry; like#as; look like; stay',
      patterns: [
        {
          rule: 'going-to',
          fill: 'It is going to [rain/rains/rained] later. | 过一会儿要下雨了。',
          reorder: 'We are going to stay here. | 我们打算待在这里。',
        },
        {
          rule: 'phrases',
          fill: 'The cloud looks [like/at/for] a rabbit. | 那朵云看起来像兔子。',
          reorder: 'It looks like rain. | 看起来要下雨了。',
        },
      ],
      listening: [
        'There are [ducks/fish/boats] on the pond. | 池塘里有鸭子。',
        'It will be dry tomorrow. | 明天天气[干燥/多云/寒冷]。',
        'Look at that dark [cloud/hill/tree]. | 看那朵乌云。',
        "Let's walk around the pond. | 我们绕着[池塘/操场/小山]走走吧。",
        "When are we going to eat? | 我们什么时候吃东西？ | [Later, at twelve./By the pond./It's a duck.]",
        "It's sunny now, but it will be windy later. | 现在是晴天，但过一会儿会刮风。 | What will it be like later? | 过一会儿天气怎么样？ | [windy/sunny/rainy]",
      ],
      speaking: [
        'See you later! | 回头见！',
        "Let's feed the ducks. | 我们去喂鸭子吧。",
        'Our clothes are dry now. | 我们的衣服现在干了。',
        'What does that cloud look like? | 那朵云看起来像什么？',
      ],
    },
    {
      number: 3,
      title: say('照片里的一天', 'A day in photos'),
      topic: 'nature',
      scenario: 'weather-call',
      words: 'shine; cry; everyone; fly away; just; cow; blow; rabbit',
      patterns: [
        {
          rule: 'continuous',
          fill: 'The sun is [shining/shine/shines]. | 现在阳光灿烂。',
          reorder: 'The birds are flying away. | 鸟儿正在飞走。',
        },
        {
          rule: 'be',
          fill: 'Everyone [is/are/am] smiling. | 大家都在微笑。',
          reorder: 'The cows are drinking water. | 奶牛正在喝水。',
        },
      ],
      listening: [
        'The [rabbits/cows/ducks] are jumping. | 兔子们正在跳。',
        'The wind is blowing. | [风在吹/太阳在照耀/鸟在飞]。',
        'A little boy is crying. | 一个小男孩正在[哭/笑/跑]。',
        'I just saw a [cow/horse/pig]. | 我刚看见一头奶牛。',
        "What is everyone doing in this photo? | 这张照片里大家在做什么？ | [They're singing./It's a rabbit./Yes, they are.]",
        'The cow is sleeping, and the rabbit is eating. | 奶牛在睡觉，兔子在吃东西。 | Which animal is eating? | 哪只动物在吃东西？ | [rabbit/cow/duck]',
      ],
      speaking: [
        'Everyone is having fun. | 大家都玩得很开心。',
        'Just look at this photo! | 快看这张照片！',
        "Please don't cry. | 请别哭。",
        'The rabbit is eating a carrot. | 兔子正在吃胡萝卜。',
      ],
    },
    {
      number: 4,
      title: say('谁来帮帮我？', 'Lending a hand'),
      topic: 'home',
      scenario: 'birthday-party',
      words: 'balloon; stairs; mess',
      patterns: [
        {
          rule: 'continuous',
          fill: 'The balloons [are/is/am] flying away. | 气球正在飞走。',
          reorder: 'The apples are falling down the stairs. | 苹果正从楼梯上滚下来。',
        },
        {
          rule: 'can',
          fill: 'Who can [clean/cleans/cleaned] up the mess? | 谁能把这乱糟糟的地方收拾干净？',
          reorder: 'I can get the balloon. | 我能拿到那个气球。',
        },
      ],
      listening: [
        'Be careful on the [stairs/ladder/bridge]. | 在楼梯上要小心。',
        "I'm buying [balloons/candles/flowers] for the party. | 我正在为聚会买气球。",
        'The kitchen is a mess. | 厨房里[一团糟/很干净/有气球]。',
        'She is running up the stairs. | 她正[跑上楼梯/跑下楼梯/打扫楼梯]。',
        "I can't take all these balloons. | 这么多气球我拿不了。 | [Let me help you./What a mess!/They're stairs.]",
        'We had eight balloons, but three flew away. | 我们有八个气球，但飞走了三个。 | How many do we have now? | 现在还有几个？ | [five/eight/three]',
      ],
      speaking: [
        'Oh no, what a mess! | 哦，不，真是一团糟！',
        'Let me help you up the stairs. | 我来扶你上楼梯吧。',
        'This balloon is for you. | 这个气球是给你的。',
        "Let's clean up the mess together. | 我们一起收拾干净吧。",
      ],
    },
    {
      number: 5,
      title: say('同时发生的事', 'All at once'),
      topic: 'hobbies',
      scenario: 'weekend-plans',
      words: 'play#music; third; time#occasion; bark; loudly; nothing',
      patterns: [
        {
          rule: 'adverbs',
          fill: 'The dog is barking [loudly/slowly/easily]. | 狗正在大声叫。',
          reorder: "Don't sing so loudly. | 别这么大声唱歌。",
          quizFill: "Please don't talk so [loudly/slowly/easily]. | 请不要这么大声说话。",
        },
        {
          rule: 'ordinals',
          fill: 'The phone rings for the [third/three/thirty] time. | 电话第三次响了。',
          reorder: 'This is my second time. | 这是我的第二次。',
        },
      ],
      listening: [
        'Tom is playing the [guitar/piano/drum]. | 汤姆正在弹吉他。',
        'There is nothing in the box. | 盒子里[什么也没有/有一些东西/有一只狗]。',
        'The dog starts to bark. | 狗开始[叫/跑/吃东西]。',
        'I called you [three/two/four] times. | 我给你打了三次电话。',
        "What's in your hand? | 你手里有什么？ | [Nothing./Loudly./The third time.]",
        'Amy is playing the piano when the bell rings. | 埃米正在弹钢琴，这时铃响了。 | What rings? | 什么响了？ | [bell/phone/clock]',
      ],
      speaking: [
        'Please speak loudly. | 请大声说。',
        'I can play the drums. | 我会打鼓。',
        "Let's try a third time. | 我们试第三次吧。",
        'There is nothing to worry about. | 没什么可担心的。',
      ],
    },
    {
      number: 6,
      title: say('太空模型', 'Space models'),
      topic: 'science',
      scenario: 'space-interview',
      words: `home; got; space; interested; spaceship; finish; decide; paper; brought; bring back; model;
        taikonaut; first; national; seed`,
      patterns: [
        {
          rule: 'past-irregular',
          fill: 'Dad [brought/bring/bringing] me a model yesterday. | 爸爸昨天给我带来一个模型。',
          reorder: 'We made a paper spaceship. | 我们做了一艘纸飞船。',
          quizFill: 'He [made/make/making] a model spaceship last week. | 他上周做了一个宇宙飞船模型。',
        },
        {
          rule: 'past-regular',
          fill: 'I [finished/finish/finishing] it last night. | 我昨晚把它完成了。',
          reorder: 'We decided to make a model. | 我们决定做一个模型。',
          quizReorder: 'We finished the paper spaceship. | 我们做完了纸飞船。',
        },
      ],
      listening: [
        'The [taikonaut/scientist/teacher] came home. | 航天员回家了。',
        'They brought back some seeds. | 他们带回了一些[种子/纸/模型]。',
        "This is China's first [spaceship/plane/train]. | 这是中国的第一艘宇宙飞船。",
        'I got a book about space. | 我得到一本关于[太空/历史/自然]的书。',
        "Are you interested in space? | 你对太空感兴趣吗？ | [Yes, very much./It's paper./I got home.]",
        'Ben wanted to make a plane, but he decided on a spaceship. | 本原想做飞机，但最后决定做宇宙飞船。 | What did he decide to make? | 他决定做什么？ | [spaceship/plane/ship]',
      ],
      speaking: [
        "I'm interested in space travel. | 我对太空旅行感兴趣。",
        'This is my first model. | 这是我的第一个模型。',
        'The spaceship is going home. | 宇宙飞船正在返航。',
        "Let's finish it together. | 我们一起完成它吧。",
      ],
    },
    {
      number: 7,
      title: say('我们的榜样', 'Role models'),
      topic: 'past',
      scenario: 'space-interview',
      words: `spent; about; flew; October; video; proud; someday; born; as; became; letter#alphabet; spell;
        herself; all over; live#alive; role model`,
      patterns: [
        {
          rule: 'past-irregular',
          fill: 'He [flew/fly/flies] into space last October. | 他去年十月飞上了太空。',
          reorder: 'She became a famous writer. | 她成了一位著名作家。',
        },
        {
          rule: 'past-be',
          fill: 'She [was/were/is] born in Shanghai. | 她出生在上海。',
          reorder: 'We were proud of him. | 我们为他感到自豪。',
          quizReorder: 'His mother was very proud. | 他的妈妈非常自豪。',
        },
      ],
      listening: [
        'He spent about [six/three/ten] months in space. | 他在太空中待了大约六个月。',
        'We watched a video about her. | 我们看了一段关于她的[视频/故事/戏剧]。',
        'She learned to spell. | 她学会了[拼写/说话/画画]。',
        'She travelled all over the world. | 她游遍了[全世界/全中国/整座城市]。',
        'Who is your role model? | 谁是你的榜样？ | [My mother./In October./All over China.]',
        'Grandpa worked as a farmer. Later he became a teacher. | 爷爷当过农民，后来成了老师。 | What was his first job? | 他的第一份工作是什么？ | [farmer/teacher/doctor]',
      ],
      speaking: [
        'I am proud of you. | 我为你感到自豪。',
        'She did it all by herself. | 这全是她自己做的。',
        'I was born in October. | 我出生在十月。',
        'Someday I will be a role model. | 总有一天我会成为榜样。',
      ],
    },
    {
      number: 8,
      title: say('为什么？', 'Asking why'),
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: 'cup; planned; baseball; more; smile; mistake; make mistakes; with#about; said; raincoat',
      patterns: [
        {
          rule: 'question-words',
          fill: '[Why/What/Who] are you wearing a raincoat? | 你为什么穿着雨衣？',
          reorder: 'Why are you smiling? | 你为什么在微笑？',
        },
        {
          rule: 'past-regular',
          fill: 'Yesterday we [planned/plan/planning] a picnic. | 昨天我们计划了一次野餐。',
          reorder: 'They planned to play baseball. | 他们原计划打棒球。',
        },
      ],
      listening: [
        'Please bring some [cups/caps/cakes]. | 请带些杯子来。',
        'I made a mistake. | 我[犯了一个错误/订了一个计划/做了一个杯子]。',
        'He said it with a smile. | 他[微笑着/大声地/慢慢地]说了这句话。',
        'We need one more [baseball/cup/umbrella]. | 我们还需要一个棒球。',
        "Why do you have a raincoat? | 你为什么带着雨衣？ | [Because it's going to rain./It's a cup./With a smile.]",
        'Amy said caps, but Sam brought cups. | 埃米说的是帽子，萨姆却带来了杯子。 | What did Amy want? | 埃米想要什么？ | [caps/cups/cats]',
      ],
      speaking: [
        'Everyone makes mistakes. | 每个人都会犯错。',
        "Let's play baseball. | 我们打棒球吧。",
        'Take your raincoat with you. | 带上你的雨衣。',
        'One more cup, please. | 请再来一杯。',
      ],
    },
    {
      number: 9,
      title: say('美好的祝愿', 'Best wishes'),
      topic: 'friends',
      scenario: 'my-best-friend',
      words: `wish; best wishes; primary; primary school; message; keep; forever; joy; future; wonderful;
        happiness; what#exclaim`,
      patterns: [
        {
          rule: 'will',
          fill: 'I will [keep/keeps/kept] it forever. | 我会永远保存它。',
          reorder: 'You will have a wonderful future. | 你会有美好的未来。',
        },
        {
          rule: 'polite',
          fill: 'Best [wishes/wish/wishing] to you! | 向你致以最美好的祝愿！',
          reorder: 'I wish you happiness. | 我祝你幸福。',
        },
      ],
      listening: [
        'Here is a message for you. | 这是给你的[留言/礼物/照片]。',
        'We are friends forever. | 我们[永远/现在/曾经]是朋友。',
        'You brought us joy. | 你给我们带来了[欢乐/好运/礼物]。',
        'I love my primary school. | 我爱我的[小学/中学/家乡]。',
        "Good luck for the future! | 祝你未来好运！ | [The same to you!/It's a message./I made a mistake.]",
        'Lily wrote a message, and Ben drew a picture. | 莉莉写了留言，本画了一幅画。 | Who wrote a message? | 谁写了留言？ | [Lily/Ben/Tom]',
      ],
      speaking: [
        'What a wonderful time we had! | 我们度过了多么美好的时光！',
        'Please write a message in my book. | 请在我的本子上留言。',
        'Best wishes for your future! | 祝你前程似锦！',
        "Let's be friends forever. | 让我们永远做朋友。",
      ],
    },
    {
      number: 10,
      title: say('升入中学', 'Middle school'),
      topic: 'school',
      scenario: 'school-week',
      words: `middle; middle school; speech; classmate; leave; September; excited; geography; same;
        at the same time; spoke; little#amount; keep on; practise; sometime; each other; chemistry; physics`,
      patterns: [
        {
          rule: 'going-to',
          fill: 'We are going to [leave/leaves/left] soon. | 我们很快就要离开了。',
          reorder: 'I am going to study physics. | 我将要学习物理。',
        },
        {
          rule: 'ing-forms',
          fill: 'Keep on [practising/practise/practised] your English. | 继续练习你的英语。',
          reorder: 'We enjoy helping each other. | 我们喜欢互相帮助。',
        },
      ],
      listening: [
        'We will study geography. | 我们将学习[地理/化学/物理]。',
        'School starts in September. | 学校[九月/十月/二月]开学。',
        'My classmate gave a speech. | 我的同学[作了演讲/写了留言/唱了歌]。',
        "We're going to the same school. | 我们要去[同一所/不同的/一所新的]学校。",
        "How do you feel about middle school? | 要上中学了，你感觉怎么样？ | [I'm excited./In September./It's chemistry.]",
        'Sam spoke first. Then Lucy gave her speech. | 萨姆先发言，然后露西作了演讲。 | Who spoke second? | 谁第二个发言？ | [Lucy/Sam/Amy]',
      ],
      speaking: [
        "I'm happy and sad at the same time. | 我既高兴又难过。",
        "Let's write to each other. | 我们互相写信吧。",
        'Goodbye, my dear classmates! | 再见，亲爱的同学们！',
        "I'm ready for middle school. | 我准备好上中学了。",
      ],
    },
  ],
};
