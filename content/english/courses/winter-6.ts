import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const winter6: CourseSource = {
  id: 'english-winter-6',
  kind: 'holiday',
  grades: [6, 6],
  title: say('六年级英语寒假课', 'Grade 6 winter English'),
  blurb: say(
    '六天，理清过去、现在和将来三种说法，为小学最后一学期做准备。',
    'Six days to sort out past, present and future before the last term of primary school.',
  ),
  units: [
    {
      number: 1,
      title: say('第1天 · 昨天做了什么', 'Day 1 · What I did yesterday'),
      topic: 'past',
      scenario: 'last-holiday',
      words: 'yesterday; clean; visit; watch; stay; climb',
      patterns: [
        {
          rule: 'past-regular',
          fill: 'I [visited/visit/visiting] Grandpa yesterday. | 我昨天看望了爷爷。',
          reorder: 'We cleaned the house. | 我们打扫了屋子。',
        },
        {
          rule: 'past-questions',
          fill: 'Did you [watch/watched/watches] the film? | 你看那部电影了吗？',
          reorder: "I didn't stay at home. | 我没有待在家里。",
          quizFill: 'Did you [visit/visited/visits] your grandma? | 你去看望奶奶了吗？',
        },
      ],
      listening: [
        'We climbed a [mountain/tree/ladder]. | 我们爬了一座山。',
        'I cleaned my [bike/desk/shoes] yesterday. | 我昨天擦了自行车。',
        'They stayed for [four/two/six] days. | 他们待了四天。',
        'She watched a match. | 她看了一场[比赛/电影/话剧]。',
        'Did you visit your aunt? | 你去看姑姑了吗？ | [Yes, I did./Yes, I do./Yes, I was.]',
        'Ben wanted to climb the hill, but it rained, so he watched TV. | 本想去爬山，但下雨了，所以他看了电视。 | What did Ben do? | 本做了什么？ | [watch TV/climb/swim]',
      ],
      speaking: [
        'What did you do yesterday? | 你昨天做了什么？',
        'I stayed with my cousin. | 我住在表哥家。',
        'We visited a museum. | 我们参观了一座博物馆。',
        'I climbed to the top. | 我爬到了顶上。',
      ],
    },
    {
      number: 2,
      title: say('第2天 · 除夕夜', "Day 2 · New Year's Eve"),
      topic: 'festivals',
      scenario: 'festival-visit',
      words: 'gala; count down; paste; eat; sing; wear',
      patterns: [
        {
          rule: 'past-irregular',
          fill: 'We [ate/eat/eating] fish last night. | 我们昨晚吃了鱼。',
          reorder: 'I wore a red sweater. | 我穿了一件红毛衣。',
        },
        {
          rule: 'past-be',
          fill: 'The gala [was/were/are] wonderful. | 晚会很精彩。',
          reorder: 'We were very excited. | 我们非常兴奋。',
          quizReorder: 'It was time to eat. | 那时到吃饭的时间了。',
        },
      ],
      listening: [
        'We pasted a picture on the [door/window/wall]. | 我们在门上贴了一幅画。',
        'We counted down from [ten/five/twenty]. | 我们从十开始倒数。',
        'Grandma sang a song. | 奶奶[唱了一首歌/讲了个故事/包了饺子]。',
        'I ate [twelve/twenty/eight] dumplings. | 我吃了十二个饺子。',
        'How was the gala? | 晚会怎么样？ | [It was great fun./It is at eight./We were at home.]',
        'Dad made the fish, and Mum made the dumplings. | 爸爸做了鱼，妈妈包了饺子。 | What did Dad make? | 爸爸做了什么？ | [fish/dumplings/soup]',
      ],
      speaking: [
        'We watched the gala together. | 我们一起看了晚会。',
        "Let's count down! | 我们来倒数吧！",
        'Everyone wore new clothes. | 大家都穿了新衣服。',
        'We sang and laughed. | 我们又唱又笑。',
      ],
    },
    {
      number: 3,
      title: say('第3天 · 压岁钱怎么花', 'Day 3 · Lucky money'),
      topic: 'shopping',
      scenario: 'at-the-shop',
      words: 'money; save; spend; half; manage; ticket',
      patterns: [
        {
          rule: 'going-to',
          fill: 'I am going to [save/saved/saves] half. | 我打算存一半。',
          reorder: 'How are you going to spend it? | 你打算怎么花？',
        },
        {
          rule: 'should',
          fill: 'We should [manage/manages/managed] our money. | 我们应该管好自己的钱。',
          reorder: "You shouldn't spend it all. | 你不应该把它全花光。",
        },
      ],
      listening: [
        "I'm saving for a [telescope/guitar/computer]. | 我正在攒钱买望远镜。",
        'The ticket is [forty/fourteen/fifty] yuan. | 这张票四十元。',
        'I spent half on [books/candy/toys]. | 我花了一半买书。',
        'Mum helps me manage it. | 妈妈帮我[管理/花掉/数清]它。',
        'What did you spend your money on? | 你把钱花在什么上了？ | [A film ticket./Fifty yuan./Last week.]',
        'Amy had forty yuan. She saved half. | 埃米有四十元，她存了一半。 | How much did she save? | 她存了多少元？ | [twenty/forty/thirty]',
      ],
      speaking: [
        'I saved most of my money. | 我把大部分钱存了起来。',
        'Think before you spend. | 花钱之前想一想。',
        'How much is a ticket? | 一张票多少钱？',
        'I can manage it well. | 我能把它管好。',
      ],
    },
    {
      number: 4,
      title: say('第4天 · 冬夜的星空', 'Day 4 · The winter sky'),
      topic: 'science',
      scenario: 'space-interview',
      words: 'star; moon; planet; telescope; sky; bright',
      patterns: [
        {
          rule: 'comparing',
          fill: 'The moon looks [brighter/bright/more bright] than the stars. | 月亮看起来比星星亮。',
          reorder: 'The sun is bigger than the moon. | 太阳比月亮大。',
        },
        {
          rule: 'there-be',
          fill: 'There [were/was/is] many stars last night. | 昨晚有许多星星。',
          reorder: 'There is a planet {in the sky}. | 天上有一颗行星。',
        },
      ],
      listening: [
        'I saw a [planet/star/satellite] last night. | 我昨晚看见了一颗行星。',
        'Dad bought a [telescope/microscope/camera]. | 爸爸买了一架望远镜。',
        'The sky was dark. | 天空很[暗/亮/蓝]。',
        'The sun has [eight/nine/seven] planets. | 太阳有八颗行星。',
        'It goes around the earth and is bright at night. | 它绕着地球转，夜里很亮。 | What is it? | 它是什么？ | [moon/sun/cloud]',
        'What did you see in the sky? | 你在天上看见了什么？ | [A bright star./With a telescope./At nine.]',
      ],
      speaking: [
        'How bright the moon is! | 月亮多亮啊！',
        "Let's count the stars. | 我们数星星吧。",
        'May I use your telescope? | 我可以用你的望远镜吗？',
        'The earth is our planet. | 地球是我们的星球。',
      ],
    },
    {
      number: 5,
      title: say('第5天 · 绿色新年', 'Day 5 · A green New Year'),
      topic: 'environment',
      scenario: 'green-team',
      words: 'waste; reuse; recycle; electricity; bottle; turn off',
      patterns: [
        {
          rule: 'should',
          fill: "We mustn't [waste/wastes/wasted] food. | 我们不可以浪费食物。",
          reorder: 'We should reuse gift boxes. | 我们应该重复使用礼品盒。',
          quizFill: 'We should [save/saves/saved] water. | 我们应该节约用水。',
        },
        {
          rule: 'past-regular',
          fill: 'I [recycled/recycle/recycling] the bottles yesterday. | 我昨天回收了那些瓶子。',
          reorder: 'We saved some electricity. | 我们省了一些电。',
        },
      ],
      listening: [
        'Please turn off the [TV/light/computer]. | 请关掉电视。',
        'We can reuse this [jar/box/bag]. | 我们可以再利用这个罐子。',
        'I recycled [thirty/thirteen/three] bottles. | 我回收了三十个瓶子。',
        "Don't waste electricity. | 不要浪费[电/水/纸]。",
        'What can we do with these old bottles? | 这些旧瓶子可以怎么处理？ | [We can recycle them./Turn them off./They were full.]',
        'Sam turned off the TV, but he forgot the light. | 萨姆关了电视，却忘了关灯。 | What is still on? | 什么还开着？ | [light/TV/computer]',
      ],
      speaking: [
        "Let's waste less this year. | 今年我们少浪费一些吧。",
        'I reuse my water bottle. | 我重复使用我的水瓶。',
        'Did you turn off the lights? | 你关灯了吗？',
        "It's easy to recycle. | 回收很容易。",
      ],
    },
    {
      number: 6,
      title: say('第6天 · 新年新目标', 'Day 6 · Looking ahead'),
      topic: 'school',
      scenario: 'dream-job',
      words: 'future; dream; practise; middle school; hope; better',
      patterns: [
        {
          rule: 'will',
          fill: 'I will [practise/practised/practises] every day. | 我会每天练习。',
          reorder: 'We will go to middle school. | 我们将要上中学。',
          quizReorder: 'I will read more books. | 我会读更多的书。',
        },
        {
          rule: 'comparing',
          fill: 'My English is [better/good/more good] than before. | 我的英语比以前好了。',
          reorder: 'I am taller than my mother. | 我比妈妈高。',
        },
      ],
      listening: [
        'I practise the [piano/guitar/drum] every day. | 我每天练习钢琴。',
        'My dream is to be a [scientist/teacher/farmer]. | 我的梦想是当科学家。',
        'I hope to make new friends. | 我希望[交到新朋友/学好英语/上好中学]。',
        'The future will be better. | [未来/天气/学校]会更好。',
        "What will you do this year? | 你今年会做什么？ | [I'll read more./I read a book./I was eleven.]",
        'Last year Lily learned to swim. This year she will learn to ski. | 去年莉莉学了游泳，今年她要学滑雪。 | What will she learn? | 她将要学什么？ | [ski/swim/dance]',
      ],
      speaking: [
        'I hope your dream comes true. | 希望你梦想成真。',
        'I will do better this year. | 今年我会做得更好。',
        "Let's practise together. | 我们一起练习吧。",
        "I'm ready for the future. | 我为未来做好了准备。",
      ],
    },
  ],
};
