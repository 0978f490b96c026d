import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const winter2: CourseSource = {
  id: 'english-winter-2',
  kind: 'holiday',
  grades: [2, 2],
  title: say('二年级英语寒假课', 'Grade 2 winter English'),
  blurb: say(
    '六天，从穿衣、出行到年夜饭，把学过的句子说熟。',
    "Six days, from warm clothes to New Year dinner, to make last term's sentences stick.",
  ),
  units: [
    {
      number: 1,
      title: say('第1天 · 穿暖和', 'Day 1 · Wrap up warm'),
      topic: 'clothes',
      scenario: 'getting-dressed',
      words: 'coat; scarf; glove; sweater; cold; wear',
      patterns: [
        {
          rule: 'it-is',
          fill: "It's [cold/warm/hot] today. | 今天很冷。",
          reorder: 'It is cold {in winter}. | 冬天很冷。',
        },
        {
          rule: 'present-simple',
          fill: 'She [wears/wear/wearing] a scarf. | 她戴着围巾。',
          reorder: 'I wear my gloves. | 我戴着手套。',
        },
      ],
      listening: [
        'Put on your [scarf/coat/gloves]. | 围上你的围巾。',
        'My [sweater/scarf/sock] is warm. | 我的毛衣很暖和。',
        'Where are my [gloves/shoes/trousers]? | 我的手套在哪里？',
        'My [hands/ears/legs] are cold. | 我的手很冷。',
        "I'm cold, Mum. | 妈妈，我冷。 | [Here's your coat./Have an ice cream./It's a glove.]",
        'Ben wears a red scarf and a blue coat. | 本戴着红围巾，穿着蓝外套。 | What colour is the scarf? | 围巾是什么颜色的？ | [red/blue/green]',
      ],
      speaking: [
        'I like this sweater. | 我喜欢这件毛衣。',
        'Are you cold? | 你冷吗？',
        'This scarf is too long. | 这条围巾太长了。',
        'I wear a coat in winter. | 我冬天穿外套。',
      ],
    },
    {
      number: 2,
      title: say('第2天 · 冬天的公园', 'Day 2 · The park in winter'),
      topic: 'nature',
      scenario: 'favourite-season',
      words: 'lake; tree; snow; ice; go skating; hill',
      patterns: [
        {
          rule: 'there-be',
          fill: 'There [is/are/am] ice on the lake. | 湖面上有冰。',
          reorder: 'There is snow {on the hill}. | 小山上有雪。',
        },
        {
          rule: 'lets',
          fill: "Let's [go/goes/going] skating. | 我们去滑冰吧。",
          reorder: "Let's play in the snow. | 我们在雪地里玩吧。",
        },
      ],
      listening: [
        'The [tree/hill/boat] is white. | 树变白了。',
        'We [go skating/go swimming/run] in winter. | 我们冬天去滑冰。',
        'Look at the [ice/flower/grass]! | 看这冰！',
        'There are [five/nine/two] ducks near the lake. | 湖边有五只鸭子。',
        'There are no flowers, but there are trees. | 没有花，但是有树。 | What is in the park? | 公园里有什么？ | [trees/flowers/boats]',
        "Do you like snow? | 你喜欢雪吗？ | [Yes, I do./Yes, it is./It's a hill.]",
      ],
      speaking: [
        'The snow is pretty. | 雪真漂亮。',
        'The ice is cold. | 冰很凉。',
        'There is a tall tree. | 有一棵高高的树。',
        "Let's walk up the hill. | 我们走上小山吧。",
      ],
    },
    {
      number: 3,
      title: say('第3天 · 回老家', "Day 3 · Going to Grandma's"),
      topic: 'travel',
      scenario: 'getting-to-school',
      words: 'train; bus; plane; car; by; home',
      patterns: [
        {
          rule: 'transport',
          fill: 'We go [by/on/to] train. | 我们坐火车去。',
          reorder: 'We go home by bus. | 我们坐公共汽车回家。',
        },
        {
          rule: 'present-simple',
          fill: 'Dad [goes/go/going] by plane. | 爸爸坐飞机去。',
          reorder: 'Grandma lives in Beijing. | 奶奶住在北京。',
        },
      ],
      listening: [
        'The [train/bus/ship] is long. | 火车很长。',
        "Let's go by [car/plane/bike]. | 我们坐小汽车去吧。",
        'I can see a [plane/bus/train]. | 我能看见一架飞机。',
        'We are at [home/school/hospital] now. | 我们现在到家了。',
        "How do you go home? | 你怎么回家？ | [By car./At five./It's big.]",
        "We don't go by plane. We go by train. | 我们不坐飞机，坐火车。 | How do we go? | 我们怎么去？ | [train/plane/bus]",
      ],
      speaking: [
        'I love trains. | 我喜欢火车。',
        'Here comes our bus. | 我们的公共汽车来了。',
        'The plane is in the sky. | 飞机在天上。',
        "Grandma, we're home! | 奶奶，我们到家啦！",
      ],
    },
    {
      number: 4,
      title: say('第4天 · 年夜饭', 'Day 4 · New Year dinner'),
      topic: 'food',
      scenario: 'mealtime',
      words: 'dinner; dumpling; fish; meat; vegetable; eat',
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Do/Are/Is] you like fish? | 你喜欢鱼吗？',
          reorder: 'Do you want dumplings? | 你想吃饺子吗？',
        },
        {
          rule: 'negatives',
          fill: "He [doesn't/don't/not] eat meat. | 他不吃肉。",
          reorder: "I don't want rice. | 我不想要米饭。",
        },
      ],
      listening: [
        'We eat [fish/meat/noodles] at New Year. | 我们过年吃鱼。',
        'Have some [vegetables/dumplings/sweets]. | 吃些蔬菜吧。',
        'Dinner is at [six/five/eight]. | 六点吃晚饭。',
        'Grandpa likes [meat/fish/eggs]. | 爷爷喜欢吃肉。',
        'Mum likes fish. I like dumplings. | 妈妈喜欢鱼，我喜欢饺子。 | What does Mum like? | 妈妈喜欢什么？ | [fish/dumplings/meat]',
        'Have a dumpling, Lily. | 莉莉，吃个饺子吧。 | [Thank you./Goodbye./By bus.]',
      ],
      speaking: [
        'What a big dinner! | 多么丰盛的晚餐！',
        "Let's eat together. | 我们一起吃吧。",
        'The fish is very nice. | 鱼很好吃。',
        'I can eat ten dumplings. | 我能吃十个饺子。',
      ],
    },
    {
      number: 5,
      title: say('第5天 · 送礼物', 'Day 5 · Presents'),
      topic: 'festivals',
      scenario: 'festival-visit',
      words: 'present; card; flower; red packet; grandmother; friend',
      patterns: [
        {
          rule: 'question-words',
          fill: '[Who/What/How] is she? | 她是谁？',
          reorder: 'Who is this card for? | 这张贺卡是给谁的？',
        },
        {
          rule: 'possessives',
          fill: 'This is [her/his/she] present. | 这是她的礼物。',
          reorder: 'That is his card. | 那是他的贺卡。',
        },
      ],
      listening: [
        'These [flowers/cards/presents] are for you. | 这些花是给你的。',
        'Here is a [red packet/present/drum]. | 这是一个红包。',
        'My friend has a new [doll/bike/kite]. | 我的朋友有一个新娃娃。',
        'She is my grandmother. | 她是我的[奶奶/妈妈/朋友]。',
        "This present is for you, Ben. | 本，这个礼物是给你的。 | [Thanks!/Sorry!/You're welcome.]",
        'A card for my friend and flowers for my grandmother. | 贺卡给朋友，花给奶奶。 | What is for my friend? | 给朋友的是什么？ | [card/flower/ball]',
      ],
      speaking: [
        'Open your present! | 打开你的礼物吧！',
        'What a pretty card! | 多漂亮的贺卡！',
        'Happy New Year, my friend! | 朋友，新年快乐！',
        'Thank you for the flowers. | 谢谢你送的花。',
      ],
    },
    {
      number: 6,
      title: say('第6天 · 假期的一天', 'Day 6 · A holiday day'),
      topic: 'time',
      scenario: 'my-day',
      words: 'get up; read; watch TV; play; holiday; lunch',
      patterns: [
        {
          rule: 'time-words',
          fill: 'I get up [at/on/in] eight. | 我八点起床。',
          reorder: 'I read {in the morning}. | 我上午读书。',
        },
        {
          rule: 'present-simple',
          fill: 'He [plays/play/playing] with his sister. | 他和妹妹一起玩。',
          reorder: 'She reads a book. | 她读一本书。',
        },
      ],
      listening: [
        'I have lunch at [twelve/eleven/one]. | 我十二点吃午饭。',
        'We [watch TV/sing/dance] together. | 我们一起看电视。',
        'I play the [drum/piano/ball]. | 我打鼓。',
        'I love the holiday. | 我喜欢[假期/午饭/周末]。',
        'I get up at seven and read at nine. | 我七点起床，九点读书。 | I read at ...? | 我几点读书？ | [nine/seven/ten]',
        "What do you do in the holiday? | 你假期里做什么？ | [I play with my friends./It's cold./By train.]",
      ],
      speaking: [
        "Let's read together. | 我们一起读书吧。",
        'Get up, Dad! | 爸爸，起床啦！',
        'I play in the afternoon. | 我下午玩。',
        'Have a nice holiday! | 假期愉快！',
      ],
    },
  ],
};
