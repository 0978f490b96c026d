import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp3b: BookSource = {
  publisher: 'fltrp',
  grade: 3,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('动物朋友', 'Animal friends'),
      pages: [2, 13],
      topic: 'animals',
      scenario: 'at-the-zoo',
      words: `animal; panda; elephant; bear; giraffe; monkey; them; draw; tiger; strong; short; white; brown;
        zebra; move; road; dance; along#together; which; word; stone; hat; shoe; tall; him; ostrich; fast;
        chameleon; small; lion; cute; out; zoo; go`,
      patterns: [
        {
          rule: 'describing',
          fill: 'The giraffe is [tall/short/fast]. | 长颈鹿很高。',
          reorder: 'It is a strong lion. | 它是一头强壮的狮子。',
        },
        {
          rule: 'question-words',
          fill: '[Which/Who/Where] animal do you like? | 你喜欢哪种动物？',
          reorder: 'Which animal is fast? | 哪种动物跑得快？',
          quizFill: '[Which/Who/Where] animal is tall? | 哪种动物个子高？',
        },
      ],
      listening: [
        'Look at the [zebra/tiger/giraffe]. | 看那匹斑马。',
        'The [monkey/bear/elephant] can dance. | 这只猴子会跳舞。',
        'The bear is [brown/white/black]. | 这头熊是棕色的。',
        'The ostrich runs fast. | [鸵鸟/变色龙/狮子]跑得很快。',
        "It's black and white. It's from China. | 它黑白相间，来自中国。 | Which animal is it? | 它是哪种动物？ | [panda/lion/giraffe]",
        'Tom likes tigers. I like elephants. | 汤姆喜欢老虎，我喜欢大象。 | Which animals does Tom like? | 汤姆喜欢哪种动物？ | [tigers/elephants/monkeys]',
      ],
      speaking: [
        "Let's go to the zoo. | 我们去动物园吧。",
        'Pandas are cute. I love them. | 大熊猫很可爱，我喜欢它们。',
        'I can draw a small tiger. | 我会画小老虎。',
        'Animals are our friends. | 动物是我们的朋友。',
      ],
    },
    {
      number: 2,
      title: say('认识你的身体', 'Know your body'),
      pages: [14, 25],
      topic: 'body',
      scenario: 'make-a-robot',
      words: `body; head; eye; ear; mouth; nose; touch; hand; arm; leg; foot; toe; get; snowy; child; work;
        snowman; long; rock; cool#great; best; part; well; hear; smell; talk; eat; hey; stop; important;
        team; dream; ask; answer; hair; different; face`,
      patterns: [
        {
          rule: 'have',
          fill: 'It [has/have/is] a long nose. | 它有一个长鼻子。',
          reorder: 'She has long hair. | 她有一头长发。',
        },
        {
          rule: 'can',
          fill: 'I can [hear/smell/eat] with my ears. | 我能用耳朵听。',
          reorder: 'I can touch my toes. | 我能摸到我的脚趾。',
        },
      ],
      listening: [
        'Touch your [nose/mouth/ear]. | 摸摸你的鼻子。',
        'This is my [arm/foot/eye]. | 这是我的手臂。',
        "Let's make a [snowman/hat/box]. | 我们堆个雪人吧。",
        'Move your head. | 动一动你的[头/手/腿]。',
        'We see with them. | 我们用它们看东西。 | What are they? | 它们是什么？ | [eyes/ears/hands]',
        'I talk and eat with it. | 我用它说话和吃东西。 | What is it? | 它是什么？ | [mouth/nose/foot]',
      ],
      speaking: [
        'I have two hands. | 我有两只手。',
        'I smell with my nose. | 我用鼻子闻。',
        'Our faces are different. | 我们的脸长得不一样。',
        'We are the best team! | 我们是最棒的团队！',
      ],
    },
    {
      number: 3,
      title: say('美味的食物', 'Yummy food'),
      pages: [26, 37],
      topic: 'food',
      scenario: 'mealtime',
      words: `food; strawberry; tomato; tea; every; very much; afternoon; afternoon tea; noodles; carrot; chicken;
        fish; rice; meat; fruit; vegetable; salad; banana; bean; cucumber; then; about; week; tree; milk;
        cupcake; sandwich; beef; dumpling; hot; hot dog; sushi; cake; What about ...?; grape; juice; why;
        early; breakfast; time; still; ready; corn; lunch; yummy; very; much`,
      patterns: [
        {
          rule: 'like',
          fill: 'I like [carrots/beans/grapes]. | 我喜欢胡萝卜。',
          reorder: 'We like fruit salad. | 我们喜欢水果沙拉。',
        },
        {
          rule: 'negatives',
          fill: "I [don't/not/am not] like beef. | 我不喜欢牛肉。",
          reorder: 'Lunch is not ready. | 午饭还没准备好。',
        },
      ],
      listening: [
        'I have [milk/juice/tea] for breakfast. | 我早餐喝牛奶。',
        'The [dumplings/noodles/grapes] are yummy. | 饺子很好吃。',
        'I want a [sandwich/hot dog/cupcake]. | 我想要一个三明治。',
        'What about some [corn/rice/chicken]? | 来点玉米怎么样？',
        "Do you like vegetables? | 你喜欢蔬菜吗？ | [Yes, very much./It's time for lunch./Here you are.]",
        "I like tomatoes, but I don't like cucumbers. | 我喜欢西红柿，但不喜欢黄瓜。 | What do I like? | 我喜欢什么？ | [tomatoes/cucumbers/carrots]",
      ],
      speaking: [
        "It's time for lunch. | 该吃午饭了。",
        'I eat fruit every day. | 我每天吃水果。',
        'I like noodles very much. | 我非常喜欢面条。',
        'This strawberry is yummy. | 这颗草莓真好吃。',
      ],
    },
    {
      number: 4,
      title: say('你的爱好是什么？', "What's your hobby?"),
      pages: [38, 49],
      topic: 'hobbies',
      scenario: 'sports-club',
      words: `hobby; free; after; swim; lot; a lot; these; tai chi; his; insect; man; learn; plant; when; question;
        watch; study; mantis; stay; interesting; grow; grow up; country; robot; kite; skate; ice; ski;
        garden`,
      patterns: [
        {
          rule: 'ing-forms',
          fill: 'I like [swimming/swim/swims]. | 我喜欢游泳。',
          reorder: 'He likes watching insects. | 他喜欢观察昆虫。',
        },
        {
          rule: 'question-words',
          fill: '[What/When/Who] is your hobby? | 你的爱好是什么？',
          reorder: 'When are you free? | 你什么时候有空？',
        },
      ],
      listening: [
        'I like making [robots/kites/cakes]. | 我喜欢做机器人。',
        'I can [skate/swim/dance] on the ice. | 我会在冰上滑冰。',
        'We grow [plants/insects/fish] in the garden. | 我们在花园里种植物。',
        'These insects are interesting. | 这些昆虫很[有趣/小/漂亮]。',
        "What's his hobby? | 他的爱好是什么？ | [He likes skiing./He is nine./He's in the garden.]",
        'Amy likes kites. Ben likes robots. | 埃米喜欢风筝，本喜欢机器人。 | What does Amy like? | 埃米喜欢什么？ | [kites/robots/insects]',
      ],
      speaking: [
        'My hobby is skating. | 我的爱好是滑冰。',
        'I swim after school. | 我放学后游泳。',
        'I learn a lot from books. | 我从书中学到很多。',
        'Can I ask a question? | 我可以问一个问题吗？',
      ],
    },
    {
      number: 5,
      title: say('几点了？', 'What time is it?'),
      pages: [50, 61],
      topic: 'time',
      scenario: 'my-day',
      words: `tick-tock; tell; clock; o'clock; fifteen; thirty; forty-five; dinner; half; past; urgh; homework;
        need; activity; her; class; evening; call; half past`,
      patterns: [
        {
          rule: 'it-is',
          fill: "It's half [past/at/to] six. | 现在六点半。",
          reorder: 'It is time for dinner. | 该吃晚饭了。',
        },
        {
          rule: 'time-words',
          fill: "I do my homework [at/on/in] five o'clock. | 我五点做作业。",
          reorder: 'I read {in the evening}. | 我晚上读书。',
        },
      ],
      listening: [
        "It's [eight/three/ten] o'clock. | 现在八点。",
        "It's seven thirty. | 现在是[七点半/七点十五分/七点四十五分]。",
        'I need a new [clock/robot/cap]. | 我需要一个新钟。',
        'Class is at nine fifteen. | [九点十五分/九点半/五点十五分]上课。',
        "What time is it? | 几点了？ | [It's four o'clock./It's a clock./It's my homework.]",
        'I have dinner at six and call Grandma at seven. | 我六点吃晚饭，七点给奶奶打电话。 | When is dinner? | 几点吃晚饭？ | [six/seven/five]',
      ],
      speaking: [
        'Can you tell me the time? | 你能告诉我几点了吗？',
        "It's half past three. | 现在三点半。",
        'Good evening, Dad. | 爸爸，晚上好。',
        "It's time for class. | 该上课了。",
      ],
    },
    {
      number: 6,
      title: say('精彩的一周', 'A great week'),
      pages: [62, 74],
      topic: 'time',
      scenario: 'school-week',
      words: `Monday; Tuesday; Wednesday; Thursday; Friday; Saturday; Sunday; park; visit; lesson; football; art;
        subject; maths; science; piano; computer; something; idea; soon; teach; English; card; busy; old;
        some; bookmark; stick; sure; flower; afterschool; club; basketball; music`,
      patterns: [
        {
          rule: 'time-words',
          fill: 'We have art [on/in/at] Monday. | 我们星期一有美术课。',
          reorder: 'I visit Grandma {on Sunday}. | 我星期日去看望奶奶。',
          quizReorder: 'We have music {on Tuesday}. | 我们星期二有音乐课。',
        },
        {
          rule: 'articles',
          fill: 'I play [the/an/to] piano on Friday. | 我星期五弹钢琴。',
          reorder: 'That is a good idea. | 那是个好主意。',
        },
      ],
      listening: [
        'We have [science/music/maths] today. | 我们今天有科学课。',
        'Today is Thursday. | 今天是[星期四/星期二/星期六]。',
        "I'm making a [bookmark/card/flower]. | 我正在做书签。",
        "I'm in the [basketball/computer/art] club. | 我在篮球社团。",
        "What day is it today? | 今天星期几？ | [It's Wednesday./It's ten o'clock./It's English.]",
        'I have maths on Tuesday and music on Friday. | 我星期二有数学课，星期五有音乐课。 | What is on Friday? | 星期五有什么课？ | [music/maths/art]',
      ],
      speaking: [
        'I have a busy week. | 我这一周很忙。',
        'We play football on Saturday. | 我们星期六踢足球。',
        'I like my English lessons. | 我喜欢英语课。',
        'See you soon in the park. | 一会儿公园见。',
      ],
    },
  ],
};
