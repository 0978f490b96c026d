import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const yilin4a: BookSource = {
  publisher: 'yilin',
  grade: 4,
  term: 'autumn',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('我们的课程', 'Our school subjects'),
      pages: [9, 16],
      topic: 'school',
      scenario: 'school-week',
      words: `subject; Chinese; English; Maths; PE; Art; Science; IT; Music; Labour; best; also; It's time for ...;
        mouse; Welcome back to ...; be good at; interesting; learn about; culture; read; story; all;
        sports ground`,
      patterns: [
        {
          rule: 'like',
          fill: 'I like [Science/Music/Maths] best. | 我最喜欢科学课。',
          reorder: 'What subjects do you like? | 你喜欢哪些科目？',
        },
        {
          rule: 'phrases',
          fill: 'She is good [at/of/on] English. | 她擅长英语。',
          reorder: 'We learn about Chinese culture. | 我们学习中国文化。',
        },
      ],
      listening: [
        "It's time for [Music/Art/Science]. | 该上音乐课了。",
        "I'm good at [Maths/Art/Music]. | 我擅长数学。",
        'This story is interesting. | 这个故事很[有趣/长/好懂]。',
        'We have PE on the sports ground. | 我们在运动场上[体育/劳动/语文]课。',
        'What subject do you like best? | 你最喜欢哪个科目？ | [Chinese./A mouse./Welcome back!]',
        'Amy likes Art. Ben likes Science. | 埃米喜欢美术，本喜欢科学。 | What does Ben like? | 本喜欢什么？ | [Science/Art/Music]',
      ],
      speaking: [
        'Welcome back to school! | 欢迎回到学校！',
        'I like all my subjects. | 所有科目我都喜欢。',
        "Let's read a story. | 我们读个故事吧。",
        'English is interesting. | 英语很有趣。',
      ],
    },
    {
      number: 2,
      title: say('我的一天', 'My day'),
      pages: [17, 24],
      topic: 'time',
      scenario: 'my-day',
      words: `day; get up; wash; face; have lessons; have#eat; dinner; breakfast; lunch; go to bed; o'clock; early;
        thirty; first; hurry up; twenty; class; eleven; sport; fifteen; It's time to ...; bed`,
      patterns: [
        {
          rule: 'time-words',
          fill: 'I get up [at/on/in] seven. | 我七点起床。',
          reorder: 'I have lunch {at eleven thirty}. | 我十一点半吃午饭。',
        },
        {
          rule: 'it-is',
          fill: "It's time [to/for/at] go to bed. | 该睡觉了。",
          reorder: 'It is time for breakfast. | 该吃早饭了。',
        },
      ],
      listening: [
        "It's [six/nine/eleven] o'clock. | 现在六点。",
        'I wash my face. | 我[洗脸/起床/吃早饭]。',
        "It's eight fifteen. | 现在是[八点十五分/八点二十分/八点三十分]。",
        'We have dinner early. | 我们很早就吃[晚饭/午饭/早饭]。',
        "What time is it? | 几点了？ | [It's seven twenty./It's my bed./It's a sport.]",
        'I have lessons at eight and play sport at four. | 我八点上课，四点做运动。 | When do I play sport? | 我几点做运动？ | [four/eight/five]',
      ],
      speaking: [
        "Hurry up, it's time for class! | 快点，该上课了！",
        'I go to bed at nine. | 我九点睡觉。',
        'I get up early every day. | 我每天早起。',
        "Let's have dinner. | 我们吃晚饭吧。",
      ],
    },
    {
      number: 3,
      title: say('我的一周', 'My week'),
      pages: [25, 32],
      topic: 'time',
      scenario: 'weekend-plans',
      words: `week; Monday; Tuesday; Wednesday; Thursday; Friday; Saturday; Sunday; when; every; at; up#awake; early;
        today; cinema; after school; dancing; lesson; walk#dog; dog; tomorrow; free`,
      patterns: [
        {
          rule: 'time-words',
          fill: 'I have a dancing lesson [on/in/at] Friday. | 我星期五有舞蹈课。',
          reorder: 'I walk my dog {on Sunday}. | 我星期日遛狗。',
        },
        {
          rule: 'question-words',
          fill: '[When/Where/Who] do you get up? | 你什么时候起床？',
          reorder: 'What day is it {today}? | 今天星期几？',
          quizReorder: 'When do you walk your dog? | 你什么时候遛狗？',
        },
      ],
      listening: [
        'Today is Wednesday. | 今天是[星期三/星期一/星期六]。',
        'Tomorrow is Thursday. | 明天是[星期四/星期二/星期日]。',
        "Let's go to the [cinema/school/tree]. | 我们去电影院吧。",
        'I play with my [dog/cat/rabbit] after school. | 我放学后和我的狗玩。',
        "Are you free tomorrow? | 你明天有空吗？ | [Yes, I am./It's Monday./At seven.]",
        "I have dancing on Tuesday. I'm free on Saturday. | 我星期二跳舞，星期六有空。 | When am I free? | 我哪天有空？ | [Saturday/Tuesday/Monday]",
      ],
      speaking: [
        'There are seven days in a week. | 一周有七天。',
        'I get up early on Monday. | 我星期一起得早。',
        'I read every day. | 我每天读书。',
        'See you tomorrow! | 明天见！',
      ],
    },
    {
      number: 4,
      title: say('我喜欢运动', 'I like sport'),
      pages: [33, 39],
      topic: 'sport',
      scenario: 'sports-club',
      words: "play; football; ping-pong; basketball; great; swimming; so; well; hard#difficult; It's OK.; try",
      patterns: [
        {
          rule: 'can',
          fill: 'Can you [play/plays/playing] ping-pong? | 你会打乒乓球吗？',
          reorder: 'I can play basketball. | 我会打篮球。',
        },
        {
          rule: 'adverbs',
          fill: 'He plays football [well/good/nice]. | 他足球踢得好。',
          reorder: 'You swim so well! | 你游得真好！',
        },
      ],
      listening: [
        'I like [swimming/football/ping-pong]. | 我喜欢游泳。',
        "Let's play [basketball/ping-pong/music]. | 我们打篮球吧。",
        "It's so hard. | 这太[难/棒/好玩]了。",
        'This is my [football/plane/car]. | 这是我的足球。',
        "I can't play well. | 我打得不好。 | [It's OK. Try again!/You're welcome./It's a football.]",
        'Lily likes ping-pong. Sam likes swimming. | 莉莉喜欢乒乓球，萨姆喜欢游泳。 | What does Lily like? | 莉莉喜欢什么？ | [ping-pong/swimming/basketball]',
      ],
      speaking: [
        'Have a try! | 试一试！',
        'Swimming is great fun. | 游泳非常有趣。',
        'We play football after school. | 我们放学后踢足球。',
        "I'm good at ping-pong. | 我擅长打乒乓球。",
      ],
    },
    {
      number: 5,
      title: say('不同的玩具，一样的快乐', 'Different toys, same fun'),
      pages: [43, 50],
      topic: 'body',
      scenario: 'make-a-robot',
      words: `different; same; hair; eye; ear; nose; mouth; arm; leg; robot; his; tall; short; doll; her; small;
        bring; lots of; have#hold; show#noun`,
      patterns: [
        {
          rule: 'possessives',
          fill: '[Her/His/She] hair is long. | 她的头发很长。',
          reorder: 'His legs are short. | 他的腿很短。',
        },
        {
          rule: 'be',
          fill: "The doll's eyes [are/is/am] big. | 娃娃的眼睛很大。",
          reorder: 'Our toys are different. | 我们的玩具不一样。',
        },
      ],
      listening: [
        'His [nose/mouth/ear] is small. | 他的鼻子很小。',
        'The robot has long [arms/legs/ears]. | 这个机器人的手臂很长。',
        'Bring your [doll/robot/ball] to the show. | 带你的娃娃来参加展览。',
        'They are the same. | 它们[是一样的/是不同的/都很高]。',
        "Is your robot tall? | 你的机器人高吗？ | [No, it's short./Yes, I am./It's her doll.]",
        'My robot has three eyes and four arms. | 我的机器人有三只眼睛和四条手臂。 | How many eyes? | 有几只眼睛？ | [three/four/two]',
      ],
      speaking: [
        'Look at my tall robot. | 看看我的高个子机器人。',
        'Her mouth is small. | 她的嘴巴很小。',
        'I have lots of toys. | 我有很多玩具。',
        "Let's have a toy show. | 我们办个玩具展吧。",
      ],
    },
    {
      number: 6,
      title: say('天气', 'Weather'),
      pages: [51, 58],
      topic: 'weather',
      scenario: 'weather-call',
      words: `weather; cloudy; sunny; cool; rainy; hot; windy; warm; save ... for a rainy day; money; park; meet;
        fly a kite; It's raining.; worry; umbrella; there`,
      patterns: [
        {
          rule: 'it-is',
          fill: "It's [sunny/cloudy/rainy] today. | 今天是晴天。",
          reorder: 'It is <cool> and <windy>. | 天气凉爽又有风。',
        },
        {
          rule: 'lets',
          fill: "Let's [fly/flies/flying] a kite. | 我们放风筝吧。",
          reorder: "Let's meet in the park. | 我们在公园见面吧。",
        },
      ],
      listening: [
        "It's [rainy/sunny/windy] in Shanghai. | 上海在下雨。",
        'Take your [umbrella/money/schoolbag]. | 带上你的雨伞。',
        "It's warm there. | 那里很[暖和/凉爽/热]。",
        "It's a [windy/cloudy/hot] day. | 今天是个刮风天。",
        "How's the weather? | 天气怎么样？ | [It's cloudy./It's Friday./It's a park.]",
        "Oh no, it's raining! | 哦，不，下雨了！ | [Don't worry. I have an umbrella./Let's fly a kite./It's so sunny.]",
      ],
      speaking: [
        'I like warm weather. | 我喜欢暖和的天气。',
        "It's very hot today. | 今天很热。",
        'Is it raining there? | 那里在下雨吗？',
        'Save some money for a rainy day. | 存些钱，以备不时之需。',
      ],
    },
    {
      number: 7,
      title: say('季节', 'Seasons'),
      pages: [59, 66],
      topic: 'weather',
      scenario: 'favourite-season',
      words: `season; spring; go boating; winter; go skating; summer; ice cream; go swimming; autumn; go climbing;
        new; cold; bird; back; in#time; year; plant; pick; snow`,
      patterns: [
        {
          rule: 'ing-forms',
          fill: 'We go [swimming/swim/swims] in summer. | 我们夏天去游泳。',
          reorder: 'We go skating {in winter}. | 我们冬天去滑冰。',
        },
        {
          rule: 'time-words',
          fill: 'It is warm [in/on/at] spring. | 春天很暖和。',
          reorder: 'We pick apples {in autumn}. | 我们秋天摘苹果。',
          quizReorder: 'It is hot {in summer}. | 夏天很热。',
        },
      ],
      listening: [
        "Let's [go boating/go climbing/go skating]. | 我们去划船吧。",
        'The [birds/ducks/fish] come back in spring. | 鸟儿在春天回来。',
        'I eat [ice cream/cake/grapes] in summer. | 我夏天吃冰激凌。',
        'Autumn is cool. | [秋天/春天/冬天]很凉爽。',
        "It's cold, and we play in the snow. | 天很冷，我们在雪地里玩。 | What season is it? | 这是什么季节？ | [winter/summer/spring]",
        "What do you do in autumn? | 你秋天做什么？ | [I go climbing./It's cold./It's a new year.]",
      ],
      speaking: [
        'A year has four seasons. | 一年有四个季节。',
        'I like spring best. | 我最喜欢春天。',
        'Look at the white snow. | 看这洁白的雪。',
        'The plants are green again. | 植物又变绿了。',
      ],
    },
    {
      number: 8,
      title: say('我们穿什么', 'What we wear'),
      pages: [67, 73],
      topic: 'clothes',
      scenario: 'getting-dressed',
      words: `wear; cap; coat; skirt; trousers; dress; shirt; whose; shorts; look#seem; in#wearing; sunglasses;
        why; because; bright; clothes`,
      patterns: [
        {
          rule: 'question-words',
          fill: '[Whose/Who/Why] coat is this? | 这是谁的外套？',
          reorder: 'Whose trousers are these? = Whose are these trousers? | 这是谁的裤子？',
        },
        {
          rule: 'joining',
          fill: "I wear sunglasses [because/but/or] it's bright. | 我戴太阳镜，因为光线很强。",
          reorder: 'I wear <a shirt> and <shorts>. | 我穿着衬衫和短裤。',
        },
      ],
      listening: [
        'Look at my new [cap/coat/dress]. | 看看我的新帽子。',
        'Your [skirt/shirt/cap] looks nice. | 你的裙子看起来很漂亮。',
        "These [sunglasses/shorts/trousers] are Dad's. | 这副太阳镜是爸爸的。",
        'The girl in [red/green/white] is Lucy. | 穿红衣服的女孩是露西。',
        "Why do you wear a coat? | 你为什么穿外套？ | [Because it's cold./It's Amy's./Yes, I do.]",
        "The dress is Lily's. The skirt is Amy's. | 连衣裙是莉莉的，短裙是埃米的。 | Whose skirt is it? | 短裙是谁的？ | [Amy's/Lily's/Lucy's]",
      ],
      speaking: [
        'You look great! | 你看起来真棒！',
        'I like bright clothes. | 我喜欢颜色鲜亮的衣服。',
        'Whose cap is that? | 那是谁的帽子？',
        'I wear shorts in summer. | 我夏天穿短裤。',
      ],
    },
  ],
};
