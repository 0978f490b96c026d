import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin3b: BookSource = {
  publisher: 'yilin',
  grade: 3,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('学习用品', 'School things'),
      pages: [9, 16],
      topic: 'school',
      scenario: 'lost-and-found',
      words: 'school; pen; pencil; ruler; rubber; schoolbag; pencil case; that; put; again; long; Good idea!',
      patterns: [
        {
          rule: 'this-that',
          fill: '[That/This/These] is my pen. | 那是我的钢笔。',
          reorder: 'That is a long ruler. | 那是一把长尺子。',
        },
        {
          rule: 'yes-no',
          fill: '[Is/Are/Am] that your rubber? | 那是你的橡皮吗？',
          reorder: 'Is this your schoolbag? | 这是你的书包吗？',
        },
      ],
      listening: [
        'This is my [pencil case/schoolbag/book]. | 这是我的铅笔盒。',
        'I have a [rubber/ruler/pen]. | 我有一块橡皮。',
        'That [pencil/ruler/table] is long. | 那支铅笔很长。',
        'Put it in your [schoolbag/pencil case/book]. | 把它放进你的书包。',
        "What's that? | 那是什么？ | [It's a pen./Yes, it is./Good idea!]",
        "That isn't my pencil. It's my ruler. | 那不是我的铅笔，是我的尺子。 | What is it? | 它是什么？ | [ruler/pencil/rubber]",
      ],
      speaking: [
        'I love my school. | 我爱我的学校。',
        'I have two pencils. | 我有两支铅笔。',
        'Put your pen here. | 把你的钢笔放在这里。',
        'Say that again, please. | 请再说一遍。',
      ],
    },
    {
      number: 2,
      title: say('打扫我们的教室', 'Clean our classroom'),
      pages: [17, 24],
      topic: 'school',
      scenario: 'classroom-helper',
      words: `our; classroom; close; window; blackboard; chair; sweep; floor; let; us; desk; dirty; Me too!;
        All right.; clean; keep`,
      patterns: [
        {
          rule: 'commands',
          fill: '[Close/Clean/Sweep] the window, please. | 请关上窗户。',
          reorder: 'Keep our classroom clean. | 保持我们的教室干净。',
        },
        {
          rule: 'lets',
          fill: "Let's [sweep/sweeps/sweeping] the floor. | 我们扫地吧。",
          reorder: "Let's clean the blackboard. | 我们擦黑板吧。",
        },
      ],
      listening: [
        'The [desk/chair/window] is dirty. | 课桌脏了。',
        'I can clean the [window/blackboard/desk]. | 我可以擦窗户。',
        'This is my [chair/desk/schoolbag]. | 这是我的椅子。',
        'The floor is clean. | [地板很干净/地板很脏/教室很干净]。',
        "Let's clean our classroom. | 我们打扫教室吧。 | [All right./It's a desk./I'm nine.]",
        'The chair is clean, but the blackboard is dirty. | 椅子很干净，但黑板很脏。 | What is dirty? | 什么脏了？ | [blackboard/chair/window]',
      ],
      speaking: [
        'This is our classroom. | 这是我们的教室。',
        'Let me help you. | 我来帮你吧。',
        'I can sweep the floor. | 我会扫地。',
        'My desk is clean now. | 我的课桌现在干净了。',
      ],
    },
    {
      number: 3,
      title: say('学校的规则', 'School rules'),
      pages: [25, 32],
      topic: 'rules',
      scenario: 'classroom-helper',
      words: `rule; library; talk; eat; run; Mrs; sit down; late; look out of; on; fun; quiet; Would you like ...?;
        look at; That's all right.`,
      patterns: [
        {
          rule: 'commands',
          fill: "[Don't/Not/No] run in the library. | 不要在图书馆里跑。",
          reorder: "Don't be late for school. | 上学不要迟到。",
          quizFill: "Don't [eat/eats/eating] in class. | 不要在课上吃东西。",
        },
        {
          rule: 'phrases',
          fill: 'Look [at/on/of] the blackboard. | 看黑板。',
          reorder: '{Please} sit down. | 请坐下。',
        },
      ],
      listening: [
        "Don't eat here. | 不要在这里[吃东西/说话/跑]。",
        'Be quiet, please. | 请[安静/坐下/关窗]。',
        "Don't draw on the [window/desk/chair]. | 不要在窗户上乱画。",
        'This is our library. | 这是我们的[图书馆/教室/规则]。',
        "Sorry, I'm late. | 对不起，我迟到了。 | [That's all right./Good idea!/Me too!]",
        "Would you like some cake? | 你想吃些蛋糕吗？ | [No, thank you./Don't run./It's a rule.]",
      ],
      speaking: [
        "Don't talk in the library. | 不要在图书馆里说话。",
        "Let's be quiet. | 我们安静一点吧。",
        'Look at our class rules. | 看看我们的班规。',
        'School is fun. | 上学很有趣。',
      ],
    },
    {
      number: 4,
      title: say('课后的快乐时光', 'Have fun after class'),
      pages: [33, 39],
      topic: 'places',
      scenario: 'hide-and-seek',
      words: `have fun; after class; behind; tree; by#near; under; flower; play; go#start; plane; very; far; where;
        find; over; student; lovely; day; today; garden; beautiful; duck`,
      patterns: [
        {
          rule: 'question-words',
          fill: '[Where/What/Who] is my plane? | 我的飞机在哪里？',
          reorder: 'Where are the ducks? | 鸭子们在哪里？',
        },
        {
          rule: 'place',
          fill: "It's [behind/under/in] the tree. | 它在树后面。",
          reorder: 'The students are in the garden. | 学生们在花园里。',
        },
      ],
      listening: [
        'The ball is [under/on/in] the table. | 球在桌子下面。',
        'What a beautiful [flower/tree/duck]! | 多漂亮的花！',
        "I can't find my [plane/ball/pen]. | 我找不到我的飞机了。",
        "It's a lovely day today. | [今天天气真好/今天玩得真开心/花园真漂亮]。",
        "Let's play after class. | 我们下课后一起玩吧。 | [Good idea!/It's very far./Under the tree.]",
        "The duck isn't by the flowers. It's by the tree. | 鸭子不在花旁边，在树旁边。 | Where is the duck? | 鸭子在什么旁边？ | [tree/flowers/chair]",
      ],
      speaking: [
        'We have fun after class. | 我们课后玩得很开心。',
        'My plane can go very far. | 我的飞机能飞很远。',
        'Our garden is beautiful. | 我们的花园很美。',
        "It's over there. | 它在那边。",
      ],
    },
    {
      number: 5,
      title: say('水果', 'Fruit'),
      pages: [43, 50],
      topic: 'food',
      scenario: 'mealtime',
      words: `fruit; orange; grape; banana; apple; mango; share; like; they; make; an; What about you?; How nice!;
        good#useful`,
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Do/Are/Is] you like grapes? | 你喜欢葡萄吗？',
          reorder: 'Do they like mangoes? | 他们喜欢芒果吗？',
        },
        {
          rule: 'articles',
          fill: 'This is [an/a/two] orange. | 这是一个橙子。',
          reorder: 'I have an apple. | 我有一个苹果。',
        },
      ],
      listening: [
        'I like [bananas/grapes/apples]. | 我喜欢香蕉。',
        'Have a [mango/banana/grape], please. | 请吃一个芒果。',
        'They are [grapes/oranges/bananas]. | 它们是葡萄。',
        "Let's share the fruit. | 我们一起[分享水果/做蛋糕/画水果]吧。",
        "I like oranges. What about you? | 我喜欢橙子，你呢？ | [I like apples./They are mangoes./I'm nine.]",
        'I have two apples and five bananas. | 我有两个苹果和五根香蕉。 | How many bananas? | 有几根香蕉？ | [five/two/seven]',
      ],
      speaking: [
        'Fruit is good for us. | 水果对我们有好处。',
        'Would you like an apple? | 你想吃个苹果吗？',
        "Let's make a fruit cake. | 我们做个水果蛋糕吧。",
        'I like mangoes, too. | 我也喜欢芒果。',
      ],
    },
    {
      number: 6,
      title: say('在农场', 'On the farm'),
      pages: [51, 58],
      topic: 'animals',
      scenario: 'on-the-farm',
      words:
        'farm; rabbit; cow; sheep; chicken#bird; carrot; pig; Welcome to ...; home; these; those; help; cute; move',
      patterns: [
        {
          rule: 'this-that',
          fill: '[These/This/That] are pigs. | 这些是猪。',
          reorder: 'Those are our cows. | 那些是我们的奶牛。',
        },
        {
          rule: 'yes-no',
          fill: '[Are/Is/Do] those chickens? | 那些是鸡吗？',
          reorder: 'Are these your carrots? | 这些是你的胡萝卜吗？',
        },
      ],
      listening: [
        'These are [sheep/cows/pigs]. | 这些是绵羊。',
        'The [rabbit/pig/duck] is cute. | 这只兔子很可爱。',
        'Those are [carrots/grapes/flowers]. | 那些是胡萝卜。',
        'This is the home of the [cows/rabbits/sheep]. | 这里是奶牛的家。',
        "What are those? | 那些是什么？ | [They're chickens./It's a farm./Yes, they are.]",
        'We have six pigs and three cows. | 我们有六头猪和三头奶牛。 | How many pigs? | 有几头猪？ | [six/three/nine]',
      ],
      speaking: [
        'Welcome to our farm! | 欢迎来到我们的农场！',
        'What are these? | 这些是什么？',
        'Rabbits like carrots. | 兔子喜欢胡萝卜。',
        'I can help on the farm. | 我能在农场帮忙。',
      ],
    },
    {
      number: 7,
      title: say('动物', 'Animals'),
      pages: [59, 66],
      topic: 'animals',
      scenario: 'at-the-zoo',
      words: 'animal; bear; lion; monkey; tiger; panda; elephant; fish; feed; zoo; go; see',
      patterns: [
        {
          rule: 'can',
          fill: 'I can [see/sees/seeing] a tiger. | 我能看见一只老虎。',
          reorder: 'Can you see the lion? | 你能看见那头狮子吗？',
        },
        {
          rule: 'commands',
          fill: "Don't [feed/see/go] the animals. | 不要给动物喂食。",
          reorder: 'Look at the monkeys. | 看那些猴子。',
        },
      ],
      listening: [
        "It's a big [bear/tiger/lion]. | 它是一头大熊。",
        'I like [pandas/monkeys/fish]. | 我喜欢大熊猫。',
        'That is an [elephant/apple/orange]. | 那是一头大象。',
        "Let's go and see the [tigers/bears/elephants]. | 我们去看老虎吧。",
        "What animal is it? | 它是什么动物？ | [It's a lion./It's a zoo./Yes, it is.]",
        'The bear likes fish. The monkey likes bananas. | 熊喜欢鱼，猴子喜欢香蕉。 | What does the bear like? | 熊喜欢什么？ | [fish/bananas/carrots]',
      ],
      speaking: [
        "Let's go to the zoo. | 我们去动物园吧。",
        'The panda is so cute. | 大熊猫真可爱。',
        'I love animals. | 我喜爱动物。',
        'The monkey is in the tree. | 猴子在树上。',
      ],
    },
    {
      number: 8,
      title: say('颜色', 'Colours'),
      pages: [67, 73],
      topic: 'colours',
      scenario: 'art-class',
      words: `colour; yellow; blue; red; orange#colour; pink; green; brown; black; white; sure; What colour?;
        little; How come?`,
      patterns: [
        {
          rule: 'question-words',
          fill: 'What [colour/animal/fruit] is it? | 它是什么颜色的？',
          reorder: 'What colour are the flowers? | 这些花是什么颜色的？',
        },
        {
          rule: 'describing',
          fill: 'My schoolbag is [blue/green/pink]. | 我的书包是蓝色的。',
          reorder: 'It is a white rabbit. | 它是一只白兔。',
        },
      ],
      listening: [
        'I like [yellow/blue/red]. | 我喜欢黄色。',
        'The little bear is [brown/black/white]. | 这只小熊是棕色的。',
        'My pen is [green/pink/black]. | 我的钢笔是绿色的。',
        "It's black and white. | 它是[黑白/红白/黑黄]相间的。",
        "Can I have the red pencil? | 可以给我那支红铅笔吗？ | [Sure./I'm nine./It's a bear.]",
        'Blue and yellow make green. | 蓝色加黄色变成绿色。 | What colour do they make? | 调出了什么颜色？ | [green/pink/brown]',
      ],
      speaking: [
        'Look at the pink flower. | 看那朵粉色的花。',
        'What colour do you like? | 你喜欢什么颜色？',
        'I have a little red car. | 我有一辆红色的小汽车。',
        'Carrots are orange. | 胡萝卜是橙色的。',
      ],
    },
  ],
};
