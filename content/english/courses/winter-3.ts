import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const winter3: CourseSource = {
  id: 'english-winter-3',
  kind: 'holiday',
  grades: [3, 3],
  title: say('三年级英语寒假课', 'Grade 3 winter English'),
  blurb: say(
    '六天，复习问候、家人、数字、颜色和动物，开学不生疏。',
    'Six days to keep greetings, family, numbers, colours and animals fresh.',
  ),
  units: [
    {
      number: 1,
      title: say('第1天 · 新朋友', 'Day 1 · A new friend'),
      topic: 'friends',
      scenario: 'new-friend',
      words: 'name; friend; meet; share; play; help',
      patterns: [
        {
          rule: 'be',
          fill: 'We [are/is/am] new friends. | 我们是新朋友。',
          reorder: 'My name is Sam. = Sam is my name. | 我的名字叫萨姆。',
        },
        {
          rule: 'lets',
          fill: "Let's [share/shares/sharing] the toys. | 我们一起分享玩具吧。",
          reorder: "Let's help our friends. | 我们帮助朋友们吧。",
        },
      ],
      listening: [
        'My friend is [nine/eight/ten]. | 我的朋友九岁。',
        "Let's share the [cake/apple/grapes]. | 我们一起分享蛋糕吧。",
        'Come and meet Lucy. | 来[见见/帮帮/画画]露西。',
        'We play with a [ball/kite/dog]. | 我们一起玩球。',
        "What's your friend's name? | 你的朋友叫什么名字？ | [Her name is Amy./She is nine./I'm fine.]",
        'Tom helps me. I help Lily. | 汤姆帮助我，我帮助莉莉。 | Who helps me? | 谁帮助我？ | [Tom/Lily/Ben]',
      ],
      speaking: [
        'Nice to meet you! | 很高兴见到你！',
        'Can I play with you? | 我可以和你一起玩吗？',
        'Friends help friends. | 朋友之间互相帮助。',
        'We can share. | 我们可以分享。',
      ],
    },
    {
      number: 2,
      title: say('第2天 · 全家团圆', 'Day 2 · The family together'),
      topic: 'family',
      scenario: 'family-photo',
      words: 'family; uncle; aunt; cousin; grandpa; photo',
      patterns: [
        {
          rule: 'this-that',
          fill: '[This/These/They] is my uncle. | 这是我的叔叔。',
          reorder: 'That is my cousin. | 那是我的表哥。',
        },
        {
          rule: 'yes-no',
          fill: '[Is/Are/Am] she your aunt? | 她是你的姑姑吗？',
          reorder: 'Is he your grandpa? | 他是你的爷爷吗？',
        },
      ],
      listening: [
        'My aunt is here. | 我的[姑姑/叔叔/表姐]来了。',
        'My cousin is [five/seven/twelve]. | 我的表弟五岁。',
        'Grandpa has a [bird/cat/fish]. | 爷爷有一只鸟。',
        'Look at this photo. | 看这[张照片/本书/幅画]。',
        "Who is that man? | 那位男士是谁？ | [He's my uncle./She's my aunt./It's a photo.]",
        'I have two uncles and four cousins. | 我有两个叔叔和四个表兄妹。 | How many cousins? | 有几个表兄妹？ | [four/two/six]',
      ],
      speaking: [
        'I love my big family. | 我爱我的大家庭。',
        'Happy New Year, Grandpa! | 爷爷，新年快乐！',
        'My cousin is so cute. | 我的表妹真可爱。',
        'This is our family photo. | 这是我们的全家福。',
      ],
    },
    {
      number: 3,
      title: say('第3天 · 买年货', 'Day 3 · New Year shopping'),
      topic: 'numbers',
      scenario: 'toy-shop',
      words: 'orange; grape; apple; seven; nine; twelve',
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [many/old/big] oranges? | 要几个橙子？',
          reorder: 'How many apples do you want? | 你想要几个苹果？',
        },
        {
          rule: 'plurals',
          fill: 'I want nine [apples/apple/an apple]. | 我想要九个苹果。',
          reorder: 'We have seven oranges. | 我们有七个橙子。',
        },
      ],
      listening: [
        'I want some [grapes/apples/bananas]. | 我想要一些葡萄。',
        'Here are [twelve/two/eleven] eggs. | 这是十二个鸡蛋。',
        'The [oranges/apples/pears] are sweet. | 这些橙子很甜。',
        'We need [seven/nine/six] balloons. | 我们需要七个气球。',
        "Nine oranges, please. | 请给我九个橙子。 | [Here you are./I'm nine./Me, too.]",
        'Three red apples and four green apples. | 三个红苹果和四个青苹果。 | How many apples? | 一共有几个苹果？ | [seven/three/four]',
      ],
      speaking: [
        'Twelve apples, please. | 请给我十二个苹果。',
        'Do you like grapes? | 你喜欢葡萄吗？',
        "Let's count the oranges. | 我们数一数橙子吧。",
        'This apple is for you. | 这个苹果是给你的。',
      ],
    },
    {
      number: 4,
      title: say('第4天 · 红红的新年', 'Day 4 · A red New Year'),
      topic: 'colours',
      scenario: 'art-class',
      words: 'red; yellow; purple; draw; red packet; flower',
      patterns: [
        {
          rule: 'question-words',
          fill: 'What [colour/name/number] is the door? | 门是什么颜色的？',
          reorder: 'What can you draw? | 你会画什么？',
        },
        {
          rule: 'describing',
          fill: "It's a [yellow/purple/red] flower. | 它是一朵黄色的花。",
          reorder: 'My new coat is red. | 我的新外套是红色的。',
        },
      ],
      listening: [
        'I have a [red packet/flower/balloon]. | 我有一个红包。',
        'The flowers are [purple/yellow/pink]. | 这些花是紫色的。',
        "Let's draw a [fish/tiger/rabbit]. | 我们画一条鱼吧。",
        'Colour it [red/blue/green]. | 把它涂成红色。',
        'Red and yellow make orange. | 红色加黄色变成橙色。 | What colour do they make? | 调出了什么颜色？ | [orange#colour/purple/green]',
        'What colour do you like, Ben? | 本，你喜欢什么颜色？ | [I like yellow./I like flowers./I can draw.]',
      ],
      speaking: [
        'Red is everywhere! | 到处都是红色！',
        'I can draw a flower. | 我会画花。',
        'Thank you for the red packet. | 谢谢您的红包。',
        'I like purple and yellow. | 我喜欢紫色和黄色。',
      ],
    },
    {
      number: 5,
      title: say('第5天 · 生肖动物', 'Day 5 · Animals of the years'),
      topic: 'animals',
      scenario: 'at-the-zoo',
      words: 'tiger; rabbit; dragon; snake; horse; monkey',
      patterns: [
        {
          rule: 'articles',
          fill: "It's [a/an/two] dragon. | 它是一条龙。",
          reorder: 'I see a monkey. | 我看见一只猴子。',
        },
        {
          rule: 'describing',
          fill: 'The horse is [fast/long/small]. | 这匹马跑得很快。',
          reorder: 'The snake is very long. | 这条蛇很长。',
        },
      ],
      listening: [
        'I can see a [horse/tiger/snake]. | 我能看见一匹马。',
        'I like the [dragon/monkey/rabbit]. | 我喜欢龙。',
        'The [rabbit/snake/horse] is cute. | 这只兔子很可爱。',
        'Look at the big [tiger/dragon/pig]. | 看那只大老虎。',
        'It has long ears and red eyes. | 它有长耳朵和红眼睛。 | What is it? | 它是什么？ | [rabbit/snake/tiger]',
        'It is long, and it has no legs. | 它长长的，没有腿。 | What is it? | 它是什么？ | [snake/horse/monkey]',
      ],
      speaking: [
        'Do you like tigers? | 你喜欢老虎吗？',
        'Monkeys love bananas. | 猴子爱吃香蕉。',
        'I can draw a dragon. | 我会画龙。',
        'The horse can run. | 马会跑。',
      ],
    },
    {
      number: 6,
      title: say('第6天 · 收拾书包', 'Day 6 · Packing for school'),
      topic: 'school',
      scenario: 'lost-and-found',
      words: 'pack; schoolbag; eraser; ruler; pen; find',
      patterns: [
        {
          rule: 'possessives',
          fill: 'Is this [your/you/my] pen? | 这是你的钢笔吗？',
          reorder: 'That is my eraser. | 那是我的橡皮。',
        },
        {
          rule: 'place',
          fill: "It's [in/on/under] my schoolbag. | 它在我的书包里。",
          reorder: 'The ruler is under the book. | 尺子在书下面。',
        },
      ],
      listening: [
        'Pack your [ruler/pen/eraser]. | 装好你的尺子。',
        "I can't find my [eraser/schoolbag/book]. | 我找不到我的橡皮了。",
        'I have [three/five/one] new pens. | 我有三支新钢笔。',
        'My schoolbag is [green/black/pink]. | 我的书包是绿色的。',
        "Where is my pen, Mum? | 妈妈，我的钢笔在哪里？ | [On the desk./It's blue./Yes, it is.]",
        "I have my ruler, but I can't find my pen. | 尺子在，但我找不到钢笔了。 | What can't I find? | 我找不到什么？ | [pen/ruler/eraser]",
      ],
      speaking: [
        'I can pack my schoolbag. | 我会自己收拾书包。',
        'Here is your ruler. | 这是你的尺子。',
        "Let's find it together. | 我们一起找吧。",
        'I have a new eraser. | 我有一块新橡皮。',
      ],
    },
  ],
};
