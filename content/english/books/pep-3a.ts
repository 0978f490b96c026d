import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep3a: BookSource = {
  publisher: 'pep',
  grade: 3,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('交朋友', 'Making friends'),
      pages: [2, 13],
      topic: 'friends',
      scenario: 'new-friend',
      words: 'name; nice; ear; hand; eye; mouth; arm; can; share; smile; listen; help; say; friend; good',
      patterns: [
        {
          rule: 'be',
          fill: 'My name [is/am/are] Lily. | 我的名字叫莉莉。',
          reorder: 'We are good friends. | 我们是好朋友。',
        },
        { rule: 'can', fill: 'I can [share/smile/listen]. | 我会分享。', reorder: 'I can help you. | 我能帮助你。' },
        {
          rule: 'this-that',
          fill: '[This/That/I] is my hand. | 这是我的手。',
          reorder: 'This is my mouth. | 这是我的嘴。',
        },
      ],
      listening: [
        'This is my [ear/eye/hand]. | 这是我的耳朵。',
        'Look at my [arm/mouth/ear]. | 看看我的手臂。',
        'I can listen. | 我会[倾听/分享/微笑]。',
        'Tom is my good friend. | [汤姆是我的好朋友/我的名字叫汤姆/汤姆能帮助我]。',
        "Hello! What's your name? | 你好！你叫什么名字？ | [My name is Amy./Thank you./This is my eye.]",
        "I'm Lily. My friend is Tom. | 我是莉莉。我的朋友是汤姆。 | Who is her friend? | 她的朋友是谁？ | [Tom/Lily/Amy]",
      ],
      speaking: [
        'Hi! My name is Lucy. | 嗨！我叫露西。',
        'You have a nice smile. | 你笑得真好看。',
        "Let's share! | 我们一起分享吧！",
        'I help my friends. | 我帮助我的朋友们。',
      ],
    },
    {
      number: 2,
      title: say('不同的家庭', 'Different families'),
      pages: [14, 25],
      topic: 'family',
      scenario: 'family-photo',
      words: `mum; dad; grandma; grandpa; grandfather; grandmother; mother; father; me; sister; family; have; big;
        cousin; brother; baby; uncle; aunt; small`,
      patterns: [
        {
          rule: 'this-that',
          fill: '[This/These/They] is my grandma. | 这是我的奶奶。',
          reorder: 'This is my baby brother. | 这是我的小弟弟。',
        },
        {
          rule: 'yes-no',
          fill: '[Is/Am/Are] this your sister? | 这是你的姐姐吗？',
          reorder: 'Is that your uncle? | 那是你的叔叔吗？',
        },
        {
          rule: 'have',
          fill: 'I [have/am/is] a cousin. | 我有一个表哥。',
          reorder: 'I have a big family. | 我有一个大家庭。',
        },
      ],
      listening: [
        'This is my [mother/father/brother]. | 这是我的妈妈。',
        'I love my [grandpa/grandma/aunt]. | 我爱我的爷爷。',
        'My family is small. | [我家是个小家庭/我家是个大家庭/我有一个小妹妹]。',
        'That is my aunt. | 那是我的[姑姑/叔叔/奶奶]。',
        'Is this your dad? | 这是你的爸爸吗？ | [Yes, it is./My name is Tom./Thank you.]',
        'Lucy is my sister. Amy is my cousin. | 露西是我的姐姐。埃米是我的表姐。 | Who is the cousin? | 谁是表姐？ | [Amy/Lucy/Lily]',
      ],
      speaking: [
        'Mum, this is my friend. | 妈妈，这是我的朋友。',
        'I have a big brother. | 我有一个哥哥。',
        'Look at the baby! | 看那个宝宝！',
        'I love my family. | 我爱我的家。',
      ],
    },
    {
      number: 3,
      title: say('我们的动物朋友', 'Our animal friends'),
      pages: [26, 37],
      topic: 'animals',
      scenario: 'at-the-zoo',
      words: `like; dog; pet; cat; fish; bird; rabbit; go; zoo; fox; Miss; panda; red panda; cute; monkey; tiger;
        elephant; lion; animal; giraffe; tall; fast`,
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Do/Is/Are] you have a pet? | 你有宠物吗？',
          reorder: 'Do you like pandas? | 你喜欢大熊猫吗？',
        },
        {
          rule: 'articles',
          fill: "It's [an/a/am] elephant. | 它是一头大象。",
          reorder: 'I have a rabbit. | 我有一只兔子。',
        },
        {
          rule: 'describing',
          fill: 'The giraffe is [tall/fast/small]. | 这只长颈鹿很高。',
          reorder: 'It is a cute monkey. | 它是一只可爱的猴子。',
        },
      ],
      listening: [
        'I have a pet [dog/cat/fish]. | 我有一只宠物狗。',
        "Look! It's a [lion/panda/monkey]. | 看！是一头狮子。",
        'I can see a [fox/bird/rabbit]. | 我能看见一只狐狸。',
        'The tiger is fast. | 这只老虎[跑得快/很可爱/很高]。',
        "What's that? | 那是什么？ | [It's a red panda./Yes, I do./I'm Miss Li.]",
        'I like cats. Tom likes birds. | 我喜欢猫。汤姆喜欢鸟。 | What animals does Tom like? | 汤姆喜欢什么动物？ | [birds/cats/dogs]',
      ],
      speaking: [
        "Let's go to the zoo! | 我们去动物园吧！",
        'The panda is so cute. | 这只大熊猫真可爱。',
        'I like your fish. | 我喜欢你的鱼。',
        'That elephant is very big. | 那头大象非常大。',
      ],
    },
    {
      number: 4,
      title: say('身边的植物', 'Plants around us'),
      pages: [38, 49],
      topic: 'nature',
      scenario: 'on-the-farm',
      words: `apple; banana; farm; air; orange; grape; school; garden; need; water; flower; grass; plant; new; tree;
        sun; give; us; them`,
      patterns: [
        {
          rule: 'like',
          fill: 'I like [bananas/oranges/apples]. | 我喜欢香蕉。',
          reorder: 'We like the school garden. | 我们喜欢学校的花园。',
        },
        {
          rule: 'can',
          fill: 'We can [plant/plants/planting] trees. | 我们可以种树。',
          reorder: 'I can water the flowers. | 我会给花浇水。',
        },
        {
          rule: 'pronouns',
          fill: 'Trees give [us/we/they] apples. | 树给我们苹果。',
          reorder: 'We can help them. | 我们可以帮助它们。',
        },
      ],
      listening: [
        'I like [grapes/apples/bananas]. | 我喜欢葡萄。',
        'Look at the [flower/tree/grass]. | 看这朵花。',
        'Plants need air. | 植物需要[空气/水/阳光]。',
        'This is our new garden. | 这是我们的新[花园/学校/农场]。',
        "Do you like oranges? | 你喜欢橙子吗？ | [Yes, I do./It's a tree./This is my mum.]",
        'I have an apple. Lucy has a banana. | 我有一个苹果。露西有一根香蕉。 | What does Lucy have? | 露西有什么？ | [banana/apple/orange]',
      ],
      speaking: [
        "Let's plant a tree. | 我们种一棵树吧。",
        'The grass needs water. | 小草需要水。',
        'My uncle has a farm. | 我叔叔有一个农场。',
        'Flowers love the sun. | 花儿喜欢阳光。',
      ],
    },
    {
      number: 5,
      title: say('多彩的世界', 'The colourful world'),
      pages: [50, 61],
      topic: 'colours',
      scenario: 'art-class',
      words: `colour; orange#colour; green; red; blue; make; purple; brown; bear; yellow; duck; sea; some; pink;
        draw; white; black`,
      patterns: [
        {
          rule: 'question-words',
          fill: '[What/Who/Where] colour is the duck? | 这只鸭子是什么颜色的？',
          reorder: 'What colour is the sea? | 大海是什么颜色的？',
        },
        {
          rule: 'describing',
          fill: 'I see a [brown/black/white] bear. | 我看见一头棕色的熊。',
          reorder: 'It is a pink flower. | 它是一朵粉色的花。',
        },
        {
          rule: 'lets',
          fill: "Let's [draw/draws/drawing] a green tree. | 我们画一棵绿色的树吧。",
          reorder: "Let's draw some yellow ducks. | 我们画几只黄色的鸭子吧。",
        },
      ],
      listening: [
        'I like [purple/yellow/green]. | 我喜欢紫色。',
        'My cat is [white/black/brown]. | 我的猫是白色的。',
        'The sea is blue. | [大海是蓝色的/小草是绿色的/大海是绿色的]。',
        'Draw a black bear. | 画[一头黑熊/一头棕熊/一只黑鸭]。',
        "What colour is your bird? | 你的鸟是什么颜色的？ | [It's green./It's a duck./Yes, it is.]",
        'Red and white make pink. | 红色加白色变成粉色。 | What colour do they make? | 调出了什么颜色？ | [pink/purple/blue]',
      ],
      speaking: [
        'Look at my red apple. | 看看我的红苹果。',
        'What colours do you like? | 你喜欢什么颜色？',
        'I can draw an orange fish. | 我会画橙色的鱼。',
        "Let's make some green. | 我们来调一些绿色吧。",
      ],
    },
    {
      number: 6,
      title: say('有用的数字', 'Useful numbers'),
      pages: [62, 73],
      topic: 'numbers',
      scenario: 'birthday-party',
      words: "old; five; year; one; two; three; four; ten; six; seven; eight; nine; o'clock; cut; eat; cake",
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [old/many/big] are you? | 你几岁了？',
          reorder: 'How old is your brother? | 你的弟弟几岁了？',
        },
        {
          rule: 'plurals',
          fill: 'I have three [apples/apple/an apple]. | 我有三个苹果。',
          reorder: 'I am nine years old. | 我九岁了。',
        },
        {
          rule: 'it-is',
          fill: "It's seven [o'clock/years/old]. | 现在七点了。",
          reorder: "It is ten o'clock. | 现在十点了。",
        },
      ],
      listening: [
        'I am [eight/six/ten] years old. | 我八岁了。',
        'I can see [five/four/nine] ducks. | 我能看见五只鸭子。',
        "Let's cut the cake. | 我们来[切/吃/画]蛋糕吧。",
        "It's two o'clock. | [现在两点了/我两岁了/现在十点了]。",
        "How many cakes? | 有几个蛋糕？ | [Three./I'm nine./It's red.]",
        "I'm nine. My sister is four. | 我九岁。我的妹妹四岁。 | How old is the sister? | 妹妹几岁？ | [four/nine/five]",
      ],
      speaking: [
        'How old are you? | 你几岁了？',
        'My dog is one year old. | 我的狗一岁了。',
        'Six bananas, please. | 请给我六根香蕉。',
        "Let's eat the cake! | 我们吃蛋糕吧！",
      ],
    },
  ],
};
