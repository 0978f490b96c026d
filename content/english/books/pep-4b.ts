import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const pep4b: BookSource = {
  publisher: 'pep',
  grade: 4,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('班级规则', 'Class rules'),
      pages: [2, 13],
      topic: 'school',
      scenario: 'classroom-helper',
      words: `sorry; hurry up; late; class; ready; rule; classroom; turn off; light; blackboard; desk; chair; tidy;
        music; door; window; fan; when; understand; wall; newspaper; hand out; workbook`,
      patterns: [
        {
          rule: 'commands',
          fill: "[Don't/Not/No] be late for class. | 上课不要迟到。",
          reorder: 'Turn off the light. = Turn the light off. | 把灯关掉。',
        },
        {
          rule: 'phrases',
          fill: 'Please hand [out/of/at] the workbooks. | 请把练习册发下去。',
          reorder: 'We are ready for class. | 我们准备好上课了。',
        },
        {
          rule: 'can',
          fill: 'I can [clean/cleans/cleaning] the blackboard. | 我可以擦黑板。',
          reorder: 'Can you tidy the desks? | 你能整理一下课桌吗？',
        },
      ],
      listening: [
        'Please clean the [window/door/blackboard]. | 请擦窗户。',
        'The newspaper is on the [chair/desk/wall]. | 报纸在椅子上。',
        "Hurry up! We're late. | [快点儿！我们迟到了/对不起！我没听懂/快点儿！要关灯了]。",
        'I understand the class rules. | 我[明白班级规则/在整理教室/喜欢音乐课]。',
        "Are you ready for music class? | 你准备好上音乐课了吗？ | [Yes, I am./It's a fan./It's on the wall.]",
        'Tom is cleaning the door. Lucy is cleaning the desks. | 汤姆在擦门。露西在擦课桌。 | What is Tom cleaning? | 汤姆在擦什么？ | [door/desk/window]',
      ],
      speaking: [
        "Sorry, I'm late. | 对不起，我迟到了。",
        "Let's keep our classroom tidy. | 让我们保持教室整洁。",
        'Please turn off the fan. | 请关掉风扇。',
        "Sorry, I don't understand. | 对不起，我没听懂。",
      ],
    },
    {
      number: 2,
      title: say('家庭规则', 'Family rules'),
      pages: [14, 25],
      topic: 'home',
      scenario: 'helping-at-home',
      words: `watch; TV; homework; first; wet; run; living room; safe; word; wash; helpful; loud; sleep; bedroom;
        kitchen; study#room; bathroom; think; work; hard; follow; feel`,
      patterns: [
        {
          rule: 'commands',
          fill: "Don't [run/runs/running] in the kitchen. | 不要在厨房里跑。",
          reorder: 'Do your homework {first}. | 先做你的家庭作业。',
        },
        {
          rule: 'continuous',
          fill: 'Grandpa is [sleeping/sleep/sleeps] in the bedroom. | 爷爷正在卧室里睡觉。',
          reorder: 'Dad is working {in the study}. | 爸爸正在书房里工作。',
        },
        {
          rule: 'can',
          fill: 'Can I [watch/look/see] TV now? | 我现在可以看电视吗？',
          reorder: 'Can we play in the living room? | 我们可以在客厅里玩吗？',
        },
      ],
      listening: [
        'Mum is in the [kitchen/bedroom/bathroom]. | 妈妈在厨房里。',
        'The floor is [wet/safe/clean]. | 地板是湿的。',
        'The TV is too loud. | [电视声音太大了/电视在客厅里/现在可以看电视]。',
        'Wash your hands first. | 先[洗手/做作业/睡觉]。',
        "Can I watch TV, Mum? | 妈妈，我可以看电视吗？ | [No. Homework first./It's in the study./Yes, I am.]",
        'Dad is in the study. Grandma is in the living room. | 爸爸在书房。奶奶在客厅。 | Where is Dad? | 爸爸在哪里？ | [in the study/in the living room/in the kitchen]',
      ],
      speaking: [
        'We follow our family rules. | 我们遵守家里的规则。',
        'I feel safe at home. | 我在家里感到很安全。',
        'I think rules are helpful. | 我认为规则很有帮助。',
        'Mum works hard every day. | 妈妈每天努力工作。',
      ],
    },
    {
      number: 3,
      title: say('该上学了', 'Time for school'),
      pages: [26, 37],
      topic: 'time',
      scenario: 'my-day',
      words: `over; kid; dinner; art; lunch; maths; get up; go to school; go home; go to bed; want; clock; just;
        minute`,
      patterns: [
        {
          rule: 'it-is',
          fill: "It's time [for/to/at] lunch. | 该吃午饭了。",
          reorder: "It's time to go home. | 该回家了。",
        },
        {
          rule: 'time-words',
          fill: "I get up [at/on/in] seven o'clock. | 我七点起床。",
          reorder: 'We have dinner {at six}. | 我们六点吃晚饭。',
        },
        {
          rule: 'want',
          fill: 'I want [to go/go/going] to bed. | 我想去睡觉。',
          reorder: 'I want a new clock. | 我想要一个新的时钟。',
        },
      ],
      listening: [
        "It's time for [art/maths/music] class. | 该上美术课了。",
        'I go to bed at [nine/eight/ten]. | 我九点上床睡觉。',
        'School is over. | [放学了/该上学了/上学迟到了]。',
        "It's time to get up. | 该[起床/睡觉/回家]了。",
        "What time is it? | 几点了？ | [It's four o'clock./It's a clock./It's sunny.]",
        'I go to school at eight. I go home at four. | 我八点上学，四点回家。 | When does she go home? | 她几点回家？ | [four/eight/five]',
      ],
      speaking: [
        'Just a minute, please. | 请稍等一下。',
        'Dinner is ready, kids! | 孩子们，晚饭好了！',
        'We have maths after lunch. | 我们午饭后上数学课。',
        "It's time to go to school. | 该上学了。",
      ],
    },
    {
      number: 4,
      title: say('去购物', 'Going shopping'),
      pages: [38, 49],
      topic: 'shopping',
      scenario: 'at-the-shop',
      words: `trousers; pair; clothes; those; shorts; jacket; skirt; dear; expensive; take#buy; cheap; shoe;
        beautiful; hat; sunglasses; free#gift; large; size; list; try on; any`,
      patterns: [
        {
          rule: 'how-questions',
          fill: 'How much [are/is/am] these shoes? | 这双鞋多少钱？',
          reorder: 'How much is that jacket? | 那件夹克多少钱？',
        },
        {
          rule: 'this-that',
          fill: '[Those/That/This] trousers are too large. | 那条裤子太大了。',
          reorder: 'These sunglasses are very cheap. | 这副太阳镜很便宜。',
        },
        {
          rule: 'phrases',
          fill: 'Can I try [on/in/at] this skirt? | 我可以试穿这条裙子吗？',
          reorder: 'I want a pair of shorts. | 我想要一条短裤。',
        },
      ],
      listening: [
        'I like this [hat/skirt/jacket]. | 我喜欢这顶帽子。',
        'Do you have any [sunglasses/shoes/trousers]? | 你们有太阳镜吗？',
        "It's too expensive. | 它太[贵/便宜/大]了。",
        'The bag is free. | 这个袋子[是免费的/很漂亮/很大]。',
        "What size do you want? | 你想要多大号的？ | [Large, please./Blue, please./It's cheap.]",
        "The skirt is too small. I'll take the shorts. | 这条裙子太小了。我买这条短裤。 | What does she buy? | 她买了什么？ | [shorts/skirt/hat]",
      ],
      speaking: [
        'These clothes are beautiful. | 这些衣服真漂亮。',
        'Can I try them on? | 我可以试穿一下吗？',
        'I need a pair of shoes. | 我需要一双鞋。',
        "It's my size. I'll take it. | 正是我的尺码。我买了。",
      ],
    },
    {
      number: 5,
      title: say('农场与我们', 'Farms and us'),
      pages: [50, 61],
      topic: 'animals',
      scenario: 'on-the-farm',
      words: 'cow; horse; sheep; pig; chicken#bird; tomato; bee; mouse; carrot; potato; green bean; can#tin; a box of',
      patterns: [
        {
          rule: 'this-that',
          fill: "What are [these/this/that]? They're carrots. | 这些是什么？是胡萝卜。",
          reorder: 'Are those your horses? | 那些是你的马吗？',
        },
        {
          rule: 'plurals',
          fill: 'The farmer has ten [sheep/sheeps/a sheep]. | 这位农民有十只绵羊。',
          reorder: 'I want a box of tomatoes. | 我想要一盒西红柿。',
        },
        {
          rule: 'how-questions',
          fill: 'How many [cows/cow/a cow] do you have? | 你们有多少头奶牛？',
          reorder: 'How many pigs are there? | 有多少头猪？',
        },
      ],
      listening: [
        'Look at that [horse/cow/sheep]! | 看那匹马！',
        'These are [potatoes/tomatoes/carrots]. | 这些是土豆。',
        'The bees are very busy. | [蜜蜂/老鼠/小鸡]们很忙。',
        "I'd like a can of green beans. | 我想要[一罐四季豆/一盒四季豆/一罐西红柿]。",
        "Are these chickens? | 这些是鸡吗？ | [No, they're ducks./Yes, it is./I have five.]",
        "It's small and it has a long tail. Cats run after it. | 它很小，尾巴很长。猫会追它。 | What animal is it? | 它是什么动物？ | [mouse/pig/cow]",
      ],
      speaking: [
        'Cows give us milk. | 奶牛给我们牛奶。',
        'These tomatoes are so red! | 这些西红柿真红！',
        'There are six pigs on the farm. | 农场里有六头猪。',
        'The horse likes carrots. | 这匹马喜欢吃胡萝卜。',
      ],
    },
    {
      number: 6,
      title: say('从农场到餐桌', 'From farm to table'),
      pages: [62, 73],
      topic: 'food',
      scenario: 'mealtime',
      words: `feed; pass; pick; milk#verb; knife; fork; chopstick; waste; food; delicious; clear the table;
        set the table; bowl; spoon; supermarket; herself; week; salad`,
      patterns: [
        {
          rule: 'want',
          fill: 'Would you like [a/an/two] spoon? | 你想要一把勺子吗？',
          reorder: "I'd like a bowl of rice. | 我想要一碗米饭。",
        },
        {
          rule: 'commands',
          fill: "Don't [waste/wastes/wasting] food. | 不要浪费食物。",
          reorder: 'Pass me the salad. | 把沙拉递给我。',
        },
        {
          rule: 'phrases',
          fill: "Dinner is ready. Let's [set/feed/pick] the table. | 晚饭好了。我们摆餐具吧。",
          reorder: 'I can clear the table. | 我会收拾餐桌。',
        },
      ],
      listening: [
        'Pass me the [fork/spoon/knife], please. | 请把叉子递给我。',
        'We need some [chopsticks/bowls/spoons]. | 我们需要一些筷子。',
        'Grandma feeds the chickens herself. | 奶奶自己[喂鸡/挤牛奶/摘苹果]。',
        'We go to the supermarket every week. | 我们[每周去超市/每天去超市/每周去农场]。',
        "Would you like some salad? | 你想吃点儿沙拉吗？ | [No, thank you./It's a bowl./Yes, she can.]",
        'Tom sets the table. Lily clears the table after dinner. | 汤姆摆餐具。莉莉在晚饭后收拾餐桌。 | Who clears the table? | 谁收拾餐桌？ | [Lily/Tom/Mum]',
      ],
      speaking: [
        'The food is delicious! | 饭菜真好吃！',
        'I can use chopsticks. | 我会用筷子。',
        "Let's pick some apples. | 我们去摘些苹果吧。",
        'Can I milk the cow? | 我可以给奶牛挤奶吗？',
      ],
    },
  ],
};
