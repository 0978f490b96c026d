import type { BookSource } from '@/content/english/source';
import { say } from '@/shared/language';

export const fltrp4b: BookSource = {
  publisher: 'fltrp',
  grade: 4,
  term: 'spring',
  revision: 2024,
  units: [
    {
      number: 1,
      title: say('工作中的人们', 'People at work'),
      pages: [2, 13],
      topic: 'jobs',
      scenario: 'dream-job',
      words: `doctor; fireman; farmer; cook#job; police; police officer; station; police station; often; field;
        painter; use; brush#tool; scientist; writer; worker; aunt; night; owl; night owl; driver; taxi; safe;
        nurse; light#verb; uncle; bake; bee; same; sound; postman; life; mountain`,
      patterns: [
        {
          rule: 'question-words',
          fill: 'What [does/do/is] your uncle do? | 你叔叔是做什么工作的？',
          reorder: 'Where does your aunt work? | 你姑姑在哪里工作？',
        },
        {
          rule: 'present-simple',
          fill: 'A farmer [works/work/working] in the field. | 农民在田里干活。',
          reorder: 'The police keep us safe. | 警察保护我们的安全。',
        },
      ],
      listening: [
        'My uncle is a [fireman/farmer/painter]. | 我叔叔是消防员。',
        'My aunt is a [nurse/police officer/farmer]. | 我姑姑是护士。',
        'He is a taxi driver. | 他是一名[出租车司机/邮递员/作家]。',
        'She often works at night. | 她经常在[夜里/山上/田里]工作。',
        'He works in a hospital and helps people when they are ill. | 他在医院工作，帮助病人。 | What is his job? | 他是做什么的？ | [doctor/farmer/fireman]',
        'She uses a brush and makes beautiful pictures. | 她用画笔画出美丽的图画。 | What is her job? | 她是做什么的？ | [painter/nurse/worker]',
      ],
      speaking: [
        'I want to be a scientist. | 我想成为科学家。',
        'My mother is a writer. | 我妈妈是作家。',
        'The cook bakes a cake. | 厨师烤蛋糕。',
        'They have the same job. | 他们的工作一样。',
      ],
    },
    {
      number: 2,
      title: say('你今天感觉怎么样？', 'How do you feel today?'),
      pages: [14, 25],
      topic: 'feelings',
      scenario: 'cheer-up-a-friend',
      words: `laugh; sad; scared; angry; excited; opera; next; cough; better; gift; model; shout; should; feeling;
        huge; worried; street; hit`,
      patterns: [
        {
          rule: 'describing',
          fill: 'I feel [excited/worried/scared]. | 我感到很兴奋。',
          reorder: 'She looks very sad. | 她看起来很难过。',
        },
        {
          rule: 'should',
          fill: 'You should [talk/talks/talking] about your feelings. | 你应该说说自己的感受。',
          reorder: 'We should not shout. | 我们不应该大喊大叫。',
          quizFill: 'You should not [be/is/are] angry. | 你不应该生气。',
        },
      ],
      listening: [
        'Dad is angry. | 爸爸很[生气/担心/兴奋]。',
        'This [gift/card/cake] is for you. | 这个礼物是给你的。',
        'The cat is scared. | 这只猫很[害怕/难过/生气]。',
        'We laugh a lot. | 我们经常[大笑/咳嗽/喊叫]。',
        "How do you feel today? | 你今天感觉怎么样？ | [Much better./It's a model./In the street.]",
        "Amy is worried, but Ben is excited. | 埃米很担心，本却很兴奋。 | How does Amy feel? | 埃米感觉怎么样？ | [She's worried./She's excited./She's angry.]",
      ],
      speaking: [
        "Don't be sad. | 别难过。",
        'I feel better now. | 我现在感觉好些了。',
        'What a huge gift! | 好大的礼物！',
        'Why are you worried? | 你为什么担心？',
      ],
    },
    {
      number: 3,
      title: say('人人有才艺！', "Everyone's got talent!"),
      pages: [26, 37],
      topic: 'hobbies',
      scenario: 'my-best-friend',
      words: 'talent; act; magic; shine#excel; puzzle; dancer; win; just; boy; slowly',
      patterns: [
        {
          rule: 'can',
          fill: 'He can [do/does/doing] magic. | 他会变魔术。',
          reorder: 'The boy can act. | 这个男孩会表演。',
          quizFill: 'She can [act/acts/acting] very well. | 她能演得很好。',
        },
        {
          rule: 'adverbs',
          fill: 'Please move [slowly/fast/well]. | 请慢慢地移动。',
          reorder: 'The dancer dances very well. | 这位舞蹈演员跳得很好。',
        },
      ],
      listening: [
        'I like doing [puzzles/magic/maths]. | 我喜欢玩拼图。',
        'She is a great [dancer/painter/doctor]. | 她是一位出色的舞蹈演员。',
        'Our team can win. | 我们队能[赢/表演/跳舞]。',
        'Everyone has a talent. | 每个人都有[才能/礼物/爱好]。',
        "What's your talent? | 你有什么才能？ | [I can act./I'm a boy./I feel sad.]",
        'Sam can do magic. Lucy can sing. | 萨姆会变魔术，露西会唱歌。 | Who can do magic? | 谁会变魔术？ | [Sam/Lucy/Tom]',
      ],
      speaking: [
        'Just have a try! | 试一试吧！',
        'You can shine, too. | 你也能大放光彩。',
        'I want to be a dancer. | 我想成为舞蹈演员。',
        'This puzzle is fun. | 这个拼图很有趣。',
      ],
    },
    {
      number: 4,
      title: say('植物的一生', 'Plant life'),
      pages: [38, 49],
      topic: 'nature',
      scenario: 'on-the-farm',
      words: `seed; earth#soil; root; stem; thin; leaf; dig; sunflower; plant; dream; sleep; will; true; come true;
        paper`,
      patterns: [
        {
          rule: 'will',
          fill: 'The seed will [grow/grows/growing]. | 种子会长大。',
          reorder: 'Your dream will come true. | 你的梦想会实现。',
        },
        {
          rule: 'have',
          fill: 'A plant [has/have/is] roots. | 植物有根。',
          reorder: 'It has a thin stem. | 它有一根细细的茎。',
        },
      ],
      listening: [
        'Look at this [leaf/sunflower/tree]. | 看这片叶子。',
        'The seed sleeps in the earth. | [种子/根/叶子]在泥土里睡觉。',
        'The roots are long. | [根/茎/叶子]很长。',
        "Let's dig here. | 我们在这里[挖土/睡觉/浇水]吧。",
        "It's tall and yellow. It loves the sun. | 它高高的、黄黄的，喜欢太阳。 | What is it? | 它是什么？ | [sunflower/grass/carrot]",
        "Will the seed grow? | 这颗种子会长大吗？ | [Yes, it will./Yes, I am./It's paper.]",
      ],
      speaking: [
        "Let's plant some seeds. | 我们种些种子吧。",
        'It will be a sunflower. | 它会长成一棵向日葵。',
        'The leaf is green. | 叶子是绿色的。',
        'I have a big dream. | 我有一个大大的梦想。',
      ],
    },
    {
      number: 5,
      title: say('校园活动', 'School activities'),
      pages: [50, 61],
      topic: 'school',
      scenario: 'school-week',
      words: `drama; trip; fair; festival; horn; dot; raindrop; more; special; keeper; hey; lovely; student;
        culture; hour; note; vote; design; hometown`,
      patterns: [
        {
          rule: 'will',
          fill: 'We will [have/has/having] a school fair. | 我们将举办校园游园会。',
          reorder: 'I will vote for you. | 我会投你一票。',
        },
        {
          rule: 'lets',
          fill: "Let's [design/designs/designing] a card. | 我们设计一张卡片吧。",
          reorder: "Let's go on a trip. | 我们去旅行吧。",
        },
      ],
      listening: [
        "I'm in the drama club. | 我在[戏剧/音乐/美术]社团。",
        'The trip takes [two/three/four] hours. | 这趟旅行要两个小时。',
        'This is my hometown. | 这是我的[家乡/学校/笔记]。',
        "It's a special festival. | 这是一个特别的[节日/设计/学生]。",
        "When is the book fair? | 书展是什么时候？ | [Next Friday./In the library./It's lovely.]",
        'Ten students vote for drama. Twelve vote for a trip. | 十名学生投给戏剧，十二名投给旅行。 | How many vote for drama? | 几名学生投给戏剧？ | [ten/twelve/two]',
      ],
      speaking: [
        'What a lovely day! | 多么美好的一天！',
        'We learn about Chinese culture. | 我们学习中国文化。',
        'I love our music festival. | 我喜欢我们的音乐节。',
        'The students are taking notes. | 学生们正在记笔记。',
      ],
    },
    {
      number: 6,
      title: say('酷酷的衣服', 'Cool clothes'),
      pages: [62, 74],
      topic: 'clothes',
      scenario: 'getting-dressed',
      words: `T-shirt; skirt; shorts; shirt; trousers; scarf; sweater; dress; party; dressmaker; wrong; clever;
        whale; Mr; uniform; robe`,
      patterns: [
        {
          rule: 'continuous',
          fill: 'She is [wearing/wear/wears] a red skirt. | 她穿着一条红裙子。',
          reorder: 'He is wearing his uniform. | 他穿着校服。',
        },
        {
          rule: 'be',
          fill: 'These trousers [are/is/am] too long. | 这条裤子太长了。',
          reorder: 'My scarf is new. | 我的围巾是新的。',
        },
      ],
      listening: [
        'I like your [sweater/scarf/dress]. | 我喜欢你的毛衣。',
        'Where are my [shorts/shirts/skirts]? | 我的短裤在哪里？',
        'There is a [whale/panda/bee] on my T-shirt. | 我的T恤衫上有一头鲸。',
        'The dressmaker is clever. | 这位裁缝很[聪明/忙/高兴]。',
        "What will you wear to the party? | 你会穿什么去聚会？ | [My blue dress./By bus./At six o'clock.]",
        "It's cold. Take your scarf, not your cap. | 天冷，带上围巾，别带帽子。 | What should you take? | 应该带什么？ | [scarf/cap/skirt]",
      ],
      speaking: [
        'Your shirt looks cool. | 你的衬衫看起来很酷。',
        'We wear uniforms at school. | 我们在学校穿校服。',
        'This dress is for the party. | 这条连衣裙是聚会时穿的。',
        'I wear shorts in summer. | 我夏天穿短裤。',
      ],
    },
  ],
};
