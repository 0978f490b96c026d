import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp6a: BookSource = {
  publisher: 'fltrp',
  grade: 6,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('你怎样用钱？', 'What do you do with money?'),
      pages: [2, 13],
      topic: 'shopping',
      scenario: 'at-the-shop',
      words: `save; spend; pocket money; shopkeeper; golden touch; gold; everything; smile; clang; saving; crayon;
        surprised`,
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [much/many/old] pocket money do you get? | 你有多少零花钱？',
          reorder: 'How do you spend your money? | 你怎样花钱？',
        },
        {
          rule: 'going-to',
          fill: 'I am going to [save/saves/saved] my pocket money. | 我打算把零花钱存起来。',
          reorder: 'She is going to buy crayons. | 她打算买蜡笔。',
        },
      ],
      listening: [
        'I spent my money on [crayons/books/candy]. | 我把钱花在了蜡笔上。',
        'The shopkeeper was surprised. | 店主很[惊讶/生气/高兴]。',
        'Everything turned into gold. | 一切都变成了[金子/硬币/玻璃]。',
        "I'm saving for a [bike/guitar/robot]. | 我正在攒钱买自行车。",
        "What do you do with your pocket money? | 你怎么用你的零花钱？ | [I save it./It's gold./I'm surprised.]",
        'Ben had ten coins. He spent three and saved seven. | 本有十枚硬币，花了三枚，存了七枚。 | How many did he save? | 他存了几枚？ | [seven/three/ten]',
      ],
      speaking: [
        "Money can't buy everything. | 钱不能买到一切。",
        'I save a little every week. | 我每周存一点钱。',
        'Think before you spend. | 花钱之前想一想。',
        'A smile is the best gift. | 微笑是最好的礼物。',
      ],
    },
    {
      number: 2,
      title: say('你有什么看法？', "What's your opinion?"),
      pages: [14, 25],
      topic: 'stories',
      scenario: 'at-the-library',
      words: 'opinion; fact; peel; health; than; grey; dinosaur; line; debate; fairy tale; explore; truth; reason',
      patterns: [
        {
          rule: 'comparing',
          fill: 'Some dinosaurs were [bigger/big/more big] than elephants. | 有些恐龙比大象还大。',
          reorder: 'Health is more important than money. | 健康比金钱更重要。',
        },
        {
          rule: 'joining',
          fill: 'I like fairy tales [because/but/or] they are fun. | 我喜欢童话，因为它们很有趣。',
          reorder: 'Is it <a fact> or <an opinion>? | 这是事实还是观点？',
        },
      ],
      listening: [
        'This book is about [dinosaurs/whales/horses]. | 这本书是讲恐龙的。',
        'We have a debate today. | 我们今天有一场[辩论/测验/比赛]。',
        'Give me a reason. | 给我一个[理由/事实/观点]。',
        'The elephant is [grey/brown/pink]. | 这头大象是灰色的。',
        "What's your opinion? | 你的观点是什么？ | [I think it's useful./It's a grey line./Yes, it is.]",
        'Tom says pandas eat bamboo. Amy says pandas are cute. | 汤姆说大熊猫吃竹子，埃米说大熊猫很可爱。 | Who gives a fact? | 谁说的是事实？ | [Tom/Amy/Ben]',
      ],
      speaking: [
        'In my opinion, reading is fun. | 在我看来，阅读很有趣。',
        "Let's find out the truth. | 我们来查明真相吧。",
        'That is a fact. | 那是事实。',
        'I want to explore the world. | 我想探索世界。',
      ],
    },
    {
      number: 3,
      title: say('奇妙的大自然', 'Wonderful nature'),
      pages: [26, 37],
      topic: 'nature',
      scenario: 'planning-a-trip',
      words: `desert; grassland; lake; natural; wonder; square kilometre; deep; plateau; waterfall; wide; famous;
        traveller; interested; young`,
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [deep/wide/young] is the lake? | 这个湖有多深？',
          reorder: 'How wide is the waterfall? | 这个瀑布有多宽？',
        },
        {
          rule: 'comparing',
          fill: 'This lake is [deeper/deep/more deep] than that one. | 这个湖比那个深。',
          reorder: 'The desert is hotter than the grassland. | 沙漠比草原更热。',
        },
      ],
      listening: [
        'We walked across the [desert/river/road]. | 我们徒步穿过了沙漠。',
        "It's a famous waterfall. | 这是一处著名的[瀑布/高原/草原]。",
        'The traveller is young. | 这位旅行者很[年轻/有名/累]。',
        'The river is very wide. | 这条河很[宽/深/长]。',
        "It's hot there, and there is very little water. | 那里很热，水非常少。 | What place is it? | 那是什么地方？ | [desert/lake/sea]",
        "What are you interested in? | 你对什么感兴趣？ | [Natural wonders./It's very deep./Ten square kilometres.]",
      ],
      speaking: [
        'What a natural wonder! | 真是自然奇观！',
        'The lake is deep and blue. | 湖水又深又蓝。',
        'I want to see the grassland. | 我想去看草原。',
        'China has many famous mountains. | 中国有许多名山。',
      ],
    },
    {
      number: 4,
      title: say('我们能做到！', 'We can do it!'),
      pages: [38, 49],
      topic: 'science',
      scenario: 'green-team',
      words: `invention; wheelchair; phone; tooth; easily; inventor; middle; bottom; fine; window; bird feeder;
        cloth; string; glue; fold; fan; instrument; material; drum`,
      patterns: [
        {
          rule: 'commands',
          fill: 'First, [fold/folds/folded] the paper. | 首先，把纸折起来。',
          reorder: 'Put some glue in the middle. | 在中间涂些胶水。',
          quizReorder: "Don't fold this paper. | 不要折这张纸。",
        },
        {
          rule: 'adverbs',
          fill: 'The wheelchair moves [easily/easy/easier]. | 这辆轮椅移动起来很轻松。',
          reorder: 'My invention works very well. | 我的发明很好用。',
        },
      ],
      listening: [
        'The [phone/wheelchair/fan] is a great invention. | 电话是一项伟大的发明。',
        'I made a [drum/fan/kite] from a box. | 我用盒子做了一面鼓。',
        'Make a hole in the bottom. | 在[底部/中间/顶部]打一个洞。',
        'We need some string. | 我们需要一些[细绳/布/胶水]。',
        "What is your invention? | 你的发明是什么？ | [A bird feeder./In the middle./I'm fine.]",
        "Don't put the bird feeder by the door. Put it by the window. | 别把喂鸟器放在门边，放在窗边。 | Where should it go? | 应该放在哪里？ | [window/door/tree]",
      ],
      speaking: [
        'I want to be an inventor. | 我想当发明家。',
        'We can make an instrument. | 我们可以做一件乐器。',
        'This invention helps people. | 这项发明能帮助人们。',
        'You can make it easily. | 你可以轻松地把它做出来。',
      ],
    },
    {
      number: 5,
      title: say('健康很重要', 'Health matters'),
      pages: [50, 61],
      topic: 'health',
      scenario: 'at-the-doctors',
      words: 'matter#verb; fever; runny; sore; throat; headache; toothache; flu; virus; blackboard; dark; gladly',
      patterns: [
        {
          rule: 'have',
          fill: 'He [has/have/is] a headache. | 他头疼。',
          reorder: 'I have a sore throat. | 我嗓子疼。',
        },
        {
          rule: 'should',
          fill: "You [shouldn't/should/must] read in the dark. | 你不应该在暗处看书。",
          reorder: 'You should see a doctor. | 你应该去看医生。',
        },
      ],
      listening: [
        'Lucy has a fever. | 露西[发烧/牙疼/头疼]了。',
        'I have a runny nose. | 我[流鼻涕/嗓子疼/得了流感]。',
        "I can't see the [blackboard/clock/window] well. | 我看不清黑板。",
        'The flu comes from a virus. | 流感是由[病毒/天气/糖果]引起的。',
        "I have a toothache. | 我牙疼。 | [Don't eat candy./Good job!/It's dark.]",
        'Tom has a headache, and Ben has the flu. | 汤姆头疼，本得了流感。 | Who has the flu? | 谁得了流感？ | [Ben/Tom/Sam]',
      ],
      speaking: [
        'Our health matters. | 我们的健康很重要。',
        'My throat is sore. | 我的嗓子很疼。',
        'Stay at home if you have a fever. | 发烧了就待在家里。',
        'Do you have a headache? | 你头疼吗？',
      ],
    },
    {
      number: 6,
      title: say('看世界', 'See the world'),
      pages: [62, 74],
      topic: 'travel',
      scenario: 'last-holiday',
      words: 'view; bridge; neck; luck; speak; April; splash; pretty; cultural',
      patterns: [
        {
          rule: 'past-irregular',
          fill: 'We [went/go/going] to London last April. | 我们去年四月去了伦敦。',
          reorder: 'I saw a pretty bridge. | 我看见了一座漂亮的桥。',
        },
        {
          rule: 'can',
          fill: 'Can you [speak/speaks/spoke] English? | 你会说英语吗？',
          reorder: 'We can enjoy the view. | 我们可以欣赏风景。',
        },
      ],
      listening: [
        'We walked across the [bridge/desert/road]. | 我们走过了那座桥。',
        'The festival is in April. | 这个节日在[四月/三月/六月]。',
        'People splash water for good luck. | 人们[泼水/跳舞/唱歌]祈求好运。',
        'It was a cultural trip. | 那是一次[文化/自然/运动]之旅。',
        'It has a very long neck and eats leaves. | 它脖子很长，吃树叶。 | What is it? | 它是什么？ | [giraffe/lion/whale]',
        'How was the view? | 风景怎么样？ | [It was pretty./It was in April./By plane.]',
      ],
      speaking: [
        'What a beautiful view! | 多美的风景！',
        'Good luck on your trip! | 祝你旅途好运！',
        'I can speak a little English. | 我会说一点英语。',
        'This bridge is very old. | 这座桥很古老。',
      ],
    },
  ],
};
