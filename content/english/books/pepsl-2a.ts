import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pepsl2a: BookSource = {
  publisher: 'pepsl',
  grade: 2,
  term: 'autumn',
  revision: null,
  units: [
    {
      number: 1,
      title: say('我的家人', 'My Family'),
      topic: 'family',
      scenario: 'family-photo',
      words: 'brother; father; grandfather; grandmother; mother; sister; he; she; who',
      patterns: [
        { rule: 'question-words', fill: '[Who/Where/How] is he? | 他是谁？', reorder: 'Who is she? | 她是谁？' },
        {
          rule: 'pronouns',
          fill: '[She/He/It] is my mother. | 她是我的妈妈。',
          reorder: 'He is my father. | 他是我的爸爸。',
        },
      ],
      listening: [
        'He is my brother. | 他是我的[哥哥/爸爸/爷爷]。',
        'She is my grandmother. | 她是我的[奶奶/妈妈/姐姐]。',
        'I love my [grandfather/dog/cat]. | 我爱我的爷爷。',
        'This is my sister. | 这是我的[妹妹/弟弟/妈妈]。',
        "Who is she, Tom? | 汤姆，她是谁？ | [She's my sister./He's my father./It's a cat.]",
        'I have one brother and two sisters. | 我有一个哥哥和两个姐姐。 | How many sisters? | 有几个姐姐？ | [two/one/three]',
      ],
      speaking: [
        'This is my father. | 这是我的爸爸。',
        'I love my mother. | 我爱我的妈妈。',
        'Who is your brother? | 谁是你的哥哥？',
        'He is my grandfather. | 他是我的爷爷。',
      ],
    },
    {
      number: 2,
      title: say('男孩和女孩', 'Boys and Girls'),
      topic: 'friends',
      scenario: 'new-friend',
      words: 'boy; classmate; friend; girl; man; woman; her; his; look; name; or',
      patterns: [
        {
          rule: 'possessives',
          fill: '[His/Her/He] name is Ben. | 他的名字叫本。',
          reorder: 'What is her name? | 她叫什么名字？',
        },
        {
          rule: 'yes-no',
          fill: '[Is/Are/Do] your friend a boy? | 你的朋友是男孩吗？',
          reorder: 'Is she your classmate? | 她是你的同班同学吗？',
        },
      ],
      listening: [
        'Look at the girl. | 看那个[女孩/男孩/男人]。',
        'Who is that man? | 那个[男人/女人/男孩]是谁？',
        'He is my classmate. | 他是我的[同班同学/老师/弟弟]。',
        'Her name is Lily. | [她/他/我]的名字叫莉莉。',
        "What's his name? | 他叫什么名字？ | [His name is Sam./Her name is Amy./He is seven.]",
        'I see three boys and five girls. | 我看见三个男孩和五个女孩。 | How many boys? | 有几个男孩？ | [three/five/eight]',
      ],
      speaking: [
        'My name is Amy. | 我的名字叫埃米。',
        'She is my friend. | 她是我的朋友。',
        'Is it a boy or a girl? | 是男孩还是女孩？',
        'That woman is my teacher. | 那位女士是我的老师。',
      ],
    },
    {
      number: 3,
      title: say('我的朋友', 'My Friends'),
      topic: 'friends',
      scenario: 'my-best-friend',
      words: 'big; handsome; pretty; short; tall; thin; does; new',
      patterns: [
        {
          rule: 'describing',
          fill: 'He is [tall/short/thin]. | 他个子很高。',
          reorder: 'She is very pretty. | 她非常漂亮。',
        },
        {
          rule: 'question-words',
          fill: 'What [does/do/is] he look like? | 他长什么样？',
          reorder: 'Who is your new friend? | 你的新朋友是谁？',
        },
      ],
      listening: [
        'My friend is short. | 我的朋友[个子矮/个子高/很瘦]。',
        'Her brother is handsome. | 她的哥哥很[英俊/瘦/高]。',
        'She has big [eyes/ears/books]. | 她有一双大眼睛。',
        'The man is thin. | 那个男人很[瘦/高/矮]。',
        "What does she look like? | 她长什么样？ | [She's tall./She's Lucy./She's at the door.]",
        'Tom is tall. Ben is short. | 汤姆个子高，本个子矮。 | Who is short? | 谁个子矮？ | [Ben/Tom/Sam]',
      ],
      speaking: [
        'I have a new friend. | 我有一个新朋友。',
        'He is tall and thin. | 他又高又瘦。',
        'My mother is pretty. | 我的妈妈很漂亮。',
        'My father is handsome. | 我的爸爸很英俊。',
      ],
    },
    {
      number: 4,
      title: say('在社区里', 'In the Community'),
      topic: 'places',
      scenario: 'asking-the-way',
      words: 'bookshop; hospital; park; school; supermarket; zoo; go; to',
      patterns: [
        {
          rule: 'continuous',
          fill: 'I am [going/go/goes] to the park. | 我正要去公园。',
          reorder: 'Where are you going? | 你要去哪里？',
        },
        {
          rule: 'lets',
          fill: "Let's [go/going/goes] to the zoo. | 我们去动物园吧。",
          reorder: "Let's go to school. | 我们去上学吧。",
        },
      ],
      listening: [
        "I'm going to the [hospital/supermarket/school]. | 我要去医院。",
        'Mum is at the [supermarket/school/hospital]. | 妈妈在超市。',
        'This is a bookshop. | 这是一家[书店/超市/医院]。',
        'The park is big. | 这个[公园/动物园/学校]很大。',
        "Where are you going, Amy? | 埃米，你要去哪里？ | [To the zoo./It's a tiger./I'm seven.]",
        "Dad is at the hospital. I'm at school. | 爸爸在医院，我在学校。 | Where is Dad? | 爸爸在哪里？ | [hospital/school/supermarket]",
      ],
      speaking: [
        "I'm going to the bookshop. | 我要去书店。",
        'I love my school. | 我爱我的学校。',
        "Let's play in the park. | 我们在公园里玩吧。",
        'Where is the zoo? | 动物园在哪里？',
      ],
    },
    {
      number: 5,
      title: say('在公园里', 'In the Park'),
      topic: 'nature',
      scenario: 'weekend-plans',
      words: 'boat; flower; grass; hill; lake; tree',
      patterns: [
        {
          rule: 'there-be',
          fill: 'There [is/are/am] a lake in the park. | 公园里有一个湖。',
          reorder: 'There is a small hill. | 有一座小山。',
        },
        {
          rule: 'plurals',
          fill: 'There are two [boats/boat/a boat]. | 有两条小船。',
          reorder: 'I see three trees. | 我看见三棵树。',
        },
      ],
      listening: [
        'There is a [boat/tree/flower]. | 有一条小船。',
        'Look at the [flowers/trees/boats]. | 看这些花。',
        'The [grass/tree/boat] is green. | 草是绿色的。',
        "Let's go to the [lake/school/supermarket]. | 我们去湖边吧。",
        'The bird is in the tree, not on the grass. | 鸟在树上，不在草地上。 | Where is the bird? | 鸟在哪里？ | [tree/grass/boat]',
        'There are four boats and six trees. | 有四条小船和六棵树。 | How many boats? | 有几条小船？ | [four/six/ten]',
      ],
      speaking: [
        'The flowers are pretty. | 这些花很漂亮。',
        'There is a boat on the lake. | 湖上有一条小船。',
        'The tree is very tall. | 这棵树很高。',
        'We are on the hill. | 我们在小山上。',
      ],
    },
    {
      number: 6,
      title: say('快乐的节日', 'Happy Holidays'),
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `Christmas; Christmas tree; Father Christmas; New Year; card; present; for; happy; here; merry; thank;
        too`,
      patterns: [
        { rule: 'polite', fill: '[Merry/Thank/Here] Christmas! | 圣诞快乐！', reorder: 'Happy New Year! | 新年快乐！' },
        {
          rule: 'this-that',
          fill: '[This/These/They] card is for you. | 这张贺卡是给你的。',
          reorder: 'This present is for you. | 这个礼物是给你的。',
        },
      ],
      listening: [
        'Here is a [card/present/flower] for you. | 这张贺卡送给你。',
        'Look at the [Christmas tree/card/present]! | 看这棵圣诞树！',
        'I can see [Father Christmas/cards/presents]. | 我能看见圣诞老人。',
        'Thank you for the [present/card/book]. | 谢谢你的礼物。',
        "Happy New Year, Ben! | 本，新年快乐！ | [You, too!/I'm sorry./It's a card.]",
        'A card for Dad and a present for Mum. | 贺卡给爸爸，礼物给妈妈。 | What is for Dad? | 给爸爸的是什么？ | [card/present/flower]',
      ],
      speaking: [
        'Merry Christmas, Mum! | 妈妈，圣诞快乐！',
        'Here is your present. | 这是你的礼物。',
        'Thank you, Dad. | 谢谢你，爸爸。',
        'I am happy, too. | 我也很开心。',
      ],
    },
  ],
};
