import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrpsl2b: BookSource = {
  publisher: 'fltrpsl',
  grade: 2,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('天气', 'Weather'),
      topic: 'weather',
      scenario: 'weather-call',
      words: "weather; like#as; What's the weather like?; sunny; windy; take; cap; sofa; street; rain; snow; ski",
      patterns: [
        {
          rule: 'it-is',
          fill: "[It's/I'm/He's] windy today. | 今天有风。",
          reorder: 'It is sunny {now}. = It is now sunny. | 现在是晴天。',
        },
        {
          rule: 'commands',
          fill: '[Take/Takes/Taking] your cap. | 带上你的帽子。',
          reorder: "Don't play in the street. | 不要在街上玩。",
        },
      ],
      listening: [
        "It's a [sunny/windy/cold] day. | 今天是个晴天。",
        'Look at the [snow/rain/moon]! | 看这雪！',
        'My [cap/coat/bag] is on the sofa. | 我的帽子在沙发上。',
        'We [ski/swim/run] in winter. | 我们冬天滑雪。',
        "What's the weather like today? | 今天天气怎么样？ | [It's sunny./It's Sunday./It's a cap.]",
        "I don't like rain. I like snow. | 我不喜欢雨，我喜欢雪。 | What do I like? | 我喜欢什么？ | [snow/rain/moon]",
      ],
      speaking: [
        'The weather is nice. | 天气很好。',
        'I can ski. | 我会滑雪。',
        "It's cold and windy. | 天又冷又有风。",
        'Listen to the rain. | 听听雨声。',
      ],
    },
    {
      number: 2,
      title: say('正在做什么', 'Busy people'),
      topic: 'hobbies',
      scenario: 'family-photo',
      words: 'radio; photo; newspaper; little; camera; smile; draw; picture; write; letter; colour#verb',
      patterns: [
        {
          rule: 'continuous',
          fill: 'She is [writing/write/writes] a letter. | 她正在写信。',
          reorder: 'I am drawing a picture. | 我正在画画。',
        },
        {
          rule: 'phrases',
          fill: 'He is listening [to/at/on] the radio. | 他正在听收音机。',
          reorder: 'Look at this photo. | 看这张照片。',
        },
      ],
      listening: [
        'Dad is reading a [newspaper/letter/book]. | 爸爸正在看报纸。',
        'This is my [camera/radio/picture]. | 这是我的照相机。',
        'Grandpa likes his [radio/camera/newspaper]. | 爷爷喜欢他的收音机。',
        'The little girl is smiling. | 小女孩正在[微笑/画画/写字]。',
        "What is Amy drawing? | 埃米正在画什么？ | [A little cat./She's eight./Yes, she is.]",
        'Mum has a letter. Dad has a camera. | 妈妈拿着信，爸爸拿着照相机。 | What does Mum have? | 妈妈拿着什么？ | [letter/camera/radio]',
      ],
      speaking: [
        'Smile, please! | 请笑一笑！',
        "I'm colouring my picture. | 我正在给图画涂色。",
        "Let's take a photo. | 我们拍张照片吧。",
        'I can write my name. | 我会写自己的名字。',
      ],
    },
    {
      number: 3,
      title: say('在家里', 'At home'),
      topic: 'home',
      scenario: 'helping-at-home',
      words: 'tidy; room; do; homework; sleep; secret; card; flower; science; today',
      patterns: [
        {
          rule: 'continuous',
          fill: 'I am [doing/do/does] my homework. | 我正在做作业。',
          reorder: 'He is tidying his room. | 他正在整理房间。',
        },
        {
          rule: 'negatives',
          fill: "She [isn't/don't/aren't] sleeping. | 她没在睡觉。",
          reorder: 'I am not sleeping. | 我没在睡觉。',
        },
      ],
      listening: [
        'This [card/flower/book] is for Mum. | 这张卡片是给妈妈的。',
        "It's a secret! | 这是一个[秘密/房间/礼物]！",
        "I'm drawing a [flower/card/tree]. | 我正在画一朵花。",
        'The baby is sleeping. | 宝宝正在[睡觉/微笑/玩耍]。',
        "Is Tom doing his homework? | 汤姆正在做作业吗？ | [Yes, he is./Yes, I do./It's a card.]",
        'We have science today, not music. | 我们今天有科学课，没有音乐课。 | What do we have today? | 今天有什么课？ | [science/music/football]',
      ],
      speaking: [
        'I tidy my room. | 我整理自己的房间。',
        'I like science. | 我喜欢科学。',
        'These flowers are for you. | 这些花是给你的。',
        'What are you doing? | 你在做什么？',
      ],
    },
    {
      number: 4,
      title: say('打电话', 'On the phone'),
      topic: 'hobbies',
      scenario: 'hide-and-seek',
      words: 'call; noise; drink; talk; stone; five-stones; behind; hide; seek; hide-and-seek',
      patterns: [
        {
          rule: 'continuous',
          fill: 'We are [talking/talk/talks]. | 我们正在说话。',
          reorder: 'I am drinking milk. | 我正在喝牛奶。',
        },
        {
          rule: 'place',
          fill: 'He is hiding [behind/under/on] the door. | 他正躲在门后。',
          reorder: 'She is behind the tree. | 她在树后面。',
        },
      ],
      listening: [
        "I'm calling Grandma. | 我正在[给奶奶打电话/和奶奶做游戏/给奶奶写信]。",
        "It's a little [stone/ball/flower]. | 这是一块小石头。",
        'The cat is [behind/on/in] the box. | 猫在盒子后面。',
        "We're playing hide-and-seek. | 我们正在[捉迷藏/踢足球/打电话]。",
        'What are you drinking? | 你在喝什么？ | [Milk./Stones./Behind the door.]',
        'Sam is hiding behind the sofa, not the door. | 萨姆躲在沙发后面，不在门后。 | What is Sam behind? | 萨姆躲在什么后面？ | [sofa/door/tree]',
      ],
      speaking: [
        "What's that noise? | 那是什么声音？",
        "Let's play hide-and-seek. | 我们玩捉迷藏吧。",
        "I'm talking to my friend. | 我正在和朋友说话。",
        'Call me on Sunday. | 星期日给我打电话吧。',
      ],
    },
    {
      number: 5,
      title: say('课间游戏', 'Playground games'),
      topic: 'hobbies',
      scenario: 'sports-club',
      words: 'skip; hurry up; late; sad; no#none; those; clap; game; clapping game; well; kid; catch; of course',
      patterns: [
        {
          rule: 'continuous',
          fill: 'The girls [are/is/am] skipping. | 女孩们正在跳绳。',
          reorder: 'Those kids are playing a game. | 那些孩子正在玩游戏。',
        },
        {
          rule: 'commands',
          fill: '[Clap/Catch/Skip] your hands. | 拍拍你的手。',
          reorder: 'Catch the ball! | 接住球！',
        },
      ],
      listening: [
        'Hurry up, Sam! | 萨姆，[快点/拍手/接住]！',
        'The boy is sad. | 这个男孩很[难过/开心/累]。',
        'Can you catch the [fish/ball/bird]? | 你能抓住那条鱼吗？',
        'She skips very well. | 她[跳绳跳/唱歌唱/跳舞跳]得很好。',
        "Can I play this game? | 我可以玩这个游戏吗？ | [Of course!/I'm late./They're sad.]",
        'Three kids are skipping. Four are clapping. | 三个孩子在跳绳，四个在拍手。 | How many are clapping? | 几个孩子在拍手？ | [four/three/seven]',
      ],
      speaking: [
        "Hurry up, we're late! | 快点，我们迟到了！",
        "Let's play a clapping game. | 我们玩拍手游戏吧。",
        'I can skip well. | 我跳绳跳得好。',
        'Of course you can. | 你当然可以。',
      ],
    },
    {
      number: 6,
      title: say('平时和今天', 'Usually and today'),
      topic: 'home',
      scenario: 'helping-at-home',
      words: 'usually; us; ride; thing; ill; cook; her; go shopping; kitchen',
      patterns: [
        {
          rule: 'present-simple',
          fill: 'Mum usually [cooks/cook/cooking] dinner. | 通常是妈妈做晚饭。',
          reorder: 'She rides her bike. | 她骑她的自行车。',
        },
        {
          rule: 'continuous',
          fill: 'Today Dad is [cooking/cook/cooks]. | 今天是爸爸在做饭。',
          reorder: 'Grandma is helping us. | 奶奶正在帮助我们。',
        },
      ],
      listening: [
        'Mum is ill today. | 妈妈今天[病了/很累/很开心]。',
        'We usually [go shopping/go swimming/go skating] on Sundays. | 我们星期日通常去购物。',
        'Dad is in the kitchen. | 爸爸在[厨房/公园/教室]里。',
        'I can ride a [horse/bike/cow]. | 我会骑马。',
        "I usually go by bus, but today I'm riding my bike. | 我通常坐公共汽车，但今天骑自行车。 | How do I usually go? | 我通常怎么去？ | [bus/bike/train]",
        'Who is cooking in the kitchen? | 谁在厨房做饭？ | [Grandpa is./Noodles./At six.]',
      ],
      speaking: [
        'I usually walk to school. | 我通常步行上学。',
        "Let's go shopping. | 我们去购物吧。",
        'Come and cook with us. | 来和我们一起做饭吧。',
        'These are my things. | 这些是我的东西。',
      ],
    },
    {
      number: 7,
      title: say('儿童节', "Children's Day"),
      topic: 'festivals',
      scenario: 'festival-visit',
      words: "Children's Day; TV; play#drama; say; poem; dragon; dragon dance; picnic; family; beach",
      patterns: [
        {
          rule: 'continuous',
          fill: 'We are [having/have/has] a picnic. | 我们正在野餐。',
          reorder: 'She is saying a poem. | 她正在朗诵诗歌。',
        },
        {
          rule: 'it-is',
          fill: "[It's/I'm/We're] Children's Day today. | 今天是儿童节。",
          reorder: 'It is a dragon dance. | 这是舞龙。',
        },
      ],
      listening: [
        'Look at the [dragon/lion/snake]! | 看那条龙！',
        'We are at the [beach/school/house]. | 我们在海滩上。',
        'My family is watching a play. | 我们一家正在[看戏/野餐/看电视]。',
        'I like this poem. | 我喜欢这[首诗/首歌/张照片]。',
        "Happy Children's Day! | 儿童节快乐！ | [Thank you!/I'm sorry./Hurry up!]",
        "We're not at home today. We're at the beach. | 我们今天不在家，在海滩。 | Where are we? | 我们在哪里？ | [beach/home/school]",
      ],
      speaking: [
        "I love Children's Day. | 我喜欢儿童节。",
        "Let's have a picnic. | 我们去野餐吧。",
        'This is my family. | 这是我的家人。',
        "We're doing a dragon dance. | 我们正在舞龙。",
      ],
    },
    {
      number: 8,
      title: say('走走停停', 'On the move'),
      topic: 'travel',
      scenario: 'getting-to-school',
      words: `hill; past#by; station; hospital; stop; turn; around; turn around; ground; again; jump; back;
        come back`,
      patterns: [
        {
          rule: 'continuous',
          fill: 'The train is [going/go/goes] up a hill. | 火车正在上山。',
          reorder: 'The bus is coming back. | 公共汽车正开回来。',
        },
        {
          rule: 'commands',
          fill: 'Turn [around/again/past], please. | 请转身。',
          reorder: 'Touch the ground. | 摸摸地面。',
        },
      ],
      listening: [
        "We're going past the [hospital/station/hill]. | 我们正经过医院。",
        'The bus stops at the [station/hospital/school]. | 公共汽车停在车站。',
        'Jump again! | 再[跳/转/唱]一次！',
        "They're running down the [hill/beach/station]. | 他们正跑下小山。",
        'The bus goes past the school and stops at the hospital. | 公共汽车经过学校，停在医院。 | Where does it stop? | 车停在哪里？ | [hospital/school/station]',
        'Tom is jumping. Ben is turning around. | 汤姆在跳，本在转圈。 | Who is jumping? | 谁在跳？ | [Tom/Ben/Sam]',
      ],
      speaking: [
        'Jump up and down! | 上下跳一跳！',
        'Please say it again. | 请再说一遍。',
        'Stop and turn around. | 停下来，转个身。',
        'Come back here! | 回到这里来！',
      ],
    },
    {
      number: 9,
      title: say('问路', 'Directions'),
      topic: 'places',
      scenario: 'asking-the-way',
      words: `left; turn left; right#side; turn right; road; excuse me; straight; go straight on; lost; out;
        factory`,
      patterns: [
        {
          rule: 'directions',
          fill: 'Turn [left/right/straight], please. | 请向左转。',
          reorder: 'Go straight on. | 一直往前走。',
        },
        {
          rule: 'polite',
          fill: 'Excuse [me/I/my], where is the zoo? | 请问，动物园在哪里？',
          reorder: 'Thank you for your help. | 谢谢你的帮助。',
        },
      ],
      listening: [
        'Now [turn right/turn left/go straight on]. | 现在向右转。',
        'Please [go straight on/turn left/turn right]. | 请一直往前走。',
        'Dad works in a [factory/hospital/school]. | 爸爸在工厂工作。',
        "I'm lost. | 我[迷路/迟到/生病]了。",
        "Where is the factory? | 工厂在哪里？ | [Go straight on./It's sunny./At seven.]",
        "Don't turn right. Turn left. | 不要向右转，向左转。 | What do you do? | 应该怎么走？ | [turn left/turn right/go straight on]",
      ],
      speaking: [
        'Excuse me, where is the park? | 请问，公园在哪里？',
        'Go out and turn left. | 出去后向左转。',
        'This road is long. | 这条路很长。',
        "It's on your right. | 它在你的右边。",
      ],
    },
    {
      number: 10,
      title: say('我家附近', 'Near my home'),
      topic: 'places',
      scenario: 'asking-the-way',
      words: 'next to; cousin; supermarket; wrong; way; turn back; front; in front of; well; taxi; Mrs; cinema',
      patterns: [
        {
          rule: 'place',
          fill: 'It is next [to/of/on] the cinema. | 它紧挨着电影院。',
          reorder: 'I live next to a supermarket. | 我住在超市旁边。',
        },
        {
          rule: 'directions',
          fill: 'Turn [back/left/right], please. | 请往回走。',
          reorder: 'This is the wrong way. | 这条路走错了。',
        },
      ],
      listening: [
        "Let's go by [taxi/bus/bike]. | 我们坐出租车去吧。",
        'The [cinema/supermarket/factory] is over there. | 电影院在那边。',
        'The ball is [in front of/behind/on] the box. | 球在盒子前面。',
        'My cousin is at the [supermarket/cinema/station]. | 我表哥在超市。',
        "Where does your cousin live? | 你表姐住在哪里？ | [Next to the park./By taxi./She's nine.]",
        'The taxi is in front of the cinema, not the school. | 出租车在电影院前面，不在学校前面。 | What is the taxi in front of? | 出租车在什么前面？ | [cinema/school/supermarket]',
      ],
      speaking: [
        'This way, please. | 请走这边。',
        'This is my cousin. | 这是我的表弟。',
        "It's in front of my home. | 它在我家前面。",
        "Let's go to the cinema. | 我们去电影院吧。",
      ],
    },
  ],
};
