import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin3a: BookSource = {
  publisher: 'yilin',
  grade: 3,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('你好！', 'Hello!'),
      pages: [9, 16],
      topic: 'greetings',
      scenario: 'new-friend',
      words: "hello; hi; Good morning.; I; am; I'm; ah; a; cat; Miss; Good afternoon.; class; goodbye; bye",
      patterns: [
        { rule: 'be', fill: 'I [am/is/are] Lily. | 我是莉莉。', reorder: 'I am a cat. | 我是一只猫。' },
        {
          rule: 'polite',
          fill: 'Good [morning/afternoon/class], Miss Li. | 李老师，早上好。',
          reorder: 'Have a nice day! | 祝你今天愉快！',
        },
      ],
      listening: [
        'Good afternoon, class. | 同学们，[下午好/早上好/再见]。',
        'Ah, a cat! | [啊，一只猫/嗨，同学们/再见，小猫]！',
        'Goodbye, Miss Wang. | 王老师，[再见/你好/下午好]。',
        "Hi, I'm [Ben/Sam/Tom]. | 嗨，我是本。",
        "Good morning, Amy. | 埃米，早上好。 | [Good morning./Goodbye./I'm a cat.]",
        "Bye, Lucy! | 露西，再见！ | [Goodbye!/Hello!/I'm Lucy.]",
      ],
      speaking: [
        "Hello, I'm Tom. | 你好，我是汤姆。",
        'Good morning, class. | 同学们，早上好。',
        'Good afternoon, Sam. | 萨姆，下午好。',
        'Bye, Miss Li! | 李老师，再见！',
      ],
    },
    {
      number: 2,
      title: say('你叫什么名字？', "What's your name?"),
      pages: [17, 24],
      topic: 'greetings',
      scenario: 'new-friend',
      words: "what; is; what's; your; name; my; Nice to meet you!; too; boy; and; girl; Mr",
      patterns: [
        {
          rule: 'question-words',
          fill: '[What/Who/And] is your name? | 你叫什么名字？',
          reorder: 'What is his name? | 他叫什么名字？',
        },
        {
          rule: 'possessives',
          fill: '[My/I/Your] name is Sam. | 我的名字叫萨姆。',
          reorder: 'Your name is nice. | 你的名字很好听。',
        },
      ],
      listening: [
        "I'm a girl. | 我是一个[女孩/男孩/老师]。",
        'My name is [Lucy/Lily/Amy]. | 我的名字叫露西。',
        'Hello, boys and girls. | [孩子们，你们好/男孩们，再见/女孩们，早上好]。',
        'Good morning, Mr Wang. | [王先生/王小姐/李先生]，早上好。',
        "Hi! What's your name? | 嗨！你叫什么名字？ | [I'm Ben./Goodbye./Good morning.]",
        "Nice to meet you, Tom! | 汤姆，很高兴见到你！ | [Nice to meet you, too!/I'm a boy./Bye!]",
      ],
      speaking: [
        "What's your name, please? | 请问你叫什么名字？",
        'My name is Amy. | 我的名字叫埃米。',
        'Nice to meet you! | 很高兴见到你！',
        "I'm a boy, too. | 我也是男孩。",
      ],
    },
    {
      number: 3,
      title: say('你是苏海吗？', 'Are you Su Hai?'),
      pages: [25, 32],
      topic: 'greetings',
      scenario: 'new-friend',
      words: 'are; you; no; not; yes; Here I am!; but; sorry; we; class; in; with; right',
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Are/Am/Is] you Lily? | 你是莉莉吗？',
          reorder: 'Are you in my class? | 你在我们班吗？',
        },
        { rule: 'negatives', fill: "No, I'm [not/no/yes]. | 不，我不是。", reorder: 'I am not Tom. | 我不是汤姆。' },
      ],
      listening: [
        'Here I am! | [我在这儿/我不是/对不起]！',
        'You are right. | 你[说对了/是男孩/在这儿]。',
        "Sorry, I'm not Sam. | [对不起，我不是/是的，我是/你好，我是]萨姆。",
        'Lucy is with [Amy/Ben/Tom]. | 露西和埃米在一起。',
        'Hello! Are you Ben? | 你好！你是本吗？ | [Yes, I am./Goodbye./We are in class.]',
        "I'm not Lucy. I'm Lily. | 我不是露西，我是莉莉。 | Who am I? | 我是谁？ | [Lily/Lucy/Amy]",
      ],
      speaking: [
        'Are you Miss Wang? | 您是王老师吗？',
        'Yes, we are. | 是的，我们是。',
        "I'm sorry. | 对不起。",
        'We are in this class. | 我们在这个班。',
      ],
    },
    {
      number: 4,
      title: say('这是我的朋友', 'This is my friend'),
      pages: [33, 39],
      topic: 'friends',
      scenario: 'my-best-friend',
      words: "this; friend; she; she's; he; he's; it; it's; good; Thank you.; have; many",
      patterns: [
        {
          rule: 'this-that',
          fill: '[This/I/You] is my friend. | 这是我的朋友。',
          reorder: 'This is my cat. | 这是我的猫。',
        },
        {
          rule: 'pronouns',
          fill: '[She/He/It] is my friend. | 她是我的朋友。',
          reorder: 'He is a good friend. | 他是一个好朋友。',
        },
      ],
      listening: [
        "He's my friend. | [他/她/它]是我的朋友。",
        'I have many friends. | 我有[许多/一个/好]朋友。',
        "It's my cat. | 它是我的[猫/名字/班级]。",
        "She's [Amy/Lucy/Lily]. | 她是埃米。",
        "This is my friend, Sam. | 这是我的朋友萨姆。 | [Hi, Sam!/No, I'm not./Thank you.]",
        "She's Lucy. He's Ben. | 她是露西，他是本。 | Who is the boy? | 男孩是谁？ | [Ben/Lucy/Tom]",
      ],
      speaking: [
        'We are good friends. | 我们是好朋友。',
        'Thank you, my friend. | 谢谢你，我的朋友。',
        'This is Lily. | 这是莉莉。',
        "She's in my class. | 她在我们班。",
      ],
    },
    {
      number: 5,
      title: say('她是我的妈妈', "She's my mother"),
      pages: [43, 50],
      topic: 'family',
      scenario: 'family-photo',
      words: `mother; father; dad; mum; brother; baby; sister; Good evening.; look; the; who; who's; great; come;
        meet; family; say`,
      patterns: [
        {
          rule: 'question-words',
          fill: '[Who/What/Where] is she? | 她是谁？',
          reorder: 'Who is the baby? | 这个宝宝是谁？',
        },
        {
          rule: 'pronouns',
          fill: '[He/She/It] is my father. | 他是我的爸爸。',
          reorder: 'She is my sister. | 她是我的姐姐。',
        },
      ],
      listening: [
        "She's my mother. | 她是我的[妈妈/姐姐/朋友]。",
        'Look at the baby! | 看这[个宝宝/只猫/个男孩]！',
        'This is my brother. | 这是我的[哥哥/爸爸/妹妹]。',
        'Good evening, Dad. | 爸爸，[晚上好/早上好/下午好]。',
        "Who's he? | 他是谁？ | [He's my dad./She's my mum./It's my cat.]",
        'Sam is my brother. Tom is my friend. | 萨姆是我的弟弟，汤姆是我的朋友。 | Who is the brother? | 谁是弟弟？ | [Sam/Tom/Ben]',
      ],
      speaking: [
        'Come and meet my family. | 来见见我的家人吧。',
        'My mum is great. | 我的妈妈很棒。',
        'I have a baby sister. | 我有一个小妹妹。',
        'Say hello to my father. | 跟我爸爸打个招呼吧。',
      ],
    },
    {
      number: 6,
      title: say('他是你的爷爷吗？', 'Is he your grandpa?'),
      pages: [51, 58],
      topic: 'family',
      scenario: 'family-photo',
      words: "grandpa; uncle; aunt; grandmother; cousin; cool#great; me; big; isn't; it; happy; love",
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Is/Are/Am] he your grandpa? | 他是你的爷爷吗？',
          reorder: 'Is she your aunt? | 她是你的姑姑吗？',
        },
        {
          rule: 'negatives',
          fill: "No, he [isn't/is/aren't]. | 不，他不是。",
          reorder: "He isn't my uncle. | 他不是我的叔叔。",
        },
      ],
      listening: [
        "She's my grandmother. | 她是我的[奶奶/姑姑/妈妈]。",
        'My uncle is cool. | 我的[叔叔/爷爷/表哥]很酷。',
        'We are a happy family. | 我们是[幸福的一家/一个大家庭/好朋友]。',
        "Look, it's me! | 看，是[我/你/他]！",
        'Is he your cousin? | 他是你的表哥吗？ | [Yes, he is./Yes, she is./Yes, I am.]',
        "Amy isn't my sister. She's my cousin. | 埃米不是我的姐姐，她是我的表姐。 | Who is Amy? | 埃米是谁？ | [My cousin./My sister./My aunt.]",
      ],
      speaking: [
        'I love my grandpa. | 我爱我的爷爷。',
        'I have a big family. | 我有一个大家庭。',
        'This is my aunt. | 这是我的姑姑。',
        'My cousin is happy. | 我的表弟很开心。',
      ],
    },
    {
      number: 7,
      title: say('生日快乐！', 'Happy Birthday!'),
      pages: [59, 66],
      topic: 'numbers',
      scenario: 'birthday-party',
      words: `Happy Birthday!; one; two; three; four; five; six; seven; eight; nine; ten; now; want; car; book;
        ball; cake; How lovely!; Can I help you?; Yes, please.; some; toy; for; OK; How old are you?; please;
        here; love; Here you are.; You're welcome.; thanks`,
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [old/many/big] are you? | 你几岁了？',
          reorder: 'How old is your sister? | 你妹妹几岁了？',
        },
        {
          rule: 'want',
          fill: 'I [want/am/is] a toy car. | 我想要一辆玩具汽车。',
          reorder: 'I want some cake. | 我想要一些蛋糕。',
        },
      ],
      listening: [
        "I'm [nine/five/seven] now. | 我现在九岁了。",
        'This [book/ball/car] is for you. | 这本书是给你的。',
        'I have [three/eight/ten] toys. | 我有三个玩具。',
        'A [cake/car/ball]! How lovely! | 一个蛋糕！真好看！',
        "Thanks for the ball! | 谢谢你送的球！ | [You're welcome./Yes, please./I'm six.]",
        "I'm eight. My brother is four. | 我八岁，我弟弟四岁。 | How old is the brother? | 弟弟几岁？ | [four/eight/five]",
      ],
      speaking: [
        'Happy birthday, Lily! | 莉莉，生日快乐！',
        'Here you are. | 给你。',
        'Can I help you? | 需要帮忙吗？',
        'Two books, please. | 请给我两本书。',
      ],
    },
    {
      number: 8,
      title: say('我能为你做这件事', 'I can do this for you'),
      pages: [67, 73],
      topic: 'hobbies',
      scenario: 'helping-at-home',
      words: `can; do; for; clean; table; draw; sing; take pictures; dance; Are you OK?; picture; of; on#day;
        child`,
      patterns: [
        {
          rule: 'can',
          fill: 'I can [draw/draws/drawing]. | 我会画画。',
          reorder: 'I can sing for you. | 我可以为你唱歌。',
        },
        {
          rule: 'question-words',
          fill: '[What/Who/Where] can you do? | 你会做什么？',
          reorder: 'Who can clean the table? | 谁能擦桌子？',
        },
      ],
      listening: [
        'I can [dance/sing/take pictures]. | 我会跳舞。',
        "Let's clean the [table/picture/car]. | 我们来擦桌子吧。",
        'Dad can [take pictures/dance/sing]. | 爸爸会拍照。',
        "It's a picture of my [cat/cake/ball]. | 这是我的猫的照片。",
        "Are you OK? | 你还好吗？ | [Yes, thank you./It's a table./I can draw.]",
        'Amy can sing. Ben can dance. | 埃米会唱歌，本会跳舞。 | What can Amy do? | 埃米会做什么？ | [sing/dance/take pictures]',
      ],
      speaking: [
        'What can I do for you? | 我能为你做什么？',
        'I can draw a picture. | 我会画画。',
        "Let's sing and dance! | 我们唱歌跳舞吧！",
        'The table is clean now. | 桌子现在干净了。',
      ],
    },
  ],
};
