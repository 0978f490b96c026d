import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp5a: BookSource = {
  publisher: 'fltrp',
  grade: 5,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('你的盘子里有什么？', "What's on your plate?"),
      pages: [2, 13],
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: `plate; group; food group; fruit; candy; chocolate; cola; chips; soup; potato; choose; meat; letter;
        stomach; enough; that's enough; bad; bread; a few; biscuit; heavy; sleepy; always; change; healthy;
        problem; slow; whoa; oats; nut; bar; teaspoon; sugar; bottle; oil; snack`,
      patterns: [
        {
          rule: 'amounts',
          fill: 'I eat [a few/much/any] nuts every day. | 我每天吃几颗坚果。',
          reorder: "Don't eat too much sugar. | 不要吃太多糖。",
        },
        {
          rule: 'should',
          fill: 'We should [choose/chooses/choosing] healthy snacks. | 我们应该选择健康的零食。',
          reorder: 'You should eat more fruit. | 你应该多吃水果。',
        },
      ],
      listening: [
        'I always have [bread/soup/biscuits] for breakfast. | 我早餐总是吃面包。',
        'There is a [potato/biscuit/nut] on my plate. | 我的盘子里有一个土豆。',
        'I feel sleepy after lunch. | 午饭后我觉得很[困/饿/健康]。',
        "That's enough oil. | [油/糖/汤]够了。",
        "Can I have more candy? | 我可以再吃些糖果吗？ | [No, that's enough./It's a bottle./Yes, I am.]",
        'Tom wants chips, but he chooses soup. | 汤姆想吃薯条，但他选了汤。 | What does Tom choose? | 汤姆选了什么？ | [soup/chips/chocolate]',
      ],
      speaking: [
        "What's on your plate? | 你的盘子里有什么？",
        'Too much cola is bad for you. | 喝太多可乐对你有害。',
        'Fruit is a healthy snack. | 水果是健康的零食。',
        'A bottle of water, please. | 请给我一瓶水。',
      ],
    },
    {
      number: 2,
      title: say('绿色生活', 'A green life'),
      pages: [14, 25],
      topic: 'environment',
      scenario: 'green-team',
      words: `waste; plastic; throw; useful; yours; recycle; each; over#more; metal; into; turn into; newspaper;
        flat; beginning; off; take off; seat; land; shop`,
      patterns: [
        {
          rule: 'commands',
          fill: "[Don't/Not/No] waste water. | 不要浪费水。",
          reorder: "Don't use plastic bags. | 不要用塑料袋。",
        },
        {
          rule: 'can',
          fill: 'We can [recycle/recycles/recycling] metal. | 我们可以回收金属。',
          reorder: 'We can turn bottles into toys. | 我们可以把瓶子变成玩具。',
        },
      ],
      listening: [
        'We recycle old [newspapers/bottles/boxes]. | 我们回收旧报纸。',
        'This box is still useful. | 这个盒子还很[有用/平/重]。',
        'Take your own bag to the [shop/beach/cinema]. | 带上自己的袋子去商店。',
        "Don't throw it away. | 别把它[扔掉/脱掉/卖掉]。",
        'Is this plastic bottle yours? | 这个塑料瓶是你的吗？ | [Yes, it is./Yes, I can./Take a seat.]',
        'Amy turns a bottle into a plane. Ben makes a ship. | 埃米把瓶子做成飞机，本做了一艘轮船。 | What does Amy make? | 埃米做了什么？ | [plane/ship/car]',
      ],
      speaking: [
        "Let's recycle our waste. | 我们把废品回收利用吧。",
        'Each of us can help. | 我们每个人都能出力。',
        'Old things can be useful. | 旧东西也可以很有用。',
        'Plastic is bad for the land. | 塑料对土地有害。',
      ],
    },
    {
      number: 3,
      title: say('快乐在一起', 'Happy together'),
      pages: [26, 37],
      topic: 'friends',
      scenario: 'my-best-friend',
      words: 'friendship; unhappy; both; funny; musical; er; rabbit; key; parent; tip; similar; plan; openly',
      patterns: [
        {
          rule: 'be',
          fill: 'We [are/is/am] both funny. | 我们俩都很风趣。',
          reorder: 'Our hobbies are similar. | 我们的爱好很相似。',
          quizReorder: 'My friends are very different. | 我的朋友们很不一样。',
        },
        {
          rule: 'adverbs',
          fill: 'Friends should talk [openly/open/opens]. | 朋友之间应该坦诚交谈。',
          reorder:
            'We play happily together. = We play together happily. = We happily play together. | 我们一起开心地玩。',
        },
      ],
      listening: [
        'My friend has a [rabbit/cat/dog]. | 我的朋友有一只兔子。',
        'Lucy looks unhappy. | 露西看起来[不开心/很风趣/很困]。',
        'Here is a tip for you. | 给你一个[小建议/计划/礼物]。',
        'We both like [music/art/science]. | 我们俩都喜欢音乐。',
        "My friend is angry with me. | 我的朋友生我的气了。 | [Talk to him openly./That's funny./It's a rabbit.]",
        'Ben is funny, and Sam is kind. I like them both. | 本很风趣，萨姆很善良，他们俩我都喜欢。 | Who is funny? | 谁很风趣？ | [Ben/Sam/Tom]',
      ],
      speaking: [
        'Friendship is important. | 友谊很重要。',
        "Let's make a plan together. | 我们一起订个计划吧。",
        'I often talk with my parents. | 我经常和父母聊天。',
        'Listening is the key. | 倾听是关键。',
      ],
    },
    {
      number: 4,
      title: say('更好的自己', 'A better me'),
      pages: [38, 49],
      topic: 'health',
      scenario: 'my-day',
      words: `goal; drink; healthily; exercise; survey; top; test; October; complete; sentence; November; match;
        late; be late for school; before; sell; buy; medicine; hurry; classroom; afraid; set; record; metre`,
      patterns: [
        {
          rule: 'going-to',
          fill: 'I am going to [exercise/exercises/exercising] every day. | 我打算每天锻炼。',
          reorder: 'She is going to set a goal. | 她打算定一个目标。',
          quizReorder: 'We are going to have a match. | 我们将要进行一场比赛。',
        },
        {
          rule: 'time-words',
          fill: 'The match is [in/on/at] October. | 比赛在十月。',
          reorder: 'We have a test {in November}. | 我们十一月有一次测验。',
        },
      ],
      listening: [
        "Don't be late for school. | [上学别迟到/别害怕测验/别在教室里跑]。",
        'I need to buy some [medicine/milk/bread]. | 我需要买些药。',
        'Complete the sentence. | 完成这个[句子/调查/测验]。',
        'She set a new record. | 她创造了新[纪录/目标/句子]。',
        "What's your goal? | 你的目标是什么？ | [To eat healthily./In the classroom./Before the match.]",
        'The test is in October. The match is in November. | 测验在十月，比赛在十一月。 | When is the match? | 比赛在什么时候？ | [November/October/Monday]',
      ],
      speaking: [
        'My goal is to run fast. | 我的目标是跑得快。',
        "Don't be afraid. | 别害怕。",
        'I drink water before the match. | 我比赛前喝水。',
        "Hurry, or we'll be late! | 快点，不然我们要迟到了！",
      ],
    },
    {
      number: 5,
      title: say('展望未来', 'Look into the future'),
      pages: [50, 61],
      topic: 'science',
      scenario: 'space-interview',
      words: 'future; moon; drive; pet; space; danger; glass; celebrate; hundred; pie; fries; bright; shape; pill',
      patterns: [
        {
          rule: 'will',
          fill: 'Robots will [drive/drives/driving] our cars. | 机器人将为我们开车。',
          reorder: 'We will live on the moon. | 我们将住在月球上。',
        },
        {
          rule: 'will',
          fill: '[Will/Are/Does] we have robot pets? | 我们会有机器宠物吗？',
          reorder: 'Will people travel in space? | 人们会在太空旅行吗？',
        },
      ],
      listening: [
        'Lunch will be a little [pill/pie/biscuit]. | 午餐将是一粒小药丸。',
        'The future is bright. | 未来很[光明/危险/遥远]。',
        'We will live in glass homes. | 我们将住在[玻璃/金属/纸]房子里。',
        'People will live to be a [hundred/thirty/fifteen]. | 人们将活到一百岁。',
        "What will you do in the future? | 你将来会做什么？ | [I'll go into space./I like fries./It's a pet.]",
        "My robot will make pies, but it won't make fries. | 我的机器人会做馅饼，但不会做薯条。 | What will it make? | 它会做什么？ | [pies/fries/noodles]",
      ],
      speaking: [
        'I will fly to the moon. | 我将飞向月球。',
        'What shape will it be? | 它会是什么形状？',
        'Robots will help people in danger. | 机器人将帮助遇险的人。',
        "Let's think about the future. | 我们来想想未来吧。",
      ],
    },
    {
      number: 6,
      title: say('欢度节日', 'Enjoy the festivals'),
      pages: [62, 74],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: 'boat; mooncake; September; zookeeper; candle; merry; Merry Christmas!; celebration; bell',
      patterns: [
        {
          rule: 'present-simple',
          fill: 'We [celebrate/celebrates/celebrating] it every year. | 我们每年都庆祝它。',
          reorder: 'My family eats mooncakes. | 我们一家吃月饼。',
          quizReorder: 'My sister likes this festival. | 我的姐姐喜欢这个节日。',
        },
        {
          rule: 'time-words',
          fill: 'The festival is [in/on/at] September. | 这个节日在九月。',
          reorder: 'We light candles {at night}. | 我们在夜里点蜡烛。',
        },
      ],
      listening: [
        'Have a [mooncake/dumpling/biscuit], please. | 请吃一块月饼。',
        'I can hear the [bells/birds/trains]. | 我能听见铃声。',
        'Look at that long [boat/candle/bus]! | 看那条长长的船！',
        'The zookeeper feeds the pandas. | [动物园饲养员/农民/司机]喂大熊猫。',
        'How do you celebrate the festival? | 你们怎样庆祝这个节日？ | [We eat mooncakes./In September./Merry Christmas!]',
        'We have six candles and four bells. | 我们有六支蜡烛和四个铃铛。 | How many candles? | 有几支蜡烛？ | [six/four/ten]',
      ],
      speaking: [
        'Merry Christmas, everyone! | 大家圣诞快乐！',
        'What a big celebration! | 多么盛大的庆祝活动！',
        'These mooncakes are sweet. | 这些月饼很甜。',
        "Let's watch the boats. | 我们去看船吧。",
      ],
    },
  ],
};
