import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const winter1: CourseSource = {
  id: 'english-winter-1',
  kind: 'holiday',
  grades: [1, 1],
  title: say('一年级英语寒假课', 'Grade 1 winter English'),
  blurb: say(
    '六天，在雪地和新年里复习上学期的词句。',
    "Six days of snow and New Year that go over last term's English.",
  ),
  units: [
    {
      number: 1,
      title: say('第1天 · 堆雪人', 'Day 1 · A snowman'),
      topic: 'body',
      scenario: 'make-a-robot',
      words: 'snowman; eye; nose; mouth; hat',
      patterns: [
        {
          rule: 'this-that',
          fill: '[This/I/My] is a snowman. | 这是一个雪人。',
          reorder: 'This is his nose. | 这是他的鼻子。',
        },
        { rule: 'have', fill: 'I [have/am/is] a hat. | 我有一顶帽子。', reorder: 'I have two eyes. | 我有两只眼睛。' },
      ],
      listening: [
        'Look, a [snowman/panda/monkey]! | 看，一个雪人！',
        'His [nose/mouth/eye] is orange. | 他的鼻子是橙色的。',
        'This is his [hat/bag/ball]. | 这是他的帽子。',
        'His eyes are [black/blue/red]. | 他的眼睛是黑色的。',
        'His hat is green. His mouth is red. | 他的帽子是绿色的，嘴巴是红色的。 | What is red? | 什么是红色的？ | [mouth/hat/nose]',
        'One nose and two eyes. | 一个鼻子和两只眼睛。 | How many eyes? | 有几只眼睛？ | [two/one/three]',
      ],
      speaking: [
        'Hello, snowman! | 雪人，你好！',
        'My snowman is white. | 我的雪人是白色的。',
        'I like your hat. | 我喜欢你的帽子。',
        'His mouth is big. | 他的嘴巴很大。',
      ],
    },
    {
      number: 2,
      title: say('第2天 · 冬天的颜色', 'Day 2 · Winter colours'),
      topic: 'colours',
      scenario: 'art-class',
      words: 'snow; coat; white; red; green',
      patterns: [
        {
          rule: 'describing',
          fill: 'The snow is [white/red/green]. | 雪是白色的。',
          reorder: 'My coat is red. | 我的外套是红色的。',
        },
        {
          rule: 'question-words',
          fill: 'What [colour/name/many] is it? | 它是什么颜色的？',
          reorder: 'What colour is your coat? | 你的外套是什么颜色的？',
        },
      ],
      listening: [
        'I like the [snow/coat/kite]. | 我喜欢雪。',
        'The door is [red/green/white]. | 门是红色的。',
        'This is my new [coat/hat/bag]. | 这是我的新外套。',
        'I see a [green/white/yellow] bird. | 我看见一只绿色的鸟。',
        'A black cat is in the white snow. | 一只黑猫在白雪里。 | What colour is the cat? | 猫是什么颜色的？ | [black/white/red]',
        'My coat is blue, not green. | 我的外套是蓝色的，不是绿色的。 | What colour is my coat? | 外套是什么颜色的？ | [blue/green/white]',
      ],
      speaking: [
        'Look, snow! | 看，下雪了！',
        'I like red. | 我喜欢红色。',
        'Your coat is nice. | 你的外套真好看。',
        "It's green and white. | 它是绿白相间的。",
      ],
    },
    {
      number: 3,
      title: say('第3天 · 雪地里的动物', 'Day 3 · Animals in the snow'),
      topic: 'animals',
      scenario: 'at-the-zoo',
      words: 'rabbit; bear; bird; dog; panda',
      patterns: [
        {
          rule: 'question-words',
          fill: '[What/How/It] is that? | 那是什么？',
          reorder: 'What is in the snow? | 雪地里有什么？',
        },
        { rule: 'yes-no', fill: '[Is/Am/Are] it a bear? | 它是熊吗？', reorder: 'Is it a rabbit? | 它是兔子吗？' },
      ],
      listening: [
        "It's a white [rabbit/dog/bird]. | 它是一只白兔。",
        'The [panda/rabbit/dog] likes snow. | 大熊猫喜欢雪。',
        'I see a big [bear/bird/cat]. | 我看见一头大熊。',
        'The [bird/dog/rabbit] is small. | 这只鸟很小。',
        "Is it a bear? No, it's a dog. | 是熊吗？不，是狗。 | What is it? | 它是什么？ | [dog/bear/rabbit]",
        'Three rabbits and five birds. | 三只兔子和五只鸟。 | How many rabbits? | 有几只兔子？ | [three/five/eight]',
      ],
      speaking: [
        'I like pandas. | 我喜欢大熊猫。',
        'The bear is brown. | 这头熊是棕色的。',
        'That is my dog. | 那是我的狗。',
        'Goodbye, bird! | 小鸟，再见！',
      ],
    },
    {
      number: 4,
      title: say('第4天 · 数饺子', 'Day 4 · Counting dumplings'),
      topic: 'numbers',
      scenario: 'mealtime',
      words: 'dumpling; count; six; eight; ten',
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How [many/old/ten] dumplings? | 有几个饺子？',
          reorder: 'How many can you see? | 你能看见几个？',
        },
        {
          rule: 'plurals',
          fill: 'I have six [dumplings/dumpling/a dumpling]. | 我有六个饺子。',
          reorder: 'I see eight oranges. | 我看见八个橙子。',
        },
      ],
      listening: [
        'I like [dumplings/apples/bananas]. | 我喜欢饺子。',
        'Count to [eight/six/ten]. | 数到八。',
        'Here are [ten/two/seven] dumplings. | 这里有十个饺子。',
        'I have [six/nine/four] pears. | 我有六个梨。',
        'Ten dumplings for Daddy and five for me. | 爸爸十个饺子，我五个。 | How many for me? | 我有几个？ | [five/ten/six]',
        'Six? No, eight dumplings! | 六个？不，八个饺子！ | How many dumplings? | 有几个饺子？ | [eight/six/two]',
      ],
      speaking: [
        'I can count to ten. | 我能数到十。',
        'So many dumplings! | 这么多饺子！',
        'Six, please. | 请给我六个。',
        'This dumpling is big. | 这个饺子真大。',
      ],
    },
    {
      number: 5,
      title: say('第5天 · 拜年啦', 'Day 5 · Happy New Year'),
      topic: 'festivals',
      scenario: 'family-photo',
      words: 'Happy New Year!; red packet; grandma; family; happy',
      patterns: [
        {
          rule: 'this-that',
          fill: '[This/I/Her] is my family. | 这是我的家人。',
          reorder: 'That is my grandma. | 那是我的奶奶。',
        },
        {
          rule: 'polite',
          fill: '[Happy/Good/Hello] New Year! | 新年快乐！',
          reorder: 'This is for you. | 这是给你的。',
        },
      ],
      listening: [
        'A [red packet/dumpling/kite] for you! | 给你一个红包！',
        'Grandma has a [cat/dog/bird]. | 奶奶有一只猫。',
        'My family is happy. | 我的家人很[开心/多/好]。',
        'I have [two/four/one] red packets. | 我有两个红包。',
        "Happy New Year, Tom! | 汤姆，新年快乐！ | [Happy New Year!/I'm sorry./Sit down.]",
        'An apple for Grandma and a pear for Grandpa. | 苹果给奶奶，梨给爷爷。 | What is for Grandma? | 给奶奶的是什么？ | [apple/pear/banana]',
      ],
      speaking: [
        'Happy New Year, Grandma! | 奶奶，新年快乐！',
        'Thank you for the red packet. | 谢谢您的红包。',
        'I am so happy. | 我真开心。',
        'We are a big family. | 我们是一个大家庭。',
      ],
    },
    {
      number: 6,
      title: say('第6天 · 准备开学', 'Day 6 · Ready for school'),
      topic: 'school',
      scenario: 'lost-and-found',
      words: 'schoolbag; book; pencil; ruler; new',
      patterns: [
        {
          rule: 'have',
          fill: 'I [have/am/is] a new book. | 我有一本新书。',
          reorder: 'I have two pencils. | 我有两支铅笔。',
        },
        {
          rule: 'possessives',
          fill: 'This is [my/I/your] ruler. | 这是我的尺子。',
          reorder: 'My schoolbag is new. | 我的书包是新的。',
        },
      ],
      listening: [
        'Open your [schoolbag/book/box]. | 打开你的书包。',
        'Here is a new [ruler/pencil/eraser]. | 这是一把新尺子。',
        'My [pencil/book/ruler] is yellow. | 我的铅笔是黄色的。',
        'I have [four/seven/three] books. | 我有四本书。',
        'My book is in my schoolbag. | 我的书在书包里。 | What is in the schoolbag? | 书包里有什么？ | [book/ruler/pencil]',
        'The ruler is new. The pencil is not. | 尺子是新的，铅笔不是。 | What is new? | 什么是新的？ | [ruler/pencil/book]',
      ],
      speaking: [
        'I like my new schoolbag. | 我喜欢我的新书包。',
        'Is this your pencil? | 这是你的铅笔吗？',
        'Here is my book. | 这是我的书。',
        'See you, Amy! | 埃米，再见！',
      ],
    },
  ],
};
