import type { CourseSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const firstTalk: CourseSource = {
  id: 'english-first-talk',
  kind: 'topic',
  grades: [1, 3],
  title: say('日常口语：开口说', 'Everyday talk: first words'),
  blurb: say(
    '打招呼、道谢、求助，每天都用得上的六组话。',
    'Greetings, thanks and asking for help: six things to say every day.',
  ),
  units: [
    {
      number: 1,
      title: say('早上好，晚安', 'Morning to night'),
      topic: 'greetings',
      scenario: 'new-friend',
      words: 'morning; afternoon; evening; night; hello; goodbye',
      patterns: [
        {
          rule: 'polite',
          fill: 'Good [evening/morning/night]! | 晚上好！',
          reorder: 'How are you? | 你好吗？',
          quizFill: 'Good [morning/evening/night], Amy! | 早上好，埃米！',
        },
        {
          rule: 'polite',
          fill: '[Goodbye/Hello/Sorry], Amy! | 埃米，再见！',
          reorder: 'Nice to see you! | 见到你真高兴！',
          quizReorder: 'I am fine. | 我很好。',
        },
      ],
      listening: [
        'Good night, Tom. | 汤姆，[晚安/早上好/下午好]。',
        'Good morning, [bird/cat/dog]! | 小鸟，早上好！',
        'Hello, [panda/monkey/tiger]! | 大熊猫，你好！',
        'Goodbye, [school/house/car]! | 学校，再见！',
        'Good afternoon, Ben! | 本，下午好！ | [Good afternoon!/Good night!/Sorry!]',
        "Hello! How are you? | 你好！你好吗？ | [Fine, thank you./Goodbye./I'm six.]",
      ],
      speaking: [
        'Good morning, Grandma! | 奶奶，早上好！',
        'Hello, my friend! | 你好，我的朋友！',
        'Goodbye! See you! | 再见！回头见！',
        'Good night, Daddy. | 爸爸，晚安。',
      ],
    },
    {
      number: 2,
      title: say('请和谢谢', 'Please and thank you'),
      topic: 'greetings',
      scenario: 'toy-shop',
      words: 'please; thank; sure; Here you are.; doll; ball',
      patterns: [
        { rule: 'polite', fill: 'A ball, [please/thank/sure]. | 请给我一个球。', reorder: 'Here you are. | 给你。' },
        {
          rule: 'can',
          fill: '[Can/Am/Is] I have the doll? | 可以给我那个娃娃吗？',
          reorder: 'Can I have a ball? | 可以给我一个球吗？',
        },
      ],
      listening: [
        'A [pencil/ruler/book], please. | 请给我一支铅笔。',
        'Thank you for the [doll/ball/kite]. | 谢谢你送的娃娃。',
        'Can I have a [pear/banana/ball], please? | 请给我一个梨好吗？',
        'Sure! Here is the [car/doll/box]. | 当然！给你小汽车。',
        "Thank you, Lily! | 莉莉，谢谢你！ | [You're welcome./Please./Good night.]",
        'The ball, please, not the doll. | 请给我球，不是娃娃。 | What is for me? | 给我的是什么？ | [ball/doll/kite]',
      ],
      speaking: [
        'Yes, please. | 好的，麻烦你了。',
        'Sure, here you are. | 当然可以，给你。',
        'Thank you, Grandpa. | 爷爷，谢谢您。',
        'No, thank you. | 不用了，谢谢你。',
      ],
    },
    {
      number: 3,
      title: say('对不起，没关系', 'Saying sorry'),
      topic: 'greetings',
      scenario: 'classroom-helper',
      words: 'sorry; excuse me; late; come in; wait',
      patterns: [
        {
          rule: 'polite',
          fill: "[Sorry/Hello/Please], I'm late. | 对不起，我迟到了。",
          reorder: 'I am so sorry. | 我非常抱歉。',
        },
        {
          rule: 'can',
          fill: 'Can I [come/comes/wait] in? | 我可以进来吗？',
          reorder: 'Can you wait? | 你能等一下吗？',
        },
      ],
      listening: [
        'Come in, please. | 请[进/坐/等一等]。',
        'Sorry, this is your [pen/bag/book]. | 对不起，这是你的钢笔。',
        'Excuse me, is this your [ruler/eraser/crayon]? | 请问，这是你的尺子吗？',
        'Wait for the [dog/cat/car]! | 等等小狗！',
        "I'm sorry, Sam. | 萨姆，对不起。 | [That's OK./I'm six./Good morning.]",
        "Sorry, it's not your chair. It's your desk. | 对不起，那不是你的椅子，是你的课桌。 | What is it? | 那是什么？ | [desk/chair/door]",
      ],
      speaking: [
        'Excuse me, please. | 打扰一下。',
        'Sorry, I am late. | 对不起，我迟到了。',
        "That's OK. | 没关系。",
        'Please wait for me. | 请等等我。',
      ],
    },
    {
      number: 4,
      title: say('请帮帮我', 'Asking for help'),
      topic: 'school',
      scenario: 'lost-and-found',
      words: 'help; where; find; again; know',
      patterns: [
        {
          rule: 'can',
          fill: 'Can you [help/find/know] me? | 你能帮帮我吗？',
          reorder: 'I can help you. | 我能帮助你。',
        },
        {
          rule: 'question-words',
          fill: '[Where/What/How] is my bag? | 我的包在哪里？',
          reorder: 'Where is my ruler? | 我的尺子在哪里？',
        },
      ],
      listening: [
        "I can't find my [book/pen/schoolbag]. | 我找不到我的书了。",
        'Where is my [eraser/crayon/ruler]? | 我的橡皮在哪里？',
        'Help me open the [box/door/window]. | 帮我打开盒子。',
        'Say it again. | [再说一遍/帮帮我/找一找]。',
        "Can you help me, Tom? | 汤姆，你能帮帮我吗？ | [Sure!/Goodbye./I'm seven.]",
        'I know! Your pen is in the box. | 我知道！你的钢笔在盒子里。 | Where is the pen? | 钢笔在哪里？ | [box/bag/desk]',
      ],
      speaking: [
        'Help me, please. | 请帮帮我。',
        "I don't know. | 我不知道。",
        'Please say it again. | 请再说一遍。',
        'Where are you? | 你在哪里？',
      ],
    },
    {
      number: 5,
      title: say('我饿了', 'At the table'),
      topic: 'food',
      scenario: 'mealtime',
      words: 'hungry; thirsty; water; rice; bread; yummy; want',
      patterns: [
        {
          rule: 'describing',
          fill: "I'm [hungry/thirsty/yummy]. | 我饿了。",
          reorder: 'The rice is yummy. | 米饭真好吃。',
        },
        { rule: 'want', fill: 'I [want/am/is] water. | 我想喝水。', reorder: 'I want bread. | 我想吃面包。' },
      ],
      listening: [
        'I want [rice/bread/water], please. | 请给我米饭。',
        'The [bread/apple/rice] is yummy. | 面包真好吃。',
        'Here is your [water/rice/banana]. | 这是你的水。',
        "I'm so thirsty. | 我好[渴/饿/开心]。",
        "Are you hungry, Amy? | 埃米，你饿了吗？ | [Yes, I am./It's red./Here you are.]",
        'No rice for me. Bread, please. | 我不要米饭，请给我面包。 | What do I want? | 我想要什么？ | [bread/rice/water]',
      ],
      speaking: [
        "I'm hungry, too. | 我也饿了。",
        'Water, please. | 请给我水。',
        "It's yummy! | 真好吃！",
        'Do you want rice? | 你想要米饭吗？',
      ],
    },
    {
      number: 6,
      title: say('一起玩吧', "Let's play"),
      topic: 'friends',
      scenario: 'sports-club',
      words: "let's; play; together; run; jump; fun",
      patterns: [
        {
          rule: 'lets',
          fill: "Let's [jump/run/sit]! | 我们跳一跳吧！",
          reorder: "Let's play {together}. | 我们一起玩吧。",
        },
        {
          rule: 'can',
          fill: 'Can I [play/plays/playing], too? | 我也可以玩吗？',
          reorder: 'We can run. | 我们会跑。',
          quizReorder: 'Can I jump? | 我可以跳吗？',
        },
      ],
      listening: [
        "Let's run to the [door/window/chair]. | 我们跑到门那里吧。",
        'The [kite/ball/car] is fun. | 风筝真好玩。',
        'The [monkey/cat/dog] can jump. | 猴子会跳。',
        "Let's count to [five/ten/three] together. | 我们一起数到五吧。",
        "Let's play, Lucy! | 露西，我们一起玩吧！ | [OK!/I'm six./It's yummy.]",
        'The dog runs. The cat jumps. | 狗在跑，猫在跳。 | What jumps? | 谁在跳？ | [cat/dog/bird]',
      ],
      speaking: [
        'Come and play! | 快来玩！',
        'This is fun! | 真好玩！',
        "Let's run together. | 我们一起跑吧。",
        'I can jump, too. | 我也会跳。',
      ],
    },
  ],
};
