import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin4b: BookSource = {
  publisher: 'yilin',
  grade: 4,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('我们是朋友', "We're friends"),
      pages: [9, 16],
      topic: 'friends',
      scenario: 'my-best-friend',
      words: `become; weak; strong; there are; them; party; just like; friendship; forest; thin; one day; angry;
        back#body; Please!; Go away!; net; sad; Help!; hole; there is; kind`,
      patterns: [
        {
          rule: 'there-be',
          fill: 'There [is/are/am] a hole in the net. | 网上有一个洞。',
          reorder: 'There are many animals {in the forest}. | 森林里有许多动物。',
        },
        {
          rule: 'describing',
          fill: 'The lion is [strong/weak/thin]. | 狮子很强壮。',
          reorder: 'She is a kind friend. | 她是一位善良的朋友。',
        },
      ],
      listening: [
        'The tiger is angry. | 老虎很[生气/难过/瘦]。',
        'They become friends. | 他们[成了朋友/走开了/开了聚会]。',
        'The [mouse/lion/bear] is small and weak. | 老鼠又小又弱。',
        'Come to my [party/school/home]! | 来参加我的聚会吧！',
        "Help! I'm in the net! | 救命！我被网住了！ | [Don't worry. I'm coming!/Happy birthday!/You're so thin.]",
        "There is a bird on the elephant's back. | 大象的背上有一只鸟。 | What is on the elephant? | 大象身上有什么？ | [bird/monkey/mouse]",
      ],
      speaking: [
        "Don't be sad. | 别难过。",
        'You are so kind. | 你真善良。',
        "Let's help them. | 我们帮帮他们吧。",
        'Our friendship is strong. | 我们的友谊很牢固。',
      ],
    },
    {
      number: 2,
      title: say('在学校帮助别人', 'Helping others at school'),
      pages: [17, 24],
      topic: 'school',
      scenario: 'classroom-helper',
      words: `other; room; computer; swing; playground; have a look; go#start; feel; show ... around; take; first;
        floor#storey; any; third; piano; second; You're welcome.`,
      patterns: [
        {
          rule: 'ordinals',
          fill: 'The library is on the [second/two/third] floor. | 图书馆在二楼。',
          reorder: 'Our classroom is on the third floor. | 我们的教室在三楼。',
          quizFill: 'The music room is on the [third/three/second] floor. | 音乐教室在三楼。',
        },
        {
          rule: 'amounts',
          fill: 'Are there [any/a/much] swings? | 有秋千吗？',
          reorder: "We don't have any computers. | 我们一台电脑也没有。",
        },
      ],
      listening: [
        'There is a [piano/computer/swing] in this room. | 这个房间里有一架钢琴。',
        "Let's play on the [swing/piano/computer]. | 我们去荡秋千吧。",
        "It's on the first floor. | 它在[一楼/三楼/四楼]。",
        'This is our playground. | 这是我们的[操场/电脑室/图书馆]。',
        "Thank you for your help. | 谢谢你的帮助。 | [You're welcome./Have a look./It's a swing.]",
        'Where is the computer room? | 电脑室在哪里？ | [On the second floor./There are twenty./Yes, there is.]',
      ],
      speaking: [
        'Let me show you around. | 我带你四处看看吧。',
        'Come and have a look. | 过来看一看吧。',
        'I can take you there. | 我可以带你去那里。',
        'I feel happy when I help others. | 帮助别人时我感到很开心。',
      ],
    },
    {
      number: 3,
      title: say('交通安全', 'Road safety'),
      pages: [25, 32],
      topic: 'rules',
      scenario: 'getting-to-school',
      words: `road; safety; bus; traffic light; take#ride; busy; stay; close#near; good#behaved; cross; stop; wait;
        left; right#side; safe`,
      patterns: [
        {
          rule: 'commands',
          fill: '[Wait/Waits/Waiting] for the green light. | 等绿灯。',
          reorder: "Don't run on the road. | 不要在马路上跑。",
        },
        {
          rule: 'transport',
          fill: 'I [take/by/on] the bus to school. | 我坐公共汽车上学。',
          reorder: 'We go home by bus. | 我们坐公共汽车回家。',
        },
      ],
      listening: [
        'Look at the [traffic light/bus/road]. | 看交通信号灯。',
        'Look [left/right/up] first. | 先向左看。',
        'This road is busy. | 这条路很[繁忙/安全/长]。',
        'Stay close to Mum. | [紧跟着妈妈/等一等妈妈/去帮帮妈妈]。',
        'The light is red. What do we do? | 红灯亮了，我们该怎么做？ | [Stop and wait./Cross the road./Run to the bus.]',
        "Don't cross on red. Cross on green. | 红灯时别过马路，绿灯时再过。 | When can we cross? | 什么灯亮时可以过马路？ | [green/red/yellow]",
      ],
      speaking: [
        'Safety comes first. | 安全第一。',
        'Look left and right. | 左右看一看。',
        "Now it's safe to cross. | 现在可以安全过马路了。",
        'We wait for the bus here. | 我们在这里等公共汽车。',
      ],
    },
    {
      number: 4,
      title: say('关心他人', 'Caring about others'),
      pages: [33, 39],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `care about; hungry; thirsty; ill; tired; hot; water; have a rest; What's the matter?; home; take;
        bag; bread; dear; set the table`,
      patterns: [
        {
          rule: 'describing',
          fill: 'I am [thirsty/hungry/tired]. | 我渴了。',
          reorder: 'My grandpa is ill. | 我的爷爷病了。',
        },
        {
          rule: 'yes-no',
          fill: '[Are/Do/Is] you hungry? | 你饿了吗？',
          reorder: 'Do you want some water? | 你想喝点水吗？',
        },
      ],
      listening: [
        'Have some [bread/water/cake]. | 吃点面包吧。',
        'Dad is tired. | 爸爸[累/饿/渴]了。',
        'Let me take your [bag/coat/umbrella]. | 我来帮你拿包吧。',
        'I can set the table. | 我会[摆餐具/擦窗户/扫地]。',
        "What's the matter? | 怎么了？ | [I'm ill./Yes, I am./Here you are.]",
        "I'm not hungry. I'm thirsty. | 我不饿，我渴了。 | What do I need? | 我需要什么？ | [water/bread/bag]",
      ],
      speaking: [
        'Please have a rest. | 请休息一下。',
        'I care about my family. | 我关心我的家人。',
        'Are you hot, dear? | 亲爱的，你热吗？',
        "Here's some water for you. | 给你一些水。",
      ],
    },
    {
      number: 5,
      title: say('外出就餐', 'Eating out'),
      pages: [43, 50],
      topic: 'food',
      scenario: 'at-the-restaurant',
      words: `out; fried rice; spring roll; noodle; tea; juice; menu; What would you like?; fish and chips;
        sandwich; hot dog; how; delicious; a glass of; Anything else?; a cup of; food; hot pot; next time;
        takeaway box`,
      patterns: [
        {
          rule: 'want',
          fill: 'I would [like/likes/liking] some fried rice. | 我想要些炒饭。',
          reorder: 'What would you like? | 你想要什么？',
        },
        {
          rule: 'amounts',
          fill: 'A [cup/menu/food] of tea, please. | 请来一杯茶。',
          reorder: "I'd like a glass of juice. | 我想要一杯果汁。",
        },
      ],
      listening: [
        "I'd like a [sandwich/hot dog/cake]. | 我想要一个三明治。",
        'The [noodles/sandwiches/grapes] are delicious. | 面条很好吃。',
        'Here is the menu. | 这是[菜单/火锅/春卷]。',
        'Can I have a [takeaway box/hot dog/sandwich]? | 可以给我一个打包盒吗？',
        "Anything else? | 还要别的吗？ | [No, thank you./It's a menu./I'm nine.]",
        'Mum would like tea. Dad would like juice. | 妈妈想喝茶，爸爸想喝果汁。 | What would Dad like? | 爸爸想喝什么？ | [juice/tea/water]',
      ],
      speaking: [
        "Let's eat out today. | 我们今天出去吃吧。",
        'Two spring rolls, please. | 请来两个春卷。',
        'How delicious! | 真好吃！',
        "Let's have hot pot next time. | 我们下次吃火锅吧。",
      ],
    },
    {
      number: 6,
      title: say('职业', 'Jobs'),
      pages: [51, 58],
      topic: 'jobs',
      scenario: 'dream-job',
      words: `job; driver; nurse; worker; teacher; doctor; farmer; cook#job; policeman; hospital; policewoman;
        parent; work; sick; people; busy; taxi; train; up; place; way`,
      patterns: [
        {
          rule: 'question-words',
          fill: 'What [does/do/is] your father do? | 你爸爸是做什么工作的？',
          reorder: 'Where do your parents work? | 你的父母在哪里工作？',
        },
        {
          rule: 'present-simple',
          fill: 'A doctor [helps/help/helping] sick people. | 医生帮助病人。',
          reorder: 'She works in a hospital. | 她在医院工作。',
        },
      ],
      listening: [
        'My mother is a [nurse/farmer/policewoman]. | 我妈妈是护士。',
        'My uncle is a [worker/teacher/doctor]. | 我叔叔是工人。',
        'He is a [taxi/train/bus] driver. | 他是出租车司机。',
        'My parents are busy. | 我的父母很[忙/累/善良]。',
        'He makes delicious food for people. | 他为人们做美味的食物。 | What is his job? | 他是做什么的？ | [cook/policeman/doctor]',
        'She works in a school and gives lessons. | 她在学校工作，给学生上课。 | What is her job? | 她是做什么的？ | [teacher/nurse/farmer]',
      ],
      speaking: [
        'I want to be a doctor. | 我想当医生。',
        'My father is a policeman. | 我爸爸是警察。',
        'Farmers work very hard. | 农民干活很辛苦。',
        "That's a great job! | 那是一份很棒的工作！",
      ],
    },
    {
      number: 7,
      title: say('在家做家务', 'Doing chores at home'),
      pages: [59, 66],
      topic: 'home',
      scenario: 'helping-at-home',
      words: 'chore; dish; water#verb; make the bed; what#exclaim; house; Good job!; part of; half; past; weekend',
      patterns: [
        {
          rule: 'phrases',
          fill: 'I [make/do/wash] the bed every day. | 我每天整理床铺。',
          reorder: 'We do chores {at the weekend}. | 我们周末做家务。',
        },
        {
          rule: 'it-is',
          fill: "It's half [past/part/of] nine. | 现在九点半。",
          reorder: "It's time to water the flowers. | 该浇花了。",
        },
      ],
      listening: [
        'I can wash the [dishes/windows/cars]. | 我会洗碗。',
        'What a clean [house/table/bed]! | 多干净的房子！',
        "It's half past four. | 现在是[四点半/四点整/五点半]。",
        'I water the plants. | 我[给植物浇水/整理床铺/洗盘子]。',
        "Look! All the dishes are clean. | 看！盘子全都干净了。 | [Good job!/It's half past two./At the weekend.]",
        'Tom makes the bed. Lucy waters the flowers. | 汤姆整理床铺，露西浇花。 | Who makes the bed? | 谁整理床铺？ | [Tom/Lucy/Ben]',
      ],
      speaking: [
        "Let's clean the house. | 我们打扫屋子吧。",
        'What chores do you do? | 你做哪些家务？',
        'I am part of the family. | 我是家里的一员。',
        'What a busy weekend! | 多么忙碌的周末！',
      ],
    },
    {
      number: 8,
      title: say('在厨房里', 'In the kitchen'),
      pages: [67, 73],
      topic: 'food',
      scenario: 'mealtime',
      words: `kitchen; milk; tomato; potato; chicken; egg; birthday; soup; him; really; careful; cut; meat;
        I can't wait!; get`,
      patterns: [
        {
          rule: 'plurals',
          fill: 'We need three [tomatoes/tomato/a tomato]. | 我们需要三个西红柿。',
          reorder: 'We have two eggs. | 我们有两个鸡蛋。',
          quizFill: 'I need two [potatoes/potato/a potato]. | 我需要两个土豆。',
        },
        {
          rule: 'commands',
          fill: '[Be/Is/Are] careful in the kitchen. | 在厨房里要小心。',
          reorder: '{Please} cut the potatoes. | 请把土豆切好。',
        },
      ],
      listening: [
        'Get me some [milk/meat/soup], please. | 请给我拿些牛奶。',
        'The [soup/chicken/bread] is really good. | 这汤真好喝。',
        'Wash the [potatoes/tomatoes/eggs] first. | 先把土豆洗一洗。',
        'Dad is in the kitchen. | 爸爸在[厨房/医院/花园]里。',
        "It's Dad's birthday. Let's cook for him! | 今天是爸爸的生日，我们给他做饭吧！ | [I can't wait!/It's an egg./Be quiet.]",
        'We have meat and milk, but no eggs. | 我们有肉和牛奶，但没有鸡蛋。 | What do we need? | 我们还需要什么？ | [eggs/meat/milk]',
      ],
      speaking: [
        "Let's make tomato soup. | 我们做西红柿汤吧。",
        'I really like chicken. | 我真的很喜欢鸡肉。',
        'Can I cut the meat? | 我可以切肉吗？',
        'This birthday cake is for him. | 这个生日蛋糕是给他的。',
      ],
    },
  ],
};
