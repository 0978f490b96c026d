import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin5b: BookSource = {
  publisher: 'yilin',
  grade: 5,
  term: 'spring',
  revision: null,
  units: [
    {
      number: 1,
      title: say('灰姑娘', 'Cinderella'),
      pages: [6, 15],
      topic: 'stories',
      scenario: 'at-the-library',
      words: `prince; fairy; why; because; clothes; let; put on; before; have to; try on; fit; take off; mushroom;
        late; pick; understand; be bad for; leave ... behind`,
      patterns: [
        {
          rule: 'question-words',
          fill: '[Why/Who/Where] are you so sad? | 你为什么这么难过？',
          reorder: "Why can't you go? | 你为什么不能去？",
        },
        {
          rule: 'phrases',
          fill: 'I have [to/on/off] come back before ten. | 我必须在十点前回来。',
          reorder: 'Try on this shoe. = Try this shoe on. | 试穿这只鞋。',
        },
      ],
      listening: [
        'A [fairy/prince/mouse] comes to help. | 一位仙女来帮忙了。',
        "Don't pick the [mushrooms/flowers/apples]. | 不要采那些蘑菇。",
        'Take off your coat. | [脱下/穿上/试穿]你的外套。',
        'She leaves a [shoe/sock/cap] behind. | 她落下了一只鞋。',
        "Why can't she go to the party? | 她为什么不能去参加聚会？ | [Because she has no nice clothes./Before ten./The prince.]",
        "The shoe doesn't fit Amy, but it fits Lucy. | 这只鞋埃米穿不合适，但露西穿合适。 | Who can wear it? | 谁能穿这只鞋？ | [Lucy/Amy/Lily]",
      ],
      speaking: [
        'Let me try it on. | 让我试穿一下。',
        'Put on your new clothes. | 穿上你的新衣服。',
        'It fits me well. | 我穿着很合适。',
        'Some mushrooms are bad for us. | 有些蘑菇对我们有害。',
      ],
    },
    {
      number: 2,
      title: say('你怎样来学校？', 'How do you come to school?'),
      pages: [16, 25],
      topic: 'travel',
      scenario: 'getting-to-school',
      words: `far from; moon; street; near; city; by; bus; on foot; metro; taxi; bike; plane; ship; train; ride;
        show; young; basket`,
      patterns: [
        {
          rule: 'transport',
          fill: 'I come to school [on/at/in] foot. | 我步行来上学。',
          reorder: 'She comes to school by metro. = She comes by metro to school. | 她坐地铁来上学。',
        },
        {
          rule: 'place',
          fill: 'I live far [from/to/near] school. | 我住得离学校很远。',
          reorder: 'He lives near the park. | 他住在公园附近。',
        },
      ],
      listening: [
        'Dad goes to work by [taxi/metro/bike]. | 爸爸坐出租车上班。',
        'We go to Hainan by [ship/plane/train]. | 我们坐轮船去海南。',
        'My bike has a [basket/bag/bow]. | 我的自行车有一个篮子。',
        'He is too young to ride. | 他太小了，还不能[骑车/上学/坐地铁]。',
        'How do you come to school? | 你怎么来上学？ | [By bus./On Moon Street./At seven.]',
        'Sam rides a bike. His sister takes the bus. | 萨姆骑自行车，他姐姐坐公共汽车。 | How does the sister go? | 姐姐怎么去？ | [bus/bike/metro]',
      ],
      speaking: [
        'I live in a big city. | 我住在一座大城市里。',
        'Is your home near here? | 你家在这附近吗？',
        'I can ride a bike. | 我会骑自行车。',
        'Let me show you my street. | 我带你看看我住的那条街。',
      ],
    },
    {
      number: 3,
      title: say('问路', 'Asking the way'),
      pages: [26, 35],
      topic: 'places',
      scenario: 'asking-the-way',
      words: `ask the way; get to; take#ride; get on; station; get off; walk; bookshop; next to; Sun;
        ask ... for help; excuse me; along; turn right; traffic light; on your right; cinema; hospital; shop;
        zoo; turn left; supermarket; film; stop#bus; full; over`,
      patterns: [
        {
          rule: 'directions',
          fill: 'How do I get [to/on/off] the bookshop? | 我怎样才能到书店？',
          reorder: 'Go along this street. | 沿着这条街走。',
          quizFill: 'Walk [along/off/under] this road. | 沿着这条路走。',
        },
        {
          rule: 'phrases',
          fill: 'Get [off/on/to] the bus at the zoo. | 在动物园下车。',
          reorder: 'Ask a policeman for help. | 向警察求助。',
        },
      ],
      listening: [
        'Please [turn left/turn right/walk] at the traffic lights. | 请在红绿灯处向左转。',
        'The [cinema/hospital/supermarket] is on your right. | 电影院在你的右边。',
        'The bus is full. | 公共汽车[满了/停了/来了]。',
        'Walk to the [station/supermarket/hospital]. | 步行去车站。',
        "Excuse me, where is the zoo? | 请问，动物园在哪里？ | [Next to the park./It's a good film./By taxi.]",
        'The bookshop is next to the hospital, not the cinema. | 书店在医院旁边，不在电影院旁边。 | What is next to the bookshop? | 书店旁边是什么？ | [hospital/cinema/supermarket]',
      ],
      speaking: [
        'Excuse me, is this the bus stop? | 请问，这是公共汽车站吗？',
        'Turn right at the supermarket. | 在超市向右转。',
        'Get on the metro here. | 在这里上地铁。',
        "Let's ask the way. | 我们问问路吧。",
      ],
    },
    {
      number: 4,
      title: say('看医生', 'Seeing the doctor'),
      pages: [36, 45],
      topic: 'health',
      scenario: 'at-the-doctors',
      words: `see the doctor; feel; check; should; have a rest; take medicine; drink water; toothache; dentist;
        anything; brush one's teeth; bedtime; giraffe; point at; neck`,
      patterns: [
        {
          rule: 'should',
          fill: 'You should [have/has/having] a rest. | 你应该休息一下。',
          reorder: 'What should I do? | 我应该怎么做？',
        },
        {
          rule: 'have',
          fill: 'She [has/have/is] a toothache. | 她牙疼。',
          reorder: 'The giraffe has a long neck. | 长颈鹿的脖子很长。',
        },
      ],
      listening: [
        'You should see the dentist. | 你应该[看牙医/吃药/多喝水]。',
        'My neck hurts. | 我的[脖子/牙/手臂]疼。',
        "Don't eat anything before bedtime. | 睡前不要[吃东西/喝水/看电视]。",
        'The doctor checks my [ears/eyes/legs]. | 医生检查我的耳朵。',
        "How do you feel now? | 你现在感觉怎么样？ | [I feel cold./I'm a dentist./At bedtime.]",
        'Ben should take medicine. Sam should drink water. | 本应该吃药，萨姆应该喝水。 | Who needs medicine? | 谁需要吃药？ | [Ben/Sam/Tom]',
      ],
      speaking: [
        'I brush my teeth before bedtime. | 我睡前刷牙。',
        'Drink some warm water. | 喝点温水。',
        'I need to see the doctor. | 我需要看医生。',
        'Let me check. | 让我检查一下。',
      ],
    },
    {
      number: 5,
      title: say('帮助父母', 'Helping our parents'),
      pages: [48, 57],
      topic: 'home',
      scenario: 'helping-at-home',
      words: `parent; clean; cook; sweep the floor; busy; wash the dishes; make the bed; grow; garden; sweet; pest;
        ladybird; go away; leaf`,
      patterns: [
        {
          rule: 'continuous',
          fill: 'I am [sweeping/sweep/sweeps] the floor. | 我正在扫地。',
          reorder: 'She is washing the dishes. | 她正在洗碗。',
        },
        {
          rule: 'be',
          fill: 'My parents [are/is/am] busy. | 我的父母很忙。',
          reorder: 'The grapes are sweet. | 葡萄很甜。',
        },
      ],
      listening: [
        'There is a [ladybird/bird/mouse] on the leaf. | 叶子上有一只瓢虫。',
        'We grow [grapes/tomatoes/carrots] in the garden. | 我们在园子里种葡萄。',
        'Dad is cooking. | 爸爸正在[做饭/扫地/洗碗]。',
        'The pests go away. | [害虫/瓢虫/小鸟]走了。',
        "What is your brother doing? | 你弟弟正在做什么？ | [He's making the bed./He's in the garden./He's a cook.]",
        "Mum is cleaning the table. I'm cleaning the car. | 妈妈在擦桌子，我在擦车。 | What is Mum cleaning? | 妈妈在擦什么？ | [table/car/window]",
      ],
      speaking: [
        'I am helping my parents. | 我正在帮父母干活。',
        'Are you busy now? | 你现在忙吗？',
        'We are cleaning the house. | 我们正在打扫屋子。',
        'Ladybirds help our garden. | 瓢虫对我们的花园有益。',
      ],
    },
    {
      number: 6,
      title: say('在厨房里', 'In the kitchen'),
      pages: [58, 67],
      topic: 'food',
      scenario: 'mealtime',
      words: `game; smell; meat; vegetable; tomato; potato; I can't wait!; look for; ready; yummy; love; bread;
        win; yeah; angry; spot; catch; drive ... away`,
      patterns: [
        {
          rule: 'yes-no',
          fill: '[Are/Is/Do] you cooking meat? | 你正在烧肉吗？',
          reorder: 'Is she washing the vegetables? | 她正在洗菜吗？',
        },
        {
          rule: 'phrases',
          fill: 'I am looking [for/at/on] the bread. | 我正在找面包。',
          reorder: 'Drive the pests away. = Drive away the pests. | 把害虫赶走。',
        },
      ],
      listening: [
        'The [meat/bread/soup] smells nice. | 肉闻起来很香。',
        'I love [potatoes/tomatoes/vegetables]. | 我爱吃土豆。',
        'Dinner is ready. | 晚饭[做好了/真好吃/闻着真香]。',
        'This ladybird has [seven/ten/two] spots. | 这只瓢虫有七个斑点。',
        "How's the soup? | 汤怎么样？ | [It's yummy./It's a game./I'm angry.]",
        "I can see the bread, but I'm looking for the tomatoes. | 我看见面包了，但我在找西红柿。 | What do I want? | 我想要什么？ | [tomatoes/bread/potatoes]",
      ],
      speaking: [
        "That smells good. I can't wait! | 真香，我都等不及了！",
        'Is lunch ready? | 午饭做好了吗？',
        'These vegetables are yummy. | 这些蔬菜真好吃。',
        'You win the game! | 这局你赢了！',
      ],
    },
    {
      number: 7,
      title: say('中国的节日', 'Chinese festivals'),
      pages: [68, 77],
      topic: 'festivals',
      scenario: 'festival-visit',
      words: `festival; Spring Festival; January; February; call#name; Chinese New Year; get together; jiaozi;
        Dragon Boat Festival; May; June; dragon boat race; place; rice dumpling; Mid-Autumn Festival;
        September; October; mooncake; Double Ninth Festival; November; old; mountain; rice cake;
        Mother's Day; Father's Day; favourite`,
      patterns: [
        {
          rule: 'time-words',
          fill: "Mother's Day is [in/on/at] May. | 母亲节在五月。",
          reorder: 'It is in <September> or <October>. | 它在九月或十月。',
        },
        {
          rule: 'present-simple',
          fill: 'Families [get/gets/getting] together at Spring Festival. | 春节时家人团聚。',
          reorder: 'People eat rice dumplings. | 人们吃粽子。',
          quizReorder: 'Grandma makes rice dumplings. | 奶奶包粽子。',
        },
      ],
      listening: [
        'We climb [mountains/trees/stairs] at this festival. | 我们在这个节日登山。',
        'I love the Dragon Boat Festival. | 我喜欢[端午节/中秋节/重阳节]。',
        'Grandma is making [jiaozi/mooncakes/noodles]. | 奶奶正在包饺子。',
        "Father's Day is in June. | 父亲节在[六月/五月/一月]。",
        'We look at the moon and eat mooncakes. | 我们赏月、吃月饼。 | Which festival is it? | 这是哪个节日？ | [Mid-Autumn Festival/Spring Festival/Dragon Boat Festival]',
        "We visit old people and eat rice cakes. | 我们看望老人、吃重阳糕。 | Which festival is it? | 这是哪个节日？ | [Double Ninth Festival/Father's Day/Dragon Boat Festival]",
      ],
      speaking: [
        'My favourite festival is Spring Festival. | 我最喜欢的节日是春节。',
        'We also call it Chinese New Year. | 我们也叫它中国新年。',
        "Let's watch the dragon boat race. | 我们去看龙舟比赛吧。",
        "Happy Mother's Day! | 母亲节快乐！",
      ],
    },
    {
      number: 8,
      title: say('生日', 'Birthdays'),
      pages: [78, 87],
      topic: 'festivals',
      scenario: 'birthday-party',
      words: `birthday; eleventh; eighth; April; together; game; March; July; August; December; hero; play#drama;
        number; password; answer; fourth; start; fight`,
      patterns: [
        {
          rule: 'ordinals',
          fill: 'My birthday is on the [eighth/eight/fourth] of April. | 我的生日是四月八日。',
          reorder: 'Today is my eleventh birthday. = My eleventh birthday is today. | 今天是我十一岁的生日。',
        },
        {
          rule: 'question-words',
          fill: '[When/What/Who] is your birthday? | 你的生日是什么时候？',
          reorder: 'When does the play start? | 这出戏什么时候开始？',
        },
      ],
      listening: [
        'Her birthday is in August. | 她的生日在[八月/七月/四月]。',
        "What's the password? | [密码/答案/号码]是什么？",
        'The answer is [four/eight/eleven]. | 答案是四。',
        'He is the hero of the play. | 他是这出戏里的[英雄/王子/医生]。',
        "What do you do on your birthday? | 你过生日时做什么？ | [We play games together./It's in March./I'm eleven.]",
        "Tom's birthday is in July. Amy's is in December. | 汤姆的生日在七月，埃米的在十二月。 | When is Amy's birthday? | 埃米的生日在几月？ | [December/July/March]",
      ],
      speaking: [
        "It's on the fourth of March. | 在三月四日。",
        "Let's start the game. | 我们开始游戏吧。",
        'We eat birthday noodles together. | 我们一起吃长寿面。',
        'I know the answer. | 我知道答案。',
      ],
    },
  ],
};
