import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pepsl1b: BookSource = {
  publisher: 'pepsl',
  grade: 1,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('教室', 'Classroom'),
      topic: 'school',
      scenario: 'classroom-helper',
      words: 'blackboard; chair; desk; in; on; under; the; where',
      patterns: [
        {
          rule: 'question-words',
          fill: '[Where/What/How] is the ruler? | 尺子在哪里？',
          reorder: 'Where is my book? | 我的书在哪里？',
        },
        {
          rule: 'place',
          fill: 'It is [under/on/in] the chair. | 它在椅子下面。',
          reorder: 'It is on the desk. | 它在课桌上。',
        },
      ],
      listening: [
        'This is my [desk/chair/schoolbag]. | 这是我的课桌。',
        'I see the [blackboard/desk/chair]. | 我看见黑板了。',
        'The pencil is [in/on/under] the desk. | 铅笔在课桌里。',
        'The cat is [on/under/in] the chair. | 猫在椅子上。',
        'The book is on the chair, not the desk. | 书在椅子上，不在课桌上。 | Where is the book? | 书在哪里？ | [chair/desk/schoolbag]',
        'A dog is under the desk. A cat is on it. | 狗在课桌下，猫在课桌上。 | What is under the desk? | 课桌下面是什么？ | [dog/cat/bird]',
      ],
      speaking: [
        'Where is my chair? | 我的椅子在哪里？',
        "It's under the desk. | 它在课桌下面。",
        'The blackboard is big. | 黑板很大。',
        "It's in my schoolbag. | 它在我的书包里。",
      ],
    },
    {
      number: 2,
      title: say('房间', 'Room'),
      topic: 'home',
      scenario: 'hide-and-seek',
      words: 'bed; behind; box; door; light; near',
      patterns: [
        {
          rule: 'place',
          fill: 'It is [behind/near/on] the door. | 它在门后面。',
          reorder: 'It is near the bed. | 它在床附近。',
        },
        {
          rule: 'question-words',
          fill: '[What/Where/How] is in the box? | 盒子里有什么？',
          reorder: 'What is behind the box? | 盒子后面有什么？',
        },
      ],
      listening: [
        'This is my [bed/door/box]. | 这是我的床。',
        'I see a [light/box/bed]. | 我看见一盏灯。',
        'The [door/light/chair] is green. | 门是绿色的。',
        "It's in the [box/bed/desk]. | 它在盒子里。",
        'The cat is near the door, not the bed. | 猫在门附近，不在床附近。 | What is the cat near? | 猫在什么附近？ | [door/bed/box]',
        "What's behind the box? A dog? No, a bird! | 盒子后面是什么？狗？不，是鸟！ | What is behind the box? | 盒子后面是什么？ | [bird/dog/cat]",
      ],
      speaking: [
        'I like my bed. | 我喜欢我的床。',
        'I am behind the door. | 我在门后面。',
        'The light is on the desk. | 灯在课桌上。',
        'The box is near the chair. | 盒子在椅子附近。',
      ],
    },
    {
      number: 3,
      title: say('玩具', 'Toys'),
      topic: 'toys',
      scenario: 'toy-shop',
      words: 'ball; bear; car; doll; plane; train; can; sorry; sure',
      patterns: [
        {
          rule: 'can',
          fill: '[Can/Am/Is] I have a car? | 我能要一辆小汽车吗？',
          reorder: 'Can I have a doll? | 我能要一个玩具娃娃吗？',
        },
        { rule: 'polite', fill: '[Sorry/Sure/Hello], no. | 对不起，不行。', reorder: 'Here you are. | 给你。' },
      ],
      listening: [
        'Can I have a [plane/train/car]? | 我能要一架飞机吗？',
        'This is my [bear/car/ball]. | 这是我的玩具熊。',
        'I like the [train/plane/doll]. | 我喜欢这列火车。',
        'Where is my [ball/doll/car]? | 我的球在哪里？',
        'Not the train. The car, please. | 不要火车，请给我小汽车。 | What can I have? | 我能拿到什么？ | [car/train/plane]',
        'I have a doll. You have a ball. | 我有玩具娃娃，你有球。 | What do I have? | 我有什么？ | [doll/ball/train]',
      ],
      speaking: [
        'Can I have a bear? | 我能要一只玩具熊吗？',
        'Sure, here you are. | 当然可以，给你。',
        'My plane is blue. | 我的飞机是蓝色的。',
        'I have a big ball. | 我有一个大球。',
      ],
    },
    {
      number: 4,
      title: say('食物', 'Food'),
      topic: 'food',
      scenario: 'mealtime',
      words: 'chicken; egg; fish; noodles; rice; vegetable; and; hungry; want',
      patterns: [
        { rule: 'want', fill: 'I [want/am/is] rice. | 我想要米饭。', reorder: 'I want an egg. | 我想要一个鸡蛋。' },
        { rule: 'be', fill: 'I [am/is/are] hungry. | 我饿了。', reorder: 'Are you hungry? | 你饿了吗？' },
      ],
      listening: [
        'I want [noodles/chicken/fish]. | 我想要面条。',
        'I like [chicken/rice/eggs]. | 我喜欢鸡肉。',
        'Do you like [vegetables/noodles/eggs]? | 你喜欢蔬菜吗？',
        'Here is your [rice/fish/egg]. | 这是你的米饭。',
        'Chicken? No, I want fish. | 鸡肉？不，我想要鱼。 | What do I want? | 我想要什么？ | [fish/chicken/rice]',
        'I want two eggs and one fish. | 我想要两个鸡蛋和一条鱼。 | How many eggs? | 要几个鸡蛋？ | [two/one/three]',
      ],
      speaking: [
        "I'm hungry, too. | 我也饿了。",
        'I like rice and fish. | 我喜欢米饭和鱼。',
        'Do you want noodles? | 你想要面条吗？',
        'I want chicken, please. | 请给我鸡肉。',
      ],
    },
    {
      number: 5,
      title: say('饮料', 'Drink'),
      topic: 'food',
      scenario: 'mealtime',
      words: 'juice; milk; tea; water; thanks; thirsty',
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Do/Are/Is] you want tea? | 你想喝茶吗？',
          reorder: 'Do you want milk? | 你想喝牛奶吗？',
        },
        {
          rule: 'describing',
          fill: 'I am [thirsty/hungry/sorry]. | 我渴了。',
          reorder: 'The cat is thirsty. | 这只猫渴了。',
        },
      ],
      listening: [
        'I want [water/milk/tea]. | 我想喝水。',
        'I like [juice/tea/water]. | 我喜欢果汁。',
        'Here is your [milk/juice/tea]. | 这是你的牛奶。',
        'The [tea/milk/juice] is good. | 这茶很好喝。',
        'Tea? No, thanks. Juice, please. | 茶？不了，谢谢。请给我果汁。 | What do I want? | 我想喝什么？ | [juice/tea/milk]',
        'I like milk. You like water. | 我喜欢牛奶，你喜欢水。 | What do I like? | 我喜欢什么？ | [milk/water/juice]',
      ],
      speaking: [
        'Are you thirsty? | 你渴了吗？',
        'No, thanks. | 不用了，谢谢。',
        'I want apple juice. | 我想喝苹果汁。',
        'Water, please. | 请给我水。',
      ],
    },
    {
      number: 6,
      title: say('衣服', 'Clothes'),
      topic: 'clothes',
      scenario: 'getting-dressed',
      words: 'T-shirt; dress; shirt; shorts; skirt; socks; your',
      patterns: [
        {
          rule: 'possessives',
          fill: 'I like [your/you/my] dress. | 我喜欢你的连衣裙。',
          reorder: 'This is your shirt. | 这是你的衬衫。',
        },
        {
          rule: 'be',
          fill: 'My socks [are/is/am] red. | 我的袜子是红色的。',
          reorder: 'My skirt is blue. | 我的裙子是蓝色的。',
        },
      ],
      listening: [
        'I want a [dress/shirt/ball]. | 我想要一条连衣裙。',
        'Where are my [socks/shorts/books]? | 我的袜子在哪里？',
        'I like your [T-shirt/skirt/shorts]. | 我喜欢你的T恤衫。',
        'My [shorts/socks/shirts] are green. | 我的短裤是绿色的。',
        'I want the skirt, not the shirt. | 我想要裙子，不要衬衫。 | What do I want? | 我想要什么？ | [skirt/shirt/socks]',
        'A yellow dress and black socks. | 黄色的连衣裙和黑色的袜子。 | What colour are the socks? | 袜子是什么颜色的？ | [black/yellow/red]',
      ],
      speaking: [
        'Your skirt is nice. | 你的裙子真好看。',
        'I have a red T-shirt. | 我有一件红色的T恤衫。',
        'Here are your socks. | 这是你的袜子。',
        'I like my shorts. | 我喜欢我的短裤。',
      ],
    },
  ],
};
