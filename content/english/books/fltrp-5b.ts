import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp5b: BookSource = {
  publisher: 'fltrp',
  grade: 5,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('成长', 'Growing up'),
      pages: [2, 13],
      topic: 'past',
      scenario: 'last-holiday',
      words: `ID; pay; ride; could; holiday; skier; camp; summer camp; training; third; mean; fall; film; kill;
        beat; difficulty`,
      patterns: [
        {
          rule: 'can',
          fill: 'I [could/can/will] ride a bike at five. | 我五岁时就会骑自行车。',
          reorder: 'She could not swim. | 她那时不会游泳。',
        },
        {
          rule: 'past-be',
          fill: 'The training [was/were/are] hard. | 那次训练很辛苦。',
          reorder: 'We were at summer camp. | 我们那时在夏令营。',
        },
      ],
      listening: [
        'She is a great [skier/dancer/painter]. | 她是一名出色的滑雪运动员。',
        'This is my third holiday here. | 这是我[第三/第一/最后一]次在这里度假。',
        "Let's watch a film. | 我们看[电影/比赛/电视]吧。",
        'I can pay on my own. | 我能自己[付钱/骑车/露营]。',
        "How was your holiday? | 你的假期过得怎么样？ | [It was great./It's my ID./Yes, I could.]",
        'I could swim at six and ride a bike at eight. | 我六岁会游泳，八岁会骑自行车。 | When could I ride a bike? | 我几岁会骑自行车？ | [eight/six/ten]',
      ],
      speaking: [
        'What does growing up mean? | 长大意味着什么？',
        'I love summer camp. | 我喜欢夏令营。',
        'When I fall, I get up again. | 摔倒了，我就再站起来。',
        "I'm not afraid of difficulties. | 我不怕困难。",
      ],
    },
    {
      number: 2,
      title: say('你能带来改变', 'You can make a difference'),
      pages: [14, 25],
      topic: 'friends',
      scenario: 'cheer-up-a-friend',
      words: `winner; hill; June; yesterday; playground; care home; poem; playful; side; someone; ukulele; guitar;
        lunchtime; full; become; second; most; hero; heart; volunteer`,
      patterns: [
        {
          rule: 'past-regular',
          fill: 'We [cleaned/clean/cleaning] the playground yesterday. | 我们昨天打扫了操场。',
          reorder: 'We visited a care home. | 我们去了一家养老院。',
          quizFill: 'The volunteers [helped/help/helping] us last week. | 上周志愿者们帮助了我们。',
        },
        {
          rule: 'past-irregular',
          fill: 'She [became/become/becoming] a volunteer last June. | 她去年六月成了志愿者。',
          reorder: 'He wrote a poem. | 他写了一首诗。',
          quizReorder: 'My brother became a volunteer. | 我的哥哥成了一名志愿者。',
        },
      ],
      listening: [
        'I played the [guitar/piano/bell] for them. | 我为他们弹了吉他。',
        'We planted trees on the [hill/beach/road]. | 我们在小山上种了树。',
        'He is our hero. | 他是我们的[英雄/志愿者/获胜者]。',
        'Someone helped me at lunchtime. | [午餐时间/昨天/六月]有人帮了我。',
        "What did you do yesterday? | 你昨天做了什么？ | [I helped Grandma./I will read a poem./I'm the winner.]",
        'Lily read a poem, and Tom played the guitar. | 莉莉读了一首诗，汤姆弹了吉他。 | Who read a poem? | 谁读了诗？ | [Lily/Tom/Amy]',
      ],
      speaking: [
        'I want to be a volunteer. | 我想当志愿者。',
        'She has a kind heart. | 她有一颗善良的心。',
        'The room was full of love. | 房间里充满了爱。',
        'Everyone can become a hero. | 每个人都能成为英雄。',
      ],
    },
    {
      number: 3,
      title: say('我们爱阅读', 'We love reading'),
      pages: [26, 37],
      topic: 'stories',
      scenario: 'at-the-library',
      words: `adventure; history; mystery; science fiction; fantasy; journey; west; thousand; nation; horseback;
        horse; librarian; secret; title; cousin; friendly; nature; would; pair; building; air; British`,
      patterns: [
        {
          rule: 'want',
          fill: 'I would like [to read/read/reading] a mystery. | 我想读一本悬疑故事。',
          reorder: 'I would like a history book. | 我想要一本历史书。',
        },
        {
          rule: 'question-words',
          fill: '[What/Who/When] is the title? | 书名是什么？',
          reorder: 'What is the book about? | 这本书是讲什么的？',
        },
      ],
      listening: [
        'I love adventure stories. | 我喜欢[历险/历史/科幻]故事。',
        'The librarian is friendly. | [图书管理员/表哥/作家]很友好。',
        'This story is about a [horse/monkey/rabbit]. | 这个故事讲的是一匹马。',
        "It's a long journey. | 这是一段漫长的[旅程/历史/假期]。",
        'What books do you like? | 你喜欢什么书？ | [Science fiction./In that building./A thousand.]',
        'I like history, but my cousin likes books about nature. | 我喜欢历史，但我表姐喜欢关于自然的书。 | What does the cousin read about? | 表姐读什么方面的书？ | [nature/history/space]',
      ],
      speaking: [
        "I'm reading Journey to the West. | 我正在读《西游记》。",
        'This book is full of secrets. | 这本书里满是秘密。',
        'Would you like this one? | 你想要这一本吗？',
        'Our library has a thousand books. | 我们的图书馆有一千本书。',
      ],
    },
    {
      number: 4,
      title: say('回到过去', 'Back in time'),
      pages: [38, 49],
      topic: 'past',
      scenario: 'then-and-now',
      words: `lamp; pot; pillow; mirror; icebox; ancient; ago; central; silk; really; February; expensive; March;
        river; quickly; pull; hole; cheese; daughter; choice; save#rescue; protect; voice; painting; cave;
        solve`,
      patterns: [
        {
          rule: 'past-regular',
          fill: 'Long ago, people [lived/live/living] in caves. | 很久以前，人们住在洞穴里。',
          reorder: 'Ancient people used oil lamps. | 古人用油灯。',
        },
        {
          rule: 'past-be',
          fill: 'Silk [was/were/are] really expensive then. | 那时丝绸真的很贵。',
          reorder: 'The paintings were beautiful. | 那些画很美。',
          quizReorder: 'The caves were very cold. | 那些洞穴很冷。',
        },
      ],
      listening: [
        'This is an ancient [mirror/pot/pillow]. | 这是一面古代的镜子。',
        'They lived by the [river/mountain/road]. | 他们住在河边。',
        'We must protect the paintings. | 我们必须[保护/选择/卖掉]这些画。',
        'His daughter solved it quickly. | 他的[女儿/表弟/父母]很快解决了问题。',
        "What did you see in the museum? | 你在博物馆看见了什么？ | [An ancient icebox./In February./It's expensive.]",
        'The pot is two thousand years old. The lamp is new. | 这个罐子有两千年的历史，这盏灯是新的。 | Which is ancient? | 哪一个是古代的？ | [pot/lamp/mirror]',
      ],
      speaking: [
        'This pillow is really hard. | 这个枕头真硬。',
        'Silk came from China. | 丝绸来自中国。',
        'I went there two years ago. | 我两年前去过那里。',
        "That's a good choice. | 那是个好选择。",
      ],
    },
    {
      number: 5,
      title: say('解开谜题', 'Work it out'),
      pages: [50, 61],
      topic: 'stories',
      scenario: 'at-the-library',
      words: 'coin; strange; carefully; its; detective; prison; steal; jewel; shiny; aha; message; another; north',
      patterns: [
        {
          rule: 'past-questions',
          fill: 'Did he [steal/stole/steals] the jewel? | 是他偷了宝石吗？',
          reorder: 'Where did you find the coin? | 你在哪里找到这枚硬币的？',
        },
        {
          rule: 'adverbs',
          fill: 'The detective looked [carefully/careful/care]. | 侦探仔细地看了看。',
          reorder: 'Read the message {carefully}. | 仔细读这条留言。',
        },
      ],
      listening: [
        'I found a shiny [coin/jewel/mirror]. | 我找到一枚闪亮的硬币。',
        "That's a strange message. | 那是一条[奇怪/有用/重要]的留言。",
        'The man went north. | 那个男人往[北/西/左]走了。',
        "Let's ask the [detective/doctor/farmer]. | 我们去问问侦探吧。",
        "The jewel wasn't in the box. It was under the pillow. | 宝石不在盒子里，在枕头下面。 | Where was the jewel? | 宝石在哪里？ | [pillow/box/pot]",
        "The cat didn't take the coin. A bird did. | 不是猫拿走了硬币，是一只鸟。 | Who took the coin? | 谁拿走了硬币？ | [bird/cat/dog]",
      ],
      speaking: [
        "Let's try another way. | 我们试试别的办法吧。",
        'I want to be a detective. | 我想当侦探。',
        'Think carefully before you answer. | 回答前要仔细想。',
        'The bird likes shiny things. | 这只鸟喜欢闪亮的东西。',
      ],
    },
    {
      number: 6,
      title: say('过去和现在', 'Then and now'),
      pages: [62, 74],
      topic: 'past',
      scenario: 'then-and-now',
      words: 'high-speed; surprise; hamburger; share; teahouse; break; million; climb; ladder; steel',
      patterns: [
        {
          rule: 'there-be',
          fill: 'There [were/was/is] no high-speed trains then. | 那时没有高铁。',
          reorder: 'There was an old teahouse. | 从前有一家老茶馆。',
          quizReorder: 'There was a slow train. | 那时有一列慢车。',
        },
        {
          rule: 'past-regular',
          fill: 'They [climbed/climb/climbing] ladders years ago. | 多年前他们爬梯子。',
          reorder: 'We shared a hamburger. | 我们分着吃了一个汉堡包。',
        },
      ],
      listening: [
        'The [ladder/boat/door] is made of steel. | 这架梯子是钢做的。',
        'What a surprise! | 真是个[惊喜/好主意/难题]！',
        "Let's take a break. | 我们[休息一下/爬上去/分享一下]吧。",
        'I had a [hamburger/sandwich/hot dog] for lunch. | 我午饭吃了一个汉堡包。',
        'The trip took ten hours before. Now it takes two. | 以前这段路要十个小时，现在只要两个小时。 | How many hours does it take now? | 现在要几个小时？ | [two/ten/twelve]',
        'Was there a teahouse here? | 这里以前有茶馆吗？ | [Yes, there was./Yes, it does./A million.]',
      ],
      speaking: [
        'High-speed trains are fast. | 高铁很快。',
        'A million people live here. | 这里住着一百万人。',
        'Grandpa likes the old teahouse. | 爷爷喜欢那家老茶馆。',
        'Let me share my story. | 我来分享我的故事。',
      ],
    },
  ],
};
